import { barsOf, causesOf, fuelTotal, overSteady, ownersOf, stepsFromSteady } from "./addedFindings.js";
import { changesOf, nextStepOf, stretchesOf } from "./adviceFindings.js";
import { largestOf } from "./amounts.js";
import { chartFindings } from "./chartFindings.js";
import { asidesOf, engineFindings, scoreOf, styleCostOf } from "./engineFindings.js";
import { limitFindings } from "./limitFindings.js";
import { drivenTimeOf } from "./tripFacts.js";
import { againstUsual, lastingRest, verdictOf } from "./usualFindings.js";
import { stepsFromUsual } from "./usualSteps.js";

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
    if (usualSteps) return { ...againstUsual(verdict, usualSteps, stored), isHybrid };
    if (verdict) return answer("farMore", { by: verdict.by, leading: largestOf(bars) });
    return { ...overSteady(bars, owners, stored), isHybrid };
  },
};

/** What the chart leads from and to: litres on a journey, else consumption, and neither while they are held back. */
const levelsOf = ({ by, usualL, differenceL, usualLPer100 }, { lPer100 }) => {
  if (lPer100 === null) return null;
  return by === "journey"
    ? { quantity: "fuel", usual: usualL, own: usualL + differenceL }
    : { quantity: "consumption", usual: usualLPer100, own: lPer100 };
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
      levels: levelsOf(usual, total),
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
  const verdict = verdictOf(stored);
  const usualSteps = verdict?.share == null ? null : stepsFromUsual(explanation.usual);
  const causes = causesOf(stored);
  const owners = ownersOf(causes, stored);
  const found = { total, verdict, usualSteps, causes, bars: barsOf(causes, stored), owners };
  const told = ANSWERS[explanation.standing](found, stored);
  const changes = changesOf({ causes, usualSteps, told }, stored);
  const stretches = stretchesOf(causes, changes, stored);
  return [
    { ...told, hasAdvice: changes.length > 0 },
    ...stepsOf(found, stored),
    ...nextStepOf({ changes, stretches, owners, told }, stored),
    ...lastingRest(stored),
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
