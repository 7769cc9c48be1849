import { max, min } from "d3-array";
import { STANDING_KMH } from "../motion.js";
import { meanOver, roundTo, sumOver } from "../series.js";
import { FAST_KMH } from "./causeRules.js";

export const MAX_STRETCHES = 3;
const STEP_S = 10;
/** A lull of more steps than this ends a stretch. */
const LULL_STEPS = 4;
/** A step belongs to a stretch from this many times the trip's mean. Some uneven speed is everywhere. */
const STANDS_OUT = { uneven: 1.5, speed: 0.5, waiting: 0.5 };
/** Speed must fall by this much and be regained, for the dip to count as a slowdown. */
const SLOWDOWN_KMH = 8;

/** The times that the car lost speed and gained it again without stopping. */
export const countSlowdowns = (kmh, from = 0, to = kmh.length) => {
  let count = 0;
  let top = 0;
  let low = Infinity;
  for (let t = from; t < to; t++) {
    const now = kmh[t];
    const regained = top - low >= SLOWDOWN_KMH && now - low >= SLOWDOWN_KMH;
    if (regained) count++;
    if (regained || now > top || !(now >= STANDING_KMH)) top = low = now ?? 0;
    else if (now < low) low = now;
  }
  return count;
};

/** The run of steps whose weights most exceed `bar`, by Kadane's algorithm. */
const heaviestRun = (steps, bar) => {
  let best = null;
  for (let i = 0, from = 0, excess = 0, lull = 0; i < steps.length; i++) {
    if (!(excess > 0) || lull > LULL_STEPS) [from, excess] = [i, 0];
    excess += steps[i] - bar;
    lull = steps[i] > bar ? 0 : lull + 1;
    if (excess > (best?.excess ?? 0)) best = { from, to: i + 1, excess };
  }
  return best;
};

/** `weights` holds each second's part in the cause. */
const stretchesOf = (kind, weights, kmh) => {
  const steps = [];
  for (let t = 0; t < weights.length; t += STEP_S)
    steps.push(sumOver(weights, t, Math.min(weights.length, t + STEP_S)));
  const total = sumOver(steps);
  const stretches = [];
  while (stretches.length < MAX_STRETCHES) {
    const run = heaviestRun(steps, (STANDS_OUT[kind] * total) / steps.length);
    if (!run) break;
    let [fromS, toS] = [run.from * STEP_S, Math.min(weights.length, run.to * STEP_S)];
    while (!weights[fromS]) fromS++;
    while (!weights[toS - 1]) toS--;
    const speeds = kmh.slice(fromS, toS);
    stretches.push({
      kind,
      fromS,
      toS,
      share: Math.floor((1000 * sumOver(steps, run.from, run.to)) / total) / 1000,
      lowKmh: roundTo(min(speeds), 1),
      meanKmh: roundTo(meanOver(kmh, fromS, toS), 1),
      topKmh: roundTo(max(speeds), 1),
      slowdowns: countSlowdowns(kmh, fromS, toS),
    });
    steps.fill(-Infinity, run.from, run.to);
  }
  return stretches;
};

/**
 * Where each of the driver's causes was at work. Uneven speed is placed by the power thrown away beyond what the
 * evened drive throws away, since the fuel itself is burnt a little earlier or later.
 * @returns {import("../../shapes/analysis.js").CandidateStretch[]}
 */
export const findStretches = ({ speedKmh, heldKmh, drivenKw, evenKw, waiting }) => {
  const thrownKw = new Float64Array(speedKmh.length);
  const extraDrag = new Float64Array(speedKmh.length);
  for (let t = 0; t < speedKmh.length; t++) {
    if (drivenKw[t] < 0 && drivenKw[t] < evenKw[t])
      thrownKw[t] = (evenKw[t] < 0 ? evenKw[t] : 0) - drivenKw[t];
    if (heldKmh[t] > FAST_KMH) extraDrag[t] = heldKmh[t] * (heldKmh[t] ** 2 - FAST_KMH ** 2);
  }
  return [
    ...stretchesOf("uneven", thrownKw, speedKmh),
    ...stretchesOf("speed", extraDrag, speedKmh),
    ...stretchesOf("waiting", waiting, speedKmh),
  ];
};
