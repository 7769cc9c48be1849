import { resetPreferences } from "../../stores/preferenceStore.js";
import { forgetTransferOutcome } from "../../stores/transferStore.js";
import { LEDGER_KEY } from "../credits/ledger.js";
import { systemClock } from "../device/clock.js";
import { emptyCache, removeLeftoverCopies } from "../device/files.js";
import { keyValues } from "../device/keyValues.js";
import { releaseAdapter } from "./adapter.js";
import { cancelAiRequests } from "./aiReports.js";
import { forgetKey, removeLeftKey } from "./backupKey.js";
import { removeUnfinishedBackup } from "./backups.js";
import { resetCreditsAfterWipe } from "./credits.js";
import { clearLog } from "./log.js";
import { stopEverythingForWipe } from "./recorder.js";
import { storage } from "./storage.js";
import { stopTransfer } from "./transfer.js";

/** Present from before the first thing is deleted until after the last. */
const WIPE_KEY = "wipeUnfinished";
const KEPT_KEYS = [WIPE_KEY, LEDGER_KEY];
const TRANSFER_PATIENCE_MS = 10_000;

/** A cloud drive may never answer. If it does later, the transfer's next step finds that it was stopped. */
const stopOrLeaveTransfer = () =>
  new Promise((done) => {
    const cancelTimer = systemClock.setTimer(done, TRANSFER_PATIENCE_MS);
    stopTransfer().then(cancelTimer).then(done);
  });

/** Erases the database, whatever state it is in. Credits, settings and the backups' key stay. */
export const startAfresh = async () => {
  // Whatever will not stop has nothing left to write to, and must not keep the data alive.
  for (const stop of [stopEverythingForWipe, releaseAdapter, cancelAiRequests, stopOrLeaveTransfer]) {
    await Promise.resolve()
      .then(stop)
      .catch(() => {});
  }
  await storage.connection.destroy();
  forgetTransferOutcome();
};

/** Each step can be repeated, so a wipe that was cut off simply runs again. */
const wipe = async () => {
  await startAfresh();
  clearLog();
  emptyCache();
  await resetCreditsAfterWipe();
  await keyValues.multiRemove((await keyValues.getAllKeys()).filter((key) => !KEPT_KEYS.includes(key)));
  await forgetKey();
  await keyValues.removeItem(WIPE_KEY);
  // Last, since it opens onboarding: from then on, what the driver stores is theirs to keep.
  await resetPreferences();
};

export const deleteMyData = async () => {
  // On a full disk the note cannot be written, and deleting is then all the more wanted.
  await keyValues.setItem(WIPE_KEY, "yes").catch(() => {});
  await wipe();
};

/** At launch, before anything is read: finishes what a kill left of a wipe, a backup, an export or an import. */
export const finishInterruptedWipe = async () => {
  if (await keyValues.getItem(WIPE_KEY)) return wipe();
  removeLeftoverCopies();
  removeUnfinishedBackup();
  await removeLeftKey().catch(() => {});
};
