import { daysInWeek, millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

// A day is a whole number: a date on the wall, counted from 1 January 1970. Unlike a span of milliseconds, it is
// the same in every time zone and on the nights when the clocks change.

/** Weekdays are numbered as `Date` numbers them. Day 0 was a Thursday. */
export const WEEKDAY = { sunday: 0, monday: 1, thursday: 4, saturday: 6 };

const onWall = (ms, utcOffsetMin) =>
  ms + (utcOffsetMin ?? -new Date(ms).getTimezoneOffset()) * millisecondsInMinute;

/** The date that a clock `utcOffsetMin` ahead of UTC showed. With none, the date in the phone's present zone. */
export const dayOf = (ms, utcOffsetMin) => Math.floor(onWall(ms, utcOffsetMin) / millisecondsInDay);

/** The minutes since midnight on that clock. */
export const minuteOf = (ms, utcOffsetMin) =>
  (onWall(ms, utcOffsetMin) - dayOf(ms, utcOffsetMin) * millisecondsInDay) / millisecondsInMinute;

/** The moment at which the phone's clock shows what one `utcOffsetMin` ahead of UTC showed at `ms`. */
export const onPhoneClock = (ms, utcOffsetMin) =>
  utcOffsetMin == null ? ms : ms + (utcOffsetMin + new Date(ms).getTimezoneOffset()) * millisecondsInMinute;

/** A trip belongs whole to the date on which it started, by the clock of the place where it was driven. */
export const dayOfTrip = ({ startedAt, utcOffsetMin }) => dayOf(startedAt, utcOffsetMin);

export const weekdayOf = (day) => (day + WEEKDAY.thursday) % daysInWeek;

export const firstOfWeek = (day, firstWeekday) =>
  day - ((weekdayOf(day) - firstWeekday + daysInWeek) % daysInWeek);

export const firstOfMonth = (day) => day - new Date(day * millisecondsInDay).getUTCDate() + 1;

/** A moment that the phone shows as that day. */
export const noonOf = (day) => new Date(1970, 0, 1 + day, 12).getTime();

/** No place on Earth begins the day before this moment. */
export const earliestMsOf = (day) => (day - 1) * millisecondsInDay;
