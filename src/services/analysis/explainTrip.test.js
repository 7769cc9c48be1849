import { range, sum } from "d3-array";
import { analyse, change, expectWithin, hop, steady } from "../../../test/drives.js";
import { SURGING, explain, historyOf, measure, repeat } from "../../../test/series.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateCommute } from "../simulation/simulateCommute.js";
import { DEAD_BAND } from "./findUsual.js";

const causesOf = ({ added }) => Object.fromEntries(added.causes.map(({ kind, fuelL }) => [kind, fuelL]));

describe("what added fuel", () => {
  test("surging is the driver's, and is the style cost", async () => {
    const measured = await measure(SURGING);
    const { added, changes, styleCostL } = historyOf([measured]).last;
    expect(added.causes[0]).toMatchObject({ kind: "uneven", owner: "driver", measure: { slowdowns: 9 } });
    expect(styleCostL).toBeCloseTo(measured.totals.styleCostL, 9);
    expect(changes[0]).toMatchObject({ kind: "smooth", savedL: styleCostL / 2 });
    // Each surge brakes away 0.086 kWh, which is 0.025 L. Evening out removes most of that.
    expectWithin(styleCostL, 0.17, 0.25);
  });

  test("red lights are not the driver's, and are no crawl", async () => {
    const { added, changes } = await explain(repeat(8, [...hop(45, 50), ...steady(0, 45)]).slice(0, -45));
    expect(added.causes[0]).toMatchObject({
      kind: "stops",
      owner: "road",
      measure: { count: 7, seconds: 7 * 47 },
    });
    expect(causesOf({ added }).crawling).toBeUndefined();
    expect(changes.map(({ kind }) => kind)).not.toContain("switchOff");
  });

  test("a crawl costs the engine's own losses for the time that it adds", async () => {
    const { added } = await explain([...hop(50, 100), ...hop(10, 600), ...hop(50, 100)]);
    // 1.7 km take 8 minutes longer than at 50 km/h, at 1.47 L/h, less the air that is not pushed.
    expect(added.causes[0].kind).toBe("crawling");
    expectWithin(added.causes[0].fuelL, 0.18, 0.21);
    expectWithin(added.causes[0].measure.seconds, 600, 645);
  });

  test("an engine that was read as warm adds no warm-up once the adapter is lost", async () => {
    const coldL = async (coolantC) => causesOf(await explain(hop(60, 600), { coolantC })).cold;
    expect(await coldL((t) => (t < 45 ? 90 : null))).toBeUndefined();
    expect(await coldL((t) => (t < 45 ? 10 : null))).toBeGreaterThan(0.01);
  });

  test("gentler acceleration alone saves nothing", async () => {
    const after = async (rampS) =>
      (await explain([0, ...change(0, 72, rampS), ...steady(72, 300 - rampS / 2), ...change(72, 0, 30)])).fuel
        .totalL;
    expect(await after(30)).toBeGreaterThan(0.98 * (await after(8)));
  });

  test("a wait counts from where an ordinary stop ends, at the car's own idling rate", async () => {
    const speeds = [...steady(0, 329), ...hop(50, 100), ...steady(0, 418), ...hop(50, 100)];
    const { changes, stretches } = await explain(speeds, {
      rpm: 800,
      coolantC: 90,
      fuelRateLh: (t, kmh) => (kmh ? 3 : 0.9),
    });
    expect(changes[0]).toMatchObject({ kind: "switchOff", seconds: 600, savedL: expect.closeTo(0.15) });
    expect(stretches.slice(0, 2).map(({ kind, fromS, toS }) => [kind, fromS, toS])).toEqual([
      ["waiting", 0, 300],
      ["waiting", expect.closeTo(579, -1), 879],
    ]);
    const switchedOff = await explain(speeds, { fuelRateLh: (t, kmh) => (kmh ? 3 : 0) });
    expect(causesOf(switchedOff).waiting).toBeUndefined();
  });

  test("easing off saves part of what the speed cost, and takes longer", async () => {
    const explanation = await explain(steady(130, 1800));
    const [slower] = explanation.changes;
    expect(slower).toMatchObject({ kind: "slower", fromKmh: 130, toKmh: 120, addedS: 150 });
    expectWithin(slower.share, 0.07, 0.12);
    expect(slower.savedL).toBeLessThan(causesOf(explanation).speed / 2);
  });

  test("the speed that is priced is one that was really driven", async () => {
    expectWithin((await explain(hop(120, 200))).changes[0].fromKmh, 118, 120);
    expect(causesOf(await explain(hop(100, 200))).speed).toBeUndefined();
  });

  test("a climb costs the work of lifting the car, and a gentle way down gives it back", async () => {
    const hillsL = async (gradePct) => causesOf(await explain(steady(72, 500), { gradePct })).hills;
    // 1,701 kg lifted by 100 m is 0.46 kWh.
    expect(await hillsL(1)).toBeCloseTo(0.134, 2);
    expect(await hillsL(-1)).toBeCloseTo(-0.134, 2);
    expect(await hillsL((t) => (t < 250 ? 1 : -1))).toBeUndefined();
  });

  test("the causes never come to more than was burnt", async () => {
    const others = { gradePct: (t) => (t < 100 ? 6 : -8), coolantC: 5, rpm: 2000, fuelRateLh: 1.5 };
    const { added, fuel } = await explain([...steady(0, 200), ...SURGING.map((kmh) => kmh * 1.5)], others);
    expect(sum(added.causes, ({ fuelL }) => Math.max(0, fuelL))).toBeLessThanOrEqual(fuel.measuredL + 1e-9);
  });
});

