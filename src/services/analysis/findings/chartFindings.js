import { max, maxIndex, sum } from "d3-array";
import { SECONDS_PER_HOUR } from "../motion.js";
import { measuredShareOf } from "./addedFindings.js";
import { isNoticeableShare } from "./amounts.js";
import { endHeightM, secondsIn } from "./tripFacts.js";
import { verdictOf } from "./usualFindings.js";

const LEVEL_M = 10;
/** A consumption is quoted for a phase only over this distance. */
const FAR_ENOUGH_KM = 0.5;
const STANDING_PARTS = ["idle", "stopped", "engineOff"];

const corrected = (values, { correction }) => values.map((value) => value && value * (correction ?? 1));

/** Each chart's finding holds the figures that are drawn, true to the pump, so its sentence quotes the same ones. */
const timeline = ({ trip, report, explanation: { fuel } }) => {
  const drawn = { ...report.timeline };
  if (drawn.fuelRateLh) drawn.fuelRateLh = corrected(drawn.fuelRateLh, fuel);
  const peak = maxIndex(drawn.fuelRateLh ?? []);
  const movingS = Math.max(1, trip.durationS - secondsIn(report, ...STANDING_PARTS));
  return {
    kind: "timeline",
    topic: "timeline",
    timeline: drawn,
    topKmh: trip.maxSpeedKmh,
    movingKmh: Math.min(trip.maxSpeedKmh, (trip.distanceKm / movingS) * SECONDS_PER_HOUR),
    peak:
      drawn.fuelRateLh?.[peak] > 0 ? { atS: peak * drawn.stepS, fuelRateLh: drawn.fuelRateLh[peak] } : null,
  };
};

const consumptionIn = (totals, ...parts) => {
  const chosen = totals.filter(({ part }) => parts.includes(part));
  const km = sum(chosen, ({ fuelledKm }) => fuelledKm);
  return km >= FAR_ENOUGH_KM ? (sum(chosen, ({ fuelL }) => fuelL) / km) * 100 : null;
};

const phases = ({ trip, report, explanation: { fuel } }) => {
  const basis = fuel.measuredL > 0 ? "fuel" : "time";
  const totals = report.breakdown.map((total) => ({ ...total, fuelL: total.fuelL * (fuel.correction ?? 1) }));
  const sizeOf = ({ fuelL, seconds }) => (basis === "fuel" ? fuelL : seconds);
  const total = sum(totals, sizeOf);
  return {
    kind: "phases",
    topic: "phases",
    basis,
    total,
    isWhole: basis === "time" || measuredShareOf(trip) === 1,
    slices: totals
      .map((each) => ({ part: each.part, size: sizeOf(each), share: sizeOf(each) / total }))
      .filter(({ share }) => isNoticeableShare(share))
      .sort((a, b) => b.size - a.size),
    cruisingLPer100: consumptionIn(totals, "cruise"),
    gainingLPer100: consumptionIn(totals, "pullaway", "speedingUp"),
  };
};

/** The greatest height gained from any point to a later one. */
const tallestRiseM = (heightsM) => {
  let lowM = Infinity;
  return max(heightsM, (heightM) => heightM - (lowM = Math.min(lowM, heightM)));
};

const shapeOfRoad = ({ trip: { climbM, gapS }, report }) => {
  if (!report.elevation) return { shape: "unknown" };
  const heightsM = report.elevation.heightM.filter((heightM) => heightM !== null);
  const figures = { climbM: climbM ?? 0, endM: endHeightM(report), riseM: tallestRiseM(heightsM) };
  const isPartial = gapS > 0 || heightsM.length < report.elevation.heightM.length;
  if (isPartial && figures.riseM - figures.climbM >= LEVEL_M) return { shape: "roseUnrecorded", ...figures };
  const ending = Math.abs(figures.endM) < LEVEL_M ? "level" : figures.endM > 0 ? "higher" : "lower";
  const isHilly = figures.climbM >= Math.max(LEVEL_M, figures.endM);
  return { shape: isHilly ? "hilly" : "even", ending, ...figures };
};

/** Measured fuel is compared as consumption, and a trip without it by its score. */
const comparison = ({ trip, explanation }) => {
  const { fuel, usual } = explanation;
  const finding = { kind: "comparison", topic: "comparison" };
  const verdict = verdictOf(trip, explanation);
  if (!verdict) {
    const isUnfit = Boolean(usual) || fuel.basis === "partial";
    return { ...finding, whyNot: isUnfit ? "partial" : fuel.lPer100 === null ? "short" : "first" };
  }
  const metric = usual.basis === "measured" ? "lPer100" : "drivingScore";
  const scored =
    sum(usual.earlier, ({ drivingScore, km }) => drivingScore * km) / sum(usual.earlier, ({ km }) => km);
  return {
    ...finding,
    metric,
    verdict,
    value: metric === "lPer100" ? usual.lPer100 : trip.drivingScore,
    average: metric === "lPer100" ? usual.usualLPer100 : scored,
    earlier: usual.earlier.map((other) => ({ startedAt: other.startedAt, value: other[metric] })),
    skippedCount: usual.skippedCount,
  };
};

export const chartFindings = (stored) => [
  timeline(stored),
  phases(stored),
  { kind: "hills", topic: "hills", ...shapeOfRoad(stored) },
  comparison(stored),
];
