import { withoutPositions } from "../../analysis/withoutPositions.js";
import { channelsOf } from "../../shapes/channels.js";
import { isDamagedRecording, replaceChannels, unpackSamples } from "./packSamples.js";

/** The engine's channels are most of a recording, and have no part in this. */
const READ = channelsOf("position", "fix", "track");

/**
 * The recording with no position or height above sea level, and with what its figures need of them.
 * @param {import("./packSamples.js").PackedSamples} packed
 */
export const packedWithoutPositions = async (packed) => {
  if (!packed.positions) return packed;
  try {
    const samples = await withoutPositions(unpackSamples(packed, READ));
    return { channels: replaceChannels(packed.channels, samples, channelsOf("track")), positions: null };
  } catch (error) {
    if (!isDamagedRecording(error)) throw error;
    // The positions of a damaged recording must go all the same.
    return { ...packed, positions: null };
  }
};
