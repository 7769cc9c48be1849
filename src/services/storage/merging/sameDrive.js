import { count } from "d3-array";
import { DRIVING_KMH, MAX_BRIDGE_S } from "../../analysis/motion.js";
import { bridge, hasReadings, movingMean, perSecond } from "../../analysis/series.js";
import { withoutPositions } from "../../analysis/withoutPositions.js";

// Two recordings are of the same drive if their speeds agree in the seconds that both hold:
//
//   mismatch = Σ |a − b| / Σ max(a, b)
//
// It is taken where it is least, since two clocks differ. How small it must be depends on what else they share.

/** One car at one time: any stretch will do, and the speeds may be those of two instruments, one of them coarse. */
export const ONE_CAR = { mismatch: 0.15, shared: 0, smoothingS: 15 };
/** Otherwise it may be the car behind, or the same road on another day: nearly all of both must be the same readings. */
export const A_COPY = { mismatch: 0.02, shared: 0.9, smoothingS: 0 };

/** Less driving than this can be alike by chance, or be where one trip ends and the next begins. */
export const LEAST_SHARED_S = 60;
const MAX_CLOCK_ERROR_S = 300;
/** At a steady speed every shift fits, so a second of shift counts as this much mismatch. */
const COST_OF_A_SECOND = 0.0002;
const COMPARED_SECONDS = 150;

/** @typedef {{ fromT: number, kmh: (number | null)[], drivingS: number }} Speeds One a second, from second `fromT`. */

/**
 * What the wheels and the phone say, as far as each says anything.
 * @returns {Promise<Speeds[]>}
 */
export const speedsOf = async (samples) => {
  if (!samples.t.length) return [];
  const hasGpsSpeeds = 2 * count(samples.gpsSpeedKmh) > Math.max(count(samples.lat), count(samples.trackKmh));
  const phoneKmh = hasGpsSpeeds
    ? perSecond(samples, "gpsSpeedKmh")
    : perSecond(await withoutPositions(samples), "trackKmh");
  return [perSecond(samples, "wheelSpeedKmh"), phoneKmh]
    .filter(hasReadings)
    .map((kmh) => bridge(kmh, MAX_BRIDGE_S))
    .map((kmh) => ({ fromT: samples.t[0], kmh, drivingS: kmh.filter((each) => each >= DRIVING_KMH).length }));
};

/** With b's second 0 at a's second `atS`. */
const compare = (a, b, atS) => {
  const ahead = b.fromT + atS - a.fromT;
  const [from, to] = [Math.max(0, ahead), Math.min(a.kmh.length, b.kmh.length + ahead)];
  const step = Math.max(1, Math.floor((to - from) / COMPARED_SECONDS));
  let [apart, total, sharedS] = [0, 0, 0];
  for (let i = from; i < to; i += step) {
    const one = a.kmh[i];
    const other = b.kmh[i - ahead];
    if (one === null || other === null || (one < DRIVING_KMH && other < DRIVING_KMH)) continue;
    apart += Math.abs(one - other);
    total += Math.max(one, other);
    sharedS += step;
  }
  return { mismatch: apart / total, sharedS };
};

/**
 * The second of recording `a` at which `b` has its second 0 if they are of one drive, else null. `statedS` is that second
 * by their dates. Where one car's two recordings have too little in common to be compared, their dates are believed.
 *
 * @param {Speeds[]} a
 * @param {Speeds[]} b
 * @param {typeof ONE_CAR} limits
 */
export const placeInDrive = (a, b, statedS, limits) => {
  const smoothed = (speeds) => ({ ...speeds, kmh: movingMean(speeds.kmh, limits.smoothingS) });
  const [ofA, ofB] = [a.map(smoothed), b.map(smoothed)];
  const pairs = ofA.flatMap((one) =>
    ofB.map((other) => {
      const drivingS = [one.drivingS, other.drivingS];
      const enoughS = Math.min(LEAST_SHARED_S, Math.min(...drivingS) / 2);
      return { one, other, neededS: Math.max(1, enoughS, limits.shared * Math.max(...drivingS)) };
    }),
  );
  const canCompare = ({ one, other, neededS }) => compare(one, other, statedS).sharedS >= neededS;
  if (limits === ONE_CAR && !pairs.some(canCompare)) return statedS;

  let best = { atS: null, cost: Infinity };
  for (let errorS = 0; errorS <= MAX_CLOCK_ERROR_S && errorS * COST_OF_A_SECOND < best.cost; errorS++) {
    for (const atS of [statedS - errorS, statedS + errorS]) {
      for (const { one, other, neededS } of pairs) {
        const { mismatch, sharedS } = compare(one, other, atS);
        const cost = mismatch + errorS * COST_OF_A_SECOND;
        if (sharedS >= neededS && mismatch <= limits.mismatch && cost < best.cost) best = { atS, cost };
      }
    }
  }
  return best.atS;
};
