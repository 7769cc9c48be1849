import { loadCar } from "./loadCar.js";

/**
 * What a vehicle's `latest` few marked changes did, or all of them, oldest first. Each costs a fit.
 * @returns {Promise<(import("../shapes/car.js").ChangeEffect & { hasAdapterTrips: boolean })[]>}
 */
export const loadEffects = async (storage, vehicleId, latest = Infinity) => {
  const car = await loadCar(storage, vehicleId);
  const hasAdapterTrips = car?.known.tripCount > 0;
  return car?.changes.slice(-latest).map((change) => ({ ...car.effectOf(change), hasAdapterTrips })) ?? [];
};
