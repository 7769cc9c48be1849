import { greatest, max, maxIndex, sum } from "d3-array";
import { PART_LABELS } from "../../../constants/phases.js";
import { countOf } from "../../../utils/format.js";
import { compareTrip } from "../compareTrip.js";
import { SECONDS_PER_HOUR } from "../motion.js";

const LEVEL_M = 10;
const LONG_ENOUGH_S = 30;
const FAR_ENOUGH_KM = 0.5;
const MOVING_PARTS = ["pullaway", "speedingUp", "cruise", "climb", "slowingDown"];

const doing = (part) => PART_LABELS[part].toLowerCase();

const timeline = ({ trip, report, standingS, format }) => {
  const { stepS, fuelRateLh, part } = report.timeline;
  const peak = fuelRateLh ? maxIndex(fuelRateLh) : -1;
  if (peak < 0 || !fuelRateLh[peak]) {
    const movingKmh = (trip.distanceKm / Math.max(1, trip.durationS - standingS)) * SECONDS_PER_HOUR;
    return `You averaged ${format.speed(movingKmh)} while moving, and reached ${format.speed(Math.max(movingKmh, trip.maxSpeedKmh))}.`;
  }
  const when = peak ? `${format.duration(peak * stepS)} in` : "at the start";
  const during =
    MOVING_PARTS.includes(part[peak]) && part[peak] !== "slowingDown" ? `, while ${doing(part[peak])}` : "";
  return `Fuel flowed fastest ${when}${during}: ${format.fuelRate(fuelRateLh[peak])}.`;
};

const consumptionIn = (totals, parts) => {
  const chosen = totals.filter(({ part }) => parts.includes(part));
  const km = sum(chosen, ({ fuelledKm }) => fuelledKm);
  return km >= FAR_ENOUGH_KM ? (sum(chosen, ({ fuelL }) => fuelL) / km) * 100 : null;
};

const breakdown = ({ trip, report, standingS, theMeasuredFuel, format }) => {
  const recorded = report.breakdown.filter(({ part }) => part !== "gap");
  const timeShare = (seconds) => format.percent(seconds / trip.durationS);
  if (trip.fuelUsedL) {
    const most = greatest(recorded, ({ fuelL }) => fuelL);
    const share = format.percent(most.fuelL / trip.fuelUsedL);
    const lead = `${PART_LABELS[most.part]} took the most: ${share} of ${theMeasuredFuel}`;
    const [cruising, gaining] = [["cruise"], ["pullaway", "speedingUp"]].map((parts) =>
      consumptionIn(recorded, parts),
    );
    return cruising && gaining
      ? `${lead}. The car did ${format.consumption(cruising)} at a steady speed, and ${format.consumption(gaining)} while gaining speed.`
      : `${lead}, in ${timeShare(most.seconds)} of the time.`;
  }
  const cruiseS = recorded.find(({ part }) => part === "cruise")?.seconds ?? 0;
  const cruising = `You held a steady speed, the cheapest way to cover ground, for ${timeShare(cruiseS)} of the time`;
  return standingS < LONG_ENOUGH_S
    ? `${cruising}.`
    : `${cruising}, and stood still for ${timeShare(standingS)}.`;
};

/** The greatest height gained from any point to a later one. */
const tallestRiseM = (heightsM) => {
  let lowM = Infinity;
  return max(heightsM, (heightM) => heightM - (lowM = Math.min(lowM, heightM)));
};

const elevation = ({ trip, report, format }) => {
  if (!report.elevation) return "No height was recorded on this trip, so hills are left out.";
  const heightsM = report.elevation.heightM.filter((height) => height !== null);
  const endM = heightsM[heightsM.length - 1];
  const riseM = tallestRiseM(heightsM);
  const isPartial = trip.gapS > 0 || heightsM.length < report.elevation.heightM.length;
  if (isPartial && riseM - trip.climbM >= LEVEL_M)
    return `The road rose by at least ${format.height(riseM)}, partly where nothing was recorded. The ${format.height(trip.climbM ?? 0)} climbed counts only the recorded part.`;
  if (Math.max(trip.climbM, Math.abs(endM)) < LEVEL_M)
    return `The road was close to level ${isPartial ? "wherever it was recorded" : "all the way"}.`;
  const ending =
    Math.abs(endM) < LEVEL_M
      ? "at about the height where it began"
      : `${format.height(Math.abs(endM))} ${endM > 0 ? "higher" : "lower"} than it began`;
  return trip.climbM < Math.max(LEVEL_M, endM)
    ? `The road ended ${ending}.`
    : `The road climbed ${format.height(trip.climbM)} ${isPartial ? "where it was recorded" : "in all"}, and ended ${ending}.`;
};

const comparison = ({ trip, format }) => {
  const compared = compareTrip(trip);
  if (!compared)
    return "There is no earlier trip like this one with this car yet. The next will be compared with it.";
  const { metric, value, average, tripCount, trend } = compared;
  const earlier = tripCount === 1 ? "your previous trip" : `your previous ${tripCount} trips`;
  if (metric === "drivingScore") {
    const scored = `${earlier}, which ${tripCount === 1 ? "scored" : "averaged"} ${Math.round(average)}`;
    if (trend === "same") return `About the same as ${scored}.`;
    const points = countOf(Math.abs(value - Math.round(average)), "point");
    return `${points} ${trend === "better" ? "above" : "below"} ${scored}.`;
  }
  const figures = `${format.consumption(value)} against ${format.consumption(average)}`;
  if (trend === "same") return `About the same as ${earlier}: ${figures}.`;
  // A percentage would not match the two figures in mpg, so it is worked out in the units shown.
  const change = Math.abs(format.consumption.convert(value) / format.consumption.convert(average) - 1);
  const size = Number.isFinite(change)
    ? `${format.percent(change)} ${trend}`
    : trend === "better"
      ? "Better"
      : "Worse";
  return `${size} than ${earlier}: ${figures}.`;
};

const score = ({ trip, report: { deductions, added }, knowsEngine, format }) => {
  const trafficS = added.causes.find(({ kind }) => kind === "stops")?.seconds ?? 0;
  const inTraffic = trafficS > trip.idleS / 2 ? ", which is mostly up to the traffic" : "";
  const reasons = {
    harsh: countOf(trip.harshCount, "harsh move"),
    idle: `${format.duration(trip.idleS)} ${knowsEngine ? "of idling" : "stopped"}${inTraffic}`,
    uneven: "uneven speed on the faster roads",
  };
  const lost = sum(Object.values(deductions));
  if (!lost) return "Full marks: no harsh moves, an even speed and little time standing.";
  const most = greatest(Object.keys(reasons), (kind) => deductions[kind]);
  const points =
    deductions[most] === lost ? countOf(lost, "point") : `${deductions[most]} of the ${lost} lost points`;
  return `${points} went to ${reasons[most]}.`;
};

/** One line for each chart. */
export const describeCharts = (context) => ({
  timeline: timeline(context),
  breakdown: breakdown(context),
  elevation: elevation(context),
  comparison: comparison(context),
  score: score(context),
});
