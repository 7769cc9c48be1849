import { sort, sum } from "d3-array";
import { daysInYear, millisecondsInDay, millisecondsInWeek } from "date-fns/constants";
import { RECENT_WEEKS } from "./recurrence.js";

const YEAR_MS = daysInYear * millisecondsInDay;
/** So long tells how far a car goes, from its tanks or from its trips. */
export const TELLING_DAYS = 28;
/** The odometer and the trips differ by less than this by chance. */
export const UNRECORDED_SHARE = 0.1;

const spanOf = ({ fromMs, toMs }) => toMs - fromMs;

/** The middle tank's km a millisecond. Each weighs √(time × km): by time a pause would decide, and by km a holiday. */
const ordinaryRateOf = (tanks) => {
  const weightOf = (tank) => Math.sqrt(spanOf(tank) * tank.km);
  let left = sum(tanks, weightOf) / 2;
  const middle = sort(tanks, (tank) => -tank.km / spanOf(tank)).find((tank) => (left -= weightOf(tank)) <= 0);
  return middle.km / spanOf(middle);
};

/** The believed tanks of the last weeks before `nowMs`, or else of the last year, if they span enough. */
const tellingAmong = (tanks, nowMs) =>
  [RECENT_WEEKS * millisecondsInWeek, YEAR_MS]
    .map((backMs) => tanks.filter(({ isUsed, km, toMs }) => isUsed && km && toMs > nowMs - backMs))
    .find((some) => sum(some, spanOf) >= TELLING_DAYS * millisecondsInDay);

/**
 * year = the km of the latest tanks + the rest of a year at their ordinary rate. Null with too few, and where the trips
 * hold all their driving, since those also show a pause or a holiday.
 */
export const odometerYearOf = ({ tanks, largeCorrection }, nowMs) => {
  const telling = tellingAmong(tanks, nowMs);
  // A correction that waits for the driver's word may be an odometer in the other unit.
  if (!telling || largeCorrection?.isAgreed === false) return null;
  const spanMs = sum(telling, spanOf);
  const km = sum(telling, (tank) => tank.km);
  if (sum(telling, (tank) => tank.km * tank.recordedShare) > (1 - UNRECORDED_SHARE) * km) return null;
  return spanMs >= YEAR_MS ? (km * YEAR_MS) / spanMs : km + (YEAR_MS - spanMs) * ordinaryRateOf(telling);
};
