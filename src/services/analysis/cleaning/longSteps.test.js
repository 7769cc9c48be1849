import { analyse, change, drive, expectWithin, figuresOf, hop, steady } from "../../../../test/drives.js";
import { sumOver } from "../series.js";

/** Four legs at 54 km/h, with three red lights between them. */
const town = (waitS) => [
  ...Array(3)
    .fill([...hop(54, 60), ...steady(0, waitS)])
    .flat(),
  ...hop(54, 60),
];
const kmOf = (speeds) => sumOver(speeds) / 3600;

const everyMetres = (spacingM) => {
  let lastM = -Infinity;
  return (_, metres) => {
    if (metres - lastM < spacingM) return null;
    lastM = metres;
    return {};
  };
};
const everySeconds =
  (seconds) =>
  ({ t }) =>
    t % seconds ? null : {};

const expectTown = (figures, speeds, share = 0.02) => {
  expect(figures).toMatchObject({ gapS: 0, harshCount: 0, stopCount: 3 });
  expectWithin(figures.distanceKm / kmOf(speeds), 1 - share, 1 + share);
  expectWithin(figures.maxSpeedKmh, 52, 60);
};

describe.each([
  ["with speeds", {}],
  ["without speeds", { gpsSpeedKmh: null }],
])("a log %s keeps its stops, and has no gap or harsh event", (_, changes) => {
  const logged = (speeds, keep) => drive(speeds, (...sample) => keep(...sample) && changes);

  test.each([
    [5, 20],
    [14, 20],
    [14, 60],
    [14, 200],
    [30, 60],
  ])("with a point every %i m, and lights of %i s", async (spacingM, waitS) => {
    const figures = await figuresOf(logged(town(waitS), everyMetres(spacingM)));
    expectTown(figures, town(waitS));
    expectWithin(figures.idleS / 3, waitS - 5, waitS + 10);
  });

  test.each([12, 15, 30])("with a point every %i s", async (seconds) => {
    expectTown(await figuresOf(logged(town(60), everySeconds(seconds))), town(60), 0.03);
  });
});

test.each([
  ["the receiver's", () => ({ lat: null, lon: null })],
  [
    "the wheels'",
    ({ gpsSpeedKmh }) => ({ lat: null, lon: null, gpsSpeedKmh: null, wheelSpeedKmh: gpsSpeedKmh }),
  ],
])("%s speed alone, every 15 s, has no gap", async (_, changes) => {
  const rows = drive(town(60), (sample) => (sample.t % 15 ? null : changes(sample)));
  expectTown(await figuresOf(rows), town(60), 0.03);
});

test.each([15, 20, 25])(
  "wheel speeds every %i s keep the distance of positions that have no speeds",
  async (everyS) => {
    const rows = drive(town(47), ({ t, gpsSpeedKmh }) =>
      t % everyS ? null : { gpsSpeedKmh: null, wheelSpeedKmh: Math.round(gpsSpeedKmh) },
    );
    expectTown(await figuresOf(rows), town(47), 0.03);
  },
);

test("a fix that is repeated at road speed, in a log written every 30 s, is a tunnel and no stop", async () => {
  const rows = drive([0, ...change(0, 90, 30), ...steady(90, 600)], everySeconds(30));
  rows[11] = { ...rows[10], t: rows[11].t };
  const figures = await figuresOf(rows);
  expect(figures).toMatchObject({ stopCount: 0, harshCount: 0 });
  expectWithin(figures.maxSpeedKmh, 89, 92);
});

describe("a silence is still a gap", () => {
  const ROAD = [0, ...change(0, 60, 15), ...steady(60, 585)];
  const tunnel = (keep) => (sample, metres) =>
    sample.t > 210 && sample.t < 300 ? null : keep(sample, metres);

  test.each([
    ["every 15 s", everySeconds(15), 1],
    ["every 14 m", everyMetres(14), 1],
    ["with no positions to measure it", () => ({ lat: null, lon: null }), 0.85],
  ])("in a log that is written %s", async (_, keep, share) => {
    const { figures } = await analyse(drive(ROAD, tunnel(keep)));
    expect(figures).toMatchObject({ gapS: 89, stopCount: 0 });
    expect(figures.distanceKm / kmOf(ROAD)).toBeCloseTo(share, 1);
  });

  test("when a phone that gives a fix a second falls silent at a red light", async () => {
    const rows = drive(town(90), ({ t }) => (t > 100 && t < 170 ? null : {}));
    expect((await figuresOf(rows)).gapS).toBe(69);
  });
});
