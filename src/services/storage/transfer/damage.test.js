import fs from "node:fs";
import Database from "better-sqlite3";
import { createNodeDriver } from "../../../../scripts/lib/nodeStorage.js";
import { asFile } from "../../../../test/exportFiles.js";
import { newScratch, newStorage } from "../../../../test/scratchTrips.js";
import { refreshReports } from "../../trips/refresh.js";
import { createStorage } from "../createStorage.js";
import { exportData } from "./exportData.js";
import { importData } from "./importData.js";

const PAGE = 4096;
const RELEASED = fs.readFileSync("test/released/1.0.0/trips.db");
const NOTHING_READABLE = "Nothing in the file that holds your trips can be read.";

/** The export's trip lines and its losses, once an import has taken the file. */
const exportOf = async (storage) => {
  let text = "";
  const { losses } = await exportData(storage, { write: (piece) => (text += piece) });
  const lines = text.split("\n").filter((line) => line.startsWith('{"trip"'));
  const to = newStorage();
  expect(await importData(to, asFile(text))).toMatchObject({ trips: lines.length });
  await Promise.all([storage, to].map(({ connection }) => connection.destroy()));
  return { trips: lines.map((line) => JSON.parse(line)), losses };
};

const essenceOf = ({ trip, packed, aiReports }) => JSON.stringify([trip.id, trip.title, packed, aiReports]);

const upgraded = async () => {
  const { storage, file } = newScratch(RELEASED);
  await refreshReports(storage);
  await storage.connection.close();
  return fs.readFileSync(file);
};

/** Each page as `{ pageno, name, pagetype }`, with the table or index that it belongs to. */
const pagesOf = (bytes) => {
  const db = new Database(newScratch(bytes).file);
  const pages = db.prepare("SELECT pageno, name, pagetype FROM dbstat").all();
  db.close();
  return pages;
};

const zeroed = (bytes, { pageno }) => Buffer.from(bytes).fill(0, (pageno - 1) * PAGE, pageno * PAGE);

describe.each([
  ["database 4", async () => RELEASED],
  ["today's database", upgraded],
])("%s", (_name, load) => {
  let bytes, sound;
  const countWhole = ({ trips }) => trips.filter((trip) => sound.includes(essenceOf(trip))).length;
  beforeAll(async () => {
    bytes = await load();
    sound = (await exportOf(newStorage(bytes))).trips.map(essenceOf);
    expect(sound).toHaveLength(6);
  });

  test("with any page of its tables zeroed, exports a file that imports, and names each trip that is not whole", async () => {
    const outcomes = [];
    for (const page of pagesOf(bytes).filter(({ name }) => name !== "sqlite_schema")) {
      const exported = await exportOf(newStorage(zeroed(bytes, page)));
      outcomes.push({ ...page, hurt: 6 - countWhole(exported), named: exported.losses.length });
    }
    // Database 4 has no checksum on its series, and SQLite has none on the last page of a long row.
    const isUnnoticeable = ({ name, pagetype }) => name === "series" && pagetype === "overflow";
    expect(outcomes.filter((page) => page.named !== page.hurt && !isUnnoticeable(page))).toEqual([]);
    // More than two trips share only the pages that list the trips and their recordings.
    const isShared = ({ name, pagetype }) =>
      ["trips", "recordings"].includes(name) && pagetype !== "overflow";
    expect(outcomes.filter((page) => page.hurt > 2 && !isShared(page))).toEqual([]);
    expect(outcomes.filter(({ hurt }) => hurt === 1).length).toBeGreaterThan(10);
  }, 300_000);

  test("without its first page, says that nothing can be read", () =>
    expect(exportOf(newStorage(zeroed(bytes, { pageno: 1 })))).rejects.toThrow(NOTHING_READABLE));

  test("cut off, exports the trips before the cut, and is left as it was", async () => {
    const lastSampled = Math.max(
      ...pagesOf(bytes).flatMap(({ name, pageno }) =>
        ["samples", "recordings"].includes(name) ? pageno : [],
      ),
    );
    const cut = bytes.subarray(0, (lastSampled - 1) * PAGE);
    const { storage, file } = newScratch(cut);
    await expect(storage.trips.page()).rejects.toHaveProperty(
      "message",
      expect.stringContaining("malformed"),
    );
    await exportData(storage, { write: () => {} });
    expect(fs.readFileSync(file).equals(cut)).toBe(true);
    const exported = await exportOf(storage);
    expect([countWhole(exported), exported.losses]).toMatchObject([5, [{ title: expect.any(String) }]]);
  });
});

