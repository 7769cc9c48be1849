import { extent, pairs } from "d3-array";
import { dot, invert, scaled, symmetric, times } from "../../../utils/matrix.js";
import { steadyTerms } from "../../car/terms.js";
import { steadyShares } from "../../car/yardstick.js";
import { BAND_DEVIATIONS, BIN_KMH } from "./steadyRules.js";

/** From 30 to 100 mph. */
const REACH_KMH = [48, 161];
/** A speed this near to a bin's was measured. */
const NEAR_KMH = 2.5;

export const STRAYS = { size: 0.04, shape: 0.1, gear: 0.15, gearKmh: 40 };

const modelAt = (kmh, car) => {
  const terms = scaled(steadyTerms(kmh), 100 / kmh);
  const lPer100 = dot(car.coefficients, terms);
  return {
    kmh,
    terms,
    lPer100,
    doubt: times(car.covariance, terms),
    parts: scaled(steadyShares(kmh), lPer100),
  };
};

const priorOf = (a, b) => {
  const { size, shape, gear, gearKmh } = STRAYS;
  return (
    dot(a.terms, b.doubt) +
    size ** 2 * a.lPer100 * b.lPer100 +
    shape ** 2 * dot(a.parts, b.parts) +
    gear ** 2 * a.parts[0] * b.parts[0] * Math.exp(-Math.abs(a.kmh - b.kmh) / gearKmh)
  );
};

const isAmong = (bins, kmh) =>
  bins.some((bin) => Math.abs(bin.kmh - kmh) <= NEAR_KMH) ||
  pairs(bins).some(([a, b]) => b.fromKmh - a.fromKmh === BIN_KMH && a.kmh < kmh && kmh < b.kmh);

const rangeAround = (value, variance) => {
  const margin = BAND_DEVIATIONS * Math.sqrt(Math.max(0, variance));
  return [value - margin, value + margin];
};

/**
 * Carries a fitted curve on to any speed by the `car`'s model.
 * @returns {import("../../shapes/steady.js").FuelBySpeed}
 */
export const carryCurve = ({ curve, covarianceOf }, car) => {
  const bins = curve.bins.filter((bin) => !bin.electric);
  const anchors = bins.map(({ kmh }) => modelAt(kmh, car));
  const offsets = bins.map(({ lPer100 }, i) => lPer100 - anchors[i].lPer100);
  const inverse = invert(symmetric(bins.length, (i, j) => priorOf(anchors[i], anchors[j])));
  const errors = symmetric(bins.length, (i, j) => covarianceOf(bins[i], bins[j]));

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
      const [low, high] = rangeAround(point.lPer100, between(point, point));
      return { kmh, lPer100: point.lPer100, range: [Math.max(0, low), high], isMeasured: isAmong(bins, kmh) };
    },
    saving: (slowerKmh, fasterKmh) => {
      const [a, b] = [slowerKmh, fasterKmh].map(pointAt);
      const lPer100 = b.lPer100 - a.lPer100;
      return {
        lPer100,
        range: rangeAround(lPer100, between(a, a) + between(b, b) - 2 * between(a, b)),
        isMeasured: isAmong(bins, slowerKmh) && isAmong(bins, fasterKmh),
      };
    },
  };
};
