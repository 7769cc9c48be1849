import { range, sum } from "d3-array";
import { daysInWeek } from "date-fns/constants";
import { dayOfTrip, firstOfMonth, firstOfWeek } from "../../utils/calendar.js";
import { priceTrip } from "./priceTrip.js";
import { SHORTEST_CONSUMPTION_KM, showsEstimates } from "./standing.js";
import { kmOf, waitOf } from "./year/recurrence.js";
import { yearOf } from "./year/yearOf.js";

/** They also cover all of last month. */
export const CHARTED_WEEKS = 12;

/** The first day of the earliest of the `count` weeks that end with today's. */
export const firstDayOf = (count, { today, firstWeekday }) =>
  firstOfWeek(today, firstWeekday) - (count - 1) * daysInWeek;

const entryOf = (trip, car) => ({
  day: dayOfTrip(trip),
  km: kmOf(trip),
  ...(trip.sums && priceTrip(trip, car)),
});

/** @returns {import("../shapes/progress.js").Period} */
const periodOf = (entries, car) => {
  const priced = entries.filter(({ fuel }) => fuel);
  const fuelKm = sum(priced, ({ km }) => km);
  const totalL = sum(priced, ({ fuel }) => fuel.totalL);
  const amountOf = (litresOf) => {
    const fuelL = sum(priced, litresOf);
    return {
      fuelL,
      cost: car.priceAt(Infinity) && sum(priced, (entry) => litresOf(entry) * entry.fuel.pricePerL),
      share: totalL && fuelL / totalL,
    };
  };
  return {
    tripCount: entries.length,
    pendingCount: entries.length - priced.length,
    km: sum(entries, ({ km }) => km),
    fuel: amountOf(({ fuel }) => fuel.totalL),
    driver: amountOf(({ driverL }) => driverL),
    estimatedL: sum(priced, ({ fuel }) => fuel.estimatedL),
    lPer100: fuelKm >= SHORTEST_CONSUMPTION_KM ? (100 * totalL) / fuelKm : null,
  };
};

/** @returns {import("../shapes/progress.js").Sum} */
const sumOf = (car) => {
  const year = yearOf(car);
  if (year) return { year, soFar: null, wait: null };
  const entries = car.recent.map((trip) => entryOf(trip, car));
  return { year, soFar: periodOf(entries, car), wait: waitOf(car.recent) };
};

/**
 * `trips` are one vehicle's, and cover the last `weekCount` weeks. After a flight west, a trip's own date can be
 * tomorrow's. A later one comes from a wrong clock, and is in no week yet.
 * @returns {import("../shapes/progress.js").Progress}
 */
export const progressOf = ({ trips, car, calendar, weekCount = CHARTED_WEEKS }) => {
  const { today } = calendar;
  const entries = trips.map((trip) => entryOf(trip, car)).filter(({ day }) => day <= today + 1);
  const between = (fromDay, toDay) => {
    const own = entries.filter(({ day }) => Math.min(day, today) >= fromDay && Math.min(day, today) < toDay);
    return { fromDay, ...periodOf(own, car) };
  };
  const weeks = range(firstDayOf(weekCount, calendar), today + 1, daysInWeek).map((fromDay) =>
    between(fromDay, fromDay + daysInWeek),
  );
  const first = weeks.findIndex(({ tripCount }) => tripCount > 0);
  const month = firstOfMonth(today);
  return {
    showsLitres: showsEstimates(car),
    ...sumOf(car),
    weeks: first < 0 ? [] : weeks.slice(first),
    months: [between(firstOfMonth(month - 1), month), between(month, Infinity)],
  };
};
