import { median } from "d3-array";
import { distanceM } from "../../../utils/geo.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { clamp, movingMean, unknowns } from "../series.js";

const SMOOTHING_S = { min: 1, max: 5, perMsOfJitter: 0.6 };
const JITTER_SAMPLES = 400;

/** Velocity north and east in m/s for each second, from one position to the next. */
const velocities = (positions, length) => {
  const north = unknowns(length);
  const east = unknowns(length);
  for (let i = 1; i < positions.length; i++) {
    const a = positions[i - 1];
    const b = positions[i];
    if (b.second - a.second > MAX_BRIDGE_S + 1) continue;
    const seconds = Math.max(0.5, b.timeS - a.timeS);
    const northMs = (Math.sign(b.lat - a.lat) * distanceM(a.lat, a.lon, b.lat, a.lon)) / seconds;
    const eastMs = (Math.sign(b.lon - a.lon) * distanceM(a.lat, a.lon, a.lat, b.lon)) / seconds;
    for (let t = a.second; t <= b.second; t++) {
      north[t] = northMs;
      east[t] = eastMs;
    }
  }
  return { north, east };
};

/** How much the velocity typically changes from one fix to the next. Noise raises this far more than driving does. */
const jitterMs = ({ north, east }, positions) => {
  const changes = [];
  const stride = Math.ceil(positions.length / JITTER_SAMPLES);
  for (let i = 1; i < positions.length; i += stride) {
    const t = positions[i].second;
    if (north[t] !== null && north[t - 1] !== null)
      changes.push(Math.hypot(north[t] - north[t - 1], east[t] - east[t - 1]));
  }
  return median(changes) ?? 0;
};

/**
 * Speed in km/h from positions alone. Velocity is smoothed before its size is taken, so that jitter
 * cancels instead of adding up, and the noisier the positions the more.
 */
export function* trackSpeed(positions, length) {
  const velocity = velocities(positions, length);
  const { min, max, perMsOfJitter } = SMOOTHING_S;
  const half = clamp(Math.ceil(jitterMs(velocity, positions) * perMsOfJitter), min, max);
  yield;
  const north = movingMean(movingMean(velocity.north, half), half);
  yield;
  const east = movingMean(movingMean(velocity.east, half), half);
  yield;
  const speedKmh = north.map((ms, t) => (ms === null ? null : Math.hypot(ms, east[t]) * KMH_PER_MS));

  // The smoothing narrows towards an edge, so the seconds there take the first value that had it in full.
  for (let t = 0; t < length; t++) {
    if (speedKmh[t] === null) continue;
    const from = t;
    while (t < length && speedKmh[t] !== null) t++;
    const edge = Math.min(2 * half - 1, (t - from - 1) >> 1);
    speedKmh.fill(speedKmh[from + edge], from, from + edge).fill(speedKmh[t - 1 - edge], t - edge, t);
  }
  return speedKmh;
}
