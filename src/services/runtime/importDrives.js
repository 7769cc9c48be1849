import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { readChosenFiles } from "../device/files.js";
import { importFiles } from "../recording/importFiles.js";
import { keepsRoute } from "./routes.js";
import { storage } from "./storage.js";
import { runTransfer } from "./transfer.js";

/**
 * Lets the driver choose files. Progress and each drive file's result are in the transfer store, and so are the `lists`
 * of fill-ups, which wait there to be looked over.
 */
export const importDrives = (vehicle) =>
  runTransfer("drives", async (onProgress) => {
    const { autoEndMin } = usePreferenceStore.getState();
    const lists = [];
    const options = { vehicle, autoEndMin, keepsRoute, onProgress, onList: (list) => lists.push(list) };
    const results = await readChosenFiles((files) => importFiles(storage, files, options));
    return { added: results?.length ? results : null, lists };
  });
