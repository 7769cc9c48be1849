import { chosenFile } from "../../../../scripts/lib/lookAlikeLogs.js";
import { MONDAY_MS, addCar, addTrip, newStorage } from "../../../../test/scratchTrips.js";
import { importFiles } from "../../recording/importFiles.js";
import { playDrive } from "../../simulation/playDrive.js";
import { readDriveCsv } from "../../driveFiles/driveCsv.js";
import { pick } from "../sql.js";
import { TRIP_FIGURES } from "../tripRows.js";
import { tripToCsv } from "./tripCsv.js";

let storage, vehicle, tripId;
beforeEach(async () => {
  storage = newStorage();
  vehicle = await addCar(storage);
  tripId = await addTrip(storage, vehicle, 1, { durationS: 400 });
});

const rowsOf = async (id, withPositions) => readDriveCsv(await tripToCsv(storage, id, { withPositions }));

const replayOf = async (rows) =>
  storage.trips.get((await playDrive({ storage, rows, vehicle, originMs: MONDAY_MS }))[0]);

test("a trip's CSV holds no position or height above sea level unless asked", async () => {
  const [without, withThem] = [await rowsOf(tripId, false), await rowsOf(tripId, true)];
  expect(without.filter((row) => "lat" in row || "lon" in row)).toEqual([]);
  expect(without[0].altM).toBe(0);
  expect(without.at(-1).altM).toBeCloseTo(withThem.at(-1).altM - withThem[0].altM, 5);
  expect(withThem.map(({ lat }) => lat ?? null)).toEqual((await storage.samples.read(tripId)).lat);
});

test("it keeps its heights after the route is removed", async () => {
  const before = await rowsOf(tripId, false);
  await storage.privacy.removeRoute(tripId);
  expect(await rowsOf(tripId, false)).toEqual(before);
  expect(new Set(before.map(({ altM }) => altM)).size).toBeGreaterThan(20);
});

test.each([true, false])("it replays to the same figures (positions: %s)", async (withPositions) => {
  const [original, replayed] = [
    await storage.trips.get(tripId),
    await replayOf(await rowsOf(tripId, withPositions)),
  ];
  expect(replayed.distanceKm / original.distanceKm).toBeCloseTo(1, 2);
  expect(replayed.fuelUsedL / original.fuelUsedL).toBeCloseTo(1, 1);
});

test("without positions it still has the speed of a phone that gave only those", async () => {
  const alter = (rows) => rows.map(({ gpsSpeedKmh, ...row }) => row);
  const id = await addTrip(storage, vehicle, 2, { durationS: 400, phone: true, alter });
  const replayed = await replayOf(await rowsOf(id, false));
  expect(replayed.distanceKm / (await storage.trips.get(id)).distanceKm).toBeCloseTo(1, 1);
});

test("without positions it imports to the same figures, through a tunnel and down a pass", async () => {
  const alter = (rows) =>
    rows.filter(({ tS }) => tS < 300 || tS > 400).map((row) => ({ ...row, altM: row.altM + 900 - row.tS }));
  const id = await addTrip(storage, vehicle, 2, { durationS: 900, phone: true, alter });
  const file = chosenFile({ name: "trip.csv", text: await tripToCsv(storage, id, { withPositions: false }) });
  const other = newStorage();
  await importFiles(other, [file], { vehicle: await addCar(other), autoEndMin: 5, keepsRoute: () => true });

  const [original, [imported]] = [await storage.trips.get(id), await other.trips.page()];
  expect(original.gapS).toBeGreaterThan(90);
  expect(imported).toMatchObject({ ...pick(original, [...TRIP_FIGURES, "sums"]), hasRoute: false });
});

test("an imported drive, which has its own file, brings no reminder to export", async () => {
  const text = await tripToCsv(storage, tripId, { withPositions: true });
  const other = newStorage();
  const options = { vehicle: await addCar(other), autoEndMin: 5, keepsRoute: () => true };
  await importFiles(other, [chosenFile({ name: "2019-03-22 07-20.csv", text })], options);
  expect([(await other.trips.page()).length, await other.privacy.oldestUnexportedMs()]).toEqual([1, null]);
});
