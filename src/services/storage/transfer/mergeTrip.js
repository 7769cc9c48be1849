import { settleFuelDoubts } from "../fuelDoubts.js";
import { packedWithoutPositions } from "../packing/packedWithoutPositions.js";
import { TRIP_KEY, pick } from "../sql.js";
import { LOST, readPacked } from "../storedSamples.js";
import { putTrip } from "../tripRepository.js";
import { extentOf } from "./tripRecord.js";

const THE_TRIP = `
  SELECT key, storedAs, state = 'recording' OR key IN (SELECT trip FROM recording) AS canGrow
  FROM trips WHERE key = ${TRIP_KEY}`;

/** What a longer copy brings along. The title, the vehicle and its details stay as the driver left them here. */
const OF_THE_RECORDING = ["id", "originMs", "endT", "endedBy", "damaged"];

/** Without figures it cannot be listed as complete, and arrives with Retry on offer. */
const rowOf = (facts, figures) => ({
  ...facts,
  startedAt: facts.originMs,
  ...figures,
  state: figures ? "complete" : "failed",
});

const addAiReports = async (db, key, aiReports) => {
  for (const { id, createdAt, model, sections } of aiReports) {
    await db.runAsync(
      `INSERT OR IGNORE INTO aiReports (id, trip, createdAt, status, sectionsJson, model)
       VALUES (?, ?, ?, 'done', ?, ?)`,
      [id, key, createdAt, JSON.stringify(sections), model],
    );
  }
};

const storeRecording = async (db, here, { trip, figures, faultCodes, packed }) => {
  if (!here) {
    return ["trips", await putTrip(db, { trip: rowOf(trip, figures), faultCodes, packed: packed ?? LOST })];
  }
  const stored = here.canGrow || !packed ? null : await readPacked(db, here);
  const storedExtent = stored && extentOf(stored);
  if (!stored || (storedExtent?.count ?? 0) >= (extentOf(packed)?.count ?? 0))
    return ["alreadyHere", here.key];
  // A route that was removed here stays removed.
  const kept = storedExtent && !stored.positions ? await packedWithoutPositions(packed) : packed;
  const row = rowOf(pick(trip, OF_THE_RECORDING), figures);
  return ["replaced", await putTrip(db, { trip: row, faultCodes, packed: kept })];
};

/**
 * Adds a trip, or lets it replace a shorter or damaged copy. An AI Report was paid for, so it joins its trip either way.
 *
 * @param {import("./exportFormat.js").TripRecord} record
 * @returns {Promise<"trips" | "replaced" | "alreadyHere">} What it counts as.
 */
export const mergeTrip = async (db, record) => {
  const here = await db.getFirstAsync(THE_TRIP, [record.trip.id]);
  const [outcome, key] = await storeRecording(db, here, record);
  await addAiReports(db, key, record.aiReports);
  if (outcome !== "alreadyHere") await db.runAsync("UPDATE trips SET inExport = 1 WHERE key = ?", [key]);
  if (record.trip.fuelInDoubt) await settleFuelDoubts(db, record.trip.vehicleId);
  return outcome;
};
