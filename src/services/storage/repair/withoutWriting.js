import { readVersion } from "../migrate.js";

// With this, SQLite reads a file whose end is missing. Temporary views are found before the file's own tables.
const PRAGMAS = "PRAGMA writable_schema = ON; PRAGMA temp_store = MEMORY";

/** Database 4, as far as an export reads today's. */
const VERSION_4_AS_TODAY = `
  CREATE TEMP VIEW vehicles AS SELECT *, rowid, NULL AS saidFuelType, NULL AS pricePerL FROM main.vehicles;
  CREATE TEMP VIEW trips AS
    SELECT *, rowid, 'old' AS storedAs, 0 AS imported, 0 AS damaged, 1 AS hasRoute, 0 AS revision, NULL AS utcOffsetMin,
      iif(state = 'complete', NULL, round((endedAt - originMs) / 1000.0)) AS endT,
      (SELECT json_group_array(json_object('t', t, 'code', code)) FROM faultCodes WHERE trip = key) AS faultCodes,
      0 AS analysisVersion, 0 AS failedVersion, NULL AS sums
    FROM main.trips;
  CREATE TEMP VIEW aiReports AS SELECT old.*, key AS trip FROM main.aiReports AS old JOIN trips ON trips.id = tripId;
  CREATE TEMP VIEW oldSamples AS SELECT * FROM main.samples;
  CREATE TEMP VIEW oldSeries AS SELECT * FROM main.series;
  CREATE TEMP TABLE fillUps (id, vehicleId, atMs, litres, odometerKm, full, cost)`;

/** Lets `work({ run })` read a file that is cut off, or has no room to be upgraded or repaired. It stays as it is. */
export const readWithoutWriting = async (driver, work) => {
  const db = await driver.open();
  try {
    await db.execAsync(PRAGMAS);
    if ((await readVersion(db)) === 4) await db.execAsync(VERSION_4_AS_TODAY);
    return await work({ run: async (job) => job(db) });
  } finally {
    await db.closeAsync();
  }
};
