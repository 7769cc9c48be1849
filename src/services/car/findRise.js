import { cumsum, greatest, pairs, range, sum } from "d3-array";

/**
 * @typedef {object} Reading One trip or tank against the model.
 * @property {number} atMs When it began.
 * @property {number} value ln(litres burnt / the model's litres).
 * @property {number} weight 1 for a long trip or a recorded tank, and less for one that strays further.
 */

/** So many readings must lie before a rise, and so many after it be high. */
const LEAST_READINGS = 3;
const LEAST_RISE = 0.06;
/** Every moment is tried as the start, and again after each trip, so a rise must be many deviations high. */
const DEVIATIONS = 3.8;
/** How far the weather of one stretch is from that of another, however many readings each has. */
const SPELL_SPREAD = 0.015;
/** A reading's usual scatter counts as so many of the car's own. */
const BORROWED = { spread: 0.05, readings: 3 };
/** The fuel is back once the latest readings make that e to this power times as likely. */
const BACK_EVIDENCE = 3;

const middleOf = (a, b, c) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/** The median of each value and its neighbours, which keeps a step and drops one odd day or mistyped tank. */
const withoutSpikes = (values) =>
  values.map((_, i) => {
    const at = Math.min(Math.max(i, 1), values.length - 2);
    return middleOf(values[at - 1], values[at], values[at + 1]);
  });

/** Of a reading of weight 1, from the differences between neighbours, which a step hardly touches. */
const varianceOf = (readings) => {
  const gaps = pairs(
    readings,
    (a, b) => Math.abs(b.value - a.value) / Math.sqrt(1 / a.weight + 1 / b.weight),
  );
  const own = Math.sqrt(Math.PI / 2) * sum(gaps);
  return ((own + BORROWED.readings * BORROWED.spread) / (gaps.length + BORROWED.readings)) ** 2;
};

/** The weighted `mean` of the readings from one place up to another, and its `noise` as a variance. */
const meansOf = (readings) => {
  const variance = varianceOf(readings);
  const values = withoutSpikes(readings.map(({ value }) => value));
  const weights = [0, ...cumsum(readings, ({ weight }) => weight)];
  const totals = [0, ...cumsum(readings, ({ weight }, i) => weight * values[i])];
  return {
    mean: (from, to) => (totals[to] - totals[from]) / (weights[to] - weights[from]),
    noise: (from, to) => variance / (weights[to] - weights[from]),
  };
};

/**
 * The step up that the `readings`, oldest first, took and have not come down from, or null. It starts where
 * (mean after − mean before)² / their noise is highest. Once it has stood out it lasts, even if it would not any more.
 * @param {Reading[]} readings
 * @returns {{ sinceMs: number, share: number, count: number } | null}
 */
export const findRise = (readings) => {
  const { length } = readings;
  if (length < 2 * LEAST_READINGS) return null;
  const { mean, noise } = meansOf(readings);
  const riseOf = (start, end = length) => mean(start, end) - mean(0, start);
  const noiseOf = (start, end = length) => noise(0, start) + noise(start, end);
  const halfwayOf = (start) => mean(0, start) + Math.max(LEAST_RISE, riseOf(start)) / 2;

  const likeliestStart = (first) =>
    greatest(
      range(first, length - LEAST_READINGS + 1).filter((start) => riseOf(start) >= LEAST_RISE / 2),
      (start) => riseOf(start) ** 2 / noiseOf(start),
    );
  const hasStoodOut = (start) =>
    range(start + LEAST_READINGS, length + 1).some(
      (end) =>
        riseOf(start, end) >=
        Math.max(LEAST_RISE, DEVIATIONS * Math.sqrt(noiseOf(start, end) + SPELL_SPREAD ** 2)),
    );
  /** The latest place from which the fuel is back. The log-likelihood ratio is rise × (halfway − mean) / variance. */
  const backFrom = (start) => {
    const halfway = halfwayOf(start);
    const rise = 2 * (halfway - mean(0, start));
    return range(length - LEAST_READINGS, start, -1).find(
      (from) =>
        (rise * (halfway - mean(from, length))) / (noise(from, length) + SPELL_SPREAD ** 2) > BACK_EVIDENCE,
    );
  };

  let start = likeliestStart(LEAST_READINGS);
  for (let back; start && (back = backFrom(start));) start = likeliestStart(back + 1);
  if (!start || !hasStoodOut(start)) return null;
  const [since, halfway] = [readings.slice(start), halfwayOf(start)];
  if (sum(since, ({ value }) => value > halfway) < LEAST_READINGS) return null;
  return { sinceMs: since[0].atMs, share: Math.expm1(riseOf(start)), count: since.length };
};
