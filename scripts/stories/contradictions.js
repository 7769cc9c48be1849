// Reads a Trip Report as its driver would, from its words, and names each place where it disagrees with itself.
import { max, sum } from "d3-array";
import { PART_LABELS } from "../../src/constants/phases.js";
import { FAST_KMH } from "../../src/services/analysis/measuring/causeRules.js";
import { fuelInBrief } from "../../src/services/wording/figures.js";
import { storyOf } from "../../src/services/wording/storyOf.js";
import { FORMATS } from "../../src/utils/format.js";
import { AI_RULES, readAiReport } from "./aiContradictions.js";
import { allOf, amountIn, numberIn, rowsOf, said } from "./reading.js";
import { USUAL_RULES } from "./usualContradictions.js";
import { VERDICT_RULES } from "./verdictContradictions.js";

const FIGURE =
  /[€$£-]?\d[\d,.]*\+?(?: (?:L\/100 km|km\/L|mpg|km\/h|mph|L\/h|gal\/h|km|mi|L|gal|m|ft|°[CF])\b)?/g;
const DRIVER_TOPICS = ["cause", "owner", "change", "stretch", "nextStep"];
const LONG_DESCENT_M = 200;

/** The way is held against its own bar, in `usualContradictions.js`. */
const isOfDriving = ({ change }) => change !== "usualWay";

