import { STANDING_KMH } from "../motion.js";

/** A car cruises while the range of its speed around a second is within a share of its mean. */
const CRUISE = { windowS: 10, rangeShare: 0.1 };

/** A test for cruising, to be asked of rising seconds. Most are settled without reading their whole window. */
export const cruiseTest = (speedKmh) => {
  const { windowS, rangeShare } = CRUISE;
  const halfS = windowS / 2;
  let [low, high, cruisedT] = [0, 0, null];
  return (t) => {
    const newest = speedKmh[t + halfS - 1];
    if (newest != null) {
      if (cruisedT === t - 1) {
        // A cruise goes on while the range since its last whole window is narrow enough.
        if (newest < low) low = newest;
        else if (newest > high) high = newest;
        if (high - low <= rangeShare * low) {
          cruisedT = t;
          return true;
        }
      }
      const oldest = speedKmh[t - halfS] ?? newest;
      if (newest - oldest > rangeShare * newest || oldest - newest > rangeShare * oldest) return false;
    }
    let sum = 0;
    let count = 0;
    low = high = speedKmh[t];
    for (let i = t < halfS ? 0 : t - halfS, to = t + halfS; i < to; i++) {
      const kmh = speedKmh[i];
      if (kmh == null) continue;
      if (kmh < low) low = kmh;
      else if (kmh > high) high = kmh;
      sum += kmh;
      count++;
    }
    if (count >= halfS && low >= STANDING_KMH && high - low <= (rangeShare * sum) / count) cruisedT = t;
    return cruisedT === t;
  };
};
