import { millisecondsInDay, millisecondsInMinute, secondsInDay } from "date-fns/constants";
import { isExists } from "date-fns/isExists";
import { inLatinDigits } from "../../utils/typedNumber.js";
import { monthsOf } from "./months.js";

// A wall time is what a clock showed, as the milliseconds that the same reading would be in UTC.

/** Hours east of UTC. Letters that mean several zones, such as CST, IST and BST, are left out. */
const ZONES = {
  ...{ UTC: 0, GMT: 0, WET: 0, WEST: 1, CET: 1, MEZ: 1, CEST: 2, MESZ: 2, EET: 2, EEST: 3, MSK: 3 },
  ...{ EST: -5, EDT: -4, CDT: -5, MST: -7, MDT: -6, PDT: -7, JST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13 },
};
const OFFSET = /([+-])(\d\d):?([0-5]\d)$/;
const MAX_OFFSET_MIN = 14 * 60;

const TIME_OF_DAY = /(?:^|[ T])(\d\d?):([0-5]\d):([0-5]\d)(?:[.,](\d+))?(?:\s?([ap])\.? ?m\.?)?$/i;
const DATE_PARTS = /^(\d{1,4})([-/. ])(.{1,20}?)\.?[-/. ](\d{1,4}),?$/;
const JAVA_DATE = /^\S+ (\w{3}) (\d\d?) (\d\d:\d\d:\d\d) (\S+) (\d{4})$/;
const IN_NAME = /(\d{4})-?(\d\d)-?(\d\d)[ _T-](\d\d)[-.:_]?([0-5]\d)(?:[-.:_]?([0-5]\d))?/;
const DAY_IN_NAME = /(\d{4})-(\d\d)-(\d\d)/;
const YEARS = { first: 1990, last: 2100 };

const midnightOf = (year, month, day) =>
  year >= YEARS.first && year <= YEARS.last && isExists(Number(year), month - 1, Number(day))
    ? Date.UTC(year, month - 1, day)
    : null;

const isNear = (ms, otherMs) => Math.abs(ms - otherMs) < 2 * millisecondsInDay;

/** Three Croatian words mean the month after in Polish or Czech, which more people speak. That is the guess. */
const readWordDate = (year, word, day, { nearMs, beforeMs, monthBeside, onGuess }) => {
  const dayIn = (month) => midnightOf(year, month, day);
  const months = monthsOf(word).filter(dayIn);
  if (months.length < 2) return months.length ? dayIn(months[0]) : null;
  const beside = monthBeside?.(word);
  const known = months.includes(beside)
    ? beside
    : months.find((month) => isNear(dayIn(month), beforeMs) || isNear(dayIn(month), nearMs));
  if (!known) onGuess?.(word, months);
  return dayIn(known ?? Math.max(...months));
};

const eitherWay = (midnightMs) => ({ dayFirst: midnightMs, monthFirst: midnightMs, yearFirst: midnightMs });

/** A date's midnight if its day, its month or its year comes first, each or null. `mark` stands between its numbers. */
const readBothWays = (text, hints) => {
  const [, first, mark, middle, last] = DATE_PARTS.exec(text.trim()) ?? [];
  if (!first) return eitherWay(null);
  if (first.length === 4) return eitherWay(midnightOf(first, middle, last));
  const year = last.length === 2 ? `20${last}` : last;
  if (/\D/.test(middle)) return eitherWay(readWordDate(year, middle, first, hints));
  const yearFirst = last.length <= 2 ? midnightOf(`20${first}`, middle, last) : null;
  return {
    dayFirst: midnightOf(year, middle, first),
    monthFirst: midnightOf(year, first, middle),
    yearFirst,
    mark,
  };
};

/** Between numbers that could each be the month, points put the day first. Slashes and dashes leave it open. */
const readDate = (text, { order, dayFirstMarks = ".", ...hints }) => {
  const { dayFirst, monthFirst, mark } = readBothWays(text, hints);
  if (dayFirstMarks.includes(mark) || !dayFirst || !monthFirst || dayFirst === monthFirst)
    return dayFirst ?? monthFirst;
  const near = [monthFirst, dayFirst].find((ms) => isNear(ms, hints.nearMs));
  return near ?? { dayFirst, monthFirst }[order] ?? null;
};

const findTime = (cell) => TIME_OF_DAY.exec(cell.trim()) ?? TIME_OF_DAY.exec(inLatinDigits(cell).trim());

const msIntoDay = ([, hours, minutes, seconds, fraction, half]) => {
  const hour = half ? (hours % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hours);
  return hour < 24 ? (hour * 3600 + minutes * 60 + Number(`${seconds}.${fraction ?? 0}`)) * 1000 : null;
};

/** The milliseconds since midnight of "15:49:36.4" or "03:49:36 PM", or null. A date before it is passed over. */
export const readTimeOfDay = (cell) => {
  const found = findTime(cell);
  return found && msIntoDay(found);
};

/**
 * Gives what reads a date and time as a wall time, or null. A date that is open to two readings is the one near
 * `nearMs`, else by `order`: "dayFirst" or "monthFirst". `monthBeside(word)` may tell what a month's name means, and
 * `onGuess(word, months)` is told of one that nothing settles.
 */
export const createStampReader = (hints = {}) => {
  let [dateText, midnightMs] = ["", null];
  return (cell) => {
    const found = findTime(cell);
    if (!found) return null;
    const text = found.input.slice(0, found.index);
    if (text !== dateText)
      [dateText, midnightMs] = [text, readDate(text, { ...hints, beforeMs: midnightMs })];
    const ms = msIntoDay(found);
    return midnightMs === null || ms === null ? null : midnightMs + ms;
  };
};

