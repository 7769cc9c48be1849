import fs from "node:fs";
import {
  RELEASES,
  diskFull,
  pagesOf,
  upToDate,
  watchedDriver,
  zeroed,
} from "../../../../test/damagedFiles.js";
import { asFile } from "../../../../test/exportFiles.js";
import { newScratch, newStorage } from "../../../../test/scratchTrips.js";
import { refreshReports } from "../../trips/refresh.js";
import { createStorage } from "../createStorage.js";
import { exportData } from "./exportData.js";
import { importData } from "./importData.js";

const PAGE = 4096;
const RELEASED = RELEASES["1.0.0"];
const HOLD_TRIPS = ["trips", "samples", "recordings"];
const NOTHING_READABLE = "Nothing in the file that holds your trips can be read.";

/** The export's trips, its other rows and its losses, once an import has taken the file. */
const exportOf = async (storage) => {
  let text = "";
  const { losses } = await exportData(storage, { write: (piece) => (text += piece) });
  const lines = text.split("\n").filter((line) => line.startsWith('{"trip"'));
  const to = newStorage();
  expect(await importData(to, asFile(text))).toMatchObject({ trips: lines.length });
  await Promise.all([storage, to].map(({ connection }) => connection.destroy()));
  const others = text.split("\n").filter((line) => /^\{"(vehicle|fillUp)"/.test(line));
  return { trips: lines.map((line) => JSON.parse(line)), others, losses };
};

const essenceOf = ({ trip, packed, aiReports }) => JSON.stringify([trip.id, trip.title, packed, aiReports]);

/** Written afresh, which puts the list of tables first. As released, a page of that list lies behind most recordings. */
const upgraded = async () => {
  const { storage, file } = newScratch(await upToDate(RELEASED));
  await storage.connection.run((db) => db.execAsync("VACUUM"));
  await storage.connection.close();
  return fs.readFileSync(file);
};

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
    const isUnnoticeable = ({ name, pagetype }) => name === "series" && pagetype !== "leaf";
    expect(outcomes.filter((page) => page.named !== page.hurt && !isUnnoticeable(page))).toEqual([]);
    // More than two trips share only the pages that list the trips and their recordings.
    const isShared = ({ name, pagetype }) =>
      ["trips", "recordings"].includes(name) && ["leaf", "internal"].includes(pagetype);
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
    await expect(storage.trips.page()).rejects.toMatchObject({ code: "SQLITE_CORRUPT" });
    await exportData(storage, { write: () => {} });
    expect(fs.readFileSync(file).equals(cut)).toBe(true);
    const exported = await exportOf(storage);
    const cutPages = pagesOf(bytes).filter(
      ({ name, pageno }) => pageno >= lastSampled && HOLD_TRIPS.includes(name),
    );
    expect(exported.losses.length).toBeGreaterThan(0);
    expect(exported.losses.length).toBeLessThanOrEqual(Math.min(5, cutPages.length));
    expect(countWhole(exported)).toBe(6 - exported.losses.length);
  });
});

/** On a disk that has no room for the database's upgrade. */
const withNoRoom = async (bytes) => {
  const driver = watchedDriver(newScratch(bytes).file, (sql) => {
    if (sql === "COMMIT") throw diskFull();
  });
  const storage = createStorage({ driver });
  await expect(storage.trips.page()).rejects.toThrow("disk is full");
  return storage;
};

test.each(Object.keys(RELEASES))(
  "the database of %s with no room for its upgrade exports whole",
  async (release) => {
    const bytes = RELEASES[release];
    const exported = await exportOf(await withNoRoom(bytes));
    expect(exported).toEqual(await exportOf(newStorage(bytes)));
    expect(exported.losses).toEqual([]);
  },
);

test("database 6, cut off, exports its vehicles and the trips before the cut, and is left as it was", async () => {
  const bytes = RELEASES["1.1.0"];
  const cut = bytes.subarray(0, bytes.length - 4 * PAGE);
  const { storage, file } = newScratch(cut);
  await exportData(storage, { write: () => {} });
  expect(fs.readFileSync(file).equals(cut)).toBe(true);
  const [exported, sound] = [await exportOf(storage), await exportOf(newStorage(bytes))];
  expect(exported.others).toEqual(sound.others);
  expect(exported.trips.slice(0, 5)).toEqual(sound.trips.slice(0, 5));
});

test.each(["1.2.0", "1.3.0"])(
  "the database of %s gives every recording without the last page of its list of tables",
  async (release) => {
    const bytes = fs.readFileSync(`test/released/${release}/trips.db`);
    const page = pagesOf(bytes).findLast(({ name }) => name === "sqlite_schema");
    const recordingsOf = async (file) =>
      (await exportOf(newStorage(file))).trips.map(({ trip, packed }) => [trip.id, packed]);
    expect(await recordingsOf(zeroed(bytes, page))).toEqual(await recordingsOf(bytes));
  },
);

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
