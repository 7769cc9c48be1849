import { sum } from "d3-array";
import * as fc from "fast-check";
import { LOGGED_UTC_OFFSET_MIN, LOOK_ALIKES, chosenFile } from "../../../../scripts/lib/lookAlikeLogs.js";
import { addAiReport, asFile, exportText } from "../../../../test/exportFiles.js";
import { DAY_MS, MONDAY_MS, addCar, addTrip, newScratch, newStorage } from "../../../../test/scratchTrips.js";
import { foundIn } from "../../../../test/traces.js";
import { importFiles } from "../../recording/importFiles.js";
import { samplesFromDrive } from "../../simulation/driveSamples.js";
import { simulateDrive } from "../../simulation/simulateDrive.js";
import { refreshReports } from "../../trips/refresh.js";
import { readLegs } from "../drivingTotals.js";
import { pick } from "../sql.js";
import { samplesBetween } from "../storedSamples.js";
import { importData } from "../transfer/importData.js";

const LENGTH_S = 44 * 60;
const DRIVE = simulateDrive({ seed: 7, durationS: LENGTH_S });
const kmOf = (fromS, toS) => sum(DRIVE.slice(fromS, toS), ({ wheelSpeedKmh }) => wheelSpeedKmh) / 3600;
const about = (km) => expect.closeTo(km, -Math.log10(0.02 * km));

/** Seconds of the drive as a phone recorded them whose clock is `aheadS`. */
const record = async (
  storage,
  vehicle,
  [fromS, toS],
  { title = "Morning drive", aheadS = 0, phone, alter = (rows) => rows } = {},
) => {
  const rows = alter(DRIVE.slice(fromS, toS).map((row) => ({ ...row, tS: row.tS - fromS })));
  const id = await addTrip(storage, vehicle, (fromS + aheadS) / 86_400, {
    durationS: 1,
    phone,
    alter: () => rows,
  });
  await storage.trips.rename(id, title);
  return id;
};

const phoneWith = async (...recorded) => {
  const scratch = newScratch();
  const vehicle = await addCar(scratch.storage);
  const tripIds = [];
  for (const [span, options] of recorded) tripIds.push(await record(scratch.storage, vehicle, span, options));
  return { ...scratch, vehicle, tripIds };
};

/** Seconds of the drive as an app logged them every `stepS`, by a clock that is `aheadS`. */
const logOf = (format, [fromS, toS], rows = DRIVE, { aheadS = 0, stepS = 1 } = {}) =>
  LOOK_ALIKES[format](
    rows.slice(fromS, toS).flatMap((row, i) => (i % stepS ? [] : { ...row, tS: row.tS - fromS })),
    MONDAY_MS + LOGGED_UTC_OFFSET_MIN * 60_000 + (fromS + aheadS) * 1000,
  );
const without = (...names) =>
  DRIVE.map((row) => ({ ...row, ...Object.fromEntries(names.map((name) => [name, null])) }));

const takeLog = async ({ storage, vehicle }, log, keepsRoute = () => true) =>
  (await importFiles(storage, [chosenFile(log)], { vehicle, autoEndMin: 5, keepsRoute }))[0];
const takeExport = (storage, text, options) => importData(storage, asFile(text), options);

const listed = async (storage) => {
  await refreshReports(storage);
  return (await storage.trips.page()).reverse();
};

const drivenKm = async ({ storage }) => sum(await listed(storage), ({ distanceKm }) => distanceKm);

