import { accelerations } from "../src/services/analysis/series.js";
import { measureSteady } from "../src/services/analysis/steady/tripCurve.js";

const PETROL = { fuelType: "petrol", massClass: "medium" };
const DEFAULTS = { gradePct: null, rpm: 1800, coolantC: null, phase: "cruise" };

/**
 * The per-second series of a trip made of `legs`, each `{ kmh, lPer100, seconds = 90 }` at one speed, with a gap
 * after it. Any other series can be set on a leg, as a value or as a function of the leg's second.
 */
const seriesOf = (legs) => {
  const series = { speedKmh: [], fuelRateLh: [], gradePct: [], rpm: [], coolantC: [], phase: [] };
  for (const { kmh, lPer100, seconds = 90, ...rest } of legs) {
    const leg = { ...DEFAULTS, speedKmh: kmh, fuelRateLh: (kmh * lPer100) / 100, ...rest };
    for (const [name, values] of Object.entries(series)) {
      for (let t = 0; t < seconds; t++)
        values.push(typeof leg[name] === "function" ? leg[name](t) : leg[name]);
      values.push(null);
    }
  }
  return { ...series, accelMs2: accelerations(series.speedKmh) };
};

/** Legs from `{ kmh: lPer100 }`. */
export const legsOf = (lPer100ByKmh, rest) =>
  Object.entries(lPer100ByKmh).map(([kmh, lPer100]) => ({ kmh: Number(kmh), lPer100, ...rest }));

/** The `curve` and `lessons` of a trip of `legs`, for a car known only by its class. */
export const measureLegs = (legs, vehicle = PETROL, source = "engine") =>
  measureSteady(seriesOf(legs), vehicle, { taught: {}, source });
