import fs from "node:fs";
import { openNodeStorage } from "../../../scripts/lib/nodeStorage.js";
import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { diskFull, pagesOf, watchedDriver, zeroed } from "../../../test/damagedFiles.js";
import { asFile, exportText } from "../../../test/exportFiles.js";
import { addCar, addTrip, newScratch, newStorage } from "../../../test/scratchTrips.js";
import { foundIn } from "../../../test/traces.js";
import { withoutPositions } from "../analysis/withoutPositions.js";
import { ANALYSIS_VERSION } from "../analysis/version.js";
import { refreshReports } from "../trips/refresh.js";
import { listAllRoutes, removeRoutes } from "../trips/removeRoutes.js";
import { packSamples, unpackSamples } from "./packing/packSamples.js";
import { importData } from "./transfer/importData.js";

jest.mock("../analysis/withoutPositions.js", () => {
  const actual = jest.requireActual("../analysis/withoutPositions.js");
  return { ...actual, withoutPositions: jest.fn(actual.withoutPositions) };
});

const { begin } = roadsForTests(afterEach);

const execute = (storage, sql) => storage.connection.run((db) => db.execAsync(sql));
const readTracks = async (storage) =>
  (await storage.connection.run((db) => db.getAllAsync("SELECT track FROM reports ORDER BY trip"))).map(
    ({ track }) => track,
  );

const exportedRecordings = async (storage, options) =>
  (await exportText(storage, options))
    .trim()
    .split("\n")
    .flatMap((line) => JSON.parse(line).packed ?? []);

/** The recordings without routes, each unpacked whole, cleaned and packed again. */
const theSlowWay = async (storage) => {
  const bare = [];
  for (const packed of await exportedRecordings(storage))
    bare.push(packed.positions ? packSamples(await withoutPositions(unpackSamples(packed))) : packed);
  expect(bare).not.toEqual([]);
  return bare;
};

/** Holds an export without routes against the slow way, and gives how many tracks it had to work out. */
const countWorkedOut = async (storage) => {
  const expected = await theSlowWay(storage);
  withoutPositions.mockClear();
  expect(await exportedRecordings(storage, { withRoutes: false })).toEqual(expected);
  return withoutPositions.mock.calls.length;
};

const expectRightAtOnceAndQuickSoon = async (storage, waiting) => {
  expect(await countWorkedOut(storage)).toBe(waiting);
  await refreshReports(storage);
  expect(await countWorkedOut(storage)).toBe(0);
  expect(await storage.tracks.listAwaiting()).toEqual([]);
};

/** An adapter trip and a phone-only one, with their tracks. */
const newHistory = async () => {
  const scratch = newScratch();
  const vehicle = await addCar(scratch.storage);
  const ids = [
    await addTrip(scratch.storage, vehicle, 1),
    await addTrip(scratch.storage, vehicle, 2, { phone: true }),
  ];
  await refreshReports(scratch.storage);
  return { ...scratch, vehicle, ids };
};

/** The first `seconds` of one drive, on a phone of its own. */
const phoneWithPart = async (seconds) => {
  const storage = newStorage();
  const alter = (rows) => rows.slice(0, seconds);
  return { storage, id: await addTrip(storage, await addCar(storage), 1, { durationS: 600, alter }) };
};

describe("an export without routes is as the slow way makes it, and needs no unpacking once the app has caught up", () => {
  test.each([
    ["1.0.0", 4],
    ["1.1.0", 5],
    ["1.2.0", 4],
    ["1.3.0", 3],
  ])("after an upgrade from %s", (release, routes) =>
    expectRightAtOnceAndQuickSoon(newStorage(fs.readFileSync(`test/released/${release}/trips.db`)), routes),
  );

  test("after an import of adapter and phone-only trips", async () => {
    const storage = newStorage();
    await importData(storage, asFile(await exportText((await newHistory()).storage)));
    await expectRightAtOnceAndQuickSoon(storage, 2);
  });

  test("after an import extends a trip", async () => {
    const [{ storage }, longer] = [await phoneWithPart(300), await phoneWithPart(600)];
    await refreshReports(storage);
    expect(await importData(storage, asFile(await exportText(longer.storage)))).toMatchObject({
      extended: 1,
    });
    await expectRightAtOnceAndQuickSoon(storage, 1);
  });

  test("after routes come back", async () => {
    const [from, storage] = [(await newHistory()).storage, newStorage()];
    await importData(storage, asFile(await exportText(from, { withRoutes: false })));
    await expectRightAtOnceAndQuickSoon(storage, 0);
    await importData(storage, asFile(await exportText(from)));
    await expectRightAtOnceAndQuickSoon(storage, 2);
  });

  test("after a trip has ended by itself, reopened and ended again", async () => {
    const road = await begin();
    await road.leg();
    await road.keep(0, 330);
    await refreshReports(road.storage);
    expect([road.state(), await countWorkedOut(road.storage)]).toEqual(["watching", 1]);
    await road.leg();
    await road.call("stop");
    await expectRightAtOnceAndQuickSoon(road.storage, 1);
  });

  test("after an update of the analysis, whose old tracks differ", async () => {
    const { storage } = await newHistory();
    await execute(
      storage,
      `UPDATE reports SET track = (SELECT track FROM reports WHERE trip = 1);
       UPDATE trips SET analysisVersion = ${ANALYSIS_VERSION - 1}`,
    );
    await expectRightAtOnceAndQuickSoon(storage, 2);
  });
});

