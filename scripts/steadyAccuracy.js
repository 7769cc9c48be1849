// Scores the steady-speed curve, as measured and as carried on to other speeds, on invented cars whose true curve is
// known. On the real cars in some folders, it scores the carried curve against the measured one.
//   node scripts/steadyAccuracy.js [FOLDER]...
import { range } from "d3-array";
import { canBeJudged, scoreCarried } from "./lib/carriedScores.js";
import { measureGearSavings, measureKnownCars } from "./lib/knownCars.js";
import { inPercent, printScores } from "./lib/printScores.js";
import { inventedCar, isHybrid, realCars } from "./lib/testCars.js";

const SEEDS = range(1001, 1201);
const CARRIED_SEEDS = SEEDS.slice(0, 100);
const TRIPS_PER_CAR = 6;
/** Fuel is hidden above each of these speeds in turn. */
const UP_TO_KMH = [60, 80];

const folders = process.argv.slice(2);
const cars = (await realCars(folders, { upToKmh: UP_TO_KMH })).filter(canBeJudged);
if (!folders.length) {
  const measured = await measureKnownCars(SEEDS, TRIPS_PER_CAR);
  console.table({
    "one trip": inPercent(measured.trips),
    [`${TRIPS_PER_CAR} trips`]: inPercent(measured.cars),
  });
  console.table({ gears: inPercent(await measureGearSavings(SEEDS, TRIPS_PER_CAR)) });
  for (const seed of CARRIED_SEEDS) cars.push(await inventedCar(seed, { upToKmh: UP_TO_KMH }));
}
printScores("Carried on, hybrids", cars.filter(isHybrid).map(scoreCarried));
printScores("Carried on, other cars", cars.filter((car) => !isHybrid(car)).map(scoreCarried));
