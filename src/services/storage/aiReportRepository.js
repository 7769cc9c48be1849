import { parseJson } from "../../utils/json.js";
import { TRIP_KEY, insertRow, updateRow } from "./sql.js";

/** A report and its line in the record of what was sent share one id, and go from pending to done or refunded. */
export const createAiReportRepository = (connection, { now }) => ({
  /** Called before anything is sent, so the record cannot miss a request. */
  begin: ({ id, tripId, bytes }) =>
    connection.change(async (db) => {
      const sql = `INSERT INTO aiReports (id, trip, createdAt, status) VALUES (?, ${TRIP_KEY}, ?, 'pending')`;
      await db.runAsync(sql, [id, tripId, now()]);
      await insertRow(db, "aiRequests", { id, sentAt: now(), bytes, status: "pending" });
    }),

  complete: (id, { sections, model }) =>
    connection.change(async (db) => {
      const report = { status: "done", sectionsJson: JSON.stringify(sections), model };
      const { changes } = await updateRow(db, "aiReports", id, report);
      if (!changes) throw new Error("The trip was deleted before its AI Report arrived.");
      await updateRow(db, "aiRequests", id, { status: "done" });
    }),

  /** The record says `unsent` of a request that found no connection. */
  markRefunded: (id, { unsent } = {}) =>
    connection.change(async (db) => {
      await updateRow(db, "aiReports", id, { status: "refunded" });
      await updateRow(db, "aiRequests", id, { status: unsent ? "unsent" : "refunded" });
    }),

  wasDelivered: async (id) => {
    const sql = "SELECT 1 FROM aiRequests WHERE id = ? AND status = 'done'";
    return Boolean(await connection.run((db) => db.getFirstAsync(sql, [id])));
  },

  /** The trip's finished report as `{ sections, model }`, or null. */
  get: async (tripId) => {
    const sql = `SELECT sectionsJson, model FROM aiReports
      WHERE trip = ${TRIP_KEY} AND status = 'done' ORDER BY createdAt DESC`;
    const row = await connection.run((db) => db.getFirstAsync(sql, [tripId]));
    const sections = parseJson(row?.sectionsJson);
    return sections && { sections, model: row.model };
  },

  /** How many reports came in an import, and so have no line in the record. */
  countImported: async () => {
    const sql = `SELECT count(*) AS count FROM aiReports
      WHERE status = 'done' AND id NOT IN (SELECT id FROM aiRequests)`;
    return (await connection.run((db) => db.getFirstAsync(sql))).count;
  },

  /** Newest first. */
  listSent: () =>
    connection.run((db) => db.getAllAsync("SELECT * FROM aiRequests ORDER BY sentAt DESC, rowid DESC")),
});
