import pLimit from "p-limit";
import { migrate } from "./migrate.js";
import { emptyLog, oweRebuild, rebuildIfOwed } from "./rebuild.js";
import { inTransaction } from "./sql.js";

// auto_vacuum hands a deleted trip's space back, and secure_delete zeroes what it held.
const PRAGMAS = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;`;

/**
 * One connection behind one queue, opened on first use. A job gets the database to itself,
 * so it must not call back into the connection.
 *
 * `driver` is `{ open(), remove() }`; `open` gives expo-sqlite's async database, or one shaped like it.
 */
export const createConnection = (driver) => {
  const queue = pLimit(1);
  const listeners = new Set();
  let database = null;

  const open = async () => {
    const opened = await driver.open();
    try {
      await opened.execAsync(PRAGMAS);
      await migrate(opened);
      // Android can start a new runtime for any fix, and a trip must not wait for the whole history.
      if (!(await opened.getFirstAsync("SELECT 1 FROM recording"))) await rebuildIfOwed(opened);
      return opened;
    } catch (error) {
      await opened.closeAsync();
      throw error;
    }
  };

  const close = async () => {
    const closing = database;
    database = null;
    await closing?.closeAsync();
  };

  const announce = (result) => {
    listeners.forEach((listener) => listener());
    return result;
  };

  const run = (job) => queue(async () => job((database ??= await open())));
  const transaction = (job) => run((db) => inTransaction(db, job));

  return {
    /** Reads, or a single statement that no screen shows, such as storing a sample. */
    run,
    /** All or nothing, unannounced. */
    transaction,
    /** All or nothing, and screens reload afterwards. */
    change: (job) => transaction(job).then(announce),
    /** A change whose old values are zeroed, in the write-ahead log too. Its cost does not grow with the file. */
    overwrite: (job) =>
      run(async (db) => {
        const result = await inTransaction(db, job);
        await emptyLog(db);
        return result;
      }).then(announce),
    /** A change that must leave no old bytes behind: the whole file is written afresh after it. */
    erase: (job) =>
      run(async (db) => {
        const result = await inTransaction(db, () => oweRebuild(db).then(() => job(db)));
        await emptyLog(db);
        await rebuildIfOwed(db);
        return result;
      }).then(announce),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => queue(close),
    /** Removes the files once queued work is done. The next job finds an empty database. */
    destroy: () => queue(() => close().then(driver.remove)).then(announce),
  };
};
