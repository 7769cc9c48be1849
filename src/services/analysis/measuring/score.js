import { KMH_PER_MS, STANDING_KMH } from "../motion.js";
import { clamp, movingMean } from "../series.js";

const HARSH_MS2 = 3;
/** A reading that was stuck and catches up makes one leap. A real event is this strong in both of its seconds. */
const HARSH_EACH_SECOND_KMH = 2.4 * KMH_PER_MS;
/** A run that lets up for no longer than this is still the same event. */
const SAME_EVENT_S = 2;
const HARSH = { pointsEach: 2, maxPoints: 40 };
const IDLE = { sharePerPoint: 0.02, maxPoints: 20 };
/** Traffic alone moves the speed by `freeKmh`, and a few fast seconds say little, so they count in proportion. */
const UNEVEN = { aboveKmh: 50, halfWindowS: 15, freeKmh: 2, pointsPerKmh: 2.5, fullWeightS: 120 };
/** All the speed points are gone once `share` of the driving is at `allAtKmh`. */
const FAST = { aboveKmh: 120, allAtKmh: 160, share: 0.5 };
const SPEED_POINTS = 20;

/** Each run above the limit, as `{ t, braking }`. */
export const findHarshEvents = (speedKmh, accelMs2) => {
  const events = [];
  let lastT = -Infinity;
  for (let t = 1; t < speedKmh.length - 1; t++) {
    const braking = accelMs2[t] < 0;
    if (!((braking ? -accelMs2[t] : accelMs2[t]) > HARSH_MS2)) continue;
    const steps = [t - 1, t + 1].map((other) => Math.abs((speedKmh[other] ?? speedKmh[t]) - speedKmh[t]));
    if (Math.min(...steps) < HARSH_EACH_SECOND_KMH) continue;
    if (t - lastT > SAME_EVENT_S || events[events.length - 1].braking !== braking)
      events.push({ t, braking });
    lastT = t;
  }
  return events;
};

/** Points for how far the speed typically strays from its own 30 s mean on faster roads. */
const unevenPoints = (speedKmh) => {
  const meanKmh = movingMean(speedKmh, UNEVEN.halfWindowS);
  let seconds = 0;
  let strayKmh = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    if (!(meanKmh[t] > UNEVEN.aboveKmh)) continue;
    seconds++;
    strayKmh += Math.abs(speedKmh[t] - meanKmh[t]);
  }
  if (!seconds) return 0;
  const points = clamp((strayKmh / seconds - UNEVEN.freeKmh) * UNEVEN.pointsPerKmh, 0, SPEED_POINTS);
  return Math.round(points * Math.min(1, seconds / UNEVEN.fullWeightS));
};

/** points = 20 × mean(((km/h − 120) / 40)²) / 0.5, over the moving seconds. A little over the mark costs next to none. */
const fastPoints = (speedKmh) => {
  let movingS = 0;
  let excess = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    if (kmh >= STANDING_KMH) movingS++;
    if (kmh > FAST.aboveKmh) excess += ((kmh - FAST.aboveKmh) / (FAST.allAtKmh - FAST.aboveKmh)) ** 2;
  }
  return excess && Math.round(SPEED_POINTS * Math.min(1, excess / (FAST.share * movingS)));
};

/** High speed and uneven speed share the spec's points for speeding. */
export const scoreDriving = (speedKmh, { harshCount, idleShare }) => {
  const harsh = Math.min(HARSH.maxPoints, harshCount * HARSH.pointsEach);
  const idle = Math.min(IDLE.maxPoints, Math.floor(idleShare / IDLE.sharePerPoint + 1e-9));
  const fast = fastPoints(speedKmh);
  const uneven = Math.min(SPEED_POINTS - fast, unevenPoints(speedKmh));
  return { deductions: { harsh, idle, uneven, fast }, drivingScore: 100 - harsh - idle - uneven - fast };
};