describe("a log of 44 minutes", () => {
  it.each([
    ["at its start", [0, 300], {}],
    ["in its middle, by a clock that is 100 s ahead", [900, 1200], { aheadS: 100, phone: true }],
    ["at its end", [LENGTH_S - 300, LENGTH_S], { phone: true }],
  ])("completes a trip of 5 minutes %s, which keeps its name and AI Report", async (_name, span, options) => {
    const phone = await phoneWith([span, { title: "To Mum's", ...options }]);
    const [id] = phone.tripIds;
    await addAiReport(phone.storage, id);
    const result = await takeLog(phone, logOf("torque", [0, LENGTH_S]));
    expect(result).toMatchObject({ tripIds: [], extended: 1, alreadyHere: 0 });

    const trips = await listed(phone.storage);
    expect(trips).toMatchObject([
      { id, title: "To Mum's", distanceKm: about(kmOf(0, LENGTH_S)), fuelShare: 1, gapS: 0, imported: false },
    ]);
    expect(await phone.storage.aiReports.get(id)).toMatchObject({ model: "scripted" });
    expect(await takeLog(phone, logOf("torque", [0, LENGTH_S]))).toMatchObject({
      extended: 0,
      alreadyHere: 1,
    });
    expect(await listed(phone.storage)).toEqual(trips);
  });

  it("without engine readings leaves the trip's own in place", async () => {
    const phone = await phoneWith([[900, 1200]]);
    const [before] = await listed(phone.storage);
    await takeLog(phone, logOf("gpx", [0, LENGTH_S]));
    expect(await listed(phone.storage)).toMatchObject([
      { distanceKm: about(kmOf(0, LENGTH_S)), fuelUsedL: expect.closeTo(before.fuelUsedL, 2) },
    ]);
    expect(await phone.storage.samples.readFaultCodes(before.id)).toEqual([
      { t: expect.closeTo(905, -1), code: "P0420" },
    ]);
  });

  it("fills the minutes in which the app was closed", async () => {
    const alter = (rows) => rows.filter(({ tS }) => tS < 200 || tS > 2400);
    const phone = await phoneWith([[0, LENGTH_S], { alter }]);
    await takeLog(phone, logOf("torque", [0, LENGTH_S]));
    expect(await listed(phone.storage)).toMatchObject([{ distanceKm: about(kmOf(0, LENGTH_S)), gapS: 0 }]);
  });

  it("is shared between two trips, each of which keeps its name and AI Report", async () => {
    const phone = await phoneWith([[100, 600], { title: "Out" }], [[1500, 2000], { title: "Back" }]);
    for (const id of phone.tripIds) await addAiReport(phone.storage, id);
    await takeLog(phone, logOf("torque", [0, LENGTH_S]));
    expect(await listed(phone.storage)).toMatchObject([
      { title: "Out", distanceKm: about(kmOf(0, 1500)) },
      { title: "Back", distanceKm: about(kmOf(1500, LENGTH_S)) },
    ]);
    for (const id of phone.tripIds)
      expect(await phone.storage.aiReports.get(id)).toMatchObject({ model: "scripted" });
  });

  it("by a wrong clock does not run over a trip that its dates miss", async () => {
    const phone = await phoneWith([[0, 300]], [[1200, 1500]]);
    await takeLog(phone, logOf("gpx", [0, 1500], DRIVE, { aheadS: 600 }));
    expect(await drivenKm(phone)).toEqual(about(kmOf(0, 1500)));
  });
});

describe("a join takes nothing away", () => {
  it("from the readings of a trip, though a longer log has no fuel", async () => {
    const phone = await phoneWith([[0, 600]]);
    const [[id], { samples }] = [phone.tripIds, phone.storage];
    const [[{ fuelUsedL }], before] = [await listed(phone.storage), await samples.read(id)];
    await takeLog(phone, logOf("torque", [0, 900], without("mafGs", "rpm")));
    expect(await listed(phone.storage)).toMatchObject([
      { distanceKm: about(kmOf(0, 900)), fuelUsedL: expect.closeTo(fuelUsedL, 2) },
    ]);
    expect(samplesBetween(await samples.read(id), { toT: 599 })).toMatchObject(
      pick(before, ["lat", "altM", "gpsSpeedKmh", "wheelSpeedKmh", "rpm", "mafGs", "lambda"]),
    );
  });

  it("and gives a trip the fuel that its own adapter did not read", async () => {
    const phone = await phoneWith([[0, 600], { alter: () => without("mafGs", "fuelRateLh").slice(0, 600) }]);
    await takeLog(phone, logOf("torque", [0, 600]));
    expect(await listed(phone.storage)).toMatchObject([{ fuelShare: 1 }]);
  });

  it("from a trip whose recording is lost, if the log has only a piece of it", async () => {
    const phone = await phoneWith([[0, 900]]);
    await phone.storage.connection.run((db) => db.runAsync("UPDATE recordings SET channels = ''"));
    await takeLog(phone, logOf("gpx", [300, 500]));
    expect(await phone.storage.trips.page()).toMatchObject([{ distanceKm: about(kmOf(0, 900)) }]);
  });

  it("if the disk is full halfway", async () => {
    const phone = await phoneWith([[0, 200]], [[400, 600]]);
    const read = () => Promise.all(phone.tripIds.map((id) => phone.storage.samples.readPacked(id)));
    const before = [await listed(phone.storage), await read()];
    await phone.storage.connection.run((db) =>
      db.execAsync(`CREATE TEMP TRIGGER full BEFORE INSERT ON reports WHEN new.trip = 2
        BEGIN SELECT raise(ABORT, 'database or disk is full'); END`),
    );
    await expect(takeLog(phone, logOf("gpx", [0, 800]))).rejects.toMatchObject({
      code: "SQLITE_CONSTRAINT_TRIGGER",
    });
    expect([await listed(phone.storage), await read()]).toEqual(before);
  });

  it.each(["recording", "complete"])(
    "from a trip that is %s and can go on, so the log waits",
    async (state) => {
      const { storage, vehicle } = await phoneWith();
      const trip = await storage.trips.begin({ vehicle, originMs: MONDAY_MS, title: "Morning drive" });
      await storage.recording.open(trip, { tripId: trip.id });
      await storage.samples.add(trip.id, samplesFromDrive(DRIVE.slice(0, 300)));
      if (state === "complete") await storage.trips.setState(trip.id, { state, endT: 299 });
      expect(await takeLog({ storage, vehicle }, logOf("gpx", [0, 290]))).toMatchObject({ alreadyHere: 1 });
      await expect(takeLog({ storage, vehicle }, logOf("gpx", [0, 600]))).rejects.toMatchObject({
        kind: "underWay",
      });
      expect(await storage.recording.isOpen(trip.id)).toBe(true);
    },
  );

  it("from a backup whose trips share their time", async () => {
    const from = await phoneWith([[0, 400], { title: "One" }], [[200, 600], { title: "Two" }]);
    const storage = newStorage();
    expect(await takeExport(storage, await exportText(from.storage))).toMatchObject({ trips: 2 });
    for (const id of from.tripIds)
      expect(await storage.samples.readPacked(id)).toEqual(await from.storage.samples.readPacked(id));
  });
});

