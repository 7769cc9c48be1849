import { sum } from "d3-array";
import { daysInYear, millisecondsInDay } from "date-fns/constants";
import { classCar } from "./classCar.js";
import { RANGE_DEVIATIONS, spreadOf } from "./estimate.js";
import { fitCar, scaleFit } from "./fitCar.js";
import { readLessons } from "./lessons.js";
import { pricesOf, readPump } from "./pump.js";
import { TYPICAL_KM, TYPICAL_TERMS } from "./typicalTrip.js";

/** Less measured driving than this leaves the car as good as unknown. */
const LEAST_MEASURED_KM = 2;
const WELL_KNOWN = { trips: 5, tanks: 3, townH: 0.25, fastH: 0.1 };
/** The trips of this long tell how far the car goes in a year, until the odometer does. */
export const RECENT_MS = 56 * millisecondsInDay;
const LEAST_SPAN = { odometerMs: 28 * millisecondsInDay, tripsMs: 4 * millisecondsInDay };
const LEAST_RECENT_TRIPS = 5;
const WEEK_MS = 7 * millisecondsInDay;
const YEAR_MS = daysInYear * millisecondsInDay;

const nextLesson = (tally, tankCount) => {
  if (!tally.trips && !tankCount) return "adapterOrFillUps";
  if (tally.trips && tally.trips < WELL_KNOWN.trips) return "moreTrips";
  if (tally.trips && tally.fast < WELL_KNOWN.fastH) return "fastRoads";
  if (tally.trips && tally.town < WELL_KNOWN.townH) return "town";
  if (!tankCount) return "fillUps";
  return tankCount < WELL_KNOWN.tanks ? "moreFillUps" : null;
};

const howKnown = (fit, tally, tanks) => {
  const tankCount = tanks.filter(({ unused }) => !unused).length;
  const isTaught = tally.km >= LEAST_MEASURED_KM || tankCount > 0;
  const isKnown = tally.trips >= WELL_KNOWN.trips || tankCount >= WELL_KNOWN.tanks;
  return {
    level: isKnown ? "known" : isTaught ? "learning" : "class",
    tripCount: tally.trips,
    measuredKm: tally.trips ? tally.km : 0,
    tankCount,
    margin: Math.sinh(RANGE_DEVIATIONS * spreadOf(fit, TYPICAL_TERMS, TYPICAL_KM)),
    next: nextLesson(tally, tankCount),
  };
};

/** Only tanks whose odometer can be believed count, and trips are spread over a week at least, for its weekend. */
const yearlyKm = (tanks, trips) => {
  const sound = tanks.filter(({ unused }) => !unused);
  const odometerMs = sum(sound, ({ fromMs, toMs }) => toMs - fromMs);
  if (odometerMs >= LEAST_SPAN.odometerMs) return (sum(sound, ({ km }) => km) * YEAR_MS) / odometerMs;
  const lastMs = trips[trips.length - 1]?.startedAt;
  const recent = trips.filter(({ startedAt, sums }) => sums && startedAt > lastMs - RECENT_MS);
  const spanMs = lastMs - recent[0]?.startedAt;
  if (!(spanMs >= LEAST_SPAN.tripsMs) || recent.length < LEAST_RECENT_TRIPS) return null;
  const drivenMs = Math.max(WEEK_MS, (spanMs * recent.length) / (recent.length - 1));
  return (sum(recent, ({ sums }) => sums.km) * YEAR_MS) / drivenMs;
};

/**
 * The class's model, taught by the vehicle's `lessons` and put right by the pump. `fillUps` and `recent` trips
 * are oldest first. The trips reach back to `pumpFromMs(fillUps)`, and `RECENT_MS` from the latest.
 * @returns {import("../shapes/car.js").Car}
 */
export const learnCar = ({ vehicle, lessons = {}, fillUps = [], recent = [] }) => {
  const typical = classCar(vehicle);
  const taught = readLessons(lessons);
  const uncorrected = fitCar(typical, taught);
  const { tanks, corrections, scaling } = readPump(fillUps, recent, uncorrected.coefficients);
  let fit = uncorrected;
  if (scaling) fit = scaleFit(uncorrected, scaling);
  else if (Object.keys(corrections).length) fit = fitCar(typical, readLessons(lessons, corrections));
  return {
    ...fit,
    family: typical.family,
    uncorrected: uncorrected.coefficients,
    corrections,
    tanks,
    prices: pricesOf(fillUps, vehicle),
    kmPerYear: yearlyKm(tanks, recent),
    known: howKnown(fit, taught.tally, tanks),
  };
};
