import { PAD } from "../sql.js";

// Totals name the era of each trip in them, which is how many changes came before it.
const forgetTotals = (row) => `
  DELETE FROM drivingTotals WHERE vehicleId = ${row}.vehicleId AND toMs >= ${row}.atMs;
  DELETE FROM lessonTotals WHERE vehicleId = ${row}.vehicleId
    AND toKey > (SELECT min(key) FROM trips WHERE vehicleId = ${row}.vehicleId AND startedAt >= ${row}.atMs);`;
const forgetCar = (row) => `DELETE FROM carStamps WHERE vehicleId = ${row}.vehicleId;`;

/** The triggers by which `what` follows the changes. `update` is the event that counts as one. */
const following = (what, forget, update) =>
  Object.entries({ INSERT: ["new"], DELETE: ["old"], [update]: ["old", "new"] })
    .map(
      ([event, rows]) => `
        CREATE TRIGGER ${what}Follow_carChanges_${event.split(" ")[0]} AFTER ${event} ON carChanges
        BEGIN ${rows.map(forget).join("")} END`,
    )
    .join(";");

export const CAR_CHANGES = `
  ALTER TABLE vehicles ADD COLUMN averageLPer100 REAL;
  ALTER TABLE vehicles ADD COLUMN averageAtMs INTEGER;
  ALTER TABLE vehicles ADD COLUMN earlierAverages TEXT;
  ALTER TABLE vehicles ADD COLUMN agreedFactor REAL;
  ALTER TABLE fillUps ADD COLUMN sinceKm REAL;
  ALTER TABLE fillUps ADD COLUMN importedAtMs INTEGER;

  CREATE TABLE carChanges (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    ${PAD},
    id TEXT PRIMARY KEY CHECK (length(id)),
    atMs INTEGER NOT NULL,
    name TEXT NOT NULL
  );
  CREATE INDEX carChangesByVehicle ON carChanges (vehicleId);
  CREATE INDEX tripsByFuel ON trips (vehicleId, fuelType, startedAt) WHERE state = 'complete' AND NOT fuelInDoubt;

  DELETE FROM drivingTotals;
  DROP TABLE lessonTotals;

  -- One part of the lessons of a vehicle's trips with keys from fromKey up to toKey, added up.
  CREATE TABLE lessonTotals (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    fromKey INTEGER NOT NULL,
    toKey INTEGER NOT NULL,
    part TEXT NOT NULL,
    analysisVersion INTEGER NOT NULL,
    ${PAD},
    json TEXT NOT NULL,
    UNIQUE (vehicleId, toKey, fromKey, part)
  );

  -- A car keeps its recent trips, and a journey's year is counted from them.
  CREATE TRIGGER carsFollow_journeys AFTER UPDATE OF journeyId, utcOffsetMin ON trips BEGIN
    DELETE FROM carStamps WHERE vehicleId = new.vehicleId AND kind = 'car';
  END;
  ${following("cars", forgetCar, "UPDATE")};
  ${following("totals", forgetTotals, "UPDATE OF vehicleId, atMs")}`;
