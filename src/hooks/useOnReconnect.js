import { useEffect, useEffectEvent } from "react";
import { onReconnect } from "../services/device/network.js";

/** Calls `listener` each time that the phone's connection comes back. */
export const useOnReconnect = (listener) => {
  const hear = useEffectEvent(listener);
  useEffect(() => onReconnect(() => hear()), []);
};
