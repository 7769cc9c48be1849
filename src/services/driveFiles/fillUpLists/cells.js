import { readTypedNumber } from "../../../utils/typedNumber.js";
import { readNumber } from "../csvNumbers.js";

const wordsFor = (value, words) => words.split(" ").map((word) => [word, value]);
const ANSWERS = new Map([
  ...wordsFor(true, "yes y true 1 x ✓ ✔ ja j wahr oui vrai si sí sì sim tak"),
  ...wordsFor(false, "no n false 0 nein falsch non faux não nee nej nie"),
]);
const FULL = /^(?:f|full|full (?:tank|fill)|voll|plein)$/i;
const PARTIAL = /\b(?:partial|part[ -]fill|not full|top[ -]?up|teilbetank)/i;
const PARTIAL_MARK = /^(?:p|part|half|teil)$/i;

/** True or false, or undefined for a cell that is neither. */
export const readAnswer = (cell) => ANSWERS.get(cell.toLowerCase());

/**
 * Gives what reads a cell of a column that asks "full?", or "partial?" if it is `reversed`. Where a column only ever says
 * one thing, its empty cells say the other. Where it says both they count as partial, which joins two tanks and spoils none.
 */
export const createLevelReader = (cells, { reversed }) => {
  const read = (cell) => {
    if (FULL.test(cell)) return true;
    if (PARTIAL.test(cell) || PARTIAL_MARK.test(cell)) return false;
    return { true: !reversed, false: reversed }[readAnswer(cell)];
  };
  const isEmptyFull = !cells.some(read);
  return (cell) => (cell ? read(cell) : isEmptyFull);
};

/** For a sheet with no such column, where a note or a column of any name may say so. */
export const saysPartial = (cells) => cells.some((cell) => PARTIAL.test(cell));

/** A code or a mark as text. A spreadsheet may have made "1.0" of "1". */
export const asCode = (cell, decimalMark) => {
  const { value, word } = readFigure(cell, decimalMark);
  return Number.isInteger(value) && !word ? String(value) : cell;
};

/** `{ value, word }` as the form reads them, where the file's decimal mark does not settle it. NaN if it is no number. */
export const readFigure = (cell, decimalMark, hasThirdDecimal) => {
  try {
    return { value: readNumber(cell, decimalMark), word: "" };
  } catch {
    return readTypedNumber(cell, { hasThirdDecimal }) ?? { value: NaN, word: "" };
  }
};
