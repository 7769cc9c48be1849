import { format as formatTime } from "date-fns";
import { setTransfer } from "../../stores/transferStore.js";
import { yieldToScreen } from "../device/appState.js";
import { readChosenFile, removeSharedCopies, shareFile } from "../device/files.js";
import { exportData } from "../storage/transfer/exportData.js";
import { importData } from "../storage/transfer/importData.js";
import { tripToCsv } from "../storage/transfer/tripCsv.js";
import { storage } from "./storage.js";

const STOPPED = new Error("Stopped.");

let running = null;

// An export left in the cache for another app to read must not outlive a trip that is deleted meanwhile.
storage.connection.subscribe(removeSharedCopies);

/** One at a time. `work(onProgress)` gives what was added, if anything. */
const runTransfer = (task, work) => {
  if (running) return;
  const job = { stopped: false };
  const onProgress = async (share) => {
    if (job.stopped) throw STOPPED;
    setTransfer({ task, share });
    await yieldToScreen();
  };
  running = job;
  setTransfer({ task, share: 0 });
  job.done = work(onProgress)
    .then(
      (added) => setTransfer({ task, added }),
      (error) => setTransfer(error === STOPPED ? {} : { task, error }),
    )
    .finally(() => (running = null));
};

export const exportEverything = () =>
  runTransfer("export", (onProgress) => {
    const name = `fuel-trips-${formatTime(Date.now(), "yyyy-MM-dd")}.jsonl`;
    return shareFile({ name, mimeType: "application/octet-stream" }, (write) =>
      exportData(storage, { write, onProgress }),
    );
  });

export const importFromFile = () =>
  runTransfer("import", (onProgress) => readChosenFile((file) => importData(storage, file, { onProgress })));

/** Resolves once nothing more will be read or written. */
export const stopTransfer = async () => {
  if (running) running.stopped = true;
  await running?.done;
  setTransfer({});
};

/** The file is named by its date, since a title can hold anything. */
export const shareTripCsv = (trip, options) =>
  shareFile(
    { name: `trip-${formatTime(trip.startedAt, "yyyy-MM-dd-HHmm")}.csv`, mimeType: "text/csv" },
    async (write) => write(await tripToCsv(storage, trip.id, options)),
  );
