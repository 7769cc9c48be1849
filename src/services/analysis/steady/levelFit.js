import { sum } from "d3-array";
import { dot, invert, times } from "./matrix.js";
import { referenceShares } from "./referenceCar.js";

// What is assumed of a car before its own driving is seen, as shares of its mean level.
/** Its engine, rolling and air losses each stray this far from the reference car's. */
const SHAPE_SPREAD = 0.4;
/** Gears add waves about this high and wide to the smooth curve, and steps of the same height to single bins. */
const GEAR_SPREAD = 0.07;
const GEAR_WIDTH_KMH = 15;

/**
 * Pulls thinly driven bins towards a road-load curve fitted to all of them, and leaves well-driven ones where
 * they are: a Gaussian process. Each reading is `{ drivenKmh, shownKmh, level, weight }`, and `errorCovariance(a, b)`
 * is that of two readings' errors. It gives each reading its `level` at `shownKmh`, and their `covariance`.
 */
export const fitLevels = (readings, errorCovariance) => {
  const mean = sum(readings, ({ level, weight }) => level * weight) / sum(readings, ({ weight }) => weight);
  const pointsAt = (name) =>
    readings.map((reading) => ({ kmh: reading[name], shares: referenceShares(reading[name]) }));
  const [driven, shown] = [pointsAt("drivenKmh"), pointsAt("shownKmh")];
  const prior = (rows, columns) =>
    rows.map((a, i) =>
      columns.map((b, j) => {
        const gears = Math.exp(-(((a.kmh - b.kmh) / GEAR_WIDTH_KMH) ** 2)) + Number(i === j);
        return (
          mean ** 2 *
          (1 +
            SHAPE_SPREAD ** 2 * dot(a.shares, b.shares) +
            GEAR_SPREAD ** 2 * a.shares[0] * b.shares[0] * gears)
        );
      }),
    );

  const inverse = invert(
    prior(driven, driven).map((row, i) =>
      row.map((value, j) => value + errorCovariance(readings[i], readings[j])),
    ),
  );
  const cross = prior(shown, driven);
  const gains = cross.map((row) => times(inverse, row));
  const offsets = readings.map(({ level }) => level - mean);
  return {
    levels: gains.map((gain) => mean + dot(gain, offsets)),
    covariance: prior(shown, shown).map((row, i) => row.map((value, j) => value - dot(gains[i], cross[j]))),
  };
};
