import { cross, range } from "d3-array";
import { shown, wordsIn } from "../../../scripts/stories/reading.js";
import { dayOf, diaryOf, reportsOf } from "../../../test/trafficDiaries.js";
import { FORMATS } from "../../utils/format.js";
import { randomFrom } from "../simulation/simulateDrive.js";

const PRICED = { pricePerL: 1.8 };
const QUIET = { traffic: 0 };
const days = (count, day = {}) => Array(count).fill(day);
const lastOf = async (diary, seed = 1) =>
  reportsOf(await diaryOf(seed, diary), PRICED).at(-1)(FORMATS.metric);
const isJudged = ({ answer, nextStep }) =>
  /own driving (added|saved|took)/.test(answer.text + answer.detail) || nextStep.title === "Keep it up";

describe("the answer says which usual it used", () => {
  test("on a journey it is the trip's litres less the usual ones, and their cost", async () => {
    const trips = await diaryOf(1, [...days(5, QUIET), { ...QUIET, thirst: 1.3 }]);
    const { answer, steps } = reportsOf(trips, PRICED).at(-1)(FORMATS.metric);
    const litres = trips.map(({ totals }) => totals.fuelUsedL);
    const usualL = litres.slice(0, 5).reduce((total, each) => total + each) / 5;
    const [extraL, cost] = [1, 1.8].map((times) => (times * (litres[5] - usualL)).toFixed(2));
    expect(answer.title).toBe(
      `${extraL} L (€${cost}) more than usual on this journey, mostly from something the app cannot see.`,
    );
    expect([steps.chart.from.figure, steps.chart.to.figure]).toEqual(
      [usualL, litres[5]].map(FORMATS.metric.fuel),
    );
  });

  test("the chart's two ends differ by the answer's figure, as they are written", async () => {
    for (const seed of range(8)) {
      const { answer, steps } = await lastOf([...days(2, QUIET), { ...QUIET, thirst: 1.3 }], seed);
      const [from, to] = [steps.chart.from, steps.chart.to].map(({ figure }) => parseFloat(figure));
      expect(to - from).toBeCloseTo(parseFloat(answer.title), 6);
    }
  });

  test.each([
    [{ isPhone: true }, /^An estimated \d+% more fuel than usual on this journey, mostly from high speed/],
    [{ isAlone: true }, /^\d+% more fuel for the distance than on similar trips, mostly from high speed/],
  ])("with %j it is a percentage of fuel", async (kind, headline) => {
    const { answer } = await lastOf([
      ...days(5, { ...QUIET, ...kind }),
      { ...QUIET, ...kind, isHurried: true },
    ]);
    expect(answer.title).toMatch(headline);
    expect(shown(answer)).not.toMatch(/ L\b|€/);
  });

  test("with none it says what added fuel over steady driving", async () => {
    expect(shown((await lastOf([{ waitS: 1200 }])).answer)).toMatch(
      /^Long waits added the most fuel\. That was about .* steady driving\. No earlier trip is enough like this one to compare\.$/,
    );
  });
});

describe("the way", () => {
  test("a longer one is the cause, and the usual one the next step, with no year made of it", async () => {
    const { answer, nextStep } = await lastOf([...days(8, QUIET), { ...QUIET, detourKm: 4 }]);
    expect(answer.title).toMatch(
      / more than usual on this journey, mostly from a way that is 4\.0 km longer\.$/,
    );
    // The engine takes 2 L/h at 50 km/h.
    expect(shown(nextStep)).toMatch(
      /^Take your usual way That way would have saved about 0\.1[4-8] L \(€0\.\d\d\) on this trip, and usually takes 1[12] min\.$/,
    );
    expect(nextStep.detail).toBe("");
  });

  const DETOUR = { ...QUIET, detourKm: 4 };
  test.each([
    ["the usual one was taken only once", [QUIET, DETOUR]],
    [
      "it took no more on its other trips",
      [...days(5, QUIET), ...days(2, { ...DETOUR, thirst: 0.75 }), DETOUR],
    ],
    ["it was a call, with a halt", [...days(5, QUIET), { ...DETOUR, waitS: 240 }]],
    ["it was a one-off, and far longer", [...days(5, QUIET), { ...QUIET, detourKm: 7 }]],
  ])("a longer one is told, but not advised against, where %s", async (_, diary) => {
    const { answer, nextStep } = await lastOf(diary);
    expect(answer.title).toMatch(/ more than usual on this journey, mostly from a way that is/);
    expect(nextStep.change).not.toBe("usualWay");
  });

  test("a recording that began late is no shorter way, and earns nothing", async () => {
    const report = await lastOf([...days(5, QUIET), { ...QUIET, lateKm: 1.3 }]);
    expect(shown(report.answer)).toMatch(
      /^0\.\d\d L \(€0\.\d\d\) less than usual on this journey, but the recording is 1\.3 km shorter\./,
    );
    const labels = report.steps.chart.groups.flatMap(({ rows }) => rows.map(({ label }) => label));
    expect(labels).toContain("Distance recorded");
    expect(isJudged(report)).toBe(false);
  });
});

