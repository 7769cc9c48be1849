import { isStorageFull } from "../../utils/errors.js";
import { remakeIfStale } from "./reanalyse.js";

/** Each announcement has every screen read again. */
const TRIPS_PER_ANNOUNCEMENT = 30;

/**
 * Makes the stale reports again, newest first, then packs the recordings and works out the tracks that wait for it. Each
 * trip is stored by itself and the database knows which are left, so this can stop anywhere and be called again. A trip
 * that storage fails on holds up no other: its error is thrown at the end, unless the disk is full.
 *
 * `pause` is awaited between steps. It stops once `shouldStop()`. `onProgress({ done, total })` counts the reports, and
 * is given null after the last.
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
  if (stale.length) onProgress?.(null);
  const chores = [
    [storage.samples.listPackable, storage.samples.pack],
    [storage.tracks.listAwaiting, storage.tracks.prepare],
  ];
  for (const [list, work] of chores) {
    for (const id of await list()) {
      await pause?.();
      if (shouldStop?.()) return;
      await succeeds(work(id, pause));
    }
  }
  if (failure) throw failure;
};
