import { appraise, areComparable, isComparable } from "./standing.js";

export const COMPARED_TRIPS = 5;
/** The `near` trips mostly hold five that compare, and show a rest that lasts. Where they don't, the search goes `far`. */
export const EARLIER_TRIPS = { near: 12, far: 100 };
/**
 * Smaller differences, as shares of the usual consumption, are the ordinary scatter of traffic and weather. Each
 * lies where a whole percent is rounded up, so that two trips that show the same figure get the same verdict.
 */
export const DEAD_BAND = { trip: 0.025, part: 0.015 };

export const trendOf = (difference, band) =>
  Math.abs(difference) <= band ? "same" : difference < 0 ? "better" : "worse";

/** The rows of a list share most of their earlier trips, so each is appraised once. */
const appraised = new WeakMap();

export const appraisalOf = ({ sums }, car) => {
  let known = appraised.get(sums);
  if (known?.car !== car) appraised.set(sums, (known = { car, appraisal: appraise(sums, car) }));
  return known.appraisal;
};

/** Those of the `earlier` trips that the trip can be compared with. */
export const alikeAmong = (trip, earlier, car) => {
  const own = appraisalOf(trip, car);
  return earlier.filter((other) => areComparable(own, appraisalOf(other, car)));
};

/** Whether trips from before the `near` ones could add to the trip's usual. */
export const looksFurther = (trip, near, car) =>
  isComparable(appraisalOf(trip, car)) && alikeAmong(trip, near, car).length < COMPARED_TRIPS;

/**
 * The trip against the first five of those `alike`: usual = Σ consumption × km / Σ km.
 * @returns {import("../shapes/explanation.js").UsualInBrief | null}
 */
export const findUsual = (trip, alike, car) => {
  if (!alike.length) return null;
  const trips = alike.slice(0, COMPARED_TRIPS);
  let [weighted, km] = [0, 0];
  for (const other of trips) {
    weighted += appraisalOf(other, car).fuel.lPer100 * other.sums.km;
    km += other.sums.km;
  }
  const usualLPer100 = weighted / km;
  const differenceLPer100 = appraisalOf(trip, car).fuel.lPer100 - usualLPer100;
  return {
    tripIds: trips.map(({ id }) => id),
    usualLPer100,
    differenceLPer100,
    trend: trendOf(differenceLPer100, DEAD_BAND.trip * usualLPer100),
  };
};
