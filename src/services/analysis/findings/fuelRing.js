import { isLarge, isNoticeable, wholePercent } from "./amounts.js";

/**
 * @typedef {object} FuelRing A trip's litres, divided as its answer divides them.
 * @property {number} totalL
 * @property {boolean} estimated
 * @property {[number, number] | null} rangeL
 * @property {"journey" | "alike" | "steady" | "measured"} against What they are held against.
 * @property {{ kind: "same" | "base" | "over" | "used" | "under" | "unmeasured", fuelL: number }[]} parts They add up
 * to `totalL`, but for "under", which the trip did not use.
 */

const heldAgainst = (against, { baseL, isSame }, totalL) => {
  const differenceL = totalL - baseL;
  const litres = differenceL > 0 ? { base: baseL, over: differenceL } : { used: totalL, under: -differenceL };
  const parts = Object.entries(isSame ? { same: totalL } : litres).map(([kind, fuelL]) => ({ kind, fuelL }));
  return { against, parts };
};

const divide = ({ standing, fuel, usual, added }) => {
  const { totalL, measuredL } = fuel;
  if (standing === "partial" && measuredL !== null)
    return {
      against: "measured",
      parts: [
        { kind: "base", fuelL: measuredL },
        { kind: "unmeasured", fuelL: totalL - measuredL },
      ],
    };
  if (usual) {
    const share = wholePercent(usual.differenceLPer100 / usual.usualLPer100);
    const isSame = usual.trend === "same" && !isLarge({ share });
    return heldAgainst(usual.by, { baseL: usual.usualL, isSame }, totalL);
  }
  const baseL = Math.max(0, added.steadyL);
  return heldAgainst("steady", { baseL, isSame: !isNoticeable(totalL - baseL, fuel) }, totalL);
};

/**
 * Null for a trip whose litres are held back, or have no causes to divide them by.
 * @returns {FuelRing | null}
 */
export const fuelRingOf = (explanation) => {
  const { showsLitres, totalL, estimatedL, rangeL } = explanation.fuel;
  if (!showsLitres || !explanation.added) return null;
  return { totalL, estimated: estimatedL > 0, rangeL, ...divide(explanation) };
};
