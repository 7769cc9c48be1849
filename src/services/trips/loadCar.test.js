import fs from "node:fs";
import { range } from "d3-array";
import { randomLcg } from "d3-random";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { fiftyKm, legsOf } from "../../../test/fillUps.js";
import { DAY_MS, addCar, newScratch, newStorage } from "../../../test/scratchTrips.js";
import { foundIn } from "../../../test/traces.js";
import { toColumns } from "../shapes/channels.js";
import { packSamples } from "../storage/packing/packSamples.js";
import { demoVehicle } from "./demoVehicle.js";
import { loadCar } from "./loadCar.js";
import { previewFillUp } from "./loadFillUps.js";

const START_MS = Date.UTC(2024, 0, 1);
const packed = packSamples(toColumns([{ t: 0, gpsSpeedKmh: 0 }]));

const analysisOf = (lengths, durationS = 3600) =>
  madeAnalysis({ figures: { distanceKm: 50 * lengths, durationS }, sums: fiftyKm("airflow", 1, lengths) });
const addUnannounced = (storage, vehicle, day, analysis = analysisOf(1)) =>
  storage.reports.add({
    facts: { vehicle, originMs: Math.round(START_MS + day * DAY_MS), title: "Drive" },
    ...{ faultCodes: [], packed, analysis },
  });
const addTrip = (storage, ...trip) => addUnannounced(storage, ...trip).then(storage.connection.announce);
const addFillUp = (storage, { id }, day) =>
  storage.fillUps.add({
    vehicleId: id,
    atMs: Math.round(START_MS + day * DAY_MS),
    ...{ litres: 32, odometerKm: 52_000 + 50 * day, full: true },
  });

/** A car with two fill-ups, and eight trips between them. */
const withTank = async (storage, name = "Golf") => {
  const vehicle = await addCar(storage, { name });
  const fillUps = [await addFillUp(storage, vehicle, 0), await addFillUp(storage, vehicle, 8)];
  const tripIds = [];
  for (const day of range(8)) tripIds.push(await addTrip(storage, vehicle, day + 0.5));
  const tank = async () => (await loadCar(storage, vehicle.id)).tanks[0];
  return { vehicle, fillUps, tripIds, tank };
};

test("the driving between fill-ups follows any change to trips and fill-ups, in any order", async () => {
  const storage = newStorage();
  const cars = [await addCar(storage), await addCar(storage, { name: "Van" })];
  const random = randomLcg(1);
  const below = (limit) => Math.floor(random() * limit);
  const [trips, fillUps] = [[], []];
  const take = (list) => list.splice(below(list.length), 1)[0];
  const anyAnalysis = () => analysisOf(0.1 + random(), 600 + below(200_000));
  const addAny = async (car) => trips.push(await addTrip(storage, car, 100 * random(), anyAnalysis()));
  const actions = [
    addAny,
    addAny,
    () => storage.trips.remove(take(trips)),
    (car) => storage.trips.move(trips[below(trips.length)], car.id),
    async () => storage.reports.replace(await storage.trips.get(trips[below(trips.length)]), anyAnalysis()),
    async (car) => fillUps.push((await addFillUp(storage, car, 100 * random())).id),
    () => fillUps.length > 4 && storage.fillUps.remove(take(fillUps)),
    () => storage.fillUps.update(fillUps[0], { atMs: START_MS + below(100 * DAY_MS) }),
  ];
  for (let round = 0; round < 200; round++) await addAny(cars[0]);
  for (const day of [0, 100]) fillUps.push((await addFillUp(storage, cars[0], day)).id);
  const brief = (legs) => legs.map(({ km, waitingKm }) => [km.toFixed(6), waitingKm.toFixed(6)]);
  for (let round = 0; round < 150; round++) {
    await actions[below(actions.length)](cars[below(2)]);
    const { id } = cars[0];
    const [own, all] = [
      await storage.fillUps.ofVehicle(id),
      await storage.trips.page({ vehicleId: id, limit: 999 }),
    ];
    expect(brief((await storage.fillUps.withLegs(id)).legs)).toEqual(brief(legsOf(own, all)));
  }
});

test("a car is learned again only when something that it rests on changes", async () => {
  const storage = newStorage();
  const [golf, van] = [await withTank(storage), await withTank(storage, "Van")];
  const before = await golf.tank();
  await storage.trips.rename(golf.tripIds[0], "To work");
  await storage.trips.remove(van.tripIds[0]);
  await addFillUp(storage, van.vehicle, 9);
  expect(await golf.tank()).toBe(before);

  await addTrip(storage, golf.vehicle, 3.8);
  expect((await golf.tank()).recordedShare).toBe(9 / 8);
  await storage.fillUps.update(golf.fillUps[1].id, { litres: 36 });
  expect((await golf.tank()).pumpLPer100).toBe(9);
  await storage.vehicles.update(golf.vehicle.id, { pricePerL: 2 });
  expect((await loadCar(storage, golf.vehicle.id)).priceAt(0)).toBe(2);
  await storage.connection.destroy();
  expect(await loadCar(storage, golf.vehicle.id)).toBeNull();
});

test("work in the background has the car learned again only once it is announced", async () => {
  const storage = newStorage();
  const { vehicle, tank } = await withTank(storage);
  const before = await tank();
  await addUnannounced(storage, vehicle, 3.8);
  expect(await tank()).toBe(before);
  storage.connection.announce();
  expect((await tank()).recordedShare).toBe(9 / 8);
});

