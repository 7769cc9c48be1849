import { classCar } from "../../car/classCar.js";
import { fitCar } from "../../car/fitCar.js";
import { readLessons } from "../../car/lessons.js";
import { sumGears } from "./gears.js";
import { cutBlocks } from "./steadyBlocks.js";
import { noCurve, steadyCurve } from "./steadyCurve.js";
import { toSteadyLessons } from "./steadyLessons.js";
import { sumBins } from "./tripSums.js";

/**
 * A trip's own `curve`, and the `lessons` that it adds to its vehicle's. `taught` are its lessons for the car's
 * model, so that the curve rests on the car as this trip alone shows it.
 */
export const measureSteady = (series, vehicle, { taught, source }) => {
  if (source === null) return { lessons: {}, curve: noCurve() };
  const typical = classCar(vehicle);
  const car = { ...fitCar(typical, readLessons(taught)), family: typical.family, corrections: {} };
  const isHybrid = car.family === "hybrid";
  const { blocks, electricS } = cutBlocks(series, isHybrid);
  // A hybrid's engine speed is not the driver's to choose.
  const rows = { bins: sumBins(blocks, electricS, car), gears: isHybrid ? [] : sumGears(blocks) };
  const lessons = toSteadyLessons(rows, source);
  return { lessons, curve: steadyCurve(lessons, car) };
};

/** A trip's stored curve, true to the pump by the `correction` of its fuel. */
export const correctCurve = (curve, correction) => {
  const corrected = (lPer100) => lPer100 && lPer100 * (correction ?? 1);
  const bins = curve.bins.map(({ lPer100, low, high, ...bin }) => ({
    ...bin,
    lPer100: corrected(lPer100),
    low: corrected(low),
    high: corrected(high),
  }));
  return { ...curve, bins };
};
