import { useEffect, useState } from "react";
import { onReturnToScreen } from "../../services/device/appState.js";
import { searchForAdapters } from "../../services/runtime/adapter.js";

const STARTING = { stage: "asking", devices: [], error: null };
/** Asking for a permission leaves the screen itself, so only a switch is rechecked on return. */
const SWITCHED_OFF = ["off", "locationOff"];

const signalOf = (rssi) => (rssi >= -67 ? "strong" : rssi >= -80 ? "fair" : "weak");

/** Devices advertise many times a second. A row keeps its place, and changes only when it would look different. */
const withDevice = (search, { id, name, rssi, likelyAdapter }) => {
  const known = search.devices.find((device) => device.id === id);
  const device = {
    id,
    name: name ?? known?.name,
    signal: signalOf(rssi ?? -Infinity),
    likelyAdapter: likelyAdapter || Boolean(known?.likelyAdapter),
  };
  if (!device.name && !device.likelyAdapter) return search;
  if (known && Object.keys(device).every((key) => device[key] === known[key])) return search;
  const devices = known
    ? search.devices.map((old) => (old === known ? device : old))
    : [...search.devices, device];
  return { ...search, devices };
};

/** Searches on mount and on `restart()`. `stage` is "asking", "searching" or "over". */
export const useAdapterSearch = () => {
  const [search, setSearch] = useState(STARTING);
  const isOver = search.stage === "over";

  useEffect(() => {
    if (isOver) return;
    return searchForAdapters({
      onStart: () => setSearch((current) => ({ ...current, stage: "searching" })),
      onDevice: (device) => setSearch((current) => withDevice(current, device)),
      onEnd: (error) => setSearch((current) => ({ ...current, stage: "over", error })),
    });
  }, [isOver]);

  const isSwitchedOff = SWITCHED_OFF.includes(search.error?.kind);
  useEffect(() => (isSwitchedOff ? onReturnToScreen(() => setSearch(STARTING)) : undefined), [isSwitchedOff]);

  return {
    ...search,
    restart: () => setSearch(STARTING),
    stop: () => setSearch((current) => ({ ...current, stage: "over" })),
  };
};
