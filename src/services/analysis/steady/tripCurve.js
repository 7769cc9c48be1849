import { cutBlocks } from "./steadyBlocks.js";
import { sumTrip } from "./tripSums.js";
import { vehicleCurve } from "./vehicleCurve.js";

/** A trip's own `curve`, and the `sums` that it adds to its vehicle's (null without steady driving). */
export const measureSteady = (series, vehicle) => {
  const sums = sumTrip(cutBlocks(series, vehicle.fuelType === "hybrid"));
  return { sums: sums.length ? sums : null, curve: vehicleCurve(sums, vehicle) };
};
