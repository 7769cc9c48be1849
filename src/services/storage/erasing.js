// secure_delete zeroes a deleted row and every page that is freed. It misses the copies that are left in a shared
// page's unused middle when SQLite moves rows between pages. So nothing private stays in a shared page:
//
// - A lasting row starts with `PAD`, which puts its values on pages of its own.
// - No index holds a place: `journeys/cellIndex.js` files them in padded rows.
// - Live samples and the recorder's session are few, and `eraseRows` writes their table afresh.
// - The indexes of trips hold start times and lengths, and are written afresh at the launch after a deletion.
// - Tables from version 4 have no such layout. While they last, a deletion writes the whole file afresh.
//
// The header's application_id says what is owed. It commits together with the deletion, so neither a kill nor a
// full disk can make the app forget.

export const OWED = { file: 1, indexes: 2 };

const readOwed = async (db) => (await db.getFirstAsync("PRAGMA application_id")).application_id;

export const isOwed = async (db, debt) => Boolean((await readOwed(db)) & debt);

export const owe = async (db, debt) => db.execAsync(`PRAGMA application_id = ${(await readOwed(db)) | debt}`);

export const emptyLog = (db) => db.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");

const owingLog = new WeakSet();

/** For a transaction that turns out to erase something. After a kill or on a full disk, the next launch does it. */
export const emptyLogAfterwards = (db) => owingLog.add(db);

export const emptyLogIfOwed = (db) => owingLog.delete(db) && emptyLog(db).catch(() => {});

/** Pays those of `debts` that are owed. */
export const payOwed = async (db, debts) => {
  const due = (await readOwed(db)) & debts;
  if (!due) return;
  try {
    await db.execAsync(due & OWED.file ? "VACUUM" : "REINDEX trips");
    await emptyLog(db);
    await db.execAsync("PRAGMA application_id = 0");
  } catch {
    // It needs room for two more copies, and deleting trips is how a driver makes room. The debt stands.
  }
};

/** Deletes the rows that match `condition`. Emptying the table zeroes all its pages, and the others are put back. */
export const eraseRows = async (db, table, condition, values = []) => {
  const { changes } = await db.runAsync(`DELETE FROM ${table} WHERE ${condition}`, values);
  if (changes && (await db.getFirstAsync(`SELECT 1 FROM ${table} LIMIT 1`))) {
    await db.execAsync(`
      CREATE TEMP TABLE kept AS SELECT * FROM ${table};
      DELETE FROM ${table};
      INSERT INTO ${table} SELECT * FROM kept;
      DROP TABLE kept`);
  }
  return changes;
};
