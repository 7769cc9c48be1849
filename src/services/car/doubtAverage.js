import { sort } from "d3-array";
import { factorBetween } from "../../utils/factorBetween.js";
import { UNIT_SYSTEMS } from "../../utils/units.js";
import { classCar } from "./classCar.js";
import { litresOf } from "./estimate.js";
import { TYPICAL_KM, TYPICAL_TERMS } from "./typicalTrip.js";

/** With its cold starts and its waits, everyday driving takes about this much more than the typical trip. */
const EVERYDAY = 1.1;
/** Hardly a car uses this many times more, or less, than its class. */
const UNUSUAL = 1.9;

/**
 * Null if the number that was typed in these `units` is an ordinary average for the `vehicle`'s class. Else whether it
 * `isThirsty`, and its ordinary `meanings`, likeliest first: the same number in other units, or with the decimal point
 * that it lacks.
 * @returns {{ isThirsty: boolean, meanings: { shown: number, units: string, lPer100: number }[] } | null}
 */
export const doubtAverage = (shown, units, vehicle) => {
  const classLPer100 = (EVERYDAY * 100 * litresOf(classCar(vehicle), TYPICAL_TERMS)) / TYPICAL_KM;
  const read = (shown, units) => ({ shown, units, lPer100: UNIT_SYSTEMS[units].consumption.convert(shown) });
  const offClass = ({ lPer100 }) => factorBetween(lPer100, classLPer100);
  const typed = read(shown, units);
  if (offClass(typed) <= UNUSUAL) return null;
  const others = [...Object.keys(UNIT_SYSTEMS).map((other) => read(shown, other)), read(shown / 10, units)];
  return {
    isThirsty: typed.lPer100 > classLPer100,
    meanings: sort(
      others.filter((meaning) => offClass(meaning) <= UNUSUAL),
      offClass,
    ),
  };
};
