import { PAD } from "../sql.js";

// No index holds a time or an amount, since an index's pages are shared. A vehicle has few enough to sort.
export const FILL_UPS = `
  ALTER TABLE vehicles ADD COLUMN pricePerL REAL;

  CREATE TABLE fillUps (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    ${PAD},
    id TEXT PRIMARY KEY CHECK (length(id)),
    atMs INTEGER NOT NULL,
    litres REAL NOT NULL,
    odometerKm REAL NOT NULL,
    full INTEGER NOT NULL,
    cost REAL
  );
  CREATE INDEX fillUpsByVehicle ON fillUps (vehicleId)`;
