import { range } from "d3-array";
import { SECOND_BITS, keysOf } from "../sampleRows.js";
import { hasTable, insertRow } from "../sql.js";
import { unlessDamaged } from "./damage.js";

// Which trips a damaged table costs something. It is asked before the table is made again, while its indexes still
// tell what it held, and works on database 4 too.

const RECOVERED_TITLE = "Recovered trip";
const UNKNOWN_CAR = { fuelType: "petrol", massClass: "medium" };
/** What the driver typed. */
const TYPED_TABLES = ["vehicles", "fillUps"];
const SAMPLE_TABLES = ["samples", "oldSamples"];
const SERIES_TABLES = ["series", "oldSeries"];

const isVersion4 = async (db) => !(await hasTable(db, "recordings"));
const rowsOf = async (db, sql, values) => (await unlessDamaged(db.getAllAsync(sql, values))) ?? [];

/** Where a trip's samples are. One with none left counts as packed, which nothing writes over. */
const findStoredAs = async (db, key) => {
  const hasRows = async (table) =>
    (await hasTable(db, table)) &&
    (await rowsOf(db, `SELECT 1 FROM ${table} WHERE key BETWEEN ? AND ? LIMIT 1`, keysOf(key))).length > 0;
  if ((await rowsOf(db, "SELECT 1 FROM recordings WHERE trip = ?", [key])).length) return "packed";
  if (await hasRows("samples")) return "live";
  return (await hasRows("oldSamples")) ? "old" : "packed";
};

/** Rows for the trips that only an index still knows. Retry makes their reports from their recordings. */
const standInTrips = async (db) => {
  const lost = await rowsOf(
    db,
    `SELECT key, vehicleId, startedAt FROM trips INDEXED BY tripsByVehicle
     WHERE key NOT IN (SELECT place FROM readable WHERE length(state))`,
  );
  const isOld = await isVersion4(db);
  // Only database 4 has whole ids in an index.
  const ids = isOld ? await rowsOf(db, "SELECT key, id FROM trips INDEXED BY sqlite_autoindex_trips_1") : [];
  const rows = [];
  for (const { key, vehicleId, startedAt } of lost) {
    const sql =
      "SELECT fuelType, massClass, displacementL, demo FROM vehicles WHERE id = ? AND length(fuelType)";
    const [car = UNKNOWN_CAR] = await rowsOf(db, sql, [vehicleId]);
    const id = ids.find((each) => each.key === key)?.id ?? `${key}-recovered-${startedAt}`;
    rows.push({
      ...{
        key,
        id,
        vehicleId,
        ...car,
        title: RECOVERED_TITLE,
        state: "failed",
        originMs: startedAt,
        startedAt,
      },
      ...(!isOld && { storedAs: await findStoredAs(db, key), hasRoute: true }),
    });
  }
  return rows;
};

const tripsOfLostAiReports = async (db) => {
  const sql = (await isVersion4(db))
    ? `SELECT key FROM aiReports INDEXED BY aiReportsByTrip JOIN trips ON trips.id = tripId`
    : "SELECT trip AS key FROM aiReports INDEXED BY aiReportsByTrip";
  const rows = await rowsOf(db, `${sql} WHERE aiReports.rowid NOT IN (SELECT place FROM readable)`);
  return rows.map(({ key }) => key);
};

const tripsOfLostRecordings = async (db) => {
  const sql = "SELECT key FROM trips WHERE storedAs = 'packed' AND key NOT IN (SELECT place FROM readable)";
  return (await rowsOf(db, sql)).map(({ key }) => key);
};

const tripsOfLostSamples = async (db, holes) => {
  const [{ lastKey = 0 } = {}] = await rowsOf(db, "SELECT max(key) AS lastKey FROM trips");
  const tripOf = (rowid) => Math.floor(rowid / 2 ** SECOND_BITS);
  return holes.flatMap(({ from, to }) => range(tripOf(from), Math.min(tripOf(to - 1), lastKey) + 1));
};

/** Release 1.0.0 kept the hills of a trip without a route only in its series. */
const tripsOfLostSeries = async (db, table) => {
  const [routes, ofThem] =
    table === "series" ? ["routes", "state = 'complete'"] : ["oldRoutes", "storedAs = 'old'"];
  const sql = `SELECT key FROM trips
    WHERE ${ofThem} AND key NOT IN (SELECT place FROM readable) AND key NOT IN (SELECT trip FROM ${routes})`;
  return (await rowsOf(db, sql)).map(({ key }) => key);
};

/**
 * Call once `temp.readable` holds what is left of `table`, whose rowids in `holes` could not be read. Gives the `keys`
 * of the trips that lose something, and `putBack()`, for when the table has been made again.
 */
export const findHurtTrips = async (db, table, holes) => {
  const standIns = table === "trips" ? await standInTrips(db) : [];
  const keys = [
    ...standIns.map(({ key }) => key),
    ...(table === "aiReports" ? await tripsOfLostAiReports(db) : []),
    ...(table === "recordings" ? await tripsOfLostRecordings(db) : []),
    ...(SERIES_TABLES.includes(table) ? await tripsOfLostSeries(db, table) : []),
    ...(SAMPLE_TABLES.includes(table) ? await tripsOfLostSamples(db, holes) : []),
  ];
  const putBack = async () => {
    for (const row of standIns) await insertRow(db, table, row);
  };
  return { keys, putBack };
};

/** In today's schema: marks those trips, for the export to name, and tells the driver of any loss. */
export const markHurtTrips = async (db, keys, tables) => {
  await db.runAsync("UPDATE trips SET damaged = 1 WHERE key IN (SELECT value FROM json_each(?))", [
    JSON.stringify(keys),
  ]);
  if (keys.length || tables.some(({ name }) => TYPED_TABLES.includes(name)))
    await db.execAsync("INSERT INTO notices (kind) VALUES ('repaired')");
};
