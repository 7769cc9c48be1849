import { asFile, exportText, rewritten } from "../../../../test/exportFiles.js";
import { DAY_MS, MONDAY_MS, addCar, newStorage } from "../../../../test/scratchTrips.js";
import { importData } from "./importData.js";

const AVERAGE = {
  averageLPer100: 6.4,
  averageAtMs: MONDAY_MS,
  earlierAverages: [{ lPer100: 6, atMs: 5 }],
  agreedFactor: 0.5,
};
const on = (day, name) => ({ atMs: MONDAY_MS + day * DAY_MS, name });

/** Each car is its details with its `changes`. */
const phoneWith = async (...cars) => {
  const storage = newStorage();
  for (const { changes = [], ...details } of cars) {
    const { id: vehicleId } = await addCar(storage, details);
    for (const change of changes) await storage.carChanges.add({ ...change, vehicleId });
  }
  return storage;
};
const exportOf = async (...cars) => exportText(await phoneWith(...cars));
const take = (storage, text, options) => importData(storage, asFile(text), options);
const rowsOf = async (storage) => [await storage.vehicles.list(), await storage.carChanges.list()];

test("an average and marked changes come back from an export as they were, once", async () => {
  const changes = [on(0, `Dachbox "groß" 🚗\n'); --`), on(0, "Service")];
  const storage = await phoneWith({ ...AVERAGE, changes }, { name: "Demo", demo: true, changes });
  const [before, text] = [await rowsOf(storage), await exportText(storage)];
  expect(before[0][0]).toMatchObject(AVERAGE);
  await storage.connection.destroy();
  for (const carChanges of [4, 0]) expect(await take(storage, text)).toMatchObject({ carChanges });
  expect(await rowsOf(storage)).toEqual(before);
});

test("a change that was edited here stays as it is", async () => {
  const storage = await phoneWith({ changes: [on(0, "Roof box")] });
  const [text, [{ id }]] = [await exportText(storage), await storage.carChanges.list()];
  await storage.carChanges.update(id, on(30, "Bike rack"));
  await take(storage, text);
  expect(await storage.carChanges.list()).toMatchObject([on(30, "Bike rack")]);
});

test.each([
  ["typed otherwise a day later is here once", [on(1, "roofbox ")], []],
  ["with another name is another", [on(0, "Service")], [on(0, "Service")]],
  ["a month later is another", [on(30, "Roof box")], [on(30, "Roof box")]],
  ["pairs with the nearer of two", [on(-2, "Roof box"), on(0.1, "Roof box")], [on(-2, "Roof box")]],
])("a change from another phone %s", async (_name, theirs, gained) => {
  const storage = await phoneWith({ changes: [on(0, "Roof box")] });
  const [{ id }] = await storage.carChanges.list();
  const text = await exportOf({ changes: theirs });
  for (const carChanges of [gained.length, 0])
    expect(await take(storage, text)).toMatchObject({ carChanges });
  expect((await storage.carChanges.list()).filter((change) => change.id !== id)).toMatchObject(gained);
});

test("the same change to another car is another", async () => {
  const changes = [on(0, "New tyres")];
  const storage = await phoneWith({ name: "Golf", changes }, { name: "Polo" });
  await take(storage, await exportOf({ name: "Polo", changes }));
  const [, polo] = await storage.vehicles.list();
  expect(await storage.carChanges.ofVehicle(polo.id)).toMatchObject(changes);
});

test("a car that is on both phones takes the other's average, with its date and answer, only if it has none", async () => {
  const storage = await phoneWith({ name: "Golf" }, { name: "Polo", averageLPer100: 5, averageAtMs: 1 });
  const [, own] = await storage.vehicles.list();
  const other = await phoneWith({ name: "Golf", ...AVERAGE }, { name: "Polo", ...AVERAGE });
  await take(storage, await exportText(other));
  expect(await storage.vehicles.list()).toMatchObject([AVERAGE, own]);
});

test("a car that came from an earlier export takes the average that was typed since", async () => {
  const [storage, other] = [newStorage(), await phoneWith({ name: "Golf" })];
  await take(storage, await exportText(other));
  await other.vehicles.update((await other.vehicles.list())[0].id, AVERAGE);
  await take(storage, await exportText(other));
  expect(await storage.vehicles.list()).toMatchObject([AVERAGE]);
});

test("a change is no price that another currency could leave out", async () => {
  const storage = await phoneWith({ pricePerL: 1.8 });
  const text = await exportText(
    await phoneWith({ name: "Volvo", pricePerL: 21, changes: [on(0, "Service")] }),
    {
      currency: "SEK",
    },
  );
  expect(await take(storage, text, { currency: "EUR" })).toMatchObject({ carChanges: 1, pricesLeftOut: 1 });
});

test.each([
  ["line 2: averageLPer100 is not valid", ([, { vehicle }]) => (vehicle.averageLPer100 = 640)],
  ["line 3: atMs is not valid", ([, , { carChange }]) => (carChange.atMs = "Monday")],
  ["line 3: name is not valid", ([, , { carChange }]) => (carChange.name = "")],
  ["line 3: it belongs to no vehicle", ([, , { carChange }]) => (carChange.vehicleId = "gone")],
])("a faulty export changes nothing: %s", async (message, edit) => {
  const [storage, text] = [newStorage(), await exportOf({ ...AVERAGE, changes: [on(0, "Service")] })];
  await expect(take(storage, rewritten(text, edit))).rejects.toThrow(message);
  expect(await rowsOf(storage)).toEqual([[], []]);
});
