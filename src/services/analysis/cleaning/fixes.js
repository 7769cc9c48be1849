import { distanceM } from "../../../utils/geo.js";
import { DRIVING_KMH, KMH_PER_MS, STANDING_KMH, isAccurate, isOnEarth } from "../motion.js";

export const MAX_SPEED_KMH = 300;
const MAX_SPEED_MS = MAX_SPEED_KMH / KMH_PER_MS;
/** How far a good position may lie from the truth when its own accuracy claims less. */
const POSITION_NOISE_M = 30;
const STRAY_ACCEL_MS2 = 3;
/** Positions that agree with each other for this long are believed, wherever they are. */
const SELF_EVIDENT_FIXES = 30;
/** Many phones stop updating as the car comes to rest, and repeat their last slow fix until it moves again. */
const AT_REST = { belowKmh: 15, afterS: 3 };
const HEIGHT_RANGE_M = { min: -500, max: 6500 };

export const metresBetween = (a, b) => distanceM(a.lat, a.lon, b.lat, b.lon);

/** A phone with nothing new hands over its last fix again, which a moving car cannot produce. */
const isRepeat = (fix, last) =>
  fix.lat === last.lat &&
  fix.lon === last.lon &&
  fix.lat !== null &&
  (fix.speedKmh === null
    ? last.speedKmh >= DRIVING_KMH
    : fix.speedKmh === last.speedKmh && fix.speedKmh >= STANDING_KMH);

/** The fixes worth believing, with what the phone did not know set to null. Seconds count from the first sample. */
export const readFixes = ({ t, fixOffsetS, lat, lon, altM, gpsSpeedKmh, accuracyM }) => {
  const fixes = [];
  let last = null;
  for (let i = 0; i < t.length; i++) {
    const placed = isOnEarth(lat[i], lon[i]);
    const speed = gpsSpeedKmh[i];
    const timed = speed !== null && speed >= 0 && speed <= MAX_SPEED_KMH;
    if (!(placed || timed) || !isAccurate(accuracyM[i])) continue;
    const height = altM[i];
    const second = t[i] - t[0];
    const fix = {
      second,
      timeS: Math.abs(fixOffsetS[i]) <= 0.5 ? second + fixOffsetS[i] : second,
      lat: placed ? lat[i] : null,
      lon: placed ? lon[i] : null,
      // Android reports an unknown height as exactly 0.
      altM: height && height > HEIGHT_RANGE_M.min && height < HEIGHT_RANGE_M.max ? height : null,
      speedKmh: timed ? speed : null,
      noiseM: accuracyM[i] > POSITION_NOISE_M ? accuracyM[i] : POSITION_NOISE_M,
    };
    if (last && fix.timeS <= fixes[fixes.length - 1].timeS) continue;
    if (!last || !isRepeat(fix, last)) fixes.push((last = fix));
    else if (last.speedKmh < AT_REST.belowKmh && second - last.second >= AT_REST.afterS)
      fixes.push({ ...fix, speedKmh: 0 });
  }
  return fixes;
};

const canReach = (a, b, metres, paceMs) => {
  const seconds = Math.abs(b.timeS - a.timeS);
  const fastestMs = Math.max(paceMs, a.speedKmh / KMH_PER_MS, b.speedKmh / KMH_PER_MS);
  const reachMs = Math.min(MAX_SPEED_MS, fastestMs + (STRAY_ACCEL_MS2 * seconds) / 2);
  return metres <= reachMs * seconds + Math.max(a.noiseM, b.noiseM);
};

/** Cuts the positions wherever one jumps further than the steps around it and its own speed allow. */
const cutAtJumps = (placed) => {
  const steps = placed.length - 1;
  const metres = new Float64Array(steps);
  const paces = new Float64Array(steps);
  for (let i = 0; i < steps; i++) {
    metres[i] = metresBetween(placed[i], placed[i + 1]);
    paces[i] = metres[i] / (placed[i + 1].timeS - placed[i].timeS);
  }
  const pieces = [{ from: 0, to: placed.length, paceMs: 0 }];
  for (let i = 0; i < steps; i++) {
    if (metres[i] <= POSITION_NOISE_M) continue;
    const paceMs = Math.min(paces[i - 1] ?? MAX_SPEED_MS, paces[i + 1] ?? MAX_SPEED_MS);
    if (canReach(placed[i], placed[i + 1], metres[i], paceMs)) continue;
    pieces[pieces.length - 1].to = i + 1;
    pieces.push({ from: i + 1, to: placed.length, paceMs });
  }
  return pieces;
};

/**
 * The fixes whose positions form a track that a car could drive. Trust spreads outwards from the longest
 * unbroken piece, so that a bad first fix cannot make the good ones look like strays.
 */
export const believedPositions = (fixes) => {
  const placed = fixes.filter((fix) => fix.lat !== null);
  if (placed.length < 2) return placed;
  const pieces = cutAtJumps(placed);
  const size = ({ from, to }) => to - from;
  const anchor = pieces.reduce((best, piece, i) => (size(piece) > size(pieces[best]) ? i : best), 0);

  for (const step of [1, -1]) {
    let trusted = pieces[anchor];
    for (let i = anchor + step; pieces[i]; i += step) {
      const [earlier, later] = step > 0 ? [trusted, pieces[i]] : [pieces[i], trusted];
      const [a, b] = [placed[earlier.to - 1], placed[later.from]];
      if (size(pieces[i]) >= SELF_EVIDENT_FIXES || canReach(a, b, metresBetween(a, b), later.paceMs))
        trusted = pieces[i];
      else pieces[i].stray = true;
    }
  }
  return pieces.flatMap(({ from, to, stray }) => (stray ? [] : placed.slice(from, to)));
};

/** For each second, the last believed position at or before it, or the first one of all. */
export const positionsBySecond = (positions, length) => {
  const latest = new Array(length).fill(positions[0] ?? null);
  for (let i = 1; i < positions.length; i++)
    latest.fill(positions[i], positions[i].second, positions[i + 1]?.second ?? length);
  return latest;
};
