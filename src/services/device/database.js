import { Directory, Paths } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

const NAME = "trips.db";

const sqlText = (text) => `'${text.replace(/'/g, "''")}'`;

export const databaseDriver = {
  open: async () => {
    const db = await openDatabaseAsync(NAME);
    // As built, the library would hold a second copy of the whole database in memory during a rebuild.
    await db.execAsync(
      `PRAGMA temp_store = FILE; PRAGMA temp_store_directory = ${sqlText(defaultDatabaseDirectory)}`,
    );
    return db;
  },
  // deleteDatabaseAsync would leave the side files. The folder stays, since it carries iOS's no-backup flag.
  remove: async () => {
    const folder = new Directory(Paths.document, "SQLite");
    if (folder.exists) folder.list().forEach((file) => file.delete());
  },
};
