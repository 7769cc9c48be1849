import { countOf } from "../../utils/format.js";
import { bestBin, compareSpeeds } from "../analysis/steady/compareSpeeds.js";
import { BIN_KMH, MIN_BINS, MIN_BIN_S } from "../analysis/steady/steadyRules.js";
import { paragraph } from "./amounts.js";

export const NOT_ENOUGH = "Not enough steady driving";
export const LIMITS_FIRST = "Speed limits and traffic come first.";
export const STEADY_METHOD =
  "Only steady driving counts, corrected for slope, small changes of speed and a cold engine. A speed with little time behind it leans on what all your driving shows of this car. Wind and load are not measured, and the band allows for them.";

/** Comparisons are for this many kilometres or miles. */
const COMPARED_DISTANCE = 100;
/** An engine speed is a mean over a gear, and no dial shows it finer than this. */
const RPM_STEP = 50;

/** By `report.fuel.missing`. */
export const NO_FUEL_REASONS = {
  phone: "This needs fuel readings from an OBD-II adapter. The phone alone cannot measure fuel.",
  adapterLost: "The adapter was lost before it measured any fuel, so there is nothing to compare speeds by.",
  rejected: "The car's fuel readings could not be believed, so there is nothing to compare speeds by.",
  noSource: "This car does not report its fuel use or air flow, so there is nothing to compare speeds by.",
  needsLambda:
    "This diesel reports air flow, but not how much fuel goes with it, so speeds cannot be compared.",
  needsDisplacement:
    "This car's fuel use can only be worked out from its engine size. Add that to the vehicle, and its trips will count.",
};

/** "60–70 km/h". */
export const binRange = ({ fromKmh }, format) =>
  `${format.speed.number(fromKmh)}–${format.speed(fromKmh + BIN_KMH)}`;

/** The answer as `{ figure, unit }`: one speed, or the range of those that tie. */
export const bestSpeed = ({ bestKmh, tie }, { speed }) => {
  const ends = (tie ? [tie.fromKmh, tie.toKmh] : [bestKmh]).map(speed.number);
  return { figure: [...new Set(ends)].join("–"), unit: speed.unit };
};

const EDGES = {
  slowest: "No slower speed has a figure yet, so one may do better.",
  fastest: "No faster speed has a figure yet, so one may do better.",
};

/** One or two sentences that go with `bestSpeed`. */
export const describeBest = (curve, format) => {
  const [speed, consumption] = [format.speed(curve.bestKmh), format.consumption(bestBin(curve).lPer100)];
  return paragraph(
    curve.tie
      ? `These speeds are too close to call. The likeliest best is ${speed}, at ${consumption}.`
      : `On a level road with a warm engine, ${speed} uses the least fuel: ${consumption}.`,
    EDGES[curve.edge],
  );
};

export const HYBRID_BEATS_BEST =
  "A hybrid's trip can beat its best speed. Driving on the battery burns nothing on the day, while the curve counts the fuel that charges it again.";

/** Why a whole trip, at `lPer100`, shows less than its own best speed. Null when it does not. */
export const describeBeaten = (curve, { lPer100, isHybrid }) => {
  if (lPer100 === null || lPer100 >= bestBin(curve).lPer100) return null;
  return isHybrid
    ? HYBRID_BEATS_BEST
    : "The whole trip used less than that, since the curve leaves out what descents and coasting save.";
};

/** A trip's own answer in one line, and how to read it. */
export const describeTripBest = (curve, facts, format) => {
  const { figure, unit } = bestSpeed(curve, format);
  const where = facts.isMixed ? "the part of this trip that had the adapter" : "this trip";
  return {
    text: `${figure} ${unit} used the least fuel.`,
    detail: paragraph(
      `That is about ${format.consumption(bestBin(curve).lPer100)} on the level, going by ${where}.`,
      describeBeaten(curve, facts),
      LIMITS_FIRST,
    ),
  };
};

