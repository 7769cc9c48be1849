import { parseJson } from "../../utils/json.js";
import { CURRENT_SUMS } from "./tripRows.js";

const LARGEST = Number.MAX_SAFE_INTEGER;

const BRIEF = `SELECT key, id, startedAt, utcOffsetMin, mode, distanceKm, durationS, lPer100, fuelShare, drivingScore,
  journeyId, wayId, ${CURRENT_SUMS}`;
const withSums = (row) => Object.assign(row, { sums: parseJson(row.sums) });

const EARLIER_KEYS = `
  SELECT (
    SELECT json_group_array(key) FROM (
      SELECT key FROM trips
      WHERE vehicleId = later.value ->> 0 AND mode = later.value ->> 1 AND startedAt < later.value ->> 2
        AND demo = later.value ->> 3 AND state = 'complete' AND NOT failedVersion AND NOT fuelInDoubt
      ORDER BY startedAt DESC LIMIT ?
    )) AS keys
  FROM json_each(?) AS later ORDER BY later.key`;

const readEarlier = async (db, trips, count) => {
  const wanted = JSON.stringify(
    trips.map((trip) => [
      trip.fuelInDoubt ? null : trip.vehicleId,
      trip.mode,
      trip.startedAt,
      trip.demo ? 1 : 0,
    ]),
  );
  const lists = (await db.getAllAsync(EARLIER_KEYS, [count, wanted])).map(({ keys }) => JSON.parse(keys));
  // Neighbours in a list share most of their earlier trips, so each is read once.
  const rows = await db.getAllAsync(`${BRIEF} FROM trips WHERE key IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(lists.flat()),
  ]);
  const byKey = new Map(rows.map((row) => [row.key, withSums(row)]));
  return lists.map((keys) => keys.map((key) => byKey.get(key)));
};

/** The part of the trips' repository that reads trips in brief, to hold against each other. */
export const createEarlierTrips = (connection) => ({
  /**
   * For each trip, up to `count` complete ones before it of its vehicle and mode, in brief and newest first. Demo trips
   * and real ones never meet, and a trip whose fuel is in doubt meets none.
   */
  earlier: (trips, count) => connection.run((db) => readEarlier(db, trips, count)),

  /** A vehicle's complete trips that started from `fromMs` up to `toMs`, in brief and oldest first. None whose fuel is in doubt. */
  between: async ({ vehicleId, fromMs = -LARGEST, toMs = LARGEST }) => {
    const sql = `${BRIEF} FROM trips
      WHERE vehicleId = ? AND startedAt >= ? AND startedAt < ? AND state = 'complete' AND NOT fuelInDoubt
      ORDER BY startedAt`;
    return (await connection.run((db) => db.getAllAsync(sql, [vehicleId, fromMs, toMs]))).map(withSums);
  },
});
