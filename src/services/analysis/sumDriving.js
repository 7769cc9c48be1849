import { LONGEST_LIGHT_S } from "./measuring/causeRules.js";
import { SECONDS_PER_HOUR, STANDING_KMH } from "./motion.js";

/** Where a car goes this fast, the road would mostly allow more. */
const FAST_ROAD_KMH = 80;

/**
 * What a trip's sums need for its standing, and to tell what was at stake on it. `gapKm` is the distance across its
 * gaps. `carriedS` of their seconds were a ferry or a tow, which is left out and not lost.
 * @returns {Pick<import("../shapes/analysis.js").TripSums, "shares" | "fastRoadKm" | "switchedOffS">}
 */
export const sumDriving = ({ speedKmh, rpm }, { fuelType }, { gapKm, carriedS }) => {
  let recordedS = 0;
  let stoodS = 0;
  let switchedOffS = 0;
  let allKmh = 0;
  let fastKmh = 0;
  let electricKmh = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    if (kmh === null) continue;
    recordedS++;
    allKmh += kmh;
    if (kmh >= FAST_ROAD_KMH) fastKmh += kmh;
    stoodS = kmh < STANDING_KMH ? stoodS + 1 : 0;
    if (rpm[t] !== 0) continue;
    electricKmh += kmh;
    if (stoodS > LONGEST_LIGHT_S) switchedOffS++;
  }
  return {
    shares: {
      recordedTime: recordedS / Math.max(1, speedKmh.length - carriedS),
      recordedWay: gapKm ? allKmh / (allKmh + gapKm * SECONDS_PER_HOUR) : 1,
      electricWay: fuelType === "hybrid" ? electricKmh / Math.max(1, allKmh) : null,
    },
    fastRoadKm: fastKmh / SECONDS_PER_HOUR,
    switchedOffS,
  };
};
