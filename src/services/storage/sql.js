/** expo-sqlite's own wrapper reports a failed rollback in place of the cause, such as a full disk. */
export const inTransaction = async (db, job) => {
  await db.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await job(db);
    await db.execAsync("COMMIT");
    return result;
  } catch (error) {
    if (await db.isInTransactionAsync()) await db.execAsync("ROLLBACK");
    throw error;
  }
};

/**
 * A column that pushes all those after it out of the table's shared pages, which hold at most 4,061 bytes of a row,
 * and onto pages of the row's own. See `erasing.js` for why. `SELECT *` would fetch it.
 */
export const PAD = "pad BLOB NOT NULL DEFAULT (zeroblob(4061))";

/** Beyond any time or key, for the open end of a range. */
export const LARGEST = Number.MAX_SAFE_INTEGER;

// Table and column names come from this folder's code. Values are always bound.

export const insertRow = (db, table, row) => {
  const columns = Object.keys(row);
  const marks = columns.map(() => "?");
  return db.runAsync(`INSERT INTO ${table} (${columns}) VALUES (${marks})`, Object.values(row));
};

export const assignmentsOf = (changes) => Object.keys(changes).map((column) => `${column} = ?`);

export const updateRow = (db, table, id, changes) =>
  db.runAsync(`UPDATE ${table} SET ${assignmentsOf(changes)} WHERE id = ?`, [...Object.values(changes), id]);

/** The named fields that `source` defines. */
export const pick = (source, fields) =>
  Object.fromEntries(
    fields.filter((field) => source[field] !== undefined).map((field) => [field, source[field]]),
  );

export const hasTable = async (db, name) =>
  Boolean(await db.getFirstAsync("SELECT 1 FROM sqlite_schema WHERE name = ?", [name]));

/** A trip's integer key from its id, for use inside a statement. Only the start of an id is indexed. */
export const TRIP_KEY = `(
  SELECT found.key FROM (SELECT ? AS wanted) CROSS JOIN trips AS found
  WHERE substr(found.id, 1, 8) = substr(wanted, 1, 8) AND found.id = wanted)`;

export const updateTrip = (db, id, changes) =>
  db.runAsync(`UPDATE trips SET ${assignmentsOf(changes)} WHERE key = ${TRIP_KEY}`, [
    ...Object.values(changes),
    id,
  ]);

/** For a write that only saves time later, such as a total: a full disk must not fail the read that makes it. */
export const writeIfPossible = (db, sql, values) => db.runAsync(sql, values).catch(() => {});
