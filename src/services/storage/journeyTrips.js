// What a journey's page and the list of journeys read. Every read has a limit, so neither grows with the history.
import { parseJson } from "../../utils/json.js";
import { LEAST_TRIPS, READ } from "../analysis/choices/limits.js";
import { FUTURE_FROM_MS } from "./tripRepository.js";
import { CURRENT_SUMS } from "./tripRows.js";

const COUNTS = "state = 'complete' AND NOT failedVersion AND NOT fuelInDoubt";
const TRIPS = `
  SELECT id, startedAt, utcOffsetMin, imported AND utcOffsetMin IS NULL AS isUndated, distanceKm, durationS,
    journeyId, wayId, ${CURRENT_SUMS}
  FROM trips`;
const SEARCHED = `(
  SELECT key, wayId, startedAt FROM trips WHERE journeyId = ? AND startedAt < ?
  ORDER BY startedAt DESC LIMIT ${READ.searchedTrips})`;

const LATEST = `${TRIPS} WHERE journeyId = ? AND startedAt < ? AND ${COUNTS}
  ORDER BY startedAt DESC LIMIT ${READ.latestTrips}`;
// The latest ways that are habits are picked, so that neither old habits nor single detours hide the present ones.
const WAYS = `
  SELECT wayId, keys FROM (
    SELECT wayId, json_group_array(key ORDER BY startedAt DESC) AS keys, count(*) AS count, min(startedAt) AS firstAt
    FROM ${SEARCHED} WHERE wayId NOT NULL
    GROUP BY wayId ORDER BY min(count(*), ${LEAST_TRIPS}) DESC, max(startedAt) DESC LIMIT ${READ.ways})
  ORDER BY count DESC, firstAt`;
const OF_KEYS = "key IN (SELECT value FROM json_each(?))";
const OLDER = `${TRIPS} WHERE ${OF_KEYS} AND startedAt < ? AND ${COUNTS} ORDER BY startedAt DESC`;
const ROUTE = `
  SELECT route FROM json_each(?) AS wanted CROSS JOIN reports ON trip = wanted.value WHERE route NOT NULL LIMIT 1`;

const VEHICLES_TRIPS = `FROM trips WHERE vehicleId = ? AND startedAt < ? AND ${COUNTS} ORDER BY startedAt DESC`;
const REPEATED = `
  SELECT journeyId FROM (SELECT journeyId, startedAt ${VEHICLES_TRIPS} LIMIT ${READ.listedTrips})
  WHERE journeyId NOT NULL GROUP BY journeyId HAVING count(*) > 1
  ORDER BY count(*) DESC, max(startedAt) DESC LIMIT ${READ.journeys}`;

const readTrips = async (db, sql, values) =>
  (await db.getAllAsync(sql, values)).map((row) => Object.assign(row, { sums: parseJson(row.sums) }));

const readWay = async (db, { wayId, keys }, beforeMs) => {
  const latestKeys = JSON.stringify(JSON.parse(keys).slice(0, READ.tripsOfWay));
  return {
    id: wayId,
    older: await readTrips(db, OLDER, [latestKeys, beforeMs]),
    route: parseJson((await db.getFirstAsync(ROUTE, [latestKeys]))?.route),
  };
};

/** Trips come newest first. One that is dated in the future, or whose fuel is in doubt, is left out. */
export const createJourneyTrips = (connection, { now }) => {
  const reading = (read) => (id, beforeMs) =>
    connection.run((db) => read(db, [id, now() + FUTURE_FROM_MS], beforeMs));
  return {
    latest: reading((db, journey) => readTrips(db, LATEST, journey)),

    /** A journey's ways, the most driven first, each with a `route` and with those of its latest trips that are `older` than a moment. */
    ways: reading(async (db, journey, beforeMs) => {
      const ways = [];
      for (const way of await db.getAllAsync(WAYS, journey)) ways.push(await readWay(db, way, beforeMs));
      return ways;
    }),

    /** When a vehicle's latest trip started, on any journey. */
    lastDriven: reading((db, vehicle) =>
      db.getFirstAsync(`SELECT startedAt, utcOffsetMin ${VEHICLES_TRIPS} LIMIT 1`, vehicle),
    ),

    /** The ids of the journeys that a vehicle's latest trips repeat most. */
    repeated: reading(async (db, vehicle) =>
      (await db.getAllAsync(REPEATED, vehicle)).map(({ journeyId }) => journeyId),
    ),
  };
};
