import { SECONDS_PER_HOUR } from "../../constants/physics.js";
import { addTo, dot, invert, quadratic, scaled, symmetric, times } from "../../utils/matrix.js";
import { TRIP_SPREAD, sizeOver } from "./lessons.js";
import { TERM, TERM_NAMES } from "./terms.js";

/** Each part's coefficients stray from the class's together. */
const PARTS = [
  ["idling", "pulling", "coasting", "cold", "standing", "starting"],
  ["rolling", "drag", "speeding", "slope", "braking"],
];
/** All of them do, by about a sensor's error. */
const WHOLE_SPREAD = 0.12;
/** These follow the weather and the driver's habits more than the car. */
const HABIT_SPREADS = { cold: 0.5, starting: 1 };

/** A hybrid's engine runs to a plan of its own, so its minutes say less. */
const HYBRID_BLOCK_NOISE = 4;
/** The class's scatter between trips counts as this many trips of the car's own, and its habits as these hours. */
const BORROWED = { trips: 4, hours: 30 / SECONDS_PER_HOUR };

/** S(i, j) = cᵢ·cⱼ × (whole² + spread² within a part + the term's own spread² where i = j). */
const classCovariance = ({ coefficients, prior: { spread } }) =>
  symmetric(TERM_NAMES.length, (i, j) => {
    const [a, b] = [TERM_NAMES[i], TERM_NAMES[j]];
    const ofPart = PARTS.some((names) => names.includes(a) && names.includes(b)) ? spread : 0;
    const ofTerm = i === j ? (HABIT_SPREADS[a] ?? spread) : 0;
    const shares = WHOLE_SPREAD ** 2 + ofPart ** 2 + ofTerm ** 2;
    // A coefficient that is fixed at 0 still needs a variance that can be inverted.
    return shares * coefficients[i] * coefficients[j] + (i === j ? 1e-10 : 0);
  });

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
