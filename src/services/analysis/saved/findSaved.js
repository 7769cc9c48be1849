import { greatest, min, sum } from "d3-array";
import { daysInWeek } from "date-fns/constants";
import { dayOf } from "../../../utils/calendar.js";
import { litresOf } from "../../car/estimate.js";
import { costOf, splitLitres } from "../accountFor.js";
import { marginOf } from "../margin.js";
import { appraise, isComparable } from "../standing.js";
import { compareWeeks } from "./compareWeeks.js";
import { likeTrips } from "./likeTrips.js";

/** Of a false claim at one look. It is well under a tenth, since a driver looks every week. */
const RISK = 0.04;

/**
 * Every trip's causes are priced by the one `car`, and by its model alone. So a change to the car, or a hybrid that is
 * charged more often, makes no difference between trips.
 */
const entriesOf = (first, latest, car) => {
  const trips = [...first, ...latest];
  const days = trips.map(({ startedAt, utcOffsetMin }) => dayOf(startedAt, utcOffsetMin));
  return trips.flatMap(({ startedAt, durationS, wayId, sums }, n) => {
    const isLatest = n >= first.length;
    // The car of years ago takes a fit of its own, and what an old trip burnt is not needed.
    const appraisal = sums && appraise(sums, isLatest ? car.at(startedAt) : car);
    if (!appraisal || !isComparable(appraisal)) return [];
    const modelledL = litresOf(car, sums.driven);
    return {
      startedAt,
      day: days[n],
      week: Math.floor((days[n] - days[0]) / daysInWeek),
      isLatest,
      durationS,
      wayId,
      sums,
      fuel: appraisal.fuel,
      modelledL,
      litres: splitLitres(sums, car, { totalL: modelledL }).byKind,
    };
  });
};

/** Scales the one car's litres to what the `trips` burnt, by the car as it then was, and gives them the prices of then. */
const amountsOn = (trips, car, savedL) => {
  const burntL = sum(trips, ({ fuel }) => fuel.totalL);
  const worth = burntL / sum(trips, ({ modelledL }) => modelledL);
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
  const sets = likeTrips(entriesOf(first, latest, car));
  if (!sets.length) return null;
  const { byCause, parts } = compareWeeks(sets);
  const savedL = sum(byCause, ({ fuelL }) => fuelL);
  const later = sets.flatMap((set) => set.later.flat());
  const amountOf = amountsOn(later, car, savedL);
  const marginL = marginOf(parts, RISK);
  const isShown = Math.abs(savedL) > marginL;
  // What is unknown of the car scales a saving, and can neither make nor undo one.
  const endOf = (side) => {
    const endL = savedL + side * marginL;
    return amountOf(endL * (1 + car.known.margin) ** Math.sign(side * endL));
  };
  const largest = greatest(byCause, ({ fuelL }) => fuelL * savedL);
  return {
    verdict: isShown ? (savedL > 0 ? "saved" : "grown") : "unclear",
    amount: amountOf(savedL),
    range: [endOf(-1), endOf(1)],
    cause: isShown && largest.fuelL / savedL > 0.5 ? largest.kind : null,
    tripCount: later.length,
    km: sum(later, ({ sums }) => sums.km),
    firstTripCount: sum(sets, (set) => set.first.flat().length),
    fromDay: first.length ? min(later, ({ day }) => day) : null,
  };
};
