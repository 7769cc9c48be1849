// What is known of trips' roads without their routes. Each trip here has `km` and `measures`.
import { sum } from "d3-array";
import { clamp } from "./series.js";

/** A trip is like another from half to twice as long. */
export const LIKE_LENGTH_TIMES = 2;
/** The pace of one commute differs less than this from week to week. */
const OTHER_ROADS_TIMES = 1.15;
/** So much of a trip holds its pulling away and its coldest minute, and can take twice the fuel of the rest. */
const COSTLY_END_KM = 0.4;

/** How much of the `extraKm` at the ends of a recording counts a second time. */
export const costlyKmIn = (extraKm) => clamp(extraKm, -COSTLY_END_KM, COSTLY_END_KM);

export const areOfLikeLength = (one, other) =>
  one.km <= LIKE_LENGTH_TIMES * other.km && other.km <= LIKE_LENGTH_TIMES * one.km;

/** The pace at which the roads flowed, weighted by distance. Stops, crawls and high speed are no part of it. */
const paceOf = (trips) => {
  const flowing = trips.filter(({ measures }) => measures.pace.kmh !== null);
  return sum(flowing, ({ km, measures }) => km * measures.pace.kmh) / sum(flowing, ({ km }) => km);
};

/**
 * Whether some trips were on roads of a faster kind than others. A town forces changes of speed and a motorway allows
 * high speed, so the same driver's own part differs between them.
 */
export const areFasterRoads = (some, others) => paceOf(some) > OTHER_ROADS_TIMES * paceOf(others);

export const areOfLikePace = (some, others) => !areFasterRoads(some, others) && !areFasterRoads(others, some);
