// A trip that awaits its route came in an import without one, so a later import may bring it. One that is here without
// a route from before counts as having had it removed. The indexes find a drive whose date says nothing.
export const MERGING_IMPORTS = `
  ALTER TABLE trips ADD COLUMN awaitsRoute INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX tripsByLength ON trips (durationS, distanceKm, maxSpeedKmh);
  CREATE INDEX undatedTrips ON trips (durationS, distanceKm, maxSpeedKmh) WHERE imported AND utcOffsetMin IS NULL`;
