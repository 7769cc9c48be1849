import { distanceM } from "../../../utils/geo.js";
import { CHANNELS } from "../../shapes/channels.js";
import { DRIVING_KMH, ELSEWHERE_M, KMH_PER_MS, MAX_BRIDGE_S, ROAD_KMH, isOnEarth } from "../motion.js";

/**
 * @typedef {object} Fix What the receiver gave at one second, with null for what is unknown or not believed.
 * @property {number} t Whole seconds from the first sample.
 * @property {number} timeS The same, to the moment at which it was taken.
 * @property {number | null} lat With `lon`.
 * @property {number | null} altM
 * @property {number | null} gpsSpeedKmh
 * @property {number} stepM The straight line from the position before, stray or not.
 * @property {boolean} [followsStrays] A burst of positions before it was not believed.
 */

export const MAX_SPEED_KMH = CHANNELS.gpsSpeedKmh.max;
/** As hard as a car speeds up or slows down in ordinary driving. */
export const BRISK_MS2 = 2.5;
/** A fix is repeated for a second or two at any speed. */
const AT_REST_AFTER_S = 3;

export const metresBetween = (a, b) => distanceM(a.lat, a.lon, b.lat, b.lon);

export const canBridge = (a, b) => a && b && b.t - a.t <= MAX_BRIDGE_S + 1;

/** How far a car at `kmh` can get in `seconds`, were it to speed up briskly. */
export const reachM = (kmh, seconds) =>
  Math.min(MAX_SPEED_KMH / KMH_PER_MS, kmh / KMH_PER_MS + (BRISK_MS2 * seconds) / 2) * seconds;

/**
 * A phone with nothing new hands over its last position again: at rest, and when it has lost the sky. Where the `next`
 * new position lies tells which it was.
 */
const settleRepeats = (first, repeats, next) => {
  const last = repeats[repeats.length - 1];
  const isStale =
    next &&
    (first.gpsSpeedKmh >= ROAD_KMH ||
      next.stepM > ELSEWHERE_M + reachM(next.gpsSpeedKmh, next.timeS - last.timeS) ||
      (canBridge(first, next) && (next.stepM / (next.timeS - first.timeS)) * KMH_PER_MS >= DRIVING_KMH));
  for (const fix of repeats) {
    const isNews = fix.gpsSpeedKmh > 0 && fix.gpsSpeedKmh !== first.gpsSpeedKmh;
    if (isStale || (!next && fix.gpsSpeedKmh !== 0)) {
      fix.lat = fix.altM = null;
      if (!isNews) fix.gpsSpeedKmh = null;
    } else if (!isNews && fix.gpsSpeedKmh !== 0) {
      fix.gpsSpeedKmh = fix.t - first.t >= AT_REST_AFTER_S ? 0 : null;
    }
  }
};

/** @returns {Fix[]} */
export const readFixes = ({ t, fixOffsetS, lat, lon, altM, gpsSpeedKmh, accuracyM }) => {
  const [vaguestM, latestS, lowestM, highestM] = [
    CHANNELS.accuracyM.max,
    CHANNELS.fixOffsetS.max,
    CHANNELS.altM.min,
    CHANNELS.altM.max,
  ];
  const fixes = [];
  let placed = null;
  let repeats = null;
  let lastS = -Infinity;
  for (let i = 0, count = t.length, firstT = t[0]; i < count; i++) {
    const kmh = gpsSpeedKmh[i];
    const isPlaced = isOnEarth(lat[i], lon[i]);
    const isTimed = kmh !== null && kmh >= 0 && kmh <= MAX_SPEED_KMH;
    const second = t[i] - firstT;
    const offsetS = fixOffsetS[i];
    const timeS = offsetS && offsetS >= -latestS && offsetS <= latestS ? second + offsetS : second;
    if (!(isPlaced || isTimed) || accuracyM[i] > vaguestM || accuracyM[i] < 0 || timeS <= lastS) continue;
    const height = altM[i];
    const fix = {
      t: second,
      timeS: (lastS = timeS),
      lat: isPlaced ? lat[i] : null,
      lon: lon[i],
      // Android reports an unknown height as exactly 0.
      altM: height && height >= lowestM && height <= highestM ? height : null,
      gpsSpeedKmh: isTimed ? kmh : null,
      stepM: isPlaced && placed ? distanceM(placed.lat, placed.lon, lat[i], lon[i]) : 0,
    };
    fixes.push(fix);
    if (!isPlaced) continue;
    if (placed && fix.stepM === 0) {
      (repeats ??= []).push(fix);
      continue;
    }
    if (repeats) settleRepeats(placed, repeats, fix);
    placed = fix;
    repeats = null;
  }
  if (repeats) settleRepeats(placed, repeats, null);
  return fixes;
};

export const placedOf = (fixes) => fixes.filter((fix) => fix.lat !== null);

/** For each second, the last of `positions` at or before it, or the first one of all. */
export const positionsBySecond = (positions, length) => {
  const latest = new Array(length).fill(null);
  for (let i = positions.length - 1, t = length - 1; i >= 0; i--)
    for (const from = i ? positions[i].t : 0; t >= from; t--) latest[t] = positions[i];
  return latest;
};
