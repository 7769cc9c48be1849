import { range, sum } from "d3-array";
import { randomInt, randomLcg } from "d3-random";
import { daysInYear } from "date-fns/constants";
import { PETROL_CAR, hop, steady } from "../../../../test/drives.js";
import { DAY_MS, measure } from "../../../../test/series.js";
import { scaled } from "../../../utils/matrix.js";
import { learnCar } from "../../car/learnCar.js";
import { priceTrip } from "../priceTrip.js";
import { journeyYearOf } from "./journeyYear.js";
import { kmOf, waitOf } from "./recurrence.js";
import { yearOf } from "./yearOf.js";

/** Day 0 of these diaries is a Monday. */
const MONDAY = 4 + 7 * 2900;
const WEEKS = daysInYear / 7;

let kinds, COMMUTE_KM;
beforeAll(async () => {
  kinds = {
    commute: (await measure(hop(125, 600))).sums,
    calm: (await measure(hop(80, 940))).sums,
    waiting: (await measure([...steady(0, 900), ...hop(125, 600)])).sums,
    far: (await measure(hop(140, 9000))).sums,
  };
  COMMUTE_KM = kinds.commute.km;
});

const msOf = (day) => (MONDAY + day) * DAY_MS;
const tripOn = (day, kind = "commute", more) => ({
  startedAt: msOf(day + 1 / 3),
  utcOffsetMin: 0,
  journeyId: kind,
  sums: kinds[kind],
  ...more,
});
const weekdays = (fromDay, toDay) => range(fromDay, toDay + 1).filter((day) => day % 7 < 5);
const commutes = (fromDay, toDay) => weekdays(fromDay, toDay).map((day) => tripOn(day));

const carOf = (trips, more) =>
  Object.assign(
    learnCar({
      vehicle: { ...PETROL_CAR, pricePerL: 2 },
      recent: [...trips].sort((a, b) => a.startedAt - b.startedAt),
    }),
    more,
  );
const yearAfter = (trips, more) => yearOf(carOf(trips, more));
const commutesAYear = (...diary) => yearAfter(...diary).km / COMMUTE_KM;

/** Believed tanks, one after the other up to `lastDay`, each `[days, km]`. */
const tanksUpTo = (lastDay, spans) => {
  let day = lastDay - sum(spans, ([days]) => days);
  return spans.map(([days, km]) => ({
    isUsed: true,
    km,
    recordedShare: 0,
    fromMs: msOf(day),
    toMs: msOf((day += days)),
  }));
};

