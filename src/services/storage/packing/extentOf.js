import { inspectPacked } from "./packSamples.js";

const inspectUnlessDamaged = (packed) => {
  try {
    return inspectPacked(packed);
  } catch {
    return null;
  }
};

/** Whether both parts pass their checksums. */
export const isWhole = (packed) => Boolean(inspectUnlessDamaged(packed));

/** How many samples `packed` holds and its last second, or null if it is damaged or empty. */
export const extentOf = (packed) => {
  const extent = inspectUnlessDamaged(packed);
  return extent?.count > 0 ? extent : null;
};
