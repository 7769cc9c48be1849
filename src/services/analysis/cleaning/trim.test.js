import { analyse, change, drive, hop, steady } from "../../../../test/drives.js";
import { sumOver } from "../series.js";

const ROAD = hop(60, 100);
const WALK = [...steady(0, 20), ...steady(5, 288), ...steady(0, 20)];
const kmOf = (speeds) => sumOver(speeds) / 3600;
const unseen = (speeds, from, to) => drive(speeds, ({ t }) => (t >= from && t < to ? null : {}));

describe.each([12, 20, 25])("a gap beside driving at %i km/h is counted", (kmh) => {
  const slow = [...change(0, kmh, 6), ...steady(kmh, 36), ...change(kmh, 0, 6)];

  test("at the start", async () => {
    const speeds = [...steady(0, 200), ...slow, ...ROAD];
    const { figures, report } = await analyse(unseen(speeds, 5, 228));
    expect(figures.distanceKm).toBeCloseTo(kmOf(speeds), 2);
    expect(report.gaps).toMatchObject({ atStart: true, uncountedKm: 0 });
  });

  test("at the end", async () => {
    const speeds = [...ROAD, ...slow, ...steady(0, 200)];
    const { figures, report } = await analyse(unseen(speeds, ROAD.length + 20, speeds.length - 10));
    expect(figures.distanceKm).toBeCloseTo(kmOf(speeds), 2);
    expect(report.gaps).toMatchObject({ atEnd: true, uncountedKm: 0 });
  });
});

test.each([
  ["before", [...WALK, ...ROAD], 0],
  ["after", [...ROAD, ...WALK], ROAD.length],
])(
  "a gap between two standstills %s the drive, which could have been walked, is only told of",
  async (_, speeds, fromT) => {
    const { figures, report } = await analyse(unseen(speeds, fromT + 10, fromT + WALK.length - 10));
    expect(figures.distanceKm).toBeCloseTo(kmOf(ROAD), 2);
    expect(report.gaps.uncountedKm).toBeCloseTo(0.4, 2);
  },
);
