import { SECONDS_PER_HOUR } from "../../constants/physics.js";
import { addTo, dot, invert, quadratic, scaled, times } from "../../utils/matrix.js";
import { TRIP_SPREAD, sizeOver } from "./lessons.js";
import { STRAIN_KW, TERM, TERM_NAMES } from "./terms.js";

/** How far cars stray from their class: as a whole, in the engine's own losses, and in what work costs. */
const SHARED_SPREADS = [
  { names: TERM_NAMES, spread: 0.18 },
  { names: ["idling", "pulling", "coasting", "standing"], spread: 0.3 },
  { names: ["rolling", "drag", "speeding", "slope", "braking"], spread: 0.1 },
];
/**
 * How far each coefficient strays besides, as a share of itself. Slope is held close, since physics fixes it and
 * the noise in a phone's heights would drag it down. Rolling also takes up the engine's friction in top gear.
 */
const OWN_SPREADS = {
  idling: 0.2,
  pulling: 0.25,
  coasting: 0.35,
  rolling: 0.4,
  drag: 0.2,
  speeding: 0.2,
  slope: 0.08,
  braking: 0.2,
  cold: 0.5,
  starting: 1,
};
/** These stray by a share of the idling rate instead, which follows the engine's size. */
const ENGINE_SPREADS = { standing: 0.2, ends: 45 / SECONDS_PER_HOUR };
const STRAIN_SPREAD = 0.03;

/** A hybrid's engine runs to a plan of its own, so its minutes say less. */
const HYBRID_BLOCK_NOISE = 4;
/** The class's scatter between trips counts as this many trips of the car's own, and its habits as these hours. */
const BORROWED = { trips: 4, hours: 30 / SECONDS_PER_HOUR };

const classCovariance = ({ coefficients, litresPerKwh }) => {
  const own = TERM_NAMES.map(
    (name, i) =>
      (OWN_SPREADS[name] ?? 0) * coefficients[i] + (ENGINE_SPREADS[name] ?? 0) * coefficients[TERM.idling],
  );
  own[TERM.strain] = STRAIN_SPREAD * litresPerKwh * STRAIN_KW;
  const shared = SHARED_SPREADS.map(({ names, spread }) =>
    TERM_NAMES.map((name, i) => (names.includes(name) ? spread * coefficients[i] : 0)),
  );
  return own.map((spread, i) =>
    shared.reduce(
      (row, group) => addTo(row, group, group[i]),
      // A coefficient that is fixed at 0 still needs a variance that can be inverted.
      own.map((_, j) => (i === j ? spread ** 2 + 1e-10 : 0)),
    ),
  );
};

/** Prices what the phone alone cannot see by what this car did when an adapter could. */
const withHabits = (fitted, tally) => {
  const coefficients = [...fitted];
  const idleLh = fitted[TERM.idling];
  const blend = (term, seenL, seenH) => (BORROWED.hours * fitted[term] + seenL) / (BORROWED.hours + seenH);
  coefficients[TERM.standing] = blend(TERM.standing, idleLh * tally.ran, tally.stood);
  coefficients[TERM.starting] = blend(TERM.starting, fitted[TERM.cold] * tally.cold, tally.fresh);
  coefficients[TERM.ends] = (idleLh * tally.endsRan) / (tally.trips + 1);
  return coefficients;
};

/**
 * Bayesian linear regression, from the class's coefficients c₀ of covariance S and the normal equations A, b:
 * covariance = (S⁻¹ + A/σ²)⁻¹ and coefficients = covariance × (S⁻¹·c₀ + b/σ²).
 */
export const fitCar = (typical, { tally, fit, trips }) => {
  const prior = classCovariance(typical);
  if (!tally.trips) return { coefficients: typical.coefficients, covariance: prior, tripSpread: TRIP_SPREAD };

  const isHybrid = typical.family === "hybrid";
  const size = TERM_NAMES.length;
  const weight = 1 / ((isHybrid ? HYBRID_BLOCK_NOISE : 1) * sizeOver(trips, typical.coefficients) ** 2);
  const precision = invert(prior);
  const pull = addTo(times(precision, typical.coefficients), fit[size].slice(0, size), weight);
  const covariance = invert(precision.map((row, i) => addTo(row, fit[i].slice(0, size), weight)));
  const fitted = times(covariance, pull);
  const missed = quadratic(trips, [...fitted, -1]) / sizeOver(trips, fitted) ** 2;
  const tripVariance = (BORROWED.trips * TRIP_SPREAD ** 2 + missed) / (BORROWED.trips + tally.trips - 1);
  return {
    coefficients: withHabits(fitted, tally),
    covariance,
    // What a hybrid's trips miss by is its battery, which a range allows for apart.
    tripSpread: isHybrid ? TRIP_SPREAD : Math.sqrt(tripVariance),
  };
};

/**
 * The fit after the pump has shown that driving with these `terms` takes `factor` times its litres, to within
 * `spread`. That settles the car's size for such driving, and leaves how the fuel divides as uncertain as it was:
 * with g = covariance × terms and v = terms·g, the covariance gains g·gᵀ × ((spread × litres)² − v) / v².
 */
export const scaleFit = (fit, { terms, factor, spread }) => {
  const gain = times(fit.covariance, terms);
  const before = dot(terms, gain);
  const after = (spread * dot(terms, fit.coefficients)) ** 2;
  return {
    ...fit,
    coefficients: scaled(fit.coefficients, factor),
    covariance: fit.covariance.map((row, i) =>
      scaled(addTo([...row], gain, (gain[i] * (after - before)) / before ** 2), factor ** 2),
    ),
  };
};
