import { sum } from "d3-array";
import { amountOf, isLarge, isNoticeable, largestOf, wholePercent } from "./amounts.js";
import { ownDrivingOf } from "./ownDriving.js";
import { isDrivers, isTelling } from "./usualSteps.js";

/** Against a usual figure this many times smaller, as after a long descent, percentages say nothing. */
const FAR_MORE_TIMES = 3;
/** A cause is "mostly" the reason from this share of the difference. */
const MOSTLY_SHARE = 0.5;
const MOST_REASONS = 2;

/** A part of the difference. Only on a journey is it litres; between trips that are only alike it is consumption. */
const differenceOf = (share, fuelL, stored) => {
  const { fuel, usual } = stored.explanation;
  const isLitres = usual.by === "journey" && isNoticeable(fuelL, fuel);
  return {
    ...(isLitres ? amountOf(fuelL, stored) : { fuelL: null, cost: null }),
    share,
    estimated: fuel.isEstimate,
  };
};

/** The usual's verdict as it is told, or null with none. `share` is null where the two are too far apart for one. */
export const verdictOf = (stored) => {
  const { usual } = stored.explanation;
  if (!usual) return null;
  const { by, trend, tripIds, usualLPer100, differenceLPer100, differenceL } = usual;
  const share = differenceLPer100 / usualLPer100;
  return {
    by,
    trend,
    tripCount: tripIds.length,
    ...differenceOf(1 + share > FAR_MORE_TIMES ? null : wholePercent(share), differenceL, stored),
  };
};

/**
 * The `reasons` worth a sentence, and of those the `main` one or two that make up most of the difference. `offset` is
 * what pushed back, where it is the chart's largest bar or the driver's figure would outdo the verdict's.
 */
const reasonsOf = (steps, { share }) => {
  const towards = (sign) => steps.filter((step) => isTelling(step) && step.share * sign > 0);
  const [pushing, [against = null]] = [towards(share), towards(-share)];
  const partOf = (some) => sum(some, (step) => step.share) / share;
  const largest = pushing.slice(0, 1);
  // A cause with a name says more than the rest does, so the rest is told only where it is the largest.
  const pair = pushing.filter((step, rank) => step.owner || rank === 0).slice(0, MOST_REASONS);
  const main = [largest, pair].find((some) => partOf(some) >= MOSTLY_SHARE);
  const isOutdone = partOf(largest) > 1 && isDrivers(largest[0]);
  return {
    main: main ?? [],
    reasons: main ?? pushing.slice(0, MOST_REASONS),
    offset: isOutdone || against === steps[0] ? against : null,
  };
};

/**
 * A trip that came out as usual has the largest step each way. Its `main` one is told, with any that cancelled it.
 * It `isNear` the usual, or only within its scatter, or beyond that by the `extraKm` at its recording's ends.
 */
const evenedOut = (steps, verdict, { differenceLPer100, scatterLPer100, way }) => {
  const isNear = !isLarge(verdict);
  const extraKm = !isNear && Math.abs(differenceLPer100) > scatterLPer100 ? way.extraKm : null;
  const telling = steps.filter((step) => isTelling(step) && !(extraKm && step.cause === "ends"));
  const against = telling.find(({ share }) => share * telling[0].share < 0);
  const largest = largestOf(telling);
  return {
    isNear,
    extraKm,
    main: largest ? [largest] : [],
    reasons: [telling[0], against].filter(Boolean),
    offset: largest && -against?.share / largest.share >= MOSTLY_SHARE ? against : null,
  };
};

/** The answer to "why did this trip differ?" */
export const againstUsual = (verdict, steps, stored) => {
  const { usual } = stored.explanation;
  const driver = ownDrivingOf(steps, usual);
  return {
    kind: "againstUsual",
    topic: "answer",
    ...verdict,
    ...(verdict.trend === "same" ? evenedOut(steps, verdict, usual) : reasonsOf(steps, verdict)),
    driver: { ...driver, ...differenceOf(driver.share, driver.share * usual.usualL, stored) },
  };
};

export const lastingRest = ({ trip: { vehicleId }, explanation: { lastingRest } }) =>
  lastingRest ? [{ kind: "lastingRest", topic: "hint", vehicleId, ...lastingRest }] : [];
