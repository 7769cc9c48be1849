import { range } from "d3-array";
import { millisecondsInHour } from "date-fns/constants";
import { drivingWithin } from "../src/services/car/driving.js";
import { withEras } from "../src/services/car/eras.js";
import { litresOf, rangeOf } from "../src/services/car/estimate.js";
import { learnCar } from "../src/services/car/learnCar.js";
import { readLogbook } from "../src/services/car/logbook.js";
import { steadyTerms } from "../src/services/car/terms.js";
import { scaled } from "../src/utils/matrix.js";

/** What storage gives as the legs of these fill-ups. A trip with no end takes a moment. */
export const legsOf = (fillUps = [], trips) => {
  const ended = trips.map((trip) => ({ endedAt: trip.startedAt + 1, ...trip }));
  return fillUps.map(({ atMs }, i) => drivingWithin(ended, fillUps[i - 1]?.atMs ?? atMs, atMs));
};

export const logbookOf = (fillUps, trips, tankL, changes = []) =>
  readLogbook(fillUps, legsOf(fillUps, withEras(trips, changes)), tankL);

/** A car without its functions and its trips' ids, which no two share. */
export const dataOf = (car) =>
  car ? JSON.parse(JSON.stringify({ ...car, recent: car.recent.map(({ sums }) => sums) })) : null;

const HOUR_MS = millisecondsInHour;
export const TRIPS_A_TANK = 8;
export const TRIP_L = 4;

/** The sums of so many `lengths` of a 50 km trip. With a `source`, its sensor `reads` a multiple of the 4 L that it burns. */
export const fiftyKm = (source, reads = 1, lengths = 1) => {
  const km = 50 * lengths;
  const terms = scaled(steadyTerms(90), km / 90);
  const measured = source ? { source, fuelL: reads * lengths * TRIP_L, km } : null;
  return { km, measured, driven: terms, unmeasured: source ? null : terms };
};

/** The moment before the `n`th trip, of which there is one a day. */
export const beforeTrip = (n) => (24 * n + 1) * HOUR_MS;

export const tripsOf = (count, sums) =>
  range(count).map((n) => ({
    startedAt: beforeTrip(n) + HOUR_MS,
    endedAt: beforeTrip(n) + 2 * HOUR_MS,
    sums,
  }));

/** The sound fill-up after so many tanks of 32 L and 400 km. */
export const fillUpAfter = (tanks, changes) => ({
  id: `after ${tanks}`,
  atMs: beforeTrip(tanks * TRIPS_A_TANK),
  litres: 32,
  odometerKm: 52_000 + 400 * tanks,
  full: true,
  cost: 32 * 1.8,
  ...changes,
});

/** The car after these fill-ups, and the litres that it gives a trip with `sums`. Its class would give 2.5 L. */
export const learnFrom = (fillUps, sums = fiftyKm(), { trips, vehicle, lessons, changes } = {}) => {
  const sorted = [...fillUps].sort((a, b) => a.atMs - b.atMs);
  const recent = trips ?? tripsOf(Math.ceil(sorted.at(-1).atMs / (24 * HOUR_MS)), sums);
  const { source, fuelL } = sums.measured ?? {};
  const car = learnCar({
    vehicle: { fuelType: "petrol", massClass: "medium", ...vehicle },
    lessons,
    logbook: logbookOf(sorted, recent, vehicle?.tankL, changes),
    changes,
    recent,
  });
  const rows = sorted.map(car.rowOf);
  return {
    car,
    rows,
    tripL: source ? fuelL * (car.corrections[source] ?? 1) : litresOf(car, sums.driven),
    rangeL: rangeOf(car, sums.driven, sums.km),
    verdicts: rows.flatMap(({ tank }) => tank?.verdict ?? []),
    doubts: Object.fromEntries(rows.flatMap(({ fillUp, doubt }) => (doubt ? [[fillUp.id, doubt]] : []))),
  };
};
