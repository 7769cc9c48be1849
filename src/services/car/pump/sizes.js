import { addTo, dot, quadratic, scaled } from "../../../utils/matrix.js";
import { RANGE_DEVIATIONS } from "../estimate.js";
import { stepsBetween } from "./steps.js";

/**
 * What the `weighed` evidence, of whose pieces the `believed` are sound, says of the car's size in each era. `correcting` is
 * what the pump does to its litres, and `tanks` are the witnesses among those pieces.
 */
export const readSizes = (weighed, { model, readings, correcting, believed, tanks }) => {
  const { places, usual } = model;
  const { scaling, unmixed, spread: ownSpread = 0 } = correcting;
  const { stands, meanOf, spreadOf } = weighed;
  const loadsBetween = (place, other) => model.loadsOn(stepsBetween(place, other));
  return {
    /** @type {import("../effects.js").Witness[]} */
    witnesses: [
      ...readings.map(({ era, variance, mix }) => ({
        place: places.inEra(era),
        variance,
        mix,
        isRecorded: true,
      })),
      ...tanks,
    ],

    /**
     * An era's `size` as a multiple of the model's, with the `spread` of its logarithm. Where estimates are corrected,
     * `scaling` is what `scaleFit` needs for both together, and `unmixed` is a `Car`'s.
     */
    of: (era) => {
      const loads = loadsBetween(places.inEra(era), places.home);
      const size = Math.exp(meanOf(loads, believed));
      if (!scaling) return { size, spread: Math.hypot(spreadOf(loads, RANGE_DEVIATIONS), ownSpread) };
      const spreadWith = (more) => spreadOf(addTo([...loads], more.loads), RANGE_DEVIATIONS);
      const { terms } = usual;
      return {
        size,
        scaling: { factor: size * scaling.factor, spread: Math.hypot(spreadWith(scaling), ownSpread), terms },
        unmixed: unmixed && { factor: unmixed.factor / scaling.factor, spread: spreadWith(unmixed), terms },
      };
    },

    /**
     * The logarithm of one era's size over another's. The driver is told what the evidence alone says, so the step's own
     * prior, of variance p, is divided out again: with k = p / (p − variance), both mean and variance grow k times.
     */
    stepBetween: (from, to) => {
      const loads = loadsBetween(places.inEra(to), places.inEra(from));
      const prior = quadratic(stands.open, loads);
      const variance = quadratic(stands.covariance, loads);
      const growth = prior / Math.max(0, prior - variance);
      const ofRivals = spreadOf(loads, RANGE_DEVIATIONS) ** 2 - variance;
      return { mean: growth * dot(loads, stands.mean), variance: growth * variance + growth ** 2 * ofRivals };
    },
  };
};

/** The `fit` at `size` times its litres, which adds spread² × c·cᵀ to the covariance of its coefficients c. */
export const resizeFit = (fit, { size, spread }) => {
  const coefficients = scaled(fit.coefficients, size);
  const covariance = fit.covariance.map((row, i) =>
    addTo(scaled(row, size ** 2), coefficients, spread ** 2 * coefficients[i]),
  );
  return { ...fit, coefficients, covariance };
};
