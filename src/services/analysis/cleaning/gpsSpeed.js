import { CHANNELS } from "../../shapes/channels.js";
import { DRIVING_KMH, KMH_PER_MS, MAX_BRIDGE_S, STANDING_KMH } from "../motion.js";
import { runsOf, sumOver, unknowns } from "../series.js";
import { metresBetween } from "./fixes.js";

/**
 * Zeros are false where the track moves this fast for `share` of them, or, since a long run of false zeros
 * has real stops in it, for `seconds` and `longShare` of them. Jitter at a red light does neither.
 */
const CLEARLY_MOVING = { kmh: 15, share: 0.75, seconds: 30, longShare: 0.1 };
/** A standstill is false if the car came out of it this much further on than its speeds explain. */
const UNEXPLAINED_M = 60;

const SHORTEST_MOVE_S = 4;
/** A move that is slow, or no longer than this, must be borne out by the positions. */
const DOUBTFUL_MOVE_S = 20;
const BORNE_OUT = { share: 0.5, metres: 50 };

/** A slow round of at least `metres` that ends this near its start was the driver on foot, as at a fuel stop. */
const ERRAND = { metres: 30, backWithinM: 25, share: 0.3 };

const isNear = (a, b) => a && b && b.second - a.second <= MAX_BRIDGE_S + 1;

/** Android reports an unknown speed as 0. Returns how to replace a run of zeros: by "track", by a "gap", or not at all. */
const judgeZeros = (fixes, { from, to }, track) => {
  let clearS = 0;
  for (let i = from; i < to; i++) if (track[fixes[i].second] >= CLEARLY_MOVING.kmh) clearS++;
  const [before, after] = [fixes[from - 1], fixes[to]];
  if (clearS >= CLEARLY_MOVING.share * (to - from)) return "track";
  if (clearS >= Math.max(CLEARLY_MOVING.seconds, CLEARLY_MOVING.longShare * (to - from))) return "track";

  const isFrozen =
    isNear(before, fixes[from]) &&
    isNear(fixes[to - 1], after) &&
    before.lat !== null &&
    after.lat !== null &&
    before.speedKmh > 0 &&
    after.speedKmh >= DRIVING_KMH;
  if (!isFrozen) return null;
  const explainedM =
    (before.speedKmh * (fixes[from].timeS - before.timeS) +
      after.speedKmh * (after.timeS - fixes[to - 1].timeS)) /
    KMH_PER_MS;
  return metresBetween(before, after) > explainedM + UNEXPLAINED_M ? "gap" : null;
};

/** The phone's own speeds where it had them, and the track's where it had none for longer than can be bridged. */
export const speedReadings = (fixes, track, positionAt) => {
  const speeds = fixes.map((fix) => fix.speedKmh);
  const lost = new Uint8Array(fixes.length);
  for (const run of runsOf(fixes.length, (i) => speeds[i] === 0)) {
    const verdict = judgeZeros(fixes, run, track);
    if (verdict) speeds.fill(null, run.from, run.to);
    if (verdict === "gap") lost.fill(1, run.from, run.to);
  }
  // A receiver that has lost its place has lost its speed too.
  const isStray = (i) => fixes[i].lat !== null && positionAt[fixes[i].second] !== fixes[i];
  for (const { from, to } of runsOf(fixes.length, isStray)) {
    const around = [fixes[from - 1], fixes[to]];
    if (isNear(...around) && speeds[from - 1] !== null && speeds[to] !== null) speeds.fill(null, from, to);
  }
  const readings = fixes.slice();
  for (const { from, to } of runsOf(fixes.length, (i) => speeds[i] === null)) {
    const isBridged = isNear(fixes[from - 1], fixes[to]);
    for (let i = from; i < to; i++) {
      const { second } = fixes[i];
      const speedKmh = isBridged || lost[i] ? null : track[second];
      readings[i] =
        speedKmh === null || speedKmh > CHANNELS.trackKmh.max ? null : { second, timeS: second, speedKmh };
    }
  }
  return readings.filter(Boolean);
};

/** One speed a second, read off the line between the readings at their own times. */
const resample = (readings, length) => {
  const speedKmh = unknowns(length);
  for (let i = 0; i < readings.length; i++) {
    const a = readings[i];
    const b = readings[i + 1];
    if (speedKmh[a.second] === null) speedKmh[a.second] = a.speedKmh;
    if (!isNear(a, b)) continue;
    const slope = (b.speedKmh - a.speedKmh) / (b.timeS - a.timeS);
    for (let t = Math.ceil(a.timeS); t < b.timeS; t++) speedKmh[t] = a.speedKmh + slope * (t - a.timeS);
  }
  return speedKmh;
};

const isDrift = (speedKmh, { from, to }, positionAt) => {
  if (speedKmh[from - 1] === null || speedKmh[to] === null) return false;
  const claimedM = sumOver(speedKmh, from, to) / KMH_PER_MS;
  if (to - from > DOUBTFUL_MOVE_S && (claimedM / (to - from)) * KMH_PER_MS >= DRIVING_KMH) return false;
  if (to - from < SHORTEST_MOVE_S) return true;
  const start = positionAt[Math.max(0, from - 1)];
  const last = Math.min(to + 1, speedKmh.length - 1);
  if (start === positionAt[last]) return false;
  const enoughM = Math.min(BORNE_OUT.metres, BORNE_OUT.share * claimedM);
  for (let t = from; t <= last; t++) if (metresBetween(start, positionAt[t]) >= enoughM) return false;
  return true;
};

const settleErrand = (speedKmh, { from, to: after }, positionAt) => {
  let to = after - 1;
  while (from < to && speedKmh[from] !== 0) from++;
  while (to > from && speedKmh[to] !== 0) to--;
  if (positionAt[from] === positionAt[to]) return;
  const claimedM = sumOver(speedKmh, from, to) / KMH_PER_MS;
  const movedM = metresBetween(positionAt[from], positionAt[to]);
  if (claimedM < ERRAND.metres || movedM > Math.min(ERRAND.backWithinM, ERRAND.share * claimedM)) return;
  for (let t = from; t < to; t++) if (speedKmh[t] !== null) speedKmh[t] = 0;
};

/** A parked phone's speed is rarely 0. Sets it to 0 wherever the car did not go anywhere. */
const settleDrift = (speedKmh, positionAt) => {
  for (const move of runsOf(speedKmh.length, (t) => speedKmh[t] >= STANDING_KMH))
    if (isDrift(speedKmh, move, positionAt)) speedKmh.fill(0, move.from, move.to);
  for (let t = 0; t < speedKmh.length; t++)
    if (speedKmh[t] > 0 && speedKmh[t] < STANDING_KMH) speedKmh[t] = 0;
  for (const slow of runsOf(speedKmh.length, (t) => speedKmh[t] < DRIVING_KMH))
    settleErrand(speedKmh, slow, positionAt);
  return speedKmh;
};

/** The phone's speed for each second, null where it has none. */
export const resampleSpeed = (readings, positionAt) =>
  settleDrift(resample(readings, positionAt.length), positionAt);
