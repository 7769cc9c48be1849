import { WHOLE_FUEL_SHARE } from "../analysis/accountFor.js";
import { explainTrip } from "../analysis/explainTrip.js";

const BASELINE_TRIPS = 5;

/** Consumption is held only against trips that measured fuel over nearly all of their distance. */
const baselineOf = (trip, earlier) =>
  earlier
    .filter(
      (other) => trip.lPer100 === null || (other.lPer100 !== null && other.fuelShare >= WHOLE_FUEL_SHARE),
    )
    .slice(0, BASELINE_TRIPS);

/** Sets a trip against the `earlier` ones of its vehicle and mode. A list's rows have no `report`. */
export const explain = ({ trip, report, earlier, car }) => ({
  trip: { ...trip, baseline: baselineOf(trip, earlier) },
  explanation: explainTrip({ trip, earlier, car, stretches: report?.stretches }),
});
