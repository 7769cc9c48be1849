// Praise and blame, which must be earned.
import { mean, sum } from "d3-array";
import { median } from "../../../utils/median.js";
import { scatterOf } from "../scatter.js";
import { isLarge, wholePercent } from "./amounts.js";
import { isDrivers, isTelling } from "./usualSteps.js";

/** How far one of the driver's causes strays on real trips, as a share of their fuel. Other roads make it more. */
const COMMON_SCATTER = { journey: 0.016, alike: 0.028 };
/** Chance alone goes this far on fewer than one trip in twenty. */
const TIMES_SCATTER = 4;

/**
 * Whether a step is more than the driver's own trips differ by: |usual + step − median| > 4 × scatter. It is measured
 * from their median, which one hurried day among them does not move. They say nothing of the scatter on another way.
 */
const standsOut = ({ cause, share }, { by, way, history, tripIds, usualLPer100 }) => {
  const others = history.slice(1).map(({ litres, km }) => (100 * litres[cause]) / km / usualLPer100);
  const fromMedian = mean(others.slice(0, tripIds.length)) + share - median(others);
  const scatter = way?.isOther ? COMMON_SCATTER.alike : scatterOf(others, COMMON_SCATTER[by]);
  return isTelling({ share }) && Math.sign(share) * fromMedian > TIMES_SCATTER * scatter;
};

/** @returns {import("../../shapes/findings.js").OwnDriving} */
export const ownDrivingOf = (steps, usual) => {
  const own = steps.filter(isDrivers);
  const share = wholePercent(sum(own, (step) => step.share));
  const earned = own.filter((step) => step.share * share > 0 && standsOut(step, usual));
  const causes = isTelling({ share }) ? earned.map(({ cause }) => cause) : [];
  if (causes.length) return { verdict: share > 0 ? "worse" : "better", share, causes };
  const moves = [...own, { share }];
  if (moves.some(isLarge)) return { verdict: null, share, causes };
  return { verdict: moves.some(isTelling) ? "ordinary" : "same", share, causes };
};
