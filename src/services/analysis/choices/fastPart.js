import { sort } from "d3-array";
import { SECONDS_PER_HOUR } from "../motion.js";

/** Less is a spell of overtaking. */
const LEAST_KM = 2;
/** On fewer of its trips, a fast road was a detour. */
const LEAST_SHARE = 0.25;

/**
 * What a Trip Report calls the fast stretches, on the middle one of those `trips` that had any. A jam or a calm day
 * does not shorten the road, so the others are left out.
 * @returns {import("../../shapes/journey.js").FastPart | null}
 */
export const fastPartOf = (trips) => {
  const parts = trips
    .map(({ sums }) => sums.measures.speed)
    .map(({ seconds, kmh }) => ({ km: (seconds * kmh) / SECONDS_PER_HOUR, kmh }))
    .filter(({ km }) => km >= LEAST_KM);
  if (!parts.length || parts.length < LEAST_SHARE * trips.length) return null;
  return sort(parts, ({ km }) => km)[Math.floor(parts.length / 2)];
};
