import { isNoticeable } from "./amounts.js";

/**
 * @typedef {object} FuelRing A trip's litres, divided as its answer divides them.
 * @property {number} totalL
 * @property {boolean} estimated
 * @property {[number, number] | null} rangeL
 * @property {{ kind: string, fuelL: number }[]} parts They add up to `totalL`, but for a last one that the trip did
 * not use: "underUsual" or "underSteady".
 */

const KINDS = {
  usual: { base: "usual", over: "overUsual", under: "underUsual" },
  steady: { base: "steady", over: "overSteady", under: "underSteady" },
};

const part = (kind, fuelL) => ({ kind, fuelL });

const heldAgainst = (baseL, totalL, { base, over, under }) =>
  totalL > baseL
    ? [part(base, baseL), part(over, totalL - baseL)]
    : [part("used", totalL), part(under, baseL - totalL)];

const partsOf = ({ standing, fuel, usual, added }) => {
  const { totalL, measuredL } = fuel;
  if (standing === "partial" && measuredL !== null)
    return [part("measured", measuredL), part("unmeasured", totalL - measuredL)];
  if (usual?.trend === "same") return [part("asUsual", totalL)];
  if (usual) return heldAgainst(usual.usualL, totalL, KINDS.usual);
  return isNoticeable(totalL - added.steadyL, fuel)
    ? heldAgainst(Math.max(0, added.steadyL), totalL, KINDS.steady)
    : [part("steady", totalL)];
};

/**
 * Null for a trip whose litres are held back, or have no causes to divide them by.
 * @returns {FuelRing | null}
 */
export const fuelRingOf = (explanation) => {
  const { showsLitres, totalL, estimatedL, rangeL } = explanation.fuel;
  if (!showsLitres || !explanation.added) return null;
  return { totalL, estimated: estimatedL > 0, rangeL, parts: partsOf(explanation) };
};
