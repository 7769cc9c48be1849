import { sort } from "d3-array";
import { countOf } from "../../utils/format.js";
import { bestBin, fuelBins } from "../analysis/steady/curveParts.js";
import { BIN_KMH, MIN_BINS, MIN_BIN_S } from "../analysis/steady/steadyRules.js";
import { paragraph } from "./amounts.js";

export const NOT_ENOUGH = "Not enough steady driving";
export const LIMITS_FIRST = "Speed limits and traffic come first.";
export const SPEED_COSTS = "What speed costs";
export const STEADY_METHOD = [
  "With an adapter, steady driving is measured and corrected for slope, small changes of speed and a cold engine. A speed with little time behind it leans on what all your driving shows of this car.",
  "Other speeds are estimated from what is known of the car, and from how air and tyres hold it back. An estimate never names a best speed. Wind and load are not measured, and the band allows for them.",
];

/** A screen reader gets one in so many of the estimate's speeds. */
const SPOKEN_EVERY = 4;
/** An engine speed is a mean over a gear, and no dial shows it finer than this. */
const RPM_STEP = 50;

/** By `report.fuel.missing`. */
export const NO_FUEL_REASONS = {
  phone: "It takes a trip with an OBD-II adapter. The phone alone cannot measure fuel.",
  adapterLost: "The adapter was lost before it measured any fuel.",
  rejected: "The car's fuel readings could not be believed, so no speed could be measured.",
  noSource: "This car does not report its fuel use or air flow, so no speed could be measured.",
  needsLambda:
    "This diesel reports air flow, but not how much fuel goes with it, so no speed could be measured.",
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

const ELECTRIC_BELOW = "Slower speeds were driven mostly on the battery.";

/** One or two sentences that go with `bestSpeed`. */
export const describeBest = (curve, format) => {
  const [speed, consumption] = [format.speed(curve.bestKmh), format.consumption(bestBin(curve).lPer100)];
  return paragraph(
    curve.tie
      ? `These speeds are too close to call. The likeliest best is ${speed}, at ${consumption}.`
      : `On a level road with a warm engine, ${speed} uses the least fuel: ${consumption}.`,
    curve.edge === "slowest" && curve.bins[0].electric ? ELECTRIC_BELOW : EDGES[curve.edge],
  );
};

/** Why a trip's own figures can be better than the best steady speed's. */
export const whyBestIsBeaten = (isHybrid) =>
  isHybrid
    ? "A hybrid cruises partly on its battery, which burns nothing at the time, and descents help too. The best speed is for a level road, and counts the fuel that charges the battery again."
    : "Descents and coasting help on the road, while the best speed is for a level one.";

/** As the two are shown. */
const beatsBest = (lPer100, { bestLPer100 }, { consumption }) =>
  lPer100 !== null && lPer100 < bestLPer100 && consumption(lPer100) !== consumption(bestLPer100);

/**
 * Follows a trip's cruising figure where that beats its best speed's, and is null otherwise.
 * @param {import("../shapes/findings.js").BestAndDriven} figures
 */
export const describeCruising = (figures, format) =>
  beatsBest(figures.cruisingLPer100, figures, format)
    ? `Cruising beat even the best steady speed's ${format.consumption(figures.bestLPer100)}. ${whyBestIsBeaten(figures.isHybrid)}`
    : null;

/** Follows a trip's best speed where its cruising, or else the whole of it, beats that. Null otherwise. */
const describeBeaten = (figures, format) => {
  const [what, lPer100] =
    [
      ["Cruising", figures.cruisingLPer100],
      ["The whole trip", figures.tripLPer100],
    ].find(([, each]) => beatsBest(each, figures, format)) ?? [];
  return (
    what && `${what} did better, at ${format.consumption(lPer100)}. ${whyBestIsBeaten(figures.isHybrid)}`
  );
};

/** A trip's own answer in one line, and how to read it. `facts` are a `BestAndDriven`, and `isMixed`. */
export const describeTripBest = (curve, facts, format) => {
  const { figure, unit } = bestSpeed(curve, format);
  const where = facts.isMixed ? "the part of this trip that had the adapter" : "this trip";
  return {
    text: `${figure} ${unit} used the least fuel.`,
    detail: paragraph(
      `That is about ${format.consumption(bestBin(curve).lPer100)} on the level, going by ${where}.`,
      describeBeaten(facts, format),
      LIMITS_FIRST,
    ),
  };
};

/** @param {import("../shapes/steady.js").GearSaving} gear */
export const describeGear = ({ kmh, lowRpm, highRpm, savedShare, highShare }, format) => {
  const [low, high] = [lowRpm, highRpm].map((rpm) => format.rpm(Math.round(rpm / RPM_STEP) * RPM_STEP));
  return {
    title: `A higher gear saves about ${format.percent(savedShare)} at ${format.speed(kmh)}`,
    text: `You held that speed both at ${low} and at ${high}, and spent ${format.percent(highShare)} of the time at ${high}. If you choose the gears, change up as long as the engine pulls smoothly.`,
  };
};

/** How to teach a car that is known only by its class. */
export const describeUnknown = ({ awaitsTrips }) =>
  awaitsTrips
    ? "Its trips' reports are being brought up to date."
    : "Say what it usually uses, and this page estimates what each speed costs. Fill-ups or a trip with an adapter teach it too.";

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

/** The line over the car's chart. */
export const describeSources = ({ curve, car: { known } }) => {
  if (fuelBins(curve).length) return "Solid where it was measured. The dashed part is an estimate.";
  const taughtBy = known.tripCount
    ? "its trips"
    : known.tankCount
      ? "its fill-ups"
      : "the average that you typed";
  return `All of it is an estimate, from this kind of car and ${taughtBy}.`;
};

/** The chart, for a screen reader. */
export const describeChart = ({ curve, estimate = [] }, { speed, consumption }) => {
  const span = (range) => sort(range, consumption.convert).map(consumption.number).join(" to ");
  const measured = curve.bins.map(
    ({ kmh, electric, low, high }) => `${speed(kmh)}: ${electric ? "mostly electric" : span([low, high])}`,
  );
  const estimated = estimate
    .filter(({ isMeasured }, i) => !isMeasured && i % SPOKEN_EVERY === 0)
    .map(({ kmh, range }) => `${speed(kmh)}: ${span(range)}`);
  return paragraph(
    `Consumption by steady speed, in ${consumption.unit}.`,
    measured.length && `${measured.join("; ")}.`,
    estimated.length && `Estimated: ${estimated.join("; ")}.`,
  );
};
