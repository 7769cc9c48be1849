import { STANDING_KMH } from "../motion.js";
import { movingMean, runsOf, sumOver } from "../series.js";

const HALF_WINDOW_S = 15;

/** The same drive with each stop-to-stop leg evened out, keeping that leg's distance and time. */
export const smoothDrive = (speedKmh) => {
  const smoothKmh = speedKmh.slice();
  for (const { from, to } of runsOf(speedKmh.length, (t) => speedKmh[t] >= STANDING_KMH)) {
    const leg = movingMean(speedKmh.slice(from, to), HALF_WINDOW_S);
    const scale = sumOver(speedKmh, from, to) / sumOver(leg);
    for (let t = from; t < to; t++) smoothKmh[t] = leg[t - from] * scale;
  }
  return smoothKmh;
};
