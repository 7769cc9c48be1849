import { needsRemaking, remakeReport } from "./reanalyse.js";

/** Each announcement has every screen read again. */
const TRIPS_PER_ANNOUNCEMENT = 30;

/**
 * Packs the recordings that are not packed yet, and makes the stale reports again, newest first. Each trip is stored
 * by itself and the database knows which are left, so this can stop anywhere and be called again.
 *
 * `pause` is awaited between steps. It stops once `shouldStop()`. `onProgress({ done, total })` counts the reports.
 */
export const refreshReports = async (storage, { pause, onProgress, shouldStop } = {}) => {
  const stale = await storage.reports.listStale();
  let done = 0;
  try {
    for (const id of stale) {
      onProgress?.({ done, total: stale.length });
      await pause?.();
      if (shouldStop?.()) return;
      const trip = await storage.trips.get(id);
      if (needsRemaking(trip)) await remakeReport(storage, trip, pause);
      if (++done % TRIPS_PER_ANNOUNCEMENT === 0) storage.connection.announce();
    }
  } finally {
    if (done % TRIPS_PER_ANNOUNCEMENT) storage.connection.announce();
  }
  for (const id of await storage.samples.listPackable()) {
    await pause?.();
    if (shouldStop?.()) return;
    await storage.samples.pack(id);
  }
};
