import { sum } from "d3-array";

/** Smaller differences are the ordinary scatter of traffic and weather. */
const DEAD_BAND = { lPer100: (average) => 0.03 * average, drivingScore: () => 2 };

/** The trip against the earlier ones in its `baseline`, weighted by distance. Null when there are none. */
export const compareTrip = (trip) => {
  const metric = trip.lPer100 == null ? "drivingScore" : "lPer100";
  const value = trip[metric];
  const earlier = trip.baseline.filter((other) => other[metric] != null && other.distanceKm > 0);
  if (value == null || !earlier.length) return null;

  const average =
    sum(earlier, (other) => other[metric] * other.distanceKm) / sum(earlier, (other) => other.distanceKm);
  const gain = metric === "lPer100" ? average - value : value - average;
  const trend = Math.abs(gain) <= DEAD_BAND[metric](average) ? "same" : gain > 0 ? "better" : "worse";
  return { metric, value, average, tripCount: earlier.length, trend };
};