test("what the car has learned from a completed trip is what the whole drive teaches", async () => {
  const [phone, whole] = [await phoneWith([[0, 300]]), await phoneWith([[0, 900]])];
  const learned = async ({ storage, vehicle }) => [
    await storage.reports.readLessons(vehicle.id),
    await storage.connection.run((db) => readLegs(db, vehicle.id, [0, MONDAY_MS + DAY_MS])),
  ];
  await learned(phone);
  await takeExport(phone.storage, await exportText(whole.storage));
  expect(await learned(phone)).toEqual(await learned(whole));
});

describe("one car's driving counts once", () => {
  // Torque names its zone only beside a position.
  const NO_PLACES = [DRIVE[0], ...without("lat", "lon", "altM").slice(1)];
  it.each([
    ["by a clock that is 10 minutes ahead", "gpx", DRIVE, { aheadS: 600 }],
    ["by a clock that is 12 minutes behind, with no positions", "torque", NO_PLACES, { aheadS: -720 }],
    ["with a point every 20 s", "gpx", DRIVE, { stepS: 20 }],
    ["with a point a minute", "gpx", DRIVE, { stepS: 60 }],
    ["with a point a minute and a wrong clock", "gpx", DRIVE, { stepS: 60, aheadS: 420 }],
  ])("from a log %s", async (_name, format, rows, options) => {
    const [same, longer] = [900, 1201].map((toS) => logOf(format, [0, toS], rows, options));
    const restAlone = await phoneWith();
    await takeLog(restAlone, logOf(format, [900, 1201], rows, options));
    for (const isRouteKept of [true, false]) {
      const phone = await phoneWith([[0, 900], { phone: true }]);
      if (!isRouteKept) await phone.storage.privacy.removeRoute(phone.tripIds[0]);
      expect(await takeLog(phone, same)).toMatchObject({ tripIds: [] });
      expect(await drivenKm(phone)).toEqual(about(kmOf(0, 900)));
      expect(await takeLog(phone, longer)).toMatchObject({ tripIds: [], extended: 1 });
      expect(await drivenKm(phone)).toEqual(about(kmOf(0, 900) + (await drivenKm(restAlone))));
    }
  });

  it("when a fine log follows a coarse one", async () => {
    const [phone, [fine]] = [await phoneWith(), await listed((await phoneWith([[0, 900]])).storage)];
    await takeLog(phone, logOf("gpx", [0, 900], DRIVE, { stepS: 60, aheadS: 7 }));
    await takeLog(phone, logOf("torque", [0, 900]));
    expect(await listed(phone.storage)).toMatchObject([
      { distanceKm: about(fine.distanceKm), harshCount: fine.harshCount, stopCount: fine.stopCount },
    ]);
  });

  it.each([1, 60])(
    "from a track of every %i s under another vehicle, which changes no trip",
    async (stepS) => {
      const phone = await phoneWith([[0, 840]]);
      const [before, vehicle] = [await listed(phone.storage), await addCar(phone.storage, { name: "Van" })];
      await takeLog({ ...phone, vehicle }, logOf("gpx", [0, 901], DRIVE, { stepS }));
      expect(await listed(phone.storage)).toEqual(before);
    },
  );
});

