import { millisecondsInDay } from "date-fns/constants";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { createLabelReader, unknownNamesError } from "./columns.js";
import { MARK_ROWS, decimalMarkOf } from "./csvNumbers.js";
import { COMMENT, checkWidth, lineError, plainName, quoted, readCell, rowBatches } from "./csvRows.js";
import { checkNames } from "./limits.js";
import { createRowTable } from "./rowTable.js";

/**
 * @typedef {object} Column
 * @property {object} stored Its column of the table, which outlives the text and so holds no piece of it.
 * @property {string} name Its name and unit.
 * @property {string} [channel] With `rank` and `convert`, what `createLabelReader` tells of it.
 * @property {boolean} [isFilled] It has a cell that is not empty.
 * @property {boolean} [hasFigure] It has more than zeros and words.
 * @property {number[]} firstValues Its first ones besides 0.
 * @property {Error} [error] Of its first cell that is no number. It matters only if the column is chosen.
 */

const LONG_COLUMNS = ["pid", "value", "units"];
const FIGURE = /[1-9]/;
const FIRST_VALUES = 1000;
/** In the other channels, zeros before the first other value are no readings. */
const CAN_BE_ZERO = ["wheelSpeedKmh", "gpsSpeedKmh", "rpm", "mafGs", "fuelRateLh", "otherAppFuelLh"];

const createColumns = (format, table) => {
  const readLabel = createLabelReader(format);
  const byLabel = new Map();
  const get = (name) => {
    if (!byLabel.has(name)) {
      checkNames(byLabel.size + 1);
      const known = readLabel(name);
      const isAwaited = format.startsAtZero && !CAN_BE_ZERO.includes(known?.channel);
      byLabel.set(name, { ...known, name, stored: table.addColumn(), isAwaited, firstValues: [] });
    }
    return byLabel.get(name);
  };
  return { get, list: () => [...byLabel.values()] };
};

const readHeader = (format, { cells, line }, columns) => {
  const names = cells.map(plainName);
  const timeAt = format.timeColumns.map((name) => names.indexOf(name));
  if (timeAt.every((index) => index < 0)) throw unknownNamesError("time", cells[0]);
  const longAt = format.isLong && LONG_COLUMNS.map((name) => names.indexOf(name));
  if (longAt && longAt.includes(-1)) throw lineError(line, "the header needs PID, VALUE and UNITS");
  const wanted = cells
    .map((cell, index) => ({ index, column: columns.get(cell.trim()) }))
    .filter(({ column }, index) => column.channel && cells.indexOf(cells[index]) === index);
  const placeAt = wanted.filter(({ column }) => /^(lat|lon)$/.test(column.channel)).map(({ index }) => index);
  return {
    ...{ width: cells.length, timeAt, longAt, wanted },
    numberAt: [...wanted.map(({ index }) => index), ...(longAt ? [longAt[1]] : [])],
    // A value means nothing without its time, name and unit, and neither does half a position.
    leastWidth: 1 + Math.max(...timeAt, ...(longAt || []), ...placeAt),
  };
};

/** Finds the column of a long file's row, and notices a file in which all the rows of a name stand together. */
const createReadings = (columns, onNextName) => {
  const byName = new Map();
  let [lastName, isSorted] = [null, true];
  return {
    // Looking it up twice is quicker than spelling out its label.
    find(name = "", unit = "") {
      let known = byName.get(name);
      if (isSorted && name !== lastName) {
        isSorted = !known;
        if (isSorted && lastName !== null) onNextName();
        lastName = name;
      }
      if (known?.unit !== unit)
        byName.set(name, (known = { unit, column: columns.get(`${name.trim()} (${unit.trim()})`) }));
      return known.column;
    },
    startAgain() {
      byName.clear();
      [lastName, isSorted] = [null, true];
    },
  };
};

/**
 * Another app's CSV as `{ table, columns, midnightMs, zoneAt, marks, untimed }`. The table has every value that
 * a channel could be read from, in the channel's unit, at the seconds that the file's clock showed. These count from
 * the wall time `midnightMs`, or that is null. `untimed` rows had no time.
 *
 * @param {import("./formats.js").Format} format
 */
