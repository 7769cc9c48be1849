import { STANDING_KMH } from "../motion.js";
import { movingMean, runsOf, sumOver } from "../series.js";

const HALF_WINDOW_S = 15;

/** The same drive with each stop-to-stop leg evened out, keeping that leg's distance and time. `speedKmh` tells the legs. */
export const smoothDrive = (speedKmh, drivenKmh = speedKmh) => {
  const smoothKmh = drivenKmh.slice();
  for (const { from, to } of runsOf(speedKmh.length, (t) => speedKmh[t] >= STANDING_KMH)) {
    const leg = movingMean(drivenKmh.slice(from, to), HALF_WINDOW_S);
    const scale = sumOver(drivenKmh, from, to) / sumOver(leg);
    for (let t = from; t < to; t++) smoothKmh[t] = leg[t - from] * scale;
  }
  return smoothKmh;
};
