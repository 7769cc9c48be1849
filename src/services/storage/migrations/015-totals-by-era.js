import { PAD } from "../sql.js";

// Totals name the era of each trip in them, which is how many changes came before it.
const forgetting = ([event, rows]) => {
  const forget = (row) => `
    DELETE FROM drivingTotals WHERE vehicleId = ${row}.vehicleId AND toMs >= ${row}.atMs;
    DELETE FROM lessonTotals WHERE vehicleId = ${row}.vehicleId
      AND toKey > (SELECT min(key) FROM trips WHERE vehicleId = ${row}.vehicleId AND startedAt >= ${row}.atMs);`;
  return `CREATE TRIGGER totalsFollow_carChanges_${event.split(" ")[0]} AFTER ${event} ON carChanges
    BEGIN ${rows.map(forget).join("")} END`;
};

const EVENTS = { INSERT: ["new"], DELETE: ["old"], "UPDATE OF vehicleId, atMs": ["old", "new"] };

export const TOTALS_BY_ERA = `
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
  ${Object.entries(EVENTS).map(forgetting).join(";")}`;
