// The words for a `LargeCorrection`.
import { UNIT_WORDS } from "../../utils/units.js";
import { wholePercent } from "../analysis/findings/amounts.js";
import { paragraph } from "./amounts.js";

/** The typed figure is named, since the slip may be there. */
const witnessOf = ({ by, averageLPer100 }, format) =>
  by === "pump" ? "your fill-ups" : `your usual ${format.consumption(averageLPer100)}`;

const sensorAgainst = (large, format) =>
  large.factor > 1
    ? `The adapter counts ${format.percent(1 - 1 / large.factor)} less fuel than ${witnessOf(large, format)}.`
    : `The adapter counts ${format.percent(1 / large.factor - 1)} more fuel than ${witnessOf(large, format)}.`;

/** An odometer in the other unit looks just like a sensor that is far out. */
export const doubtInWords = (large, format) => {
  const [distance, fuel] = [format.distance, format.fuel].map(({ unit }) => UNIT_WORDS[unit].name);
  return paragraph(
    sensorAgainst(large, format),
    large.by === "pump" && `Check that they are in ${distance} and ${fuel}.`,
  );
};

/** The question, or what its answer does to the car's figures, as `{ title, text }`. */
export const largeInWords = (large, format) => {
  if (large.isRefused)
    return {
      title: "Adapter believed",
      text: paragraph(sensorAgainst(large, format), "You chose the adapter."),
    };
  if (!large.isAgreed) return { title: "Which is right?", text: doubtInWords(large, format) };
  const size = format.percent(Math.abs(wholePercent(large.factor - 1)));
  return {
    title: "Adapter corrected",
    text: `The adapter's figures are ${large.factor > 1 ? "raised" : "lowered"} by ${size} to match ${witnessOf(large, format)}.`,
  };
};
