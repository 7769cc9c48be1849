import { rollup } from "d3-array";
import { format } from "date-fns";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { dayOf } from "../../utils/calendar.js";
import { loadCurve } from "../trips/loadCurve.js";
import { loadProgress } from "../trips/loadProgress.js";
import { loadPage, loadReport } from "../trips/loadReport.js";
import { addDemo } from "./demo.js";

const NOW_MS = new Date(2026, 4, 4, 9).getTime();

let storage, dispose;
beforeEach(() => ({ storage, dispose } = openScratchStorage({ now: () => NOW_MS })));
afterEach(() => dispose());

const openDemo = async (options) => loadReport(storage, await addDemo(storage, options));

test("each unusual day of the last week is put down to what happened on it, and no other day takes more", async () => {
  await addDemo(storage, { phone: false });
  const trips = await loadPage(storage);
  const worse = await Promise.all(
    trips
      .filter(({ explanation }) => explanation.usual?.trend === "worse")
      .map(({ id }) => loadReport(storage, id)),
  );
  expect(trips).toHaveLength(28);
  const whenOf = ({ startedAt, journeyName }) => `${format(startedAt, "EEEE")}: ${journeyName}`;
  expect(
    Object.fromEntries(
      worse.map(({ trip, explanation }) => [whenOf(trip), explanation.usual.causes[0].kind]),
    ),
  ).toEqual({
    "Tuesday: Home": "way",
    "Thursday: Home": "way",
    "Friday: To work": "cold",
    "Saturday: To work": "crawling",
    "Sunday: To work": expect.stringMatching(/speed|uneven/),
    "Sunday: Home": "way",
  });
  expect(trips[0].endedAt).toBeLessThan(NOW_MS);
});

test("it is three named journeys, one of them by two ways, and a name that was changed stays", async () => {
  const { trip } = await openDemo({ phone: true });
  await storage.journeys.rename(trip.journeyId, "Back again");
  await addDemo(storage, { phone: true });
  const countWays = (trips) => [trips.length, new Set(trips.map(({ wayId }) => wayId)).size];
  expect(
    Object.fromEntries(rollup(await storage.trips.page(), countWays, (each) => each.journeyName)),
  ).toEqual({
    "To work": [17, 1],
    "Back again": [8, 2],
    Shopping: [3, 1],
  });
});

test("the trip that opens has a route, costly stretches, a correction from the pump and a cost", async () => {
  const { trip, route, explanation } = await openDemo({ phone: false });
  expect(trip).toMatchObject({ demo: true, mode: "adapter", coldStart: true, gapS: 0 });
  expect(new Set(route.pins.map(({ kind }) => kind))).toEqual(new Set(["stop", "harsh"]));
  expect(explanation.stretches.length).toBeGreaterThan(0);
  expect(explanation.fuel.correction).toBeCloseTo(1.03, 1);
  expect(explanation.fuel.cost).toBeCloseTo(explanation.fuel.totalL * 1.82);
});

test("the car's curve has a best speed, and finds the gear that is held too long", async () => {
  const { trip } = await openDemo({ phone: false });
  const { bestKmh, gear } = (await loadCurve(storage, trip.vehicleId)).curve;
  expect(bestKmh).not.toBeNull();
  expect(gear).toMatchObject({ kmh: 47, highRpm: expect.closeTo(47 * 45, -2) });
});

test("its odometer shows a commuter's year, in which each journey has its part", async () => {
  const { trip } = await openDemo({ phone: false });
  const calendar = { today: dayOf(NOW_MS), firstWeekday: 1 };
  const { year, journeys } = await loadProgress(storage, trip.vehicleId, calendar);
  expect(year.km / 1000).toBeCloseTo(13, 0);
  expect(year.driver.cost).toBeGreaterThan(60);
  expect(journeys.map(({ tripsAYear }) => tripsAYear > 0)).toEqual([true, true, true]);
});

test("its phone-only trips get litres from what the mornings taught", async () => {
  const { trip, explanation } = await openDemo({ phone: true });
  expect(trip).toMatchObject({ mode: "phone", fuelUsedL: null });
  expect(explanation.fuel).toMatchObject({ source: null, showsLitres: true });
});

test("a demo that was cut off is finished by the next tap, and a whole one is not added again", async () => {
  const onProgress = (share) => {
    if (share > 0.2) throw new Error("Out of memory");
  };
  await expect(addDemo(storage, { phone: true, onProgress })).rejects.toThrow("Out of memory");
  const tripId = await addDemo(storage, { phone: true });
  expect(await addDemo(storage, { phone: true })).toBe(tripId);
  expect(await storage.trips.page()).toHaveLength(28);
  expect(await storage.fillUps.list()).toHaveLength(5);
  expect(await storage.carChanges.list()).toHaveLength(1);
});

test("tidying and removing the demo leave the driver's own trips alone", async () => {
  const vehicle = await storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" });
  const own = await storage.trips.begin({ vehicle, originMs: NOW_MS, title: "Mine" });
  await openDemo({ phone: true });

  await storage.demo.tidy();
  expect(await storage.trips.unfinished()).toEqual([own]);
  expect(await storage.demo.hasTrips()).toBe(true);

  await storage.demo.removeAll();
  expect(await storage.demo.hasTrips()).toBe(false);
  expect(await storage.trips.unfinished()).toEqual([own]);
  expect([await storage.fillUps.list(), await storage.carChanges.list()]).toEqual([[], []]);
  expect((await storage.vehicles.list()).map(({ name }) => name)).toEqual(["Golf"]);
});

test("a wipe ends a demo quietly, and it stores nothing more", async () => {
  let wiped;
  const onProgress = (share) => share > 0.2 && (wiped ??= storage.connection.destroy());
  expect(await addDemo(storage, { phone: true, onProgress })).toBeNull();
  expect([await storage.vehicles.list(), await storage.trips.page()]).toEqual([[], []]);
});
