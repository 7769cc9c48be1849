import { findSaved } from "../analysis/saved/findSaved.js";
import { loadCar } from "./loadCar.js";

/**
 * What the driver has saved since the first weeks. Null while that cannot be told, which includes the time in which
 * reports are made again: the first weeks' come last, and later ones would be taken for them.
 * @returns {Promise<import("../shapes/saved.js").Saved | null>}
 */
export const loadSaved = async (storage, vehicleId) => {
  const car = await loadCar(storage, vehicleId);
  if (!car || car.awaitsTrips) return null;
  return findSaved({ ...(await storage.trips.firstAndLatest(vehicleId)), car });
};
