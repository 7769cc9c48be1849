import { median } from "../../../utils/median.js";
import { degreesEast, distanceM } from "../../../utils/geo.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { clamp, movingMean, unknowns } from "../series.js";

const SMOOTHING_S = { min: 1, max: 5, perMsOfJitter: 0.6 };
const JITTER_SAMPLES = 400;
const JITTER_WINDOW_S = 4;
const JITTER_MARGIN = 1.2;
/** Positions alone cannot tell anything slower from a receiver that wanders. */
const SLOWEST_MS = 1.2;

/** The steps from each position to the next, with their velocity north and east in m/s. */
export const stepsBetween = (positions) => {
  const steps = [];
  for (let i = 1; i < positions.length; i++) {
    const a = positions[i - 1];
    const b = positions[i];
    if (b.second - a.second > MAX_BRIDGE_S + 1) continue;
    const seconds = Math.max(0.5, b.timeS - a.timeS);
    const northMs = (Math.sign(b.lat - a.lat) * distanceM(a.lat, a.lon, b.lat, a.lon)) / seconds;
    const eastMs = (Math.sign(degreesEast(a.lon, b.lon)) * distanceM(a.lat, a.lon, a.lat, b.lon)) / seconds;
    steps.push({ from: a.second, to: b.second, northMs, eastMs });
  }
  return steps;
};

/** Velocity north and east in m/s for each second. */
export const trackVelocity = (steps, length) => {
  const north = unknowns(length);
  const east = unknowns(length);
  for (const { from, to, northMs, eastMs } of steps) {
    for (let t = from; t <= to; t++) {
      north[t] = northMs;
      east[t] = eastMs;
    }
  }
  return { north, east };
};

/** How much the velocity changes at each second. Noise raises this far more than driving does. */
const jitters = ({ north, east }) =>
  north.map((ms, t) =>
    ms === null ? null : Math.hypot(ms - (north[t - 1] ?? ms), east[t] - (east[t - 1] ?? east[t])),
  );

const smoothingS = (jitterMs, positions) => {
  const stride = Math.ceil(positions.length / JITTER_SAMPLES);
  const typicalMs =
    median(
      positions.filter((_, i) => i % stride === 0),
      ({ second }) => jitterMs[second],
    ) ?? 0;
  return clamp(Math.ceil(typicalMs * SMOOTHING_S.perMsOfJitter), SMOOTHING_S.min, SMOOTHING_S.max);
};

/** The share of the jitter that smoothing twice over `half` seconds on each side can leave behind as speed. */
const leftOver = (half) => (JITTER_MARGIN * Math.sqrt(2 * (2 * half + 1))) / (2 * half + 1) ** 2;

/**
 * Speed in km/h from positions alone. Velocity is smoothed before its size is taken, so that jitter
 * cancels instead of adding up, and the noisier the positions the more. What the jitter alone could explain is 0.
 */
export const trackSpeed = (velocity, positions) => {
  const { length } = velocity.north;
  const jitterMs = jitters(velocity);
  const half = smoothingS(jitterMs, positions);
  const nearbyJitterMs = movingMean(jitterMs, JITTER_WINDOW_S);
  const north = movingMean(movingMean(velocity.north, half), half);
  const east = movingMean(movingMean(velocity.east, half), half);
  const noiseShare = leftOver(half);
  const speedKmh = north.map((ms, t) => {
    if (ms === null) return null;
    const speedMs = Math.hypot(ms, east[t]);
    return speedMs > SLOWEST_MS && speedMs > noiseShare * nearbyJitterMs[t] ? speedMs * KMH_PER_MS : 0;
  });

  // The smoothing narrows towards an edge, so the seconds there take the first value that had it in full.
  for (let t = 0; t < length; t++) {
    if (speedKmh[t] === null) continue;
    const from = t;
    while (t < length && speedKmh[t] !== null) t++;
    const edge = Math.min(2 * half - 1, (t - from - 1) >> 1);
    speedKmh.fill(speedKmh[from + edge], from, from + edge).fill(speedKmh[t - 1 - edge], t - edge, t);
  }
  return speedKmh;
};
