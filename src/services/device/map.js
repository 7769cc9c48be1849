import { Platform } from "react-native";

export { default as MapView, Marker, Polyline } from "react-native-maps";

/** Who would see the area shown, or null where no map can work: Android's crashes without a key. */
export const mapProvider = () => {
  if (Platform.OS === "ios") return "Apple";
  return process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY ? "Google" : null;
};
