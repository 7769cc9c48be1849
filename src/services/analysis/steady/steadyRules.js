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

/** What burns fuel beyond a steady speed on a level road with a warm engine. */
export const EXTRAS = ["accel", "slope", "cold"];

/** Where the sum of each product is kept: a row for each extra, and a column for each extra and for fuel. */
export const PRODUCT_NAMES = [
  ["accelAccel", "accelSlope", "accelCold", "accelFuel"],
  ["accelSlope", "slopeSlope", "slopeCold", "slopeFuel"],
  ["accelCold", "slopeCold", "coldCold", "coldFuel"],
];
