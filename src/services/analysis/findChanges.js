import { SMALLEST_L, costOf } from "./accountFor.js";
import { savingsOf } from "./savings.js";
import { yearOf } from "./year/yearOf.js";

/** The figure that Progress gives for the same change. */
const yearlyOf = (cause, car) => {
  const year = yearOf(car.at(Infinity));
  const change = year?.showsLitres && year.changes.find((each) => each.cause === cause);
  return change ? { km: year.km, savedL: change.fuelL, cost: change.cost } : null;
};

/**
 * The `car` is as it was on the trip.
 * @returns {import("../shapes/explanation.js").Change[]}
 */
export const findChanges = ({ sums }, { fuel, added }, car) => {
  if (!added) return [];
  const addedL = Object.fromEntries(added.causes.map(({ kind, fuelL }) => [kind, fuelL]));
  return Object.entries(savingsOf(sums, car, addedL))
    .filter(([, { savedL }]) => savedL >= SMALLEST_L)
    .map(([cause, change]) => ({
      ...change,
      cause,
      share: change.savedL / fuel.totalL,
      cost: costOf(change.savedL, fuel),
      yearly: yearlyOf(cause, car),
    }))
    .sort((a, b) => b.savedL - a.savedL);
};
