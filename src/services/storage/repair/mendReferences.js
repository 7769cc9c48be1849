import { OWED, owe } from "../erasing.js";
import { SECOND_BITS } from "../sampleRows.js";
import { hasTable, insertRow } from "../sql.js";
import { SAMPLE_TABLES, UNKNOWN_CAR } from "./hurtTrips.js";

const LATEST_DETAILS = `
  SELECT fuelType, massClass, displacementL, demo, originMs AS createdAt FROM trips
  WHERE vehicleId = ? ORDER BY fuelInDoubt, originMs DESC LIMIT 1`;

const listStrays = (db) => db.getAllAsync("PRAGMA foreign_key_check");

/** Trips, fill-ups and marked changes outlive their vehicle's row. */
const standInVehicles = async (db) => {
  const ids = new Set();
  for (const { table, rowid, parent } of await listStrays(db)) {
    if (parent === "vehicles")
      ids.add((await db.getFirstAsync(`SELECT vehicleId FROM ${table} WHERE rowid = ?`, [rowid])).vehicleId);
  }
  for (const [index, id] of [...ids].entries()) {
    const details = (await db.getFirstAsync(LATEST_DETAILS, [id])) ?? { ...UNKNOWN_CAR, createdAt: 0 };
    const name = index ? `Recovered vehicle ${index + 1}` : "Recovered vehicle";
    await insertRow(db, "vehicles", { id, name, ...details });
  }
  return ids.size;
};

/** What belonged to a lost trip goes, since nothing could delete it later. */
const eraseStrays = async (db) => {
  let count = 0;
  for (const { table, rowid } of await listStrays(db))
    count += (await db.runAsync(`DELETE FROM ${table} WHERE rowid = ?`, [rowid])).changes;
  for (const table of SAMPLE_TABLES) {
    const sql = `DELETE FROM ${table} WHERE key >> ${SECOND_BITS} NOT IN (SELECT key FROM trips)`;
    if (await hasTable(db, table)) count += (await db.runAsync(sql)).changes;
  }
  if (count) await owe(db, OWED.file);
  return count;
};

/** In today's schema: leaves no row that refers to a lost one, and says whether any did. */
export const mendReferences = async (db) => (await standInVehicles(db)) + (await eraseStrays(db)) > 0;
