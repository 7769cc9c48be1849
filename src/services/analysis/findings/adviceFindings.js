import { sort } from "d3-array";
import { CAUSE_OWNERS } from "../measuring/causeRules.js";
import { amountOf } from "./amounts.js";
import { progressAt } from "./progressAt.js";
import { isDrivers } from "./usualFindings.js";

/**
 * The least share of the trip's fuel that a change must save: when it is `news`, on a first trip or after a worse
 * day than usual, and when it would only be said `again`. What the answer blames needs none.
 */
const WORTHWHILE_SHARE = { news: 0.02, again: 0.05 };
/** Less than this is worth a cent or two, whatever its share, so it gets neither advice nor a mark. */
const WORTHWHILE_L = 0.015;
const DRIVER_CAUSES = Object.keys(CAUSE_OWNERS).filter((cause) => CAUSE_OWNERS[cause] === "driver");

/** The driver's causes that the answer says added fuel, by name or as "your own driving". */
export const blamedBy = ({ leading, larger, reasons = [], offset, driver }, usualSteps) => {
  const all = usualSteps && driver.share > 0 && !driver.isUsual ? usualSteps : [];
  return [leading, larger, ...reasons, offset, ...all]
    .filter((step) => step?.share > 0 && isDrivers(step))
    .map(({ cause }) => cause);
};

const isWorthwhile = ({ cause, savedL, share, progress }, blamed) =>
  savedL >= WORTHWHILE_L &&
  (blamed.includes(cause) ||
    share >= WORTHWHILE_SHARE[!progress || progress.today === "worse" ? "news" : "again"]);

const isNamed = (causes, kind) => causes.some(({ cause }) => cause === kind);

/** The changes of driving that are worth making, the largest saving first. */
export const changesOf = ({ causes, usualSteps, blamed }, stored) => {
  const { fuel, changes } = stored.explanation;
  return changes
    .filter(({ cause }) => isNamed(causes, cause))
    .map((change) => ({ ...change, progress: progressAt([change.cause], usualSteps, stored) }))
    .filter((change) => isWorthwhile(change, blamed))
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

/** The costliest stretches, numbered from 1 as the charts mark them. The next step's own comes first. */
export const stretchesOf = (causes, [change], stored) => {
  const marked = stored.explanation.stretches.filter(
    ({ kind, fuelL }) => isNamed(causes, kind) && fuelL >= WORTHWHILE_L,
  );
  const first = marked.find(({ kind }) => kind === change?.cause);
  return sort(marked, (stretch) => stretch !== first).map(({ kind, fuelL, ...stretch }, index) => ({
    ...stretch,
    kind: "stretch",
    topic: "stretch",
    cause: kind,
    number: index + 1,
    tripS: stored.trip.durationS,
    // A stretch's speeds are rounded, which could lift one above the trip's top speed.
    topKmh: Math.min(stretch.topKmh, stored.trip.maxSpeedKmh),
    knowsEngine: causes[0].knowsEngine,
    ...amountOf(fuelL, stored),
  }));
};

/** The one thing to do next, tied to the stretch where it mattered most, or that there is nothing to do. */
export const nextStepOf = (
  { changes: [change], stretches, owners: [driver], usualSteps, blamed },
  stored,
) => {
  if (!stored.explanation.added) return [];
  if (!change)
    return [
      {
        kind: "nothingToChange",
        topic: "nextStep",
        driver,
        isBlamed: blamed.length > 0,
        progress: progressAt(DRIVER_CAUSES, usualSteps, stored),
      },
    ];
  return [
    {
      ...change,
      kind: "nextStep",
      topic: "nextStep",
      stretch: stretches.find(({ cause }) => cause === change.cause) ?? null,
    },
  ];
};
