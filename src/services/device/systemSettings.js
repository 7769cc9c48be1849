import { Linking, Platform } from "react-native";

const ANDROID_PAGES = {
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
};

/** Opens the app's own page. With a `page` Android opens that switch instead, which iOS cannot. */
export const openSystemSettings = (page) =>
  ANDROID_PAGES[page] && Platform.OS === "android"
    ? Linking.sendIntent(ANDROID_PAGES[page])
    : Linking.openSettings();
