// expo-sqlite's native module over better-sqlite3 on real files, so that its own JavaScript runs in tests.
import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

class NativeDatabase {
  constructor(file) {
    this.file = file;
  }
  async initAsync() {
    this.db = new Database(this.file).unsafeMode();
  }
  async execAsync(sql) {
    this.db.exec(sql);
  }
  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.db.prepare(sql);
  }
  async isInTransactionAsync() {
    return this.db.inTransaction;
  }
  async closeAsync() {
    this.db.close();
  }
}

class NativeStatement {
  async runAsync(_database, primitives, blobs) {
    const values = Object.assign([], primitives, blobs);
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(values);
      this.rows = [];
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = this.statement.raw().all(values);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async stepAsync() {
    return this.rows.shift() ?? null;
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  }
  async resetAsync() {}
  async finalizeAsync() {}
}

// Kept on the global object so that a relaunch, which resets every module, finds the same files.
globalThis.phoneFolder ??= fs.mkdtempSync(path.join(process.env.TEST_SCRATCH, "phone-"));

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: path.join(globalThis.phoneFolder, "SQLite"),
  ensureDatabasePathExistsAsync: async (file) => void fs.mkdirSync(path.dirname(file), { recursive: true }),
  backupDatabaseAsync: (destination, _name, source) => source.db.backup(destination.file),
  // As on a phone: only the main file goes, and a missing one is an error.
  deleteDatabaseAsync: async (file) => fs.rmSync(file),
};
