import { knownRuns } from "../runs.js";

/** Less than this says nothing of a source. */
export const SHORTEST_FUEL_S = 30;
/** A reading that stays within this share, or within its source's flicker, is flat. */
const FLAT_SHARE = 0.06;
/** This long at a lighter effort is enough to hold the pulling against, where a sound reading is this many times as high. */
const LIGHTER = { leastS: 3, times: 1.1 };

export const isFlat = (a, b, { flicker }) =>
  Math.abs(a - b) <= Math.max(flicker, FLAT_SHARE * Math.min(a, b));

/** The runs in which the reading is flat for long enough to judge it. */
export const flatRuns = (readings, { flicker }) => {
  const runs = [];
  for (const { from, to } of knownRuns(readings)) {
    for (let t = from; t < to;) {
      const start = t;
      let low = readings[t];
      let high = low;
      while (++t < to) {
        const value = readings[t];
        if (value < low) low = value;
        else if (value > high) high = value;
        else continue;
        if (high - low > flicker && high - low > FLAT_SHARE * low) break;
      }
      if (t - start >= SHORTEST_FUEL_S) runs.push({ from: start, to: t });
    }
  }
  return runs;
};

/**
 * The one rule for a stuck reading, on a whole trip and on each flat run: it is no higher while the car pulls than at
 * any lighter effort, though the engine turned faster. Without rpm nothing proves that, so nothing is stuck. `sums`
 * holds `sumAt` of each effort, with the readings as `b`.
 */
export const ignoresWork = ({ standing, coasting, gentle, pulling }, { flicker, risesAfter }, isFlatRun) => {
  const reading = ({ b, seconds }) => b / seconds;
  const revs = ({ rpm, revvedS }) => rpm / revvedS;
  const lighter = [standing, coasting, gentle].filter(({ seconds }) => seconds >= LIGHTER.leastS);
  // A descent with the fuel cut can pass for pulling. Where the reading may hold one, only idling is surely lighter.
  const proof =
    isFlatRun && reading(pulling) > flicker ? lighter : lighter.filter((sums) => sums === standing);
  return (
    pulling.seconds >= risesAfter.pullingS &&
    proof.some((sums) => revs(pulling) >= risesAfter.revs * revs(sums)) &&
    lighter.every(
      (sums) => reading(pulling) <= Math.max(LIGHTER.times * reading(sums), reading(sums) + flicker),
    )
  );
};
