import { CHANNELS } from "../shapes/channels.js";

/** Tools for arrays that hold one value a step, and null where it is unknown. */

export const unknowns = (length) => new Array(length).fill(null);

export const hasReadings = (values = []) => {
  for (let i = 0; i < values.length; i++) if (values[i] !== null) return true;
  return false;
};

export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);

export const roundTo = (value, scale) => (value == null ? null : Math.round(value * scale) / scale);

/** A channel's measurements as one value a second, from the first sample to the last. */
export const perSecond = (samples, name) => {
  const { min, max } = CHANNELS[name];
  const { t, [name]: column } = samples;
  const firstT = t[0];
  const values = unknowns(t[t.length - 1] - firstT + 1);
  for (let i = 0; i < t.length; i++) {
    const value = column[i];
    if (value !== null && value >= min && value <= max) values[t[i] - firstT] = value;
  }
  return values;
};

/** The stretches `{ from, to }` in which `test(index)` holds. `to` is the first index after each. */
export const runsOf = (length, test) => {
  const runs = [];
  for (let from = 0; from < length; from++) {
    if (!test(from)) continue;
    let to = from + 1;
    while (to < length && test(to)) to++;
    runs.push({ from, to });
    from = to;
  }
  return runs;
};

export const sumOver = (values, from = 0, to = values.length) => {
  let total = 0;
  for (let i = from; i < to; i++) if (values[i] !== null) total += values[i];
  return total;
};

export const meanOver = (values, from, to) => {
  let count = 0;
  for (let i = from; i < to; i++) if (values[i] !== null) count++;
  return count ? sumOver(values, from, to) / count : null;
};

/** Calls `fill(before, after)` with the known indexes around each hole of at most `maxHole` values. */
const forEachHole = (values, maxHole, fill) => {
  let before = -1;
  for (let i = 0; i < values.length; i++) {
    if (values[i] === null) continue;
    if (before >= 0 && i - before > 1 && i - before - 1 <= maxHole) fill(before, i);
    before = i;
  }
  return values;
};

/** Fills short holes with a straight line, in place. Where `isSwitch(a, b)`, each side keeps its value instead. */
export const bridge = (values, maxHole, isSwitch) =>
  forEachHole(values, maxHole, (before, after) => {
    const first = values[before];
    const last = values[after];
    const switches = isSwitch?.(first, last);
    for (let i = before + 1; i < after; i++) {
      const share = (i - before) / (after - before);
      values[i] = switches ? (share <= 0.5 ? first : last) : first + (last - first) * share;
    }
  });

/**
 * The mean of `half` values on each side. The window narrows evenly towards a hole or an end,
 * so a ramp stays where it is and nothing leaks across a hole.
 */
export const movingMean = (values, half) => {
  const means = unknowns(values.length);
  const sums = new Float64Array(values.length + 1);
  for (let from = 0; from < values.length; from++) {
    let to = from;
    for (; to < values.length && values[to] !== null; to++) sums[to + 1] = sums[to] + values[to];
    for (let i = from; i < to; i++) {
      let reach = i - from < half ? i - from : half;
      if (to - 1 - i < reach) reach = to - 1 - i;
      means[i] = (sums[i + reach + 1] - sums[i - reach]) / (2 * reach + 1);
    }
    from = to;
  }
  return means;
};
