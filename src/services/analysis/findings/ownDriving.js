// Praise and blame, which must be earned.
import { sum } from "d3-array";
import { median } from "../../../utils/median.js";
import { scatterOf } from "../scatter.js";
import { wholePercent } from "./amounts.js";
import { isDrivers, isTelling } from "./usualSteps.js";

/** How far one of the driver's causes strays on real trips, as a share of their fuel. Other roads make it more. */
const COMMON_SCATTER = { journey: 0.016, alike: 0.028 };
/** Chance alone goes this far on about one trip in twenty. */
const TIMES_SCATTER = 3;

/**
 * Whether a step is more than the driver's own trips differ by. It must also lie that far from their median, or one
 * hurried day among them would earn every calm day after it praise.
 */
const standsOut = ({ cause, share }, { by, history, usualLPer100 }) => {
  const [own, ...others] = history.map(({ litres, km }) => (100 * litres[cause]) / km / usualLPer100);
  const least = Math.min(Math.abs(share), Math.sign(share) * (own - median(others)));
  return isTelling({ share }) && least > TIMES_SCATTER * scatterOf(others, COMMON_SCATTER[by]);
};

/** @returns {import("../../shapes/findings.js").OwnDriving} */
export const ownDrivingOf = (steps, usual) => {
  const own = steps.filter(isDrivers);
  const share = wholePercent(sum(own, (step) => step.share));
  const earned = own.filter((step) => step.share * share > 0 && standsOut(step, usual));
  const causes = isTelling({ share }) ? earned.map(({ cause }) => cause) : [];
  if (causes.length) return { verdict: share > 0 ? "worse" : "better", share, causes };
  return { verdict: own.some(isTelling) || isTelling({ share }) ? "ordinary" : "same", share, causes };
};
