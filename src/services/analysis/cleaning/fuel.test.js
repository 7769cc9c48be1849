import { analyse, drive, figuresOf, hop, steady, withEngine } from "../../../../test/drives.js";

/** 10 km in ten minutes. */
const CRUISE = steady(60, 600);
const DIESEL = { fuelType: "diesel" };
const cruiseWith = (readings, vehicle) => analyse(drive(CRUISE, withEngine(readings)), vehicle);
const firstHalf = (first, second) => (sample) => (sample.t < 300 ? first : second);

describe("the fuel of ten minutes", () => {
  test.each([
    ["the engine's own rate, before air flow", { fuelRateLh: 3.6, mafGs: 30 }, {}, "engine", 0.6],
    ["air flow", { mafGs: 5 }, {}, "airflow", 0.276],
    [
      "air flow, when the engine's rate is dead",
      { fuelRateLh: 0, mafGs: 5, rpm: 1500 },
      {},
      "airflow",
      0.276,
    ],
    [
      "air flow, once the engine's rate stops",
      firstHalf({ fuelRateLh: 1.655 }, { mafGs: 5 }),
      {},
      "engine",
      0.276,
    ],
    [
      "air flow, with a lambda that is mis-scaled",
      { mafGs: 5, rpm: 1500, lambda: 1.99 },
      {},
      "airflow",
      0.276,
    ],
    ["air flow, with an rpm that is dead", { mafGs: 5, rpm: 0 }, {}, "airflow", 0.276],
    ["a rich mixture", ({ t }) => ({ mafGs: 5, lambda: t < 120 ? 0.8 : 1 }), {}, "airflow", 0.29],
    ["a diesel's air over its lambda", { mafGs: 20, rpm: 1500, lambda: 2.5 }, DIESEL, "airflow", 0.398],
    [
      "pressure and engine size",
      { rpm: 2000, mapKpa: 50, intakeC: 20 },
      { displacementL: 4.8 },
      "pressure",
      2.229,
    ],
    ["a reading every 4 s", ({ t }) => (t % 4 && t < 599 ? {} : { fuelRateLh: 3.6 }), {}, "engine", 0.6],
    ["a wild reading", ({ t }) => ({ fuelRateLh: t === 99 ? 3276 : 3.6 }), {}, "engine", 0.6],
  ])("from %s", async (_, readings, vehicle, source, litres) => {
    const { figures, report } = await cruiseWith(readings, vehicle);
    expect(report).toMatchObject({ fuel: { source, missing: null } });
    expect(figures.fuelUsedL).toBeCloseTo(litres, 2);
    expect(figures.lPer100).toBeCloseTo(litres * 10, 1);
  });

  test.each([
    ["at 0 rpm", { rpm: 0, mafGs: 0.8 }],
    ["while lambda shows a fuel cut", { rpm: 2000, mafGs: 4, lambda: 1.999 }],
    ["while status and load show a fuel cut", { rpm: 2000, mafGs: 4, fuelStatus: 4, engineLoadPct: 9 }],
  ])("is none %s", async (_, readings) => {
    const { figures } = await cruiseWith(firstHalf({ rpm: 2000, mafGs: 5, lambda: 1 }, readings), {
      fuelType: "hybrid",
    });
    expect(figures.fuelUsedL).toBeCloseTo(0.138, 2);
  });

  test("loses nothing to rounding", async () => {
    expect((await cruiseWith({ mafGs: 5 })).figures.fuelUsedL).toBeCloseTo((5 * 600) / (14.7 * 740), 5);
  });

  test("is not cut at full load, which has the same status", async () => {
    const { figures } = await cruiseWith({ rpm: 3000, mafGs: 5, fuelStatus: 4, engineLoadPct: 95 });
    expect(figures.fuelUsedL).toBeCloseTo(0.276, 2);
  });
});

describe("no litres are shown", () => {
  const air = { rpm: 1500, mafGs: 20 };
  test.each([
    ["for a diesel without lambda", air, DIESEL, "needsLambda"],
    [
      "for a diesel whose lambda looks right one second in five",
      ({ t }) => ({ ...air, lambda: t % 5 ? 0.25 : 1.4 }),
      DIESEL,
      "needsLambda",
    ],
    [
      "for a diesel whose lambda sits at the top of its scale",
      ({ t }) => ({ ...air, lambda: t % 2 ? 1.999 : 1.5 }),
      DIESEL,
      "needsLambda",
    ],
    ["for pressure without an engine size", { rpm: 2000, mapKpa: 50 }, {}, "needsDisplacement"],
    ["for a car with speed and rpm only", { rpm: 2000 }, {}, "noSource"],
    ["for a rate that is always 0", { rpm: 2000, fuelRateLh: 0 }, {}, "noSource"],
  ])("%s", async (_, readings, vehicle, missing) => {
    const { figures, report, series, phases } = await cruiseWith(readings, vehicle);
    expect(figures).toMatchObject({ mode: "adapter", fuelUsedL: null, lPer100: null, fuelShare: null });
    expect(report).toMatchObject({
      fuel: { source: null, missing },
      timeline: { fuelRateLh: null },
    });
    expect(report.fuel.ceilingL).toBe(missing === "needsLambda" ? 0.995 : null);
    expect(new Set([...series.fuelRateLh, ...phases.map(({ fuelL }) => fuelL)])).toEqual(new Set([null]));
  });
});

describe("fuel for part of a trip", () => {
  const engine = withEngine({ rpm: 1800, fuelRateLh: 3.6 });

  test("an adapter lost on the move makes the trip mixed, and consumption covers its part", async () => {
    const figures = await figuresOf(
      drive(CRUISE, (sample) => (sample.t < 150 ? engine(sample) : { voltageV: 14 })),
    );
    expect(figures).toMatchObject({ mode: "adapter", mixed: true });
    expect(figures.fuelUsedL).toBeCloseTo(0.15);
    expect(figures.fuelShare).toBeCloseTo(0.25);
    expect(figures.lPer100).toBeCloseTo(6);
  });

  test("no reading is carried across a silence", async () => {
    const figures = await figuresOf(
      drive(CRUISE, (sample) => (sample.t >= 100 && sample.t < 160 ? {} : engine(sample))),
    );
    expect(figures.fuelUsedL).toBeCloseTo(0.54);
  });

  test("an adapter that connects late, or goes quiet at a standstill, was not lost", async () => {
    const speeds = [...hop(60, 200), ...steady(0, 60), ...hop(60, 200)];
    const isQuiet = ({ t }) => t < 40 || (t > 240 && t < 280);
    expect((await figuresOf(drive(speeds, (sample) => (isQuiet(sample) ? {} : engine(sample))))).mixed).toBe(
      false,
    );
  });

  test("a trip under 1 km has litres but no consumption", async () => {
    const figures = await figuresOf(drive(steady(30, 100), engine));
    expect(figures.lPer100).toBeNull();
    expect(figures.fuelUsedL).toBeCloseTo(0.1);
  });
});

test.each([
  ["fuelRateLh", 4, 190],
  ["mafGs", 12, 580],
])("one garbled %s reading adds no fuel", async (field, usual, garbled) => {
  const fuelWith = async (odd) =>
    (
      await analyse(
        drive(
          steady(60, 300),
          withEngine(({ t }) => ({ rpm: 1800, [field]: t === 100 ? odd : usual })),
        ),
      )
    ).figures.fuelUsedL;
  expect(await fuelWith(garbled)).toBe(await fuelWith(usual));
});
