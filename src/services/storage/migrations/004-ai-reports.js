export const AI_REPORTS = `
  CREATE TABLE aiReports (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    status TEXT NOT NULL,
    sectionsJson TEXT,
    model TEXT
  );
  CREATE INDEX aiReportsByTrip ON aiReports (tripId, createdAt);

  -- What has left this phone. A row outlives its trip and holds nothing of it.
  CREATE TABLE aiRequests (
    id TEXT PRIMARY KEY,
    sentAt INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    status TEXT NOT NULL
  )`;
