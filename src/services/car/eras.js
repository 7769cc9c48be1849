import { bisector } from "d3-array";
import { FUEL_TYPES, litresPerFamilyLitre } from "../../constants/vehicles.js";

// The changes to a car cut its life into eras, numbered from 0. Era n follows the nth change.

const madeBy = bisector(({ atMs }) => atMs).right;

/** The era of a trip that starts at that moment. The `changes` are oldest first. */
export const eraAt = (changes, atMs) => madeBy(changes, atMs);

/** Totals keep the litres of each era and fuel apart, as if from sources of their own: "airflow@2", "airflow@2@lpg". */
export const splitSource = (name) => {
  const [source, era = 0, fuelType = "petrol"] = name.split("@");
  return { source, era: Number(era), fuelType };
};

/** A trip's lessons under those names. The name of a lesson that holds fuel has its source in second place. */
export const lessonsInEra = (lessons, { era = 0, fuelType }) => {
  const isBulky = fuelType in FUEL_TYPES && litresPerFamilyLitre(FUEL_TYPES[fuelType]) !== 1;
  if (!era && !isBulky) return lessons;
  const suffix = isBulky ? `@${era}@${fuelType}` : `@${era}`;
  return Object.fromEntries(
    Object.entries(lessons).map(([name, values]) => [name.replace(/\.[^.]+/, `$&${suffix}`), values]),
  );
};

/** The `trips`, each with its `era`. */
export const withEras = (trips, changes) =>
  changes.length ? trips.map((trip) => ({ ...trip, era: eraAt(changes, trip.startedAt) })) : trips;
