import { range } from "d3-array";
import { SYSTEMS } from "../../../test/fakePhone/characters.js";
import { phone } from "../../../test/fakePhone/phone.js";

let app;

/** A new process with no screens, as when the system launches the app for a delivery. */
const relaunch = () => {
  phone.kill();
  jest.requireActual("./locationTask.js");
  app = { ...jest.requireActual("./recorder.js"), ...jest.requireActual("./storage.js") };
};

/** Starts a trip, locks the phone and drives for two minutes. */
const setOff = async (settings) => {
  await app.stopEverythingForWipe();
  phone.reset(settings);
  await app.storage.connection.run(() => {});
  await app.storage.connection.destroy();
  const vehicle = await app.storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" });
  const starting = app.starter.begin({ vehicle, autoEndMin: 3 });
  await phone.stand(5);
  const { tripId } = await starting;
  await phone.lock();
  await phone.drive(50, 120);
  return tripId;
};

const secondsOf = async (tripId) => (await app.storage.samples.read(tripId)).t;

const finished = async (tripId) => {
  await app.recorder.settled();
  return app.storage.trips.get(tripId);
};

beforeAll(relaunch);

test("every option of the task is pinned, and its notification holds nothing personal", async () => {
  await setOff({ system: "android" });
  expect([...phone.tasks.values()].map(({ options }) => options)).toEqual([
    {
      accuracy: 6,
      activityType: 2,
      timeInterval: 1000,
      distanceInterval: 0,
      deferredUpdatesDistance: 0,
      deferredUpdatesInterval: 5000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: "Trip recording is on",
        notificationBody: "It switches itself off after you park.",
        killServiceOnDestroy: false,
      },
    },
  ]);
});

test("steps on a locked iPhone switch location off as soon as the trip ends", async () => {
  const tripId = await setOff({ system: "ios" });
  await phone.stand(30);
  await phone.walk(170);
  expect(await finished(tripId)).toMatchObject({ state: "complete" });
  expect(phone.tasks.size).toBe(0);
});

test("Android, relaunched with location off, asks for fixes again once it is back on", async () => {
  const tripId = await setOff({ system: "android" });
  await phone.change({ locationOn: false });
  for (const task of phone.tasks.values()) task.live = false;
  relaunch();
  await phone.unlock();
  await phone.change({ locationOn: true });
  await app.checkLocation();
  const before = (await secondsOf(tripId)).length;
  await phone.drive(50, 20);
  expect((await secondsOf(tripId)).length - before).toBeGreaterThanOrEqual(20);
});

describe.each(SYSTEMS)("on %s", (system) => {
  test("relaunched with no screens, the task finds the trip, records it and ends it", async () => {
    const tripId = await setOff({ system });
    for (let kills = 0; kills < 2; kills++) {
      relaunch();
      await phone.drive(50, 30);
    }
    const seconds = await secondsOf(tripId);
    expect(seconds.length).toBeGreaterThanOrEqual(180);
    expect(seconds).toEqual(range(1, seconds.length + 1));

    await phone.stand(200);
    const trip = await finished(tripId);
    expect(trip).toMatchObject({ state: "complete", gapS: 0 });
    expect(trip.distanceKm).toBeCloseTo(2.5, 1);
    expect(await app.storage.recording.takeNotices()).toEqual([{ kind: "complete", tripId }]);
    expect(phone.openCallbacks.size).toBe(0);
  });

  test("with the driver still aboard, location stays on for ten more minutes and stores nothing", async () => {
    const tripId = await setOff({ system });
    await phone.stand(200);
    const stored = await finished(tripId).then(() => secondsOf(tripId));
    await phone.stand(560);
    expect(phone.tasks.size).toBe(1);
    await phone.stand(60);
    expect(phone.tasks.size).toBe(0);
    expect(await secondsOf(tripId)).toEqual(stored);
  });

  test("three minutes of fixes in one late delivery leave no gap", async () => {
    const tripId = await setOff({ system });
    await phone.drive(50, 180, { batchS: 180 });
    await phone.stand(200);
    const trip = await finished(tripId);
    expect(trip).toMatchObject({ state: "complete", gapS: 0, stopCount: 0 });
    expect(trip.distanceKm).toBeCloseTo(4.17, 1);
  });

  test("an unknown speed in mid-drive is no stop and no harsh braking", async () => {
    const tripId = await setOff({ system });
    await phone.drive(50, 5, { gpsSpeedKmh: null, altM: null });
    await phone.drive(50, 60);
    await phone.stand(200);
    expect(await finished(tripId)).toMatchObject({ stopCount: 0, harshCount: 0, climbM: 0 });
  });

  test("a passing location error does not end the trip or trouble the driver", async () => {
    await setOff({ system });
    await phone.deliver([...phone.tasks.keys()][0], { error: { code: 0, message: "Location unknown" } });
    expect(app.recorder.getStatus()).toMatchObject({ state: "recording", problem: null });
  });

  test.each([
    [9, "recording"],
    [11, "complete"],
  ])("opened %i minutes after a kill, the trip is %s with every sample", async (minutes, state) => {
    const tripId = await setOff({ system });
    const stored = await secondsOf(tripId);
    phone.kill();
    await phone.wait(minutes * 60);
    await phone.unlock();
    relaunch();
    await app.resumeRecording();
    await phone.drive(50, 10);
    expect(await finished(tripId)).toMatchObject({ state });
    expect(await secondsOf(tripId)).toEqual(expect.arrayContaining(stored));
  });

  test.each([
    ["a delivery", () => phone.drive(50, 5)],
    ["a launch", () => app.resumeRecording()],
  ])("%s that finds no trip switches location off", async (_event, happen) => {
    const tripId = await setOff({ system });
    await app.storage.trips.remove(tripId);
    relaunch();
    await happen();
    await app.recorder.settled();
    expect(phone.tasks.size).toBe(0);
    expect(await app.storage.trips.unfinished()).toEqual([]);
  });

  test("after a wipe, a delivery that was already queued stores nothing", async () => {
    const tripId = await setOff({ system });
    const [taskName] = phone.tasks.keys();
    await app.stopEverythingForWipe();
    await app.storage.connection.destroy();
    expect(phone.tasks.size).toBe(0);

    const coords = { latitude: 48, longitude: 9, accuracy: 5, speed: 14 };
    await phone.deliver(taskName, { data: { locations: [{ coords, timestamp: phone.clock.now() }] } });
    expect(await secondsOf(tripId)).toEqual([]);
    expect(await app.storage.trips.unfinished()).toEqual([]);
    expect(phone.tasks.size).toBe(0);
  });
});
