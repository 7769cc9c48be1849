// Scores the car's model on invented cars, or on the real ones in some folders. For real cars it also repeats the
// choice of `PRIOR` once for each car, without that car, and scores the car by what the others chose.
//   node scripts/modelAccuracy.js [--without SLUG]... [FOLDER]...
import { parseArgs } from "node:util";
import { cross, least, mean, range, rollup } from "d3-array";
import { PRIOR } from "../src/services/car/classCar.js";
import { meanScores, scorerOf } from "./lib/estimateScores.js";
import { printScores } from "./lib/printScores.js";
import { inventedCar, isHybrid, realCars } from "./lib/testCars.js";

const INVENTED_SEEDS = range(1001, 1101);
const CANDIDATES = cross([1, 1.2, 1.4, 1.6, 1.8], [0.1, 0.2, 0.3], (losses, spread) => ({ losses, spread }));

/** The candidate with the least error in some cars' trips, over all ways of knowing them. */
const choose = (candidates, isUsed) =>
  least(candidates, ({ scores }) => {
    const means = meanScores(scores.filter((_, car) => isUsed(car)));
    return mean(["class", "adapter", "tanks", "average"], (way) => means[way].error);
  });

const printLeftOut = (scorers) => {
  const candidates = CANDIDATES.map((prior) => ({ prior, scores: scorers.map((score) => score(prior)) }));
  const chosen = scorers.map((_, left) => choose(candidates, (car) => car !== left));
  printScores(
    "Each car by the prior that the others chose",
    chosen.map(({ scores }, car) => scores[car]),
  );
  const countOf = (choices) => choices.length;
  console.log(
    "Times chosen:",
    rollup(chosen, countOf, ({ prior }) => prior),
  );
  console.log("Chosen by all cars:", choose(candidates, () => true).prior);
};

const { values, positionals: folders } = parseArgs({
  options: { without: { type: "string", multiple: true } },
  allowPositionals: true,
});
const cars = await realCars(folders, values);
if (!folders.length) for (const seed of INVENTED_SEEDS) cars.push(await inventedCar(seed));

const [hybrids, others] = [true, false].map((are) =>
  cars.filter((car) => isHybrid(car) === are).map(scorerOf),
);
for (const [title, scorers] of [
  ["Hybrids", hybrids],
  ["Other cars", others],
])
  printScores(
    title,
    scorers.map((score) => score(PRIOR)),
  );
if (folders.length && others.length > 1) printLeftOut(others);
