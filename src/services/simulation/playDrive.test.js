import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { movedBy } from "../../utils/geo.js";
import { playDrive } from "./playDrive.js";

let storage, dispose, vehicle;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage());
  vehicle = await storage.vehicles.add({ name: "Car", fuelType: "petrol", massClass: "medium" });
});
afterEach(() => dispose());

/** Rows from stretches of `[km/h, seconds, engine on]`, one every `everyS` seconds. */
const drive = (stretches, everyS = 1) => {
  let metres = 0;
  return stretches
    .flatMap(([kmh, seconds, isOn = true]) => Array(seconds).fill({ kmh, isOn }))
    .map(({ kmh, isOn }, tS) => ({
      tS,
      ...movedBy({ lat: 48, lon: 9 }, (metres += kmh / 3.6), 0),
      gpsSpeedKmh: kmh,
      ...(isOn && { wheelSpeedKmh: kmh, rpm: 1500, fuelRateLh: 3.6 }),
    }))
    .filter(({ tS }) => tS % everyS === 0);
};

const play = async (rows, options) => {
  const tripIds = await playDrive({ storage, rows, vehicle, originMs: 0, ...options });
  return Promise.all(tripIds.map(storage.trips.get));
};

test("a drive that begins on the move has fuel from its first second", async () => {
  const [trip] = await play(drive([[36, 200]]));
  expect(trip).toMatchObject({ state: "complete", endedBy: "stop", mode: "adapter", durationS: 200 });
  expect(trip.fuelUsedL).toBeCloseTo(0.2, 3);
});

test("rows every five seconds, in any order and phone-only, give the distance", async () => {
  const [trip] = await play(drive([[36, 301]], 5).reverse(), { phone: true });
  expect(trip).toMatchObject({ mode: "phone", fuelUsedL: null, gapS: 0 });
  expect(trip.distanceKm).toBeCloseTo(3, 1);
});

test.each([
  ["of three minutes with the ignition off is one trip", [0, 200, false], ["stop"]],
  ["of a quarter of an hour with the ignition off is two", [0, 900, false], ["parked", "stop"]],
  ["of half an hour is two trips", [0, 1800], ["parked", "stop"]],
  ["of eight minutes in traffic is one", [0, 480], ["stop"]],
])("a drive with a stop %s", async (_, stop, endings) => {
  const trips = await play(drive([[36, 150], [0, 5], stop, [0, 20], [36, 150]]));
  expect(trips.map(({ endedBy }) => endedBy)).toEqual(endings);
  expect(trips.reduce((km, trip) => km + trip.distanceKm, 0)).toBeCloseTo(3, 1);
});

test("a single row is no trip", async () => {
  expect(await play(drive([[36, 1]]))).toEqual([]);
});
