import { dot } from "../../utils/matrix.js";
import { litresOf, rangeOf } from "../car/estimate.js";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";
import { appraise, hasCauses, isIncomplete } from "./standing.js";

/** A cause under this is rounding. */
export const SMALLEST_L = 0.0005;
/** When the model gives more than this times what was burnt, as on a hybrid's battery, the causes shrink with it. */
const MOST_OVERSTATED = 1.25;
const KINDS = Object.keys(CAUSE_OWNERS);

export const costOf = (fuelL, { pricePerL }) => (pricePerL === null ? null : fuelL * pricePerL);

/** What the model gives for the driving that `fuel.totalL` covers. */
const modelledFor = ({ driven, unmeasured }, car, { totalL, measuredL }) =>
  Math.max(0, litresOf(car, driven) - (unmeasured && totalL === measuredL ? litresOf(car, unmeasured) : 0));

/**
 * Litres by cause, and the `steadyL` and `restL` beside them. Only a descent saves fuel, and what adds fuel never
 * comes to more than was burnt.
 */
export const splitLitres = (sums, car, fuel) => {
  const { totalL } = fuel;
  const wholeL = litresOf(car, sums.driven);
  const explainedL = Math.min(modelledFor(sums, car, fuel), MOST_OVERSTATED * totalL);
  const byKind = {};
  let addedL = 0;
  for (const kind of KINDS) {
    const fuelL = dot(car.coefficients, sums.causes[kind]);
    byKind[kind] = fuelL >= SMALLEST_L || (kind === "hills" && fuelL <= -SMALLEST_L) ? fuelL : 0;
    if (byKind[kind] > 0) addedL += fuelL;
  }
  const scale = Math.min(
    wholeL ? explainedL / wholeL : 0,
    addedL ? Math.min(totalL, explainedL) / addedL : 1,
  );
  let [steadyL, driverL] = [explainedL, 0];
  for (const kind of KINDS) {
    steadyL -= byKind[kind] *= scale;
    if (CAUSE_OWNERS[kind] === "driver") driverL += byKind[kind];
  }
  return { byKind, steadyL, driverL, restL: totalL - explainedL };
};

/** It holds only the model's error, so it would flatter a total whose larger error is that of its source. */
const rangeFor = ({ km, measured, unmeasured }, car, appraisal) => {
  const { totalL, measuredL, isEstimate } = appraisal.fuel;
  if (totalL === measuredL || (measured && (isEstimate || !isIncomplete(appraisal)))) return null;
  const range = unmeasured ? rangeOf(car, unmeasured, km - (measured?.km ?? 0)) : [0, 0];
  return range.map((litres) => litres + (measuredL ?? 0));
};

const causesIn = (byKind, { measures }, fuel) =>
  KINDS.filter((kind) => byKind[kind])
    .map((kind) => ({
      kind,
      owner: CAUSE_OWNERS[kind],
      fuelL: byKind[kind],
      share: byKind[kind] / fuel.totalL,
      cost: costOf(byKind[kind], fuel),
      measure: measures[kind],
    }))
    .sort((a, b) => b.fuelL - a.fuelL);

/** What `car` burns on a trip's driving, as a multiple of what the car then did. */
export const growthSince = ({ sums, startedAt }, car) => {
  const then = car.at(startedAt);
  const thenL = then === car ? 0 : litresOf(then, sums.driven);
  return thenL ? litresOf(car, sums.driven) / thenL : 1;
};

/** A past trip's appraisal and `split`, by the car as it `then` was and at that day's price. */
export const priceAsThen = ({ startedAt, sums }, car) => {
  const then = car.at(startedAt);
  const { standing, fuel } = appraise(sums, then);
  fuel.pricePerL = car.priceAt(startedAt);
  fuel.cost = costOf(fuel.totalL, fuel);
  return { then, standing, fuel, split: splitLitres(sums, then, fuel) };
};

/**
 * The parts of an `Explanation` that need no other trip.
 * @returns {import("../shapes/explanation.js").Account}
 */
export const accountFor = (trip, car) => {
  const { sums } = trip;
  const priced = priceAsThen(trip, car);
  const { then, standing, fuel } = priced;
  const { byKind, steadyL, restL } = priced.split;
  fuel.rangeL = rangeFor(sums, then, priced);
  return {
    standing,
    fuel,
    shares: sums.shares,
    added: hasCauses(priced) ? { steadyL, causes: causesIn(byKind, sums, fuel), restL } : null,
    styleCostL: byKind.uneven,
  };
};
