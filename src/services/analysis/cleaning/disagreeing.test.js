import { NO_FIX, drive, expectWithin, figuresOf, hop, noise, steady } from "../../../../test/drives.js";
import { movedBy } from "../../../utils/geo.js";
import { sumOver } from "../series.js";

const town = (kmh) => [...hop(kmh, 70), ...steady(0, 30), ...hop(kmh, 70), ...steady(0, 30), ...hop(kmh, 70)];
const wheelsAt = (scale) => (sample) => ({ wheelSpeedKmh: Math.round(scale * sample.gpsSpeedKmh) });

const expectTown = async (kmh, edit) => {
  const figures = await figuresOf(drive(town(kmh), edit));
  expect(figures).toMatchObject({ gapS: 0, harshCount: 0, stopCount: 2 });
  expectWithin((3600 * figures.distanceKm) / sumOver(town(kmh)), 0.98, 1.02);
  expectWithin(figures.maxSpeedKmh / kmh, 0.96, 1.05);
};

describe.each([14, 22, 80])("at %i km/h, the positions bear out", (kmh) => {
  test.each([10, 1.609, 1 / 1.609])("the receiver against wheels that are out by %f", (scale) =>
    expectTown(kmh, wheelsAt(scale)),
  );

  test("themselves against such wheels, with no word from the receiver", () =>
    expectTown(kmh, (sample) => ({ ...wheelsAt(1.609)(sample), gpsSpeedKmh: null })));

  test.each([3.6, 1 / 1.609])("the wheels against a receiver that is out by %f", (scale) =>
    expectTown(kmh, (sample) => ({ ...wheelsAt(1)(sample), gpsSpeedKmh: scale * sample.gpsSpeedKmh })),
  );
});

test.each([10, 3.6, 1.609, 1 / 1.609, 0.1])(
  "so it is at a crawl, with wheels that are out by %f",
  async (scale) => {
    const figures = await figuresOf(drive(town(9), wheelsAt(scale)));
    expectWithin((3600 * figures.distanceKm) / sumOver(town(9)), 0.98, 1.02);
  },
);

test.each([
  [1, 10],
  [5, 40],
  [15, 100],
])("a steady cruise is no frozen adapter to fixes every %i s that are %i m out", async (everyS, outM) => {
  const [cruise, next] = [hop(90, 500), noise(everyS, outM)];
  const rows = drive(cruise, (sample) => ({
    ...wheelsAt(1)(sample),
    ...(sample.t % everyS ? NO_FIX : { ...movedBy(sample, next(), next()), gpsSpeedKmh: null }),
  }));
  const figures = await figuresOf(rows);
  expect(figures).toMatchObject({ mixed: false, harshCount: 0 });
  expectWithin((3600 * figures.distanceKm) / sumOver(cruise), 0.98, 1.02);
});

test("wheels that stick at one speed through a red light give way to the phone", () =>
  expectTown(50, (sample) =>
    sample.t > 60 && sample.t < 190 ? { wheelSpeedKmh: 50 } : wheelsAt(1)(sample),
  ));

test.each([
  ["for half a minute", ({ t }) => t > 30 && t < 60],
  ["throughout", () => true],
])("wheels that read 0 %s give way to fine positions", (_, isStuck) =>
  expectTown(22, (sample) => ({ ...wheelsAt(isStuck(sample) ? 0 : 1)(sample), gpsSpeedKmh: null })),
);

test("wheels that read 0 for minutes give way to coarse positions too", async () => {
  const [road, next] = [hop(60, 600), noise(1, 20)];
  const rows = drive(road, (sample) => ({
    ...wheelsAt(sample.t > 100 && sample.t < 500 ? 0 : 1)(sample),
    rpm: 1900 + (sample.t % 9),
    ...(sample.t % 5 ? NO_FIX : { ...movedBy(sample, next(), next()), gpsSpeedKmh: null }),
  }));
  expectWithin((3600 * (await figuresOf(rows)).distanceKm) / sumOver(road), 0.95, 1.05);
});

test("a running engine's first seconds, before the wheels are read, are no gap", async () => {
  const rows = drive([...steady(0, 4), ...town(50)], (sample) => ({
    rpm: 900 + (sample.t % 9),
    ...(sample.t > 3 && wheelsAt(1)(sample)),
  }));
  expect((await figuresOf(rows)).gapS).toBe(0);
});

describe.each([1, 6])("a wheel speed that is read every %i s is not overruled", (askS) => {
  test.each([
    [1, 0],
    [5, 0],
    [5, null],
    [15, 0],
  ])("by a coarse fix every %i s, with a speed of %s", (everyS, gpsSpeedKmh) => {
    const next = noise(everyS, 80);
    return expectTown(50, (sample) => {
      const coarse = sample.t % everyS ? NO_FIX : { ...movedBy(sample, next(), next()), gpsSpeedKmh };
      return {
        ...(sample.t % askS === 0 && wheelsAt(1)(sample)),
        ...(sample.t > 60 && coarse),
      };
    });
  });
});
