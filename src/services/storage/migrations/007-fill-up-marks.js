import { PAD } from "../sql.js";

const KEPT = "vehicleId, id, atMs, litres, odometerKm, full, cost";

// The table is made again, since SQLite cannot drop the odometer's NOT NULL.
export const FILL_UP_MARKS = `
  CREATE TABLE newFillUps (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    ${PAD},
    id TEXT PRIMARY KEY CHECK (length(id)),
    atMs INTEGER NOT NULL,
    litres REAL NOT NULL,
    odometerKm REAL,
    full INTEGER NOT NULL,
    cost REAL,
    follows TEXT,
    confirmed INTEGER NOT NULL DEFAULT 0,
    agreedFactor REAL
  );
  INSERT INTO newFillUps (${KEPT}) SELECT ${KEPT} FROM fillUps ORDER BY rowid;
  DROP TABLE fillUps;
  ALTER TABLE newFillUps RENAME TO fillUps;
  CREATE INDEX fillUpsByVehicle ON fillUps (vehicleId)`;
