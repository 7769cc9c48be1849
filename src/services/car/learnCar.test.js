import { range } from "d3-array";
import { scoreCarried } from "../../../scripts/lib/carriedScores.js";
import { meanScores, scorerOf } from "../../../scripts/lib/estimateScores.js";
import { inventedCar } from "../../../scripts/lib/testCars.js";
import { PETROL_CAR, analyse, expectWithin, hop, steady } from "../../../test/drives.js";
import { dataOf } from "../../../test/fillUps.js";
import { historyOf, measure, repeat, totalLessons } from "../../../test/series.js";
import { accountFor } from "../analysis/accountFor.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { litresOf } from "./estimate.js";
import { learnCar } from "./learnCar.js";
import { steadyTerms } from "./terms.js";

const classRateLh = (vehicle) =>
  litresOf(learnCar({ vehicle: { ...PETROL_CAR, ...vehicle } }), steadyTerms(90));

test("an untaught car is its class", () => {
  // 160 N and 0.508 × 25² N at 25 m/s are 11.94 kW.
  expect(classRateLh({})).toBeCloseTo(1.4 * (0.43 + 0.31 * 2) + 0.29 * 11.94, 2);
  expect(classRateLh({ displacementL: 3 }) - classRateLh({})).toBeCloseTo(1.4 * 0.31, 6);
  expectWithin(classRateLh({ fuelType: "e85" }) / classRateLh({}), 1.3, 1.45);
  expect(learnCar({ vehicle: PETROL_CAR }).known).toMatchObject({ level: "class", next: "average" });
});

test("cars with gears, wind and loads are learned from an adapter or the pump, with ranges that hold", async () => {
  const cars = await Promise.all(range(1, 11).map((seed) => inventedCar(seed)));
  const scores = meanScores(cars.map((car, seed) => scorerOf(car, seed)()));
  expect(scores.class.error).toBeGreaterThan(0.12);
  expect(scores.adapter.error).toBeLessThan(0.06);
  expect(scores.tanks.error).toBeLessThan(0.075);
  for (const { rangeHolds, rangeHalfWidth } of [scores.adapter, scores.tanks]) {
    expect(rangeHolds).toBeGreaterThanOrEqual(0.8);
    expect(rangeHalfWidth).toBeLessThan(0.15);
  }
  const carried = meanScores(cars.map(scoreCarried));
  expect(carried.tanks.error).toBeLessThan(0.06);
  for (const { holds, savingError, savingHolds } of [carried.average, carried.tanks]) {
    expect(savingError).toBeLessThan(0.04);
    expect(Math.min(holds, savingHolds)).toBeGreaterThanOrEqual(0.8);
  }
}, 60_000);

test.each(["petrol", "diesel", "hybrid"])(
  "a %s car's phone-only total follows what its adapter measured",
  async (fuelType) => {
    const drives = range(6).map((seed) => simulateDrive({ seed, fuelType, durationS: 900 }));
    const analyseAll = (phone) =>
      Promise.all(drives.map((rows) => analyse(samplesFromDrive(rows, { phone }), { fuelType })));
    const [measured, unmeasured] = [await analyseAll(false), await analyseAll(true)];
    const { car } = historyOf(measured.slice(0, 3), { vehicle: { fuelType } });
    const total = (trips) => trips.slice(3).reduce((sum, trip) => sum + accountFor(trip, car).fuel.totalL, 0);
    expectWithin(total(unmeasured) / total(measured), 0.94, 1.06);
  },
);

test("the phone alone is charged for standing only if this car's engine runs then", async () => {
  const speeds = repeat(6, [...hop(50, 40), ...steady(0, 60)]).slice(0, -60);
  const estimateAfter = async (standingLh) => {
    const fuelRateLh = (t, kmh) => (kmh ? 3 : standingLh);
    const { car } = historyOf([await measure(speeds, { fuelRateLh })]);
    return accountFor(await measure(speeds), car).fuel.totalL;
  };
  // Five stops of a minute at 0.9 L/h.
  expectWithin((await estimateAfter(0.9)) - (await estimateAfter(0)), 0.055, 0.085);
});

test("taking a trip's lessons out again leaves the car as it was", async () => {
  const { lessons } = await measure(hop(80, 600), { fuelRateLh: 7 });
  const residue = Object.fromEntries(
    Object.entries(lessons).map(([name, values]) => [name, values.map((value) => value * 1e-15)]),
  );
  const [left, untaught] = [residue, {}].map((each) => learnCar({ vehicle: PETROL_CAR, lessons: each }));
  expect(dataOf(left)).toEqual(dataOf(untaught));
});

test("the car says how well it is known, and what would teach it more", async () => {
  const [town, motorway] = await Promise.all(
    [40, 110].map((kmh) => measure(hop(kmh, 600), { fuelRateLh: kmh / 15 })),
  );
  const knownAfter = (trips) => learnCar({ vehicle: PETROL_CAR, lessons: totalLessons(trips) }).known;
  const steps = [[], [town], repeat(5, [town]), repeat(3, [town, motorway])].map(knownAfter);
  expect(steps.map(({ level, next }) => `${level} ${next}`)).toEqual([
    "class average",
    "learning moreTrips",
    "known fastRoads",
    "known fillUps",
  ]);
  expect(steps.map(({ margin }) => margin)).toEqual(steps.map(({ margin }) => margin).sort((a, b) => b - a));
  expect(knownAfter(repeat(5, [motorway])).next).toBe("town");
});
