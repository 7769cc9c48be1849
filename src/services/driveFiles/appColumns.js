import { FLOW_CHANNELS } from "../shapes/channels.js";
import { createLabelReader, unknownNamesError } from "./columns.js";
import { lineError, plainName } from "./csvRows.js";
import { checkNames } from "./limits.js";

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
/** In the other channels, zeros before the first other value are no readings. */
const CAN_BE_ZERO = ["wheelSpeedKmh", "gpsSpeedKmh", "rpm", ...FLOW_CHANNELS];

/** The `Column` of each name in a file. A repeated header finds the same ones. */
export const createColumns = (format, table) => {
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

/** Where a row holds what. */
export const readHeader = (format, { cells, line }, columns) => {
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
export const createReadings = (columns, onNextName) => {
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
