import { pairs, sort, union } from "d3-array";
import { BIN_KMH } from "./steadyRules.js";

export const fuelBins = (curve) => curve.bins.filter((bin) => !bin.electric);

export const bestBin = (curve) => curve.bins.find((bin) => bin.kmh === curve.bestKmh);

const pointOf = ({ kmh, lPer100, low, high }) => ({ kmh, lPer100, range: [low, high] });

/** A trip's curve has only its bins, so a speed that it skipped lies on the straight line between two of them. */
const stepsBetweenBins = (curve) =>
  pairs(fuelBins(curve), (a, b) => ({
    isMeasured: b.fromKmh - a.fromKmh === BIN_KMH,
    points: [a, b].map(pointOf),
  }));

const stepsBySpeed = (curve, bySpeed, estimate) => {
  const speeds = union(
    bySpeed.reachKmh,
    [...estimate, ...fuelBins(curve)].map(({ kmh }) => kmh),
  );
  return pairs(sort(speeds).map(bySpeed.at), (a, b) => ({
    isMeasured: a.isMeasured && b.isMeasured,
    points: [a, b],
  }));
};

/**
 * A `LoadedCurve`, or a trip's `curve` alone, as measured and estimated lines by turns, slowest first.
 * @returns {{ isMeasured: boolean, points: { kmh: number, lPer100: number, range: [number, number] }[] }[]}
 */
export const curveLines = ({ curve, bySpeed, estimate }) => {
  const lines = [];
  for (const step of bySpeed ? stepsBySpeed(curve, bySpeed, estimate) : stepsBetweenBins(curve)) {
    if (lines.at(-1)?.isMeasured === step.isMeasured) lines.at(-1).points.push(step.points[1]);
    else lines.push(step);
  }
  return lines;
};
