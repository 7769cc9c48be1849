import { least, range } from "d3-array";
import { median } from "../../../utils/median.js";

/** A step is held against this many on each side, within so many seconds. */
const NEIGHBOURS = { steps: 5, seconds: 20 };
/** It is a stray when it is further from them than both the track's own jitter and driving explain. */
const JITTERS = 2.5;
const SCATTERS = 4;
const DRIVING = { leastMs: 4, msPerS: 1.5 };
/** Joined to an innocent neighbour, a false step keeps half of its error. */
const UNDONE_SHARE = 0.25;
const JITTER_SAMPLES = 400;

const secondsOf = ({ from, to }) => to - from;
const paceOf = ({ northMs, eastMs }) => Math.hypot(northMs, eastMs);
const apartMs = (a, b) => Math.hypot(a.northMs - b.northMs, a.eastMs - b.eastMs);

/** The middle velocity around a step, which leaves a ramp or a bend as it is, and how far the steps there scatter. */
const usualAround = (steps, i) => {
  const around = steps
    .slice(Math.max(0, i - NEIGHBOURS.steps), i + NEIGHBOURS.steps + 1)
    .filter(({ from, to }) => Math.max(from - steps[i].to, steps[i].from - to) < NEIGHBOURS.seconds);
  const usual = {
    northMs: median(around, (step) => step.northMs),
    eastMs: median(around, (step) => step.eastMs),
  };
  return { usual, scatterMs: median(around, (step) => apartMs(step, usual)) };
};

/** Two steps as one, as if the position between them had not come. */
const joined = (a, b) => {
  const mean = (axis) => (a[axis] * secondsOf(a) + b[axis] * secondsOf(b)) / (secondsOf(a) + secondsOf(b));
  return { northMs: mean("northMs"), eastMs: mean("eastMs") };
};

/**
 * A position that is wrong by too little to be out of reach still makes a false step out and another back.
 * The two are joined, also if only one of them stands out. A track that shifts aside makes one false step,
 * which takes the velocity of those around it.
 */
export const mendSteps = (steps) => {
  const sampled = range(1, steps.length, Math.ceil(steps.length / JITTER_SAMPLES));
  const jitterMs = JITTERS * (median(sampled, (i) => apartMs(steps[i - 1], steps[i])) ?? 0);
  const usualS = median(sampled, (i) => secondsOf(steps[i])) ?? 1;
  const mended = steps.slice();
  steps.forEach((step, i) => {
    if (mended[i] !== step) return;
    // Over dropped positions, the same error in metres is a smaller one in speed.
    const noiseShare = Math.min(1, usualS / secondsOf(step));
    const limitMs = Math.max(jitterMs * noiseShare, DRIVING.leastMs);
    if (apartMs(step, steps[i - 1] ?? step) <= limitMs && apartMs(step, steps[i + 1] ?? step) <= limitMs)
      return;
    const { usual, scatterMs } = usualAround(steps, i);
    // A car can brake and pull away again between two distant positions, but hardly the reverse.
    const brakedMs = paceOf(step) < paceOf(usual) ? DRIVING.msPerS * secondsOf(step) : 0;
    const isStray = apartMs(step, usual) > Math.max(limitMs, brakedMs, SCATTERS * scatterMs * noiseShare);
    if (!isStray) return;
    const errorWith = (k) => apartMs(joined(step, steps[k]), usual);
    const beside = [i - 1, i + 1].filter(
      (k) => mended[k] === steps[k] && (steps[k]?.to === step.from || steps[k]?.from === step.to),
    );
    const back = least(beside, errorWith);
    const undoes = back !== undefined && errorWith(back) < UNDONE_SHARE * apartMs(step, usual);
    if (undoes) for (const k of [i, back]) mended[k] = { ...steps[k], ...joined(step, steps[back]) };
    else mended[i] = { ...step, ...usual };
  });
  return mended;
};
