// How often each of a car's recent trips comes round in a year. What happened once in these weeks counts once.
import { descending, extent, max, pairs, rollup, rollups, sort, sum } from "d3-array";
import { daysInWeek, daysInYear } from "date-fns/constants";
import { dayOfTrip } from "../../../utils/calendar.js";
import { median } from "../../../utils/median.js";

/** With the latest trip's day left out, a year rests on one trip fewer. */
const LEAST_TRIPS = 5;
/** A year rests on the trips of so many weeks. */
export const RECENT_WEEKS = 8;
/** Fewer trips tell too little of how often the car is driven, so earlier ones of the last year make them up. */
const TELLING_TRIPS = 30;
/** A holiday's long days fall in fewer weeks than this. */
const HABIT_WEEKS = 3;
/** A day is a long one from so many `times` the longest that is a habit, and never under `km`. */
const LONG_DAY = { times: 2, km: 100 };

export const kmOf = ({ sums, distanceKm }) => sums?.km ?? distanceKm;

/** Those of the `trips` that a year rests on, each with its `day`. After a long pause it starts again. */
const datedAmong = (trips) => {
  const dated = trips.filter(({ isUndated }) => !isUndated).map((trip) => ({ trip, day: dayOfTrip(trip) }));
  const days = sort(dated.map(({ day }) => day));
  const recentDays = RECENT_WEEKS * daysInWeek;
  const fromDay = Math.max(
    Math.min(days.at(-1) - recentDays + 1, days.at(-TELLING_TRIPS) ?? days[0]),
    days.findLast((day, i) => !i || day - days[i - 1] > recentDays),
    days.at(-1) - daysInYear,
  );
  return dated.filter(({ day }) => day >= fromDay);
};

const wholeWeeksIn = (days) => Math.floor(days / daysInWeek);

/** The weeks by which the longest gap between the `days` exceeds every other, from a whole one up. One week is always left. */
const pausedWeeksOf = (days) => {
  const [longest, next = 1] = sort(
    pairs(days, (one, other) => other - one),
    descending,
  );
  if (longest - next < daysInWeek) return 0;
  return Math.min(Math.round((longest - next) / daysInWeek), wholeWeeksIn(days.at(-1) - days[0]) - 1);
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
 * Gives whether a day is one of the `longDays`, or of a holiday between them: a short time in which none of the
 * journeys of home was driven.
 */
const onceAmong = (past, longDays) => {
  const [leftDay, backDay] = extent(longDays);
  const isAway = (day) => day >= leftDay && day <= backDay;
  const atHome = new Set(past.filter(({ day }) => !isAway(day)).map(({ trip }) => trip.journeyId));
  const between = past.filter(({ day }) => isAway(day) && !longDays.includes(day));
  const isHoliday =
    backDay - leftDay <= HABIT_WEEKS * daysInWeek &&
    atHome.size > 0 &&
    !between.some(({ trip }) => atHome.has(trip.journeyId));
  return isHoliday ? isAway : (day) => longDays.includes(day);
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

  const kmByDay = rollup(
    past,
    (some) => sum(some, ({ trip }) => kmOf(trip)),
    ({ day }) => day,
  );
  const longestKm = longestOrdinaryKm(kmByDay, fromDay);
  const isOnceOn = onceAmong(
    past,
    days.filter((day) => kmByDay.get(day) > longestKm),
  );
  const pausedWeeks = pausedWeeksOf(days.filter((day) => day === fromDay || !isOnceOn(day)));
  const drivenWeeks = daysInYear / daysInWeek - pausedWeeks;
  const counted = past.map(({ trip, day }) => {
    const rounds = wholeWeeksIn(day - fromDay) + 1 + wholeWeeksIn(lastDay - 1 - day) - pausedWeeks;
    const isOnce = isOnceOn(day);
    return { trip, day, isOnce, times: isOnce ? 1 : drivenWeeks / rounds };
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
