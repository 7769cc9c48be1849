import { analyse, drive, hop, steady, withEngine } from "../../../../test/drives.js";

const ROAD = hop(50, 300);
const STAND_S = 540;
const [STOPS_AT, DRIVES_ON_AT] = [ROAD.length, ROAD.length + STAND_S];
const running = withEngine(({ gpsSpeedKmh: kmh }) => ({ rpm: 800 + 17 * kmh, mafGs: 3 + 0.15 * kmh }));

const silentBetween = async (fromT, toT, between = steady(0, STAND_S), engine = running) => {
  const rows = drive([...ROAD, ...between, ...ROAD], (row) =>
    row.t >= fromT && row.t < toT ? {} : engine(row),
  );
  const { figures, report, sums } = await analyse(rows);
  const off = report.breakdown.find(({ part }) => part === "engineOff") ?? { seconds: 0, fuelL: 0 };
  return { ...figures, offS: off.seconds, offL: off.fuelL, waitedS: sums.measures.waiting.seconds };
};

test.each([
  ["throughout the stand", STOPS_AT, DRIVES_ON_AT],
  ["from a few seconds in, until just before driving on", STOPS_AT + 5, DRIVES_ON_AT - 5],
  ["from rolling to a stop", STOPS_AT - 3, DRIVES_ON_AT],
  ["until the adapter has found it again, half a minute down the road", STOPS_AT, DRIVES_ON_AT + 30],
])("a car that is silent %s was switched off", async (_, fromT, toT) => {
  const trip = await silentBetween(fromT, toT);
  expect(trip).toMatchObject({ mixed: false, drivingScore: 100, offL: 0, stopCount: 1 });
  expect(trip.offS).toBeGreaterThanOrEqual(STAND_S - 10);
  expect(trip.waitedS).toBeLessThan(10);
});

test.each([
  ["no rpm", { mafGs: 9 }, 0],
  ["no fuel", { rpm: 1500 }, null],
])("so was one that gives %s", async (_, readings, offL) =>
  expect(await silentBetween(STOPS_AT, DRIVES_ON_AT, undefined, withEngine(readings))).toMatchObject({
    offS: STAND_S,
    offL,
    drivingScore: 100,
  }),
);

test.each([
  ["was lost before it stopped", STOPS_AT - 60, DRIVES_ON_AT],
  ["stays silent for minutes as it drives on", STOPS_AT, DRIVES_ON_AT + 200],
  ["never answers again", STOPS_AT, Infinity],
])("nothing is known of the engine of a car that %s", async (_, fromT, toT) =>
  expect(await silentBetween(fromT, toT)).toMatchObject({ mixed: true, offS: 0, drivingScore: 80 }),
);

test("a fuel stop costs no points, though the phone is walked to the till and back", async () => {
  const walk = [...steady(4, 40), ...steady(0, 100), ...steady(4, 40)];
  const trip = await silentBetween(STOPS_AT, DRIVES_ON_AT, [...steady(0, 180), ...walk, ...steady(0, 180)]);
  expect(trip).toMatchObject({ mixed: false, drivingScore: 100, offS: STAND_S - 80 });
});

test("a silent car that creeps along a queue has its engine on", async () => {
  const queue = Array(9)
    .fill([...steady(0, 29), ...hop(14, 0)])
    .flat();
  expect((await silentBetween(STOPS_AT, DRIVES_ON_AT, queue)).offS).toBe(0);
});

test.each([
  [0, false],
  [20, false],
  [100, true],
])("an adapter that answers %i s after a break in the whole recording: mixed is %s", async (lateS, mixed) => {
  const rows = drive(ROAD, (row) =>
    row.t < 60 || row.t >= 160 + lateS ? running(row) : row.t < 160 ? null : {},
  );
  expect((await analyse(rows)).figures.mixed).toBe(mixed);
});
