import * as fc from "fast-check";
import { readTypedNumber } from "./typedNumber.js";

test.each([
  ["41.3", 41.3, ""],
  ["41,3", 41.3, ""],
  ["41,30 L", 41.3, "l"],
  [",6", 0.6, ""],
  ["41.", 41, ""],
  ["52 340", 52340, ""],
  ["52\u202f340 km", 52340, "km"],
  ["52.340", 52340, ""],
  ["52,340", 52340, ""],
  ["52'340", 52340, ""],
  ["052340", 52340, ""],
  ["1,52,340", 152340, ""],
  ["52 340,5", 52340.5, ""],
  ["1.234,56", 1234.56, ""],
  ["1,234.56", 1234.56, ""],
  ["1.234.567", 1234567, ""],
  ["0.345", 0.345, ""],
  ["€70", 70, "€"],
  ["$.99", 0.99, "$"],
  ["70,50 €", 70.5, "€"],
  ["70,-", 70, ""],
  ["Kr. 700,-", 700, "kr"],
  ["EUR 70", 70, "eur"],
  ["142.9p", 142.9, "p"],
  ["４１．３", 41.3, ""],
  ["\u200f٥٢٬٣٤٠", 52340, ""],
])("reads %p as %p", (text, value, word) => {
  expect(readTypedNumber(text)).toEqual({ value, word });
});

test("three digits after a separator are decimals only where the quantity has as many", () => {
  const read = (text) => readTypedNumber(text, { hasThirdDecimal: true }).value;
  expect(["12.345", "12,345", "12 345", "1,234.567"].map(read)).toEqual([12.345, 12.345, 12345, 1234.567]);
});

test.each(["", "abc", "-5", "1e3", "4 1", "41,3,2", "1.2.3", "1.234.56", "41..3", "5 to 6", "9".repeat(41)])(
  "finds no number in %p",
  (text) => expect(readTypedNumber(text)).toBeNull(),
);

test("any amount reads back from the way in which any of these countries writes it", () => {
  const locales = fc.constantFrom(
    "en-US",
    "de-DE",
    "fr-FR",
    "de-CH",
    "en-IN",
    "sv-SE",
    "pt-BR",
    "ar-EG",
    "fa-IR",
    "bn-BD",
    "mr-IN",
    "my-MM",
    "th-TH-u-nu-thai",
  );
  fc.assert(
    fc.property(fc.nat(1e9), locales, (cents, locale) => {
      expect(readTypedNumber((cents / 100).toLocaleString(locale)).value).toBe(cents / 100);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any text gives null or a finite number that is not negative", () => {
  const text = fc.string({ unit: fc.constantFrom(..."019.,-' \n€kre") });
  fc.assert(
    fc.property(text, (typed) => {
      const { value = 0 } = readTypedNumber(typed) ?? {};
      return Number.isFinite(value) && value >= 0;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
