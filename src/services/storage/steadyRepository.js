import { SUM_NAMES } from "../analysis/steady/sumsSchema.js";
import { insertRow, pick } from "./sql.js";

const COLUMNS = ["fromKmh", ...SUM_NAMES];

const POOLED_SUMS = `
  SELECT fromKmh, ${SUM_NAMES.map((name) => `total(steadySums.${name}) AS ${name}`)}
  FROM trips JOIN steadySums ON trip = key WHERE vehicleId = ? GROUP BY fromKmh ORDER BY fromKmh`;

const LATEST_ADAPTER_TRIP = `
  SELECT json ->> '$.fuel.missing' AS missing FROM trips JOIN reports ON trip = key
  WHERE vehicleId = ? AND mode = 'adapter' ORDER BY startedAt DESC LIMIT 1`;

export const writeSteadySums = async (db, tripKey, sums) => {
  await db.runAsync("DELETE FROM steadySums WHERE trip = ?", [tripKey]);
  for (const bin of sums ?? []) await insertRow(db, "steadySums", { trip: tripKey, ...pick(bin, COLUMNS) });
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
