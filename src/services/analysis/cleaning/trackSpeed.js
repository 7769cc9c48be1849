import { degreesEast, distanceM } from "../../../utils/geo.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { movingMean } from "../series.js";
import { MAX_SPEED_KMH } from "./fixes.js";

/** How strongly the velocity of one second holds on to that of the next, where the positions are clean. */
const STIFFNESS = 0.3;
/** A step that zigzags by this counts half. The zigzag is averaged over `ZIGZAG_STEPS` on each side. */
const ZIGZAG_MS = 1.5;
const ZIGZAG_STEPS = 2;
/** Positions alone cannot tell anything slower from a receiver that wanders. */
const SLOWEST_MS = 1.2;

const stepsBetween = (positions) => {
  const steps = { seconds: [], northMs: [], eastMs: [] };
  for (let i = 1; i < positions.length; i++) {
    const a = positions[i - 1];
    const b = positions[i];
    const seconds = Math.max(0.5, b.timeS - a.timeS);
    steps.seconds.push(seconds);
    steps.northMs.push((Math.sign(b.lat - a.lat) * distanceM(a.lat, a.lon, b.lat, a.lon)) / seconds);
    steps.eastMs.push(
      (Math.sign(degreesEast(a.lon, b.lon)) * distanceM(a.lat, a.lon, a.lat, b.lon)) / seconds,
    );
  }
  return steps;
};

/**
 * A step weighs seconds / (1 + (z / ZIGZAG_MS)²), where z is how far velocities there lie from the mean of their two
 * neighbours. A ramp or a bend leaves z near 0, and jitter, a stray or a shift of the track does not.
 */
const weigh = ({ seconds, northMs, eastMs }) => {
  const off = (ms, i) => ms[i] - ((ms[i - 1] ?? ms[i]) + (ms[i + 1] ?? ms[i])) / 2;
  const zigzags = seconds.map((_, i) => off(northMs, i) ** 2 + off(eastMs, i) ** 2);
  return movingMean(zigzags, ZIGZAG_STEPS).map((squared, i) => seconds[i] / (1 + squared / ZIGZAG_MS ** 2));
};

/** The u that makes Σ weight × (u − value)² + Σ STIFFNESS × (u′ − u)² / seconds between them least. */
const smooth = (values, weights, seconds) => {
  const smoothed = values.slice();
  const pulls = [];
  let held = 0;
  for (let i = 0; i < values.length; i++) {
    const weight = held + weights[i];
    const bond = i + 1 < values.length ? (2 * STIFFNESS) / (seconds[i] + seconds[i + 1]) : 0;
    if (i) smoothed[i] += (held / weight) * (smoothed[i - 1] - values[i]);
    pulls[i] = bond / (bond + weight);
    held = weight * pulls[i];
  }
  for (let i = values.length - 2; i >= 0; i--) smoothed[i] += pulls[i] * (smoothed[i + 1] - smoothed[i]);
  return smoothed;
};

/**
 * The speed where two steps meet. A line is drawn across short steps, which keeps their distance if they meet at
 * (T₁p₁ + T₂p₂) / (T₁ + T₂). A long step may hold a stop, so there it is (T₁ + T₂) / (T₂ / p₁ + T₁ / p₂), in which
 * the shorter step counts more, and which is 0 beside a standstill.
 */
const meet = (aS, aMs, bS, bMs) =>
  Math.max(aS, bS) <= MAX_BRIDGE_S + 1
    ? (aS * aMs + bS * bMs) / (aS + bS)
    : (aS + bS) / (bS / aMs + aS / bMs);

/**
 * The speed at each of `positions`, from them alone. Velocity is smoothed before its size is taken, so that jitter
 * cancels instead of adding up.
 */
export const speedsAlong = (positions) => {
  if (positions.length < 2) return positions.map(() => 0);
  const steps = stepsBetween(positions);
  const { seconds } = steps;
  const weights = weigh(steps);
  const twice = (ms) => smooth(smooth(ms, weights, seconds), weights, seconds);
  const eastMs = twice(steps.eastMs);
  const pacesMs = twice(steps.northMs).map((ms, i) => Math.hypot(ms, eastMs[i]));
  return positions.map((_, i) => {
    const a = Math.max(0, i - 1);
    const b = Math.min(i, seconds.length - 1);
    const ms = meet(seconds[a], pacesMs[a], seconds[b], pacesMs[b]);
    return ms * KMH_PER_MS > MAX_SPEED_KMH ? null : ms > SLOWEST_MS ? ms * KMH_PER_MS : 0;
  });
};
