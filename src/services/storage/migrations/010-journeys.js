import { PAD } from "../sql.js";

// A journey is the trips that share its id, and a way those that share a way's. Only a journey that has a name has a row.
export const JOURNEYS = `
  ALTER TABLE trips ADD COLUMN journeyId TEXT;
  ALTER TABLE trips ADD COLUMN wayId TEXT;
  ALTER TABLE trips ADD COLUMN leftJourney INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX tripsByJourney ON trips (journeyId, startedAt) WHERE journeyId NOT NULL;

  CREATE TABLE journeys (
    id TEXT PRIMARY KEY CHECK (length(id)),
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    ${PAD},
    name TEXT NOT NULL
  )`;
