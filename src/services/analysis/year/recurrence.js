// How often each of a car's recent trips comes round in a year. What happened once in these weeks counts once.
import { descending, max, pairs, rollup, rollups, sort, sum } from "d3-array";
import { daysInWeek, daysInYear } from "date-fns/constants";
import { dayOfTrip } from "../../../utils/calendar.js";
import { median } from "../../../utils/median.js";

/** With the latest trip's day left out, a year rests on one trip fewer. */
const LEAST_TRIPS = 5;
/** A holiday's long days fall in fewer weeks than this. */
const HABIT_WEEKS = 3;
/** A day is a long one from so many `times` the longest that is a habit, and never under `km`. */
const LONG_DAY = { times: 2, km: 100 };

export const kmOf = ({ sums, distanceKm }) => sums?.km ?? distanceKm;

const datedAmong = (trips) =>
  trips.filter(({ isUndated }) => !isUndated).map((trip) => ({ trip, day: dayOfTrip(trip) }));

const wholeWeeksIn = (days) => Math.floor(days / daysInWeek);

/** The whole weeks by which the longest gap between the `days` exceeds every other. One week is always left. */
const pausedWeeksOf = (days) => {
  const [longest, next = 1] = sort(
    pairs(days, (one, other) => other - one),
    descending,
  );
  return Math.min(wholeWeeksIn(longest - next), wholeWeeksIn(days.at(-1) - days[0]) - 1);
};

const longestOrdinaryKm = (kmByDay, fromDay) => {
  const weeks = rollups(
    kmByDay,
    (days) => max(days, ([, km]) => km),
    ([day]) => wholeWeeksIn(day - fromDay),
  );
  const [, habitKm = 0] = sort(weeks, ([, km]) => -km)[HABIT_WEEKS - 1] ?? [];
  return Math.max(LONG_DAY.km, LONG_DAY.times * Math.max(habitKm, median([...kmByDay.values()])));
};

/**
 * times = the weeks of a year, less a pause / how often the trip's weekday came round, less that pause. So a part of a
 * week needs no weekend to be right. The latest trip's day is left out, since it may not be over. Null while the
 * `trips` are too few, or span no week.
 * @returns {{ fromDay: number, toDay: number, pausedWeeks: number,
 *   counted: { trip: object, day: number, times: number, isOnce: boolean }[] } | null}
 */
export const recurrenceOf = (trips) => {
  const dated = datedAmong(trips);
  const days = sort(new Set(dated.map(({ day }) => day)));
  const [fromDay, lastDay] = [days[0], days.at(-1)];
  const past = dated.filter(({ day }) => day < lastDay);
  if (past.length < LEAST_TRIPS - 1 || lastDay - fromDay < daysInWeek) return null;

  const pausedWeeks = pausedWeeksOf(days);
  const kmByDay = rollup(
    past,
    (some) => sum(some, ({ trip }) => kmOf(trip)),
    ({ day }) => day,
  );
  const longestKm = longestOrdinaryKm(kmByDay, fromDay);
  const counted = past.map(({ trip, day }) => {
    const rounds = wholeWeeksIn(day - fromDay) + 1 + wholeWeeksIn(lastDay - 1 - day) - pausedWeeks;
    const isOnce = kmByDay.get(day) > longestKm;
    return { trip, day, isOnce, times: isOnce ? 1 : (daysInYear / daysInWeek - pausedWeeks) / rounds };
  });
  return { fromDay, toDay: lastDay - 1, pausedWeeks, counted };
};

/**
 * What `recurrenceOf` still needs: `moreTrips`, the last of them on `fromDay` or later.
 * @returns {import("../../shapes/progress.js").Wait}
 */
export const waitOf = (trips) => {
  const days = sort(datedAmong(trips).map(({ day }) => day));
  return {
    moreTrips: Math.max(1, LEAST_TRIPS - days.length),
    fromDay: days.length ? Math.max(days[0] + daysInWeek, days.at(-1) + 1) : null,
  };
};
