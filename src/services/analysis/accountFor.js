import { dot } from "../../utils/matrix.js";
import { litresOf, rangeOf } from "../car/estimate.js";
import { priceAt } from "../car/pump.js";
import { ESTIMATE } from "../car/tanks.js";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";

/** Fuel that was measured over less of the distance than this is partial. */
const WHOLE_FUEL_SHARE = 0.9;
export const SHORTEST_CONSUMPTION_KM = 1;
/** A cause under this is rounding. */
export const SMALLEST_L = 0.0005;
/** When the model gives more than this times what was burnt, as on a hybrid's battery, the causes shrink with it. */
const MOST_OVERSTATED = 1.25;
const KINDS = Object.keys(CAUSE_OWNERS);

export const costOf = (fuelL, { pricePerL }) => (pricePerL === null ? null : fuelL * pricePerL);

/** The trip's litres, true to the pump. Fuel that was measured nearly all the way stands as it is. */
export const litresFor = ({ km, measured, unmeasured }, car) => {
  const correction = car.corrections[measured?.source ?? ESTIMATE] ?? null;
  const measuredL = measured && measured.fuelL * (correction ?? 1);
  const basis = !measured ? "estimated" : measured.km >= WHOLE_FUEL_SHARE * km ? "measured" : "partial";
  const estimatedL = basis === "measured" ? null : unmeasured ? litresOf(car, unmeasured) : 0;
  const totalL = (measuredL ?? 0) + (estimatedL ?? 0);
  let lPer100 = km >= SHORTEST_CONSUMPTION_KM ? (100 * totalL) / km : null;
  if (measured) lPer100 = measured.lPer100 === null ? null : measured.lPer100 * (correction ?? 1);
  return { basis, totalL, measuredL, estimatedL, lPer100, correction };
};

/** The distance that `fuel.totalL` was burnt over, and what the model gives for that same driving. */
export const coveredKm = (sums, { basis }) => (basis === "measured" ? sums.measured.km : sums.km);
export const modelledFor = ({ driven, unmeasured }, car, { basis }) =>
  Math.max(0, litresOf(car, driven) - (basis === "measured" && unmeasured ? litresOf(car, unmeasured) : 0));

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

const rangeFor = ({ km, measured, unmeasured }, car, { basis, measuredL }) => {
  if (basis === "measured") return null;
  const range = unmeasured ? rangeOf(car, unmeasured, km - (measured?.km ?? 0)) : [0, 0];
  return range.map((litres) => litres + (measuredL ?? 0));
};

/**
 * The parts of an `Explanation` that need no other trip.
 * @returns {{ fuel: import("../shapes/explanation.js").Fuel, added: import("../shapes/explanation.js").Added }}
 */
export const accountFor = ({ startedAt, sums }, car) => {
  const fuel = litresFor(sums, car);
  fuel.rangeL = rangeFor(sums, car, fuel);
  fuel.showsLitres = fuel.basis === "measured" || car.known.level !== "class";
  fuel.pricePerL = priceAt(car, startedAt);
  fuel.cost = costOf(fuel.totalL, fuel);

  const { byKind, steadyL, driverL, restL } = splitLitres(sums, car, fuel);
  const shareOf = (fuelL) => fuel.totalL && fuelL / fuel.totalL;
  const causes = KINDS.filter((kind) => byKind[kind]).map((kind) => ({
    kind,
    owner: CAUSE_OWNERS[kind],
    fuelL: byKind[kind],
    share: shareOf(byKind[kind]),
    cost: costOf(byKind[kind], fuel),
    measure: sums.measures[kind],
  }));
  return {
    fuel,
    added: {
      steadyL,
      causes: causes.sort((a, b) => b.fuelL - a.fuelL),
      restL,
      driver: {
        fuelL: driverL,
        share: shareOf(driverL),
        lPer100: driverL && (100 * driverL) / coveredKm(sums, fuel),
      },
      styleCostL: byKind.uneven,
    },
  };
};
