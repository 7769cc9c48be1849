import { DRIVING_KMH, MAX_BRIDGE_S, STANDING_KMH } from "../motion.js";
import { splitAt } from "../runs.js";
import { hasReadings } from "../series.js";

/** The phone's speed and the car's can be this far out of step. */
export const OUT_OF_STEP_S = 5;
/** An adapter can take this long to find a car again that has been switched back on. */
const RECONNECT_S = 45;

const countFrom = (leastKmh, speedKmh) => speedKmh.filter((kmh) => kmh >= leastKmh).length;

/** It fell silent as it stood, and answered again as it drove on. Meanwhile the phone may have been walked about. */
const wasSwitchedOff = ({ from, to }, speedKmh) => {
  const silentKmh = speedKmh.slice(from, to);
  const stoodAt = silentKmh.findIndex((kmh) => kmh !== null && kmh < STANDING_KMH);
  return (
    to < speedKmh.length &&
    stoodAt >= 0 &&
    stoodAt < OUT_OF_STEP_S &&
    countFrom(DRIVING_KMH, silentKmh) <= RECONNECT_S &&
    to - from - countFrom(STANDING_KMH, silentKmh) > MAX_BRIDGE_S
  );
};

/** Where the phone fell silent with the car, the whole recording broke off, unless the car stays silent far longer. */
const wasLostOnTheMove = ({ from, to }, { speedKmh, phoneKmh }) => {
  const silentKmh = speedKmh.slice(from, to);
  const drivenS = countFrom(DRIVING_KMH, silentKmh);
  if (!silentKmh.slice(0, OUT_OF_STEP_S).includes(null)) return drivenS >= OUT_OF_STEP_S;
  const isBreak = hasReadings(phoneKmh.slice(Math.max(0, from - OUT_OF_STEP_S), from));
  return drivenS >= RECONNECT_S || (!isBreak && speedKmh[from - 1] >= DRIVING_KMH);
};

/**
 * Sorts the silences of a car that had answered. `switchedOff` holds the seconds in which it stood with the ignition
 * off, and `mixed` says whether the adapter was lost while it was being driven.
 */
export const judgeSilences = (answered, motion) => {
  const { speedKmh } = motion;
  const switchedOff = [];
  let mixed = false;
  if (!answered.includes(1)) return { switchedOff, mixed };
  for (const silence of splitAt(1, answered, [{ from: answered.indexOf(1), to: answered.length }]).below) {
    const { from, to } = silence;
    if (to - from <= MAX_BRIDGE_S) continue;
    if (!wasSwitchedOff(silence, speedKmh)) mixed ||= wasLostOnTheMove(silence, motion);
    else
      for (let t = from; t < to; t++)
        if (speedKmh[t] !== null && speedKmh[t] < STANDING_KMH) switchedOff.push(t);
  }
  return { switchedOff, mixed };
};
