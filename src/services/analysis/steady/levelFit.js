import { max, sum } from "d3-array";
import { dot, solve, times } from "../../../utils/matrix.js";
import { referenceShares } from "./referenceCar.js";

// What is assumed of a car before its own driving is seen, as shares of its mean level.
/** Its engine, rolling and air losses each stray this far from the reference car's. */
const SHAPE_SPREAD = 0.3;
/** Gears change the engine's share in waves and steps: hardly in most cars, and clearly in some. */
const GEARBOXES = [
  { spread: 0.02, odds: 3 },
  { spread: 0.1, odds: 1 },
];
const GEAR_WAVE_KMH = 15;
/** A well-driven bin may leave the curve by this much more, and one with this much time by half of it. */
const OWN_SPREAD = 0.08;
const WELL_DRIVEN_S = 1200;

/** A Gaussian process. `evidence` is the log of how likely this gearbox is, given the readings. */
const fitWith = ({ spread, odds }, readings, errorCovariance) => {
  const mean = sum(readings, ({ level, weight }) => level * weight) / sum(readings, ({ weight }) => weight);
  const pointsAt = (name) =>
    readings.map((reading) => ({ kmh: reading[name], shares: referenceShares(reading[name]) }));
  const [driven, shown] = [pointsAt("drivenKmh"), pointsAt("shownKmh")];
  const prior = (rows, columns) =>
    rows.map((a, i) =>
      columns.map((b, j) => {
        const wave = Math.exp(-(((a.kmh - b.kmh) / GEAR_WAVE_KMH) ** 2));
        const gears = spread ** 2 * a.shares[0] * b.shares[0] * (wave + Number(i === j));
        const { seconds } = readings[i];
        const own = i === j ? ((OWN_SPREAD * seconds) / (seconds + WELL_DRIVEN_S)) ** 2 : 0;
        return mean ** 2 * (1 + SHAPE_SPREAD ** 2 * dot(a.shares, b.shares) + gears + own);
      }),
    );

  const { inverse, logDeterminant } = solve(
    prior(driven, driven).map((row, i) =>
      row.map((value, j) => value + errorCovariance(readings[i], readings[j])),
    ),
  );
  const cross = prior(shown, driven);
  const gains = cross.map((row) => times(inverse, row));
  const offsets = readings.map(({ level }) => level - mean);
  return {
    evidence: Math.log(odds) - (dot(offsets, times(inverse, offsets)) + logDeterminant) / 2,
    levels: gains.map((gain) => mean + dot(gain, offsets)),
    covariance: prior(shown, shown).map((row, i) => row.map((value, j) => value - dot(gains[i], cross[j]))),
  };
};

/**
 * Pulls thinly driven bins towards a road-load curve fitted to all of them, and leaves well-driven ones where
 * they are. Each reading is `{ drivenKmh, shownKmh, level, weight, seconds }`, and `errorCovariance(a, b)` is that
 * of two readings' errors. It gives the `levels` at each `shownKmh`, and their `covariance`.
 */
export const fitLevels = (readings, errorCovariance) => {
  const fits = GEARBOXES.map((gearbox) => fitWith(gearbox, readings, errorCovariance));
  const likeliest = max(fits, (fit) => fit.evidence);
  const oddsOf = (fit) => Math.exp(fit.evidence - likeliest);
  const blend = (valueOf) => sum(fits, (fit) => oddsOf(fit) * valueOf(fit)) / sum(fits, oddsOf);
  const levels = readings.map((_, i) => blend((fit) => fit.levels[i]));
  const covariance = levels.map((a, i) =>
    levels.map((b, j) => blend((fit) => fit.covariance[i][j] + (fit.levels[i] - a) * (fit.levels[j] - b))),
  );
  return { levels, covariance };
};
