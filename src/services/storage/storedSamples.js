import { bisectLeft, bisectRight } from "d3-array";
import { OWED, eraseRows, owe } from "./erasing.js";
import { leaveSpot } from "./journeys/signposts.js";
import { forgetOldRows, readOldSamples } from "./migrations/version4.js";
import { isWhole } from "./packing/extentOf.js";
import { packSamples, unpackSamples } from "./packing/packSamples.js";
import { unnoticedDamage } from "./repair/damage.js";
import { LIVE_ROWS, keysOf, readSampleRows } from "./sampleRows.js";
import { TRIP_KEY } from "./sql.js";

// A trip's `storedAs` says where its samples are: 'live' in `samples`, 'packed' in `recordings`, or 'old' where
// version 4 left them. The functions here take what `findSamples` gives.

/** What damage to the file leaves of a recording whose row is lost. Unpacking it throws. */
export const LOST = { channels: "", positions: null };

export const findSamples = (db, tripId) =>
  db.getFirstAsync(`SELECT key, storedAs, damaged FROM trips WHERE key = ${TRIP_KEY}`, [tripId]);

/** @returns {Promise<import("./packing/packSamples.js").PackedSamples>} */
export const readPacked = async (db, trip) => {
  if (trip.storedAs !== "packed") return packSamples(await readSamples(db, trip));
  return (
    (await db.getFirstAsync("SELECT channels, positions FROM recordings WHERE trip = ?", [trip.key])) ?? LOST
  );
};

/** SQLite has no check on the last page of a long row. A repair marks the trip, and tells the driver. */
const unpackOrRepair = (packed, { damaged }) => {
  try {
    return unpackSamples(packed);
  } catch (error) {
    throw damaged || isWhole(packed) ? error : unnoticedDamage("A recording");
  }
};

/** The samples from second `fromT` up to and with `toT`. */
export const samplesBetween = (samples, { fromT = 0, toT = Infinity }) => {
  const [from, to] = [bisectLeft(samples.t, fromT), bisectRight(samples.t, toT)];
  return Object.fromEntries(Object.entries(samples).map(([name, all]) => [name, all.slice(from, to)]));
};

/** @returns {Promise<import("../shapes/channels.js").Samples>} */
export const readSamples = async (db, trip, span = {}) => {
  if (trip.storedAs === "live") return readSampleRows(db, LIVE_ROWS, trip.key, span);
  if (trip.storedAs === "old") return samplesBetween(await readOldSamples(db, trip.key), span);
  return samplesBetween(unpackOrRepair(await readPacked(db, trip), trip), span);
};

export const hasPositions = async (db, { key, storedAs }) => {
  const found = await (storedAs === "live"
    ? db.getFirstAsync(
        "SELECT 1 FROM samples WHERE key BETWEEN ? AND ? AND lat NOT NULL LIMIT 1",
        keysOf(key),
      )
    : db.getFirstAsync("SELECT 1 FROM trips WHERE key = ? AND hasRoute", [key]));
  return Boolean(found);
};

const eraseLiveRows = async (db, key) => {
  await eraseRows(db, "recording", "trip = ?", [key]);
  await eraseRows(db, "samples", "key BETWEEN ? AND ?", keysOf(key));
};

/** Makes `packed` the trip's only samples, which ends any session. With `isErased`, no copy of the others stays. */
export const writePacked = async (db, key, { channels, positions }, { isErased = false } = {}) => {
  await db.runAsync("REPLACE INTO recordings (trip, channels, positions) VALUES (?, ?, ?)", [
    key,
    channels,
    positions,
  ]);
  await db.runAsync("UPDATE trips SET storedAs = 'packed', hasRoute = ? WHERE key = ?", [
    positions != null,
    key,
  ]);
  await eraseLiveRows(db, key);
  await forgetOldRows(db, key, { isErased });
};

/** Trips that can no longer change, and are not packed yet. */
export const PACKABLE =
  "storedAs != 'packed' AND state != 'recording' AND key NOT IN (SELECT trip FROM recording)";

/** Gives whether it packed the trip. */
export const packIfFinished = async (db, tripId) => {
  const sql = `SELECT key, storedAs FROM trips WHERE key = ${TRIP_KEY} AND ${PACKABLE}`;
  const trip = await db.getFirstAsync(sql, [tripId]);
  if (trip) await writePacked(db, trip.key, await readPacked(db, trip));
  return Boolean(trip);
};

/** Deletes the trips that match `condition`, with all that is theirs. Gives how many there were. */
export const eraseTrips = async (db, condition, values = []) => {
  const trips = await db.getAllAsync(`SELECT key FROM trips WHERE ${condition}`, values);
  for (const { key } of trips) {
    await eraseLiveRows(db, key);
    await leaveSpot(db, key);
    await db.runAsync("DELETE FROM trips WHERE key = ?", [key]);
    await forgetOldRows(db, key, { isErased: true });
  }
  if (trips.length) await owe(db, OWED.indexes);
  return trips.length;
};
