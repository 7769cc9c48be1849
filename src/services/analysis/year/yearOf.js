// The one year that a report's advice, a journey's page and Progress all quote.
import { sort, sum } from "d3-array";
import { costOf } from "../accountFor.js";
import { priceTrip } from "../priceTrip.js";
import { OWN_CAUSES } from "../savings.js";
import { showsEstimates } from "../standing.js";
import { WORTHWHILE_SHARE, addedBy, fuelOf, savedBy } from "./addUp.js";
import { TELLING_DAYS, odometerYearOf } from "./odometerYear.js";
import { kmOf, recurrenceOf } from "./recurrence.js";

const yearlyKm = (counted) => sum(counted, ({ trip, times }) => times * kmOf(trip));
const isOrdinary = ({ isOnce }) => !isOnce;

/** A hurried day is not a year of them: the trip on which a cause cost most a km recurs only as the next does. */
const tameCostliest = (trips) => {
  for (const cause of OWN_CAUSES) {
    const perKm = ({ trip, byKind }) => (byKind[cause] ?? 0) / kmOf(trip);
    const [costliest, next] = sort(trips.filter(perKm), (trip) => -perKm(trip));
    if (costliest) costliest.recurs[cause] = next ? perKm(next) / perKm(costliest) : 0;
  }
};

/** The `trips` with the ordinary ones' `times` multiplied. */
const scaled = (trips, factor) =>
  trips.map((trip) => (trip.isOnce ? trip : { ...trip, times: factor * trip.times }));

const amountsOf = (trips, car) => {
  const totalL = fuelOf(trips);
  const price = { pricePerL: car.priceAt(Infinity) };
  const amountOf = (fuelL) => ({ fuelL, cost: costOf(fuelL, price), share: totalL && fuelL / totalL });
  const causes = OWN_CAUSES.map((cause) => ({ cause, ...amountOf(addedBy(trips, cause)) }));
  const changes = OWN_CAUSES.map((cause) => {
    const { fuelL, addedS } = savedBy(trips, cause);
    return { cause, addedS, ...amountOf(fuelL) };
  }).filter(({ share }) => share > WORTHWHILE_SHARE);
  return {
    fuel: amountOf(totalL),
    driver: amountOf(sum(causes, ({ fuelL }) => fuelL)),
    causes: sort(causes, ({ fuelL }) => -fuelL),
    changes: sort(changes, ({ fuelL }) => -fuelL),
  };
};

const workOut = (car) => {
  const { counted, ...weeks } = recurrenceOf(car.recent) ?? { counted: [] };
  const trips = counted.filter(({ trip }) => trip.sums);
  for (const each of trips) Object.assign(each, priceTrip(each.trip, car), { recurs: {} });
  const ordinary = trips.filter(isOrdinary);
  if (!ordinary.length) return null;
  tameCostliest(ordinary);

  const recordedKm = yearlyKm(counted);
  const odometerKm = odometerYearOf(car, car.recent.at(-1).startedAt);
  // The odometer can show a first week or two to be busy ones, but not a month.
  const isTelling = weeks.toDay - weeks.fromDay >= TELLING_DAYS;
  const leastKm = isTelling ? recordedKm : sum(counted, ({ trip }) => kmOf(trip));
  const km = Math.max(odometerKm ?? recordedKm, leastKm);
  /** By which the ordinary ones among `some` trips make up the year's distance. */
  const factorOf = (some) => 1 + (km - yearlyKm(some)) / yearlyKm(some.filter(isOrdinary));
  return {
    ...weeks,
    ...amountsOf(scaled(trips, factorOf(trips)), car),
    showsLitres: showsEstimates(car),
    estimated: trips.some(({ fuel }) => fuel.estimatedL > 0),
    tripCount: trips.length,
    km,
    isByOdometer: km === odometerKm,
    unrecordedKm: Math.max(0, km - recordedKm),
    onceKm: yearlyKm(counted.filter(({ isOnce }) => isOnce)),
    recorded: scaled(counted, Math.min(1, factorOf(counted))),
  };
};

const years = new WeakMap();

/**
 * A year like the car's recent weeks, by the car as it is and at today's price. Its distance is the odometer's, else the
 * trips'. Driving that was not recorded, or whose report waits, is taken to be like the ordinary trips.
 * @returns {import("../../shapes/progress.js").Year | null} Null while there is too little driving.
 */
export const yearOf = (car) => {
  if (!years.has(car)) years.set(car, workOut(car));
  return years.get(car);
};
