import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";

const { open, begin } = roadsForTests(afterEach);

const LEG_KM = 2.25;
const PHONE_ONLY = { engine: false };

const board = async (road, vehicleId) => road.call("board", vehicleId ?? (await road.trip()).vehicleId);

const startedByLink = async () => {
  const road = await open();
  await road.start({ autoEndMin: 5, hasBoarded: true });
  return road;
};

/** Ten seconds at a time, as the phone counts them. */
const step = async (road, kmh, seconds, shape = PHONE_ONLY) => {
  for (let s = 0; s < seconds; s += 10) {
    await road.keep(kmh, 10, shape);
    await road.call("addSteps", { atMs: road.systemMs(), count: 18 });
  }
};

const afterLeg = async (standS) => {
  const road = await begin();
  await road.leg(PHONE_ONLY);
  await road.keep(0, standS, PHONE_ONLY);
  return road;
};

/** After one more leg, how many legs each trip holds. */
const driveOn = async (road) => {
  await road.leg(PHONE_ONLY);
  await road.call("stop");
  return (await road.trips()).map(({ distanceKm }) => Math.round(distanceKm / LEG_KM));
};

describe("a trip that the car's link has started", () => {
  test("is gone after 45 minutes of sitting in the car", async () => {
    const road = await startedByLink();
    await road.keep(0, 45 * 60 + 15, PHONE_ONLY);
    expect([road.isLocationOn, await road.trips(), await road.notices()]).toEqual([
      false,
      [],
      ["neverMoved"],
    ]);
  });

  test("is gone once the driver has walked away, also in a new runtime", async () => {
    const road = await startedByLink();
    await road.keep(0, 10, PHONE_ONLY);
    await road.kill();
    await step(road, 5, 130);
    expect([road.isLocationOn, await road.trips(), await road.notices()]).toEqual([
      false,
      [],
      ["neverMoved"],
    ]);
  });

  test.each([
    ["in the open", PHONE_ONLY],
    ["underground", { ...PHONE_ONLY, fix: false }],
  ])("outlasts de-icing, and a crawl out of the car park %s", async (_where, shape) => {
    const road = await startedByLink();
    await road.keep(0, 5, PHONE_ONLY);
    await step(road, 0, 300, shape);
    await road.keep(5, 120, shape);
    await road.keep(0, 20, PHONE_ONLY);
    expect(await driveOn(road)).toEqual([1]);
  });
});

test("after a tap the driver may still walk to the car", async () => {
  const road = await begin();
  await step(road, 5, 200);
  expect(road.state()).toBe("recording");
});

describe("a firing at a stop", () => {
  test("just before the end, by a driver who had left, loses none of the drive after it", async () => {
    const road = await afterLeg(200);
    await step(road, 0, 80);
    expect(await board(road)).toBe("underWay");
    // The phone tells of the last steps late.
    await step(road, 0, 20);
    await road.keep(0, 60, PHONE_ONLY);
    expect(road.state()).toBe("watching");
    expect(await driveOn(road)).toEqual([2]);
  });

  test("late in the watch keeps it going, also in a new runtime", async () => {
    const road = await afterLeg(880);
    expect(await board(road)).toBe("carriesOn");
    await road.kill();
    await road.keep(0, 900, PHONE_ONLY);
    expect(await driveOn(road)).toEqual([2]);
  });

  test("keeps it only until the driver walks away", async () => {
    const road = await afterLeg(880);
    await board(road);
    await step(road, 5, 140);
    expect([road.isLocationOn, (await road.trip()).state]).toEqual([false, "complete"]);
  });

  test("does not make a much later firing part of that trip", async () => {
    const road = await afterLeg(400);
    await board(road);
    await road.keep(0, 600, PHONE_ONLY);
    expect(await board(road)).toBe("needsTrip");
  });

  test("for another vehicle ends the watch, so that its drive does not join the trip", async () => {
    const road = await afterLeg(400);
    expect(await board(road, "another")).toBe("needsTrip");
    expect(await driveOn(road)).toEqual([1]);
  });
});
