import { cumsum, pairs, range, sum } from "d3-array";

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
const DEVIATIONS = 3.3;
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

/**
 * The step up that the `readings`, oldest first, took and have not come down from, or null. It starts where
 * (mean after − mean before) / √(variance / weight after + variance / weight before + spell²) is highest.
 * @param {Reading[]} readings
 * @returns {{ sinceMs: number, share: number, count: number } | null}
 */
export const findRise = (readings) => {
  const { length } = readings;
  if (length < 2 * LEAST_READINGS) return null;
  const variance = varianceOf(readings);
  const values = withoutSpikes(readings.map(({ value }) => value));
  const weights = cumsum(readings, ({ weight }) => weight);
  const totals = cumsum(readings, ({ weight }, i) => weight * values[i]);
  const weightFrom = (i) => weights[length - 1] - weights[i - 1];
  const meanFrom = (i) => (totals[length - 1] - totals[i - 1]) / weightFrom(i);

  const bestFrom = (first) => {
    let best = null;
    for (let start = first; start <= length - LEAST_READINGS; start++) {
      const before = totals[start - 1] / weights[start - 1];
      const rise = meanFrom(start) - before;
      if (rise < LEAST_RISE) continue;
      const noise = variance / weights[start - 1] + variance / weightFrom(start);
      if (rise < DEVIATIONS * Math.sqrt(noise + SPELL_SPREAD ** 2)) continue;
      const fit = rise ** 2 / noise;
      if (!(best?.fit >= fit)) best = { start, rise, halfway: before + rise / 2, fit };
    }
    return best;
  };
  /** The latest reading from which all are back, by the log-likelihood ratio weight × rise × (halfway − mean) / variance. */
  const backFrom = ({ start, rise, halfway }) =>
    range(length - LEAST_READINGS, start, -1).find(
      (i) => (weightFrom(i) * rise * (halfway - meanFrom(i))) / variance > BACK_EVIDENCE,
    );

  for (let best = bestFrom(LEAST_READINGS); best;) {
    const back = backFrom(best);
    if (back) {
      best = bestFrom(back + 1);
      continue;
    }
    const since = readings.slice(best.start);
    if (sum(since, ({ value }) => value > best.halfway) < LEAST_READINGS) return null;
    return { sinceMs: since[0].atMs, share: Math.expm1(best.rise), count: since.length };
  }
  return null;
};
