import { MAX_NUMBER_LENGTH } from "./limits.js";

/** Each digit can match in one way only, so a long cell takes no more than its length. */
const PLAIN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const UNKNOWN = /^(|-|–|na|n\/a|#n\/a|nan|null|none|-?∞|-?inf(inity)?)$/i;
const GROUPING_SPACES = /(\d)[ \u00a0\u202f'’](?=\d{3}(?!\d))/g;
/** "1,234" is a thousand or so in London and a little over one in Berlin. */
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const SPELLINGS = {
  ".": { grouped: /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, grouping: /,/g, foreign: "," },
  ",": { grouped: /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, grouping: /\./g, foreign: "." },
};

const tidy = (cell) => cell.trim().replace("\u2212", "-").replace(GROUPING_SPACES, "$1");

const readWith = (mark, text) => {
  const { grouped, grouping, foreign } = SPELLINGS[mark];
  if (text.includes(foreign) && !grouped.test(text)) return NaN;
  const plain = text.replace(grouping, "").replace(",", ".");
  return PLAIN.test(plain) ? Number(plain) : NaN;
};

const isClearly = (mark, cell) =>
  cell.includes(mark) &&
  cell.length <= MAX_NUMBER_LENGTH &&
  !AMBIGUOUS.test(cell.trim()) &&
  Number.isFinite(readWith(mark, tidy(cell)));

/** The decimal mark that the clear cases among `cells` agree on, or null. */
export const findDecimalMark = (cells) => {
  const marks = Object.keys(SPELLINGS).filter((mark) => cells.some((cell) => isClearly(mark, cell)));
  return marks.length === 1 ? marks[0] : null;
};

/** A number as a spreadsheet spells it, or null for an empty cell. Throws with the reason for anything else. */
export const readNumber = (cell, decimalMark) => {
  if (cell.length > MAX_NUMBER_LENGTH) throw new Error("is too long for a number");
  if (decimalMark === "." && PLAIN.test(cell)) return Number(cell);
  const text = tidy(cell);
  if (UNKNOWN.test(text)) return null;
  if (!decimalMark && AMBIGUOUS.test(text)) {
    throw new Error(
      "could hold a decimal mark or a thousands separator. Save the file with decimal points only",
    );
  }
  const value = (decimalMark === "," ? [",", "."] : [".", ","])
    .map((mark) => readWith(mark, text))
    .find((reading) => !Number.isNaN(reading));
  if (value === undefined) throw new Error("is not a number");
  return value;
};

/** This many rows of a batch are asked for the decimal mark. */
export const MARK_ROWS = 200;

/** The decimal mark of a table's number cells. Between commas it is a point, unless quoted cells say otherwise. */
export const decimalMarkOf = (cells, delimiter) =>
  delimiter === "," && !cells.some((cell) => cell.includes(",")) ? "." : findDecimalMark(cells);
