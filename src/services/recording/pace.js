import { MAX_SPEED_KMH, metresBetween } from "../analysis/cleaning/fixes.js";
import { KMH_PER_MS } from "../analysis/motion.js";

/** Assumed where a fix does not say how accurate it is. */
const USUAL_ACCURACY_M = 10;

/** The speed that two places `{ t, lat, lon }` imply, or null if no car could do it. */
export const paceKmh = (from, to) => {
  const kmh = (metresBetween(from, to) / (to.t - from.t)) * KMH_PER_MS;
  return kmh <= MAX_SPEED_KMH ? kmh : null;
};

/** The distance between two fixes, less what their inaccuracy could explain. */
export const provenMetres = (from, to) =>
  Math.max(
    0,
    metresBetween(from, to) - (from.accuracyM ?? USUAL_ACCURACY_M) - (to.accuracyM ?? USUAL_ACCURACY_M),
  );

/** As `paceKmh`, by the proven distance. */
export const provenPaceKmh = (from, to) =>
  paceKmh(from, to) && (provenMetres(from, to) / (to.t - from.t)) * KMH_PER_MS;
