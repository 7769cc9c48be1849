import { extent, least } from "d3-array";
import { metresBetween } from "../analysis/cleaning/fixes.js";
import { KMH_PER_MS, MAX_BRIDGE_S, ROAD_KMH } from "../analysis/motion.js";
import { PROMPT_S, followLag, isSteady } from "./steadyLag.js";

// Trip time is seconds since Start. It runs on when the system clock is changed under it.

/** A stamp may lie this far ahead of the clock, and the clock may be corrected backwards by as much. */
const SLACK_S = 3;
/** What is taken to have passed between two wake-ups when the clock cannot say. */
const WAKE_UP_S = 1;
/** A smaller step forwards, which the fixes' stamps follow, is left as a gap. */
const LEAP_S = 60;
/** After the clock leaps, the fixes have this long to show whether that time really passed. */
const LEAP_DOUBT_S = 20;
/** In a tunnel, the first of them is waited for this long, if the leap is of `LEAP_S` or more. */
const TUNNEL_DOUBT_S = 10 * 60;

export const createTripClock = (originMs) => ({
  originMs,
  nowT: 0,
  /** The origin before the last change, for fixes that were stamped before it and arrive after it. */
  earlier: null,
  /** The origin of the receiver's own stamps, while they differ from the system clock. */
  receiverOriginMs: null,
  /** `{ fromT, toT, heardT }`: a step forwards between two wake-ups while it is in doubt, and the first fix after it. */
  leap: null,
  /** The length of a leap that was let stand, since no fix came to judge it. */
  unjudgedS: 0,
  /** The run of deliveries since fixes were last prompt. */
  lag: null,
});

/** From `atT` on, the system clock reads `changeS` more than it would have. */
export const takeBack = (time, changeS, atT) => {
  time.earlier = { originMs: time.originMs, untilT: atT + SLACK_S };
  time.originMs += changeS * 1000;
  time.nowT -= changeS;
};

const secondsSince = (originMs, atMs) => (atMs - originMs) / 1000;
const isPast = (time, t) => t <= time.nowT + SLACK_S;
const lengthOf = (leap) => (leap ? leap.toT - leap.fromT : 0);
const doubtEndT = (leap) =>
  (leap.heardT ?? leap.toT) + (leap.heardT || lengthOf(leap) < LEAP_S ? LEAP_DOUBT_S : TUNNEL_DOUBT_S);

/**
 * Sets `nowT`. A clock that went back is plain to see, and is made up for at once. One that went forward by
 * more than the `usualStepS` between wake-ups is in doubt.
 */
export const readClock = (time, nowMs, usualStepS = Infinity) => {
  const step = { fromT: time.nowT, toT: secondsSince(time.originMs, nowMs) };
  time.nowT = step.toT;
  if (lengthOf(step) < -SLACK_S) takeBack(time, lengthOf(step) - WAKE_UP_S, step.fromT);
  if (time.leap && time.nowT > doubtEndT(time.leap))
    Object.assign(time, { leap: null, unjudgedS: time.leap.heardT ? 0 : lengthOf(time.leap) });
  if (lengthOf(step) > Math.max(usualStepS + SLACK_S, lengthOf(time.leap))) time.leap = step;
};

export const isInDoubt = ({ leap, originMs }, atMs) =>
  Boolean(leap) && secondsSince(originMs, atMs) > leap.fromT + SLACK_S;

/**
 * The trip time of a system stamp. Of those that it could mean, it is a prompt one, or else the nearest to `nearT`.
 * Null if it lies in the future.
 */
export const placeStamp = (time, atMs, nearT) => {
  const { originMs, earlier } = time;
  const meanings = [secondsSince(originMs, atMs)];
  if (earlier && secondsSince(earlier.originMs, atMs) <= earlier.untilT) {
    meanings.push(secondsSince(earlier.originMs, atMs));
  }
  const past = meanings.filter((t) => isPast(time, t));
  if (past[0] >= time.nowT - PROMPT_S) return past[0];
  return least(past, (t) => Math.abs(t - nearT)) ?? null;
};

/** As `placeStamp`, for the stamp of a fix. */
export const placeFix = (time, atMs, nearT) => {
  if (time.receiverOriginMs === null) return placeStamp(time, atMs, nearT);
  const t = secondsSince(time.receiverOriginMs, atMs);
  return isPast(time, t) ? t : null;
};

