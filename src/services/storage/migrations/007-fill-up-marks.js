import { PAD } from "../sql.js";

const KEPT = "vehicleId, id, atMs, litres, odometerKm, full, cost";

const touchesLogbook = (table, row) =>
  table === "trips"
    ? `EXISTS (SELECT 1 FROM fillUps WHERE vehicleId = ${row}.vehicleId AND atMs >= ${row}.startedAt)`
    : "true";

/** A trigger that forgets what was worked out over the time, `from` one column `to` another, of a row that changes. */
const forgetting = (table, event, [from, to]) => {
  const rows = { INSERT: ["new"], DELETE: ["old"] }[event] ?? ["old", "new"];
  const forget = (row) => `
    DELETE FROM carStamps WHERE vehicleId = ${row}.vehicleId AND (kind = 'car' OR ${touchesLogbook(table, row)});
    DELETE FROM drivingTotals WHERE vehicleId = ${row}.vehicleId AND toMs >= ${row}.${from} AND fromMs <= ${row}.${to};`;
  return `CREATE TRIGGER carsFollow_${table}_${event.split(" ")[0]} AFTER ${event} ON ${table}
    BEGIN ${rows.map(forget).join("")} END`;
};
const TRIP_EVENTS = [
  "INSERT",
  "DELETE",
  "UPDATE OF vehicleId, state, startedAt, endedAt, analysisVersion, failedVersion",
];
const FILL_UP_EVENTS = ["INSERT", "DELETE", "UPDATE"];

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
  CREATE INDEX fillUpsByVehicle ON fillUps (vehicleId);

  -- What a vehicle recorded from one moment to another, added up.
  CREATE TABLE drivingTotals (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    analysisVersion INTEGER NOT NULL,
    ${PAD},
    fromMs INTEGER NOT NULL,
    toMs INTEGER NOT NULL,
    json TEXT NOT NULL
  );

  -- A random number, which goes when anything changes that the vehicle's 'car' or 'logbook' is worked out from.
  CREATE TABLE carStamps (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    UNIQUE (vehicleId, kind)
  );
  CREATE TRIGGER carsFollow_vehicles_UPDATE AFTER UPDATE ON vehicles BEGIN
    DELETE FROM carStamps WHERE vehicleId = old.id;
  END;
  ${TRIP_EVENTS.map((event) => forgetting("trips", event, ["startedAt", "endedAt"])).join(";")};
  ${FILL_UP_EVENTS.map((event) => forgetting("fillUps", event, ["atMs", "atMs"])).join(";")}`;
