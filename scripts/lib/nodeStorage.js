import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import Database from "better-sqlite3";
import { createStorage } from "../../src/services/storage/createStorage.js";

/** As expo-sqlite binds: booleans as integers, undefined as NULL. */
const bindable = (value) => (typeof value === "boolean" ? Number(value) : (value ?? null));

/** The part of expo-sqlite's async API that storage uses, over better-sqlite3 on a real file. */
const open = async (file) => {
  const db = new Database(file);
  // As in expo-sqlite, the schema can be written to, which a repair needs.
  db.unsafeMode();
  const statements = new Map();
  const call =
    (method) =>
    async (sql, values = []) => {
      if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
      return statements.get(sql)[method](values.map(bindable)) ?? null;
    };
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: (sql, values) =>
      call("run")(sql, values).then(({ changes, lastInsertRowid }) => ({
        changes,
        lastInsertRowId: lastInsertRowid,
      })),
    getFirstAsync: call("get"),
    getAllAsync: call("all"),
    isInTransactionAsync: async () => db.inTransaction,
    closeAsync: async () => void db.close(),
  };
};

const remove = async (file) => {
  for (const suffix of ["", "-wal", "-shm", "-journal"]) fs.rmSync(file + suffix, { force: true });
};

/** @returns {import("../../src/services/storage/connection.js").Driver} */
export const createNodeDriver = (file) => {
  const spare = `${file}.spare`;
  return {
    open: () => remove(spare).then(() => open(file)),
    remove: () => remove(spare).then(() => remove(file)),
    openSpare: () => open(spare),
    // better-sqlite3 copies into a file, and not into a connection.
    copySpare: async () => {
      const source = new Database(spare);
      await source.backup(file).finally(() => source.close());
    },
    removeSpare: () => remove(spare),
  };
};

export const openNodeStorage = (file, options) =>
  createStorage({ driver: createNodeDriver(file), newId: randomUUID, ...options });

/** Storage in a new temporary folder; `dispose` closes it and removes the folder. */
export const openScratchStorage = ({ createDriver = createNodeDriver, ...options } = {}) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "fuel-"));
  const file = path.join(folder, "trips.db");
  const storage = openNodeStorage(file, { driver: createDriver(file), ...options });
  const dispose = async () => {
    await storage.connection.close();
    fs.rmSync(folder, { recursive: true });
  };
  return { storage, folder, file, dispose };
};
