import { z } from "zod";
import { TANK_RANGE_L } from "../constants/vehicles.js";
import { FOLLOWS } from "../services/shapes/fillUp.js";
import { believedPrice, isUsualPrice, litrePriceScale } from "./regions.js";
import { textOf, typedNumber, typedQuantity } from "./typedNumber.js";
import { UNIT_WORDS } from "./units.js";

const MAX_ODOMETER_KM = 5_000_000;
/** A trip meter shows less than this, and few odometers do. */
const TRIP_METER_KM = 2000;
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
    problemWith: (km) => (km > MAX_ODOMETER_KM ? `Enter at most ${format.odometer(MAX_ODOMETER_KM)}.` : null),
  });

/** Optional. Nothing paid tells no price, so 0 gives null too. `per` is what may follow the currency, as in "€/L". */
const moneyField = ({ money: { currency } }, { cents = [], per = [], problemWith, ...rules }) => {
  const noun = currency.name.split(" ").at(-1);
  const signs = [currency.code, currency.symbol, currency.symbolNative, noun, `${noun}s`, ...cents];
  if (/rupee/i.test(noun)) signs.push("Rs");
  return typedNumber({
    ...rules,
    words: [...signs, ...per.flatMap((unit) => ["", ...signs].map((sign) => `${sign}/${unit}`))],
    otherWord: `Enter it in ${currency.code}, or change the currency in Settings.`,
    problemWith: (value) =>
      value > MAX_MONEY ? "That is too much. Check the amount." : problemWith?.(value),
  }).transform((value) => value || null);
};

const scaleOf = ({ money }) => litrePriceScale(money.currency.code);

const costField = (format) =>
  moneyField(format, {
    example: 70,
    hasThirdDecimal: format.money.currency.decimals > 2 && scaleOf(format) !== "thousands",
  });

/** The price of a litre that the typed amount and total come to, or null. */
export const typedPricePerL = ({ litres, cost }, format) =>
  costField(format).safeParse(cost).data / amountField(format).safeParse(litres).data || null;

/** A moment that has passed by `now()`. */
export const pastMomentField = (now) =>
  z
    .number("Choose a date.")
    .min(EARLIEST_MS, "Choose a date from the year 2000 on.")
    .refine((atMs) => atMs <= now(), "Choose a date and time that have passed.");

/**
 * The fill-up form's rules. They take `litres`, `odometerKm` and `cost` as text in the units of `format`, with
 * `full`, `follows` and `atMs`, and give a fill-up's fields. They refuse only what cannot be right.
 */
export const fillUpFormSchema = ({ format, vehicle, now = Date.now }) =>
  z.object({
    litres: amountField(format, vehicle.tankL),
    odometerKm: odometerField(format),
    cost: costField(format),
    full: z.boolean(),
    follows: z.enum(FOLLOWS).nullable().default(null),
    atMs: pastMomentField(now),
  });

/** The form's values for `fillUp`, or for a new one at `nowMs`. */
export const fillUpFormValues = (fillUp, format, nowMs) => ({
  litres: textOf(fillUp && format.fuel.convert(fillUp.litres), 3),
  odometerKm: textOf(fillUp?.odometerKm && format.distance.convert(fillUp.odometerKm), 1),
  cost: textOf(fillUp?.cost, format.money.currency.decimals),
  full: fillUp?.full ?? true,
  follows: fillUp?.follows ?? null,
  atMs: fillUp?.atMs ?? nowMs,
});

/** The last of `others`, which are oldest first, that has an odometer reading from no later than `atMs`. */
export const readingBefore = (others, atMs) =>
  others.filter((other) => other.odometerKm !== null && other.atMs <= atMs).at(-1) ?? null;

/** What looks wrong in a vehicle's first reading or first price, which nothing else can be held against. */
export const firstDoubts = ({ odometerKm, follows, cost, litres }, others, format) =>
  [
    odometerKm !== null &&
      odometerKm < TRIP_METER_KM &&
      !follows &&
      others.every((other) => other.odometerKm === null) &&
      "tripMeter",
    cost &&
      !isUsualPrice(cost / litres, format.money.currency.code) &&
      others.every((other) => !other.cost) &&
      "firstPrice",
  ].filter(Boolean);

/** Pumps show a price to a tenth of a cent, where a litre is cheap enough for that to matter. */
const priceDecimals = (format) =>
  format.money.currency.decimals > 0 && scaleOf(format) !== "thousands" ? 3 : 1;
export const CENT_WORDS = ["p", "pence", "c", "ct", "¢", "cent", "cents"];

/** Typed text, for a litre or a gallon and as a forecourt shows it, to the price of a litre or to null. */
export const priceField = (format) => {
  const perL = (price) => price * format.fuel.convert(1);
  const believed = (price) => believedPrice(perL(price), format.money.currency.code);
  const example = scaleOf(format) === "thousands" ? 12_500 : 1.8;
  return moneyField(format, {
    example,
    hasThirdDecimal: priceDecimals(format) === 3,
    cents: scaleOf(format) === "units" ? CENT_WORDS : [],
    per: UNIT_WORDS[format.fuel.unit].typed,
    meaning: (price, word) => (CENT_WORDS.includes(word.split("/")[0]) ? price / 100 : price),
    problemWith: (price) =>
      !price || believed(price)
        ? null
        : `That would be ${format.price(perL(price))}. Enter the price as the pump shows it.`,
  }).transform((price) => price && believed(price));
};

export const priceText = (pricePerL, format) =>
  textOf(pricePerL && pricePerL / format.fuel.convert(1), priceDecimals(format));
