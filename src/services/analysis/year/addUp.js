// Priced trips, added up. Each has its `times`, and for each of the driver's causes the share of it that `recurs`.
import { sum } from "d3-array";
import { OWN_CAUSES } from "../savings.js";

/** A change matters, on a trip and over a year, once it saves more of the fuel than this. */
export const WORTHWHILE_SHARE = 0.01;

/** The share of a cause that does not recur counts once. */
const timesOf = ({ times, recurs }, cause) => 1 + (times - 1) * (recurs?.[cause] ?? 1);

const addedOn = (trip, cause) => trip.byKind[cause] ?? 0;

export const addedBy = (trips, cause) =>
  sum(trips, (trip) => timesOf(trip, cause) * trip.sinceThen * addedOn(trip, cause));

export const fuelOf = (trips) =>
  sum(trips, ({ times, sinceThen, fuel, driverL }) => times * sinceThen * (fuel.totalL - driverL)) +
  sum(OWN_CAUSES, (cause) => addedBy(trips, cause));

/** What a cause's change saves. `tripCount` is of the trips on which it matters, and `addedS` what it costs on one. */
export const savedBy = (trips, cause) => {
  const mattering = trips.filter(
    ({ savings, fuel }) => savings[cause].savedL > WORTHWHILE_SHARE * fuel.totalL,
  );
  const tripCount = sum(mattering, (trip) => timesOf(trip, cause));
  const addedS = sum(mattering, (trip) => timesOf(trip, cause) * trip.savings[cause].addedS);
  return {
    fuelL: sum(trips, (trip) => timesOf(trip, cause) * trip.sinceThen * trip.savings[cause].savedL),
    tripCount,
    addedS: tripCount && addedS / tripCount,
  };
};
