import { sum } from "d3-array";
import { PETROL_CAR, change, expectWithin, hop, noise, steady } from "../../../test/drives.js";
import { measureSeries } from "./measureSeries.js";

/** Each other series is a constant, or a function of the second and its speed. */
const measure = (speedKmh, others = {}, vehicle = {}) => {
  const fill = (value = null) =>
    speedKmh.map((kmh, t) => (typeof value === "function" ? value(t, kmh) : value));
  const names = ["gradePct", "fuelRateLh", "rpm", "coolantC"];
  const series = Object.fromEntries(names.map((name) => [name, fill(others[name])]));
  return measureSeries({ speedKmh, ...series }, { ...PETROL_CAR, ...vehicle });
};
const times = (count, speeds) => Array(count).fill(speeds).flat();
const secondsOf = ({ breakdown }) =>
  Object.fromEntries(breakdown.map(({ part, seconds }) => [part, seconds]));
const causesOf = ({ added }) => Object.fromEntries(added.causes.map(({ kind, fuelL }) => [kind, fuelL]));

const SURGING = [
  ...change(0, 50, 15),
  ...times(10, [...change(50, 90, 10), ...change(90, 50, 10)]),
  ...change(50, 0, 15),
];

describe("phases", () => {
  test("a pull-away is judged whole, from under 5 to 30 km/h", () => {
    expect(secondsOf(measure([0, 4, 12, 12, 12, 20, 30, 35])).pullaway).toBe(6);
    expect(secondsOf(measure([0, ...change(0, 40, 30)])).pullaway).toBeUndefined();
  });

  test("they are tried in order: idle, pull-away, climb, cruise, the rest", () => {
    const speeds = [...steady(0, 10), ...change(0, 60, 12), ...steady(60, 60), ...change(60, 0, 12)];
    const { phase, part } = measure(speeds, { gradePct: (t) => (t < 40 ? 4 : 3) }).perSecond;
    expect([5, 12, 30, 60, 88].map((t) => phase[t])).toEqual([
      "idle",
      "pullaway",
      "climb",
      "cruise",
      "decel",
    ]);
    expect(part[88]).toBe("slowingDown");
  });

  test("cruising allows a range of a tenth of the mean speed", () => {
    expect(secondsOf(measure(times(30, [95.5, 104.5]))).cruise).toBe(60);
    expect(secondsOf(measure(times(30, [94.5, 105.5]))).cruise).toBeUndefined();
  });

  test.each([
    [800, "idle", 62],
    [null, "stopped", 62],
    [0, "engineOff", 0],
  ])("standing at %s rpm is %s", (rpm, part, idleS) => {
    const measured = measure([...hop(50, 60), ...steady(0, 60), ...hop(50, 60)], { rpm });
    expect(secondsOf(measured)[part]).toBe(62);
    expect(measured.totals).toMatchObject({ idleS, stopCount: 1 });
    expect(measured.deductions.idle).toBe(idleS && 12);
  });

  test("neither the ends of a trip nor a dip of 2 s is a stop", () => {
    expect(
      measure([...steady(0, 20), ...hop(50, 60), ...hop(50, 60), ...steady(0, 20)]).totals.stopCount,
    ).toBe(0);
  });
});

describe("the score", () => {
  const hardStop = [...change(0, 48, 12), ...steady(48, 30), ...change(48, 0, 4)];

  test("a calm drive has full marks, through ordinary noise", () => {
    const next = noise(3, 0.7);
    const { totals } = measure(hop(100, 900).map((kmh) => kmh && kmh + next()));
    expect(totals.drivingScore).toBe(100);
    expect(totals.styleCostL).toBeLessThan(0.03);
  });

  test("each harsh run costs 2 points, up to 40", () => {
    expect(measure(times(3, hardStop))).toMatchObject({ totals: { harshCount: 3, drivingScore: 94 } });
    expect(measure(times(25, hardStop)).deductions).toEqual({ harsh: 40, idle: 0, uneven: 0 });
  });

  test("idling costs at most 20 points, and a gap none", () => {
    expect(measure([...hop(40, 60), ...steady(0, 600), ...hop(40, 60)]).deductions.idle).toBe(20);
    expect(measure([...steady(80, 60), ...steady(null, 600), ...steady(20, 60)]).totals.drivingScore).toBe(
      100,
    );
  });

  test("uneven speed counts on faster roads only", () => {
    expectWithin(measure(SURGING).deductions.uneven, 15, 20);
    expect(measure(SURGING.map((kmh) => kmh / 2)).deductions.uneven).toBe(0);
  });
});

