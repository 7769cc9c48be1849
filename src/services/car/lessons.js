import { greatest } from "d3-array";
import { addSquare, addTo, dot, emptyTriangle, fromTriangle, quadratic } from "../../utils/matrix.js";
import { TERM_NAMES, noTerms } from "./terms.js";
import { YARDSTICK } from "./yardstick.js";

/** A row is the terms and then the fuel. */
const ROW_SIZE = TERM_NAMES.length + 1;
/** How far one minute strays from the model, and a whole trip through wind, load and weather. */
const BLOCK_SPREAD = 0.15;
export const TRIP_SPREAD = 0.05;
/** A block's scatter stops shrinking at about this much fuel. */
const QUIET_BLOCK_L = 0.02;
/** Over this distance a trip's own accidents matter as much as the day's. */
const SHORT_TRIP_KM = 3;

/** How much more than a long trip one of this length strays, as a variance. */
export const shortness = (km) => 1 + SHORT_TRIP_KM / km;

/**
 * What is counted over the seconds that teach. After the trips and their distance come hours: in `town` and on
 * `fast` roads; that the car `stood`, that its engine `ran` meanwhile, and that it ran at the trip's ends; and the
 * totals of `freshness` and of `coldness` where the coolant was known.
 */
const TALLY_NAMES = ["trips", "km", "town", "fast", "stood", "ran", "endsRan", "fresh", "cold"];

/**
 * The normal equations of one trip, by generalised least squares. Each block is `{ terms, fuelL }`. With rows z,
 * weights w and yardstick litres r, they are Σw·z·zᵀ − s·sᵀ / (1/τ² + Σw·r²), where s = Σw·r·z. The second part
 * lets the whole trip be off by a share τ, so one long windy day cannot outweigh many ordinary ones.
 * @returns {import("../shapes/analysis.js").Lessons}
 */
export const lessonsFrom = (blocks, tally, source) => {
  const fit = emptyTriangle(ROW_SIZE);
  const shared = [...noTerms(), 0];
  const total = [...noTerms(), 0];
  let sharedWeight = 1 / TRIP_SPREAD ** 2;
  for (const { terms, fuelL } of blocks) {
    const row = [...terms, fuelL];
    const yardstickL = dot(YARDSTICK, terms);
    const weight = 1 / (BLOCK_SPREAD * (yardstickL + QUIET_BLOCK_L)) ** 2;
    addSquare(fit, row, weight);
    addTo(shared, row, weight * yardstickL);
    addTo(total, row);
    sharedWeight += weight * yardstickL ** 2;
  }
  const tripWeight = 1 / ((dot(YARDSTICK, total) + QUIET_BLOCK_L) ** 2 * shortness(tally.km));
  return {
    [`fit.${source}`]: addSquare(fit, shared, -1 / sharedWeight),
    [`trips.${source}`]: addSquare(emptyTriangle(ROW_SIZE), total, tripWeight),
    tally: TALLY_NAMES.map((name) => (name === "trips" ? 1 : tally[name])),
  };
};

/** One kind of lesson over all fuel sources, as a matrix, with each source's fuel put right by the pump. */
const pool = (lessons, kind, corrections) => {
  const pooled = fromTriangle(emptyTriangle(ROW_SIZE), ROW_SIZE);
  for (const [name, triangle] of Object.entries(lessons)) {
    const [prefix, source] = name.split(".");
    if (prefix !== kind) continue;
    const factor = corrections[source] ?? 1;
    fromTriangle(triangle, ROW_SIZE).forEach((row, i) => {
      row[ROW_SIZE - 1] *= factor;
      addTo(pooled[i], row, i === ROW_SIZE - 1 ? factor : 1);
    });
  }
  return pooled;
};

/** The source that taught most. The last of a source's sums grows by about one with each trip. */
const teacherOf = (lessons) => {
  const names = Object.keys(lessons).filter((name) => name.startsWith("trips."));
  return greatest(names, (name) => lessons[name].at(-1))?.split(".")[1] ?? null;
};

/** A vehicle's totals, unpacked. */
export const readLessons = (lessons, corrections = {}) => {
  const tally = Object.fromEntries(TALLY_NAMES.map((name, i) => [name, lessons.tally?.[i] ?? 0]));
  tally.trips = Math.round(tally.trips);
  // Totals from which every trip has been taken again hold only rounding errors.
  const [fit, trips] = ["fit", "trips"].map((kind) => pool(tally.trips ? lessons : {}, kind, corrections));
  return { tally, fit, trips, teacher: tally.trips ? teacherOf(lessons) : null };
};

/** A car's fuel over the `trips` that taught it, as a multiple of the yardstick's. */
export const sizeOver = (trips, coefficients) =>
  Math.sqrt(quadratic(trips, [...coefficients, 0]) / quadratic(trips, [...YARDSTICK, 0]));
