import { sum } from "d3-array";
import { daysInYear, millisecondsInDay } from "date-fns/constants";
import { classCar } from "./classCar.js";
import { RANGE_DEVIATIONS, spreadOf } from "./estimate.js";
import { fitCar, scaleFit } from "./fitCar.js";
import { readLessons } from "./lessons.js";
import { readPrices } from "./prices.js";
import { SUSPECT_VERDICTS, readPump } from "./pump.js";
import { TYPICAL_KM, TYPICAL_TERMS } from "./typicalTrip.js";

/** Less measured driving than this leaves the car as good as unknown. */
const LEAST_MEASURED_KM = 2;
const WELL_KNOWN = { trips: 5, tanks: 3, recordedTanks: 2, townH: 0.25, fastH: 0.1 };
/** The trips of this long tell how far the car goes in a year, until the odometer does. */
export const RECENT_MS = 56 * millisecondsInDay;
const LEAST_SPAN = { odometerMs: 28 * millisecondsInDay, tripsMs: 4 * millisecondsInDay };
const LEAST_RECENT_TRIPS = 5;
const WEEK_MS = 7 * millisecondsInDay;
const YEAR_MS = daysInYear * millisecondsInDay;

const nextLesson = (tally, tankCount, areTanksEnough) => {
  if (!tally.trips && !tankCount) return "adapterOrFillUps";
  if (tally.trips && tally.trips < WELL_KNOWN.trips) return "moreTrips";
  if (tally.trips && tally.fast < WELL_KNOWN.fastH) return "fastRoads";
  if (tally.trips && tally.town < WELL_KNOWN.townH) return "town";
  if (!tankCount) return "fillUps";
  return areTanksEnough ? null : "moreFillUps";
};

const howKnown = (fit, tally, tanks) => {
  const tankCount = tanks.length;
  const isTaught = tally.km >= LEAST_MEASURED_KM || tankCount > 0;
  const areTanksEnough =
    tankCount >= WELL_KNOWN.tanks &&
    sum(tanks, ({ recordedShare }) => recordedShare ?? 1) >= WELL_KNOWN.recordedTanks;
  const isKnown = tally.trips >= WELL_KNOWN.trips || areTanksEnough;
  return {
    level: isKnown ? "known" : isTaught ? "learning" : "class",
    tripCount: tally.trips,
    measuredKm: tally.trips ? tally.km : 0,
    tankCount,
    margin: Math.sinh(RANGE_DEVIATIONS * spreadOf(fit, TYPICAL_TERMS, TYPICAL_KM)),
    next: nextLesson(tally, tankCount, areTanksEnough),
  };
};

/** By the odometer, else by the trips. Those are spread over a week at least, for its weekend. */
const yearlyKm = (tanks, trips) => {
  const sound = tanks.filter(({ km }) => km);
  const odometerMs = sum(sound, ({ fromMs, toMs }) => toMs - fromMs);
  if (odometerMs >= LEAST_SPAN.odometerMs) return (sum(sound, ({ km }) => km) * YEAR_MS) / odometerMs;
  const lastMs = trips[trips.length - 1]?.startedAt;
  const recent = trips.filter(({ startedAt, sums }) => sums && startedAt > lastMs - RECENT_MS);
  const spanMs = lastMs - recent[0]?.startedAt;
  if (!(spanMs >= LEAST_SPAN.tripsMs) || recent.length < LEAST_RECENT_TRIPS) return null;
  const drivenMs = Math.max(WEEK_MS, (spanMs * recent.length) / (recent.length - 1));
  return (sum(recent, ({ sums }) => sums.km) * YEAR_MS) / drivenMs;
};

/** Tells whether a fill-up is in doubt, or lies in a tank that is. */
const inDoubt = ({ tanks, doubts }) => {
  const suspects = tanks.filter(({ verdict }) => SUSPECT_VERDICTS.includes(verdict));
  const ids = new Set([...doubts.keys(), ...suspects.flatMap(({ fillUpIds }) => fillUpIds)]);
  return ({ id }) => ids.has(id);
};

/**
 * The class's model, taught by the vehicle's `lessons` and put right by the pump. `legs[i]` is the `Driving` between
 * `fillUps[i − 1]` and `fillUps[i]`. They are oldest first, and so are the `recent` trips of the last `RECENT_MS`.
 * @returns {import("../shapes/car.js").Car}
 */
export const learnCar = ({ vehicle, lessons = {}, fillUps = [], legs = [], recent = [] }) => {
  const typical = classCar(vehicle);
  const taught = readLessons(lessons);
  let fit = fitCar(typical, taught);
  const pump = readPump({ fillUps, legs, tankL: vehicle.tankL, fit, teacher: taught.teacher });
  const { tanks, corrections, largeCorrection, scaling } = pump;
  const isCorrected = Object.keys(corrections).length > 0;
  if (scaling) fit = scaleFit(fit, scaling);
  else if (isCorrected) fit = fitCar(typical, readLessons(lessons, corrections));
  const used = largeCorrection?.isAgreed === false ? [] : tanks.filter(({ isUsed }) => isUsed);
  return {
    ...fit,
    family: typical.family,
    corrections,
    largeCorrection,
    tanks,
    doubts: Object.fromEntries(pump.doubts),
    ...readPrices(fillUps, vehicle.pricePerL, inDoubt(pump)),
    kmPerYear: yearlyKm(used, recent),
    known: howKnown(fit, taught.tally, isCorrected ? used.filter(({ appLPer100 }) => appLPer100) : []),
  };
};
