import { parseJson } from "../../utils/json.js";
import { eraseRows } from "./erasing.js";
import { noteFuelWord } from "./fuelDoubts.js";
import { writeAnalysis } from "./reportRepository.js";
import { upsertSamples } from "./sampleRows.js";
import { TRIP_KEY, updateTrip } from "./sql.js";
import { eraseTrips, packIfFinished } from "./storedSamples.js";
import { reviseTrips } from "./tripRows.js";

/** The notices that tell what came of a trip's end. */
const OUTCOMES = "'complete', 'interrupted', 'failed', 'discarded', 'neverMoved', 'unseen'";

const addNotice = (db, kind, tripId) =>
  kind && db.runAsync(`INSERT OR IGNORE INTO notices (kind, trip) VALUES (?, ${TRIP_KEY})`, [kind, tripId]);

/** A trip that ends again or reopens makes its earlier report stale, and takes back the news of it. */
const changeState = async (db, tripId, changes) => {
  await reviseTrips(db, { ...changes, inExport: false }, `key = ${TRIP_KEY}`, [tripId]);
  await db.runAsync(`DELETE FROM notices WHERE trip = ${TRIP_KEY} AND kind IN (${OUTCOMES})`, [tripId]);
};

const isOpen = async (db, tripId) =>
  Boolean(await db.getFirstAsync(`SELECT 1 FROM recording WHERE trip = ${TRIP_KEY}`, [tripId]));

/** The news of it stays. */
const eraseDiscarded = async (db, tripId) => {
  await db.runAsync(`UPDATE notices SET trip = NULL WHERE trip = ${TRIP_KEY}`, [tripId]);
  await eraseTrips(db, `key = ${TRIP_KEY}`, [tripId]);
};

/** Erasing cannot be undone, so a trip that may still reopen is only put out of sight, as if it were recording. */
const discard = async (db, tripId, notice) => {
  if (!(await updateTrip(db, tripId, { state: "recording" })).changes) return;
  await db.runAsync(`DELETE FROM notices WHERE trip = ${TRIP_KEY}`, [tripId]);
  await addNotice(db, notice, tripId);
  if (!(await isOpen(db, tripId))) await eraseDiscarded(db, tripId);
};

/** A trip that can no longer reopen is packed, or erased if it was discarded meanwhile. */
const putAway = async (connection, tripId) => {
  const trip = await connection.run((db) =>
    db.getFirstAsync(`SELECT state FROM trips WHERE key = ${TRIP_KEY}`, [tripId]),
  );
  if (trip?.state === "recording") await connection.overwrite((db) => eraseDiscarded(db, tripId));
  else await connection.transaction((db) => packIfFinished(db, tripId));
};

const writeSession = async (db, session) => {
  if (session.closed) return (await eraseRows(db, "recording", `trip = ${TRIP_KEY}`, [session.tripId])) > 0;
  const sql = `UPDATE recording SET json = ? WHERE trip = ${TRIP_KEY}`;
  return (await db.runAsync(sql, [JSON.stringify(session), session.tripId])).changes > 0;
};

const writeStep = async (db, { session, samples, namedFuelType, tripChanges, notices }) => {
  if (!(await writeSession(db, session))) return false;
  if (samples.length) await upsertSamples(db, session.tripId, samples);
  if (namedFuelType) await noteFuelWord(db, session.tripId, namedFuelType);
  if (tripChanges) await changeState(db, session.tripId, tripChanges);
  for (const kind of notices) await addNotice(db, kind, session.tripId);
  return true;
};

export const createRecordingRepository = (connection) => ({
  /** There is one session at a time. */
  open: (trip, session) =>
    connection.transaction(async (db) => {
      await eraseRows(db, "recording", "true");
      await db.runAsync("INSERT INTO recording VALUES (?, ?)", [trip.key, JSON.stringify(session)]);
    }),

  /**
   * The session of the trip that is being recorded or watched, or null. One that cannot be read, or that
   * `isUsable` refuses, is dropped, so its trip ends with the samples that it has.
   */
  load: async (isUsable = () => true) => {
    // Release 1.0.0 could leave a demo's session beside the driver's.
    const sql = "SELECT json, id AS tripId FROM recording JOIN trips ON key = trip ORDER BY demo";
    const row = await connection.run((db) => db.getFirstAsync(sql));
    if (!row) return null;
    const session = parseJson(row.json);
    if (session?.tripId === row.tripId && isUsable(session)) return session;
    // On a full disk it stays, and is passed over again.
    await connection.transaction((db) => eraseRows(db, "recording", "true")).catch(() => {});
    return null;
  },

  isOpen: (tripId) => connection.run((db) => isOpen(db, tripId)),

  /**
   * Takes `{ session, samples, namedFuelType, tripChanges, notices }`, which are stored together or not at all. False,
   * with nothing stored, when the trip or its route has been deleted meanwhile.
   */
  commit: async (step) => {
    const { session, tripChanges, notices } = step;
    const write = connection[tripChanges || notices.length ? "change" : "transaction"];
    const exists = await write((db) => writeStep(db, step));
    // A failure here is left to the next refresh of the reports, or the next wake-up.
    if (exists && session.closed) await putAway(connection, session.tripId).catch(() => {});
    return exists;
  },

  // The three outcomes of processing. `isCurrent` is asked once the write has its turn, since
  // the trip may have reopened while it waited.

  complete: ({ tripId, analysis, revision, notice, isCurrent }) =>
    connection.change(async (db) => {
      if (isCurrent() && (await writeAnalysis(db, tripId, analysis, revision)))
        await addNotice(db, notice, tripId);
    }),

  fail: ({ tripId, notice, isCurrent }) =>
    connection.change(async (db) => {
      if (isCurrent() && (await updateTrip(db, tripId, { state: "failed" })).changes) {
        await addNotice(db, notice, tripId);
      }
    }),

  discard: ({ tripId, notice, isCurrent }) =>
    connection.overwrite(async (db) => {
      if (isCurrent()) await discard(db, tripId, notice);
    }),

  /** Oldest first. Each is handed out once. Taking them is not announced, so a subscriber may call this. */
  takeNotices: () =>
    connection.run(async (db) => {
      const notices = await db.getAllAsync(
        "SELECT kind, (SELECT id FROM trips WHERE key = trip) AS tripId FROM notices ORDER BY id",
      );
      if (notices.length) await db.runAsync("DELETE FROM notices");
      return notices;
    }),
});
