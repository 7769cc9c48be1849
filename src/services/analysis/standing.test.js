import { range, sum } from "d3-array";
import { NO_FIX, analyse, drive, expectWithin, hop, steady, withEngine } from "../../../test/drives.js";
import { carWith, historyOf, measure, repeat } from "../../../test/series.js";
import { reportOfLast } from "../../../test/stories.js";
import { explainTrip } from "./explainTrip.js";
import { progressOf } from "./progress.js";

const HYBRID = { fuelType: "hybrid" };
const COMMUTE = [...repeat(6, [...hop(50, 60), ...steady(0, 40)]), ...hop(90, 400)];

const burning = (factor) => (_t, kmh) => (kmh === null ? null : factor * (0.8 + kmh / 18));
const measured = (speeds, { factor = 1, vehicle, ...options } = {}, others) =>
  measure(speeds, { fuelRateLh: burning(factor), rpm: 1500, coolantC: 90, ...others }, vehicle, options);

/** The commute with no speed from one second to another, and the distance across that gap. */
const withGap = (fromT, toT) => [
  COMMUTE.map((kmh, t) => (t >= fromT && t < toT ? null : kmh)),
  { gapKm: sum(COMMUTE.slice(fromT, toT)) / 3600 },
];
const phoneWithGap = (fromT, toT) => {
  const [speeds, options] = withGap(fromT, toT);
  return measure(speeds, {}, {}, options);
};
const onBattery = () =>
  measured(
    COMMUTE,
    { vehicle: HYBRID },
    { rpm: (t) => (t < 100 ? 1500 : 0), fuelRateLh: (t) => (t < 100 ? 3 : 0) },
  );

describe("a trip with no verdict, or with fuel from another source, is in no other's usual", () => {
  const phone = () => measure(COMMUTE);
  const adapter = () => measured(COMMUTE);
  test.each([
    ["most of its time is missing", "mostlyMissing", phone, () => phoneWithGap(100, 1000)],
    ["most of its way is missing", "mostlyMissing", phone, () => phoneWithGap(800, 1200)],
    ["a third of its way is missing", "partial", phone, () => phoneWithGap(100, 650)],
    [
      "the car stopped giving fuel",
      "partial",
      adapter,
      () => measured(COMMUTE, {}, { fuelRateLh: (t, kmh) => (t < 1000 ? burning(2)(t, kmh) : null) }),
    ],
    ["it ran on the battery", "battery", () => measured(COMMUTE, { vehicle: HYBRID }), onBattery],
    [
      "its fuel is from air pressure",
      "whole",
      adapter,
      () => measured(COMMUTE, { factor: 1.4, source: "pressure" }),
    ],
    [
      "its fuel is from air flow",
      "whole",
      adapter,
      () => measured(COMMUTE, { factor: 1.2, source: "airflow" }),
    ],
    ["its fuel was not measured", "whole", adapter, phone],
  ])("%s", async (_, standing, ordinary, odd) => {
    const [, between, last] = historyOf(await Promise.all([ordinary(), odd(), ordinary()])).explanations;
    expect(between).toMatchObject({ standing, usual: null });
    expect(last.usual).toMatchObject({
      tripIds: ["trip 0"],
      trend: "same",
      differenceLPer100: expect.closeTo(0, 6),
    });
  });
});

test("a short tunnel leaves a trip whole", async () => {
  const { last } = historyOf([await measure(COMMUTE), await phoneWithGap(900, 945)]);
  expect(last).toMatchObject({ standing: "whole", usual: { trend: "same" } });
});

test("a ferry that takes longer than the driving leaves that its verdict, and its place in the usual", async () => {
  const road = hop(70, 300);
  const crossingS = 2400;
  const driven = withEngine(({ gpsSpeedKmh: kmh }) => ({ rpm: 800 + 15 * kmh, fuelRateLh: 0.8 + kmh / 18 }));
  const isAboard = (t) => t >= road.length && t < road.length + crossingS;
  const byFerry = drive([...road, ...steady(20, crossingS), ...road], (sample) =>
    isAboard(sample.t) ? { wheelSpeedKmh: 0, rpm: 0, fuelRateLh: 0 } : driven(sample),
  );
  const [plain, ferry] = await Promise.all(
    [drive([...road, ...road], driven), byFerry].map((samples) => analyse(samples)),
  );
  expect(ferry.figures.gapS).toBeGreaterThan(ferry.figures.durationS / 2);
  expect(reportOfLast([plain, ferry]).explanation).toMatchObject({
    standing: "whole",
    usual: { trend: "same" },
  });
  expect(reportOfLast([ferry, plain]).explanation.usual.tripIds).toEqual(["trip 0"]);
});

