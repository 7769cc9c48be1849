import { causesOf, fuelTotal, overSteady, ownersOf, stepsFromSteady } from "./addedFindings.js";
import { changesOf, nextStepOf, stretchesOf } from "./adviceFindings.js";
import { chartFindings } from "./chartFindings.js";
import { asidesOf, engineFindings, scoreOf, styleCostOf } from "./engineFindings.js";
import { limitFindings } from "./limitFindings.js";
import { canNameCauses, drivenTimeOf, isMostlyGap, ranOnBattery } from "./tripFacts.js";
import { againstUsual, lastingRest, stepsFromUsual, verdictOf } from "./usualFindings.js";

/** The first of these that applies is the report's answer. */
const answerOf = ({ total, verdict, usualSteps, causes, owners }, stored) => {
  const { trip, explanation } = stored;
  const answer = (kind, figures) => ({ kind, topic: "answer", ...figures });
  const { gapS, durationS } = drivenTimeOf(stored);
  if (isMostlyGap({ gapS, durationS }))
    return answer("mostlyMissing", { recordedS: durationS - gapS, durationS: trip.durationS });
  if (explanation.fuel.basis === "partial")
    return answer("partlyMeasured", { measuredShare: total.measuredShare, wholeTripL: total.wholeTripL });
  if (ranOnBattery(stored))
    return answer("hardlyAnyFuel", { electricShare: stored.report.electricShare ?? null });
  if (usualSteps) return againstUsual(verdict, usualSteps);
  if (verdict) return answer("farMore", { leading: causes[0] ?? null });
  return overSteady(causes, owners, stored);
};

const stepsOf = ({ total, verdict, usualSteps, causes }, stored) => {
  if (!canNameCauses(stored)) return [];
  if (!usualSteps) return [stepsFromSteady(causes, stored)];
  const { usualLPer100, lPer100, tripCount } = stored.explanation.usual;
  const consumption = total.lPer100 === null ? null : { usualLPer100, lPer100 };
  return [{ kind: "stepsFromUsual", topic: "steps", ...verdict, tripCount, consumption, steps: usualSteps }];
};

/**
 * What the driving and the engine say. It needs no chart and no route, so the AI Report's server can call it too.
 * `stored` is `{ trip, report, signals, explanation }`.
 * @returns {import("../../shapes/findings.js").Finding[]}
 */
export const drivingFindingsOf = (stored) => {
  const { trip, explanation } = stored;
  const total = fuelTotal(stored);
  const verdict = verdictOf(trip, explanation);
  const usualSteps = verdict?.share == null ? null : stepsFromUsual(explanation.usual);
  const causes = causesOf(stored);
  const owners = ownersOf(causes, stored);
  const changes = changesOf(causes, usualSteps, stored);
  const stretches = stretchesOf(causes, stored);
  const found = { total, verdict, usualSteps, causes, owners, changes, stretches };
  return [
    answerOf(found, stored),
    ...stepsOf(found, stored),
    ...nextStepOf(found, stored),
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
