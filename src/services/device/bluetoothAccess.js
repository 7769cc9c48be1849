import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";
import { obdError } from "../obd/obdError.js";
import { onReturnToScreen } from "./appState.js";

const ANDROID_12 = 31;
const CONNECT = "android.permission.BLUETOOTH_CONNECT";
const SCAN = "android.permission.BLUETOOTH_SCAN";
// Android gives scan results only with precise location, which must be asked for together with coarse.
const LOCATION = ["android.permission.ACCESS_FINE_LOCATION", "android.permission.ACCESS_COARSE_LOCATION"];
const PROBLEMS = {
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "denied",
  [State.Unsupported]: "unsupported",
};

const hasBluetoothPermissions = () => Platform.OS === "android" && Platform.Version >= ANDROID_12;

let manager = null;

/**
 * Made on first use, because making it shows the iOS permission question. The app reconnects by id and
 * has no use for restored state, but a null identifier is reported to crash iOS release builds.
 */
export const bleManager = () =>
  (manager ??= new BleManager({ restoreStateIdentifier: "obd-adapter", restoreStateFunction: () => {} }));

/** iOS reports an unknown state until its radio has started and its question is answered. */
const settledState = () =>
  new Promise((resolve) => {
    const subscription = bleManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });

/** Rejects unless the app may connect right now. It asks nothing, as the driver may be on the road. */
export const requireBluetooth = async () => {
  if (hasBluetoothPermissions() && !(await PermissionsAndroid.check(CONNECT))) throw obdError("denied");
  const problem = PROBLEMS[await settledState()];
  if (problem) throw obdError(problem);
};

/** Asks for what a scan needs, and rejects unless Bluetooth is then ready. */
export const askForBluetooth = async () => {
  if (Platform.OS === "android") {
    const nearby = hasBluetoothPermissions() ? [SCAN, CONNECT] : [];
    const answers = await PermissionsAndroid.requestMultiple([...nearby, ...LOCATION]);
    const isRefused = (permission) => answers[permission] !== PermissionsAndroid.RESULTS.GRANTED;
    if (nearby.some(isRefused)) throw obdError("denied");
    if (LOCATION.some(isRefused)) throw obdError("locationDenied");
  }
  await requireBluetooth();
};

/** Tells `onBlock` what stands in the way of connecting, or null, now and at each change. Returns how to stop. */
export const watchBluetooth = (onBlock) => {
  const check = () =>
    requireBluetooth().then(
      () => onBlock(null),
      (error) => onBlock(error.kind ?? null),
    );
  const subscription = bleManager().onStateChange(check, true);
  const stopReturns = onReturnToScreen(check);
  return () => {
    subscription.remove();
    stopReturns();
  };
};
