import { EFFORT, meanAt } from "./work.js";

// Only rpm proves that an engine's work changed, so nothing is called stuck without it.

/** The rpm must be this many times as high while pulling as at a standstill. */
const REVS_UP = 1.3;
const RISES = { times: 1.1, leastS: 10 };
/** A reading that stays within this share, or within its source's flicker, is flat. */
const FLAT = { share: 0.06, standingS: 3, pullingS: 30, revRange: 1.6 };
export const LONG_FLAT_S = 120;

export const isFlat = (a, b, { flicker }) =>
  Math.abs(a - b) <= Math.max(flicker, FLAT.share * Math.min(a, b));

/** A hybrid's engine charges the battery while the car stands, so it need not work less then. */
export const failsToRise = (readings, { rpm, work, isHybrid }) => {
  const mean = (effort, values) => meanAt(effort, values, work, RISES.leastS);
  const [standing, pulling] = [mean(EFFORT.standing, readings), mean(EFFORT.pulling, readings)];
  if (isHybrid || standing === null || pulling === null || pulling >= RISES.times * standing) return false;
  const revsUp = mean(EFFORT.pulling, rpm) >= REVS_UP * (mean(EFFORT.standing, rpm) ?? Infinity);
  return revsUp && pulling < RISES.times * (mean(EFFORT.coasting, readings) ?? standing);
};

/** The long runs `{ from, to }` in which the reading is flat. */
export const flatRuns = (readings, source) => {
  const runs = [];
  let [from, low, high] = [0, Infinity, -Infinity];
  for (let t = 0; t <= readings.length; t++) {
    const value = readings[t] ?? null;
    if (value !== null) {
      if (value >= low && value <= high) continue;
      if (value < low) low = value;
      if (value > high) high = value;
      if (isFlat(low, high, source)) continue;
    }
    if (t - from >= FLAT.pullingS) runs.push({ from, to: t });
    from = value === null ? t + 1 : t;
    low = value ?? Infinity;
    high = value ?? -Infinity;
  }
  return runs;
};

/**
 * Whether the engine's work changed under a flat reading: it both stood and pulled, or ran at very different
 * speeds for minutes. A reading of nothing can last through that, on a descent with the fuel cut.
 */
export const workChanged = ({ from, to }, readsNothing, { rpm, work, isHybrid }) => {
  let [standingS, standingRpm, pullingS, pullingRpm] = [0, 0, 0, 0];
  let [runningS, lowRpm, highRpm] = [0, Infinity, 0];
  for (let t = from; t < to; t++) {
    if (rpm[t] === null || (rpm[t] === 0 && isHybrid)) continue;
    if (work.effort[t] === EFFORT.standing) {
      standingS++;
      standingRpm += rpm[t];
    } else if (rpm[t] > 0) {
      runningS++;
      if (rpm[t] < lowRpm) lowRpm = rpm[t];
      if (rpm[t] > highRpm) highRpm = rpm[t];
      if (work.effort[t] !== EFFORT.pulling) continue;
      pullingS++;
      pullingRpm += rpm[t];
    }
  }
  const hasBoth = standingS >= FLAT.standingS && pullingS >= FLAT.pullingS;
  return (
    (hasBoth && pullingRpm / pullingS >= (REVS_UP * standingRpm) / standingS) ||
    (!readsNothing && runningS >= LONG_FLAT_S && highRpm >= FLAT.revRange * lowRpm)
  );
};
