import { KMH_PER_MS } from "../motion.js";

/** A rise counts once it is this tall, and ends once the road has dropped by as much. */
const SMALLEST_HILL_M = 5;

/** Metres climbed, or null without any height. */
export const totalClimbM = (speedKmh, gradePct) => {
  let known = false;
  let climbM = 0;
  let heightM = 0;
  let footM = 0;
  let topM = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    if (speedKmh[t] === null || gradePct[t] === null) continue;
    known = true;
    heightM += (speedKmh[t] / KMH_PER_MS) * (gradePct[t] / 100);
    if (heightM > topM) topM = heightM;
    if (heightM >= footM && topM - heightM < SMALLEST_HILL_M) continue;
    if (topM - footM >= SMALLEST_HILL_M) climbM += topM - footM;
    footM = topM = heightM;
  }
  return known ? climbM + (topM - footM >= SMALLEST_HILL_M ? topM - footM : 0) : null;
};
