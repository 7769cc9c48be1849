import fs from "node:fs";
import { DAY_MS, MONDAY_MS, addCar, addTrip, newScratch } from "../../../test/scratchTrips.js";
import { foundIn, tracesOfPacked, tracesOfPlace } from "../../../test/traces.js";
import { loadReport } from "./loadReport.js";
import { isRouteKept, listAllRoutes, listExpiredRoutes, removeRoutes } from "./removeRoutes.js";

const NOW_MS = MONDAY_MS + 40 * DAY_MS;

test("after 30 days no position of a trip is in the database, and its report has lost only the map", async () => {
  const { storage, folder } = newScratch();
  const vehicle = await addCar(storage);
  const trips = [];
  for (const day of [1, 2, 3, 4, 5, 6, 9, 11]) {
    const id = await addTrip(storage, vehicle, day);
    const { report, route } = await loadReport(storage, id);
    const { positions } = await storage.samples.readPacked(id);
    const traces = foundIn(folder, [...tracesOfPacked(positions), route.lat.slice(-4).join()]);
    expect(traces.length).toBeGreaterThan(2);
    trips.push({ id, report, traces });
  }
  const young = trips.pop();

  expect(await listExpiredRoutes(storage, "always", NOW_MS)).toEqual([]);
  await removeRoutes(storage, await listExpiredRoutes(storage, "month", NOW_MS));
  for (const { id, report, traces } of trips) {
    expect(foundIn(folder, traces)).toEqual([]);
    expect(await loadReport(storage, id)).toMatchObject({ report, route: null, trip: { hasRoute: false } });
  }
  expect(foundIn(folder, young.traces)).toEqual(young.traces);
  expect(await listExpiredRoutes(storage, "month", NOW_MS)).toEqual([]);
  expect(await listExpiredRoutes(storage, "never", MONDAY_MS)).toEqual([young.id]);
});

test("a trip dated in the future loses its route, stored or arriving, but not one from another time zone", async () => {
  const { storage } = newScratch();
  const vehicle = await addCar(storage);
  const ids = [];
  for (const day of [39, 40.5, 42, 60, 405]) ids.push(await addTrip(storage, vehicle, day));
  expect(await listExpiredRoutes(storage, "month", NOW_MS)).toEqual(ids.slice(2));
  expect(await listExpiredRoutes(storage, "always", NOW_MS)).toEqual([]);
  const keptBy = (choice) =>
    [-31, -1, 0.5, 2, 365].map((days) => isRouteKept(choice, NOW_MS + days * DAY_MS, NOW_MS));
  expect(keptBy("month")).toEqual([false, true, true, false, false]);
  expect([keptBy("always").includes(false), keptBy("never").includes(true)]).toEqual([false, false]);
});

test("a trip whose report failed loses its positions too, and the one being recorded keeps them", async () => {
  const { storage, folder } = newScratch();
  const vehicle = await addCar(storage);
  const places = { failed: { lat: 51.234567, lon: 9.876543 }, recording: { lat: 52.345678, lon: 10.987654 } };
  for (const [state, place] of Object.entries(places)) {
    const { id } = await storage.trips.begin({ vehicle, originMs: MONDAY_MS, title: state });
    await storage.samples.add(id, [{ t: 0, fixOffsetS: 0, ...place }]);
    await storage.trips.setState(id, { state });
  }
  const found = () => Object.values(places).map((place) => foundIn(folder, tracesOfPlace(place)).length);
  expect(found()).toEqual([2, 2]);
  await removeRoutes(storage, await listExpiredRoutes(storage, "never", NOW_MS));
  expect(found()).toEqual([0, 2]);
  expect(foundIn(folder, [" lat,"])).toEqual([]);
});

test("all routes go from a database that is still being upgraded", async () => {
  const { storage, folder } = newScratch(fs.readFileSync("test/released/1.0.0/trips.db"));
  const tripIds = await listAllRoutes(storage);
  const traces = [" lat,", '"lat":'];
  for (const id of tripIds) {
    const { lat, lon } = await storage.samples.read(id);
    traces.push(Buffer.concat(tracesOfPlace({ lat: lat[500], lon: lon[500] }).filter(Buffer.isBuffer)));
  }
  expect([tripIds.length, foundIn(folder, traces).length]).toEqual([4, 5]);
  await removeRoutes(storage, tripIds);
  expect([await listAllRoutes(storage), foundIn(folder, traces)]).toEqual([[], []]);
});

test("a trip that reopens while all routes are being removed goes on recording", async () => {
  const { storage } = newScratch();
  const { id } = await storage.trips.begin({
    vehicle: await addCar(storage),
    originMs: MONDAY_MS,
    title: "Fuel stop",
  });
  await storage.recording.open(await storage.trips.get(id), { tripId: id });
  await storage.samples.add(id, [{ t: 0, fixOffsetS: 0, lat: 51, lon: 9 }]);
  await storage.trips.setState(id, { state: "complete" });
  const tripIds = await listAllRoutes(storage);
  expect(tripIds).toEqual([id]);

  await removeRoutes(storage, tripIds, { pause: () => storage.trips.setState(id, { state: "recording" }) });
  await storage.samples.add(id, [{ t: 1, fixOffsetS: 0, lat: 52, lon: 9 }]);
  expect([await storage.recording.isOpen(id), (await storage.samples.read(id)).lat]).toEqual([
    true,
    [51, 52],
  ]);
});
