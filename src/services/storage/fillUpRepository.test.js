import fs from "node:fs";
import { range, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { bytesOfReal, foundIn } from "../../../test/traces.js";

let scratch, storage;
beforeEach(() => ({ storage } = scratch = openScratchStorage()));
afterEach(() => scratch.dispose());

const addCar = (fields) =>
  storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium", ...fields });
const addFillUp = ({ id }, n) =>
  storage.fillUps.add({
    vehicleId: id,
    atMs: 1_700_000_000_123 + n * 604_800_777,
    litres: 41.37 + n / 7,
    odometerKm: 52_340.1 + n * 611.3,
    full: n % 3 > 0,
    cost: 70.11 + n / 3,
  });

const tracesOf = ({ atMs, litres, odometerKm, cost }) => [
  Buffer.from(atMs.toString(16).padStart(12, "0"), "hex"),
  ...[litres, odometerKm, cost].filter((value) => !Number.isInteger(value)).map(bytesOfReal),
];
const foundOnDisk = (traces) => foundIn(scratch.folder, traces);

test("a vehicle's fill-ups come back by date, as entered or edited", async () => {
  const [golf, polo] = [await addCar(), await addCar()];
  const [late, early] = [await addFillUp(golf, 2), await addFillUp(golf, 0), await addFillUp(polo, 1)];
  await storage.fillUps.update(late.id, { cost: null, full: false });
  expect(await storage.fillUps.ofVehicle(golf.id)).toEqual([early, { ...late, cost: null, full: false }]);
});

test("no byte is left of a fill-up that was edited or deleted", async () => {
  const car = await addCar();
  const fillUps = [];
  for (const n of range(120)) fillUps.push(await addFillUp(car, n));
  for (const [i, fillUp] of shuffler(randomLcg(1))(fillUps).entries()) {
    const traces = tracesOf(fillUp);
    expect(foundOnDisk(traces)).toEqual(traces);
    if (i % 2) await storage.fillUps.remove(fillUp.id);
    else await storage.fillUps.update(fillUp.id, { atMs: 1, litres: 1, odometerKm: 1, cost: null });
    expect(foundOnDisk(traces)).toEqual([]);
  }
});

test("a deleted vehicle takes its fill-ups and its price along, and leaves another's", async () => {
  const [golf, polo] = [await addCar({ pricePerL: 1.789 }), await addCar()];
  const traces = [bytesOfReal(1.789)];
  for (const n of range(40)) {
    traces.push(...tracesOf(await addFillUp(golf, n)));
    await addFillUp(polo, 100 + n);
  }
  expect(foundOnDisk(traces)).toEqual(traces);
  await storage.vehicles.remove(golf.id);
  expect(foundOnDisk(traces)).toEqual([]);
  expect(await storage.fillUps.list()).toHaveLength(40);
});

test("a damaged page costs one fill-up", async () => {
  const car = await addCar();
  const [first, second, third] = [await addFillUp(car, 0), await addFillUp(car, 1), await addFillUp(car, 2)];
  await storage.connection.close();
  const bytes = fs.readFileSync(scratch.file);
  const page = Math.floor(bytes.indexOf(bytesOfReal(second.litres)) / 4096) * 4096;
  fs.writeFileSync(scratch.file, bytes.fill(0, page, page + 4096));
  expect(await storage.fillUps.ofVehicle(car.id)).toEqual([first, third]);
});
