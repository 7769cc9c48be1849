import { bisectLeft, quantileSorted, range } from "d3-array";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { clamp, sumOver } from "../series.js";
import { BRISK_MS2, MAX_SPEED_KMH } from "./fixes.js";

/** A step is held against this many on each side, and may be so many times the upper quartile of them. */
const AROUND = { steps: 8, times: 3 };
/** A longer step is a gap to any logger. */
const LONGEST_STEP_S = 120;

/** `sizeOf(k)` for the steps around step `i`, rising. Step k leads from reading k − 1 to reading k. */
const sizesAround = (i, readingCount, sizeOf) =>
  range(Math.max(1, i - AROUND.steps), Math.min(readingCount, i + AROUND.steps + 1))
    .filter((k) => k !== i)
    .map(sizeOf)
    .sort((a, b) => a - b);

const isUsual = (size, sizes) =>
  sizes.length >= AROUND.steps / 2 && size <= AROUND.times * quantileSorted(sizes, 0.75);

/** Whether the step from `t[i - 1]` to `t[i]` is too long to bridge, and yet only how seldom this log is written. */
export const isLogsOwnStep = (t, i) => {
  const seconds = t[i] - t[i - 1];
  if (!(seconds > MAX_BRIDGE_S + 1 && seconds <= LONGEST_STEP_S)) return false;
  return isUsual(
    seconds,
    sizesAround(i, t.length, (k) => t[k] - t[k - 1]),
  );
};

/** A log with shorter steps than this writes points while the car stands. */
const LEAST_SPACING_M = 1;
const HALVINGS = 16;

/**
 * The gentlest change of speed, in m/s², with which a step can be driven: enough to stop and start within its metres,
 * (v₀² + v₁²) / 2d, and to make up what it has beyond a line from v₀ to v₁, with time left at a steady speed.
 */
const gentlestMs2 = (startMs, endMs, metres, seconds) => {
  const changing = Math.abs(endMs - startMs) / seconds;
  const stopping = (startMs ** 2 + endMs ** 2) / (2 * metres) || 0;
  const catchingUp = changing + (6 * (metres / (seconds - 1) - (startMs + endMs) / 2)) / seconds;
  return Math.max(changing, Math.min(BRISK_MS2, Math.max(stopping, catchingUp)));
};

/**
 * Fills a step with the plainest drive that covers its metres: from the speed before to one steady speed, which may be a
 * standstill, and on to the speed after.
 */
const fillStep = (speedKmh, { from, to, metres }) => {
  const [startKmh, endKmh, seconds] = [speedKmh[from - 1], speedKmh[to], to - from + 1];
  const rate = KMH_PER_MS * gentlestMs2(startKmh / KMH_PER_MS, endKmh / KMH_PER_MS, metres, seconds);
  let [slowKmh, fastKmh] = [0, MAX_SPEED_KMH];
  for (let round = 0; round <= HALVINGS; round++) {
    const steadyKmh = round === HALVINGS ? slowKmh : (slowKmh + fastKmh) / 2;
    for (let t = from; t < to; t++) {
      const [since, until] = [rate * (t - from + 1), rate * (to - t)];
      speedKmh[t] = clamp(
        clamp(steadyKmh, startKmh - since, startKmh + since),
        endKmh - until,
        endKmh + until,
      );
    }
    if (sumOver(speedKmh, from, to) / KMH_PER_MS > metres) fastKmh = steadyKmh;
    else slowKmh = steadyKmh;
  }
};

/**
 * Fills the `holes` in the speed that are only the log's own steps, and gives the others. A log that is written every so
 * many metres has no point while the car stands, however long that is. `readKmh` is the speed before any bridging.
 */
export const fillOwnSteps = (speedKmh, holes, readKmh) => {
  if (!holes.length) return holes;
  const t = range(readKmh.length).filter((second) => readKmh[second] !== null);
  const acrossM = new Map(holes.map(({ to, metres }) => [to, metres]));
  const metresOf = (k) =>
    sumOver(speedKmh, t[k - 1], acrossM.has(t[k]) ? t[k - 1] + 1 : t[k]) / KMH_PER_MS +
    (acrossM.get(t[k]) ?? 0);
  return holes.filter((hole) => {
    const i = bisectLeft(t, hole.to);
    const stepsM = sizesAround(i, t.length, metresOf);
    const isStand = quantileSorted(stepsM, 0.25) >= LEAST_SPACING_M && isUsual(hole.metres, stepsM);
    if (!isStand && !isLogsOwnStep(t, i)) return true;
    fillStep(speedKmh, hole);
    return false;
  });
};
