import { sum } from "d3-array";
import { litresOf } from "./estimate.js";
import { findRise } from "./findRise.js";

/** A tank tells what the driving does not explain if this much of it was recorded with no measured fuel. */
const LEAST_ESTIMATED_SHARE = 0.5;

/**
 * The lasting rise that the `tanks` since `fromMs` show over the model `fit`, or null.
 * @returns {import("../shapes/car.js").Car["unmarkedRise"]}
 */
export const findTankRise = (tanks, fit, fromMs = -Infinity) =>
  findRise(
    tanks.flatMap(({ km, litres, driving, fromMs: atMs }) => {
      const estimatedKm = sum(Object.values(driving.eraKm));
      if (!km || atMs < fromMs || estimatedKm < LEAST_ESTIMATED_SHARE * km) return [];
      const appL = litresOf(fit, driving.terms) + sum(Object.values(driving.measuredL));
      const value = Math.log(litres / km / (appL / driving.km));
      return Number.isFinite(value) ? { atMs, value, weight: Math.min(1, estimatedKm / km) } : [];
    }),
  );
