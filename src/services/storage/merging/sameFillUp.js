import { difference, group, least } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";
import { dayOf } from "../../../utils/calendar.js";

/** One entry may be rounded, or converted from gallons and miles. */
const SAME_LITRES = 0.5;
const SAME_KM = 2;

const dayKey = ({ atMs }) => Math.floor(atMs / millisecondsInDay);
const odometerKey = ({ odometerKm }) => (odometerKm === null ? NaN : Math.floor(odometerKm / SAME_KM));

const haveSameLitres = (a, b) => Math.abs(a.litres - b.litres) <= SAME_LITRES;
const haveReadings = (a, b) => a.odometerKm !== null && b.odometerKm !== null;
const readAlike = (a, b) => haveReadings(a, b) && Math.abs(a.odometerKm - b.odometerKm) <= SAME_KM;

/** The odometer tells better than the date, since a receipt may be entered days later. */
const isSameFillUp = (a, b) =>
  a.vehicleId === b.vehicleId &&
  haveSameLitres(a, b) &&
  (haveReadings(a, b) ? readAlike(a, b) : Math.abs(a.atMs - b.atMs) < millisecondsInDay / 2);

const wasMended = (a, b) => dayOf(a.atMs) === dayOf(b.atMs) && (haveSameLitres(a, b) || readAlike(a, b));

/** Each is taken once, since two like payments in one list are both real. */
const pairBy = (isSame, arriving, here) => {
  const indexes = [dayKey, odometerKey].map((keyOf) => ({ keyOf, byKey: group(here, keyOf) }));
  const [pairs, taken] = [new Map(), new Set()];
  for (const fillUp of arriving) {
    const near = indexes.flatMap(({ keyOf, byKey }) => {
      const key = keyOf(fillUp);
      return Number.isNaN(key) ? [] : [key - 1, key, key + 1].flatMap((each) => byKey.get(each) ?? []);
    });
    const alike = near.filter((other) => !taken.has(other) && isSame(fillUp, other));
    const same = least(alike, (other) => Math.abs(other.atMs - fillUp.atMs));
    if (!same) continue;
    pairs.set(fillUp, same);
    taken.add(same);
  }
  return pairs;
};

/** Which of the fill-ups `here` each arriving one is, as a map between them. */
export const pairFillUps = (arriving, here) => pairBy(isSameFillUp, arriving, here);

/**
 * The same for the rows of another app's list. An export knows by its id a fill-up whose amount or reading was mended
 * since. A row has no id, and is known by its day and the other of the two.
 */
export const pairListed = (listed, here) => {
  const pairs = pairFillUps(listed, here);
  const left = listed.filter((fillUp) => !pairs.has(fillUp));
  return new Map([...pairs, ...pairBy(wasMended, left, [...difference(here, pairs.values())])]);
};
