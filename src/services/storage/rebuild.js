// secure_delete zeroes a deleted row, but not the copies that were left in a page's unused middle when
// SQLite moved rows between pages. Only writing the file afresh is sure to remove those.
//
// The header's application_id says that a rebuild is owed. It commits together with the deletion, so
// neither a kill nor a full disk can make the app forget.

export const oweRebuild = (db) => db.execAsync("PRAGMA application_id = 1");

export const emptyLog = (db) => db.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");

export const rebuildIfOwed = async (db) => {
  if (!(await db.getFirstAsync("PRAGMA application_id")).application_id) return;
  try {
    await db.execAsync("VACUUM");
    await emptyLog(db);
    await db.execAsync("PRAGMA application_id = 0");
  } catch {
    // It needs room for two more copies, and deleting trips is how a driver makes room. The debt stands.
  }
};
