import { mean, sum } from "d3-array";
import { addSquare, addTo, dot, emptyTriangle, fromTriangle, invert, times } from "../../../utils/matrix.js";

/** A commute's scatter from day to day, as a share of its fuel, until its own trips tell. Simulated ones have none. */
const SCATTER = { typical: 0.05, least: 0.01 };
/** Huber's: a trip further from the fit than this many deviations, as after a jam, pulls no harder than one that far. */
const ORDINARY_DEVIATIONS = 1.5;
const ROUNDS = 4;

/**
 * Fits value = Σ effect × term + scatter, where each effect is expected to be about 0 ± its `spread`:
 *
 *   effects = C·XᵀW·y / s²,   C = (XᵀW·X / s² + diag(1 / spread²))⁻¹
 *
 * X holds the `rows` of terms, y the `values`, s the scatter and W Huber's weights. Where two effects always came
 * together, their `covariance` C stays as wide as their spreads, so neither can be claimed. `freedom` is the degrees of
 * freedom behind s, and `effectsOn(others)` splits other values of the same trips in the same way.
 */
export const fitEffects = (rows, values, spreads) => {
  let weights = rows.map(() => 1);
  let fit = { scatter: SCATTER.typical };
  for (let round = 0; round < ROUNDS; round++) {
    const { scatter } = fit;
    const precisions = weights.map((weight) => weight / scatter ** 2);
    const triangle = emptyTriangle(spreads.length);
    rows.forEach((row, i) => addSquare(triangle, row, precisions[i]));
    const information = fromTriangle(triangle, spreads.length);
    spreads.forEach((spread, j) => (information[j][j] += spread ** -2));
    const covariance = invert(information);
    const effectsOn = (ys) =>
      times(
        covariance,
        rows.reduce(
          (total, row, i) => addTo(total, row, precisions[i] * ys[i]),
          Array(spreads.length).fill(0),
        ),
      );
    const effects = effectsOn(values);
    const freedom = rows.length - sum(spreads, (spread, j) => 1 - covariance[j][j] / spread ** 2);
    const residuals = rows.map((row, i) => values[i] - dot(row, effects));
    const squares = sum(residuals, (residual, i) => (weights[i] * residual) ** 2);
    const ordinaryShare = mean(weights, (weight) => Number(weight === 1));
    fit = {
      effects,
      effectsOn,
      covariance,
      freedom,
      used: scatter,
      scatter: freedom < 1 ? scatter : Math.max(SCATTER.least, Math.sqrt(squares / freedom) / ordinaryShare),
    };
    const reach = ORDINARY_DEVIATIONS * fit.scatter * Math.sqrt(Math.max(1, freedom) / rows.length);
    weights = residuals.map((residual) => Math.min(1, reach / Math.abs(residual)));
  }
  return { ...fit, scatter: fit.used };
};
