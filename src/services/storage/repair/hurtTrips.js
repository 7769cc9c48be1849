import { range } from "d3-array";
import { SECOND_BITS, keysOf } from "../sampleRows.js";
import { hasTable } from "../sql.js";
import { isWhole } from "../packing/extentOf.js";
import { readPacked } from "../storedSamples.js";
import { unlessDamaged } from "./damage.js";
import { copyOf } from "./readableRows.js";

// Which trips a damaged table costs something. It is asked of the damaged file, whose indexes still tell what the
// table held, and works on database 4 too.

const RECOVERED_TITLE = "Recovered trip";
export const UNKNOWN_CAR = { fuelType: "petrol", massClass: "medium" };
export const SAMPLE_TABLES = ["samples", "oldSamples"];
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
     WHERE key NOT IN (SELECT place FROM ${copyOf("trips")} WHERE length(state))`,
  );
  const isOld = await isVersion4(db);
  // Only database 4 has whole ids in an index.
  const ids = isOld ? await rowsOf(db, "SELECT key, id FROM trips INDEXED BY sqlite_autoindex_trips_1") : [];
  const doubts = (await hasTable(db, "tripsInDoubt"))
    ? await rowsOf(
        db,
        "SELECT key, fuelType, fuelInDoubt FROM trips INDEXED BY tripsInDoubt WHERE fuelInDoubt",
      )
    : [];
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
        ...doubts.find((each) => each.key === key),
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
  const rows = await rowsOf(
    db,
    `${sql} WHERE aiReports.rowid NOT IN (SELECT place FROM ${copyOf("aiReports")})`,
  );
  return rows.map(({ key }) => key);
};

const tripsOfLostSamples = async (db, table, holes) => {
  const [{ lastKey = 0 } = {}] = await rowsOf(db, "SELECT max(key) AS lastKey FROM trips");
  const storedAs = table === "samples" ? "live" : "old";
  const elsewhere = (await isVersion4(db))
    ? []
    : await rowsOf(db, "SELECT key FROM trips WHERE length(storedAs) AND storedAs != ?", [storedAs]);
  const tripOf = (rowid) => Math.floor(rowid / 2 ** SECOND_BITS);
  const spared = new Set(elsewhere.map(({ key }) => key));
  return holes
    .flatMap(({ from, to }) => range(tripOf(from), Math.min(tripOf(to - 1), lastKey) + 1))
    .filter((key) => !spared.has(key));
};

/** Release 1.0.0 kept the hills of a trip without a route only in its series. */
const tripsOfLostSeries = async (db, table) => {
  const [routes, ofThem] =
    table === "series" ? ["routes", "state = 'complete'"] : ["oldRoutes", "storedAs = 'old'"];
  const sql = `SELECT key FROM trips
    WHERE ${ofThem} AND key NOT IN (SELECT place FROM ${copyOf(table)}) AND key NOT IN (SELECT trip FROM ${routes})`;
  return (await rowsOf(db, sql)).map(({ key }) => key);
};

/**
 * Call once the copy of `table` holds what is left of it, but for the rowids in `holes`. Gives the `keys`
 * of the trips that lose something, and the `standIns` to add to the table.
 */
export const findHurtTrips = async (db, table, holes) => {
  const standIns = table === "trips" ? await standInTrips(db) : [];
  const keys = [
    ...standIns.map(({ key }) => key),
    ...(table === "aiReports" ? await tripsOfLostAiReports(db) : []),
    ...(SERIES_TABLES.includes(table) ? await tripsOfLostSeries(db, table) : []),
    ...(SAMPLE_TABLES.includes(table) ? await tripsOfLostSamples(db, table, holes) : []),
  ];
  return { keys, standIns };
};

/** In today's schema: the keys of the trips that are not marked yet, though their recording is gone or fails its checksum. */
export const findLostRecordings = async (db) => {
  const keys = [];
  for (const trip of await db.getAllAsync(
    "SELECT key, storedAs FROM trips WHERE storedAs = 'packed' AND NOT damaged",
  )) {
    if (!isWhole(await readPacked(db, trip))) keys.push(trip.key);
  }
  return keys;
};
