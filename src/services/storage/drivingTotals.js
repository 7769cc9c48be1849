import { parseJson } from "../../utils/json.js";
import { ANALYSIS_VERSION } from "../analysis/version.js";
import { drivingWithin, noDriving, totalDriving } from "../car/driving.js";
import { LAST_SECOND } from "./sampleRows.js";
import { writeIfPossible } from "./sql.js";
import { IS_CURRENT, withSums } from "./tripRows.js";

// The driving between two fill-ups is kept added up, in spans of time that hold a limited number of trips. A trigger
// drops each span that touches a trip or a fill-up that changes, so the next read adds up only that one again.

const TRIPS_A_SPAN = 32;

/** A column of `trips`: how many changes to its car came before it. */
export const ERA =
  "(SELECT count(*) FROM carChanges WHERE vehicleId = trips.vehicleId AND atMs <= trips.startedAt) AS era";

const NEXT_BOUND = `
  SELECT startedAt FROM trips WHERE vehicleId = ? AND startedAt > ? AND startedAt < ?
  ORDER BY startedAt LIMIT 1 OFFSET ${TRIPS_A_SPAN - 1}`;

// A trip whose report cannot be made again, or that may be another car's, counts as one that was not recorded.
const TRIPS_WITHIN = `
  SELECT startedAt, endedAt, distanceKm, ${ERA}, iif(${IS_CURRENT}, sums, NULL) AS sums FROM trips
  WHERE vehicleId = ? AND startedAt >= ? AND endedAt > ? AND startedAt < ? AND state = 'complete'
    AND failedVersion != ${ANALYSIS_VERSION} AND NOT fuelInDoubt`;

const readKept = async (db, vehicleId) => {
  const sql = `SELECT fromMs, toMs, json FROM drivingTotals WHERE vehicleId = ? AND ${IS_CURRENT}`;
  const spans = new Map();
  for (const { fromMs, toMs, json } of await db.getAllAsync(sql, [vehicleId])) {
    const driving = parseJson(json);
    if (driving) spans.set(fromMs, { toMs, driving });
  }
  return spans;
};

const addUpSpan = async (db, vehicleId, fromMs, latestMs) => {
  const toMs = (await db.getFirstAsync(NEXT_BOUND, [vehicleId, fromMs, latestMs]))?.startedAt ?? latestMs;
  const trips = await db.getAllAsync(TRIPS_WITHIN, [vehicleId, fromMs - LAST_SECOND * 1000, fromMs, toMs]);
  return { toMs, driving: drivingWithin(trips.map(withSums), fromMs, toMs) };
};

const keepSpan = (db, vehicleId, fromMs, { toMs, driving }) =>
  writeIfPossible(
    db,
    "INSERT INTO drivingTotals (vehicleId, analysisVersion, fromMs, toMs, json) VALUES (?, ?, ?, ?, ?)",
    [vehicleId, ANALYSIS_VERSION, fromMs, toMs, JSON.stringify(driving)],
  );

/**
 * For each of `momentsMs`, in rising order, what the vehicle recorded since the one before. If one of them `isDraft`
 * and no fill-up's, nothing is kept, since no trigger would erase it.
 * @returns {Promise<import("../shapes/car.js").Driving[]>}
 */
export const readLegs = async (db, vehicleId, momentsMs, { isDraft } = {}) => {
  if (momentsMs.length < 2) return momentsMs.map(noDriving);
  const kept = await readKept(db, vehicleId);
  const starts = [...kept.keys()];
  const sql = "SELECT min(startedAt) AS firstMs FROM trips WHERE vehicleId = ?";
  const firstMs = (await db.getFirstAsync(sql, [vehicleId])).firstMs ?? Infinity;
  const legs = [noDriving()];
  for (let i = 1; i < momentsMs.length; i++) {
    const [parts, endMs] = [[], momentsMs[i]];
    for (let fromMs = momentsMs[i - 1]; fromMs < endMs && firstMs < endMs;) {
      let span = kept.get(fromMs);
      if (!(span?.toMs <= endMs)) {
        const holeEndMs = Math.min(endMs, ...starts.filter((startMs) => startMs > fromMs));
        span = await addUpSpan(db, vehicleId, fromMs, holeEndMs);
        if (!isDraft) await keepSpan(db, vehicleId, fromMs, span);
      }
      parts.push(span.driving);
      fromMs = span.toMs;
    }
    legs.push(totalDriving(parts));
  }
  return legs;
};

/**
 * A number that stays the same until anything changes that the vehicle's `kind`, "car" or "logbook", is worked out
 * from. Null on a full disk.
 */
export const readStamp = async (db, vehicleId, kind) => {
  const key = [vehicleId, kind];
  const read = () => db.getFirstAsync("SELECT stamp FROM carStamps WHERE vehicleId = ? AND kind = ?", key);
  const renew = () =>
    writeIfPossible(db, "INSERT INTO carStamps VALUES (?, ?, random() >> 11)", key).then(read);
  return ((await read()) ?? (await renew()))?.stamp ?? null;
};
