import { sum } from "d3-array";
import { CAUSE_OWNERS } from "../analysis/measuring/causeRules.js";
import { paragraph } from "./amounts.js";
import { LESSONS, OWNER_LABELS, labelOf, wordCause } from "./causes.js";
import { differenceInWords } from "./differences.js";
import { STEADY_DRIVING } from "./figures.js";

const signed = (value, write) =>
  value === 0 ? write(0) : `${value > 0 ? "+" : "−"}${write(Math.abs(value))}`;

/**
 * The driver's steps, then the road's, then what nothing explains. The driver's group is shown even when empty, and
 * a group of one has no figure of its own.
 */
const groupsOf = (steps, { sizeOf, write, sentenceOf }) =>
  ["driver", "road", null]
    .map((owner) => {
      const owned = steps.filter((step) => step.owner === owner);
      return {
        owner,
        label: OWNER_LABELS[owner] ?? null,
        figure: owned.length === 1 ? "" : signed(sum(owned, sizeOf), write),
        rows: owned.map((step) => ({
          cause: step.cause,
          label: labelOf(step),
          size: sizeOf(step),
          figure: signed(sizeOf(step), write),
          text: sentenceOf(step),
          lesson: LESSONS[step.cause],
        })),
      };
    })
    .filter(({ owner, rows }) => owner === "driver" || rows.length > 0);

/** A chart spans at least this share of the fuel, so that a small step looks small. */
const LEAST_SPAN_SHARE = 0.1;
const captionFor = (source) => (source === null ? "Estimated from your speed and the hills." : "");

const isRoadsDoing = ({ cause, owner }) => CAUSE_OWNERS[cause] === "driver" && owner === "road";

const USUALS = {
  journey: {
    trip: "trip",
    meaning: "Usual is the average of your last trips on this journey, by the way that you take most.",
  },
  alike: {
    trip: "similar trip",
    meaning:
      "There is no earlier trip on this journey to go by, so usual is the average of your last trips of a like length, scaled to this trip's distance.",
  },
};

/** Litres as they are written, which is how a reader adds them up. */
const asWritten = (fuelL, { fuel }) => fuel.round(fuelL) / fuel.convert(1);

/** Usual litres take up the rounding, so that the chart's ends differ by the answer's figure. */
const usualLevelOf = ({ quantity, usual, own }, format) =>
  quantity === "fuel" ? asWritten(own, format) - asWritten(own - usual, format) : usual;

/** The chart from the usual figure to this trip's. Its steps are percents, which add up in every unit system. */
export const wordStepsFromUsual = (
  { by, trend, share, estimated, source, tripCount, levels, steps },
  format,
) => {
  const percentsOf = (step) => Math.round(step.share * 100);
  const write = (percents) => format.percent(percents / 100);
  const figureOf = (value) => `${estimated ? "about " : ""}${format[levels.quantity](value)}`;
  return {
    title: trend === "same" ? "Against your usual trip" : "Why this trip differed",
    text: paragraph("The percentages are of fuel, so a plus means more was burnt.", captionFor(source)),
    caveat: USUALS[by].meaning,
    chart: {
      from: {
        label: `Usual, over ${format.count(tripCount, USUALS[by].trip)}`,
        figure: levels ? figureOf(usualLevelOf(levels, format)) : format.percent(1),
      },
      to: {
        label: "This trip",
        figure: levels ? figureOf(levels.own) : format.percent(1 + share),
      },
      leastSpan: 100 * LEAST_SPAN_SHARE,
      groups: groupsOf(steps, {
        sizeOf: percentsOf,
        write,
        sentenceOf: (step) =>
          paragraph(
            differenceInWords(step, format),
            isRoadsDoing(step) && "The road and its traffic did that, and not you.",
          ),
      }),
    },
  };
};

/**
 * The same chart from steady driving: in litres, or in percents of the trip's fuel while litres are held back.
 * Steady driving is what the steps leave, so it takes up their rounding and the causes too small to name.
 */
export const wordStepsFromSteady = ({ source, to, steps }, format) => {
  const [sizeOf, write, rounded] =
    to.fuelL === null
      ? [({ share }) => Math.round(share * 100), (percents) => format.percent(percents / 100), Math.round]
      : [({ fuelL }) => fuelL, format.fuel, (fuelL) => asWritten(fuelL, format)];
  const groups = groupsOf(steps, { sizeOf, write, sentenceOf: (step) => wordCause(step, format).text });
  const steady = rounded(sizeOf(to)) - sum(groups, ({ rows }) => rounded(sum(rows, ({ size }) => size)));
  return {
    title: "What added fuel",
    text: paragraph(to.fuelL === null && "The percentages are of the trip's fuel.", captionFor(source)),
    caveat: STEADY_DRIVING,
    chart: {
      from: { label: "Steady driving", figure: write(Math.max(0, steady)) },
      to: {
        label: to.estimated ? "Whole trip" : "This trip",
        figure: to.estimated && to.fuelL !== null ? `about ${write(to.fuelL)}` : write(sizeOf(to)),
      },
      leastSpan: sizeOf(to) * LEAST_SPAN_SHARE,
      groups,
    },
  };
};
