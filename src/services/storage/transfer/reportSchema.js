import { z } from "zod";
import { PART_LABELS } from "../../../constants/phases.js";

// The shape that the report screens rely on. Fields that are not named here pass through unchanged.

const MAX_POINTS = 1000;

const amount = z.number().min(-1e9).max(1e9);
export const figure = amount.nullable();
const part = z.enum(Object.keys(PART_LABELS));
const list = (item) => z.array(item).max(MAX_POINTS);
const shape = z.looseObject;

const sameLength = (...names) => [
  (columns) => names.every((name) => !columns[name] || columns[name].length === columns[names[0]].length),
  "its lists differ in length",
];

const added = shape({
  modelled: z.boolean(),
  totalL: amount,
  causes: list(
    shape({
      kind: z.enum(["uneven", "speed", "waiting", "stops", "hills", "cold"]),
      fuelL: amount,
      controllable: z.boolean(),
      seconds: amount.optional(),
    }),
  ),
  changes: list(
    shape({
      kind: z.enum(["smooth", "slower", "switchOff", "combineTrips"]),
      savedL: amount,
      ...Object.fromEntries(
        ["fromKmh", "toKmh", "addedS", "seconds"].map((name) => [name, amount.optional()]),
      ),
    }),
  ),
});

const curve = shape({
  bestKmh: figure,
  tie: shape({ fromKmh: amount, toKmh: amount }).nullable(),
  edge: z.enum(["slowest", "fastest"]).nullable(),
  bins: list(
    shape({
      fromKmh: amount,
      kmh: amount,
      seconds: amount,
      stretches: amount,
      electric: z.boolean(),
      lPer100: amount,
      low: figure,
      high: figure,
    }),
  ),
  thinBins: list(shape({ fromKmh: amount, seconds: amount })),
  missingS: amount,
}).refine(
  ({ bestKmh, bins }) => bestKmh === null || bins.some(({ kmh, electric }) => kmh === bestKmh && !electric),
);

export const reportSchema = shape({
  basis: z.enum(["fuel", "time"]),
  breakdown: list(shape({ part, seconds: amount, fuelL: figure })).min(1),
  deductions: shape({ harsh: amount, idle: amount, uneven: amount }),
  added,
  fuel: shape({
    source: z.enum(["engine", "airflow", "pressure"]).nullable(),
    missing: z.enum(["phone", "noSource", "needsLambda", "needsDisplacement"]).nullable(),
    ceilingL: figure,
  }),
  startCoolantC: figure,
  electricShare: figure,
  harshBrakingCount: amount,
  timeline: shape({
    stepS: amount.positive(),
    speedKmh: list(figure).min(1),
    fuelRateLh: list(figure).nullable(),
    part: list(part),
  }).refine(...sameLength("speedKmh", "fuelRateLh", "part")),
  elevation: shape({ stepKm: amount.positive(), heightM: list(figure).min(2) }).nullable(),
  steady: curve,
});

const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);

export const routeSchema = shape({
  lat: list(lat).min(2),
  lon: list(lon),
  part: list(part),
  pins: list(shape({ kind: z.enum(["stop", "harsh"]), lat, lon, count: amount })),
}).refine(...sameLength("lat", "lon", "part"));

export const signalSchema = z.object({
  kind: z.enum(["dtc_present", "coolant_slow", "high_idle_rpm", "low_voltage"]),
  t: amount,
  value: z.string(),
});
