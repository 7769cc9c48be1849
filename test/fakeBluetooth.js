// Stands in for react-native-ble-plx's native half, so that the library's own JavaScript runs in tests.
// It follows the library's Android source; the iOS half is a separate pod, known only by its bridge.
import { createSimulatedAdapter } from "../src/services/simulation/simulatedAdapter.js";

export const FAKE_ADAPTER_ID = "AA:BB:CC:00:00:01";
const CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  disconnected: 201,
  alreadyConnected: 203,
  notConnected: 205,
  writeFailed: 401,
  cannotNotify: 403,
};

/** A layout is `[service, characteristic, flags]` rows. The chip is behind `chipIn` and `chipOut`. */
const FFF0_LAYOUT = [
  ["180a", "2a29", "read"],
  ["fff0", "fff1", "notify chipOut"],
  ["fff0", "fff2", "write writeNoResponse chipIn"],
];

const fullUuid = (uuid) => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid);
const failure = (name) => new Error(JSON.stringify({ errorCode: CODES[name] }));
const refuse = (name) => Promise.reject(failure(name));

const clock = {
  now: () => globalThis.fakePhone.clock.now(),
  schedule: (callback, delayMs) => globalThis.fakePhone.clock.schedule(callback, delayMs),
};

const newState = () => ({
  state: "PoweredOn",
  devices: new Map(),
  /** Open and pending connections, by device. */
  connections: new Map(),
  stopScans: null,
  /** The Android permissions that the owner refuses, and those that the app has asked for. */
  refused: [],
  asked: [],
  /** Every command that reached an adapter's chip. */
  commands: [],
});

const emit = (event, payload) =>
  [...radio.listeners].forEach((entry) => entry.event === event && entry.listener(payload));

const endConnection = (id, reason) => {
  const connection = radio.connections.get(id);
  if (!radio.connections.delete(id)) return;
  connection.abort(failure(reason));
  for (const { reject } of connection.monitors.values()) reject(failure(reason));
  connection.close();
  emit("DisconnectionEvent", [null, { id }]);
};

const characteristicsOf = (deviceID) =>
  radio.devices.get(deviceID).layout.map(([service, uuid, flagText], index) => {
    const flags = flagText.split(" ");
    return {
      id: `${deviceID}/${index}`,
      uuid: fullUuid(uuid),
      serviceID: `${deviceID}/${service}`,
      serviceUUID: fullUuid(service),
      deviceID,
      isNotifiable: flags.includes("notify"),
      isIndicatable: flags.includes("indicate"),
      isWritableWithResponse: flags.includes("write"),
      isWritableWithoutResponse: flags.includes("writeNoResponse"),
      value: null,
      flags,
    };
  });

/** Runs `work(connection, characteristics)` for the device that an identifier belongs to. */
const whileConnected = async (identifier, work) => {
  const [deviceId] = identifier.split("/");
  const connection = radio.connections.get(deviceId);
  return connection?.channel ? work(connection, characteristicsOf(deviceId)) : refuse("notConnected");
};

const notifyMonitors = (connection, packet) => {
  for (const [transactionId, { characteristic }] of connection.monitors) {
    if (characteristic.flags.includes("chipOut")) {
      emit("ReadEvent", [null, { ...characteristic, value: btoa(packet) }, transactionId]);
    }
  }
};

const connectToDevice = (id, { timeout }) =>
  new Promise((resolve, abort) => {
    if (radio.state !== "PoweredOn") throw failure("poweredOff");
    if (radio.connections.has(id)) throw failure("alreadyConnected");
    const attempt = radio.devices.get(id)?.adapter.connect();
    const cancelTimeout = clock.schedule(() => endConnection(id, "timedOut"), timeout);
    const close = () => {
      cancelTimeout();
      attempt?.close();
    };
    const connection = { abort, close, monitors: new Map() };
    radio.connections.set(id, connection);
    attempt?.ready.then(
      ([channel]) => {
        cancelTimeout();
        connection.channel = channel;
        channel.listen(
          (packet) => notifyMonitors(connection, packet),
          () => radio.connections.get(id) === connection && endConnection(id, "disconnected"),
        );
        resolve({ id });
      },
      () => {},
    );
  });

