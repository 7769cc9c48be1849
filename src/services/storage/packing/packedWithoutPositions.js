import { withoutPositions } from "../../analysis/withoutPositions.js";
import { channelsOf } from "../../shapes/channels.js";
import { isWhole } from "./extentOf.js";
import { isDamagedRecording, packPart, replaceChannels, unpackSamples } from "./packSamples.js";

/** @typedef {import("./packSamples.js").PackedSamples} PackedSamples */

const TRACK = channelsOf("track");
/** The engine's channels are most of a recording, and have no part in this. */
const READ = channelsOf("position", "fix", "track");
/** Fewer are done too quickly to be felt. */
const PAUSE_FROM_SAMPLES = 5000;

/** What `work` gives, or null if it finds a part damaged. */
const nullIfDamaged = async (work) => {
  try {
    return await work();
  } catch (error) {
    if (!isDamagedRecording(error)) throw error;
    return null;
  }
};

/**
 * What the figures need of the positions, as a packed part. Null if the recording is damaged. `pause` is awaited between
 * the steps of a long one.
 * @param {PackedSamples} packed
 */
export const packTrack = (packed, pause) =>
  nullIfDamaged(async () => {
    const samples = unpackSamples(packed, READ);
    const wait = samples.t.length >= PAUSE_FROM_SAMPLES ? pause : undefined;
    await wait?.();
    const bare = await withoutPositions(samples, wait);
    await wait?.();
    return packPart(bare, TRACK);
  });

/**
 * The recording with no position or height above sea level, and with its track in their place. A `keptTrack`, which
 * `packTrack` gave earlier, saves all unpacking, unless it is damaged.
 * @param {PackedSamples} packed
 */
export const packedWithoutPositions = async (packed, keptTrack) => {
  const { channels, positions } = packed;
  if (!positions) return packed;
  const fits = keptTrack && isWhole({ channels: keptTrack, positions });
  const track = fits ? keptTrack : await packTrack(packed);
  const withTrack = track && (await nullIfDamaged(() => replaceChannels(channels, track, TRACK)));
  // The positions of a damaged recording must go all the same.
  return { channels: withTrack ?? channels, positions: null };
};
