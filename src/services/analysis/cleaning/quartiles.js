import { quantileSorted } from "d3-array";

/** The lower quartile, the median and the upper quartile. It sorts `values` in place. */
export const quartiles = (values) => {
  values.sort((a, b) => a - b);
  return [0.25, 0.5, 0.75].map((share) => quantileSorted(values, share));
};
