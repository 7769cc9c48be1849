import { millisecondsInDay } from "date-fns/constants";

/** How long a route is kept, by the driver's choice. */
export const ROUTE_LIFETIMES_MS = { always: Infinity, month: 30 * millisecondsInDay, never: -Infinity };

/** Each erasure has every screen read again, and holds the database meanwhile. */
const TRIPS_AT_ONCE = 5;

/** The trips whose routes have had their time. One that may still reopen needs its place until it cannot. */
export const listExpiredRoutes = async (storage, keepRoutes, nowMs) => {
  const lifetimeMs = ROUTE_LIFETIMES_MS[keepRoutes] ?? Infinity;
  if (lifetimeMs === Infinity) return [];
  const trips = await storage.privacy.listRoutes(Math.min(nowMs - lifetimeMs, Number.MAX_SAFE_INTEGER));
  return trips.filter(({ mayReopen }) => !mayReopen).map(({ id }) => id);
};

export const listAllRoutes = async (storage) =>
  (await storage.privacy.listRoutes(Number.MAX_SAFE_INTEGER)).map(({ id }) => id);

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
