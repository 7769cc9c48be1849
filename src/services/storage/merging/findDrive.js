import { toColumns } from "../../shapes/channels.js";
import { isDamagedRecording, unpackSamples } from "../packing/packSamples.js";
import { LAST_SECOND } from "../sampleRows.js";
import { TRIP_KEY } from "../sql.js";
import { readPacked } from "../storedSamples.js";
import { TRIP_FACTS } from "../tripRows.js";
import { A_COPY, LEAST_SHARED_S, ONE_CAR, placeInDrive, speedsOf } from "./sameDrive.js";

/** More than any one drive is made of. It bounds the work where a stopped clock gave many trips one date. */
const MAX_AT_THAT_TIME = 20;
/** How many of the trips with the nearest figures are compared second by second. */
const MAX_ALIKE = 3;

/** An imported drive whose file gave no date has a made-up one, and no zone. */
const UNDATED = "imported AND utcOffsetMin IS NULL";
export const isUndated = ({ imported, utcOffsetMin }) => Boolean(imported) && utcOffsetMin === null;

const ENDED_AT = "coalesce(endedAt, originMs + endT * 1000)";
const SELECT = `
  SELECT key, ${TRIP_FACTS}, storedAs, awaitsRoute, faultCodes, startedAt, ${ENDED_AT} AS endedAt, distanceKm FROM trips`;

const AT_THAT_TIME = `${SELECT}
  WHERE startedAt BETWEEN ? AND ? AND ${ENDED_AT} > ? AND NOT demo AND NOT (${UNDATED})
  ORDER BY startedAt LIMIT ${MAX_AT_THAT_TIME}`;

const alikeAmong = (trips) => `${SELECT} WHERE key IN (
  SELECT key FROM trips WHERE ${trips} AND durationS BETWEEN ? AND ? AND distanceKm BETWEEN ? AND ?
  ORDER BY abs(durationS - ?) + abs(maxSpeedKmh - ?) * 10 LIMIT ${MAX_ALIKE}) AND NOT demo`;

const around = (figure) => [figure * A_COPY.shared, figure / A_COPY.shared];
const lengthOf = ({ startedAt, endedAt }) => endedAt - startedAt;
const secondsApart = (ms, fromMs) => Math.round((ms - fromMs) / 1000);

/** Each stored trip that may hold this drive, with where its second 0 would lie and the `limits` that it must meet. */
const listSuspects = async (db, { trip, hasExactDate }, namesake) => {
  const byDate = (other, limits) => ({ other, limits, statedS: secondsApart(other.originMs, trip.originMs) });
  const byStart = (other, limits) => {
    const statedS = secondsApart(trip.startedAt - trip.originMs, other.startedAt - other.originMs);
    return { other, limits, statedS };
  };
  const suspects = [];
  if (namesake)
    suspects.push((isUndated(namesake) === isUndated(trip) ? byDate : byStart)(namesake, ONE_CAR));
  if (trip.demo) return suspects;

  const span = [trip.startedAt - LAST_SECOND * 1000, trip.endedAt, trip.startedAt];
  for (const other of isUndated(trip) ? [] : await db.getAllAsync(AT_THAT_TIME, span)) {
    const sharedMs = Math.min(trip.endedAt, other.endedAt) - Math.max(trip.startedAt, other.startedAt);
    if (sharedMs > Math.min(LEAST_SHARED_S * 1000, lengthOf(trip) / 2, lengthOf(other) / 2))
      suspects.push(byDate(other, other.vehicleId === trip.vehicleId ? ONE_CAR : A_COPY));
  }
  const { durationS = 0, distanceKm = 0, maxSpeedKmh } = trip;
  const figures = [...around(durationS), ...around(distanceKm), durationS, maxSpeedKmh];
  const alike = await db.getAllAsync(alikeAmong(hasExactDate ? UNDATED : "true"), figures);
  return [...suspects, ...alike.map((other) => byStart(other, A_COPY))];
};

/** The samples up to the trip's end, and their speeds. A damaged recording has none. */
const open = async (packed, { endT }) => {
  let samples = toColumns([]);
  try {
    samples = unpackSamples(packed);
  } catch (error) {
    if (!isDamagedRecording(error)) throw error;
  }
  const { length } = samples.t.filter((t) => t <= (endT ?? t));
  for (const column of Object.values(samples)) column.length = length;
  return { samples, speeds: await speedsOf(samples) };
};

/** The stored trip with this id, with its recording as `packed`. */
export const findNamesake = async (db, id) => {
  const trip = await db.getFirstAsync(`${SELECT} WHERE key = ${TRIP_KEY}`, [id]);
  return trip && { ...trip, packed: await readPacked(db, trip) };
};

/** @typedef {import("./joinRecordings.js").Placed & { trip: object, hasRoute: boolean }} Part */

/**
 * The trips that hold any of the arriving drive, as `{ stored, arriving }` on its clock, or null. They are all of one
 * vehicle, and the first is the one to keep: the trip with its id, else its own vehicle's, else one with a real date.
 *
 * @param {import("./mergeDrive.js").Arrival} arrival
 * @returns {Promise<{ stored: Part[], arriving: Part } | null>}
 */
export const findDrive = async (db, arrival, namesake) => {
  const { trip, packed } = arrival;
  const found = [];
  let arriving;
  for (const { other, limits, statedS } of await listSuspects(db, arrival, namesake)) {
    if (found.some((part) => part.trip.key === other.key)) continue;
    arriving ??= { ...(await open(packed, trip)), trip, atS: 0, hasRoute: Boolean(packed.positions) };
    const itsPacked = other.packed ?? (await readPacked(db, other));
    const recording = await open(itsPacked, other);
    const atS =
      placeInDrive(arriving.speeds, recording.speeds, statedS, limits) ??
      (other === namesake ? statedS : null);
    if (atS !== null) found.push({ ...recording, trip: other, atS, hasRoute: Boolean(itsPacked.positions) });
  }
  const kept =
    found.find((part) => part.trip === namesake || part.trip.vehicleId === trip.vehicleId) ?? found[0];
  if (!kept) return null;
  const others = found.filter((part) => part !== kept && part.trip.vehicleId === kept.trip.vehicleId);
  return { stored: [kept, ...others], arriving };
};
