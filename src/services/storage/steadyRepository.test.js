import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { legsOf, seriesOf } from "../../../test/steadySeries.js";
import { steadySumsSchema } from "../analysis/steady/sumsSchema.js";
import { measureSteady } from "../analysis/steady/tripCurve.js";
import { vehicleCurve } from "../analysis/steady/vehicleCurve.js";

let storage, dispose, car;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage());
  car = await storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" });
});
afterEach(() => dispose());

const HILLY = { gradePct: (t) => Math.sin(t / 7) };
const sumsOf = (figures, vehicle, rest) => measureSteady(seriesOf(legsOf(figures, rest)), vehicle).sums;
const addTrip = async (figures, vehicle = car, rest) => {
  const trip = await storage.trips.begin({ vehicle, originMs: 0, title: "Drive" });
  await storage.reports.save(trip.id, madeAnalysis({ steadySums: sumsOf(figures, vehicle, rest) }));
  return trip;
};
const pooledCurve = async () => vehicleCurve(await storage.steady.readSums(car.id), car);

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

test("sums do not depend on the mass class that a trip was recorded under", () => {
  const under = (massClass) => sumsOf({ 55: 5.2, 75: 5 }, { ...car, massClass }, HILLY);
  expect(under("small")).toEqual(under("large"));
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

test("a trip's sums are read back as they were written, and damaged ones are refused", async () => {
  await addTrip({ 55: 5.2, 75: 5 }, car, HILLY);
  const sums = await storage.steady.readSums(car.id);
  expect(sums).toEqual(sumsOf({ 55: 5.2, 75: 5 }, car, HILLY));
  for (const damaged of [
    [sums[0], sums[0]],
    [{ ...sums[0], weight: 0 }],
    [{ ...sums[0], fromKmh: 120 }],
    [{ fromKmh: 50 }],
  ]) {
    expect(steadySumsSchema.safeParse(damaged).success).toBe(false);
  }
});