/**
 * Fixes that are steadily late. If the clock leapt just before, that time never passed. If their stamps broke
 * step instead, or were late from the first, the receiver's clock is behind.
 */
const explainLag = (time, lagS) => {
  const receiverOriginMs = time.receiverOriginMs ?? time.originMs;
  if (lengthOf(time.leap) > lagS - PROMPT_S) {
    takeBack(time, lagS, time.leap.fromT);
    Object.assign(time, { receiverOriginMs, leap: null, lag: null });
  } else if (!time.lag.followsOn) {
    Object.assign(time, { receiverOriginMs: receiverOriginMs - lagS * 1000, lag: null });
  }
};

/**
 * Finds out from a delivery whether the receiver's clock is the phone's. `lastFixT` is the newest fix before it, and
 * `wheelsTurn` says that an adapter is following the car.
 */
export const followReceiver = (time, fixes, lastFixT, wheelsTurn) => {
  const [oldestMs, newestMs] = extent(fixes, ({ atMs }) => atMs);
  const lagOf = (t) => (t === null ? Infinity : Math.abs(time.nowT - t));
  if (lagOf(placeStamp(time, newestMs, time.nowT)) < lagOf(placeFix(time, newestMs, time.nowT)))
    time.receiverOriginMs = null;
  if (placeFix(time, oldestMs, lastFixT) === null) time.receiverOriginMs = newestMs - time.nowT * 1000;

  const [oldestT, newestT] = [oldestMs, newestMs].map((atMs) => placeFix(time, atMs, lastFixT) ?? time.nowT);
  const isLateByLeap = wheelsTurn && Math.abs(lagOf(newestT) - time.unjudgedS) < SLACK_S;
  time.unjudgedS = 0;
  if (time.leap) time.leap.heardT ??= time.nowT;
  if (lagOf(newestT) <= PROMPT_S) return void Object.assign(time, { leap: null, lag: null });
  const followsOn =
    time.lag?.followsOn ?? (lastFixT !== null && newestT > lastFixT && oldestT <= lastFixT + MAX_BRIDGE_S);
  time.lag = { ...followLag(time.lag, [oldestMs, newestMs], time.nowT * 1000), followsOn };
  // Waiting for the lag to prove steady would leave these fixes in the middle of the tunnel that they end.
  if (isLateByLeap || isSteady(time.lag)) explainLag(time, Math.round(lagOf(newestT)));
};

/** How long `metres` take at the pace of two fixes, or null unless the car was under way at both. */
const secondsToDrive = (metres, before, after) =>
  before.gpsSpeedKmh >= ROAD_KMH && after.gpsSpeedKmh >= ROAD_KMH
    ? Math.max(1, Math.round((metres * 2 * KMH_PER_MS) / (before.gpsSpeedKmh + after.gpsSpeedKmh)))
    : null;

/**
 * A clock that went forward looks like a long silence. It shows only when a car under way is found, minutes later, a
 * few seconds down the road. One that went back hides a silence, and the car is found too far on.
 * Returns the seconds that never passed, which are negative if more did, or 0.
 */
export const leapBetween = (time, before, after) => {
  const [metres, passedS] = [metresBetween(before, after), after.t - before.t];
  const drivenS = metres > 0 && secondsToDrive(metres, before, after);
  if (!drivenS) return 0;
  const leaptForward = passedS >= LEAP_S && drivenS <= MAX_BRIDGE_S;
  const leaptBack = time.earlier?.untilT >= before.t && drivenS > passedS + MAX_BRIDGE_S;
  return leaptForward || leaptBack ? passedS - drivenS : 0;
};

/** The same for a `leap` in a tunnel. It never passed if the `wheelM` counted around it are the whole way. */
export const leapInTunnel = (leap, wheelM, before, after) => {
  const uncountedS = secondsToDrive(metresBetween(before, after) - wheelM, before, after);
  const neverPassed = lengthOf(leap) >= LEAP_S && uncountedS && uncountedS <= MAX_BRIDGE_S;
  return neverPassed ? Math.round(lengthOf(leap)) - WAKE_UP_S : 0;
};
