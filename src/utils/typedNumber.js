import { z } from "zod";
import { UNIT_WORDS } from "./units.js";

const MAX_LENGTH = 40;
/** A sign or word, the digits with their separators, and another sign or word. "70,-" and "70/-" are whole prices. */
const PARTS = /^([^\d.,-]*(?:[a-z]\.)?)\s*([.,]?\d(?:[\d.,\s'’]*\d)?)(?:[.,][-–]?|\/-)?([^\d]*)$/i;
/** Threes, or in India twos before the last three, all with the same separator. */
const GROUPED = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}$/;

/** The code of the 0 in each script that has keyboards with digits of its own. The other nine follow it. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1810, 0xff10,
];
/** Arabic and East Asian separators, and the invisible marks that set the direction of text. */
const SIGNS = {
  "٫": ".",
  "٬": "'",
  "،": ",",
  "．": ".",
  "。": ".",
  "，": ",",
  "\u061c": "",
  "\u200e": "",
  "\u200f": "",
};

export const inLatinDigits = (text) =>
  text.replace(/[^ -~]/g, (sign) => {
    const digit = ZEROS.map((zero) => sign.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
    return digit ?? SIGNS[sign] ?? sign;
  });

const valueOf = (digits, hasThirdDecimal) => {
  const isThreeDecimals = hasThirdDecimal && /^\d+[.,]\d{3}$/.test(digits);
  if (GROUPED.test(digits) && !isThreeDecimals) return Number(digits.replace(/\D/g, ""));
  const [, whole, mark, fraction = "0"] = /^(.*?)(?:([.,])(\d+))?$/s.exec(digits);
  const isWhole = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  return isWhole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : NaN;
};

const plain = (word) => word.toLowerCase().replace(/[.\s]/g, "");

/**
 * A number as people type it: "41,3", "52 340", "1.234,56", "€70", "1.6 L", "٤١٫٣". Gives `{ value, word }`, where `word`
 * is the unit or sign beside it ("" for none), or null if it is no number.
 *
 * "12.345" is twelve and a bit for a quantity that `hasThirdDecimal`, as gallons do, and else twelve thousand.
 */
export const readTypedNumber = (text, { hasThirdDecimal = false } = {}) => {
  const [, before, digits, after] = (text.length <= MAX_LENGTH && PARTS.exec(inLatinDigits(text))) || [];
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
 * @param {(value: number, word: string) => number} [rules.meaning] What the number stands for, if not itself.
 * @param {(value: number, word: string) => string | null} rules.problemWith
 */
export const typedNumber = ({ example, words, otherWord, missing, meaning, problemWith, ...reading }) => {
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
      if (number && meaning) number.value = meaning(number.value, number.word);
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
