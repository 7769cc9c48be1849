import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { readChosenFiles } from "../device/files.js";
import { importFiles } from "../recording/importFiles.js";
import { keepsRoute } from "./routes.js";
import { storage } from "./storage.js";
import { runTransfer } from "./transfer.js";

/** Lets the driver choose drive files. Progress and each file's result are in the transfer store. */
export const importDrives = (vehicle) =>
  runTransfer("drives", async (onProgress) => {
    const { autoEndMin } = usePreferenceStore.getState();
    const options = { vehicle, autoEndMin, keepsRoute, onProgress };
    return { added: await readChosenFiles((files) => importFiles(storage, files, options)) };
  });
