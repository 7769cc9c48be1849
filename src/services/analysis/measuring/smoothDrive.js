import { STANDING_KMH } from "../motion.js";
import { movingMean, runsOf, sumOver } from "../series.js";

const HALF_WINDOW_S = 15;

/**
 * The drive with each stop-to-stop leg evened out. `kmh` keeps the leg's distance and time, so it runs a little
 * above `heldKmh`, the speed that was really held around each second. `speedKmh` tells where the legs are.
 * A crawl is left as it was, since its waves are the traffic's.
 */
export const smoothDrive = (speedKmh, drivenKmh, crawling) => {
  const [kmh, heldKmh] = [drivenKmh.slice(), drivenKmh.slice()];
  for (const { from, to } of runsOf(speedKmh.length, (t) => speedKmh[t] >= STANDING_KMH && !crawling[t])) {
    const leg = movingMean(drivenKmh.slice(from, to), HALF_WINDOW_S);
    const scale = sumOver(drivenKmh, from, to) / sumOver(leg);
    for (let t = from; t < to; t++) {
      heldKmh[t] = leg[t - from];
      kmh[t] = heldKmh[t] * scale;
    }
  }
  return { kmh, heldKmh };
};
