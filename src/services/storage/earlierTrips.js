import { LIKE_LENGTH_TIMES } from "../analysis/roads.js";
import { readFuelSpells } from "./fuelSpells.js";
import { LARGEST } from "./sql.js";
import { CURRENT_SUMS, IS_CURRENT, UNDATED, withSums } from "./tripRows.js";

const BRIEF = `SELECT key, id, startedAt, endedAt, utcOffsetMin, mode, distanceKm, durationS, lPer100, fuelShare, drivingScore,
  journeyId, wayId, ${UNDATED} AS isUndated, ${CURRENT_SUMS}`;

/** Trips of a like length are sought this far back, which is about a year of driving. Only an index is read for that. */
const SEARCHED_TRIPS = 1000;

const BEFORE = `vehicleId = later.vehicle AND mode = later.mode AND demo = later.demo AND startedAt < later.startedAt
  AND state = 'complete' AND NOT failedVersion AND NOT fuelInDoubt`;
const NEWEST = "ORDER BY startedAt DESC";

/** The keys of each kind of trip before a `later` one. */
const KINDS = {
  any: `SELECT key FROM trips WHERE ${BEFORE} ${NEWEST}`,
  journey: `
    SELECT key FROM trips INDEXED BY tripsByJourneyAndMode
    WHERE journeyId = later.journey AND ${BEFORE} ${NEWEST}`,
  likeLength: `
    SELECT key FROM (SELECT key, distanceKm FROM trips WHERE ${BEFORE} ${NEWEST} LIMIT ${SEARCHED_TRIPS})
    WHERE distanceKm BETWEEN later.km / ${LIKE_LENGTH_TIMES}.0 AND later.km * ${LIKE_LENGTH_TIMES}`,
};

const keysOf = (kind) => `
  WITH later AS MATERIALIZED (
    SELECT key AS place, value ->> 0 AS vehicle, value ->> 1 AS mode, value ->> 2 AS demo, value ->> 3 AS startedAt,
      value ->> 4 AS journey, value ->> 5 AS km
    FROM json_each(?))
  SELECT (SELECT json_group_array(key) FROM (${KINDS[kind]} LIMIT ?)) AS keys FROM later ORDER BY place`;

const readEarlier = async (db, trips, count, kind) => {
  const wanted = JSON.stringify(
    trips.map((trip) => [
      trip.fuelInDoubt ? null : trip.vehicleId,
      trip.mode,
      trip.demo ? 1 : 0,
      trip.startedAt,
      trip.journeyId,
      trip.distanceKm,
    ]),
  );
  const lists = (await db.getAllAsync(keysOf(kind), [wanted, count])).map(({ keys }) => JSON.parse(keys));
  // Neighbours in a list share most of their earlier trips, so each is read once.
  const rows = await db.getAllAsync(`${BRIEF} FROM trips WHERE key IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(lists.flat()),
  ]);
  const byKey = new Map(rows.map((row) => [row.key, withSums(row)]));
  return lists.map((keys) => keys.map((key) => byKey.get(key)));
};

/** A rest that has lasted for so many adapter trips has become the car's normal. */
const MEASURED_TRIPS = 400;

// SQLite cuts the sums down to a quarter, which spares the app's own thread most of the parsing.
const MEASURED = `
  SELECT startedAt, json_remove(sums, '$.causes', '$.measures', '$.eased', '$.easing', '$.shares') AS sums FROM trips
  WHERE vehicleId = ? AND mode = 'adapter' AND startedAt >= ? AND state = 'complete' AND NOT failedVersion
    AND NOT fuelInDoubt AND ${IS_CURRENT} AND json_valid(sums)
  ${NEWEST} LIMIT ${MEASURED_TRIPS}`;

/** The part of the trips' repository that reads trips in brief, to hold against each other. */
export const createEarlierTrips = (connection) => ({
  /**
   * For each trip, up to `count` complete ones before it of its vehicle and mode, in brief and newest first. Demo trips
   * and real ones never meet, and a trip whose fuel is in doubt meets none. The `kind` is "any", "journey" or "likeLength".
   */
  earlier: (trips, count, kind = "any") => connection.run((db) => readEarlier(db, trips, count, kind)),

  fuelSpells: (vehicleId) => connection.run((db) => readFuelSpells(db, vehicleId)),

  /** A vehicle's latest adapter trips from `fromMs` on, oldest first, with just their start and the sums of their fuel. */
  measured: async (vehicleId, fromMs) => {
    const rows = await connection.run((db) =>
      db.getAllAsync(MEASURED, [vehicleId, Math.max(-LARGEST, fromMs)]),
    );
    return rows.map(withSums).reverse();
  },

  /** When the vehicle's `count`th complete trip back from a moment started, or null if it has fewer. */
  startOfNthLatest: async (vehicleId, atMs, count) => {
    const sql = `SELECT startedAt FROM trips WHERE vehicleId = ? AND startedAt <= ? AND state = 'complete'
      ${NEWEST} LIMIT 1 OFFSET ?`;
    return (
      (await connection.run((db) => db.getFirstAsync(sql, [vehicleId, atMs, count - 1])))?.startedAt ?? null
    );
  },

  /** A vehicle's complete trips that started from `fromMs` up to `toMs`, in brief and oldest first. None whose fuel is in doubt. */
  between: async ({ vehicleId, fromMs = -LARGEST, toMs = LARGEST }) => {
    const sql = `${BRIEF} FROM trips
      WHERE vehicleId = ? AND startedAt >= ? AND startedAt < ? AND state = 'complete' AND NOT fuelInDoubt
      ORDER BY startedAt`;
    return (await connection.run((db) => db.getAllAsync(sql, [vehicleId, fromMs, toMs]))).map(withSums);
  },
});
