import { min, sum } from "d3-array";
import { dot, times } from "../../../utils/matrix.js";
import { yardstickLPer100 } from "../../car/yardstick.js";
import { clamp } from "../series.js";
import { fitExtraCosts } from "./extraCosts.js";
import { EXTRAS, MIN_BIN_S } from "./steadyRules.js";

/** The finer level's scatter counts as this many observations of the next, which may have few or none. */
const BORROWED_OBSERVATIONS = 4;
/** Stretches that follow each other share a little of their error, which their scatter does not show. */
const SHARED_ERROR = 1.3;
/** Keeps noise-free input from giving a singular matrix. */
const LEAST_NOISE = 1e-6;
/** Below this noise, the regression trusts the driving more than it usually does, up to so many times. */
const CALM_NOISE = 0.1;
const MOST_TRUST = 100;

/**
 * How noisy this driving is, as a multiple of the typical variance. It is judged between trips, where there are
 * several, else between stretches of road, and between blocks only where neither can be compared. At each of these steps,
 * noise = (borrowed × the finer noise + scatter) / (borrowed + degrees of freedom).
 */
const measureNoise = (bins) => {
  const total = (name) => sum(bins, (bin) => bin[name]);
  const betweenBlocks = total("blockScatter") / Math.max(1, total("blocks") - total("trips"));
  const coarser = [
    [total("stretchScatter"), total("stretches") - total("trips")],
    [sum(bins, (bin) => bin.levelSq - bin.level ** 2 / bin.weight), total("trips") - bins.length],
  ];
  const noise = coarser.reduce(
    (finer, [scatter, count]) => (BORROWED_OBSERVATIONS * finer + scatter) / (BORROWED_OBSERVATIONS + count),
    betweenBlocks,
  );
  return Math.max(LEAST_NOISE, SHARED_ERROR * noise);
};

/**
 * Each bin's own level at the mean speed driven in it, with the extras taken out, for the bins in which the engine ran. A hybrid's battery
 * has to be filled again, so `level` counts its seconds at the car's best consumption on the engine, which lets
 * no bin win by them. `burnt` counts them as free.
 */
export const readBins = (sums, car) => {
  const bins = sums.filter((bin) => bin.weight > 0);
  const noise = measureNoise(bins);
  const { levelOf, covariance } = fitExtraCosts(bins, car, clamp(noise / CALM_NOISE, 1 / MOST_TRUST, 1));
  const bestOnEngine = min(
    bins.filter((bin) => bin.seconds >= MIN_BIN_S),
    (bin) => (levelOf(bin) / bin.weight) * yardstickLPer100(bin.kmh / bin.weight),
  );

  const readings = bins.map((bin) => {
    const { fromKmh, weight, seconds, electricS } = bin;
    const kmh = bin.kmh / weight;
    const onEngine = levelOf(bin) / weight;
    const electricShare = electricS / (seconds + electricS);
    const owed = electricShare * Math.min(onEngine, (bestOnEngine ?? Infinity) / yardstickLPer100(kmh));
    const burnt = (1 - electricShare) * onEngine;
    return {
      fromKmh,
      weight,
      seconds,
      kmh,
      level: burnt + owed,
      burnt,
      variance: noise / weight,
      extras: EXTRAS.map((name) => bin[name] / weight),
      dayCount: weight ** 2 / bin.weightSq,
    };
  });

  // A wrong cost of slope, say, errs in every bin that was driven uphill.
  const errorCovariance = (a, b) => (a === b ? a.variance : 0) + dot(a.extras, times(covariance, b.extras));
  return { readings, errorCovariance, costs: { levelOf, covariance, noise } };
};
