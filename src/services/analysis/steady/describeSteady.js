import { countOf } from "../../../utils/format.js";
import { compareSpeeds, consumptionOf, fuelBins, roundKmh } from "./compareSpeeds.js";
import { BIN_KMH, MIN_BINS, MIN_BIN_S } from "./steadyRules.js";

export const NOT_ENOUGH = "Not enough steady driving";
export const LIMITS_FIRST = "Speed limits and traffic come first. Keep up with the road that you are on.";

/** Comparisons are for this many kilometres or miles. */
const COMPARED_DISTANCE = 100;
/** A smaller difference in consumption is called none. */
const SAME_FUEL_SHARE = 0.02;

/** By `report.fuel.missing`. */
export const NO_FUEL_REASONS = {
  phone: "This needs fuel readings from an OBD-II adapter. The phone alone cannot measure fuel.",
  adapterLost: "The adapter was lost before it measured any fuel, so there is nothing to compare speeds by.",
  rejected: "The car's fuel readings could not be believed, so there is nothing to compare speeds by.",
  noSource: "This car does not report its fuel use or air flow, so there is nothing to compare speeds by.",
  needsLambda:
    "This diesel reports air flow, but not how much fuel goes with it, so speeds cannot be compared.",
  needsDisplacement:
    "This car's fuel use can only be worked out from its engine size. Add that to the vehicle, and later trips will count.",
};

const roundNumber = (kmh, format) => format.speed.number(roundKmh(kmh, format));

/** "65 km/h", "40 mph". */
const roundSpeed = (kmh, format) => format.speed(roundKmh(kmh, format));

/** "60–70 km/h". */
export const binRange = ({ fromKmh }, format) =>
  `${format.speed.number(fromKmh)}–${format.speed(fromKmh + BIN_KMH)}`;

/** The answer as `{ figure, unit }`: one round speed, or the range of those that tie. */
export const bestSpeed = ({ bestKmh, tie }, format) => {
  const ends = (tie ? [tie.fromKmh, tie.toKmh] : [bestKmh]).map((kmh) => roundNumber(kmh, format));
  return { figure: [...new Set(ends)].join("–"), unit: format.speed.unit };
};

/** One or two sentences that go with `bestSpeed`. */
export const describeBest = (curve, format) => {
  const { bestKmh, tie, edge } = curve;
  const [speed, consumption] = [
    roundSpeed(bestKmh, format),
    format.consumption(consumptionOf(curve)(bestKmh)),
  ];
  const answer = tie
    ? `These speeds are too close to call. The likeliest best is ${speed}, at ${consumption}.`
    : `On a level road with a warm engine, ${speed} uses the least fuel: ${consumption}.`;
  if (!edge) return answer;
  const tried = fuelBins(curve).length < curve.bins.length ? "measured on the engine" : "measured";
  return `${answer} It is also the ${edge} speed ${tried}, so a ${edge === "slowest" ? "lower" : "higher"} one may do better.`;
};

/** The car's answer in a few words, or why there is none. */
export const describeStanding = ({ curve, missingFuel }, format) => {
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
    return `${roundSpeed(kmh, format)}: ${electric ? "mostly electric" : ends.map(format.consumption.number).join(" to ")}`;
  });
  return `Consumption by steady speed, in ${format.consumption.unit}. ${points.join("; ")}.`;
};

/** "110 instead of 130 km/h saves 0.90 L and costs 8 min per 100 km." */
export const describeComparison = (curve, slowerKmh, fasterKmh, format) => {
  const km = COMPARED_DISTANCE / format.distance.convert(1);
  const { savedL, addedS } = compareSpeeds(curve, slowerKmh, fasterKmh, km);
  const isTied = (kmh) =>
    curve.tie && kmh >= roundKmh(curve.tie.fromKmh, format) && kmh <= roundKmh(curve.tie.toKmh, format);
  const isSame =
    (isTied(slowerKmh) && isTied(fasterKmh)) ||
    Math.abs(savedL) < (SAME_FUEL_SHARE * consumptionOf(curve)(fasterKmh) * km) / 100;
  const amount = format.fuel(Math.abs(savedL));
  const fuel = isSame
    ? "uses about the same fuel"
    : savedL > 0
      ? `saves about ${amount}`
      : `uses about ${amount} more`;
  const speeds = `${format.speed.number(slowerKmh)} instead of ${format.speed(fasterKmh)}`;
  return `${speeds} ${fuel} and costs ${format.duration(addedS)} per ${COMPARED_DISTANCE} ${format.distance.unit}.`;
};
