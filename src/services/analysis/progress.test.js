import { execFileSync } from "node:child_process";
import { DAY_MS, historyOf, measure } from "../../../test/series.js";
import { change } from "../../../test/drives.js";
import { WEEKDAY } from "../../utils/calendar.js";
import { FORMATS } from "../../utils/format.js";
import { periodInBrief } from "../wording/progress.js";
import { progressOf } from "./progress.js";

const dayOn = (date) => Date.parse(date) / DAY_MS;
const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** "2026-03-29T23:30+02:00" is a trip that began at that time on a clock two hours ahead. */
const startOf = (stamp) => ({
  startedAt: Date.parse(stamp),
  utcOffsetMin: (Date.parse(`${stamp.slice(0, 16)}Z`) - Date.parse(stamp)) / 60_000,
});

const STEADY = [...change(0, 70, 20), ...Array(600).fill(70), ...change(70, 0, 20)];

let kinds, car, unknownCar;
beforeAll(async () => {
  kinds = {
    calm: await measure(STEADY),
    measured: await measure(STEADY, { fuelRateLh: 3.6 }),
    fromPressure: await measure(STEADY, { fuelRateLh: 3.6 }, {}, { source: "pressure" }),
  };
  car = historyOf([kinds.measured], { vehicle: { pricePerL: 2 } }).car;
  unknownCar = historyOf([kinds.calm]).car;
});

const tripAt = (stamp, kind = "measured") => ({ ...startOf(stamp), sums: kinds[kind].sums });
const progressOn = (date, trips, ofCar = car, firstWeekday = WEEKDAY.monday) =>
  progressOf({ trips, car: ofCar, calendar: { today: dayOn(date), firstWeekday } });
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
    expect(progress.months.map(({ tripCount }) => tripCount)).toEqual([1, 1]);
    expect(dateOf(progress.months[0].fromDay)).toBe("2026-05-01");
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

  test.each([
    ["monday", ["2026-05-25", 3], ["2026-06-01", 1]],
    ["sunday", ["2026-05-24", 2], ["2026-05-31", 2]],
    ["saturday", ["2026-05-23", 1], ["2026-05-30", 3]],
  ])("a week begins on the region's first day: %s", (first, ...weeks) => {
    const trips = ["05-29", "05-30", "05-31", "06-01"].map((date) => tripAt(`2026-${date}T08:00+00:00`));
    expect(countsByWeek(progressOn("2026-06-01", trips, car, WEEKDAY[first]))).toEqual(weeks);
  });

  test.each([2, 30, 365])("a trip that is dated %i days ahead is in none", (days) => {
    const trips = [0, days].map((day) => tripAt(`${dateOf(dayOn("2026-06-01") + day)}T08:00+00:00`));
    expect(progressOn("2026-06-01", trips)).toEqual(progressOn("2026-06-01", trips.slice(0, 1)));
  });

  test("a trip keeps the date of the place where it was driven", () => {
    // The first began after the second.
    const trips = [tripAt("2026-05-31T22:00-07:00"), tripAt("2026-06-01T08:00+12:00")];
    const { weeks, months } = progressOn("2026-06-03", trips);
    expect([...weeks, ...months].map(({ tripCount }) => tripCount)).toEqual([1, 1, 1, 1]);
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
    expect(progress.months[0]).toMatchObject({ fromDay: dayOn("2026-12-01"), tripCount: 1 });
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
  test("adds up, with the estimated litres told, at the vehicle's price", () => {
    const measuredL = STEADY.length / 1000;
    const trips = ["measured", "measured", "fromPressure", "calm"].map((kind) =>
      tripAt("2026-06-02T08:00+00:00", kind),
    );
    const [{ fuel, estimatedL, km, lPer100 }] = progressOn("2026-06-03", trips).weeks;
    expect(fuel.fuelL - estimatedL).toBeCloseTo(2 * measuredL, 2);
    expect(estimatedL / (2 * measuredL)).toBeCloseTo(1, 0.5);
    expect(km).toBeCloseTo(4 * kinds.calm.sums.km);
    expect(fuel.cost).toBeCloseTo(2 * fuel.fuelL);
    expect(lPer100).toBeCloseTo((100 * fuel.fuelL) / km);
  });

  test("is held back for a car that is not known, and has no cost without a price", () => {
    expect(progressOn("2026-06-03", [tripAt("2026-06-02T08:00+00:00", "calm")], unknownCar)).toMatchObject({
      showsLitres: false,
      weeks: [{ fuel: { cost: null } }],
    });
  });

  test("leaves out a trip whose report is being made again, without lowering the consumption", () => {
    const trip = tripAt("2026-06-02T08:00+00:00");
    const [alone] = progressOn("2026-06-03", [trip]).weeks;
    const [week] = progressOn("2026-06-03", [trip, { ...trip, sums: null, distanceKm: 10 }]).weeks;
    expect(week).toEqual({ ...alone, tripCount: 2, pendingCount: 1, km: alone.km + 10 });
    expect(periodInBrief(week, true, FORMATS.metric)).toBe(
      "22.1 km · 0.64 L · €1.28, without the fuel of 1 trip",
    );
  });
});
