import { FULLY_WARM_C, coldness, slopeKw, speedingKw } from "../../car/terms.js";
import { yardstickLh } from "../../car/yardstick.js";
import { KMH_PER_MS, SECONDS_PER_HOUR } from "../motion.js";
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

/** With a = (v₊₁ − v₋₁) / 2, a block's sum is its change in kinetic energy, so rounded speeds do little harm. */
const powerToSpeedUp = (speedKmh) =>
  speedKmh.map((kmh, t) =>
    speedingKw(kmh, ((speedKmh[t + 1] ?? kmh) - (speedKmh[t - 1] ?? kmh)) / (2 * KMH_PER_MS)),
  );

/** The seconds by which the fuel readings trail the speed: the lag with the highest Σ Δfuel(t) · Δpower(t − lag). */
const findLagS = (power, fuelRateLh) => {
  const matches = Array(2 * MAX_LAG_S + 1).fill(0);
  for (let t = MAX_LAG_S + 2; t < fuelRateLh.length - MAX_LAG_S; t += 2) {
    if (fuelRateLh[t] === null || fuelRateLh[t - 2] === null) continue;
    const change = fuelRateLh[t] - fuelRateLh[t - 2];
    for (let lag = -MAX_LAG_S; lag <= MAX_LAG_S; lag++) {
      matches[lag + MAX_LAG_S] += change * (power[t - lag] - power[t - lag - 2]);
    }
  }
  const best = Math.max(...matches);
  return best > matches[MAX_LAG_S] ? matches.indexOf(best) - MAX_LAG_S : 0;
};

const openBlock = (fromKmh, t, km) => ({
  fromKmh,
  endT: t + BLOCK_S,
  stretch: Math.floor(km / STRETCH_KM),
  seconds: 0,
  kmh: 0,
  fuel: 0,
  speeding: 0,
  slope: 0,
  cold: 0,
  rpm: 0,
  lowRatio: Infinity,
  topRatio: 0,
});

/** Turns a block's sums into means. weight = seconds / (1 + (correction / LARGE_CORRECTION)²). */
const closeBlock = (block) => {
  for (const name of BLOCK_MEANS) block[name] /= block.seconds;
  block.rpm /= block.seconds;
  block.weight = block.seconds / (1 + ((block.speeding + block.slope) / LARGE_CORRECTION) ** 2);
  block.isInOneGear = block.topRatio < ONE_GEAR_SPAN * block.lowRatio;
  return block;
};

/**
 * Cuts a trip's cruising into blocks that each lie in one bin. A block holds means over its seconds, with fuel and
 * its extras divided by the yardstick's rate. `electricS` maps a bin to its seconds on the battery.
 */
export const cutBlocks = ({ speedKmh, gradePct, fuelRateLh, rpm, coolantC, phase }, isHybrid) => {
  const power = powerToSpeedUp(speedKmh);
  const lagS = findLagS(power, fuelRateLh);
  const blocks = [];
  const electricS = new Map();
  let block = null;
  let km = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    const rateLh = fuelRateLh[t + lagS] ?? null;
    km += kmh / SECONDS_PER_HOUR;
    if (phase[t] !== "cruise" || rateLh === null || kmh < SLOWEST_KMH || kmh >= TOP_KMH) continue;
    const celsius = coolantC[t] ?? FULLY_WARM_C;
    if (celsius < COLDEST_C) continue;
    const fromKmh = Math.floor(kmh / BIN_KMH) * BIN_KMH;
    if (rateLh < FUEL_CUT_LH) {
      if (isHybrid) electricS.set(fromKmh, (electricS.get(fromKmh) ?? 0) + 1);
      continue;
    }
    if (block?.fromKmh !== fromKmh || t >= block.endT) blocks.push((block = openBlock(fromKmh, t, km)));
    const unitLh = yardstickLh(kmh);
    block.seconds++;
    block.kmh += kmh;
    block.fuel += rateLh / unitLh;
    block.speeding += power[t] / unitLh;
    block.slope += slopeKw(kmh, gradePct[t] ?? 0) / unitLh;
    block.cold += coldness(celsius) / unitLh;
    // An unknown rpm gives a ratio of 0, which is in no gear.
    const ratio = (rpm[t] ?? 0) / kmh;
    block.rpm += ratio * kmh;
    if (ratio < block.lowRatio) block.lowRatio = ratio;
    if (ratio > block.topRatio) block.topRatio = ratio;
  }
  return { blocks: blocks.map(closeBlock), electricS };
};
