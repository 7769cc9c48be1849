import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const NAME = "trips.db";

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

export const databaseDriver = {
  open: () => openDatabaseAsync(NAME).then(keepCauses),
  remove: () => deleteDatabaseAsync(NAME),
};
