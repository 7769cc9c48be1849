import { MARK_ROWS, decimalMarkOf } from "./csvNumbers.js";
import {
  COMMENT,
  checkLines,
  checkWidth,
  findHeader,
  lineError,
  plainName,
  rowBatches,
  withPlainLineEnds,
} from "./csvRows.js";

const readColumns = ({ cells, line }, key, readHeader) => {
  const names = cells.map(plainName);
  const columns = readHeader(names, line);
  const twice = columns.find(({ name, index }) => names.lastIndexOf(name) !== index);
  if (twice) throw lineError(line, `two columns are named ${twice.name}`);
  const keyIndex = names.indexOf(key);
  return { columns, line, width: cells.length, keyIndex, keyCell: cells[keyIndex] };
};

/**
 * A table as people and spreadsheets save it, found by its `key` column, in batches of `{ columns, rows, decimalMark,
 * share }`. `readHeader(names, line)` gives the `columns` that are wanted, each `{ name, index }`. The rows are those of
 * `rowBatches`, which takes the `options`.
 */
export function* tableBatches(text, key, readHeader, options) {
  checkLines(text);
  const start = findHeader(text, key);
  if (!start) throw new Error(`The file has no header row with a ${key} column.`);

  let [header, decimalMark, firstShort, count, shortCount] = [null, null, null, 0, 0];
  const isInBody = (row) => {
    const { cells } = row;
    if (cells[header.keyIndex] === header.keyCell || COMMENT.test(cells[0])) return false;
    if (row.isUnended) return cells.length > header.keyIndex;
    checkWidth(row, header.width);
    if (cells.length < header.width && !shortCount++) firstShort = row;
    return true;
  };
  for (const batch of rowBatches(text, start, options)) {
    if (batch.rows.length) header ??= readColumns(batch.rows.shift(), key, readHeader);
    const rows = batch.rows.filter(isInBody);
    count += rows.length;
    const numbers = rows
      .slice(0, MARK_ROWS)
      .flatMap(({ cells }) => header.columns.map(({ index }) => cells[index] ?? ""));
    decimalMark = decimalMarkOf(numbers, start.delimiter) ?? decimalMark;
    if (rows.length) yield { columns: header.columns, rows, decimalMark, share: batch.share };
  }
  if (count === 0) throw lineError(header?.line ?? 1, "no rows follow the header");
  // A file may leave out empty cells at the end of its rows, but one short row among full ones has lost some.
  if (shortCount === 1 && count > 1) {
    const { line, cells } = firstShort;
    throw lineError(line, `the row has ${cells.length} cells, and the header ${header.width}`);
  }
}

/** All of a small table as `{ columns, body, decimalMark }`. Each row of `body` is `{ cells, line }`, a cell a column. */
export const readCsvTable = (source, key, readHeader) => {
  const batches = [...tableBatches(withPlainLineEnds(source), key, readHeader)];
  const { columns, decimalMark } = batches[batches.length - 1];
  const inColumns = ({ cells, line }) => ({ cells: columns.map(({ index }) => cells[index] ?? ""), line });
  return {
    columns: columns.map((column, index) => ({ ...column, index })),
    body: batches.flatMap(({ rows }) => rows.map(inColumns)),
    decimalMark,
  };
};
