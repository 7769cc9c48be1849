import { KMH_PER_MS } from "../motion.js";
import { knownRuns, overlap } from "../runs.js";

/** A rise counts once it is this tall, and ends once the road has dropped by as much. */
const SMALLEST_HILL_M = 5;
const RISE_M_PER_KMH_PCT = 1 / (100 * KMH_PER_MS);

/** The metres climbed, and `riseM` from the start to the end, over the runs of `known` speed. Null without any height. */
export const measureClimb = ({ speedKmh, gradePct }, known) => {
  const runs = overlap(known, knownRuns(gradePct));
  if (!runs.length) return { climbM: null, riseM: null };
  let [climbM, heightM, footM, topM] = [0, 0, 0, 0];
  for (const { from, to } of runs) {
    for (let t = from; t < to; t++) {
      heightM += speedKmh[t] * gradePct[t] * RISE_M_PER_KMH_PCT;
      if (heightM > topM) topM = heightM;
      else if (heightM < footM || topM - heightM >= SMALLEST_HILL_M) {
        if (topM - footM >= SMALLEST_HILL_M) climbM += topM - footM;
        footM = topM = heightM;
      }
    }
  }
  return { climbM: climbM + (topM - footM >= SMALLEST_HILL_M ? topM - footM : 0), riseM: heightM };
};
