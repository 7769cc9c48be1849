import { format as formatTime } from "date-fns/format";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { setTransfer } from "../../stores/transferStore.js";
import { asText } from "../../utils/asText.js";
import { errorOfKind } from "../../utils/errors.js";
import { yieldToScreen } from "../device/appState.js";
import { readChosenFiles, removeSharedCopies, shareFile } from "../device/files.js";
import { isLocked } from "../storage/locking/header.js";
import { importData } from "../storage/transfer/importData.js";
import { tripToCsv } from "../storage/transfer/tripCsv.js";
import { adoptKey, unlock } from "./backupKey.js";
import { prepareExport } from "./exportFile.js";
import { keepsRoute } from "./routes.js";
import { storage } from "./storage.js";

const STOPPED = errorOfKind("stopped", "Stopped.");
/** Each report of progress waits for the screen, and a short drive has dozens of steps. */
const WORK_MS = 50;

let running = null;

// An export left in the cache for another app to read must not outlive a trip that is deleted meanwhile.
storage.connection.subscribe(({ isErasure }) => isErasure && removeSharedCopies());

/**
 * One at a time. `work(onProgress, askKey)` gives its outcome, and tells `onProgress(share, added)` what it has added so
 * far. `askKey(problem)` gives what the driver types. Both throw once the work is stopped.
 */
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
  const askKey = async (problem) => {
    if (job.stopped) throw STOPPED;
    const typed = await new Promise((answer) => {
      job.answer = answer;
      setTransfer({ task, share: 0, keyQuestion: { problem } });
    });
    if (job.stopped) throw STOPPED;
    return typed;
  };
  running = job;
  setTransfer({ task, share: 0 });
  job.done = work(onProgress, askKey)
    .catch((error) => ({ added: job.added, ...(error === STOPPED ? { stopped: true } : { error }) }))
    .then((outcome) => {
      running = null;
      setTransfer({ task, ...outcome });
    });
};

export const answerKey = (typed) => running?.answer?.(typed);

/** Resolves once nothing more will be read or written. */
export const stopTransfer = async () => {
  if (running) running.stopped = true;
  answerKey(null);
  await running?.done;
};

/** The share sheet does not tell where a file went, or whether it did, so this never counts as a backup. */
export const exportEverything = (choices) =>
  runTransfer("export", async (onProgress) => {
    const file = await prepareExport(choices);
    const name = file.nameFor(formatTime(Date.now(), "yyyy-MM-dd"));
    const answer = await shareFile({ name, mimeType: "application/octet-stream" }, file.fillWith(onProgress));
    return { saved: file.outcomeOf(answer, name) };
  });

const setCurrency = (currency) => setPreferences({ currency });

export const importFromFile = () =>
  runTransfer("import", async (onProgress, askKey) => {
    const read = async (chosen) => {
      const { file, typedKey } = (await isLocked(chosen)) ? await unlock(chosen, askKey) : { file: chosen };
      await onProgress(0);
      const { currency } = usePreferenceStore.getState();
      const added = await importData(storage, file, { onProgress, keepsRoute, currency, setCurrency });
      // The trips are in, whatever the keychain does.
      return { added, ...(typedKey && { hasAdoptedKey: await adoptKey(typedKey).catch(() => null) }) };
    };
    return (await readChosenFiles(([{ open }]) => open(read), { multiple: false })) ?? {};
  });

/** The file is named by its date, since a title can hold anything. */
export const shareTripCsv = (trip, options) =>
  shareFile(
    { name: `trip-${formatTime(trip.startedAt, "yyyy-MM-dd-HHmm")}.csv`, mimeType: "text/csv" },
    asText(async (write) => write(await tripToCsv(storage, trip.id, options))),
  );
