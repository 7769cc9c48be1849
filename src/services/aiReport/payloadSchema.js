import { sum } from "d3-array";
import { z } from "zod";
import { PHASES } from "../../constants/phases.js";
import { FUEL_FAMILIES, MASS_CLASSES } from "../../constants/vehicles.js";
import { SHORTEST_TRIP } from "../analysis/cleaning/cleanRecording.js";
import { KMH_PER_MS } from "../analysis/motion.js";

export const MAX_PAYLOAD_HOURS = 16;
export const MAX_PAYLOAD_S = MAX_PAYLOAD_HOURS * 3600;

/** The per-second values that may leave the phone. Each is rounded to one part in `scale`. */
export const SENT_SERIES = {
  speedKmh: { min: 0, max: 500, scale: 10 },
  gradePct: { min: -99.9, max: 99.9, scale: 10 },
  fuelRateLh: { min: 0, max: 330, scale: 100 },
  rpm: { min: 0, max: 17000, scale: 1 },
  coolantC: { min: -40, max: 215, scale: 1 },
};

// One pass that stops at the first fault: a schema per element would collect a million issues from a wrong body.
const seriesSchema = ({ min, max, scale }) =>
  z.custom(
    (values) =>
      Array.isArray(values) &&
      values.length > 0 &&
      values.length <= MAX_PAYLOAD_S &&
      values.every(
        (value) =>
          value === null ||
          (typeof value === "number" &&
            value >= min &&
            value <= max &&
            Math.round(value * scale) / scale === value),
      ),
    `expected 1 to ${MAX_PAYLOAD_S} values, each null or from ${min} to ${max} in steps of ${1 / scale}`,
  );

/** Whether enough driving was recorded to report on. A gap has no speeds, so it does not count here. */
export const holdsTrip = ({ speedKmh }) =>
  speedKmh.filter((kmh) => kmh !== null).length >= SHORTEST_TRIP.seconds &&
  sum(speedKmh) / KMH_PER_MS >= SHORTEST_TRIP.metres;

const phaseTotal = z.strictObject({
  phase: z.enum(PHASES),
  seconds: z.int().min(0).max(MAX_PAYLOAD_S),
  fuelL: z.number().min(0).max(10_000).nullable(),
});

/** The whole body of `POST /ai-report`. It has no free text, so no name, position or time can be put in it. */
export const payloadSchema = z.strictObject({
  vehicle: z.strictObject({
    fuelType: z.enum(FUEL_FAMILIES),
    massClass: z.enum(Object.keys(MASS_CLASSES)),
  }),
  phases: z.array(z.unknown()).max(PHASES.length).pipe(z.array(phaseTotal)),
  recentAverage: z
    .strictObject({
      metric: z.enum(["lPer100", "drivingScore"]),
      average: z.number().min(0).max(10_000),
      tripCount: z.int().min(1).max(5),
    })
    .nullable(),
  perSecond: z
    .strictObject(
      Object.fromEntries(Object.entries(SENT_SERIES).map(([name, range]) => [name, seriesSchema(range)])),
    )
    .refine(
      (series) => new Set(Object.values(series).map((values) => values.length)).size === 1,
      "expected series of one length",
    ),
});
