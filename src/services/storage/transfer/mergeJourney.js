import { areAsLong } from "../merging/sameJourney.js";
import { TRIP_KEY, updateTrip } from "../sql.js";

const THE_TRIP = `SELECT vehicleId, distanceKm, journeyId, leftJourney FROM trips WHERE key = ${TRIP_KEY}`;

const columnsOf = ({ leftJourney }, { journeyId = null, wayId = null } = {}) =>
  leftJourney ? { leftJourney, formerJourneyId: journeyId, formerWayId: wayId } : { journeyId, wayId };

/**
 * Gives the stored trip `tripId` what it lacks of the arriving one's journey. What this phone says stands: the trip's
 * journey, that it was taken out or moved, and the journey's name or that the name was removed.
 *
 * @param {import("./exportFormat.js").TripRecord} record
 * @param {import("../merging/sameJourney.js").Member} [member] The record's journey, in this phone's ids.
 */
export const mergeJourney = async (db, tripId, { trip, figures, journey }, member) => {
  if (!member && !trip.leftJourney) return;
  const here = await db.getFirstAsync(THE_TRIP, [tripId]);
  if (here?.vehicleId !== (member ?? trip).vehicleId || here.leftJourney) return;
  if (figures && !areAsLong(here, figures)) return;
  if (!here.journeyId) await updateTrip(db, tripId, columnsOf(trip, member));
  if (!journey?.name) return;
  const journeyId = here.journeyId ?? member.journeyId;
  // One trip that the two phones matched differently must not pass a name to the journey next door.
  if (journeyId === member.journeyId || (tripId !== trip.id && !trip.leftJourney)) {
    const sql = "INSERT OR IGNORE INTO journeys (id, vehicleId, name) VALUES (?, ?, ?)";
    await db.runAsync(sql, [journeyId, here.vehicleId, journey.name]);
  }
};
