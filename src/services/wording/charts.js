import { paragraph } from "./amounts.js";

export const wordTimeline = ({ peak, topKmh, movingKmh }, format) => ({
  title: peak ? "Speed and fuel" : "Speed",
  text: peak
    ? `You reached ${format.speed(topKmh)}, and the fuel peaked at ${format.fuelRate(peak.fuelRateLh)}.`
    : `You averaged ${format.speed(movingKmh)} while moving, and reached ${format.speed(topKmh)}.`,
});

const shareOf = (slices, part) => slices.find((slice) => slice.part === part)?.share ?? 0;

const phasesInWords = ({ basis, slices, cruisingLPer100, gainingLPer100 }, format) => {
  if (basis === "time")
    return `You held a steady speed, the cheapest way to cover ground, for ${format.percent(shareOf(slices, "cruise"))} of the time.`;
  return cruisingLPer100 && gainingLPer100
    ? `The car did ${format.consumption(cruisingLPer100)} while cruising, and ${format.consumption(gainingLPer100)} while gaining speed.`
    : "This is all the fuel that was measured, by what the car was doing.";
};

export const wordPhases = (finding, format) => ({
  title: finding.basis === "fuel" ? "Where the fuel went" : "Where the time went",
  text: phasesInWords(finding, format),
});

const ROADS = {
  even: {
    level: () => "The road was close to level.",
    higher: ({ end }) => `The road ended ${end} higher than it began.`,
    lower: ({ end }) => `The road ended ${end} lower than it began.`,
  },
  hilly: {
    level: ({ climb }) => `The road climbed ${climb}, and ended at about the height where it began.`,
    higher: ({ climb, end }) => `The road climbed ${climb}, and ended ${end} higher than it began.`,
    lower: ({ climb, end }) => `The road climbed ${climb}, and ended ${end} lower than it began.`,
  },
};

const hillsInWords = ({ shape, ending, climbM, endM, riseM }, { height }) => {
  if (shape === "unknown") return "No height was recorded on this trip, so hills are left out.";
  if (shape === "roseUnrecorded")
    return `The road rose by at least ${height(riseM)}, partly where nothing was recorded. The ${height(climbM)} climbed counts only the recorded part.`;
  return ROADS[shape][ending]({ climb: height(climbM), end: height(Math.abs(endM)) });
};

export const wordHills = (finding, format) => ({ title: "Elevation", text: hillsInWords(finding, format) });

const WHY_NOT_COMPARED = {
  first: "There is no earlier trip like this one with this car yet.",
  inDoubt: "This may have been another car, so it is not compared with this one's trips.",
  partial: "Only part of this trip could be measured, so it is not compared with others.",
  short: "This trip is too short to compare with others.",
};

/** Without this, the bars would seem to argue with the answer. */
const unlikeInWords = ({ unlikeCount, hasUsual }) =>
  hasUsual
    ? `Your usual leaves out ${unlikeCount} of them, whose fuel cannot be compared with this trip's.`
    : "That is no verdict, since their fuel cannot be compared with this trip's.";

const averageInWords = (finding, format) => {
  const { metric, value, average, earlier, skippedCount, unlikeCount } = finding;
  const trips = format.count(earlier.length, "earlier trip");
  return paragraph(
    metric === "lPer100"
      ? `This trip took ${format.consumption(value)}, against ${format.consumption(average)} over ${trips}.`
      : `You scored ${Math.round(value)}, against ${Math.round(average)} over ${trips}. The score rates how you drove, not the fuel.`,
    skippedCount > 0 &&
      `That leaves out ${format.count(skippedCount, "trip")} with no figure for the whole way.`,
    metric === "lPer100" && unlikeCount > 0 && unlikeInWords(finding),
  );
};

export const wordComparison = (finding, format) => ({
  title: "Against recent trips",
  text: WHY_NOT_COMPARED[finding.whyNot] ?? averageInWords(finding, format),
});
