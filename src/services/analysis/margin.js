import { sum } from "d3-array";
import { studentt } from "jstat";

/** Beyond so many degrees of freedom t hardly changes, and it cannot be worked out for infinitely many. */
const MOST_FREEDOM = 1000;

/** By Welch, V = Σ vᵢ and ν = V² / Σ (vᵢ² / νᵢ). Each of the `parts` is a variance and its degrees of freedom, `[v, ν]`. */
const together = (parts) => {
  const total = sum(parts, ([variance]) => variance);
  const freedom = total ** 2 / sum(parts, ([variance, own]) => variance ** 2 / Math.max(1, own));
  return { deviation: Math.sqrt(total), freedom: Math.min(freedom, MOST_FREEDOM) };
};

/** The difference that chance alone passes, to either side, with this `risk`: t(1 − risk / 2, ν) × √V. */
export const marginOf = (parts, risk) => {
  const { deviation, freedom } = together(parts);
  return deviation && deviation * studentt.inv(1 - risk / 2, freedom);
};

/** Whether a difference is beyond that margin. This is quicker than finding it. */
export const isBeyond = (difference, parts, risk) => {
  const { deviation, freedom } = together(parts);
  return !deviation || studentt.cdf(-Math.abs(difference) / deviation, freedom) < risk / 2;
};
