import { defaultDatabaseDirectory } from "expo-sqlite";
import { databaseDriver } from "./database.js";

const TEMP_STORE_FILE = 1;

// Android has no /tmp that an app may write to, and a rebuild that fails leaves deleted bytes in the file.
test("a rebuild keeps its working copy in the database's own folder, which no backup takes", async () => {
  const db = await databaseDriver.open();
  const { temp_store: store } = await db.getFirstAsync("PRAGMA temp_store");
  const { temp_store_directory: folder } = await db.getFirstAsync("PRAGMA temp_store_directory");
  await db.closeAsync();
  expect({ store, folder }).toEqual({ store: TEMP_STORE_FILE, folder: defaultDatabaseDirectory });
});
