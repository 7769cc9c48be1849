import { sum } from "d3-array";
import { remember } from "../../utils/remember.js";
import { classCar } from "./classCar.js";
import { findEffect } from "./effects.js";
import { eraAt, withEras } from "./eras.js";
import { RANGE_DEVIATIONS, spreadOf } from "./estimate.js";
import { scaleFit } from "./fitCar.js";
import { FITTED_TANKS, readLogbook } from "./logbook.js";
import { readPrices } from "./prices.js";
import { isSuspect, readPump } from "./pump.js";
import { resizeFit } from "./sizes.js";
import { findTankRise } from "./tankRise.js";
import { teachCar } from "./teachCar.js";
import { TYPICAL_KM, TYPICAL_TERMS } from "./typicalTrip.js";

/** Less measured driving than this leaves the car as good as unknown. */
const LEAST_MEASURED_KM = 2;
const WELL_KNOWN = { trips: 5, tanks: 3, recordedTanks: 2, townH: 0.25, fastH: 0.1 };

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

/** What a `Car` holds of one era, from what it was `taught` and what the `pump` made of the `fitted` tanks. */
const describeEra = (era, { taught, pump, fitted, vehicle }) => {
  const { corrections, largeCorrection, describe, sizes, usesAverage } = pump;
  const sized = sizes?.of(era) ?? { size: 1, spread: 0 };
  const isCorrected = Object.keys(corrections).length > 0;
  const fit = sized.scaling
    ? scaleFit(taught.fit, sized.scaling)
    : resizeFit(isCorrected ? taught.fitWith(corrections) : taught.fit, sized);
  const tanks = fitted.map((tank) => describe(tank));
  const used = largeCorrection?.isAgreed === false ? [] : tanks.filter(({ isUsed }) => isUsed);
  const average = usesAverage ? vehicle.averageLPer100 : null;
  return {
    ...fit,
    corrections,
    lessonFactors: taught.factorsWith(corrections, sized.size),
    largeCorrection,
    tanks,
    known: howKnown(fit, taught.tally, isCorrected || sized.scaling ? used : [], average),
  };
};

/**
 * The class's model, taught by the vehicle's `lessons` and put right by its `logbook` and its typed average. Its size may
 * step at each of its marked `changes`, and where the tanks show a lasting rise. Each earlier era is worked out when it
 * is first asked for, from the tanks around its end. The `recent` trips are its latest, oldest first.
 * @returns {import("../shapes/car.js").Car}
 */
export const learnCar = ({
  vehicle,
  lessons = {},
  logbook = readLogbook(),
  changes = [],
  recent = [],
  awaitsTrips = false,
  typical = classCar(vehicle),
}) => {
  const taught = teachCar(typical, lessons);
  const unmarkedRise = findTankRise(logbook.latest, taught.fit, changes.at(-1)?.atMs);
  const steps = unmarkedRise ? [...changes, { atMs: unmarkedRise.sinceMs }] : changes;
  const known = { ...taught, changes: steps, vehicle, recent: withEras(recent, changes) };
  const tanksAround = (era) => logbook.around(steps[era]?.atMs ?? Infinity);
  const pumpOn = remember((tanks) => readPump(logbook, tanks, known));
  const latest = tanksAround(steps.length);
  /** An era that the latest tanks hold enough of needs no fit of its own. */
  const tanksFor = (era) =>
    latest[FITTED_TANKS / 2]?.fromMs <= steps[era]?.atMs ? latest : tanksAround(era);

  const effectOf = remember((change) =>
    findEffect(changes.indexOf(change), {
      changes,
      lastEra: steps.length,
      sizesAround: (era) => pumpOn(tanksAround(era)).sizes,
      covariance: taught.fit.covariance,
    }),
  );
  const shared = {
    family: typical.family,
    awaitsTrips,
    recent,
    changes,
    unmarkedRise,
    effectOf,
    ...judgeFillUps(logbook, pumpOn(latest).describe, vehicle.pricePerL),
    at: (atMs) => carIn(eraAt(steps, atMs)),
  };
  const carIn = remember((era) => {
    const fitted = tanksFor(era);
    const own = describeEra(era, { taught, pump: pumpOn(fitted), fitted, vehicle });
    return {
      ...shared,
      ...own,
      get effects() {
        return changes.map(effectOf);
      },
    };
  });
  return carIn(steps.length);
};
