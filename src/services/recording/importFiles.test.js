import { sum } from "d3-array";
import { LOGGED_UTC_OFFSET_MIN, LOOK_ALIKES, chosenFile } from "../../../scripts/lib/lookAlikeLogs.js";
import { MONDAY_MS, addCar, addTrip, newStorage } from "../../../test/scratchTrips.js";
import { FORMATS } from "../../utils/format.js";
import { writeDriveCsv } from "../driveFiles/driveCsv.js";
import { playDrive } from "../simulation/playDrive.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { tripToCsv } from "../storage/transfer/tripCsv.js";
import { refreshReports } from "../trips/refresh.js";
import { importSummary } from "../wording/imports.js";
import { importFiles } from "./importFiles.js";

const { torque, gpx } = LOOK_ALIKES;
const WALL_MS = Date.UTC(2021, 4, 3, 18, 15);
const DRIVE = simulateDrive({ seed: 3, durationS: 400 });
const OTHER_DRIVE = simulateDrive({ seed: 4, durationS: 300 });
const kmOf = (rows) => sum(rows, ({ wheelSpeedKmh }) => wheelSpeedKmh) / 3600;
const later = (rows, byS) => rows.map((row) => ({ ...row, tS: row.tS + byS }));
const own = (rows, name = "drive.csv") => ({ name, text: writeDriveCsv(rows) });

let storage, vehicle;
beforeEach(async () => {
  storage = newStorage();
  vehicle = await addCar(storage);
});

const take = (files, options) =>
  importFiles(storage, files.map(chosenFile), { vehicle, autoEndMin: 5, keepsRoute: () => true, ...options });
const trips = async () => (await storage.trips.page()).reverse();

it.each(Object.keys(LOOK_ALIKES))("makes the drive's own trip of a %s log, once", async (format) => {
  const file = LOOK_ALIKES[format](DRIVE, WALL_MS);
  expect(await take([file, file])).toMatchObject([{ alreadyHere: 0 }, { tripIds: [], alreadyHere: 1 }]);
  const [trip, ...more] = await trips();
  expect(more).toEqual([]);
  expect(trip).toMatchObject({ imported: true, title: "Evening drive", state: "complete", hasRoute: true });
  expect(Math.abs(trip.startedAt + trip.utcOffsetMin * 60_000 - WALL_MS)).toBeLessThan(20_000);
  expect(trip.distanceKm / kmOf(DRIVE)).toBeCloseTo(1, 1);
  const litres = sum(DRIVE, ({ mafGs }) => mafGs) / (14.7 * 740);
  expect(trip.fuelUsedL).toEqual(format === "gpx" ? null : expect.closeTo(litres, 2));
});

it.each([
  [240, 1],
  [780, 1],
  [1200, 2],
])("cuts a log with a stop of %i s as the recorder does", async (stopS, count) => {
  const standing = Array.from({ length: stopS }, (_, i) => ({ ...DRIVE.at(-1), tS: DRIVE.length + i }));
  const rows = [
    ...DRIVE,
    ...standing,
    ...later(
      [...DRIVE].reverse().map((row, tS) => ({ ...row, tS })),
      DRIVE.length + stopS,
    ),
  ];
  await take([torque(rows, WALL_MS)]);
  expect(await trips()).toHaveLength(count);
  expect(await playDrive({ storage, rows, vehicle, originMs: MONDAY_MS })).toHaveLength(count);
});

it("gives each day of a Torque log its own trip, and counts a move in the yard", async () => {
  const yard = DRIVE.slice(0, 40);
  const [result] = await take([
    torque([...DRIVE, ...later(yard, 40_000), ...later(OTHER_DRIVE, 86_400)], WALL_MS),
  ]);
  expect(result.tooShort).toBe(1);
  const [first, second] = await trips();
  expect(Math.round((second.startedAt - first.startedAt) / 3_600_000)).toBe(24);
  expect(result.distanceKm / kmOf([...DRIVE, ...OTHER_DRIVE])).toBeCloseTo(1, 1);
});

it("makes two trips of two appended files, and says that their dates are made up", async () => {
  const savedMs = Date.UTC(2024, 1, 2, 12);
  const [result] = await take([{ name: "two.csv", text: own(DRIVE).text + own(OTHER_DRIVE).text, savedMs }]);
  expect(result.notes).toEqual([{ kind: "undated" }]);
  const [first, second] = await trips();
  expect(first.distanceKm / kmOf(DRIVE)).toBeCloseTo(1, 1);
  expect(second.distanceKm / kmOf(OTHER_DRIVE)).toBeCloseTo(1, 1);
  expect(Math.abs(second.endedAt - savedMs)).toBeLessThan(2000);
});

