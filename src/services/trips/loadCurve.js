import { range } from "d3-array";
import { carryCurve } from "../analysis/steady/carryCurve.js";
import { fitCurve } from "../analysis/steady/steadyCurve.js";
import { loadCar } from "./loadCar.js";

const ESTIMATE_KMH = range(50, 151, 5);

/**
 * The steady-speed curve over all of a vehicle's trips, each brought to the car as it is, or null if the vehicle is gone.
 * @returns {Promise<import("../shapes/steady.js").LoadedCurve | null>}
 */
export const loadCurve = async (storage, vehicleId) => {
  const [vehicle, car] = [await storage.vehicles.get(vehicleId), await loadCar(storage, vehicleId)];
  if (!vehicle || !car) return null;
  const { family, coefficients, covariance, lessonFactors: corrections } = car;
  const lessons = await storage.reports.readLessons(vehicleId, "curve");
  const fitted = fitCurve(lessons, { family, coefficients, covariance, corrections });
  const { curve } = fitted;
  const isKnown = car.known.level !== "class" || curve.bestKmh !== null;
  const bySpeed = isKnown ? carryCurve(fitted, car) : null;
  const isEmpty = !curve.bins.length && !curve.thinBins.length;
  return {
    vehicle,
    car,
    curve,
    bySpeed,
    estimate: bySpeed ? ESTIMATE_KMH.map(bySpeed.at) : [],
    hasTrips: car.recent.length > 0,
    missingFuel: isEmpty ? await storage.reports.readMissingFuel(vehicleId) : null,
    pricePerL: car.priceAt(Infinity),
  };
};