/** The minutes east of UTC of a zone's letters, or of a text that ends in an offset. Undefined if unknown. */
export const readZone = (text) => {
  const [, sign, hours, minutes] = OFFSET.exec(text) ?? [];
  const eastMin = sign ? (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) : ZONES[text] * 60;
  return Math.abs(eastMin) <= MAX_OFFSET_MIN ? eastMin + 0 : undefined;
};

/** What people write, turned into what loggers do: no weekday, the day before a month's name, and seconds. */
const LOOSE_FORMS = [
  [/(\d)(?:st|nd|rd|th)\b/i, "$1"],
  [/^(?:[a-z]+,? )?([a-z]{3,})\.? (\d\d?),? (\d{4})/i, "$2 $1 $3"],
  [/^[a-z]+\.?,? (?=\d)/i, ""],
  [/^(\d+)\. (\d+)\. (\d+)\.?/, "$1.$2.$3"],
  [/ de /g, " "],
  [/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3"],
  [/([ T]\d\d?:\d\d)(?![:\d])/, "$1:00"],
];
const ZONE_AFTER_TIME = /(:\d\d(?:\.\d+)?) ?(Z|UTC|[+-]\d\d:?\d\d)$/;
const LONGEST_DATE = 60;
/** A spreadsheet that has lost a date's format shows its days since this one. */
const SHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const SHEET_DAYS = /^([3-6]\d{4})(?:[.,](\d+))?$/;

/**
 * A date with or without a time, or null. The midnights are wall times, and null where that order gives no date. A time of
 * 0:00 is how programs write none.
 *
 * @returns {{ dayFirst: number | null, monthFirst: number | null, yearFirst: number | null, hasPoints: boolean,
 *   timeMs: number | null, utcOffsetMin?: number } | null}
 */
export const readDayAndTime = (cell) => {
  if (cell.length > LONGEST_DATE) return null;
  const tidy = LOOSE_FORMS.reduce(
    (text, [from, to]) => text.replace(from, to),
    inLatinDigits(cell).replace(/\s+/g, " "),
  );
  const zone = ZONE_AFTER_TIME.exec(tidy)?.[2];
  const time = findTime(tidy.replace(ZONE_AFTER_TIME, "$1"));
  const text = time ? time.input.slice(0, time.index) : tidy;
  const [, sheetDay, share = 0] = SHEET_DAYS.exec(text) ?? [];
  const { mark, ...days } = sheetDay
    ? eitherWay(SHEET_EPOCH_MS + sheetDay * millisecondsInDay)
    : readBothWays(text, {});
  const timeMs = time ? msIntoDay(time) : Math.round(`0.${share}` * secondsInDay) * 1000;
  if (!Object.values(days).some(Boolean)) return null;
  const utcOffsetMin = zone && readZone(zone.replace("Z", "UTC"));
  return { ...days, hasPoints: mark === ".", timeMs: timeMs || null, utcOffsetMin };
};

/** The minutes east of UTC in "Wed Feb 23 06:39:25 GMT+08:00 2022", if known. */
export const zoneOfJavaDate = (cell) => readZone(JAVA_DATE.exec(cell.trim())?.[4].toUpperCase() ?? "");

/** Gives what reads such a date as `{ wallMs, utcOffsetMin }`, or null. */
export const createJavaDateReader = () => {
  const readStamp = createStampReader();
  return (cell) => {
    const [, month, day, time, , year] = JAVA_DATE.exec(cell.trim()) ?? [];
    const wallMs = year && readStamp(`${day}-${month}-${year} ${time}`);
    return wallMs ? { wallMs, utcOffsetMin: zoneOfJavaDate(cell) } : null;
  };
};

/** The wall time in a name such as "2019-03-22 07-20-09.csv" or "trip-2026-01-05-0815.csv", or null. */
export const wallTimeInName = (name) => {
  const [, year, month, day, hours, minutes, seconds = 0] = IN_NAME.exec(name) ?? [];
  const midnightMs = year && hours < 24 && midnightOf(year, month, day);
  return midnightMs ? midnightMs + (hours * 3600 + minutes * 60 + Number(seconds)) * 1000 : null;
};

/** The wall time of midnight on the day in a name such as "2017-07-05_commute.csv", or null. */
export const dayInName = (name) => {
  const [, year, month, day] = DAY_IN_NAME.exec(name) ?? [];
  return year ? midnightOf(year, month, day) : null;
};

/** The minutes east of UTC of the phone's clock at a moment. */
export const phoneOffsetAt = (ms) => 0 - new Date(ms).getTimezoneOffset();

/** The same, when it showed `wallMs`. Of an hour that it showed twice, the first that is not before `notBeforeMs`. */
export const phoneOffsetFor = (wallMs, notBeforeMs = -Infinity) => {
  const momentBy = (offsetMin) => wallMs - offsetMin * millisecondsInMinute;
  const offsets = [wallMs - millisecondsInDay, wallMs + millisecondsInDay].map(phoneOffsetAt);
  const fitting = offsets.filter((offsetMin) => phoneOffsetAt(momentBy(offsetMin)) === offsetMin);
  return fitting.find((offsetMin) => momentBy(offsetMin) >= notBeforeMs) ?? fitting[0] ?? offsets[0];
};

/** The moment at which the phone's clock showed `wallMs`. */
export const momentOf = (wallMs) => wallMs - phoneOffsetFor(wallMs) * millisecondsInMinute;
