import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";

const IMPOSSIBLE_MS2 = 12;
/** No car goes one way this hard and straight back again within so many readings. */
const REVERSALS = [
  { accelMs2: 6, readings: 5 },
  { accelMs2: 2.5, readings: 1 },
  { accelMs2: IMPOSSIBLE_MS2, readings: 20 },
];
/** A lone jump at the edge of the data has no way back to give it away: it must be impossible, and this near. */
const EDGE_READINGS = 5;

const dropReversals = (readings, { accelMs2, readings: longest }) => {
  const limit = accelMs2 * KMH_PER_MS;
  const kept = [];
  let piece = { from: 0, entry: 0 };
  for (let i = 0; i <= readings.length; i++) {
    const seconds = i > 0 && i < readings.length ? readings[i].timeS - readings[i - 1].timeS : Infinity;
    const isEdge = seconds > MAX_BRIDGE_S + 1;
    const exit = isEdge ? 0 : (readings[i].speedKmh - readings[i - 1].speedKmh) / Math.max(1, seconds);
    if (isEdge || exit > limit || exit < -limit) {
      const count = kept.length - piece.from;
      const isSpike =
        count <= longest &&
        (piece.entry * exit < 0 ||
          (piece.entry * exit === 0 &&
            count <= EDGE_READINGS &&
            Math.abs(piece.entry + exit) > IMPOSSIBLE_MS2 * KMH_PER_MS));
      if (isSpike) kept.length = piece.from;
      // The way back from a spike is not the way into another.
      piece = { from: isSpike && !isEdge ? -Infinity : kept.length, entry: exit };
    }
    if (i < readings.length) kept.push(readings[i]);
  }
  return kept;
};

/** The `{ timeS, speedKmh }` readings without those that leap away from their neighbours and back. */
export const dropSpikes = (readings) => REVERSALS.reduce(dropReversals, readings);
