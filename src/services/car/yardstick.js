import { classCar } from "./classCar.js";
import { TERM, steadyTerms } from "./terms.js";

/**
 * The coefficients of one fixed car, which is never shown. Lessons state fuel and its scatter as shares of this
 * car's, which puts all speeds and all cars in one unit.
 */
export const YARDSTICK = classCar({ fuelType: "petrol", massClass: "medium" }).coefficients;

const [ENGINE_LH, ROLLING_LH, DRAG_LH] = [TERM.pulling, TERM.rolling, TERM.drag].map(
  (term) => YARDSTICK[term] * steadyTerms(1)[term],
);

const TYPICAL_HEADWIND_KMH = 6;
/** Load, air conditioning, tyres and weather. */
const TYPICAL_DAY_SPREAD = 0.03;

/** At a steady speed v on a level road, L/h = engine + rolling·v + drag·v³. */
export const yardstickLh = (kmh) => ENGINE_LH + kmh * (ROLLING_LH + DRAG_LH * kmh * kmh);

export const yardstickLPer100 = (kmh) => (100 * yardstickLh(kmh)) / kmh;

/** The shares of that rate that keep the engine turning, roll the tyres and push the air aside. */
export const steadyShares = (kmh) =>
  [ENGINE_LH, ROLLING_LH * kmh, DRAG_LH * kmh ** 3].map((lh) => lh / yardstickLh(kmh));

/**
 * How far a whole trip's steady fuel is off through what no sensor shows, as the variance of a share.
 * A headwind w changes the air's part by (v + w)² / v² − 1 ≈ 2·w / v.
 */
export const dayVariance = (kmh) =>
  TYPICAL_DAY_SPREAD ** 2 + ((2 * TYPICAL_HEADWIND_KMH * steadyShares(kmh)[2]) / kmh) ** 2;
