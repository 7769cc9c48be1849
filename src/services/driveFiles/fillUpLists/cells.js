import { readTypedNumber } from "../../../utils/typedNumber.js";
import { readNumber } from "../csvNumbers.js";

const wordsFor = (value, words) => words.split(" ").map((word) => [word, value]);
const ANSWERS = new Map([
  ...wordsFor(true, "yes y true 1 x ✓ ✔ ja j wahr oui vrai si sí sì sim"),
  ...wordsFor(false, "no n false 0 nein falsch non faux não"),
]);
const LEVELS = new Map([
  ...wordsFor(true, "full f voll plein"),
  ...wordsFor(false, "partial part p half teil"),
]);

/** True or false, or undefined for a cell that is neither. */
export const readAnswer = (cell) => ANSWERS.get(cell.toLowerCase());

/**
 * Gives what reads a cell of a column that asks "full?", or "partial?" if it is `reversed`. Where a column only ever says
 * one thing, its empty cells say the other. Where it says both they count as partial, which joins two tanks and spoils none.
 */
export const createLevelReader = (cells, { reversed }) => {
  const read = (cell) =>
    LEVELS.get(cell.toLowerCase()) ?? { true: !reversed, false: reversed }[readAnswer(cell)];
  const isEmptyFull = !cells.some(read);
  return (cell) => (cell ? read(cell) : isEmptyFull);
};

/** A code or a mark as text. A spreadsheet may have made "1.0" of "1". */
export const asCode = (cell, decimalMark) => {
  const { value, word } = readFigure(cell, decimalMark);
  return Number.isInteger(value) && !word ? String(value) : cell;
};

/** The file's own decimal mark settles what "70.125" is. What is no plain number, such as "€70", is the form's to read. */
export const asTyped = (cell, decimalMark) => {
  try {
    return readNumber(cell, decimalMark)?.toFixed(4) ?? "";
  } catch {
    return cell;
  }
};

/** `{ value, word }` as the form reads them, where the file's decimal mark does not settle it. NaN if it is no number. */
export const readFigure = (cell, decimalMark, hasThirdDecimal) => {
  try {
    return { value: readNumber(cell, decimalMark), word: "" };
  } catch {
    return readTypedNumber(cell, { hasThirdDecimal }) ?? { value: NaN, word: "" };
  }
};
