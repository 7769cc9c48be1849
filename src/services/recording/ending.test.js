import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";
import { createDice, driftingAt } from "../../../scripts/torture/scenario.js";
import { movedBy } from "../../utils/geo.js";

const { begin } = roadsForTests(afterEach);
const OFF = { engine: false };

const drift = (dice = createDice(7)) => ({
  fix: (fix) => {
    const { gpsSpeedKmh, ...place } = driftingAt(fix, dice);
    return { ...fix, ...place, speedKmh: fix.speedKmh + gpsSpeedKmh };
  },
});

/** Goes on like this until the trip ends, and gives the seconds that took. */
const secondsUntilEnd = async (road, kmh, shape) => {
  let seconds = 0;
  for (; road.state() === "recording" && seconds < 3600; seconds++) await road.keep(kmh, 1, shape);
  return seconds;
};
const expectAbout = (seconds, expected) => expect(Math.abs(seconds - expected)).toBeLessThanOrEqual(5);

const afterLeg = async (options) => {
  const road = await begin(options);
  await road.leg();
  return road;
};

describe("the countdown", () => {
  test.each([3, 10])(
    "runs out after a delay of %i minutes, through drift and with timers frozen",
    async (autoEndMin) => {
      const road = await afterLeg({ autoEndMin, frozen: true });
      expectAbout(await secondsUntilEnd(road, 0, drift()), autoEndMin * 60);
      const trip = await road.trip();
      expect(trip).toMatchObject({ state: "complete", endedBy: "parked" });
      expectAbout(trip.durationS, 174);
    },
  );

  test.each([2000, 10])("is not restarted by stray fixes 2 km away that claim %i m", async (accuracyM) => {
    const road = await afterLeg();
    let count = 0;
    const fix = (own) => (++count % 30 ? own : { ...own, ...movedBy(own, 2000, 0), accuracyM });
    expectAbout(await secondsUntilEnd(road, 0, { fix }), 300);
    expect((await road.trip()).distanceKm).toBeCloseTo(2.25, 1);
  });

  test.each([5, 7])("is not restarted by walking away at %i km/h", async (kmh) => {
    const road = await afterLeg();
    await road.keep(0, 20);
    road.turn();
    expectAbout(await secondsUntilEnd(road, kmh), 280);
    expect([road.state(), road.isLocationOn]).toEqual(["idle", false]);
  });

  test("is restarted by a queue that reaches driving pace now and then", async () => {
    const road = await afterLeg();
    for (let turn = 0; turn < 4; turn++) {
      await road.keep(0, 100);
      await road.keep(5, 100);
      await road.keep(12, 4);
    }
    expect([road.state(), await road.notices()]).toEqual(["recording", []]);
  });

  test("is restarted by any wheel speed", async () => {
    const road = await afterLeg({ adapter: true });
    await road.keep(0, 250);
    await road.keep(1, 2);
    expectAbout(await secondsUntilEnd(road, 0), 300);
  });

  test.each([null, 0])(
    "never starts while the positions move on and the speed reads %s",
    async (speedKmh) => {
      const road = await afterLeg();
      await road.keep(40, 400, { fix: (fix) => ({ ...fix, speedKmh }) });
      expect([road.state(), await road.notices()]).toEqual(["recording", []]);
      expectAbout((await secondsUntilEnd(road, 0)) / 2, 150);
    },
  );

  test("waits for the car to move, and a trip that never does is discarded after 45 minutes", async () => {
    const road = await begin();
    expectAbout(await secondsUntilEnd(road, 0, drift()), 45 * 60);
    expect([await road.trip(), await road.notices(), road.isLocationOn]).toEqual([
      null,
      ["neverMoved"],
      false,
    ]);
  });
});

