import pLimit from "p-limit";
import { OWED, emptyLog, emptyLogIfOwed, payOwed } from "./erasing.js";
import { isDamage } from "./repair/damage.js";
import { createRepairer } from "./repair/repairer.js";
import { upgrade } from "./repair/upgrade.js";
import { readWithoutWriting } from "./repair/withoutWriting.js";
import { inTransaction } from "./sql.js";

// auto_vacuum hands a deleted trip's space back, and secure_delete zeroes what it held.
const PRAGMAS = `
  PRAGMA synchronous = NORMAL;
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = OFF;`;

/**
 * @typedef {object} Driver
 * @property {() => Promise<object>} open Gives expo-sqlite's async database, or one shaped like it. It removes any spare
 *   that a kill left.
 * @property {() => Promise<void>} remove Removes every file, the spare too.
 * @property {() => Promise<object>} openSpare Opens a second database beside the first, for a repair to build in.
 * @property {(spare: object, db: object) => Promise<void>} copySpare Writes it over the first, all or nothing.
 * @property {() => Promise<void>} removeSpare
 */

/**
 * One connection behind one queue, opened on first use. A job gets the database to itself, so it must not call back
 * into the connection. One that meets a damaged page is run again, once all that can be read has been salvaged.
 *
 * @param {Driver} driver
 */
export const createConnection = (driver, { now }) => {
  const queue = pLimit(1);
  const listeners = new Set();
  let database = null;
  let repairer = null;
  let changeCount = 0;

  const announcer = (news) => (result) => {
    changeCount++;
    listeners.forEach((listener) => listener(news));
    return result;
  };
  const announce = announcer({ isErasure: false });
  const announceErasure = announcer({ isErasure: true });

  const pastDamage = async (db, job) => {
    try {
      return await job(db);
    } catch (error) {
      if (!isDamage(error)) throw error;
      return repairer.repairAndRetry(db, job);
    }
  };

  const prepare = async (db) => {
    // A kill can come between a deletion and the emptying of the log. A full disk must not keep the file shut for it.
    await emptyLog(db).catch(() => {});
    await upgrade(db);
    // Android can start a new runtime for any fix, and a trip must not wait for the whole history.
    if (!(await db.getFirstAsync("SELECT 1 FROM recording"))) await payOwed(db, OWED.file | OWED.indexes);
    await db.execAsync("PRAGMA foreign_keys = ON");
  };

  const open = async () => {
    const opened = await driver.open();
    repairer = createRepairer(driver, { now, onRepaired: announce });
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

  const run = (job) => queue(async () => pastDamage((database ??= await open()), job));
  const transaction = (job) => run((db) => inTransaction(db, job).finally(() => emptyLogIfOwed(db)));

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
    /** Whether damage was met, and the disk had no room to repair it. */
    lacksRoomToRepair: () => Boolean(repairer?.lacksRoom()),
    /** How many changes have been announced. */
    countChanges: () => changeCount,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** For a file that will not open: lends `work` a connection that can only `run` reads. Other jobs wait. */
    withoutWriting: (work) => queue(() => close().then(() => readWithoutWriting(driver, work))),
    close: () => queue(close),
    /**
     * Removes the files once queued work is done. The next job finds an empty database. It is not announced as an
     * erasure, since an export that is being handed over may be all that is left of the trips.
     */
    destroy: () => queue(() => close().then(driver.remove)).then(announce),
  };
};
