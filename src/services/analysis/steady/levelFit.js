import { max, sum } from "d3-array";
import { addTo, dot, scaled, solve, symmetric, times } from "../../../utils/matrix.js";
import { steadyTerms } from "../../car/terms.js";
import { steadyShares, yardstickLh } from "../../car/yardstick.js";

// How far steady driving may stray from the car's model, as shares of the model's level.
/** As a whole, and in each of the engine's, tyres' and air's parts. */
const MODEL_SPREADS = { size: 0.04, shape: 0.05 };
/** A hybrid's model averages over its battery, so it says little of the seconds in which the engine runs. */
const HYBRID_SPREADS = { size: 0.5, shape: 0.3 };
/** Gears change the engine's part in waves and steps: hardly in most cars, and clearly in some. */
const GEARBOXES = [
  { spread: 0.02, odds: 3 },
  { spread: 0.1, odds: 1 },
];
const GEAR_WAVE_KMH = 15;
/** A well-driven bin may leave the curve by this much more, and one with this much time by half of it. */
const OWN_SPREAD = 0.08;
const WELL_DRIVEN_S = 1200;

/** What the car's model says of one speed, in the yardstick's units. `doubt` is its covariance times the terms. */
const modelAt = ({ kmh, seconds }, car) => {
  const terms = scaled(steadyTerms(kmh), 1 / yardstickLh(kmh));
  return {
    kmh,
    terms,
    doubt: times(car.covariance, terms),
    level: dot(car.coefficients, terms),
    shares: steadyShares(kmh),
    ownSpread: (OWN_SPREAD * seconds) / (seconds + WELL_DRIVEN_S),
  };
};

/**
 * The covariance of the true levels at two speeds, before the bins are seen, for any `gear` spread.
 * With the model's terms x, covariance S
 * and level m, the shares s of which the engine's is e, and δ = 1 within one bin:
 * k(a, b) = xₐᵀ·S·x_b + mₐ·m_b·(size² + shape²·sₐ·s_b + gear²·eₐ·e_b·(exp(−(Δv / 15 km/h)²) + δ) + δ·own²).
 */
const priorsOf = (points, { size, shape }) => {
  const shared = symmetric(points.length, (i, j) => {
    const a = points[i];
    const b = points[j];
    const strays = size ** 2 + shape ** 2 * dot(a.shares, b.shares) + (i === j ? a.ownSpread ** 2 : 0);
    return dot(a.terms, b.doubt) + a.level * b.level * strays;
  });
  const gears = symmetric(points.length, (i, j) => {
    const a = points[i];
    const b = points[j];
    const wave = Math.exp(-(((a.kmh - b.kmh) / GEAR_WAVE_KMH) ** 2));
    return a.level * b.level * a.shares[0] * b.shares[0] * (i === j ? wave + 1 : wave);
  });
  return (gear) => shared.map((row, i) => addTo(row.slice(), gears[i], gear ** 2));
};

/**
 * A Gaussian process. With the prior K, the readings' offsets y from the model, their errors E, and C = K + E:
 * levels = m + K·C⁻¹·y, covariance = K − K·C⁻¹·K, and evidence = −(yᵀ·C⁻¹·y + ln |C|) / 2, which is the log of how
 * likely the readings are with this prior.
 */
const fitWith = (prior, { points, offsets, errors }) => {
  const { inverse, logDeterminant } = solve(prior.map((row, i) => addTo(row.slice(), errors[i])));
  const gains = prior.map((row) => times(inverse, row));
  return {
    evidence: -(dot(offsets, times(inverse, offsets)) + logDeterminant) / 2,
    levels: gains.map((gain, i) => points[i].level + dot(gain, offsets)),
    covariance: symmetric(prior.length, (i, j) => prior[i][j] - dot(gains[i], prior[j])),
  };
};

/**
 * Pulls thinly driven bins towards the `car`'s model, which learns from every second, and leaves well-driven ones
 * where they are. Each reading is `{ kmh, level, seconds }`, and `errorCovariance(a, b)` is that of
 * two readings' errors. It gives the `levels` and their `covariance`.
 */
export const fitLevels = (readings, errorCovariance, car) => {
  const points = readings.map((reading) => modelAt(reading, car));
  const offsets = readings.map(({ level }, i) => level - points[i].level);
  const errors = symmetric(readings.length, (i, j) => errorCovariance(readings[i], readings[j]));
  const priorWith = priorsOf(points, car.family === "hybrid" ? HYBRID_SPREADS : MODEL_SPREADS);
  const fits = GEARBOXES.map(({ spread, odds }) => ({
    odds,
    ...fitWith(priorWith(spread), { points, offsets, errors }),
  }));

  // Each gearbox counts by odds × exp(evidence), and their disagreement adds to the covariance.
  const likeliest = max(fits, (fit) => fit.evidence);
  const odds = fits.map((fit) => fit.odds * Math.exp(fit.evidence - likeliest));
  const shares = scaled(odds, 1 / sum(odds));
  const blend = (valueOf) => dot(shares, fits.map(valueOf));
  const levels = readings.map((_, i) => blend((fit) => fit.levels[i]));
  const covariance = symmetric(levels.length, (i, j) =>
    blend((fit) => fit.covariance[i][j] + (fit.levels[i] - levels[i]) * (fit.levels[j] - levels[j])),
  );
  return { levels, covariance };
};
