import { group, groups, union } from "d3-array";
import { dayVariance } from "../../car/yardstick.js";
import { fitExtraCosts } from "./extraCosts.js";
import { BLOCK_MEANS, BLOCK_S, sumBlocks } from "./steadyBlocks.js";
import { PRODUCT_NAMES, secondVariance } from "./steadyRules.js";

/** However long it takes, one stretch tells no more than this many unrelated seconds would. */
const STRETCH_WORTH_S = 40;

const average = (parts) => {
  const mean = sumBlocks(parts);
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
  const products = Object.fromEntries(PRODUCT_NAMES.flat().map((name) => [name, 0]));
  for (const block of blocks) {
    const weight = (block.weight * block.seconds) / (BLOCK_S * variance);
    const speeding = block.speeding - centre.speeding;
    const slope = block.slope - centre.slope;
    const cold = block.cold - centre.cold;
    const fuel = block.fuel - centre.fuel;
    products.speedingSq += weight * speeding * speeding;
    products.speedingSlope += weight * speeding * slope;
    products.speedingCold += weight * speeding * cold;
    products.speedingFuel += weight * speeding * fuel;
    products.slopeSq += weight * slope * slope;
    products.slopeCold += weight * slope * cold;
    products.slopeFuel += weight * slope * fuel;
    products.coldSq += weight * cold * cold;
    products.coldFuel += weight * cold * fuel;
  }
  return products;
};

/** The trip's weight in the bin = 1 / (second's variance / Σ stretches' weights + day's variance). */
const sumBin = ({ blocks, centre, products }, levelOf) => {
  const stretches = groups(blocks, (block) => block.stretch).map(toStretch);
  const mean = average(stretches);
  const variance = secondVariance(mean.kmh);
  const weight = 1 / (variance / mean.weight + dayVariance(mean.kmh));
  const scatter = (parts, level) =>
    parts.reduce((total, part) => total + part.weight * (levelOf(part) - level) ** 2, 0) / variance;
  const level = levelOf(mean);
  return {
    seconds: centre.seconds,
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
