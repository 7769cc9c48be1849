import { sum } from "d3-array";
import { wholePercent, wholePercents } from "./amounts.js";
import { isMostlyGap } from "./tripFacts.js";

/** Against a usual figure this many times smaller, as after trips on a battery, percentages say nothing. */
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

/**
 * Whether the trip took more fuel than usual, or null where nothing can be said. `share` is null where the two are
 * too far apart for one. The list's arrow and the report's answer both come from here.
 */
export const verdictOf = (trip, { usual }) => {
  if (!usual || isMostlyGap(trip)) return null;
  const isFarMore = usual.trend === "worse" && usual.lPer100 > FAR_MORE_TIMES * usual.usualLPer100;
  return {
    trend: usual.trend,
    share: isFarMore ? null : wholePercent(usual.differenceShare),
    estimated: usual.basis === "estimated",
  };
};

/** @returns {import("../../shapes/findings.js").Step[]} Those of a whole percent or more, the largest first. */
export const stepsFromUsual = ({ causes, restLPer100, usualLPer100 }) => {
  const steps = [
    ...causes.map((cause) => ({ cause: cause.kind, owner: cause.owner, evidence: evidenceOf(cause) })),
    { cause: "rest", owner: null, evidence: null },
  ];
  const sizes = [...causes.map(({ lPer100 }) => lPer100), restLPer100];
  const shares = wholePercents(sizes.map((lPer100) => (usualLPer100 ? lPer100 / usualLPer100 : 0)));
  return steps
    .map((step, i) => ({ ...step, share: shares[i] }))
    .filter(({ share }) => share !== 0)
    .sort((a, b) => Math.abs(b.share) - Math.abs(a.share));
};

export const isTelling = ({ share }) => Math.abs(share) >= TELLING_SHARE;

/**
 * The `reasons` worth a sentence, and of those the `main` one or two that make up most of the difference. Where the
 * driver's figure would outdo the verdict's, `offset` is what pushed back. A trip that came out as usual has the
 * two that cancelled.
 */
const reasonsOf = (steps, { trend, share }) => {
  const towards = (sign) => steps.filter((step) => isTelling(step) && step.share * sign > 0);
  if (trend === "same")
    return { main: [], reasons: [1, -1].flatMap((sign) => towards(sign).slice(0, 1)), offset: null };
  const pushing = towards(share).slice(0, MOST_REASONS);
  const partOf = (some) => sum(some, (step) => step.share) / share;
  const largest = pushing.slice(0, 1);
  if (partOf(largest) >= MOSTLY_SHARE) {
    const isOutdone = partOf(largest) > 1 && largest[0].owner === "driver";
    return { main: [largest[0].cause], reasons: largest, offset: (isOutdone && towards(-share)[0]) || null };
  }
  const named = towards(share)
    .filter(({ owner }) => owner)
    .slice(0, MOST_REASONS);
  return partOf(named) >= MOSTLY_SHARE
    ? { main: named.map(({ cause }) => cause), reasons: named, offset: null }
    : { main: [], reasons: pushing, offset: null };
};

/** The answer to "why did this trip differ?" */
export const againstUsual = (verdict, steps) => {
  const own = steps.filter(({ owner }) => owner === "driver");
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
