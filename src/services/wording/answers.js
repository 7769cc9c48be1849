import { amountInWords, paragraph } from "./amounts.js";
import { wordCause, wordOwner } from "./causes.js";
import { restInWords } from "./differences.js";
import { wordAgainstUsual } from "./verdicts.js";

const LEADING = {
  uneven: "Surging and braking added the most fuel.",
  speed: "High speed added the most fuel.",
  waiting: "Long waits added the most fuel.",
  stops: "Slowing and stopping added the most fuel.",
  crawling: "Crawling traffic added the most fuel.",
  hills: "Hills added the most fuel.",
  cold: "A cold engine added the most fuel.",
  rest: "Something the app cannot see added the most fuel.",
};

const causeInWords = (cause, format) => cause && wordCause(cause, format).text;

/** The driver's part is left unsaid where it would only repeat the leading cause, seem to outdo it, or lead nowhere. */
const leadingInDetail = (finding, format) => {
  const { leading, driver, hasAdvice } = finding;
  const isNews =
    leading.owner === "driver" ? driver.causes.length > 1 : driver.share < Math.abs(leading.share);
  return paragraph(
    causeInWords(leading, format),
    leading.cause === "rest" && restInWords(leading, finding),
    isNews && hasAdvice && wordOwner(driver, format).text,
  );
};

/** With no usual: the `news`, unless a bar outweighs what the headline names, and why nothing is compared. */
const overSteady = ({ larger, isComparable }, news, format) =>
  paragraph(
    (larger?.share > 0 ? LEADING[larger.cause] : causeInWords(larger, format)) || news,
    isComparable
      ? "No earlier trip is enough like this one to compare."
      : "This trip is too short to compare.",
  );

const recordedWayInWords = (share, format) => `Only ${format.percent(share)} of the way was recorded.`;

/** The hero's answer: `title` is its headline. */
export const ANSWERS = {
  againstUsual: wordAgainstUsual,
  farMore: ({ by, leading }, format) => ({
    title:
      by === "journey"
        ? "Several times your usual fuel on this journey."
        : "Several times the fuel of similar trips, for the distance.",
    text: causeInWords(leading, format) ?? "",
    detail: "That is too far from your other trips to compare cause by cause.",
  }),
  leadingCause: (finding, format) => ({
    title: LEADING[finding.leading.cause],
    text: overSteady(
      finding,
      `That was ${amountInWords(finding.leading, format)}, on top of steady driving.`,
      format,
    ),
    detail: leadingInDetail(finding, format),
  }),
  descent: (finding, format) => ({
    title: `The road fell ${format.height(finding.dropM)}, which did some of the work.`,
    text: overSteady(finding, causeInWords(finding.leading, format), format),
    detail: finding.larger
      ? paragraph(...[finding.larger, finding.leading].map((bar) => causeInWords(bar, format)))
      : "",
  }),
  spentDescent: (finding, format) => ({
    title: `The road fell ${format.height(finding.dropM)}, but that saved no fuel.`,
    text: overSteady(finding, causeInWords(finding.leading, format) ?? "Nothing added much, either.", format),
  }),
  littleAdded: (finding, format) => ({
    title: "Nothing added much fuel.",
    text: overSteady(finding, "This was close to steady driving.", format),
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
