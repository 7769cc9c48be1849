import { SUM_NAMES } from "./sumsSchema.js";

const PREFIX = "steady";

/** A trip's steady sums as lessons: one vector a bin. */
export const toSteadyLessons = (bins) =>
  Object.fromEntries((bins ?? []).map((bin) => [PREFIX + bin.fromKmh, SUM_NAMES.map((name) => bin[name])]));

/** The bins among some lessons, slowest first. */
export const fromSteadyLessons = (lessons) =>
  Object.entries(lessons)
    .filter(([name]) => name.startsWith(PREFIX))
    .map(([name, values]) => ({
      fromKmh: Number(name.slice(PREFIX.length)),
      ...Object.fromEntries(SUM_NAMES.map((sum, i) => [sum, values[i]])),
    }))
    .sort((a, b) => a.fromKmh - b.fromKmh);
