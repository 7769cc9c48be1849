import {
  barsOf,
  causesOf,
  fuelTotal,
  largestOf,
  overSteady,
  ownersOf,
  stepsFromSteady,
} from "./addedFindings.js";
import { blamedBy, changesOf, nextStepOf, stretchesOf } from "./adviceFindings.js";
import { chartFindings } from "./chartFindings.js";
import { asidesOf, engineFindings, scoreOf, styleCostOf } from "./engineFindings.js";
import { limitFindings } from "./limitFindings.js";
import { drivenTimeOf } from "./tripFacts.js";
import { againstUsual, lastingRest, stepsFromUsual, verdictOf } from "./usualFindings.js";

const answer = (kind, figures) => ({ kind, topic: "answer", ...figures });

/** By the trip's standing. */
const ANSWERS = {
  mostlyMissing: (_found, stored) => {
    const { gapS, durationS } = drivenTimeOf(stored);
    const { recordedWay } = stored.explanation.shares;
    return answer("mostlyMissing", { recordedS: durationS - gapS, durationS, recordedWay });
  },
  partial: ({ total }, { explanation: { fuel } }) =>
    answer("partlyMeasured", {
      knownShare: fuel.knownShare,
      hasReadings: fuel.source !== null,
      wholeTripL: total.wholeTripL,
    }),
  battery: (_found, { explanation }) =>
    answer("hardlyAnyFuel", { electricShare: explanation.shares.electricWay }),
  whole: ({ verdict, usualSteps, bars, owners }, stored) => {
    const isHybrid = stored.explanation.shares.electricWay !== null;
    if (usualSteps) return { ...againstUsual(verdict, usualSteps), isHybrid };
    if (verdict) return answer("farMore", { leading: largestOf(bars) });
    return { ...overSteady(bars, owners, stored), isHybrid };
  },
};

const stepsOf = ({ total, verdict, usualSteps, bars }, stored) => {
  const { added, fuel, usual } = stored.explanation;
  if (!added) return [];
  if (!usualSteps) return [stepsFromSteady(bars, stored)];
  return [
    {
      kind: "stepsFromUsual",
      topic: "steps",
      ...verdict,
      source: fuel.source,
      tripCount: usual.tripIds.length,
      consumption:
        total.lPer100 === null ? null : { usualLPer100: usual.usualLPer100, lPer100: total.lPer100 },
      steps: usualSteps,
    },
  ];
};

/**
 * What the driving and the engine say. It needs no chart and no route, so the AI Report's server can call it too.
 * `stored` is `{ trip, report, signals, explanation }`.
 * @returns {import("../../shapes/findings.js").Finding[]}
 */
export const drivingFindingsOf = (stored) => {
  const { explanation } = stored;
  const total = fuelTotal(stored);
  const verdict = verdictOf(explanation);
  const usualSteps = verdict?.share == null ? null : stepsFromUsual(explanation.usual);
  const causes = causesOf(stored);
  const owners = ownersOf(causes, stored);
  const found = { total, verdict, usualSteps, causes, bars: barsOf(causes, stored), owners };
  const told = ANSWERS[explanation.standing](found, stored);
  const blamed = blamedBy(told, usualSteps);
  const changes = changesOf({ causes, usualSteps, blamed }, stored);
  const stretches = stretchesOf(causes, changes, stored);
  return [
    { ...told, hasAdvice: changes.length > 0 },
    ...stepsOf(found, stored),
    ...nextStepOf({ changes, stretches, owners, usualSteps, blamed }, stored),
    ...(usualSteps ? lastingRest(explanation) : []),
    ...stretches,
    total,
    ...causes,
    ...owners,
    ...changes,
    ...asidesOf(stored),
    scoreOf(stored),
    ...styleCostOf(stored),
    ...engineFindings(stored),
  ];
};

/** Everything that a Trip Report says, ranked. */
export const findingsOf = (stored) => [
  ...drivingFindingsOf(stored),
  ...chartFindings(stored),
  ...limitFindings(stored),
];
