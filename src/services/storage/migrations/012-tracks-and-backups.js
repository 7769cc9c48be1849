// Until this version a trip counted as exported even if the sharing was cancelled. The marks are cleared first, while
// that changes no row's length. For the tracks, see `trackRepository.js`.
export const TRACKS_AND_BACKUPS = `
  UPDATE trips SET inExport = 0 WHERE inExport;

  ALTER TABLE reports ADD COLUMN track TEXT;
  ALTER TABLE trips ADD COLUMN awaitsTrack INTEGER NOT NULL DEFAULT 1;
  CREATE INDEX tripsAwaitingTracks ON trips (analysisVersion) WHERE awaitsTrack AND hasRoute`;
