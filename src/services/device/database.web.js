import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const NAME = "trips.db";
const SPARE = "spare.db";

/** Here, finalizing a statement that failed throws "Error finalizing statement" in place of the cause. */
const keepCauses = (db) => {
  const prepare = db.prepareAsync.bind(db);
  db.prepareAsync = async (sql) => {
    const statement = await prepare(sql);
    const finalize = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () => finalize().catch(() => {});
    return statement;
  };
  return db;
};

const open = (name) => openDatabaseAsync(name).then(keepCauses);

const removeSpare = async () => {
  // The worker sets itself up at its first call, and two at once would fight over its files.
  for (const name of [SPARE, `${SPARE}-journal`]) await deleteDatabaseAsync(name);
};

/** @type {import("../storage/connection.js").Driver} */
export const databaseDriver = {
  open: () => removeSpare().then(() => open(NAME)),
  remove: () => removeSpare().then(() => deleteDatabaseAsync(NAME)),
  openSpare: () => open(SPARE),
  copySpare: (sourceDatabase, destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }),
  removeSpare,
};
