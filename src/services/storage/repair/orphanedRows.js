import { inTransaction } from "../sql.js";
import { unlessDamaged } from "./damage.js";
import { copyOf } from "./readableRows.js";

// A table's rows hang from a few pages that hold only pointers, and the loss of one would take them all. SQLite's own
// check lists the pages that nothing points to any more, and each can be read by naming it as the root of a table.

const PAGES_AT_ONCE = 200;

/** SQLite gives its findings only as text, which it never translates. */
const listOrphans = async (db) => {
  const found = await unlessDamaged(db.getFirstAsync("PRAGMA main.quick_check(10000000)"));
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

/**
 * Those of `pages` that hold rows. The others hold the tail of a long row, or are damaged too. The transaction is never
 * committed, and could not be once it has met one of those.
 */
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
    // A full disk has ended it already.
    if (await db.isInTransactionAsync()) await db.execAsync("ROLLBACK");
    await db.execAsync("PRAGMA writable_schema = RESET");
  }
  return withRows;
};

const copyRowsOf = (db, table, pages) =>
  inTransaction(db, async () => {
    await nameAsTables(db, table, pages);
    for (const page of pages)
      await db.execAsync(`INSERT INTO ${copyOf(table.name)} SELECT rowid, * FROM orphan${page} NOT INDEXED`);
    await db.execAsync(
      "PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE name GLOB 'orphan[0-9]*'",
    );
    return true;
  }).finally(() => db.execAsync("PRAGMA writable_schema = RESET"));

/**
 * Adds the rows on orphaned pages to the table's copy, and says whether every such page gave its rows. Call it only if
 * no other table can have left orphans.
 */
export const copyOrphanedRows = async (db, table) => {
  const orphans = table.sql.includes("WITHOUT ROWID") ? [] : await listOrphans(db);
  let readCount = 0;
  for (let from = 0; from < orphans.length; from += PAGES_AT_ONCE) {
    const pages = await thoseWithRows(db, table, orphans.slice(from, from + PAGES_AT_ONCE));
    if (pages.length && (await unlessDamaged(copyRowsOf(db, table, pages)))) readCount += pages.length;
  }
  return readCount > 0 && readCount === orphans.length;
};
