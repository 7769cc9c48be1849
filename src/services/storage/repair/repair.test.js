import fs from "node:fs";
import Database from "better-sqlite3";
import { openNodeStorage } from "../../../../scripts/lib/nodeStorage.js";
import {
  RELEASES,
  diskFull,
  pagesOf,
  upToDate,
  watchedDriver,
  zeroed,
} from "../../../../test/damagedFiles.js";
import { newScratch, newStorage } from "../../../../test/scratchTrips.js";
import { refreshReports } from "../../trips/refresh.js";
import { unnoticedDamage } from "./damage.js";

const TOLD = [{ kind: "repaired", tripId: null }];

let today;
beforeAll(async () => {
  today = await upToDate(RELEASES["1.1.0"]);
});

const pagesIn = (bytes, table, kind) =>
  pagesOf(bytes).filter(({ name, pagetype }) => name === table && (!kind || pagetype === kind));

/** Has a job meet damage once. */
const repairNow = ({ connection }) =>
  connection.run(jest.fn().mockRejectedValueOnce(unnoticedDamage("A page")).mockResolvedValue());

/** The released databases also hold news of their trips. */
const takeTold = async (storage) => (await storage.recording.takeNotices()).filter(({ tripId }) => !tripId);

const listMarked = async (storage) =>
  (await storage.trips.page()).filter((trip) => trip.damaged).map(({ id }) => id);

/** The trips whose samples cannot be read, or are not all there. */
const listLost = async (storage, sound) => {
  const lost = [];
  for (const { id } of await storage.trips.page()) {
    const samples = await storage.samples.read(id).catch(() => null);
    if (samples?.t.length !== (await sound.samples.read(id)).t.length) lost.push(id);
  }
  return lost;
};

describe("every lost recording is told", () => {
  test.each([
    ["database 4", () => RELEASES["1.0.0"], "samples", 6],
    ["today's database", () => today, "recordings", 1],
  ])("in %s, once it is read", async (_, bytesOf, table, stride) => {
    const sound = newStorage(bytesOf());
    let lostCount = 0;
    for (const page of pagesIn(bytesOf(), table).filter((_page, i) => i % stride === 0)) {
      const storage = newStorage(zeroed(bytesOf(), page));
      const lost = await listLost(storage, sound);
      const told = {
        page,
        marked: await listMarked(storage),
        notices: await takeTold(storage),
      };
      expect(told).toMatchObject({ page, marked: lost, ...(lost.length && { notices: TOLD }) });
      await listLost(storage, sound);
      expect(await takeTold(storage)).toEqual([]);
      lostCount += lost.length;
    }
    expect(lostCount).toBeGreaterThan(6);
  });

  test("by a repair of other damage, though SQLite finds no fault in it", async () => {
    const [tail] = pagesIn(today, "recordings", "tail");
    const storage = newStorage(zeroed(today, tail, ...pagesIn(today, "tripsByTime")));
    expect(await listMarked(storage)).toHaveLength(1);
    expect(await takeTold(storage)).toEqual(TOLD);
  });

  test("as reports are made again after an update", async () => {
    const [tail] = pagesIn(RELEASES["1.1.0"], "recordings", "tail");
    const storage = newStorage(zeroed(RELEASES["1.1.0"], tail));
    await refreshReports(storage);
    expect((await storage.trips.page()).filter((trip) => trip.cannotRemake)).toMatchObject([
      { damaged: true },
    ]);
    expect(await takeTold(storage)).toEqual(TOLD);
  });

  test("when its trip's row is lost together with the index that knew it", async () => {
    const [row] = pagesIn(today, "trips", "tail");
    const storage = newStorage(zeroed(today, row, ...pagesIn(today, "tripsByVehicle")));
    await repairNow(storage);
    expect(await storage.trips.page()).toHaveLength((await newStorage(today).trips.page()).length - 1);
    expect(await takeTold(storage)).toEqual(TOLD);
  });

  test("when a write stopped halfway through a page of samples", async () => {
    const bytes = RELEASES["1.0.0"];
    const endOfPage = pagesIn(bytes, "samples", "leaf")[20].pageno * 4096;
    const storage = newStorage(Buffer.from(bytes).fill(0, endOfPage - 2048, endOfPage));
    await repairNow(storage);
    const lost = await listLost(storage, newStorage(bytes));
    expect(lost).toHaveLength(1);
    expect([await listMarked(storage), await takeTold(storage)]).toEqual([lost, TOLD]);
  });

  test("when samples are lost together with the page that led to them", async () => {
    const bytes = RELEASES["1.0.0"];
    const pages = [pagesIn(bytes, "samples", "internal")[0], pagesIn(bytes, "samples", "leaf")[20]];
    const storage = newStorage(zeroed(bytes, ...pages));
    const lost = await listLost(storage, newStorage(bytes));
    expect(lost).toHaveLength(1);
    expect(await listMarked(storage)).toEqual(expect.arrayContaining(lost));
  });
});

