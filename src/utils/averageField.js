import { z } from "zod";
import { textOf, typedNumber } from "./typedNumber.js";
import { UNIT_WORDS } from "./units.js";

/** From a plug-in hybrid that is mostly charged to a laden motorhome. */
const POSSIBLE_L_PER_100 = { min: 1, max: 50 };
const EXAMPLE_L_PER_100 = 6.5;

/** The "100" is taken out of "L/100 km" first, since a unit holds no digits. */
const TYPED_UNITS = {
  "L/100 km": UNIT_WORDS.L.typed.flatMap((litres) => [litres, `${litres}/`, `${litres}/km`]),
  mpg: ["mpg"],
  "km/L": ["km/l", "kmpl", "kml"],
};

export const isPossibleAverage = (lPer100) =>
  lPer100 >= POSSIBLE_L_PER_100.min && lPer100 <= POSSIBLE_L_PER_100.max;

/**
 * Text in the driver's unit of consumption to L/100 km, or to null when it is empty. Each such unit's conversion is its
 * own inverse.
 */
export const averageField = ({ consumption }) => {
  const [one, other] = Object.values(POSSIBLE_L_PER_100).map(consumption.convert);
  const [least, most] = [Math.ceil(Math.min(one, other)), Math.floor(Math.max(one, other))];
  const number = typedNumber({
    example: consumption.round(EXAMPLE_L_PER_100),
    hasThirdDecimal: true,
    words: TYPED_UNITS[consumption.unit],
    otherWord: `Enter it in ${consumption.unit}, or change the units in Settings.`,
    problemWith: (shown) =>
      isPossibleAverage(consumption.convert(shown))
        ? null
        : `No car averages ${shown} ${consumption.unit}. Enter a figure from ${least} to ${most}.`,
  });
  return z
    .preprocess((text) => text.replace(/\/\s*100/, "/"), number)
    .transform((shown) => shown && consumption.convert(shown));
};

export const averageText = (lPer100, { consumption }) => textOf(lPer100 && consumption.convert(lPer100), 1);
