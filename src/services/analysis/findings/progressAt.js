import { extent, mean, sum } from "d3-array";
import { wholePercent } from "./amounts.js";
import { isTelling } from "./usualFindings.js";

/** A course is so many trips, this one included, that are each on the same side of as many before them. */
export const COURSE_TRIPS = 3;
/** Trips whose lengths differ by more than this factor are on other roads, which would pass for other driving. */
const ALIKE_LENGTH = 2;

const trendOf = (share) => (isTelling({ share }) ? (share > 0 ? "worse" : "better") : "same");

const courseOf = (causes, { history, usualLPer100 }) => {
  const [shortestKm, longestKm] = extent(history, ({ km }) => km);
  if (history.length < 2 * COURSE_TRIPS || longestKm > ALIKE_LENGTH * shortestKm) return "same";
  const shares = history.map(
    ({ km, litres }) => (100 * sum(causes, (cause) => litres[cause])) / km / usualLPer100,
  );
  const before = mean(shares.slice(COURSE_TRIPS, 2 * COURSE_TRIPS));
  const changes = shares.slice(0, COURSE_TRIPS).map((share) => share - before);
  const change = mean(changes);
  return changes.every((each) => each * change > 0) ? trendOf(change) : "same";
};

/**
 * How the driver did at some `causes` together: `today` against the usual trip, by the chart's own figures, and
 * the `course` of the latest trips, unless today went against it. Null with no trips to compare.
 */
export const progressAt = (causes, usualSteps, { explanation: { usual } }) => {
  if (!usualSteps) return null;
  const today = trendOf(
    wholePercent(sum(usualSteps, ({ cause, share }) => (causes.includes(cause) ? share : 0))),
  );
  const course = courseOf(causes, usual);
  return { today, course: today === "same" || today === course ? course : "same" };
};
