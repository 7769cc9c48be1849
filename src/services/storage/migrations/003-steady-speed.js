export const STEADY_SPEED = `
  -- A trip's share of its vehicle's curve: a row for each speed bin, which SUM pools over trips.
  CREATE TABLE steadySums (
    trip INTEGER NOT NULL REFERENCES trips (key) ON DELETE CASCADE,
    fromKmh INTEGER NOT NULL,
    seconds INTEGER, electricS INTEGER, blocks INTEGER, stretches INTEGER, trips INTEGER,
    weight REAL, weightSq REAL, kmh REAL, kmhSq REAL, fuel REAL, accel REAL, slope REAL, cold REAL,
    level REAL, levelSq REAL, stretchScatter REAL, blockScatter REAL,
    accelAccel REAL, accelSlope REAL, accelCold REAL, accelFuel REAL,
    slopeSlope REAL, slopeCold REAL, slopeFuel REAL, coldCold REAL, coldFuel REAL,
    PRIMARY KEY (trip, fromKmh)
  ) WITHOUT ROWID`;
