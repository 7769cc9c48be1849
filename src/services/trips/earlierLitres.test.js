import { range } from "d3-array";
import { expectWithin, hop } from "../../../test/drives.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { DAY_MS, addCar, newScratch } from "../../../test/scratchTrips.js";
import { SURGING, measure } from "../../../test/series.js";
import { litresOf } from "../car/estimate.js";
import { toColumns } from "../shapes/channels.js";
import { packSamples } from "../storage/packing/packSamples.js";
import { loadCar } from "./loadCar.js";
import { loadReport } from "./loadReport.js";

const SPEEDS = [...SURGING, ...hop(90, 3000)];
const BULK = { petrol: 1, lpg: 32 / 24.7, e85: 32 / 23.36 };
const TRIPS_A_TANK = 4;
const packed = packSamples(toColumns([{ t: 0, gpsSpeedKmh: 0 }]));
const report = { stretches: [], breakdown: [], timeline: {}, steady: { bins: [] } };
const expectNear = (value, truth, within = 0.02) => expectWithin(value / truth, 1 - within, 1 + within);

const measured = {};
let byPhone, petrolL;
beforeAll(async () => {
  byPhone = await measure(SPEEDS);
  for (const [fuelType, bulk] of Object.entries(BULK)) {
    const series = { fuelRateLh: (_, kmh) => bulk * (1.2 + kmh / 20), rpm: 1800, coolantC: 90 };
    measured[fuelType] = await measure(SPEEDS, series, { fuelType });
  }
  petrolL = measured.petrol.sums.measured.fuelL;
});

/** A car that makes one trip a day, and is known by a typed "average", by "tanks" or by an "adapter". */
const startLife = async (knownBy, fuelType) => {
  let [nowMs, odometerKm] = [Date.UTC(2024, 0, 1), 50_000];
  const storage = newScratch(null, { now: () => nowMs }).storage;
  let vehicle = await addCar(storage);
  const averageLPer100 = knownBy === "average" ? (100 * BULK[fuelType] * petrolL) / byPhone.sums.km : null;
  const update = async (changes, options) => {
    await storage.vehicles.update(vehicle.id, changes, options);
    vehicle = await storage.vehicles.get(vehicle.id);
  };
  const fillUp = () => {
    const litres = TRIPS_A_TANK * BULK[vehicle.fuelType] * petrolL;
    return storage.fillUps.add({ vehicleId: vehicle.id, atMs: nowMs, litres, odometerKm, full: true });
  };
  const trip = async ({ sums, lessons } = byPhone) => {
    const figures = {
      mode: sums.measured ? "adapter" : "phone",
      distanceKm: sums.km,
      durationS: SPEEDS.length,
    };
    const analysis = madeAnalysis({ figures, sums, lessons, report, phases: [] });
    const facts = { vehicle, originMs: nowMs + DAY_MS / 2, title: "Drive" };
    const id = await storage.reports.add({ facts, faultCodes: [], packed, analysis });
    [nowMs, odometerKm] = [nowMs + DAY_MS, odometerKm + sums.km];
    storage.connection.announce();
    return id;
  };
  await update({ fuelType, averageLPer100 });
  if (knownBy === "tanks") await fillUp();
  return {
    storage,
    update,
    trip,
    car: () => loadCar(storage, vehicle.id),
    mark: () => storage.carChanges.add({ vehicleId: vehicle.id, atMs: (nowMs += 60_000), name: "Roof box" }),
    switchTo: (next) => update({ fuelType: next }, { correctTrips: false }),
    explain: async (id) => (await loadReport(storage, id)).explanation,
    driveTanks: async (count) => {
      for (const n of range(1, count * TRIPS_A_TANK + 1)) {
        await trip(knownBy === "adapter" ? measured[vehicle.fuelType] : byPhone);
        if (knownBy === "tanks" && n % TRIPS_A_TANK === 0) await fillUp();
      }
    },
  };
};

const CASES = ["average", "tanks", "adapter"].flatMap((knownBy) => [
  [knownBy, "petrol", "lpg", true],
  [knownBy, "petrol", "e85", false],
  [knownBy, "lpg", "petrol", false],
]);

