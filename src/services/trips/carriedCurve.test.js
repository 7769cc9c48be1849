import { range } from "d3-array";
import { expectWithin, hop } from "../../../test/drives.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { DAY_MS, addCar, newScratch } from "../../../test/scratchTrips.js";
import { measure, repeat } from "../../../test/series.js";
import { measureLegs } from "../../../test/steadySeries.js";
import { toColumns } from "../shapes/channels.js";
import { packSamples } from "../storage/packing/packSamples.js";
import { loadCurve } from "./loadCurve.js";

const SPEEDS = [45, 60, 75].flatMap((kmh) => repeat(3, hop(kmh, 400)));
const LPG = 32 / 24.7;
const packed = packSamples(toColumns([{ t: 0, gpsSpeedKmh: 0 }]));
const rateLh = (kmh) => 1.5 + 0.013 * kmh + 3.2e-6 * kmh ** 3;
const truthAt = (kmh) => (100 * rateLh(kmh)) / kmh;

let storage, vehicle, nowMs;
beforeEach(async () => {
  nowMs = Date.UTC(2024, 0, 1);
  ({ storage } = newScratch(null, { now: () => nowMs }));
  vehicle = await addCar(storage);
});

const update = async (changes) => {
  await storage.vehicles.update(vehicle.id, changes, { correctTrips: false });
  vehicle = await storage.vehicles.get(vehicle.id);
};

/** Trips at up to 75 km/h, whose adapter reads `thirst` times the truth. With none, they are by the phone alone. */
const drive = async (count, thirst) => {
  const engine = { fuelRateLh: (_, kmh) => thirst * rateLh(kmh), rpm: 1800, coolantC: 90 };
  const { sums, lessons } = await measure(SPEEDS, thirst ? engine : {}, vehicle);
  const legs = [45, 60, 75].map((kmh) => ({ kmh, lPer100: thirst * truthAt(kmh) }));
  const analysis = madeAnalysis({
    figures: { mode: thirst ? "adapter" : "phone", distanceKm: sums.km, durationS: SPEEDS.length },
    sums,
    lessons: { ...lessons, ...(thirst && measureLegs(legs, vehicle).lessons) },
    phases: [],
  });
  for (let n = 0; n < count; n++) {
    const facts = { vehicle, originMs: nowMs + DAY_MS / 2, title: "Drive" };
    await storage.reports.add({ facts, faultCodes: [], packed, analysis });
    nowMs += DAY_MS;
  }
  storage.connection.announce();
  return { km: count * sums.km, litres: count * sums.measured?.fuelL };
};
const fillUp = (odometerKm, litres) =>
  storage.fillUps.add({ vehicleId: vehicle.id, atMs: nowMs, odometerKm, litres, full: true });
const load = () => loadCurve(storage, vehicle.id);
const at130 = async () => (await load()).bySpeed.at(130).lPer100;
const expectNear = (value, truth, within = 0.03) => expectWithin(value / truth, 1 - within, 1 + within);

test("a car known only by its class has no estimate, however many trips the phone has recorded", async () => {
  expect(await load()).toMatchObject({ bySpeed: null, estimate: [], hasTrips: false });
  await drive(3);
  expect(await load()).toMatchObject({ bySpeed: null, estimate: [], hasTrips: true });
});

test("a typed average gives every speed an estimate in proportion, and no bin or best speed", async () => {
  await drive(10);
  await update({ averageLPer100: 5.5 });
  const { estimate, curve, bySpeed } = await load();
  expect(estimate.map(({ kmh, isMeasured }) => [kmh, isMeasured])).toEqual(
    range(50, 155, 5).map((kmh) => [kmh, false]),
  );
  expect(curve).toMatchObject({ bins: [], bestKmh: null });
  expectWithin(bySpeed.at(60).lPer100, 4.8, 5.3);
  await update({ averageLPer100: 6.6 });
  expectNear(await at130(), 1.2 * bySpeed.at(130).lPer100);
});

test("before any trip, a town driver's average is weighed against the class, and trips then bring its word in", async () => {
  await update({ averageLPer100: 7 });
  const ofOrdinary = await at130();
  await update({ averageLPer100: 10.5 });
  const { lPer100, range: band } = (await load()).bySpeed.at(130);
  expectWithin(lPer100 / ofOrdinary, 1.03, 1.15);
  expectWithin(band[1] / lPer100, 1.2, 1.3);
  await drive(2);
  const afterTwo = await at130();
  await drive(3);
  expectWithin(afterTwo, 1.2 * lPer100, 0.95 * (await at130()));
});

test("tanks alone give one too", async () => {
  await fillUp(1000, 40);
  const { km } = await drive(8);
  await fillUp(1000 + km, 0.06 * km);
  expectWithin((await load()).bySpeed.at(60).lPer100, 5.4, 6);
});

test("town driving with an adapter is carried to the motorway, and the best speed stays a measured one", async () => {
  await drive(6, 1);
  const { bySpeed, curve } = await load();
  expectNear(bySpeed.at(130).lPer100, truthAt(130), 0.1);
  expectWithin(truthAt(130) - truthAt(110), ...bySpeed.saving(110, 130).range);
  expect([curve.bestKmh, curve.bins.length]).toEqual([60, 3]);
});

test("the estimate follows the pump's correction", async () => {
  await fillUp(1000, 40);
  const { km, litres } = await drive(12, 1);
  const before = await at130();
  await fillUp(1000 + km, 1.15 * litres);
  expectNear(await at130(), 1.15 * before, 0.04);
});

test("the estimate is that of the car after a marked change", async () => {
  await drive(20, 1);
  const before = await at130();
  await storage.carChanges.add({ vehicleId: vehicle.id, atMs: nowMs, name: "Roof box" });
  await drive(20, 1.2);
  expectNear(await at130(), 1.2 * before, 0.04);
});

test("the estimate is in litres of the fuel that the car burns today", async () => {
  await drive(6, 1);
  const before = await at130();
  await update({ fuelType: "lpg" });
  expectNear(await at130(), LPG * before);
  await drive(6, LPG);
  expectNear(await at130(), LPG * before);
});
