import fs from "node:fs";
import { range } from "d3-array";
import { diskFull, watchedDriver } from "../../../../test/damagedFiles.js";
import { addRoute, routeThrough } from "../../../../test/madeRoutes.js";
import { addCar, newScratch } from "../../../../test/scratchTrips.js";

// prettier-ignore
const ROUTES = range(20).map((n) => routeThrough([[0, 0], [5, 4 * n]]));

let bytes, car, journeyIds;

const driveAll = async (storage) => {
  const found = [];
  for (const route of ROUTES)
    found.push((await storage.trips.get(await addRoute(storage, car, route))).journeyId);
  return found;
};

beforeAll(async () => {
  const { storage, file } = newScratch();
  car = await addCar(storage);
  journeyIds = await driveAll(storage);
  await storage.connection.close();
  bytes = fs.readFileSync(file);
});

const storageAfter = async (sql) => {
  const { storage } = newScratch(bytes);
  await storage.connection.run((db) => db.execAsync(sql));
  return storage;
};

test.each([
  ["a bucket is missing", "DELETE FROM cellBuckets WHERE bucket = 1"],
  ["a bucket is cut short", "UPDATE cellBuckets SET pairs = substr(pairs, 1, 9)"],
  ["a bucket holds something else", "UPDATE cellBuckets SET pairs = '[null]'"],
  ["the count is missing", "DELETE FROM cellCount"],
  ["the count is too high", "UPDATE cellCount SET pairs = 90"],
  ["an outline is cut short", "UPDATE trips SET outline = substr(outline, 1, 9)"],
  ["an outline has a wrong letter", "UPDATE trips SET outline = replace(outline, 'ends', 'endr')"],
])("new trips are stored and find their journeys though %s", async (_, sql) => {
  const storage = await storageAfter(sql);
  expect(await driveAll(storage)).toEqual(journeyIds);
  expect(await storage.recording.takeNotices()).toEqual([]);
});

test("a route with a wrong letter stops no trip from being stored or deleted", async () => {
  const storage = await storageAfter("SELECT 1");
  const [first] = (await storage.trips.page()).filter(({ journeyId }) => journeyId === journeyIds[0]);
  await driveAll(storage);
  await storage.connection.run((db) =>
    db.execAsync("UPDATE reports SET route = replace(route, 'lon', 'lom')"),
  );
  expect(await driveAll(storage)).toEqual(journeyIds);
  await storage.trips.remove(first.id);
  expect(await storage.trips.get(first.id)).toBeNull();
});

test.each([
  ["two points", [1, 1.1], [2, 2], true],
  ["one place", [1, 1], [2, 2], true],
  ["a pole", [89.95, 90, 89.95], [0, 90, 180], true],
  ["the date line", [1, 1.1], [179.99, -179.99], true],
  ["one point", [1], [2], false],
  ["a word for a number", [1, "north"], [2, 2], false],
  ["a point that is no number", [1, NaN, 1.1], [2, 2, 2], true],
])("a trip whose route has %s is stored", async (_, lat, lon, isMatched) => {
  const { storage } = newScratch(bytes);
  const add = async () => storage.trips.get(await addRoute(storage, car, { route: { lat, lon }, km: 11 }));
  const [first, second] = [await add(), await add()];
  expect([second.state, second.journeyId, Boolean(first.journeyId)]).toEqual([
    "complete",
    first.journeyId,
    isMatched,
  ]);
});

test("a disk that fills at any step leaves the journeys whole", async () => {
  let stepsLeft = Infinity;
  const fail = (sql) => {
    if (sql !== "ROLLBACK" && stepsLeft-- === 0) throw diskFull();
  };
  const { storage } = newScratch(bytes, { createDriver: (file) => watchedDriver(file, fail) });
  await storage.vehicles.list();
  // prettier-ignore
  const add = () => addRoute(storage, car, routeThrough([[0, 0], [-9, 0]])).catch(() => null);
  let steps = 0;
  do stepsLeft = steps++;
  while (!(await add()));
  stepsLeft = Infinity;
  expect([steps > 8, (await storage.privacy.summary()).trips]).toEqual([true, ROUTES.length + 1]);
  expect(await driveAll(storage)).toEqual(journeyIds);
});
