import { STANDING_KMH } from "../motion.js";
import { knownRuns, secondsIn } from "../runs.js";
import { sumOver } from "../series.js";
import { FAST_KMH } from "./causeRules.js";

export const MAX_STRETCHES = 3;
const STEP_S = 10;
/** A lull of more steps than this ends a stretch. */
const LULL_STEPS = 4;
/** A step belongs to a stretch from this many times the trip's mean. Some uneven speed is everywhere. */
const STANDS_OUT = { uneven: 1.5, speed: 0.5, waiting: 0.5 };
/** Speed must fall by this much and be regained, for the dip to count as a slowdown. */
const SLOWDOWN_KMH = 8;

/** The times that the car lost speed and gained it again without stopping, within the `runs`. */
export const countSlowdowns = (kmh, runs) => {
  let count = 0;
  for (const { from, to } of runs) {
    let top = 0;
    let low = 0;
    for (let t = from; t < to; t++) {
      const now = kmh[t];
      if (now - low >= SLOWDOWN_KMH && top - low >= SLOWDOWN_KMH) {
        count++;
        top = low = now;
      } else if (now > top || now < STANDING_KMH) top = low = now;
      else if (now < low) low = now;
    }
  }
  return count;
};

/** The run of steps whose weights most exceed `bar`, by Kadane's algorithm. */
const heaviestRun = (steps, bar) => {
  let best = null;
  for (let i = 0, from = 0, excess = 0, most = 0, lull = 0, { length } = steps; i < length; i++) {
    if (excess <= 0 || lull > LULL_STEPS) {
      from = i;
      excess = 0;
    }
    excess += steps[i] - bar;
    lull = steps[i] > bar ? 0 : lull + 1;
    if (excess <= most) continue;
    most = excess;
    best = { from, to: i + 1 };
  }
  return best;
};

const describeSpeed = (speedKmh) => {
  const known = knownRuns(speedKmh);
  let [low, top, sum] = [Infinity, 0, 0];
  for (const { from, to } of known) {
    for (let t = from; t < to; t++) {
      const kmh = speedKmh[t];
      sum += kmh;
      if (kmh < low) low = kmh;
      if (kmh > top) top = kmh;
    }
  }
  return {
    lowKmh: Math.round(low),
    meanKmh: Math.round(sum / secondsIn(known)),
    topKmh: Math.round(top),
    slowdowns: countSlowdowns(speedKmh, known),
  };
};

/** Where a cause was at work: its weight in each step of the trip, and the first and last second that had any. */
const createWeights = (length) => {
  const count = Math.ceil(length / STEP_S);
  const [steps, firstT, lastT] = [Array(count).fill(0), Array(count), Array(count)];
  const add = (t, weight) => {
    const step = Math.floor(t / STEP_S);
    steps[step] += weight;
    firstT[step] ??= t;
    lastT[step] = t;
  };
  return { steps, firstT, lastT, add };
};

const stretchesOf = (kind, { steps, firstT, lastT }, speedKmh) => {
  const total = sumOver(steps);
  const stretches = [];
  while (total && stretches.length < MAX_STRETCHES) {
    const run = heaviestRun(steps, (STANDS_OUT[kind] * total) / steps.length);
    if (!run) break;
    const [fromS, toS] = [firstT[run.from], lastT[run.to - 1] + 1];
    const share = Math.floor((1000 * sumOver(steps, run.from, run.to)) / total) / 1000;
    stretches.push({ kind, fromS, toS, share, ...describeSpeed(speedKmh.slice(fromS, toS)) });
    steps.fill(-Infinity, run.from, run.to);
  }
  return stretches;
};

/**
 * Where each of the driver's causes was at work. Uneven speed is placed by the power thrown away beyond what the
 * evened drive throws away, since the fuel itself is burnt a little earlier or later.
 * @returns {import("../../shapes/analysis.js").CandidateStretch[]}
 */
export const findStretches = ({ speedKmh, heldKmh, drivenKw, evenKw, waitingT }) => {
  const { length } = speedKmh;
  const [uneven, speed, waiting] = [createWeights(length), createWeights(length), createWeights(length)];
  for (let t = 0; t < length; t++) {
    const kw = drivenKw[t];
    const kmh = heldKmh[t];
    if (kw < 0 && kw < evenKw[t]) uneven.add(t, (evenKw[t] < 0 ? evenKw[t] : 0) - kw);
    if (kmh > FAST_KMH) speed.add(t, kmh * (kmh * kmh - FAST_KMH * FAST_KMH));
  }
  for (const t of waitingT) waiting.add(t, 1);
  return Object.entries({ uneven, speed, waiting }).flatMap(([kind, weights]) =>
    stretchesOf(kind, weights, speedKmh),
  );
};
