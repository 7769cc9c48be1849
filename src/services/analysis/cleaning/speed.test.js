import {
  NO_FIX,
  analyse,
  change,
  drive,
  expectWithin,
  figuresOf,
  hop,
  noise,
  steady,
  withEngine,
} from "../../../../test/drives.js";
import { movedBy } from "../../../utils/geo.js";

/** 4.8 km in 305 s. */
const ROAD = hop(60, 274);
const ROAD_KM = (60 * 289) / 3600;

const during = (from, to, changes) => (sample) =>
  sample.t >= from && sample.t < to ? (typeof changes === "function" ? changes(sample) : changes) : {};

/** Repeats the fix of second `from - 1`, with `changes`, until `to`. */
const frozen = (from, to, changes = {}) => {
  let last;
  return ({ t, ...fix }) => {
    if (t >= from && t < to) return { ...last, ...changes };
    last = fix;
    return {};
  };
};

const withoutSpeeds = (edit) => (sample) => ({ ...edit(sample), gpsSpeedKmh: null });

const jitter = (seed, metres) => {
  const next = noise(seed, metres);
  return (sample) => movedBy(sample, next(), next());
};

const expectTheRoad = (figures, { gapS = 0, share = 0.01 } = {}) => {
  expect(figures).toMatchObject({ harshCount: 0, stopCount: 0, gapS, idleS: 0 });
  expectWithin(figures.distanceKm, ROAD_KM * (1 - share), ROAD_KM * (1 + share));
  expectWithin(figures.maxSpeedKmh, 59, 60 * (1 + 4 * share));
};

describe("a fault in the fixes changes nothing", () => {
  test.each([
    ["a position of 0, 0", during(90, 91, { lat: 0, lon: 0 })],
    ["a first fix in another town", during(0, 1, { lat: 52.2 })],
    ["a position thrown 100 m aside", during(90, 91, (sample) => movedBy(sample, -60, 80))],
    ["a speed of 400 km/h", during(90, 91, { gpsSpeedKmh: 400 })],
    ["a speed of 85 km/h for one fix", during(90, 91, { gpsSpeedKmh: 85 })],
    ["a speed of 180 km/h for three fixes", during(90, 93, { gpsSpeedKmh: 180 })],
    ["a speed of 140 km/h for eight fixes", during(90, 98, { gpsSpeedKmh: 140 })],
    ["a speed of 130 km/h for a minute", during(93, 153, { gpsSpeedKmh: 130 })],
    [
      "no speeds, and a track that shifts 180 m back for 25 s",
      withoutSpeeds(during(90, 115, (sample) => movedBy(sample, -150, -100))),
    ],
    [
      "a burst of stray positions with believable speeds",
      during(90, 96, (sample) => ({
        ...movedBy(sample, sample.t % 2 ? 300 : -200, 0),
        gpsSpeedKmh: 60 - 13 * Math.min(sample.t - 89, 96 - sample.t),
      })),
    ],
    [
      "no speeds, and a track that shifts 25 m ahead for 6 s",
      withoutSpeeds(during(90, 96, (sample) => movedBy(sample, 20, 15))),
    ],
    ["a speed of 200 km/h in the first fix", during(0, 1, { gpsSpeedKmh: 200 })],
    ["iOS's -1 for an unknown speed", during(90, 94, { gpsSpeedKmh: -3.6 })],
    ["Android's 0 for one unknown speed", during(90, 91, { gpsSpeedKmh: 0 })],
    ["Android's 0 for 40 unknown speeds", during(90, 130, { gpsSpeedKmh: 0 })],
    ["a vague fix from a mast", during(90, 95, { lat: 52.15, gpsSpeedKmh: 0, accuracyM: 1500 })],
    ["ten missing fixes", during(90, 100, null)],
    ["a stale fix repeated for 6 s", frozen(90, 96)],
    ["a stale position with a speed of 0 for 7 s", frozen(90, 97, { gpsSpeedKmh: 0 })],
    ["a fix every 2 s", ({ t }) => (t % 2 ? null : {})],
    ["a fix every 5 s", ({ t }) => (t % 5 ? null : {})],
    ["no speeds at all", () => ({ gpsSpeedKmh: null })],
    ["no speeds, and a stale position for 6 s", withoutSpeeds(frozen(90, 96))],
    ["speeds that are always 0", () => ({ gpsSpeedKmh: 0 })],
    ["speeds without positions", () => ({ lat: null, lon: null })],
  ])("%s", async (_, fault) => expectTheRoad(await figuresOf(drive(ROAD, fault))));

  test.each([1, 2, 3, 4, 5])("noisy positions and no speeds, a fix every %i s", async (everyS) => {
    const shake = jitter(everyS, 3);
    const samples = drive(ROAD, (sample) =>
      sample.t % everyS ? null : { ...shake(sample), gpsSpeedKmh: null },
    );
    expectTheRoad(await figuresOf(samples), { share: 0.025 });
  });

  test.each([1, 2, 3])("positions that jitter by 12 m, with no speeds, add little (seed %i)", async (seed) =>
    expectTheRoad(await figuresOf(drive(ROAD, withoutSpeeds(jitter(seed, 12)))), { share: 0.04 }),
  );

  const amongStrays = async (seed) => {
    const [shake, stray, chance] = [jitter(seed, 2), jitter(seed + 10, 80), noise(seed + 20)];
    const fault = (sample) => (chance() > 1.75 ? stray(sample) : shake(sample));
    expectTheRoad(await figuresOf(drive(ROAD, withoutSpeeds(fault))), { share: 0.025 });
  };
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "no speeds, and one position in 25 about 100 m out (seed %i)",
    amongStrays,
  );

  test("a stray position, with no speeds to go by, is kept out of the distance and the route", async () => {
    const stray = during(90, 92, (sample) => movedBy(sample, -300, 400));
    const { figures, route } = await analyse(
      drive(ROAD, (sample) => ({ ...stray(sample), gpsSpeedKmh: null })),
    );
    expectTheRoad(figures);
    expect(route.lat).toEqual([...route.lat].sort());
  });
});

