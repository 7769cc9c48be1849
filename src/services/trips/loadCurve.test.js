import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { legsOf, measureLegs } from "../../../test/steadySeries.js";
import { readSteadyLessons } from "../analysis/steady/steadyLessons.js";
import { toColumns } from "../shapes/channels.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { loadCar } from "./loadCar.js";
import { loadCurve } from "./loadCurve.js";
import { takeIn } from "./takeIn.js";

let storage, dispose, car;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage());
  car = await storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" });
});
afterEach(() => dispose());

const HILLY = { gradePct: (t) => Math.sin(t / 7) };
const addTrip = async (figures, vehicle = car, rest) => {
  const trip = await storage.trips.begin({ vehicle, originMs: 0, title: "Drive" });
  await storage.reports.save(
    trip.id,
    madeAnalysis({ lessons: measureLegs(legsOf(figures, rest), vehicle).lessons }),
  );
  return trip;
};
const pooledCurve = async () => (await loadCurve(storage, car.id)).curve;

test("trips too thin for a curve of their own add up to one, for their own car only", async () => {
  await addTrip({ 55: 5.2, 75: 5 }, car, { seconds: 20 });
  await addTrip({ 55: 5.2, 75: 5, 95: 6 }, car, { seconds: 20 });
  await addTrip({ 95: 2 }, await storage.vehicles.add({ ...car, name: "Other" }));
  expect(await pooledCurve()).toMatchObject({ bestKmh: null, missingS: 10 });
  await addTrip({ 95: 6 });
  expect(await pooledCurve()).toMatchObject({
    bestKmh: 75,
    bins: [{ seconds: 40 }, { seconds: 40 }, { seconds: 110 }],
  });
});

test("deleting a trip leaves exactly the curve that there was without it", async () => {
  await addTrip({ 55: 5.2, 75: 5, 95: 6 }, car, HILLY);
  const before = await pooledCurve();
  const { id } = await addTrip({ 55: 3, 125: 8 });
  expect(await pooledCurve()).not.toEqual(before);
  await storage.trips.remove(id);
  expect(await pooledCurve()).toEqual(before);
});

test("trips that disagree widen the band, and more that agree narrow it", async () => {
  const width = async () => (({ low, high }) => high - low)((await pooledCurve()).bins[0]);
  await addTrip({ 55: 5, 75: 5, 95: 6 });
  const alone = await width();
  await addTrip({ 55: 5, 75: 5, 95: 6 });
  expect(await width()).toBeLessThan(alone);
  await addTrip({ 55: 7, 75: 7, 95: 8 });
  expect(await width()).toBeGreaterThan(alone);
});

test("the curve follows the pump, and comes with the latest price", async () => {
  const samples = toColumns(samplesFromDrive(simulateDrive({ seed: 1, durationS: 4 * 3600 })));
  const id = await takeIn(storage, { vehicle: car, samples, faultCodes: [], originMs: 1000, title: "Drive" });
  const { fuelUsedL, distanceKm, endedAt } = await storage.trips.get(id);
  const before = await loadCurve(storage, car.id);
  const fillUp = (atMs, km, litres, perL) =>
    storage.fillUps.add({
      vehicleId: car.id,
      atMs,
      odometerKm: 1000 + km,
      litres,
      full: true,
      cost: litres * perL,
    });
  await fillUp(1, 0, 40, 1.5);
  await fillUp(endedAt + 1000, distanceKm, 1.15 * fuelUsedL, 2);

  const after = await loadCurve(storage, car.id);
  expect([before.pricePerL, after.pricePerL]).toEqual([null, 2]);
  const [factor] = Object.values((await loadCar(storage, car.id)).corrections);
  expect(factor).toBeGreaterThan(1.1);
  expect(after.curve.bins.map((bin, i) => bin.lPer100 / before.curve.bins[i].lPer100)).toEqual(
    before.curve.bins.map(() => expect.closeTo(factor, 2)),
  );
});

test("each fuel source is put right by its own factor before they are pooled", () => {
  const measure = (lPer100, source) => measureLegs(legsOf({ 55: lPer100 }), car, source).lessons;
  const [pooled] = readSteadyLessons({ ...measure(5, "engine"), ...measure(4, "air") }, "bins", {
    air: 1.25,
  });
  const [alone] = readSteadyLessons(measure(5, "engine"), "bins", {});
  for (const name of ["weight", "fuel", "levelSq"]) expect(pooled[name]).toBeCloseTo(2 * alone[name]);
});
