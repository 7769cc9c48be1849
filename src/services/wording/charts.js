import { paragraph } from "./amounts.js";
import { describeCruising } from "./steady.js";

export const wordTimeline = ({ peakLh, topKmh, movingKmh }, format) => ({
  title: peakLh ? "Speed and fuel" : "Speed",
  text: peakLh
    ? `You peaked at ${format.speed(topKmh)} and ${format.fuelRate(peakLh)}.`
    : `You peaked at ${format.speed(topKmh)}.`,
  detail: `You averaged ${format.speed(movingKmh)} while moving.`,
});

const shareOf = (slices, part) => slices.find((slice) => slice.part === part)?.share ?? 0;

const TOOK_MOST = {
  pullaway: "Pulling away took the most.",
  speedingUp: "Speeding up took the most.",
  cruise: "Cruising took the most.",
  climb: "Climbing took the most.",
  slowingDown: "Slowing down took the most.",
  idle: "Idling took the most.",
  stopped: "Standing still took the most.",
  engineOff: "Standing with the engine off took the most.",
  gap: "The largest part was not recorded.",
};

const phasesInFull = ({ basis, slices, cruisingLPer100, gainingLPer100 }, format) => {
  if (basis === "time")
    return `You held a steady speed, the cheapest way to cover ground, for ${format.percent(shareOf(slices, "cruise"))} of the time.`;
  return cruisingLPer100 && gainingLPer100
    ? `The car did ${format.consumption(cruisingLPer100)} while cruising, and ${format.consumption(gainingLPer100)} while gaining speed.`
    : "This is all the fuel that was measured, by what the car was doing.";
};

export const wordPhases = (finding, format) => ({
  title: finding.basis === "fuel" ? "Where the fuel went" : "Where the time went",
  text: TOOK_MOST[finding.slices[0].part],
  detail: paragraph(phasesInFull(finding, format), describeCruising(finding, format)),
});

const ENDINGS = {
  level: () => "The road ended at about the height where it began.",
  higher: (end) => `The road ended ${end} higher than it began.`,
  lower: (end) => `The road ended ${end} lower than it began.`,
};

const FROM_THE_START = "Heights count from the start.";

/** The line is about the climbing, unless the road fell further than it climbed. */
const hillsInWords = ({ shape, ending, climbM, endM, riseM }, { height }) => {
  if (shape === "unknown") return { text: "No height was recorded on this trip, so hills are left out." };
  if (shape === "roseUnrecorded")
    return {
      text: `The road rose by at least ${height(riseM)}.`,
      detail: `That was partly where nothing was recorded. The recorded part climbed ${height(climbM)}.`,
    };
  const ended = ENDINGS[ending](height(Math.abs(endM)));
  if (shape === "even")
    return { text: ending === "level" ? "The road was close to level." : ended, detail: FROM_THE_START };
  const climbed = `The road climbed ${height(climbM)}.`;
  const [text, other] = -endM > climbM ? [ended, climbed] : [climbed, ended];
  return { text, detail: paragraph(other, FROM_THE_START) };
};

export const wordHills = (finding, format) => ({ title: "Elevation", ...hillsInWords(finding, format) });

const WHY_NOT_COMPARED = {
  first: "There is no earlier trip like this one with this car yet.",
  inDoubt: "This may have been another car, so it is not compared with this one's trips.",
  partial: "Only part of this trip could be measured, so it is not compared with others.",
  short: "This trip is too short to compare with others.",
};

/** Without the roads, the bars would seem to argue with the answer. */
const roadsInWords = ({ earlier: { length }, otherRoadCount }) => {
  if (!otherRoadCount) return "";
  if (length === 1) return ", on another road";
  if (otherRoadCount === length) return ", all on other roads";
  return otherRoadCount === 1 ? ", one on another road" : ", some on other roads";
};

const averageInWords = (finding, format) => {
  const { metric, average, earlier, skippedCount, unlikeCount } = finding;
  const isScore = metric !== "lPer100";
  const trips = earlier.length === 1 ? "Your previous trip" : `Your previous ${earlier.length} trips`;
  const verb = isScore && earlier.length === 1 ? "had" : "averaged";
  const figure = isScore ? `a score of ${Math.round(average)}` : format.consumption(average);
  return {
    text: `${trips} ${verb} ${figure}${roadsInWords(finding)}.`,
    detail: paragraph(
      "The dashed line is that average, and no verdict on this trip.",
      skippedCount > 0 &&
        `It leaves out ${format.count(skippedCount, "trip")} with no figure for the whole way.`,
      isScore && "The score rates how you drove, not the fuel.",
      !isScore && unlikeCount > 0 && `The answer at the top does not rest on ${unlikeCount} of these.`,
    ),
  };
};

export const wordComparison = (finding, format) => ({
  title: "Against recent trips",
  ...(finding.whyNot ? { text: WHY_NOT_COMPARED[finding.whyNot] } : averageInWords(finding, format)),
});