/** Why the curve goes no faster. */
export const describeReach = (curve, format) => {
  const last = curve.bins[curve.bins.length - 1];
  const next = curve.thinBins.find((bin) => bin.fromKmh > last.fromKmh);
  return paragraph(
    `The curve ends at ${format.speed(last.kmh)}.`,
    next
      ? `You have held ${binRange(next, format)} for ${next.seconds} s, and a speed counts from ${MIN_BIN_S} s.`
      : `You have not yet held a faster speed steadily with the adapter connected, and none is guessed.`,
  );
};

/** @param {import("../shapes/steady.js").GearSaving} gear */
export const describeGear = ({ kmh, lowRpm, highRpm, savedShare, highShare }, format) => {
  const [low, high] = [lowRpm, highRpm].map((rpm) => format.rpm(Math.round(rpm / RPM_STEP) * RPM_STEP));
  return {
    title: `A higher gear saves about ${format.percent(savedShare)} at ${format.speed(kmh)}`,
    text: `You held that speed both at ${low} and at ${high}, and spent ${format.percent(highShare)} of the time at ${high}. If you choose the gears, change up as long as the engine pulls smoothly.`,
  };
};

/** The car's answer in a few words, or why there is none. */
export const bestSpeedInBrief = ({ curve, missingFuel }, format) => {
  if (missingFuel) return missingFuel === "phone" ? "Needs a trip with an adapter" : "No fuel figures so far";
  if (curve.bestKmh === null) return NOT_ENOUGH;
  const { figure, unit } = bestSpeed(curve, format);
  return `${figure} ${unit}`;
};

/** What a curve without an answer still needs. */
export const describeMissing = ({ missingS, bins }) => {
  if (missingS === 0) {
    return "The battery did most of the work. It takes two speeds that were held mostly on the engine.";
  }
  const count = bins.length
    ? `${countOf(bins.length, "speed has", "speeds have")} that so far`
    : "None has that yet";
  return `It takes ${MIN_BIN_S} s of steady driving at each of ${MIN_BINS} different speeds. ${count}. Ordinary driving fills them: do not hold up traffic for it.`;
};

/** What is known of one of a curve's `bins` or `thinBins`. */
export const describeBin = (bin, { bestKmh }, format) => {
  if (bin.seconds < MIN_BIN_S) return "Too little yet";
  if (bin.electric) return "Mostly electric";
  if (bestKmh === null) return "Enough";
  return `${bin.kmh === bestKmh ? "Best: " : ""}${format.consumption(bin.lPer100)}`;
};

/** The chart, for a screen reader. */
export const describeChart = (curve, format) => {
  const points = curve.bins.map(({ kmh, electric, low, high }) => {
    const ends = [low, high].sort((a, b) => format.consumption.convert(a) - format.consumption.convert(b));
    return `${format.speed(kmh)}: ${electric ? "mostly electric" : ends.map(format.consumption.number).join(" to ")}`;
  });
  return `Consumption by steady speed, in ${format.consumption.unit}. ${points.join("; ")}.`;
};

/** "110 instead of 130 km/h saves about 0.90 L and adds 8 min per 100 km." With a price, also what an hour costs. */
export const describeComparison = ({ curve, pricePerL }, [slowerKmh, fasterKmh], format) => {
  const km = COMPARED_DISTANCE / format.distance.convert(1);
  const { savedL, addedS, perHourL, isSame } = compareSpeeds(curve, slowerKmh, fasterKmh, km);
  const speeds = `${format.speed.number(slowerKmh)} instead of ${format.speed(fasterKmh)}`;
  const time = `${format.duration(addedS)} per ${COMPARED_DISTANCE} ${format.distance.unit}`;
  if (isSame) return `${speeds} uses about the same fuel and adds ${time}.`;
  if (savedL < 0) return `${speeds} uses about ${format.fuel(-savedL)} more and adds ${time}.`;
  return paragraph(
    `${speeds} saves about ${format.fuel(savedL)} and adds ${time}.`,
    pricePerL &&
      `Each hour that you save at ${format.speed(fasterKmh)} costs about ${format.money.round(perHourL * pricePerL)}.`,
  );
};
