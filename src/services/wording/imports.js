import { groups, sum } from "d3-array";
import { format as dateAsText } from "date-fns/format";
import { countOf } from "../../utils/format.js";

const NAMED_FILES = 3;
const COUNTS = ["extended", "alreadyHere", "routesRestored", "routesNotKept", "tooShort"];

const monthName = (month) => dateAsText(new Date(2000, month - 1), "MMMM");

const NOTES = {
  sparse: () => "Its points lie far apart, so stops and the Driving Score are rough.",
  undated: () =>
    "The file gives no date for a drive, so one was made up. To set it, import the drive again from a " +
    "file of its own, named like 2026-01-31 08-15.csv.",
  openMonth: ({ word, months }) =>
    `The month "${word}" was read as ${monthName(Math.max(...months))}, and can also mean ${monthName(Math.min(...months))}. ` +
    "To change it, delete the trip and import the file again, with its date in the name, like 2026-01-31.csv.",
  untimed: ({ count }) => `${countOf(count, "row")} without a time ${count === 1 ? "was" : "were"} left out.`,
  unknownUnit: ({ label }) => `${label} was left out, since this app does not know its unit.`,
};

/** What became of the drives that were here before, and of their routes, in either kind of import. */
export const mergeRemarks = ({ extended, alreadyHere, routesRestored, routesNotKept }, noun = "drive") => {
  const were = (count, what) => countOf(count, `${what} was`, `${what}s were`);
  return [
    extended && `${were(extended, noun)} here in part, and ${extended === 1 ? "is" : "are"} now whole.`,
    alreadyHere && `${were(alreadyHere, noun)} already here.`,
    routesRestored && `${were(routesRestored, "route")} restored.`,
    routesNotKept && `${were(routesNotKept, "route")} left out, as Keep routes under Privacy asks.`,
  ].filter(Boolean);
};

const leftOut = ({ tooShort, ...counts }) => [
  ...mergeRemarks(counts),
  tooShort && `${countOf(tooShort, "drive was", "drives were")} too short for a trip.`,
];

/**
 * What was left out of a file and why, and what to know about the rest, as sentences.
 * @param {import("../shapes/driveLog.js").FileResult} result
 */
export const remarksOn = ({ problem, tripIds, notes, ...counts }) => {
  if (problem) return [problem];
  const remarks = [
    ...leftOut(counts),
    ...(tripIds.length || counts.extended ? notes.map((note) => NOTES[note.kind](note)) : []),
  ].filter(Boolean);
  return remarks.length || tripIds.length ? remarks : ["The car does not drive anywhere in this file."];
};

/** Each remark once, as `{ remark, files, isProblem }`. Those on files that were refused come first. */
export const groupedRemarks = (results) =>
  groups(
    results.flatMap((result) => remarksOn(result).map((remark) => ({ remark, ...result }))),
    ({ remark }) => remark,
  )
    .map(([remark, alike]) => {
      const names = alike.slice(0, NAMED_FILES).map(({ name }) => name);
      const unnamed = alike.length - names.length;
      const files = `${names.join(", ")}${unnamed ? ` and ${unnamed} more` : ""}`;
      return { remark, files, isProblem: Boolean(alike[0].problem) };
    })
    .sort((a, b) => b.isProblem - a.isProblem);

/** What an import added and left out, in all. */
export const importSummary = (results, format) => {
  const total = (of) => sum(results, of);
  const [trips, km] = [total(({ tripIds }) => tripIds.length), total(({ distanceKm }) => distanceKm)];
  const refused = results.filter(({ problem }) => problem).length;
  const counts = Object.fromEntries(COUNTS.map((name) => [name, total((result) => result[name])]));
  return [
    trips
      ? `Added ${countOf(trips, "trip")}, ${format.distance(km)} in all.`
      : !counts.extended && "No trip was added.",
    ...leftOut(counts),
    refused && `${countOf(refused, "file")} could not be read.`,
  ]
    .filter(Boolean)
    .join(" ");
};
