import * as fc from "fast-check";
import { openScratchStorage } from "../../../../scripts/lib/nodeStorage.js";
import { addAiReport, asFile, exportText, rewritten } from "../../../../test/exportFiles.js";
import { analyseTrip } from "../../analysis/analyseTrip.js";
import { vehicleCurve } from "../../analysis/steady/vehicleCurve.js";
import { samplesFromDrive } from "../../simulation/driveSamples.js";
import { playDrive } from "../../simulation/playDrive.js";
import { simulateDrive } from "../../simulation/simulateDrive.js";
import { readDriveCsv } from "../driveCsv.js";
import { importData } from "./importData.js";
import { tripToCsv } from "./tripCsv.js";

const NOT_EXPORTED = ["aiRequests", "notices", "recording", "sqlite_sequence"];
const DAY_MS = 86_400_000;
const MONDAY_MS = Date.UTC(2026, 0, 5, 8);

const opened = [];
const newStorage = () => {
  opened.push(openScratchStorage());
  return opened.at(-1).storage;
};
afterAll(() => Promise.all(opened.map(({ dispose }) => dispose())));

const addTrip = async (storage, vehicle, day, { durationS = 200, phone, alter = (rows) => rows } = {}) => {
  const { id } = await storage.trips.begin({
    vehicle,
    originMs: MONDAY_MS + day * DAY_MS,
    title: `Köln 🚗 "${day}";\n--`,
  });
  const rows = alter(simulateDrive({ seed: day, durationS, fuelType: vehicle.fuelType }));
  await storage.samples.add(id, samplesFromDrive(rows, { phone }));
  await storage.samples.addFaultCodes(id, 5, phone ? [] : ["P0420"]);
  const [samples, faultCodes] = await Promise.all([
    storage.samples.read(id),
    storage.samples.readFaultCodes(id),
  ]);
  await storage.reports.save(id, await analyseTrip({ samples, vehicle, faultCodes }));
  return id;
};

const addCar = (storage, fields) =>
  storage.vehicles.add({ name: "Škoda", fuelType: "petrol", massClass: "medium", ...fields });

/** Every row of every table that an export should carry, with JSON parsed so that the order of its keys is free. */
const contents = (storage) =>
  storage.connection.run(async (db) => {
    const tables = {};
    for (const { name } of await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'")) {
      if (NOT_EXPORTED.includes(name)) continue;
      tables[name] = (await db.getAllAsync(`SELECT * FROM ${name}`)).map((row) =>
        Object.entries(row).map(([column, value]) => [
          column,
          /json$/i.test(column) ? JSON.parse(value) : value,
        ]),
      );
    }
    return tables;
  });

let small;
beforeAll(async () => {
  const storage = newStorage();
  const vehicle = await addCar(storage);
  for (const day of [1, 2]) await addTrip(storage, vehicle, day);
  small = await exportText(storage);
});

