// Which two speeds a plan compares. All are in km/h, and round in the driver's unit.
import { least, range } from "d3-array";
import { EASE_OFF_KMH } from "../measuring/causeRules.js";

const SPEED_STEP = 5;
/** What drivers ask before a long trip, in their own units: a motorway's pace against an easier one. */
const METRIC_QUESTION = { speeds: [110, 130], distance: 400 };
const QUESTIONS = { us: { speeds: [65, 75], distance: 250 }, uk: { speeds: [60, 70], distance: 250 } };

/** The speeds on offer, within the `reachKmh` of a `FuelBySpeed`. */
export const speedChoices = ({ reachKmh: [slowestKmh, fastestKmh] }, { speed }) => {
  const stepKmh = SPEED_STEP / speed.convert(1);
  return range(Math.ceil(slowestKmh / stepKmh), Math.floor(fastestKmh / stepKmh) + 1).map(
    (step) => step * stepKmh,
  );
};

const nearest = (choices, kmh) => least(choices, (choice) => Math.abs(choice - kmh));

/** The two of the `choices` that are nearest to a `pair`, and never the same one. */
export const pairAmong = (choices, [slowerKmh, fasterKmh]) => {
  const faster = nearest(choices.slice(1), fasterKmh);
  return [nearest(choices.slice(0, choices.indexOf(faster)), slowerKmh), faster];
};

/** The `pair` and the `km` that a plan opens on. A journey's `fastPart` is held against a Trip Report's easing off. */
export const openingQuestion = (fastPart, { units, speed, distance }) => {
  if (fastPart)
    return {
      pair: [fastPart.kmh - EASE_OFF_KMH, fastPart.kmh],
      km: distance.round(fastPart.km) / distance.convert(1),
    };
  const question = QUESTIONS[units] ?? METRIC_QUESTION;
  return {
    pair: question.speeds.map((shown) => shown / speed.convert(1)),
    km: question.distance / distance.convert(1),
  };
};

/** Moves whichever of two speeds is nearer to `kmh` there, to one of the `choices`. They never meet or cross. */
export const dragPair = ([slower, faster], kmh, choices) =>
  kmh < (slower + faster) / 2
    ? [nearest(choices.slice(0, choices.indexOf(faster)), kmh), faster]
    : [slower, nearest(choices.slice(choices.indexOf(slower) + 1), kmh)];
