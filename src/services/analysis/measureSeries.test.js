import { SURGING, measure, repeat } from "../../../test/series.js";
import { change, expectWithin, hop, noise, steady } from "../../../test/drives.js";

const secondsOf = ({ breakdown }) =>
  Object.fromEntries(breakdown.map(({ part, seconds }) => [part, seconds]));

describe("phases", () => {
  test("a pull-away is judged whole, from under 5 to 30 km/h", async () => {
    expect(secondsOf(await measure([0, 4, 12, 12, 12, 20, 30, 35])).pullaway).toBe(6);
    expect(secondsOf(await measure([0, ...change(0, 40, 30)])).pullaway).toBeUndefined();
  });

  test("they are tried in order: idle, pull-away, climb, cruise, the rest", async () => {
    const speeds = [...steady(0, 10), ...change(0, 60, 12), ...steady(60, 60), ...change(60, 0, 12)];
    const { phase, part } = (await measure(speeds, { gradePct: (t) => (t < 40 ? 4 : 3) })).perSecond;
    expect([5, 12, 30, 60, 88].map((t) => phase[t])).toEqual([
      "idle",
      "pullaway",
      "climb",
      "cruise",
      "decel",
    ]);
    expect(part[88]).toBe("slowingDown");
  });

  test("cruising allows a range of a tenth of the mean speed", async () => {
    expect(secondsOf(await measure(repeat(30, [95.5, 104.5]))).cruise).toBe(60);
    expect(secondsOf(await measure(repeat(30, [94.5, 105.5]))).cruise).toBeUndefined();
  });

  test.each([
    [800, "idle", 62],
    [null, "stopped", 62],
    [0, "engineOff", 0],
  ])("standing at %s rpm is %s", async (rpm, part, idleS) => {
    const measured = await measure([...hop(50, 60), ...steady(0, 60), ...hop(50, 60)], { rpm });
    expect(secondsOf(measured)[part]).toBe(62);
    expect(measured.totals).toMatchObject({ idleS, stopCount: 1 });
    expect(measured.deductions.idle).toBe(idleS && 12);
  });

  test("neither the ends of a trip nor a dip of 2 s is a stop", async () => {
    expect(
      (await measure([...steady(0, 20), ...hop(50, 60), ...hop(50, 60), ...steady(0, 20)])).totals.stopCount,
    ).toBe(0);
  });
});

describe("the score", () => {
  const hardStop = [...change(0, 48, 12), ...steady(48, 30), ...change(48, 0, 4)];

  test("a calm drive has full marks, through ordinary noise", async () => {
    const next = noise(3, 0.7);
    const { totals } = await measure(hop(100, 900).map((kmh) => kmh && kmh + next()));
    expect(totals.drivingScore).toBe(100);
    expect(totals.styleCostL).toBeLessThan(0.03);
  });

  test("each harsh run costs 2 points, up to 40", async () => {
    expect(await measure(repeat(3, hardStop))).toMatchObject({ totals: { harshCount: 3, drivingScore: 94 } });
    expect((await measure(repeat(25, hardStop))).deductions).toEqual({
      harsh: 40,
      idle: 0,
      uneven: 0,
      fast: 0,
    });
  });

  test("idling costs at most 20 points, and a gap none", async () => {
    expect((await measure([...hop(40, 60), ...steady(0, 600), ...hop(40, 60)])).deductions.idle).toBe(20);
    expect(
      (await measure([...steady(80, 60), ...steady(null, 600), ...steady(20, 60)])).totals.drivingScore,
    ).toBe(100);
  });

  test("uneven speed counts on faster roads only", async () => {
    expectWithin((await measure(SURGING)).deductions.uneven, 15, 20);
    expect((await measure(SURGING.map((kmh) => kmh / 2))).deductions.uneven).toBe(0);
  });

  test.each([
    [120, 600, 0],
    [130, 600, 1],
    [140, 600, 5],
    [160, 150, 8],
    [160, 600, 20],
    [218, 60, 20],
  ])("%d km/h for %d s, after ten minutes at 80, costs %d points", async (kmh, seconds, fast) =>
    expect((await measure([...steady(80, 600), ...steady(kmh, seconds)])).deductions.fast).toBe(fast),
  );

  test("high speed and uneven speed cost 20 points together", async () => {
    const { fast, uneven } = (await measure(SURGING.map((kmh) => kmh + 65))).deductions;
    expect([fast > 0, uneven > 0, fast + uneven]).toEqual([true, true, 20]);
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
  ])("%s", async (_, coolantC, coldStart, warmupS) => {
    expect((await measure(steady(50, 600), { coolantC })).totals).toMatchObject({ coldStart, warmupS });
  });

  test("a slow warm-up is a signal, later for a diesel and never for a hybrid", async () => {
    const signals = async (fuelType) =>
      (await measure(steady(70, 1200), { coolantC: 55 }, { fuelType })).signals;
    expect(await signals("petrol")).toEqual([{ kind: "coolant_slow", t: 899, value: "55" }]);
    expect([...(await signals("diesel")), ...(await signals("hybrid"))]).toEqual([]);
  });

  test("a high idle is a signal only when it lasts and the engine is warm", async () => {
    const signals = async (others, vehicle) =>
      (await measure([...hop(50, 60), ...steady(0, 90)], others, vehicle)).signals;
    expect(await signals({ rpm: 1400, coolantC: 90 })).toEqual([
      { kind: "high_idle_rpm", t: 90, value: "1400" },
    ]);
    expect(await signals({ rpm: 1400, coolantC: 30 })).toEqual([]);
    expect(await signals({ rpm: (t) => (t < 105 ? 1400 : 750), coolantC: 90 })).toEqual([]);
    expect(await signals({ rpm: 1400, coolantC: 90 }, { fuelType: "hybrid" })).toEqual([]);
  });
});
