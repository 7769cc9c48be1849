import { sum } from "d3-array";
import { isComparable } from "../standing.js";
import { amountOf, isNoticeable, largestOf, wholePercent } from "./amounts.js";
import { endHeightM, knowsEngine } from "./tripFacts.js";

/** A trip that ends this far down was a descent, whatever else happened on it. */
const DESCENT_M = 100;

/** The trip's litres: measured, or else estimated where they may be shown. The cost is the whole trip's. */
export const fuelTotal = (stored) => {
  const { fuel } = stored.explanation;
  const whole = amountOf(fuel.totalL, stored);
  const fuelL = fuel.measuredL ?? whole.fuelL;
  return {
    kind: "fuelTotal",
    topic: "total",
    fuelL,
    lPer100: fuelL === null ? null : fuel.lPer100,
    measuredShare: fuel.source === null ? null : fuel.knownShare,
    estimated: fuel.isEstimate,
    wholeTripL: whole.fuelL === fuelL ? null : whole.fuelL,
    cost: whole.cost,
    isCostEstimated: whole.estimated,
  };
};

/** What added fuel to steady driving, the largest first. Only hills can take some away. */
export const causesOf = (stored) => {
  const { fuel, added } = stored.explanation;
  if (!added) return [];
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
  stored.explanation.added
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

/** The causes, and what they leave unexplained: the bars from steady driving to this trip. */
export const barsOf = (causes, stored) => {
  const { fuel, added } = stored.explanation;
  return added && isNoticeable(added.restL, fuel)
    ? [...causes, { cause: "rest", owner: null, ...amountOf(added.restL, stored) }]
    : causes;
};

export const stepsFromSteady = (bars, stored) => ({
  kind: "stepsFromSteady",
  topic: "steps",
  source: stored.explanation.fuel.source,
  to: amountOf(stored.explanation.fuel.totalL, stored),
  steps: bars.map((bar) => ({ ...bar, share: wholePercent(bar.share) })),
});

/** The answer for a trip with nothing to compare it with: what mattered most on it. */
export const overSteady = (bars, [driver], { report, explanation }) => {
  const answer = (kind, leading, figures) => {
    const largest = largestOf(bars);
    return {
      kind,
      topic: "answer",
      leading,
      larger: largest === leading ? null : largest,
      driver,
      isComparable: isComparable(explanation),
      ...figures,
    };
  };
  const downhill = bars.find(({ cause, share }) => cause === "hills" && share < 0);
  const dropM = -endHeightM(report);
  if (dropM >= DESCENT_M && downhill) return answer("descent", downhill, { dropM });
  const leading = largestOf(bars.filter(({ share }) => share > 0));
  if (dropM >= DESCENT_M && (!leading || leading.cause === "hills"))
    return answer("spentDescent", leading, { dropM });
  return answer(leading ? "leadingCause" : "littleAdded", leading);
};
