import { sum } from "d3-array";
import { median } from "../../utils/median.js";

/** One or two trips cannot show their own scatter, so what is common is counted in as so many trips more. */
const COMMON_TRIPS = 2;

/**
 * How far a figure strays from trip to trip. It is taken about the median, so that one odd day does not hide the next:
 * scatter = (Σ |value − median| + 2 × common scatter) / (trips − 1 + 2).
 */
export const scatterOf = (values, commonScatter) => {
  const middle = median(values);
  const deviations = sum(values, (value) => Math.abs(value - middle));
  return (deviations + COMMON_TRIPS * commonScatter) / (values.length - 1 + COMMON_TRIPS);
};
