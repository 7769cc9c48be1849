import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { readChosenFiles } from "../device/files.js";
import { importFiles } from "../recording/importFiles.js";
import { ROUTE_LIFETIMES_MS } from "../trips/removeRoutes.js";
import { storage } from "./storage.js";
import { runTransfer } from "./transfer.js";

/** Each report of progress waits for the screen, and a short drive has dozens of steps. */
const WORK_MS = 50;

const keepsRoute = (startedAt) =>
  Date.now() - startedAt < ROUTE_LIFETIMES_MS[usePreferenceStore.getState().keepRoutes];

/** Lets the driver choose drive files. Progress and each file's result are in the transfer store. */
export const importDrives = (vehicle) =>
  runTransfer("drives", async (report) => {
    const { autoEndMin } = usePreferenceStore.getState();
    let reportedAtMs = -Infinity;
    const onProgress = async (share, results) => {
      if (Math.abs(Date.now() - reportedAtMs) < WORK_MS) return;
      await report(share, results);
      reportedAtMs = Date.now();
    };
    const options = { vehicle, autoEndMin, keepsRoute, onProgress };
    return { added: await readChosenFiles((files) => importFiles(storage, files, options)) };
  });
