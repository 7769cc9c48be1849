import { greatest, min, sum } from "d3-array";
import { dayOf } from "../../../utils/calendar.js";
import { litresOf } from "../../car/estimate.js";
import { costOf, splitLitres } from "../accountFor.js";
import { isBeyond, marginOf } from "../scatter.js";
import { appraise, isComparable } from "../standing.js";
import { compareWeeks } from "./compareWeeks.js";
import { likeTrips } from "./likeTrips.js";

/** Of a false claim at one look, which is small since a driver looks every week, and that the range misses. */
const RISK = { claim: 0.04, range: 0.1 };

/**
 * Every trip's causes are priced by the one `car`, and by its model alone. So a change to the car, or a hybrid that is
 * charged more often, makes no difference between trips.
 */
const entriesOf = (trips, car, isLatest) =>
  trips.flatMap(({ startedAt, utcOffsetMin, durationS, wayId, sums }) => {
    const appraisal = sums && appraise(sums, car.at(startedAt));
    if (!appraisal || !isComparable(appraisal)) return [];
    const modelledL = litresOf(car, sums.driven);
    const litres = splitLitres(sums, car, { totalL: modelledL }).byKind;
    const day = dayOf(startedAt, utcOffsetMin);
    return { startedAt, day, durationS, wayId, sums, isLatest, fuel: appraisal.fuel, modelledL, litres };
  });

/** Turns the one car's litres into those of the `trips`' own reports, at their own prices. */
const amountsOn = (trips, car, savedL) => {
  const burntL = sum(trips, ({ fuel }) => fuel.totalL);
  const restL = sum(trips, ({ startedAt, sums, fuel }) => splitLitres(sums, car.at(startedAt), fuel).restL);
  const worth = (burntL - restL) / sum(trips, ({ modelledL }) => modelledL);
  const paid = sum(trips, ({ startedAt, fuel }) => fuel.totalL * car.priceAt(startedAt));
  const pricePerL = paid ? paid / burntL : null;
  const showsLitres = trips.every(({ fuel }) => fuel.showsLitres);
  const estimated = trips.some(({ fuel }) => fuel.estimatedL > 0);
  return (litres) => ({
    fuelL: showsLitres ? worth * litres : null,
    cost: showsLitres ? costOf(worth * litres, { pricePerL }) : null,
    share: (worth * litres) / (burntL + worth * savedL),
    estimated,
  });
};

/**
 * What was saved on a vehicle's `latest` trips. If its history is longer, some of its `first` trips are given too. Both
 * are oldest first. Null until some road has been driven for enough weeks.
 * @returns {import("../../shapes/saved.js").Saved | null}
 */
export const findSaved = ({ first, latest, car }) => {
  const sets = likeTrips([...entriesOf(first, car, false), ...entriesOf(latest, car, true)]);
  if (!sets.length) return null;
  const { byCause, parts } = compareWeeks(sets);
  const savedL = sum(byCause, ({ fuelL }) => fuelL);
  const later = sets.flatMap((set) => set.later.flat());
  const amountOf = amountsOn(later, car, savedL);
  // What is unknown of the car scales a saving, and cannot make one.
  const reachL = Math.hypot(marginOf(parts, RISK.range), car.known.margin * savedL);
  const largest = greatest(byCause, ({ fuelL }) => fuelL * savedL);
  const isShown = isBeyond(savedL, parts, RISK.claim);
  return {
    verdict: isShown ? (savedL > 0 ? "saved" : "grown") : "unclear",
    amount: amountOf(savedL),
    range: [amountOf(savedL - reachL), amountOf(savedL + reachL)],
    cause: isShown && largest.fuelL / savedL > 0.5 ? largest.kind : null,
    tripCount: later.length,
    km: sum(later, ({ sums }) => sums.km),
    firstTripCount: sum(sets, (set) => set.first.flat().length),
    fromDay: first.length ? min(later, ({ day }) => day) : null,
  };
};
