import { range } from "d3-array";
import { median } from "../../../utils/median.js";

/** A change of height is a jump if it stands out by this much, and by this many times the usual scatter. */
const JUMP = { leastM: 8, scatters: 4, steeperThanPct: 15 };
/** A step is half of a spike if the one beside it takes back this share of it. */
const SPIKE_SHARE = 0.5;
const NEIGHBOURS = 4;
const SCATTER_SAMPLES = 400;
/** Some phones repeat a height for this long, and then catch up with the hill at once. */
const HELD_S = 15;
/** A jump is taken back by the next if the two cancel to within this share of both together, or this much scatter. */
const TAKEN_BACK = { share: 0.2, scatters: 5 };

const hasLeap = (riseM) => {
  const { leastM } = JUMP;
  for (let t = 0, lastM = null, { length } = riseM; t < length; t++) {
    const heightM = riseM[t];
    if (heightM === null) continue;
    if (lastM !== null && (heightM - lastM > leastM || lastM - heightM > leastM)) return true;
    lastM = heightM;
  }
  return false;
};

/** Where the height leaps from one fix to the next, as `jumps` of `{ t, jumpM }`, and the usual `scatterM`. */
const findJumps = (riseM, alongM) => {
  const known = [];
  for (let t = 0; t < riseM.length; t++) if (riseM[t] !== null) known.push(t);
  const stepM = (k) => riseM[known[k]] - riseM[known[k - 1]];
  const usualStepM = (k) =>
    median(range(Math.max(1, k - NEIGHBOURS), Math.min(known.length, k + NEIGHBOURS + 1)), stepM);
  // A lone spike is left to the smoothing: with one of its two steps missed, the other would be paired with a stranger.
  const isSpike = (k) => [k - 1, k + 1].some((i) => -stepM(i) / stepM(k) > SPIKE_SHARE);
  const sampled = range(2, known.length, Math.ceil(known.length / SCATTER_SAMPLES));
  // Two steps differ by √2 times what one differs from the road.
  const scatterM = (median(sampled, (k) => Math.abs(stepM(k) - stepM(k - 1))) ?? 0) / Math.SQRT2;
  const limitM = Math.max(JUMP.leastM, JUMP.scatters * scatterM);

  const jumps = [];
  let changedAt = 1;
  for (let k = 1; k < known.length; k++) {
    const t = known[k];
    const changeM = Math.abs(riseM[t] - riseM[known[k - 1]]);
    if (changeM > limitM && !isSpike(k)) {
      const catchesUp = changedAt < k && t - known[changedAt] <= HELD_S && stepM(k) * stepM(changedAt) > 0;
      const runM = alongM[t] - alongM[known[catchesUp ? changedAt : k - 1]];
      const jumpM = stepM(k) - usualStepM(k);
      if (Math.abs(jumpM) > limitM && changeM > (runM * JUMP.steeperThanPct) / 100) jumps.push({ t, jumpM });
    }
    if (changeM > 0) changedAt = k;
  }
  return { jumps, scatterM };
};

/**
 * The heights without the jumps that a receiver makes and takes back. One that it keeps is left in: mostly it has
 * caught up with a hill that it had missed.
 */
export const withoutJumps = (riseM, alongM) => {
  if (!hasLeap(riseM)) return riseM;
  const { jumps, scatterM } = findJumps(riseM, alongM);
  const undoes = (jump, other) =>
    other &&
    Math.abs(jump.jumpM + other.jumpM) <=
      Math.max(TAKEN_BACK.share * Math.abs(jump.jumpM - other.jumpM), TAKEN_BACK.scatters * scatterM);
  const mended = riseM.slice();
  for (let i = 0; i < jumps.length; i++) {
    const [before, out, back] = [jumps[i - 1], jumps[i], jumps[i + 1]];
    // A receiver that flips to and fro can be caught out by the trip's end.
    if (!undoes(out, back ?? before)) continue;
    const byM = back ? (out.jumpM - back.jumpM) / 2 : out.jumpM;
    for (let t = out.t; t < (back?.t ?? mended.length); t++) if (mended[t] !== null) mended[t] -= byM;
    i++;
  }
  return mended;
};
