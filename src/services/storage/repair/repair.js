import { OWED, emptyLog, owe, payOwed } from "../erasing.js";
import { SECOND_BITS } from "../sampleRows.js";
import { hasTable, inTransaction } from "../sql.js";
import { unlessDamaged } from "./damage.js";
import { copyReadableRows } from "./readableRows.js";

// SQLite can neither delete the rows on a damaged page nor drop their table. So the table is struck from the schema
// and made again from its readable rows, and writing the file afresh then leaves the old pages behind.

const LOST_VEHICLES = `
  INSERT INTO vehicles (id, name, fuelType, massClass, displacementL, demo, createdAt)
  SELECT vehicleId, 'Recovered vehicle', fuelType, massClass, displacementL, demo, max(originMs) FROM trips
  WHERE vehicleId NOT IN (SELECT id FROM vehicles) GROUP BY vehicleId`;

const isSound = async (db, table) =>
  (await unlessDamaged(db.getFirstAsync(`PRAGMA integrity_check(${table})`)))?.integrity_check === "ok";

const remakeTable = async (db, table) => {
  const { name } = table;
  await copyReadableRows(db, table);
  const parts = await db.getAllAsync(
    "SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql NOT NULL ORDER BY type != 'table'",
    [name],
  );
  const columns = (await db.getAllAsync(`PRAGMA table_info(${name})`)).map((column) => column.name);
  await inTransaction(db, async () => {
    await db.execAsync(`
      PRAGMA writable_schema = ON;
      DELETE FROM sqlite_schema WHERE tbl_name = '${name}';
      PRAGMA writable_schema = RESET`);
    // SQLite makes its own tables again when the file is written afresh.
    if (!name.startsWith("sqlite_")) {
      await db.execAsync(parts.map(({ sql }) => sql).join(";"));
      await db.execAsync(`INSERT OR IGNORE INTO ${name} (${columns}) SELECT ${columns} FROM readable`);
    }
    await owe(db, OWED.file);
  });
  await db.execAsync("DROP TABLE readable");
};

/** Trips outlive their vehicle's row. What belonged to a lost trip goes, since nothing could delete it later. */
const mendReferences = async (db) => {
  await db.execAsync(LOST_VEHICLES);
  for (const { table, rowid } of await db.getAllAsync("PRAGMA foreign_key_check")) {
    if (rowid !== null) await db.runAsync(`DELETE FROM ${table} WHERE rowid = ?`, [rowid]);
  }
  await db.execAsync(`DELETE FROM samples WHERE key >> ${SECOND_BITS} NOT IN (SELECT key FROM trips)`);
  if (await hasTable(db, "lessonTotals")) await db.execAsync("DELETE FROM lessonTotals");
  await owe(db, OWED.file);
};

/** Leaves a sound file of the same version, with every row that could be read. It takes as long as the file is. */
export const repair = async (db) => {
  const { foreign_keys: hadForeignKeys } = await db.getFirstAsync("PRAGMA foreign_keys");
  await db.execAsync("PRAGMA foreign_keys = OFF");
  try {
    // Damage to a page that holds no rows, such as the map of pages, needs no more than this.
    await unlessDamaged(db.execAsync("VACUUM"));
    for (const table of await db.getAllAsync("SELECT name, sql FROM sqlite_schema WHERE type = 'table'")) {
      if (!(await isSound(db, table.name))) await remakeTable(db, table);
    }
    await payOwed(db, OWED.file);
    await inTransaction(db, mendReferences);
    await payOwed(db, OWED.file);
    await emptyLog(db);
  } finally {
    await db.execAsync(`PRAGMA foreign_keys = ${hadForeignKeys}`);
  }
};