const nativeCalls = {
  ...Object.fromEntries(
    ["ScanEvent", "ReadEvent", "StateChangeEvent", "RestoreStateEvent", "DisconnectionEvent"].map((name) => [
      name,
      name,
    ]),
  ),
  // A new client closes nothing that an earlier runtime left open in the same process.
  createClient: () => {},
  state: async () => radio.state,
  startDeviceScan: async (uuids, options) => {
    if (!uuids || !options) throw new Error("Null scan arguments are reported to crash iOS release builds.");
    radio.stopScans = [...radio.devices].map(([id, { adapter, name, advertises }]) =>
      adapter.scan(({ rssi }) =>
        emit("ScanEvent", [
          null,
          { id, name, localName: null, rssi, serviceUUIDs: advertises?.map(fullUuid) ?? null },
        ]),
      ),
    );
  },
  stopDeviceScan: async () => {
    radio.stopScans?.forEach((stop) => stop());
    radio.stopScans = null;
  },
  connectToDevice,
  isDeviceConnected: async (id) => Boolean(radio.connections.get(id)?.channel),
  cancelDeviceConnection: async (id) => {
    if (!radio.connections.has(id)) return refuse("notConnected");
    endConnection(id, "cancelled");
    return { id };
  },
  discoverAllServicesAndCharacteristicsForDevice: (id) => whileConnected(id, () => ({ id })),
  servicesForDevice: (deviceID) =>
    whileConnected(deviceID, (_, all) => [
      ...new Map(all.map(({ serviceID: id, serviceUUID: uuid }) => [id, { id, uuid, deviceID }])).values(),
    ]),
  characteristicsForService: (id) =>
    whileConnected(id, (_, all) => all.filter(({ serviceID }) => serviceID === id)),
  writeCharacteristic: (id, base64, withResponse) =>
    whileConnected(id, ({ channel }, all) => {
      const characteristic = all.find((found) => found.id === id);
      if (!characteristic.flags.includes(withResponse ? "write" : "writeNoResponse"))
        return refuse("writeFailed");
      if (characteristic.flags.includes("chipIn")) channel.write(atob(base64));
      return characteristic;
    }),
  monitorCharacteristic: (id, transactionId) =>
    whileConnected(id, ({ monitors }, all) => {
      const characteristic = all.find((found) => found.id === id);
      if (!characteristic.isNotifiable && !characteristic.isIndicatable) return refuse("cannotNotify");
      return new Promise((_, reject) => monitors.set(transactionId, { characteristic, reject }));
    }),
  cancelTransaction: async (transactionId) => {
    for (const { monitors } of radio.connections.values()) {
      monitors.get(transactionId)?.reject(failure("cancelled"));
      monitors.delete(transactionId);
    }
  },
};

const ownLaunch = globalThis.fakePhone?.launches ?? 0;
const ifAlive = (settle) => (outcome) => globalThis.fakePhone.launches === ownLaunch && settle(outcome);

/** An answer never reaches a runtime that has gone. */
const forOwnRuntime =
  (call) =>
  (...args) =>
    new Promise((resolve, reject) => Promise.resolve(call(...args)).then(ifAlive(resolve), ifAlive(reject)));

export const nativeModule = Object.fromEntries(
  Object.entries(nativeCalls).map(([name, call]) => [
    name,
    typeof call === "function" ? forOwnRuntime(call) : call,
  ]),
);

const answerTo = (permission) => {
  radio.asked.push(permission);
  return radio.refused.includes(permission) ? "denied" : "granted";
};

export const androidPermissions = {
  checkPermission: async (permission) => !radio.refused.includes(permission),
  shouldShowRequestPermissionRationale: async () => false,
  requestPermission: async (permission) => answerTo(permission),
  requestMultiplePermissions: async (all) => Object.fromEntries(all.map((one) => [one, answerTo(one)])),
};

export class EventEmitter {
  addListener(event, listener) {
    const entry = { event, listener };
    radio.listeners.add(entry);
    return { remove: () => radio.listeners.delete(entry) };
  }
}

/** The phone's Bluetooth and what is in reach of it. It is global, to outlive the app. */
export const radio = (globalThis.fakeRadio ??= {
  ...newState(),
  listeners: new Set(),

  dropConnections: () => [...radio.connections.keys()].forEach((id) => endConnection(id, "cancelled")),

  /** Bluetooth on, and nothing in reach. */
  reset: () => {
    radio.dropConnections();
    Object.assign(radio, newState());
  },

  /** Puts a simulated adapter in reach, and returns it for `unplug`. */
  addAdapter: ({
    id = FAKE_ADAPTER_ID,
    name = "OBDII",
    layout = FFF0_LAYOUT,
    advertises,
    car,
    character,
  }) => {
    const onCommand = (command) => radio.commands.push(command);
    const adapter = createSimulatedAdapter({ clock, car, character, onCommand });
    radio.devices.set(id, { adapter, name, layout, advertises });
    return adapter;
  },

  /** One of the library's `State` names. */
  setState: (state) => {
    radio.state = state;
    if (state !== "PoweredOn") [...radio.connections.keys()].forEach((id) => endConnection(id, "poweredOff"));
    emit("StateChangeEvent", state);
  },

  failScan: (errorCode) => emit("ScanEvent", [JSON.stringify({ errorCode }), null]),
});
