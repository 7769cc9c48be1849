import { countOf } from "../../utils/format.js";

const NOTES = {
  appFuel: (_, app) =>
    `The litres are ${app}'s own sum, since the file has no fuel or air flow from the car.`,
  sparse: () => "Its points lie far apart, so stops and the Driving Score are rough.",
  undated: () =>
    "The file gives no date for a drive, so one was made up. To set it, delete the trip and import it again from a " +
    "file of its own, named like 2026-01-31 08-15.csv.",
  untimed: ({ count }) => `${countOf(count, "row")} without a time ${count === 1 ? "was" : "were"} left out.`,
  unknownUnit: ({ label }) => `${label} was left out, since this app does not know its unit.`,
};

/**
 * What was left out of a file and why, and what to know about the rest, as sentences.
 * @param {import("../shapes/driveLog.js").FileResult} result
 */
export const remarksOn = ({ app, problem, tripIds, alreadyHere, tooShort, notes }) => {
  if (problem) return [problem];
  return [
    alreadyHere && `${countOf(alreadyHere, "drive was", "drives were")} already here.`,
    tooShort && `${countOf(tooShort, "drive was", "drives were")} too short for a trip.`,
    !tripIds.length && !alreadyHere && !tooShort && "The car does not drive anywhere in this file.",
    ...(alreadyHere && !tripIds.length ? [] : notes.map((note) => NOTES[note.kind](note, app))),
  ].filter(Boolean);
};
