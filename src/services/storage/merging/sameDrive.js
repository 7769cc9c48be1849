import { count, pairs } from "d3-array";
import { distanceM } from "../../../utils/geo.js";
import { median } from "../../../utils/median.js";
import { readTrack } from "../../analysis/cleaning/track.js";
import { DRIVING_KMH, MAX_BRIDGE_S, isUsablePosition } from "../../analysis/motion.js";
import { bridge, hasReadings, movingMean, perSecond } from "../../analysis/series.js";
import { withoutPositions } from "../../analysis/withoutPositions.js";

// Two recordings are of the same drive if they agree in the seconds of driving that both hold:
//
//   mismatch = mean of min(metres apart, FAR_M) / FAR_M     by their places
//   mismatch = Σ |a − b| / Σ max(a, b)                      by their speeds
//
// It is taken where it is least, since two clocks differ. How small it must be depends on what else they share.

/** One car at one time: any stretch will do, from any two instruments. */
export const ONE_CAR = { mismatch: 0.15, shared: 0, isRough: true };
/** Under another vehicle at that time, it must be all of both. */
export const ALONGSIDE = { mismatch: 0.15, shared: 0.8, isRough: true };
/** Otherwise it may be the same road on another day: nearly all of both must be the same speeds. */
export const A_COPY = { mismatch: 0.02, shared: 0.9, isRough: false };

/** Less driving than this can be alike by chance, or be where one trip ends and the next begins. */
export const LEAST_SHARED_S = 60;
const FAR_M = 1000;
/** A coarse track cuts corners and misses stops, so it can show only that it was nowhere near. */
const COARSE_MISMATCH = 0.8;
const SMOOTHING_S = { fine: 15, coarse: 60 };
const COMPARED_SECONDS = 150;
const SHIFTS_EACH_WAY = 500;

/** At a steady speed every shift fits, so a clock's error counts as a little mismatch. */
const costOfError = (errorS) => (0.02 * errorS) / (errorS + 100);

/**
 * @typedef {object} Speeds One a second, from second `fromT`.
 * @property {number} fromT
 * @property {(number | null)[]} kmh
 * @property {number} drivingS
 * @property {boolean} isCoarse Most of them are guesses, between points that lie far apart.
 * @property {(number | null)[]} [lat] With `lon`, if most of the driving has a place.
 */

const isDriving = (kmh) => kmh >= DRIVING_KMH;

const placesOf = (samples, kmh, longestStepS) => {
  const { lat, lon, accuracyM } = samples;
  const isUsable = lat.map((_, i) => isUsablePosition({ lat: lat[i], lon: lon[i], accuracyM: accuracyM[i] }));
  const usable = (name) => {
    const values = samples[name].map((value, i) => (isUsable[i] ? value : null));
    return bridge(perSecond({ t: samples.t, [name]: values }, name), longestStepS);
  };
  const places = { lat: usable("lat"), lon: usable("lon") };
  const placed = kmh.filter((each, t) => isDriving(each) && places.lat[t] !== null);
  return 2 * placed.length > kmh.filter(isDriving).length ? places : {};
};

/**
 * What the wheels and the phone say, as far as each says anything.
 * @returns {Promise<Speeds[]>}
 */
export const speedsOf = async (samples) => {
  const { t } = samples;
  if (!t.length) return [];
  const stepS = median(pairs(t, (before, after) => after - before)) ?? 1;
  const longestStepS = Math.max(MAX_BRIDGE_S, 2 * stepS);
  const read = (name) => bridge(perSecond(samples, name), longestStepS);
  const hasGpsSpeeds = 2 * count(samples.gpsSpeedKmh) > Math.max(count(samples.lat), count(samples.trackKmh));
  const phoneKmh = hasGpsSpeeds ? read("gpsSpeedKmh") : readTrack(await withoutPositions(samples)).speedKmh;
  return [{ kmh: read("wheelSpeedKmh") }, { kmh: phoneKmh, ...placesOf(samples, phoneKmh, longestStepS) }]
    .filter(({ kmh }) => hasReadings(kmh))
    .map((speeds) => ({
      ...speeds,
      fromT: t[0],
      drivingS: speeds.kmh.filter(isDriving).length,
      isCoarse: stepS > MAX_BRIDGE_S,
    }));
};

