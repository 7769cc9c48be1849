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

export const TOTALS_BY_ERA = `DELETE FROM drivingTotals; ${Object.entries(EVENTS).map(forgetting).join(";")}`;
