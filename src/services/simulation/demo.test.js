import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { loadReport } from "../trips/loadReport.js";
import { playDemo } from "./demo.js";

const NOW_MS = Date.UTC(2026, 4, 4, 9);

let storage, dispose;
beforeEach(() => ({ storage, dispose } = openScratchStorage()));
afterEach(() => dispose());

const play = async (options) =>
  loadReport(storage, await playDemo({ storage, nowMs: NOW_MS, phone: false, ...options }));

const addOwnTrip = async () => {
  const vehicle = await storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" });
  return storage.trips.begin({ vehicle, originMs: NOW_MS, title: "Mine" });
};

test("the demo with an adapter fills every part of a report", async () => {
  const shares = [];
  const { trip, report, route } = await play({ onProgress: (share) => shares.push(share) });
  expect(trip).toMatchObject({ demo: true, mode: "adapter", mixed: false, coldStart: true, gapS: 0 });
  for (const figure of ["lPer100", "stopCount", "harshCount", "climbM", "warmupS", "bestSteadyKmh"])
    expect(trip[figure]).toBeGreaterThan(0);
  expect(report.steady.bins.length).toBeGreaterThanOrEqual(3);
  expect(new Set(route.pins.map(({ kind }) => kind))).toEqual(new Set(["stop", "harsh"]));
  expect(shares.length).toBeGreaterThan(5);
  expect(await storage.recording.takeNotices()).toEqual([]);
});

test("each demo is another drive of the same demo car, compared only with demos", async () => {
  const first = await play({ phone: true });
  const second = await play({ phone: true, nowMs: NOW_MS + 5000 });
  expect(second.trip).toMatchObject({ mode: "phone", fuelUsedL: null, vehicleId: first.trip.vehicleId });
  expect(second.trip.distanceKm).not.toBeCloseTo(first.trip.distanceKm, 1);
  expect(second.explanation.usual.earlier).toHaveLength(1);
});

test("a demo that fails midway leaves nothing behind", async () => {
  const onProgress = (share) => {
    if (share > 0.2) throw new Error("Out of memory");
  };
  await expect(play({ phone: true, onProgress })).rejects.toThrow("Out of memory");
  expect(await storage.trips.unfinished()).toEqual([]);
  expect(await storage.vehicles.list()).toEqual([]);
});

test("tidying and removing the demo leave the driver's own trips alone", async () => {
  const own = await addOwnTrip();
  const { trip } = await play({ phone: true });
  await storage.trips.begin({
    vehicle: await storage.vehicles.get(trip.vehicleId),
    originMs: 0,
    title: "Cut off",
  });

  await storage.demo.tidy();
  expect(await storage.trips.unfinished()).toEqual([own]);
  expect(await storage.demo.hasTrips()).toBe(true);

  await storage.demo.removeAll();
  expect(await storage.demo.hasTrips()).toBe(false);
  expect(await storage.trips.unfinished()).toEqual([own]);
  expect((await storage.vehicles.list()).map(({ name }) => name)).toEqual(["Golf"]);
});

test("a wipe ends a demo quietly, and it stores nothing more", async () => {
  let wiped;
  const onProgress = (share) => share > 0.2 && (wiped ??= storage.connection.destroy());
  expect(await playDemo({ storage, nowMs: NOW_MS, phone: true, onProgress })).toBeNull();
  expect([await storage.vehicles.list(), await storage.trips.page()]).toEqual([[], []]);
});
