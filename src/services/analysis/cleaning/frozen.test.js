import { sum } from "d3-array";
import { analyse, change, drive, hop, steady } from "../../../../test/drives.js";
import { ANSWER_CHANNELS } from "../../shapes/channels.js";

/** Eight legs of 90 s, each after a red light of 60 s. */
const TOWN = Array(8)
  .fill([...steady(0, 59), ...hop(54, 60)])
  .flat();
const WAVY = [
  ...change(0, 72, 30),
  ...steady(72, 600).map((kmh, t) => kmh + 9 * Math.sin(t / 15)),
  ...change(72, 0, 30),
];
const [AT_A_LIGHT, ON_THE_MOVE] = [630, 700];

const lively = ({ t, gpsSpeedKmh: kmh }) => ({
  wheelSpeedKmh: Math.round(kmh),
  rpm: Math.round(800 + 17 * kmh + 12 * Math.sin(2.1 * t)),
  mafGs: (3 + 0.15 * kmh) * (1 + 0.03 * Math.sin(t / 3)),
  coolantC: 90,
  voltageV: 14 + (t % 3) / 10,
});
const stopStart = (sample) => ({ ...lively(sample), ...(sample.gpsSpeedKmh === 0 && { rpm: 0, mafGs: 0 }) });
const only =
  (...names) =>
  (sample) =>
    Object.fromEntries(names.map((name) => [name, lively(sample)[name]]));

/** The rows with the car's answers repeated from one second until another, or with none there if `isSilent`. */
const freeze = (rows, [fromT, toT = Infinity], isSilent) => {
  const held = rows.find(({ t }) => t >= fromT);
  const answers = Object.fromEntries(ANSWER_CHANNELS.map((name) => [name, isSilent ? null : held[name]]));
  return rows.map((row) => (row.t > held.t && row.t < toT ? { ...row, ...answers } : row));
};

test.each([
  ["at a red light", drive(TOWN, lively), [AT_A_LIGHT]],
  ["at the last red light", drive(TOWN, lively), [1080]],
  ["on the move", drive(TOWN, lively), [ON_THE_MOVE]],
  [
    "in a slow town",
    drive(
      TOWN.map((kmh) => 0.4 * kmh),
      lively,
    ),
    [AT_A_LIGHT],
  ],
  ["at a red light, and thawed at another", drive(TOWN, lively), [AT_A_LIGHT, 930]],
  ["from the first row, and thawed", drive(TOWN, lively), [0, 400]],
  ["at a cruise, and thawed before any stop", drive(WAVY, lively), [200, 450]],
  ["with the engine stopped at a red light", drive(TOWN, stopStart), [AT_A_LIGHT]],
  ["with air flow alone", drive(TOWN, only("mafGs")), [ON_THE_MOVE]],
  ["with no wheel speed", drive(TOWN, only("rpm", "mafGs")), [AT_A_LIGHT]],
  ["with no rpm", drive(TOWN, only("wheelSpeedKmh", "mafGs")), [AT_A_LIGHT]],
  [
    "with positions and no GPS speed",
    drive(TOWN, (row) => ({ ...lively(row), gpsSpeedKmh: null })),
    [AT_A_LIGHT],
  ],
  ["in a log written every 15 s", drive(TOWN, (row) => (row.t % 15 ? null : lively(row))), [ON_THE_MOVE]],
])("answers that are repeated %s count as a lost adapter", async (_, rows, seconds) => {
  const { figures, report } = await analyse(freeze(rows, seconds));
  const silent = (await analyse(freeze(rows, seconds, true))).figures;
  expect(report.carried).toBeNull();
  expect(figures).toMatchObject({
    mixed: silent.mixed,
    stopCount: silent.stopCount,
    distanceKm: expect.closeTo(silent.distanceKm),
    fuelUsedL: expect.closeTo(silent.fuelUsedL),
    fuelShare: expect.closeTo(silent.fuelShare),
  });
  expect(figures.fuelShare).toBeLessThan(0.9);
});

test.each([
  ["a constant air flow, as in the spec's check", () => ({ mafGs: 5 }), "petrol"],
  ["constant readings that all come and stay", () => ({ mafGs: 5, rpm: 850, coolantC: 88 }), "petrol"],
  [
    "an engine that is steady while the speed is",
    ({ gpsSpeedKmh: kmh }) => ({ mafGs: 3 + kmh / 7 }),
    "petrol",
  ],
  [
    "a hybrid on its battery that gives no speed",
    (row) => (row.t < 400 ? only("rpm", "mafGs")(row) : { rpm: 0, mafGs: 0 }),
    "hybrid",
  ],
])("%s is no lost adapter", async (_, readings, fuelType) => {
  const { figures } = await analyse(drive(TOWN, readings), { fuelType });
  expect(figures).toMatchObject({ mixed: false, fuelShare: 1 });
});

test("a car on a lorry that sets off once and stops once is carried, however briskly", async () => {
  const aboard = (row) => (row.t < 300 ? lively(row) : { wheelSpeedKmh: 0, rpm: 0, mafGs: 0, coolantC: 90 });
  const { figures, report } = await analyse(
    drive([...hop(60, 269), ...steady(0, 30), ...hop(80, 600)], aboard),
  );
  expect([figures.mixed, report.carried.km]).toEqual([false, expect.closeTo(13.7, 0)]);
});

test("a log that is written every 15 s has all of its fuel", async () => {
  const rows = drive(WAVY, lively);
  const { figures } = await analyse(rows.filter(({ t }) => t % 15 === 0));
  expect(figures).toMatchObject({ mixed: false, fuelShare: 1 });
  expect(figures.fuelUsedL / (sum(rows, ({ mafGs }) => mafGs) / (14.7 * 740))).toBeCloseTo(1, 1);
});
