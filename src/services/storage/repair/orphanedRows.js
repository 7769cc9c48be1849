import { inTransaction } from "../sql.js";
import { unlessDamaged } from "./damage.js";

// A table's rows hang from a few pages that hold only pointers, and the loss of one would take them all. SQLite's own
// check lists the pages that nothing points to any more, and each can be read by naming it as the root of a table.

const PAGES_AT_ONCE = 200;

const listOrphans = async (db) => {
  const found = await unlessDamaged(db.getFirstAsync("PRAGMA quick_check(10000000)"));
  return (found?.quick_check.match(/\d+(?=: never used)/g) ?? []).map(Number);
};

const nameAsTables = async (db, { sql }, pages) => {
  const columns = sql.slice(sql.indexOf("("));
  await db.execAsync("PRAGMA writable_schema = ON");
  await db.runAsync(
    `INSERT INTO sqlite_schema
     SELECT 'table', 'orphan' || value, 'orphan' || value, value, 'CREATE TABLE orphan' || value || ? FROM json_each(?)`,
    [columns, JSON.stringify(pages)],
  );
  await db.execAsync("PRAGMA writable_schema = RESET");
};

/** Most orphans hold the tail of a long row. A transaction that has met one can no longer write. */
const thoseWithRows = async (db, table, pages) => {
  const withRows = [];
  await db.execAsync("BEGIN");
  try {
    await nameAsTables(db, table, pages);
    for (const page of pages) {
      if (await unlessDamaged(db.getFirstAsync(`SELECT 1 FROM orphan${page} NOT INDEXED`)))
        withRows.push(page);
    }
  } finally {
    await db.execAsync("ROLLBACK; PRAGMA writable_schema = RESET");
  }
  return withRows;
};

const copyRowsOf = (db, table, pages) =>
  inTransaction(db, async () => {
    await nameAsTables(db, table, pages);
    for (const page of pages)
      await db.execAsync(`INSERT INTO readable SELECT rowid, * FROM orphan${page} NOT INDEXED`);
    await db.execAsync(
      "PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE name GLOB 'orphan[0-9]*'",
    );
    return true;
  }).finally(() => db.execAsync("PRAGMA writable_schema = RESET"));

/**
 * Adds the rows on orphaned pages to `temp.readable`, and says whether there were any. Call it only for the one damaged
 * table of a file, since a page does not say whose it is.
 */
export const copyOrphanedRows = async (db, table) => {
  const orphans = await listOrphans(db);
  let isAnyFound = false;
  for (let from = 0; from < orphans.length; from += PAGES_AT_ONCE) {
    const pages = await thoseWithRows(db, table, orphans.slice(from, from + PAGES_AT_ONCE));
    if (pages.length && (await unlessDamaged(copyRowsOf(db, table, pages)))) isAnyFound = true;
  }
  return isAnyFound;
};
