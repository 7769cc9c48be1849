import { sort } from "d3-array";
import * as fc from "fast-check";
import { asFile, exportText } from "../../../../test/exportFiles.js";
import { DAY_MS, MONDAY_MS, addCar, addTrip, newStorage } from "../../../../test/scratchTrips.js";
import { importData } from "./importData.js";

const GOLF = { name: "Golf" };
const week = (n, changes) => ({
  ...{ atMs: MONDAY_MS + n * 7 * DAY_MS, litres: 32 + n, odometerKm: 52_400 + 400 * n, full: true },
  ...changes,
});

/** Each car is its details with its `fillUps`, and the `days` on which it was driven. */
const phoneWith = async (...cars) => {
  const storage = newStorage();
  for (const { fillUps = [], days = [], ...details } of cars) {
    const vehicle = await addCar(storage, details);
    for (const fillUp of fillUps) await storage.fillUps.add({ ...fillUp, vehicleId: vehicle.id });
    for (const day of days) await addTrip(storage, vehicle, day);
  }
  return storage;
};
const exportOf = async (cars, options) => exportText(await phoneWith(...cars), options);
const take = (storage, text, options) => importData(storage, asFile(text), options);
const namesIn = async (storage) => (await storage.vehicles.list()).map(({ name }) => name).sort();

test("a car, its drives and its fill-ups that were entered on both phones are here once", async () => {
  const storage = await phoneWith({
    ...GOLF,
    days: [1, 2],
    fillUps: [week(0), week(1, { odometerKm: null })],
  });
  const typedOtherwise = [
    week(0, { litres: 32.3, atMs: MONDAY_MS + 5 * DAY_MS, cost: 55 }),
    week(1),
    week(2),
  ];
  const text = await exportOf([{ name: " golf", tankL: 50, days: [2, 3], fillUps: typedOtherwise }]);

  expect(await take(storage, text)).toMatchObject({ vehicles: 0, fillUps: 1, trips: 1, alreadyHere: 1 });
  expect(await take(storage, text)).toMatchObject({ vehicles: 0, fillUps: 0, trips: 0, alreadyHere: 2 });
  const [vehicle, ...more] = await storage.vehicles.list();
  expect([vehicle, more]).toMatchObject([{ name: "Golf", tankL: 50 }, []]);
  expect(await storage.fillUps.ofVehicle(vehicle.id)).toMatchObject([
    week(0, { cost: 55 }),
    week(1),
    week(2),
  ]);
  expect(await storage.trips.page({ vehicleId: vehicle.id })).toHaveLength(3);
});

test("a car is known under another name by a fill-up, and after a renaming by its trips", async () => {
  const storage = await phoneWith(
    { name: "My car", fillUps: [week(0)] },
    { name: "Van", massClass: "large" },
  );
  const text = await exportOf([
    { ...GOLF, fillUps: [week(0), week(1)] },
    { name: "Van", massClass: "large", days: [1] },
  ]);
  expect(await take(storage, text)).toMatchObject({ vehicles: 0, fillUps: 1, trips: 1 });
  await storage.vehicles.update((await storage.vehicles.list())[1].id, { name: "Transit" });
  expect(await take(storage, text)).toMatchObject({ vehicles: 0, fillUps: 0, trips: 0 });
});

test.each([
  ["another fuel", { fuelType: "diesel" }],
  ["another engine", { displacementL: 2 }],
  ["another size", { massClass: "large" }],
  [
    "an odometer far from this one's",
    { fillUps: [week(0, { odometerKm: 9000 }), week(1, { odometerKm: 9400 })] },
  ],
])("a car of the same name with %s is another car, with a name of its own", async (_name, details) => {
  const storage = await phoneWith({ ...GOLF, displacementL: 1.4, fillUps: [week(0), week(1)] });
  const text = await exportOf([{ ...GOLF, ...details }]);
  for (const vehicles of [1, 0]) expect(await take(storage, text)).toMatchObject({ vehicles });
  expect(await namesIn(storage)).toEqual(["Golf", "Golf (2)"]);
});

