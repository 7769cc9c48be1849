import { sum } from "d3-array";
import { RANGE_DEVIATIONS, spreadOf } from "./estimate.js";
import { TYPICAL_KM, TYPICAL_TERMS } from "./typicalTrip.js";

/** Less measured driving than this leaves the car as good as unknown. */
const LEAST_MEASURED_KM = 2;
const WELL_KNOWN = { trips: 5, tanks: 3, recordedTanks: 2, townH: 0.25, fastH: 0.1 };

const nextLesson = (tally, tankCount, areTanksEnough) => {
  if (tally.trips && tally.trips < WELL_KNOWN.trips) return "moreTrips";
  if (tally.trips && tally.fast < WELL_KNOWN.fastH) return "fastRoads";
  if (tally.trips && tally.town < WELL_KNOWN.townH) return "town";
  if (!tankCount) return "fillUps";
  return areTanksEnough ? null : "moreFillUps";
};

/**
 * By the `tally` of its adapter trips, and the `tanks` and the typed average that its figures rest on.
 * @returns {import("../shapes/car.js").Known}
 */
export const howKnown = (fit, tally, tanks, averageLPer100) => {
  const tankCount = tanks.length;
  const isTaught = tally.km >= LEAST_MEASURED_KM || tankCount > 0 || averageLPer100 !== null;
  const areTanksEnough =
    tankCount >= WELL_KNOWN.tanks &&
    sum(tanks, ({ recordedShare }) => recordedShare ?? 1) >= WELL_KNOWN.recordedTanks;
  const isKnown = tally.trips >= WELL_KNOWN.trips || areTanksEnough;
  return {
    level: isKnown ? "known" : isTaught ? "learning" : "class",
    tripCount: tally.trips,
    measuredKm: tally.trips ? tally.km : 0,
    tankCount,
    averageLPer100,
    margin: Math.sinh(RANGE_DEVIATIONS * spreadOf(fit, TYPICAL_TERMS, TYPICAL_KM)),
    next: isTaught ? nextLesson(tally, tankCount, areTanksEnough) : "average",
  };
};
