import { range } from "d3-array";
import { expectWithin, hop } from "../../../test/drives.js";
import { DAY_MS, historyOf, measure, repeat } from "../../../test/series.js";
import { steadyRate } from "./estimate.js";
import { learnCar } from "./learnCar.js";
import { priceAt, pricesOf, pumpConsumption, pumpFromMs } from "./pump.js";
import { measureTanks } from "./tanks.js";

const TRIPS_PER_TANK = 10;
let sensed, estimated;

beforeAll(async () => {
  sensed = await measure(hop(90, 2000), { fuelRateLh: 5 }, {}, { source: "airflow" });
  estimated = await measure(hop(90, 2000));
});

/** `count` tanks of one trip, in which the car truly burnt `ratio` times the app's figure. */
const afterTanks = (trip, { count = 3, ratio = 1.2, recorded = 1, edit = (fillUps) => fillUps } = {}) => {
  const litres = (TRIPS_PER_TANK * ratio * historyOf([trip]).last.fuel.totalL) / recorded;
  const fillUps = edit(
    range(count + 1).map((n) => ({
      id: `fill-up ${n}`,
      atMs: (n * TRIPS_PER_TANK + 0.5) * DAY_MS,
      litres,
      odometerKm: 9000 + (n * TRIPS_PER_TANK * trip.sums.km) / recorded,
      full: true,
      cost: litres * (1 + n / 10),
    })),
  );
  return { fillUps, ...historyOf(repeat(count * TRIPS_PER_TANK, [trip]), { fillUps }) };
};
const changing = (n, changes) => (fillUps) => fillUps.with(n, { ...fillUps[n], ...changes(fillUps[n]) });
const without = (n) => (fillUps) => fillUps.filter((_, i) => i !== n);
const verdicts = ({ tanks }) => tanks.map(({ unused }) => unused);

test("a sensor is put right when its figures are read, and the model follows it", () => {
  const { car, last } = afterTanks(sensed, { recorded: 0.8 });
  expect(car.corrections).toEqual({ airflow: expect.closeTo(1.2, 6) });
  expect(last.fuel.correction).toBeCloseTo(1.2, 6);
  expect(last.fuel.measuredL).toBeCloseTo(1.2 * sensed.totals.fuelUsedL, 6);
  expect(last.fuel.lPer100).toBeCloseTo(1.2 * sensed.totals.lPer100, 6);
  expectWithin(steadyRate(car, 90).rateLh, 5.9, 6.1);
  expect(car.tanks[0]).toMatchObject({
    recordedShare: expect.closeTo(0.8, 6),
    appLPer100: expect.closeTo(sensed.totals.lPer100, 6),
    pumpLPer100: expect.closeTo(1.2 * sensed.totals.lPer100, 6),
  });
});

test("another source, and a car with no fill-ups, are not corrected", async () => {
  const other = await measure(hop(90, 2000), { fuelRateLh: 5 }, {}, { source: "engine" });
  const { fillUps, trips } = afterTanks(sensed);
  expect(historyOf([...trips, other], { fillUps }).last.fuel).toMatchObject({
    correction: null,
    measuredL: other.totals.fuelUsedL,
  });
  expect(historyOf([sensed]).last.fuel).toMatchObject({ correction: null, cost: null });
});

test("one tank lets the phone alone show litres, in a narrower range", () => {
  const [before, after] = [historyOf([estimated]), afterTanks(estimated, { count: 1 })].map(
    ({ last }) => last.fuel,
  );
  expect([before.showsLitres, after.showsLitres]).toEqual([false, true]);
  expect(after.totalL).toBeCloseTo(1.2 * before.totalL, 6);
  expect(after.rangeL[1] / after.rangeL[0]).toBeLessThan(0.7 * (before.rangeL[1] / before.rangeL[0]));
});

test("a partial fill-up belongs to the tank that it was poured into", () => {
  const { car } = afterTanks(sensed, { edit: changing(1, () => ({ full: false })) });
  expect(car.tanks.map(({ fillUpId }) => fillUpId)).toEqual(["fill-up 2", "fill-up 3"]);
  expect(car.corrections.airflow).toBeCloseTo(1.2, 6);
});

test.each([
  ["a forgotten fill-up", without(1), ["implausible", null]],
  [
    "an amount typed ten times too small",
    changing(2, ({ litres }) => ({ litres: litres / 10 })),
    [null, "tooShort", null],
  ],
  [
    "an amount typed a quarter too small",
    changing(2, ({ litres }) => ({ litres: litres * 0.75 })),
    [null, "disagrees", null],
  ],
  [
    "an amount typed three times too large",
    changing(3, ({ litres }) => ({ litres: litres * 3 })),
    [null, null, "implausible"],
  ],
  [
    "an odometer typed too high",
    changing(1, ({ odometerKm }) => ({ odometerKm: odometerKm + 400 })),
    ["tooLittleRecorded", "odometer", null],
  ],
  [
    "a fill-up entered twice",
    (fillUps) => [...fillUps, { ...fillUps[3], id: "again" }],
    [null, null, null, "tooShort"],
  ],
])("%s spoils nothing", (_, edit, expected) => {
  const { car } = afterTanks(sensed, { edit });
  expect(verdicts(car)).toEqual(expected);
  expect(car.corrections.airflow).toBeCloseTo(1.2, 6);
});

