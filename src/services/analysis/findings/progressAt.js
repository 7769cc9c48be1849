import { extent, mean, sum } from "d3-array";
import { differenceIn } from "../compareWithUsual.js";
import { wholePercent } from "./amounts.js";
import { isDrivers, isTelling } from "./usualFindings.js";

/** A course is so many trips, this one included, that are each on the same side of as many before them. */
export const COURSE_TRIPS = 3;
/** Trips whose lengths differ by more than this factor are on other roads, which would pass for other driving. */
const ALIKE_LENGTH = 2;

const wayOf = (share) => (isTelling({ share }) ? (share > 0 ? "worse" : "better") : "same");

const courseAt = (causes, { history, usualLPer100 }) => {
  const [shortestKm, longestKm] = extent(history, ({ km }) => km);
  if (history.length < 2 * COURSE_TRIPS || longestKm > ALIKE_LENGTH * shortestKm) return "same";
  const before = history.slice(COURSE_TRIPS, 2 * COURSE_TRIPS);
  const changes = history.slice(0, COURSE_TRIPS).map((trip) => {
    const own = causes.map((cause) => differenceIn(cause, trip, before)).filter(isDrivers);
    return sum(own, ({ lPer100 }) => lPer100) / usualLPer100;
  });
  const change = mean(changes);
  return changes.every((each) => each * change > 0) ? wayOf(change) : "same";
};

/**
 * How the driver did at some `causes` together: `today` against the usual trip, by the chart's own figures, and
 * the `course` of the latest trips, unless today went against it. Null with no trips to compare.
 */
export const progressAt = (causes, usualSteps, { explanation: { usual } }) => {
  if (!usualSteps) return null;
  const own = usualSteps.filter((step) => isDrivers(step) && causes.includes(step.cause));
  const today = wayOf(wholePercent(sum(own, ({ share }) => share)));
  const course = courseAt(causes, usual);
  return { today, course: today === "same" || today === course ? course : "same" };
};
