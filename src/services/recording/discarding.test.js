import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";

const { begin } = roadsForTests(afterEach);

const rowsLeft = (road) =>
  road.storage.connection.run((db) => db.getAllAsync("SELECT key FROM samples UNION SELECT key FROM trips"));

/** 110 m, and then a standstill until just after the delay. */
const afterShortHop = async (options) => {
  const road = await begin(options);
  await road.keep(20, 20);
  await road.keep(0, 298);
  expect(road.state()).toBe("recording");
  await road.keep(0, 4);
  return road;
};

describe("a trip that is too short", () => {
  test("ends on time and says so once, and is erased when it can no longer reopen", async () => {
    const road = await afterShortHop();
    expect([road.state(), await road.trips(), await road.notices()]).toEqual(["watching", [], ["discarded"]]);
    await road.keep(0, 605);
    expect([road.isLocationOn, await rowsLeft(road), await road.notices()]).toEqual([false, [], []]);
  });

  test("comes back whole if the car drives on, also in a new runtime, and takes the news back", async () => {
    const road = await afterShortHop({ frozen: true });
    await road.kill();
    await road.keep(0, 500);
    await road.leg();
    await road.call("stop");
    expect(await road.notices()).toEqual(["complete"]);
    expect((await road.trip()).distanceKm).toBeCloseTo(2.36, 1);
  });

  test("is erased when the next one starts", async () => {
    const road = await afterShortHop();
    await road.start();
    expect([await road.trip(), await road.notices()]).toEqual([null, ["discarded"]]);
  });

  test("is erased and told of, at whichever statement of its closing the app died", async () => {
    for (let statement = 1, died = true; died; statement++) {
      const road = await begin({ autoEndMin: 3, frozen: true });
      await road.keep(20, 20, { hold: true });
      await road.keep(0, 190, { hold: true });
      await road.deliver();
      await road.kill(statement);
      await road.call("stop");
      died = road.runtime().statements === 0;
      await road.kill();
      await road.call("stop");
      expect([await rowsLeft(road), await road.notices()]).toEqual([[], ["discarded"]]);
    }
  });
});

test.each([
  ["300 m in 70 s", (road) => road.keep(16, 70)],
  ["3 km that were not seen", (road) => road.keep(0, 3).then(() => road.silence(240, 45))],
])("a trip of %s ends after the delay, and is kept", async (_, drive) => {
  const road = await begin();
  await drive(road);
  await road.keep(0, 305);
  expect(await road.trips()).toMatchObject([{ state: "complete", endedBy: "parked" }]);
});

describe("a drive that went unseen is not called short", () => {
  const close = async (road, seconds, kmh) => {
    await road.kill();
    await road.silence(seconds, kmh);
    await road.call("wake");
  };
  const thereAndBack = (road) => close(road, 200, 50).then(() => road.silence(200, -50));

  test.each([
    ["the app is closed for longer than it can resume from", 3, (road) => close(road, 700, 50)],
    ["it is closed before the first fix", 0, (road) => close(road, 400, 50).then(() => road.keep(0, 5))],
    ["Stop comes before any fix", 3, (road) => close(road, 400, 50)],
    ["the car is back where it started", 3, (road) => thereAndBack(road).then(() => road.keep(0, 5))],
    ["the way could have been walked", 3, (road) => close(road, 400, 4).then(() => road.keep(0, 5))],
    ["no fix ever comes", 3, (road) => road.silence(700, 50)],
    ["none comes for as long as a car may wait", 3, (road) => road.silence(3600, 50)],
  ])("when %s", async (_, seenS, lose) => {
    const road = await begin();
    await road.keep(0, seenS);
    await lose(road);
    await road.call("stop");
    expect([await road.trip(), await road.notices()]).toEqual([null, ["unseen"]]);
  });

  test("but one that was too short for a trip to hide in is", async () => {
    const road = await begin();
    await road.keep(20, 10);
    await close(road, 30, 0);
    await road.keep(0, 5);
    await road.call("stop");
    expect(await road.notices()).toEqual(["discarded"]);
  });
});
