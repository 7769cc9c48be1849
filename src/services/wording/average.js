import { UNIT_SYSTEMS } from "../../utils/units.js";
import { paragraph } from "./amounts.js";

const WHOSE_MPG = { us: " (US)", uk: " (UK)" };

/** Why a typed average is held back. `doubt` is that of `doubtAverage`, with the number that is `shown`. */
export const unusualInWords = ({ shown, isThirsty, meanings }, { consumption: { unit } }) =>
  paragraph(
    isThirsty
      ? `${shown} ${unit} is far more fuel than such a car usually uses.`
      : `${shown} ${unit} is far less fuel than such a car usually uses.`,
    meanings.length ? "Did you mean another figure?" : "Is it right?",
  );

/** "35 mpg (US) = 6.7 L/100 km". */
export const meaningInWords = ({ shown, units, lPer100 }, format) =>
  units === format.units
    ? format.consumption(lPer100)
    : `${shown} ${UNIT_SYSTEMS[units].consumption.unit}${WHOSE_MPG[units] ?? ""} = ${format.consumption(lPer100)}`;
