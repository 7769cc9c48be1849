import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { movedBy } from "../../utils/geo.js";

const { begin } = roadsForTests(afterEach);

/** A trip that has just ended by itself in a standstill. */
const inJam = async (options, shape) => {
  const road = await begin(options);
  await road.leg(shape);
  await road.keep(0, 330, shape);
  expect([road.state(), (await road.trip()).state]).toEqual(["watching", "complete"]);
  return road;
};
const kmAfterSecondLeg = async (road, shape) => {
  await road.leg(shape);
  await road.call("stop");
  expect(await road.trips()).toHaveLength(1);
  return (await road.trip()).distanceKm;
};

test("driving on reopens the trip, with the standstill in it and one report to show", async () => {
  const road = await inJam();
  await road.keep(0, 400);
  await road.reach(50);
  expect([road.state(), await road.notices(), await road.trips()]).toEqual(["recording", [], []]);
  await road.reach(0);
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(4.67, 1);
  expect(await road.trip()).toMatchObject({ gapS: 0, stopCount: 1 });
  expect(await road.notices()).toEqual(["complete"]);
});

test("the watch stores nothing, and ends after ten minutes", async () => {
  const road = await inJam();
  const before = [await road.samples(), await road.storage.recording.load()];
  await road.keep(0, 560);
  expect([await road.samples(), await road.storage.recording.load()]).toEqual(before);
  await road.keep(0, 15);
  expect([road.state(), road.isLocationOn, await road.storage.recording.load()]).toEqual([
    "idle",
    false,
    null,
  ]);
});

test("wheel speed reopens it where there is no GPS", async () => {
  const road = await inJam({ adapter: true }, { fix: false });
  expect(await kmAfterSecondLeg(road, { fix: false })).toBeCloseTo(4.5, 1);
});

test("a queue that creeps below driving pace for seven minutes loses nothing", async () => {
  const road = await begin();
  await road.leg();
  for (let turn = 0; turn < 7; turn++) {
    await road.keep(0, 25);
    await road.keep(6, 35);
  }
  expect(road.state()).toBe("watching");
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(4.9, 1);
});

test("so does one that moves up a car's length at a time for twenty minutes", async () => {
  const road = await begin();
  await road.leg();
  for (let turn = 0; turn < 30; turn++) {
    await road.keep(0, 35);
    await road.keep(4, 5);
  }
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(4.67, 1);
});

test("a parked phone whose position wanders by 60 m does not keep the watch going", async () => {
  const road = await inJam();
  const wander = (own) => ({ ...own, ...movedBy(own, 30 + 30 * Math.sin(own.atMs / 20_000), 0) });
  await road.keep(0, 720, { fix: wander });
  expect(road.isLocationOn).toBe(false);
});

test("a queue that crawls without a break, and only touches driving pace, is not taken for a walk", async () => {
  const road = await inJam();
  for (let turn = 0; turn < 6; turn++) {
    await road.keep(7, 30);
    await road.keep(11, 1);
  }
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(4.87, 1);
});

test("it reopens also when every fix meets a new runtime", async () => {
  const road = await inJam({ frozen: true });
  for (const kmh of [0, 0, 10, 25, 40, 50]) {
    await road.kill();
    await road.keep(kmh, 1);
  }
  expect(road.state()).toBe("recording");
});

test("the watch ends on time also when every fix meets a new runtime", async () => {
  const road = await inJam({ frozen: true });
  for (let seconds = 0; seconds < 600; seconds += 15) {
    await road.kill();
    await road.keep(0, 15, { hold: true });
    await road.deliver();
  }
  expect([road.state(), road.isLocationOn]).toEqual(["idle", false]);
});

test("a bus that the driver walks to is no part of the trip", async () => {
  const road = await inJam();
  road.turn();
  await road.keep(5, 150);
  expect(road.isLocationOn).toBe(false);
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(2.25, 1);
});

test("steps after parking mean that the driver has left, and steps from bumps in the road do not", async () => {
  const road = await begin();
  await road.keep(50, 60);
  await road.call("addSteps", { atMs: road.systemMs(), count: 200 });
  await road.leg();
  await road.keep(0, 330);
  await road.call("addSteps", { atMs: road.systemMs(), count: 16 });
  expect(road.state()).toBe("watching");
  await road.call("addSteps", { atMs: road.systemMs(), count: 16 });
  expect([road.state(), road.isLocationOn]).toEqual(["idle", false]);
});

