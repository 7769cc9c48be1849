import { inspectPacked } from "./packSamples.js";

/** How many samples `packed` holds and its last second, or null if it is damaged or empty. */
export const extentOf = (packed) => {
  try {
    const extent = inspectPacked(packed);
    return extent.count > 0 ? extent : null;
  } catch {
    return null;
  }
};
