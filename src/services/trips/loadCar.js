import { RECENT_MS, learnCar } from "../car/learnCar.js";

/** For each storage, `{ stamp, car }` by vehicle, where `car` is a promise. */
const caches = new WeakMap();

/** The latest trip is the one that a list begins with, so one that is dated in the future is left out. */
const readRecent = async (storage, vehicleId) => {
  const [latest] = await storage.trips.page({ vehicleId, limit: 1 });
  if (!latest) return [];
  const { startedAt } = latest;
  return storage.trips.between({ vehicleId, fromMs: startedAt - RECENT_MS, toMs: startedAt + 1 });
};

/** The car as it is stored, or as it would be with `draft` for its fill-ups. Null if the vehicle is gone. */
export const readCar = async (storage, vehicleId, draft) => {
  const vehicle = await storage.vehicles.get(vehicleId);
  if (!vehicle) return null;
  const fillUps = draft ?? (await storage.fillUps.ofVehicle(vehicleId));
  return learnCar({
    vehicle,
    fillUps,
    legs: await storage.fillUps.legs(vehicleId, fillUps, { isDraft: Boolean(draft) }),
    lessons: await storage.reports.readLessons(vehicleId),
    recent: await readRecent(storage, vehicleId),
  });
};

/**
 * What is known of a vehicle's fuel use, or null if it is gone. It is worked out again only when the vehicle, its
 * fill-ups or its trips' figures have changed.
 * @returns {Promise<import("../shapes/car.js").Car | null>}
 */
export const loadCar = async (storage, vehicleId) => {
  if (!caches.has(storage)) caches.set(storage, new Map());
  const cars = caches.get(storage);
  const stamp = await storage.fillUps.carStamp(vehicleId);
  if (stamp === null || cars.get(vehicleId)?.stamp !== stamp) {
    const car = readCar(storage, vehicleId);
    cars.set(vehicleId, { stamp, car });
    car.catch(() => cars.delete(vehicleId));
  }
  return cars.get(vehicleId).car;
};
