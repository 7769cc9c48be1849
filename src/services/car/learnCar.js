import { sum } from "d3-array";
import { daysInYear, millisecondsInDay } from "date-fns/constants";
import { classCar } from "./classCar.js";
import { RANGE_DEVIATIONS, spreadOf } from "./estimate.js";
import { fitCar, scaleFit } from "./fitCar.js";
import { readLessons } from "./lessons.js";
import { readLogbook } from "./logbook.js";
import { readPrices } from "./prices.js";
import { isSuspect, readPump } from "./pump.js";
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
  if (tally.trips && tally.trips < WELL_KNOWN.trips) return "moreTrips";
  if (tally.trips && tally.fast < WELL_KNOWN.fastH) return "fastRoads";
  if (tally.trips && tally.town < WELL_KNOWN.townH) return "town";
  if (!tankCount) return "fillUps";
  return areTanksEnough ? null : "moreFillUps";
};

const howKnown = (fit, tally, tanks, averageLPer100) => {
  const tankCount = tanks.length;
  const isTaught = tally.km >= LEAST_MEASURED_KM || tankCount > 0 || averageLPer100 !== null;
  const areTanksEnough =
    tankCount >= WELL_KNOWN.tanks &&
    sum(tanks, ({ recordedShare }) => recordedShare ?? 1) >= WELL_KNOWN.recordedTanks;
  const isKnown = tally.trips >= WELL_KNOWN.trips || areTanksEnough;
  return {
    level: isKnown ? "known" : isTaught ? "learning" : "class",
    tripCount: tally.trips,
    measuredKm: tally.trips ? tally.km : 0,
    tankCount,
    averageLPer100,
    margin: Math.sinh(RANGE_DEVIATIONS * spreadOf(fit, TYPICAL_TERMS, TYPICAL_KM)),
    next: isTaught ? nextLesson(tally, tankCount, areTanksEnough) : "average",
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

/** The `priceAt` and `rowOf` of a `Car`. They judge only the tanks and prices that they are asked about. */
const judgeFillUps = ({ doubts, tankOf, paid }, describe, typedPerL) => {
  const tankAround = ({ id }) => (tankOf.has(id) ? describe(tankOf.get(id)) : null);
  const isInDoubt = (fillUp) => doubts.has(fillUp.id) || isSuspect(tankAround(fillUp));
  const { priceAt, hasOddPrice } = readPrices(paid, typedPerL, isInDoubt);
  const rowOf = (fillUp) => {
    const tank = tankAround(fillUp);
    return {
      fillUp,
      tank: tank?.fillUpIds.at(-1) === fillUp.id ? tank : null,
      isInTank: Boolean(tank),
      doubt: doubts.get(fillUp.id) ?? null,
      hasOddPrice: hasOddPrice(fillUp),
    };
  };
  return { priceAt, rowOf };
};

/**
 * The class's model, taught by the vehicle's `lessons` and put right by its `logbook` and its typed average. The `recent`
 * trips are those of the last `RECENT_MS`, oldest first.
 * @returns {import("../shapes/car.js").Car}
 */
export const learnCar = ({
  vehicle,
  lessons = {},
  logbook = readLogbook(),
  changes = [],
  recent = [],
  awaitsTrips = false,
}) => {
  const typical = classCar(vehicle);
  const taught = readLessons(lessons);
  let fit = fitCar(typical, taught);
  const pump = readPump(logbook, { fit, teacher: taught.teacher, vehicle, recent });
  const { describe, corrections, largeCorrection, scaling, usesAverage } = pump;
  const isCorrected = Object.keys(corrections).length > 0;
  if (scaling) fit = scaleFit(fit, scaling);
  else if (isCorrected) fit = fitCar(typical, readLessons(lessons, corrections));
  const tanks = logbook.fitted.map((tank) => describe(tank));
  const used = largeCorrection?.isAgreed === false ? [] : tanks.filter(({ isUsed }) => isUsed);
  const car = {
    ...fit,
    family: typical.family,
    awaitsTrips,
    corrections,
    largeCorrection,
    tanks,
    recent,
    ...judgeFillUps(logbook, describe, vehicle.pricePerL),
    kmPerYear: yearlyKm(used, recent),
    known: howKnown(
      fit,
      taught.tally,
      isCorrected || scaling ? used : [],
      usesAverage ? vehicle.averageLPer100 : null,
    ),
    at: () => car,
    effects: changes.map((change) => ({ change, share: null, range: null, verdict: "tooSoon" })),
  };
  return car;
};
