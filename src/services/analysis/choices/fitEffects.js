import { mean, range, sum } from "d3-array";
import { addSquare, addTo, dot, emptyTriangle, fromTriangle, invert, times } from "../../../utils/matrix.js";
import { clamp } from "../series.js";

/** A commute's scatter from day to day, as a share of its fuel: until its own trips tell, and at the least. */
const SCATTER = { typical: 0.05, least: 0.01 };
/**
 * A trip further from the fit than so many `deviations`, as after a jam, counts as one that far (Huber). That leaves
 * this share of a normal scatter's `variance`.
 */
const PULLING_IN = { deviations: 2, variance: 0.92 };
const ROUNDS = 4;

/** The fit's `covariance`, its degrees of `freedom`, and the `effectsOn` any values, if trips scatter by this much. */
const solveAt = (scatter, rows, squares, spreads) => {
  const information = fromTriangle(
    squares.map((square) => square / scatter ** 2),
    spreads.length,
  );
  spreads.forEach((spread, j) => (information[j][j] += spread ** -2));
  const covariance = invert(information);
  const totalsOf = (values) =>
    rows.reduce(
      (totals, row, i) => addTo(totals, row, values[i] / scatter ** 2),
      spreads.map(() => 0),
    );
  return {
    scatter,
    covariance,
    freedom: rows.length - sum(spreads, (spread, j) => 1 - covariance[j][j] / spread ** 2),
    effectsOn: (values) => times(covariance, totalsOf(values)),
  };
};

/**
 * Fits value = Σ effect × term + scatter, where each effect is expected to be about 0 ± its `spread`:
 *
 *   effects = C·Xᵀy / s²,   C = (XᵀX / s² + diag(1 / spread²))⁻¹
 *
 * X holds the `rows` of terms, y the `values` with outliers pulled in, and s is the scatter. Where two effects always
 * came together, their covariance C stays as wide as their spreads, so neither can be claimed.
 * `scatterOf(indices, freedom)` is that of some of the rows: √(Σ residual² / freedom) / the share not pulled in.
 */
export const fitEffects = (rows, values, spreads) => {
  const squares = rows.reduce((triangle, row) => addSquare(triangle, row, 1), emptyTriangle(spreads.length));
  let [scatter, residuals, pulledIn] = [SCATTER.typical, null, values];
  const scatterOf = (indices, freedom) => {
    if (freedom < 1) return scatter;
    const ordinary =
      Math.max(
        1,
        sum(indices, (i) => Number(pulledIn[i] === values[i])),
      ) / indices.length;
    return Math.max(SCATTER.least, Math.sqrt(sum(indices, (i) => residuals[i] ** 2) / freedom) / ordinary);
  };
  for (let round = 0; ; round++) {
    const fit = solveAt(scatter, rows, squares, spreads);
    const effects = fit.effectsOn(pulledIn);
    const fitted = rows.map((row) => dot(row, effects));
    residuals = fitted.map((value, i) => pulledIn[i] - value);
    if (round === ROUNDS) return { ...fit, effects, scatterOf };
    const variance = mean(residuals, (residual) => residual ** 2) / (round ? PULLING_IN.variance : 1);
    const reach = PULLING_IN.deviations * Math.max(SCATTER.least, Math.sqrt(variance));
    scatter = scatterOf(range(rows.length), fit.freedom);
    pulledIn = fitted.map((value, i) => clamp(values[i], value - reach, value + reach));
  }
};
