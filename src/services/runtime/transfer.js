import { format as formatTime } from "date-fns/format";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { setTransfer } from "../../stores/transferStore.js";
import { asText } from "../../utils/asText.js";
import { yieldToScreen } from "../device/appState.js";
import { readChosenFiles, removeSharedCopies, shareFile } from "../device/files.js";
import { exportData } from "../storage/transfer/exportData.js";
import { importData } from "../storage/transfer/importData.js";
import { tripToCsv } from "../storage/transfer/tripCsv.js";
import { keepsRoute } from "./routes.js";
import { storage } from "./storage.js";

const STOPPED = new Error("Stopped.");
/** Each report of progress waits for the screen, and a short drive has dozens of steps. */
const WORK_MS = 50;

let running = null;

// An export left in the cache for another app to read must not outlive a trip that is deleted meanwhile.
storage.connection.subscribe(({ isErasure }) => isErasure && removeSharedCopies());

/** One at a time. `work(onProgress)` gives its outcome, and tells `onProgress(share, added)` what it has added so far. */
export const runTransfer = (task, work) => {
  if (running) return;
  const job = { stopped: false, shownAtMs: -Infinity };
  const onProgress = async (share, added) => {
    job.added = added;
    if (job.stopped) throw STOPPED;
    // The clock may be set back meanwhile.
    if (Math.abs(Date.now() - job.shownAtMs) < WORK_MS) return;
    setTransfer({ task, share });
    await yieldToScreen();
    job.shownAtMs = Date.now();
  };
  running = job;
  setTransfer({ task, share: 0 });
  job.done = work(onProgress)
    .catch((error) => ({ added: job.added, ...(error === STOPPED ? { stopped: true } : { error }) }))
    .then((outcome) => {
      running = null;
      setTransfer({ task, ...outcome });
    });
};

const chosenCurrency = () => usePreferenceStore.getState().currency;
const setCurrency = (currency) => setPreferences({ currency });

export const exportEverything = ({ withRoutes }) =>
  runTransfer("export", async (onProgress) => {
    const name = `fuel-trips-${formatTime(Date.now(), "yyyy-MM-dd")}.jsonl`;
    let saved;
    await shareFile(
      { name, mimeType: "application/octet-stream" },
      asText(async (write) => {
        saved = await exportData(storage, { write, withRoutes, currency: chosenCurrency(), onProgress });
      }),
    );
    await setPreferences({ lastExportAt: Date.now() });
    // A database that is full or will not open takes nothing from the file that was made.
    await storage.privacy.markExported(saved.tripIds).catch(() => {});
    return { saved: { trips: saved.tripIds.length, losses: saved.losses } };
  });

export const importFromFile = () =>
  runTransfer("import", async (onProgress) => {
    const read = (file) =>
      importData(storage, file, { onProgress, keepsRoute, currency: chosenCurrency(), setCurrency });
    return { added: await readChosenFiles(([{ open }]) => open(read), { multiple: false }) };
  });

/** Resolves once nothing more will be read or written. */
export const stopTransfer = async () => {
  if (running) running.stopped = true;
  await running?.done;
};

/** The file is named by its date, since a title can hold anything. */
export const shareTripCsv = (trip, options) =>
  shareFile(
    { name: `trip-${formatTime(trip.startedAt, "yyyy-MM-dd-HHmm")}.csv`, mimeType: "text/csv" },
    asText(async (write) => write(await tripToCsv(storage, trip.id, options))),
  );
