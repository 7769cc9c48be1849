import { OWED, emptyLog, payOwed } from "../erasing.js";
import { mendJourneys } from "../journeys/upkeep.js";
import { migrate } from "../migrate.js";
import { inTransaction } from "../sql.js";
import { findLostRecordings } from "./hurtTrips.js";
import { mendReferences } from "./mendReferences.js";
import { salvageInto } from "./salvage.js";

// SQLite can neither delete the rows on a damaged page nor drop their table. So a whole new database is built in a
// spare file, with its marks and its notice, and then takes the place of the old one in a single transaction. Until
// that commits the old file holds what it held, and the next job that meets the damage starts again.

/** Made of all the trips, so the spare starts without them: nothing would take a lost row out of them. */
const TOTALS = ["lessonTotals", "drivingTotals", "carStamps", "cellBuckets", "cellCount"];
const VERSION_4_RESULTS = ["series", "routes", "phaseTotals", "engineSignals", "steadySums"];
/** Their rows are made again. The driver is told of a loss from any other table. */
const CACHES = [...TOTALS, "reports", ...VERSION_4_RESULTS, "oldSeries", "oldReports", "oldRoutes"];

// A spare that is cut off is never read, so it need not outlast a power cut.
const SPARE_PRAGMAS = `
  PRAGMA synchronous = OFF;
  PRAGMA auto_vacuum = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = OFF`;

const withSpare = async (driver, work) => {
  const spare = await driver.openSpare();
  try {
    await spare.execAsync(SPARE_PRAGMAS);
    return await work(spare);
  } finally {
    await spare.closeAsync();
  }
};

const markLosses = async (spare, { hurtKeys, tablesWithLosses }) => {
  const isAnyMended = await mendReferences(spare);
  await mendJourneys(spare);
  const keys = [...hurtKeys, ...(await findLostRecordings(spare))];
  await spare.runAsync("UPDATE trips SET damaged = 1 WHERE key IN (SELECT value FROM json_each(?))", [
    JSON.stringify(keys),
  ]);
  if (keys.length || isAnyMended || tablesWithLosses.some((name) => !CACHES.includes(name)))
    await spare.execAsync("INSERT INTO notices (kind) VALUES ('repaired')");
};

/**
 * Leaves a sound file of today's version with every row that could be read, or else the file as it was. It takes as
 * long as the file is, and room for two more copies.
 */
export const repair = async (db, driver) => {
  try {
    await driver.removeSpare();
    const salvaged = await salvageInto((work) => withSpare(driver, work), db, { leftEmpty: TOTALS });
    await withSpare(driver, async (spare) => {
      await migrate(spare);
      await inTransaction(spare, () => markLosses(spare, salvaged));
      await payOwed(spare, OWED.file);
      await driver.copySpare(spare, db);
    });
  } finally {
    await driver.removeSpare();
    // A copy that failed is in the log too. If there is no room to empty it, the next launch does.
    await emptyLog(db).catch(() => {});
  }
};
