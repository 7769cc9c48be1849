import { group } from "d3-array";
import { litresOf } from "../car/estimate.js";
import { findRise } from "../car/findRise.js";
import { shortness } from "../car/lessons.js";

/** With less of its way measured, a trip is mostly the model's word against itself. */
const LEAST_MEASURED_SHARE = 0.5;

const readingOf = ({ startedAt, sums: { km, measured, driven, unmeasured } }, car) => {
  if (!(measured?.km >= LEAST_MEASURED_SHARE * km)) return [];
  const modelledL = litresOf(car, driven) - (unmeasured ? litresOf(car, unmeasured) : 0);
  const value = Math.log((car.worthAt(startedAt) * measured.fuelL) / modelledL);
  const weight = 1 / shortness(measured.km);
  return weight && Number.isFinite(value) ? { atMs: startedAt, source: measured.source, value, weight } : [];
};

/** The moment from which a rest can last: one that began earlier has a change marked for it. */
export const lastMarkedMs = (car) => car.changes.at(-1)?.atMs ?? -Infinity;

/**
 * What the driving leaves unexplained on each of these `trips`, which are oldest first, by fuel source. A battery makes a
 * hybrid's trips scatter too far to tell.
 * @returns {Map<string, import("../car/findRise.js").Reading[]>}
 */
export const readRests = (trips, car) => {
  const open = car.family === "hybrid" ? [] : trips.filter(({ startedAt }) => startedAt >= lastMarkedMs(car));
  return group(
    open.flatMap((trip) => readingOf(trip, car)),
    ({ source }) => source,
  );
};

/**
 * Whether the car has come to burn more than the driving explains. That is the car's doing, so the `rests` are those of
 * all its measured trips, whatever their roads. A trip with no measured fuel goes by the tanks.
 * @returns {import("../shapes/explanation.js").LastingRest | null}
 */
export const findLastingRest = ({ startedAt, sums }, rests, { unmarkedRise }) => {
  const upToTrip = rests.get(sums.measured?.source)?.filter(({ atMs }) => atMs <= startedAt);
  const rise = upToTrip && findRise(upToTrip);
  if (rise) return { ...rise, by: "trips" };
  return unmarkedRise?.sinceMs <= startedAt ? { ...unmarkedRise, by: "tanks" } : null;
};
