import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { sum } from "d3-array";
import {
  createNodeDriver,
  openNodeStorage,
  openScratchStorage,
} from "../../../../scripts/lib/nodeStorage.js";
import { roadsForTests } from "../../../../scripts/lib/recorderRoad.js";
import { foundIn, tracesOfPlace } from "../../../../test/traces.js";
import { isStorageFull } from "../../../utils/errors.js";
import { loadPage, loadReport } from "../../trips/loadReport.js";
import { refreshReports } from "../../trips/refresh.js";
import { MIGRATIONS } from "../migrate.js";
import { TRIP_FIGURES } from "../tripRows.js";
import { OLD_SCALES } from "./version4.js";

const released = (name) => path.resolve("test/released/1.0.0", name);
const CONTENTS = JSON.parse(fs.readFileSync(released("contents.json")));

let scratch, storage;
beforeEach(() => {
  scratch = openScratchStorage();
  storage = scratch.storage;
});
afterEach(() => scratch.dispose());

/** Puts release 1.0.0's file in place, after `sql`, and gives what is in it as that release would read it. */
const install = async (sql = "") => {
  await storage.connection.destroy();
  fs.writeFileSync(scratch.file, fs.readFileSync(released("trips.db")));
  const db = new Database(scratch.file).exec(sql);
  const all = (query, ...values) => db.prepare(query).all(...values);
  const samplesOf = ({ key }) => {
    const rows = all("SELECT * FROM samples WHERE key >> 20 = ? ORDER BY key", key);
    const columnOf = ([name, scale]) => [name, rows.map((row) => row[name] && row[name] / scale)];
    return {
      t: rows.map((row) => row.key % 2 ** 20),
      ...Object.fromEntries(Object.entries(OLD_SCALES).map(columnOf)),
    };
  };
  const trips = all("SELECT * FROM trips").map((trip) => ({ ...trip, samples: samplesOf(trip) }));
  const old = { trips, vehicles: all("SELECT * FROM vehicles"), aiReports: all("SELECT * FROM aiReports") };
  db.close();
  return old;
};
const TWO_TRIPS = "DELETE FROM trips WHERE key > 2";

const expectSameSamples = async (trips) => {
  for (const { id, samples } of trips) {
    const read = await storage.samples.read(id);
    // As text, which is far quicker than comparing each number.
    for (const name in samples)
      expect(`${name} ${JSON.stringify(read[name])}`).toBe(`${name} ${JSON.stringify(samples[name])}`);
  }
};
const readReports = (trips) => Promise.all(trips.map(({ id }) => storage.reports.get(id)));
const oldTables = () =>
  storage.connection.run((db) => db.getAllAsync("SELECT name FROM sqlite_schema WHERE name LIKE 'old%'"));

test("every trip is listed with its old figures before any is converted", async () => {
  const { trips, vehicles, aiReports } = await install("INSERT INTO faultCodes VALUES (1, 'P0420', 5)");
  const listed = (await loadPage(storage)).reverse();
  const shown = (trip) =>
    ["id", "title", "startedAt", "endedAt", ...TRIP_FIGURES].map((name) =>
      typeof trip[name] === "boolean" ? Number(trip[name]) : trip[name],
    );
  expect(listed.map(shown)).toEqual(trips.map(shown));
  expect(listed.map(({ hasRoute }) => hasRoute)).toEqual(CONTENTS.map(({ hasRoute }) => hasRoute));
  expect(await storage.samples.listPackable()).toHaveLength(trips.length);
  expect(await storage.vehicles.list()).toMatchObject(
    vehicles.map(({ supportedPids, archived, demo, ...same }) => ({
      ...same,
      supportedPids: JSON.parse(supportedPids),
    })),
  );
  expect(await storage.samples.readFaultCodes(trips[0].id)).toEqual([{ t: 5, code: "P0420" }]);
  const [{ tripId, sectionsJson, model }] = aiReports;
  expect(await storage.aiReports.get(tripId)).toEqual({ sections: JSON.parse(sectionsJson), model });
  expect(await storage.aiReports.listSent()).toHaveLength(1);
});

