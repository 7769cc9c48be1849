import { PAD } from "../sql.js";

const VEHICLE = `id, name, fuelType, massClass, displacementL, tankL, adapterId, supportedPids, archived, demo,
  createdAt`;
const TRIP = `key, id, vehicleId, fuelType, massClass, displacementL, demo, title, state, mode, mixed, originMs,
  startedAt, endedAt, endedBy, distanceKm, durationS, fuelUsedL, lPer100, fuelShare, drivingScore, styleCostL, idleS,
  stopCount, harshCount, maxSpeedKmh, climbM, gapS, gapFuelL, coldStart, warmupS, bestSteadyKmh`;

const replace = (table, by) => `DROP TABLE ${table}; ALTER TABLE ${by} RENAME TO ${table}`;

// This moves only the small tables and the trip in hand. The rest waits in the `old` ones for `version4.js`.
// A page that was zeroed reads as text of no length, which is what each CHECK finds.
export const PACKED_RECORDINGS = `
  CREATE TABLE newVehicles (
    id TEXT PRIMARY KEY,
    ${PAD},
    name TEXT NOT NULL,
    fuelType TEXT NOT NULL CHECK (length(fuelType)),
    massClass TEXT NOT NULL,
    displacementL REAL,
    tankL REAL,
    adapterId TEXT,
    supportedPids TEXT NOT NULL DEFAULT '[]',
    saidFuelType TEXT,
    archived INTEGER NOT NULL DEFAULT 0,
    demo INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  );
  INSERT INTO newVehicles (${VEHICLE}) SELECT ${VEHICLE} FROM vehicles ORDER BY rowid;

  CREATE TABLE newTrips (
    key INTEGER PRIMARY KEY,
    ${PAD},
    id TEXT NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id),
    state TEXT NOT NULL CHECK (length(state)),
    title TEXT NOT NULL,
    fuelType TEXT NOT NULL,
    massClass TEXT NOT NULL,
    displacementL REAL,
    demo INTEGER NOT NULL DEFAULT 0,
    imported INTEGER NOT NULL DEFAULT 0,
    damaged INTEGER NOT NULL DEFAULT 0,
    inExport INTEGER NOT NULL DEFAULT 0,
    originMs INTEGER NOT NULL,
    utcOffsetMin INTEGER,
    endT INTEGER,
    endedBy TEXT,
    storedAs TEXT NOT NULL DEFAULT 'live',
    hasRoute INTEGER NOT NULL DEFAULT 0,
    faultCodes TEXT NOT NULL DEFAULT '[]',
    revision INTEGER NOT NULL DEFAULT 0,

    -- What the analysis made of it.
    analysisVersion INTEGER NOT NULL DEFAULT 0,
    failedVersion INTEGER NOT NULL DEFAULT 0,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    mode TEXT NOT NULL DEFAULT 'phone',
    mixed INTEGER NOT NULL DEFAULT 0,
    distanceKm REAL, durationS INTEGER, fuelUsedL REAL, lPer100 REAL, fuelShare REAL, drivingScore INTEGER,
    styleCostL REAL, idleS INTEGER, stopCount INTEGER, harshCount INTEGER, maxSpeedKmh REAL, climbM REAL,
    gapS INTEGER, gapFuelL REAL, coldStart INTEGER, warmupS INTEGER, bestSteadyKmh REAL,
    sums TEXT
  );
  INSERT INTO newTrips (${TRIP}, endT, storedAs, hasRoute, faultCodes)
  SELECT ${TRIP},
    -- A complete trip's end was overwritten by the trimmed one, so it now ends with its samples.
    iif(state = 'complete', NULL, round((endedAt - originMs) / 1000.0)),
    iif(state = 'recording' OR key IN (SELECT trip FROM recording), 'live', 'old'),
    state != 'complete' OR key IN (SELECT trip FROM routes),
    (SELECT json_group_array(json_object('t', t, 'code', code)) FROM faultCodes WHERE trip = key)
  FROM trips;

  CREATE TABLE newAiReports (
    id TEXT PRIMARY KEY,
    trip INTEGER NOT NULL REFERENCES trips (key) ON DELETE CASCADE,
    ${PAD},
    createdAt INTEGER NOT NULL,
    status TEXT NOT NULL,
    model TEXT,
    sectionsJson TEXT
  );
  INSERT INTO newAiReports (id, trip, createdAt, status, model, sectionsJson)
  SELECT aiReports.id, key, createdAt, status, model, sectionsJson FROM aiReports JOIN trips ON trips.id = tripId;

  CREATE TABLE newNotices (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    trip INTEGER REFERENCES trips (key) ON DELETE CASCADE,
    UNIQUE (trip, kind)
  );
  INSERT INTO newNotices SELECT notices.id, kind, key FROM notices LEFT JOIN trips ON trips.id = tripId;

  DROP TABLE faultCodes;
  DROP TABLE phaseTotals;
  DROP TABLE engineSignals;
  DROP TABLE steadySums;
  ${replace("notices", "newNotices")};
  ${replace("aiReports", "newAiReports")};
  ${replace("trips", "newTrips")};
  ${replace("vehicles", "newVehicles")};
  ALTER TABLE samples RENAME TO oldSamples;
  ALTER TABLE series RENAME TO oldSeries;
  ALTER TABLE reports RENAME TO oldReports;
  ALTER TABLE routes RENAME TO oldRoutes;

  CREATE INDEX tripsById ON trips (substr(id, 1, 8));
  CREATE INDEX tripsByTime ON trips (startedAt);
  CREATE INDEX tripsByVehicle ON trips (vehicleId, startedAt);
  CREATE INDEX tripsByMode ON trips (vehicleId, mode, startedAt) WHERE state = 'complete' AND NOT failedVersion;
  CREATE INDEX tripsByVersion ON trips (analysisVersion, vehicleId);
  CREATE INDEX unfinishedTrips ON trips (state) WHERE state != 'complete';
  CREATE INDEX unpackedTrips ON trips (storedAs) WHERE storedAs != 'packed';
  CREATE INDEX tripsWithRoutes ON trips (startedAt) WHERE hasRoute;
  CREATE INDEX tripsInNoExport ON trips (startedAt) WHERE NOT inExport AND NOT demo AND NOT imported;
  CREATE INDEX aiReportsByTrip ON aiReports (trip);

  -- The samples of trips that can still change, as scaled integers. The key is the trip's key * 2^20 + the second.
  CREATE TABLE samples (
    key INTEGER PRIMARY KEY,
    fixOffsetS INTEGER, lat INTEGER, lon INTEGER, altM INTEGER, gpsSpeedKmh INTEGER, accuracyM INTEGER,
    wheelSpeedKmh INTEGER, rpm INTEGER, mafGs INTEGER, fuelRateLh INTEGER, mapKpa INTEGER, intakeC INTEGER,
    coolantC INTEGER, engineLoadPct INTEGER, lambda INTEGER, fuelStatus INTEGER, voltageV INTEGER,
    ethanolPct INTEGER
  );
  INSERT INTO samples
  SELECT oldSamples.*, NULL FROM trips CROSS JOIN oldSamples
  WHERE storedAs != 'packed' AND storedAs = 'live'
    AND oldSamples.key >= trips.key << 20 AND oldSamples.key < (trips.key + 1) << 20;
  CREATE TRIGGER samplesFollowTheirTrip AFTER DELETE ON trips BEGIN
    DELETE FROM samples WHERE key >= old.key << 20 AND key < (old.key + 1) << 20;
  END;

  CREATE TABLE recordings (
    trip INTEGER PRIMARY KEY REFERENCES trips (key) ON DELETE CASCADE,
    ${PAD},
    channels TEXT NOT NULL,
    positions TEXT
  );

  CREATE TABLE reports (
    trip INTEGER PRIMARY KEY REFERENCES trips (key) ON DELETE CASCADE,
    ${PAD},
    lessons TEXT NOT NULL,
    json TEXT NOT NULL,
    route TEXT
  );

  -- The lessons of a vehicle's trips with keys from fromKey up to toKey, added up.
  CREATE TABLE lessonTotals (
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    fromKey INTEGER NOT NULL,
    toKey INTEGER NOT NULL,
    analysisVersion INTEGER NOT NULL,
    ${PAD},
    json TEXT NOT NULL,
    UNIQUE (vehicleId, toKey, fromKey)
  );
  CREATE TRIGGER totalsFollowChangedTrips AFTER UPDATE OF analysisVersion, vehicleId ON trips BEGIN
    DELETE FROM lessonTotals WHERE vehicleId IN (old.vehicleId, new.vehicleId) AND toKey > old.key AND fromKey <= old.key;
  END;
  CREATE TRIGGER totalsFollowDeletedTrips AFTER DELETE ON trips BEGIN
    DELETE FROM lessonTotals WHERE vehicleId = old.vehicleId AND toKey > old.key AND fromKey <= old.key;
  END`;
