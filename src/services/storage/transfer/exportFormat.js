import CRC32 from "crc-32";
import { z } from "zod";
import { PHASES } from "../../../constants/phases.js";
import { FUEL_TYPES, MASS_CLASSES } from "../../../constants/vehicles.js";
import { sectionsSchema } from "../../aiReport/reply.js";
import { steadySumsSchema } from "../../analysis/steady/sumsSchema.js";
import { LAST_SECOND } from "../sampleRows.js";
import { SERIES_NAMES, bytesPerSecond } from "../seriesCodec.js";
import { figure, reportSchema, routeSchema, signalSchema } from "./reportSchema.js";
import { SAMPLE_COLUMNS } from "./sampleRows.js";

export const FORMAT_NAME = "fuel-consumption-analyzer";
/** Raised whenever an older app could not read the file. Every earlier version must stay importable. */
export const FORMAT_VERSION = 1;

export const addToChecksum = (checksum, line) => CRC32.str(line, checksum);

const LAST_DATE_MS = Date.UTC(9999, 0);

const id = z.string().min(1).max(100);
const text = z.string().max(1000);
const flag = z.literal([0, 1]);
const time = z.number().min(-LAST_DATE_MS).max(LAST_DATE_MS);
const count = z.int().min(0);

const car = {
  fuelType: z.enum(Object.keys(FUEL_TYPES)),
  massClass: z.enum(Object.keys(MASS_CLASSES)),
  displacementL: figure,
  demo: flag,
};

export const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  vehicles: count,
  sampleColumns: z.tuple(SAMPLE_COLUMNS.map((name) => z.literal(name))),
});

export const vehicleSchema = z.object({
  id,
  name: text,
  ...car,
  tankL: figure,
  adapterId: text.nullable(),
  supportedPids: z.array(text),
  archived: flag,
  createdAt: time,
});

const ALWAYS_MEASURED = [
  "distanceKm",
  "durationS",
  "drivingScore",
  "idleS",
  "stopCount",
  "harshCount",
  "maxSpeedKmh",
];
const SOMETIMES_MEASURED = [
  "fuelUsedL",
  "lPer100",
  "fuelShare",
  "styleCostL",
  "climbM",
  "gapS",
  "gapFuelL",
  "warmupS",
  "bestSteadyKmh",
];

export const MEASURED = [...ALWAYS_MEASURED, ...SOMETIMES_MEASURED];

export const tripRowSchema = z.object({
  id,
  vehicleId: id,
  ...car,
  title: text,
  state: z.enum(["complete", "failed"]),
  mode: z.enum(["adapter", "phone"]),
  mixed: flag,
  originMs: time,
  startedAt: time,
  endedAt: time.nullable(),
  endedBy: text.nullable(),
  coldStart: flag.nullable(),
  ...Object.fromEntries(MEASURED.map((name) => [name, figure])),
  durationS: count.max(LAST_SECOND + 1).nullable(),
});

const blob = z.hex().min(1);

const distinct = (schema, field) =>
  z
    .array(schema)
    .refine((rows) => new Set(rows.map((row) => row[field])).size === rows.length, `a ${field} repeats`);

const isWhole = ({ trip, report, series }) =>
  trip.state === "complete"
    ? Boolean(report && series && ALWAYS_MEASURED.every((name) => trip[name] !== null))
    : !report;

const agreeOnFuel = ({ trip, report }) => !report || (report.basis === "fuel") === (trip.fuelUsedL !== null);

const seriesFit = ({ trip, series }) =>
  !series ||
  trip.state !== "complete" ||
  SERIES_NAMES.every(
    (name) => !series[name] || series[name].length / 2 === trip.durationS * bytesPerSecond(name),
  );

export const tripSchema = z
  .object({
    trip: tripRowSchema,
    faultCodes: distinct(z.object({ code: text, t: z.number() }), "code"),
    phaseTotals: distinct(z.object({ phase: z.enum(PHASES), seconds: count, fuelL: figure }), "phase"),
    engineSignals: distinct(signalSchema, "kind"),
    series: z.object(Object.fromEntries(SERIES_NAMES.map((name) => [name, blob.nullable()]))).nullable(),
    report: reportSchema.nullable(),
    route: routeSchema.nullable(),
    steadySums: steadySumsSchema,
    aiReports: z.array(z.object({ id, createdAt: time, model: text, sections: sectionsSchema })),
    sampleLines: count,
  })
  .refine(isWhole, "its trip and its report do not go together")
  .refine(agreeOnFuel, "its trip and its report disagree about fuel")
  .refine(seriesFit, "a series is not as long as its trip");
