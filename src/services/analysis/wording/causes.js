import { countOf } from "../../../utils/format.js";
import { FAST_KMH } from "../measuring/addedFuel.js";

const stopsWords = ({ trip, standingS, format }) => {
  if (!trip.stopCount)
    return {
      subject: "Slowing for bends, junctions and traffic",
      fact: "there were no full stops, but the road kept making you slow down",
      why: "Each slowdown throws away speed that fuel had paid for. That is the route, not your driving.",
    };
  const stops = countOf(trip.stopCount, "stop");
  const standing = `${format.duration(standingS)} standing still`;
  return {
    subject: trip.stopCount < 3 ? "Slowing and stopping for traffic" : "Stop-and-go traffic",
    fact: `${stops}, and ${standing}`,
    detail: `With ${stops} and ${standing}, the car kept losing speed that fuel had paid for. That is the route, not your driving.`,
    why: `${trip.stopCount === 1 ? "After the one stop" : `After each of the ${stops}`}, the whole weight of the car had to be got moving again. That is the route, not your driving.`,
  };
};

const unevenWords = ({ trip, report, share, format }) => {
  const { harshBrakingCount: hard } = report;
  const lost =
    trip.fuelType === "hybrid"
      ? "The battery wins back only about half of the speed that you brake away"
      : "Braking turns speed that fuel has paid for into heat";
  return {
    subject: "Speeding up only to slow down again",
    fact: `an even pace would have taken an estimated ${format.percent(share)} less fuel`,
    why: `${lost}${hard ? `, and you braked hard ${hard === 1 ? "once" : `${hard} times`}` : ""}.`,
  };
};

const speedWords = ({ cause, format }) => ({
  subject: `Driving above ${format.speed(FAST_KMH)}`,
  fact: `you spent ${format.duration(cause.seconds)} there`,
  why: `Pushing the air aside gets steeply harder with speed${cause.said ? "" : `, and you spent ${format.duration(cause.seconds)} that fast`}.`,
});

const waitingWords = ({ cause, knowsEngine, format }) => {
  const time = format.duration(cause.seconds);
  return knowsEngine
    ? {
        subject: "Waiting with the engine running",
        fact: `${time} of it, not counting ordinary stops`,
        why: `${cause.said ? "An idling engine" : `For ${time}, not counting ordinary stops, it`} burnt fuel and took you nowhere.`,
      }
    : {
        subject: "Standing in long waits",
        fact: `${time} more than any red light lasts`,
        why: "That assumes the engine was running, which the phone cannot tell.",
      };
};

const hillsWords = ({ trip, cause, format }) => ({
  subject: "Climbing",
  fact: `the road rose ${format.height(trip.climbM)} in all`,
  why: `${cause.said ? "Lifting the car takes fuel" : `The road rose ${format.height(trip.climbM)} in all`}, and the way down gave back only part of it.`,
});

const coldWords = ({ trip, format }) => ({
  subject: "Warming up the cold engine",
  why: `An engine burns more until it is warm, and ${
    trip.warmupS === null ? "this trip ended before it was" : `that took ${format.duration(trip.warmupS)}`
  }.`,
});

const WORDS = {
  stops: stopsWords,
  uneven: unevenWords,
  speed: speedWords,
  waiting: waitingWords,
  hills: hillsWords,
  cold: coldWords,
};

const wordsFor = (cause, context) =>
  WORDS[cause.kind]({ ...context, cause, share: cause.fuelL / context.report.added.totalL });

const amountOf = (cause, { report: { added }, litres, theFuel, format }) =>
  `${litres(cause.fuelL)}, ${format.percent(cause.fuelL / added.totalL)} of ${theFuel}`;

/** The headline for the largest cause, and the sentence that explains it. Modelled litres stay out of a headline. */
export const describeLeadingCause = (cause, context) => {
  const { modelled } = context.report.added;
  const { subject, fact, why, detail } = wordsFor({ ...cause, said: modelled }, context);
  return modelled
    ? {
        headline: `${subject} mattered most: ${fact}.`,
        sentence: `That cost ${cause.kind === "uneven" ? context.litres(cause.fuelL) : amountOf(cause, context)}. ${why}`,
      }
    : { headline: `${subject} cost ${amountOf(cause, context)}.`, sentence: detail ?? why };
};

export const describeCause = (cause, context) => {
  const { subject, why } = wordsFor(cause, context);
  return `${subject} cost ${amountOf(cause, context)}. ${why}`;
};
