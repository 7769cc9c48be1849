import { sort, sum } from "d3-array";
import { dot } from "../../utils/matrix.js";
import { SMALLEST_L, costOf, splitLitres } from "./accountFor.js";
import { appraisalOf } from "./findUsual.js";
import { clamp } from "./series.js";
import { hasCauses } from "./standing.js";

/** Bends, junctions and other drivers force some of the changes of speed. */
const AVOIDABLE_UNEVEN_SHARE = 0.5;
/** Fewer trips show no habit. */
const LEAST_HABIT_TRIPS = 3;
/** Less over a year is no habit either. */
const LEAST_YEARLY_L = 2;

/** For each of the driver's causes, the change that cuts it, and by what `part`. */
const CHANGES = {
  uneven: () => ({ kind: "smooth", part: AVOIDABLE_UNEVEN_SHARE }),
  speed: ({ causes, eased, easing, measures }, { coefficients }) => ({
    kind: "slower",
    part: clamp(dot(coefficients, eased) / dot(coefficients, causes.speed), 0, 1),
    fromKmh: measures.speed.kmh,
    toKmh: easing.kmh,
    addedS: easing.addedS,
  }),
  waiting: ({ measures }) => ({ kind: "switchOff", part: 1, seconds: measures.waiting.seconds }),
};

/** The driver's litres by cause on each of the `earlier` trips that has causes. */
const habitOf = (earlier, car) =>
  earlier
    .filter((trip) => hasCauses(appraisalOf(trip, car)))
    .map((trip) => ({ sums: trip.sums, ...splitLitres(trip.sums, car, appraisalOf(trip, car).fuel) }));

/**
 * yearly = km a year × Σ what the change would have saved on the earlier trips / Σ their km. The trip itself is left
 * out, and so is the one that would have saved most: a hurried day is not a year of them.
 */
const yearlyOf = (cause, habit, car, fuel) => {
  if (habit.length < LEAST_HABIT_TRIPS) return null;
  const savings = habit.map(({ sums, byKind }) => ({
    km: sums.km,
    savedL: byKind[cause] && byKind[cause] * CHANGES[cause](sums, car).part,
  }));
  const ordinary = sort(savings, ({ savedL, km }) => -savedL / km).slice(1);
  const savedL = (car.kmPerYear * sum(ordinary, (each) => each.savedL)) / sum(ordinary, ({ km }) => km);
  return savedL >= LEAST_YEARLY_L ? { km: car.kmPerYear, savedL, cost: costOf(savedL, fuel) } : null;
};

/** @returns {import("../shapes/explanation.js").Change[]} */
export const findChanges = ({ sums }, { fuel, added }, earlier, car) => {
  if (!added) return [];
  const habit = car.kmPerYear === null ? [] : habitOf(earlier, car);
  return added.causes
    .filter(({ owner }) => owner === "driver")
    .map((cause) => {
      const { part, ...change } = CHANGES[cause.kind](sums, car);
      const savedL = part * cause.fuelL;
      return {
        ...change,
        cause: cause.kind,
        savedL,
        share: part * cause.share,
        cost: costOf(savedL, fuel),
        yearly: yearlyOf(cause.kind, habit, car, fuel),
      };
    })
    .filter(({ savedL }) => savedL >= SMALLEST_L)
    .sort((a, b) => b.savedL - a.savedL);
};