test("every sample survives, and the figures are made again, also where a route was removed", async () => {
  const { trips } = await install();
  await expectSameSamples(trips);
  await refreshReports(storage);
  await expectSameSamples(trips);
  expect(await oldTables()).toEqual([]);
  for (const was of CONTENTS) {
    const { trip, route } = await storage.reports.get(was.id);
    expect(Boolean(route)).toBe(was.hasRoute);
    for (const [name, share] of Object.entries({
      distanceKm: 0.01,
      durationS: 0.02,
      fuelUsedL: 0.03,
      climbM: 0.1,
    })) {
      expect(Math.abs(trip[name] - was[name])).toBeLessThanOrEqual(share * was[name]);
    }
  }
});

test("a trip that is opened before its turn gets the report that the refresh would give it", async () => {
  const { trips } = await install();
  const early = await loadReport(storage, trips[1].id);
  expect(early.explanation.usual).not.toBeNull();
  expect(await storage.reports.listStale()).toHaveLength(trips.length - 2);
  await install();
  await refreshReports(storage);
  expect(await storage.reports.get(trips[1].id)).toMatchObject({ report: early.report });
});

/** Another run of the app on the same file, whose every call to the database goes through `intercept`. */
const launch = async ({ pragma = "", intercept = () => {} }) => {
  let db;
  const open = async () => {
    db = await createNodeDriver(scratch.file).open();
    await db.execAsync(pragma);
    const through = ([name, method]) => [name, async (...values) => intercept() ?? method(...values)];
    return Object.fromEntries(Object.entries(db).map(through));
  };
  const failure = await refreshReports(openNodeStorage(scratch.file, { driver: { open } })).catch(
    (error) => error,
  );
  await db.closeAsync();
  return failure;
};

const afterUndisturbedUpgrade = async () => {
  const { trips } = await install(TWO_TRIPS);
  await refreshReports(storage);
  const reports = await readReports(trips);
  const expectWhole = async () => {
    await refreshReports(storage);
    await expectSameSamples(trips);
    expect([await readReports(trips), await oldTables()]).toEqual([reports, []]);
  };
  return { trips, expectWhole };
};

test("a kill at any statement loses nothing, and the next launch finishes", async () => {
  const { expectWhole } = await afterUndisturbedUpgrade();
  let lastStatement = 0;
  for (let wasKilled = true; wasKilled; lastStatement++) {
    await install(TWO_TRIPS);
    let left = lastStatement;
    wasKilled = await launch({
      intercept: () => (left-- > 0 ? undefined : Promise.reject(new Error("Killed"))),
    });
    await expectWhole();
  }
  expect(lastStatement).toBeGreaterThan(40);
});

test.each([
  ["some", "", 1],
  ["no", "DELETE FROM reports", 5],
])(
  "a disk that fills at any page, with %s old results to give up, loses nothing",
  async (_, sql, leastPages) => {
    const { expectWhole } = await afterUndisturbedUpgrade();
    let sparePages = 0;
    for (let failure = true; failure; sparePages++) {
      await install(`${TWO_TRIPS}; ${sql}`);
      const pages = fs.statSync(scratch.file).size / 4096;
      failure = await launch({ pragma: `PRAGMA max_page_count = ${pages + sparePages}` });
      expect(!failure || isStorageFull(failure)).toBe(true);
      await expectWhole();
    }
    expect(sparePages).toBeGreaterThan(leastPages);
  },
);

/** The pages that today's tables and indexes take, while empty, beyond those of this `version`. */
const emptyPagesSince = (version) => {
  const pagesAfter = (migrations) => {
    const db = new Database().exec(`PRAGMA auto_vacuum = FULL; ${migrations.join(";")}`);
    const pages = db.pragma("page_count", { simple: true });
    db.close();
    return pages;
  };
  return pagesAfter(MIGRATIONS) - pagesAfter(MIGRATIONS.slice(0, version));
};

