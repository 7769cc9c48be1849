import { quantileSorted, range } from "d3-array";
import { MAX_BRIDGE_S } from "../motion.js";

/** A step is held against this many on each side, and may be so many times the upper quartile of them. */
const AROUND = { steps: 8, times: 2 };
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