it("starts the app's own CSV at the minute in its name, however long the wait before it", async () => {
  const phoneOnly = DRIVE.map(({ tS, lat, lon, gpsSpeedKmh }) => ({ tS, lat, lon, gpsSpeedKmh }));
  const waiting = Array.from({ length: 600 }, (_, tS) => ({ ...phoneOnly[0], tS }));
  const [result] = await take([own([...waiting, ...later(phoneOnly, 600)], "trip-2024-03-05-0815 (1).csv")]);
  expect(result.notes).toEqual([]);
  expect(await trips()).toMatchObject([{ startedAt: new Date(2024, 2, 5, 8, 15).getTime() }]);
});

it("keeps an hour without positions in one piece", async () => {
  await take([
    own(simulateDrive({ seed: 5, durationS: 3600 }).map(({ tS, gpsSpeedKmh }) => ({ tS, gpsSpeedKmh }))),
  ]);
  expect(await trips()).toHaveLength(1);
});

const withoutSpeeds = (rows) => rows.map((row) => ({ ...row, gpsSpeedKmh: null }));
const withTunnel = (rows) => rows.filter(({ tS }) => tS < 100 || tS > 160);

it.each([
  ["an adapter trip", {}],
  ["a phone trip with a tunnel", { phone: true, alter: withTunnel }],
  ["a phone trip with no speeds", { phone: true, alter: withoutSpeeds }],
])("knows the renamed CSV of %s, with or without positions", async (_name, options) => {
  const id = await addTrip(storage, vehicle, 1, { durationS: 400, ...options });
  for (const day of [2, 3, 4, 5]) await addTrip(storage, vehicle, day, { durationS: 400, ...options });
  for (const withPositions of [true, false]) {
    const text = await tripToCsv(storage, id, { withPositions });
    expect(await take([{ name: "mine.csv", text }])).toMatchObject([{ tripIds: [], alreadyHere: 1 }]);
  }
  expect((await take([own(simulateDrive({ seed: 9, durationS: 399 }))]))[0].tripIds).toHaveLength(1);
});

it("makes a drive whole that was recorded in part, and adds another car's at the same time", async () => {
  const originMs = WALL_MS - 2 * 3_600_000;
  await playDrive({ storage, rows: DRIVE.slice(200), vehicle, originMs, phone: true });
  const results = await take([torque(DRIVE, WALL_MS)]);
  expect(importSummary(results, FORMATS.metric)).toBe("1 drive was here in part, and is now whole.");
  expect((await trips()).map(({ distanceKm }) => distanceKm / kmOf(DRIVE))).toEqual([expect.closeTo(1, 1)]);
  const [van, bus] = [await addCar(storage), await addCar(storage)];
  expect(await take([torque(OTHER_DRIVE, WALL_MS)], { vehicle: van })).toMatchObject([{ alreadyHere: 0 }]);
  expect(await take([gpx(DRIVE, WALL_MS)], { vehicle: bus })).toMatchObject([{ alreadyHere: 1 }]);
});

it("knows a drive with a made-up date by its speeds, and lets that date keep no other drive out", async () => {
  const dated = LOOK_ALIKES.carScannerLong(DRIVE, WALL_MS);
  await take([{ ...dated, name: "log.csv" }]);
  const [{ startedAt }] = await trips();
  const meanwhile = torque(OTHER_DRIVE, startedAt + LOGGED_UTC_OFFSET_MIN * 60_000);
  expect(await take([dated, meanwhile])).toMatchObject([{ alreadyHere: 1 }, { alreadyHere: 0 }]);
  expect(await trips()).toHaveLength(2);
});

it("finds no gap and no harsh event in a track with a point every 20 s", async () => {
  const [result] = await take([
    gpx(
      DRIVE.filter(({ tS }) => tS % 20 === 0),
      WALL_MS,
    ),
  ]);
  expect(result.notes).toEqual([{ kind: "sparse" }]);
  const [trip] = await trips();
  expect(trip).toMatchObject({ gapS: 0, harshCount: 0 });
  expect(trip.distanceKm / kmOf(DRIVE.slice(0, 380))).toBeCloseTo(1, 1);
});

it("fills a sparse drive in a file of dense ones", async () => {
  const sparse = later(DRIVE, 50_000).filter(({ tS }) => tS % 20 === 0);
  await take([gpx([...[0, 1, 2, 3].flatMap((n) => later(DRIVE, n * 9000)), ...sparse], WALL_MS)]);
  expect((await trips()).map(({ gapS }) => gapS)).toEqual([0, 0, 0, 0, 0]);
});

it.each([3.6, 1 / 1.609])("goes by the positions where GPS speeds are out by %f", async (factor) => {
  await take([
    torque(
      DRIVE.map((row) => ({ ...row, gpsSpeedKmh: row.gpsSpeedKmh * factor })),
      WALL_MS,
    ),
  ]);
  expect((await trips())[0].distanceKm / kmOf(DRIVE)).toBeCloseTo(1, 1);
});

