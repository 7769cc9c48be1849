import { amountOf, isNoticeable } from "./amounts.js";
import { canNameCauses } from "./tripFacts.js";
import { progressAt } from "./usualFindings.js";

/** A saving under this share of the trip's fuel is not worth a driver's attention. */
const WORTHWHILE_SHARE = 0.02;

const isNamed = (causes, kind) => causes.some(({ cause }) => cause === kind);

/** The changes of driving that are worth making, the largest saving first. */
export const changesOf = (causes, stored) => {
  const { fuel, changes } = stored.explanation;
  return changes
    .filter(({ cause, savedL }) => isNamed(causes, cause) && isNoticeable(savedL, fuel))
    .filter(({ share }) => share >= WORTHWHILE_SHARE)
    .map(({ kind, savedL, yearly, ...change }) => ({
      ...change,
      kind: "change",
      topic: "change",
      change: kind,
      knowsEngine: causes[0].knowsEngine,
      ...amountOf(savedL, stored),
      yearly: fuel.showsLitres ? yearly : null,
    }));
};

/** The costliest stretches, numbered from 1 as the charts mark them. */
export const stretchesOf = (causes, stored) =>
  stored.explanation.stretches
    .filter(({ kind, fuelL }) => isNamed(causes, kind) && isNoticeable(fuelL, stored.explanation.fuel))
    .map(({ kind, fuelL, ...stretch }, index) => ({
      ...stretch,
      kind: "stretch",
      topic: "stretch",
      cause: kind,
      number: index + 1,
      // A stretch's speeds are rounded, which could lift one above the trip's top speed.
      topKmh: Math.min(stretch.topKmh, stored.trip.maxSpeedKmh),
      knowsEngine: causes[0].knowsEngine,
      ...amountOf(fuelL, stored),
    }));

/** The one thing to do next, tied to the stretch where it mattered most, or that there is nothing to do. */
export const nextStepOf = ({ changes: [change], stretches, owners: [driver], usualSteps }, stored) => {
  if (!canNameCauses(stored)) return [];
  if (!change) return [{ kind: "nothingToChange", topic: "nextStep", driver }];
  return [
    {
      ...change,
      kind: "nextStep",
      topic: "nextStep",
      stretch: stretches.find(({ cause }) => cause === change.cause) ?? null,
      progress: usualSteps && progressAt(change.cause, usualSteps),
    },
  ];
};
