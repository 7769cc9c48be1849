import fs from "node:fs";
import { cross, groups, range } from "d3-array";
import { randomLcg } from "d3-random";
import { pagesOf, zeroed } from "../../../../test/damagedFiles.js";
import { addRoute, analysisAlong, routeThrough } from "../../../../test/madeRoutes.js";
import { addCar, newScratch } from "../../../../test/scratchTrips.js";
import { foundIn } from "../../../../test/traces.js";
import { findInCells } from "./cellIndex.js";

const WAYS = cross(range(7), [0, 1]);

/** From home to one of the places 3 km apart, by one of two ways, parking up to 200 m off. */
const routeBy = ([place, way], random) => {
  const parked = (corner) => corner.map((km) => km + 0.28 * (random() - 0.5));
  // prettier-ignore
  return routeThrough([parked([0, 0]), [0.3, 0], [5, 3 * place + 3 * way], [9.7, 3 * place], parked([10, 3 * place])]);
};

const readAll = (storage, sql) => storage.connection.run((db) => db.getAllAsync(sql));

const expectSoundIndex = async (storage) => {
  const trips = await readAll(storage, "SELECT key, spot, cell, outline, hasRoute, leftJourney FROM trips");
  for (const { spot, cell, outline, hasRoute, leftJourney } of trips) {
    expect(spot !== null).toBe(Boolean(hasRoute && !leftJourney));
    expect([cell !== null, cell === null || spot !== null]).toEqual([outline !== null, true]);
  }
  const signposts = trips.filter(({ cell }) => cell !== null);
  const spots = new Set(trips.flatMap(({ spot }) => spot ?? []));
  expect(signposts.map(({ spot }) => spot).sort()).toEqual([...spots].sort());
  const filed = (await readAll(storage, "SELECT pairs FROM cellBuckets")).flatMap(({ pairs }) =>
    JSON.parse(pairs),
  );
  expect(filed.sort()).toEqual(signposts.map(({ cell, key }) => [cell, key]).sort());
  const found = await storage.connection.run((db) =>
    findInCells(
      db,
      signposts.map(({ cell }) => cell),
    ),
  );
  expect(found.sort()).toEqual(signposts.map(({ key }) => key).sort());
};

/** `truths` has the `[place, way]` of each trip by its id. */
const expectRightJourneys = async (storage, truths) => {
  const trips = await readAll(
    storage,
    "SELECT id, vehicleId, journeyId, wayId, spot, leftJourney FROM trips",
  );
  const journeyOf = (trip) => `${trip.vehicleId} ${truths.get(trip.id)[0]}`;
  const wayOf = (trip) => `${trip.vehicleId} ${truths.get(trip.id)}`;
  const wayIdOf = ({ journeyId, wayId }) => `${journeyId} ${wayId}`;
  const expectOne = (among, by, of) =>
    expect(groups(among, by).filter(([, own]) => new Set(own.map(of)).size > 1)).toEqual([]);
  const matched = trips.filter(({ journeyId }) => journeyId);
  expect(matched.filter(({ leftJourney }) => leftJourney)).toEqual([]);
  expectOne(matched, ({ journeyId }) => journeyId, journeyOf);
  expectOne(matched, wayIdOf, wayOf);
  const routed = trips.filter(({ spot }) => spot !== null);
  expectOne(routed, journeyOf, ({ journeyId }) => journeyId);
  expectOne(routed, wayOf, wayIdOf);
  const strayNames = "SELECT id FROM journeys EXCEPT SELECT coalesce(journeyId, formerJourneyId) FROM trips";
  expect(await readAll(storage, strayNames)).toEqual([]);
};

test.each([1, 2, 3, 4])("any order of changes leaves journeys right (seed %i)", async (seed) => {
  const { storage } = newScratch();
  const [random, truths] = [randomLcg(seed / 7), new Map()];
  const any = (list) => list[Math.floor(random() * list.length)];
  const cars = [await addCar(storage), await addCar(storage)];
  const add = async () => {
    const truth = any(WAYS);
    truths.set(await addRoute(storage, any(cars), routeBy(truth, random), 1000 * random()), truth);
  };
  const changes = [
    ...Array(4).fill(add),
    ({ id }) => truths.delete(id) && storage.trips.remove(id),
    ({ id }) => storage.trips.move(id, any(cars).id),
    ({ id }) => storage.privacy.removeRoute(id),
    ({ id }) => storage.journeys.takeOut(id),
    ({ id }) => storage.journeys.putBack(id),
    ({ journeyId }) => journeyId && storage.journeys.rename(journeyId, "Named"),
    // It reopens, and ends at another place.
    ({ id, distanceKm }) => {
      const truth = any(WAYS);
      const drawn = routeBy(truth, random);
      return (
        drawn.km > distanceKm + 1 && truths.set(id, truth) && storage.reports.save(id, analysisAlong(drawn))
      );
    },
  ];
  for (const step of range(250)) {
    await (truths.size ? any(changes)(await storage.trips.get(any([...truths.keys()]))) : add());
    if (step % 10 !== 9) continue;
    await expectSoundIndex(storage);
    await expectRightJourneys(storage, truths);
  }
});

test("each route takes its cell and outline out of the file, among enough to split pages", async () => {
  let count = 0;
  const { storage, folder, file } = newScratch(null, { newId: () => `${count++}` });
  const [car, random, ids] = [await addCar(storage), randomLcg(5), []];
  const corner = (n) => [5 * (n % 20) + random(), 5 * Math.floor(n / 20) + random()];
  for (const n of range(400))
    ids.push(await addRoute(storage, car, routeThrough([corner(n), corner(n + 41)])));
  const traces = (await readAll(storage, "SELECT cell, outline FROM trips ORDER BY key")).map(
    ({ cell, outline }) => {
      const bytes = Buffer.alloc(4);
      bytes.writeInt32BE(cell);
      return [`[${cell},`, bytes, outline.slice(outline.indexOf("halves")).slice(0, 40)];
    },
  );
  expect(new Set(traces.map(([cell]) => cell)).size).toBe(ids.length);
  const isErased = (_, n) => n % 8 === 0;
  const erased = traces.filter(isErased).flat();
  expect(foundIn(folder, erased).length).toBeGreaterThan(0.95 * erased.length);

  // A copy is left in a shared page only by chance, so none may ever be in one.
  await storage.connection.close();
  const bytes = fs.readFileSync(file);
  const shared = zeroed(
    bytes,
    ...pagesOf(bytes).filter(({ pagetype }) => ["overflow", "tail"].includes(pagetype)),
  );
  expect(erased.filter((trace) => shared.includes(trace))).toEqual([]);

  for (const [n, id] of ids.filter(isErased).entries())
    await (n % 2 ? storage.trips.remove(id) : storage.privacy.removeRoute(id));
  expect(foundIn(folder, erased)).toEqual([]);
  await expectSoundIndex(storage);
  await storage.privacy.removeRoute(...ids);
  expect(await readAll(storage, "SELECT bucket FROM cellBuckets")).toEqual([]);
  expect(foundIn(folder, traces.filter((_, n) => n % 8 === 1).flat())).toEqual([]);
});
