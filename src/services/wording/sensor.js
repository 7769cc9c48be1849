// The words for a `LargeCorrection`.
import { UNIT_WORDS } from "../../utils/units.js";
import { wholePercent } from "../analysis/findings/amounts.js";
import { paragraph } from "./amounts.js";

/** How the sensor stands to what speaks against it. The typed figure is named, since the slip may be there. */
export const sensorAgainst = ({ factor, by, averageLPer100 }, format) => {
  const witness = by === "pump" ? "your fill-ups" : `your usual ${format.consumption(averageLPer100)}`;
  return factor > 1
    ? `The adapter counts ${format.percent(1 - 1 / factor)} less fuel than ${witness}.`
    : `The adapter counts ${format.percent(1 / factor - 1)} more fuel than ${witness}.`;
};

/** "kilometres and litres". */
export const unitsOfFillUps = (format) => {
  const [distance, fuel] = [format.distance, format.fuel].map(({ unit }) => UNIT_WORDS[unit].name);
  return `${distance} and ${fuel}`;
};

/** What it would do, or does, to the car's figures. */
export const largeInWords = ({ factor, by, isAgreed }, format) => {
  const size = format.percent(Math.abs(wholePercent(factor - 1)));
  const verb = factor > 1 ? "raise" : "lower";
  if (isAgreed) return `Your own average ${verb}s the adapter's figures by ${size}.`;
  const effect = `would ${verb} the app's figures by ${size}, which is more than a sensor is usually out.`;
  return by === "pump"
    ? paragraph(`Your fill-ups ${effect}`, `Did you enter them in ${unitsOfFillUps(format)}?`)
    : `Your own average ${effect}`;
};
