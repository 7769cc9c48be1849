import * as fc from "fast-check";
import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { pick } from "../storage/sql.js";
import { TRIP_FIGURES } from "../storage/tripRows.js";

const { begin } = roadsForTests(afterEach);
const HELD = { hold: true };

const figuresAfterStop = async (road) => {
  await road.call("stop");
  return pick(await road.trip(), TRIP_FIGURES);
};
const promptFigures = async (drive, options) => {
  const road = await begin(options);
  await drive(road);
  return figuresAfterStop(road);
};
const editAt = (second, change) => {
  let count = 0;
  return { fix: (fix) => (++count === second ? { ...fix, ...change } : fix) };
};

describe("late fixes", () => {
  test("three minutes of them in one callback give the same report as prompt ones", async () => {
    const road = await begin({ frozen: true });
    await road.keep(50, 180, HELD);
    await road.deliver();
    expect((await road.samples()).t).toHaveLength(180);
    expect(await figuresAfterStop(road)).toEqual(await promptFigures((other) => other.keep(50, 180)));
  });

  test.each([false, true])(
    "undo an ending that a wake-up decided without them (adapter: %s)",
    async (adapter) => {
      const drive = async (road, shape) => {
        await road.leg();
        await road.leg({ ...shape, engine: false });
        await road.leg({ ...shape, engine: false });
      };
      const road = await begin({ adapter });
      await drive(road, HELD);
      expect([road.state(), road.isLocationOn]).toEqual(["watching", true]);
      await road.deliver();
      expect([road.state(), await road.notices()]).toEqual(["recording", []]);
      expect(await figuresAfterStop(road)).toEqual(await promptFigures(drive, { adapter }));
    },
  );

  test("are waited for before a short trip is discarded", async () => {
    const road = await begin();
    await road.keep(15, 10);
    await road.keep(50, 400, HELD);
    await road.deliver();
    expect((await figuresAfterStop(road)).distanceKm).toBeCloseTo(5.6, 1);
  });

  test("that lag steadily by more than the delay end nothing", async () => {
    const road = await begin({ autoEndMin: 3 });
    await road.leg();
    await road.keep(20, 170, HELD);
    for (const fix of road.takeHeld()) {
      await road.silence(2, 20);
      await road.deliver([fix]);
      expect(road.state()).toBe("recording");
    }
  });

  test("in any order, bunches and repeats, at 2 Hz, leave the same samples and the same end", async () => {
    const outcome = async (arrange) => {
      const road = await begin({ frozen: true });
      await road.keep(50, 70, HELD);
      await road.keep(0, 10, HELD);
      const fixes = road.takeHeld().flatMap((fix) => [fix, { ...fix, atMs: fix.atMs - 400, altM: 1 }]);
      for (const batch of arrange(fixes)) await road.deliver(batch);
      return [await road.samples(), (await road.storage.recording.load()).gps.travelT];
    };
    const inOrder = await outcome((fixes) => [fixes]);
    expect(inOrder[0].altM).toEqual(Array(80).fill(300));

    const indexes = Array.from({ length: 160 }, (_, i) => i);
    const shuffled = fc.shuffledSubarray([...indexes, ...indexes.slice(50, 90)], { minLength: 200 });
    const property = fc.asyncProperty(shuffled, fc.integer({ min: 1, max: 40 }), async (order, size) => {
      const batches = (fixes) =>
        order.flatMap((_, at) => (at % size ? [] : [order.slice(at, at + size).map((i) => fixes[i])]));
      expect(await outcome(batches)).toEqual(inOrder);
    });
    await fc.assert(property, { seed: 3, numRuns: 12 });
  });
});

describe("bad fixes", () => {
  test("four minutes withheld by the phone are a marked gap in one trip", async () => {
    const road = await begin();
    await road.keep(50, 60);
    await road.silence(240, 50);
    await road.keep(50, 60);
    const figures = await figuresAfterStop(road);
    expect(figures).toMatchObject({ idleS: 0, harshCount: 0, gapS: 240 });
    expect(figures.distanceKm).toBeCloseTo(5, 1);
  });

  test("a position of 0, 0 is stored as unknown", async () => {
    const road = await begin();
    await road.keep(0, 3, editAt(2, { lat: 0, lon: 0 }));
    expect([(await road.samples()).lat, road.status().distanceKm]).toEqual([[48, null, 48], 0]);
  });

  test("a fix from before Start is dropped", async () => {
    const road = await begin();
    await road.deliver([
      { atMs: road.systemMs() - 3_600_000, lat: 47.93, lon: 9, speedKmh: 90, accuracyM: 5 },
    ]);
    expect((await road.samples()).t).toEqual([]);
  });

  test.each([
    ["a first position 8 km away", 1, { lat: 47.93 }],
    ["a position 100 m out", 70, { lon: 9.00134 }],
    ["a speed of 400 km/h", 70, { speedKmh: 400 }],
    ["iOS's -1 for an unknown speed", 70, { speedKmh: -3.6 }],
    ["Android's 0 for an unknown speed", 70, { speedKmh: 0 }],
    ["a stamp from next year", 70, { atMs: Date.UTC(2026, 5, 2) }],
    ["no numbers at all", 70, { atMs: NaN, lat: undefined, speedKmh: NaN }],
  ])("%s changes neither the live distance nor the report", async (_, second, change) => {
    const road = await begin();
    await road.leg(editAt(second, change));
    expect(road.status().distanceKm).toBeCloseTo(2.25, 1);
    const figures = await figuresAfterStop(road);
    expect(figures).toMatchObject({ maxSpeedKmh: 50, harshCount: 0, stopCount: 0, gapS: 0 });
    expect(figures.distanceKm).toBeCloseTo(2.25, 1);
  });

  test("a height that jumps by 6 m every second is no climb", async () => {
    const road = await begin();
    await road.leg({ fix: (fix) => ({ ...fix, altM: 100 + 6 * ((fix.atMs / 1000) % 2) }) });
    expect((await figuresAfterStop(road)).climbM).toBeLessThan(3);
  });
});

