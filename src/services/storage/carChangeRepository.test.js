import fs from "node:fs";
import { range, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { addCar, newScratch } from "../../../test/scratchTrips.js";
import { bytesOfReal, foundIn, tracesOfValue } from "../../../test/traces.js";

const AVERAGE = { averageLPer100: 6.437, averageAtMs: 1_700_000_000_999 };

let scratch, storage;
beforeEach(() => ({ storage } = scratch = newScratch()));

const addChange = ({ id }, n) =>
  storage.carChanges.add({
    vehicleId: id,
    atMs: 1_700_000_000_123 + n * 604_800_777,
    name: `Roof box no. ${n}.`,
  });
const tracesOf = ({ atMs, name }) => [...tracesOfValue(atMs), name];
const tracesOfAverage = (car) => [bytesOfReal(car.averageLPer100)];
const foundOnDisk = (traces) => foundIn(scratch.folder, traces);

const zeroPageOf = async (trace) => {
  await storage.connection.close();
  const bytes = fs.readFileSync(scratch.file);
  const page = Math.floor(bytes.indexOf(trace) / 4096) * 4096;
  fs.writeFileSync(scratch.file, bytes.fill(0, page, page + 4096));
};

test("no byte is left of a change that was edited or deleted", async () => {
  const car = await addCar(storage);
  const changes = [];
  for (const n of range(60)) changes.push(await addChange(car, n));
  for (const [i, change] of shuffler(randomLcg(1))(changes).entries()) {
    const traces = tracesOf(change);
    expect(foundOnDisk(traces)).toEqual(traces);
    if (i % 2) await storage.carChanges.remove(change.id);
    else await storage.carChanges.update(change.id, { atMs: 1, name: "Tyres" });
    expect(foundOnDisk(traces)).toEqual([]);
  }
});

test.each([
  ["a deleted vehicle", {}, ({ id }) => storage.vehicles.remove(id)],
  ["the demo", { demo: true }, () => storage.demo.removeAll()],
])("%s takes its changes and its average along, and leaves another's", async (_name, fields, remove) => {
  const [golf, polo] = [await addCar(storage, { ...fields, ...AVERAGE }), await addCar(storage)];
  const traces = tracesOfAverage(golf);
  for (const n of range(20)) {
    traces.push(...tracesOf(await addChange(golf, n)));
    await addChange(polo, 100 + n);
  }
  expect(foundOnDisk(traces)).toEqual(traces);
  await remove(golf);
  expect(foundOnDisk(traces)).toEqual([]);
  expect(await storage.carChanges.list()).toHaveLength(20);
});

test("no byte is left of an average that was cleared", async () => {
  const car = await addCar(storage, AVERAGE);
  expect(foundOnDisk(tracesOfAverage(car))).toHaveLength(1);
  await storage.vehicles.update(car.id, { averageLPer100: null, averageAtMs: null });
  expect(foundOnDisk(tracesOfAverage(car))).toEqual([]);
});

test("a damaged page costs one change, and the repair keeps the others and the average", async () => {
  const car = await addCar(storage, AVERAGE);
  const [first, second, third] = [await addChange(car, 0), await addChange(car, 1), await addChange(car, 2)];
  await zeroPageOf(second.name);
  expect(await storage.carChanges.ofVehicle(car.id)).toEqual([first, third]);
  expect(await storage.vehicles.list()).toEqual([car]);
});

test("changes outlive their vehicle's damaged row", async () => {
  const car = await addCar(storage);
  const change = await addChange(car, 0);
  await zeroPageOf(car.name);
  expect(await storage.vehicles.list()).toMatchObject([{ id: car.id, name: "Recovered vehicle" }]);
  expect(await storage.carChanges.ofVehicle(car.id)).toEqual([change]);
});