describe("fuel that was not measured all the way", () => {
  const measuredFor = (seconds) =>
    measure(steady(90, 1000), { coolantC: 90, fuelRateLh: (t) => (t < seconds ? 7.2 : null) });

  test("the rest of a mixed trip is estimated, and it gets no verdict", async () => {
    const { standing, fuel, usual } = historyOf([await measuredFor(1000), await measuredFor(400)]).last;
    expect(fuel).toMatchObject({ measuredL: expect.closeTo(0.8, 6), showsLitres: true });
    expectWithin(fuel.estimatedL, 1.15, 1.25);
    expectWithin(2, ...fuel.rangeL);
    expect([standing, usual]).toEqual(["partial", null]);
  });

  test("a partial trip is skipped in a baseline, and a nearly whole one invents no difference", async () => {
    const { usual } = historyOf(await Promise.all([1000, 400, 920].map(measuredFor))).last;
    expect(usual).toMatchObject({
      tripIds: ["trip 0"],
      trend: "same",
      restLPer100: expect.closeTo(0, 1),
    });
  });

  test("the distance across a gap is estimated like the rest", async () => {
    const speeds = [...steady(90, 400), ...steady(null, 400), ...steady(90, 400)];
    const consumption = async (...trip) => historyOf([await measure(...trip)]).last.fuel.lPer100;
    const whole = await consumption(steady(90, 1200), { coolantC: 90 });
    expect(await consumption(speeds, { coolantC: 90 }, {}, { gapKm: 10 })).toBeCloseTo(whole, 3);
  });
});

describe("why a commute differed", () => {
  const commute = (day, phone) =>
    analyse(samplesFromDrive(simulateCommute({ startCoolantC: 85, ...day }), { phone }));
  const week = {};
  beforeAll(async () => {
    for (const phone of [false, true])
      week[phone] = await Promise.all(range(6).map((seed) => commute({ seed }, phone)));
  });
  const after = async (day, phone = false) =>
    historyOf([...week[phone], await commute({ seed: 9, ...day }, phone)]).last;

  const driversPartOf = ({ causes }) =>
    sum(causes, ({ owner, lPer100 }) => (owner === "driver" ? lPer100 : 0));
  const isScatter = (lPer100, usual) => Math.abs(lPer100) <= DEAD_BAND.part * usual.usualLPer100;

  test.each([
    ["a jam", { hasJam: true }, false, "crawling"],
    ["a jam, by the phone alone", { hasJam: true }, true, "crawling"],
    ["a cold morning", { startCoolantC: -5 }, false, "cold"],
  ])("%s", async (_, day, phone, kind) => {
    const { usual } = await after(day, phone);
    expect([usual.tripIds.length, usual.trend]).toEqual([5, "worse"]);
    expect(usual.causes[0]).toMatchObject({ kind, owner: "road" });
    expect(usual.causes[0].lPer100).toBeGreaterThan(usual.differenceLPer100 / 2);
    expect(isScatter(driversPartOf(usual), usual)).toBe(true);
    expect(Math.abs(usual.restLPer100)).toBeLessThan(usual.differenceLPer100 / 3);
  });

  test.each([false, true])(
    "a hurried day is the driver's, on the fast road (phone alone: %s)",
    async (phone) => {
      const { usual, stretches } = await after({ isHurried: true }, phone);
      expect(usual.trend).toBe("worse");
      expect(driversPartOf(usual)).toBeGreaterThan(usual.differenceLPer100 / 2);
      expect(stretches[0].meanKmh).toBeGreaterThan(100);
    },
  );

  test("an ordinary day is as usual", async () => {
    const { usual, lastingRest } = await after({});
    expect(usual.trend).toBe("same");
    expect(usual.causes.filter(({ lPer100 }) => !isScatter(lPer100, usual))).toEqual([]);
    expect(lastingRest).toBeNull();
  });

  test("what no sensor shows is the rest, and is remarked on from the third trip", async () => {
    const thirsty = (seed) =>
      analyse(
        samplesFromDrive(
          simulateCommute({ seed, startCoolantC: 85 }).map((row) => ({
            ...row,
            fuelRateLh: 1.12 * row.fuelRateLh,
          })),
        ),
      );
    const { explanations } = historyOf([...week.false, ...(await Promise.all([7, 8, 9].map(thirsty)))]);
    const [first, second, third] = explanations.slice(-3);
    expect(first.usual.restLPer100).toBeGreaterThan(0.8 * first.usual.differenceLPer100);
    expect([first.lastingRest, second.lastingRest]).toEqual([null, null]);
    expect(third.lastingRest).toMatchObject({ count: 3, share: expect.closeTo(0.12, 1) });
  });
});

test("the usual is weighted by distance, and its measures are scaled to this trip's", async () => {
  const trip = (legs, fuelRateLh) =>
    measure(repeat(legs, [...hop(60, 100), ...steady(0, 10)]), { fuelRateLh });
  const [short, long, own] = await Promise.all([trip(2, 3), trip(6, 6), trip(4, 4)]);
  const { usual } = historyOf([short, long, own]).last;
  expect(usual.usualLPer100).toBeCloseTo((short.totals.lPer100 + 3 * long.totals.lPer100) / 4, 6);
  expect(usual.causes.find(({ kind }) => kind === "stops").usualMeasure.count).toBeCloseTo(3, 6);
});
