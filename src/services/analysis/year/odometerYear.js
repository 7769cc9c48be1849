import { sort, sum } from "d3-array";
import { daysInYear, millisecondsInDay } from "date-fns/constants";

const YEAR_MS = daysInYear * millisecondsInDay;
const LEAST_MS = 28 * millisecondsInDay;

const spanOf = ({ fromMs, toMs }) => toMs - fromMs;

/** The km a millisecond that the car kept to or passed for half of the time. A holiday's tanks are soon over. */
const ordinaryRateOf = (tanks, spanMs) => {
  let passedMs = 0;
  const middle = sort(tanks, (tank) => -tank.km / spanOf(tank)).find(
    (tank) => (passedMs += spanOf(tank)) >= spanMs / 2,
  );
  return middle.km / spanOf(middle);
};

/**
 * year = the km of the believed tanks + the rest of a year at their ordinary rate. Tanks that ended over a year before
 * `nowMs` tell of another life. Null while the others span too little.
 */
export const odometerYearOf = ({ tanks, largeCorrection }, nowMs) => {
  const telling = tanks.filter(({ isUsed, km, toMs }) => isUsed && km && toMs > nowMs - YEAR_MS);
  const spanMs = sum(telling, spanOf);
  // A correction that waits for the driver's word may be an odometer in the other unit.
  if (spanMs < LEAST_MS || largeCorrection?.isAgreed === false) return null;
  const km = sum(telling, (tank) => tank.km);
  return spanMs >= YEAR_MS
    ? (km * YEAR_MS) / spanMs
    : km + (YEAR_MS - spanMs) * ordinaryRateOf(telling, spanMs);
};
