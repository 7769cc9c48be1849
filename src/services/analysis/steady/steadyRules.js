import { yardstickLh } from "../../car/yardstick.js";

export const BIN_KMH = 10;
export const SLOWEST_KMH = 20;
/** Above any road speed. It bounds the size of a curve. */
export const TOP_KMH = 260;
export const MIN_BIN_S = 30;
export const MIN_BINS = 3;
export const NEEDED_S = MIN_BINS * MIN_BIN_S;

/** How often the band should hold the true value, and the standard deviations that this takes. */
export const BAND_CONFIDENCE = 0.9;
export const BAND_DEVIATIONS = 1.645;

/** The model's terms that burn fuel beyond a steady speed on a level road with a warm engine. */
export const EXTRAS = ["speeding", "slope", "cold"];

/** Where the sum of each product is kept: a row for each extra, and a column for each extra and for fuel. */
export const PRODUCT_NAMES = [
  ["speedingSq", "speedingSlope", "speedingCold", "speedingFuel"],
  ["speedingSlope", "slopeSq", "slopeCold", "slopeFuel"],
  ["speedingCold", "slopeCold", "coldSq", "coldFuel"],
];

/** One second's scatter, as variances: a part that grows with the fuel rate, and one in L/h that does not. */
const SECOND_VARIANCE = 0.15;
const SECOND_VARIANCE_LH = 2.5;

/** How far one second strays from its bin's level. A wrong height costs as much at any speed, so slow is noisier. */
export const secondVariance = (kmh) => SECOND_VARIANCE + SECOND_VARIANCE_LH / yardstickLh(kmh) ** 2;
