import { NODE_M } from "./cleaning/height.js";
import { bridge, meanOver, roundTo } from "./series.js";

const TIMELINE_POINTS = 240;
const ELEVATION_POINTS = 120;

/** The value that most of `values[from..to)` have. */
export const commonest = (values, from, to) => {
  const counts = {};
  let best = values[from];
  for (let i = from; i < to;) {
    const start = i;
    const value = values[i++];
    while (i < to && values[i] === value) i++;
    if (i - start > (to - from) / 2) return value;
    counts[value] = (counts[value] ?? 0) + i - start;
    if (counts[value] > counts[best]) best = value;
  }
  return best;
};

const inSteps = (length, step, summarise) => {
  const steps = [];
  for (let from = 0; from < length; from += step)
    steps.push(summarise(from, from + step < length ? from + step : length));
  return steps;
};

/** The mean of each step, and `peakT`, the second of the highest value, or -1. */
const meansAndPeak = (values, stepS, scale) => {
  let peak = -Infinity;
  const means = inSteps(values.length, stepS, (from, to) => {
    let sum = 0;
    let count = to - from;
    for (let t = from; t < to; t++) {
      const value = values[t];
      if (value === null) count--;
      else {
        sum += value;
        if (value > peak) peak = value;
      }
    }
    return count ? Math.round((sum / count) * scale) / scale : null;
  });
  return { means, peakT: values.indexOf(peak) };
};

/**
 * Each step is the mean of its seconds, except that the step which holds the trip's peak shows that peak.
 * So the chart reaches the top speed and the highest fuel rate that the report quotes.
 */
export const buildTimeline = ({ speedKmh, fuelRateLh }, part, hasFuel) => {
  const stepS = Math.ceil(part.length / TIMELINE_POINTS);
  const trace = (values, scale) => {
    const { means, peakT } = meansAndPeak(values, stepS, scale);
    const peak = values[peakT];
    const peakStep = Math.floor(peakT / stepS);
    // Rounding could lift a mean above the peak.
    return { steps: means.map((mean, step) => (step === peakStep || mean > peak ? peak : mean)), peakT };
  };
  const fuel = hasFuel ? trace(fuelRateLh, 10) : null;
  return {
    stepS,
    speedKmh: trace(speedKmh, 1).steps,
    fuelRateLh: fuel?.steps ?? null,
    part: inSteps(part.length, stepS, (from, to) =>
      fuel?.peakT >= from && fuel.peakT < to ? part[fuel.peakT] : commonest(part, from, to),
    ),
  };
};

/** Heights along the road relative to the start, since the phone's zero is not sea level. */
export const buildElevation = (nodes) => {
  const step = Math.ceil(nodes.length / ELEVATION_POINTS);
  const heights = bridge(
    inSteps(nodes.length, step, (from, to) => meanOver(nodes, from, to)),
    1,
  );
  const known = heights.filter((height) => height !== null);
  if (known.length < 2) return null;
  return {
    stepKm: (step * NODE_M) / 1000,
    heightM: heights.map((height) => (height === null ? null : roundTo(height - known[0], 10) + 0)),
  };
};
