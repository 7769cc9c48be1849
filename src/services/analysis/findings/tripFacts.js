import { sum } from "d3-array";

const MOSTLY_ELECTRIC_SHARE = 0.8;
const LEAST_TRIP_L = 0.005;

export const secondsIn = ({ breakdown }, ...parts) =>
  sum(breakdown, ({ part, seconds }) => (parts.includes(part) ? seconds : 0));

/** Standing is called idling only where the engine was read. */
export const knowsEngine = (report) => secondsIn(report, "idle", "engineOff") > secondsIn(report, "stopped");

export const isMostlyGap = ({ gapS, durationS }) => gapS > durationS / 2;

/** The trip's time and its gaps without any ferry or tow, which was not lost but left out. */
export const drivenTimeOf = ({ trip, report }) => {
  const carriedS = report.carried?.gapS ?? 0;
  return { gapS: trip.gapS - carriedS, durationS: trip.durationS - carriedS };
};

/** The fuel of a trip that a hybrid made on its battery says little about the driving. */
export const ranOnBattery = ({ report, explanation }) =>
  explanation.fuel.totalL < LEAST_TRIP_L || report.electricShare >= MOSTLY_ELECTRIC_SHARE;

export const canNameCauses = (stored) => !isMostlyGap(drivenTimeOf(stored)) && !ranOnBattery(stored);

/** How far the road ended above its start, or null without heights. */
export const endHeightM = ({ elevation }) =>
  elevation?.heightM.filter((heightM) => heightM !== null).pop() ?? null;
