import { KMH_PER_MS } from "../analysis/motion.js";

/** Android gives 0 for a speed that it does not know, as in the coarse fixes from Wi-Fi and masts. */
const TRUSTED_ZERO_ACCURACY_M = 30;

/** iOS marks an invalid position with a negative accuracy; a receiver with no position gives 0, 0. */
const hasPosition = ({ coords: { latitude, longitude, accuracy } }) =>
  [latitude, longitude].every(Number.isFinite) && (latitude !== 0 || longitude !== 0) && !(accuracy < 0);

const speedKmhOf = ({ speed, accuracy }) => {
  const isKnown = speed === 0 ? accuracy > 0 && accuracy <= TRUSTED_ZERO_ACCURACY_M : speed > 0;
  return isKnown ? speed * KMH_PER_MS : null;
};

/** Browsers and Android before 8 give a height with no accuracy at all, which is no reason to drop it. */
const altMOf = ({ altitude, altitudeAccuracy }) =>
  altitude && (altitudeAccuracy == null || altitudeAccuracy > 0) ? altitude : null;

/** Turns what iOS, Android or a browser delivers into fixes, in which every unknown is null. */
export const toFixes = (locations) =>
  locations.filter(hasPosition).map(({ timestamp, coords }) => ({
    atMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: altMOf(coords),
    speedKmh: speedKmhOf(coords),
    accuracyM: coords.accuracy || null,
  }));
