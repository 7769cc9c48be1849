import { extent, mean, rollups } from "d3-array";
import { median } from "../../utils/median.js";
import { DRIVING_KMH, isUsablePosition } from "../analysis/motion.js";
import { paceKmh, provenPaceKmh } from "./pace.js";
import { PROMPT_S, followLag, isSteady } from "./steadyLag.js";

const PARKED_BELOW_KMH = 3;
const LOOK_BACK_S = 12;
const DRIFT_FIXES = 5;
/** How long the position must be seen to stay put: beside a speed of 0, a drifting speed, or none. */
const STILL_FOR_S = { zero: 2, drifting: 4, unknown: 8 };

const isKnown = (speedKmh) => speedKmh != null && speedKmh >= 0;

/** One reading in the range of drift, or several that the position does not follow. */
const isDrift = (track, seenS) => {
  const speeds = track.map((fix) => fix.speedKmh).filter(isKnown);
  if (median(speeds.slice(-DRIFT_FIXES)) < PARKED_BELOW_KMH) return true;
  return seenS >= STILL_FOR_S.drifting && paceKmh(track[0], track[track.length - 1]) < mean(speeds) / 2;
};

/** How far the phone's clock is ahead of the receiver's, where the deliveries show it. */
const receiverLagMs = (fixes) => {
  const deliveries = rollups(
    fixes,
    (together) => extent(together, ({ atMs }) => atMs),
    ({ arrivedMs }) => arrivedMs,
  );
  const run = deliveries.reduce((soFar, [arrivedMs, stamps]) => followLag(soFar, stamps, arrivedMs), null);
  return isSteady(run) ? run.lagMs : 0;
};

/**
 * Whether a trip may start: 'parked', 'moving', or 'waiting' while the fixes prove neither. They are in order
 * of arrival, each with its `arrivedMs`.
 */
export const judgeStart = (recentFixes, phoneNowMs) => {
  const nowMs = phoneNowMs - receiverLagMs(recentFixes);
  const fixes = recentFixes
    .map((fix) => ({ ...fix, t: (fix.atMs - nowMs) / 1000 }))
    .filter((fix) => fix.t >= -LOOK_BACK_S && fix.t <= PROMPT_S && isUsablePosition(fix))
    .sort((a, b) => a.t - b.t);
  const newest = fixes.pop();
  if (!newest || newest.t < -PROMPT_S) return "waiting";

  const track = [...fixes.filter((fix) => paceKmh(fix, newest) !== null), newest];
  const seenS = newest.t - track[0].t;
  const { speedKmh } = newest;
  if (speedKmh >= DRIVING_KMH) return "moving";
  if (speedKmh >= PARKED_BELOW_KMH) return isDrift(track, seenS) ? "parked" : "moving";
  if (speedKmh > 0) return "parked";

  // Android gives 0 for a speed that it does not know, and iOS gives none: only a still position is proof.
  const neededS = isKnown(speedKmh) ? STILL_FOR_S.zero : STILL_FOR_S.unknown;
  const lastMeasured = track.filter((fix) => fix.speedKmh > 0).pop();
  const isSlowingToRest = lastMeasured?.speedKmh < DRIVING_KMH * 2;
  const since = isSlowingToRest ? lastMeasured : track[0];
  if (provenPaceKmh(since, newest) >= PARKED_BELOW_KMH) return "moving";
  return seenS >= neededS ? "parked" : "waiting";
};
