// Holds a car's model against drives whose fuel is known.
import { mean, range, sum } from "d3-array";
import { classCar } from "../../src/services/car/classCar.js";
import { litresOf, rangeOf } from "../../src/services/car/estimate.js";
import { learnCar } from "../../src/services/car/learnCar.js";
import { logbookOf } from "../../test/fillUps.js";
import { DAY_MS, totalLessons } from "../../test/series.js";
import { createDice } from "./inventedCars.js";

/**
 * @typedef {object} TestCar
 * @property {string} name
 * @property {object} vehicle
 * @property {{ lessons: object, upTo: Object<number, object>, phone: object, litres: number }[]} drives Each one's lessons
 *   with an adapter, those with no fuel read above some speeds, its sums by the phone alone, and its true fuel.
 * @property {{ kmh: number, lPer100: number, plainLPer100: number }[]} steady Its consumption at some steady speeds:
 *   the truth or its measured curve, and the same without leaning on any model.
 */

const MOST_TAUGHT = 8;
/** A car's drives are divided this many times, each time from a later one on. */
export const DIVISIONS = 4;
const TANKS = { count: 3, litres: 30, levelSpreadL: 0.5 };
const TYPED_SPREAD = 0.04;

const litresIn = (drives) => sum(drives, ({ litres }) => litres);
const kmIn = (drives) => sum(drives, ({ phone }) => phone.km);
const asTrips = (drives) =>
  drives.map(({ phone }, i) => ({ sums: phone, startedAt: (i + 1) * DAY_MS, endedAt: (i + 1.1) * DAY_MS }));

/** Each tank is the same drives, as many times over as fill it. */
const tanksOf = (drives, { normal }) => {
  const tank = range(Math.ceil(TANKS.litres / litresIn(drives))).flatMap(() => drives);
  const levelsL = range(TANKS.count + 1).map(() => TANKS.levelSpreadL * normal());
  const fillUps = levelsL.map((levelL, n) => ({
    id: `fill-up ${n}`,
    atMs: (n * tank.length + 0.5) * DAY_MS,
    litres: litresIn(tank) + levelL - (levelsL[n - 1] ?? 0),
    odometerKm: n * kmIn(tank),
    full: true,
    cost: null,
  }));
  return logbookOf(fillUps, asTrips(range(TANKS.count).flatMap(() => tank)));
};

/** Half of the drives are `judged`, and the others `recorded`. `evidence` is what `learnCar` gets, for each way of knowing a car. */
export const divide = ({ vehicle, drives }, division, dice, typedSpread = TYPED_SPREAD) => {
  const first = Math.floor((division * drives.length) / DIVISIONS);
  const turned = [...drives.slice(first), ...drives.slice(0, first)];
  const taught = turned.splice(0, Math.min(MOST_TAUGHT, Math.floor(drives.length / 2)));
  const averageLPer100 = ((100 * litresIn(drives)) / kmIn(drives)) * (1 + typedSpread * dice.normal());
  return {
    judged: turned,
    recorded: asTrips(taught),
    evidence: {
      class: { vehicle },
      adapter: { vehicle, lessons: totalLessons(taught) },
      tanks: { vehicle, logbook: tanksOf(taught, dice) },
      average: { vehicle: { ...vehicle, averageLPer100 }, recent: asTrips(drives) },
      hindsight: { vehicle, lessons: totalLessons(drives) },
    },
  };
};

const judge = (car, drives) => {
  const trips = drives.map(({ phone: { driven, km }, litres }) => {
    const [low, high] = rangeOf(car, driven, km);
    return { estimate: litresOf(car, driven), low, high, litres };
  });
  return {
    error: mean(trips, ({ estimate, litres }) => Math.abs(estimate / litres - 1)),
    rangeHolds: mean(trips, ({ low, high, litres }) => litres >= low && litres <= high),
    rangeHalfWidth: mean(trips, ({ low, high, estimate }) => (high - low) / 2 / estimate),
  };
};

const mapValues = (object, change) =>
  Object.fromEntries(Object.keys(object).map((key) => [key, change(key)]));

/** The mean of some scores, in which a missing figure does not count. */
export const meanScores = (all) =>
  mapValues(all[0], (way) => mapValues(all[0][way], (name) => mean(all, (scores) => scores[way][name])));

/**
 * Gives `score(prior)`: how the phone-only trips of a car come out, as shares, when it is known by its `class`, by
 * `adapter` trips, by `tanks` and by a typed `average`. In `hindsight` the judged trips teach it too, which shows what
 * no learning can remove. Every prior meets the same noise.
 * @param {TestCar} testCar
 */
export const scorerOf = (testCar, seed) => {
  const dice = createDice(seed + 1);
  const divisions = range(DIVISIONS).map((division) => divide(testCar, division, dice));
  return (prior) => {
    const typical = classCar(testCar.vehicle, prior);
    return meanScores(
      divisions.map(({ judged, evidence }) =>
        mapValues(evidence, (way) => judge(learnCar({ ...evidence[way], typical }), judged)),
      ),
    );
  };
};