describe("how often the trips come round", () => {
  test.each([7, 9, 11, 14, 30, 56])("five a week stay five a week on day %i", (day) => {
    expect(commutesAYear(commutes(0, day))).toBeCloseTo(5 * WEEKS, 6);
  });

  test("a car that is driven every other Sunday has no pause in between", () => {
    expect(commutesAYear([6, 20, 34, 48, 62].map((day) => tripOn(day)))).toBeCloseTo(WEEKS / 2, 6);
  });

  test.each([14, 15, 16, 17, 18])("a pause of three weeks from day %i counts once", (day) => {
    const year = yearAfter([...commutes(0, day - 1), ...commutes(day + 21, 53)]);
    expect([year.pausedWeeks, year.km / COMMUTE_KM]).toEqual([3, expect.closeTo(5 * (WEEKS - 3), 6)]);
  });

  test("after half a year in which nothing was recorded, the year starts again", () => {
    expect(commutesAYear([...commutes(0, 55), ...commutes(238, 245)])).toBeCloseTo(5 * WEEKS, 6);
  });

  test("a car that is driven every fourth week has a year", () => {
    expect(commutesAYear(range(5, 300, 28).map((day) => tripOn(day)))).toBeCloseTo(WEEKS / 4, 6);
  });

  test("a new commute counts in full after eight weeks", () => {
    const year = yearAfter([...commutes(0, 55), ...weekdays(56, 112).map((day) => tripOn(day, "far"))]);
    expect(year.km / kinds.far.km).toBeCloseTo(5 * WEEKS, 6);
  });

  test("a fortnight away counts once, with its outings, and takes only that fortnight from the commute", () => {
    const away = [tripOn(19, "far"), ...range(20, 34).map((day) => tripOn(day, "calm")), tripOn(34, "far")];
    const year = yearAfter([...commutes(0, 18), ...away, ...commutes(35, 53)]);
    expect(year.onceKm).toBeCloseTo(sum(away, kmOf), 6);
    expect(year.km - year.onceKm).toBeCloseTo(5 * (WEEKS - 2) * COMMUTE_KM, 6);
  });

  test("a holiday of two long days each way counts once, and a long drive every week is a habit", () => {
    const plain = yearAfter(commutes(0, 56));
    const withFar = (days) => yearAfter([...commutes(0, 56), ...days.map((day) => tripOn(day, "far"))]);
    const farL = priceTrip(tripOn(0, "far"), carOf([])).fuel.totalL;
    const holiday = withFar([19, 20, 33, 34]);
    expect(holiday.onceKm).toBeCloseTo(4 * kinds.far.km, 6);
    expect(holiday.fuel.fuelL).toBeCloseTo(plain.fuel.fuelL + 4 * farL, 6);
    expect(withFar(range(5, 56, 7)).fuel.fuelL).toBeCloseTo(plain.fuel.fuelL + WEEKS * farL, 6);
  });

  test("one long wait counts once, and two are a habit", () => {
    const waitedL = (days) =>
      yearAfter(
        weekdays(0, 14).map((day) => tripOn(day, days.includes(day) ? "waiting" : "commute")),
      ).causes.find(({ cause }) => cause === "waiting").fuelL;
    const onceL = priceTrip(tripOn(0, "waiting"), carOf([])).byKind.waiting;
    expect(onceL).toBeGreaterThan(0.1);
    expect([waitedL([2]), waitedL([2, 9])]).toEqual([
      expect.closeTo(onceL, 6),
      expect.closeTo(WEEKS * onceL, 6),
    ]);
  });

  test("trips whose reports wait are taken to be like the others", () => {
    const waits = { sums: null, distanceKm: COMMUTE_KM };
    const trips = weekdays(0, 21).map((day) => tripOn(day, "commute", day % 2 ? waits : {}));
    expect(yearAfter(trips).fuel.fuelL).toBeCloseTo(yearAfter(commutes(0, 21)).fuel.fuelL, 6);
    expect(yearAfter(trips.map((trip) => ({ ...trip, ...waits })))).toBeNull();
  });

  test("imports whose dates were made up tell no rate", () => {
    expect(yearAfter(commutes(0, 21).map((trip) => ({ ...trip, isUndated: true })))).toBeNull();
  });

  test.each([[[0]], [[0, 1, 2]], [[0, 1, 2, 3, 4, 4]], [[0, 20]], [[0, 9, 9, 9, 9]]])(
    "after trips on days %j, the year comes just when it was promised",
    (days) => {
      const trips = days.map((day) => tripOn(day));
      const { moreTrips, fromDay } = waitOf(trips);
      const after = (count, lastDay) =>
        yearAfter([...trips, ...range(count).map((n) => tripOn(n ? days.at(-1) : lastDay - MONDAY))]);
      expect([after(moreTrips - 1, fromDay), after(moreTrips, fromDay - 1)]).toEqual([null, null]);
      expect(after(moreTrips, fromDay)).not.toBeNull();
    },
  );
});

describe("the odometer", () => {
  const fortnights = (count, times) => Array(count).fill([14, 10 * times * COMMUTE_KM]);

  test("adds driving that was not recorded to the car's year, and not to a journey's", () => {
    const [plain, year] = [[], fortnights(4, 2)].map((spans) =>
      yearAfter(commutes(0, 56), { tanks: tanksUpTo(56, spans) }),
    );
    expect([year.km / plain.km, year.driver.cost / plain.driver.cost, year.unrecordedKm / plain.km]).toEqual(
      [2, 2, 1].map((times) => expect.closeTo(times, 6)),
    );
    expect(journeyYearOf(year, "commute")).toEqual(journeyYearOf(plain, "commute"));
  });

  test("holds a busy first week, and its journey, to what the car really does", () => {
    const year = yearAfter(commutes(0, 7), { tanks: tanksUpTo(0, fortnights(60, 0.4)) });
    expect([year.km / COMMUTE_KM, journeyYearOf(year, "commute").tripCount]).toEqual(
      Array(2).fill(expect.closeTo(2 * WEEKS, 6)),
    );
  });

  test("counts a holiday's tanks once", () => {
    const tanks = tanksUpTo(56, [...fortnights(2, 1), [1, 700], [1, 700], ...fortnights(1, 1)]);
    expect(yearAfter(commutes(0, 56), { tanks }).km).toBeCloseTo(
      1400 + ((daysInYear - 2) * 5 * COMMUTE_KM) / 7,
      6,
    );
  });

  test("follows a shorter commute, whatever the tanks before it showed", () => {
    const tanks = tanksUpTo(56, [...fortnights(5, 6), ...fortnights(3, 2)]);
    expect(commutesAYear(commutes(15, 71), { tanks })).toBeCloseTo(10 * WEEKS, 6);
  });

  test("is not led by a tank that holds a pause", () => {
    const tanks = tanksUpTo(56, [...fortnights(1, 1), [35, 10 * COMMUTE_KM], ...fortnights(1, 1)]);
    expect(commutesAYear(commutes(49, 56), { tanks })).toBeCloseTo(5 * (WEEKS - 3), 6);
  });

  test.each([
    ["show less than two months of trips do", () => ({ tanks: tanksUpTo(0, fortnights(8, 0.4)) })],
    [
      "were recorded whole, on an earlier commute",
      () => ({ tanks: tanksUpTo(0, fortnights(8, 3)).map((tank) => ({ ...tank, recordedShare: 0.97 })) }),
    ],
    ["ended years ago", () => ({ tanks: tanksUpTo(-700, fortnights(8, 3)) })],
    ["span two weeks", () => ({ tanks: tanksUpTo(56, fortnights(1, 3)) })],
    [
      "may be in miles",
      () => ({ tanks: tanksUpTo(56, fortnights(4, 3)), largeCorrection: { isAgreed: false } }),
    ],
  ])("is not asked where the tanks %s", (_, more) => {
    expect(commutesAYear(commutes(0, 56), more())).toBeCloseTo(5 * WEEKS, 6);
  });
});

