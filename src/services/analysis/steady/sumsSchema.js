import { z } from "zod";
import { BIN_KMH, SLOWEST_KMH, TOP_KMH } from "./steadyRules.js";

/** Far beyond any trip, and low enough that pooling cannot overflow. */
const LIMIT = 1e12;
const signed = z.number().min(-LIMIT).max(LIMIT);
const positive = signed.min(0);

/** Each of these adds up over trips, and none depends on the vehicle's details. */
const SUMS = {
  // Counts, of which `trips` is 1 unless the bin was driven on the battery alone.
  seconds: positive,
  electricS: positive,
  blocks: positive,
  stretches: positive,
  trips: positive,
  // The trip's weight in the bin, and its means times that weight.
  weight: positive,
  weightSq: positive,
  kmh: positive,
  kmhSq: positive,
  fuel: positive,
  accel: signed,
  slope: signed,
  cold: positive,
  // Scatter of the level: between trips, between stretches and between blocks.
  level: signed,
  levelSq: positive,
  stretchScatter: positive,
  blockScatter: positive,
  // Products for the regression.
  accelAccel: positive,
  accelSlope: signed,
  accelCold: signed,
  accelFuel: signed,
  slopeSlope: positive,
  slopeCold: signed,
  slopeFuel: signed,
  coldCold: positive,
  coldFuel: signed,
};
export const SUM_NAMES = Object.keys(SUMS);

const binSchema = z
  .object({ fromKmh: z.int().min(SLOWEST_KMH).lt(TOP_KMH).multipleOf(BIN_KMH), ...SUMS })
  .refine(
    ({ fromKmh, seconds, weight, kmh }) =>
      seconds > 0 ? Math.abs(kmh / weight - fromKmh) <= BIN_KMH : weight === 0,
    "The sums do not belong to their speed",
  );

/** One trip's sums: a row a bin, or null for a trip without steady driving. */
export const steadySumsSchema = z
  .array(binSchema)
  .refine((bins) => new Set(bins.map((bin) => bin.fromKmh)).size === bins.length, "A speed is listed twice")
  .nullable();
