import { cross, max, pairs, range } from "d3-array";
import { expectWithin, hop } from "../../../../test/drives.js";
import { TRIP_L, beforeTrip, fiftyKm, fillUpAfter, learnFrom, tripsOf } from "../../../../test/fillUps.js";
import { DAY_MS, historyOf, measure, repeat, totalLessons } from "../../../../test/series.js";
import { litresOf } from "../estimate.js";
import { steadyTerms } from "../terms.js";
import { isSuspect, pumpConsumption } from "../verdicts.js";

const f = fillUpAfter;
const tanks = (count, changes = () => ({})) => range(count + 1).map((n) => f(n, changes(n)));
const PHONE = fiftyKm();
const SENSOR = fiftyKm("airflow");
const LOW_SENSOR = fiftyKm("airflow", 0.85);
const HOUR_MS = DAY_MS / 24;

const expectTrip = ({ tripL }, within = 0.02, truthL = TRIP_L) =>
  expectWithin(tripL / truthL, 1 - within, 1 + within);

describe.each([
  ["the phone alone", PHONE],
  ["a sensor that reads low", LOW_SENSOR],
])("with %s", (_, sums) => {
  test.each([
    ["sound tanks", tanks(2), ["counts", "counts"], {}],
    [
      "a partial fill-up",
      [f(0), f(0.5, { litres: 12, full: false, cost: 22 }), f(1, { litres: 20, cost: 36 })],
      ["counts"],
      {},
    ],
    ["a full one with no reading", [f(0), f(1, { odometerKm: null }), f(2)], ["counts"], {}],
    ["a missed one that is marked", [f(0), f(2, { follows: "missed" }), f(3)], ["counts"], {}],
    ["a missed one that is not", [f(0), f(2), f(3)], ["disagrees", "counts"], {}],
    [
      "a small amount among sound ones",
      tanks(3, (n) => n === 2 && { litres: 3.2 }),
      ["counts", "disagrees", "counts"],
      {},
    ],
    [
      "a top-up",
      [
        f(0),
        f(1),
        f(1, { id: "top", atMs: f(1).atMs + HOUR_MS, odometerKm: 52_420, litres: 1.6, cost: null }),
      ],
      ["counts", "tooShort"],
      {},
    ],
    [
      "524,000 for 52,400",
      [f(0), f(1, { odometerKm: 524_000 }), f(2)],
      ["counts"],
      { "after 1": "odometer" },
    ],
    [
      "a trip meter's reading",
      [f(0), f(1, { odometerKm: 400 }), f(2)],
      ["counts"],
      { "after 1": "odometer" },
    ],
    [
      "52,700 for 52,400",
      tanks(3, (n) => n === 1 && { odometerKm: 52_700 }),
      ["counts", "counts"],
      { "after 1": "odometer" },
    ],
    [
      "one entered twice",
      [...tanks(2), f(1, { id: "copy", atMs: f(1).atMs + DAY_MS })],
      ["counts", "counts"],
      { copy: "twice" },
    ],
    [
      "two payments at each stop",
      tanks(2).flatMap((stop) => [
        { ...stop, litres: 27, cost: null },
        { ...stop, id: `${stop.id} too`, atMs: stop.atMs + 60_000, litres: 5, odometerKm: null, cost: null },
      ]),
      ["counts", "counts"],
      {},
    ],
  ])("%s: the litres are right, and only what is wrong is marked", (_, fillUps, verdicts, doubts) => {
    const learned = learnFrom(fillUps, sums);
    expectTrip(learned);
    expect([learned.verdicts, learned.doubts]).toEqual([verdicts, doubts]);
  });

  test.each([
    ["marked", "newOdometer", {}],
    ["not marked", null, { "after 2": "odometer" }],
  ])("a new odometer that is %s loses no later tank", (_, follows, doubts) => {
    const fillUps = tanks(
      4,
      (n) => n >= 2 && { odometerKm: 400 * n - 700, follows: n === 2 ? follows : null },
    );
    const learned = learnFrom(fillUps, sums);
    expectTrip(learned);
    expect(learned.car.tanks.map(({ km }) => km)).toEqual([400, null, 400, 400]);
    expect(learned.doubts).toEqual(doubts);
  });

  test("a fill-up inside a trip divides it", () => {
    const trips = [{ startedAt: 0, endedAt: 8 * HOUR_MS, sums: fiftyKm(sums.measured?.source, 0.85, 16) }];
    const learned = learnFrom(
      tanks(2, (n) => ({ atMs: 4 * n * HOUR_MS })),
      sums,
      { trips },
    );
    expectTrip(learned);
    expect(learned.car.tanks.map(({ recordedShare }) => recordedShare)).toEqual([1, 1]);
  });

  test("later tanks that were hardly recorded push out none that were, though they took more fuel", () => {
    const errands = range(2, 22).map((n) => ({
      startedAt: f(n).atMs + 1,
      sums: fiftyKm(sums.measured?.source, 1.7, 0.04),
    }));
    const fillUps = tanks(22, (n) => n > 2 && { litres: 40, cost: null });
    const learned = learnFrom(fillUps, sums, { trips: [...tripsOf(16, sums), ...errands] });
    expectTrip(learned, 0.03);
    expect(new Set(learned.verdicts)).toEqual(new Set(["counts"]));
  });
});

