import { z } from "zod";
import { CHANNEL_NAMES } from "../../shapes/channels.js";
import { OLD_SCALES, withOldTrack } from "../migrations/version4.js";
import { packSamples } from "../packing/packSamples.js";
import { LAST_SECOND } from "../sampleRows.js";
import { lastFiguresSchema, tripFactsSchema, tripRecordSchema, vehicleSchema } from "./exportFormat.js";

// Release 1.0.0 wrote its vehicles, then for each trip one line with its report and `sampleLines` lines of rows.

const COLUMNS = ["t", ...Object.keys(OLD_SCALES)];

const headerSchema = z.object({
  vehicles: z.int().min(0),
  sampleColumns: z.tuple(COLUMNS.map((name) => z.literal(name))),
});

/** Four digits a second. */
const seriesHex = z
  .hex()
  .refine((hex) => hex.length % 4 === 0)
  .nullable();

const tripLineSchema = tripRecordSchema.pick({ faultCodes: true, aiReports: true }).extend({
  trip: tripFactsSchema.loose(),
  series: z.object({ speedKmh: seriesHex, gradePct: seriesHex }).nullable(),
  sampleLines: z.int().min(0),
});

const isStorable = (value) => value === null || Number.isSafeInteger(value);

const readRows = async (lines, count) => {
  const all = [];
  let lastT = -1;
  for (let left = count; left > 0; left--) {
    const { rows } = (await lines.next()) ?? {};
    if (!Array.isArray(rows)) throw lines.damaged("its samples are missing");
    for (const row of rows) {
      const isRow = Array.isArray(row) && row.length === COLUMNS.length && row.every(isStorable);
      if (!isRow || row[0] === null || row[0] <= lastT || row[0] > LAST_SECOND)
        throw lines.damaged("its samples are not valid");
      lastT = row[0];
      all.push(row);
    }
  }
  return all;
};

const samplesOf = (rows) => {
  const columnOf = (name) => {
    const [place, scale] = [COLUMNS.indexOf(name), OLD_SCALES[name] ?? 1];
    if (place < 0) return Array(rows.length).fill(null);
    return rows.map((row) => (row[place] === null ? null : row[place] / scale));
  };
  return Object.fromEntries(["t", ...CHANNEL_NAMES].map((name) => [name, columnOf(name)]));
};

const recordOf = ({ trip, series, faultCodes, aiReports }, rows) => {
  const figures = (trip.state === "complete" && lastFiguresSchema.safeParse(trip).data) || null;
  // A complete trip's end was overwritten by the trimmed one, so it ends with its samples.
  const hasEnd = trip.state !== "complete" && Number.isFinite(trip.endedAt);
  const endT = hasEnd ? Math.round((trip.endedAt - trip.originMs) / 1000) : null;
  const facts = { ...tripFactsSchema.parse(trip), endT };
  const samples = withOldTrack(samplesOf(rows), { ...facts, ...figures }, figures && series);
  return { trip: facts, figures, journey: null, faultCodes, aiReports, packed: packSamples(samples) };
};

export const readVersion1 = async (lines, header, { onRow, onTrip }) => {
  for (let left = lines.checked(headerSchema, header).vehicles; left > 0; left--) {
    await onRow("vehicle", lines.checked(vehicleSchema, await lines.next()));
  }
  for (let line = await lines.next(); line; line = await lines.next()) {
    const old = lines.checked(tripLineSchema, line);
    const rows = await readRows(lines, old.sampleLines);
    await onTrip({ trip: old.trip }, () => recordOf(old, rows));
  }
};
