import { findSaved } from "../analysis/saved/findSaved.js";
import { loadCar } from "./loadCar.js";

/** A car is learned again whenever its trips change, so this is worked out once for each. */
const savedByCar = new WeakMap();

/**
 * What the driver has saved since the first weeks. Null while that cannot be told, which includes the time in which
 * reports are made again: the first weeks' come last, and later ones would be taken for them.
 * @returns {Promise<import("../shapes/saved.js").Saved | null>}
 */
export const loadSaved = async (storage, vehicleId) => {
  const car = await loadCar(storage, vehicleId);
  if (!car || car.awaitsTrips) return null;
  if (!savedByCar.has(car))
    savedByCar.set(car, findSaved({ ...(await storage.trips.firstAndLatest(vehicleId)), car }));
  return savedByCar.get(car);
};