describe("a gap counts towards distance and duration only", () => {
  test.each([
    ["no fixes", during(60, 240, null)],
    ["a stale fix repeated", frozen(60, 240)],
    ["a stale position with a speed of 0", frozen(60, 240, { gpsSpeedKmh: 0 })],
    ["a stale position among fixes without speeds", withoutSpeeds(frozen(60, 240))],
    ["a stale position with no speed", frozen(60, 240, { gpsSpeedKmh: null })],
  ])("%s for three minutes", async (_, fault) => {
    const { figures, route, series } = await analyse(drive(ROAD, fault));
    expectTheRoad(figures, { gapS: 180 });
    expectWithin(figures.durationS, ROAD.length - 1, ROAD.length);
    expect(figures.drivingScore).toBe(100);
    expect(series.phase[150]).toBeNull();
    expect(route.part).toContain("gap");
  });

  test.each([
    [
      "at the start, after a long stand",
      [...steady(0, 200), ...ROAD],
      during(5, 250, null),
      { atStart: true, atEnd: false },
    ],
    [
      "at the start, after one fix with no speed",
      [...steady(0, 200), ...ROAD],
      (s) => (s.t ? during(1, 250, null)(s) : { gpsSpeedKmh: null }),
      { atStart: true, atEnd: false },
    ],
    [
      "at the end, before a long stand",
      [...ROAD, ...steady(0, 400)],
      during(260, 690, null),
      { atStart: false, atEnd: true },
    ],
    [
      "after the first 100 m",
      [...ROAD, ...steady(0, 480)],
      during(14, 780, null),
      { atStart: true, atEnd: true },
    ],
  ])("a gap %s keeps its distance", async (_, speeds, fault, ends) => {
    const { figures, report } = await analyse(drive(speeds, fault));
    expect(figures.distanceKm).toBeCloseTo(ROAD_KM, 1);
    expect(report.gaps).toMatchObject(ends);
  });

  test("a gap at the start that ends at a red light keeps its distance, if it is too far to walk", async () => {
    const unseen = [...steady(0, 200), ...hop(40, 39), ...steady(0, 20)];
    const { figures, report } = await analyse(
      drive([...unseen, ...ROAD], during(5, unseen.length - 10, null)),
    );
    expect(figures.distanceKm).toBeCloseTo(ROAD_KM + 0.6, 1);
    expect(report.gaps.atStart).toBe(true);
  });

  test("a walk in a gap, after the car had parked, adds none", async () => {
    const speeds = [...ROAD, ...steady(0, 20), ...steady(5, 300), ...steady(0, 20)];
    expectTheRoad(await figuresOf(drive(speeds, during(ROAD.length + 10, speeds.length - 10, null))));
  });

  test("an adapter lost half-way through a tunnel leaves the rest of it as the gap", async () => {
    const fault = (sample) => ({
      ...during(60, 240, NO_FIX)(sample),
      wheelSpeedKmh: sample.t < 150 ? sample.gpsSpeedKmh : null,
    });
    expectTheRoad(await figuresOf(drive(ROAD, fault)), { gapS: 90 });
  });

  test("eleven missing seconds are a gap", async () => {
    expectTheRoad(await figuresOf(drive(ROAD, during(90, 101, null))), { gapS: 11 });
  });

  test("a fix only every 30 s is the log's own step, and no gap", async () => {
    const figures = await figuresOf(drive(ROAD, ({ t }) => (t % 30 ? null : {})));
    expectWithin(figures.distanceKm, ROAD_KM * 0.97, ROAD_KM * 1.01);
    expect(figures.gapS).toBe(0);
  });
});

