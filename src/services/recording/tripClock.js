import { least } from "d3-array";
import { metresBetween } from "../analysis/cleaning/fixes.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../analysis/motion.js";

// Trip time is seconds since Start. It runs on when the system clock is changed under it.

/** A stamp may lie this far ahead of the clock, and the clock may be corrected backwards by as much. */
const SLACK_S = 3;
/** What is taken to have passed between two wake-ups when the clock cannot say. */
const WAKE_UP_S = 1;
/** A smaller step forwards is left as a gap. */
export const LEAP_S = 60;
/** No car is this fast at one spot both before and after parking there. */
const UNDER_WAY_KMH = 30;

export const createTripClock = (originMs) => ({
  originMs,
  nowT: 0,
  /** The origin before the last change, for fixes that were stamped before it and arrive after it. */
  earlier: null,
  /** The origin of the receiver's own stamps, while they run ahead of the system clock. */
  receiverOriginMs: null,
});

/** From `atT` on, the system clock reads `changeS` more than it would have. */
export const moveOrigin = (time, changeS, atT) => {
  time.earlier = { originMs: time.originMs, untilT: atT + SLACK_S };
  time.originMs += changeS * 1000;
};

const secondsSince = (originMs, atMs) => (atMs - originMs) / 1000;

/** Sets `nowT`. A clock that went back is plain to see, and is made up for at once. */
export const readClock = (time, nowMs) => {
  const stepS = secondsSince(time.originMs, nowMs) - time.nowT;
  if (stepS < -SLACK_S) moveOrigin(time, stepS - WAKE_UP_S, time.nowT);
  time.nowT = secondsSince(time.originMs, nowMs);
};

/** The trip time of a stamp: of those that it could mean, the nearest to `nearT`. Null if it lies in the future. */
export const placeStamp = (time, atMs, nearT) => {
  const { originMs, earlier, receiverOriginMs, nowT } = time;
  const meanings = [secondsSince(originMs, atMs)];
  if (earlier && secondsSince(earlier.originMs, atMs) <= earlier.untilT) {
    meanings.push(secondsSince(earlier.originMs, atMs));
  }
  if (receiverOriginMs !== null) meanings.push(secondsSince(receiverOriginMs, atMs));
  const past = meanings.filter((t) => t <= nowT + SLACK_S);
  return least(past, (t) => Math.abs(t - nearT)) ?? null;
};

/** Fixes that are all stamped in the future come from a receiver whose clock is not the phone's. */
export const followReceiver = (time, fixes, nearT) => {
  const newestMs = fixes.reduce((newest, fix) => Math.max(newest, fix.atMs), -Infinity);
  if (fixes.every((fix) => placeStamp(time, fix.atMs, nearT) === null)) {
    time.receiverOriginMs = newestMs - time.nowT * 1000;
  } else if (placeStamp(time, newestMs, nearT) === secondsSince(time.originMs, newestMs)) {
    time.receiverOriginMs = null;
  }
};

/**
 * A clock that went forward looks like a long silence. It shows only when a car under way is found, minutes
 * later, a few seconds down the road. Returns the seconds that never passed, or 0.
 */
export const leapBetween = (before, after) => {
  if (after.t - before.t < LEAP_S) return 0;
  if (!(before.gpsSpeedKmh >= UNDER_WAY_KMH && after.gpsSpeedKmh >= UNDER_WAY_KMH)) return 0;
  const drivenS = (metresBetween(before, after) * 2 * KMH_PER_MS) / (before.gpsSpeedKmh + after.gpsSpeedKmh);
  return drivenS > 0 && drivenS <= MAX_BRIDGE_S ? after.t - before.t - Math.max(1, Math.round(drivenS)) : 0;
};
