import { KMH_PER_MS, SECONDS_PER_HOUR } from "../../constants/physics.js";
import { CHANNELS, isInRange } from "../shapes/channels.js";

/** Below this the car is standing. */
export const STANDING_KMH = 2;
/** Faster than anyone walks or a parked phone drifts. */
export const DRIVING_KMH = 10;
/** The longest run of missing seconds that is filled in from the readings around it. */
export const MAX_BRIDGE_S = 10;

export { KMH_PER_MS, SECONDS_PER_HOUR };

/** From this speed on, a car that loses GPS is in a tunnel, and not on its way into a garage. */
export const ROAD_KMH = 30;
/** Nobody keeps this up on foot, measured in a straight line. */
const FASTEST_WALK_KMH = 7;
/** Two fixes that are nearer than this may be one place. */
export const ELSEWHERE_M = 50;

/** Whether the `metres` between two fixes were driven, however long the car also stood in the `seconds` between. */
export const wasDrivenAcross = ({ metres, seconds, beforeKmh, afterKmh }) =>
  metres >= ELSEWHERE_M &&
  (beforeKmh >= DRIVING_KMH ||
    afterKmh >= DRIVING_KMH ||
    (metres / seconds) * KMH_PER_MS >= FASTEST_WALK_KMH);

/** True, false, or null when the car did not say. The rpm decides, since a stopped engine's air sensor reads above 0. */
export const isEngineRunning = ({ rpm, fuelRateLh, mafGs }) => {
  const sign = rpm ?? fuelRateLh ?? mafGs;
  return sign == null ? null : sign > 0;
};

const isAccurate = (accuracyM) => accuracyM == null || isInRange(CHANNELS.accuracyM, accuracyM);

/** Receivers give 0, 0 for "no position". */
export const isOnEarth = (lat, lon) =>
  lat != null &&
  lon != null &&
  Math.abs(lat) <= CHANNELS.lat.max &&
  Math.abs(lon) <= CHANNELS.lon.max &&
  (lat !== 0 || lon !== 0);

export const isUsablePosition = ({ lat, lon, accuracyM }) => isOnEarth(lat, lon) && isAccurate(accuracyM);
