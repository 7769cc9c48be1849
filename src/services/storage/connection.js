import pLimit from "p-limit";
import { OWED, emptyLog, payOwed } from "./erasing.js";
import { migrate } from "./migrate.js";
import { isDamage } from "./repair/damage.js";
import { repair } from "./repair/repair.js";
import { readWithoutWriting } from "./repair/withoutWriting.js";
import { inTransaction } from "./sql.js";

// auto_vacuum hands a deleted trip's space back, and secure_delete zeroes what it held.
const PRAGMAS = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = OFF;`;

/**
 * One connection behind one queue, opened on first use. A job gets the database to itself, so it must not call back
 * into the connection. One that meets a damaged page is run again, once all that can be read has been salvaged.
 *
 * `driver` is `{ open(), remove() }`; `open` gives expo-sqlite's async database, or one shaped like it.
 */
export const createConnection = (driver) => {
  const queue = pLimit(1);
  const listeners = new Set();
  let database = null;
  let changeCount = 0;
  let isBeyondRepair = false;

  const pastDamage = async (db, job) => {
    try {
      return await job(db);
    } catch (error) {
      if (!isDamage(error) || isBeyondRepair) throw error;
      // Each attempt reads the whole file, so one that did not help is not repeated until the file is opened again.
      isBeyondRepair = true;
      await repair(db);
      const result = await job(db);
      isBeyondRepair = false;
      return result;
    }
  };

  const prepare = async (db) => {
    // A kill can come between a deletion and the emptying of the log. A full disk must not keep the file shut for it.
    await emptyLog(db).catch(() => {});
    await migrate(db);
    // Android can start a new runtime for any fix, and a trip must not wait for the whole history.
    if (!(await db.getFirstAsync("SELECT 1 FROM recording"))) await payOwed(db, OWED.file | OWED.indexes);
    await db.execAsync("PRAGMA foreign_keys = ON");
  };

  const open = async () => {
    const opened = await driver.open();
    isBeyondRepair = false;
    try {
      await opened.execAsync(PRAGMAS);
      await pastDamage(opened, prepare);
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

  const announcer = (news) => (result) => {
    changeCount++;
    listeners.forEach((listener) => listener(news));
    return result;
  };
  const announce = announcer({ isErasure: false });
  const announceErasure = announcer({ isErasure: true });

  const run = (job) => queue(async () => pastDamage((database ??= await open()), job));
  const transaction = (job) => run((db) => inTransaction(db, job));

  return {
    /** Reads, or a single statement that no screen shows, such as storing a sample. */
    run,
    /** All or nothing, unannounced. */
    transaction,
    /** Has screens reload, after changes that were unannounced. */
    announce,
    /** All or nothing, and screens reload afterwards. */
    change: (job) => transaction(job).then(announce),
    /** A change that must leave no old bytes behind, in the write-ahead log either. */
    overwrite: (job) =>
      run(async (db) => {
        const result = await inTransaction(db, job);
        await emptyLog(db);
        await payOwed(db, OWED.file);
        return result;
      }).then(announceErasure),
    /** How many changes have been announced, so that what was read before the last can be dropped. */
    countChanges: () => changeCount,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** For a file that will not open: lends `work` a connection that can only `run` reads. Other jobs wait. */
    withoutWriting: (work) => queue(() => close().then(() => readWithoutWriting(driver, work))),
    close: () => queue(close),
    /** Removes the files once queued work is done. The next job finds an empty database. */
    destroy: () => queue(() => close().then(driver.remove)).then(announceErasure),
  };
};
