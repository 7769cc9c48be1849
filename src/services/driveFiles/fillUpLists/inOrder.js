import { groups, pairs, sum } from "d3-array";

/** A reading of 0 stands for none. */
export const odometerOf = (row, { distanceIs }) =>
  (distanceIs === "odometer" ? (row.odometer ?? row.distance) : row.odometer) || null;

export const tripOf = (row, { distanceIs }) => {
  const trip = distanceIs === "trip" ? (row.trip ?? row.distance) : row.trip;
  return trip > 0 ? trip : null;
};

/** Positive if the known ones among `values` mostly rise. */
const trendOf = (values) => sum(pairs(values.filter(Boolean), (a, b) => Math.sign(b - a)));

const sortedBy = (rows, keyOf) =>
  rows.every((row) => keyOf(row) != null) && [...rows].sort((a, b) => keyOf(a) - keyOf(b));

/**
 * The rows from the oldest on. Those of one day go by their odometer, else their time, else the file's order. One for
 * which `dayOf` gives no day stays behind its neighbour in the file.
 */
export const inOrder = (rows, { dayOf, reading, isNewestFirst }) => {
  const readingOf = (row) => odometerOf(row, reading);
  const trend = trendOf(rows.map(dayOf)) || trendOf(rows.map(readingOf)) || (isNewestFirst ? -1 : 1);
  let day = 0;
  return groups(trend < 0 ? [...rows].reverse() : rows, (row) => (day = dayOf(row) ?? day))
    .sort(([a], [b]) => a - b)
    .flatMap(
      ([, ofDay]) => sortedBy(ofDay, readingOf) || sortedBy(ofDay, ({ date }) => date?.timeMs) || ofDay,
    );
};
