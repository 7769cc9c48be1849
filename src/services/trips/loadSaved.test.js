import { range, sum } from "d3-array";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { ROADS, addDrive, roadThrough } from "../../../test/diaries.js";
import { SIMULATED_CAR } from "../../constants/vehicles.js";
import { dayOf } from "../../utils/calendar.js";
import { READ } from "../analysis/saved/limits.js";
import { addDemo } from "../simulation/demo.js";
import { loadReport } from "./loadReport.js";
import { loadSaved } from "./loadSaved.js";

const LIMITS = { ...READ };
let storage, dispose, vehicle;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage({ now: () => Date.UTC(2026, 11, 1) }));
  vehicle = await storage.vehicles.add({ name: "Car", fuelType: "petrol", pricePerL: 2, ...SIMULATED_CAR });
});
afterEach(() => {
  Object.assign(READ, LIMITS);
  return dispose();
});

/** Two trips in each of these weeks. */
const drive = async (weeks, { road = ROADS.toWork, ...options } = {}) => {
  const ids = [];
  for (const day of weeks.flatMap((week) => [7 * week, 7 * week + 2]))
    ids.push(await addDrive(storage, vehicle, road, { day, ...options }));
  storage.connection.announce();
  return ids;
};
const saved = () => loadSaved(storage, vehicle.id);

/** The driver's own litres on these trips, as their reports state them. */
const ownLitresOf = async (ids) => {
  const reports = await Promise.all(ids.map((id) => loadReport(storage, id)));
  const causes = reports.flatMap(({ explanation }) => explanation.added.causes);
  return sum(causes, ({ owner, fuelL }) => (owner === "driver" ? fuelL : 0));
};

test("the saving is what the reports of the first weeks state, less what the later ones do", async () => {
  const [first, later] = [await drive([0, 1, 2], { isHurried: true }), await drive([3, 4, 5])];
  const statedL = (await ownLitresOf(first)) - (await ownLitresOf(later));
  const { amount, ...rest } = await saved();
  expect(rest).toMatchObject({ verdict: "saved", tripCount: 6, firstTripCount: 6, fromDay: null });
  // A hurried driver is up to speed sooner, and that little more fast road is not counted.
  expect(amount.fuelL).toBeGreaterThan(0.9 * statedL);
  expect(amount.fuelL).toBeLessThan(statedL);
  expect(amount.cost).toBeCloseTo(2 * amount.fuelL, 9);
});

test("the demo's driver has saved by easing off", async () => {
  const { vehicleId } = await storage.trips.get(await addDemo(storage, { phone: false }));
  expect(await loadSaved(storage, vehicleId)).toMatchObject({ verdict: "saved", cause: "speed" });
});

test("a deleted trip is in it no more", async () => {
  await drive([0, 1, 2], { isHurried: true });
  const [, , ...lastWeek] = await drive([3, 4]);
  await storage.trips.remove(lastWeek[0]);
  expect(await saved()).toMatchObject({ verdict: "saved", tripCount: 3 });
  await storage.trips.remove(lastWeek[1]);
  expect(await saved()).toBeNull();
});

test("a trip that is dated in the future makes no week", async () => {
  await drive([0, 1, 2], { isHurried: true });
  await drive([3, 200]);
  expect(await saved()).toBeNull();
});

test("it waits while reports are made again", async () => {
  await drive([0, 1, 2], { isHurried: true });
  await drive(range(3, 9));
  await storage.connection.change((db) => db.runAsync("UPDATE trips SET analysisVersion = 0 WHERE key < 7"));
  expect(await saved()).toBeNull();
});

describe("in a history that is longer than what is read", () => {
  beforeEach(() => Object.assign(READ, { latestTrips: 6, firstTrips: 6, firstOfJourney: 6 }));

  test("the latest trips are still held against the first weeks, and it says from when it counts", async () => {
    await drive([0, 1, 2], { isHurried: true });
    const later = await drive(range(3, 9));
    const { startedAt } = await storage.trips.get(later[6]);
    expect(await saved()).toMatchObject({ verdict: "saved", tripCount: 6, fromDay: dayOf(startedAt, 0) });
  });

  test("a later commute has first weeks of its own", async () => {
    // prettier-ignore
    const road = roadThrough([[0, 0], [0, 1], [0, 6, 100], [0, 7]]);
    await drive([0, 1, 2]);
    await drive([3, 4, 5], { road, isHurried: true });
    await drive(range(6, 10), { road });
    expect(await saved()).toMatchObject({ verdict: "saved", tripCount: 6, firstTripCount: 6 });
  });
});
