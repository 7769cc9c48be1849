import { KMH_PER_MS } from "../motion.js";
import { clamp, movingMean } from "../series.js";

const HARSH_MS2 = 3;
/** A reading that was stuck and catches up makes one leap. A real event is this strong in both of its seconds. */
const HARSH_EACH_SECOND_KMH = 2.4 * KMH_PER_MS;
/** A run that lets up for no longer than this is still the same event. */
const SAME_EVENT_S = 2;
const HARSH = { pointsEach: 2, maxPoints: 40 };
const IDLE = { sharePerPoint: 0.02, maxPoints: 20 };
/** Traffic alone moves the speed by `freeKmh`, and a few fast seconds say little, so they count in proportion. */
const UNEVEN = {
  aboveKmh: 50,
  halfWindowS: 15,
  freeKmh: 2,
  pointsPerKmh: 2.5,
  fullWeightS: 120,
  maxPoints: 20,
};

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
export const unevenPoints = (speedKmh) => {
  const meanKmh = movingMean(speedKmh, UNEVEN.halfWindowS);
  let seconds = 0;
  let strayKmh = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    if (!(meanKmh[t] > UNEVEN.aboveKmh)) continue;
    seconds++;
    strayKmh += Math.abs(speedKmh[t] - meanKmh[t]);
  }
  if (!seconds) return 0;
  const points = clamp((strayKmh / seconds - UNEVEN.freeKmh) * UNEVEN.pointsPerKmh, 0, UNEVEN.maxPoints);
  return Math.round(points * Math.min(1, seconds / UNEVEN.fullWeightS));
};

export const scoreDriving = ({ harshCount, idleShare, uneven }) => {
  const deductions = {
    harsh: Math.min(HARSH.maxPoints, harshCount * HARSH.pointsEach),
    idle: Math.min(IDLE.maxPoints, Math.floor(idleShare / IDLE.sharePerPoint + 1e-9)),
    uneven,
  };
  return { deductions, drivingScore: 100 - deductions.harsh - deductions.idle - deductions.uneven };
};
