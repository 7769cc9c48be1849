import { sum } from "d3-array";

export const secondsIn = ({ breakdown }, ...parts) =>
  sum(breakdown, ({ part, seconds }) => (parts.includes(part) ? seconds : 0));

/** Standing is called idling only where the engine was read. */
export const knowsEngine = (report) => secondsIn(report, "idle", "engineOff") > secondsIn(report, "stopped");

/** The trip's time and its gaps without any ferry or tow, which was not lost but left out. */
export const drivenTimeOf = ({ trip, report }) => {
  const carriedS = report.carried?.gapS ?? 0;
  return { gapS: trip.gapS - carriedS, durationS: trip.durationS - carriedS };
};

/** How far the road ended above its start, or null without heights. */
export const endHeightM = ({ elevation }) =>
  elevation?.heightM.filter((heightM) => heightM !== null).pop() ?? null;
