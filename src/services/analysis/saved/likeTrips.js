// Which later trips can be held against which of the first weeks.
import { group, groups } from "d3-array";
import { LEAST_TRIPS } from "../choices/limits.js";
import { areOfLikeLength, areOfLikePace } from "../roads.js";
import { WEEKS } from "./limits.js";

/** Without a route, a road is known only by its length, to within this share. */
const SAME_LENGTH = 0.05;

const roadOf = ({ wayId, sums }) => wayId ?? Math.round(Math.log(sums.km) / SAME_LENGTH);

/** Each trip joins the first set that begins with one like it. */
const byLikeRoads = (trips) => {
  const sets = [];
  for (const trip of trips) {
    const isLike = ([{ sums }]) => areOfLikeLength(sums, trip.sums) && areOfLikePace([sums], [trip.sums]);
    const set = sets.find(isLike);
    if (set) set.push(trip);
    else sets.push([trip]);
  }
  return sets;
};

const dividedInTime = (trips) => {
  const weeks = groups(trips, ({ week }) => week).map(([, own]) => own);
  const later = weeks
    .slice(WEEKS.first)
    .map((own) => own.filter(({ isLatest }) => isLatest))
    .filter(({ length }) => length);
  return later.length >= WEEKS.later ? [{ first: weeks.slice(0, WEEKS.first), later }] : [];
};

/**
 * Sorts `trips`, oldest first and each with its `week` and `fuel`, into sets that share a fuel source, a length and a
 * pace. A road that is repeated keeps to itself, so a new commute is never held against the old one or against outings.
 * @returns {{ first: object[][], later: object[][], isOneWay: boolean }[]} The trips of each set, week by week.
 */
export const likeTrips = (trips) => {
  const byRoad = group(trips, roadOf);
  const habitOf = (trip) => (byRoad.get(roadOf(trip)).length >= LEAST_TRIPS ? roadOf(trip) : null);
  return groups(trips, (trip) => `${trip.fuel.source} ${habitOf(trip)}`).flatMap(([, own]) =>
    byLikeRoads(own)
      .flatMap(dividedInTime)
      .map((set) => ({ ...set, isOneWay: Boolean(own[0].wayId && habitOf(own[0])) })),
  );
};