test.each([1, 0.97, 0.92, 0.9, 0.85, 0.4])(
  "fuel measured over %p of the way is priced for all of it",
  async (share) => {
    const trip = await measure(steady(90, 1000), {
      coolantC: 90,
      fuelRateLh: (t) => (t < 1000 * share ? 7.2 : null),
    });
    const { fuel } = historyOf([trip], { vehicle: { pricePerL: 1.7 } }).last;
    expect(fuel.measuredL).toBeCloseTo(2 * share, 6);
    expectWithin(fuel.totalL, 1.94, 2.06);
    expect(fuel.cost).toBeCloseTo(1.7 * fuel.totalL, 9);
  },
);

test("a trip that names no causes offers no change and no stretch either", async () => {
  const surging = repeat(20, [...range(50, 90, 4), ...range(90, 50, -4)]);
  const trip = await measure([...surging, ...steady(null, 900), ...surging], {}, {}, { gapKm: 17 });
  const { last } = historyOf([trip]);
  expect(last).toMatchObject({ standing: "mostlyMissing", added: null, changes: [], stretches: [] });
  expect(last.styleCostL).toBeGreaterThan(0.1);
});

test("every figure that is handed out holds the pump's correction", async () => {
  const speeds = [50, 70, 90].flatMap((kmh) => hop(kmh, 200));
  const analysis = await analyse(
    drive(speeds, (sample) => ({
      ...withEngine({ rpm: 1500, coolantC: 90, fuelRateLh: 1 + (sample.gpsSpeedKmh / 45) ** 2 })(sample),
      ...(sample.t > 300 && sample.t < 320 && { ...NO_FIX, wheelSpeedKmh: null }),
    })),
  );
  const { car } = historyOf([analysis]);
  const trip = { ...analysis.figures, sums: analysis.sums, startedAt: 0 };
  const figuresWith = (corrections) => {
    const { fuel, charts } = explainTrip({ ...analysis, trip, car: carWith(car, { corrections }) });
    return [
      fuel.measuredL,
      fuel.lPer100,
      charts.gapFuelL,
      sum(charts.phases, ({ fuelL }) => fuelL),
      sum(charts.breakdown, ({ fuelL }) => fuelL),
      sum(charts.timeline.fuelRateLh),
      sum(charts.steady.bins, ({ lPer100 }) => lPer100),
    ];
  };
  const plain = figuresWith({});
  expect(figuresWith({ engine: 1.2, airflow: 3 }).map((figure, i) => figure / plain[i])).toEqual(
    plain.map(() => expect.closeTo(1.2, 9)),
  );
});

test("the comparison bar keeps the trips that the usual leaves out, unless only part of them is known", async () => {
  const [speeds, gap] = withGap(100, 1000);
  const vehicle = HYBRID;
  const ordinary = () => measured(COMMUTE, { vehicle });
  const trips = await Promise.all([
    ordinary(),
    onBattery(),
    measured(speeds, { vehicle, ...gap }),
    ordinary(),
  ]);
  const { recent, usual } = historyOf(trips, { vehicle }).last;
  expect(usual.tripIds).toEqual(["trip 0"]);
  expect(recent).toMatchObject({ earlier: [{ id: "trip 1" }, { id: "trip 0" }], skippedCount: 1 });
  expect(recent.average).toBeCloseTo((trips[0].totals.lPer100 + trips[1].totals.lPer100) / 2, 6);
});

test.each([
  ["is mostly missing", () => phoneWithGap(200, 1200)],
  ["ran on the battery", onBattery],
])("Progress counts the litres of a trip that %s, and none of them as the driver's", async (_, odd) => {
  const { trips, car, last } = historyOf([await measured(COMMUTE), await odd()]);
  const calendar = { today: 9, firstWeekday: 1 };
  const [week] = progressOf({ trips: trips.slice(1), car, calendar }).weeks;
  expect([week.fuel.fuelL, week.driver.fuelL]).toEqual([last.fuel.totalL, 0]);
});

test.each([
  ["a sensor that missed a third of the way", "airflow", 700, true],
  ["a sensor that missed a minute", "airflow", 190, false],
  ["air pressure, whose own error is unknown", "pressure", 700, false],
])("whether litres from %s get a range", async (_, source, toT, hasRange) => {
  const fuelRateLh = (t, kmh) => (t >= 100 && t < toT ? null : burning(1)(t, kmh));
  const { fuel } = historyOf([await measured(COMMUTE, { source }, { fuelRateLh })]).last;
  expect(fuel.totalL).toBeGreaterThan(fuel.measuredL);
  expect(fuel.rangeL !== null).toBe(hasRange);
});
