import { millisecondsInWeek } from "date-fns/constants";
import { believedPrice } from "../../utils/regions.js";
import { RECENT_WEEKS } from "../analysis/year/recurrence.js";
import { learnCar } from "../car/learnCar.js";
import { readLogbook } from "../car/logbook.js";

/** For each storage, `{ version, result }` by key, where `result` is a promise. */
const caches = new WeakMap();

/** What `read` gave last time for this `key`, unless its `version` has changed since. */
const cached = (storage, key, version, read) => {
  if (!caches.has(storage)) caches.set(storage, new Map());
  const cache = caches.get(storage);
  if (cache.get(key)?.version !== version) {
    const result = read();
    cache.set(key, { version, result });
    result.catch(() => cache.delete(key));
  }
  return cache.get(key).result;
};

/** The same by the vehicle's stamp of this `kind`, and the currency. A full disk gives no stamp. */
const whileStamped = async (storage, vehicleId, kind, read) => {
  const stamp = await storage.fillUps.stamp(vehicleId, kind);
  if (stamp === null) return read();
  return cached(storage, `${kind} ${vehicleId}`, `${stamp} ${storage.currency()}`, read);
};

/** The driver's mix of driving rests on so many trips, also after a pause. */
const LEAST_RECENT_TRIPS = 100;

/** The latest trip is the one that a list begins with, so one that is dated in the future is left out. */
const readRecent = async (storage, vehicleId) => {
  const [latest] = await storage.trips.page({ vehicleId, limit: 1 });
  if (!latest) return [];
  const { startedAt } = latest;
  const enoughMs = await storage.trips.startOfNthLatest(vehicleId, startedAt, LEAST_RECENT_TRIPS);
  const fromMs =
    enoughMs === null ? undefined : Math.min(enoughMs, startedAt - RECENT_WEEKS * millisecondsInWeek);
  return storage.trips.between({ vehicleId, fromMs, toMs: startedAt + 1 });
};

const logbookOf = async (storage, vehicleId, draft) => {
  const { fillUps, legs } = await storage.fillUps.withLegs(vehicleId, draft);
  return readLogbook(fillUps, legs, (await storage.vehicles.get(vehicleId))?.tankL);
};

const readCar = async (storage, vehicleId, logbook) => {
  const vehicle = await storage.vehicles.get(vehicleId);
  if (!vehicle) return null;
  return learnCar({
    vehicle: { ...vehicle, pricePerL: believedPrice(vehicle.pricePerL, storage.currency()) },
    logbook,
    changes: await storage.carChanges.ofVehicle(vehicleId),
    fuelSpells: await storage.trips.fuelSpells(vehicleId),
    // Before the lessons, so that a car which lacks some is never taken for a settled one.
    awaitsTrips: await storage.reports.hasStale(vehicleId),
    lessons: await storage.reports.readLessons(vehicleId),
    recent: await readRecent(storage, vehicleId),
  });
};

/** The car as it would be with these `fillUps`. Null if the vehicle is gone. */
export const previewCar = async (storage, vehicleId, fillUps) =>
  readCar(storage, vehicleId, await logbookOf(storage, vehicleId, fillUps));

const learnIfChanged = (storage, vehicleId) =>
  whileStamped(storage, vehicleId, "car", async () => {
    const logbook = await whileStamped(storage, vehicleId, "logbook", () => logbookOf(storage, vehicleId));
    return readCar(storage, vehicleId, logbook);
  });

/**
 * What is known of a vehicle's fuel use, or null if it is gone. It is worked out again only when the vehicle, its
 * fill-ups or its trips' figures have changed, and that has been announced: reports that are being made again in the
 * background change them many times a second. After a trip since the last fill-up, no fill-up is read again.
 * @returns {Promise<import("../shapes/car.js").Car | null>}
 */
export const loadCar = (storage, vehicleId) =>
  cached(storage, vehicleId, `${storage.connection.countChanges()} ${storage.currency()}`, () =>
    learnIfChanged(storage, vehicleId),
  );
