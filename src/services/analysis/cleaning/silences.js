import { DRIVING_KMH, MAX_BRIDGE_S, STANDING_KMH } from "../motion.js";
import { splitAt } from "../runs.js";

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

/** A silence that begins with a gap is a break in the whole recording, unless it goes on once the phone is back. */
const wasLostOnTheMove = ({ from, to }, speedKmh) => {
  const silentKmh = speedKmh.slice(from, to);
  const isBreak = silentKmh.slice(0, OUT_OF_STEP_S).includes(null);
  return countFrom(DRIVING_KMH, silentKmh) >= (isBreak ? RECONNECT_S : OUT_OF_STEP_S);
};

/**
 * Sorts the silences of a car that had answered. `switchedOff` holds the seconds in which it stood with the ignition
 * off, and `mixed` says whether the adapter was lost while it was being driven.
 */
export const judgeSilences = (answered, speedKmh) => {
  const switchedOff = [];
  let mixed = false;
  if (!answered.includes(1)) return { switchedOff, mixed };
  for (const silence of splitAt(1, answered, [{ from: answered.indexOf(1), to: answered.length }]).below) {
    const { from, to } = silence;
    if (to - from <= MAX_BRIDGE_S) continue;
    if (!wasSwitchedOff(silence, speedKmh)) mixed ||= wasLostOnTheMove(silence, speedKmh);
    else
      for (let t = from; t < to; t++)
        if (speedKmh[t] !== null && speedKmh[t] < STANDING_KMH) switchedOff.push(t);
  }
  return { switchedOff, mixed };
};
