import { SERIES_NAMES } from "../seriesCodec.js";
import { insertRow, pick } from "../sql.js";
import { readTripSteadySums, writeSteadySums } from "../steadyRepository.js";
import { MEASURED, tripRowSchema, tripSchema } from "./exportFormat.js";
import { countSampleLines } from "./sampleRows.js";

const LIST_TABLES = {
  faultCodes: "code, t",
  phaseTotals: "phase, seconds, fuelL",
  engineSignals: "kind, t, value",
};
const JSON_TABLES = { report: "reports", route: "routes" };

// SQLite turns the series into text and back. In a browser, each blob that it hands over copies its whole memory.
const SERIES_AS_HEX = SERIES_NAMES.map((name) => `nullif(hex(${name}), '') AS ${name}`);
const INSERT_SERIES = `INSERT INTO series (trip, ${SERIES_NAMES}) VALUES (?, ${SERIES_NAMES.map(() => "unhex(?)")})`;

const AI_REPORTS = `
  SELECT id, createdAt, model, sectionsJson FROM aiReports WHERE tripId = ? AND status = 'done' ORDER BY createdAt`;

const readAsStored = async (db, row) => {
  const own = (columns, table) => db.getAllAsync(`SELECT ${columns} FROM ${table} WHERE trip = ?`, [row.key]);
  // The recorder's working state stays behind, so a trip caught in processing arrives with Retry on offer.
  const state = row.state === "complete" ? "complete" : "failed";
  const record = { trip: { ...pick(row, Object.keys(tripRowSchema.shape)), state } };

  for (const [table, columns] of Object.entries(LIST_TABLES)) record[table] = await own(columns, table);
  for (const [name, table] of Object.entries(JSON_TABLES)) {
    record[name] = JSON.parse((await own("json", table))[0]?.json ?? null);
  }
  const [series = null] = await own(SERIES_AS_HEX, "series");
  const aiReports = await db.getAllAsync(AI_REPORTS, [row.id]);
  return {
    ...record,
    report: state === "complete" ? record.report : null,
    series,
    steadySums: await readTripSteadySums(db, row.key),
    aiReports: aiReports.map(({ sectionsJson, ...rest }) => ({
      ...rest,
      sections: JSON.parse(sectionsJson),
    })),
    sampleLines: await countSampleLines(db, row.key),
  };
};

const withoutAnalysis = (record) => ({
  ...record,
  trip: { ...record.trip, ...Object.fromEntries(MEASURED.map((name) => [name, null])), state: "failed" },
  phaseTotals: [],
  engineSignals: [],
  series: null,
  report: null,
  route: null,
  steadySums: null,
});

/**
 * All that belongs to a row of `trips` but its samples, as plain JSON values. A result that an import would
 * refuse, and the whole file with it, stays behind: Retry makes it again from the samples.
 */
export const readTripRecord = async (db, row) => {
  const record = await readAsStored(db, row);
  return tripSchema.safeParse(record).success ? record : withoutAnalysis(record);
};

/** Adds a checked record's trip, and gives its key. */
export const insertTripRecord = async (db, record) => {
  const { lastInsertRowId: key } = await insertRow(db, "trips", record.trip);
  const insert = (table, row) => insertRow(db, table, { trip: key, ...row });
  for (const table of Object.keys(LIST_TABLES)) for (const row of record[table]) await insert(table, row);
  for (const [name, table] of Object.entries(JSON_TABLES)) {
    if (record[name]) await insert(table, { json: JSON.stringify(record[name]) });
  }
  if (record.series)
    await db.runAsync(INSERT_SERIES, [key, ...SERIES_NAMES.map((name) => record.series[name])]);
  await writeSteadySums(db, key, record.steadySums);
  return key;
};

/** An AI Report was paid for, so it joins its trip even when that trip is already here. */
export const mergeAiReports = async (db, { trip, aiReports }) => {
  for (const { id, createdAt, model, sections } of aiReports) {
    await db.runAsync(
      "INSERT OR IGNORE INTO aiReports (id, tripId, createdAt, status, sectionsJson, model) VALUES (?, ?, ?, 'done', ?, ?)",
      [id, trip.id, createdAt, JSON.stringify(sections), model],
    );
  }
};
