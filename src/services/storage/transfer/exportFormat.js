import CRC32 from "crc-32";
import { z } from "zod";
import { FUEL_TYPES, MASS_CLASSES } from "../../../constants/vehicles.js";
import { isPossibleAverage } from "../../../utils/averageField.js";
import { sectionsSchema } from "../../aiReport/reply.js";
import { LAST_SECOND } from "../sampleRows.js";
import { MAX_EARLIER_AVERAGES } from "../vehicleRepository.js";
import { amount, figure, flag, id, orNull, text, time } from "./fields.js";

// The export writes only what these schemas pass, and the import takes nothing else.

export const FORMAT_NAME = "fuel-consumption-analyzer";
/** Raised whenever an older app could not read the file. Every earlier version must stay importable. */
export const FORMAT_VERSION = 4;

export const addToChecksum = (checksum, line) => CRC32.str(line, checksum);

const DAY_MIN = 24 * 60;

const car = {
  fuelType: z.enum(Object.keys(FUEL_TYPES)),
  massClass: z.enum(Object.keys(MASS_CLASSES)),
  displacementL: figure,
  demo: flag,
};

export const vehicleSchema = z.object({
  id,
  name: text,
  ...car,
  tankL: figure,
  pricePerL: orNull(amount.positive()),
  averageLPer100: orNull(amount.refine(isPossibleAverage)),
  averageAtMs: orNull(time),
  earlierAverages: z
    .array(z.object({ lPer100: amount.refine(isPossibleAverage), atMs: time }))
    .max(MAX_EARLIER_AVERAGES)
    .default([]),
  agreedFactor: orNull(amount.positive()),
  adapterId: text.nullable(),
  supportedPids: z.array(text),
  saidFuelType: orNull(text),
  archived: flag,
  createdAt: time,
});

export const carChangeSchema = z.object({ id, vehicleId: id, atMs: time, name: text.min(1) });

export const tripFactsSchema = z.object({
  id,
  vehicleId: id,
  ...car,
  title: text,
  imported: flag.default(false),
  damaged: flag.default(false),
  fuelInDoubt: flag.default(false),
  routeRemoved: flag.default(false),
  leftJourney: flag.default(false),
  originMs: time,
  utcOffsetMin: orNull(z.number().min(-DAY_MIN).max(DAY_MIN)),
  endT: orNull(amount),
  endedBy: text.nullable(),
});

/** What lists a trip until its report has been made again. */
export const lastFiguresSchema = z.object({
  startedAt: time,
  endedAt: time,
  mode: z.enum(["adapter", "phone"]),
  mixed: flag,
  coldStart: flag.nullable(),
  durationS: z
    .int()
    .min(0)
    .max(LAST_SECOND + 1),
  distanceKm: amount,
  drivingScore: amount,
  idleS: amount,
  stopCount: amount,
  harshCount: amount,
  maxSpeedKmh: amount,
  fuelUsedL: figure,
  lPer100: figure,
  fuelShare: figure,
  styleCostL: figure,
  climbM: figure,
  gapS: figure,
  gapFuelL: figure,
  warmupS: figure,
  bestSteadyKmh: figure,
});

/** A name whose page was zeroed reads as zeros. */
export const journeyNameSchema = text.trim().refine((name) => name && !name.startsWith("\0"));

export const journeySchema = z.object({ id, wayId: id, name: journeyNameSchema.nullable() });

export const faultCodesSchema = z.array(z.object({ t: amount, code: text }));

export const aiReportSchema = z.object({ id, createdAt: time, model: text, sections: sectionsSchema });

/**
 * @typedef {object} TripRecord A trip's line.
 * @property {object} trip
 * @property {object | null} figures Null if it had no report yet.
 * @property {{ id: string, wayId: string, name: string | null } | null} journey With `trip.leftJourney`, the one that it
 *   would be put back in.
 * @property {{ t: number, code: string }[]} faultCodes
 * @property {object[]} aiReports
 * @property {import("../packing/packSamples.js").PackedSamples | null} packed Null if the recording was lost.
 */
export const tripRecordSchema = z.object({
  trip: tripFactsSchema,
  figures: lastFiguresSchema.nullable(),
  journey: orNull(journeySchema),
  faultCodes: faultCodesSchema,
  aiReports: z.array(aiReportSchema),
  packed: z.object({ channels: z.string(), positions: z.string().nullable() }).nullable(),
});
