import { max, sum } from "d3-array";
import { SECONDS_PER_HOUR } from "../motion.js";
import { isIncomplete } from "../standing.js";
import { bestBin } from "../steady/curveParts.js";
import { isNoticeableShare } from "./amounts.js";
import { endHeightM, secondsIn } from "./tripFacts.js";

const LEVEL_M = 10;
/** A consumption is quoted for a phase only over this distance. */
const FAR_ENOUGH_KM = 0.5;
const STANDING_PARTS = ["idle", "stopped", "engineOff"];

/** Each chart's finding holds the figures that are drawn, so its sentence quotes the same ones. */
const timeline = ({ trip, report, explanation }) => {
  const drawn = explanation.charts.timeline;
  const movingS = Math.max(1, trip.durationS - secondsIn(report, ...STANDING_PARTS));
  return {
    kind: "timeline",
    topic: "timeline",
    timeline: drawn,
    topKmh: trip.maxSpeedKmh,
    movingKmh: Math.min(trip.maxSpeedKmh, (trip.distanceKm / movingS) * SECONDS_PER_HOUR),
    peakLh: max(drawn.fuelRateLh ?? []) || null,
  };
};

const consumptionIn = (totals, ...parts) => {
  const chosen = totals.filter(({ part }) => parts.includes(part));
  const km = sum(chosen, ({ fuelledKm }) => fuelledKm);
  return km >= FAR_ENOUGH_KM ? (sum(chosen, ({ fuelL }) => fuelL) / km) * 100 : null;
};

const phases = ({ explanation: { fuel, shares, charts } }) => {
  const basis = fuel.measuredL > 0 ? "fuel" : "time";
  const totals = charts.breakdown;
  const sizeOf = ({ fuelL, seconds }) => (basis === "fuel" ? fuelL : seconds);
  const total = sum(totals, sizeOf);
  return {
    kind: "phases",
    topic: "phases",
    basis,
    total,
    isWhole: basis === "time" || fuel.knownShare === 1,
    slices: totals
      .map((each) => ({ part: each.part, size: sizeOf(each), share: sizeOf(each) / total }))
      .filter(({ share }) => isNoticeableShare(share))
      .sort((a, b) => b.size - a.size),
    cruisingLPer100: consumptionIn(totals, "cruise"),
    gainingLPer100: consumptionIn(totals, "pullaway", "speedingUp"),
    tripLPer100: fuel.lPer100,
    bestLPer100: bestBin(charts.steady)?.lPer100 ?? null,
    isHybrid: shares.electricWay !== null,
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

const whyNotCompared = ({ trip, explanation }) => {
  if (trip.fuelInDoubt) return "inDoubt";
  if (isIncomplete(explanation)) return "partial";
  return explanation.fuel.lPer100 === null ? "short" : "first";
};

const comparison = (stored) => {
  const { recent, usual } = stored.explanation;
  const finding = { kind: "comparison", topic: "comparison" };
  if (!recent) return { ...finding, whyNot: whyNotCompared(stored) };
  const { metric, value, average, earlier, skippedCount, otherRoadCount } = recent;
  const unlikeCount = earlier.filter(({ id }) => !usual?.tripIds.includes(id)).length;
  return { ...finding, metric, value, average, earlier, skippedCount, otherRoadCount, unlikeCount };
};

export const chartFindings = (stored) => [
  timeline(stored),
  phases(stored),
  { kind: "hills", topic: "hills", ...shapeOfRoad(stored) },
  comparison(stored),
];
