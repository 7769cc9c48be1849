import * as fc from "fast-check";
import { createNodeDriver, openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { DAY_MS, MONDAY_MS, addCar } from "../../../test/scratchTrips.js";
import { createStorage } from "./createStorage.js";

const DAYS = [365, -3, 0.5, 40, -1, -1, 365, -700, 2, -20];

let scratch, vehicles, nowMs;
beforeAll(async () => {
  scratch = openScratchStorage({ now: () => nowMs });
  nowMs = MONDAY_MS;
  const { storage } = scratch;
  vehicles = [await addCar(storage), await addCar(storage, { name: "Van" })];
  for (const [i, day] of DAYS.entries()) {
    const facts = { vehicle: vehicles[i % 2], originMs: MONDAY_MS + day * DAY_MS, title: `${i}` };
    await storage.trips.setState((await storage.trips.begin(facts)).id, { state: "complete" });
  }
});
afterAll(() => scratch.dispose());

const daysListedOn = async (day) => {
  nowMs = MONDAY_MS + day * DAY_MS;
  return (await scratch.storage.trips.page()).map(({ startedAt }) => (startedAt - MONDAY_MS) / DAY_MS);
};

test("trips dated in the future are listed last, and a clock that is wrong for a moment leaves no trace", async () => {
  const rightly = [0.5, -1, -1, -3, -20, -700, 365, 365, 40, 2];
  expect(await daysListedOn(0)).toEqual(rightly);
  expect(await daysListedOn(-20_000)).toEqual(DAYS.toSorted((a, b) => b - a));
  expect(await daysListedOn(0)).toEqual(rightly);
});

test("pages of any size hold each trip once and in the list's order, whatever the clock says", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(-800, -2, 0, 1, 39, 400),
      fc.integer({ min: 1, max: 7 }),
      fc.nat(2),
      async (day, limit, n) => {
        nowMs = MONDAY_MS + day * DAY_MS;
        const { page } = scratch.storage.trips;
        const [vehicleId, listed] = [vehicles[n]?.id, []];
        for (let more; (more = await page({ vehicleId, limit, after: listed.at(-1) })).length;)
          listed.push(...more);
        expect(listed).toHaveLength(vehicleId ? 5 : 10);
        expect(listed).toEqual(await page({ vehicleId, limit: -1 }));
      },
    ),
    { seed: 1, numRuns: 60 },
  ));

test("a page and the expired routes are found through an index, with no scan of the history", async () => {
  const plans = [];
  const open = async () => {
    const db = await createNodeDriver(scratch.file).open();
    const getAllAsync = async (sql, values) => {
      plans.push(...(await db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values)).map(({ detail }) => detail));
      return db.getAllAsync(sql, values);
    };
    return { ...db, getAllAsync };
  };
  const storage = createStorage({ driver: { open }, now: () => MONDAY_MS });
  await storage.connection.run(() => (plans.length = 0));
  for (const vehicleId of [undefined, vehicles[0].id]) await storage.trips.page({ vehicleId });
  expect(plans.filter((step) => / trips\b|B-TREE/.test(step))).toEqual(
    Array(4).fill(expect.stringMatching(/^SEARCH trips .*startedAt>\? AND .*<.?\?/)),
  );
  await storage.privacy.listRoutesOutside({ fromMs: 0, toMs: MONDAY_MS });
  expect(plans.filter((step) => /^SCAN trips/.test(step))).toEqual([]);
  await storage.connection.close();
});
