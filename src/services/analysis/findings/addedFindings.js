import { greatest, sum } from "d3-array";
import { amountOf, isNoticeable, wholePercent } from "./amounts.js";
import { canNameCauses, endHeightM, knowsEngine } from "./tripFacts.js";

/** With no cause this large, the news is that nothing added much. */
const LEADING_SHARE = 0.05;
/** A trip that ends this far down was a descent, whatever else happened on it. */
const DESCENT_M = 100;

/** The share of the way that has measured fuel, in whole percents and never 0. */
export const measuredShareOf = ({ fuelShare }) =>
  fuelShare === null ? null : Math.max(0.01, wholePercent(fuelShare));

/** The trip's litres: measured, or else estimated where they may be shown. */
export const fuelTotal = (stored) => {
  const {
    trip,
    report,
    explanation: { fuel },
  } = stored;
  const whole = amountOf(fuel.totalL, stored);
  const isMeasured = fuel.measuredL !== null;
  const fuelL = isMeasured ? fuel.measuredL : whole.fuelL;
  return {
    kind: "fuelTotal",
    topic: "total",
    fuelL,
    lPer100: fuelL === null ? null : fuel.lPer100,
    cost: whole.cost,
    isCostEstimated: whole.estimated,
    measuredShare: isMeasured ? measuredShareOf(trip) : null,
    estimated: !isMeasured || report.fuel?.source === "pressure",
    wholeTripL: fuel.basis === "partial" ? whole.fuelL : null,
  };
};

/** What added fuel to steady driving, the largest first. Only hills can take some away. */
export const causesOf = (stored) => {
  const { fuel, added } = stored.explanation;
  if (!canNameCauses(stored)) return [];
  return added.causes
    .filter(({ fuelL }) => isNoticeable(fuelL, fuel))
    .map(({ kind, owner, fuelL, measure }) => ({
      kind: "cause",
      topic: "cause",
      cause: kind,
      owner,
      measure,
      knowsEngine: knowsEngine(stored.report),
      ...amountOf(fuelL, stored),
    }));
};

/** Causes together, so that the sum is that of the amounts as they are quoted. */
const totalOf = (causes, stored) => ({
  ...amountOf(sum(causes, ({ share }) => share) * stored.explanation.fuel.totalL, stored),
  share: sum(causes, ({ share }) => wholePercent(share)),
});

/** What the driver's causes added together, and the road's. */
export const ownersOf = (causes, stored) =>
  canNameCauses(stored)
    ? ["driver", "road"].map((owner) => {
        const owned = causes.filter((cause) => cause.owner === owner && cause.share > 0);
        return {
          kind: "owner",
          topic: "owner",
          owner,
          causes: owned.map(({ cause }) => cause),
          ...totalOf(owned, stored),
        };
      })
    : [];

/** From steady driving to this trip. */
export const stepsFromSteady = (causes, stored) => {
  const { fuel, added } = stored.explanation;
  const rest = { cause: "rest", owner: null, ...amountOf(added.restL, stored) };
  const steps = [...causes, ...(isNoticeable(added.restL, fuel) ? [rest] : [])];
  return {
    kind: "stepsFromSteady",
    topic: "steps",
    to: amountOf(fuel.totalL, stored),
    steps: steps.map((step) => ({ ...step, share: wholePercent(step.share) })),
  };
};

/** The answer for a trip with nothing to compare it with: what mattered most on it. */
export const overSteady = (causes, [driver], { report }) => {
  const downhill = causes.find(({ share }) => share < 0);
  const dropM = -endHeightM(report);
  if (dropM >= DESCENT_M && downhill)
    return { kind: "descent", topic: "answer", dropM, leading: downhill, driver };
  const leading = greatest(causes, ({ share }) => share);
  return leading?.share >= LEADING_SHARE
    ? { kind: "leadingCause", topic: "answer", leading, driver }
    : { kind: "littleAdded", topic: "answer" };
};