describe("a track that cannot be had is worked out", () => {
  test.each([
    ["cut short", "UPDATE reports SET track = substr(track, 1, 99)"],
    ["changed", "UPDATE reports SET track = replace(track, 'A', 'B')"],
    ["lost with its report", "DELETE FROM reports"],
  ])("if it is %s", async (_how, sql) => {
    const { storage } = await newHistory();
    await execute(storage, sql);
    expect(await countWorkedOut(storage)).toBe(2);
    const expected = await theSlowWay(storage);
    await removeRoutes(storage, await listAllRoutes(storage));
    expect(await exportedRecordings(storage)).toEqual(expected);
  });

  test("if any page of the reports is lost", async () => {
    const { storage, file } = await newHistory();
    const expected = await exportText(storage, { withRoutes: false });
    await storage.connection.close();
    const bytes = fs.readFileSync(file);
    const pages = pagesOf(bytes).filter(({ name }) => name === "reports");
    expect(pages.length).toBeGreaterThan(4);
    for (const page of pages)
      expect(await exportText(newStorage(zeroed(bytes, page)), { withRoutes: false })).toBe(expected);
  });

  test.each([
    ["its upgrade", /user_version =/],
    ["the tracks", /SET track/],
  ])("if the disk has no room for %s", async (_what, refused) => {
    const bytes = fs.readFileSync("test/released/1.3.0/trips.db");
    const { file } = newScratch(bytes);
    const driver = watchedDriver(file, (sql) => {
      if (refused.test(sql)) throw diskFull();
    });
    const storage = openNodeStorage(file, { driver });
    await expect(refreshReports(storage)).rejects.toThrow("full");
    expect(await countWorkedOut(storage)).toBe(3);
    await storage.connection.close();
  });
});

test("a damaged recording is tried once", async () => {
  const { storage, id } = await phoneWithPart(300);
  await execute(storage, "UPDATE recordings SET positions = substr(positions, 1, 99)");
  expect(await storage.tracks.listAwaiting()).toEqual([id]);
  await refreshReports(storage);
  expect([await storage.tracks.listAwaiting(), await readTracks(storage)]).toEqual([[], [null]]);
});

test.each([
  ["loses its route", ({ storage, id }) => storage.privacy.removeRoute(id), [null]],
  ["is deleted", ({ storage, id }) => storage.trips.remove(id), []],
  [
    "is extended",
    async ({ storage }) => importData(storage, asFile(await exportText((await phoneWithPart(600)).storage))),
    [null],
  ],
])("a trip that %s while its track is worked out keeps none", async (_what, change, tracks) => {
  const phone = await phoneWithPart(300);
  withoutPositions.mockImplementationOnce(async (samples) => {
    await change(phone);
    return withoutPositions(samples);
  });
  await phone.storage.tracks.prepare(phone.id);
  expect(await readTracks(phone.storage)).toEqual(tracks);
});

test("routes are removed with no unpacking, and each track then stands only in its recording", async () => {
  const { storage } = await newHistory();
  const expected = await theSlowWay(storage);
  withoutPositions.mockClear();
  await removeRoutes(storage, await listAllRoutes(storage));
  await refreshReports(storage);
  expect(withoutPositions).not.toHaveBeenCalled();
  expect([await exportedRecordings(storage), await readTracks(storage)]).toEqual([expected, [null, null]]);
});

test("a track is the same at another place and height, and leaves the file with its trip", async () => {
  const { storage, folder, vehicle, ids } = await newHistory();
  const alter = (rows) =>
    rows.map((row) => ({ ...row, lat: -row.lat, lon: row.lon - 2, altM: row.altM + 900 }));
  const twinId = await addTrip(storage, vehicle, 1, { alter });
  await refreshReports(storage);
  const [track, , twin] = await readTracks(storage);
  expect(twin).toBe(track);

  const traces = track.match(/[A-Za-z0-9+/]{48}/g);
  expect(foundIn(folder, traces).length).toBeGreaterThan(3);
  for (const id of [ids[0], twinId]) await storage.trips.remove(id);
  expect(foundIn(folder, traces)).toEqual([]);
});

test("a long trip's track is worked out with pauses for the screen", async () => {
  const storage = newStorage();
  const id = await addTrip(storage, await addCar(storage), 1, { durationS: 5400, phone: true });
  const pause = jest.fn();
  await storage.tracks.prepare(id, pause);
  expect(pause.mock.calls.length).toBeGreaterThan(4);
});
