import { DATABASE_VERSION, MIGRATIONS, readVersion } from "../migrate.js";
import { hasTable } from "../sql.js";
import { unlessDamaged } from "./damage.js";

// With this, SQLite reads a file whose end is missing. Temporary views are found before the file's own tables.
const PRAGMAS = "PRAGMA writable_schema = ON; PRAGMA temp_store = MEMORY; PRAGMA foreign_keys = OFF";

/** Where database 4 keeps what an export reads, as far as a column's default would be wrong. */
const VERSION_4_SOURCES = {
  trips: `SELECT *, rowid, 'old' AS storedAs, 1 AS hasRoute,
      iif(state = 'complete', NULL, round((endedAt - originMs) / 1000.0)) AS endT,
      (SELECT json_group_array(json_object('t', t, 'code', code)) FROM faultCodes WHERE trip = key) AS faultCodes
    FROM main.trips`,
  aiReports: "SELECT old.*, key AS trip FROM main.aiReports AS old JOIN main.trips ON trips.id = tripId",
  oldSamples: "SELECT * FROM main.samples",
  oldSeries: "SELECT * FROM main.series",
};

/** Today's tables as `{ name, columns }`, found by running every migration on temporary tables. */
const listTodaysTables = async (db) => {
  await db.execAsync("BEGIN");
  try {
    await db.execAsync(MIGRATIONS.join(";").replace(/CREATE TABLE/g, "CREATE TEMP TABLE"));
    const tables = await db.getAllAsync(
      "SELECT name FROM sqlite_temp_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    );
    for (const table of tables) table.columns = await db.getAllAsync(`PRAGMA temp.table_info(${table.name})`);
    return tables;
  } finally {
    await db.execAsync("ROLLBACK");
  }
};

/** A view with the table's columns, over the rows of `source`. One that the source lacks has its default. */
const showAsToday = async (db, { name, columns }, source) => {
  await db.execAsync(`CREATE TEMP VIEW stored_${name} AS ${source}`);
  const stored = (await db.getAllAsync(`PRAGMA temp.table_info(stored_${name})`)).map(
    (column) => column.name,
  );
  const values = [...columns, { name: "rowid" }].map(({ name: column, dflt_value: byDefault }) => {
    const value = stored.includes(column) ? column : (byDefault ?? "NULL");
    return `${value} AS ${column}`;
  });
  await db.execAsync(`CREATE TEMP VIEW ${name} AS SELECT ${values} FROM stored_${name}`);
};

const showAllAsToday = async (db) => {
  const version = await readVersion(db);
  if (version === DATABASE_VERSION) return;
  // Nothing can be created beside a damaged list of tables, but those that it still names can be read as they are.
  for (const table of (await unlessDamaged(listTodaysTables(db))) ?? []) {
    const { name } = table;
    const asItIs = (await hasTable(db, name))
      ? `SELECT *, rowid AS rowid FROM main.${name}`
      : "SELECT 1 LIMIT 0";
    const source = (version === 4 && VERSION_4_SOURCES[name]) || asItIs;
    await showAsToday(db, table, source);
  }
};

/** Lets `work({ run })` read a file that is cut off, or has no room to be upgraded or repaired. It stays as it is. */
export const readWithoutWriting = async (driver, work) => {
  const db = await driver.open();
  try {
    await db.execAsync(PRAGMAS);
    await showAllAsToday(db);
    return await work({ run: async (job) => job(db) });
  } finally {
    await db.closeAsync();
  }
};
