import { least, sum } from "d3-array";
import { dayVariance, steadyShares, yardstickLPer100 } from "../../car/yardstick.js";
import { roundTo } from "../series.js";
import { readBins } from "./binReadings.js";
import { findGearSaving } from "./gears.js";
import { fitLevels } from "./levelFit.js";
import { readSteadyLessons } from "./steadyLessons.js";
import { BAND_DEVIATIONS, BIN_KMH, MIN_BINS, MIN_BIN_S, NEEDED_S } from "./steadyRules.js";

/** What more driving never removes: the same hills every day, and the gears held, as a share of the engine's part. */
const LASTING_ERROR = 0.015;
const LASTING_GEAR_ERROR = 0.08;
/** Speeds within this share of the best tie with it, however well they were measured. */
const NEGLIGIBLE = 0.01;
/** A winner needs a rival, and electric bins are none. */
const MIN_RIVALS = 2;

const timeOf = (bin) => bin.seconds + bin.electricS;
const isElectric = (bin) => bin.electricS > bin.seconds;
const toLPer100 = (level, kmh) => Math.max(0, level) * yardstickLPer100(kmh);
const hundredths = (value) => roundTo(value, 100);
/** Rounded down, so that it stays inside its bin. */
const speedOf = ({ fromKmh, kmh }) => Math.max(fromKmh, Math.floor(kmh * 10 + 1e-6) / 10);

/** An electric bin shows the fuel that was really burnt, and has no band. */
const electricFigures = (bin, reading) => ({
  kmh: reading ? speedOf(reading) : bin.fromKmh + BIN_KMH / 2,
  lPer100: reading ? hundredths(toLPer100(reading.burnt, reading.kmh)) : 0,
  low: null,
  high: null,
});

/**
 * Fits the bins that ran mostly on fuel. `covarianceOf(a, b)` is that of two bins' errors in L/100 km, and `tie(a, b)`
 * says whether bin a may be as good as bin b.
 */
const fitFuelBins = (readings, errorCovariance, car) => {
  const { levels, covariance } = fitLevels(readings, errorCovariance, car);
  const scales = readings.map(({ kmh }) => toLPer100(1, kmh));
  const indexOf = (bin) => readings.findIndex(({ fromKmh }) => fromKmh === bin.fromKmh);
  const between = (i, j) => scales[i] * scales[j] * covariance[i][j];
  // The day's wind and load move all bins together, so the fit cannot see them:
  // variance = the fit's + lPer100² × (day's / days + lasting² + gear²), of which the gear's is one bin's own.
  const unseen = readings.map(({ kmh, dayCount }, i) => {
    const lPer100 = toLPer100(levels[i], kmh);
    return {
      shared: lPer100 * Math.sqrt(dayVariance(kmh) / dayCount + LASTING_ERROR ** 2),
      own: lPer100 * LASTING_GEAR_ERROR * steadyShares(kmh)[0],
    };
  });
  const covarianceOf = (a, b) => {
    const [i, j] = [indexOf(a), indexOf(b)];
    return between(i, j) + unseen[i].shared * unseen[j].shared + (i === j ? unseen[i].own ** 2 : 0);
  };
  return {
    covarianceOf,
    figures: (bin) => {
      const i = indexOf(bin);
      const { kmh, burnt } = readings[i];
      const lPer100 = toLPer100(levels[i], kmh);
      const margin = BAND_DEVIATIONS * Math.sqrt(covarianceOf(bin, bin));
      const low = Math.min(lPer100 - margin, bin.electricS ? toLPer100(burnt, kmh) : Infinity);
      return {
        kmh: speedOf(readings[i]),
        lPer100: hundredths(lPer100),
        low: hundredths(Math.max(0, low)),
        high: hundredths(lPer100 + margin),
      };
    },
    // The variance of a difference is var(a) + var(b) − 2·cov(a, b).
    tie: (bin, best) => {
      const [i, j] = [indexOf(bin), indexOf(best)];
      const margin =
        BAND_DEVIATIONS * Math.sqrt(Math.max(0, between(i, i) + between(j, j) - 2 * between(i, j)));
      const { level, burnt, kmh } = readings[i];
      const owedToBattery = toLPer100(level - burnt, kmh);
      return bin.lPer100 - owedToBattery - best.lPer100 <= Math.max(margin, NEGLIGIBLE * best.lPer100);
    },
  };
};

const pickBest = (rivals, tie) => {
  const best = least(rivals, (bin) => bin.lPer100);
  const tied = rivals.filter((bin) => tie(bin, best));
  return {
    bestKmh: best.kmh,
    tie: tied.length > 1 ? { fromKmh: tied[0].kmh, toKmh: tied[tied.length - 1].kmh } : null,
    edge: best === rivals[0] ? "slowest" : best === rivals[rivals.length - 1] ? "fastest" : null,
  };
};

/** The least steady driving that would fill enough bins, those begun first. */
const missingSeconds = (sums) => {
  const fullest = sums.map((bin) => Math.min(MIN_BIN_S, timeOf(bin))).sort((a, b) => b - a);
  return NEEDED_S - sum(fullest.slice(0, MIN_BINS));
};

const NO_BEST = { bestKmh: null, tie: null, edge: null };

/** The curve of a trip with no measured fuel. */
export const noCurve = () => ({ ...NO_BEST, bins: [], thinBins: [], missingS: NEEDED_S, gear: null });

/**
 * The `curve` from the `lessons` of one trip or of many, and the `car` that they taught, with the covariance of the
 * errors of any two of its bins that are not electric.
 * @returns {{ curve: import("../../shapes/steady.js").SteadyCurve, covarianceOf: (a: object, b: object) => number }}
 */
export const fitCurve = (lessons, car) => {
  const sums = readSteadyLessons(lessons, "bins", car.corrections);
  const { readings, errorCovariance, costs } = readBins(sums, car);
  const readingOf = (bin) => readings.find(({ fromKmh }) => fromKmh === bin.fromKmh);
  const onFuel = sums.filter((bin) => !isElectric(bin) && bin.weight > 0).map(readingOf);
  const { figures, tie, covarianceOf } = fitFuelBins(onFuel, errorCovariance, car);

  const bins = sums
    .filter((bin) => timeOf(bin) >= MIN_BIN_S)
    .map((bin) => ({
      fromKmh: bin.fromKmh,
      seconds: timeOf(bin),
      electric: isElectric(bin),
      ...(isElectric(bin) ? electricFigures(bin, readingOf(bin)) : figures(bin)),
    }));
  const rivals = bins.filter((bin) => !bin.electric);
  const answered = bins.length >= MIN_BINS && rivals.length >= MIN_RIVALS;
  const curve = {
    ...(answered ? pickBest(rivals, tie) : NO_BEST),
    bins,
    thinBins: sums
      .filter((bin) => timeOf(bin) < MIN_BIN_S)
      .map((bin) => ({ fromKmh: bin.fromKmh, seconds: timeOf(bin) })),
    missingS: missingSeconds(sums),
    gear: findGearSaving(readSteadyLessons(lessons, "gears", car.corrections), costs),
  };
  return { curve, covarianceOf };
};

export const steadyCurve = (lessons, car) => fitCurve(lessons, car).curve;
