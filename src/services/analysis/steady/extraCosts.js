import { sum } from "d3-array";
import { invert, times } from "../../../utils/matrix.js";
import { TERM } from "../../car/terms.js";
import { EXTRAS, PRODUCT_NAMES } from "./steadyRules.js";

/** How far each cost at a steady speed strays from the model's, which is fitted to all driving, as a share of it. */
const SHARED_SPREADS = { speeding: 0.05, slope: 0.05, cold: 0 };
const OWN_SPREADS = { speeding: 0.05, slope: 0.05, cold: 0.3 };

/**
 * What each of the `EXTRAS` costs at a steady speed. The `car`'s coefficients c₀, of covariance S, are the starting
 * point, and the products A, b within the bins move them as far as the `noise` σ² allows:
 * covariance = (S⁻¹ + A/σ²)⁻¹ and costs = covariance × (S⁻¹·c₀ + b/σ²).
 * `levelOf` takes the extras out of anything that holds them and `fuel`.
 */
export const fitExtraCosts = (bins, car, noise = 1) => {
  const modelled = EXTRAS.map((name) => car.coefficients[TERM[name]]);
  const precision = invert(
    EXTRAS.map((a, i) =>
      EXTRAS.map((b, j) => {
        const strays = SHARED_SPREADS[a] * SHARED_SPREADS[b] + (i === j ? OWN_SPREADS[a] ** 2 : 0);
        return car.covariance[TERM[a]][TERM[b]] + strays * modelled[i] * modelled[j];
      }),
    ),
  );
  const products = PRODUCT_NAMES.map((row) => row.map((name) => sum(bins, (bin) => bin[name]) / noise));
  const covariance = invert(precision.map((row, i) => row.map((value, j) => value + products[i][j])));
  const pull = times(precision, modelled).map((value, i) => value + products[i][EXTRAS.length]);
  const [speedingCost, slopeCost, coldCost] = times(covariance, pull);
  return {
    covariance,
    levelOf: ({ fuel, speeding, slope, cold }) =>
      fuel - speedingCost * speeding - slopeCost * slope - coldCost * cold,
  };
};
