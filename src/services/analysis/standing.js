// The one place that decides what a trip's figures are worth. Everything else reads the answer.
import { litresOf } from "../car/estimate.js";
import { ESTIMATE } from "../car/tanks.js";
import { FUEL_SOURCES } from "./fuelRate.js";

export const SHORTEST_CONSUMPTION_KM = 1;
/** With more of the way unknown, what happened there could outweigh an ordinary difference between two trips. */
const WHOLE_SHARE = 0.9;
const LEAST_RECORDED_SHARE = 0.5;
const MOSTLY_ELECTRIC_SHARE = 0.8;
const LEAST_TRIP_L = 0.005;
/** These sources work the fuel out from something else, and read no flow of it or of air. */
const ESTIMATING_SOURCES = FUEL_SOURCES.filter(({ isEstimate }) => isEstimate).map(({ name }) => name);

/** In whole percents and never 0, so that the share which decides is the one that is shown. */
export const shareOfWay = (share) => Math.max(0.01, Math.round(100 * share) / 100);

/** A car known only by its class is too far off for litres, though good at differences. */
export const showsEstimates = (car) => car.known.level !== "class";

/** The driver has yet to say whether a car's `largeCorrection` is right, so all its litres are in doubt. */
export const awaitsAnswer = (large) => Boolean(large) && !large.isAgreed && !large.isRefused;

/**
 * total = correction × measured litres + the model's litres for the rest of the way.
 * Consumption is that of the measured seconds where there are any.
 */
const fuelOf = ({ km, measured, unmeasured, shares }, car) => {
  const source = measured?.source ?? null;
  const correction = car.corrections[source ?? ESTIMATE] ?? null;
  const knownShare = shareOfWay(measured ? measured.km / km : shares.recordedWay);
  const measuredL = measured && measured.fuelL * (correction ?? 1);
  const modelledL = unmeasured && !(measured && knownShare === 1) ? litresOf(car, unmeasured) : 0;
  const totalL = (measuredL ?? 0) + modelledL;
  const isEstimate = !measured || ESTIMATING_SOURCES.includes(source);
  let lPer100 = km >= SHORTEST_CONSUMPTION_KM ? (100 * totalL) / km : null;
  if (measured) lPer100 = measured.lPer100 === null ? null : measured.lPer100 * (correction ?? 1);
  return {
    source,
    correction,
    knownShare,
    totalL,
    measuredL,
    estimatedL: isEstimate ? totalL : modelledL,
    isEstimate,
    lPer100,
    showsLitres: (source !== null && knownShare >= WHOLE_SHARE) || showsEstimates(car),
  };
};

const standingOf = ({ recordedTime, recordedWay, electricWay }, { knownShare, totalL }) => {
  if (Math.min(recordedTime, recordedWay) < LEAST_RECORDED_SHARE) return "mostlyMissing";
  if (electricWay >= MOSTLY_ELECTRIC_SHARE || totalL < LEAST_TRIP_L) return "battery";
  return knownShare < WHOLE_SHARE ? "partial" : "whole";
};

/**
 * A trip's standing, and its litres true to the pump.
 * @returns {import("../shapes/explanation.js").Appraisal}
 */
export const appraise = (sums, car) => {
  const fuel = fuelOf(sums, car);
  return { standing: standingOf(sums.shares, fuel), fuel };
};

/** Its consumption and its score are those of only a part of it. */
export const isIncomplete = ({ standing }) => standing === "partial" || standing === "mostlyMissing";

export const hasCauses = ({ standing }) => standing === "whole" || standing === "partial";

/** Only such a trip gets a verdict, or counts in another's. */
export const isComparable = ({ standing, fuel }) => standing === "whole" && fuel.lPer100 > 0;

/** Two sources can read the same drive differently, which is no difference between trips. */
export const areComparable = (one, other) =>
  isComparable(one) && isComparable(other) && one.fuel.source === other.fuel.source;
