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
    { name: "riseM", least: 10 },
    { name: "climbM", least: 10 },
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

const isTelling = ({ share }) => Math.abs(share) >= TELLING_SHARE;

const shareOwnedBy = (owner, steps) =>
  wholePercent(sum(steps, (step) => (step.owner === owner ? step.share : 0)));

/**
 * The steps worth a sentence: those that pushed the verdict's way, and where the driver's figure would outdo
 * the verdict's, the one that pushed back. A trip that came out as usual has the two that cancelled.
 */
const reasonsOf = (steps, { trend, share }) => {
  const telling = steps.filter(isTelling);
  const towards = (sign) => telling.filter((step) => step.share * sign > 0);
  if (trend === "same") return { main: null, reasons: [1, -1].flatMap((sign) => towards(sign).slice(0, 1)) };
  const [pushing, [opposing]] = [towards(share), towards(-share)];
  const [largest] = pushing;
  const part = largest?.share / share;
  if (!(part >= MOSTLY_SHARE)) {
    const main =
      ["road", "driver"].find((owner) => shareOwnedBy(owner, steps) / share >= MOSTLY_SHARE) ?? null;
    const named = pushing.filter(({ owner }) => !main || owner === main);
    return { main, reasons: named.slice(0, MOST_REASONS) };
  }
  const isOffset = part > 1 && opposing && largest.owner === "driver";
  return { main: largest.cause, reasons: isOffset ? [largest, opposing] : [largest] };
};

/** The answer to "why did this trip differ?" `main` is the cause behind most of it, or else the owner, if one is. */
export const againstUsual = (verdict, steps) => {
  const own = steps.filter(({ owner }) => owner === "driver");
  const share = shareOwnedBy("driver", steps);
  return {
    kind: "againstUsual",
    topic: "answer",
    ...verdict,
    ...reasonsOf(steps, verdict),
    driver: { share, isUsual: !own.some(isTelling) && !isTelling({ share }) },
  };
};

/** Whether the driver lost more to a cause than usual, by the chart's own figure. */
export const progressAt = (cause, steps) => {
  const step = steps.find((each) => each.cause === cause && isTelling(each));
  return step
    ? { trend: step.share > 0 ? "worse" : "better", share: step.share }
    : { trend: "same", share: 0 };
};

export const lastingRest = ({ usual }) =>
  usual?.lastingRest ? [{ kind: "lastingRest", topic: "hint", ...usual.lastingRest }] : [];
