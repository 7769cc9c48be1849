import { z } from "zod";
import { textOf, typedNumber } from "./typedNumber.js";
import { UNIT_WORDS } from "./units.js";

/** From a plug-in hybrid that is mostly charged to a laden motorhome. */
const [LEAST_L_PER_100, MOST_L_PER_100] = [1, 50];
const EXAMPLE_L_PER_100 = 6.5;

/** The "100" is taken out of "L/100 km" first, since a unit holds no digits. */
const TYPED_UNITS = {
  "L/100 km": UNIT_WORDS.L.typed.flatMap((litres) => [litres, `${litres}/`, `${litres}/km`]),
  mpg: ["mpg"],
  "km/L": ["km/l", "kmpl", "kml"],
};

export const isPossibleAverage = (lPer100) => lPer100 >= LEAST_L_PER_100 && lPer100 <= MOST_L_PER_100;

const numberField = ({ consumption }, problemWith) =>
  z.preprocess(
    (text) => text.replace(/\/\s*100/, "/"),
    typedNumber({
      example: consumption.round(EXAMPLE_L_PER_100),
      hasThirdDecimal: true,
      words: TYPED_UNITS[consumption.unit],
      otherWord: `Enter it in ${consumption.unit}, or change the units in Settings.`,
      problemWith,
    }),
  );

/** The number in the field's text, whether or not a car can average that. Null if it holds none. */
export const averageAsTyped = (text, format) => numberField(format, () => null).safeParse(text).data ?? null;

/**
 * Text in the driver's unit of consumption to L/100 km, or to null when it is empty. Each such unit's conversion is its
 * own inverse. The limits are rounded as the field's text is, so whatever is stored can be saved again in any unit.
 */
export const averageField = (format) => {
  const { convert, unit } = format.consumption;
  const limits = [LEAST_L_PER_100, MOST_L_PER_100].map((lPer100) => Number(averageText(lPer100, format)));
  const [least, most] = [Math.min(...limits), Math.max(...limits)];
  return numberField(format, (shown) =>
    shown >= least && shown <= most
      ? null
      : `No car averages ${shown} ${unit}. Enter a figure from ${least} to ${most}.`,
  ).transform((shown) => shown && Math.min(MOST_L_PER_100, Math.max(LEAST_L_PER_100, convert(shown))));
};

export const averageText = (lPer100, { consumption }) => textOf(lPer100 && consumption.convert(lPer100), 1);

/** A form's values for an average. `keptAverage` is the one that the driver stands by, however unusual it is. */
export const averageValues = (lPer100, format) => {
  const text = averageText(lPer100, format);
  return { averageLPer100: text, keptAverage: text };
};
