import { remember } from "../../utils/remember.js";
import { classCar } from "./classCar.js";
import { findEffect } from "./effects.js";
import { eraAt, withEras } from "./eras.js";
import { scaleFit } from "./fitCar.js";
import { howKnown } from "./howKnown.js";
import { FITTED_TANKS, readLogbook } from "./logbook.js";
import { readPump } from "./pump.js";
import { resizeFit } from "./sizes.js";
import { findTankRise } from "./tankRise.js";
import { teachCar } from "./teachCar.js";
import { describeTank, judgeFillUps } from "./verdicts.js";

/** What a `Car` holds of one era, from what it was `taught` and what the `pump` made of the `fitted` tanks. */
const describeEra = (era, { taught, pump, fitted, vehicle }) => {
  const { corrections, largeCorrection, judge, sizes, usesAverage } = pump;
  const sized = sizes?.of(era) ?? { size: 1, spread: 0 };
  const isCorrected = Object.keys(corrections).length > 0;
  const fit = sized.scaling
    ? scaleFit(taught.fit, sized.scaling)
    : resizeFit(isCorrected ? taught.fitWith(corrections) : taught.fit, sized);
  const tanks = fitted.map((tank) => describeTank(tank, taught.fit, judge(tank)));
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
    ...judgeFillUps(
      logbook,
      remember((tank) => describeTank(tank, taught.fit, pumpOn(latest).judge(tank))),
      vehicle.pricePerL,
    ),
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
