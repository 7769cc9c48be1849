import { millisecondsInHour } from "date-fns/constants";
import { countReadings } from "./countReadings.js";
import { noDriving, totalDriving } from "./driving.js";
import { SAME_PLACE_KM, checkOdometer } from "./odometer.js";

/**
 * @typedef {object} Stop One visit to a station, however many payments it took.
 * @property {string[]} ids Its fill-ups, but for one that was entered twice.
 * @property {number} atMs
 * @property {number} litres
 * @property {boolean} full
 * @property {boolean} confirmed
 * @property {number | null} odometerKm Null too if it does not fit the others.
 * @property {number | null} sinceKm
 * @property {number} odometer Readings can be subtracted where this is the same.
 * @property {number} missed How many stops so far follow a fill-up that was missed.
 * @property {import("../shapes/car.js").Driving} leg What was recorded since the stop before.
 */

const [AT_THE_PUMP_MS, SAME_DAY_MS] = [millisecondsInHour / 2, 12 * millisecondsInHour];

const haveReadings = (a, b) => a.odometerKm != null && b.odometerKm != null;
const readAlike = (a, b) => Math.abs(a.odometerKm - b.odometerKm) <= SAME_PLACE_KM;

const repeats = (fillUp, before) =>
  !fillUp.confirmed &&
  fillUp.litres === before.litres &&
  (haveReadings(fillUp, before) ? readAlike(fillUp, before) : fillUp.atMs - before.atMs < SAME_DAY_MS);

const isPaidAt = (stop, fillUp, leg) =>
  haveReadings(stop, fillUp)
    ? readAlike(stop, fillUp) && fillUp.atMs - stop.atMs < SAME_DAY_MS
    : leg.km <= SAME_PLACE_KM && fillUp.atMs - stop.atMs < AT_THE_PUMP_MS;

const joinPayments = (fillUps, legs, doubts) => {
  const stops = [];
  let since = [];
  fillUps.forEach((fillUp, i) => {
    since.push(legs[i] ?? noDriving());
    // A copy that was entered later can stand behind the next fill-up.
    if (fillUps.slice(Math.max(0, i - 2), i).some((before) => repeats(fillUp, before)))
      return doubts.set(fillUp.id, "twice");
    const [last, leg] = [stops[stops.length - 1], totalDriving(since)];
    if (last && !fillUp.follows && isPaidAt(last, fillUp, leg)) {
      last.ids.push(fillUp.id);
      last.litres += fillUp.litres;
      last.full ||= fillUp.full;
      last.odometerKm ??= fillUp.odometerKm ?? null;
      return;
    }
    const { id, atMs, litres, full, confirmed, odometerKm = null, sinceKm = null, follows } = fillUp;
    const odometer = (last?.odometer ?? 0) + Number(follows === "newOdometer");
    const missed = (last?.missed ?? 0) + Number(follows === "missed");
    stops.push({ ids: [id], atMs, litres, full, confirmed, odometerKm, sinceKm, odometer, missed, leg });
    since = [];
  });
  return stops;
};

/**
 * The `stops` that a vehicle's fill-ups make, and `doubts` by fill-up id about those that repeat another or whose
 * reading is left out. `legs[i]` is what was recorded between fill-ups `i − 1` and `i`.
 * @returns {{ stops: Stop[], doubts: Map<string, "twice" | "odometer"> }}
 */
export const readStops = (fillUps, legs) => {
  const doubts = new Map();
  const stops = joinPayments(fillUps, legs, doubts);
  countReadings(stops);
  checkOdometer(stops, doubts);
  return { stops, doubts };
};
