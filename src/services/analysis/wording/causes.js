import { countOf } from "../../../utils/format.js";
import { FAST_KMH } from "../measuring/addedFuel.js";
import { roundKmh } from "../steady/compareSpeeds.js";

const STOP_AND_GO = { stops: 3, perKm: 1 };
const NOT_THE_DRIVER = "That is the route, not your driving.";

// Each cause has a `subject`; a `fact`, for a headline without litres; a `why`, to follow that fact;
// and a `full` account, for when the fact has not been given.

const stops = ({ trip: { stopCount, distanceKm }, cause, format }) => {
  if (!stopCount) {
    const why = `Every slowdown loses speed that takes fuel to regain. ${NOT_THE_DRIVER}`;
    return { subject: "Slowing down for the road", fact: "there were no stops on the way", why, full: why };
  }
  const isDense = stopCount >= Math.max(STOP_AND_GO.stops, STOP_AND_GO.perKm * distanceKm);
  const standing = cause.seconds ? `, with ${format.duration(cause.seconds)} standing still` : "";
  const fact = `${countOf(stopCount, "stop")}${standing}`;
  const why = `After every stop, the car's whole weight has to be set moving again. ${NOT_THE_DRIVER}`;
  return {
    subject: isDense ? "Stop-and-go traffic" : "Slowing and stopping for traffic",
    fact,
    why,
    full: `You had ${fact}. ${why}`,
  };
};

const uneven = ({ trip, report: { harshBrakingCount, added }, cause, format }) => {
  const lost =
    trip.fuelType === "hybrid"
      ? "The battery wins back only about half of the speed that you brake away"
      : "Fuel buys speed, and the brakes turn that speed into heat";
  const hard = ["once", "twice"][harshBrakingCount - 1] ?? `${harshBrakingCount} times`;
  const why = `${lost}.${harshBrakingCount ? ` You braked hard ${hard}.` : ""}`;
  return {
    subject: "Speeding up only to slow down again",
    fact: `an even pace would have used an estimated ${format.percent(cause.fuelL / added.totalL)} less fuel`,
    why,
    full: why,
  };
};

const speed = ({ cause, format }) => {
  const fact = `you were that fast for ${format.duration(cause.seconds)}`;
  const why =
    "At that pace most of the engine's work is pushing air aside, which gets steeply harder with speed.";
  const full = `You were that fast for ${format.duration(cause.seconds)}. ${why}`;
  return { subject: `Driving above ${format.speed(roundKmh(FAST_KMH, format))}`, fact, why, full };
};

const waiting = ({ cause, knowsEngine, format }) => {
  const fact = `${format.duration(cause.seconds)}, not counting ordinary stops`;
  const why = knowsEngine
    ? "An idling engine burns fuel and takes you nowhere."
    : "This assumes that the engine was running, which the phone cannot tell.";
  return {
    subject: knowsEngine ? "Waiting with the engine running" : "Standing in long waits",
    fact,
    why,
    full: `You waited for ${fact}. ${why}`,
  };
};

const hills = ({ trip, format }) => {
  const rose = `road rose ${format.height(trip.climbM)} in all`;
  const why = "Lifting the car takes fuel, and this is the part that the downhills did not give back.";
  return { subject: "Climbing", fact: `the ${rose}`, why, full: `The ${rose}. ${why}` };
};

/** Only measured fuel has this cause, so it never needs a headline without litres. */
const cold = ({ trip: { warmupS }, format }) => ({
  subject: "Warming up the cold engine",
  full: `An engine burns more until it is warm, and ${
    warmupS === null ? "this trip ended before it was" : `that took ${format.duration(warmupS)}`
  }.`,
});

const WORDS = { stops, uneven, speed, waiting, hills, cold };

const amountOf = ({ fuelL }, { report: { added }, isEstimate, litres, theFuel, format }) => {
  const share = `${format.percent(fuelL / added.totalL)} of ${theFuel}`;
  return isEstimate ? `${litres(fuelL)}, or ${share}` : `${share}, ${litres(fuelL)}`;
};

/** The headline for the largest cause, and the sentence that explains it. Modelled litres stay out of a headline. */
export const describeLeadingCause = (cause, context) => {
  const { subject, fact, why, full } = WORDS[cause.kind]({ ...context, cause });
  if (!context.report.added.modelled)
    return { headline: `${subject} cost ${amountOf(cause, context)}.`, sentence: full };
  const amount = cause.kind === "uneven" ? context.litres(cause.fuelL) : amountOf(cause, context);
  return { headline: `${subject} mattered most: ${fact}.`, sentence: `That cost ${amount}. ${why}` };
};

export const describeCause = (cause, context) => {
  const { subject, full } = WORDS[cause.kind]({ ...context, cause });
  return `${subject} cost ${amountOf(cause, context)}. ${full}`;
};
