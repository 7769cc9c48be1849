import { sum } from "d3-array";
import { classCar } from "../../car/classCar.js";
import { invert, times } from "../../../utils/matrix.js";
import { EXTRAS, PRODUCT_NAMES } from "./steadyRules.js";

/** How far a car's weight and efficiency stray from its class, and how far slope strays from acceleration. */
const POWER_SPREAD = 0.25;
const SLOPE_SPREAD = 0.08;
/** The reference car's extra L/h for each 100 °C short of warm: its friction is half as high again at 30 °C. */
const COLD_LH = 1;
const COLD_SPREAD = 0.5;

/**
 * What each of the `EXTRAS` costs this car, by regression within the bins. Physics gives the starting point
 * (mass times fuel per kWh), and the driving in `binSums` moves it as far as it can justify.
 * It moves further where the `noise` is under the typical 1.
 * `levelOf` takes the extras out of anything that holds them and `fuel`.
 */
export const fitExtraCosts = (binSums, vehicle, noise = 1) => {
  const { massKg, litresPerKwh } = classCar(vehicle);
  const powerCost = (massKg * litresPerKwh) / 1000;
  // A thirstier car has a larger engine, which loses more when cold.
  const coldCostLh = (COLD_LH * sum(binSums, (bin) => bin.fuel)) / sum(binSums, (bin) => bin.weight);
  const shared = (POWER_SPREAD * powerCost) ** 2;
  const own = shared + (SLOPE_SPREAD * powerCost) ** 2;
  const prior = invert([
    [own, shared, 0],
    [shared, own, 0],
    [0, 0, (COLD_SPREAD * coldCostLh) ** 2],
  ]);
  const products = PRODUCT_NAMES.map((row) => row.map((name) => sum(binSums, (bin) => bin[name]) / noise));
  const covariance = invert(prior.map((row, i) => row.map((value, j) => value + products[i][j])));
  const pull = times(prior, [powerCost, powerCost, coldCostLh]).map(
    (value, i) => value + products[i][EXTRAS.length],
  );
  const [accelCost, slopeCost, coldCost] = times(covariance, pull);
  return {
    covariance,
    levelOf: ({ fuel, accel, slope, cold }) => fuel - accelCost * accel - slopeCost * slope - coldCost * cold,
  };
};
