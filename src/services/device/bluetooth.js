import { fromByteArray, toByteArray } from "base64-js";
import { BleErrorCode, ScanMode } from "react-native-ble-plx";
import { obdError } from "../obd/obdError.js";
import { askForBluetooth, bleManager, requireBluetooth, watchBluetooth } from "./bluetoothAccess.js";
import { looksLikeAdapter, pickChannels } from "./bluetoothChannels.js";

/** Kept by the system, so it runs out even while JavaScript's timers are frozen. */
const CONNECT_TIMEOUT_MS = 10_000;
const KINDS = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "denied",
  [BleErrorCode.BluetoothPoweredOff]: "off",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

const explain = (error, otherwise) =>
  error?.kind ? error : obdError(KINDS[error?.errorCode] ?? otherwise, error);

const fromBase64 = (value) => String.fromCharCode(...toByteArray(value));
const toBase64 = (bytes) => fromByteArray(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)));

/** Undoing something that is already over is refused by the library, and needs no answer. */
const alreadyOver = () => {};

const scan = (onDevice, onError) => {
  const fail = (error) => onError(explain(error, "scanFailed"));
  // Unfiltered, because many adapters advertise no service, or not the one that they use.
  bleManager()
    .startDeviceScan([], { scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) return fail(error);
      const name = device.localName || device.name || null;
      onDevice({
        id: device.id,
        name,
        rssi: device.rssi,
        likelyAdapter: looksLikeAdapter(name, device.serviceUUIDs),
      });
    })
    .catch(fail);
  return () => bleManager().stopDeviceScan().catch(alreadyOver);
};

const createChannel = (deviceId, { notify, write }) => {
  let fail = null;

  const listen = (onPacket, onEnd) => {
    // Removing a monitor calls its listener once more, with a cancellation.
    let isListening = true;
    const end = (error) => isListening && onEnd(explain(error, "dropped"));
    const subscriptions = [
      bleManager().onDeviceDisconnected(deviceId, end),
      notify.monitor((error, update) =>
        error ? end(error) : isListening && onPacket(fromBase64(update.value ?? "")),
      ),
    ];
    fail = end;
    return () => {
      isListening = false;
      for (const subscription of subscriptions) subscription.remove();
    };
  };

  // The longest command is 15 bytes, so each fits the smallest packet.
  const send = (value) =>
    write.isWritableWithResponse ? write.writeWithResponse(value) : write.writeWithoutResponse(value);

  return { listen, write: (bytes) => send(toBase64(bytes)).catch(fail) };
};

/** The attempt that each device's connection belongs to. A late clean-up must not cut a newer one. */
const owners = new Map();

const connect = (id) => {
  const attempt = {};
  owners.set(id, attempt);
  let hasAsked = false;

  const close = () => {
    if (owners.get(id) === attempt) owners.delete(id);
    if (hasAsked && !owners.has(id)) bleManager().cancelDeviceConnection(id).catch(alreadyOver);
  };
  const stopIfClosed = () => {
    if (owners.get(id) === attempt) return;
    close();
    throw obdError("dropped");
  };

  const open = async () => {
    await requireBluetooth();
    stopIfClosed();
    hasAsked = true;
    const device = await bleManager().connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
    stopIfClosed();
    await device.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const characteristics = await Promise.all(services.map((service) => service.characteristics()));
    return pickChannels(characteristics.flat()).map((pair) => createChannel(id, pair));
  };

  return { ready: open().catch((error) => Promise.reject(explain(error, "unreachable"))), close };
};

/** The transport that `createObdLink` describes, with `prepare()`, which must succeed before a scan, and `watch`. */
export const bluetooth = {
  prepare: askForBluetooth,
  watch: watchBluetooth,
  scan,
  connect,
  isSimulated: false,
};
