import { range } from "d3-array";
import { median } from "../../../utils/median.js";

/** A change of height is a jump if it stands out by this much, and by this many times the usual scatter. */
const JUMP = { leastM: 8, scatters: 7, steeperThanPct: 15 };
const NEIGHBOURS = 4;
const SCATTER_SAMPLES = 400;
/** Some phones repeat a height for this long, and then catch up with the hill at once. */
const HELD_S = 15;

/** The heights without the jumps that a receiver makes from one fix to the next when it changes its mind. */
export const withoutJumps = (riseM, alongM) => {
  const known = [];
  for (let t = 0; t < riseM.length; t++) if (riseM[t] !== null) known.push(t);
  const stepM = (k) => riseM[known[k]] - riseM[known[k - 1]];
  const usualStepM = (k) =>
    median(range(Math.max(1, k - NEIGHBOURS), Math.min(known.length, k + NEIGHBOURS + 1)), stepM);
  const sampled = range(2, known.length, Math.ceil(known.length / SCATTER_SAMPLES));
  // Two steps differ by √2 times what one differs from the road.
  const scatterM = (median(sampled, (k) => Math.abs(stepM(k) - stepM(k - 1))) ?? 0) / Math.SQRT2;
  const limitM = Math.max(JUMP.leastM, JUMP.scatters * scatterM);

  const mended = riseM.slice();
  let offsetM = 0;
  let changedAt = 1;
  for (let k = 1; k < known.length; k++) {
    const t = known[k];
    const changeM = Math.abs(riseM[t] - riseM[known[k - 1]]);
    if (changeM > limitM) {
      const catchesUp = changedAt < k && t - known[changedAt] <= HELD_S && stepM(k) * stepM(changedAt) > 0;
      const runM = alongM[t] - alongM[known[catchesUp ? changedAt : k - 1]];
      const jumpM = stepM(k) - usualStepM(k);
      if (Math.abs(jumpM) > limitM && changeM > (runM * JUMP.steeperThanPct) / 100) offsetM += jumpM;
    }
    if (changeM > 0) changedAt = k;
    mended[t] -= offsetM;
  }
  return mended;
};
