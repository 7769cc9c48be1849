import { clamp, movingMean, runsOf } from "../series.js";

const HARSH_MS2 = 3;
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
export const findHarshEvents = (accelMs2) => {
  const events = [];
  let lastEnd = -Infinity;
  for (const { from, to } of runsOf(
    accelMs2.length,
    (t) => accelMs2[t] > HARSH_MS2 || accelMs2[t] < -HARSH_MS2,
  )) {
    for (let t = from; t < to; t++) {
      const braking = accelMs2[t] < 0;
      if (t - lastEnd > SAME_EVENT_S || events[events.length - 1].braking !== braking)
        events.push({ t, braking });
      lastEnd = t;
    }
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
