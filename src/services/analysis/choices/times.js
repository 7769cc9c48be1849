// When a journey is driven, by the clock and the calendar of the place where it was driven.
import { groups, least, mean, sort } from "d3-array";
import { minutesInDay } from "date-fns/constants";
import { WEEKDAY, minuteOf, weekdayOf } from "../../../utils/calendar.js";

/** Times of leaving that are nearer than this are one hour to a driver. */
const LEAST_APART_MIN = 30;
const SLOT_MIN = 10;
const MOST_HOURS = 4;

/** A region's first weekday does not tell its weekend: the US and Israel both begin on Sunday. */
export const isWeekend = (day) => [WEEKDAY.saturday, WEEKDAY.sunday].includes(weekdayOf(day));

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