describe("a stop with the adapter silent", () => {
  const OFF = { engine: false };
  const stopFor = async (seconds, drive = (road) => road.leg()) => {
    const road = await begin({ adapter: true });
    await drive(road);
    await road.keep(0, seconds, OFF);
    return road;
  };
  const walkToTheTill = (road) => road.call("addSteps", { atMs: road.systemMs(), count: 60 });

  test.each([
    [130, "answers again", {}],
    [130, "stays silent", OFF],
    [700, "answers again", {}],
    [700, "stays silent", OFF],
  ])("of %i s loses nothing, when the adapter then %s", async (seconds, _, shape) => {
    const road = await stopFor(seconds);
    expect(await road.trip()).toMatchObject({ state: "complete", endedBy: "parked" });
    expect(await kmAfterSecondLeg(road, shape)).toBeCloseTo(4.5, 1);
  });

  test("in which the driver walks about is reopened by the wheels", async () => {
    const road = await stopFor(60);
    await walkToTheTill(road);
    await road.keep(0, 400, OFF);
    expect(await kmAfterSecondLeg(road)).toBeCloseTo(4.5, 1);
  });

  test("that the driver leaves by bus is not reopened", async () => {
    const road = await stopFor(200);
    await walkToTheTill(road);
    expect(await kmAfterSecondLeg(road, OFF)).toBeCloseTo(2.25, 1);
  });

  test.each([
    ["the wheels keep the trip", {}, 1],
    ["a bus does not", OFF, 0],
  ])("after the first 100 m, %s", async (_, shape, trips) => {
    const road = await stopFor(60, (own) => own.keep(20, 18).then(() => own.keep(0, 3)));
    await walkToTheTill(road);
    await road.keep(0, 200, OFF);
    await road.leg(shape);
    await road.keep(0, 320, OFF);
    expect(await road.trips()).toHaveLength(trips);
  });
});

describe("a jam that never pauses or touches driving pace", () => {
  const crawl = async (minutes, { turns, counted, bumps = 0 }) => {
    const road = await begin();
    await road.leg();
    await road.keep(0, 30);
    if (turns) road.turn();
    for (let seconds = 0; seconds < minutes * 60; seconds += 10) {
      await road.keep(6, 10);
      if (counted) await road.call("addSteps", { atMs: road.systemMs(), count: seconds % 40 ? 0 : bumps });
    }
    return road;
  };

  test.each([
    ["along the road, with no step counter", 7, {}],
    ["along the road, for longer than the watch", 25, {}],
    ["round a corner, while the phone counts no steps", 25, { turns: true, counted: true }],
    ["while the phone takes a few bumps for steps", 10, { counted: true, bumps: 3 }],
  ])("is no walk %s", async (_, minutes, options) => {
    expect(await kmAfterSecondLeg(await crawl(minutes, options))).toBeCloseTo(4.5 + minutes / 10, 1);
  });

  test("keeps location on for an hour longer at most", async () => {
    expect((await crawl(76, {})).isLocationOn).toBe(false);
  });
});

test("a trip that the driver stopped never reopens", async () => {
  const road = await begin();
  await road.leg();
  await road.call("stop");
  road.isLocationOn = true;
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(2.25, 1);
});

test("a long standstill in the first 200 m does not discard the rest of the drive", async () => {
  const road = await begin();
  await road.keep(20, 20);
  await road.keep(0, 480);
  expect(await kmAfterSecondLeg(road)).toBeCloseTo(2.36, 1);
});

test("a discarded trip is not watched", async () => {
  const road = await begin();
  await road.keep(20, 10);
  await road.keep(0, 905);
  expect([road.state(), road.isLocationOn, await road.notices()]).toEqual(["idle", false, ["discarded"]]);
});

test("Start during the watch begins a new trip", async () => {
  const road = await inJam();
  const { tripId } = await road.start();
  await road.leg();
  await road.call("stop");
  expect((await road.trips()).map(({ id }) => id)).toEqual([tripId, road.tripId]);
  expect((await road.trip()).distanceKm).toBeCloseTo(2.25, 1);
});

test.each([
  ["deleting the trip", (storage, tripId) => storage.trips.remove(tripId)],
  ["wiping the database", (storage) => storage.connection.change((db) => db.execAsync("DELETE FROM trips"))],
])("%s ends the watch at once, and driving on brings nothing back", async (_, remove) => {
  const road = await inJam();
  await remove(road.runtime().storage, road.tripId);
  await road.settle();
  expect([road.state(), road.isLocationOn]).toEqual(["idle", false]);
  road.isLocationOn = true;
  await road.leg();
  const left = await road.storage.connection.run((db) =>
    db.getAllAsync("SELECT key FROM samples UNION SELECT key FROM trips"),
  );
  expect(left).toEqual([]);
});

test("a route that is removed while its trip is analysed does not come back", async () => {
  const road = await begin();
  await road.leg();
  const { storage } = road.runtime();
  const { readFaultCodes } = storage.samples;
  storage.samples.readFaultCodes = (tripId) =>
    storage.privacy.removeRoute(tripId).then(() => readFaultCodes(tripId));
  await road.call("stop");
  expect(await storage.reports.get(road.tripId)).toMatchObject({ trip: { state: "complete" }, route: null });
});

test("an analysis that is overtaken by the car driving on is thrown away", async () => {
  const road = await begin();
  await road.keep(50, 1800);
  let release;
  road.pause = () => new Promise((resolve) => (release = resolve));
  const settle = road.settle;
  road.settle = () => {};
  await road.keep(0, 305);
  expect(road.state()).toBe("processing");
  await road.reach(50);
  Object.assign(road, { settle, pause: null });
  release();
  await road.settle();
  expect([(await road.trip()).state, await road.notices()]).toEqual(["recording", []]);
});
