import { group, groups, sum, union } from "d3-array";
import { fitExtraCosts } from "./extraCosts.js";
import { dayVariance, secondVariance } from "./referenceCar.js";
import { BLOCK_S } from "./steadyBlocks.js";
import { EXTRAS, PRODUCT_NAMES } from "./steadyRules.js";
import { SUM_NAMES } from "./sumsSchema.js";

/** However long it takes, one stretch tells no more than this many unrelated seconds would. */
const STRETCH_WORTH_S = 40;
/** A block that spends this much on speed and height together counts half, since its correction is large. */
const LARGE_POWER = 2;
/** Scatter is judged against one fixed class, so that editing the vehicle leaves the sums valid. */
const ANY_CAR = { fuelType: "petrol", massClass: "medium" };

const MEANS = ["kmh", "kmhSq", "fuel", ...EXTRAS];
const FACTORS = [...EXTRAS, "fuel"];
const NO_SUMS = Object.fromEntries(SUM_NAMES.map((name) => [name, 0]));

const toMeans = (block) => {
  for (const name of MEANS) block[name] /= block.seconds;
  block.weight = block.seconds / (1 + ((block.accel + block.slope) / LARGE_POWER) ** 2);
  return block;
};

const average = (parts) => {
  const mean = { weight: 0, kmh: 0, kmhSq: 0, fuel: 0, accel: 0, slope: 0, cold: 0 };
  for (const part of parts) {
    mean.weight += part.weight;
    for (const name of MEANS) mean[name] += part.weight * part[name];
  }
  for (const name of MEANS) mean[name] /= mean.weight;
  return mean;
};

const toStretch = ([, blocks]) => {
  const stretch = average(blocks);
  stretch.weight /= 1 + stretch.weight / STRETCH_WORTH_S;
  return stretch;
};

/** A short block's acceleration is mostly rounding, which would flatten the regression, so it counts less. */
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
    ...Object.fromEntries(MEANS.map((name) => [name, weight * mean[name]])),
    level: weight * level,
    levelSq: weight * level ** 2,
    stretchScatter: scatter(stretches, level),
    blockScatter: scatter(blocks, levelOf(centre)),
    ...products,
  };
};

/** Boils the result of `cutBlocks` down to a row of `SUM_NAMES` for each bin, slowest first. */
export const sumTrip = ({ blocks, electricS }) => {
  const bins = group(blocks.map(toMeans), (block) => block.fromKmh);
  for (const [fromKmh, own] of bins) {
    const centre = average(own);
    bins.set(fromKmh, { blocks: own, centre, products: sumProducts(own, centre) });
  }
  const { levelOf } = fitExtraCosts(
    [...bins.values()].map(({ centre, products }) => ({
      ...products,
      weight: centre.weight,
      fuel: centre.weight * centre.fuel,
    })),
    ANY_CAR,
  );
  return [...union(bins.keys(), electricS.keys())]
    .sort((a, b) => a - b)
    .map((fromKmh) => ({
      fromKmh,
      ...NO_SUMS,
      ...(bins.has(fromKmh) && sumBin(bins.get(fromKmh), levelOf)),
      electricS: electricS.get(fromKmh) ?? 0,
    }));
};
