/** The part of expo-sqlite's async API that storage uses, over sql.js. Hermes has no files and no WebAssembly. */
export const driverOver = (sqlite) => {
  const db = new sqlite.Database();
  const getAllAsync = async (sql, values = []) => {
    const statement = db.prepare(sql);
    try {
      statement.bind(values.map((value) => value ?? null));
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  const getFirstAsync = async (sql, values) => (await getAllAsync(sql, values))[0] ?? null;
  const database = {
    getAllAsync,
    getFirstAsync,
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, values) => {
      await getAllAsync(sql, values);
      return getFirstAsync("SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId");
    },
    // Asked only after a statement has failed, which no statement here should.
    isInTransactionAsync: async () => true,
    closeAsync: async () => {},
  };
  return { open: async () => database };
};
