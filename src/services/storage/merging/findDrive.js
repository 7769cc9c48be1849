import { toColumns } from "../../shapes/channels.js";
import { isDamagedRecording, unpackSamples } from "../packing/packSamples.js";
import { LAST_SECOND } from "../sampleRows.js";
import { TRIP_KEY } from "../sql.js";
import { readPacked, samplesBetween } from "../storedSamples.js";
import { TRIP_FACTS, UNDATED } from "../tripRows.js";
import { ALONGSIDE, A_COPY, LEAST_SHARED_S, ONE_CAR, placeInDrive, speedsOf } from "./sameDrive.js";

/** More than any one drive is made of. It bounds the work where a stopped clock gave many trips one date. */
const MAX_AT_THAT_TIME = 20;
/** How many of the trips with the nearest figures are compared second by second. */
const MAX_ALIKE = 3;

/** An imported drive whose file gave no date has a made-up one, and no zone. */
export const isUndated = ({ imported, utcOffsetMin }) => Boolean(imported) && utcOffsetMin === null;

const LAST_LIVE_SECOND = `(
  SELECT max(samples.key) & ${LAST_SECOND} FROM samples
  WHERE samples.key BETWEEN trips.key * ${LAST_SECOND + 1} AND trips.key * ${LAST_SECOND + 1} + ${LAST_SECOND})`;
const ENDED_AT = `iif(state = 'recording', originMs + ${LAST_LIVE_SECOND} * 1000, coalesce(endedAt, originMs + endT * 1000))`;
const SELECT = `
  SELECT key, ${TRIP_FACTS}, storedAs, awaitsRoute, faultCodes, startedAt, ${ENDED_AT} AS endedAt, distanceKm,
    state IN ('recording', 'processing') OR key IN (SELECT trip FROM recording) AS isUnderWay
  FROM trips`;

const AT_THAT_TIME = `${SELECT}
  WHERE startedAt BETWEEN ? AND ? AND ${ENDED_AT} > ? AND NOT demo AND NOT (${UNDATED})
  ORDER BY startedAt LIMIT ${MAX_AT_THAT_TIME}`;

const alikeAmong = (trips) => `${SELECT} WHERE key IN (
  SELECT key FROM trips WHERE ${trips} AND durationS BETWEEN ? AND ? AND distanceKm BETWEEN ? AND ?
  ORDER BY abs(durationS - ?) + abs(maxSpeedKmh - ?) * 10 LIMIT ${MAX_ALIKE}) AND NOT demo`;

const around = (figure) => [figure * A_COPY.shared, figure / A_COPY.shared];
const lengthOf = ({ startedAt, endedAt }) => endedAt - startedAt;
const secondsApart = (ms, fromMs) => Math.round((ms - fromMs) / 1000);

/** @typedef {{ other: object, statedS: number, limits: typeof ONE_CAR }} Suspect With where its second 0 would lie. */

const byDate = (trip, other, limits) => {
  return { other, limits, statedS: secondsApart(other.originMs, trip.originMs) };
};
const byStart = (trip, other, limits) => {
  const statedS = secondsApart(trip.startedAt - trip.originMs, other.startedAt - other.originMs);
  return { other, limits, statedS };
};

/** A log's vehicle is only a choice at its import. Two that were recorded under two vehicles may be one behind the other. */
const limitsAtOneTime = (trip, other) => {
  if (other.vehicleId === trip.vehicleId) return ONE_CAR;
  const [shorterKm, longerKm] = [trip.distanceKm, other.distanceKm].sort((a, b) => a - b);
  return (trip.imported || other.imported) && shorterKm >= ALONGSIDE.shared * longerKm ? ALONGSIDE : A_COPY;
};

