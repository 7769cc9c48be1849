import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { BRISK_MS2 } from "./fixes.js";

const LEAP_KMH = BRISK_MS2 * KMH_PER_MS;
/** No tyre grips like this. */
const IMPOSSIBLE_KMH = 12 * KMH_PER_MS;
const LONGEST_SPIKE_READINGS = 20;

/**
 * Sets to null the speeds that leap away from those around them and back. The longer they stay away, the harder both
 * leaps must be: n readings are a spike beyond √n times brisk driving. At the edge of the readings there is no way back
 * to give a spike away, so the edge counts as a leap if the other one is impossible.
 */
export const dropSpikes = (speedKmh) => {
  let leaps = [];
  let count = 0;
  const takeLeap = (t, kmh) => {
    for (let i = leaps.length - 1; i >= 0 && count - leaps[i].count <= LONGEST_SPIKE_READINGS; i--) {
      const away = leaps[i];
      const limitKmh = LEAP_KMH * Math.sqrt(count - away.count);
      const isSpike =
        away.kmh && kmh
          ? away.kmh * kmh < 0 && Math.min(Math.abs(away.kmh), Math.abs(kmh)) > limitKmh
          : Math.abs(away.kmh + kmh) > IMPOSSIBLE_KMH;
      if (!isSpike) continue;
      speedKmh.fill(null, away.t, t);
      // The way back from a spike is not the way into another.
      leaps = [];
      return;
    }
    leaps.push({ t, count, kmh });
  };

  let lastT = -Infinity;
  let lastKmh = 0;
  for (let t = 0, { length } = speedKmh; t < length; t++) {
    const kmh = speedKmh[t];
    if (kmh === null) continue;
    const seconds = t - lastT;
    if (seconds > MAX_BRIDGE_S + 1) {
      takeLeap(t, 0);
      leaps = [{ t, count, kmh: 0 }];
    } else {
      const leapKmh = (kmh - lastKmh) / seconds;
      if (leapKmh > LEAP_KMH || leapKmh < -LEAP_KMH) takeLeap(t, leapKmh);
    }
    lastT = t;
    lastKmh = kmh;
    count++;
  }
  takeLeap(speedKmh.length, 0);
  return speedKmh;
};
