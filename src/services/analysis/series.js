import { KMH_PER_MS } from "../../constants/physics.js";
import { CHANNELS } from "../shapes/channels.js";
import { knownRuns } from "./runs.js";

// Tools for arrays that hold one value a step, and null where it is unknown. The phone's engine has no JIT, so a loop
// over a trip's seconds reads its length once, and calls and allocates as little as it can.

export const unknowns = (length) => new Array(length).fill(null);

export const hasReadings = (values = []) => {
  for (let i = 0, { length } = values; i < length; i++) if (values[i] !== null) return true;
  return false;
};

export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);

export const roundTo = (value, scale) => (value == null ? null : Math.round(value * scale) / scale);

/** A channel's measurements as one value a second, from the first sample to the last. */
export const perSecond = (samples, name) => {
  const { min, max } = CHANNELS[name];
  const { t, [name]: column } = samples;
  const firstT = t[0];
  const seconds = t[t.length - 1] - firstT + 1;
  const measured = column.map((value) => (value !== null && value >= min && value <= max ? value : null));
  if (seconds === t.length) return measured;
  const values = unknowns(seconds);
  for (let i = 0, { length } = t; i < length; i++) values[t[i] - firstT] = measured[i];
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
  for (let i = from; i < to; i++) total += values[i] ?? 0;
  return total;
};

export const meanOver = (values, from, to) => {
  let total = 0;
  let count = to - from;
  for (let i = from; i < to; i++) {
    const value = values[i];
    if (value === null) count--;
    else total += value;
  }
  return count ? total / count : null;
};

/** Fills the hole between two known values with a straight line. Where `isSwitch(a, b)`, each side keeps its value. */
const fillBetween = (values, before, after, isSwitch) => {
  const first = values[before];
  const last = values[after];
  const steps = after - before;
  if (first === last || isSwitch?.(first, last))
    for (let i = 1; i < steps; i++) values[before + i] = 2 * i <= steps ? first : last;
  else for (let i = 1; i < steps; i++) values[before + i] = first + (last - first) * (i / steps);
};

/** Fills each hole of at most `maxHole` values, in place. */
export const bridge = (values, maxHole, isSwitch) => {
  const { length } = values;
  for (let from = values.indexOf(null), to; from >= 0; from = values.indexOf(null, to)) {
    for (to = from + 1; to < length && values[to] === null;) to++;
    if (from > 0 && to < length && to - from <= maxHole) fillBetween(values, from - 1, to, isSwitch);
  }
  return values;
};

/**
 * The mean of `half` values on each side, within each of the `runs`. The window narrows evenly towards a run's ends,
 * so a ramp stays where it is and nothing leaks across a hole. Values outside the runs are kept.
 */
export const movingMean = (values, half, runs = knownRuns(values)) => {
  const means = values.slice();
  for (const { from, to } of runs) {
    const reach = Math.min(half, (to - from - 1) >> 1);
    const width = 2 * reach + 1;
    let sum = values[from];
    for (let k = 1; k <= reach; k++) {
      sum += values[from + 2 * k - 1] + values[from + 2 * k];
      means[from + k] = sum / (2 * k + 1);
    }
    for (let next = from + width; next < to; next++) {
      sum += values[next] - values[next - width];
      means[next - reach] = sum / width;
    }
    for (let k = reach - 1; k > 0; k--) {
      sum -= values[to - 2 * k - 3] + values[to - 2 * k - 2];
      means[to - 1 - k] = sum / (2 * k + 1);
    }
  }
  return means;
};

/** In m/s²: the change of speed across each second's two neighbours, or across the one that it has. */
export const accelerations = (speedKmh) => {
  const accelMs2 = unknowns(speedKmh.length);
  const perMs2 = 2 * KMH_PER_MS;
  for (const { from, to } of knownRuns(speedKmh)) {
    let before = speedKmh[from];
    let now = before;
    for (let t = from; t < to; t++) {
      const next = speedKmh[t + 1] ?? now;
      accelMs2[t] = (next - before) / perMs2;
      before = now;
      now = next;
    }
  }
  return accelMs2;
};
