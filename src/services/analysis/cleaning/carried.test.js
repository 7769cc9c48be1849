import {
  NO_FIX,
  analyse,
  change,
  drive,
  expectWithin,
  hop,
  steady,
  withEngine,
} from "../../../../test/drives.js";

/** 4.8 km. */
const ROAD = hop(60, 274);
const ROAD_KM = (60 * 289) / 3600;
const FERRY = [
  ...steady(0, 60),
  ...change(0, 25, 50),
  ...steady(25, 670),
  ...change(25, 0, 50),
  ...steady(0, 60),
];

const running = withEngine(({ gpsSpeedKmh: kmh }) => ({ rpm: 800 + 20 * kmh, mafGs: 2.5 + kmh / 8 }));
const OFF = { rpm: 0, mafGs: 0.4 };
const SILENT = { wheelSpeedKmh: null, rpm: null, mafGs: null };
/** `changes` may be a function of the sample. */
const during = (from, seconds, changes) => (sample) => ({
  ...running(sample),
  ...(sample.t >= from &&
    sample.t < from + seconds &&
    (typeof changes === "function" ? changes(sample) : changes)),
});

describe("a ferry between two roads adds no distance", () => {
  const ON_DECK = { ...OFF, wheelSpeedKmh: 0 };
  test.each([
    ["with the engine off", ON_DECK, "petrol"],
    ["in a hybrid", ON_DECK, "hybrid"],
    ["below deck, with no GPS", { ...ON_DECK, ...NO_FIX }, "petrol"],
    ["when the car falls silent on the way", ({ t }) => (t > 500 ? SILENT : ON_DECK), "petrol"],
    [
      "when only some values come back",
      ({ t }) => (t % 140 < 15 ? { ...SILENT, coolantC: 70 } : ON_DECK),
      "petrol",
    ],
    ["when the link comes and goes", ({ t }) => (t % 140 < 15 ? SILENT : ON_DECK), "petrol"],
    [
      "in a hybrid that charges",
      ({ t }) => ({ ...ON_DECK, ...(t % 200 < 60 && { rpm: 1300, mafGs: 3 }) }),
      "hybrid",
    ],
    ["with the engine idling", { rpm: 800, mafGs: 2.5, wheelSpeedKmh: 0 }, "petrol"],
  ])("%s", async (_, aboard, fuelType) => {
    const rows = drive([...ROAD, ...FERRY, ...ROAD], during(ROAD.length, FERRY.length, aboard));
    const { figures, report } = await analyse(rows, { fuelType });
    expect(figures.distanceKm).toBeCloseTo(2 * ROAD_KM, 1);
    expect(figures).toMatchObject({ mixed: false, harshCount: 0, gapS: report.carried.gapS });
    expect(report.carried.km).toBeCloseTo(5, 1);
    expectWithin(figures.lPer100, 5.5, 8);
  });
});

test.each([5, 30])("nor does one with the engine idling, in a log written every %i s", async (everyS) => {
  const aboard = during(ROAD.length, FERRY.length, { rpm: 800, mafGs: 2.5, wheelSpeedKmh: 0 });
  const rows = drive([...ROAD, ...FERRY, ...ROAD], aboard).filter(({ t }) => t % everyS === 0);
  const { figures, report } = await analyse(rows);
  expectWithin(figures.distanceKm / (2 * ROAD_KM), 0.96, 1.04);
  expectWithin(report.carried.km, 4.8, 5.2);
});

test("a tow at the end is no part of the trip", async () => {
  const { figures, report } = await analyse(drive([...ROAD, ...hop(70, 600)], during(ROAD.length, 700, OFF)));
  expectWithin(figures.durationS, ROAD.length - 2, ROAD.length + 2);
  expect(report.carried).toMatchObject({ km: expect.closeTo(12, 0), gapS: 0 });
});

test("a link that drops at one red light and returns at another hides no driving", async () => {
  const speeds = [...ROAD, ...steady(0, 30), ...ROAD, ...steady(0, 30), ...ROAD];
  const { figures, report } = await analyse(
    drive(speeds, during(ROAD.length + 15, ROAD.length + 30, SILENT)),
  );
  expect([figures.distanceKm, report.carried]).toEqual([expect.closeTo(3 * ROAD_KM, 1), null]);
});

describe("all of it is driving", () => {
  const LONG = hop(60, 885);
  const silentRpm = (sample) => ({
    ...running(sample),
    ...(sample.t > 200 && { rpm: 0, mafGs: 9 + (sample.t % 3) }),
  });
  const electricSpells = (sample) => ({ ...running(sample), ...(sample.t % 220 > 40 && OFF) });
  test.each([
    ["when coasting for two minutes with the engine off", during(200, 120, OFF), "petrol"],
    ["in a hybrid on its battery", during(100, 700, OFF), "hybrid"],
    ["in a hybrid that was saved as petrol", electricSpells, "petrol"],
    ["when the rpm dies and the air goes on flowing", silentRpm, "petrol"],
    ["when the wheel speed sticks at 0", during(200, 400, { wheelSpeedKmh: 0 }), "petrol"],
  ])("%s", async (_, edit, fuelType) => {
    const { figures, report } = await analyse(drive(LONG, edit), { fuelType });
    expect([figures.distanceKm, report.carried]).toEqual([expect.closeTo(15, 1), null]);
  });
});
