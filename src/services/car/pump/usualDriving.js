import { sum } from "d3-array";
import { addDriving, drivingWithin, noDriving } from "../driving.js";
import { TYPICAL_KM, TYPICAL_TERMS } from "../typicalTrip.js";

/** On real cars, how far the model's litres a kilometre lie from the typical trip's for a driver, and from that for a trip. */
const MIX_SPREADS = { driver: 0.43, trip: 0.24 };
/** The typical trip weighs as much as this many of the driver's own. */
const BORROWED_TRIPS = (MIX_SPREADS.trip / MIX_SPREADS.driver) ** 2;

/**
 * The driver's mix of driving: what the `tanks` and the `recent` trips hold, made up with the typical trip while
 * there is little. `spread` is how far its consumption may be from that of all their trips.
 *
 * With trips of lengths d, the driving counts as n = km·Σd / Σd² trips, so one long journey is not taken for a habit.
 * The typical trip's share is k / (k + n) for k `BORROWED_TRIPS`, and spread² = that share × the drivers' spread².
 * @returns {import("../../shapes/car.js").Driving & { spread: number }}
 */
export const usualDriving = (tanks, recent) => {
  const trips = recent.filter(({ sums }) => sums);
  const usual = noDriving();
  let fromMs = -Infinity;
  for (const tank of tanks) {
    addDriving(addDriving(usual, drivingWithin(trips, fromMs, tank.fromMs)), tank.driving);
    fromMs = tank.toMs;
  }
  addDriving(usual, drivingWithin(trips, fromMs, Infinity));

  const tripKm = sum(trips, ({ sums }) => sums.km ** 2) / sum(trips, ({ sums }) => sums.km) || TYPICAL_KM;
  const typicalKm = BORROWED_TRIPS * tripKm;
  addDriving(usual, { ...noDriving(), km: TYPICAL_KM, terms: TYPICAL_TERMS }, typicalKm / TYPICAL_KM);
  return { ...usual, spread: MIX_SPREADS.driver * Math.sqrt(typicalKm / usual.km) };
};
