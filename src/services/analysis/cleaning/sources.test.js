import { sum } from "d3-array";
import {
  analyse,
  change,
  drive,
  expectWithin,
  hop,
  noise,
  steady,
  withEngine,
} from "../../../../test/drives.js";
import { cleanRows, engineDrive, judgeRows } from "../../../../test/engines.js";

const NO_RATE = { fuelRateLh: null };
const AIR_ONLY = { fuelRateLh: null, mapKpa: null };
const PRESSURE_ONLY = { fuelRateLh: null, mafGs: null };
const NO_SOURCE = { ...PRESSURE_ONLY, mapKpa: null };
const flicker = noise(1, 0.1);

describe.each(["petrol", "diesel", "hybrid"])("a %s car", (fuelType) => {
  const judge = (fault, seed) => judgeRows(engineDrive(fault, { fuelType, seed }), fuelType);

  test.each([1, 2, 3, 4])("keeps each of its sound sources (seed %i)", async (seed) => {
    for (const [source, lacks] of Object.entries({ engine: {}, airflow: NO_RATE, pressure: PRESSURE_ONLY }))
      expect(await judge(() => lacks, seed)).toMatchObject({ source, rejected: [], looksDiesel: false });
  });

  test.each([
    ["stuck", () => 0.2],
    ["stuck", () => 4.5],
    ["stuck", () => 40],
    ["tooLow", (lh) => lh / 10],
    ["tooLow", (lh) => lh / 3.6],
    ["atOdds", (lh) => lh * 0.6],
    ["atOdds", (lh) => lh * 2],
    ["tooHigh", (lh) => lh * 5],
  ])("takes air flow in place of a rate that is %s: %p", async (why, wrong) => {
    const fuel = await judge(({ fuelRateLh }) => ({ fuelRateLh: wrong(fuelRateLh) }));
    expect(fuel).toMatchObject({ source: "airflow", rejected: [{ source: "engine", why, partly: false }] });
    expectWithin(fuel.share, 0.98, 1.05);
  });

  test.each([() => 6, (gs) => gs / 2, (gs) => gs * 2, (gs) => gs * 10])(
    "keeps its own rate beside a faulty air flow: %p",
    async (wrong) => {
      const fuel = await judge(({ mafGs }) => ({ mafGs: wrong(mafGs) }));
      expect(fuel).toMatchObject({ source: "engine", rejected: [], share: expect.closeTo(1) });
    },
  );
});

test.each([0.74, 1.35, 1.6])("a petrol car's rate that is %d times its air's gives way", async (times) => {
  const scaled = withEngine(({ gpsSpeedKmh: kmh }) => ({
    rpm: 800 + 16 * kmh,
    mafGs: 2 + kmh / 7,
    fuelRateLh: times * (0.66 + kmh / 21),
  }));
  const { report } = await analyse(drive(hop(80, 400), scaled));
  expect(report.fuel).toMatchObject({ source: "airflow", rejected: [{ source: "engine", why: "atOdds" }] });
});

test.each([
  ["lpg", "counts petrol, and has no air flow", 1, { mafGs: null, mapKpa: null }, 1.3],
  ["lpg", "counts petrol", 1, {}, 1.3],
  ["lpg", "counts LPG", 1.303, {}, 1.3],
  ["lpg", "counts LPG, a little low", 1.2, {}, 1.2],
  ["e85", "counts E85, and has no air flow", 1.385, { mafGs: null, mapKpa: null }, 1.385],
  ["e85", "counts petrol", 1, {}, 1.37],
  ["e85", "counts E85", 1.385, {}, 1.385],
  ["e85", "reports its blend, and has no air flow", 1.385, { mafGs: null, ethanolPct: 80 }, 1.385],
  ["e85", "reports that it runs on petrol today", 1, { mafGs: null, ethanolPct: 0 }, 1],
])("a car on %s that %s gets litres of what it burns", async (fuelType, _, counted, more, timesPetrol) => {
  const rows = engineDrive(({ fuelRateLh }) => ({ fuelRateLh: counted * fuelRateLh, ...more }));
  expect(await judgeRows(rows, fuelType)).toMatchObject({
    source: "engine",
    rejected: [],
    share: expect.closeTo(timesPetrol),
  });
});