test("one mistyped odometer does not make another car", async () => {
  const storage = await phoneWith({ ...GOLF, fillUps: [week(0), week(1)] });
  const text = await exportOf([{ ...GOLF, fillUps: [week(2), week(3, { odometerKm: 536_000 }), week(4)] }]);
  expect(await take(storage, text)).toMatchObject({ vehicles: 0, fillUps: 3 });
});

test("two cars of one name in a file stay two, and neither is taken for a third", async () => {
  const storage = await phoneWith(GOLF);
  expect(await take(storage, await exportOf([GOLF, GOLF]))).toMatchObject({ vehicles: 2 });
  expect(await namesIn(storage)).toEqual(["Golf", "Golf (2)", "Golf (3)"]);
});

test("two like payments at one stop stay two", async () => {
  const storage = await phoneWith({ ...GOLF, fillUps: [week(0)] });
  const text = await exportOf([{ ...GOLF, fillUps: [week(0), week(0)] }]);
  for (const fillUps of [1, 0]) expect(await take(storage, text)).toMatchObject({ fillUps });
});

test("any phones' cars and fill-ups end the same in any order, each once", () => {
  const CARS = [GOLF, { name: "Polo" }, { ...GOLF, fuelType: "diesel" }];
  const entered = fc.array(fc.option(fc.subarray([0, 1, 2, 3, 4])), { minLength: 3, maxLength: 3 });
  const property = async (phones) => {
    const carsOf = (weeksByCar) =>
      weeksByCar.flatMap((weeks, car) =>
        weeks ? { ...CARS[car], fillUps: weeks.map((n) => week(n + 10 * car)) } : [],
      );
    const texts = await Promise.all(phones.map((each) => exportOf(carsOf(each))));
    const expected = CARS.flatMap((_, car) =>
      phones.some((each) => each[car])
        ? [sort(new Set(phones.flatMap((each) => each[car] ?? []))).map((n) => week(n + 10 * car).litres)]
        : [],
    );
    for (const order of [
      [0, 1, 2, 1],
      [2, 1, 0, 2],
      [1, 0, 2, 0],
    ]) {
      const [storage, litres] = [newStorage(), []];
      for (const n of order) await take(storage, texts[n]);
      for (const { id } of await storage.vehicles.list())
        litres.push((await storage.fillUps.ofVehicle(id)).map((fillUp) => fillUp.litres));
      expect(litres.sort()).toEqual(expected.toSorted());
    }
  };
  return fc.assert(fc.asyncProperty(fc.tuple(entered, entered, entered), property), { seed: 1, numRuns: 12 });
});

describe("an export's currency", () => {
  const priced = [{ ...GOLF, pricePerL: 21, fillUps: [week(1, { cost: 690 })] }];

  it("becomes that of a phone with no prices of its own", async () => {
    const storage = await phoneWith({ name: "Demo", demo: true, fillUps: [week(0, { cost: 55 })] });
    const setCurrency = jest.fn();
    await take(storage, await exportOf(priced, { currency: "SEK" }), { currency: "EUR", setCurrency });
    expect(setCurrency.mock.calls).toEqual([["SEK"]]);
    expect(await storage.fillUps.list()).toMatchObject([{ cost: 55 }, { cost: 690 }]);
  });

  it("is never mixed with another, and its prices come once the two agree", async () => {
    const storage = await phoneWith({ ...GOLF, fillUps: [week(0, { cost: 55 })] });
    const [text, setCurrency] = [await exportOf(priced, { currency: "SEK" }), jest.fn()];
    const prices = async () => [
      (await storage.vehicles.list())[0].pricePerL,
      (await storage.fillUps.list())[1].cost,
    ];
    expect(await take(storage, text, { currency: "EUR", setCurrency })).toMatchObject({
      fillUps: 1,
      pricesLeftOut: 2,
    });
    expect([await prices(), setCurrency.mock.calls]).toEqual([[null, null], []]);
    expect(await take(storage, text, { currency: "SEK", setCurrency })).toMatchObject({
      fillUps: 0,
      pricesLeftOut: 0,
    });
    expect(await prices()).toEqual([21, 690]);
  });

  it("changes nothing if the file has no prices", async () => {
    const setCurrency = jest.fn();
    await take(newStorage(), await exportOf([GOLF], { currency: "SEK" }), { currency: "EUR", setCurrency });
    expect(setCurrency).not.toHaveBeenCalled();
  });
});
