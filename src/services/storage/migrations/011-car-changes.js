import { PAD } from "../sql.js";

const forgetting = ([event, row]) => `
  CREATE TRIGGER carsFollow_carChanges_${event} AFTER ${event} ON carChanges BEGIN
    DELETE FROM carStamps WHERE vehicleId = ${row}.vehicleId;
  END`;

export const CAR_CHANGES = `
  ALTER TABLE vehicles ADD COLUMN averageLPer100 REAL;
  ALTER TABLE vehicles ADD COLUMN averageAtMs INTEGER;

  CREATE TABLE carChanges (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    ${PAD},
    id TEXT PRIMARY KEY CHECK (length(id)),
    atMs INTEGER NOT NULL,
    name TEXT NOT NULL
  );
  CREATE INDEX carChangesByVehicle ON carChanges (vehicleId);
  ${Object.entries({ INSERT: "new", UPDATE: "new", DELETE: "old" }).map(forgetting).join(";")}`;
