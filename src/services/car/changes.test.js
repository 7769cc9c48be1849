import { mean, range } from "d3-array";
import { burning } from "../../../test/changingCar.js";
import { expectWithin, hop } from "../../../test/drives.js";
import {
  TRIPS_A_TANK,
  TRIP_L,
  beforeTrip,
  fiftyKm,
  fillUpAfter,
  learnFrom,
  tripsOf,
} from "../../../test/fillUps.js";
import { DAY_MS, carOf, measure, repeat } from "../../../test/series.js";
import { litresOf, rangeOf } from "./estimate.js";

const PHONE = fiftyKm();
const markAt = (atMs, name = "Roof box") => ({ id: name, name, atMs });
const markBefore = (trip, name) => markAt(beforeTrip(trip), name);
const expectNear = (value, truth, within = 0.02) => expectWithin(value / truth, 1 - within, 1 + within);
const expectEffect = ({ share, range: [low, high] }, truth, within = 0.02) => {
  expectWithin(share, truth - within, truth + within);
  expectWithin(truth, low, high);
};

describe("from tanks alone", () => {
  /** So many tanks of a car whose `n`th trip burns `thirstOf(n)` times its 4 L. */
  const tanks = (count, thirstOf = () => 1) =>
    range(count + 1).map((tank) =>
      fillUpAfter(tank, {
        litres: 32 * mean(range((tank - 1) * TRIPS_A_TANK, tank * TRIPS_A_TANK), thirstOf),
      }),
    );
  const from = (trip, factor) => (n) => (n >= trip ? factor : 1);
  const learn = (fillUps, changes, options) => {
    const learnt = learnFrom(fillUps, PHONE, { changes, ...options });
    return { ...learnt, litresOf: (trip) => litresOf(learnt.car.at(beforeTrip(trip)), PHONE.driven) };
  };

  test.each([
    [4, 4, 1.2, "more"],
    [4, 1, 1.2, "more"],
    [4, 2, 1.35, "more"],
    [3, 3, 0.85, "less"],
    [30, 3, 1.12, "more"],
    [6, 30, 1.12, "more"],
    [4, 2, 1, "tooSoon"],
    [8, 8, 1.02, "unclear"],
  ])(
    "%i tanks, then %i at %p times the fuel, is %p, and no tank is taken for a mistake",
    (before, after, factor, verdict) => {
      const first = before * TRIPS_A_TANK;
      const { car, litresOf, verdicts } = learn(tanks(before + after, from(first, factor)), [
        markBefore(first),
      ]);
      expect(car.effects).toMatchObject([{ verdict, isTrafficOut: true, together: [] }]);
      expectEffect(car.effects[0], factor - 1);
      expectNear(litresOf(0), TRIP_L);
      expectNear(litresOf(first), factor * TRIP_L, after > 1 ? 0.03 : 0.05);
      expect(new Set(verdicts)).toEqual(new Set(["counts"]));
      expect(car.known.level).toBe("known");
    },
  );

  test("a change in the middle of a tank divides it by its trips, not by its days", () => {
    // The tank's last six trips fall on its last day.
    const trips = tripsOf(40, PHONE).map((trip, n) =>
      n >= 26 && n < 32 ? { ...trip, startedAt: beforeTrip(31) + n, endedAt: beforeTrip(31) + n + 1 } : trip,
    );
    const { car } = learn(tanks(4, from(26, 1.2)), [markBefore(31)], { trips });
    expectEffect(car.effects[0], 0.2);
  });

  test("two changes with nothing between them share one effect", () => {
    const changes = [markBefore(32, "Tyres"), markAt(beforeTrip(32) + 60_000, "Service")];
    const { effects } = learn(tanks(8, from(32, 1.2)), changes).car;
    expect(effects.map(({ together }) => together)).toEqual([[changes[1]], [changes[0]]]);
    for (const effect of effects) expectEffect(effect, 0.2);
  });

  test("a roof box that goes on and comes off again has two effects", () => {
    const fillUps = tanks(12, (n) => (n >= 32 && n < 64 ? 1.2 : 1));
    const { car, litresOf } = learn(fillUps, [markBefore(32, "On"), markBefore(64, "Off")]);
    expectEffect(car.effects[0], 0.2, 0.03);
    expectEffect(car.effects[1], 1 / 1.2 - 1, 0.03);
    [1, 1.2, 1].forEach((factor, era) => expectNear(litresOf(32 * era), factor * TRIP_L, 0.03));
  });

  test.each([
    ["before all", -5, "nothingBefore"],
    ["after all", 32, "tooSoon"],
  ])("a change %s that is known moves no litre, and leaves the car known", (_, trip, verdict) => {
    const { car, litresOf } = learn(tanks(4), [markBefore(trip)]);
    expect(car.effects).toMatchObject([{ verdict, share: null, range: null }]);
    for (const n of [-10, 0, 40]) {
      expectNear(litresOf(n), learn(tanks(4)).tripL, 0.001);
      expect(car.at(beforeTrip(n)).known.level).toBe("known");
    }
  });

  test("until something tells, the range after a change has room for it", () => {
    const [, highL] = rangeOf(learn(tanks(4), [markBefore(32)]).car, PHONE.driven, PHONE.km);
    expect(learn(tanks(4)).rangeL[1]).toBeLessThan(1.15 * TRIP_L);
    expect(highL).toBeGreaterThan(1.15 * TRIP_L);
  });

  test.each([
    ["a forgotten fill-up", 0.5],
    ["a slipped digit", 10],
  ])("%s just after a change is not its effect", (_, slip) => {
    const spoilt = (count) => tanks(count, (n) => (n >= 32 && n < 40 ? slip : 1));
    expect(learn(spoilt(5), [markBefore(32)]).car.effects[0].verdict).toBe("tooSoon");
    expectEffect(learn(spoilt(8), [markBefore(32)]).car.effects[0], 0);
  });

  test("years of tanks with no trips tell a change, but not with the traffic taken out", () => {
    const { car, litresOf } = learn(tanks(100, from(400, 1.25)), [markBefore(400)], { trips: [] });
    expect(car.effects).toMatchObject([{ verdict: "more", isTrafficOut: false }]);
    expectEffect(car.effects[0], 0.25);
    expectNear(litresOf(799) / litresOf(0), 1.25, 0.03);
  });

  test("a typed average is about the car on the day when it was typed", () => {
    const litresWith = (typedTrip) => {
      const vehicle = { averageLPer100: 8, averageAtMs: beforeTrip(typedTrip) };
      const fillUps = tanks(8, () => 1.25).slice(4);
      const { car, litresOf } = learn(fillUps, [markBefore(32)], { vehicle });
      expect(car.at(0).known.level).not.toBe("class");
      return [litresOf(0), litresOf(32)];
    };
    const [[earlyBefore, earlyAfter], [lateBefore, lateAfter]] = [litresWith(0), litresWith(40)];
    expect(earlyBefore).toBeLessThan(0.95 * earlyAfter);
    expectNear(lateBefore, lateAfter, 0.001);
  });

  test("a lasting rise that nobody marked is hinted at, and leaves the earlier trips their litres", () => {
    const learnAfter = (count, changes) => learn(tanks(6 + count, from(48, 1.2)), changes);
    for (const count of [3, 20]) {
      const { car, litresOf } = learnAfter(count);
      expect(car.unmarkedRise).toEqual({ sinceMs: beforeTrip(48), share: expect.closeTo(0.2), count });
      expectNear(litresOf(0), TRIP_L);
      expectNear(litresOf(48), 1.2 * TRIP_L, 0.03);
    }
    expect(learnAfter(3, [markBefore(48)]).car.unmarkedRise).toBeNull();
    expect(learn(tanks(14, (n) => (n >= 48 && n < 80 ? 1.2 : 1))).car.unmarkedRise).toBeNull();
  });
});

