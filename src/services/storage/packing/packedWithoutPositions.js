import { withoutPositions } from "../../analysis/withoutPositions.js";
import { packSamples, unpackSamples } from "./packSamples.js";

/**
 * The recording with no position or height above sea level, and with what its figures need of them.
 * @param {import("./packSamples.js").PackedSamples} packed
 */
export const packedWithoutPositions = async (packed) => {
  if (!packed.positions) return packed;
  try {
    return packSamples(await withoutPositions(unpackSamples(packed)));
  } catch {
    // The positions of a damaged recording must go all the same.
    return { ...packed, positions: null };
  }
};
