export const RECORDING = `
  -- The recorder's working state, kept only while a trip is recorded or watched for reopening.
  CREATE TABLE recording (trip INTEGER PRIMARY KEY REFERENCES trips (key) ON DELETE CASCADE, json TEXT NOT NULL);

  -- News that waits for the next time the app is opened.
  CREATE TABLE notices (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    tripId TEXT REFERENCES trips (id) ON DELETE CASCADE,
    UNIQUE (tripId, kind)
  )`;
