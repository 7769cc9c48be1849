import { range, sum } from "d3-array";
import { burning } from "../../../test/changingCar.js";
import { expectWithin, hop } from "../../../test/drives.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { DAY_MS, addCar, newStorage } from "../../../test/scratchTrips.js";
import { SURGING, carOf, measure } from "../../../test/series.js";
import { legsOf, measureLegs } from "../../../test/steadySeries.js";
import { toColumns } from "../shapes/channels.js";
import { packSamples } from "../storage/packing/packSamples.js";
import { loadCar } from "./loadCar.js";
import { loadCurve } from "./loadCurve.js";
import { loadPage, loadReport } from "./loadReport.js";

const START_MS = Date.UTC(2024, 0, 1);
const SPEEDS = [...SURGING, ...hop(90, 900)];
const packed = packSamples(toColumns([{ t: 0, gpsSpeedKmh: 0 }]));
const dayMs = (day) => START_MS + day * DAY_MS;

const measureAt = (thirst) =>
  measure(SPEEDS, { fuelRateLh: (_, kmh) => thirst * (1.2 + kmh / 20), rpm: 1800, coolantC: 90 });

let storage, vehicle, usual, thirsty, byPhone;
beforeAll(async () => {
  [usual, thirsty, byPhone] = await Promise.all([measureAt(1), measureAt(1.2), measure(SPEEDS)]);
});
beforeEach(async () => {
  storage = newStorage();
  vehicle = await addCar(storage);
});

/** One trip a day from `fromDay` on. Gives their ids. */
const drive = async (count, { sums, lessons }, fromDay) => {
  const figures = {
    mode: sums.measured ? "adapter" : "phone",
    distanceKm: sums.km,
    durationS: SPEEDS.length,
  };
  const report = { stretches: [], breakdown: [], timeline: {}, steady: { bins: [] } };
  const analysis = madeAnalysis({ figures, sums, lessons, report, phases: [] });
  const ids = [];
  for (const day of range(fromDay, fromDay + count)) {
    const facts = { vehicle, originMs: dayMs(day + 0.5), title: "Drive" };
    ids.push(await storage.reports.add({ facts, faultCodes: [], packed, analysis }));
  }
  storage.connection.announce();
  return ids;
};
const mark = (day) => storage.carChanges.add({ vehicleId: vehicle.id, atMs: dayMs(day), name: "Roof box" });
const explained = async (id) => (await loadReport(storage, id)).explanation;
const expectNear = (value, truth, within = 0.02) => expectWithin(value / truth, 1 - within, 1 + within);

test("the totals follow a change that is marked, moved and deleted, whatever order the trips came in", async () => {
  await drive(20, thirsty, 20);
  await drive(20, usual, 0);
  await drive(20, byPhone, 40);
  const litres = 30 * usual.sums.measured.fuelL;
  const fillUps = [];
  for (const day of [0, 30, 60]) {
    const fields = { atMs: dayMs(day), litres, odometerKm: day * usual.sums.km, full: true };
    fillUps.push(await storage.fillUps.add({ vehicleId: vehicle.id, ...fields }));
  }
  const lessons = [usual, thirsty, byPhone].flatMap((trip) => Array(20).fill(trip.lessons));
  const trips = (await storage.trips.between({ vehicleId: vehicle.id })).map((trip, n) => ({
    ...trip,
    lessons: lessons[n],
  }));
  const expectAsIfNew = async () => {
    const car = await loadCar(storage, vehicle.id);
    const figuresOf = ({ coefficients, effects }) => [
      ...coefficients,
      ...effects.map(({ share }) => share ?? 0),
    ];
    const anew = carOf(trips, { vehicle, fillUps, changes: car.changes });
    expect(figuresOf(car)).toEqual(figuresOf(anew).map((figure) => expect.closeTo(figure, 6)));
  };
  await expectAsIfNew();
  const { id } = await mark(20);
  await expectAsIfNew();
  await mark(45);
  await expectAsIfNew();
  for (const day of [50, 5]) {
    await storage.carChanges.update(id, { atMs: dayMs(day) });
    await expectAsIfNew();
  }
  await storage.carChanges.remove(id);
  await expectAsIfNew();
});

test("a trip keeps its litres after a change, and the next one's difference is the change's and not the driver's", async () => {
  await drive(10, usual, 0);
  const [earlier] = await drive(5, byPhone, 10);
  const { totalL } = (await explained(earlier)).fuel;
  const change = await mark(15);
  const [firstMeasured] = await drive(10, thirsty, 15);
  const [later] = await drive(1, byPhone, 25);

  const row = (await loadPage(storage)).find(({ id }) => id === earlier);
  for (const { fuel } of [await explained(earlier), row.explanation]) expectNear(fuel.totalL, totalL);
  for (const id of [later, firstMeasured]) {
    const { causes, restLPer100, usualLPer100, carChange } = (await explained(id)).usual;
    expect(sum(causes, ({ lPer100 }) => Math.abs(lPer100))).toBeCloseTo(0, 6);
    expectNear(1 + restLPer100 / usualLPer100, 1.2, 0.03);
    expect(carChange).toEqual(change);
  }
});

test("one windy day after a change is not put down to it", async () => {
  await drive(10, usual, 0);
  await mark(10);
  const [windy] = await drive(1, burning(usual, 1.06), 10);
  expect((await explained(windy)).usual).toMatchObject({ trend: "worse", carChange: null });
});

test("the steady curve is that of the car as it is", async () => {
  const steadyAt = (thirst, { sums, lessons }) => ({
    sums,
    lessons: { ...lessons, ...measureLegs(legsOf({ 55: 5 * thirst, 95: 6 * thirst }), vehicle).lessons },
  });
  await drive(20, steadyAt(1, usual), 0);
  await mark(20);
  await drive(10, steadyAt(1.2, thirsty), 20);
  const { bins } = (await loadCurve(storage, vehicle.id)).curve;
  expectNear(bins[0].lPer100, 1.2 * 5, 0.03);
  expectNear(bins[1].lPer100, 1.2 * 6, 0.03);
});

test("the hint lasts until the fuel is back or a change is marked for it", async () => {
  await drive(12, usual, 0);
  const last = (await drive(150, thirsty, 12)).at(-1);
  const hint = { by: "trips", sinceMs: dayMs(12.5), count: 150, share: expect.closeTo(0.2) };
  expect((await explained(last)).lastingRest).toEqual(hint);

  const { id } = await mark(12);
  expect((await explained(last)).lastingRest).toBeNull();
  await storage.carChanges.remove(id);
  const back = (await drive(3, usual, 162)).at(-1);
  expect([(await explained(last)).lastingRest, (await explained(back)).lastingRest]).toEqual([hint, null]);
});
