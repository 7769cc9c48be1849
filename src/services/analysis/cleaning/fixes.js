import { min } from "d3-array";
import { distanceM } from "../../../utils/geo.js";
import { CHANNELS, isInRange } from "../../shapes/channels.js";
import { KMH_PER_MS, STANDING_KMH, isAccurate, isOnEarth } from "../motion.js";

export const MAX_SPEED_KMH = CHANNELS.gpsSpeedKmh.max;
const MAX_SPEED_MS = MAX_SPEED_KMH / KMH_PER_MS;
/** How far a good position may lie from the truth when its own accuracy claims less. */
const POSITION_NOISE_M = 30;
const STRAY_ACCEL_MS2 = 3;
const STRAIGHT_SHARE = 0.9;
/** Positions that agree with each other for this long are believed, wherever they are. */
const SELF_EVIDENT_FIXES = 30;
/** Strays that were only just within reach can cling to the end of a good piece: at most this many. */
const CLINGING_FIXES = 2;
/** Many phones stop updating as the car comes to rest, and repeat their last slow fix until it moves again. */
const AT_REST = { belowKmh: 15, afterS: 3 };

export const metresBetween = (a, b) => distanceM(a.lat, a.lon, b.lat, b.lon);
const paceBetween = (a, b) => metresBetween(a, b) / (b.timeS - a.timeS);

/** The speed of the last of `fixes`: its own, else its lowest pace from those just before, one of which may be a stray. */
const lastKmh = (fixes) => {
  const last = fixes[fixes.length - 1];
  const before = fixes.slice(-4, -1).filter((fix) => fix.lat !== null);
  return last.speedKmh ?? (min(before, (fix) => paceBetween(fix, last)) ?? 0) * KMH_PER_MS;
};

/** A phone with nothing new hands over its last fix again, which a moving car cannot produce. */
const isRepeat = (fix, last) =>
  fix.lat === last.lat &&
  fix.lon === last.lon &&
  fix.lat !== null &&
  (fix.speedKmh === null || (fix.speedKmh === last.speedKmh && fix.speedKmh >= STANDING_KMH));

/** The fixes worth believing, with what the phone did not know set to null. Seconds count from the first sample. */
export const readFixes = ({ t, fixOffsetS, lat, lon, altM, gpsSpeedKmh, accuracyM }) => {
  const fixes = [];
  let last = null;
  let wasSlow = null;
  for (let i = 0; i < t.length; i++) {
    const placed = isOnEarth(lat[i], lon[i]);
    const speed = gpsSpeedKmh[i];
    const timed = isInRange(CHANNELS.gpsSpeedKmh, speed);
    if (!(placed || timed) || !isAccurate(accuracyM[i])) continue;
    const height = altM[i];
    const second = t[i] - t[0];
    const fix = {
      second,
      timeS: Math.abs(fixOffsetS[i]) <= CHANNELS.fixOffsetS.max ? second + fixOffsetS[i] : second,
      lat: placed ? lat[i] : null,
      lon: placed ? lon[i] : null,
      // Android reports an unknown height as exactly 0.
      altM: height && isInRange(CHANNELS.altM, height) ? height : null,
      speedKmh: timed ? speed : null,
      noiseM: accuracyM[i] > POSITION_NOISE_M ? accuracyM[i] : POSITION_NOISE_M,
    };
    if (last && fix.timeS <= fixes[fixes.length - 1].timeS) continue;
    if (last && isRepeat(fix, last)) {
      wasSlow ??= lastKmh(fixes) < AT_REST.belowKmh;
      if (wasSlow && second - last.second >= AT_REST.afterS) fixes.push({ ...fix, speedKmh: 0 });
    } else {
      fixes.push((last = fix));
      wasSlow = null;
    }
  }
  return fixes;
};

const canReach = (a, b, metres, paceMs) => {
  const seconds = Math.abs(b.timeS - a.timeS);
  const fastestMs = Math.max(paceMs, a.speedKmh / KMH_PER_MS, b.speedKmh / KMH_PER_MS);
  const reachMs = Math.min(MAX_SPEED_MS, fastestMs + (STRAY_ACCEL_MS2 * seconds) / 2);
  return metres <= reachMs * seconds + Math.max(a.noiseM, b.noiseM);
};

/** The pace of the two steps from `placed[i]` on, if they carry straight on from the step before. Strays zigzag. */
const paceAhead = (placed, i) => {
  const [a, b, c, d] = placed.slice(i - 1, i + 3);
  if (!d) return 0;
  const pathM = metresBetween(a, b) + metresBetween(b, c) + metresBetween(c, d);
  return metresBetween(a, d) >= STRAIGHT_SHARE * pathM ? Math.min(paceBetween(b, c), paceBetween(c, d)) : 0;
};

/** Cuts the positions wherever one jumps further than the pace before it, the pace after it and its own speed allow. */
const cutAtJumps = (placed) => {
  const pieces = [{ from: 0, to: placed.length, paceMs: 0 }];
  let paceMs = 0;
  for (let i = 1; i < placed.length; i++) {
    const a = placed[i - 1];
    const b = placed[i];
    const metres = metresBetween(a, b);
    if (
      metres <= POSITION_NOISE_M ||
      canReach(a, b, metres, paceMs) ||
      canReach(a, b, metres, paceAhead(placed, i))
    ) {
      paceMs = metres / (b.timeS - a.timeS);
    } else {
      pieces[pieces.length - 1].to = i;
      pieces.push({ from: i, to: placed.length, paceMs });
    }
  }
  return pieces;
};

const size = ({ from, to }) => to - from;
const isSolid = (piece) => size(piece) > 2 * CLINGING_FIXES;

/** Whether a car could get from one piece to the other, if need be once the strays between solid ones are cut off. */
const join = (placed, ...pair) => {
  const [earlier, later] = pair.sort((a, b) => a.from - b.from);
  const paceMs = Math.max(later.paceMs, earlier.paceMs);
  for (let cut = 0; cut <= (pair.every(isSolid) ? CLINGING_FIXES : 0); cut++) {
    for (let back = 0; back <= cut; back++) {
      const [a, b] = [placed[earlier.to - 1 - back], placed[later.from + cut - back]];
      if (!canReach(a, b, metresBetween(a, b), paceMs)) continue;
      earlier.to -= back;
      later.from += cut - back;
      return true;
    }
  }
  return false;
};

/**
 * The fixes whose positions form a track that a car could drive. Trust spreads outwards from the longest
 * unbroken piece, so that a bad first fix cannot make the good ones look like strays.
 */
export const believedPositions = (fixes) => {
  const placed = fixes.filter((fix) => fix.lat !== null);
  if (placed.length < 2) return placed;
  const pieces = cutAtJumps(placed);
  const anchor = pieces.reduce((best, piece, i) => (size(piece) > size(pieces[best]) ? i : best), 0);

  for (const step of [1, -1]) {
    let trusted = anchor;
    let solid = anchor;
    for (let i = anchor + step; pieces[i]; i += step) {
      const piece = pieces[i];
      if (!join(placed, pieces[trusted], piece)) {
        // A scrap that was let in must not shut out the track behind it.
        if (trusted !== solid && isSolid(piece) && join(placed, pieces[solid], piece))
          for (let scrap = solid + step; scrap !== i; scrap += step) pieces[scrap].stray = true;
        else piece.stray = size(piece) < SELF_EVIDENT_FIXES;
      }
      if (piece.stray) continue;
      trusted = i;
      if (isSolid(piece)) solid = i;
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
