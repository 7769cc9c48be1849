import { KMH_PER_MS } from "../analysis/motion.js";
import { distanceM } from "../../utils/geo.js";

/** Two positions that need more than this are a receiver's mistake, not a drive. */
const FASTEST_KMH = 300;
/** Assumed where a fix does not say how accurate it is. */
const USUAL_ACCURACY_M = 10;

export const metresBetween = (from, to) => distanceM(from.lat, from.lon, to.lat, to.lon);

/** The speed that two places `{ t, lat, lon }` imply, or null if no car could do it. */
export const paceKmh = (from, to) => {
  const kmh = (metresBetween(from, to) / (to.t - from.t)) * KMH_PER_MS;
  return kmh <= FASTEST_KMH ? kmh : null;
};

/** As `paceKmh`, less what the two fixes' inaccuracy could explain. */
export const provenPaceKmh = (from, to) => {
  const kmh = paceKmh(from, to);
  const doubtM = (from.accuracyM ?? USUAL_ACCURACY_M) + (to.accuracyM ?? USUAL_ACCURACY_M);
  return kmh && Math.max(0, kmh - (doubtM / (to.t - from.t)) * KMH_PER_MS);
};
