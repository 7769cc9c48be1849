export const TRIPS = `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    fuelType TEXT NOT NULL,
    massClass TEXT NOT NULL,
    displacementL REAL,
    tankL REAL,
    adapterId TEXT,
    supportedPids TEXT NOT NULL DEFAULT '[]',
    archived INTEGER NOT NULL DEFAULT 0,
    demo INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE trips (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id),
    fuelType TEXT NOT NULL,
    massClass TEXT NOT NULL,
    displacementL REAL,
    demo INTEGER NOT NULL DEFAULT 0,
    title TEXT NOT NULL,
    state TEXT NOT NULL,
    mode TEXT NOT NULL DEFAULT 'phone',
    mixed INTEGER NOT NULL DEFAULT 0,
    originMs INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    endedBy TEXT,
    distanceKm REAL,
    durationS INTEGER,
    fuelUsedL REAL,
    lPer100 REAL,
    fuelShare REAL,
    drivingScore INTEGER,
    styleCostL REAL,
    idleS INTEGER,
    stopCount INTEGER,
    harshCount INTEGER,
    maxSpeedKmh REAL,
    climbM REAL,
    gapS INTEGER,
    gapFuelL REAL,
    coldStart INTEGER,
    warmupS INTEGER,
    bestSteadyKmh REAL
  );
  CREATE INDEX tripsByTime ON trips (startedAt);
  CREATE INDEX tripsByVehicle ON trips (vehicleId, startedAt);
  CREATE INDEX tripsByMode ON trips (vehicleId, mode, startedAt);
  CREATE INDEX tripsWithWholeFuel ON trips (vehicleId, startedAt) WHERE lPer100 IS NOT NULL AND fuelShare >= 0.9;
  CREATE INDEX unfinishedTrips ON trips (state) WHERE state != 'complete';

  -- What was measured, as scaled integers. The key is the trip's key * 2^20 + the second.
  CREATE TABLE samples (
    key INTEGER PRIMARY KEY,
    fixOffsetS INTEGER, lat INTEGER, lon INTEGER, altM INTEGER, gpsSpeedKmh INTEGER, accuracyM INTEGER,
    wheelSpeedKmh INTEGER, rpm INTEGER, mafGs INTEGER, fuelRateLh INTEGER, mapKpa INTEGER, intakeC INTEGER,
    coolantC INTEGER, engineLoadPct INTEGER, lambda INTEGER, fuelStatus INTEGER, voltageV INTEGER
  );
  CREATE TRIGGER samplesFollowTheirTrip AFTER DELETE ON trips BEGIN
    DELETE FROM samples WHERE key >= old.key << 20 AND key < (old.key + 1) << 20;
  END;

  CREATE TABLE faultCodes (
    trip INTEGER NOT NULL REFERENCES trips (key) ON DELETE CASCADE,
    code TEXT NOT NULL,
    t INTEGER NOT NULL,
    PRIMARY KEY (trip, code)
  ) WITHOUT ROWID;

  -- What the analysis made of the samples.
  CREATE TABLE series (
    trip INTEGER PRIMARY KEY REFERENCES trips (key) ON DELETE CASCADE,
    speedKmh BLOB, accelMs2 BLOB, gradePct BLOB, fuelRateLh BLOB, rpm BLOB, coolantC BLOB, phase BLOB
  );
  CREATE TABLE phaseTotals (
    trip INTEGER NOT NULL REFERENCES trips (key) ON DELETE CASCADE,
    phase TEXT NOT NULL,
    seconds INTEGER NOT NULL,
    fuelL REAL,
    PRIMARY KEY (trip, phase)
  ) WITHOUT ROWID;
  CREATE TABLE engineSignals (
    trip INTEGER NOT NULL REFERENCES trips (key) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    t INTEGER NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (trip, kind)
  ) WITHOUT ROWID;
  CREATE TABLE reports (trip INTEGER PRIMARY KEY REFERENCES trips (key) ON DELETE CASCADE, json TEXT NOT NULL);
  CREATE TABLE routes (trip INTEGER PRIMARY KEY REFERENCES trips (key) ON DELETE CASCADE, json TEXT NOT NULL)`;
