import { z } from "zod";
import { TANK_RANGE_L } from "../constants/vehicles.js";
import { textOf, typedNumber, typedQuantity } from "./typedNumber.js";
import { UNIT_WORDS } from "./units.js";

const MAX_ODOMETER_KM = 5_000_000;
/** A tank costs millions in some currencies. */
const MAX_MONEY = 1e9;
/** The filler neck holds a little more than the tank's stated size. */
const NECK_SHARE = 0.05;
const EARLIEST_MS = Date.UTC(2000, 0, 1);

const amountField = (format, tankL) =>
  typedQuantity(format.fuel, {
    noun: "amount",
    example: 40,
    hasThirdDecimal: true,
    missing: "Enter the amount on the pump or the receipt.",
    problemWith: (litres) => {
      if (litres === 0) return "Enter an amount above 0.";
      if (tankL && litres > tankL * (1 + NECK_SHARE))
        return `The tank holds ${format.fuel(tankL)}. Check the amount, or correct the vehicle's tank size.`;
      return !tankL && litres > TANK_RANGE_L.max ? `Enter at most ${format.fuel(TANK_RANGE_L.max)}.` : null;
    },
  });

const odometerField = (format) =>
  typedQuantity(format.distance, {
    noun: "reading",
    example: 52_340,
    missing: "Enter the odometer's total reading.",
    problemWith: (km) => (km > MAX_ODOMETER_KM ? `Enter at most ${format.odometer(MAX_ODOMETER_KM)}.` : null),
  });

/** Optional. Nothing paid tells no price, so 0 gives null too. `per` is what may follow the currency, as in "€/L". */
const moneyField = ({ money: { currency } }, { per = [], ...rules }) => {
  const noun = currency.name.split(" ").at(-1);
  const signs = [currency.code, currency.symbol, currency.symbolNative, noun, `${noun}s`];
  return typedNumber({
    ...rules,
    words: [...signs, ...per.flatMap((unit) => ["", ...signs].map((sign) => `${sign}/${unit}`))],
    otherWord: `Enter it in ${currency.code}, or change the currency in Settings.`,
    problemWith: (value) => (value > MAX_MONEY ? "That is too much. Check the amount." : null),
  }).transform((value) => value || null);
};

const costField = (format) =>
  moneyField(format, { example: 70, hasThirdDecimal: format.money.currency.decimals > 2 });

/** The price of a litre that the typed amount and total come to, or null. */
export const typedPricePerL = ({ litres, cost }, format) =>
  costField(format).safeParse(cost).data / amountField(format).safeParse(litres).data || null;

const odometerProblem = ({ atMs, odometerKm }, others, format) => {
  const clash = (fillUp, side) =>
    `The fill-up ${side} this one, on ${format.date(fillUp.atMs)}, was at ${format.odometer(fillUp.odometerKm)}. Check the reading and the date, or correct that fill-up.`;
  // Compared as shown, since a reading that is being edited has been rounded.
  const shown = (km) => Math.round(format.distance.convert(km));
  const before = others.filter((other) => other.atMs <= atMs).at(-1);
  const after = others.find((other) => other.atMs > atMs);
  if (before && shown(odometerKm) < shown(before.odometerKm)) return clash(before, "before");
  return after && shown(odometerKm) > shown(after.odometerKm) ? clash(after, "after") : null;
};

/**
 * The fill-up form's rules. They take `litres`, `odometerKm` and `cost` as text in the units of `format`, with
 * `full` and `atMs`, and give a fill-up's fields. `others` are the vehicle's other fill-ups, oldest first.
 */
export const fillUpFormSchema = ({ format, vehicle, others, now = Date.now }) =>
  z
    .object({
      litres: amountField(format, vehicle.tankL),
      odometerKm: odometerField(format),
      cost: costField(format),
      full: z.boolean(),
      atMs: z
        .number("Choose a date.")
        .min(EARLIEST_MS, "Choose a date from the year 2000 on.")
        .refine((atMs) => atMs <= now(), "Choose a date and time that have passed."),
    })
    .superRefine(
      (fillUp, context) => {
        const message = odometerProblem(fillUp, others, format);
        if (message) context.addIssue({ code: "custom", path: ["odometerKm"], message });
      },
      { when: ({ issues }) => !issues.some(({ path }) => ["odometerKm", "atMs"].includes(path[0])) },
    );

/** The form's values for `fillUp`, or for a new one at `nowMs`. */
export const fillUpFormValues = (fillUp, format, nowMs) => ({
  litres: textOf(fillUp && format.fuel.convert(fillUp.litres), 3),
  odometerKm: textOf(fillUp && format.distance.convert(fillUp.odometerKm), 1),
  cost: textOf(fillUp?.cost, format.money.currency.decimals),
  full: fillUp?.full ?? true,
  atMs: fillUp?.atMs ?? nowMs,
});

/** Pumps show a price to a tenth of a cent, where the currency has cents. */
const priceDecimals = ({ money }) => (money.currency.decimals > 0 ? 3 : 1);

/** Typed text, for a litre or a gallon, to the price of a litre or to null. */
export const priceField = (format) =>
  moneyField(format, {
    example: 1.8,
    hasThirdDecimal: priceDecimals(format) === 3,
    per: UNIT_WORDS[format.fuel.unit].typed,
  }).transform((price) => price && price * format.fuel.convert(1));

export const priceText = (pricePerL, format) =>
  textOf(pricePerL && pricePerL / format.fuel.convert(1), priceDecimals(format));
