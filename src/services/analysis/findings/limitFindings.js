import { awaitsAnswer, isIncomplete, shareOfWay } from "../standing.js";
import { wholePercent } from "./amounts.js";
import { drivenTimeOf } from "./tripFacts.js";

/** A shorter gap, unless it cuts off one of the trip's ends, does not change how the figures should be read. */
const NOTABLE_GAP_S = 30;
const NOTABLE_GAP_KM = 0.1;

/**
 * A `question` waits for the driver. A `warning` is about this trip. A `caption` says what its litres rest on, or why
 * none were measured. A `footnote` adds to what the figures' own labels say, and only it is behind a tap.
 */
const limit = (kind, weight, figures) => ({ kind, topic: "limit", weight, ...figures });

const ending = ({ trip }) => trip.endedBy === "interrupted" && limit("cutShort", "warning");

const gaps = (stored) => {
  const { gapS } = drivenTimeOf(stored);
  const { km, atStart, atEnd } = stored.report.gaps;
  return (
    (gapS >= NOTABLE_GAP_S || atStart || atEnd) &&
    limit("gaps", "warning", { gapS, km: km < NOTABLE_GAP_KM ? null : km, atStart, atEnd })
  );
};

const interrupted = ({ report: { gaps } }) =>
  gaps.uncountedKm > 0 && limit("interrupted", "warning", { km: gaps.uncountedKm });

const carried = ({ report }) => report.carried && limit("carried", "warning", report.carried);

/** Fuel that is missing only where nothing at all was recorded is no fault of the adapter or the car. */
const coverage = (stored) => {
  const { mixed } = stored.trip;
  const { fuel, shares } = stored.explanation;
  const isShort = fuel.knownShare < 1;
  if (fuel.source === null || (isShort && gaps(stored) && fuel.knownShare >= shareOfWay(shares.recordedWay)))
    return null;
  return (
    (mixed || (isShort && isIncomplete(stored.explanation))) &&
    limit("coverage", "warning", { mixed, measuredShare: fuel.knownShare })
  );
};

const rejected = ({ report: { fuel } }) =>
  fuel.rejected.length > 0 && limit("rejected", "warning", { ...fuel.rejected[0], usedInstead: fuel.source });

const diesel = ({ report: { fuel } }) => fuel.looksDiesel && limit("looksDiesel", "warning");

const estimate = ({ report: { fuel }, explanation }) => {
  if (!fuel.missing) return null;
  const { showsLitres, rangeL } = explanation.fuel;
  const weights = { adapterLost: "warning", phone: "footnote" };
  return limit("noFuel", weights[fuel.missing] ?? "caption", {
    why: fuel.missing,
    rangeL: showsLitres ? rangeL : null,
  });
};

const pressure = ({ explanation: { fuel } }) =>
  fuel.source === "pressure" && limit("fromPressure", "footnote");

const otherApp = ({ explanation: { fuel } }) =>
  fuel.source === "otherApp" && limit("fromOtherApp", "caption");

const blend = ({ report: { fuel } }) =>
  fuel.ethanolPct > 0 && limit("blend", "footnote", { share: fuel.ethanolPct / 100 });

const sensorInDoubt = ({ car }) =>
  awaitsAnswer(car?.largeCorrection) && limit("sensorInDoubt", "question", car.largeCorrection);

const fromAverage = ({ car, explanation: { fuel } }) => {
  const { averageLPer100, tripCount, tankCount } = car?.known ?? {};
  const restsOnIt = averageLPer100 && !tripCount && !tankCount && fuel.source === null;
  return restsOnIt && limit("fromAverage", "caption", { averageLPer100 });
};

const correction = ({ car, explanation: { fuel } }) =>
  fuel.correction !== null &&
  limit("corrected", "caption", {
    by: car?.largeCorrection?.by ?? "pump",
    share: wholePercent(fuel.correction - 1),
    estimated: fuel.isEstimate,
  });

const settling = ({ car }) => car?.awaitsTrips && limit("settling", "caption");

/** How far to trust the figures. */
export const limitFindings = (stored) =>
  [
    sensorInDoubt,
    ending,
    gaps,
    interrupted,
    carried,
    coverage,
    rejected,
    diesel,
    estimate,
    pressure,
    otherApp,
    blend,
    fromAverage,
    correction,
    settling,
  ]
    .map((find) => find(stored))
    .filter(Boolean);
