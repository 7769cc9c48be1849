import { SUM_NAMES } from "../analysis/steady/sumsSchema.js";

const COLUMNS = ["fromKmh", ...SUM_NAMES];

const POOLED_SUMS = `
  SELECT fromKmh, ${SUM_NAMES.map((name) => `total(${name}) AS ${name}`)}
  FROM steadySums WHERE vehicleId = ? GROUP BY fromKmh ORDER BY fromKmh`;

const ROW_MARKS = `(${COLUMNS.map(() => "?")})`;
const insertSql = (bins) => `
  INSERT INTO steadySums (trip, vehicleId, ${COLUMNS})
  SELECT key, vehicleId, bins.* FROM trips, (VALUES ${bins.map(() => ROW_MARKS)}) AS bins WHERE key = ?`;

const LATEST_ADAPTER_TRIP = `
  SELECT json ->> '$.fuel.missing' AS missing FROM trips JOIN reports ON trip = key
  WHERE vehicleId = ? AND mode = 'adapter' ORDER BY startedAt DESC LIMIT 1`;

export const writeSteadySums = async (db, tripKey, sums) => {
  await db.runAsync("DELETE FROM steadySums WHERE trip = ?", [tripKey]);
  if (!sums?.length) return;
  await db.runAsync(insertSql(sums), [...sums.flatMap((bin) => COLUMNS.map((name) => bin[name])), tripKey]);
};

/** What `writeSteadySums` was given. */
export const readTripSteadySums = async (db, tripKey) => {
  const bins = await db.getAllAsync(`SELECT ${COLUMNS} FROM steadySums WHERE trip = ? ORDER BY fromKmh`, [
    tripKey,
  ]);
  return bins.length ? bins : null;
};

export const createSteadyRepository = (connection) => ({
  /** The sums of all of a vehicle's trips, added up, for `vehicleCurve`. */
  readSums: (vehicleId) => connection.run((db) => db.getAllAsync(POOLED_SUMS, [vehicleId])),

  /** Why the vehicle's latest adapter trip had no fuel figures: null if it had them, "phone" if there is none. */
  readMissingFuel: async (vehicleId) => {
    const latest = await connection.run((db) => db.getFirstAsync(LATEST_ADAPTER_TRIP, [vehicleId]));
    return latest ? latest.missing : "phone";
  },
});