describe("another drive stays apart", () => {
  const OTHER = simulateDrive({ seed: 8, durationS: 900 });

  it("though a wrong clock puts it at the same time in the same car", async () => {
    const phone = await phoneWith([[0, 900]]);
    const [before] = await listed(phone.storage);
    expect((await takeLog(phone, logOf("torque", [0, 900], OTHER))).tripIds).toHaveLength(1);
    expect(await phone.storage.trips.get(before.id)).toEqual(before);
  });

  it("that begins as the last one ends", async () => {
    const phone = await phoneWith([[0, 630]]);
    expect((await takeLog(phone, logOf("torque", [600, 1200]))).tripIds).toHaveLength(1);
  });

  it("of the car behind, on another phone", async () => {
    const phone = await phoneWith([[0, 900]]);
    const behind = DRIVE.map((row) => {
      const kmh = row.wheelSpeedKmh * (1 + 0.08 * Math.sin(row.tS / 9));
      return { ...row, wheelSpeedKmh: Math.round(kmh), gpsSpeedKmh: kmh };
    });
    const storage = newStorage();
    await record(storage, await addCar(storage, { name: "Van" }), [0, 900], {
      alter: () => behind.slice(0, 900),
    });
    expect(await takeExport(phone.storage, await exportText(storage))).toMatchObject({ trips: 1 });
  });
});

test("a drive with a made-up date takes the real one from a log or an export, in either order", async () => {
  const undated = { ...logOf("carScannerLong", [0, 600]), name: "log.csv" };
  const dated = await exportText((await phoneWith([[0, 600]])).storage);
  const [one, other] = [await phoneWith(), await phoneWith()];
  await takeLog(one, undated);
  const undatedExport = await exportText(one.storage);
  await takeExport(one.storage, dated);
  for (const text of [dated, undatedExport]) await takeExport(other.storage, text);
  for (const { storage } of [one, other])
    expect(await listed(storage)).toMatchObject([{ originMs: MONDAY_MS, title: "Morning drive" }]);
});

describe("a route", () => {
  let from, withRoutes, withoutRoutes;
  beforeAll(async () => {
    from = await phoneWith([[0, 600], { phone: true }]);
    withRoutes = await exportText(from.storage);
    withoutRoutes = await exportText(from.storage, { withRoutes: false });
  });

  it("that one export left out is restored by another, and never taken away again", async () => {
    const [storage, [id]] = [newStorage(), from.tripIds];
    await takeExport(storage, withoutRoutes);
    expect(await takeExport(storage, withRoutes)).toMatchObject({
      trips: 0,
      alreadyHere: 1,
      routesRestored: 1,
    });
    for (const text of [withoutRoutes, withRoutes])
      expect(await takeExport(storage, text)).toMatchObject({ alreadyHere: 1, routesRestored: 0 });
    expect(await storage.samples.read(id)).toEqual(await from.storage.samples.read(id));
    expect((await storage.reports.get(id)).route).toEqual((await from.storage.reports.get(id)).route);
  });

  it("that is too old is counted, never stored, and can come later", async () => {
    const { storage, folder } = newScratch();
    const tooOld = { keepsRoute: (startedAt) => startedAt > MONDAY_MS + DAY_MS };
    expect(await takeExport(storage, withRoutes, tooOld)).toMatchObject({ trips: 1, routesNotKept: 1 });
    expect(await takeExport(storage, withRoutes, tooOld)).toMatchObject({ trips: 0, routesNotKept: 1 });
    expect(foundIn(folder, [" lat,"])).toEqual([]);
    expect(await takeExport(storage, withRoutes)).toMatchObject({ routesRestored: 1, routesNotKept: 0 });
  });

  it("that the driver removed comes back with no export and no longer log", async () => {
    const phone = await phoneWith();
    await takeExport(phone.storage, withoutRoutes);
    await takeExport(phone.storage, withRoutes);
    await phone.storage.privacy.removeRoute(from.tripIds[0]);
    await takeExport(phone.storage, withRoutes);
    await takeLog(phone, logOf("gpx", [300, 1200]));
    await takeExport(phone.storage, withRoutes);
    expect(await listed(phone.storage)).toMatchObject([
      { hasRoute: false, distanceKm: about(kmOf(0, 1200)) },
    ]);
    expect(foundIn(phone.folder, [" lat,", '"lat":'])).toEqual([]);
  });

  it("that the driver removed stays removed on the next phone", async () => {
    const [phone, storage] = [await phoneWith(), newStorage()];
    await takeExport(phone.storage, withRoutes);
    await phone.storage.privacy.removeRoute(from.tripIds[0]);
    for (const text of [await exportText(phone.storage), withRoutes]) await takeExport(storage, text);
    expect(await listed(storage)).toMatchObject([{ hasRoute: false }]);
  });

  it("stays when a longer recording without one arrives", async () => {
    const [phone, longer] = [
      await phoneWith([[0, 600], { phone: true }]),
      await phoneWith([[300, 1500], { phone: true }]),
    ];
    const [whole] = await listed((await phoneWith([[0, 1500], { phone: true }])).storage);
    await takeExport(phone.storage, await exportText(longer.storage, { withRoutes: false }));
    expect(await listed(phone.storage)).toMatchObject([
      { hasRoute: true, distanceKm: about(whole.distanceKm), climbM: expect.closeTo(whole.climbM, -1) },
    ]);
  });
});

