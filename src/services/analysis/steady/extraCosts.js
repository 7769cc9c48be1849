import { sum } from "d3-array";
import { createFuelModel } from "../fuelModel.js";
import { invert, times } from "./matrix.js";
import { EXTRAS, PRODUCT_NAMES } from "./steadyRules.js";

/** How far a car's weight and efficiency stray from its class, and how far slope strays from acceleration. */
const POWER_SPREAD = 0.25;
const SLOPE_SPREAD = 0.08;
/** Extra L/h for each 100 °C short of warm: friction is about half as high again at 30 °C. */
const COLD_LH = 1;
const COLD_SPREAD_LH = 0.5;

/**
 * What each of the `EXTRAS` costs this car, by regression within the bins. Physics gives the starting point
 * (mass times fuel per kWh), and the driving in `binSums` moves it as far as it can justify.
 * `levelOf` takes the extras out of anything that holds them and `fuel`.
 */
export const fitExtraCosts = (binSums, vehicle) => {
  const { massKg, litresPerKwh } = createFuelModel(vehicle);
  const powerCost = (massKg * litresPerKwh) / 1000;
  const shared = (POWER_SPREAD * powerCost) ** 2;
  const own = shared + (SLOPE_SPREAD * powerCost) ** 2;
  const prior = invert([
    [own, shared, 0],
    [shared, own, 0],
    [0, 0, COLD_SPREAD_LH ** 2],
  ]);
  const products = PRODUCT_NAMES.map((row) => row.map((name) => sum(binSums, (bin) => bin[name])));
  const covariance = invert(prior.map((row, i) => row.map((value, j) => value + products[i][j])));
  const pull = times(prior, [powerCost, powerCost, COLD_LH]).map(
    (value, i) => value + products[i][EXTRAS.length],
  );
  const [accelCost, slopeCost, coldCost] = times(covariance, pull);
  return {
    covariance,
    levelOf: ({ fuel, accel, slope, cold }) => fuel - accelCost * accel - slopeCost * slope - coldCost * cold,
  };
};
