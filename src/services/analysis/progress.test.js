import { execFileSync } from "node:child_process";
import { DAY_MS, SURGING, historyOf, measure, repeat } from "../../../test/series.js";
import { change, hop } from "../../../test/drives.js";
import { FORMATS } from "../../utils/format.js";
import { courseInWords } from "../wording/progress.js";
import { progressOf } from "./progress.js";

const dayOn = (date) => Date.parse(date) / DAY_MS;
const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** "2026-03-29T23:30+02:00" is a trip that began at that time on a clock two hours ahead. */
const startOf = (stamp) => ({
  startedAt: Date.parse(stamp),
  utcOffsetMin: (Date.parse(`${stamp.slice(0, 16)}Z`) - Date.parse(stamp)) / 60_000,
});

const STEADY = [...change(0, 70, 20), ...Array(600).fill(70), ...change(70, 0, 20)];
const JAM = repeat(160, [...change(0, 15, 5), ...change(15, 0, 5), 0, 0, 0, 0]);

let kinds, car, unknownCar;
beforeAll(async () => {
  kinds = {
    calm: await measure(STEADY),
    hurried: await measure([...STEADY, ...SURGING]),
    calmInJams: await measure([...STEADY, ...JAM]),
    motorway: await measure(hop(130, 900)),
    easedMotorway: await measure(hop(105, 1100)),
    town: await measure([
      ...change(0, 50, 12),
      ...repeat(40, [...change(50, 30, 6), ...change(30, 50, 8)]),
      ...change(50, 0, 12),
    ]),
    measured: await measure(STEADY, { fuelRateLh: 3.6 }),
    fromPressure: await measure(STEADY, { fuelRateLh: 3.6 }, {}, { source: "pressure" }),
  };
  car = historyOf([kinds.measured], { vehicle: { pricePerL: 2 } }).car;
  unknownCar = historyOf([kinds.calm]).car;
});

const tripAt = (stamp, kind = "measured") => ({ ...startOf(stamp), sums: kinds[kind].sums });
const progressOn = (date, trips, ofCar = car) => progressOf({ trips, car: ofCar, today: dayOn(date) });
const countsByWeek = ({ weeks }) => weeks.map(({ fromDay, tripCount }) => [dateOf(fromDay), tripCount]);

describe("weeks and months", () => {
  test("a trip across midnight belongs whole to the day on which it began", () => {
    const progress = progressOn("2026-06-01", [
      tripAt("2026-05-31T23:55+02:00"),
      tripAt("2026-06-01T00:00+02:00"),
    ]);
    expect(countsByWeek(progress)).toEqual([
      ["2026-05-25", 1],
      ["2026-06-01", 1],
    ]);
    expect([progress.month.before.tripCount, progress.month.now.tripCount]).toEqual([1, 1]);
    expect(dateOf(progress.month.before.fromDay)).toBe("2026-05-01");
  });

  test("the weeks in which the clocks change still end at midnight on Sunday", () => {
    const spring = ["03-23T00:10+01:00", "03-29T23:50+02:00", "03-30T00:10+02:00"];
    const autumn = ["10-19T00:10+02:00", "10-25T23:50+01:00", "10-26T00:10+01:00"];
    const tripsOf = (stamps) => stamps.map((stamp) => tripAt(`2026-${stamp}`));
    expect(countsByWeek(progressOn("2026-03-30", tripsOf(spring)))).toEqual([
      ["2026-03-23", 2],
      ["2026-03-30", 1],
    ]);
    expect(countsByWeek(progressOn("2026-10-26", tripsOf(autumn)))).toEqual([
      ["2026-10-19", 2],
      ["2026-10-26", 1],
    ]);
  });

  test("a trip keeps the date of the place where it was driven", () => {
    // The first began after the second.
    const trips = [tripAt("2026-05-31T22:00-07:00"), tripAt("2026-06-01T08:00+12:00")];
    const { week, month } = progressOn("2026-06-03", trips);
    expect([week.before, week.now, month.before, month.now].map(({ tripCount }) => tripCount)).toEqual([
      1, 1, 1, 1,
    ]);
  });

  test("after a flight west, a trip of tomorrow's date is in this week", () => {
    expect(countsByWeek(progressOn("2026-05-31", [tripAt("2026-06-01T08:00+12:00")]))).toEqual([
      ["2026-05-25", 1],
    ]);
  });

  test("January's last month is December, and a week without trips keeps its place", () => {
    const progress = progressOn("2027-01-06", [
      tripAt("2026-12-22T08:00+00:00"),
      tripAt("2027-01-05T08:00+00:00"),
    ]);
    expect(countsByWeek(progress)).toEqual([
      ["2026-12-21", 1],
      ["2026-12-28", 0],
      ["2027-01-04", 1],
    ]);
    expect(progress.month.before).toMatchObject({ fromDay: dayOn("2026-12-01"), tripCount: 1 });
    expect(progress.weeks[1].lPer100).toBeNull();
  });

  // Jest's own process cannot change its zone.
  test.each([
    ["Europe/Berlin", "2026-03-28T22:30Z", "2026-03-28"],
    ["Europe/Berlin", "2026-03-29T22:30Z", "2026-03-30"],
    ["America/Los_Angeles", "2026-11-02T07:30Z", "2026-11-01"],
    ["Pacific/Kiritimati", "2026-05-31T10:30Z", "2026-06-01"],
  ])("with no offset of its own, a phone in %s dates %s as %s", (TZ, stamp, date) => {
    const script = `import { dayOf, noonOf } from "./src/utils/calendar.js";
      const day = dayOf(Date.parse("${stamp}"), null);
      console.log(JSON.stringify([day, new Date(noonOf(day)).getDate()]));`;
    const output = execFileSync(process.execPath, ["--input-type=module", "-e", script], { env: { TZ } });
    expect(JSON.parse(output)).toEqual([dayOn(date), Number(date.slice(8))]);
  });
});

