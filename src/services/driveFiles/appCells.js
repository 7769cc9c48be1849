import { millisecondsInDay } from "date-fns/constants";
import { createColumns, createReadings, readHeader } from "./appColumns.js";
import { MARK_ROWS, decimalMarkOf } from "./csvNumbers.js";
import { COMMENT, checkWidth, lineError, plainName, quoted, readCell, rowBatches } from "./csvRows.js";
import { createRowTable } from "./rowTable.js";

const FIGURE = /[1-9]/;
const FIRST_VALUES = 1000;
/** A file is refused if most of its rows have no time, and at once if they lead by this many. */
const MOST_UNTIMED_AHEAD = 20_000;

/**
 * Another app's CSV as `{ table, columns, midnightMs, zoneAt, marks, notes }`. The table has every value that
 * a channel could be read from, in the channel's unit, at the seconds that the file's clock showed. These count from
 * the wall time `midnightMs`, or that is null.
 *
 * @param {import("./formats.js").Format} format
 */
export const readAppCells = async (text, format, start, { onProgress, ...named }) => {
  const notes = [];
  const onNote = (note) => (notes[0] ??= note);
  const clock = format.createClock({ ...named, onNote, text, preamble: text.slice(0, start.index) });
  const [table, zoneAt, marks] = [createRowTable(), [], new Map()];
  const columns = createColumns(format, table);
  const readings = createReadings(columns, () =>
    marks.set(table.rowCount(), marks.get(table.rowCount()) ?? "sorted"),
  );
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
      const value = column.convert(read);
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
      marks.set(table.rowCount(), "header");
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
    if (untimed > table.rowCount() + MOST_UNTIMED_AHEAD) break;
    await onProgress(share);
  }
  if (untimed > table.rowCount())
    throw lineError(
      firstUntimed.line,
      `${quoted(firstUntimed.cell)} is no date and time that this app can read`,
    );
  if (!table.rowCount()) throw new Error("No rows follow the header.");
  if (untimed) notes.push({ kind: "untimed", count: untimed });
  return { table, columns: columns.list(), midnightMs, zoneAt, marks, notes };
};