test("the year ahead is by the car as it is, and at the latest price", () => {
  const before = carOf(commutes(0, 28));
  const car = carOf(commutes(0, 28), {
    coefficients: scaled(before.coefficients, 1.1),
    at: (atMs) => (atMs < msOf(21) ? before : car),
    priceAt: (atMs) => (atMs < msOf(28) ? 2 : 3),
  });
  expect(priceTrip(tripOn(0), car).fuel.totalL).toBe(priceTrip(tripOn(0), before).fuel.totalL);
  expect(yearOf(car).fuel.cost).toBeCloseTo(1.1 * 3 * yearOf(before).fuel.fuelL, 6);
});

test.each([
  ["every weekday", weekdays(0, 14)],
  ["every other week", range(0, 57, 14)],
])("a saving is named for a hurried driver and not for a careful one, who each drive %s", (_, days) => {
  const changesOf = (kind) => yearAfter(days.map((day) => tripOn(day, kind))).changes;
  expect([changesOf("calm"), changesOf("commute")]).toMatchObject([[], [{ cause: "speed" }]]);
});

describe("a journey", () => {
  const tripsAYear = (days) =>
    journeyYearOf(yearAfter([...commutes(0, 56), ...days.map((day) => tripOn(day, "calm"))]), "calm")
      ?.tripCount;

  test("that is driven every Saturday has a year", () => {
    expect(tripsAYear(range(5, 56, 7))).toBeCloseTo(WEEKS, 6);
  });

  test.each([
    ["is rare", [5, 47]],
    ["is a week old", weekdays(49, 55)],
    ["was given up", weekdays(0, 20)],
  ])("that %s has none", (_, days) => expect(tripsAYear(days)).toBeUndefined());
});

test("on any diary, a year holds at least what was driven, and no part of it is more than its whole", () => {
  const upTo = (count, random) => randomInt.source(random)(count)();
  const years = range(300).flatMap((seed) => {
    const random = randomLcg(seed / 300);
    const spanDays = 5 + upTo(50, random);
    const trips = range(3 + upTo(40, random)).map(() => {
      const kind = Object.keys(kinds)[upTo(4, random)];
      return tripOn(upTo(spanDays, random), kind, random() < 0.1 && { sums: null, distanceKm: 30 });
    });
    const spans = range(upTo(6, random)).map(() => [1 + upTo(40, random), 1 + upTo(900, random)]);
    return yearAfter(trips, { tanks: tanksUpTo(spanDays, spans) }) ?? [];
  });
  expect(years.length).toBeGreaterThan(200);
  for (const year of years) {
    const { fuel, driver, causes, changes, recorded, km } = year;
    const ofCause = (parts, name) => parts.find(({ cause }) => cause === name)?.fuelL;
    const kmOn = (timesOf) => sum(recorded, (each) => timesOf(each) * kmOf(each.trip));
    const easedL = sum(Object.keys(kinds), (kind) => journeyYearOf(year, kind)?.easing.fuelL);
    const partsAndWholes = [
      [kmOn(() => 1), km],
      [kmOn(({ times }) => times), km],
      [driver.fuelL, fuel.fuelL],
      ...changes.map(({ cause, fuelL }) => [fuelL, ofCause(causes, cause)]),
      [easedL, ofCause(changes, "speed") ?? ofCause(causes, "speed")],
    ];
    expect(partsAndWholes.filter(([part, whole]) => !(part >= 0 && part <= whole + 1e-6))).toEqual([]);
  }
});
