import { reachOf } from "../../analysis/journeys/outline.js";
import { emptyLogAfterwards } from "../erasing.js";
import { leaveSpot, rebuildSignposts } from "./signposts.js";

/** For a trip that is not the one that was matched any more. A driver's taking it out still holds. */
export const forgetJourney = async (db, key) => {
  // It may be the last trip of a journey with a name.
  emptyLogAfterwards(db);
  await leaveSpot(db, key);
  await db.runAsync(
    "UPDATE trips SET journeyId = NULL, wayId = NULL, formerJourneyId = NULL, formerWayId = NULL WHERE key = ?",
    [key],
  );
};

/**
 * Whether a trip has gained or lost enough driving to start or end elsewhere, which also tells where it has no route. A
 * new distance for the same seconds is only another analysis of the same drive.
 */
export const wentElsewhere = (was, is) =>
  was.distanceKm !== null &&
  was.durationS !== is.durationS &&
  1000 * Math.abs(is.distanceKm - was.distanceKm) > reachOf(was.distanceKm).endM;

/** No trigger fires for a row that a repair has lost. */
export const mendJourneys = async (db) => {
  await db.execAsync(
    "DELETE FROM journeys WHERE id NOT IN (SELECT coalesce(journeyId, formerJourneyId, '') FROM trips)",
  );
  await rebuildSignposts(db);
};
