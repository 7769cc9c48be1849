import { DRIVING_KMH, MAX_BRIDGE_S, STANDING_KMH, isEngineRunning } from "../motion.js";
import { runsOf } from "../series.js";

// Where the car was not answering, and what each silence means.

/** The phone's speed and the car's can be this far out of step. */
const OUT_OF_STEP_S = 5;
/** Within this long a car gains or loses driving pace, and a ferry does not. */
const BRISK_S = 8;
/** What carries a car gets under way once, and stops once. */
const CARRIER_CHANGES = 2;
/** An adapter can take this long to find a car again that has been switched back on. */
const RECONNECT_S = 45;

/** The parts of the runs in which a channel keeps one value for longer than any car takes to answer. */
const unchangedIn = (runs, values) => {
  const parts = [];
  for (const { from, to } of runs) {
    let start = from;
    for (let t = from + 1; t <= to; t++) {
      if (t < to && values[t] === values[start]) continue;
      if (t - start > MAX_BRIDGE_S) parts.push({ from: start, to: t });
      start = t;
    }
  }
  return parts;
};

/** How often the speed changed by driving pace within `withinS`. */
const countChanges = (speedKmh, withinS) => {
  const differs = (t, other) =>
    speedKmh[other] != null && Math.abs(speedKmh[t] - speedKmh[other]) >= DRIVING_KMH;
  return runsOf(speedKmh.length, (t) => speedKmh[t] !== null && differs(t, Math.max(0, t - withinS))).length;
};

/** Whether the phone's speed belies readings that stay as they are. Those of a standing car also fit a carried one. */
const isBelied = ({ wheelSpeedKmh, rpm, fuelRateLh, mafGs, otherAppFuelLh }, { from, to }, phoneKmh) => {
  const runs = isEngineRunning({
    rpm: rpm[from],
    fuelRateLh: fuelRateLh[from] ?? otherAppFuelLh[from],
    mafGs: mafGs[from],
  });
  const wheelKmh = wheelSpeedKmh[from];
  // With no word from the wheels, a stopped engine may be a hybrid's on its battery.
  if (wheelKmh === null && !runs) return false;
  const speedKmh = phoneKmh.slice(from + OUT_OF_STEP_S, to - OUT_OF_STEP_S).filter((kmh) => kmh !== null);
  if (wheelKmh !== 0) return countChanges(speedKmh, Infinity) > 0;
  return countChanges(speedKmh, BRISK_S) > (runs ? 0 : CARRIER_CHANGES);
};

/**
 * The stretches `{ from, to }` in which a logger repeated the last answers of an adapter that had fallen silent: all
 * of the `channels` stop changing, while the phone shows the car changing speed.
 */
export const findFrozen = (engine, channels, phoneKmh) => {
  const { answered } = engine;
  const [from, to] = [answered.indexOf(1), answered.lastIndexOf(1) + 1];
  const steady = channels.reduce((runs, name) => unchangedIn(runs, engine[name]), [{ from, to }]);
  // Readings that never changed have not stopped changing, however often the link dropped between them.
  const hasChanged = (name) => {
    const first = engine[name].find((value) => value !== null);
    return engine[name].some((value) => value !== null && value !== first);
  };
  const frozen = steady.filter((run) => isBelied(engine, run, phoneKmh));
  return frozen.length && channels.some(hasChanged) ? frozen : [];
};

const countFrom = (leastKmh, speedKmh) => speedKmh.filter((kmh) => kmh >= leastKmh).length;

/** It fell silent as it stood, and answered again as it drove on. */
const wasSwitchedOff = ({ from, to }, speedKmh) => {
  const silentKmh = speedKmh.slice(from, to);
  const stoodAt = silentKmh.findIndex((kmh) => kmh !== null && kmh < STANDING_KMH);
  const movedS = countFrom(STANDING_KMH, silentKmh);
  return (
    to < speedKmh.length &&
    stoodAt >= 0 &&
    stoodAt < OUT_OF_STEP_S &&
    movedS <= RECONNECT_S &&
    to - from - movedS > MAX_BRIDGE_S
  );
};

const wasLostOnTheMove = ({ from, to }, speedKmh) =>
  (speedKmh[from] === null && speedKmh[from - 1] >= DRIVING_KMH) ||
  countFrom(DRIVING_KMH, speedKmh.slice(from, to)) >= OUT_OF_STEP_S;

/**
 * Sorts the silences of a car that had answered. `switchedOff` holds the seconds in which it stood with the ignition
 * off, and `mixed` says whether the adapter was lost while it was being driven.
 */
export const judgeSilences = (answered, speedKmh) => {
  const switchedOff = [];
  let mixed = false;
  for (const silence of runsOf(answered.length, (t) => !answered[t])) {
    const { from, to } = silence;
    if (from === 0 || to - from <= MAX_BRIDGE_S) continue;
    if (!wasSwitchedOff(silence, speedKmh)) mixed ||= wasLostOnTheMove(silence, speedKmh);
    else
      for (let t = from; t < to; t++)
        if (speedKmh[t] !== null && speedKmh[t] < STANDING_KMH) switchedOff.push(t);
  }
  return { switchedOff, mixed };
};
