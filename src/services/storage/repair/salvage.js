import { OWED, isOwed } from "../erasing.js";
import { inTransaction, insertRow } from "../sql.js";
import { unlessDamaged } from "./damage.js";
import { findHurtTrips } from "./hurtTrips.js";
import { copyOrphanedRows } from "./orphanedRows.js";
import { copyOf, copyReadableRows } from "./readableRows.js";

// Tables, columns, indexes and triggers all come from the damaged file's own list, so this works on any version.

const readSchema = (db, condition) =>
  db.getAllAsync(`SELECT name, sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' AND ${condition}`);

const listTables = (db) => readSchema(db, "type = 'table'");

const create = (db, parts) => db.execAsync(parts.map(({ sql }) => sql).join(";"));

/** The names of the tables that are damaged, in their rows or in an index. */
export const listUnsoundTables = async (db) => {
  const unsound = [];
  for (const { name } of await listTables(db)) {
    const found = await unlessDamaged(db.getFirstAsync(`PRAGMA main.integrity_check(${name})`));
    if (found?.integrity_check !== "ok") unsound.push(name);
  }
  return unsound;
};

/** Gives how many rows the spare took. It refuses one that fails a CHECK, as a zeroed row does. */
const fillSpareTable = async (db, name, source) => {
  const columns = (await db.getAllAsync(`PRAGMA main.table_info(${name})`)).map((column) => column.name);
  const sql = `INSERT OR IGNORE INTO spare.${name} (${columns}) SELECT ${columns} FROM ${source}`;
  return (await db.runAsync(sql)).changes;
};

const salvageTable = async (db, table, { ownsOrphans }) => {
  const { name } = table;
  const holes = await copyReadableRows(db, table);
  const areFilled = holes.length > 0 && ownsOrphans && (await copyOrphanedRows(db, table));
  const hurt = await findHurtTrips(db, name, areFilled ? [] : holes);
  const taken = await fillSpareTable(db, name, `${copyOf(name)} ORDER BY place`);
  const { copied } = await db.getFirstAsync(`SELECT count(*) AS copied FROM ${copyOf(name)}`);
  await db.execAsync(`DROP TABLE ${copyOf(name)}`);
  return { name, ...hurt, hasLosses: holes.length > 0 || taken < copied };
};

const copyRows = async (db, tables) => {
  const unsound = await listUnsoundTables(db);
  // A page does not say whose it is, and release 1.1.0's repair left orphans until the file was written afresh.
  const ownsOrphans = unsound.length === 1 && !(await isOwed(db, OWED.file));
  const salvaged = [];
  for (const table of tables) {
    if (unsound.includes(table.name)) salvaged.push(await salvageTable(db, table, { ownsOrphans }));
    else await fillSpareTable(db, table.name, `main.${table.name} NOT INDEXED`);
  }
  return salvaged;
};

const whileAttached = async (db, file, work) => {
  const { foreign_keys: hadForeignKeys } = await db.getFirstAsync("PRAGMA foreign_keys");
  await db.runAsync("ATTACH ? AS spare", [file]);
  try {
    await db.execAsync("PRAGMA foreign_keys = OFF; PRAGMA spare.synchronous = OFF");
    return await work();
  } finally {
    await db.execAsync(`PRAGMA foreign_keys = ${hadForeignKeys}; DETACH spare`);
  }
};

/**
 * Makes an empty spare into what can be read of `db`, in the same version. `withSpare(work)` opens it for `work` alone,
 * since a browser lets one connection at a time have a file.
 *
 * @returns {Promise<{ hurtKeys: number[], tablesWithLosses: string[] }>} The keys are of trips that lost something.
 */
export const salvageInto = async (withSpare, db, { leftEmpty }) => {
  const tables = await listTables(db);
  const { file } = await withSpare(async (spare) => {
    await inTransaction(spare, () => create(spare, tables));
    return spare.getFirstAsync("PRAGMA database_list");
  });
  const filled = tables.filter(({ name }) => !leftEmpty.includes(name));
  const salvaged = await whileAttached(db, file, () => copyRows(db, filled));

  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  const others = await readSchema(db, "type != 'table'");
  await withSpare((spare) =>
    inTransaction(spare, async () => {
      for (const { name, standIns } of salvaged)
        for (const row of standIns) await insertRow(spare, name, row);
      // Last, so that no trigger takes the rows for new ones.
      await create(spare, others);
      await spare.execAsync(`PRAGMA user_version = ${version}`);
    }),
  );
  return {
    hurtKeys: salvaged.flatMap(({ keys }) => keys),
    tablesWithLosses: salvaged.filter(({ hasLosses }) => hasLosses).map(({ name }) => name),
  };
};