/** Each rule gives the texts that break it. */
const RULES = {
  "a figure is broken": ({ story }) =>
    [...allOf(story).map(said), ...rowsOf(story).map(({ figure, text }) => `${figure} ${text}`)].filter(
      (text) => /NaN|undefined|null|false|Infinity|∞|–|\d{4}%/.test(text),
    ),

  "something is said to cost or save nothing": ({ story }) =>
    [
      ...allOf(story, ["answer", ...DRIVER_TOPICS]).map(said),
      ...rowsOf(story).map(({ figure }) => figure),
    ].filter((text) => /(?<![\d.,])0(\.0+)? ?(L\b|gal|%|s\b)|€0(\.00)?(?![\d.])/.test(text)),

  "a cause has the name of a phase": ({ story }) =>
    [...rowsOf(story).map(({ label }) => label), ...story.cause.map(({ title }) => title)].filter((label) =>
      Object.values(PART_LABELS).includes(label),
    ),

  "a saving or a stretch exceeds its cause, or has none": ({ story }) =>
    [...story.change.filter(isOfDriving), ...story.stretch]
      .filter(({ cause, text }) => {
        const whole = story.cause.find((each) => each.cause === cause);
        return !whole || !(amountIn(text) <= amountIn(whole.text));
      })
      .map(said),

  "advice follows word that the driving added nothing": ({ story }) =>
    story.owner[0]?.causes.length === 0 ? story.change.filter(isOfDriving).map(said) : [],

  "the next step is not the first of the ranked changes": ({ story }) =>
    story.nextStep
      .filter(({ text }) => story.change.length && !text.includes(story.change[0].text))
      .map(said),

  "a slower speed is no slower": ({ story, format }) =>
    story.change
      .filter(
        ({ change, fromKmh, toKmh }) => change === "slower" && format.speed(fromKmh) === format.speed(toKmh),
      )
      .map(said),

  "a count or a wait is not the tile's": ({ story, stored: { trip } }) =>
    story.cause
      .filter(
        ({ cause, measure }) =>
          (cause === "stops" && measure.count !== trip.stopCount) ||
          (cause === "waiting" && measure.seconds > trip.idleS),
      )
      .map(said),

  "a long descent passes for an ordinary trip": ({ story }) =>
    story.hills[0].endM < -LONG_DESCENT_M && /^(Nothing added|Hills added)/.test(story.answer[0].title)
      ? [said(story.answer[0])]
      : [],

  "too little to say is followed by a cause or a verdict": ({ story }) =>
    /too little to say|no causes to name/.test(story.answer[0].text)
      ? allOf(story, ["steps", ...DRIVER_TOPICS]).map(said)
      : [],

  "a peak is not the chart's, or not the trip's": ({ story, stored: { trip }, format }) => {
    const [{ text, timeline, peak }] = story.timeline;
    const quoted = [max(timeline.speedKmh), trip.maxSpeedKmh].map(format.speed);
    if (peak) quoted.push(format.fuelRate(max(timeline.fuelRateLh)));
    return quoted.filter((figure) => !text.includes(figure)).map((figure) => `${figure} against "${text}"`);
  },

  "a speed is quoted that was never reached": ({ story, stored: { trip }, format }) =>
    [...story.stretch, ...story.change]
      .filter(
        ({ topKmh, fromKmh }) =>
          format.speed.round(topKmh ?? fromKmh ?? 0) > format.speed.round(trip.maxSpeedKmh),
      )
      .map(said),

  "the steady curve prices a speed that was never reached": ({ stored: { trip, report } }) =>
    report.steady.bins
      .filter(({ kmh, electric }) => !electric && kmh > trip.maxSpeedKmh)
      .map(({ kmh }) => `${kmh} against ${trip.maxSpeedKmh} km/h`),

  "a limit is not the one that was measured": ({ story, format }) =>
    [...allOf(story).map(said), ...rowsOf(story).map(({ text }) => text)].filter((text) =>
      text.replaceAll(`above ${format.speed(FAST_KMH)}`, "").match(/above \d+ (km\/h|mph)/),
    ),

  "the steps do not add up to the answer": ({ story }) => {
    if (story.steps[0]?.kind !== "stepsFromUsual") return [];
    const [, size, way] = story.answer[0].title.match(/(\d+)% (more|less) fuel/) ?? [];
    const total = sum(rowsOf(story), ({ figure }) => numberIn(figure));
    return size && total !== (way === "more" ? 1 : -1) * size
      ? [`${total}% against "${story.answer[0].title}"`]
      : [];
  },

  "the steps do not lead from steady driving to the trip": ({ story: { steps } }) => {
    if (steps[0]?.kind !== "stepsFromSteady") return [];
    const { from, groups, to } = steps[0].chart;
    const figures = [from.figure, ...groups.map(({ figure, rows }) => figure || rows[0].figure)];
    const lastDigit = 10 ** -(from.figure.match(/\.(\d+)/)?.[1].length ?? 0);
    return Math.abs(sum(figures, numberIn) - numberIn(to.figure)) > 0.51 * lastDigit
      ? [`${figures.join(" ")} against ${to.figure}`]
      : [];
  },

  "the donut's total is not the tile's": ({
    story: {
      phases: [phases],
      total: [total],
    },
  }) =>
    phases.basis === "fuel" && Math.abs(phases.total - total.fuelL) > 1e-4
      ? [`${phases.total} against ${total.fuelL}`]
      : [],

  "a cost stands beside other litres than its own, or is not the whole trip's": ({
    story,
    stored,
    format,
  }) => {
    const [total] = story.total;
    if (total.cost === null) return [];
    const costL = total.cost / stored.explanation.fuel.pricePerL;
    const beside = [fuelInBrief(total, format).figure, total.text.match(/[\d.]+ (L|gal)(?=\.)/g).pop()];
    const isWhole = total.measuredShare === null || total.measuredShare === 1 || costL > total.fuelL;
    return beside.filter((litres) => !isWhole || numberIn(litres) !== format.fuel.round(costL));
  },

  "a part of the trip passes for the whole": ({ story: { total, phases } }) =>
    phases[0].basis === "fuel" && phases[0].isWhole && total[0].measuredShare < 1 ? [said(total[0])] : [],

  "estimated litres are shown for a car that is not known": ({ story, stored: { explanation } }) =>
    explanation.fuel.showsLitres
      ? []
      : allOf(story, ["answer", ...DRIVER_TOPICS])
          .map(said)
          .filter((text) => /\d (L|gal)\b|€/.test(text)),
};

const claimsOf = (story) => allOf(story).map((finding) => said(finding).replace(FIGURE, "#"));

/** Every contradiction in a loaded report or with its AI Report, in any unit system, as a line of text. */
export const contradictionsIn = (stored, tell = storyOf) => {
  const metricClaims = claimsOf(tell(stored, FORMATS.metric));
  return Object.values(FORMATS).flatMap((format) => {
    const story = tell(stored, format);
    const ai = readAiReport(stored, format);
    const broken = Object.entries({ ...RULES, ...VERDICT_RULES, ...USUAL_RULES, ...AI_RULES }).flatMap(
      ([rule, find]) => find({ story, ai, stored, format }).map((text) => `${rule}: ${text}`),
    );
    const changed = claimsOf(story)
      .filter((claim, index) => claim !== metricClaims[index])
      .map((claim) => `the units change a claim: ${claim}`);
    return [...broken, ...changed].map((line) => `${format.units}: ${line}`);
  });
};
