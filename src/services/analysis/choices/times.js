// When a journey is driven, by the clock and the calendar of the place where it was driven.
import { groups, least, mean, sort } from "d3-array";
import { daysInWeek, daysInYear, minutesInDay } from "date-fns/constants";
import { dayOf, minuteOf, mondayOf } from "../../../utils/calendar.js";

/** Times of leaving that are nearer than this are one hour to a driver. */
const LEAST_APART_MIN = 30;
const SLOT_MIN = 10;
const MOST_HOURS = 4;
const LEAST_FOR_A_YEAR = { trips: 5, days: 4 };
/** A course or a holiday is over within so many days. */
const PASSING_DAYS = 14;
const SATURDAY = 5;

export const dayOfTrip = ({ startedAt, utcOffsetMin }) => dayOf(startedAt, utcOffsetMin);

export const isWeekend = (day) => day - mondayOf(day) >= SATURDAY;

const onClock = (minute) => (minute + minutesInDay) % minutesInDay;

/**
 * The few times of day at which the trips leave, as `{ minuteOfDay, trips }`, the most frequent first. From short slots,
 * the two nearest on the clock's face are merged until all are well apart. It never looks at the fuel, so it cannot pick a lucky split.
 */
export const hoursOf = (trips) => {
  const dated = trips.filter(({ isUndated }) => !isUndated);
  const minuteOfTrip = ({ startedAt, utcOffsetMin }) => minuteOf(startedAt, utcOffsetMin);
  const slots = groups(dated, (trip) => Math.floor(minuteOfTrip(trip) / SLOT_MIN));
  const hours = slots
    .map(([, own]) => ({ minuteOfDay: mean(own, minuteOfTrip), trips: own }))
    .sort((a, b) => a.minuteOfDay - b.minuteOfDay);
  const next = (index) => (index + 1) % hours.length;
  const gapAfter = (index) => onClock(hours[next(index)].minuteOfDay - hours[index].minuteOfDay);
  while (hours.length > 1) {
    const index = least(hours.keys(), gapAfter);
    const gapMin = gapAfter(index);
    if (gapMin >= LEAST_APART_MIN && hours.length <= MOST_HOURS) break;
    const [kept, merged] = [hours[index], hours[next(index)]];
    kept.trips.push(...merged.trips);
    kept.minuteOfDay = onClock(kept.minuteOfDay + (gapMin * merged.trips.length) / kept.trips.length);
    hours.splice(next(index), 1);
  }
  return sort(hours, (hour) => -hour.trips.length);
};

/** The time at which most of the trips leave. Null if there is none. */
export const usualMinuteOf = (trips) => {
  const [hour] = hoursOf(trips);
  return hour?.trips.length > trips.length / 2 ? hour.minuteOfDay : null;
};

/**
 * How often a year a journey is driven: the `starts` of its latest trips, newest first, in as many whole weeks as they reach back
 * from the vehicle's `last` trip, so that weekends and holidays count. Null while they are too few to tell, while it is
 * new to a vehicle whose `first` trip lies well before it, and once it has not been driven for longer than they span.
 */
export const tripsAYear = ({ starts, first, last }) => {
  const days = starts.filter(({ isUndated }) => !isUndated).map(dayOfTrip);
  if (days.length < LEAST_FOR_A_YEAR.trips) return null;
  const [today, spanDays] = [dayOfTrip(last), days[0] - days.at(-1)];
  const isNew = days.at(-1) - dayOfTrip(first) >= PASSING_DAYS;
  if (spanDays < Math.max(isNew ? PASSING_DAYS : LEAST_FOR_A_YEAR.days, today - days[0])) return null;
  const countedDays = daysInWeek * Math.max(1, Math.floor((today - days.at(-1)) / daysInWeek));
  return (days.filter((day) => day > today - countedDays).length * daysInYear) / countedDays;
};
