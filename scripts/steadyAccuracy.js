// Prints how the best steady speed does on simulated cars whose true curve is known: node scripts/steadyAccuracy.js
import { range } from "d3-array";
import { measureGearSavings, measureKnownCars } from "./lib/knownCars.js";

const SEEDS = range(1001, 1201);
const TRIPS_PER_CAR = 6;

const inPercent = (score) =>
  Object.fromEntries(Object.entries(score).map(([name, share]) => [name, Number((100 * share).toFixed(1))]));

const { trips, cars } = await measureKnownCars(SEEDS, TRIPS_PER_CAR);
console.table({ "one trip": inPercent(trips), [`${TRIPS_PER_CAR} trips`]: inPercent(cars) });
console.table({ gears: inPercent(await measureGearSavings(SEEDS, TRIPS_PER_CAR)) });
