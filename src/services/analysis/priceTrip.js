import { growthSince, priceAsThen } from "./accountFor.js";
import { savingsOf } from "./savings.js";
import { hasCauses } from "./standing.js";

const NO_CAUSES = { byKind: {}, driverL: 0 };

const price = (trip, car) => {
  const { sums } = trip;
  const { then, standing, fuel, split } = priceAsThen(trip, car);
  const { byKind, driverL } = hasCauses({ standing }) ? split : NO_CAUSES;
  return {
    standing,
    fuel,
    byKind,
    driverL,
    savings: savingsOf(sums, then, byKind),
    sinceThen: growthSince(trip, car),
  };
};

/** The year and the weeks share most of their trips, so each is priced once. */
const priced = new WeakMap();

/**
 * A past trip as its own report prices it: by the car as it then was, at that day's price.
 * @returns {import("../shapes/progress.js").PricedTrip}
 */
export const priceTrip = (trip, car) => {
  if (priced.get(trip)?.car !== car) priced.set(trip, { car, result: price(trip, car) });
  return priced.get(trip).result;
};
