import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { movedBy } from "../../utils/geo.js";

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
const step = async (road, kmh, seconds, { count = 18, ...shape } = {}) => {
  for (let s = 0; s < seconds; s += 10) {
    await road.keep(kmh, 10, { ...PHONE_ONLY, ...shape });
    await road.call("addSteps", { atMs: road.systemMs(), count });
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

  test("is gone some minutes after a straight walk with no step count", async () => {
    const road = await startedByLink();
    await road.keep(0, 10, PHONE_ONLY);
    await road.keep(5, 200, PHONE_ONLY);
    await road.keep(0, 220, PHONE_ONLY);
    expect([road.isLocationOn, await road.trips()]).toEqual([false, []]);
  });

  const shifted = (fix, metres) => ({ ...fix, ...movedBy(fix, metres, 0) });
  const deIceAndCrawl = (shape) => async (road) => {
    await step(road, 0, 200, shape);
    await step(road, 5, 120, { ...shape, count: 0 });
  };

  test.each(
    Object.entries({
      "de-icing, and a crawl out of the car park": deIceAndCrawl(),
      "the same underground": deIceAndCrawl({ fix: false }),
      "a crawl of 500 m round a corner, with no step count": async (road) => {
        await road.keep(7, 80, PHONE_ONLY);
        road.turn();
        await road.keep(7, 180, PHONE_ONLY);
      },
      "a long crawl over bumps that count as steps": (road) => step(road, 4, 420, { count: 6 }),
      "a crawl to the gate, and a walk to pay there": async (road) => {
        await step(road, 6, 100, { count: 0 });
        await step(road, 0, 10, { count: 0 });
        await step(road, 4, 40);
      },
      "de-icing after first fixes that were 200 m off": (road) =>
        step(road, 0, 420, { fix: (own) => shifted(own, 200) }),
      "a walk with no step count that leads back to the car": async (road) => {
        let metres = 0;
        for (const perS of [1.4, -1.4])
          await road.keep(0, 120, {
            ...PHONE_ONLY,
            fix: (own) => ({ ...shifted(own, (metres += perS)), speedKmh: 5 }),
          });
        await road.keep(0, 200, PHONE_ONLY);
      },
    }),
  )("outlasts %s", async (_what, beforeTheDrive) => {
    const road = await startedByLink();
    await road.keep(0, 5, PHONE_ONLY);
    await beforeTheDrive(road);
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

  test("in a jam does not turn a long crawl into a walk", async () => {
    const road = await afterLeg(30);
    await board(road);
    await road.keep(4, 600, PHONE_ONLY);
    expect(await driveOn(road)).toEqual([2]);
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
