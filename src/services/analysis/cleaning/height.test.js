import { analyse, drive, expectWithin, figuresOf, hop, noise, steady } from "../../../../test/drives.js";

const ROAD = hop(55, 320);
const sawTooth = ({ t }) => (t % 2) * 6;
/** 60 m up between 1.5 and 2.7 km. */
const hill = (metres) => Math.min(60, Math.max(0, metres - 1500) / 20);
const scatter = noise(1, 3);

describe.each([
  ["saw-teeth", sawTooth],
  ["scatter", scatter],
  ["one fix 300 m too high", ({ t }) => (t === 50 ? 300 : 0)],
  ["a first fix 80 m too low", ({ t }) => (t < 3 ? -80 : 0)],
  ["a leap of 45 m that stays", ({ t }) => (t > 60 ? 45 : 0)],
  ["a jump of 15 m, up or back, every 25 s", ({ t }) => 15 * (Math.floor(t / 25) % 2)],
  ["such jumps among scatter", ({ t }) => 15 * (Math.floor(t / 31) % 2) + scatter() / 4],
])("heights with %s", (_, error) => {
  test("show no climb on a level road", async () => {
    const { figures, phases } = await analyse(drive(ROAD, (sample) => ({ altM: 400 + error(sample) })));
    expectWithin(figures.climbM, 0, 6);
    expect(phases.find(({ phase }) => phase === "climb").seconds).toBe(0);
  });

  test("still show a real hill", async () => {
    const { figures, report } = await analyse(
      drive(ROAD, (sample, metres) => ({ altM: 400 + hill(metres) + error(sample) })),
    );
    expectWithin(figures.climbM, 55, 67);
    expect(report.elevation.heightM[0]).toBe(0);
    expectWithin(report.elevation.heightM.at(-1), 55, 65);
  });
});

test.each([
  [15, 1.5],
  [1, 2],
])("jumps of 15 m that last %i s are no climb among scatter of %d m", async (lastsS, deviationM) => {
  const rough = noise(1, deviationM);
  const jumping = ({ t }) => ({ altM: 400 + rough() + (t % 30 >= 30 - lastsS ? 15 : 0) });
  expectWithin((await figuresOf(drive(hop(100, 580), jumping))).climbM, 0, 10);
});

test("a height that is repeated for 12 s and then catches up is still a hill", async () => {
  let heldM;
  const stale = ({ t }, metres) => ({ altM: (heldM = t % 12 ? heldM : 400 + hill(metres)) });
  expectWithin((await figuresOf(drive(ROAD, stale))).climbM, 57, 63);
});

test("a jump that is never taken back is a hill that the receiver had missed", async () => {
  const missed = ({ t }) => ({ altM: t > 90 ? 414 : 400 });
  expectWithin((await figuresOf(drive(ROAD, missed))).climbM, 13, 15);
});

test("Android's 0 for an unknown height is no valley", async () => {
  const figures = await figuresOf(drive(ROAD, ({ t }) => ({ altM: t % 50 < 8 ? 0 : 11 })));
  expect(figures.climbM).toBe(0);
});

test("height that wanders at a red light is no hill", async () => {
  const wander = ({ t }) => (t > ROAD.length && t < ROAD.length + 120 ? 15 * Math.sin(t / 6) : 0);
  const figures = await figuresOf(
    drive([...ROAD, ...steady(0, 120), ...ROAD], (sample) => ({ altM: 90 + wander(sample) })),
  );
  expect(figures.climbM).toBe(0);
});
