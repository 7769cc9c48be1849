import { unlessDamaged } from "./damage.js";

const MOST_ROWS_AT_ONCE = 4096;
const LAST_ROWID = 2 ** 50;

const rowsFrom = (table, columns = "rowid AS place, *") =>
  `SELECT ${columns} FROM main.${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ?`;

// The rows in the zeroed part of a page read as rowid 0, with no error. To follow one would go round for ever.

/** The rowid of the first row from `from` on, null if there is none, or undefined if it is damaged. */
const readPlace = async (db, select, from) => {
  const row = await unlessDamaged(db.getFirstAsync(select, [from, 1]));
  return row && (row.place >= from ? row.place : undefined);
};

/** The first rowid past the damage at `damaged`, found by doubling strides and then halving them. */
const skipDamage = async (db, select, damaged) => {
  const canRead = async (rowid) => (await readPlace(db, select, rowid)) !== undefined;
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

/** Copies up to `count` rows, as far as a zeroed one. Null if one is damaged, and else the rowid to go on from. */
const copySome = async (db, name, from, count) => {
  const copy = copyOf(name);
  const copied = await unlessDamaged(db.runAsync(`INSERT INTO ${copy} ${rowsFrom(name)}`, [from, count]));
  if (!copied) return null;
  const zeroed = await db.runAsync(
    `DELETE FROM ${copy} WHERE rowid >= (
       SELECT min(rowid) FROM ${copy} WHERE rowid > (SELECT max(rowid) FROM ${copy}) - ? AND place < ?)`,
    [copied.changes, from],
  );
  const last = await db.getFirstAsync(`SELECT place FROM ${copy} ORDER BY rowid DESC LIMIT 1`);
  const isAtEnd = copied.changes < count && !zeroed.changes;
  return { next: isAtEnd ? LAST_ROWID : Math.max(from, (last?.place ?? 0) + 1), isCut: zeroed.changes > 0 };
};

/** Fills a table's copy with the rows that can still be read. Gives the holes, `{ from, to }` in rowids. */
export const copyReadableRows = async (db, { name, sql }) => {
  const copy = copyOf(name);
  await db.execAsync(`
    DROP TABLE IF EXISTS ${copy};
    CREATE TABLE ${copy} AS SELECT 0 AS place, * FROM main.${name} LIMIT 0`);
  // Only version 4 has such tables. There is no way to step over a page in one.
  if (sql.includes("WITHOUT ROWID")) return [{ from: 0, to: LAST_ROWID }];

  const holes = [];
  for (let [from, count] = [1, MOST_ROWS_AT_ONCE]; from < LAST_ROWID;) {
    const copied = await copySome(db, name, from, count);
    if (copied) [from, count] = [copied.next, Math.min(MOST_ROWS_AT_ONCE, count * 2)];
    if (!copied && count > 1) count /= 2;
    else if (!copied || copied.isCut) {
      const select = rowsFrom(name);
      const to = (copied && (await readPlace(db, select, from))) || (await skipDamage(db, select, from));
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
  for (let from = 1; from < LAST_ROWID;) {
    const place = await readPlace(db, select, from);
    if (place === null) break;
    if (place) found.rowids.push(place);
    else found.isAll = false;
    from = place ? place + 1 : await skipDamage(db, select, from);
  }
  return found;
};