describe("export, wipe and import", () => {
  it("give back every table, report, curve and AI Report unchanged", async () => {
    const storage = newStorage();
    const petrol = await addCar(storage, {
      adapterId: "AA:BB",
      supportedPids: ["0C", "10"],
      tankL: 50,
      displacementL: 1.4,
    });
    const diesel = await addCar(storage, { fuelType: "diesel", archived: true });
    const hybrid = await addCar(storage, { fuelType: "hybrid", demo: true });
    await addCar(storage, { name: "No trips" });
    const withoutFuel = (rows) => rows.map(({ fuelRateLh, lambda, ...row }) => row);
    const tripIds = [
      await addTrip(storage, petrol, 1, { durationS: 3700 }),
      await addTrip(storage, petrol, 2, { phone: true }),
      await addTrip(storage, petrol, 3, { alter: (rows) => rows.filter(({ tS }) => tS < 60 || tS > 120) }),
      await addTrip(storage, diesel, 4, { alter: withoutFuel }),
      await addTrip(storage, hybrid, 5, { durationS: 1200 }),
      await addTrip(storage, petrol, 6, { alter: (rows) => rows.map(({ lat, lon, altM, ...row }) => row) }),
    ];
    await storage.privacy.removeRoute(tripIds[2]);
    await addAiReport(storage, tripIds[0]);
    const shown = async () => ({
      reports: await Promise.all(tripIds.map(storage.reports.get)),
      curve: vehicleCurve(await storage.steady.readSums(petrol.id), petrol),
      aiReport: await storage.aiReports.get(tripIds[0]),
      tables: await contents(storage),
    });
    const before = await shown();
    expect(before.curve.bestKmh).not.toBeNull();
    expect(Object.keys(before.tables).filter((name) => before.tables[name].length === 0)).toEqual([]);

    const text = await exportText(storage);
    await storage.connection.destroy();
    expect(await importData(storage, asFile(text))).toEqual({ vehicles: 3, trips: 6, alreadyHere: 0 });
    expect(await shown()).toEqual(before);
    expect(await storage.aiReports.listSent()).toEqual([]);
  });

  it("carry an unfinished trip's samples for Retry, and leave out the trip being recorded", async () => {
    const [from, to] = [newStorage(), newStorage()];
    const vehicle = await addCar(from);
    const tripId = await addTrip(from, vehicle, 1);
    await from.trips.setState(tripId, { state: "processing" });
    await from.trips.begin({ vehicle, originMs: MONDAY_MS, title: "Under way" });
    await importData(to, asFile(await exportText(from)));
    expect(await to.trips.unfinished()).toMatchObject([{ id: tripId, state: "failed" }]);
    expect(await to.samples.read(tripId)).toEqual(await from.samples.read(tripId));
  });

  it.each([
    ["report", "UPDATE reports SET json = json_set(json, '$.timeline.stepS', 0) WHERE trip = 1"],
    ["route", "UPDATE routes SET json = json_set(json, '$.lon[0]', 181) WHERE trip = 1"],
    ["figure", "UPDATE trips SET lPer100 = 1e12 WHERE key = 1"],
    ["curve", "INSERT INTO steadySums (trip, vehicleId, fromKmh) VALUES (1, 'car', 5)"],
  ])("carry a trip with a faulty %s for Retry, and the other trips whole", async (_what, damage) => {
    const [from, to] = [newStorage(), newStorage()];
    await importData(from, asFile(small));
    const [sound, faulty] = await from.trips.page();
    await addAiReport(from, faulty.id);
    await from.connection.run((db) => db.execAsync(damage));
    await importData(to, asFile(await exportText(from)));
    expect(await to.trips.page()).toMatchObject([
      { id: sound.id, state: "complete" },
      { id: faulty.id, state: "failed", title: faulty.title },
    ]);
    expect(await to.samples.read(faulty.id)).toEqual(await from.samples.read(faulty.id));
    expect(await to.aiReports.get(faulty.id)).toMatchObject({ model: "scripted" });
  });

  it("carry a trip in which the receiver gave an absurd value", async () => {
    const [from, to] = [newStorage(), newStorage()];
    const alter = (rows) => rows.map((row) => (row.tS === 50 ? { ...row, accuracyM: 3.4e38 } : row));
    const tripId = await addTrip(from, await addCar(from), 1, { alter });
    await importData(to, asFile(await exportText(from)));
    expect(await to.samples.read(tripId)).toEqual(await from.samples.read(tripId));
    expect((await to.samples.read(tripId)).accuracyM[50]).toBeGreaterThan(1e6);
  });

  it("work with nothing stored", async () => {
    const storage = newStorage();
    expect(await importData(storage, asFile(await exportText(storage)))).toEqual({
      vehicles: 0,
      trips: 0,
      alreadyHere: 0,
    });
  });
});

describe("an import", () => {
  it("adds only what is missing, and keeps this phone's own edits", async () => {
    const storage = newStorage();
    await addTrip(storage, await addCar(storage, { name: "Already here" }), 9);
    await importData(storage, asFile(small));
    const [, second, first] = await storage.trips.page();
    await storage.trips.rename(first.id, "Renamed");
    await storage.privacy.removeRoute(first.id);
    await storage.trips.remove(second.id);

    expect(await importData(storage, asFile(small))).toEqual({ vehicles: 0, trips: 1, alreadyHere: 1 });
    expect(await storage.reports.get(first.id)).toMatchObject({ trip: { title: "Renamed" }, route: null });
    expect(await storage.privacy.summary()).toMatchObject({ vehicles: 2, trips: 3, routes: 2 });
  });

  it("adds an AI Report to a trip that is already here", async () => {
    const [from, to] = [newStorage(), newStorage()];
    for (const storage of [from, to]) await importData(storage, asFile(small));
    const [{ id }] = await from.trips.page();
    await addAiReport(from, id);
    await importData(to, asFile(await exportText(from)));
    expect(await to.aiReports.get(id)).toMatchObject({ model: "scripted" });
  });

  it("leaves whole trips when it is cut off, and finishes when run again", async () => {
    const [storage, reference] = [newStorage(), newStorage()];
    const onProgress = (share) => share > 0.5 && Promise.reject(new Error("Stopped"));
    await expect(importData(storage, asFile(small), { onProgress })).rejects.toThrow("Stopped");
    expect(await importData(storage, asFile(small))).toEqual({ vehicles: 0, trips: 1, alreadyHere: 1 });
    await importData(reference, asFile(small));
    expect(await contents(storage)).toEqual(await contents(reference));
  });

  it("reads a file that gained Windows line ends, a byte-order mark and blank lines, a few bytes at a time", async () => {
    const [storage, reference] = [newStorage(), newStorage()];
    const file = asFile(`\ufeff${small.replace(/\n/g, "\r\n\r\n")}`);
    const readBytes = (offset, length) => file.readBytes(offset, length > 1024 ? 7 : length);
    const shares = [];
    await importData(storage, { ...file, readBytes }, { onProgress: (share) => shares.push(share) });
    await importData(reference, asFile(small));
    expect(await contents(storage)).toEqual(await contents(reference));
    expect(shares).toEqual([...new Set(shares)].sort());
    expect(shares.at(-1)).toBeCloseTo(1);
  });
});