describe("added fuel", () => {
  test("surging is the driver's, and is the style cost", () => {
    const { added, totals } = measure(SURGING);
    expect(added.causes[0]).toEqual({ kind: "uneven", fuelL: totals.styleCostL, controllable: true });
    expect(added.changes[0]).toEqual({ kind: "smooth", savedL: totals.styleCostL / 2 });
    // Each surge brakes away 0.086 kWh, which is 0.025 L. Evening out removes most of that.
    expectWithin(totals.styleCostL, 0.17, 0.25);
  });

  test("red lights are not the driver's", () => {
    const { added } = measure(times(8, [...hop(45, 50), ...steady(0, 45)]).slice(0, -45));
    expect(added.causes[0]).toMatchObject({ kind: "stops", controllable: false, seconds: 7 * 47 });
    expect(added.changes.map(({ kind }) => kind)).not.toContain("switchOff");
  });

  test("gentler acceleration alone saves nothing", () => {
    const after = (rampS) =>
      measure([0, ...change(0, 72, rampS), ...steady(72, 300 - rampS / 2), ...change(72, 0, 30)]);
    expect(after(30).added.totalL).toBeGreaterThan(0.99 * after(8).added.totalL);
  });

  test("a wait counts from where an ordinary stop ends, at the measured rate", () => {
    const speeds = [...steady(0, 329), ...hop(50, 100), ...steady(0, 418), ...hop(50, 100)];
    const { added } = measure(speeds, { rpm: 800, fuelRateLh: (t, kmh) => (kmh ? 3 : 0.9) });
    expect(added.changes[0]).toEqual({ kind: "switchOff", seconds: 600, savedL: expect.closeTo(0.15) });
  });

  test("easing off saves part of what the speed cost, and takes longer", () => {
    const measured = measure(steady(130, 1800));
    const [slower] = measured.added.changes;
    expect(slower).toMatchObject({ kind: "slower", fromKmh: 130, toKmh: 120, addedS: 150 });
    expectWithin(slower.savedL / measured.added.totalL, 0.07, 0.12);
    expect(slower.savedL).toBeLessThan(causesOf(measured).speed / 2);
  });

  test("a climb costs the work of lifting the car, and a gentle way down gives it back", () => {
    // 1,701 kg lifted by 100 m is 0.46 kWh.
    expect(causesOf(measure(steady(72, 500), { gradePct: 1 })).hills).toBeCloseTo(0.134, 2);
    expect(causesOf(measure(steady(72, 500), { gradePct: (t) => (t < 250 ? 1 : -1) })).hills).toBeUndefined();
  });

  test("the causes share out measured fuel and never exceed it", () => {
    const others = { gradePct: (t) => (t < 100 ? 6 : -8), coolantC: 5, rpm: 2000, fuelRateLh: 1.5 };
    const { added, totals } = measure([...steady(0, 200), ...SURGING.map((kmh) => kmh * 1.5)], others);
    expect(added).toMatchObject({ modelled: false, totalL: totals.fuelUsedL });
    expect(sum(added.causes, ({ fuelL }) => fuelL)).toBeLessThanOrEqual(totals.fuelUsedL);
  });

  test("fuel for a small part of the trip leaves the explaining to the model", () => {
    expect(measure(SURGING, { fuelRateLh: (t) => (t < 40 ? 5 : null) }).added.modelled).toBe(true);
  });
});

describe("the engine", () => {
  const warming = (fromC, perS) => (t) => Math.min(90, Math.floor(fromC + t * perS));

  test.each([
    ["a cold start", warming(10, 0.2), true, 300],
    ["a cold start that never warms", warming(10, 0.05), true, null],
    ["a partly warm start", warming(50, 0.2), false, 100],
    ["a warm start", 88, false, null],
    ["a warm start behind a waking control unit's zeros", (t) => (t < 8 ? 0 : 85), false, null],
    ["a first reading that came too late to tell", (t) => (t < 300 ? null : 80), null, null],
    ["no coolant reading", null, null, null],
  ])("%s", (_, coolantC, coldStart, warmupS) => {
    expect(measure(steady(50, 600), { coolantC }).totals).toMatchObject({ coldStart, warmupS });
  });

  test("a slow warm-up is a signal, later for a diesel and never for a hybrid", () => {
    const signals = (fuelType) => measure(steady(70, 1200), { coolantC: 55 }, { fuelType }).signals;
    expect(signals("petrol")).toEqual([{ kind: "coolant_slow", t: 899, value: "55" }]);
    expect([...signals("diesel"), ...signals("hybrid")]).toEqual([]);
  });

  test("a high idle is a signal only when it lasts and the engine is warm", () => {
    const signals = (others, vehicle) => measure([...hop(50, 60), ...steady(0, 90)], others, vehicle).signals;
    expect(signals({ rpm: 1400, coolantC: 90 })).toEqual([{ kind: "high_idle_rpm", t: 90, value: "1400" }]);
    expect(signals({ rpm: 1400, coolantC: 30 })).toEqual([]);
    expect(signals({ rpm: (t) => (t < 105 ? 1400 : 750), coolantC: 90 })).toEqual([]);
    expect(signals({ rpm: 1400, coolantC: 90 }, { fuelType: "hybrid" })).toEqual([]);
  });
});
