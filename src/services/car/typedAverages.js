import { group } from "d3-array";
import { millisecondsInHour } from "date-fns/constants";
import { eraAt } from "./eras.js";

/**
 * @typedef {object} TypedAverage
 * @property {number} era
 * @property {number} asTyped L/100 km.
 * @property {number} lPer100 The same in the fuel of today.
 */

/** A figure that was replaced this soon before a change was marked was replaced because of it. */
const SAME_SITTING_MS = millisecondsInHour;

/**
 * The latest figure that the driver typed in each era that has one, oldest first.
 * @returns {TypedAverage[]}
 */
export const readTypedAverages = ({ averageLPer100, averageAtMs, earlierAverages }, changes, worthAt) => {
  if (!averageLPer100) return [];
  const all = [...(earlierAverages ?? []), { lPer100: averageLPer100, atMs: averageAtMs ?? Infinity }];
  const placed = all.map(({ lPer100, atMs }, i) => {
    const aboutMs = i ? atMs + SAME_SITTING_MS : atMs;
    return { era: eraAt(changes, aboutMs), asTyped: lPer100, lPer100: lPer100 * worthAt(aboutMs) };
  });
  return [...group(placed, ({ era }) => era).values()].map((some) => some.at(-1));
};

/** The figure that an era rests on: its own, else the last before it, else the first. */
export const typedFor = (averages, era) =>
  (averages.findLast((each) => each.era <= era) ?? averages[0]).asTyped;