/** The suspects that share the trip's time, if its clock was `aheadS` of theirs. */
const listAtThatTime = async (db, trip, aheadS = 0) => {
  if (trip.demo || isUndated(trip)) return [];
  const [originMs, fromMs, toMs] = [trip.originMs, trip.startedAt, trip.endedAt].map(
    (ms) => ms - aheadS * 1000,
  );
  const others = await db.getAllAsync(AT_THAT_TIME, [fromMs - LAST_SECOND * 1000, toMs, fromMs]);
  return others
    .filter((other) => {
      const sharedMs = Math.min(toMs, other.endedAt) - Math.max(fromMs, other.startedAt);
      return sharedMs > Math.min(LEAST_SHARED_S * 1000, lengthOf(trip) / 2, lengthOf(other) / 2);
    })
    .map((other) => byDate({ originMs }, other, limitsAtOneTime(trip, other)));
};

const listAlike = async (db, { trip, hasExactDate }) => {
  if (trip.demo) return [];
  const { durationS = 0, distanceKm = 0, maxSpeedKmh } = trip;
  const figures = [...around(durationS), ...around(distanceKm), durationS, maxSpeedKmh];
  const alike = await db.getAllAsync(alikeAmong(hasExactDate ? UNDATED : "true"), figures);
  return alike.map((other) => byStart(trip, other, A_COPY));
};

/** The samples up to the trip's end, and their speeds. A damaged recording has none. */
const open = async (packed, trip) => {
  let samples = toColumns([]);
  try {
    samples = samplesBetween(unpackSamples(packed), { toT: trip.endT ?? Infinity });
  } catch (error) {
    if (!isDamagedRecording(error)) throw error;
  }
  return { trip, samples, speeds: await speedsOf(samples), hasRoute: Boolean(packed.positions) };
};

/** The stored trip with this id, with its recording as `packed`. */
export const findNamesake = async (db, id) => {
  const trip = await db.getFirstAsync(`${SELECT} WHERE key = ${TRIP_KEY}`, [id]);
  return trip && { ...trip, packed: await readPacked(db, trip) };
};

/**
 * @typedef {import("./joinRecordings.js").Placed & { trip: object, hasRoute: boolean, isAlongside?: boolean }} Part
 *   One that `isAlongside` may yet be another car's.
 */

/**
 * The trips that hold any of the arriving drive, as `{ stored, arriving }` on its clock, or null. They are all of one
 * vehicle, and the first is the nearest to it: the trip with its id, else its own vehicle's. None is one of `apartIds`.
 *
 * @param {import("./mergeDrive.js").Arrival} arrival
 * @returns {Promise<{ stored: Part[], arriving: Part } | null>}
 */
export const findDrive = async (db, arrival, { namesake, apartIds }) => {
  const { trip, packed } = arrival;
  /** @type {Suspect[]} */
  const suspects = [...(await listAtThatTime(db, trip)), ...(await listAlike(db, arrival))];
  if (namesake)
    suspects.unshift((isUndated(namesake) === isUndated(trip) ? byDate : byStart)(trip, namesake, ONE_CAR));
  const found = [];
  let arriving;
  for (const { other, limits, statedS } of suspects) {
    if (found.some((part) => part.trip.key === other.key) || (other !== namesake && apartIds?.has(other.id)))
      continue;
    arriving ??= { ...(await open(packed, trip)), atS: 0 };
    const part = await open(other.packed ?? (await readPacked(db, other)), other);
    const atS =
      placeInDrive(arriving.speeds, part.speeds, statedS, limits) ?? (other === namesake ? statedS : null);
    if (atS === null) continue;
    // Once its clock is set right, the drive may reach other trips.
    if (!found.length && limits === ONE_CAR && atS !== statedS)
      suspects.push(...(await listAtThatTime(db, trip, atS - statedS)));
    found.push({ ...part, atS, isAlongside: limits === ALONGSIDE });
  }
  const nearest =
    found.find((part) => part.trip === namesake || part.trip.vehicleId === trip.vehicleId) ?? found[0];
  if (!nearest) return null;
  const others = found.filter((part) => part !== nearest && part.trip.vehicleId === nearest.trip.vehicleId);
  return { stored: [nearest, ...others], arriving };
};