test.each([0, 0.2, 5])("a rate that sticks at %d half-way is believed until then", async (stuckLh) => {
  const fuel = await judgeRows(engineDrive(({ t }) => (t > 800 ? { fuelRateLh: stuckLh } : {})));
  expect(fuel).toMatchObject({ source: "engine", rejected: [{ why: "stuck", partly: true }] });
  expectWithin(fuel.share, 0.98, 1.02);
});

test("air flow that sticks on the motorway is given away by the revs, with no stop to show it", async () => {
  const speeds = [...steady(110, 200), ...change(110, 60, 25), ...change(60, 110, 40), ...steady(110, 200)];
  const sticks = withEngine(({ t, gpsSpeedKmh: kmh }) => ({
    rpm: 24 * kmh,
    mafGs: t > 100 ? 19 : 21 + (t % 4),
  }));
  expect((await analyse(drive(speeds, sticks))).report.fuel.rejected).toEqual([
    { source: "airflow", why: "stuck", partly: true },
  ]);
});

test("a next source that is read every 4 s is enough to judge by, and to stand in", async () => {
  const fault = ({ t, mafGs }) => ({ fuelRateLh: 0.2, mafGs: t % 4 ? null : mafGs, mapKpa: null });
  expectWithin((await judgeRows(engineDrive(fault))).share, 0.95, 1.05);
});

test("a faulty air flow gives way to pressure", async () => {
  const fuel = await judgeRows(engineDrive(({ mafGs }) => ({ ...NO_RATE, mafGs: mafGs * 2.2 })));
  expect(fuel).toMatchObject({ source: "pressure", rejected: [{ source: "airflow", why: "atOdds" }] });
});

describe("another app's own sum", () => {
  const logged = (lacks, fuelType) =>
    judgeRows(
      engineDrive(({ fuelRateLh }) => ({ otherAppFuelLh: 1.1 * fuelRateLh, ...lacks }), { fuelType }),
      fuelType,
    );

  test.each([
    ["engine", {}],
    ["airflow", NO_RATE],
    ["pressure", PRESSURE_ONLY],
  ])("gives way to the %s", async (source, lacks) => expect(await logged(lacks)).toMatchObject({ source }));

  test("counts when the car gave nothing to work from", async () =>
    expect(await logged(NO_SOURCE)).toMatchObject({ source: "otherApp", share: expect.closeTo(1.1) }));

  test("does not stand in for a diesel's missing lambda", async () =>
    expect(await logged({ ...AIR_ONLY, lambda: null }, "diesel")).toMatchObject({ missing: "needsLambda" }));
});

test.each([
  ["otherApp", "stuck", () => ({ ...NO_SOURCE, otherAppFuelLh: 4 })],
  ["otherApp", "tooHigh", ({ fuelRateLh }) => ({ ...NO_SOURCE, otherAppFuelLh: 4.5 * fuelRateLh })],
  ["pressure", "stuck", () => ({ ...PRESSURE_ONLY, mapKpa: 100 })],
  ["pressure", "stuck", ({ t }) => ({ ...PRESSURE_ONLY, mapKpa: 40 + (t % 3) })],
  ["airflow", "stuck", () => ({ ...AIR_ONLY, mafGs: 10 * (1 + flicker()) })],
  ["airflow", "tooLow", ({ mafGs }) => ({ ...AIR_ONLY, mafGs: mafGs / 4 })],
  ["airflow", "tooHigh", ({ mafGs }) => ({ ...AIR_ONLY, mafGs: mafGs * 4 })],
])("a car whose only source is %s that is %s has no litres, and says why", async (source, why, fault) =>
  expect(await judgeRows(engineDrive(fault))).toMatchObject({
    source: null,
    missing: "rejected",
    rejected: [{ source, why }],
  }),
);

test.each([
  ["known", (metres) => 2000 - 0.07 * Math.min(5000, Math.max(0, metres - 5000))],
  ["unknown", () => null],
])("five minutes of fuel cut down a mountain are believed, with the height %s", async (_, heightAt) => {
  const descend = withEngine(({ gpsSpeedKmh: kmh, t }, metres) => {
    const isCut = metres > 5000 && metres < 10_000;
    return {
      altM: heightAt(metres),
      rpm: isCut ? 1500 + (t % 50) * 30 : 800 + 20 * kmh,
      fuelRateLh: isCut ? 0 : 0.8 + kmh / 20,
    };
  });
  expect((await analyse(drive(hop(60, 900), descend))).report.fuel).toMatchObject({
    source: "engine",
    rejected: [],
  });
});

