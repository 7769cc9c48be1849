import { MAX_SPEED_KMH, metresBetween } from "../analysis/cleaning/fixes.js";
import {
  DRIVING_KMH,
  KMH_PER_MS,
  MAX_BRIDGE_S,
  STANDING_KMH,
  isUsablePosition,
  wasDrivenAcross,
} from "../analysis/motion.js";
import { paceKmh, provenMetres, provenPaceKmh } from "./pace.js";
import { CREEP_KMH, SLOW_MOTION, followSlowMotion } from "./slowMotion.js";

// What the fixes so far say about the car, in a few numbers that do not grow with the trip.

/** Driving pace must hold from one fix to another this much later: drift comes in single spikes. */
const HOLD_S = 2;
/** A brisk walker's speed strays above driving pace. It counts if it is this much above the walk's, or lasts. */
const OUTPACE = { kmh: 5, seconds: 4 };
/** Positions are compared over legs of this length, across which jitter no longer looks like driving. */
const LEG_S = 10;
/** Where fixes are seconds apart or more, one proves driving if it is this fast and the position bears it out. */
const LONE_FIX = { afterS: 3, kmh: 20, metres: 15 };
/** Fixes further apart than this are not followed on from each other, and the way between can prove driving. */
const LONG_SILENCE_S = 2 * MAX_BRIDGE_S;

export const createGpsTrack = () => ({
  last: null,
  speedKmh: null,
  distanceM: 0,
  /** Metres that count once the car proves to be travelling. */
  unprovenM: 0,
  travelT: null,
  /** Where `travelT` is the end of a silence that was driven, its start. */
  silentFromT: null,
  fastSinceT: null,
  leg: null,
  drivenLegFrom: null,
  ...SLOW_MOTION,
});

const travelled = (track, t, silentFromT = null) => {
  track.distanceM += track.unprovenM;
  Object.assign(track, { travelT: t, silentFromT, unprovenM: 0, hasStood: false, walkFrom: null });
};

/** The receiver's speed, or the positions' where it gives none: null on iOS, a sudden 0 on Android. */
const speedAt = (track, fix) => {
  if (fix.gpsSpeedKmh > 0 || !track.last) return fix.gpsSpeedKmh;
  const byPosition = paceKmh(track.last, fix) ?? track.speedKmh;
  if (fix.gpsSpeedKmh === 0) {
    return track.speedKmh >= LONE_FIX.kmh && byPosition >= track.speedKmh / 2 ? byPosition : 0;
  }
  return track.travelT !== null && fix.t - track.travelT <= 2 * LEG_S ? byPosition : null;
};

const holdsPace = ({ fastSinceT, walkFrom, walkKmh }, fix) => {
  const mayBeOnFoot = walkFrom && fix.gpsSpeedKmh < walkKmh + OUTPACE.kmh;
  return fastSinceT !== null && fix.t - fastSinceT >= (mayBeOnFoot ? OUTPACE.seconds : HOLD_S);
};

const isLoneProof = (last, fix) =>
  fix.t - last.t >= LONE_FIX.afterS &&
  fix.gpsSpeedKmh >= LONE_FIX.kmh &&
  metresBetween(last, fix) >= LONE_FIX.metres &&
  paceKmh(last, fix) !== null;

const droveAcrossSilence = ({ last, speedKmh, travelT }, fix) =>
  fix.t - last.t > (travelT === last.t ? MAX_BRIDGE_S : LONG_SILENCE_S) &&
  paceKmh(last, fix) !== null &&
  wasDrivenAcross({
    metres: provenMetres(last, fix),
    seconds: fix.t - last.t,
    beforeKmh: speedKmh,
    afterKmh: fix.gpsSpeedKmh,
  });

/** By the speed where that can be bridged, and else the straight line, as the report will have it. */
const metresDriven = (last, fix, speedKmh) =>
  fix.t - last.t > MAX_BRIDGE_S && paceKmh(last, fix) !== null
    ? metresBetween(last, fix)
    : (speedKmh / KMH_PER_MS) * (fix.t - last.t);

