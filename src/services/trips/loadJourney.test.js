import { ROADS, addDrive } from "../../../test/diaries.js";
import { addCar, newStorage } from "../../../test/scratchTrips.js";
import { READ } from "../analysis/choices/limits.js";
import { loadJourney, loadJourneys } from "./loadJourney.js";
import { loadReport } from "./loadReport.js";

const WAYS = { a: ROADS.toWork, b: ROADS.toWorkByNorth, e: ROADS.errand, h: ROADS.home };

/** A drive a day, by the roads that the `letters` stand for. */
const startDiary = async (letters) => {
  const storage = newStorage();
  const vehicle = await addCar(storage, { pricePerL: 2 });
  const ids = [];
  const drive = async (more, options) => {
    for (const letter of more)
      ids.push(await addDrive(storage, vehicle, WAYS[letter], { day: ids.length, ...options }));
    storage.connection.announce();
  };
  await drive(letters);
  const { journeyId } = await storage.trips.get(ids[0]);
  return { storage, vehicle, ids, drive, open: () => loadJourney(storage, journeyId) };
};

test("a commute's page names its shorter way, and its figure is the usual of the next report", async () => {
  const { storage, ids, drive, open } = await startDiary("abaabaab");
  const { usual, choice, ways, trips } = await open();
  const litresOf = async (id) => (await loadReport(storage, id)).explanation.fuel.totalL;

  expect(choice).toMatchObject({ kind: "change", about: "way", better: { letter: "A" } });
  expect(choice.saved.fuelL).toBeCloseTo((await litresOf(ids[1])) - (await litresOf(ids[0])), 1);
  expect(choice.addedS).toBeLessThan(-60);
  expect(choice.yearly.tripCount).toBeCloseTo((365 * 3) / 8, 0);
  expect(ways.map(({ tripCount, km, route }) => [tripCount, Math.round(km), route.lat.length > 9])).toEqual([
    [5, 6, true],
    [3, 8, true],
  ]);
  expect(trips.map(({ id }) => id)).toEqual(ids);
  expect(trips.map(({ letter }) => letter).join("")).toBe("ABAABAAB");

  await drive("a");
  expect((await loadReport(storage, ids.at(-1))).explanation.usual.usualL).toBeCloseTo(usual.fuelL, 6);
});

test("a way that was given up before the trips that are read is still compared", async () => {
  const { open } = await startDiary(`bbbb${"a".repeat(READ.latestTrips + 2)}`);
  const { choice, ways, trips } = await open();
  expect(choice).toMatchObject({ kind: "settled", yearly: null });
  expect(ways.map(({ tripCount }) => tripCount)).toEqual([4, READ.latestTrips]);
  expect(trips).toHaveLength(READ.latestTrips + 4);
});

test("a way keeps its letter when another overtakes it", async () => {
  const { open } = await startDiary("babaa");
  expect((await open()).trips.map(({ letter }) => letter).join("")).toBe("ABABB");
});

test("one week of a journey that is new to the car promises no year, and three do", async () => {
  const { storage, ids, drive } = await startDiary("ee");
  const driveOn = async (days) => {
    for (const day of days) await drive("ab"[day % 2], { day });
    return loadJourney(storage, (await storage.trips.get(ids.at(-1))).journeyId);
  };
  expect((await driveOn([100, 101, 102, 103, 104, 105])).choice).toMatchObject({
    kind: "change",
    yearly: null,
  });
  expect((await driveOn([110, 121])).tripsAYear).toBeCloseTo((7 * 365) / 21, 0);
});

test("a journey that was given up promises no year", async () => {
  const { drive, open } = await startDiary("abababab");
  await drive("e", { day: 100 });
  expect(await open()).toMatchObject({ tripsAYear: null, choice: { kind: "change", yearly: null } });
});

test("a trip dated in the future is no part of the page", async () => {
  const { drive, open } = await startDiary("aaaaa");
  const before = await open();
  await drive("a", { day: 100 * 365 });
  expect(await open()).toEqual(before);
});

test("the list holds the repeated journeys, the most driven first, with their pages' figures", async () => {
  const { storage, vehicle, ids, open } = await startDiary("aeaehee");
  const [errand, commute, ...others] = await loadJourneys(storage, vehicle.id);
  expect([Math.round(2 * errand.km), others]).toEqual([5, []]);
  expect(await open()).toMatchObject(commute);

  for (const id of [ids[0], ids[2]]) await storage.trips.remove(id);
  expect(await open()).toBeNull();
  expect(await loadJourneys(storage, vehicle.id)).toHaveLength(1);
});

test.each(['{"lat":[51.2]}', "{}", "7"])(
  "a way whose stored route reads %s has none to draw",
  async (text) => {
    const { storage, open } = await startDiary("aa");
    await storage.connection.run((db) => db.runAsync("UPDATE reports SET route = ?", [text]));
    expect((await open()).ways).toMatchObject([{ tripCount: 2, route: null }]);
  },
);

test("a trip that is taken out of a journey is out of its year", async () => {
  const { storage, ids, open } = await startDiary("aaaaaaaa");
  expect((await open()).tripsAYear).toBeCloseTo(365, 0);
  await storage.journeys.takeOut(ids[3]);
  expect((await open()).tripsAYear).toBeCloseTo((365 * 6) / 7, 0);
});
