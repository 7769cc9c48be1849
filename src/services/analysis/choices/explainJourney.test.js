import { mean, range } from "d3-array";
import {
  A_TENTH_MORE,
  NO_DIFFERENCE,
  createDiaries,
  findsWayA,
  isFalseClaim,
  rateOf,
  weekday,
} from "../../../../test/seededJourneys.js";
import { FORMATS } from "../../../utils/format.js";
import { journeyAnswer, journeyInBrief, tripsInWords, wayInWords } from "../../wording/journey.js";

let explain, ofItsClass;
beforeAll(async () => ({ explain, ofItsClass } = await createDiaries()));

const WOBBLE = [1, 1.02, 0.98, 1.01, 0.99];
/** A trip each weekday. Each letter stands for one of the `kinds`, and a way of its own unless that says otherwise. */
const diary = (letters, kinds = { b: { factor: 1.2 } }) =>
  [...letters].map((way, n) => {
    const { factor = 1, ...kind } = kinds[way] ?? {};
    return { day: weekday(n), way, factor: factor * WOBBLE[n % WOBBLE.length], ...kind };
  });
const answerTo = (days, units = "metric", car) => journeyAnswer(explain(days, car), FORMATS[units]);

describe("seeded diaries", () => {
  test("with no true difference, a better way or hour is claimed at most one time in twenty", () => {
    const rates = Object.values(NO_DIFFERENCE).map((kind, seed) =>
      rateOf(explain, kind, isFalseClaim, { diaries: 120, seed, scatter: 0.05, hasJams: seed % 2 }),
    );
    expect(mean(rates)).toBeLessThan(0.04);
    // So few diaries of one kind can only show a rate that is far off.
    expect(Math.max(...rates)).toBeLessThan(0.1);
  });

  test.each(Object.keys(A_TENTH_MORE))("a tenth between two ways is found four times in five: %s", (name) => {
    const luck = { diaries: 150, seed: 1, scatter: 0.035 };
    expect(rateOf(explain, A_TENTH_MORE[name], findsWayA, luck)).toBeGreaterThan(0.8);
  });
});