test.each(["tripsByTime", "reports", "lessonTotals"])(
  "a lost page of %s is nothing to tell",
  async (name) => {
    const storage = newStorage(zeroed(today, pagesIn(today, name, "leaf")[0]));
    await repairNow(storage);
    expect([await listMarked(storage), await takeTold(storage)]).toEqual([[], []]);
  },
);

test("a lost page of live samples marks no trip that is packed", async () => {
  const storage = newStorage(zeroed(today, ...pagesIn(today, "samples")));
  await repairNow(storage);
  expect(await listMarked(storage)).toEqual([]);
});

test("the learned totals keep nothing of a lost trip", async () => {
  const storage = newStorage(zeroed(today, pagesIn(today, "trips", "tail")[0]));
  const lost = (await storage.trips.page()).find((trip) => trip.damaged);
  const sound = newStorage(today);
  const [{ id }] = (await sound.trips.page()).filter(({ key }) => key === lost.key);
  const before = await sound.reports.readLessons(lost.vehicleId);
  await sound.trips.remove(id);
  const without = await sound.reports.readLessons(lost.vehicleId);
  expect(without).not.toEqual(before);
  expect(await storage.reports.readLessons(lost.vehicleId)).toEqual(without);
});

test("lost vehicles return under names of their own, with their trips and fill-ups", async () => {
  const { storage: sound, file } = newScratch(today);
  const unused = await sound.vehicles.add({ name: "Van", fuelType: "diesel", massClass: "large" });
  await sound.connection.run((db) => db.runAsync("UPDATE fillUps SET vehicleId = ?", [unused.id]));
  const [vehicles, fillUps] = [await sound.vehicles.list(), await sound.fillUps.list(unused.id)];
  await sound.connection.close();
  const bytes = fs.readFileSync(file);

  const storage = newStorage(zeroed(bytes, ...pagesIn(bytes, "vehicles")));
  const recovered = await storage.vehicles.list();
  expect(recovered.map(({ id }) => id).sort()).toEqual(vehicles.map(({ id }) => id).sort());
  expect(new Set(recovered.map(({ name }) => name)).size).toBe(vehicles.length);
  expect([fillUps.length > 0, await storage.fillUps.list(unused.id)]).toEqual([true, fillUps]);
  expect(await listMarked(storage)).toEqual([]);
});

test("a zeroed fill-up does not keep database 6 from being upgraded", async () => {
  const bytes = RELEASES["1.1.0"];
  const storage = newStorage(zeroed(bytes, pagesIn(bytes, "fillUps", "tail")[0]));
  const { fillUps, trips } = await newStorage(bytes).privacy.summary();
  expect(await storage.privacy.summary()).toMatchObject({ fillUps: fillUps - 1, trips });
  expect(await takeTold(storage)).toEqual(TOLD);
});

test.each(Object.keys(RELEASES))(
  "a repair that left the database of %s without a vehicle is finished",
  async (release) => {
    const { storage, file } = newScratch(RELEASES[release]);
    new Database(file).exec("PRAGMA foreign_keys = OFF; DELETE FROM vehicles WHERE rowid = 1").close();
    expect((await storage.trips.page()).map(({ vehicleName }) => vehicleName)).toContain("Recovered vehicle");
    expect(await takeTold(storage)).toEqual(TOLD);
  },
);

test("a repair with no room leaves the rest in use, and is tried again after a rest", async () => {
  const { file } = newScratch(zeroed(today, ...pagesIn(today, "fillUps", "leaf")));
  let [nowMs, attempts, isFull] = [0, 0, true];
  const driver = watchedDriver(file, (sql) => {
    if (sql !== "COPY") return;
    attempts++;
    nowMs += 1000;
    if (isFull) throw diskFull();
  });
  const storage = openNodeStorage(file, { driver, now: () => nowMs });
  const readFillUps = () => storage.connection.run((db) => db.getAllAsync("SELECT litres FROM fillUps"));
  for (let i = 0; i < 3; i++) await expect(readFillUps()).rejects.toMatchObject({ code: "SQLITE_FULL" });
  expect([attempts, await listMarked(storage)]).toEqual([1, []]);

  [nowMs, isFull] = [nowMs + 10_000, false];
  expect([await readFillUps(), await takeTold(storage)]).toEqual([[], TOLD]);
  await storage.connection.close();
});
