import { FAST_KMH } from "../analysis/measuring/causeRules.js";
import { amountInWords } from "./amounts.js";

/** Causes are fuel added, and phases are where all of it was burnt, so no label here is also a phase's. */
export const CAUSE_LABELS = {
  uneven: "Surging and braking",
  speed: "High speed",
  waiting: "Long waits",
  stops: "Slowing and stopping",
  crawling: "Crawling traffic",
  hills: "Hills",
  cold: "Cold engine",
  pace: "Road speed",
  way: "Another way",
  ends: "Distance recorded",
  changedCar: "Change to the car",
  rest: "Not explained",
};

/** A step from the usual says which way the roads' speed went, where that is known. */
export const labelOf = ({ cause, evidence }) => {
  if (cause !== "pace" || !evidence) return CAUSE_LABELS[cause];
  return evidence.value > evidence.usual ? "Faster roads" : "Slower roads";
};

export const OWNER_LABELS = { driver: "Your driving", road: "Road and conditions" };

/** The physics, which a report keeps behind a tap. */
export const LESSONS = {
  uneven:
    "Fuel buys speed, and the brakes turn that speed into heat. A longer gap lets the car roll instead. A hybrid wins back only some of it.",
  speed:
    "On a fast road most of the engine's work is pushing air aside, which gets steeply harder with speed.",
  waiting: "An idling engine burns fuel and takes you nowhere. Ordinary red lights do not count as waits.",
  stops:
    "After every stop, the car's whole weight has to be set moving again. A stop from speed costs far more than one in a queue.",
  crawling:
    "An engine burns fuel just to keep turning, and in slow traffic it turns far longer for the same distance.",
  hills: "Lifting the car takes fuel. A descent gives it back, unless the brakes have to hold the car.",
  cold: "Cold oil is thick and a cold engine runs rich, so the first minutes cost more. Short trips suffer most.",
  pace: "A car goes furthest on its fuel at a moderate, steady speed. Town streets and fast roads both take more.",
  way: "This is what the other way's length, hills and roads came to. Its traffic on the day, and how you drove it, are counted apart.",
  ends: "You took your usual way, but the recording began or ended at another point of it. That changes the litres, and says nothing about the driving.",
  changedCar:
    "Your usual trips are from before a change that you marked. This is what the driving does not explain, so the day's wind and load are in it too.",
  rest: "No sensor shows wind, rain, load, tyre pressure or air conditioning, or what a hybrid's battery carries from one trip to the next. What the driving does not explain is left here, and never pushed into a cause.",
};

const ADDED = {
  uneven: ({ amount }) => `Speeding up only to slow down again added ${amount}.`,
  speed: ({ amount, measure }, format) =>
    `Driving above ${format.speed(FAST_KMH)} for ${format.duration(measure.seconds)} added ${amount}.`,
  waiting: ({ amount, measure, knowsEngine }, format) =>
    knowsEngine
      ? `Long waits with the engine running added ${amount}, in ${format.duration(measure.seconds)}.`
      : `Long waits added ${amount}, if the engine ran for those ${format.duration(measure.seconds)}.`,
  stops: ({ amount, measure }, format) =>
    measure.count
      ? `Slowing for the road, with ${format.count(measure.count, "stop")}, added ${amount}.`
      : `Slowing down for the road added ${amount}.`,
  crawling: ({ amount, measure }, format) =>
    `Crawling in slow traffic for ${format.duration(measure.seconds)} added ${amount}.`,
  hills: ({ amount, share, fuelL }) => {
    if (share > 0) return `Hills added ${amount}, beyond what the descents gave back.`;
    // A saving can be larger than the fuel that was left, so it is never quoted as a share of it.
    return fuelL === null ? "On balance, the slopes saved fuel." : `On balance, the slopes saved ${amount}.`;
  },
  cold: ({ amount, measure }) =>
    measure.startC === null
      ? `Warming up probably added ${amount}, though the engine's first temperature was not read.`
      : `Warming up the engine added ${amount}.`,
  rest: ({ amount, share }) =>
    share > 0
      ? `The car burnt ${amount} more than the driving explains.`
      : `The car burnt ${amount} less than the driving explains.`,
};

export const wordCause = (finding, format) => ({
  title: CAUSE_LABELS[finding.cause],
  text: ADDED[finding.cause]({ ...finding, amount: amountInWords(finding, format) }, format),
});

const OWNED = {
  driver: {
    some: (amount) => `Your own driving added ${amount}, on top of steady driving.`,
    none: "Your own driving added next to nothing.",
  },
  road: {
    some: (amount) => `The road and the conditions added ${amount}.`,
    none: "The road and the conditions added next to nothing.",
  },
};

export const wordOwner = (finding, format) => {
  const { some, none } = OWNED[finding.owner];
  return {
    title: OWNER_LABELS[finding.owner],
    text: finding.causes.length ? some(amountInWords(finding, format)) : none,
  };
};
