import { matchTrip } from "./journeys/matchTrip.js";
import { TRIP_KEY } from "./sql.js";

const JOURNEY = `
  SELECT journeyId AS id, vehicleId, (SELECT name FROM journeys WHERE id = journeyId AND length(name)) AS name
  FROM trips WHERE journeyId = ? LIMIT 1`;

export const createJourneyRepository = (connection) => ({
  /** @returns {Promise<import("../shapes/journey.js").Journey | null>} */
  get: (id) => connection.run((db) => db.getFirstAsync(JOURNEY, [id])),

  /** Null, or only spaces, removes the name. */
  rename: (id, name) =>
    connection.overwrite(async (db) => {
      const { changes } = await db.runAsync(
        `REPLACE INTO journeys (id, vehicleId, name)
         SELECT journeyId, vehicleId, ? FROM trips WHERE journeyId = ? LIMIT 1`,
        [name?.trim() || null, id],
      );
      if (!changes) throw new Error("This journey is no longer here.");
    }),

  /** The trip stays out of every journey until it is put back. */
  takeOut: (tripId) =>
    connection.overwrite((db) =>
      db.runAsync(
        `UPDATE trips SET leftJourney = 1, formerJourneyId = journeyId, formerWayId = wayId, journeyId = NULL, wayId = NULL
         WHERE key = ${TRIP_KEY} AND NOT leftJourney`,
        [tripId],
      ),
    ),

  putBack: (tripId) =>
    connection.overwrite(async (db) => {
      const trip = await db.getFirstAsync(
        `UPDATE trips SET leftJourney = 0, journeyId = formerJourneyId, wayId = formerWayId, formerJourneyId = NULL, formerWayId = NULL
         WHERE key = ${TRIP_KEY} AND leftJourney RETURNING key`,
        [tripId],
      );
      if (trip) await matchTrip(db, trip.key);
    }),
});
