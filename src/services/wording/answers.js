import { sort } from "d3-array";
import { paragraph } from "./amounts.js";
import { wordCause, wordOwner } from "./causes.js";
import { differenceInWords } from "./differences.js";

/** What a headline calls each cause: on a trip that took more fuel than usual, and on one that took less. */
const REASON_NAMES = {
  uneven: ["a less even pace", "a smoother pace"],
  speed: ["high speed", "less high speed"],
  waiting: ["long waits", "less waiting"],
  stops: ["more stop-and-go", "a clearer run"],
  crawling: ["crawling traffic", "lighter traffic"],
  hills: ["the hills", "kinder hills"],
  cold: ["a cold engine", "a warmer engine"],
  pace: ["the kind of road", "the kind of road"],
  rest: ["something that the driving does not show", "something that the driving does not show"],
};

/** By the number of main reasons: the headline for more fuel than usual, and for less. */
const HEADLINES = [
  (size) => [
    `${size} more fuel than usual, from several things together.`,
    `${size} less fuel than usual, from several things together.`,
  ],
  (size, reason) => [
    `${size} more fuel than usual, mostly from ${reason}.`,
    `${size} less fuel than usual, mostly from ${reason}.`,
  ],
  (size, first, second) => [
    `${size} more fuel than usual, mostly from ${first} and ${second}.`,
    `${size} less fuel than usual, mostly from ${first} and ${second}.`,
  ],
];

/** For measured fuel, and for an estimate. */
const AS_USUAL = {
  plain: ["About your usual fuel.", "About your usual fuel, by estimate."],
  cancelled: [
    "About your usual fuel: the differences evened out.",
    "About your usual fuel, by estimate: the differences evened out.",
  ],
};

/** What can make a car burn more than the driving explains, and less. */
const RESTS = {
  plain: [
    "A headwind, a load or air conditioning can do that.",
    "A tailwind, mild weather or a lighter load can do that.",
  ],
  hybrid: [
    "Charging the battery can do that, as can a headwind or a load.",
    "Drawing on the battery can do that, as can a tailwind or mild weather.",
  ],
};

const restInWords = ({ share }, { isHybrid }) => RESTS[isHybrid ? "hybrid" : "plain"][share > 0 ? 0 : 1];

/** The headline has named the main reasons, so only a measure of one is worth another sentence. */
const reasonInWords = (reason, finding, format) => {
  const { main } = finding;
  if (!main.includes(reason.cause) || reason.evidence) return differenceInWords(reason, format);
  if (reason.cause !== "rest") return null;
  return main.length === 1 ? restInWords(reason, finding) : differenceInWords(reason, format);
};

const offsetInWords = (offset, format) =>
  paragraph(
    differenceInWords(offset, format),
    offset.share < 0 ? "That made up for some of it." : "That took back some of the saving.",
  );

const verdictInWords = ({ trend, share, estimated, main, reasons }, format) => {
  if (trend === "same") return AS_USUAL[reasons.length === 2 ? "cancelled" : "plain"][estimated ? 1 : 0];
  const percent = format.percent(Math.abs(share));
  const way = share > 0 ? 0 : 1;
  // The rest's name is a clause, which would swallow a name that followed it.
  const names = sort(main, (cause) => cause === "rest").map((cause) => REASON_NAMES[cause][way]);
  return HEADLINES[main.length](estimated ? `An estimated ${percent}` : percent, ...names)[way];
};

/** Blame is given only together with something to do about it. */
const ownDriving = ({ driver: { share, isUsual }, hasAdvice }, format) => {
  if (isUsual) return "Your own driving was as usual.";
  if (share === 0) return "In all, your own driving came out as usual.";
  if (share > 0 && !hasAdvice) return "Your own part came to very little fuel.";
  const size = format.percent(Math.abs(share));
  return share > 0 ? `Your own driving added ${size}.` : `Your own driving saved ${size}.`;
};

const LEADING = {
  uneven: "Surging and braking added the most fuel.",
  speed: "High speed added the most fuel.",
  waiting: "Long waits added the most fuel.",
  stops: "Slowing and stopping added the most fuel.",
  crawling: "Crawling traffic added the most fuel.",
  hills: "Hills added the most fuel.",
  cold: "A cold engine added the most fuel.",
  rest: "Something that the driving does not show added the most fuel.",
};

const causeInWords = (cause, format) => cause && wordCause(cause, format).text;

/** The driver's part is left unsaid where it would only repeat the leading cause, seem to outdo it, or lead nowhere. */
const leadingAndOwn = (finding, format) => {
  const { leading, larger, driver, hasAdvice } = finding;
  const isNews =
    leading.owner === "driver" ? driver.causes.length > 1 : driver.share < Math.abs(leading.share);
  return paragraph(
    causeInWords(leading, format),
    leading.cause === "rest" && restInWords(leading, finding),
    causeInWords(larger, format),
    isNews && hasAdvice && wordOwner(driver, format).text,
  );
};

const recordedWayInWords = (share, format) => `Only ${format.percent(share)} of the way was recorded.`;

/** The hero's answer: `title` is its headline. */
export const ANSWERS = {
  againstUsual: (finding, format) => ({
    title: verdictInWords(finding, format),
    text: ownDriving(finding, format),
    detail: paragraph(
      finding.reasons.length === 0 && "No one cause stood out from your other trips.",
      ...finding.reasons.map((reason) => reasonInWords(reason, finding, format)),
      finding.offset && offsetInWords(finding.offset, format),
    ),
  }),
  farMore: ({ leading }, format) => ({
    title: "Several times your usual fuel.",
    text: paragraph(
      "That is too far from your other trips to compare cause by cause.",
      causeInWords(leading, format),
    ),
  }),
  leadingCause: (finding, format) => ({
    title: LEADING[finding.leading.cause],
    text: leadingAndOwn(finding, format),
  }),
  descent: (finding, format) => ({
    title: `The road fell ${format.height(finding.dropM)}, and that did some of the work.`,
    text: leadingAndOwn(finding, format),
  }),
  littleAdded: ({ larger }, format) => ({
    title: "Nothing added much fuel.",
    text: paragraph(
      "The driving was close to the steadiest way of covering this distance.",
      causeInWords(larger, format),
    ),
  }),
  partlyMeasured: ({ knownShare, hasReadings, wholeTripL }, format) => ({
    title: hasReadings
      ? `Fuel was measured for only ${format.percent(knownShare)} of the way.`
      : recordedWayInWords(knownShare, format),
    text: paragraph(
      "So this trip is not compared with your others.",
      wholeTripL !== null && `The whole trip took an estimated ${format.fuel(wholeTripL)}.`,
    ),
  }),
  mostlyMissing: ({ recordedS, durationS, recordedWay }, format) => ({
    title:
      2 * recordedS < durationS
        ? `Only ${format.duration(recordedS)} of this ${format.duration(durationS)} trip was recorded.`
        : recordedWayInWords(recordedWay, format),
    text: "That is too little to say where the fuel went.",
  }),
  hardlyAnyFuel: ({ electricShare }, format) =>
    electricShare > 0
      ? {
          title: "The battery did most of the work.",
          text: `The engine was off for ${format.percent(electricShare)} of the way, so the fuel says little about how you drove.`,
        }
      : { title: "Next to no fuel was burnt.", text: "With so little, there are no causes to name." },
};
