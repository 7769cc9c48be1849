import pLimit from "p-limit";
import { forgetLocationTask, startLocationUpdates, stopLocationUpdates } from "../device/locationUpdates.js";
import { log } from "./log.js";

// Location is on while anyone holds it: "start" while Start waits for a fix, "trip" for the recorder.
const holders = new Set();
const inOrder = pLimit(1);

/** Starting again is harmless, and brings back a service that Android has dropped. */
const apply = () =>
  inOrder(async () => {
    const isWanted = holders.size > 0;
    try {
      await (isWanted ? startLocationUpdates() : stopLocationUpdates());
    } catch (error) {
      log.error(`Location did not ${isWanted ? "start" : "stop"}`, error);
      throw error;
    }
  });

export const holdLocation = (holder) => {
  holders.add(holder);
  return apply();
};

export const releaseLocation = async (holder) => {
  holders.delete(holder);
  if (holders.size === 0) await apply();
};

export const forgetLocation = () => {
  holders.clear();
  return inOrder(forgetLocationTask);
};
