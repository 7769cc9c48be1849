import { KMH_PER_MS } from "../motion.js";
import { secondsIn } from "../runs.js";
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
  const hardBraking = -HARSH_MS2;
  for (let t = 1, end = speedKmh.length - 1; t < end; t++) {
    const accel = accelMs2[t];
    if (accel <= HARSH_MS2 && accel >= hardBraking) continue;
    const braking = accel < 0;
    const steps = [t - 1, t + 1].map((other) => Math.abs((speedKmh[other] ?? speedKmh[t]) - speedKmh[t]));
    if (Math.min(...steps) < HARSH_EACH_SECOND_KMH) continue;
    if (t - lastT > SAME_EVENT_S || events[events.length - 1].braking !== braking)
      events.push({ t, braking });
    lastT = t;
  }
  return events;
};

/**
 * `uneven`: for how far the speed typically strays from its own 30 s mean on faster roads.
 * `fast` = 20 × mean(((km/h − 120) / 40)²) / 0.5 over the moving seconds, so a little over the mark costs next to none.
 * The two share the spec's points for speeding.
 */
const speedPoints = (speedKmh, { known, legs }) => {
  const meanKmh = movingMean(speedKmh, UNEVEN.halfWindowS, known);
  const [unevenKmh, fastKmh] = [UNEVEN.aboveKmh, FAST.aboveKmh];
  let [seconds, strayKmh, excess] = [0, 0, 0];
  for (const { from, to } of known) {
    for (let t = from; t < to; t++) {
      const kmh = speedKmh[t];
      const mean = meanKmh[t];
      if (kmh > fastKmh) excess += (kmh - fastKmh) ** 2;
      if (mean <= unevenKmh) continue;
      seconds++;
      strayKmh += kmh > mean ? kmh - mean : mean - kmh;
    }
  }
  const fullExcess = FAST.share * secondsIn(legs) * (FAST.allAtKmh - fastKmh) ** 2;
  const fast = excess && Math.round(SPEED_POINTS * Math.min(1, excess / fullExcess));
  const wobble =
    seconds && clamp((strayKmh / seconds - UNEVEN.freeKmh) * UNEVEN.pointsPerKmh, 0, SPEED_POINTS);
  const uneven = Math.round(wobble * Math.min(1, seconds / UNEVEN.fullWeightS));
  return { uneven: Math.min(SPEED_POINTS - fast, uneven), fast };
};

export const scoreDriving = (speedKmh, runs, { harshCount, idleShare }) => {
  const harsh = Math.min(HARSH.maxPoints, harshCount * HARSH.pointsEach);
  const idle = Math.min(IDLE.maxPoints, Math.floor(idleShare / IDLE.sharePerPoint + 1e-9));
  const { uneven, fast } = speedPoints(speedKmh, runs);
  return { deductions: { harsh, idle, uneven, fast }, drivingScore: 100 - harsh - idle - uneven - fast };
};
