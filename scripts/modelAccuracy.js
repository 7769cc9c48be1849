import { range } from "d3-array";
import { scoreEstimates } from "./lib/estimateScores.js";

const FIRST_SEED = 1001;
const CARS = 100;

const inPercent = (shares) =>
  Object.fromEntries(Object.entries(shares).map(([name, share]) => [name, `${(100 * share).toFixed(1)}%`]));

const scores = await scoreEstimates(range(FIRST_SEED, FIRST_SEED + CARS));
console.table(
  Object.fromEntries(Object.entries(scores).map(([knownBy, shares]) => [knownBy, inPercent(shares)])),
);
