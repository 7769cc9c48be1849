import { sort } from "d3-array";
import { amountOf } from "./amounts.js";
import { knowsEngine } from "./tripFacts.js";
import { isDrivers, isTraffic } from "./usualSteps.js";

/**
 * The least share of the trip's fuel that a change must save: on a `first` trip of its kind, and where it could be said
 * `again` after every trip. What the answer blames needs none.
 */
const WORTHWHILE_SHARE = { first: 0.02, again: 0.05 };
/** Less than this is worth a cent or two, whatever its share, so it gets neither advice nor a mark. */
const WORTHWHILE_L = 0.015;

const isNamed = (causes, kind) => causes.some(({ cause }) => cause === kind);

/** The driver's causes that the answer says added fuel, by name or as "your own driving". */
const blamedBy = ({ leading, larger, trend, main, reasons = [], offset, driver }) => [
  ...[leading, larger, ...(trend === "same" ? main : reasons), offset]
    .filter((step) => step?.share > 0 && isDrivers(step))
    .map(({ cause }) => cause),
  ...(driver?.verdict === "worse" ? driver.causes : []),
];

const isWorthwhile = ({ cause, share }, { told, usualSteps }) =>
  blamedBy(told).includes(cause) || share >= WORTHWHILE_SHARE[usualSteps ? "again" : "first"];

/** A journey's page counts its own year for the pace, so no second figure is given for that. */
const yearlyOf = ({ kind, yearly }, { usual }) =>
  kind === "slower" && usual?.by === "journey" ? null : yearly;

/** Where another way was among the reasons for more fuel. It saves what that way added, and no more than the trip did. */
const backToUsualWay = ({ trend, reasons = [] }, { usual }) => {
  if (trend !== "worse" || !usual.isWayToAvoid || !isNamed(reasons, "way")) return [];
  const { lPer100 } = usual.causes.find(({ kind }) => kind === "way");
  return [
    {
      kind: "usualWay",
      cause: "way",
      savedL: (Math.min(lPer100, usual.differenceLPer100) * usual.km) / 100,
      usualDurationS: usual.usualDurationS,
      yearly: null,
    },
  ];
};

/** The changes that are worth making: back to the usual way, and then those of driving, the largest saving first. */
export const changesOf = (found, stored) => {
  const { explanation } = stored;
  const { causes, told } = found;
  return [
    ...backToUsualWay(told, explanation),
    ...explanation.changes.filter((change) => isNamed(causes, change.cause) && isWorthwhile(change, found)),
  ]
    .filter(({ savedL }) => savedL >= WORTHWHILE_L)
    .map(({ savedL, ...change }) => ({
      ...change,
      kind: "change",
      topic: "change",
      change: change.kind,
      knowsEngine: knowsEngine(stored.report),
      ...amountOf(savedL, stored),
      yearly: yearlyOf(change, explanation),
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
    knowsEngine: knowsEngine(stored.report),
    ...amountOf(fuelL, stored),
  }));
};

/** The one thing to do next, tied to the stretch where it mattered most, or that there is nothing to do. */
export const nextStepOf = ({ changes: [change], stretches, owners: [driver], told }, { explanation }) => {
  if (!explanation.added) return [];
  const step = change
    ? { ...change, kind: "nextStep", stretch: stretches.find(({ cause }) => cause === change.cause) ?? null }
    : {
        kind: "nothingToChange",
        driver,
        isBlamed: blamedBy(told).length > 0,
        isPraised: told.driver?.verdict === "better",
        metTraffic: told.by === "journey" && told.trend === "worse" && told.main?.some(isTraffic),
      };
  return [{ ...step, topic: "nextStep" }];
};