/** With b's second 0 at a's second `atS`. */
const compare = ({ a, b, byPlace }, atS) => {
  const ahead = b.fromT + atS - a.fromT;
  const [from, to] = [Math.max(0, ahead), Math.min(a.kmh.length, b.kmh.length + ahead)];
  const step = Math.max(1, Math.floor((to - from) / COMPARED_SECONDS));
  let [apart, total, sharedS] = [0, 0, 0];
  for (let i = from, k = from - ahead; i < to; i += step, k += step) {
    const one = a.kmh[i];
    const other = b.kmh[k];
    if (one === null || other === null || (one < DRIVING_KMH && other < DRIVING_KMH)) continue;
    if (byPlace && (a.lat[i] === null || b.lat[k] === null)) continue;
    apart += byPlace
      ? Math.min(FAR_M, distanceM(a.lat[i], a.lon[i], b.lat[k], b.lon[k]))
      : Math.abs(one - other);
    total += byPlace ? FAR_M : Math.max(one, other);
    sharedS += step;
  }
  return { mismatch: apart / total, sharedS };
};

/** Places tell a drive from another far better than speeds do, so they alone count where both have them. */
const pairUp = (ofA, ofB, { isRough }, isCoarse) => {
  const [a, b] = [ofA, ofB].map((all) => all.find(({ lat }) => lat));
  if (isRough && a && b) return [{ a, b, byPlace: true }];
  const smoothingS = isRough ? SMOOTHING_S[isCoarse ? "coarse" : "fine"] : 0;
  const smoothed = (speeds) => ({ ...speeds, kmh: movingMean(speeds.kmh, smoothingS) });
  const others = ofB.map(smoothed);
  return ofA.map(smoothed).flatMap((a) => others.map((b) => ({ a, b })));
};

/** The further the dates are overruled, the more driving must bear it out. */
const neededS = ({ a, b }, { shared }, errorS) =>
  Math.max(
    1,
    Math.min(LEAST_SHARED_S + errorS / 2, Math.min(a.drivingS, b.drivingS) / 2),
    shared * Math.max(a.drivingS, b.drivingS),
  );

/** The shift at which any pair agrees best. It is sought outwards from `statedS` in strides, and then to the second. */
const bestFit = (compared, statedS, limits) => {
  let best = { atS: statedS, mismatch: Infinity, cost: Infinity };
  const tryShift = (atS) => {
    const errorS = Math.abs(atS - statedS);
    for (const pair of compared) {
      const { mismatch, sharedS } = compare(pair, atS);
      const cost = mismatch + costOfError(errorS);
      if (cost < best.cost && sharedS >= neededS(pair, limits, errorS)) best = { atS, mismatch, cost };
    }
  };
  const reachS = Math.max(0, ...compared.flatMap(({ a, b }) => [a.kmh.length, b.kmh.length]));
  const strideS = Math.ceil((reachS * (1 - limits.shared)) / SHIFTS_EACH_WAY) || 1;
  for (let n = 0; n <= SHIFTS_EACH_WAY && costOfError(n * strideS) < best.cost; n++)
    for (const side of [-1, 1]) tryShift(statedS + side * n * strideS);
  for (let atS = best.atS - strideS, lastS = best.atS + strideS; atS <= lastS; atS++) tryShift(atS);
  return best;
};

/**
 * The second of recording `a` at which `b` has its second 0 if they are of one drive, else null. `statedS` is that second
 * by their dates. One car's dates are believed unless its two recordings can show that they are wrong.
 *
 * @param {Speeds[]} a
 * @param {Speeds[]} b
 * @param {typeof ONE_CAR} limits
 */
export const placeInDrive = (a, b, statedS, limits) => {
  const isCoarse = limits.isRough && [...a, ...b].some((speeds) => speeds.isCoarse);
  const compared = pairUp(a, b, limits, isCoarse);
  const byDates = compared.flatMap((pair) => {
    const { mismatch, sharedS } = compare(pair, statedS);
    return sharedS >= neededS(pair, limits, 0) ? mismatch : [];
  });
  if (limits === ONE_CAR && !byDates.length) return statedS;
  const { atS, mismatch } = bestFit(compared, statedS, limits);
  if (mismatch <= limits.mismatch) return atS;
  return isCoarse && Math.min(...byDates) <= COARSE_MISMATCH ? statedS : null;
};
