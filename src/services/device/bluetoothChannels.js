import { fullUUID } from "react-native-ble-plx";

/** Service, notify, write. Brands mix these, so the characteristics' own flags have the last word. */
const KNOWN_LAYOUTS = [
  ["fff0", "fff1", "fff2"], // OBDLink CX, Veepeak BLE+, Carista and many clones
  ["18f0", "2af0", "2af1"], // Vgate iCar Pro and vLinker
  ["ffe0", "ffe1", "ffe1"], // LELink and many clones
  ["e7810a71-73ae-499d-8c15-faa9aef0c3f2"], // Vgate again
  ["6e400001-b5a3-f393-e0a9-e50e24dcca9e"], // Nordic's serial service, and below it Microchip's
  [
    "49535343-fe7d-4ae5-8fa9-9fafd205e455",
    "49535343-1e4d-4bd9-ba61-23c647249616",
    "49535343-8841-43f4-a8d4-ecbe34729bb3",
  ],
].map((uuids) => uuids.map(fullUUID));
/** The standard's housekeeping services, and Nordic's two for firmware updates. */
const NEVER_WRITTEN = ["1800", "1801", "180a", "180f", "fe59", "00001530-1212-efde-1523-785feabcd123"].map(
  fullUUID,
);
const ADAPTER_NAME = /obd|elm|v-?link|icar|veepeak|viecar|vgate|carista|konnwei/i;
const MAX_PAIRS = 4;

const canNotify = ({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable;
const canWrite = (characteristic) =>
  characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse;

const layoutIndex = (serviceUuid) => KNOWN_LAYOUTS.findIndex(([uuid]) => uuid === fullUUID(serviceUuid));

const rankOf = ({ notify, write }) => {
  const index = layoutIndex(notify.serviceUUID);
  if (index < 0) return 2 * KNOWN_LAYOUTS.length;
  const [, notifyUuid, writeUuid] = KNOWN_LAYOUTS[index];
  const isExact = notifyUuid === fullUUID(notify.uuid) && writeUuid === fullUUID(write.uuid);
  return isExact ? index : KNOWN_LAYOUTS.length + index;
};

/** The `{ notify, write }` pairs of a device's characteristics that may lead to an ELM327, likeliest first. */
export const pickChannels = (characteristics) => {
  const usable = characteristics.filter(({ serviceUUID }) => !NEVER_WRITTEN.includes(fullUUID(serviceUUID)));
  return usable
    .filter(canNotify)
    .flatMap((notify) =>
      usable
        .filter((write) => canWrite(write) && write.serviceID === notify.serviceID)
        .map((write) => ({ notify, write })),
    )
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, MAX_PAIRS);
};

export const looksLikeAdapter = (name, serviceUuids) =>
  ADAPTER_NAME.test(name ?? "") || (serviceUuids ?? []).some((uuid) => layoutIndex(uuid) >= 0);
