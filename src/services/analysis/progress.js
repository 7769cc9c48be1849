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

/** @returns {import("../shapes/progress.js").Period} */
const periodOf = (trips, car) => {
  const total = { fuelKm: 0, fuelL: 0, cost: 0, driverL: 0, driverCost: 0, estimatedL: 0 };
  const current = trips.filter(({ sums }) => sums);
  for (const trip of current) {
    const { fuel, driverL } = priceTrip(trip, car);
    total.fuelKm += trip.sums.km;
    total.fuelL += fuel.totalL;
    total.cost += fuel.cost;
    total.driverL += driverL;
    total.driverCost += driverL * fuel.pricePerL;
    total.estimatedL += fuel.estimatedL;
  }
  const worthOf = (fuelL, cost) => ({
    fuelL,
    cost: car.priceAt(Infinity) === null ? null : cost,
    share: fuelL && fuelL / total.fuelL,
  });
  return {
    tripCount: trips.length,
    pendingCount: trips.length - current.length,
    km: sum(trips, kmOf),
    fuel: worthOf(total.fuelL, total.cost),
    driver: worthOf(total.driverL, total.driverCost),
    estimatedL: total.estimatedL,
    lPer100: total.fuelKm >= SHORTEST_CONSUMPTION_KM ? (100 * total.fuelL) / total.fuelKm : null,
  };
};

/** @returns {import("../shapes/progress.js").Sum} */
const sumOf = (car) => {
  const year = yearOf(car);
  return { year, soFar: year ? null : periodOf(car.recent, car), wait: year ? null : waitOf(car.recent) };
};

/**
 * `trips` are one vehicle's, and cover the last `weekCount` weeks. After a flight west, a trip's own date can be
 * tomorrow's. A later one comes from a wrong clock, and is in no week yet.
 * @returns {import("../shapes/progress.js").Progress}
 */
export const progressOf = ({ trips, car, calendar, weekCount = CHARTED_WEEKS }) => {
  const { today } = calendar;
  const days = trips.map(dayOfTrip).map((day) => (day === today + 1 ? today : day));
  const between = (fromDay, toDay) => {
    const own = trips.filter(
      (_, index) => days[index] >= fromDay && days[index] < toDay && days[index] <= today,
    );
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