test("heights from another level make no step where two recordings meet", async () => {
  const phone = await phoneWith([[0, 600], { phone: true }]);
  const higher = DRIVE.map((row) => ({ ...row, altM: row.altM + 12 }));
  await takeLog(phone, logOf("gpx", [400, 900], higher));
  const { altM } = await phone.storage.samples.read(phone.tripIds[0]);
  expect(altM[800]).toBeCloseTo(DRIVE[800].altM, -0.5);
});

test("a gap that is partly filled is not counted twice in a trip without its route", async () => {
  const alter = (rows) => rows.filter(({ tS }) => tS < 400 || tS > 1000);
  const phone = await phoneWith([[0, 1500], { alter, phone: true }]);
  await phone.storage.privacy.removeRoute(phone.tripIds[0]);
  await takeLog(phone, logOf("gpx", [300, 900]));
  const [{ distanceKm }] = await listed(phone.storage);
  expect(distanceKm).toBeGreaterThan(0.99 * (kmOf(0, 900) + kmOf(1000, 1500)));
  expect(distanceKm).toBeLessThan(1.01 * kmOf(0, 1500));
});

test("pieces of a drive hold all of it once in any order, from logs or exports, and a second round adds nothing", () => {
  const piece = fc.record({
    // No two overlap by less than a minute, which would be one trip after another.
    fromS: fc.nat(4).map((n) => n * 300),
    lengthS: fc.constantFrom(200, 450, 750),
    source: fc.constantFrom("gpx", "torque", "adapter", "phone", "withoutRoutes"),
  });
  const takerOf = async ({ fromS, lengthS, source }, i) => {
    const span = [fromS, fromS + lengthS];
    if (source in LOOK_ALIKES) return (phone) => takeLog(phone, logOf(source, span));
    const { storage, tripIds } = await phoneWith([span, { title: `Name ${i}`, phone: source === "phone" }]);
    await addAiReport(storage, tripIds[0]);
    const text = await exportText(storage, { withRoutes: source !== "withoutRoutes" });
    return (phone) => takeExport(phone.storage, text);
  };
  const property = async (pieces) => {
    const takers = [];
    for (const [i, each] of pieces.entries()) takers.push(await takerOf(each, i));
    const driven = DRIVE.filter(({ tS }) =>
      pieces.some(({ fromS, lengthS }) => tS >= fromS && tS < fromS + lengthS),
    );
    const names = pieces.flatMap(({ source }, i) => (source in LOOK_ALIKES ? [] : `Name ${i}`));
    for (const order of [takers, takers.toReversed(), [...takers.slice(1), takers[0]]]) {
      const phone = await phoneWith();
      for (const take of order) await take(phone);
      const trips = await listed(phone.storage);
      expect(sum(trips, ({ distanceKm }) => distanceKm)).toEqual(
        about(sum(driven, (row) => row.wheelSpeedKmh) / 3600),
      );
      expect(trips.flatMap(({ title }) => title.match(/Name \d/g) ?? []).sort()).toEqual(names);
      expect(await phone.storage.privacy.summary()).toMatchObject({ vehicles: 1, aiReports: names.length });
      if (order !== takers) continue;
      for (const take of order) await take(phone);
      expect(await listed(phone.storage)).toEqual(trips);
    }
  };
  return fc.assert(fc.asyncProperty(fc.array(piece, { minLength: 3, maxLength: 4 }), property), {
    seed: 1,
    numRuns: 6,
    endOnFailure: true,
  });
});
