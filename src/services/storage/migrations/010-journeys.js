import { PAD } from "../sql.js";

/** A name goes with its journey's last trip. If that was only taken out, the name waits while any can be put back. */
const NAME_GOES = `DELETE FROM journeys WHERE id = coalesce(old.journeyId, old.formerJourneyId)
  AND NOT EXISTS (SELECT 1 FROM trips WHERE journeyId = journeys.id)
  AND (id = old.journeyId OR NOT EXISTS (SELECT 1 FROM trips WHERE formerJourneyId = journeys.id))`;

// A journey is the trips that share its id, and a way those that share a way's. Only a journey that was given a name has
// a row. A name that was removed is null, so that an import does not bring it back. A trip that the driver took out
// remembers where it was.
export const JOURNEYS = `
  ALTER TABLE trips ADD COLUMN journeyId TEXT;
  ALTER TABLE trips ADD COLUMN wayId TEXT;
  ALTER TABLE trips ADD COLUMN leftJourney INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trips ADD COLUMN formerJourneyId TEXT;
  ALTER TABLE trips ADD COLUMN formerWayId TEXT;
  CREATE INDEX tripsByJourney ON trips (journeyId, startedAt, wayId) WHERE journeyId NOT NULL;
  CREATE INDEX tripsByJourneyAndMode ON trips (journeyId, mode, startedAt) WHERE journeyId NOT NULL;
  DROP INDEX tripsByMode;
  CREATE INDEX tripsByMode ON trips (vehicleId, mode, startedAt, demo, fuelInDoubt, distanceKm)
    WHERE state = 'complete' AND NOT failedVersion;
  CREATE INDEX tripsTakenOut ON trips (formerJourneyId) WHERE formerJourneyId NOT NULL;

  CREATE TABLE journeys (
    id TEXT PRIMARY KEY CHECK (length(id)),
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    ${PAD},
    name TEXT CHECK (length(name))
  );
  CREATE TRIGGER namesFollowDeletedTrips AFTER DELETE ON trips BEGIN ${NAME_GOES}; END;
  CREATE TRIGGER namesFollowChangedTrips AFTER UPDATE OF journeyId, formerJourneyId ON trips
    WHEN new.formerJourneyId IS NULL OR old.journeyId IS NULL BEGIN ${NAME_GOES}; END;

  -- What new trips are matched with. It is all erased with the routes. See journeys/signposts.js.
  ALTER TABLE trips ADD COLUMN matchedHere INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trips ADD COLUMN spot INTEGER;
  ALTER TABLE trips ADD COLUMN cell INTEGER;
  ALTER TABLE trips ADD COLUMN outline TEXT;
  CREATE INDEX tripsBySpot ON trips (spot, startedAt) WHERE spot NOT NULL;
  CREATE INDEX signposts ON trips (journeyId) WHERE cell NOT NULL;
  CREATE TABLE cellBuckets (bucket INTEGER PRIMARY KEY, ${PAD}, pairs TEXT NOT NULL);
  CREATE TABLE cellCount (pairs INTEGER NOT NULL)`;
