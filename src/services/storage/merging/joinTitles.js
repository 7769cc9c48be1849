import { least } from "d3-array";
import { isAutomaticTitle } from "../../../constants/tripTitles.js";
import { isUndated } from "./findDrive.js";

const BETWEEN_NAMES = " / ";
/** What an export takes. */
const MAX_LENGTH = 1000;

/**
 * The title of one drive's `trips`, those of this phone first: every name that the driver gave, or else the title of its
 * start. Of two names for one id, this phone's is taken for the later.
 */
export const joinTitles = (trips) => {
  const named = trips
    .filter(({ title }) => !isAutomaticTitle(title))
    .filter((trip, i, all) => all.findIndex(({ id }) => id === trip.id) === i);
  if (!named.length) return least(trips, (trip) => (isUndated(trip) ? Infinity : trip.startedAt)).title;
  const names = new Set(named.flatMap(({ title }) => title.split(BETWEEN_NAMES)));
  const withAll = named.find(({ title }) => new Set(title.split(BETWEEN_NAMES)).size === names.size);
  return withAll?.title ?? [...names].sort().join(BETWEEN_NAMES).slice(0, MAX_LENGTH);
};