/** Database 4, on a disk that has no room for its upgrade even without its old results. */
const withNoRoom = async (bytes) => {
  const driver = createNodeDriver(newScratch(bytes).file);
  const open = async () => {
    const db = await driver.open();
    const execAsync = (sql) =>
      sql === "COMMIT" ? Promise.reject(new Error("database or disk is full")) : db.execAsync(sql);
    return { ...db, execAsync };
  };
  const storage = createStorage({ driver: { ...driver, open } });
  await expect(storage.trips.page()).rejects.toThrow("disk is full");
  return storage;
};

test("database 4 with no room for its upgrade exports whole", async () => {
  expect(await exportOf(await withNoRoom(RELEASED))).toEqual(await exportOf(newStorage(RELEASED)));
});

test("a file that will not open also gives the trip that was being recorded", async () => {
  const bytes = fs.readFileSync("test/released/1.0.0/recording.db");
  const reference = newStorage(bytes);
  const { tripId } = await reference.recording.load();
  expect(await exportOf(await withNoRoom(bytes))).toMatchObject({
    trips: [{ trip: { id: tripId }, packed: await reference.samples.readPacked(tripId) }],
    losses: [],
  });
});

test("trips whose rows are lost keep their recordings, and the driver is told", async () => {
  const page = pagesOf(RELEASED).find(({ name }) => name === "trips");
  const [storage, reference] = [newStorage(zeroed(RELEASED, page)), newStorage(RELEASED)];
  const [trips, expected] = [await storage.trips.page(), await reference.trips.page()];
  expect(trips).toMatchObject(
    expected.map(({ id, vehicleId, fuelType }) => ({
      id,
      vehicleId,
      fuelType,
      state: "failed",
      damaged: true,
    })),
  );
  expect(await storage.samples.read(trips[0].id)).toEqual(await reference.samples.read(trips[0].id));
  expect(await storage.recording.takeNotices()).toEqual([{ kind: "repaired", tripId: null }]);
});

test("an earlier export mends a trip whose recording was lost", async () => {
  const bytes = await upgraded();
  let text = "";
  await exportData(newStorage(bytes), { write: (piece) => (text += piece) });
  const page = pagesOf(bytes).findLast(({ name }) => name === "recordings");
  const storage = newStorage(zeroed(bytes, page));
  expect(await importData(storage, asFile(text))).toMatchObject({ trips: 0, extended: 1, alreadyHere: 5 });
  expect((await exportOf(storage)).losses).toEqual([]);
});

test.each([
  ["figure", "UPDATE trips SET lPer100 = 1e12 WHERE key = 3", [], { figures: null }],
  [
    "route",
    "UPDATE recordings SET positions = '1' || positions WHERE trip = 3",
    ["route"],
    { packed: { positions: null } },
  ],
  ["AI Report", "UPDATE aiReports SET sectionsJson = '{}'", ["aiReport"], { aiReports: [] }],
  [
    "vehicle",
    "UPDATE vehicles SET massClass = 'huge' WHERE NOT archived",
    ["all"],
    { trip: { damaged: false } },
  ],
])("a faulty %s costs only itself", async (_what, sql, lost, third) => {
  const storage = newStorage(RELEASED);
  await refreshReports(storage);
  await storage.connection.run((db) => db.execAsync(sql));
  const { trips, losses } = await exportOf(storage);
  expect(losses.map((loss) => loss.lost)).toEqual(lost);
  expect(trips.filter(({ packed }) => packed)).toHaveLength(6);
  expect(trips[2]).toMatchObject(third);
});
