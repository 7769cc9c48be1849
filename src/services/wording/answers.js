import { paragraph } from "./amounts.js";
import { wordCause, wordOwner } from "./causes.js";
import { differenceInWords } from "./differences.js";

/** By the main reason: the headline for more fuel than usual, and for less. */
const MOSTLY = {
  uneven: (size) => [
    `${size} more fuel than usual, mostly from surging and braking.`,
    `${size} less fuel than usual, mostly from a smoother pace.`,
  ],
  speed: (size) => [
    `${size} more fuel than usual, mostly from high speed.`,
    `${size} less fuel than usual, mostly from less high speed.`,
  ],
  waiting: (size) => [
    `${size} more fuel than usual, mostly from long waits.`,
    `${size} less fuel than usual, mostly from less waiting.`,
  ],
  stops: (size) => [
    `${size} more fuel than usual, mostly from slowing and stopping.`,
    `${size} less fuel than usual, mostly from a clearer run.`,
  ],
  crawling: (size) => [
    `${size} more fuel than usual, mostly from crawling traffic.`,
    `${size} less fuel than usual, mostly from lighter traffic.`,
  ],
  hills: (size) => [
    `${size} more fuel than usual, mostly from the hills.`,
    `${size} less fuel than usual, mostly from kinder hills.`,
  ],
  cold: (size) => [
    `${size} more fuel than usual, mostly from a cold engine.`,
    `${size} less fuel than usual, mostly from a warmer engine.`,
  ],
  pace: (size) => [
    `${size} more fuel than usual, mostly from the kind of road.`,
    `${size} less fuel than usual, mostly from the kind of road.`,
  ],
  road: (size) => [
    `${size} more fuel than usual, mostly from the road and the conditions.`,
    `${size} less fuel than usual, mostly from the road and the conditions.`,
  ],
  driver: (size) => [
    `${size} more fuel than usual, mostly from your own driving.`,
    `${size} less fuel than usual, mostly from your own driving.`,
  ],
  rest: (size) => [
    `${size} more fuel than usual, mostly for reasons that the driving does not show.`,
    `${size} less fuel than usual, mostly for reasons that the driving does not show.`,
  ],
};

const several = (size) => [
  `${size} more fuel than usual, from several things together.`,
  `${size} less fuel than usual, from several things together.`,
];

/** For measured fuel, and for an estimate. */
const AS_USUAL = {
  plain: ["About your usual fuel.", "About your usual fuel, by estimate."],
  cancelled: [
    "About your usual fuel: the differences evened out.",
    "About your usual fuel, by estimate: the differences evened out.",
  ],
};

/** The headline has named the main reason, so only a measure of it is worth another sentence. */
const reasonInWords = (reason, { main, trend, share }, format) => {
  if (trend !== "same" && reason.share * share < 0)
    return paragraph(
      differenceInWords(reason, format),
      share > 0 ? "That made up for some of it." : "That took back some of the saving.",
    );
  if (reason.cause !== main || reason.evidence) return differenceInWords(reason, format);
  return main === "rest" && "Wind, load or air conditioning can do that.";
};

const verdictInWords = ({ trend, share, estimated, main, reasons }, format) => {
  if (trend === "same") return AS_USUAL[reasons.length === 2 ? "cancelled" : "plain"][estimated ? 1 : 0];
  const percent = format.percent(Math.abs(share));
  return (MOSTLY[main] ?? several)(estimated ? `An estimated ${percent}` : percent)[share > 0 ? 0 : 1];
};

const ownDriving = ({ driver: { share, isUsual } }, format) => {
  if (isUsual) return "Your own driving was as usual.";
  if (share === 0) return "In all, your own driving came out as usual.";
  const size = format.percent(Math.abs(share));
  return share > 0 ? `In all, your own driving added ${size}.` : `In all, your own driving saved ${size}.`;
};

const LEADING = {
  uneven: "Surging and braking added the most fuel.",
  speed: "High speed added the most fuel.",
  waiting: "Long waits added the most fuel.",
  stops: "Slowing and stopping added the most fuel.",
  crawling: "Crawling traffic added the most fuel.",
  hills: "Hills added the most fuel.",
  cold: "A cold engine added the most fuel.",
};

const causeInWords = (cause, format) => cause && wordCause(cause, format).text;

/** The driver's part is left unsaid where it would only repeat the leading cause, or seem to outdo it. */
const leadingAndOwn = ({ leading, driver }, format) => {
  const isNews =
    leading.owner === "driver" ? driver.causes.length > 1 : driver.share < Math.abs(leading.share);
  return paragraph(causeInWords(leading, format), isNews && wordOwner(driver, format).text);
};

/** The hero's answer: `title` is its headline. */
export const ANSWERS = {
  againstUsual: (finding, format) => ({
    title: verdictInWords(finding, format),
    text: paragraph(
      finding.reasons.length === 0 && "No one cause stood out from your other trips.",
      ...finding.reasons.map((reason) => reasonInWords(reason, finding, format)),
      ownDriving(finding, format),
    ),
  }),
  farMore: ({ leading }, format) => ({
    title: "Several times your usual fuel.",
    text: paragraph(
      "The trips before it used too little to compare cause by cause.",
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
  littleAdded: () => ({
    title: "Nothing added much fuel.",
    text: "The driving was close to the steadiest way of covering this distance.",
  }),
  partlyMeasured: ({ measuredShare, wholeTripL }, format) => ({
    title: `Fuel was measured for only ${format.percent(measuredShare)} of the way.`,
    text: paragraph(
      "So this trip is not compared with your others.",
      wholeTripL !== null && `The whole trip took an estimated ${format.fuel(wholeTripL)}.`,
    ),
  }),
  mostlyMissing: ({ recordedS, durationS }, format) => ({
    title: `Only ${format.duration(recordedS)} of this ${format.duration(durationS)} trip was recorded.`,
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