it("keeps another app's fuel rate as that, also through the trip's own CSV", async () => {
  const rows = DRIVE.map(({ tS, wheelSpeedKmh, mafGs }) => `${tS},${wheelSpeedKmh},${mafGs / 3}\n`);
  const text = `Time (sec),Vehicle speed (km/h),Fuel rate (l/hr)\n${rows.join("")}`;
  const fuelOf = async (file) => {
    const [{ tripIds }] = await take([file]);
    const { trip, report } = await storage.reports.get(tripIds[0]);
    return { id: trip.id, source: report.fuel.source, litres: trip.fuelUsedL };
  };
  const { id, ...fuel } = await fuelOf({ name: "log.csv", text });
  expect(fuel).toEqual({
    source: "otherApp",
    litres: expect.closeTo(sum(DRIVE, ({ mafGs }) => mafGs) / 10_800),
  });
  const csv = await tripToCsv(storage, id, { withPositions: false });
  await storage.trips.remove(id);
  expect(await fuelOf({ name: "mine.csv", text: csv })).toMatchObject(fuel);
});

describe("a vehicle that is changed at any step of an import", () => {
  const short = DRIVE.slice(0, 150);
  const lines = [...short, ...later(short, 9000)].map(
    ({ tS, wheelSpeedKmh, mafGs }) =>
      `${tS};Vehicle speed;${wheelSpeedKmh};km/h\n${tS};Engine fuel rate;${mafGs / 4};kg/h\n`,
  );
  const file = { name: "2024-03-05 08-15-00.csv", text: `SECONDS;PID;VALUE;UNITS\n${lines.join("")}` };

  /** Gives each run's `{ outcome, before }`, where `before` trips had been added when the change came. */
  async function* changedAtEachStep(change) {
    for (let changeAt = 0, steps = 1; changeAt < steps; changeAt += 2) {
      storage = newStorage();
      vehicle = await addCar(storage);
      let before;
      steps = 0;
      const onProgress = async (_share, [{ tripIds }]) => {
        if (steps++ !== changeAt) return;
        before = tripIds.length;
        await change(before);
      };
      const outcome = await take([file], { onProgress }).catch((error) => error);
      if (before !== undefined) yield { outcome, before };
    }
  }

  it("gives each trip the fuel of the corrected vehicle", async () => {
    const dieselL = sum(short, ({ mafGs }) => mafGs / 4) / 0.832 / 3600;
    const correct = () => storage.vehicles.update(vehicle.id, { fuelType: "diesel" });
    const counts = new Set();
    for await (const { outcome, before } of changedAtEachStep(correct)) {
      counts.add(before);
      expect(outcome).toMatchObject([{ tripIds: { length: 2 }, alreadyHere: 0 }]);
      if (before) await refreshReports(storage);
      for (const trip of await trips())
        expect(trip).toMatchObject({ fuelType: "diesel", fuelUsedL: expect.closeTo(dieselL, 2), sums: {} });
    }
    expect([...counts]).toEqual([0, 1]);
  });

  it("stops with the cause if it is deleted", async () => {
    const remove = (before) => before || storage.vehicles.remove(vehicle.id);
    for await (const { outcome, before } of changedAtEachStep(remove)) {
      if (before) break;
      expect(outcome.message).toBe("The vehicle was deleted during the import.");
    }
  });
});

it("never stores a route that is not to be kept", async () => {
  const [{ tripIds }] = await take([gpx(DRIVE, WALL_MS)], { keepsRoute: () => false });
  expect(await storage.samples.readPacked(tripIds[0])).toMatchObject({ positions: null });
  expect(await storage.reports.get(tripIds[0])).toMatchObject({ route: null, trip: { hasRoute: false } });
});

it("adds nothing of a file that is bad at its end, and goes on to the next", async () => {
  const { text } = torque([...DRIVE, ...later(OTHER_DRIVE, 86_400)], WALL_MS);
  const results = await take([
    { name: "bad.csv", text: text.replace(/\d+,∞\n$/, "x,∞\n") },
    own(OTHER_DRIVE),
  ]);
  expect(results[0].problem).toMatch(/^Read as Torque\. Line 701: Speed/);
  expect((await trips()).map(({ id }) => id)).toEqual(results[1].tripIds);
});

it("can be stopped at any step, blames no file for it, and is finished by importing again", async () => {
  const files = [
    gpx(DRIVE.slice(0, 150), WALL_MS),
    gpx([...later(DRIVE.slice(0, 150), 9000), ...later(DRIVE.slice(0, 150), 20_000)], WALL_MS),
  ];
  const counts = new Set();
  for (let stopAt = 0, isDone = false; !isDone; stopAt++) {
    storage = newStorage();
    vehicle = await addCar(storage);
    let [steps, soFar] = [0, []];
    const onProgress = (_share, results) => {
      soFar = results;
      if (steps++ >= stopAt) throw new Error("Stopped.");
    };
    isDone = await take(files, { onProgress }).then(Boolean, () => false);
    expect(soFar.filter(({ problem }) => problem)).toEqual([]);
    expect(soFar.flatMap(({ tripIds }) => tripIds)).toEqual((await trips()).map(({ id }) => id));
    counts.add((await trips()).length);
    await take(files);
    expect(await trips()).toHaveLength(3);
  }
  expect([...counts]).toEqual([0, 1, 2, 3]);
});