describe("two tanks that disagree", () => {
  test.each([
    ["a forgotten partial of 12 L", { litres: 20 }, 2.5],
    ["23 typed for 32", { litres: 23 }, 2.9],
    ["52,900 for 52,800", { odometerKm: 52_900 }, 3.2],
  ])("after %s the earlier stands, the range covers both, and both are marked", (_, mistake, otherL) => {
    const learned = learnFrom([f(0), f(1), f(2, mistake)]);
    expectTrip(learned);
    expectWithin(otherL, 0.95 * learned.rangeL[0], learned.rangeL[1]);
    expect(learned.verdicts).toEqual(["disputed", "disagrees"]);
  });

  test("a third settles which is wrong, and so does a sensor", () => {
    const mistyped = [f(0), f(1, { litres: 23 }), f(2)];
    expectWithin(TRIP_L, ...learnFrom(mistyped).rangeL);
    for (const learned of [learnFrom([...mistyped, f(3)]), learnFrom(mistyped, SENSOR)]) {
      expectTrip(learned);
      expect(learned.verdicts.slice(0, 2)).toEqual(["disagrees", "counts"]);
    }
  });
});

test.each([
  ["a later tank", 1, 2.5],
  ["an earlier tank", 3, 0.5],
  ["the year before", 2, -45],
  ["the middle, from the end", 4, 1.5],
])("a fill-up whose date puts it in %s is marked, and spoils no tank", (_, wrong, at) => {
  const fillUps = tanks(4, (n) => ({ litres: 17, cost: null, ...(n === wrong && { atMs: f(at).atMs }) }));
  const learned = learnFrom(fillUps, PHONE, { trips: tripsOf(32, PHONE) });
  expectTrip(learned, 0.02, 17 / 8);
  expect(new Set(learned.verdicts)).toEqual(new Set(["counts"]));
  expect(learned.doubts).toEqual({ [`after ${wrong}`]: "odometer" });
});

test("among tanks that scatter, no size of mistake in one of them makes the litres jump", () => {
  const withFirst = (first) =>
    learnFrom(tanks(4, (n) => ({ litres: [32, first, 33.5, 32, 28.5][n], cost: null }))).tripL;
  const tripLs = range(32, 64, 0.5).map(withFirst);
  expect(max(pairs(tripLs, (a, b) => Math.abs(b / a - 1)))).toBeLessThan(0.015);
});

test.each([0.6, 1, 2])("a car that burns %d times its class has only the wrong row marked", (size) => {
  const litres = 20 * size;
  const mistakes = [{ litres: 0.65 * litres }, { litres: 1.8 * litres }, { odometerKm: 520_000 }];
  for (const [mistake, wrong] of cross(mistakes, [1, 3, 5])) {
    const learned = learnFrom(tanks(5, (n) => ({ litres, cost: null, ...(n === wrong && mistake) })));
    const marked = learned.rows.filter(({ doubt, tank }) => doubt || isSuspect(tank));
    expectTrip(learned, 0.03, litres / 8);
    expect(marked.map(({ fillUp }) => fillUp.id)).toEqual([`after ${wrong}`]);
  }
});

test("a lone tank that may hide a forgotten fill-up is marked, and teaches nothing until it is confirmed", () => {
  const { car, verdicts } = learnFrom([f(0), f(2)]);
  expect([verdicts, car.corrections, car.known.level]).toEqual([["implausible"], {}, "class"]);
  expect(pumpConsumption(car)).toBeNull();
  expectTrip(learnFrom([f(0), f(2, { confirmed: true })]), 0.03, TRIP_L / 2);
});

test.each([44, 14])("two tanks of %d L that agree are believed, far from the class", (litres) => {
  const learned = learnFrom(tanks(2, () => ({ litres })));
  expectTrip(learned, 0.03, litres / 8);
  expect(learned.verdicts).toEqual(["counts", "counts"]);
});

test("two equal payments at one stop both count once the driver says so", () => {
  const halves = [f(1, { litres: 16 }), f(1, { id: "again", litres: 16, confirmed: true })];
  expectTrip(learnFrom([f(0), ...halves]));
});

test.each([
  ["never fills up", tanks(14, () => ({ full: false }))],
  ["records a quarter of the driving", tanks(3, (n) => ({ litres: 128, odometerKm: 1600 * n }))],
  ["never reads the odometer", tanks(3, () => ({ odometerKm: null }))],
])("a driver who %s gets litres too, in a wider range", (_, fillUps) => {
  const learned = learnFrom(fillUps);
  expectTrip(learned, 0.06);
  expectWithin(TRIP_L, ...learned.rangeL);
  expect(learned.car.known.margin).toBeGreaterThan(learnFrom(tanks(8)).car.known.margin);
  expect(learned.car.known.level).not.toBe("class");
});