describe("real driving survives the cleaning", () => {
  test("a peak held for a few seconds", async () => {
    const peak = [...change(30, 55, 4), ...steady(55, 2), ...change(55, 30, 4)];
    const speeds = [...change(0, 30, 10), ...steady(30, 60), ...peak, ...steady(30, 60)];
    expect((await figuresOf(drive(speeds))).maxSpeedKmh).toBe(55);
  });

  test("an emergency stop", async () => {
    const speeds = [
      ...change(0, 90, 30),
      ...steady(90, 60),
      ...change(90, 0, 3),
      ...steady(0, 20),
      ...hop(40, 30),
    ];
    expect(await figuresOf(drive(speeds))).toMatchObject({ harshCount: 1, stopCount: 1, gapS: 0 });
  });

  test("a queue's creeping adds its distance", async () => {
    const creep = [...steady(0, 8), ...change(0, 7, 3), ...steady(7, 9), ...change(7, 0, 3)];
    const speeds = [...ROAD, ...Array(15).fill(creep).flat(), ...ROAD];
    const figures = await figuresOf(drive(speeds));
    expect(figures.distanceKm).toBeCloseTo(2 * ROAD_KM + (15 * 7 * 12) / 3600, 1);
    expect(figures.stopCount).toBe(1);
  });
});

describe("standing still", () => {
  const WITH_A_LIGHT = [...ROAD, ...steady(0, 90), ...ROAD];
  const atTheLight = (changes) => during(ROAD.length, ROAD.length + 90, changes);
  const expectOneStop = (figures) => {
    expect(figures).toMatchObject({ stopCount: 1, harshCount: 0, gapS: 0 });
    expectWithin(figures.idleS, 80, 98);
    expect(figures.distanceKm).toBeCloseTo(2 * ROAD_KM, 1);
  };

  test.each([1, 2, 3])("drift at a red light is no movement (seed %i)", async (seed) => {
    const [shake, speed] = [jitter(seed, 5), noise(seed + 10, 1.5)];
    const drift = (sample) => ({
      ...shake(sample),
      gpsSpeedKmh: Math.abs(speed()) * (sample.t % 13 ? 1 : 6),
    });
    expectOneStop(await figuresOf(drive(WITH_A_LIGHT, atTheLight(drift))));
  });

  test("a stop survives positions that jitter by 6 m throughout, with no speeds", async () => {
    const figures = await figuresOf(drive(WITH_A_LIGHT, withoutSpeeds(jitter(1, 6))));
    expect(figures).toMatchObject({ stopCount: 1, harshCount: 0, gapS: 0 });
    expectWithin(figures.idleS, 75, 98);
  });

  test.each([1, 2, 3])("jitter with iOS's -1 for the speed is no movement (seed %i)", async (seed) => {
    const shake = jitter(seed, 4);
    expectOneStop(
      await figuresOf(
        drive(
          WITH_A_LIGHT,
          atTheLight((sample) => ({ ...shake(sample), gpsSpeedKmh: -1 })),
        ),
      ),
    );
  });

  test("the driver's walk to the till and back is no movement", async () => {
    const walk = (sample) => {
      const awayM = Math.max(0, 50 - 1.4 * Math.abs(sample.t - ROAD.length - 45));
      return { ...movedBy(sample, 0, awayM), gpsSpeedKmh: awayM ? 5 : 0 };
    };
    expectOneStop(await figuresOf(drive(WITH_A_LIGHT, atTheLight(walk))));
  });

  test("jitter around a speed of exactly 0 is no movement", async () => {
    expectOneStop(await figuresOf(drive(WITH_A_LIGHT, atTheLight(jitter(4, 6)))));
  });

  test("a phone that repeats its last slow fix is at rest, not out of signal", async () => {
    expectOneStop(await figuresOf(drive(WITH_A_LIGHT, frozen(ROAD.length - 1, ROAD.length + 90))));
  });

  test("a speed that sticks at 0 and then catches up is no harsh start", async () => {
    const late = during(ROAD.length + 90, ROAD.length + 96, { gpsSpeedKmh: 0 });
    expect((await figuresOf(drive(WITH_A_LIGHT, late))).harshCount).toBe(0);
  });

  test("a resting phone that bounces to the next village makes no trip", async () => {
    const shake = jitter(5, 5);
    const bounce = (sample) =>
      sample.t % 30 ? shake(sample) : { ...movedBy(sample, 2000, 0), accuracyM: 2000 };
    expect(await analyse(drive(steady(0, 300), bounce))).toBeNull();
    expect(
      await analyse(drive(steady(0, 300), (sample) => ({ ...bounce(sample), gpsSpeedKmh: null }))),
    ).toBeNull();
  });
});

