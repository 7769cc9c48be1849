import { degreesEast, distanceM } from "../../../utils/geo.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { movingMean } from "../series.js";
import { BRISK_MS2, MAX_SPEED_KMH, canBridge } from "./fixes.js";

/** How strongly the velocity of one second holds on to that of the next, where the positions are clean. */
const STIFFNESS = 0.3;
/** The zigzag that halves a step's weight, and the most that steady jitter divides it by, so that stops survive. */
const JITTER = { halvingMs: 1.5, mostDivisor: 25 };
/** A step is an outlier where the zigzag over a few steps on each side is so many times that over more. */
const OUTLIER = { fewSteps: 2, moreSteps: 7, times: 2 };
/** A short step across a burst of strays may be the track shifting. */
const ACROSS_STRAYS_WEIGHT = 0.01;
/** Positions alone cannot tell anything slower from a receiver that wanders. */
const SLOWEST_MS = 1.2;

const stepsBetween = (positions) => {
  const steps = { seconds: [], trust: [], northMs: [], eastMs: [] };
  for (let i = 1; i < positions.length; i++) {
    const a = positions[i - 1];
    const b = positions[i];
    const seconds = Math.max(0.5, b.timeS - a.timeS);
    steps.seconds.push(seconds);
    steps.trust.push(b.followsStrays && canBridge(a, b) ? ACROSS_STRAYS_WEIGHT : 1);
    steps.northMs.push((Math.sign(b.lat - a.lat) * distanceM(a.lat, a.lon, b.lat, a.lon)) / seconds);
    steps.eastMs.push(
      (Math.sign(degreesEast(a.lon, b.lon)) * distanceM(a.lat, a.lon, a.lat, b.lon)) / seconds,
    );
  }
  return steps;
};

/**
 * A step's roughness is 1 + (z / halvingMs)², where its zigzag z is how far its velocity lies from the mean of its two
 * neighbours'. A ramp or a bend leaves z near 0. A step weighs its seconds over the usual roughness around it, which is
 * the geometric mean, and less again where a stray or a shift of the track makes it far rougher than that.
 */
const weigh = ({ seconds, trust, northMs, eastMs }) => {
  const off = (ms, i) => ms[i] - ((ms[i - 1] ?? ms[i]) + (ms[i + 1] ?? ms[i])) / 2;
  const roughness = seconds.map(
    (_, i) => 1 + (off(northMs, i) ** 2 + off(eastMs, i) ** 2) / JITTER.halvingMs ** 2,
  );
  const usual = movingMean(roughness.map(Math.log), OUTLIER.moreSteps).map(Math.exp);
  return movingMean(roughness, OUTLIER.fewSteps).map(
    (here, i) =>
      (seconds[i] * trust[i] * Math.min(1, (OUTLIER.times * usual[i]) / here)) /
      Math.min(usual[i], JITTER.mostDivisor),
  );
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

const isLong = (stepS) => Math.round(stepS) > 1;

/** Only a position every second can show a harsh event. From a longer step on, speed builds up no more than briskly. */
const calmed = (speedsMs, seconds) => {
  for (const way of [1, -1]) {
    let isHeld = false;
    for (let from = way > 0 ? 0 : seconds.length, left = seconds.length; left > 0; from += way, left--) {
      const step = way > 0 ? from : from - 1;
      const mostMs = speedsMs[from] + BRISK_MS2 * seconds[step];
      isHeld =
        speedsMs[from + way] > mostMs && (isHeld || isLong(seconds[step]) || isLong(seconds[step - way]));
      if (isHeld) speedsMs[from + way] = mostMs;
    }
  }
  return speedsMs;
};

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
  const speedsMs = positions.map((_, i) => {
    const a = Math.max(0, i - 1);
    const b = Math.min(i, seconds.length - 1);
    const ms = meet(seconds[a], pacesMs[a], seconds[b], pacesMs[b]);
    return ms > SLOWEST_MS ? ms : 0;
  });
  return calmed(speedsMs, seconds).map((ms) => (ms * KMH_PER_MS > MAX_SPEED_KMH ? null : ms * KMH_PER_MS));
};
