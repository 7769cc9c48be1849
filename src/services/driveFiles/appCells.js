import { createLabelReader, languageError } from "./columns.js";
import { checkWidth, lineError, plainName, quoted, rowBatches } from "./csvRows.js";

/**
 * @typedef {object} Column
 * @property {string} label Its name and unit.
 * @property {string} [channel] With `rank` and `convert`, what `createLabelReader` tells of it.
 * @property {string[]} cells Those that were kept, each from the row at the same place in `rowAt`.
 * @property {number[]} rowAt
 */

const LONG_COLUMNS = ["pid", "value", "units"];
const COMMENT = /^\s*(#|```)/;

const createColumns = (format) => {
  const readLabel = createLabelReader(format.names);
  const byLabel = new Map();
  const get = (label) => {
    if (!byLabel.has(label)) byLabel.set(label, { label, ...readLabel(label), cells: [], rowAt: [] });
    return byLabel.get(label);
  };
  return { get, list: () => [...byLabel.values()] };
};

const readHeader = (format, { cells, line }, columns) => {
  const names = cells.map(plainName);
  const timeAt = format.timeColumns.map((name) => names.indexOf(name));
  if (timeAt.every((index) => index < 0)) throw languageError(cells[0]);
  const longAt = format.isLong && LONG_COLUMNS.map((name) => names.indexOf(name));
  if (longAt && longAt.includes(-1)) throw lineError(line, "the header needs PID, VALUE and UNITS");
  const wanted = cells
    .map((cell, index) => ({ index, column: columns.get(cell.trim()) }))
    .filter(({ column }, index) => column.channel && cells.indexOf(cells[index]) === index);
  return { width: cells.length, timeAt, longAt, wanted };
};

/** Gives what finds the column of a long file's row. Looking it up twice is quicker than spelling out its label. */
const createReadingFinder = (columns) => {
  const byName = new Map();
  return (name = "", unit = "") => {
    let known = byName.get(name);
    if (known?.unit !== unit)
      byName.set(name, (known = { unit, column: columns.get(`${name.trim()} (${unit.trim()})`) }));
    return known.column;
  };
};

/**
 * The cells of another app's CSV that a channel could be read from: `{ columns, stamps, lines, headersAt, untimed }`, with a
 * stamp and a line for each row, the rows before which the header came again,
 * and the number of rows that had no time.
 *
 * @param {import("./formats.js").Format} format
 */
export const readAppCells = async (text, format, start, { namedMs, onProgress }) => {
  const clock = format.createClock({ namedMs, text, preamble: text.slice(0, start.index) });
  const columns = createColumns(format);
  const findReading = createReadingFinder(columns);
  const [stamps, lines, headersAt] = [[], [], []];
  let [header, firstUntimed, untimed, second] = [null, null, 0, 0];

  const keep = (column, cell) => {
    if (!cell || cell === "-") return;
    // An app that writes ten rows a second repeats each value until it is replaced.
    if (column.second === second && column.last === cell) return;
    column.second = second;
    column.last = cell;
    column.cells.push(cell);
    column.rowAt.push(stamps.length - 1);
  };

  const takeUntimed = (row, times) => {
    if (row.cells.some((cell) => format.timeColumns.includes(plainName(cell)))) {
      header = readHeader(format, row, columns);
      headersAt.push(stamps.length);
    } else if (!COMMENT.test(row.cells[0])) {
      firstUntimed ??= { line: row.line, cell: times[0] };
      untimed++;
    }
  };

  const take = (row, isLast) => {
    const { cells } = row;
    const { width, timeAt, longAt, wanted } = header;
    // An app that is killed leaves half a row.
    if (isLast && cells.length < width && !text.endsWith("\n")) return;
    const reading = longAt && findReading(cells[longAt[0]], cells[longAt[2]]);
    if (reading && !reading.channel && !wanted.length && cells[longAt[0]] !== "PID" && stamps.length) return;
    const times = [cells[timeAt[0]] ?? "", cells[timeAt[1]] ?? ""];
    const stamp = clock(times, cells[0]);
    if (!stamp) return takeUntimed(row, times);
    if (!format.mayWiden) checkWidth(row, width);
    stamps.push(stamp);
    lines.push(row.line);
    second = Math.round(stamp.seconds ?? stamp.wallMs / 1000);
    for (let i = 0; i < wanted.length; i++) keep(wanted[i].column, cells[wanted[i].index]);
    if (reading?.channel) keep(reading, cells[longAt[1]]);
  };

  for (const { rows, share } of rowBatches(text, start)) {
    for (let i = 0; i < rows.length; i++) {
      if (header) take(rows[i], share === 1 && i === rows.length - 1);
      else header = readHeader(format, rows[i], columns);
    }
    await onProgress(share);
  }
  if (untimed > stamps.length)
    throw lineError(
      firstUntimed.line,
      `${quoted(firstUntimed.cell)} is no date and time that this app can read`,
    );
  if (!stamps.length) throw new Error("No rows follow the header.");
  return { columns: columns.list(), stamps, lines, headersAt, untimed };
};