describe("a period's fuel", () => {
  const weekOf = (names, ofCar) =>
    progressOn(
      "2026-06-03",
      names.map((kind) => tripAt("2026-06-02T08:00+00:00", kind)),
      ofCar,
    );

  test("adds up, with measured and estimated litres apart, at the vehicle's price", () => {
    const measuredL = STEADY.length / 1000;
    const { now } = weekOf(["measured", "measured", "fromPressure", "calm"]).week;
    expect(now.measuredL).toBeCloseTo(2 * measuredL, 2);
    expect(now.estimatedL / (2 * measuredL)).toBeCloseTo(1, 0.5);
    expect(now.km).toBeCloseTo(4 * kinds.calm.sums.km);
    expect(now.cost).toBeCloseTo(2 * (now.measuredL + now.estimatedL));
    expect(now.lPer100).toBeCloseTo((100 * (now.measuredL + now.estimatedL)) / now.km);
  });

  test("follows the pump's correction", () => {
    const corrected = weekOf(["measured"], { ...car, corrections: { engine: 1.2 } }).week.now;
    expect(corrected.measuredL).toBeCloseTo(1.2 * weekOf(["measured"]).week.now.measuredL);
  });

  test("is held back for a car that is not known, and has no cost without a price", () => {
    expect(weekOf(["calm"], unknownCar)).toMatchObject({ showsLitres: false, week: { now: { cost: null } } });
  });

  test("leaves out a trip whose report is being made again, without lowering the consumption", () => {
    const trip = tripAt("2026-06-02T08:00+00:00");
    const alone = progressOn("2026-06-03", [trip]).week.now;
    const { now } = progressOn("2026-06-03", [trip, { ...trip, sums: null, distanceKm: 10 }]).week;
    expect(now).toEqual({ ...alone, tripCount: 2, pendingCount: 1, km: alone.km + 10 });
  });
});

describe("how it is going", () => {
  /** Each week is a list of kinds of trip, and the last is this week. */
  const courseAfter = (...weeks) => {
    const trips = weeks.flatMap((names, week) =>
      names.map((kind) => tripAt(`2026-06-${String(1 + 7 * week).padStart(2, "0")}T08:00+00:00`, kind)),
    );
    return progressOn(`2026-06-${String(7 * weeks.length).padStart(2, "0")}`, trips, unknownCar).course;
  };
  const thrice = (kind) => [kind, kind, kind];

  test("calmer driving shows even though the traffic got worse", () => {
    const course = courseAfter(thrice("hurried"), thrice("calmInJams"));
    expect(course).toMatchObject({ driver: "better", fuel: "worse" });
    expect(courseInWords(course, FORMATS.us)).toMatch(
      /^You are improving.*other causes put fuel use up \d+%\.$/,
    );
  });

  test.each([
    ["calm", "calm", { driver: "same", fuel: "same" }],
    ["calm", "calmInJams", { driver: "same", fuel: "worse" }],
    ["calm", "hurried", { driver: "worse", fuel: "worse" }],
    ["hurried", "calm", { driver: "better", fuel: "better" }],
  ])("a %s week and then a %s one give %j", (first, second, course) => {
    expect(courseAfter(thrice(first), thrice(second))).toMatchObject(course);
  });

  test.each([
    ["motorway", "calm"],
    ["calm", "motorway"],
    ["town", "calm"],
    ["calm", "town"],
  ])("a %s week and then a %s one say nothing of the driver", (first, second) => {
    expect(courseInWords(courseAfter(thrice(first), thrice(second)), FORMATS.metric)).toMatch(
      /^Fuel use is (up|down) \d+% on the weeks before\. The roads ran at another pace, so your own driving is not/,
    );
  });

  test("the same motorway, driven less fast, is an improvement", () => {
    expect(courseAfter(thrice("motorway"), thrice("easedMotorway"))).toMatchObject({ driver: "better" });
  });

  test("one trip on Monday is judged together with the week before", () => {
    expect(courseAfter(thrice("hurried"), thrice("calm"), ["calm"])).toMatchObject({ driver: "better" });
  });

  test("nothing is said from one week, or from too few trips", () => {
    expect([courseAfter(thrice("calm")), courseAfter(["calm"], thrice("hurried")), courseAfter([])]).toEqual([
      null,
      null,
      null,
    ]);
  });
});
