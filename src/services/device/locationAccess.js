import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { PermissionsAndroid, Platform } from "react-native";

const FIRST_API_TO_ASK_FOR_NOTIFICATIONS = 33;

const blockOf = async ({ status, ios, android }) => {
  // First, because iOS reports every app as denied while location is switched off.
  if (!(await hasServicesEnabledAsync())) return "off";
  if (status !== "granted") return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : null;
};

/**
 * What stands in the way of recording: "off", "denied", "approximate", "unasked" (the system will still
 * show its question) or null. "Allow once" lapses unannounced, so the answer is never kept.
 */
export const readLocationBlock = async () => {
  const permission = await getForegroundPermissionsAsync();
  const block = await blockOf(permission);
  return block === "denied" && permission.canAskAgain ? "unasked" : block;
};

/** Asks for what a trip cannot do without, if it is missing, and gives the block that remains. */
export const requireLocation = async () => {
  const block = await readLocationBlock();
  return block && blockOf(await requestForegroundPermissionsAsync());
};

/** Asks for all that background recording can use, and resolves whatever the answers. */
export const askForLocation = async () => {
  if ((await requestForegroundPermissionsAsync()).status !== "granted") return;
  await requestBackgroundPermissionsAsync();
  // Without it Android still records, but hides the notice that says so.
  if (Platform.OS === "android" && Platform.Version >= FIRST_API_TO_ASK_FOR_NOTIFICATIONS)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
};
