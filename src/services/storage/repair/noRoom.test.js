import fs from "node:fs";
import { openNodeStorage } from "../../../../scripts/lib/nodeStorage.js";
import { RELEASES, diskFull, pagesOf, watchedDriver, zeroed } from "../../../../test/damagedFiles.js";
import { createQuickDriver } from "../../../../test/quickDriver.js";
import { newScratch } from "../../../../test/scratchTrips.js";
import { exportData } from "../transfer/exportData.js";
import { lossInWords } from "../transfer/losses.js";
import { unnoticedDamage } from "./damage.js";

const RELEASED = RELEASES["1.1.0"];

/** A disk with room for the upgrade, and none for a repair until `disk.hasRoom`. */
const withLostPage = (table, kind) => {
  const page = pagesOf(RELEASED).findLast(({ name, pagetype }) => name === table && pagetype === kind);
  const { file } = newScratch(zeroed(RELEASED, page));
  const disk = { hasRoom: false };
  const driver = watchedDriver(file, (sql) => {
    if (sql === "COPY" && !disk.hasRoom) throw diskFull();
  });
  return { disk, storage: openNodeStorage(file, { driver, now: () => 0 }) };
};

const exportOf = (storage) => exportData(storage, { write: () => {} });

test.each([
  ["recordings", "leaf"],
  ["recordings", "overflow"],
  ["reports", "leaf"],
])(
  "with no room for a repair, a lost page of %s (%s) does not keep the app from opening",
  async (...page) => {
    const { storage } = withLostPage(...page);
    expect(await storage.trips.page()).toHaveLength(7);
    await storage.connection.close();
  },
);

test.each(["recordings", "trips"])(
  "an export says so when room would let it read past a lost page of %s",
  async (table) => {
    const { storage, disk } = withLostPage(table, "internal");
    const { losses } = await exportOf(storage);
    expect(lossInWords(losses[0])).toMatch(/^Storage is full: free some space and export again/);
    disk.hasRoom = true;
    expect(await exportOf(storage)).toMatchObject({ tripIds: { length: 7 }, losses: [] });
    await storage.connection.close();
  },
);

test.each(["vehicles", "sqlite_autoindex_vehicles_1"])(
  "with no room for a repair, a lost page of %s costs the export no trip",
  async (name) => {
    const { storage } = withLostPage(name, "leaf");
    expect((await exportOf(storage)).tripIds).toHaveLength(7);
    await storage.connection.close();
  },
);

test("a repair that fills the disk hands back all the room that it took", async () => {
  const { file, folder } = newScratch(RELEASED);
  // What a backup has written stays in the log when it is rolled back.
  const copySpare = async (_spare, db) => {
    await db.execAsync(
      "PRAGMA cache_size = 1; BEGIN; CREATE TABLE part AS SELECT randomblob(500000); ROLLBACK",
    );
    throw diskFull();
  };
  const { connection } = openNodeStorage(file, { driver: { ...createQuickDriver(file), copySpare } });
  await expect(connection.run(() => Promise.reject(unnoticedDamage("A page")))).rejects.toThrow("is full");
  expect([fs.readdirSync(folder).length, fs.statSync(`${file}-wal`).size]).toEqual([3, 0]);
  await connection.close();
});
