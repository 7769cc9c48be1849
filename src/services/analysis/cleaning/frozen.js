import { DRIVING_KMH, MAX_BRIDGE_S, isEngineRunning } from "../motion.js";
import { runsOf } from "../series.js";
import { OUT_OF_STEP_S } from "./silences.js";

// Some loggers go on repeating the last answers of an adapter that has fallen silent.

/** Within this long a car gains or loses driving pace, and a ferry does not. */
const BRISK_S = 8;
/** What carries a car gets under way once, and stops once. */
const CARRIER_CHANGES = 2;

/** The parts of the runs in which a channel keeps one value for longer than any car takes to answer. */
const unchangedIn = (runs, values) => {
  const parts = [];
  for (const { from, to } of runs) {
    let start = from;
    let lastT = to - 1;
    let held = null;
    for (let t = from; t < to; t++) {
      const value = values[t];
      if (value === null) continue;
      if (value !== held && held !== null) {
        if (lastT - start >= MAX_BRIDGE_S) parts.push({ from: start, to: lastT + 1 });
        start = t;
      }
      held = value;
      lastT = t;
    }
    if (to - start > MAX_BRIDGE_S) parts.push({ from: start, to });
  }
  return parts;
};

const firstKnown = (values) => values.find((value) => value !== null) ?? null;

const hasChanged = (values) => {
  const first = firstKnown(values);
  return values.some((value) => value !== null && value !== first);
};

/** How often the speed came to differ by driving pace from `earlierKmh(t)`. */
const countChanges = (speedKmh, earlierKmh) =>
  runsOf(speedKmh.length, (t) => Math.abs((speedKmh[t] ?? NaN) - (earlierKmh(t) ?? NaN)) >= DRIVING_KMH)
    .length;

/** Whether the phone's speed belies readings that stay as they are. Those of a standing car also fit a carried one. */
const isBelied = (engine, { from, to }, phoneKmh) => {
  const held = (name) => firstKnown(engine[name].slice(from, to));
  const fuelRateLh = held("fuelRateLh") ?? held("otherAppFuelLh");
  const isRunning = isEngineRunning({ rpm: held("rpm"), fuelRateLh, mafGs: held("mafGs") });
  const wheelKmh = held("wheelSpeedKmh");
  // With no word from the wheels, a stopped engine may be a hybrid's on its battery.
  if (wheelKmh === null && !isRunning) return false;
  const speedKmh = phoneKmh.slice(from + OUT_OF_STEP_S, to - OUT_OF_STEP_S);
  const firstKmh = firstKnown(speedKmh);
  if (wheelKmh !== 0) return countChanges(speedKmh, () => firstKmh) > 0;
  return countChanges(speedKmh, (t) => speedKmh[t - BRISK_S]) > (isRunning ? 0 : CARRIER_CHANGES);
};

/**
 * The parts of the runs of `answers` in which all the `channels` stop changing, while the phone shows the car changing
 * speed. Readings that never changed have not stopped.
 */
export const findFrozen = (engine, channels, answers, phoneKmh) => {
  const frozen = channels
    .reduce((runs, name) => unchangedIn(runs, engine[name]), answers)
    .filter((run) => isBelied(engine, run, phoneKmh));
  return frozen.length && channels.some((name) => hasChanged(engine[name])) ? frozen : [];
};
