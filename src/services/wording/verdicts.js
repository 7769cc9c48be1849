// The answer for a trip that has a usual.
import { sort } from "d3-array";
import { CAUSE_OWNERS } from "../analysis/measuring/causeRules.js";
import { amountInWords, capital, fuelAndCost, paragraph, qualifierOf } from "./amounts.js";
import { labelOf } from "./causes.js";
import { differenceInWords, gap, restInWords } from "./differences.js";

// Each pair is for more fuel than usual, then for less.
const sideOf = ({ share }) => (share > 0 ? 0 : 1);

/** What a sentence calls each cause. */
const NAMES = {
  uneven: ["a less even pace", "a smoother pace"],
  speed: ["high speed", "less high speed"],
  waiting: ["long waits", "less waiting"],
  stops: ["more stop-and-go", "less stop-and-go"],
  crawling: ["crawling traffic", "less crawling traffic"],
  hills: ["the hills", "kinder hills"],
  cold: ["a cold engine", "a warmer engine"],
  way: ["another way", "another way"],
  ends: ["a longer recording", "a shorter recording"],
  changedCar: ["the change to the car", "the change to the car"],
  rest: ["something the app cannot see", "something the app cannot see"],
};

const nameOf = (step, { distance }) => {
  const { cause, evidence } = step;
  if (cause === "pace") return labelOf(step).toLowerCase();
  if (cause !== "way" || !evidence) return NAMES[cause][sideOf(step)];
  const km = distance(gap(evidence));
  return [`a way that is ${km} longer`, `a way that is ${km} shorter`][sideOf(step)];
};

/** A percentage is always said to be of fuel, since in mpg it would be taken for the opposite. */
const DIFFERENCES = {
  litres: (size) => [`${size} more than usual on this journey`, `${size} less than usual on this journey`],
  journey: (size) => [
    `${size} more fuel than usual on this journey`,
    `${size} less fuel than usual on this journey`,
  ],
  alike: (size) => [
    `${size} more fuel for the distance than on similar trips`,
    `${size} less fuel for the distance than on similar trips`,
  ],
};

const figureInWords = (finding, format) => {
  const { by, share, fuelL, estimated } = finding;
  const size = fuelL === null ? format.percent(Math.abs(share)) : fuelAndCost(finding, format);
  const differences = DIFFERENCES[fuelL === null ? by : "litres"](estimated ? `An estimated ${size}` : size);
  return differences[sideOf(finding)];
};

const headlineOf = (finding, format) => {
  const { main, reasons } = finding;
  const difference = figureInWords(finding, format);
  // The rest's name is a clause, which would swallow a name that followed it.
  const [first, second] = sort(main, ({ cause }) => cause === "rest").map((step) => nameOf(step, format));
  if (second) return `${difference}, mostly from ${first} and ${second}.`;
  if (first) return `${difference}, mostly from ${first}.`;
  return reasons.length
    ? `${difference}, partly from ${nameOf(reasons[0], format)}.`
    : `${difference}, from several small things.`;
};

const NEAR = {
  journey: "About your usual fuel on this journey",
  alike: "About as much fuel for the distance as on similar trips",
};

/** A difference that is large keeps its figure, and says why it gets no verdict. */
const noVerdictInWords = (finding, format) => {
  const { by, estimated, isNear, extraKm } = finding;
  if (isNear) return estimated ? `${NEAR[by]}, by estimate.` : `${NEAR[by]}.`;
  const difference = figureInWords(finding, format);
  if (extraKm === null) return `${difference}, but within the normal range.`;
  const km = format.distance(Math.abs(extraKm));
  return extraKm > 0
    ? `${difference}, but the recording is ${km} longer.`
    : `${difference}, but the recording is ${km} shorter.`;
};

const earnedInWords = (driver, format) => {
  if (driver.fuelL !== null) {
    const amount = amountInWords(driver, format);
    return [`Your own driving added ${amount}.`, `Your own driving saved ${amount}.`][sideOf(driver)];
  }
  const size = `${qualifierOf(driver)} ${format.percent(Math.abs(driver.share))}`;
  return [`Your own driving took ${size} more fuel.`, `Your own driving took ${size} less fuel.`][
    sideOf(driver)
  ];
};

const UNCHANGED = {
  same: "Your own driving was as usual.",
  ordinary: "Your own driving was about as usual.",
};

/** Blame is given only together with something to do about it, and a cause that was just named is not called usual. */
const ownDrivingInWords = ({ driver, main, offset, hasAdvice }, format) => {
  if (!driver.verdict) return null;
  if (driver.verdict in UNCHANGED) {
    const isNamed = [...main, offset].some((step) => CAUSE_OWNERS[step?.cause] === "driver");
    return isNamed ? null : UNCHANGED[driver.verdict];
  }
  return driver.verdict === "worse" && !hasAdvice
    ? "Your own part came to very little fuel."
    : earnedInWords(driver, format);
};

const subjectOf = (step, format) => capital(nameOf(step, format));

const offsetInWords = (offset, format) => {
  const subject = subjectOf(offset, format);
  return [`${subject} took back some of it.`, `${subject} made up for some of it.`][sideOf(offset)];
};

/** What stood out on a trip that came out as usual. */
const evenedOutInWords = ({ main: [largest], offset, isNear }, format) => {
  if (offset) {
    const [less, more] = sort([largest, offset], ({ share }) => share);
    return isNear && less.owner && more.owner
      ? `${subjectOf(less, format)} made up for ${nameOf(more, format)}.`
      : `${subjectOf(more, format)} added some, and ${nameOf(less, format)} saved some.`;
  }
  const subject = subjectOf(largest, format);
  return [`${subject} added some.`, `${subject} saved some.`][sideOf(largest)];
};

const asUsual = (finding, format) => ({
  title: noVerdictInWords(finding, format),
  sentences: [
    finding.main.length > 0 && evenedOutInWords(finding, format),
    ownDrivingInWords(finding, format),
  ],
  shown: 2,
});

const differed = (finding, format) => ({
  title: headlineOf(finding, format),
  sentences: [finding.offset && offsetInWords(finding.offset, format), ownDrivingInWords(finding, format)],
  shown: 1,
});

/** The headline, and the sentences that fit under it. The others, and the measures behind them, are its `detail`. */
export const wordAgainstUsual = (finding, format) => {
  const { trend, main, reasons, offset } = finding;
  const { title, sentences, shown } = (trend === "same" ? asUsual : differed)(finding, format);
  const told = sentences.filter(Boolean);
  const measures = [...new Set([...reasons, offset])]
    .filter(Boolean)
    .flatMap((step) => [
      differenceInWords(step, format),
      step.cause === "rest" && main.includes(step) && restInWords(step, finding),
    ]);
  return {
    title,
    text: paragraph(...told.slice(0, shown)),
    detail: paragraph(...measures, ...told.slice(shown)),
  };
};