test("a forgotten fill-up is found even where its tank lies nearer the class than the sound one", () => {
  const { car } = afterTanks(estimated, { ratio: 1.6, edit: without(1) });
  expect(verdicts(car)).toEqual(["disagrees", null]);
  expect(car.corrections.estimate).toBeCloseTo(1.6, 6);
});

test("a car far from its class is believed once three tanks agree", () => {
  expect(afterTanks(estimated, { ratio: 0.6, count: 2 }).car.corrections).toEqual({});
  const { car } = afterTanks(estimated, { ratio: 0.6 });
  expect(verdicts(car)).toEqual([null, null, null]);
  expect(car.corrections.estimate).toBeCloseTo(0.6, 6);
});

test("only the latest tanks correct, and older ones are held against them", () => {
  const edit = changing(1, ({ litres }) => ({ litres: litres * 0.75 }));
  const { car, fillUps, trips } = afterTanks(sensed, { count: 10, edit });
  expect(pumpFromMs(fillUps)).toBe(fillUps[2].atMs);
  expect(pumpFromMs(fillUps.slice(0, 1))).toBeNull();
  expect(car.tanks).toHaveLength(8);
  expect(verdicts({ tanks: measureTanks({ fillUps, trips, car }) })).toEqual([
    "disagrees",
    ...Array(9).fill(null),
  ]);
});

test("a trip is priced at the last fill-up before it, else the first after it, else the vehicle's price", () => {
  const { car, last } = afterTanks(sensed, { edit: changing(1, () => ({ cost: null })) });
  expect([0, 5, 15, 25, 35].map((day) => priceAt(car, day * DAY_MS))).toEqual(
    [1, 1, 1, 1.2, 1.3].map((perL) => expect.closeTo(perL, 9)),
  );
  expect(last.fuel.cost).toBeCloseTo(1.2 * last.fuel.totalL, 9);
  expect(historyOf([sensed], { vehicle: { pricePerL: 2 } }).last.fuel.cost).toBe(2 * sensed.totals.fuelUsedL);
});

test.each([
  ["a slipped decimal point", [1.8, 18, 1.7], null, [1.8, 1.7]],
  ["a dropped digit, in the first", [0.18, 1.8, 1.7], null, [1.8, 1.7]],
  ["two mistakes in a row", [1.8, 1.8, 18, 0.04, 1.7, 1.7], null, [1.8, 1.8, 1.7, 1.7]],
  ["two at odds, of which either may be right", [1.8, 18], null, []],
  ["two at odds, and a typed price", [18, 1.8], 1.75, [1.8]],
  ["a lone one, whatever was typed", [1.46], 146, [1.46]],
  ["a dear motorway station", [1.6, 2.4], null, [1.6, 2.4]],
  ["a move to another currency", [1.8, 1.8, 21, 22], null, [1.8, 1.8, 21, 22]],
])("a mistyped price prices nothing: %s", (_, paid, pricePerL, believed) => {
  const fillUps = paid.map((cost, atMs) => ({ atMs, cost, litres: 1 }));
  expect(pricesOf(fillUps, { pricePerL }).map(({ perL }) => perL)).toEqual(believed);
});

test("a forgotten fill-up stays out of the pump's figure, also where no trip was recorded", () => {
  const fillUps = [0, 600, 1800, 2400].map((odometerKm, atMs) => ({
    id: atMs,
    atMs,
    odometerKm,
    litres: 42,
    full: true,
  }));
  expect(pumpConsumption(learnCar({ vehicle: { fuelType: "petrol", massClass: "medium" }, fillUps }))).toBe(
    7,
  );
});

test("a year's distance comes from the odometer, else from a week of trips", () => {
  const everyDayKm = 365.2425 * sensed.sums.km;
  expect(afterTanks(sensed, { recorded: 0.8 }).car.kmPerYear).toBeCloseTo(everyDayKm / 0.8, 3);
  expect(historyOf(repeat(5, [sensed])).car.kmPerYear).toBeCloseTo((everyDayKm * 5) / 7, 3);
  expect(historyOf(repeat(3, [sensed])).car.kmPerYear).toBeNull();
  const twoErrands = [0, 9].map((day) => ({ startedAt: day * DAY_MS, sums: sensed.sums }));
  expect(
    learnCar({ vehicle: { fuelType: "petrol", massClass: "medium" }, recent: twoErrands }).kmPerYear,
  ).toBeNull();
});
