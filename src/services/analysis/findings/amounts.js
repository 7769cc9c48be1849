import { greatest, sort, sum } from "d3-array";

/** Less than this would be written as nothing. */
const LEAST = { fuelL: 0.005, share: 0.005, cost: 0.005 };
/** No answer may pass over this much of the fuel. */
const LARGE_SHARE = 0.05;

export const wholePercent = (share) => Math.round(share * 100) / 100;

/** Rounds shares to whole percents that add up to their rounded sum, by the largest remainders. */
export const wholePercents = (shares) => {
  const points = shares.map((share) => Math.floor(share * 100));
  const missing = Math.round(sum(shares) * 100) - sum(points);
  const byRemainder = sort(shares.keys(), (i) => points[i] - shares[i] * 100);
  for (const i of byRemainder.slice(0, missing)) points[i]++;
  return points.map((point) => point / 100);
};

/** Whether a share would be written as more than 0%. */
export const isNoticeableShare = (share) => share >= LEAST.share;

export const isNoticeable = (fuelL, { totalL }) =>
  Math.abs(fuelL) > Math.max(LEAST.fuelL, LEAST.share * totalL);

export const isLarge = ({ share }) => Math.abs(share) >= LARGE_SHARE;

/** The chart's largest bar of either sign, if it is large. */
export const largestOf = (bars) => {
  const largest = greatest(bars, ({ share }) => Math.abs(share));
  return largest && isLarge(largest) ? largest : null;
};

const noticeableCost = (fuelL, { pricePerL }) =>
  Math.abs(fuelL * pricePerL) > LEAST.cost ? fuelL * pricePerL : null;

/** @returns {import("../../shapes/findings.js").Amount} */
export const amountOf = (fuelL, { explanation: { fuel } }) => ({
  fuelL: fuel.showsLitres ? fuelL : null,
  share: fuelL / fuel.totalL,
  cost: fuel.showsLitres ? noticeableCost(fuelL, fuel) : null,
  estimated: fuel.estimatedL > 0,
});
