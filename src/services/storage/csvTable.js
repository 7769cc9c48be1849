import Papa from "papaparse";
import { findDecimalMark } from "./csvNumbers.js";

/** The first line with a cell named `key`, after any title rows, and the delimiter beside that cell. */
const headerLine = (key) =>
  new RegExp(`^(?:[^\\n]*?([,;\\t|]))? *"? *${key.replace(/_/g, "[ _-]")} *"? *(?:([,;\\t|])|$)`, "im");

/** A spreadsheet's #DIV/0! or #N/A is a broken cell, not a comment. */
const COMMENT = /^\s*(#(?![A-Z/0]+[!?]?\s*$)|```)/;

export const lineError = (line, cause) => new Error(`Line ${line}: ${cause}.`);

const plainName = (cell) =>
  cell
    .toLowerCase()
    .match(/[a-z\d]+/g)
    ?.join("_") ?? "";

const isFilled = (cell) => cell.trim() !== "";

const countLines = (text) => text.split("\n").length;

/** The rows that hold something, each with the line that it starts on. */
const splitRows = (text, delimiter, firstLine) => {
  const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
  let nextLine = firstLine;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += countLines(cells.join(""));
    return { cells, line };
  });
  if (errors.length) throw lineError(rows[errors[0].row].line, "a quotation mark is not closed");
  return rows.filter(({ cells }) => cells.some(isFilled) && !COMMENT.test(cells[0]));
};

/**
 * A table as people and spreadsheets save it, found by its `key` column. `readHeader(names, line)` gives the
 * `columns` that are wanted, each `{ name, index }`. `body` is the rows, each `{ cells, line }`.
 */
export const readCsvTable = (source, key, readHeader) => {
  if (source.includes("\0")) throw new Error("The file is not UTF-8 text. Save it as CSV UTF-8.");
  const text = source.replace(/^\ufeff/, "").replace(/\r\n?/g, "\n");
  const found = headerLine(key).exec(text);
  if (!found) throw new Error(`The file has no header row with a ${key} column.`);

  const delimiter = found[2] ?? found[1] ?? ",";
  const firstLine = countLines(text.slice(0, found.index));
  const [header, ...rest] = splitRows(text.slice(found.index).replace(/^ *#/, ""), delimiter, firstLine);
  const names = header.cells.map(plainName);
  const columns = readHeader(names, header.line);
  const twice = columns.find(({ name, index }) => names.lastIndexOf(name) !== index);
  if (twice) throw lineError(header.line, `two columns are named ${twice.name}`);
  const keyIndex = names.indexOf(key);
  const body = rest.filter(({ cells }) => cells[keyIndex] !== header.cells[keyIndex]);
  if (body.length === 0) throw lineError(header.line, "no rows follow the header");

  const width = header.cells.length;
  const wide = body.find(({ cells }) => cells.slice(width).some(isFilled));
  if (wide)
    throw lineError(wide.line, `the row has ${wide.cells.length} cells, and the header only ${width}`);
  // A file may leave out empty cells at the end of its rows, but one short row among full ones has lost some.
  const short = body.filter(({ cells }) => cells.length < width);
  if (short.length === 1 && body.length > 1) {
    throw lineError(short[0].line, `the row has ${short[0].cells.length} cells, and the header ${width}`);
  }

  const numberCells = body.flatMap(({ cells }) => columns.map(({ index }) => cells[index]).filter(Boolean));
  const hasCommas = numberCells.some((cell) => cell.includes(","));
  const decimalMark = delimiter === "," && !hasCommas ? "." : findDecimalMark(numberCells);
  return { columns, body, decimalMark };
};