describe("praise and blame", () => {
  const SEEDS = range(12);

  test("an unchanged driver in changing traffic gets either on at most one day in twenty", async () => {
    const diaries = await Promise.all(SEEDS.map((seed) => diaryOf(seed, days(13))));
    const reports = diaries.flatMap((trips) => reportsOf(trips).slice(1)).map((tell) => tell(FORMATS.metric));
    expect(reports.filter(({ answer }) => answer.driver.verdict === "ordinary").length).toBeGreaterThan(50);
    expect(reports.filter(isJudged).length).toBeLessThanOrEqual(reports.length / 20);
  });

  test("a hurried day is told, nine times in ten", async () => {
    const reports = await Promise.all(SEEDS.map((seed) => lastOf([...days(4), { isHurried: true }], seed)));
    const told = reports.filter(({ answer }) => /own driving added about/.test(answer.text + answer.detail));
    expect(told.length).toBeGreaterThanOrEqual(0.9 * SEEDS.length);
  });

  test("a large difference that cannot be judged is not called ordinary", async () => {
    const { answer } = await lastOf([QUIET, { waitS: 900 }, { waitS: 1500 }, QUIET, { waitS: 1500 }]);
    expect(answer.title).toMatch(/mostly from long waits/);
    expect(answer.text + answer.detail).not.toMatch(/own driving/);
  });

  test("a calm day is praised after hurried ones, and not after only one", async () => {
    const hurried = { ...QUIET, isHurried: true };
    const afterMany = await lastOf([...days(5, hurried), QUIET]);
    expect(afterMany.answer.text).toMatch(/^Your own driving saved about/);
    expect(isJudged(await lastOf([QUIET, QUIET, hurried, QUIET], 2))).toBe(false);
  });
});

test("an unchanged driver is not given the same small advice day after day", async () => {
  const diaries = await Promise.all(range(6).map((seed) => diaryOf(seed, days(13))));
  const reports = diaries.flatMap((trips) => reportsOf(trips).slice(1)).map((tell) => tell(FORMATS.metric));
  const unblamed = reports.filter(
    ({ answer }) => !/even pace|high speed|own driving added/i.test(shown(answer)),
  );
  expect(unblamed.length).toBeGreaterThan(40);
  expect(unblamed.filter(({ nextStep }) => nextStep.change && nextStep.share < 0.05)).toEqual([]);
});

test("one hurried day is not a year of them", async () => {
  const yearOf = async (usualDay) => {
    const diary = [...days(8, usualDay), { isHurried: true, waitS: 900 }];
    return (await lastOf(diary)).nextStep;
  };
  expect(await yearOf({})).toMatchObject({ change: "switchOff", yearly: null });
  const { yearly, fuelL, detail } = await yearOf({ waitS: 900 });
  expect(yearly.savedL / fuelL).toBeCloseTo(365, -2);
  expect(detail).toMatch(/^Over all your driving, it is worth an estimated €\d+ in a year of [\d,]+ km\./);
});

test("the answer and the next step take at most 65 words, whatever the day and the units", async () => {
  const random = randomFrom(7);
  const maybe = (chance, value) => (random() < chance ? value : undefined);
  const kinds = cross([false, true], [false, true], (isPhone, isAlone) => ({ isPhone, isAlone }));
  const counts = [];
  for (const kind of kinds) {
    const trips = [];
    // A few measured trips first make the car known, so that estimates come with litres and money.
    for (const day of range(36))
      trips.push(
        await dayOf(random, {
          ...kind,
          isPhone: kind.isPhone && day > 3,
          isHurried: random() < 0.3,
          detourKm: maybe(0.25, 1 + Math.round(3 * random())),
          lateKm: maybe(0.15, random()),
          waitS: maybe(0.2, Math.round(1500 * random())),
          gradePct: maybe(0.25, 5 * (random() - 0.5)),
          thirst: maybe(0.3, 0.7 + 0.7 * random()),
        }),
      );
    for (const [tell, format] of cross(reportsOf(trips, PRICED), Object.values(FORMATS))) {
      const { answer, nextStep } = tell(format);
      counts.push(wordsIn(`${shown(answer)} ${shown(nextStep)}`));
    }
  }
  expect(Math.max(...counts)).toBeLessThanOrEqual(65);
});