describe("a change of the system clock", () => {
  const drive = async (road, change = () => {}, shape = {}) => {
    await road.reach(50, shape);
    await road.keep(50, 100, shape);
    await change();
    await road.keep(50, 100, shape);
    await road.reach(0, shape);
  };

  describe.each([false, true])("(adapter: %s)", (adapter) => {
    test.each([-86_400, -3600, -30, 120, 3600, 86_400])(
      "by %i s on the move leaves the trip whole",
      async (changeS) => {
        const road = await begin({ adapter });
        await drive(road, () => (road.clockChangeMs = changeS * 1000));
        expect(await figuresAfterStop(road)).toEqual(await promptFigures(drive, { adapter }));
        expect(await road.notices()).toEqual(["complete"]);
      },
    );
  });

  test("backwards, with fixes from both sides of it in one bunch, leaves the trip whole", async () => {
    const road = await begin();
    await drive(road, () => (road.clockChangeMs = -3_600_000), HELD);
    await road.deliver();
    expect(await figuresAfterStop(road)).toEqual(await promptFigures(drive));
  });

  describe.each([
    [false, false],
    [false, true],
    [true, true],
  ])("(adapter: %s, timers frozen: %s)", (adapter, frozen) => {
    const stampedBy = (offsetMs) => ({ fix: (own) => ({ ...own, atMs: own.atMs - offsetMs() }) });

    test.each([-3600, -7, 7, 40, 120, 3600])(
      "by %i s that the receiver's stamps do not follow leaves the trip whole",
      async (changeS) => {
        const road = await begin({ adapter, frozen });
        const shape = stampedBy(() => road.clockChangeMs);
        await drive(road, () => (road.clockChangeMs = changeS * 1000), shape);
        expect(road.status()).toMatchObject({ elapsedS: 224, hasFix: true });
        expect(await figuresAfterStop(road)).toEqual(await promptFigures(drive, { adapter }));
      },
    );

    test.each([
      [120, "from the start", 120],
      [7, "from the start", 7],
      [120, "from mid-trip", 0],
    ])("or a receiver whose stamps are %i s behind %s, keeps the distance", async (behindS, _, atFirstS) => {
      const road = await begin({ adapter, frozen });
      let offsetS = atFirstS;
      const shape = stampedBy(() => offsetS * 1000);
      await road.keep(0, 10, shape);
      await drive(road, () => (offsetS = behindS), shape);
      const [found, prompt] = [await figuresAfterStop(road), await promptFigures(drive, { adapter })];
      expect(found).toMatchObject({ gapS: 0, harshCount: 0, maxSpeedKmh: 50 });
      expect(found.distanceKm).toBeCloseTo(prompt.distanceKm, 1);
    });
  });

  describe.each([false, true])("inside a tunnel (the receiver's stamps follow: %s)", (follows) => {
    const throughTunnel = async (options, changeS, afterS = 60) => {
      const road = await begin(options);
      const shape = { fix: (own) => ({ ...own, atMs: own.atMs - (follows ? 0 : road.clockChangeMs) }) };
      const tunnel = async () => {
        await road.keep(50, afterS, { fix: false });
        road.clockChangeMs = changeS * 1000;
        await road.keep(50, 120 - afterS, { fix: false });
      };
      await drive(road, tunnel, shape);
      expect(road.status().distanceKm).toBeCloseTo(4.61, 1);
      const figures = await figuresAfterStop(road);
      expect(figures.distanceKm).toBeCloseTo(4.61, 1);
      return figures;
    };

    test.each([
      [-3600, 60],
      [120, 5],
      [120, 60],
      [120, 115],
      [3600, 60],
    ])("by %i s, %i s in, leaves an adapter trip whole", async (changeS, afterS) => {
      const figures = await throughTunnel({ adapter: true, frozen: true }, changeS, afterS);
      expect([Math.abs(figures.durationS - 344) <= 1, figures.gapS]).toEqual([true, 0]);
    });

    test.each([
      [30, { adapter: true }],
      [-120, {}],
      [-3600, { frozen: true }],
      [600, { frozen: true }],
    ])("by %i s keeps the distance, with %j", (changeS, options) => throughTunnel(options, changeS));
  });

  test("is not the cause when the app slept through part of a tunnel", async () => {
    const road = await begin({ adapter: true, frozen: true });
    await drive(road, async () => {
      await road.keep(50, 30, { fix: false });
      await road.silence(90, 50);
      await road.keep(50, 30, { fix: false });
    });
    expect(await figuresAfterStop(road)).toMatchObject({ distanceKm: expect.closeTo(5.03, 1), gapS: 90 });
  });

  test("backwards while parked does not put off the end", async () => {
    const road = await begin();
    await road.leg();
    await road.keep(0, 100);
    road.clockChangeMs = -3_600_000;
    await road.keep(0, 205);
    expect((await road.trip()).state).toBe("complete");
  });
});
