import { sum } from "d3-array";
import { wholePercent, wholePercents } from "./amounts.js";

/** Against a usual figure this many times smaller, as after a long descent, percentages say nothing. */
const FAR_MORE_TIMES = 3;
/** A cause is "mostly" the reason from this share of the difference. */
const MOSTLY_SHARE = 0.5;
/** A smaller step is ordinary scatter, and gets no sentence. */
const TELLING_SHARE = 0.02;
const MOST_REASONS = 2;

/**
 * The measures that can show why a cause changed, the plainest first, each with the least change worth quoting.
 * `withFuel` is -1 where more fuel goes with a lower measure, and 0 where it can go either way.
 */
const EVIDENCE = {
  uneven: [{ name: "slowdowns", least: 2 }],
  speed: [
    { name: "seconds", least: 60 },
    { name: "kmh", least: 3 },
  ],
  waiting: [{ name: "seconds", least: 30 }],
  stops: [
    { name: "count", least: 1 },
    { name: "seconds", least: 60 },
  ],
  crawling: [{ name: "seconds", least: 30 }],
  hills: [
    { name: "climbM", least: 10 },
    { name: "riseM", least: 10 },
  ],
  cold: [
    { name: "startC", least: 5, withFuel: -1 },
    { name: "seconds", least: 60 },
  ],
  pace: [{ name: "kmh", least: 3, withFuel: 0 }],
};

/** The first measure that moved the way that the fuel did, so that no reason argues against its own cause. */
const evidenceOf = ({ kind, lPer100, measure, usualMeasure }) => {
  for (const { name, least, withFuel = 1 } of EVIDENCE[kind]) {
    const [value, usual] = [measure?.[name], usualMeasure?.[name]];
    if (value == null || usual == null) continue;
    const change = withFuel ? (value - usual) * withFuel * Math.sign(lPer100) : Math.abs(value - usual);
    if (change >= least) return { name, value, usual };
  }
  return null;
};

/** The usual's verdict as it is told, or null with none. `share` is null where the two are too far apart for one. */
export const verdictOf = ({ fuel, usual }) => {
  if (!usual) return null;
  const { trend, usualLPer100, differenceLPer100 } = usual;
  const isFarMore = fuel.lPer100 > FAR_MORE_TIMES * usualLPer100;
  return {
    trend,
    share: isFarMore ? null : wholePercent(differenceLPer100 / usualLPer100),
    estimated: fuel.isEstimate,
  };
};

/** @returns {import("../../shapes/findings.js").Step[]} Those of a whole percent or more, the largest first. */
export const stepsFromUsual = ({ causes, restLPer100, usualLPer100 }) => {
  const steps = [
    ...causes.map((cause) => ({ cause: cause.kind, owner: cause.owner, evidence: evidenceOf(cause) })),
    { cause: "rest", owner: null, evidence: null },
  ];
  const sizes = [...causes.map(({ lPer100 }) => lPer100), restLPer100];
  const shares = wholePercents(sizes.map((lPer100) => lPer100 / usualLPer100));
  return steps
    .map((step, i) => ({ ...step, share: shares[i] }))
    .filter(({ share }) => share !== 0)
    .sort((a, b) => Math.abs(b.share) - Math.abs(a.share));
};

export const isDrivers = ({ owner }) => owner === "driver";

export const isTelling = ({ share }) => Math.abs(share) >= TELLING_SHARE;

/**
 * The `reasons` worth a sentence, and of those the `main` one or two that make up most of the difference. `offset` is
 * what pushed back, where it is the chart's largest bar or the driver's figure would outdo the verdict's. A trip that
 * came out as usual has the two that cancelled.
 */
const reasonsOf = (steps, { trend, share }) => {
  const towards = (sign) => steps.filter((step) => isTelling(step) && step.share * sign > 0);
  if (trend === "same")
    return { main: [], reasons: [1, -1].flatMap((sign) => towards(sign).slice(0, 1)), offset: null };
  const [pushing, [against = null]] = [towards(share), towards(-share)];
  const partOf = (some) => sum(some, (step) => step.share) / share;
  const largest = pushing.slice(0, 1);
  // A cause with a name says more than the rest does, so the rest is told only where it is the largest.
  const pair = pushing.filter((step, rank) => step.owner || rank === 0).slice(0, MOST_REASONS);
  const main = [largest, pair].find((some) => partOf(some) >= MOSTLY_SHARE);
  const isOutdone = partOf(largest) > 1 && isDrivers(largest[0]);
  return {
    main: main?.map(({ cause }) => cause) ?? [],
    reasons: main ?? pushing.slice(0, MOST_REASONS),
    offset: isOutdone || against === steps[0] ? against : null,
  };
};

/** The answer to "why did this trip differ?" */
export const againstUsual = (verdict, steps) => {
  const own = steps.filter(isDrivers);
  const share = wholePercent(sum(own, (step) => step.share));
  return {
    kind: "againstUsual",
    topic: "answer",
    ...verdict,
    ...reasonsOf(steps, verdict),
    driver: { share, isUsual: !own.some(isTelling) && !isTelling({ share }) },
  };
};

export const lastingRest = ({ usual }) =>
  usual?.lastingRest ? [{ kind: "lastingRest", topic: "hint", ...usual.lastingRest }] : [];
