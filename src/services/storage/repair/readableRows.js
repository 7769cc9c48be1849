import { unlessDamaged } from "./damage.js";

const MOST_ROWS_AT_ONCE = 4096;
const LAST_ROWID = 2 ** 50;

const rowsFrom = (table, columns = "rowid AS place, *") =>
  `SELECT ${columns} FROM main.${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ?`;

/** The first rowid past the damage at `damaged`, found by doubling strides and then halving them. */
const skipDamage = async (db, select, damaged) => {
  const canRead = async (rowid) => Boolean(await unlessDamaged(db.getAllAsync(select, [rowid, 1])));
  let [bad, good] = [damaged, damaged + 1];
  while (good < LAST_ROWID && !(await canRead(good))) [bad, good] = [good, 2 * good - damaged];
  if (good >= LAST_ROWID) return LAST_ROWID;
  while (good - bad > 1) {
    const middle = Math.floor((bad + good) / 2);
    if (await canRead(middle)) good = middle;
    else bad = middle;
  }
  return good;
};

/** The temporary table for what is left of `table`. Each row has its old rowid as `place`. */
export const copyOf = (table) => `temp.readable_${table}`;

/** Fills a table's copy with the rows that can still be read. Gives the holes, `{ from, to }` in rowids. */
export const copyReadableRows = async (db, { name, sql }) => {
  const copy = copyOf(name);
  await db.execAsync(`
    DROP TABLE IF EXISTS ${copy};
    CREATE TABLE ${copy} AS SELECT 0 AS place, * FROM main.${name} LIMIT 0`);
  // Only version 4 has such tables. There is no way to step over a page in one.
  if (sql.includes("WITHOUT ROWID")) return [{ from: 0, to: LAST_ROWID }];

  const holes = [];
  for (let [from, count] = [0, MOST_ROWS_AT_ONCE]; from < LAST_ROWID;) {
    const copied = await unlessDamaged(db.runAsync(`INSERT INTO ${copy} ${rowsFrom(name)}`, [from, count]));
    if (copied?.changes < count) break;
    if (copied) {
      from = (await db.getFirstAsync(`SELECT place FROM ${copy} ORDER BY rowid DESC LIMIT 1`)).place + 1;
      count = Math.min(MOST_ROWS_AT_ONCE, count * 2);
    } else if (count > 1) count /= 2;
    else {
      const to = await skipDamage(db, rowsFrom(name), from);
      holes.push({ from, to });
      from = to;
    }
  }
  return holes;
};

/** The rowids of a table that can still be reached, and whether that `isAll` of them. It writes nothing. */
export const listRowids = async (db, table) => {
  const select = rowsFrom(table, "rowid AS place");
  const found = { rowids: [], isAll: true };
  for (let from = 0; from < LAST_ROWID;) {
    const rows = await unlessDamaged(db.getAllAsync(select, [from, 1]));
    if (rows?.length === 0) break;
    if (rows) found.rowids.push(rows[0].place);
    else found.isAll = false;
    from = rows ? rows[0].place + 1 : await skipDamage(db, select, from);
  }
  return found;
};
