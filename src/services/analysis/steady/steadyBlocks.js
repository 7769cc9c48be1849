import { GRAVITY_MS2, ROTATING_MASS } from "../../../constants/physics.js";
import { FULLY_WARM_C, coldness } from "../../car/terms.js";
import { KMH_PER_MS, SECONDS_PER_HOUR } from "../motion.js";
import { referenceRateLh } from "./referenceCar.js";
import { BIN_KMH, SLOWEST_KMH, TOP_KMH } from "./steadyRules.js";

/** Long enough for whole km/h and late readings to average out. */
export const BLOCK_S = 10;
/** Slope and gusts on one stretch of road say little about the next. */
const STRETCH_KM = 1;
const MAX_LAG_S = 3;
/** Less than any running engine burns: the fuel is cut, and the car coasts. */
const FUEL_CUT_LH = 0.1;
/** A colder engine is left out. From here to warm, its extra fuel is corrected for. */
const COLDEST_C = 30;
/** Cold oil costs fuel at every turn, so the correction is scaled from this engine speed. */
const CRUISING_RPM = 1500;

/** In W per kg. Summed over a block it is the change in kinetic energy, so rounded speeds do little harm. */
const powerToAccelerate = (speedKmh) =>
  speedKmh.map((kmh, t) => {
    const gainKmh = ((speedKmh[t + 1] ?? kmh) - (speedKmh[t - 1] ?? kmh)) / 2;
    return (ROTATING_MASS * kmh * gainKmh) / (KMH_PER_MS * KMH_PER_MS);
  });

/** The seconds by which the fuel readings trail the speed: the shift at which their changes match best. */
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

/**
 * Cuts a trip's cruising into blocks that each lie in one bin. A block holds sums over its seconds, with
 * fuel and its extras divided by the reference rate. `electricS` maps a bin to its seconds on the battery.
 */
export const cutBlocks = ({ speedKmh, gradePct, fuelRateLh, rpm, coolantC, phase }, isHybrid) => {
  const power = powerToAccelerate(speedKmh);
  const lagS = findLagS(power, fuelRateLh);
  const blocks = [];
  const electricS = new Map();
  let block = null;
  let km = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    const rateLh = fuelRateLh[t];
    km += kmh / SECONDS_PER_HOUR;
    if (phase[t] !== "cruise" || rateLh === null || kmh < SLOWEST_KMH || kmh >= TOP_KMH) continue;
    const celsius = coolantC[t] ?? FULLY_WARM_C;
    if (celsius < COLDEST_C) continue;
    const fromKmh = Math.floor(kmh / BIN_KMH) * BIN_KMH;
    if (rateLh < FUEL_CUT_LH) {
      if (isHybrid) electricS.set(fromKmh, (electricS.get(fromKmh) ?? 0) + 1);
      continue;
    }
    if (block?.fromKmh !== fromKmh || t >= block.endT) {
      block = {
        fromKmh,
        endT: t + BLOCK_S,
        stretch: Math.floor(km / STRETCH_KM),
        seconds: 0,
        kmh: 0,
        kmhSq: 0,
        fuel: 0,
        accel: 0,
        slope: 0,
        cold: 0,
      };
      blocks.push(block);
    }
    const referenceLh = referenceRateLh(kmh);
    block.seconds++;
    block.kmh += kmh;
    block.kmhSq += kmh * kmh;
    block.fuel += rateLh / referenceLh;
    block.accel += (power[t - lagS] ?? 0) / referenceLh;
    block.slope += (GRAVITY_MS2 * (gradePct[t - lagS] ?? 0) * kmh) / (100 * KMH_PER_MS * referenceLh);
    const turning = (rpm[t] ?? CRUISING_RPM) / CRUISING_RPM;
    block.cold += (turning * coldness(celsius)) / referenceLh;
  }
  return { blocks, electricS };
};
