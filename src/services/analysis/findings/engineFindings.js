import { isNoticeable } from "./amounts.js";
import { knowsEngine } from "./tripFacts.js";

const NOTABLE_ELECTRIC_SHARE = 0.05;

export const scoreOf = ({ trip, report, explanation }) => ({
  kind: "score",
  topic: "score",
  score: trip.drivingScore,
  deductions: report.deductions,
  harshCount: trip.harshCount,
  idleS: trip.idleS,
  knowsEngine: knowsEngine(report),
  styleCostL: explanation.styleCostL,
});

/** Where litres are shown, the style cost may have no tile, so it also stands under the score. */
export const styleCostOf = ({ explanation: { fuel, styleCostL } }) =>
  fuel.source === null && fuel.showsLitres && isNoticeable(styleCostL, fuel)
    ? [{ kind: "styleCost", topic: "score", fuelL: styleCostL }]
    : [];

/** The signals first, since they may need acting on, then how the engine warmed up. */
export const engineFindings = ({ trip: { coldStart, warmupS }, report, signals }) => [
  ...signals.map(({ kind, value }) => ({ kind: "signal", topic: "engine", signal: kind, value })),
  ...(coldStart === null
    ? []
    : [{ kind: "warmUp", topic: "engine", coldStart, warmupS, startC: report.startCoolantC }]),
];

/** What else the engine told of the fuel. */
export const asidesOf = ({ report: { fuel }, explanation: { shares } }) =>
  [
    shares.electricWay >= NOTABLE_ELECTRIC_SHARE && {
      kind: "battery",
      topic: "aside",
      share: shares.electricWay,
    },
    fuel?.ceilingL > 0 && { kind: "ceiling", topic: "aside", fuelL: fuel.ceilingL },
  ].filter(Boolean);