/** With no speeds, driving shows as two legs in a row that lead somewhere. A stray fix leads out and back. */
const closeLeg = (track, to) => {
  const { from, speedSum, speedCount } = track.leg;
  const driven = speedCount === 0 && provenPaceKmh(from, to) >= DRIVING_KMH;
  const before = track.drivenLegFrom;
  if (driven && before && provenPaceKmh(before, to) >= DRIVING_KMH) {
    track.unprovenM = Math.max(track.unprovenM, metresBetween(from, to));
    travelled(track, to.t);
  }
  track.drivenLegFrom = driven ? from : null;
  followSlowMotion(
    track,
    from,
    to,
    speedSum ? speedSum / track.leg.fixCount : (provenPaceKmh(from, to) ?? 0),
  );
};

const startLeg = (track, from) => {
  track.leg = { from, speedSum: 0, speedCount: 0, fixCount: 0 };
};

const followLegs = (track, fix) => {
  const { leg } = track;
  leg.fixCount++;
  if (fix.gpsSpeedKmh > 0) {
    leg.speedSum += fix.gpsSpeedKmh;
    leg.speedCount++;
  }
  if (fix.t - leg.from.t < LEG_S) return;
  closeLeg(track, fix);
  startLeg(track, fix);
};

const wasWalkToCar = ({ travelT }, speedKmh) =>
  travelT === null && speedKmh !== null && speedKmh < STANDING_KMH;

/** Takes in a sample's fix. One that is unusable, or no newer than the last, changes nothing. */
export const followFix = (track, sample) => {
  const { t, lat, lon, accuracyM } = sample;
  const gpsSpeedKmh = sample.gpsSpeedKmh <= MAX_SPEED_KMH ? sample.gpsSpeedKmh : null;
  const { last } = track;
  const fix = { t, lat, lon, accuracyM, gpsSpeedKmh };
  if (!isUsablePosition(fix) || (last && t <= last.t)) return;
  const isFast = gpsSpeedKmh >= DRIVING_KMH;
  // A receiver that has lost the sky may go on repeating its last fix.
  if (isFast && last?.lat === lat && last.lon === lon) return;

  const speedKmh = speedAt(track, fix);
  if (last && t - last.t <= LONG_SILENCE_S) {
    const droveAcross = droveAcrossSilence(track, fix);
    if (droveAcross || speedKmh >= CREEP_KMH) track.unprovenM += metresDriven(last, fix, speedKmh);
    track.fastSinceT = isFast ? (track.fastSinceT ?? t) : null;
    if (holdsPace(track, fix) || isLoneProof(last, fix)) travelled(track, t);
    else if (droveAcross) travelled(track, t, last.t);
    // Real queues crawl for minutes on end, but touch driving pace on the way. The walk must begin again.
    if (isFast && track.walkFrom) Object.assign(track, { walkFrom: fix, leftT: null });
    followLegs(track, fix);
  } else {
    Object.assign(track, {
      fastSinceT: isFast ? t : null,
      drivenLegFrom: null,
      hasStood: true,
      walkFrom: null,
    });
    if (last && paceKmh(last, fix) !== null) {
      track.unprovenM += metresBetween(last, fix);
      if (isLoneProof(last, fix)) travelled(track, t);
      else if (droveAcrossSilence(track, fix)) travelled(track, t, last.t);
    }
    startLeg(track, fix);
  }
  if (wasWalkToCar(track, speedKmh)) track.unprovenM = 0;
  Object.assign(track, { last: fix, speedKmh });
};

/** How many seconds around a fix can help to show that the car was travelling at it. */
export const EVIDENCE_S = 2 * LEG_S + MAX_BRIDGE_S;

/**
 * Fixes that came out of order may show later travel than was known, or where in a silence it really ended.
 * `samples` holds them and their neighbours.
 */
export const reviewTravel = (track, samples) => {
  const review = createGpsTrack();
  for (const sample of [...samples].sort((a, b) => a.t - b.t)) followFix(review, sample);
  const fillsSilence =
    track.silentFromT !== null && review.travelT > track.silentFromT && review.last.t >= track.travelT;
  if (fillsSilence || review.travelT > track.travelT)
    Object.assign(track, { travelT: review.travelT, silentFromT: review.silentFromT });
};
