import { MONTH_NAMES } from "./monthNames.js";

const SHORTEST_WORD = 3;
/** As in "2月" and "thg 2". */
const NUMBERED = /^\D*(\d\d?)\D*$/;

/** Without letter case, accents, points or spaces. */
export const plainWord = (word) =>
  word
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f.\s]/g, "");

const NAMES = MONTH_NAMES.flatMap((names, i) => names.split(" ").map((name) => ({ name, month: i + 1 })));

/**
 * The months, from 1, that a word can mean in any language. Phones shorten a name by more or less, so the longest
 * known one that the word begins with counts, else those that begin with the word.
 */
export const monthsOf = (word) => {
  if (NUMBERED.test(word)) return [Number(NUMBERED.exec(word)[1])];
  const plain = plainWord(word);
  const within = NAMES.filter(({ name }) => plain.startsWith(name));
  const longest = Math.max(...within.map(({ name }) => name.length));
  const found = within.length
    ? within.filter(({ name }) => name.length === longest)
    : NAMES.filter(({ name }) => plain.length >= SHORTEST_WORD && name.startsWith(plain));
  return [...new Set(found.map(({ month }) => month))];
};