describe("the year", () => {
  test("counts the trips that take the worse way, at five a week", () => {
    const { choice, usual, tripsAYear } = explain(diary("aaab".repeat(5)));
    expect(tripsAYear).toBeCloseTo(261, 0);
    expect(choice).toMatchObject({ kind: "change", better: { letter: "A" }, worse: { letter: "B" } });
    expect(choice.yearly.tripCount).toBeCloseTo(261 / 4, 0);
    expect(choice.saved.fuelL / usual.fuelL).toBeCloseTo(0.2, 1);
    expect(choice.yearly.cost).toBeCloseTo(2 * choice.saved.fuelL * choice.yearly.tripCount);
  });

  test("promises nothing to one who has moved to the better way", () => {
    const days = diary("bbbbbbaaaaaaa");
    expect(explain(days).choice.yearly).toBeNull();
    expect(answerTo(days).text).toBe("You already take way B, which beats way A.");
  });

  test("is not halved by a holiday", () => {
    const days = diary("a".repeat(80)).map((trip, n) => ({ ...trip, day: trip.day + (n < 70 ? 0 : 21) }));
    expect(explain(days).tripsAYear).toBeGreaterThan(200);
  });

  test("is not given from one busy day", () => {
    const days = diary("abababab").map((trip, n) => ({ ...trip, day: 0, hour: 8 + n / 30 }));
    expect(answerTo(days)).toMatchObject({
      text: expect.stringMatching(/save about [\d.]+ L \(/),
      detail: null,
    });
  });
});

describe("the one choice", () => {
  const HOURS = { a: { hour: 7 }, r: { way: "a", hour: 8, factor: 1.15 } };

  test("is an hour, by the clock of the place", () => {
    const days = diary("arararar", HOURS).map((trip) => ({ ...trip, utcOffsetMin: -300 }));
    expect(answerTo(days).text).toMatch(
      /^Leaving at about 02:00 instead of 03:00 would save about €\d+ a year/,
    );
  });

  test("takes the minutes on both sides of midnight for one hour", () => {
    const days = range(8).map((n) => ({ day: 7 * n + 1, hour: n % 2 ? 0.1 : -0.1, factor: n % 2 ? 1.2 : 1 }));
    expect(journeyInBrief(explain(days), FORMATS.metric).title).toBe("14 km at about 00:00");
    expect(explain(days).choice.kind).toBe("untried");
  });

  test("is never an hour of imports whose dates were made up", () => {
    const days = diary("arararar", HOURS).map((trip) => ({ ...trip, isUndated: true }));
    expect(explain(days)).toMatchObject({ choice: { kind: "untried" }, minuteOfDay: null, tripsAYear: null });
  });

  test("is the pace of one who often hurries, and not after the odd hurried day or once that has stopped", () => {
    const kinds = { h: { way: "a", drive: "hurried" } };
    expect(answerTo(diary("hahahahaha", kinds), "us").text).toMatch(
      /^Averaging 6\d mph instead of 7\d mph on the fast stretches would save an estimated €\d+ a year, and take \d+ s longer a trip\.$/,
    );
    expect(explain(diary("aaaaaaaaah", kinds)).choice.kind).toBe("untried");
    expect(explain(diary("haaaaaaahaaaaaaaahaa", kinds)).choice.kind).toBe("untried");
    expect(explain(diary("hhhhhaaaaa", kinds)).choice.kind).toBe("untried");
  });

  test("is the one that saves most in a year, and not on a trip", () => {
    const kinds = { ...HOURS, b: { hour: 7, factor: 1.3 } };
    expect(explain(diary("rrarrbrrarrbrrarrarrb", kinds)).choice.about).toBe("hour");
    expect(explain(diary("baarbaabaarbaabaarbab", kinds)).choice.about).toBe("way");
  });

  test("is found through a jam on the better way", () => {
    const kinds = { j: { way: "a", factor: 1.35 }, b: { factor: 1.12 } };
    expect(explain(diary("abababjbabababababab", kinds)).choice).toMatchObject({
      kind: "change",
      about: "way",
    });
  });

  test("counts a hybrid's trips on the battery, which the usual leaves out", () => {
    const kinds = { a: { factor: 1.2 }, e: { way: "a", factor: 0.001 }, b: {} };
    const { choice, trips } = explain(diary("aebaebaebaeb", kinds));
    expect([trips.length, choice.kind]).toEqual([12, "unclear"]);
  });
});

describe("where the trips show nothing", () => {
  test("as many more trips as are asked for do tell", () => {
    expect(answerTo(diary("aaaab")).text).toBe(
      "About 2 more trips should show whether way A or way B takes less fuel.",
    );
    expect(explain(diary("aaaabb")).choice.moreTrips).toBe(1);
    expect(explain(diary("aaaabbb")).choice.kind).toBe("change");
  });

  test("ways that do not differ are much the same", () => {
    expect(answerTo(diary("abababababab", {})).text).toBe("Way A and way B take much the same fuel.");
  });

  test("a small gap in an unknown car's estimates is believed only between roads of one kind", () => {
    const byPhone = (b) =>
      explain(diary("abababababab", { a: { phone: true }, b: { phone: true, ...b } }), ofItsClass);
    const [a, b] = byPhone({ drive: "town" }).trips;
    expect(byPhone({ factor: 1.06 }).choice.kind).toBe("change");
    expect(byPhone({ drive: "town", factor: (1.08 * a.share) / b.share }).choice.kind).toBe("unclear");
  });

  test.each([
    ["hour", { hour: 9.5 }],
    ["fuel source", { phone: true }],
  ])("a way that always had its own %s is not blamed for it", (_, difference) => {
    const { choice } = explain(diary("abababababab", { b: { factor: 1.2, ...difference } }));
    expect(choice).toMatchObject({ kind: "tangled", about: "way" });
  });
});

test("the usual way's figures are those at the top, and the other's differs by the saving", () => {
  const { ways, choice, usual } = explain(
    diary("aabaabaabaabaaj", { b: { factor: 1.2 }, j: { way: "a", factor: 1.3 } }),
  );
  for (const name of ["fuelL", "cost", "km", "durationS"]) expect(ways[0][name]).toBeCloseTo(usual[name], 6);
  expect(ways[1].fuelL - ways[0].fuelL).toBeCloseTo(choice.saved.fuelL, 6);
});

test("the top figure names its way if there are two", () => {
  const captionOf = (letters) => answerTo(diary(letters)).caption;
  expect(["aaa", "aab", "abb"].map(captionOf)).toEqual([
    "usual for this journey",
    "usual by way A",
    "usual by way B",
  ]);
});

test("one trip without the adapter does not make the usual an estimate", () => {
  const { usual } = explain(diary("aaaap", { p: { way: "a", phone: true } }));
  expect(usual).toEqual(explain(diary("aaaa")).usual);
});

test("a car known only by its class is told in percents, with no litres and no money", () => {
  const days = diary("aabaabaab").map((trip) => ({ ...trip, phone: true }));
  const page = explain(days, ofItsClass);
  const { metric } = FORMATS;
  const words = [journeyAnswer, journeyInBrief, tripsInWords].map((inWords) => inWords(page, metric));
  expect(words[0]).toMatchObject({
    figure: expect.stringMatching(/^\d+ min$/),
    text: expect.stringMatching(/^Taking way A instead of way B would save an estimated 1[67]% of the fuel/),
  });
  expect(JSON.stringify([words, page.ways.map((way) => wayInWords(way, page, metric))])).not.toMatch(
    /€|\d L/,
  );
});
