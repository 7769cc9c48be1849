import { restoreTrack } from "../../analysis/withoutPositions.js";
import { OWED, emptyLog, owe } from "../erasing.js";
import { keysOf, readSampleRows } from "../sampleRows.js";
import { hasTable } from "../sql.js";

// The second half of migration 5. Trips with `storedAs = 'old'` leave the tables of version 4 one at a time.

/** The channels of database 4 and export 1, in their order, with their scales. */
export const OLD_SCALES = {
  fixOffsetS: 100,
  lat: 1e6,
  lon: 1e6,
  altM: 10,
  gpsSpeedKmh: 100,
  accuracyM: 1,
  wheelSpeedKmh: 1,
  rpm: 1,
  mafGs: 100,
  fuelRateLh: 100,
  mapKpa: 1,
  intakeC: 1,
  coolantC: 1,
  engineLoadPct: 1,
  lambda: 1000,
  fuelStatus: 1,
  voltageV: 100,
};

const OLD_RESULTS = ["oldSeries", "oldReports", "oldRoutes"];
const UNKNOWN = -(2 ** 15);

/** A series was little-endian 16-bit tenths, and null if unknown throughout. */
const decodeTenths = (hex, length) =>
  Array.from({ length }, (_, i) => {
    if (!hex) return null;
    const word = parseInt(hex.slice(4 * i + 2, 4 * i + 4) + hex.slice(4 * i, 4 * i + 2), 16);
    const tenths = (word << 16) >> 16;
    return tenths === UNKNOWN ? null : tenths / 10;
  });

/**
 * Release 1.0.0 removed a route without keeping what the figures need of it. That is taken from the trip's analysed
 * `series`, `{ speedKmh, gradePct }` as hex. Samples that have positions, or no series, are left as they are.
 */
export const withOldTrack = (samples, { originMs, startedAt, distanceKm }, series) => {
  if (!series?.speedKmh || samples.lat.some((lat) => lat !== null)) return samples;
  const length = series.speedKmh.length / 4;
  return restoreTrack(samples, {
    startT: Math.round((startedAt - originMs) / 1000),
    speedKmh: decodeTenths(series.speedKmh, length),
    gradePct: decodeTenths(series.gradePct, length),
    distanceKm,
  });
};

export const readOldSamples = async (db, key) => {
  const samples = await readSampleRows(db, { table: "oldSamples", scales: OLD_SCALES }, key);
  const old = await db.getFirstAsync(
    `SELECT originMs, startedAt, distanceKm, hex(speedKmh) AS speedKmh, hex(gradePct) AS gradePct
     FROM trips JOIN oldSeries ON trip = key WHERE key = ?`,
    [key],
  );
  return old ? withOldTrack(samples, old, old) : samples;
};

/**
 * Makes room for migration 5 on a nearly full disk, by deleting the results of version 4 that it would never read.
 * Each trip hands its space back before the next needs any, so the shortest go first. A row of `routes` stays, since it
 * says that the trip has positions.
 */
export const shedOldResults = async (db) => {
  await emptyLog(db);
  for (const { key } of await db.getAllAsync(
    "SELECT key FROM trips JOIN reports ON trip = key ORDER BY durationS",
  )) {
    await db.execAsync(`
      DELETE FROM series WHERE trip = ${key} AND trip IN (SELECT trip FROM routes);
      UPDATE series SET accelMs2 = NULL, fuelRateLh = NULL, rpm = NULL, coolantC = NULL, phase = NULL WHERE trip = ${key};
      UPDATE routes SET json = '' WHERE trip = ${key};
      DELETE FROM reports WHERE trip = ${key}`);
    await emptyLog(db);
  }
};

/** Dropping a table zeroes all its pages, and with them every copy of a row that it ever held. */
export const dropOldTablesIfDone = async (db) => {
  if (await db.getFirstAsync("SELECT 1 FROM trips WHERE storedAs != 'packed' AND storedAs = 'old'")) return;
  for (const table of ["oldSamples", ...OLD_RESULTS]) await db.execAsync(`DROP TABLE IF EXISTS ${table}`);
};

/** Call once the trip is no longer stored as 'old'. With `isErased`, no copy of its rows may stay. */
export const forgetOldRows = async (db, key, { isErased }) => {
  if (!(await hasTable(db, "oldSamples"))) return;
  await db.runAsync("DELETE FROM oldSamples WHERE key BETWEEN ? AND ?", keysOf(key));
  for (const table of OLD_RESULTS) await db.runAsync(`DELETE FROM ${table} WHERE trip = ?`, [key]);
  await dropOldTablesIfDone(db);
  if (isErased && (await hasTable(db, "oldSamples"))) await owe(db, OWED.file);
};
