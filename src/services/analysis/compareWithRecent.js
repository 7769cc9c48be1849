import { sum } from "d3-array";
import { COMPARED_TRIPS, appraisalOf } from "./findUsual.js";
import { areOfLikeLength, areOfLikePace } from "./roads.js";
import { isIncomplete } from "./standing.js";

/** Where a route was not kept, only another length or pace tells. */
const areOtherRoads = (one, other) =>
  one.journeyId && other.journeyId
    ? one.journeyId !== other.journeyId
    : !areOfLikeLength(one.sums, other.sums) || !areOfLikePace([one.sums], [other.sums]);

/**
 * The comparison bar: the trip's consumption, or its score where no fuel was measured, beside that of the five trips
 * before it, weighted by distance. Unlike the usual it gives no verdict, so it passes over only those that have no such
 * figure for the whole way.
 * @returns {import("../shapes/explanation.js").Recent | null}
 */
export const compareWithRecent = (trip, earlier, car) => {
  const metric = trip.sums.measured ? "lPer100" : "drivingScore";
  const barOf = (each) => {
    const { id, startedAt, drivingScore, sums } = each;
    const appraisal = appraisalOf(each, car);
    const [value, asMeasured] =
      metric === "lPer100" ? [appraisal.fuel.lPer100, sums.measured?.lPer100] : [drivingScore, drivingScore];
    return isIncomplete(appraisal) || asMeasured == null
      ? null
      : { id, startedAt, km: sums.km, value, asMeasured, isOtherRoad: areOtherRoads(trip, each) };
  };
  const own = barOf(trip);
  const all = own ? earlier.map(barOf) : [];
  const bars = all.filter(Boolean).slice(0, COMPARED_TRIPS);
  if (!bars.length) return null;
  const meanOf = (name) => sum(bars, (bar) => bar[name] * bar.km) / sum(bars, ({ km }) => km);
  const reach = Math.max(COMPARED_TRIPS, all.indexOf(bars.at(-1)));
  return {
    metric,
    value: own.value,
    average: meanOf("value"),
    averageAsMeasured: meanOf("asMeasured"),
    earlier: bars.map(({ id, startedAt, value }) => ({ id, startedAt, value })),
    otherRoadCount: bars.filter(({ isOtherRoad }) => isOtherRoad).length,
    skippedCount: all.slice(0, reach).filter((bar) => !bar).length,
  };
};
