import { dot, quadratic } from "../../utils/matrix.js";
import { shortness } from "./lessons.js";

/** A range is meant to hold the truth nine times in ten, which takes this many standard deviations. */
export const RANGE_DEVIATIONS = 1.645;
/** A hybrid's battery ends a trip about 0.2 kWh from where it began, which is worth this much fuel. */
const BATTERY_L = 0.06;
/** Keeps the range of next to no fuel from running away. */
const WIDEST_SPREAD = 1;

/** A hybrid's descent can come to less than nothing, but no trip fills the tank. */
export const litresOf = ({ coefficients }, terms) => Math.max(0, dot(coefficients, terms));

/** The standard deviation of the logarithm of `litresOf`: what is unknown of the car, and of the day. */
export const spreadOf = (car, terms, km) => {
  const litres = litresOf(car, terms);
  const ofCar = litres && quadratic(car.covariance, terms) / litres ** 2;
  return Math.min(WIDEST_SPREAD, Math.sqrt(ofCar + car.tripSpread ** 2 * shortness(km)));
};

/** `[low, high]` litres for driving `km` with these terms. */
export const rangeOf = (car, terms, km) => {
  const litres = litresOf(car, terms);
  const factor = Math.exp(RANGE_DEVIATIONS * spreadOf(car, terms, km));
  const batteryL = car.family === "hybrid" ? RANGE_DEVIATIONS * BATTERY_L : 0;
  return [
    Math.max(0, litres - Math.hypot(litres - litres / factor, batteryL)),
    litres + Math.hypot(litres * factor - litres, batteryL),
  ];
};
