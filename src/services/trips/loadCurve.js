import { steadyCurve } from "../analysis/steady/steadyCurve.js";
import { loadCar } from "./loadCar.js";

/**
 * The steady-speed curve over all of a vehicle's trips, each brought to the car as it is, or null if the vehicle is gone.
 * @returns {Promise<import("../shapes/steady.js").LoadedCurve | null>}
 */
export const loadCurve = async (storage, vehicleId) => {
  const [vehicle, car] = [await storage.vehicles.get(vehicleId), await loadCar(storage, vehicleId)];
  if (!vehicle || !car) return null;
  const { family, coefficients, covariance, lessonFactors: corrections } = car;
  const lessons = await storage.reports.readLessons(vehicleId, "curve");
  const curve = steadyCurve(lessons, { family, coefficients, covariance, corrections });
  const isEmpty = !curve.bins.length && !curve.thinBins.length;
  const missingFuel = isEmpty ? await storage.reports.readMissingFuel(vehicleId) : null;
  return { vehicle, curve, missingFuel, pricePerL: car.priceAt(Infinity) };
};
