import { Directory, Paths } from "expo-file-system";
import { backupDatabaseAsync, defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

const NAME = "trips.db";
const SPARE = "spare.db";

const sqlText = (text) => `'${text.replace(/'/g, "''")}'`;

const open = async (name) => {
  const db = await openDatabaseAsync(name);
  // As built, the library would hold a second copy of the whole database in memory during a rebuild.
  await db.execAsync(
    `PRAGMA temp_store = FILE; PRAGMA temp_store_directory = ${sqlText(defaultDatabaseDirectory)}`,
  );
  return db;
};

// deleteDatabaseAsync would leave the side files. The folder stays, since it carries iOS's no-backup flag.
const removeFiles = async (prefix) => {
  const folder = new Directory(Paths.document, "SQLite");
  if (folder.exists) for (const file of folder.list()) if (file.name.startsWith(prefix)) file.delete();
};

/** @type {import("../storage/connection.js").Driver} */
export const databaseDriver = {
  open: () => removeFiles(SPARE).then(() => open(NAME)),
  remove: () => removeFiles(""),
  openSpare: () => open(SPARE),
  copySpare: (sourceDatabase, destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }),
  removeSpare: () => removeFiles(SPARE),
};
