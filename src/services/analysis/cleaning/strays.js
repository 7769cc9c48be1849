import { KMH_PER_MS } from "../motion.js";
import { metresBetween, placedOf, reachM } from "./fixes.js";

/** How far a good position may lie from the truth. */
const POSITION_NOISE_M = 30;
/** So many positions that agree with each other are believed, wherever they are. */
const SELF_EVIDENT_FIXES = 30;
const BURST_FIXES = 3;

/** The slower of the steps into and out of a position, since one of them may lead to a stray. */
const paceKmhAt = (placed, i) => {
  const paceInto = (k) =>
    placed[k] && k ? placed[k].stepM / (placed[k].timeS - placed[k - 1].timeS) : Infinity;
  return Math.min(paceInto(i), paceInto(i + 1)) * KMH_PER_MS;
};

const canReach = (placed, from, to) => {
  const [a, b] = [placed[from], placed[to]];
  const metres = (from === to - 1 ? b.stepM : metresBetween(a, b)) - POSITION_NOISE_M;
  const seconds = b.timeS - a.timeS;
  return (
    metres <= reachM(Math.max(a.gpsSpeedKmh, b.gpsSpeedKmh), seconds) ||
    metres <= reachM(Math.min(paceKmhAt(placed, from), paceKmhAt(placed, to)), seconds)
  );
};

/**
 * The longest chain of positions in which each is within reach of the one before, as a link from each to that one.
 * A leap to anywhere costs as much as leaving out `SELF_EVIDENT_FIXES`. No position is trusted for coming first.
 */
const longestChain = (placed) => {
  const lengths = [1];
  const links = [-1];
  let end = 0;
  for (let i = 1; i < placed.length; i++) {
    let link = end;
    let length = lengths[end];
    if (end !== i - 1 || (placed[i].stepM > POSITION_NOISE_M && !canReach(placed, end, i))) {
      length -= SELF_EVIDENT_FIXES;
      if (length <= 0) [link, length] = [-1, 0];
      for (let k = i - 1; k >= Math.max(0, i - SELF_EVIDENT_FIXES); k--)
        if (lengths[k] > length && canReach(placed, k, i)) [link, length] = [k, lengths[k]];
    }
    links[i] = link;
    lengths[i] = length + 1;
    if (length + 1 >= lengths[end]) end = i;
  }
  return { links, end, isWhole: lengths[end] === placed.length };
};

/**
 * Takes the place and height from fixes that lie off any track that a car could drive, and gives the others. A receiver
 * that has lost its place has lost its speed too, so that goes as well.
 */
export const dropStrays = (fixes) => {
  const placed = placedOf(fixes);
  if (placed.length < 2) return placed;
  const { links, end, isWhole } = longestChain(placed);
  if (isWhole) return placed;
  for (let after = placed.length, before = end; after >= 0; after = before, before = links[before]) {
    if (placed[after] && after - before > BURST_FIXES) placed[after].followsStrays = true;
    for (let i = before + 1; i < after; i++) placed[i].lat = placed[i].altM = placed[i].gpsSpeedKmh = null;
  }
  return placedOf(placed);
};
