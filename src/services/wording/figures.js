import { sort } from "d3-array";
import { paragraph } from "./amounts.js";
import { CAUSE_LABELS } from "./causes.js";

const usedInWords = ({ fuelL, measuredShare, estimated }, format) => {
  if (fuelL === null) return "No fuel was measured on this trip.";
  const fuel = estimated ? `an estimated ${format.fuel(fuelL)}` : format.fuel(fuelL);
  return measuredShare === null || measuredShare === 1
    ? `The trip used ${fuel}.`
    : `The ${format.percent(measuredShare)} of the way that has fuel readings used ${fuel}.`;
};

export const wordFuelTotal = (finding, format) => {
  const { lPer100, wholeTripL, cost, estimated } = finding;
  return {
    title: "This trip",
    text: paragraph(
      usedInWords(finding, format),
      lPer100 > 0 &&
        (estimated
          ? `That is about ${format.consumption(lPer100)}.`
          : `That is ${format.consumption(lPer100)}.`),
      wholeTripL !== null && `The whole trip took an estimated ${format.fuel(wholeTripL)}.`,
      cost !== null && `It cost about ${format.money(cost)}.`,
    ),
  };
};

export const STEADY_DRIVING =
  "Steady driving is the same distance at the roads' own pace, on the level, with a warm engine and no stop.";

const rangeInWords = ([lowL, highL], { fuel }) => `${fuel.number(lowL)} to ${fuel(highL)}`;

/** By what a ring holds the trip against, and by the kind of its part. */
const ringLabels = ([first], format) => ({
  journey: { same: "As usual", base: "Your usual", over: "Extra", used: "Used", under: "Less than usual" },
  alike: {
    same: "As on similar trips",
    base: "Similar trips",
    over: "Extra",
    used: "Used",
    under: "Less than similar trips",
  },
  steady: {
    same: "Steady driving",
    base: "Steady driving",
    over: "Added",
    used: "Used",
    under: "Less than steady driving",
  },
  measured: { base: `${format.fuel(first.fuelL)} measured`, unmeasured: "Estimated" },
});

/**
 * What stands `over` and `under` the figure in the ring, an estimate's `range`, the `labels` of its parts, and all of it
 * as it is spoken.
 * @param {import("../analysis/findings/fuelRing.js").FuelRing} ring
 */
export const wordFuelRing = ({ totalL, estimated, rangeL, against, parts }, format) => {
  const range = rangeL && rangeInWords(rangeL, format);
  const figure = format.fuel(totalL);
  return {
    over: estimated ? "about" : null,
    under: format.fuel.unit === "L" ? "litres" : "gallons",
    range,
    labels: parts.map(({ kind }) => ringLabels(parts, format)[against][kind]),
    summary: estimated
      ? `Fuel (estimate): about ${figure}${range ? `, ${range}` : ""}`
      : `Fuel used: ${figure}`,
  };
};

/**
 * The trip's litres as a `figure` and its `label`, or null where it has none to show. Beside a cost they are the
 * whole trip's, as that is. An estimate's label has its `rangeL`, where that is given.
 */
export const fuelInBrief = ({ fuelL, measuredShare, estimated, wholeTripL, cost, rangeL }, format) => {
  if (fuelL === null) return null;
  const withRange = (label) => (rangeL ? `${label}, ${rangeInWords(rangeL, format)}` : label);
  if (measuredShare === null)
    return { figure: `about ${format.fuel(fuelL)}`, label: withRange("Fuel (estimate)") };
  const share = format.percent(measuredShare);
  if (cost !== null && wholeTripL !== null)
    return { figure: `about ${format.fuel(wholeTripL)}`, label: withRange(`Fuel in all, ${share} measured`) };
  const label = measuredShare === 1 ? "Fuel used" : `Fuel over ${share} of the way`;
  return { figure: format.fuel(fuelL), label: estimated ? `${label} (estimate)` : label };
};

const LOST_TO = {
  harsh: ({ harshCount }, points, format) =>
    `You lost ${points} to ${format.count(harshCount, "harsh move")}.`,
  idle: ({ idleS, knowsEngine }, points, format) =>
    knowsEngine
      ? `You lost ${points} to ${format.duration(idleS)} of idling.`
      : `You lost ${points} to ${format.duration(idleS)} of standing still.`,
  uneven: (finding, points) => `You lost ${points} to uneven speed on the faster roads.`,
  fast: (finding, points) => `You lost ${points} to very high speed.`,
};

/** The score is no measure of fuel, so a perfect one is never worded as praise for the trip. */
export const wordScore = (finding, format) => {
  const { deductions } = finding;
  const losses = sort(Object.keys(LOST_TO), (kind) => -deductions[kind])
    .filter((kind) => deductions[kind] > 0)
    .map((kind) => LOST_TO[kind](finding, format.count(deductions[kind], "point"), format));
  return {
    title: "Driving Score",
    text:
      paragraph(...losses) ||
      "No points were lost. The score rates how you drove, and is no measure of fuel.",
  };
};

export const wordStyleCost = ({ fuelL }, format) => ({
  title: CAUSE_LABELS.uneven,
  text: `Surging and braking took an estimated ${format.fuel(fuelL)} more than an even pace from stop to stop.`,
});

/** The style cost is fuel on top of the trip's needs, and must not read as all of it. */
export const styleCostInBrief = (styleCostL, format) => ({
  figure: `+${format.fuel(styleCostL)}`,
  label: `${CAUSE_LABELS.uneven} (estimate)`,
});

export const wordBattery = ({ share }, format) => ({
  title: "On the battery",
  text: `The car covered ${format.percent(share)} of the distance with its engine off, on the battery or rolling.`,
});

export const wordCeiling = ({ fuelL }, format) => ({
  title: "An upper limit",
  text: `The air that the engine took in could have burnt ${format.fuel(fuelL)} at most. A diesel always has air to spare, so the real amount was well below that.`,
});
