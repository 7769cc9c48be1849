import { remember } from "../../utils/remember.js";
import { classCar } from "./classCar.js";
import { findEffect } from "./effects.js";
import { eraAt, withEras } from "./eras.js";
import { litresOf } from "./estimate.js";
import { scaleFit } from "./fitCar.js";
import { readFuels } from "./fuels.js";
import { howKnown } from "./howKnown.js";
import { FITTED_TANKS, readLogbook } from "./logbook.js";
import { readPump } from "./pump/readPump.js";
import { resizeFit } from "./pump/sizes.js";
import { findTankRise } from "./tankRise.js";
import { teachCar } from "./teachCar.js";
import { readTypedAverages, typedFor } from "./typedAverages.js";
import { describeTank, judgeFillUps } from "./verdicts.js";

/** What a `Car` holds of one era, from what it was `taught` and what the `pump` made of its `tanks`. */
const describeEra = (era, { taught, pump, tanks, averages }) => {
  const { corrections, largeCorrection, sizes, usesAverage } = pump;
  const sized = sizes?.of(era) ?? { size: 1, spread: 0 };
  const isCorrected = Object.keys(corrections).length > 0;
  const fit = sized.scaling
    ? scaleFit(taught.fit, sized.scaling)
    : resizeFit(isCorrected ? taught.fitWith(corrections) : taught.fit, sized);
  const used = isCorrected || sized.scaling ? tanks.filter(({ isUsed }) => isUsed) : [];
  return {
    ...fit,
    unmixed: sized.unmixed,
    corrections,
    lessonFactors: taught.factorsWith(corrections, sized.size),
    largeCorrection,
    tanks,
    known: howKnown(fit, taught.tally, used, usesAverage ? typedFor(averages, era) : null),
  };
};

/** The pump's fits in the fuel of today, each made once: by the `tanks` in it, `{ ...readPump, describe }`. */
const createPumps = (logbook, fuels, known) =>
  remember((tanks) => {
    const today = remember(fuels.tankToday);
    const pump = readPump(logbook, tanks.map(today), known);
    const estimateFor = (tank) => litresOf(known.fit, tank.driving.terms) / fuels.worthOver(tank);
    const describe = remember((tank) => describeTank(tank, pump.judge(today(tank)), estimateFor(tank)));
    return { ...pump, describe };
  });

/**
 * The class's model, taught by the vehicle's `lessons` and put right by its `logbook` and its typed average. Its size may
 * step at each of its marked `changes`, and where the tanks show a lasting rise. Each earlier era is worked out when it
 * is first asked for, from the tanks around its end. The `recent` trips are its latest, oldest first. The lessons are
 * named by `lessonsInEra`: as a trip gives them, litres of LPG or E85 would pass for petrol.
 * @returns {import("../shapes/car.js").Car}
 */
export const learnCar = ({
  vehicle,
  lessons = {},
  logbook = readLogbook(),
  changes = [],
  fuelSpells = [],
  recent = [],
  awaitsTrips = false,
  typical = classCar(vehicle),
}) => {
  const fuels = readFuels(fuelSpells, vehicle, changes);
  const taught = teachCar(typical, lessons, vehicle.fuelType);
  const unmarkedRise = findTankRise(logbook.latest.map(fuels.tankToday), taught.fit, changes.at(-1)?.atMs);
  const steps = unmarkedRise ? [...changes, { atMs: unmarkedRise.sinceMs }] : changes;
  const averages = readTypedAverages(vehicle, steps, fuels.worthAt);
  const pumpOn = createPumps(logbook, fuels, {
    ...taught,
    changes: steps,
    vehicle,
    averages,
    recent: withEras(recent, changes).map(fuels.tripToday),
  });
  const tanksAround = (era) => logbook.around(steps[era]?.atMs ?? Infinity);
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
      growthWith: fuels.growthWith,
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
    at: (atMs) => carIn(eraAt(steps, atMs))(fuels.worthAt(atMs)),
  };
  /** By era, and then by the worth of a litre of its fuel. */
  const carIn = remember((era) => {
    const fitted = tanksFor(era);
    const pump = pumpOn(fitted);
    const own = describeEra(era, { taught, pump, tanks: fitted.map(pump.describe), averages });
    return remember((worth) => ({
      ...shared,
      ...(worth === 1 ? own : resizeFit(own, { size: 1 / worth, spread: 0 })),
      worthAt: (atMs) => fuels.worthAt(atMs) / worth,
      get effects() {
        return changes.map(effectOf);
      },
    }));
  });
  return carIn(steps.length)(1);
};
