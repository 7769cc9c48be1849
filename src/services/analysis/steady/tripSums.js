import { group, groups, sum, union } from "d3-array";
import { dayVariance } from "../../car/yardstick.js";
import { fitExtraCosts } from "./extraCosts.js";
import { BLOCK_MEANS, BLOCK_S } from "./steadyBlocks.js";
import { EXTRAS, PRODUCT_NAMES, secondVariance } from "./steadyRules.js";

/** However long it takes, one stretch tells no more than this many unrelated seconds would. */
const STRETCH_WORTH_S = 40;

const FACTORS = [...EXTRAS, "fuel"];

const average = (parts) => {
  const mean = { weight: 0, kmh: 0, fuel: 0, speeding: 0, slope: 0, cold: 0 };
  for (const part of parts) {
    mean.weight += part.weight;
    for (const name of BLOCK_MEANS) mean[name] += part.weight * part[name];
  }
  for (const name of BLOCK_MEANS) mean[name] /= mean.weight;
  return mean;
};

/** weight = w / (1 + w / STRETCH_WORTH_S). */
const toStretch = ([, blocks]) => {
  const stretch = average(blocks);
  stretch.weight /= 1 + stretch.weight / STRETCH_WORTH_S;
  return stretch;
};

/**
 * Σ w·(x − x̄)·(y − ȳ) over the blocks, for each pair of factors. A short block's acceleration is mostly rounding,
 * which would flatten the regression, so it counts less.
 */
const sumProducts = (blocks, centre) => {
  const variance = secondVariance(centre.kmh);
  const weights = blocks.map(({ weight, seconds }) => (weight * seconds) / (BLOCK_S * variance));
  const offsets = FACTORS.map((name) => blocks.map((block) => block[name] - centre[name]));
  const products = {};
  PRODUCT_NAMES.forEach((row, i) =>
    row.forEach((name, j) => {
      products[name] ??= weights.reduce(
        (total, weight, n) => total + weight * offsets[i][n] * offsets[j][n],
        0,
      );
    }),
  );
  return products;
};

/** The trip's weight in the bin = 1 / (second's variance / Σ stretches' weights + day's variance). */
const sumBin = ({ blocks, centre, products }, levelOf) => {
  const stretches = groups(blocks, (block) => block.stretch).map(toStretch);
  const mean = average(stretches);
  const variance = secondVariance(mean.kmh);
  const weight = 1 / (variance / mean.weight + dayVariance(mean.kmh));
  const scatter = (parts, level) =>
    sum(parts, (part) => part.weight * (levelOf(part) - level) ** 2) / variance;
  const level = levelOf(mean);
  return {
    seconds: sum(blocks, (block) => block.seconds),
    blocks: blocks.length,
    stretches: stretches.length,
    trips: 1,
    weight,
    weightSq: weight ** 2,
    ...Object.fromEntries(BLOCK_MEANS.map((name) => [name, weight * mean[name]])),
    level: weight * level,
    levelSq: weight * level ** 2,
    stretchScatter: scatter(stretches, level),
    blockScatter: scatter(blocks, levelOf(centre)),
    ...products,
  };
};

/** Boils the result of `cutBlocks` down to a row of sums for each bin. */
export const sumBins = (blocks, electricS, car) => {
  const bins = group(blocks, (block) => block.fromKmh);
  for (const [fromKmh, own] of bins) {
    const centre = average(own);
    bins.set(fromKmh, { blocks: own, centre, products: sumProducts(own, centre) });
  }
  const { levelOf } = fitExtraCosts(
    Array.from(bins.values(), ({ products }) => products),
    car,
  );
  return Array.from(union(bins.keys(), electricS.keys()), (fromKmh) => ({
    fromKmh,
    ...(bins.has(fromKmh) && sumBin(bins.get(fromKmh), levelOf)),
    electricS: electricS.get(fromKmh),
  }));
};
