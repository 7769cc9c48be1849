// A driver who reads the reports, the journeys and Progress meets one figure for each thing.
import { range, sum } from "d3-array";
import { randomLcg } from "d3-random";
import { ROADS, addDrive } from "../../../test/diaries.js";
import { DAY_MS, MONDAY_MS, addCar, newStorage } from "../../../test/scratchTrips.js";
import { WEEKDAY, dayOfTrip, firstOfMonth, firstOfWeek } from "../../utils/calendar.js";
import { loadJourney } from "./loadJourney.js";
import { loadProgress } from "./loadProgress.js";
import { loadReport } from "./loadReport.js";

/** The days are counted from Monday 5 January, so the diary spans two months. */
const DAYS = range(17, 36);
const ROOF_BOX_DAY = 27;
const nightBefore = (day) => MONDAY_MS + (day - 0.2) * DAY_MS;

/**
 * A commute that is often hurried, with odd days off and a roof box from half way. Its tanks rise in price, and show
 * `odometer` times its km.
 */
const diaryOf = async ({ seed, phone, odometer }) => {
  const random = randomLcg(seed);
  const storage = newStorage();
  const vehicle = await addCar(storage);
  for (const day of DAYS.filter(() => random() < 0.8))
    for (const [index, road] of [ROADS.toWork, ROADS.home].entries())
      await addDrive(storage, vehicle, road, {
        day,
        hour: 8 + 9 * index,
        phone,
        isHurried: random() < 0.7,
        hasRoofBox: day >= ROOF_BOX_DAY,
      });
  const trips = await storage.trips.between({ vehicleId: vehicle.id });
  const kmADay = (odometer * sum(trips, ({ distanceKm }) => distanceKm)) / DAYS.length;
  for (const [n, day] of [-24, 0, 10, 19].entries()) {
    const litres = 0.09 * kmADay * [24, 24, 10, 9 * 1.25][n];
    const atMs = nightBefore(DAYS[0] + day);
    const [odometerKm, cost] = [9000 + day * kmADay, litres * (1.7 + n / 10)];
    await storage.fillUps.add({ vehicleId: vehicle.id, atMs, litres, odometerKm, cost, full: true });
  }
  await storage.carChanges.add({ vehicleId: vehicle.id, atMs: nightBefore(ROOF_BOX_DAY), name: "Roof box" });

  const calendar = { today: dayOfTrip(trips.at(-1)), firstWeekday: WEEKDAY.sunday };
  const progress = await loadProgress(storage, vehicle.id, calendar);
  const [reports, pages] = await Promise.all([
    Promise.all(trips.map(({ id }) => loadReport(storage, id))),
    Promise.all(progress.journeys.map(({ journey }) => loadJourney(storage, journey.id))),
  ]);
  return { progress, reports, pages };
};

const ownL = ({ added }) => sum(added.causes, ({ owner, fuelL }) => (owner === "driver" ? fuelL : 0));
const near = (value) => expect.closeTo(value, 6);

describe.each([
  ["an adapter", { seed: 1, phone: false, odometer: 1 }],
  ["the phone alone, and driving that is not recorded", { seed: 2, phone: true, odometer: 1.4 }],
])("with %s", (_, kind) => {
  let progress, reports, pages;
  beforeAll(async () => {
    ({ progress, reports, pages } = await diaryOf(kind));
  });

  test("each week and month is the sum of its reports", () => {
    const periods = [
      ...progress.weeks.map((week) => [week, (day) => firstOfWeek(day, WEEKDAY.sunday)]),
      ...progress.months.map((month) => [month, firstOfMonth]),
    ];
    expect(periods.filter(([{ tripCount }]) => tripCount).length).toBeGreaterThanOrEqual(5);
    for (const [period, firstOf] of periods) {
      const own = reports.filter(({ trip }) => firstOf(dayOfTrip(trip)) === period.fromDay);
      const total = (of) => near(sum(own, ({ explanation }) => of(explanation)));
      expect(period).toMatchObject({
        tripCount: own.length,
        fuel: { fuelL: total(({ fuel }) => fuel.totalL), cost: total(({ fuel }) => fuel.cost) },
        driver: { fuelL: total(ownL) },
      });
    }
  });

  test("every report gives a change the year that Progress gives it", () => {
    const { changes, km } = progress.year;
    const advised = reports.flatMap(({ explanation }) => explanation.changes);
    expect(advised.filter(({ yearly }) => yearly).length).toBeGreaterThan(10);
    for (const { cause, yearly } of advised) {
      const change = changes.find((each) => each.cause === cause);
      expect(yearly).toEqual(change ? { km, savedL: change.fuelL, cost: change.cost } : null);
    }
  });

  test("the year burns as the reports with the roof box do, over the odometer's distance at the latest price", () => {
    const { driver, fuel, km } = progress.year;
    const withBox = reports.filter(({ trip }) => trip.startedAt > nightBefore(ROOF_BOX_DAY));
    const kmOf = (some) => sum(some, ({ trip }) => trip.distanceKm);
    const perKm = (some, of) => sum(some, ({ explanation }) => of(explanation)) / kmOf(some);
    const totalL = (explanation) => explanation.fuel.totalL;
    expect(perKm(withBox, totalL) / perKm(reports, totalL)).toBeGreaterThan(1.04);
    expect(Math.abs(fuel.fuelL / km / perKm(withBox, totalL) - 1)).toBeLessThan(0.03);
    expect(driver.share / (perKm(reports, ownL) / perKm(reports, totalL))).toBeCloseTo(1, 0.5);
    expect(km / ((kind.odometer * kmOf(reports) * 365) / DAYS.length)).toBeCloseTo(1, 1);
    expect(fuel.cost).toEqual(near(2 * fuel.fuelL));
  });

  test("no part is more than its whole", () => {
    const { fuel, driver, causes, changes, km } = progress.year;
    const ofCause = (parts, cause) => parts.find((each) => each.cause === cause);
    expect(driver.fuelL).toBeLessThan(fuel.fuelL);
    expect(sum(causes, ({ fuelL }) => fuelL)).toEqual(near(driver.fuelL));
    for (const { cause, fuelL } of changes) expect(fuelL).toBeLessThanOrEqual(ofCause(causes, cause).fuelL);

    expect(pages.map(({ choice }) => choice.about)).toEqual(["pace", "pace"]);
    const journeysKm = sum(pages, (page) => page.tripsAYear * page.km);
    expect(journeysKm / km).toBeLessThan(1.001);
    // The two journeys are all that was recorded, so their savings are the recorded part of the car's.
    const easedCost = sum(pages, ({ choice }) => choice.yearly.cost);
    expect(easedCost / ofCause(changes, "speed").cost).toBeCloseTo(journeysKm / km, 2);
  });

  test("a journey's trips cost what their reports say", () => {
    const dots = pages.flatMap(({ trips }) => trips);
    expect(dots).toHaveLength(reports.length);
    for (const { id, fuelL, cost } of dots)
      expect(reports.find(({ trip }) => trip.id === id).explanation.fuel).toMatchObject({
        totalL: fuelL,
        cost,
      });
  });
});
