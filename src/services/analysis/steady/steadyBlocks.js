import { range } from "d3-array";
import { FULLY_WARM_C, SLOPE_KW, SPEEDING_KW, coldness } from "../../car/terms.js";
import { yardstickLh } from "../../car/yardstick.js";
import { SECONDS_PER_HOUR } from "../motion.js";
import { BIN_KMH, EXTRAS, SLOWEST_KMH, TOP_KMH } from "./steadyRules.js";

/** Long enough for whole km/h and late readings to average out. */
export const BLOCK_S = 10;
/** Slope and gusts on one stretch of road say little about the next. */
const STRETCH_KM = 1;
const MAX_LAG_S = 3;
/** Less than any running engine burns: the fuel is cut, and the car coasts. */
const FUEL_CUT_LH = 0.1;
/** A colder engine runs rich, so it is left out. From here on, the model's cold term is taken out. */
const COLDEST_C = 30;
/** A block that spends this many kW on speed and height for each of the yardstick's L/h counts half. */
const LARGE_CORRECTION = 3.4;
/** Whole km/h and late readings move the ratio of rpm to speed by less than this, and a change of gear by more. */
const ONE_GEAR_SPAN = 1.1;

/** What a block holds the mean of, besides its `rpm`. */
export const BLOCK_MEANS = ["kmh", "fuel", ...EXTRAS];

/** Some blocks' total `seconds` and `weight`, and the sum of each of their means times its weight. */
export const sumBlocks = (blocks) => {
  const sums = { seconds: 0, weight: 0, kmh: 0, rpm: 0, fuel: 0, speeding: 0, slope: 0, cold: 0 };
  blocks.forEach(({ seconds, weight, kmh, rpm, fuel, speeding, slope, cold }) => {
    sums.seconds += seconds;
    sums.weight += weight;
    sums.kmh += weight * kmh;
    sums.rpm += weight * rpm;
    sums.fuel += weight * fuel;
    sums.speeding += weight * speeding;
    sums.slope += weight * slope;
    sums.cold += weight * cold;
  });
  return sums;
};

/**
 * The seconds by which the fuel readings trail the speed: the lag with the highest Σ Δfuel(t) · Δpower(t − lag), over
 * steps of 2 s. Summed by parts, that is −Σ Δ²fuel(t) · power(t − lag).
 */
const findLagS = ({ speedKmh, accelMs2, fuelRateLh }) => {
  const [firstT, endT] = [MAX_LAG_S + 2, fuelRateLh.length - MAX_LAG_S];
  const bends = [];
  for (let t = firstT, before = 0; t < endT + 2; t += 2) {
    const now = fuelRateLh[t];
    const earlier = fuelRateLh[t - 2];
    const change = t >= endT || now === null || earlier === null ? 0 : now - earlier;
    bends.push(before - change);
    before = change;
  }
  const power = speedKmh.map((kmh, t) => kmh * accelMs2[t]);
  const matches = range(-MAX_LAG_S, MAX_LAG_S + 1).map((lagS) => {
    let match = 0;
    for (let i = 0, t = firstT - 2 - lagS, { length } = bends; i < length; i++, t += 2)
      match += bends[i] * power[t];
    return match;
  });
  const best = Math.max(...matches);
  return best > matches[MAX_LAG_S] ? matches.indexOf(best) - MAX_LAG_S : 0;
};

/** Each block's seconds: those of warm cruising on fuel that lie in one bin and within `BLOCK_S` of the first. */
const findBlocks = ({ speedKmh, fuelRateLh, coolantC, phase }, lagS) => {
  const blocks = [];
  const fuelCutS = new Map();
  let [seconds, endT, lowKmh, highKmh, distance] = [[], 0, 0, 0, 0];
  for (let t = 0, { length } = speedKmh; t < length; t++) {
    const kmh = speedKmh[t];
    distance += kmh;
    if (phase[t] !== "cruise") continue;
    const rateLh = fuelRateLh[t + lagS];
    if (rateLh == null || (coolantC[t] ?? COLDEST_C) < COLDEST_C) continue;
    if (t < endT && kmh >= lowKmh && kmh < highKmh && rateLh >= FUEL_CUT_LH) seconds.push(t);
    else if (kmh >= SLOWEST_KMH && kmh < TOP_KMH) {
      const fromKmh = Math.floor(kmh / BIN_KMH) * BIN_KMH;
      if (rateLh < FUEL_CUT_LH) {
        fuelCutS.set(fromKmh, (fuelCutS.get(fromKmh) ?? 0) + 1);
        continue;
      }
      seconds = [t];
      endT = t + BLOCK_S;
      lowKmh = fromKmh;
      highKmh = fromKmh + BIN_KMH;
      blocks.push({ fromKmh, stretch: Math.floor(distance / SECONDS_PER_HOUR / STRETCH_KM), seconds });
    }
  }
  return { blocks, fuelCutS };
};

/**
 * With a = (v₊₁ − v₋₁) / 2, a block's `speeding` is its change in kinetic energy, so rounded speeds do little harm.
 * weight = seconds / (1 + (correction / LARGE_CORRECTION)²).
 */
const measureBlock = ({ fromKmh, stretch, seconds }, series, lagS) => {
  const { speedKmh, accelMs2, gradePct, fuelRateLh, rpm, coolantC } = series;
  const count = seconds.length;
  let sumKmh = 0;
  let fuel = 0;
  let speeding = 0;
  let slope = 0;
  let cold = 0;
  let sumRpm = 0;
  let lowRatio = Infinity;
  let topRatio = 0;
  for (let i = 0; i < count; i++) {
    const t = seconds[i];
    const kmh = speedKmh[t];
    const unitLh = yardstickLh(kmh);
    sumKmh += kmh;
    fuel += fuelRateLh[t + lagS] / unitLh;
    speeding += (kmh * accelMs2[t]) / unitLh;
    slope += (kmh * gradePct[t]) / unitLh;
    if (coolantC[t] < FULLY_WARM_C && coolantC[t] !== null) cold += coldness(coolantC[t]) / unitLh;
    sumRpm += rpm[t];
    // An unknown rpm gives a ratio of 0, which is in no gear.
    const ratio = rpm[t] / kmh;
    if (ratio < lowRatio) lowRatio = ratio;
    if (ratio > topRatio) topRatio = ratio;
  }
  speeding *= SPEEDING_KW / count;
  slope *= SLOPE_KW / count;
  return {
    fromKmh,
    stretch,
    seconds: count,
    kmh: sumKmh / count,
    fuel: fuel / count,
    speeding,
    slope,
    cold: cold / count,
    rpm: sumRpm / count,
    weight: count / (1 + ((speeding + slope) / LARGE_CORRECTION) ** 2),
    isInOneGear: topRatio < ONE_GEAR_SPAN * lowRatio,
  };
};

/**
 * Cuts a trip's cruising into blocks that each lie in one bin. A block holds means over its seconds, with fuel and
 * its extras divided by the yardstick's rate. `electricS` maps a bin to its seconds on the battery.
 */
export const cutBlocks = (series, isHybrid) => {
  const lagS = findLagS(series);
  const { blocks, fuelCutS } = findBlocks(series, lagS);
  return {
    blocks: blocks.map((block) => measureBlock(block, series, lagS)),
    electricS: isHybrid ? fuelCutS : new Map(),
  };
};
