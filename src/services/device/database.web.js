import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const NAME = "trips.db";

export const databaseDriver = {
  open: () => openDatabaseAsync(NAME),
  remove: () => deleteDatabaseAsync(NAME),
};
