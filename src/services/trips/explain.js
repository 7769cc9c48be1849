export const EARLIER_TRIPS = 12;
const BASELINE_TRIPS = 5;
const WHOLE_FUEL_SHARE = 0.9;

/** Consumption is held only against trips that measured fuel over nearly all of their distance. */
const baselineOf = (trip, earlier) =>
  earlier
    .filter(
      (other) => trip.lPer100 === null || (other.lPer100 !== null && other.fuelShare >= WHOLE_FUEL_SHARE),
    )
    .slice(0, BASELINE_TRIPS);

/** Sets a trip against the `earlier` ones of its vehicle and mode. A list's rows have no `report`. */
export const explain = ({ trip, earlier }) => ({
  trip: { ...trip, baseline: baselineOf(trip, earlier) },
  explanation: null,
});