export const readAppCells = async (text, format, start, { namedMs, fuelType, onProgress }) => {
  const clock = format.createClock({ namedMs, text, preamble: text.slice(0, start.index) });
  const [table, zoneAt, marks] = [createRowTable(), [], new Map()];
  const mark = (kind) =>
    marks.has(table.rowCount()) || !table.rowCount() || marks.set(table.rowCount(), kind);
  const columns = createColumns(format, table);
  const readings = createReadings(columns, () => mark("nextName"));
  const fuel = FUEL_TYPES[fuelType];
  let [header, decimalMark, midnightMs, firstUntimed] = [null, null, null, null];
  let [untimed, second] = [0, 0];

  const keep = (column, cell, line) => {
    if (!cell || cell === "-") return;
    // An app that writes ten rows a second repeats each value until it is replaced.
    if (column.second === second && column.last === cell) return;
    column.second = second;
    column.last = cell;
    column.isFilled = true;
    if (!column.convert) return;
    column.hasFigure ||= FIGURE.test(cell);
    if (column.error) return;
    try {
      const read = readCell(cell, column, decimalMark, line);
      if (read === null || (column.isAwaited && !column.hasFigure)) return;
      const value = column.convert(read, fuel);
      if (read && column.firstValues.length < FIRST_VALUES) column.firstValues.push(value);
      table.addValue(column.stored, value);
    } catch (error) {
      column.error = error;
    }
  };

  const takeUntimed = (row, time) => {
    if (row.cells.some((cell) => format.timeColumns.includes(plainName(cell)))) {
      header = readHeader(format, row, columns);
      readings.startAgain();
      marks.delete(table.rowCount());
      mark("header");
    } else if (!COMMENT.test(row.cells[0])) {
      firstUntimed ??= { line: row.line, cell: time };
      untimed++;
    }
  };

  const take = (row) => {
    const { cells, line } = row;
    const { width, leastWidth, timeAt, longAt, wanted } = header;
    if (row.isUnended && cells.length < leastWidth) return;
    const reading = longAt && readings.find(cells[longAt[0]], cells[longAt[2]]);
    if (reading && !reading.channel && !wanted.length && cells[longAt[0]] !== "PID" && table.rowCount())
      return;
    const time = cells[timeAt[0]] ?? "";
    const stamp = clock(time, timeAt.length > 1 ? (cells[timeAt[1]] ?? "") : "", cells[0]);
    if (!stamp) return takeUntimed(row, time);
    if (!format.mayWiden) checkWidth(row, width);
    if (stamp.wallMs) midnightMs ??= stamp.wallMs - (stamp.wallMs % millisecondsInDay);
    const clockS = stamp.seconds ?? (stamp.wallMs - midnightMs) / 1000;
    table.addRow(clockS);
    zoneAt.push(stamp.utcOffsetMin);
    second = Math.round(clockS);
    for (let i = 0; i < wanted.length; i++) keep(wanted[i].column, cells[wanted[i].index], line);
    if (reading?.channel) keep(reading, cells[longAt[1]], line);
  };

  for (const { rows, share } of rowBatches(text, start, { mayBeCut: true })) {
    if (rows.length) header ??= readHeader(format, rows.shift(), columns);
    const numbers = rows
      .slice(0, MARK_ROWS)
      .flatMap(({ cells }) => header.numberAt.map((at) => cells[at] ?? ""));
    decimalMark = decimalMarkOf(numbers, start.delimiter) ?? decimalMark;
    for (let i = 0; i < rows.length; i++) take(rows[i]);
    await onProgress(share);
  }
  if (untimed > table.rowCount())
    throw lineError(
      firstUntimed.line,
      `${quoted(firstUntimed.cell)} is no date and time that this app can read`,
    );
  if (!table.rowCount()) throw new Error("No rows follow the header.");
  return { table, columns: columns.list(), midnightMs, zoneAt, marks, untimed };
};
