import fs from "node:fs";
import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { pagesOf, zeroed } from "../../../test/damagedFiles.js";
import { asFile, exportText } from "../../../test/exportFiles.js";
import { dataOf } from "../../../test/fillUps.js";
import { addCar, addTrip, newScratch, newStorage } from "../../../test/scratchTrips.js";
import { loadCar } from "../trips/loadCar.js";
import { loadReport } from "../trips/loadReport.js";
import { refreshReports } from "../trips/refresh.js";
import { noteFuelWord } from "./fuelDoubts.js";
import { importData } from "./transfer/importData.js";

const { begin } = roadsForTests(afterEach);
const IN_DOUBT = { fuelType: "diesel", fuelInDoubt: true };

const hear = async (storage, tripId, said) => {
  await storage.connection.change((db) => noteFuelWord(db, tripId, said));
  await refreshReports(storage);
};

/** A petrol vehicle's trip on day 2, in which the car said diesel. */
const withDoubt = async (storage = newStorage()) => {
  const vehicle = await addCar(storage);
  const tripId = await addTrip(storage, vehicle, 2);
  await hear(storage, tripId, "diesel");
  return { storage, vehicle, tripId };
};

test.each([
  ["petrol", "diesel", true],
  ["lpg", "diesel", true],
  ["diesel", "petrol", true],
  ["diesel", "hybrid", true],
  ["diesel", "diesel", false],
  ["e85", "petrol", false],
  ["lpg", "petrol", false],
  ["hybrid", "petrol", false],
])("a %s vehicle's trip in a car that says %s is in doubt: %s", async (fuelType, said, fuelInDoubt) => {
  const road = await begin({ adapter: true, vehicle: { fuelType } });
  const goneBy = fuelInDoubt ? said : fuelType;
  expect(road.adapter().fuelTypeFor(said)).toBe(goneBy);
  await road.keep(50, 2);
  await road.kill();
  await road.call("wake");
  expect(road.adapter().fuelTypeFor(null)).toBe(goneBy);
  expect(await road.trip()).toMatchObject({ fuelType: goneBy, fuelInDoubt });
  expect(await road.storage.vehicles.get(road.vehicle.id)).toMatchObject({ fuelType, saidFuelType: null });
});

test("a car that is heard after the end says nothing of the trip, unless that reopens", async () => {
  const road = await begin({ adapter: true });
  await road.leg();
  await road.keep(0, 320, { engine: false });
  road.adapter().fuelTypeFor("diesel");
  await road.keep(0, 20);
  expect(await road.trip()).toMatchObject({ state: "complete", fuelType: "petrol", fuelInDoubt: false });
  await road.reach(50);
  expect(await road.trip()).toMatchObject(IN_DOUBT);
});

test("a trip in doubt changes nothing of the car, its tanks or another trip's usual, until it is kept", async () => {
  const learned = async ({ storage, vehicle }) => {
    await addTrip(storage, vehicle, 1);
    const { explanation } = await loadReport(storage, await addTrip(storage, vehicle, 3));
    const trips = await storage.trips.between({ vehicleId: vehicle.id });
    return [dataOf(await loadCar(storage, vehicle.id)), explanation.usual.usualLPer100, trips.length];
  };
  const [doubted, storage] = [await withDoubt(), newStorage()];
  const without = await learned({ storage, vehicle: await addCar(storage) });
  expect(await learned(doubted)).toEqual(without);
  expect((await loadReport(doubted.storage, doubted.tripId)).explanation.usual).toBeNull();

  await doubted.storage.vehicles.update(doubted.vehicle.id, { saidFuelType: "diesel" });
  await refreshReports(doubted.storage);
  expect((await loadCar(doubted.storage, doubted.vehicle.id)).known.tripCount).toBe(3);
});

test.each([
  [{ name: "Other", massClass: "large" }, IN_DOUBT],
  [{ fuelType: "lpg" }, IN_DOUBT],
  [{ fuelType: "diesel" }, { fuelType: "diesel", fuelInDoubt: false }],
])("editing the vehicle to %j leaves the trip %j", async (changes, expected) => {
  const { storage, vehicle, tripId } = await withDoubt();
  await storage.vehicles.update(vehicle.id, changes);
  expect(await storage.trips.get(tripId)).toMatchObject(expected);
});

test.each([
  ["a new name", "diesel", ({ storage, vehicle }) => storage.vehicles.update(vehicle.id, { name: "B" })],
  ["the same word again", "diesel", ({ storage, tripId }) => hear(storage, tripId, "diesel")],
  ["a car that agrees", null, ({ storage, tripId }) => hear(storage, tripId, "petrol")],
  ["another fuel", null, ({ storage, vehicle }) => storage.vehicles.update(vehicle.id, { fuelType: "e85" })],
  [
    "another adapter",
    null,
    ({ storage, vehicle }) => storage.vehicles.update(vehicle.id, { adapterId: "b" }),
  ],
])("after %s, the word that was overruled is %s", async (_, saidFuelType, happen) => {
  const scene = await withDoubt();
  await scene.storage.vehicles.update(scene.vehicle.id, { saidFuelType: "diesel" });
  await happen(scene);
  expect(await scene.storage.vehicles.get(scene.vehicle.id)).toMatchObject({ saidFuelType });
  expect((await scene.storage.trips.get(scene.tripId)).fuelInDoubt).toBe(false);
});

test.each([
  [null, IN_DOUBT],
  ["diesel", { fuelType: "diesel", fuelInDoubt: false }],
])("imported where the vehicle is %s, the trip is %j", async (fuelType, expected) => {
  const { storage, tripId } = await withDoubt();
  const to = newStorage();
  if (fuelType) {
    await importData(to, asFile(await exportText(storage)));
    await to.trips.remove(tripId);
    await to.vehicles.update((await to.vehicles.list())[0].id, { fuelType });
  }
  await importData(to, asFile(await exportText(storage)));
  expect(await to.trips.get(tripId)).toMatchObject(expected);
});

test("the doubt outlives the trip's own row, through a repair", async () => {
  const { storage, file } = newScratch();
  await withDoubt(storage);
  await storage.connection.close();
  const sound = fs.readFileSync(file);
  const bytes = zeroed(
    sound,
    ...pagesOf(sound).filter(({ name, pagetype }) => name === "trips" && pagetype === "tail"),
  );
  expect(await newStorage(bytes).trips.page()).toMatchObject([{ title: "Recovered trip", ...IN_DOUBT }]);
});
