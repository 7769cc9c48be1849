import { bisector } from "d3-array";

// The changes to a car cut its life into eras, numbered from 0. Era n follows the nth change.

const madeBy = bisector(({ atMs }) => atMs).right;

/** The era of a trip that starts at that moment. The `changes` are oldest first. */
export const eraAt = (changes, atMs) => madeBy(changes, atMs);

/** Totals keep each era's fuel apart as if it came from a source of its own, such as "airflow@2". */
export const sourceInEra = (source, era) => (era ? `${source}@${era}` : source);

export const splitSource = (name) => {
  const [source, era = 0] = name.split("@");
  return { source, era: Number(era) };
};

/** A trip's lessons under those names. The name of a lesson that holds fuel has its source in second place. */
export const lessonsInEra = (lessons, era) =>
  era
    ? Object.fromEntries(
        Object.entries(lessons).map(([name, values]) => [
          name.replace(/\.[^.]+/, (source) => sourceInEra(source, era)),
          values,
        ]),
      )
    : lessons;

/** The `trips`, each with its `era`. */
export const withEras = (trips, changes) =>
  changes.length ? trips.map((trip) => ({ ...trip, era: eraAt(changes, trip.startedAt) })) : trips;
