import { settleFuelDoubts } from "../fuelDoubts.js";
import { isUndated } from "../merging/findDrive.js";
import { mergeDrive } from "../merging/mergeDrive.js";
import { extentOf } from "../packing/extentOf.js";
import { TRIP_KEY } from "../sql.js";
import { LOST } from "../storedSamples.js";
import { mergeJourney } from "./mergeJourney.js";

/** Without figures it cannot be listed as complete, and arrives with Retry on offer. */
const rowOf = ({ trip, figures, packed }) => {
  if (figures) return { ...trip, ...figures, state: "complete" };
  const endedAt = trip.originMs + (trip.endT ?? extentOf(packed)?.lastT ?? 0) * 1000;
  return { ...trip, startedAt: trip.originMs, endedAt, state: "failed" };
};

const addAiReports = async (db, tripId, aiReports) => {
  for (const { id, createdAt, model, sections } of aiReports) {
    await db.runAsync(
      `INSERT OR IGNORE INTO aiReports (id, trip, createdAt, status, sectionsJson, model)
       VALUES (?, ${TRIP_KEY}, ?, 'done', ?, ?)`,
      [id, tripId, createdAt, JSON.stringify(sections), model],
    );
  }
};

/**
 * Takes in an export's trip, with `mergeJourney`'s member and `mergeDrive`'s options. An AI Report was paid for, so it
 * joins whichever trip holds the drive.
 *
 * @param {import("./exportFormat.js").TripRecord} record
 * @returns {Promise<import("../merging/mergeDrive.js").Merged>}
 */
export const mergeTrip = async (db, record, member, options) => {
  const { faultCodes, packed, aiReports } = record;
  const trip = { ...rowOf(record), leftJourney: false, inExport: true };
  const arrival = { trip, faultCodes, packed: packed ?? LOST, hasExactDate: !isUndated(trip) };
  // Also beforehand, since a trip that gets its route back with no journey is matched afresh.
  await mergeJourney(db, trip.id, record, member);
  const merged = await mergeDrive(db, arrival, options);
  await mergeJourney(db, merged.tripId, record, member);
  await addAiReports(db, merged.tripId, aiReports);
  if (trip.fuelInDoubt) await settleFuelDoubts(db, trip.vehicleId);
  return merged;
};