describe("with no fixes", () => {
  test("after fast driving it is a tunnel", async () => {
    const road = await begin();
    await road.keep(80, 90);
    await road.silence(25 * 60, 80);
    await road.keep(80, 90);
    expect([road.state(), await road.notices()]).toEqual(["recording", []]);
  });

  test("a receiver that repeats its last fix in the tunnel changes nothing, and 30 minutes end it", async () => {
    const road = await begin();
    let last;
    await road.keep(80, 150, { fix: (fix) => (last = fix) });
    expectAbout(await secondsUntilEnd(road, 0, { fix: ({ atMs }) => ({ ...last, atMs }) }), 30 * 60);
    expect(await road.notices()).toEqual(["interrupted"]);
  });

  test("after crawling it is a garage", async () => {
    const road = await afterLeg();
    await road.keep(12, 20);
    expectAbout(await secondsUntilEnd(road, 0, { fix: false }), 300);
    expect(await road.trip()).toMatchObject({ state: "complete", endedBy: "parked" });
    await road.silence(605);
    expect([road.state(), road.isLocationOn]).toEqual(["idle", false]);
  });

  test("a garage in which nothing ran ends the trip at the next wake-up, back-dated", async () => {
    const road = await afterLeg({ frozen: true });
    await road.silence(8 * 3600);
    await road.call("wake");
    expectAbout((await road.trip()).durationS, 174);
    expect(await road.notices()).toEqual(["complete"]);
  });

  test("driving out of that garage hours later is no part of the trip", async () => {
    const road = await afterLeg({ frozen: true });
    await road.silence(3 * 3600);
    await road.leg();
    expectAbout((await road.trip()).durationS, 174);
    expect(road.isLocationOn).toBe(false);
  });
});

describe("with an adapter", () => {
  test("switching off ends the trip after two minutes, and it is watched for ten more", async () => {
    const road = await afterLeg({ adapter: true });
    expectAbout(await secondsUntilEnd(road, 0, OFF), 120);
    expect(await road.trip()).toMatchObject({ state: "complete", mixed: false });
    await road.keep(0, 590, OFF);
    expect([road.state(), road.isLocationOn]).toEqual(["watching", true]);
    await road.keep(0, 15, OFF);
    expect([road.state(), road.isLocationOn, road.adapter()]).toEqual(["idle", false, null]);
  });

  test("an adapter that stays connected and gives only its voltage is lost too", async () => {
    const road = await afterLeg({ adapter: true });
    const engine = { wheelSpeedKmh: undefined, rpm: undefined, fuelRateLh: undefined, voltageV: 12.4 };
    expectAbout(await secondsUntilEnd(road, 0, { engine }), 120);
  });

  test.each([
    ["off", "bluetoothOff"],
    ["unreachable", "adapterSilent"],
  ])("one that never answers, as it is %s, leaves a notice that says so", async (kind, notice) => {
    const road = await begin({ adapter: true });
    road.adapter().onFailure({ kind });
    await road.leg(OFF);
    await road.call("stop");
    expect(await road.notices()).toEqual([notice, "complete"]);
  });

  test("0 rpm is an answer, so a stop-start or hybrid engine gets the whole delay", async () => {
    const road = await afterLeg({ adapter: true });
    expectAbout(await secondsUntilEnd(road, 0, { engine: { rpm: 0, fuelRateLh: 0 } }), 300);
  });

  test("one that was lost on the move does not shorten a later stop", async () => {
    const road = await afterLeg({ adapter: true });
    await road.leg(OFF);
    expectAbout(await secondsUntilEnd(road, 0, OFF), 300);
    expect((await road.trip()).mixed).toBe(true);
  });

  test("a short drop-out in a standstill ends nothing", async () => {
    const road = await afterLeg({ adapter: true });
    await road.keep(0, 150);
    await road.keep(0, 30, OFF);
    expectAbout(await secondsUntilEnd(road, 0), 120);
    expect(road.status().mayReopen).toBe(true);
  });

  test("the whole app being put to sleep at a red light is not the ignition going off", async () => {
    const road = await afterLeg({ adapter: true, frozen: true });
    await road.silence(240, 40);
    await road.keep(40, 20);
    expect([road.state(), await road.notices()]).toEqual(["recording", []]);
  });
});
