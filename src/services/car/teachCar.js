import { group, sum } from "d3-array";
import { addTo, dot, emptyTriangle, fromTriangle, scaled, times } from "../../utils/matrix.js";
import { remember } from "../../utils/remember.js";
import { splitSource } from "./eras.js";
import { fitCar } from "./fitCar.js";
import { bulkOf } from "./fuels.js";
import { TRIP_SPREAD, readLessons, sizeOver } from "./lessons.js";
import { TERM_NAMES } from "./terms.js";

/**
 * @typedef {object} EraReading The trips that one source measured in one era, against the model.
 * @property {string} name Of that source and era, in the lessons.
 * @property {string} source
 * @property {number} era
 * @property {number} worth Of one of their litres, in the fuel of today.
 * @property {number} value ln(measured litres / the model's).
 * @property {number} variance Of that, by the trips' scatter and their weather.
 * @property {number[]} mix The terms of one litre of their driving.
 */

const FUEL = TERM_NAMES.length;
/** The usual scatter between trips counts as this many of the car's own. A battery makes a hybrid's wider. */
const BORROWED = { trips: 4, spread: TRIP_SPREAD, hybridSpread: 0.2 };
/** Trips in a row share their weather, which takes about so many to change. */
const WEATHER = { spread: 0.03, trips: 15 };

/**
 * The sources of the `lessons`, each with the matrix M = Σ w·z·zᵀ over its trips' totals z of terms and fuel, and what
 * one of its litres is `worth` in the car's fuel of today.
 */
const tripsBySource = (lessons, todaysFuel) =>
  Object.keys(lessons)
    .filter((name) => name.startsWith("trips."))
    .map((lesson) => {
      const name = lesson.split(".")[1];
      const { source, era, fuelType } = splitSource(name);
      const worth = bulkOf(todaysFuel) / bulkOf(fuelType);
      return { name, source, era, worth, matrix: fromTriangle(lessons[lesson], FUEL + 1) };
    });

/**
 * With the model's litres m and the measured y of each trip, ratio = Σ w·m·y / Σ w·m². What those ratios leave of the
 * fuel gives the scatter, which is widened as Student's t is, since it rests on few trips. With n = Σ w·m² over
 * the car's size², which counts long trips, variance = scatter / n + weather² / (1 + n / the trips that it lasts).
 * @returns {EraReading[]}
 */
const readEras = (sources, { coefficients }, { trips, tally }, family) => {
  const sums = sources.flatMap(({ matrix, ...source }) => {
    const products = times(matrix, [...coefficients, 0]);
    const [mm, my, yy] = [dot(coefficients, products), products[FUEL], matrix[FUEL][FUEL]];
    return my > 0 ? { ...source, mm, my, yy, mix: scaled(products.slice(0, FUEL), 1 / mm) } : [];
  });
  const squaredSize = sizeOver(trips, coefficients) ** 2;
  const missed = sum(sums, ({ mm, my, yy }) => (yy * (mm / my) ** 2 - mm) / squaredSize);
  const usual = family === "hybrid" ? BORROWED.hybridSpread : BORROWED.spread;
  const scatter = (BORROWED.trips * usual ** 2 + missed) / (BORROWED.trips + tally.trips - sums.length - 2);
  return sums.map(({ name, source, era, worth, mm, my, mix }) => ({
    name,
    source,
    era,
    worth,
    mix,
    value: Math.log((worth * my) / mm),
    variance: (scatter * squaredSize) / mm + WEATHER.spread ** 2 / (1 + mm / squaredSize / WEATHER.trips),
  }));
};

/** By name, the factor that brings an era's fuel to the mean of all that its source measured. */
const evenOut = (readings) =>
  Object.fromEntries(
    [...group(readings, ({ source }) => source).values()].flatMap((some) => {
      const mean =
        sum(some, ({ value, variance }) => value / variance) / sum(some, ({ variance }) => 1 / variance);
      return some.map(({ name, worth, value }) => [name, worth * Math.exp(mean - value)]);
    }),
  );

/** The lessons of the car's model with each era's fuel times its factor, under the names of the plain sources. */
const joinEras = (lessons, factors) => {
  const joined = { tally: lessons.tally };
  for (const [name, factor] of Object.entries(factors))
    for (const kind of ["fit", "trips"]) {
      const triangle = lessons[`${kind}.${name}`];
      const total = (joined[`${kind}.${splitSource(name).source}`] ??= emptyTriangle(FUEL + 1));
      // A triangle ends with its row of products with the fuel, and that with the fuel's square.
      const last = triangle.length - 1;
      addTo(total, triangle);
      for (let i = last - FUEL; i <= last; i++)
        total[i] += (factor ** (i === last ? 2 : 1) - 1) * triangle[i];
    }
  return joined;
};

/**
 * What adapter trips teach of a `typical` car, in litres of its `fuelType`. They all share one shape, which is fitted with each era's fuel brought to
 * their mean, so that a change to the car is not taken for a difference between its roads. So the `fit` has the size of
 * that mean, and the `readings` say where each era lies. `fitWith` fits again with the pump's corrections, and
 * `factorsWith` gives what each name's fuel is then multiplied by.
 */
export const teachCar = (typical, lessons, fuelType) => {
  const sources = Math.round(lessons.tally?.[0]) ? tripsBySource(lessons, fuelType) : [];
  const teachBy = (factors) => {
    const joined = joinEras(lessons, factors);
    const taught = readLessons(joined);
    const fit = fitCar(typical, taught);
    return { factors, joined, taught, fit, readings: readEras(sources, fit, taught, typical.family) };
  };
  const asMeasured = teachBy(Object.fromEntries(sources.map(({ name, worth }) => [name, worth])));
  const hasEras = new Set(sources.map(({ era }) => era)).size > 1;
  const { factors, joined, taught, fit, readings } = hasEras
    ? teachBy({ ...asMeasured.factors, ...evenOut(asMeasured.readings) })
    : asMeasured;
  return {
    fit,
    tally: taught.tally,
    teacher: taught.teacher,
    readings,
    fitWith: remember((corrections) => fitCar(typical, readLessons(joined, corrections))),
    factorsWith: (corrections, size) => ({
      ...corrections,
      ...Object.fromEntries(
        sources.map(({ name, source }) => [name, size * factors[name] * (corrections[source] ?? 1)]),
      ),
    }),
  };
};