describe("the trim", () => {
  test("leaves out the wait before, and the driver walking away after", async () => {
    const { startT, figures } = await analyse(
      drive([...steady(0, 200), ...ROAD, ...steady(0, 20), ...steady(5.5, 240)]),
    );
    expect(startT).toBe(200);
    expect(figures.durationS).toBe(ROAD.length);
    expectTheRoad(figures);
  });

  test("keeps the wait for as long as the engine ran", async () => {
    const speeds = [...steady(0, 200), ...ROAD, ...steady(0, 200)];
    const running = ({ t }) => ({ rpm: t >= 80 && t < 200 + ROAD.length + 50 ? 900 : 0 });
    const { startT, figures } = await analyse(drive(speeds, withEngine(running)));
    expect(startT).toBe(80);
    expect(figures).toMatchObject({ durationS: 120 + ROAD.length + 50, stopCount: 0, idleS: 172 });
  });

  test.each([
    ["under 200 m", [...hop(12, 40), ...steady(0, 100)]],
    ["under 60 s", [...steady(0, 100), ...hop(60, 20), ...steady(0, 100)]],
    ["without a sample", []],
  ])("a trip %s is not kept", async (_, speeds) => expect(await analyse(drive(speeds))).toBeNull());
});

describe("wheel speed", () => {
  test("is enough without any GPS", async () => {
    const { figures, route, report } = await analyse(drive(ROAD, withEngine(NO_FIX)));
    expectTheRoad(figures);
    expect([route, report.elevation, figures.climbM]).toEqual([null, null, null]);
  });

  test("carries the trip through a tunnel", async () => {
    expectTheRoad(await figuresOf(drive(ROAD, withEngine(during(60, 240, NO_FIX)))));
  });

  test("is scaled to GPS", async () => {
    const reading = (sample) => ({ wheelSpeedKmh: Math.round(sample.gpsSpeedKmh * 0.93) });
    expectTheRoad(await figuresOf(drive(ROAD, reading)));
  });

  test.each([
    ["always 0", () => ({ wheelSpeedKmh: 0 })],
    ["stuck at 0 for a minute", withEngine(during(90, 150, { wheelSpeedKmh: 0 }))],
    ["255 for a while", withEngine(during(90, 110, { wheelSpeedKmh: 255 }))],
  ])("is ignored when it is %s", async (_, fault) => expectTheRoad(await figuresOf(drive(ROAD, fault))));

  test.each([4, 7, 15])("switching to a lagging GPS every %i s makes no harsh event", async (everyS) => {
    const brisk = [...change(0, 80, 9), ...steady(80, 11), ...change(80, 0, 9), ...steady(0, 8)];
    const speeds = Array(12).fill(brisk).flat();
    const samples = drive(speeds, ({ t }) => ({
      gpsSpeedKmh: speeds[t - 2] ?? 0,
      wheelSpeedKmh: Math.floor(t / everyS) % 2 ? null : Math.round(speeds[t] * 0.96),
    }));
    expect((await figuresOf(samples)).harshCount).toBe(0);
  });
});
