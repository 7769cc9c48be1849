import { least } from "d3-array";
import { isAutomaticTitle } from "../../../constants/tripTitles.js";
import { isUndated } from "./findDrive.js";
import { joinNames } from "./joinNames.js";

/**
 * The title of one drive's `trips`, those of this phone first: every name that the driver gave, or else the title of its
 * start. Of two names for one id, this phone's is taken for the later.
 */
export const joinTitles = (trips) => {
  const named = trips
    .filter(({ title }) => !isAutomaticTitle(title))
    .filter((trip, i, all) => all.findIndex(({ id }) => id === trip.id) === i);
  if (!named.length) return least(trips, (trip) => (isUndated(trip) ? Infinity : trip.startedAt)).title;
  return joinNames(named.map(({ title }) => title));
};
