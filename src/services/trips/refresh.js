import { isStorageFull } from "../../utils/errors.js";
import { remakeIfStale } from "./reanalyse.js";

/** Each announcement has every screen read again. */
const TRIPS_PER_ANNOUNCEMENT = 30;

/**
 * Makes the stale reports again, newest first, and packs the recordings that are not packed yet. Each trip is stored
 * by itself and the database knows which are left, so this can stop anywhere and be called again. A trip that storage
 * fails on holds up no other: its error is thrown at the end, unless the disk is full.
 *
 * `pause` is awaited between steps. It stops once `shouldStop()`. `onProgress({ done, total })` counts the reports.
 */
export const refreshReports = async (storage, { pause, onProgress, shouldStop } = {}) => {
  let failure = null;
  const succeeds = (work) =>
    work.then(
      () => true,
      (error) => {
        if (isStorageFull(error)) throw error;
        failure ??= error;
        return false;
      },
    );

  const stale = await storage.reports.listStale();
  let stored = 0;
  try {
    for (const [done, id] of stale.entries()) {
      onProgress?.({ done, total: stale.length });
      await pause?.();
      if (shouldStop?.()) return;
      if ((await succeeds(remakeIfStale(storage, id, pause))) && ++stored % TRIPS_PER_ANNOUNCEMENT === 0)
        storage.connection.announce();
    }
  } finally {
    if (stored % TRIPS_PER_ANNOUNCEMENT) storage.connection.announce();
  }
  for (const id of await storage.samples.listPackable()) {
    await pause?.();
    if (shouldStop?.()) return;
    await succeeds(storage.samples.pack(id));
  }
  if (failure) throw failure;
};
