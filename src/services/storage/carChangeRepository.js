import { requireIntact } from "./repair/damage.js";
import { insertRow, pick, updateRow } from "./sql.js";

const EDITABLE = ["atMs", "name"];
const COLUMNS = ["id", "vehicleId", ...EDITABLE];

/** @returns {Promise<import("../shapes/carChange.js").CarChange[]>} */
const readCarChanges = async (db, condition, values) => {
  const sql = `SELECT ${COLUMNS} FROM carChanges WHERE ${condition} ORDER BY atMs, rowid`;
  const rows = await db.getAllAsync(sql, values);
  for (const { id } of rows) requireIntact(id);
  return rows;
};

export const insertCarChange = (db, change) => insertRow(db, "carChanges", pick(change, COLUMNS));

export const createCarChangeRepository = (connection, { newId }) => ({
  /** Oldest first. */
  ofVehicle: (vehicleId) => connection.run((db) => readCarChanges(db, "vehicleId = ?", [vehicleId])),

  /** Those of every vehicle. */
  list: () => connection.run((db) => readCarChanges(db, "true", [])),

  /** Takes a change without an id, and gives it with one. */
  add: async (fields) => {
    const change = { ...fields, id: newId() };
    await connection.change((db) => insertCarChange(db, change));
    return change;
  },

  update: (id, fields) =>
    connection.overwrite((db) => updateRow(db, "carChanges", id, pick(fields, EDITABLE))),

  remove: (id) => connection.overwrite((db) => db.runAsync("DELETE FROM carChanges WHERE id = ?", [id])),
});
