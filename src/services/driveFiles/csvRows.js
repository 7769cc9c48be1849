import Papa from "papaparse";
import { CHANNELS } from "../shapes/channels.js";
import { readNumber } from "./csvNumbers.js";
import { MAX_LINES, MAX_LINE_LENGTH } from "./limits.js";

/** A header is looked for in this much of a file. */
export const HEAD_LENGTH = 2 * MAX_LINE_LENGTH;
const BATCH_LENGTH = 2 * MAX_LINE_LENGTH;
const OPENING_LENGTH = 30;
const QUOTED_LENGTH = 40;
const MAX_MAGNITUDE = { lat: CHANNELS.lat.max, lon: CHANNELS.lon.max };
const MAX_OTHER_MAGNITUDE = CHANNELS.acrossM.max;
const NUMBER = /[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?/gi;

/** A spreadsheet's #DIV/0! or #N/A is a broken cell, not a comment. */
export const COMMENT = /^\s*(#(?![A-Z/0]+[!?]?\s*$)|```)/;

export const lineError = (line, cause) => new Error(`Line ${line}: ${cause}.`);

export const quoted = (cell) => `"${cell.trim().slice(0, QUOTED_LENGTH)}"`;

/**
 * "GPS Speed (km/h)" and "gps_speed_km_h" are one name. Other scripts are kept, so that a unit in one is not taken for
 * none. Accents go, since they are what a wrongly decoded ° turns into.
 */
export const plainName = (cell) =>
  cell
    .replace("℃", "C")
    .replace("℉", "F")
    .normalize("NFKC")
    .match(/[a-zA-Z\d\u0370-\u1fff\u3040-\ud7ff\uff21-\uff5a]+/g)
    ?.map((word) => word.toLowerCase())
    .join("_") ?? "";

const isFilled = (cell) => cell.trim() !== "";

/** The number in a cell of the column `name`, or null if it holds none. */
export const readCell = (cell, { name, channel }, decimalMark, line) => {
  try {
    const value = readNumber(cell, decimalMark);
    const limit = MAX_MAGNITUDE[channel] ?? MAX_OTHER_MAGNITUDE;
    if (value > limit || value < -limit) throw new Error(`is outside -${limit} to ${limit}`);
    return value;
  } catch (error) {
    throw lineError(line, `${name} ${quoted(cell)} ${error.message}`);
  }
};

export const withPlainLineEnds = (source) => {
  if (source.includes("\0")) throw new Error("The file is not UTF-8 text. Save it as CSV UTF-8.");
  // What `replace` gives can hold dozens of bytes for each match.
  return source
    .replace(/^\ufeff/, "")
    .split(/\r\n?/)
    .join("\n");
};

export const checkLines = (text) => {
  for (let from = 0, line = 1; from < text.length; line++) {
    const to = text.indexOf("\n", from) + 1 || text.length;
    if (to - from > MAX_LINE_LENGTH)
      throw lineError(line, `it has more than ${MAX_LINE_LENGTH / 1000},000 characters`);
    if (line > MAX_LINES) throw new Error(`The file has more than ${MAX_LINES / 1e6} million lines.`);
    from = to;
  }
};

const countLineEnds = (text) => text.split("\n").length - 1;

/** The first line with a cell whose plain name matches `key`, after any title rows: where and how it begins, and its delimiter. */
export const findHeader = (text, key) => {
  const name = `(?:${key.replace(/_/g, "[ ()[（_-]{1,3}")})[)\\]）]?`;
  const cell = new RegExp(`^(?:[^\\n]*?([,;\\t|]))?[ "#]*${name}[ "]*(?:([,;\\t|])|$)`, "im");
  const head = text.slice(0, HEAD_LENGTH);
  // The name alone is far quicker to rule out.
  const found = new RegExp(name, "i").test(head) ? cell.exec(head) : null;
  if (!found) return null;
  const { index } = found;
  const [opening] = head.slice(index, index + Math.max(found[0].length, OPENING_LENGTH)).split("\n");
  return { index, opening, delimiter: found[2] ?? found[1] ?? "," };
};

/** A logger that is started again writes its header onto the line that it left unfinished. That much of the line goes. */
const withoutInnerCuts = (text, { index, opening }) => {
  const pieces = [];
  let [from, last] = [0, index];
  for (let at = index; (at = text.indexOf(opening, at + opening.length)) >= 0; last = at) {
    const lineEnd = text.slice(last, at).lastIndexOf("\n");
    if (lineEnd < 0 || text[at - 1] === "\n") continue;
    pieces.push(text.slice(from, last + lineEnd + 1));
    from = at;
  }
  return from ? [...pieces, text.slice(from)].join("") : text;
};

const parse = (text, delimiter, { toTheEnd }) =>
  new Papa.Parser({ delimiter, newline: "\n" }).parse(text, 0, !toTheEnd);

/** A row's width, and its last cell with 0 for each number. */
const formOf = (cells) => `${cells.length} ${cells[cells.length - 1].trim().replace(NUMBER, "0")}`;

/**
 * A line that has no end is whole if it is like one of the rows `above` it, or as wide and ends in a number. Of any other,
 * only a closing quotation mark shows that its last cell is whole.
 */
const unendedRow = (rest, delimiter, above) => {
  const { data, errors } = parse(rest, delimiter, { toTheEnd: true });
  const [cells] = data;
  const form = formOf(cells);
  const isLike = (other) => form === formOf(other) || form === `${other.length} 0`;
  if (!errors.length && above.some(isLike)) return { cells };
  return { cells: rest.endsWith('"') && !errors.length ? cells : cells.slice(0, -1), isUnended: true };
};

/**
 * The rows from `index` on that hold something, each `{ cells, line }`, in batches of `{ rows, share }`. No more than
 * a batch is ever held, so blank lines and unwanted cells cost no memory. A logger that is killed leaves its last line
 * unfinished: with `mayBeCut`, such a row `isUnended`, and has only its whole cells.
 */
export function* rowBatches(source, start, { mayBeCut = false } = {}) {
  const { index, delimiter } = start;
  const text = mayBeCut ? withoutInnerCuts(source, start) : source;
  let line = 1 + countLineEnds(text.slice(0, index));
  let above = [];
  for (let from = index; from < text.length;) {
    const batch = text.slice(from, from + BATCH_LENGTH);
    const isLast = from + batch.length === text.length;
    const toTheEnd = isLast && !mayBeCut;
    const { data, errors, meta } = parse(batch, delimiter, { toTheEnd });
    let length = toTheEnd ? batch.length : meta.cursor;
    const hasTallRows =
      batch.includes('"') && countLineEnds(batch.slice(0, length)) > data.length - (toTheEnd ? 1 : 0);
    const soundCount = Math.min(data.length, errors[0]?.row ?? Infinity);
    const rows = [];
    for (let i = 0; i < soundCount; i++) {
      const cells = data[i];
      if (cells[0].trim() || cells.some(isFilled)) rows.push({ cells, line });
      line += hasTallRows ? 1 + countLineEnds(cells.join("")) : 1;
    }
    if (data.length) above = data;
    const rest = isLast ? batch.slice(length) : "";
    if (rest && !rest.trimEnd().includes("\n")) {
      const row = { ...unendedRow(rest, delimiter, above), line };
      if (row.cells.some(isFilled)) rows.push(row);
      length = batch.length;
    }
    if (soundCount < data.length || !length) throw lineError(line, "a quotation mark is not closed");
    from += length;
    yield { rows, share: from / text.length };
  }
}

export const checkWidth = ({ cells, line }, width) => {
  if (cells.length > width && cells.slice(width).some(isFilled))
    throw lineError(line, `the row has ${cells.length} cells, and the header only ${width}`);
};
