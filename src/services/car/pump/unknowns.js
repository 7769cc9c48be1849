import { sum } from "d3-array";
import { addTo, quadratic, scaled } from "../../../utils/matrix.js";
import { litresOf } from "../estimate.js";
import { STEP_SPREAD } from "./steps.js";
import { ESTIMATE } from "../tanks.js";
import { TYPICAL_TERMS } from "../typicalTrip.js";

// The unknowns of the pump's fit are, in this order: the logarithm θ of each source's correction, that of estimates first;
// δ, by which the driving that was not recorded is thirstier than the driving that was; and the step at each change.

/** How far a source is from the pump in one `car`, and from that in one `tank`. */
const SENSOR_SPREADS = { car: 0.12, tank: 0.025 };
const MODEL_SPREADS = { car: 0.2, tank: 0.045 };
export const spreadsOf = (source) =>
  ["engine", "airflow"].includes(source) ? SENSOR_SPREADS : MODEL_SPREADS;
/** θ of a car that is known by its class alone. The class follows warm engines' air flow, which a pump exceeds. */
const OF_CLASS = { mean: 0.05, spread: 0.2 };

/** The spread of δ for a `car` whose usual driving is known, and in one `tank`. */
export const UNRECORDED_SPREADS = { car: 0.1, tank: 0.08 };

/**
 * The `model` that all evidence about a car is stated in: its `sources`, the `priors` of the unknowns, and the litres of
 * its `usual` driving by source, with their place. `fit` is the car before any correction, `teacher` the source that
 * taught it most, if any, and `places` its `placeSteps`. `measured` are the sources of the fuel in its tanks.
 */
export const modelUnknowns = ({ fit, teacher, usual, places, measured, agreedFactor }) => {
  const sources = [...new Set([ESTIMATE, teacher ?? ESTIMATE, ...measured, ...Object.keys(usual.measuredL)])];
  const litresBySource = ({ measuredL, terms }) =>
    sources.map((source) => (source === ESTIMATE ? litresOf(fit, terms) : (measuredL[source] ?? 0)));
  const usualL = litresBySource(usual);

  const noSteps = scaled(places.home, 0);
  const usualEstimated = usualL[0] / sum(usualL);
  /** The place of the usual litres: the model's for the estimated ones, and else where they were measured. */
  const usualPlace = addTo(
    scaled(places.home, usualEstimated),
    places.ofAmounts(usual.eraL) ?? noSteps,
    1 - usualEstimated,
  );

  /** An estimate shares the error of the source that taught the model. */
  const loadsOf = (shares, unrecorded = 0, steps = noSteps) => [
    ...shares.map((share, i) => share + (sources[i] === teacher ? shares[0] : 0)),
    unrecorded,
    ...steps,
  ];

  const modelSpread = Math.sqrt(quadratic(fit.covariance, TYPICAL_TERMS)) / litresOf(fit, TYPICAL_TERMS);
  const unrecordedSpread = Math.hypot(UNRECORDED_SPREADS.car, usual.spread);
  const priors = [
    teacher ? { mean: 0, spread: modelSpread } : OF_CLASS,
    ...sources.slice(1).map((source) => ({
      mean: source === teacher ? Math.log(agreedFactor ?? 1) : 0,
      spread: spreadsOf(source).car,
    })),
    { mean: 0, spread: unrecordedSpread },
    ...noSteps.map(() => ({ mean: 0, spread: STEP_SPREAD })),
  ];
  return {
    fit,
    teacher,
    usual,
    places,
    sources,
    priors,
    usualL,
    usualEstimated,
    usualPlace,
    unrecordedSpread,
    litresBySource,
    loadsOf,
    loadsOn: (steps) => loadsOf(scaled(usualL, 0), 0, steps),
  };
};
