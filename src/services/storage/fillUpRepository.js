import { readLegs, readStamp } from "./drivingTotals.js";
import { requireIntact } from "./repair/damage.js";
import { insertRow, pick, updateRow } from "./sql.js";

const EDITABLE = ["atMs", "litres", "odometerKm", "full", "cost", "follows", "confirmed", "agreedFactor"];
const UNMARKED = { odometerKm: null, cost: null, follows: null, confirmed: false, agreedFactor: null };
const COLUMNS = ["id", "vehicleId", ...EDITABLE];

/** @returns {Promise<import("../shapes/fillUp.js").FillUp[]>} */
const readFillUps = async (db, condition, values) => {
  const rows = await db.getAllAsync(
    `SELECT ${COLUMNS} FROM fillUps WHERE ${condition} ORDER BY atMs, odometerKm, rowid`,
    values,
  );
  for (const row of rows) {
    requireIntact(row.id);
    row.full = Boolean(row.full);
    row.confirmed = Boolean(row.confirmed);
  }
  return rows;
};

export const insertFillUp = (db, fillUp) => insertRow(db, "fillUps", pick(fillUp, COLUMNS));

export const createFillUpRepository = (connection, { newId }) => ({
  /** Oldest first. */
  ofVehicle: (vehicleId) => connection.run((db) => readFillUps(db, "vehicleId = ?", [vehicleId])),

  /** Those of every vehicle. */
  list: () => connection.run((db) => readFillUps(db, "true", [])),

  /** For each of a vehicle's `fillUps`, oldest first, the driving that was recorded since the one before. */
  legs: (vehicleId, fillUps, options) =>
    connection.run((db) =>
      readLegs(
        db,
        vehicleId,
        fillUps.map(({ atMs }) => atMs),
        options,
      ),
    ),

  stamp: (vehicleId, kind) => connection.run((db) => readStamp(db, vehicleId, kind)),

  /** Takes a fill-up without an id, and gives it with one. */
  add: async (fields) => {
    const fillUp = { ...UNMARKED, ...fields, id: newId() };
    await connection.change((db) => insertFillUp(db, fillUp));
    return fillUp;
  },

  update: (id, changes) =>
    connection.overwrite((db) => updateRow(db, "fillUps", id, pick(changes, EDITABLE))),

  remove: (id) => connection.overwrite((db) => db.runAsync("DELETE FROM fillUps WHERE id = ?", [id])),
});
