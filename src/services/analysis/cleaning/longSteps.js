import { bisectLeft, range } from "d3-array";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { clamp, sumOver } from "../series.js";
import { BRISK_MS2, MAX_SPEED_KMH } from "./fixes.js";
import { quartiles } from "./quartiles.js";

/** A step is held against this many on each side, and may be so many times the upper quartile of them. */
const AROUND = { steps: 8, times: 3 };
/** A longer step is a gap to any logger. */
export const LONGEST_STEP_S = 120;
/** A log with shorter steps than this writes points while the car stands. */
const LEAST_SPACING_M = 1;
const FINEST_KMH = 0.02;

/**
 * The quartiles of `sizeOf(k)` for the steps around step `i`, or none where there are too few. Step k leads from
 * reading k − 1 to reading k.
 */
const sizesAround = (i, readingCount, sizeOf) => {
  const around = range(Math.max(1, i - AROUND.steps), Math.min(readingCount, i + AROUND.steps + 1));
  return around.length > AROUND.steps / 2 ? quartiles(around.filter((k) => k !== i).map(sizeOf)) : [];
};

/** Whether the step from `t[i - 1]` to `t[i]` is too long to bridge, and yet only how seldom this log is written. */
export const isLogsOwnStep = (t, i) => {
  const seconds = t[i] - t[i - 1];
  if (!(seconds > MAX_BRIDGE_S + 1 && seconds <= LONGEST_STEP_S)) return false;
  const [, , longS] = sizesAround(i, t.length, (k) => t[k] - t[k - 1]);
  return seconds <= AROUND.times * longS;
};

/**
 * The gentlest change of speed, in m/s², that fits d metres in T seconds. A short step needs (v₀² + v₁²) / 2d, to stop and
 * start within it. A long one needs 4 / T of the mean speed that it has beyond a line from v₀ to v₁, and gets half as much
 * again, to leave time at a steady speed.
 */
const neededToCover = (startMs, endMs, metres, seconds) =>
  Math.max(
    (startMs ** 2 + endMs ** 2) / (2 * metres),
    (Math.abs(endMs - startMs) + 6 * (metres / (seconds - 1) - (startMs + endMs) / 2)) / seconds,
  );

/**
 * Fills a step with the plainest drive that covers its metres: from the speed before to one steady speed, which may be a
 * standstill, and on to the speed after. With no metres to go by, that is a line.
 */
export const fillStep = (speedKmh, { from, to, metres }) => {
  const [startKmh, endKmh, seconds] = [speedKmh[from - 1], speedKmh[to], to - from + 1];
  const neededMs2 = metres ? neededToCover(startKmh / KMH_PER_MS, endKmh / KMH_PER_MS, metres, seconds) : 0;
  const rate = Math.max(Math.abs(endKmh - startKmh) / seconds, Math.min(BRISK_MS2, neededMs2) * KMH_PER_MS);
  const [least, most] = [[], []];
  for (let s = 1; s < seconds; s++) {
    least.push(Math.max(0, startKmh - rate * s, endKmh - rate * (seconds - s)));
    most.push(Math.min(startKmh + rate * s, endKmh + rate * (seconds - s)));
  }
  let steadyKmh = 0;
  for (let stepKmh = MAX_SPEED_KMH / 2; stepKmh > FINEST_KMH; stepKmh /= 2) {
    let sumKmh = 0;
    for (let s = 0; s < least.length; s++) sumKmh += clamp(steadyKmh + stepKmh, least[s], most[s]);
    if (sumKmh <= metres * KMH_PER_MS) steadyKmh += stepKmh;
  }
  for (let s = 0; s < least.length; s++) speedKmh[from + s] = clamp(steadyKmh, least[s], most[s]);
};

/**
 * Fills the `holes` in the speed that are only the log's own steps, and gives the others. A log that is written every so
 * many metres has no point while the car stands, however long that is. `readKmh` is the speed before any bridging.
 */
export const fillOwnSteps = (speedKmh, holes, readKmh) => {
  if (!holes.length) return holes;
  const t = range(readKmh.length).filter((second) => readKmh[second] !== null);
  const acrossM = new Map(holes.map(({ to, metres }) => [to, metres]));
  const metresOf = (k) => acrossM.get(t[k]) ?? sumOver(speedKmh, t[k - 1], t[k]) / KMH_PER_MS;
  const isStand = (i) => {
    const [shortM, , longM] = sizesAround(i, t.length, metresOf);
    return shortM >= LEAST_SPACING_M && metresOf(i) > 0 && metresOf(i) <= AROUND.times * longM;
  };
  return holes.filter((hole) => {
    const i = bisectLeft(t, hole.to);
    const isOwn = isLogsOwnStep(t, i) || isStand(i);
    if (isOwn) fillStep(speedKmh, hole);
    return !isOwn;
  });
};
