import { RECENT_MS, learnCar } from "../car/learnCar.js";
import { pumpFromMs } from "../car/pump.js";

/** For each storage, the promise of each vehicle's car. */
const caches = new WeakMap();

const cacheOf = (storage) => {
  if (!caches.has(storage)) caches.set(storage, { changeCount: null, cars: null });
  const cache = caches.get(storage);
  const changeCount = storage.connection.countChanges();
  if (cache.changeCount !== changeCount) Object.assign(cache, { changeCount, cars: new Map() });
  return cache.cars;
};

const readCar = async (storage, vehicleId) => {
  const vehicle = await storage.vehicles.get(vehicleId);
  if (!vehicle) return null;
  const fillUps = await storage.fillUps.ofVehicle(vehicleId);
  const [latest] = await storage.trips.page({ vehicleId, limit: 1 });
  const fromMs = Math.min((latest?.startedAt ?? 0) - RECENT_MS, pumpFromMs(fillUps) ?? Infinity);
  const recent = await storage.trips.between({ vehicleId, fromMs });
  return learnCar({ vehicle, lessons: await storage.reports.readLessons(vehicleId), fillUps, recent });
};

/**
 * What is known of a vehicle's fuel use, or null if it is gone. It is worked out once after each change to storage.
 * @returns {Promise<import("../shapes/car.js").Car | null>}
 */
export const loadCar = (storage, vehicleId) => {
  const cars = cacheOf(storage);
  if (!cars.has(vehicleId)) {
    const reading = readCar(storage, vehicleId);
    cars.set(vehicleId, reading);
    reading.catch(() => cars.delete(vehicleId));
  }
  return cars.get(vehicleId);
};