test("no fill-up is read again after a trip since the last, but all are after an earlier one", async () => {
  const storage = newStorage();
  const { vehicle, tank } = await withTank(storage);
  const before = await loadCar(storage, vehicle.id);
  const reads = jest.spyOn(storage.fillUps, "withLegs");
  const tripId = await addTrip(storage, vehicle, 9);
  expect((await loadCar(storage, vehicle.id)).recent).toHaveLength(before.recent.length + 1);
  await storage.trips.remove(tripId);
  expect((await loadCar(storage, vehicle.id)).recent).toHaveLength(before.recent.length);
  expect(reads).not.toHaveBeenCalled();

  await addTrip(storage, vehicle, 8 - 1 / 48);
  expect((await tank()).recordedShare).toBeCloseTo(8.5 / 8, 9);
});

test.each([
  [142.9, "GBP", 1.429],
  [12.5, "IDR", null],
])("a vehicle's price that was stored as %d in %s prices a litre at %s", async (pricePerL, code, perL) => {
  const storage = newStorage();
  const { id } = await addCar(storage, { pricePerL });
  const priceIn = async (currency) => {
    storage.currency = () => currency;
    return (await loadCar(storage, id)).priceAt(0);
  };
  expect([await priceIn("EGP"), await priceIn(code)]).toEqual([pricePerL, perL]);
});

test("while its reports are made again, a tank stays as much recorded as it was", async () => {
  const storage = newStorage();
  const { vehicle, tank } = await withTank(storage);
  expect(await tank()).toMatchObject({ recordedShare: 1, verdict: "counts" });
  await storage.vehicles.update(vehicle.id, { massClass: "small" }, { correctTrips: true });
  expect(await tank()).toMatchObject({ recordedShare: 1, verdict: "waiting" });
});

test("a demo trip, and one that may be another car's, teach the vehicle nothing", async () => {
  const storage = newStorage();
  const { vehicle, tank } = await withTank(storage);
  const demoId = await addTrip(storage, await demoVehicle(storage), 2.8);
  await expect(storage.trips.move(demoId, vehicle.id)).rejects.toThrow();
  const facts = { vehicle, originMs: START_MS + DAY_MS, title: "Drive", fuelInDoubt: true };
  await storage.reports.add({ facts, faultCodes: [], packed, analysis: analysisOf(1) });
  expect((await tank()).recordedShare).toBe(1);
});

test("a trip dated a year ahead is not among the recent ones", async () => {
  const storage = newStorage();
  const vehicle = await addCar(storage);
  const today = (Date.now() - START_MS) / DAY_MS;
  for (const daysAgo of [...range(1, 15), -365]) await addTrip(storage, vehicle, today - daysAgo);
  expect((await loadCar(storage, vehicle.id)).recent).toHaveLength(14);
});

const bytesOfMs = ({ atMs }) => Buffer.from(atMs.toString(16).padStart(12, "0"), "hex");

test("the totals keep nothing of a deleted trip, a deleted fill-up, or one that was never saved", async () => {
  const { storage, folder } = newScratch();
  const { vehicle, fillUps, tank } = await withTank(storage);
  const tripId = await addTrip(storage, vehicle, 1.9, analysisOf(0.123456));
  const draft = { ...fillUps[0], id: "draft", atMs: START_MS + 123_456_789 };
  await previewFillUp(storage, draft, fillUps);
  await tank();
  const traces = [Buffer.from('"km":406.1728'), bytesOfMs(fillUps[1]), bytesOfMs(draft)];
  expect(foundIn(folder, traces)).toEqual(traces.slice(0, 2));
  await storage.trips.remove(tripId);
  await tank();
  expect(foundIn(folder, traces)).toEqual([traces[1]]);
  await storage.fillUps.remove(fillUps[1].id);
  expect(foundIn(folder, traces)).toEqual([]);
});

test.each(range(4))("a fill-up deleted %d jobs into reading the car leaves no total behind", async (jobs) => {
  const { storage, folder } = newScratch();
  const { fillUps, tank } = await withTank(storage);
  const reading = tank();
  for (let job = 0; job < jobs; job++) await storage.connection.run(() => {});
  await Promise.all([reading, storage.fillUps.remove(fillUps[1].id)]);
  expect(foundIn(folder, [bytesOfMs(fillUps[1])])).toEqual([]);
  expect(await tank()).toBeUndefined();
});

test("a trip that a repair loses leaves the totals too", async () => {
  const { storage, file } = newScratch();
  const { tripIds, tank } = await withTank(storage);
  await tank();
  await storage.connection.close();
  const bytes = fs.readFileSync(file);
  const page = Math.floor(bytes.indexOf(tripIds[3]) / 4096) * 4096;
  fs.writeFileSync(file, bytes.fill(0, page, page + 4096));
  await storage.trips.page();
  expect((await tank()).recordedShare).toBe(7 / 8);
});

test("the fill-ups that release 1.1.0 stored open whole, with no marks", async () => {
  const read = (name) => fs.readFileSync(`test/released/1.1.0/${name}`);
  const unmarked = { follows: null, confirmed: false, agreedFactor: null };
  expect(await newStorage(read("trips.db")).fillUps.list()).toMatchObject(
    JSON.parse(read("fill-ups.json")).map((fillUp) => ({ ...fillUp, ...unmarked })),
  );
});