test("three tanks make a car well known, but not if little of them was recorded", () => {
  const thin = tanks(3, (n) => ({ litres: 320, odometerKm: 4000 * n }));
  expect([tanks(3), thin].map((fillUps) => learnFrom(fillUps).car.known.level)).toEqual([
    "known",
    "learning",
  ]);
});

test("with no odometer, trips that were not recorded never raise a sensor's figures", () => {
  const learned = learnFrom(
    tanks(4, () => ({ odometerKm: null, litres: 38 })),
    SENSOR,
  );
  expect([learned.tripL, learned.verdicts[0]]).toEqual([TRIP_L, "noOdometer"]);
});

describe("a sensor that seems over a third out", () => {
  const KM_PER_MILE = 1.609344;
  test.each([
    ["kilometres typed as miles", (n) => ({ odometerKm: 400 * n * KM_PER_MILE })],
    [
      "miles typed as kilometres, with 60% recorded",
      (n) => ({ litres: 32 / 0.6, odometerKm: (400 * n) / 0.6 / KM_PER_MILE }),
    ],
  ])("is left alone after %s", (_, changes) => {
    const { car } = learnFrom(tanks(4, changes), SENSOR);
    expect(car).toMatchObject({ corrections: {}, largeCorrection: { isAgreed: false, fillUpId: "after 4" } });
  });

  test("is corrected on the driver's word, which does not cover another such correction", () => {
    const halved = fiftyKm("airflow", 0.5);
    const agreedAt = (agreedFactor) =>
      learnFrom(
        tanks(12, (n) => n === 1 && { agreedFactor }),
        halved,
      );
    expectTrip(agreedAt(1.9));
    expect(agreedAt(0.6).car.corrections).toEqual({});
  });
});

test("each source has its own correction, and one that no tank holds has none", () => {
  const engine = fiftyKm("engine", 1.1);
  const trips = [...tripsOf(24, LOW_SENSOR), ...tripsOf(48, engine).slice(24)];
  const { corrections } = learnFrom(tanks(6), engine, { trips }).car;
  expect(corrections).toEqual({ airflow: expect.closeTo(1 / 0.85, 1), engine: expect.closeTo(1 / 1.1, 1) });
});

test("a sensor is put right when its figures are read, and the model follows it", async () => {
  const sensed = await measure(hop(90, 2000), { fuelRateLh: 6.12 }, {}, { source: "airflow" });
  const lessons = totalLessons(repeat(5, [sensed]));
  const { car } = learnFrom(tanks(3), LOW_SENSOR, { lessons });
  expectWithin(litresOf(car, steadyTerms(90)), 7.1, 7.3);

  const trips = range(24).map((n) => tripsOf(24, n % 3 ? LOW_SENSOR : PHONE)[n]);
  const mixed = learnFrom(tanks(3), PHONE, { lessons, trips });
  expectTrip(mixed);
  expect(mixed.car.corrections.airflow).toBeCloseTo(1 / 0.85, 1);
});

test("only the latest tanks correct, and older ones are held against them", () => {
  const fillUps = tanks(20, (n) => ({ litres: n === 2 ? 16 : n < 12 ? 29 : 32 }));
  const learned = learnFrom(fillUps, SENSOR);
  expectTrip(learned, 0.005);
  expect(learned.verdicts).toEqual(["counts", "disagrees", ...Array(18).fill("counts")]);
});

test("a tank whose reports are being made again keeps its recorded share, and is not blamed", () => {
  const trips = tripsOf(8, null).map((trip) => ({ ...trip, distanceKm: 45 }));
  expect(learnFrom(tanks(1), PHONE, { trips }).car.tanks).toMatchObject([
    { recordedShare: 0.9, appLPer100: null, verdict: "waiting" },
  ]);
});

test("a forgotten fill-up stays out of the pump's figure, also where no trip was recorded", () => {
  const { car } = learnFrom(
    [0, 1, 3, 4].map((n) => f(n)),
    PHONE,
    { trips: [] },
  );
  expect([pumpConsumption(car), car.known.level]).toEqual([8, "learning"]);
});

test("an amount that is marked prices no trip", () => {
  const { car } = learnFrom(tanks(4, (n) => n === 2 && { litres: 23 }));
  expect(car.priceAt(beforeTrip(20))).toBeCloseTo(1.8, 9);
});

test("one tank lets the phone alone show litres, in a narrower range", async () => {
  const trip = await measure(hop(90, 2000));
  const fillUps = [0, 1].map((n) => f(n, { atMs: (8 * n + 0.5) * DAY_MS, odometerKm: 8 * n * trip.sums.km }));
  const [before, after] = [{}, { fillUps }].map((options) => historyOf(repeat(8, [trip]), options).last.fuel);
  expect([before.showsLitres, after.showsLitres]).toEqual([false, true]);
  expectTrip({ tripL: after.totalL });
  expect(after.cost).toBeCloseTo(1.8 * after.totalL, 9);
  expect(after.rangeL[1] / after.rangeL[0]).toBeLessThan(0.7 * (before.rangeL[1] / before.rangeL[0]));
});
