import { millisecondsInDay } from "date-fns/constants";
import { createEarlierTrips } from "./earlierTrips.js";
import { matchTrip } from "./journeys/matchTrip.js";
import { leaveSpot } from "./journeys/signposts.js";
import { forgetJourney } from "./journeys/upkeep.js";
import { readFirstAndLatest } from "./savedTrips.js";
import { LARGEST, TRIP_KEY, insertRow, pick, updateTrip } from "./sql.js";
import { eraseTrips, findSamples, writePacked } from "./storedSamples.js";
import { CAR_DETAILS, TRIP_FACTS, TRIP_FIGURES, readTrip, readTrips, reviseTrips } from "./tripRows.js";

const PAGE_SIZE = 30;
/** A trip is dated in the future from this far ahead. A log from another time zone can be ahead by less. */
export const FUTURE_FROM_MS = millisecondsInDay;
const THE_TRIP = `key = ${TRIP_KEY}`;

/** Newest first: the trips that started after `fromMs` and are listed below the trip `below`. */
const readBelow = (db, { vehicleId, fromMs, below, limit }) =>
  readTrips(
    db,
    `WHERE state != 'recording' ${vehicleId ? "AND vehicleId = ?" : ""}
     AND startedAt > ? AND (startedAt, key) < (?, ?) ORDER BY startedAt DESC, key DESC LIMIT ?`,
    [...(vehicleId ? [vehicleId] : []), fromMs, below.startedAt, below.key, limit],
  );

// The clock that is wrong may be today's, so no date is ever changed: only the order follows it.
const readPage = async (db, { vehicleId, after, limit }, futureMs) => {
  const ahead = { vehicleId, fromMs: futureMs };
  if (after?.startedAt > futureMs) return readBelow(db, { ...ahead, below: after, limit });
  const below = after ?? { startedAt: futureMs, key: LARGEST };
  const past = await readBelow(db, { vehicleId, fromMs: -LARGEST, below, limit });
  if (past.length === limit) return past;
  const top = { startedAt: LARGEST, key: LARGEST };
  return [...past, ...(await readBelow(db, { ...ahead, below: top, limit: limit - past.length }))];
};

/** The row of a new trip, with its own copy of what the analysis needs of the vehicle. */
export const newTripRow = (
  id,
  { vehicle, originMs, utcOffsetMin = -new Date(originMs).getTimezoneOffset(), ...facts },
) => ({
  ...pick(facts, TRIP_FACTS),
  ...pick(vehicle, [...CAR_DETAILS, "demo"]),
  ...{ id, vehicleId: vehicle.id, originMs, utcOffsetMin, startedAt: originMs },
});

/**
 * Stores a finished trip, inside a transaction, and gives its key. It is listed by the figures in `trip` until its
 * report is made. A trip with the same id gets the new recording, and keeps the fields left out.
 */
export const putTrip = async (db, { trip, faultCodes, packed }) => {
  const row = {
    ...pick(trip, [...TRIP_FACTS, ...TRIP_FIGURES, "startedAt", "endedAt", "inExport", "awaitsRoute"]),
    faultCodes: JSON.stringify(faultCodes),
  };
  const before = await findSamples(db, trip.id);
  if (before) {
    await leaveSpot(db, before.key);
    await reviseTrips(db, row, "key = ?", [before.key]);
    await db.runAsync("DELETE FROM reports WHERE trip = ?", [before.key]);
  }
  const key = before?.key ?? (await insertRow(db, "trips", row)).lastInsertRowId;
  await writePacked(db, key, packed, { isErased: Boolean(before) });
  return key;
};

export const createTripRepository = (connection, { newId, now }) => ({
  /** Takes `{ vehicle, originMs, title }`, and gives the trip that is now recording. */
  begin: (facts) =>
    connection.change(async (db) => {
      const id = newId();
      await insertRow(db, "trips", { ...newTripRow(id, facts), state: "recording" });
      return readTrip(db, id);
    }),

  get: (id) => connection.run((db) => readTrip(db, id)),

  /**
   * Newest first, without the trip being recorded, and then those that are dated in the future. `after` is the last
   * trip of the page before.
   */
  page: ({ vehicleId, after, limit = PAGE_SIZE } = {}) =>
    connection.run((db) => readPage(db, { vehicleId, after, limit }, now() + FUTURE_FROM_MS)),

  ...createEarlierTrips(connection),

  firstAndLatest: (vehicleId) =>
    connection.run((db) => readFirstAndLatest(db, vehicleId, now() + FUTURE_FROM_MS)),

  /** Trips that are recording, processing or failed. */
  unfinished: () => connection.run((db) => readTrips(db, "WHERE state != 'complete'")),

  setState: (id, changes) =>
    connection.change((db) => updateTrip(db, id, pick(changes, ["state", "endedBy", "endT"]))),

  rename: (id, title) => connection.overwrite((db) => updateTrip(db, id, { title })),

  /** Gives the trip to another of the driver's vehicles, with that one's details and journeys. */
  move: (id, vehicleId) =>
    connection.overwrite(async (db) => {
      const details = await db.getFirstAsync(
        `SELECT ${CAR_DETAILS} FROM vehicles WHERE id = ? AND NOT demo`,
        [vehicleId],
      );
      if (!details) throw new Error("That vehicle is no longer here. Choose another.");
      const trip = await db.getFirstAsync(`SELECT key, vehicleId FROM trips WHERE ${THE_TRIP} AND NOT demo`, [
        id,
      ]);
      if (!trip) throw new Error("Only a trip that you drove can be moved.");
      if (trip.vehicleId !== vehicleId) await forgetJourney(db, trip.key);
      await reviseTrips(db, { vehicleId, ...details, fuelInDoubt: false }, "key = ?", [trip.key]);
      await matchTrip(db, trip.key);
    }),

  remove: (id) => connection.overwrite((db) => eraseTrips(db, THE_TRIP, [id])),
});