describe("the mixture", () => {
  const litresOf = async (rows, fuelType) => sum((await cleanRows(rows, fuelType)).series.fuelRateLh);

  test.each([1.3, 1.7, 2.4])("a lean burn at lambda %d takes no more fuel for its air", async (lean) => {
    const burnLean = ({ mafGs, wheelSpeedKmh }) => {
      const lambda = wheelSpeedKmh > 20 ? lean : 1;
      return { ...AIR_ONLY, lambda, mafGs: mafGs * lambda };
    };
    expectWithin((await judgeRows(engineDrive(burnLean))).share, 0.98, 1.02);
  });

  test.each([0.85, 1.5, 2.2])(
    "lambda %d is believed for a whole cruise, since it was 1 at idle",
    async (lambda) => {
      const cruise = (mix) =>
        withEngine(({ gpsSpeedKmh: kmh }) => {
          const now = kmh > 0 ? mix : 1;
          return { rpm: 800 + 16 * kmh, mafGs: (2 + kmh / 7) * now, lambda: now };
        });
      const fuelAt = async (mix) =>
        (await analyse(drive([...steady(0, 10), ...hop(90, 900)], cruise(mix)))).figures.fuelUsedL;
      expect(await fuelAt(lambda)).toBeCloseTo(await fuelAt(1), 2);
    },
  );

  test.each([3.3, 5])("a pressure sensor that reads %d times too high makes no diesel", async (times) => {
    const engine = withEngine(({ gpsSpeedKmh: kmh }) => ({
      rpm: 800 + 17 * kmh,
      mafGs: 3 + 0.25 * kmh,
      mapKpa: Math.min(255, times * (28 + kmh / 3)),
    }));
    const { report } = await analyse(drive([...steady(0, 30), ...hop(80, 400)], engine));
    expect(report.fuel).toMatchObject({ source: "airflow", looksDiesel: false });
  });

  test.each([
    ["petrol", 78, 1.371],
    ["petrol", 30, 1.116],
    ["e85", null, 1.385],
    ["e85", 0, 1],
    ["lpg", null, 1.303],
    ["lpg", 10, 1.303],
  ])(
    "%s with %p%% of ethanol reported takes %d times petrol's litres for its air",
    async (fuelType, ethanolPct, times) => {
      const petrolL = await litresOf(engineDrive(() => AIR_ONLY));
      const rows = engineDrive(({ t }) => ({ ...AIR_ONLY, ethanolPct: t % 60 ? null : ethanolPct }));
      expect((await litresOf(rows, fuelType)) / petrolL).toBeCloseTo(times, 2);
    },
  );

  test("a diesel saved as petrol is known by its lambda", async () => {
    const fuel = await judgeRows(
      engineDrive(() => AIR_ONLY, { fuelType: "diesel" }),
      "petrol",
    );
    expect(fuel).toMatchObject({ source: "airflow", looksDiesel: true });
    expectWithin(fuel.share, 0.98, 1.05);
  });

  test("a diesel saved as petrol is known by its open intake, and then has no litres", async () => {
    const unthrottled = ({ mafGs, engineLoadPct }) => ({
      ...NO_RATE,
      lambda: null,
      mafGs: Math.max(9, mafGs),
      mapKpa: 82 + engineLoadPct,
    });
    const fuel = await judgeRows(engineDrive(unthrottled, { fuelType: "diesel" }), "petrol");
    expect(fuel).toMatchObject({ source: null, missing: "needsLambda", looksDiesel: true });
  });

  test("a petrol engine that throttles with its valves is no diesel", async () => {
    const fuel = await judgeRows(
      engineDrive(({ engineLoadPct }) => ({ ...NO_RATE, mapKpa: 82 + engineLoadPct })),
    );
    expect(fuel).toMatchObject({ source: "airflow", looksDiesel: false, rejected: [] });
  });
});

test.each([
  ["on the move", steady(60, 300), "adapter"],
  ["before the car moved", [...steady(0, 60), ...hop(60, 300)], "phone"],
])("an adapter lost after 25 s, %s, is not a car without fuel data", async (_, speeds, mode) => {
  const engine = withEngine({ rpm: 1800, mafGs: 9 });
  const { figures, report } = await analyse(drive(speeds, (sample) => (sample.t < 25 ? engine(sample) : {})));
  expect(figures.mode).toBe(mode);
  expect(report.fuel).toMatchObject({ source: null, missing: "adapterLost" });
});
