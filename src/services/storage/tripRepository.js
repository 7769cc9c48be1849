import { insertRow, pick, updateRow } from "./sql.js";

const BASELINE_TRIPS = 5;
const PAGE_SIZE = 30;

/** The fields that the analysis fills in. */
export const TRIP_FIGURES = [
  "mode",
  "mixed",
  "distanceKm",
  "durationS",
  "fuelUsedL",
  "lPer100",
  "fuelShare",
  "drivingScore",
  "styleCostL",
  "idleS",
  "stopCount",
  "harshCount",
  "maxSpeedKmh",
  "climbM",
  "gapS",
  "gapFuelL",
  "coldStart",
  "warmupS",
  "bestSteadyKmh",
];

const baselineOf = (condition) => `(
  SELECT json_group_array(json_object('distanceKm', distanceKm, 'lPer100', lPer100, 'drivingScore', drivingScore))
  FROM (
    SELECT * FROM trips AS earlier
    WHERE earlier.vehicleId = trips.vehicleId AND earlier.startedAt < trips.startedAt
      AND earlier.state = 'complete' AND ${condition}
    ORDER BY earlier.startedAt DESC LIMIT ${BASELINE_TRIPS}
  ))`;

// Consumption is held only against trips that measured fuel over at least 90% of their distance.
const SELECT = `
  SELECT trips.*, (SELECT name FROM vehicles WHERE id = trips.vehicleId) AS vehicleName,
    iif(trips.lPer100 IS NULL,
      ${baselineOf("earlier.mode = trips.mode")},
      ${baselineOf("earlier.lPer100 IS NOT NULL AND earlier.fuelShare >= 0.9")}) AS baseline
  FROM trips`;

const fromRow = (row) =>
  row && {
    ...row,
    demo: Boolean(row.demo),
    mixed: Boolean(row.mixed),
    coldStart: row.coldStart === null ? null : Boolean(row.coldStart),
    baseline: JSON.parse(row.baseline),
  };

export const readTrip = async (db, id) => fromRow(await db.getFirstAsync(`${SELECT} WHERE id = ?`, [id]));

/** A trip comes with its `vehicleName` and its `baseline`: the earlier trips that it is compared with, newest first. */
export const createTripRepository = (connection, { newId }) => ({
  /** `originMs` is the time of second 0. The trip keeps its own copy of what the analysis needs of the vehicle. */
  begin: ({ vehicle, originMs, title }) =>
    connection.change(async (db) => {
      const id = newId();
      const copied = pick(vehicle, ["fuelType", "massClass", "displacementL", "demo"]);
      const row = { id, vehicleId: vehicle.id, title, state: "recording", originMs, startedAt: originMs };
      await insertRow(db, "trips", { ...row, ...copied });
      return readTrip(db, id);
    }),

  get: (id) => connection.run((db) => readTrip(db, id)),

  /** Newest first, without the trip being recorded. `after` is the last trip of the page before. */
  page: ({ vehicleId, after, limit = PAGE_SIZE } = {}) =>
    connection.run(async (db) => {
      const rows = await db.getAllAsync(
        `${SELECT} WHERE state != 'recording' ${vehicleId ? "AND vehicleId = ?" : ""}
         ${after ? "AND (startedAt, key) < (?, ?)" : ""} ORDER BY startedAt DESC, key DESC LIMIT ?`,
        [...(vehicleId ? [vehicleId] : []), ...(after ? [after.startedAt, after.key] : []), limit],
      );
      return rows.map(fromRow);
    }),

  /** Trips that are recording, processing or failed. */
  unfinished: () =>
    connection.run(async (db) => (await db.getAllAsync(`${SELECT} WHERE state != 'complete'`)).map(fromRow)),

  setState: (id, changes) =>
    connection.change((db) => updateRow(db, "trips", id, pick(changes, ["state", "endedBy", "endedAt"]))),

  rename: (id, title) => connection.overwrite((db) => updateRow(db, "trips", id, { title })),

  remove: (id) => connection.erase((db) => db.runAsync("DELETE FROM trips WHERE id = ?", [id])),
});
