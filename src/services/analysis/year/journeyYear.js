import { extent, sum } from "d3-array";
import { daysInWeek } from "date-fns/constants";
import { savedBy } from "./addUp.js";

/** Fewer trips show no habit. */
const LEAST_TRIPS = 3;
/** A course or a holiday is over within so many days. */
const PASSING_DAYS = 14;

/**
 * A journey's part of the car's `year`, without the driving that was not recorded: its `tripCount`, and what `easing`
 * off saves on it. Null while it is rare or new to the car, and once it has not been driven for longer than it was.
 */
export const journeyYearOf = (year, journeyId) => {
  const trips = year?.recorded.filter(({ trip }) => trip.journeyId === journeyId) ?? [];
  if (trips.length < LEAST_TRIPS) return null;
  const [firstDay, lastDay] = extent(trips, ({ day }) => day);
  const spanDays = lastDay - firstDay;
  const isNew = firstDay - year.fromDay >= PASSING_DAYS && spanDays < PASSING_DAYS;
  const idleDays = year.toDay - lastDay - daysInWeek * year.pausedWeeks;
  if (isNew || idleDays > Math.max(spanDays, daysInWeek)) return null;
  const priced = trips.filter(({ trip }) => trip.sums);
  return { tripCount: sum(trips, ({ times }) => times), easing: savedBy(priced, "speed") };
};
