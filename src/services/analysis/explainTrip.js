import { SMALLEST_L, accountFor, costOf } from "./accountFor.js";
import { compareWithUsual } from "./compareWithUsual.js";
import { compareWithRecent } from "./compareWithRecent.js";
import { findChanges } from "./findChanges.js";
import { findLastingRest, readRests } from "./findLastingRest.js";
import { appraisalOf, findUsual, peersOf } from "./findUsual.js";
import { MAX_STRETCHES } from "./measuring/stretches.js";
import { correctCurve } from "./steady/tripCurve.js";

/** A stretch that cost less of the trip's fuel than this is not worth a mark. */
const NOTABLE_STRETCH_SHARE = 0.005;

const pickStretches = (candidates, { fuel, added }) => {
  const picked = [];
  const priced = candidates.map((stretch) => {
    const fuelL = stretch.share * (added.causes.find(({ kind }) => kind === stretch.kind)?.fuelL ?? 0);
    return { ...stretch, fuelL, cost: costOf(fuelL, fuel) };
  });
  for (const stretch of priced.sort((a, b) => b.fuelL - a.fuelL)) {
    const isApart = picked.every(({ fromS, toS }) => stretch.toS <= fromS || stretch.fromS >= toS);
    if (isApart && stretch.fuelL >= Math.max(SMALLEST_L, NOTABLE_STRETCH_SHARE * fuel.totalL))
      picked.push(stretch);
  }
  return picked.slice(0, MAX_STRETCHES);
};

/** Every stored figure that rests on measured fuel, times the pump's correction. */
const correctCharts = ({ trip, report, phases }, { correction }) => {
  const corrected = (fuel) => fuel && fuel * (correction ?? 1);
  const withLitres = (total) => ({ ...total, fuelL: corrected(total.fuelL) });
  return {
    timeline: { ...report.timeline, fuelRateLh: report.timeline.fuelRateLh?.map(corrected) ?? null },
    breakdown: report.breakdown.map(withLitres),
    phases: phases.map(withLitres),
    gapFuelL: corrected(trip.gapFuelL),
    steady: correctCurve(report.steady, correction),
  };
};

/**
 * What a trip's figures are worth and why it took the fuel that it did, by the car as it then was. The trip and
 * the others, which are of its vehicle and mode and newest first, each have `startedAt` and `sums`. The `earlier` ones
 * came just before it, its usual is the first of its `peers`, and the `rests` reach furthest back. Given the trip's
 * stored `report` and `phases`, it also gives what only an opened report shows.
 * @returns {import("../shapes/explanation.js").Explanation}
 */
export const explainTrip = ({
  trip,
  car,
  earlier = [],
  peers = peersOf(trip, earlier, car),
  rests = readRests([trip, ...earlier].reverse(), car),
  report,
  phases,
}) => {
  const account = accountFor(trip, car);
  return {
    ...account,
    usual: compareWithUsual(trip, peers, car, account.fuel),
    lastingRest: findLastingRest(trip, rests, car),
    changes: findChanges(trip, account, car.at(trip.startedAt)),
    stretches: account.added && report ? pickStretches(report.stretches, account) : [],
    recent: report ? compareWithRecent(trip, earlier, car) : null,
    charts: report ? correctCharts({ trip, report, phases }, account.fuel) : null,
  };
};

/**
 * As much of that as a row of the list shows.
 * @returns {import("../shapes/explanation.js").ExplanationInBrief}
 */
export const explainInBrief = ({ trip, peers, car }) => ({
  ...appraisalOf(trip, car),
  usual: findUsual(trip, peers, car),
});
