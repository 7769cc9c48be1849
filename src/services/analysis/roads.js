import { sum } from "d3-array";

/** The pace of one commute differs less than this from week to week. */
const OTHER_ROADS_TIMES = 1.15;

/** The pace at which the roads flowed, weighted by distance. Stops, crawls and high speed are no part of it. */
const paceOf = (trips) => {
  const flowing = trips.filter(({ measures }) => measures.pace.kmh !== null);
  return sum(flowing, ({ km, measures }) => km * measures.pace.kmh) / sum(flowing, ({ km }) => km);
};

/**
 * Whether some trips were on roads of a faster kind than others. A town forces changes of speed and a motorway allows
 * high speed, so the same driver's own part differs between them. Each trip has `km` and `measures`.
 */
export const areFasterRoads = (some, others) => paceOf(some) > OTHER_ROADS_TIMES * paceOf(others);
