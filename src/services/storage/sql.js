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

// Table and column names come from this folder's code. Values are always bound.

export const insertRow = (db, table, row) => {
  const columns = Object.keys(row);
  const marks = columns.map(() => "?");
  return db.runAsync(`INSERT INTO ${table} (${columns}) VALUES (${marks})`, Object.values(row));
};

export const updateRow = (db, table, id, changes) => {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return db.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(changes), id]);
};

/** The named fields that `source` defines. */
export const pick = (source, fields) =>
  Object.fromEntries(
    fields.filter((field) => source[field] !== undefined).map((field) => [field, source[field]]),
  );

/** A trip's integer key from its id, for use inside a statement. */
export const TRIP_KEY = "(SELECT key FROM trips WHERE id = ?)";
