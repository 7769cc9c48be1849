import { migrate } from "../migrate.js";

// With these, SQLite reads a file whose end is missing, and keeps a transaction's changes in memory.
const PRAGMAS = `
  PRAGMA writable_schema = ON;
  PRAGMA foreign_keys = OFF;
  PRAGMA secure_delete = OFF;
  PRAGMA cache_spill = OFF;
  PRAGMA temp_store = MEMORY`;

/**
 * Lets `work({ run })` read a file that has no room to be upgraded or repaired. An older one is upgraded in a
 * transaction that is never committed, so the file stays as it is.
 */
export const readWithoutWriting = async (driver, work) => {
  const db = await driver.open();
  try {
    await db.execAsync(`${PRAGMAS}; BEGIN`);
    await migrate(db, (_, upgrade) => upgrade());
    return await work({ run: async (job) => job(db) });
  } finally {
    await db.execAsync("ROLLBACK").catch(() => {});
    await db.closeAsync();
  }
};
