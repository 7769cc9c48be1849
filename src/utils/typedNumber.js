import { z } from "zod";
import { UNIT_WORDS } from "./units.js";

const MAX_LENGTH = 40;
/** A sign or word, the digits with their separators, and another sign or word. "70,-" is a whole price. */
const PARTS = /^([^\d.,-]*(?:[a-z]\.)?)\s*([.,]?\d(?:[\d.,\s'’]*\d)?)(?:[.,][-–]?)?([^\d]*)$/i;
/** Threes, or in India twos before the last three, all with the same separator. */
const GROUPED = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}$/;

const valueOf = (digits, hasThirdDecimal) => {
  const isThreeDecimals = hasThirdDecimal && /^\d+[.,]\d{3}$/.test(digits);
  if (GROUPED.test(digits) && !isThreeDecimals) return Number(digits.replace(/\D/g, ""));
  const [, whole, mark, fraction = "0"] = /^(.*?)(?:([.,])(\d+))?$/s.exec(digits);
  const isWhole = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return isWhole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : NaN;
};

const plain = (word) => word.toLowerCase().replace(/[.\s]/g, "");

/**
 * A number as people type it: "41,3", "52 340", "1.234,56", "€70", "1.6 L". Gives `{ value, word }`, where `word`
 * is the unit or sign beside it ("" for none), or null if it is no number.
 *
 * "12.345" is twelve and a bit for a quantity that `hasThirdDecimal`, as gallons do, and else twelve thousand.
 */
export const readTypedNumber = (text, { hasThirdDecimal = false } = {}) => {
  const [, before, digits, after] = (text.length <= MAX_LENGTH && PARTS.exec(text)) || [];
  const value = digits ? valueOf(digits, hasThirdDecimal) : NaN;
  return Number.isNaN(value) ? null : { value, word: plain(before + after) };
};

/**
 * A form field that turns text into a number, or into null when it is empty.
 *
 * @param {object} rules
 * @param {string | number} rules.example
 * @param {string[]} rules.words What may stand beside the number.
 * @param {string} rules.otherWord The message for anything else there.
 * @param {string} [rules.missing] The message for empty text. Without it the field is optional.
 * @param {boolean} [rules.hasThirdDecimal]
 * @param {(value: number, word: string) => string | null} rules.problemWith
 */
export const typedNumber = ({ example, words, otherWord, missing, problemWith, ...reading }) => {
  const problemOf = (number) => {
    if (!number) return `Enter a number, such as ${example}.`;
    const isOwnWord = ["", ...words].some((word) => plain(word) === number.word);
    return isOwnWord ? problemWith(number.value, number.word) : otherWord;
  };
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const number = readTypedNumber(text, reading);
      const message = text === "" ? missing : problemOf(number);
      if (message) context.addIssue({ code: "custom", message });
      return number?.value ?? null;
    });
};

/**
 * A `typedNumber` in the unit of `quantity`, one of a format's, that gives the metric value. `problemWith`
 * gets that and the number as typed. `noun` is what the field holds, such as "size".
 */
export const typedQuantity = (quantity, { noun, example, problemWith, ...rules }) => {
  const toMetric = (shown) => shown / quantity.convert(1);
  return typedNumber({
    ...rules,
    example: Math.round(quantity.convert(example)),
    words: UNIT_WORDS[quantity.unit].typed,
    otherWord: `Enter the ${noun} in ${quantity.unit}, or change the units in Settings.`,
    problemWith: (shown) => problemWith(toMetric(shown), shown),
  }).transform((shown) => shown && toMetric(shown));
};

/** A stored number as the text of its field. */
export const textOf = (value, decimals) => (value == null ? "" : String(Number(value.toFixed(decimals))));
