// What a journey's page and the list of journeys read. Every read has a limit, so neither grows with the history.
import { LEAST_TRIPS, READ } from "../analysis/choices/limits.js";
import { parseRoute } from "./journeys/signposts.js";
import { FUTURE_FROM_MS } from "./tripRepository.js";
import { CURRENT_SUMS, UNDATED, withSums } from "./tripRows.js";

const COUNTS = "state = 'complete' AND NOT failedVersion AND NOT fuelInDoubt";
const TRIPS = `SELECT id, startedAt, utcOffsetMin, ${UNDATED} AS isUndated,
  distanceKm, durationS, journeyId, wayId, ${CURRENT_SUMS} FROM trips`;
const NEWEST_FIRST = `WHERE journeyId = ? AND startedAt < ? AND ${COUNTS} ORDER BY startedAt DESC`;
const SEARCHED = `(
  SELECT key, wayId, startedAt FROM trips WHERE journeyId = ? AND startedAt < ?
  ORDER BY startedAt DESC LIMIT ${READ.searchedTrips})`;
const EARLIEST = `(SELECT wayId, startedAt FROM trips WHERE journeyId = ? ORDER BY startedAt LIMIT ${READ.firstTrips})`;

const LATEST = `${TRIPS} ${NEWEST_FIRST} LIMIT ${READ.latestTrips}`;
// Beside the usual way the latest habits are picked, so that neither old habits nor single detours hide the present ones.
// Their order is that of the journey's first trips, which a new trip does not change.
const WAYS = `
  SELECT wayId, keys FROM (
    SELECT wayId, json_group_array(key ORDER BY startedAt DESC) AS keys FROM ${SEARCHED} WHERE wayId NOT NULL
    GROUP BY wayId ORDER BY wayId IS ? DESC, min(count(*), ${LEAST_TRIPS}) DESC, max(startedAt) DESC LIMIT ${READ.ways}
  ) AS way
  ORDER BY (SELECT startedAt FROM ${EARLIEST} WHERE wayId = way.wayId) NULLS LAST, wayId`;
const OF_KEYS = "key IN (SELECT value FROM json_each(?))";
const OLDER = `${TRIPS} WHERE ${OF_KEYS} AND startedAt < ? AND ${COUNTS} ORDER BY startedAt DESC`;
const ROUTE = `
  SELECT route FROM json_each(?) AS wanted CROSS JOIN reports ON trip = wanted.value WHERE route NOT NULL LIMIT 1`;

const REPEATED = `
  SELECT journeyId FROM (
    SELECT journeyId, startedAt FROM trips WHERE vehicleId = ? AND startedAt < ? AND ${COUNTS}
    ORDER BY startedAt DESC LIMIT ${READ.listedTrips})
  WHERE journeyId NOT NULL GROUP BY journeyId HAVING count(*) > 1
  ORDER BY count(*) DESC, max(startedAt) DESC LIMIT ${READ.journeys}`;

const readTrips = async (db, sql, values) => (await db.getAllAsync(sql, values)).map(withSums);

const readWay = async (db, { wayId, keys }, beforeMs) => {
  const latestKeys = JSON.stringify(JSON.parse(keys).slice(0, READ.tripsOfWay));
  return {
    id: wayId,
    older: await readTrips(db, OLDER, [latestKeys, beforeMs]),
    route: parseRoute((await db.getFirstAsync(ROUTE, [latestKeys]))?.route),
  };
};

/** Trips come newest first. One that is dated in the future, or whose fuel is in doubt, is left out. */
export const createJourneyTrips = (connection, { now }) => {
  const reading = (read) => (id, options) =>
    connection.run((db) => read(db, [id, now() + FUTURE_FROM_MS], options));
  return {
    latest: reading((db, journey) => readTrips(db, LATEST, journey)),

    /** A journey's ways, the first driven first, each with a `route` and with those of its latest trips that are `older` than `beforeMs`. */
    ways: reading(async (db, [id, untilMs], { usualWayId, beforeMs }) => {
      const ways = [];
      for (const way of await db.getAllAsync(WAYS, [id, untilMs, usualWayId, id]))
        ways.push(await readWay(db, way, beforeMs));
      return ways;
    }),

    /** The ids of the journeys that a vehicle's latest trips repeat most. */
    repeated: reading(async (db, vehicle) =>
      (await db.getAllAsync(REPEATED, vehicle)).map(({ journeyId }) => journeyId),
    ),
  };
};
