import { packTrack } from "./packing/packedWithoutPositions.js";
import { TRIP_KEY, updateTrip } from "./sql.js";
import { readPacked } from "./storedSamples.js";
import { IS_CURRENT } from "./tripRows.js";

// Working out a track takes several times as long as exporting its trip, so it is done ahead and kept in the report's
// row. It counts only while that report is current, so whatever outdates a report outdates the track too. The analysis's
// own track would not do: it stops at the trip's `endT`, and the recording can go on.

const AWAITS = `awaitsTrack AND hasRoute AND ${IS_CURRENT} AND storedAs = 'packed'`;

const findAwaiting = (db, tripId) =>
  db.getFirstAsync(`SELECT key, storedAs, revision FROM trips WHERE key = ${TRIP_KEY} AND ${AWAITS}`, [
    tripId,
  ]);

/** The trip's track as `packTrack` gave it, unchecked, if one is kept. */
export const readKeptTrack = async (db, key) => {
  const sql = `SELECT track FROM reports JOIN trips ON key = trip WHERE trip = ? AND ${IS_CURRENT}`;
  return (await db.getFirstAsync(sql, [key]))?.track;
};

export const createTrackRepository = (connection) => ({
  /** The ids of the trips that `prepare` would act on. */
  listAwaiting: async () => {
    const sql = `SELECT id FROM trips INDEXED BY tripsAwaitingTracks WHERE ${AWAITS}`;
    return (await connection.run((db) => db.getAllAsync(sql))).map(({ id }) => id);
  },

  /** Works out a trip's track and keeps it, unless the trip changes meanwhile. `pause` is awaited between steps. */
  prepare: async (tripId, pause) => {
    const read = await connection.run(async (db) => {
      const trip = await findAwaiting(db, tripId);
      return trip && { ...trip, packed: await readPacked(db, trip) };
    });
    if (!read) return;
    const track = await packTrack(read.packed, pause);
    await connection.transaction(async (db) => {
      const trip = await findAwaiting(db, tripId);
      if (trip?.revision !== read.revision) return;
      await db.runAsync("UPDATE reports SET track = ? WHERE trip = ?", [track, trip.key]);
      await updateTrip(db, tripId, { awaitsTrack: false });
    });
  },
});