describe("a bad file changes nothing", () => {
  let storage;
  beforeAll(() => (storage = newStorage()) && undefined);
  const expectRefusal = async (file, message) => {
    await expect(importData(storage, file)).rejects.toThrow(message);
    expect(await storage.privacy.summary()).toMatchObject({ vehicles: 0, trips: 0 });
  };
  const lastTrip = (edit) => () => rewritten(small, (records) => edit(records.at(-2), records.at(-1).rows));
  const withLines = (edit) => () => edit(small.trim().split("\n")).join("\n");

  it.each([
    ["empty", () => "", "This file is empty"],
    ["a drive file", () => "t_s,lat,lon\n0,1,2\n", "not an export from this app"],
    ["another app's JSON", () => '{"logs":[],"version":1}', "not an export from this app"],
    ["a picture", () => [0xff, 0xd8, 0xff, 0xe0, 0, 0x10], "not an export from this app"],
    ["newer", () => small.replace('"version":1', '"version":2,"more":[]'), "newer version of the app"],
    ["saved again as UTF-16", () => Buffer.from(small, "utf16le"), "changed or damaged"],
    ["cut within a line", () => small.slice(0, -500), "its end is missing"],
    ["cut between lines", withLines((lines) => lines.slice(0, -1)), "its end is missing"],
    ["short of a trip", withLines((lines) => lines.toSpliced(2, 2)), "changed or damaged"],
    ["two exports in one", () => small + small, "changed or damaged"],
    [
      "without its vehicle",
      lastTrip(({ trip }) => (trip.vehicleId = "gone")),
      "line 5: its trip belongs to no vehicle",
    ],
    [
      "with fuel that its report lacks",
      lastTrip(({ report }) => (report.basis = "time")),
      "disagree about fuel",
    ],
    ["without a report", lastTrip((record) => (record.report = null)), "do not go together"],
    [
      "with an unknown phase",
      lastTrip(({ report }) => (report.breakdown[0].part = "flying")),
      "report.breakdown.0.part is not valid",
    ],
    [
      "with an impossible date",
      lastTrip(({ trip }) => (trip.startedAt = 1e17)),
      "trip.startedAt is not valid",
    ],
    ["with a short series", lastTrip(({ series }) => (series.rpm = "AAAA")), "not as long as its trip"],
    [
      "with a phase twice",
      lastTrip(({ phaseTotals }) => phaseTotals.push(phaseTotals[0])),
      "phaseTotals is not valid",
    ],
    ["with a second twice", lastTrip((_, rows) => rows.push(rows[0])), "line 6: its samples are not valid"],
    ["with text for a sample", lastTrip((_, rows) => (rows[3][2] = "north")), "its samples are not valid"],
  ])("%s", (_name, content, message) => expectRefusal(asFile(content()), message));

  it("oversized, without reading it", () => expectRefusal({ size: 2.1e9 }, "larger than the 2 GB"));

  it("one endless line, without holding it all", () => {
    const opening = Buffer.from(small.slice(0, 60));
    const readBytes = async (offset, length) => (offset ? Buffer.alloc(length, "x") : opening);
    return expectRefusal({ size: 1e9, readBytes }, "one of its lines is too long");
  });

  it("with any one bit flipped", () =>
    fc.assert(
      fc.asyncProperty(
        fc.double({ min: 0, max: 0.999, noNaN: true }),
        fc.nat(30_000),
        fc.nat(7),
        (share, extra, bit) => {
          const bytes = Buffer.from(small.trim());
          bytes[(Math.floor(share * bytes.length) + extra) % bytes.length] ^= 1 << bit;
          return expectRefusal(asFile(bytes), /^This (export|file) /);
        },
      ),
      { seed: 1, numRuns: 150 },
    ));
});

describe("one trip as CSV", () => {
  let storage, vehicle, tripId;
  beforeAll(async () => {
    storage = newStorage();
    vehicle = await addCar(storage);
    tripId = await addTrip(storage, vehicle, 1, { durationS: 400 });
  });

  it("holds no position or height above sea level unless asked", async () => {
    const [without, withThem] = await Promise.all(
      [false, true].map(async (withPositions) =>
        readDriveCsv(await tripToCsv(storage, tripId, { withPositions })),
      ),
    );
    expect(without.filter((row) => "lat" in row || "lon" in row)).toEqual([]);
    expect(without[0].altM).toBe(0);
    expect(without.at(-1).altM).toBeCloseTo(withThem.at(-1).altM - withThem[0].altM, 5);
    expect(withThem.map(({ lat }) => lat ?? null)).toEqual((await storage.samples.read(tripId)).lat);
  });

  it.each([true, false])("replays to the same figures (positions: %s)", async (withPositions) => {
    const rows = readDriveCsv(await tripToCsv(storage, tripId, { withPositions }));
    const [replayedId] = await playDrive({ storage, rows, vehicle, originMs: MONDAY_MS });
    const [original, replayed] = await Promise.all([tripId, replayedId].map(storage.trips.get));
    expect(replayed.distanceKm / original.distanceKm).toBeCloseTo(1, 2);
    expect(replayed.fuelUsedL / original.fuelUsedL).toBeCloseTo(1, 1);
  });
});
