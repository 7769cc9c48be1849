import { extent, pairs } from "d3-array";
import { dot, invert, scaled, symmetric, times } from "../../../utils/matrix.js";
import { scaleFit } from "../../car/fitCar.js";
import { steadyTerms } from "../../car/terms.js";
import { steadyShares } from "../../car/yardstick.js";
import { fuelBins } from "./curveParts.js";
import { BAND_DEVIATIONS, BIN_KMH } from "./steadyRules.js";

/** From 30 to 100 mph. Below, the gear decides, and far above, a petrol engine runs rich. The model knows neither. */
const REACH_KMH = [48, 161];
/** A speed this near to a bin's counts as measured. */
const NEAR_KMH = 2.5;

/** How far the engine's, the tyres' and the air's part of the fuel each stray from the model's, as a share. */
const PART_SPREAD = 0.08;
/** The engine's part also wanders with the speed: by its gears, and far more by when a hybrid charges its battery. */
const ENGINE_SPREADS = { geared: 0.3, hybrid: 0.5 };
/**
 * What the model's own spread is multiplied by. Until an adapter has taught it, that spread is mostly the class's, which
 * is loose so that evidence soon moves it. A taught fit is too sure far beyond its speeds, since it knows no gears.
 * With these and the spreads above, invented cars' savings hold about nine times in ten in `scripts/steadyAccuracy.js`.
 * Real cars alone would ask for less.
 */
const DOUBTS = { untaught: 0.6, taught: 1.4 };
/** From so many trips on, an average taken at its word prices real cars' steady speeds as well as its `unmixed` size. */
const MIX_KNOWN_TRIPS = 5;

const forSteadySpeeds = (car) =>
  car.unmixed && car.recent.length < MIX_KNOWN_TRIPS ? scaleFit(car, car.unmixed) : car;

/** What the model says of one speed, in L/100 km. `doubt` is its covariance times the terms. */
const modelAt = (kmh, { coefficients, covariance, known }) => {
  const terms = scaled(steadyTerms(kmh), 100 / kmh);
  const lPer100 = dot(coefficients, terms);
  const doubt = scaled(times(covariance, terms), DOUBTS[known.tripCount ? "taught" : "untaught"] ** 2);
  return { kmh, terms, lPer100, doubt, parts: scaled(steadyShares(kmh), lPer100) };
};

/**
 * The covariance of the model's errors at two speeds. With its terms x, its covariance S, and its parts p, of which
 * the engine's is e: k(a, b) = xₐᵀ·S·x_b + part²·pₐ·p_b + engine²·eₐ·e_b·(slower / faster)².
 * The last is a random walk over the speeds, so it runs from bin to bin with no overshoot, and fades beyond them.
 */
const priorFor = ({ family }) => {
  const engineSpread = ENGINE_SPREADS[family === "hybrid" ? "hybrid" : "geared"];
  return (a, b) =>
    dot(a.terms, b.doubt) +
    PART_SPREAD ** 2 * dot(a.parts, b.parts) +
    engineSpread ** 2 * a.parts[0] * b.parts[0] * Math.min(a.kmh / b.kmh, b.kmh / a.kmh) ** 2;
};

const isAmong = (bins, kmh) =>
  bins.some((bin) => Math.abs(bin.kmh - kmh) <= NEAR_KMH) ||
  pairs(bins).some(([a, b]) => b.fromKmh - a.fromKmh === BIN_KMH && a.kmh < kmh && kmh < b.kmh);

const marginOf = (variance) => BAND_DEVIATIONS * Math.sqrt(Math.max(0, variance));

/**
 * Carries what `fitCurve` gave on to any speed by the `learnt` car's model, as a Gaussian process that passes through each bin
 * driven on fuel. With the bins' offsets y from the model, their prior K and their errors E, and a speed's prior k
 * with them: weights w = K⁻¹·k, consumption = model + w·y, and covariance(a, b) = k(a, b) − wₐ·k_b + wₐᵀ·E·w_b.
 * With no bins, that is the model and its prior.
 * @returns {import("../../shapes/steady.js").FuelBySpeed}
 */
export const carryCurve = ({ curve, covarianceOf }, learnt) => {
  const car = forSteadySpeeds(learnt);
  const priorOf = priorFor(car);
  const bins = fuelBins(curve);
  const anchors = bins.map(({ kmh }) => modelAt(kmh, car));
  const offsets = bins.map(({ lPer100 }, i) => lPer100 - anchors[i].lPer100);
  const inverse = invert(symmetric(bins.length, (i, j) => priorOf(anchors[i], anchors[j])));
  const errors = symmetric(bins.length, (i, j) => covarianceOf(bins[i], bins[j]));
  // A hybrid's band reaches further down than up, to the fuel that was really burnt.
  const sags = bins.map(({ lPer100, low, high }) => 2 * lPer100 - low - high);

  const pointAt = (kmh) => {
    const model = modelAt(kmh, car);
    const links = anchors.map((anchor) => priorOf(model, anchor));
    const weights = times(inverse, links);
    return { model, links, weights, lPer100: model.lPer100 + dot(weights, offsets) };
  };
  const between = (a, b) =>
    priorOf(a.model, b.model) - dot(a.weights, b.links) + dot(a.weights, times(errors, b.weights));

  return {
    reachKmh: extent([...REACH_KMH, ...bins.map(({ kmh }) => kmh)]),
    at: (kmh) => {
      const point = pointAt(kmh);
      const { lPer100, weights } = point;
      const margin = marginOf(between(point, point));
      const low = lPer100 - margin - Math.max(0, dot(weights, sags));
      return { kmh, lPer100, range: [Math.max(0, low), lPer100 + margin], isMeasured: isAmong(bins, kmh) };
    },
    saving: (slowerKmh, fasterKmh) => {
      const [a, b] = [slowerKmh, fasterKmh].map(pointAt);
      const lPer100 = b.lPer100 - a.lPer100;
      const margin = marginOf(between(a, a) + between(b, b) - 2 * between(a, b));
      return { lPer100, range: [lPer100 - margin, lPer100 + margin] };
    },
  };
};
