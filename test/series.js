// Trips measured straight from their five series, for testing the figures without the cleaning.
import { explainTrip } from "../src/services/analysis/explainTrip.js";
import { measureSeries } from "../src/services/analysis/measureSeries.js";
import { lessonsInEra, withEras } from "../src/services/car/eras.js";
import { learnCar } from "../src/services/car/learnCar.js";
import { PETROL_CAR, change } from "./drives.js";
import { logbookOf } from "./fillUps.js";

export const repeat = (count, speeds) => Array(count).fill(speeds).flat();

export const SURGING = [
  ...change(0, 50, 15),
  ...repeat(10, [...change(50, 90, 10), ...change(90, 50, 10)]),
  ...change(50, 0, 15),
];

/** Each other series is a constant, or a function of the second and its speed. */
export const measure = (speedKmh, others = {}, vehicle = {}, options = {}) => {
  const fill = (value = null) =>
    speedKmh.map((kmh, t) => (typeof value === "function" ? value(t, kmh) : value));
  const names = ["gradePct", "fuelRateLh", "rpm", "coolantC"];
  const series = Object.fromEntries(names.map((name) => [name, fill(others[name])]));
  return measureSeries({ speedKmh, ...series }, { ...PETROL_CAR, ...vehicle }, options);
};

export const totalLessons = (trips) => {
  const totals = {};
  for (const [name, values] of trips.flatMap(({ lessons }) => Object.entries(lessons)))
    totals[name] = values.map((value, i) => value + (totals[name]?.[i] ?? 0));
  return totals;
};

export const DAY_MS = 86_400_000;

/** A trip that was only measured has no charts to draw. */
const reportOf = ({ report, stretches, breakdown }) =>
  report ?? { stretches, breakdown, timeline: {}, steady: { bins: [] } };

/** The car that storage would learn from dated `trips`, oldest first, each with its `sums` and `lessons`. */
export const carOf = (trips, { vehicle = {}, fillUps, changes = [] } = {}) =>
  learnCar({
    vehicle: { ...PETROL_CAR, ...vehicle },
    lessons: totalLessons(
      withEras(trips, changes).map(({ lessons = {}, ...trip }) => ({
        lessons: lessonsInEra(lessons, { ...vehicle, ...trip }),
      })),
    ),
    logbook: logbookOf(fillUps, trips, vehicle.tankL, changes),
    changes,
    recent: trips.map((trip) => ({ endedAt: trip.startedAt + 1, ...trip })),
  });

/** Measured trips as a vehicle's history, a day apart from day 1, with the car that they and the fill-ups teach. */
export const historyOf = (measured, options) => {
  const trips = measured.map((trip, i) => ({ ...trip, id: `trip ${i}`, startedAt: (i + 1) * DAY_MS }));
  const car = carOf(trips, options);
  const explanations = trips.map((trip, i) =>
    explainTrip({
      trip,
      car,
      earlier: trips.slice(0, i).reverse(),
      report: reportOf(trip),
      phases: trip.phases,
    }),
  );
  return { car, trips, explanations, last: explanations.at(-1) };
};

/** The explanation of a vehicle's only trip. */
export const explain = async (speedKmh, others, vehicle) =>
  historyOf([await measure(speedKmh, others, vehicle)], { vehicle }).last;

/** A car that has never changed, with some of its figures replaced. */
export const carWith = (car, figures) => {
  const copy = { ...car, ...figures, at: () => copy };
  return copy;
};
