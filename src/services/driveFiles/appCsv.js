import { FUEL_TYPES } from "../../constants/vehicles.js";
import { median } from "../../utils/median.js";
import { readAppCells } from "./appCells.js";
import { splitAppended } from "./appendedDrives.js";
import { placeInTime } from "./clock.js";
import { checkColumns, chooseColumns } from "./columns.js";
import { checkLines, quoted } from "./csvRows.js";

/** A mixture whose median is above this is an air-to-fuel ratio, and not lambda. */
const LEAST_AIR_FUEL_RATIO = 9;
const MIXTURES = ["lambda", "commandedLambda"];

/** Has the best columns read into their channels, and gives a note for each channel that an unknown unit cost. */
const readInto = (columns) => {
  // A value that the car lacks can be logged as 0 throughout.
  const usable = columns.filter(({ hasFigure }) => hasFigure);
  const chosen = chooseColumns(usable);
  for (const { channel, rank } of Object.values(chosen)) {
    // A repeated header can name the same value in another unit.
    for (const column of usable.filter((each) => each.channel === channel && each.rank === rank)) {
      if (column.error) throw column.error;
      column.stored.into = channel;
      if (MIXTURES.includes(channel) && median(column.firstValues) > LEAST_AIR_FUEL_RATIO)
        column.stored.divisor = FUEL_TYPES.petrol.airFuelRatio;
    }
  }
  return columns
    .filter(({ isFilled, channel, convert }) => isFilled && !convert && !chosen[channel])
    .map(({ name }) => ({ kind: "unknownUnit", label: quoted(name) }));
};

/**
 * Another app's CSV as a `DriveLog`, but for who wrote it.
 *
 * @param {import("./formats.js").Format} format
 */
export const readAppCsv = async (text, format, start, options) => {
  checkLines(text);
  const { table, columns, midnightMs, zoneAt, marks, notes } = await readAppCells(
    text,
    format,
    start,
    options,
  );
  checkColumns(columns);
  notes.unshift(...readInto(columns));

  const { namedMs, namedDayMs } = options;
  const times = table.times();
  const wraps = midnightMs === null;
  const isNamed = wraps && namedMs !== null;
  const baseMs = isNamed
    ? namedMs - Math.floor(times[0]) * 1000
    : (midnightMs ?? (format.hasTimeOfDay ? namedDayMs : null));
  const placed = placeInTime(times, { baseMs: baseMs ?? 0, zoneAt, wraps, marks });
  // Rows with a date need no header to tell their drives apart.
  const drives = splitAppended(table, wraps ? marks : undefined);
  // A name tells when the log began, and a file that was sorted need not begin there.
  const earliestS = isNamed ? times.subarray(0, drives[0].to).reduce((a, b) => Math.min(a, b)) : 0;
  return {
    drives: drives.map(({ from, to }) => table.inOrder(from, to)),
    originMs: baseMs === null ? null : placed.originMs - Math.floor(earliestS) * 1000,
    zones: placed.zones,
    notes,
  };
};
