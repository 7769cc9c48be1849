import { sum } from "d3-array";
import { addTo, quadratic } from "../../utils/matrix.js";
import { RANGE_DEVIATIONS } from "./estimate.js";
import { FITTED_TANKS } from "./logbook.js";
import { noTerms } from "./terms.js";

/**
 * @typedef {object} Witness An era's adapter trips, or a believed tank, that tells of the car's size.
 * @property {import("./pump/steps.js").Place} place
 * @property {number} variance
 * @property {number[]} mix The terms of one litre of its driving.
 * @property {boolean} isRecorded Most of that driving is known.
 * @property {boolean} [isTank]
 */

/** The season before a change is not that after it, however many trips each side has. */
const SEASON_SPREAD = 0.02;
/** A tank tells of each era that holds this much of it. */
const ERA_SHARE = 0.25;
/** A figure that is less sure than this says nothing. */
const WIDEST_SPREAD = 0.25;
/** A range within this shows that the change did little. */
const SMALL_EFFECT = 0.06;
/** More driving helps while the side after the change holds this much of the doubt. */
const WORTH_WAITING = 0.2;

const shareIn = ({ place }, era) => (place[era - 1] ?? 1) - (place[era] ?? 0);

const sideOf = (witnesses, era) => {
  const own = witnesses.filter((witness) => shareIn(witness, era) >= ERA_SHARE);
  const weightOf = (witness) => shareIn(witness, era) / witness.variance;
  const weight = sum(own, weightOf);
  return {
    era,
    weight,
    mix: own.reduce((mix, witness) => addTo(mix, witness.mix, weightOf(witness) / weight), noTerms()),
    isRecorded: sum(own, (witness) => witness.isRecorded * weightOf(witness)) >= weight / 2,
    tankCount: sum(own, ({ isTank }) => isTank),
  };
};

/** The nearest era that has a witness, going from `era` in a `direction`. */
const nearestSide = (witnesses, era, direction, lastEra) => {
  if (era < 0 || era > lastEra) return null;
  const side = sideOf(witnesses, era);
  return side.weight ? side : nearestSide(witnesses, era + direction, direction, lastEra);
};

const verdictOn = (range, canWait) => {
  if (range?.[0] > 0) return "more";
  if (range?.[1] < 0) return "less";
  if (range?.every((end) => Math.abs(end) <= SMALL_EFFECT)) return "same";
  return canWait ? "tooSoon" : "unclear";
};

/**
 * The effect of the change at `index`: the step from the nearest era before it that has a witness to the nearest after.
 * `sizesAround(era)` gives the `witnesses` and `stepBetween` of the fit around an era's end. What is unknown of the car's
 * shape counts as far as the driving differs: variance = the step's + Δmixᵀ·covariance·Δmix + season².
 * The driver counts litres, so what `growthWith` gives for a switch of fuel is part of the effect.
 * @returns {import("../shapes/car.js").ChangeEffect}
 */
export const findEffect = (index, { changes, lastEra, sizesAround, covariance, growthWith }) => {
  const untold = { change: changes[index], share: null, range: null, together: [], isTrafficOut: true };
  const before = nearestSide(sizesAround(index).witnesses, index, -1, lastEra);
  if (!before) return { ...untold, verdict: "nothingBefore" };
  const { witnesses, stepBetween } = sizesAround(before.era);
  const after = nearestSide(witnesses, index + 1, 1, lastEra);
  const together = changes.slice(before.era, after?.era).filter((change) => change !== changes[index]);
  if (!after) return { ...untold, together, verdict: "tooSoon" };

  const step = stepBetween(before.era, after.era);
  const mean = step.mean + Math.log(growthWith([changes[index], ...together]));
  const ofShape = quadratic(covariance, addTo([...after.mix], before.mix, -1));
  const spread = Math.sqrt(step.variance + ofShape + SEASON_SPREAD ** 2);
  const isTold = spread <= WIDEST_SPREAD;
  const range = isTold ? [-1, 1].map((sign) => Math.expm1(mean + sign * RANGE_DEVIATIONS * spread)) : null;
  const canWait =
    after.era === lastEra &&
    after.tankCount < FITTED_TANKS &&
    1 / after.weight >= WORTH_WAITING * spread ** 2;
  return {
    ...untold,
    share: isTold ? Math.expm1(mean) : null,
    range,
    verdict: verdictOn(range, canWait),
    together,
    isTrafficOut: before.isRecorded && after.isRecorded,
  };
};
