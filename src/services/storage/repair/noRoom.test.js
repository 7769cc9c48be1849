import { openNodeStorage } from "../../../../scripts/lib/nodeStorage.js";
import { RELEASES, diskFull, pagesOf, watchedDriver, zeroed } from "../../../../test/damagedFiles.js";
import { newScratch } from "../../../../test/scratchTrips.js";
import { exportData } from "../transfer/exportData.js";
import { lossInWords } from "../transfer/losses.js";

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
