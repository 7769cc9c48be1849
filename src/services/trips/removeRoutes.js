import { millisecondsInDay } from "date-fns/constants";
import { FUTURE_FROM_MS } from "../storage/tripRepository.js";

const MONTH_MS = 30 * millisecondsInDay;
const NO_TIME = { fromMs: 1, toMs: 0 };

/** Each erasure has every screen read again, and holds the database meanwhile. */
const TRIPS_AT_ONCE = 5;

/**
 * When a trip must have started to keep its route, or nothing if all do. One that is dated in the future has no known
 * age, so it keeps none.
 */
const keptSpan = (keepRoutes, nowMs) =>
  ({ month: { fromMs: nowMs - MONTH_MS, toMs: nowMs + FUTURE_FROM_MS }, never: NO_TIME })[keepRoutes];

/** Whether a trip has its route at `nowMs`, by the driver's choice: "always", "month" or "never". */
export const isRouteKept = (keepRoutes, startedAt, nowMs) => {
  const span = keptSpan(keepRoutes, nowMs);
  return !span || (startedAt >= span.fromMs && startedAt <= span.toMs);
};

/** The trips whose routes have had their time. One that may still reopen needs its place until it cannot. */
export const listExpiredRoutes = async (storage, keepRoutes, nowMs) => {
  const span = keptSpan(keepRoutes, nowMs);
  const trips = span ? await storage.privacy.listRoutesOutside(span) : [];
  return trips.filter(({ mayReopen }) => !mayReopen).map(({ id }) => id);
};

export const listAllRoutes = async (storage) =>
  (await storage.privacy.listRoutesOutside(NO_TIME)).map(({ id }) => id);

/** `pause` is awaited between steps. It stops once `shouldStop()`. `onProgress(left)` counts the routes. */
export const removeRoutes = async (storage, tripIds, { pause, onProgress, shouldStop } = {}) => {
  if (tripIds.length === 0) return;
  onProgress?.(tripIds.length);
  // While trips wait in the tables of database 4, each erasure writes the whole file afresh.
  for (const id of await storage.samples.listPackable()) {
    await pause?.();
    if (shouldStop?.()) return;
    await storage.samples.pack(id);
  }
  for (let done = 0; done < tripIds.length; done += TRIPS_AT_ONCE) {
    onProgress?.(tripIds.length - done);
    await pause?.();
    if (shouldStop?.()) return;
    await storage.privacy.removeRoute(...tripIds.slice(done, done + TRIPS_AT_ONCE));
  }
};
