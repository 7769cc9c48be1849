import { Linking, Platform } from "react-native";

/** Opens the app's own page. With `page` "location" Android opens its location switch, which iOS cannot. */
export const openSystemSettings = (page) =>
  page === "location" && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
