import { readLegs, readStamp } from "./drivingTotals.js";
import { requireIntact } from "./repair/damage.js";
import { insertRow, pick, updateRow } from "./sql.js";

const EDITABLE = ["atMs", "litres", "odometerKm", "full", "cost", "follows", "confirmed", "agreedFactor"];
const UNMARKED = {
  odometerKm: null,
  sinceKm: null,
  cost: null,
  follows: null,
  confirmed: false,
  agreedFactor: null,
};
const COLUMNS = ["id", "vehicleId", "sinceKm", ...EDITABLE];
const LAST_IMPORT = `
  SELECT importedAtMs AS atMs, count(*) AS count FROM fillUps WHERE vehicleId = ? AND importedAtMs NOT NULL
  GROUP BY importedAtMs ORDER BY importedAtMs DESC`;
/** A trigger searches all kept totals for each row that changes. Past this many, adding them up again is quicker. */
const FEW = 50;

/** Call it before `count` fill-ups or changes to a car are written at once. */
export const prepareForMany = (db, count) => count > FEW && db.execAsync("DELETE FROM drivingTotals");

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

export const insertFillUp = (db, fillUp) =>
  insertRow(db, "fillUps", pick(fillUp, [...COLUMNS, "importedAtMs"]));

export const createFillUpRepository = (connection, { newId, now }) => ({
  /** Oldest first. */
  ofVehicle: (vehicleId) => connection.run((db) => readFillUps(db, "vehicleId = ?", [vehicleId])),

  /** Those of every vehicle. */
  list: () => connection.run((db) => readFillUps(db, "true", [])),

  /**
   * A vehicle's `fillUps`, or a `draft` of them, and for each in `legs` the driving that was recorded since the one
   * before. One job reads both, so no total is kept for a fill-up that was deleted meanwhile.
   */
  withLegs: (vehicleId, draft) =>
    connection.run(async (db) => {
      const fillUps = draft ?? (await readFillUps(db, "vehicleId = ?", [vehicleId]));
      const momentsMs = fillUps.map(({ atMs }) => atMs);
      return { fillUps, legs: await readLegs(db, vehicleId, momentsMs, { isDraft: Boolean(draft) }) };
    }),

  stamp: (vehicleId, kind) => connection.run((db) => readStamp(db, vehicleId, kind)),

  /** Takes a fill-up without an id, and gives it with one. */
  add: async (fields) => {
    const fillUp = { ...UNMARKED, ...fields, id: newId() };
    await connection.change((db) => insertFillUp(db, fillUp));
    return fillUp;
  },

  /**
   * Adds the fill-ups that `compare(here)` finds `lacking`, marks the ids in `afterMissed`, and gives the count of the
   * first. One transaction holds both the look and the change.
   */
  addLacking: (vehicleId, compare) =>
    connection.change(async (db) => {
      if (!(await db.getFirstAsync("SELECT 1 FROM vehicles WHERE id = ?", [vehicleId])))
        throw new Error("That vehicle is no longer here.");
      const { lacking, afterMissed } = compare(await readFillUps(db, "vehicleId = ?", [vehicleId]));
      const last = await db.getFirstAsync(LAST_IMPORT, [vehicleId]);
      // It also tells imports apart, whatever the clock does.
      const importedAtMs = Math.max(now(), (last?.atMs ?? 0) + 1);
      await prepareForMany(db, lacking.length);
      for (const fields of lacking)
        await insertFillUp(db, { ...UNMARKED, ...fields, vehicleId, importedAtMs, id: newId() });
      for (const id of afterMissed) await updateRow(db, "fillUps", id, { follows: "missed" });
      return lacking.length;
    }),

  /** `{ atMs, count }` of the latest list of which the vehicle still has fill-ups, or null. */
  lastImport: (vehicleId) => connection.run((db) => db.getFirstAsync(LAST_IMPORT, [vehicleId])),

  removeImport: (vehicleId, { atMs, count }) =>
    connection.overwrite(async (db) => {
      await prepareForMany(db, count);
      await db.runAsync("DELETE FROM fillUps WHERE vehicleId = ? AND importedAtMs = ?", [vehicleId, atMs]);
    }),

  update: (id, changes) =>
    connection.overwrite((db) => updateRow(db, "fillUps", id, pick(changes, EDITABLE))),

  remove: (id) => connection.overwrite((db) => db.runAsync("DELETE FROM fillUps WHERE id = ?", [id])),
});