describe("from adapter trips", () => {
  const fuelRateLh = (_, kmh) => 1.2 + kmh / 40 + (kmh / 70) ** 3;
  const drive = async (speeds, options) => ({
    ...(await measure(speeds, { fuelRateLh, rpm: 1800, coolantC: 90 }, {}, options)),
    burntL: 0,
  });
  let town, fast;
  beforeAll(async () => {
    [town, fast] = await Promise.all([drive(repeat(10, hop(40, 90))), drive(hop(110, 900))]);
  });
  const daily = (trips) => trips.map((trip, n) => ({ ...trip, startedAt: beforeTrip(n) + 1 }));
  const both = (count, factor = 1) => repeat(count / 2, [town, fast]).map((trip) => burning(trip, factor));
  const litresOn = (car, trip, n) => litresOf(car.at(beforeTrip(n)), trip.sums.driven);
  const burnt = ({ sums }) => sums.measured.fuelL;

  test.each([
    [0.12, "more"],
    [0.3, "more"],
    [-0.1, "less"],
    [0, "tooSoon"],
  ])("a step of %p is found, and each era is priced as it was", (share, verdict) => {
    const car = carOf(daily([...both(12), ...both(8, 1 + share)]), { changes: [markBefore(12)] });
    expect(car.effects[0].verdict).toBe(verdict);
    expectEffect(car.effects[0], share, 0.01);
    expectNear(litresOn(car, fast, 0), burnt(fast));
    expectNear(litresOn(car, fast, 12), (1 + share) * burnt(fast));
  });

  test("many trips on either side show that a change did little", () => {
    expect(carOf(daily(both(120)), { changes: [markBefore(60)] }).effects[0].verdict).toBe("same");
  });

  test("other roads after a change widen its range, and are not its effect", () => {
    const effectOf = (after) =>
      carOf(daily([...repeat(10, [town]), ...repeat(10, [after])]), { changes: [markBefore(10)] }).effects[0];
    const widthOf = ({ range: [low, high] }) => high - low;
    expect(["more", "less"]).not.toContain(effectOf(fast).verdict);
    expect(widthOf(effectOf(fast))).toBeGreaterThan(1.1 * widthOf(effectOf(town)));
  });

  test("another fuel source after a change, which reads higher, is no effect of it", () => {
    const rename = (name) => name.replace("engine", "airflow");
    const byAirFlow = ({ lessons, ...trip }) => ({
      ...trip,
      lessons: Object.fromEntries(Object.entries(lessons).map(([name, values]) => [rename(name), values])),
    });
    const car = carOf(daily([...both(10), ...both(10, 1.15).map(byAirFlow)]), { changes: [markBefore(10)] });
    expect(car.effects).toMatchObject([{ verdict: "unclear", share: null }]);
    expectNear(litresOn(car, fast, 10), litresOn(car, fast, 0), 0.001);
  });

  test("an adapter before and the phone after are joined by the tanks, whatever the sensor reads", () => {
    const byPhone = ({ sums }) => ({ sums: { ...sums, measured: null, unmeasured: sums.driven } });
    const trips = daily([...both(60), ...both(60).map(byPhone)]);
    const pumpL = 1.1 * burnt(fast);
    const fillUps = range(7).map((n) => ({
      ...{
        id: `${n}`,
        atMs: beforeTrip(20 * n),
        odometerKm: 10 * n * (town.sums.km + fast.sums.km),
        full: true,
      },
      litres: 10 * 1.1 * (burnt(town) + burnt(fast)) * (n > 3 ? 1.15 : 1),
    }));
    const car = carOf(trips, { fillUps, changes: [markBefore(60)] });
    expectEffect(car.effects[0], 0.15);
    expectNear(car.corrections.engine, 1.1);
    expectNear(litresOn(car, fast, 0), pumpL, 0.03);
    expectNear(litresOn(car, fast, 60), 1.15 * pumpL, 0.03);

    // With no tank before, the sensor's error could be all of it.
    const unjoined = carOf(trips, { fillUps: fillUps.slice(3), changes: [markBefore(60)] });
    expectWithin(0.15, ...unjoined.effects[0].range);
    expectNear(litresOn(unjoined, fast, 60), 1.15 * pumpL, 0.03);
  });

  test("a change that is dated in the future moves no litre", () => {
    const trips = daily(both(10));
    const car = carOf(trips, { changes: [markAt(999 * DAY_MS)] });
    expect(car.known.level).toBe("known");
    expect(car.coefficients).toEqual(carOf(trips).coefficients);
  });
});
