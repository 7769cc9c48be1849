// The bars on the way from the usual fuel to this trip's.
import { sum } from "d3-array";
import { wholePercents } from "./amounts.js";

/** A smaller step gets no sentence. */
const TELLING_SHARE = 0.02;
const TRAFFIC = ["stops", "crawling"];
const HELD_BACK_BY_TRAFFIC = ["uneven", "speed"];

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
  way: [{ name: "km", least: 0.1 }],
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

/** Nobody can surge or speed in a queue, so a fall in those is the road's where the traffic took more than it saved. */
const ownerOf = ({ kind, owner, lPer100 }, trafficLPer100) =>
  HELD_BACK_BY_TRAFFIC.includes(kind) && lPer100 < 0 && trafficLPer100 > -lPer100 ? "road" : owner;

/** @returns {import("../../shapes/findings.js").Step[]} Those of a whole percent or more, the largest first. */
export const stepsFromUsual = ({ causes, restLPer100, usualLPer100, way, carChange }) => {
  const trafficLPer100 = sum(causes, ({ kind, lPer100 }) => (TRAFFIC.includes(kind) ? lPer100 : 0));
  const steps = [
    ...causes.map((cause) => ({
      cause: cause.kind === "way" && !way.isOther ? "ends" : cause.kind,
      owner: ownerOf(cause, trafficLPer100),
      evidence: evidenceOf(cause),
    })),
    { ...(carChange ? { cause: "changedCar", carChange } : { cause: "rest" }), owner: null, evidence: null },
  ];
  const sizes = [...causes.map(({ lPer100 }) => lPer100), restLPer100];
  const shares = wholePercents(sizes.map((lPer100) => lPer100 / usualLPer100));
  return steps
    .map((step, i) => ({ ...step, share: shares[i] }))
    .filter(({ share }) => share !== 0)
    .sort((a, b) => Math.abs(b.share) - Math.abs(a.share));
};

export const isDrivers = ({ owner }) => owner === "driver";

export const isTraffic = ({ cause }) => TRAFFIC.includes(cause);

export const isTelling = ({ share }) => Math.abs(share) >= TELLING_SHARE;
