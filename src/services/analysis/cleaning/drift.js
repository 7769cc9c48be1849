import { DRIVING_KMH, ELSEWHERE_M, KMH_PER_MS, STANDING_KMH } from "../motion.js";
import { runsOf, sumOver } from "../series.js";
import { metresBetween } from "./fixes.js";

const SHORTEST_MOVE_S = 4;
/** A move that is slow, or no longer than this, must be borne out by the positions. */
const DOUBTFUL_MOVE_S = 20;
const BORNE_OUT_SHARE = 0.5;

/** A slow round of at least `metres` that ends this near its start was the driver on foot, as at a fuel stop. */
const ERRAND = { metres: 30, backWithinM: 25, share: 0.3 };

const isDrift = (speedKmh, { from, to }, positionAt) => {
  if (speedKmh[from - 1] === null || speedKmh[to] === null) return false;
  const claimedM = sumOver(speedKmh, from, to) / KMH_PER_MS;
  if (to - from > DOUBTFUL_MOVE_S && (claimedM / (to - from)) * KMH_PER_MS >= DRIVING_KMH) return false;
  if (to - from < SHORTEST_MOVE_S) return true;
  const start = positionAt[Math.max(0, from - 1)];
  const last = Math.min(to + 1, speedKmh.length - 1);
  if (start === positionAt[last]) return false;
  const enoughM = Math.min(ELSEWHERE_M, BORNE_OUT_SHARE * claimedM);
  for (let t = from; t <= last; t++) if (metresBetween(start, positionAt[t]) >= enoughM) return false;
  return true;
};

const settleErrand = (speedKmh, { from, to: after }, positionAt) => {
  let to = after - 1;
  while (from < to && speedKmh[from] !== 0) from++;
  while (to > from && speedKmh[to] !== 0) to--;
  if (positionAt[from] === positionAt[to]) return;
  const claimedM = sumOver(speedKmh, from, to) / KMH_PER_MS;
  const movedM = metresBetween(positionAt[from], positionAt[to]);
  if (claimedM < ERRAND.metres || movedM > Math.min(ERRAND.backWithinM, ERRAND.share * claimedM)) return;
  for (let t = from; t < to; t++) if (speedKmh[t] !== null) speedKmh[t] = 0;
};

/** A parked phone's speed is rarely 0. Sets it to 0 wherever the car did not go anywhere. */
export const settleDrift = (speedKmh, positionAt) => {
  for (const move of runsOf(speedKmh.length, (t) => speedKmh[t] >= STANDING_KMH))
    if (isDrift(speedKmh, move, positionAt)) speedKmh.fill(0, move.from, move.to);
  for (let t = 0; t < speedKmh.length; t++)
    if (speedKmh[t] > 0 && speedKmh[t] < STANDING_KMH) speedKmh[t] = 0;
  for (const slow of runsOf(speedKmh.length, (t) => speedKmh[t] < DRIVING_KMH))
    settleErrand(speedKmh, slow, positionAt);
  return speedKmh;
};
