import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { defaultTripTitle } from "./tripTitle.js";

const { open, begin } = roadsForTests(afterEach);

test("a trip goes from recording through processing to complete, and leaves nothing running", async () => {
  const road = await begin({ adapter: true });
  const states = new Set();
  road.runtime().recorder.subscribe(({ state }) => states.add(state));
  await road.leg();
  await road.call("stop");

  expect([...states]).toEqual(["recording", "processing", "idle"]);
  expect(await road.trip()).toMatchObject({
    state: "complete",
    endedBy: "stop",
    mode: "adapter",
    title: "Morning drive",
  });
  expect(await road.storage.recording.takeNotices()).toEqual([{ kind: "complete", tripId: road.tripId }]);
  expect([
    road.isLocationOn,
    road.adapter(),
    await road.storage.recording.load(),
    await road.notices(),
  ]).toEqual([false, null, null, []]);
});

test("a moving car or an old fix starts no trip", async () => {
  const road = await open();
  const fix = { atMs: road.systemMs(), lat: 48, lon: 9, speedKmh: 40, accuracyM: 5 };
  expect(await road.start({ fixes: [fix] })).toEqual({ refused: "moving" });
  expect(await road.start({ fixes: [{ ...fix, speedKmh: 1, atMs: 0 }] })).toEqual({ refused: "waiting" });
  expect([await road.storage.trips.unfinished(), road.isLocationOn]).toEqual([[], false]);
});

test("a double tap makes one trip", async () => {
  const road = await open();
  const [first, second] = await Promise.all([road.start(), road.start()]);
  expect(second).toEqual(first);
  expect(await road.storage.trips.unfinished()).toHaveLength(1);
});

test("fixes with no trip store nothing and switch location off", async () => {
  const road = await open();
  road.isLocationOn = true;
  await road.keep(50, 1);
  expect([await road.storage.trips.unfinished(), road.isLocationOn]).toEqual([[], false]);
});

test("the live figures follow the car, and expire when it goes quiet", async () => {
  const road = await begin({ adapter: true });
  road.adapter().onStatus("live");
  await road.keep(72, 100);
  expect(road.status()).toMatchObject({
    elapsedS: 100,
    speedKmh: 72,
    fuelRateLh: 3,
    adapter: "live",
    hasFix: true,
  });
  expect(road.status().distanceKm).toBeCloseTo(2, 1);
  await road.silence(15, 72);
  expect(road.status()).toMatchObject({ elapsedS: 115, speedKmh: null, fuelRateLh: null, hasFix: false });
});

test("readings are stored without any fix, and fault codes with them", async () => {
  const road = await begin({ adapter: true, frozen: true });
  road.adapter().onReading({ atMs: road.systemMs(), faultCodes: ["P0420"] });
  await road.keep(50, 30, { fix: false });
  expect((await road.samples()).rpm.length).toBeGreaterThanOrEqual(29);
  expect(await road.storage.samples.readFaultCodes(road.tripId)).toMatchObject([{ code: "P0420" }]);
});

test.each([
  ["under 200 m", 12, 55],
  ["under 60 s", 50, 40],
])("a trip %s is discarded with a notice", async (_, kmh, seconds) => {
  const road = await begin();
  await road.keep(kmh, seconds);
  await road.keep(0, 30);
  await road.call("stop");
  expect([await road.trip(), await road.notices()]).toEqual([null, ["discarded"]]);
});

test("after abandon nothing more is written, and a new trip can start", async () => {
  const road = await begin({ adapter: true });
  await road.keep(50, 10);
  await road.call("abandon");
  await road.keep(50, 10);
  await road.call("wake");
  expect([(await road.samples()).t.length, road.state(), road.adapter()]).toEqual([10, "idle", null]);
  expect((await road.start()).tripId).not.toBe(road.tripId);
});

test.each([
  [4, "Night drive"],
  [5, "Morning drive"],
  [12, "Afternoon drive"],
  [17, "Evening drive"],
  [22, "Night drive"],
])("a trip begun at %i o'clock is a %s", (hour, title) => {
  expect(defaultTripTitle(new Date(2025, 0, 6, hour).getTime())).toBe(title);
});
