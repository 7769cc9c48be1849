export const STEADY_SPEED = `
  -- A trip's share of its vehicle's curve: a row for each speed bin, which SUM pools over trips.
  -- The rows lie in the order in which they are pooled, which saves sorting them.
  CREATE TABLE steadySums (
    trip INTEGER NOT NULL REFERENCES trips (key) ON DELETE CASCADE,
    vehicleId TEXT NOT NULL,
    fromKmh INTEGER NOT NULL,
    seconds INTEGER, electricS INTEGER, blocks INTEGER, stretches INTEGER, trips INTEGER,
    weight REAL, weightSq REAL, kmh REAL, kmhSq REAL, fuel REAL, accel REAL, slope REAL, cold REAL,
    level REAL, levelSq REAL, stretchScatter REAL, blockScatter REAL,
    accelAccel REAL, accelSlope REAL, accelCold REAL, accelFuel REAL,
    slopeSlope REAL, slopeCold REAL, slopeFuel REAL, coldCold REAL, coldFuel REAL,
    PRIMARY KEY (vehicleId, fromKmh, trip)
  ) WITHOUT ROWID;
  CREATE INDEX steadySumsByTrip ON steadySums (trip)`;
