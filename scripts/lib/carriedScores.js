// Holds the curve that is carried on to unmeasured speeds against a car's known consumption there.
import { cross, mean, range } from "d3-array";
import { carryCurve } from "../../src/services/analysis/steady/carryCurve.js";
import { fitCurve } from "../../src/services/analysis/steady/steadyCurve.js";
import { learnCar } from "../../src/services/car/learnCar.js";
import { totalLessons } from "../../test/series.js";
import { DIVISIONS, divide, meanScores } from "./estimateScores.js";
import { createDice } from "./inventedCars.js";

const JUDGED_KMH = 90;
/** Two speeds that a driver would compare are about 20 km/h apart. */
const APART_KMH = { least: 15, most: 35 };
/** As far as the app takes a typed average to be off. */
const TYPED_SPREAD = 0.07;
const ROUNDS = 3;

const isJudged = ({ kmh }) => kmh >= JUDGED_KMH;
const holds = ({ range: [low, high], truth }) => truth >= low && truth <= high;

/** A saving's figures are shares of the faster speed's fuel. */
const judge = (evidence, steady) => {
  const car = learnCar(evidence);
  const { at, saving } = carryCurve(fitCurve(evidence.lessons ?? {}, car), car);
  const levels = steady.filter(isJudged).map(({ kmh, lPer100 }) => ({ ...at(kmh), truth: lPer100 }));
  const savings = cross(steady, steady.filter(isJudged))
    .filter(([a, b]) => b.kmh - a.kmh >= APART_KMH.least && b.kmh - a.kmh <= APART_KMH.most)
    .map(([a, b]) => ({
      ...saving(a.kmh, b.kmh),
      truth: b.lPer100 - a.lPer100,
      plain: b.plainLPer100 - a.plainLPer100,
      whole: b.lPer100,
    }));
  return {
    error: mean(levels, ({ lPer100, truth }) => Math.abs(lPer100 / truth - 1)),
    holds: mean(levels, holds),
    halfWidth: mean(levels, ({ range: [low, high], lPer100 }) => (high - low) / 2 / lPer100),
    saving: mean(savings, ({ truth, whole }) => truth / whole),
    savingError: mean(savings, ({ lPer100, truth, whole }) => Math.abs(lPer100 - truth) / whole),
    plainError: mean(savings, ({ lPer100, plain, whole }) => Math.abs(lPer100 - plain) / whole),
    savingHolds: mean(savings, holds),
    savingHalfWidth: mean(savings, ({ range: [low, high], whole }) => (high - low) / 2 / whole),
  };
};

/** Whether a car has any speed to be judged at. */
export const canBeJudged = ({ steady }) => steady.some(isJudged);

/**
 * How the curve comes out, as shares, for a car known by a typed average, by tanks, and by an adapter at low speeds only.
 * The average is that of all its driving, of which at most half is recorded.
 * @param {import("./estimateScores.js").TestCar} testCar
 */
export const scoreCarried = (testCar, seed) => {
  const { vehicle, drives, steady } = testCar;
  const dice = createDice(seed + 1);
  const byPhone = range(ROUNDS * DIVISIONS).map((n) => {
    const { evidence, recorded } = divide(testCar, n % DIVISIONS, dice, TYPED_SPREAD);
    const byAverage = (recent) => judge({ ...evidence.average, recent }, steady);
    return {
      "average, no trip": byAverage([]),
      "average, one trip": byAverage(recorded.slice(0, 1)),
      average: byAverage(recorded),
      tanks: judge(evidence.tanks, steady),
    };
  });
  const byAdapter = Object.keys(drives[0].upTo).map((kmh) => {
    const lessons = totalLessons(drives.map(({ upTo }) => ({ lessons: upTo[kmh] })));
    return [`up to ${kmh} km/h`, judge({ vehicle, lessons }, steady)];
  });
  return { ...meanScores(byPhone), ...Object.fromEntries(byAdapter) };
};