test.each(CASES)(
  "a car known by %s goes from %s to %s and back (marked: %p), and each trip has its own fuel's litres",
  async (knownBy, first, second, isMarked) => {
    const life = await startLife(knownBy, first);
    await life.driveTanks(3);
    const trips = [[await life.trip(), first]];
    const expectLitres = async () => {
      for (const [id, fuelType] of trips) {
        const { fuel, lastingRest } = await life.explain(id);
        expectNear(fuel.totalL, BULK[fuelType] * petrolL, 0.03);
        expect(lastingRest).toBeNull();
      }
    };
    for (const fuelType of [second, first]) {
      await life.switchTo(fuelType);
      if (!isMarked)
        for (const { id } of (await life.car()).changes) await life.storage.carChanges.remove(id);
      expectNear(litresOf(await life.car(), byPhone.sums.driven), BULK[fuelType] * petrolL, 0.03);
      trips.push([await life.trip(), fuelType]);
      await expectLitres();
      await life.driveTanks(4);
      await expectLitres();
    }
  },
);

test.each(["tanks", "adapter"])(
  "a switch marks itself, and by %s its effect is in litres",
  async (knownBy) => {
    const life = await startLife(knownBy, "petrol");
    await life.driveTanks(3);
    await life.switchTo("lpg");
    await life.driveTanks(3);
    const { effects, tanks } = await life.car();
    expect(effects).toMatchObject([{ change: { name: "LPG" }, verdict: "more" }]);
    expectNear(1 + effects[0].share, BULK.lpg);
    expect(tanks.filter(({ verdict }) => verdict !== "counts")).toEqual([]);
    if (tanks.length) expectNear(tanks.at(-1).appLPer100 / tanks[0].appLPer100, BULK.lpg);
  },
);

test("adapter trips on another fuel bring no hint, even with the mark deleted", async () => {
  const life = await startLife("adapter", "petrol");
  await life.driveTanks(3);
  await life.switchTo("lpg");
  await life.storage.carChanges.remove((await life.car()).changes[0].id);
  await life.driveTanks(2);
  expect((await life.explain(await life.trip(measured.lpg))).lastingRest).toBeNull();
});

test("an average that is typed with the new fuel is in its litres", async () => {
  const life = await startLife("average", "petrol");
  await life.driveTanks(3);
  const averageLPer100 = (100 * 1.4 * petrolL) / byPhone.sums.km;
  await life.update({ fuelType: "lpg", averageLPer100 }, { correctTrips: false });
  expectNear((await life.explain(await life.trip())).fuel.totalL, 1.4 * petrolL, 0.03);
});

test.each([
  ["after marking a change leaves", ["mark", "type"], 1],
  ["just before marking a change leaves", ["type", "mark"], 1],
  ["with no change marked replaces", ["type"], 1.2],
])("a new average that is typed %s the earlier trips' litres", async (_, steps, earlierTimes) => {
  const life = await startLife("average", "petrol");
  await life.driveTanks(3);
  const earlier = await life.trip();
  const litresOn = async (id) => (await life.explain(id)).fuel.totalL;
  const beforeL = await litresOn(earlier);
  const { averageLPer100 } = (await life.car()).known;
  const actions = { mark: life.mark, type: () => life.update({ averageLPer100: 1.2 * averageLPer100 }) };
  for (const step of steps) await actions[step]();
  expectNear(await litresOn(await life.trip()), 1.2 * beforeL, 0.03);
  expectNear(await litresOn(earlier), earlierTimes * beforeL, 0.03);
  const car = await life.car();
  expect(car.at(0).known.averageLPer100).toBeCloseTo(earlierTimes * averageLPer100);
  expect(car.effects.filter(({ share }) => share !== null)).toEqual([]);

  await life.update({ averageLPer100: null });
  expect(await life.storage.vehicles.list()).toMatchObject([{ earlierAverages: [] }]);
});

test("neither a corrected fuel nor a switch that was just marked adds a mark", async () => {
  const life = await startLife("average", "petrol");
  await life.trip();
  await life.update({ fuelType: "e85" });
  expect((await life.car()).changes).toEqual([]);
  await life.switchTo("lpg");
  await life.switchTo("petrol");
  expect((await life.car()).changes).toMatchObject([{ name: "LPG" }]);
});