test("a disk without room for the upgrade gets it from the old results, and each trip hands back more", async () => {
  const { trips } = await install();
  await refreshReports(storage);
  const reports = await readReports(trips);
  await install();
  const onDisk = () =>
    sum(fs.readdirSync(scratch.folder), (name) => fs.statSync(path.join(scratch.folder, name)).size);
  const before = onDisk();
  let most = 0;
  // Six trips give all but 8 of the pages that version 10 needs. Each later table or index gets its own, and no more.
  const laterPages = emptyPagesSince(10);
  const roomBeyond = (pages) => `PRAGMA max_page_count = ${pages + 8 + laterPages}`;
  const failure = await launch({
    pragma: roomBeyond(before / 4096),
    intercept: () => void (most = Math.max(most, onDisk())),
  });
  expect(failure).toBeUndefined();
  expect(most - before).toBeLessThan(400_000 + 2 * 4096 * laterPages);
  await expectSameSamples(trips);
  expect(await readReports(trips)).toEqual(reports);

  await install("DELETE FROM reports");
  const pages = fs.statSync(scratch.file).size / 4096;
  expect(isStorageFull(await launch({ pragma: roomBeyond(pages) }))).toBe(true);
});

test("on a full disk, a trip that is not converted yet still shows its report", async () => {
  const { trips } = await install(TWO_TRIPS);
  await storage.connection.run((db) => db.execAsync("PRAGMA max_page_count = 1"));
  const { trip, report } = await loadReport(storage, trips[1].id);
  expect([report.fuel.missing, trip.climbM > 100]).toEqual([null, true]);
  expect(await storage.reports.listStale()).toHaveLength(2);
});

test.each([
  ["deleted", (id) => storage.trips.remove(id)],
  ["stripped of its route", (id) => storage.privacy.removeRoute(id)],
])("a trip that is %s in the middle of the upgrade leaves no position", async (_, erase) => {
  // Rows that grow are moved, and leave copies in their neighbours' pages.
  const { trips } = await install("DELETE FROM trips WHERE key > 3; UPDATE samples SET mapKpa = 1e12");
  await storage.samples.pack(trips[2].id);
  const tracesOf = ({ samples: { lat, lon } }) =>
    lat.flatMap((_, i) =>
      lat[i] === null ? [] : tracesOfPlace({ lat: lat[i], lon: lon[i] }).filter(Buffer.isBuffer),
    );
  const pairs = (trip) =>
    tracesOf(trip).flatMap((lat, i, all) => (i % 2 ? [] : Buffer.concat([lat, all[i + 1]])));
  expect(foundIn(scratch.folder, pairs(trips[0]))).toEqual(pairs(trips[0]));
  for (const trip of [trips[0], trips[2]]) await erase(trip.id);
  expect(foundIn(scratch.folder, [...pairs(trips[0]), ...pairs(trips[2])])).toEqual([]);
  expect(await oldTables()).not.toEqual([]);
  await expectSameSamples([trips[1]]);
});

describe("a trip under way at the upgrade", () => {
  const { begin } = roadsForTests(afterEach);

  /** The same drive is played by today's code, whose file is then swapped for the one that 1.0.0 wrote. */
  const upgradeAfter = async (name, kmh, seconds) => {
    const road = await begin({ adapter: true });
    await road.leg();
    await road.keep(kmh, seconds);
    await road.kill();
    await road.storage.connection.destroy();
    fs.writeFileSync(road.file, fs.readFileSync(released(name)));
    road.tripId = (await road.storage.recording.load()).tripId;
    return road;
  };

  test.each([
    ["goes on", "recording.db", 50, 20, 4.86, 0],
    // The watch stores nothing, so the restart costs the seconds stood since the trip ended.
    ["reopens", "watching.db", 0, 330, 4.5, 31],
  ])("%s, and ends as one whole trip", async (_, name, kmh, seconds, km, gapS) => {
    const road = await upgradeAfter(name, kmh, seconds);
    await road.call("wake");
    await road.reach(0);
    await road.leg();
    await road.call("stop");
    expect(await road.trips()).toMatchObject([{ id: road.tripId, state: "complete", mode: "adapter", gapS }]);
    expect((await road.trip()).distanceKm).toBeCloseTo(km, 1);
    expect(await road.storage.samples.listPackable()).toEqual([]);
  });
});
