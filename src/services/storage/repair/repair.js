import { OWED, emptyLog, owe, payOwed } from "../erasing.js";
import { migrate } from "../migrate.js";
import { SECOND_BITS } from "../sampleRows.js";
import { hasTable, inTransaction } from "../sql.js";
import { unlessDamaged } from "./damage.js";
import { findHurtTrips, markHurtTrips } from "./hurtTrips.js";
import { copyOrphanedRows } from "./orphanedRows.js";
import { copyReadableRows } from "./readableRows.js";

// SQLite can neither delete the rows on a damaged page nor drop their table. So the table is struck from the schema
// and made again from its readable rows, and writing the file afresh then leaves the old pages behind.

const LOST_VEHICLES = `
  INSERT INTO vehicles (id, name, fuelType, massClass, displacementL, demo, createdAt)
  SELECT vehicleId, 'Recovered vehicle', fuelType, massClass, displacementL, demo, max(originMs) FROM trips
  WHERE vehicleId NOT IN (SELECT id FROM vehicles) GROUP BY vehicleId`;

const isSound = async (db, table) =>
  (await unlessDamaged(db.getFirstAsync(`PRAGMA integrity_check(${table})`)))?.integrity_check === "ok";

/** Gives the keys of the trips that lose something by it. */
const remakeTable = async (db, table, { isAlone }) => {
  const { name } = table;
  const holes = await copyReadableRows(db, table);
  const areFilled = holes.length > 0 && isAlone && (await copyOrphanedRows(db, table));
  const hurt = await findHurtTrips(db, name, areFilled ? [] : holes);
  const parts = await db.getAllAsync(
    "SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql NOT NULL ORDER BY type != 'table'",
    [name],
  );
  const columns = (await db.getAllAsync(`PRAGMA table_info(${name})`)).map((column) => column.name);
  await inTransaction(db, async () => {
    await db.execAsync(`
      PRAGMA writable_schema = ON;
      DELETE FROM sqlite_schema WHERE tbl_name = '${name}';
      PRAGMA writable_schema = RESET;
      -- One of SQLite's own tables can only be made while this is on.
      PRAGMA writable_schema = ON`);
    await db.execAsync(parts.map(({ sql }) => sql).join(";"));
    await db.execAsync(`INSERT OR IGNORE INTO ${name} (${columns}) SELECT ${columns} FROM readable`);
    await hurt.putBack();
    await owe(db, OWED.file);
  }).finally(() => db.execAsync("PRAGMA writable_schema = RESET"));
  await db.execAsync("DROP TABLE readable");
  return hurt.keys;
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

/** Leaves a sound file of today's version, with every row that could be read. It takes as long as the file is. */
export const repair = async (db) => {
  const { foreign_keys: hadForeignKeys } = await db.getFirstAsync("PRAGMA foreign_keys");
  await db.execAsync("PRAGMA foreign_keys = OFF");
  try {
    // Damage to a page that holds no rows, such as the map of pages, needs no more than this.
    await unlessDamaged(db.execAsync("VACUUM"));
    const unsound = [];
    for (const table of await db.getAllAsync("SELECT name, sql FROM sqlite_schema WHERE type = 'table'")) {
      if (!(await isSound(db, table.name))) unsound.push(table);
    }
    const hurtKeys = [];
    for (const table of unsound)
      hurtKeys.push(...(await remakeTable(db, table, { isAlone: unsound.length === 1 })));
    await payOwed(db, OWED.file);
    await inTransaction(db, mendReferences);
    await payOwed(db, OWED.file);
    await migrate(db);
    await inTransaction(db, () => markHurtTrips(db, hurtKeys, unsound));
    await emptyLog(db);
  } finally {
    await db.execAsync(`PRAGMA foreign_keys = ${hadForeignKeys}`);
  }
};
