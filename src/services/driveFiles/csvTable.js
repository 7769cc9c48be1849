import { decimalMarkOf } from "./csvNumbers.js";
import {
  checkLines,
  checkWidth,
  findHeader,
  lineError,
  plainName,
  rowBatches,
  withPlainLineEnds,
} from "./csvRows.js";

/** A spreadsheet's #DIV/0! or #N/A is a broken cell, not a comment. */
const COMMENT = /^\s*(#(?![A-Z/0]+[!?]?\s*$)|```)/;

const readColumns = ({ cells, line }, key, readHeader) => {
  const names = cells.map(plainName);
  const columns = readHeader(names, line);
  const twice = columns.find(({ name, index }) => names.lastIndexOf(name) !== index);
  if (twice) throw lineError(line, `two columns are named ${twice.name}`);
  const keyIndex = names.indexOf(key);
  return { columns, line, width: cells.length, keyIndex, keyCell: cells[keyIndex] };
};

/**
 * A table as people and spreadsheets save it, found by its `key` column. `readHeader(names, line)` gives the
 * `columns` that are wanted, each `{ name, index }`. `body` is the rows, each `{ cells, line }` with a cell a column.
 */
export const readCsvTable = (source, key, readHeader) => {
  const text = withPlainLineEnds(source);
  checkLines(text);
  const start = findHeader(text, key);
  if (!start) throw new Error(`The file has no header row with a ${key} column.`);

  let header = null;
  const [body, short] = [[], []];
  for (const { rows } of rowBatches(text, start)) {
    for (const row of rows) {
      const { cells, line } = row;
      if (!header) header = readColumns(row, key, readHeader);
      else if (cells[header.keyIndex] !== header.keyCell && !COMMENT.test(cells[0])) {
        checkWidth(row, header.width);
        if (cells.length < header.width) short.push({ line, count: cells.length });
        body.push({ cells: header.columns.map(({ index }) => cells[index] ?? ""), line });
      }
    }
  }
  if (body.length === 0) throw lineError(header.line, "no rows follow the header");
  // A file may leave out empty cells at the end of its rows, but one short row among full ones has lost some.
  if (short.length === 1 && body.length > 1)
    throw lineError(short[0].line, `the row has ${short[0].count} cells, and the header ${header.width}`);

  const numberCells = body.flatMap(({ cells }) => cells);
  return {
    columns: header.columns.map((column, index) => ({ ...column, index })),
    body,
    decimalMark: decimalMarkOf(numberCells, start.delimiter),
  };
};
