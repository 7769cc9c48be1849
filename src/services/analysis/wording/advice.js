import { greatest } from "d3-array";
import { FAST_KMH } from "../measuring/addedFuel.js";
import { cruiseSaving, roundKmh } from "../steady/compareSpeeds.js";

/** A saving under this share of the trip's fuel is not worth a driver's attention. */
const WORTHWHILE_SHARE = 0.02;
/** With this much lost to traffic, the time of day and the route are the only levers left. */
const HEAVY_TRAFFIC = { share: 0.15, stops: 3 };

const ADVICE = {
  smooth: (change, { trip, saving }) =>
    `leave a longer gap and lift off early when you see a reason to slow, so that ${
      trip.fuelType === "hybrid" ? "the car rolls or brakes lightly" : "the car rolls instead of braking"
    }. Avoiding half of that speeding up and slowing down would save ${saving}.`,
  slower: ({ fromKmh, toKmh, addedS }, { saving, format }) => {
    const [from, to] = [fromKmh, toKmh].map((kmh) => roundKmh(kmh, format));
    const slower =
      from > to
        ? `Holding ${format.speed.number(to)} instead of ${format.speed(from)}`
        : `Staying at ${format.speed(roundKmh(FAST_KMH, format))} or less`;
    return `ease off on the fast stretches, where traffic allows. ${slower} would save ${saving} and take ${format.duration(addedS)} longer.`;
  },
  switchOff: ({ seconds }, { knowsEngine, saving, format }) =>
    `switch the engine off when you are parked or in for a long wait. ${
      knowsEngine ? "That" : `If it ran for those ${format.duration(seconds)}, that`
    } would save ${saving}.`,
  combineTrips: (change, { saving }) =>
    `join short trips like this one together, so that the engine warms up once. Starting warm would save ${saving}.`,
};

/** The car's own measured curve knows better than the model what easing off would save. */
const candidates = ({ report: { added, steady }, carCurve, format }) => {
  const measured = !added.modelled && cruiseSaving(steady, format, carCurve);
  if (!measured) return added.changes;
  return [...added.changes.filter(({ kind }) => kind !== "slower"), { ...measured, kind: "slower" }];
};

const nothingToChange = ({ trip, report: { added }, mostlyMissing, litres }) => {
  if (mostlyMissing) return "A trip that is recorded in full will show which change saves most.";
  const trafficL = added.causes.find(({ kind }) => kind === "stops")?.fuelL ?? 0;
  if (trip.stopCount < HEAVY_TRAFFIC.stops || trafficL < HEAVY_TRAFFIC.share * added.totalL)
    return "No change in how you drove would have saved much on this trip, so keep driving it this way.";
  return `Your driving left little to save. What would save most is a quieter time or a route with fewer stops: each cost ${litres(trafficL / trip.stopCount)}.`;
};

/** The last sentence of a report: the one change that would save most. */
export const describeBestChange = (context) => {
  const { report, litres, format } = context;
  const best = greatest(candidates(context), ({ savedL }) => savedL);
  if (!best || best.savedL < WORTHWHILE_SHARE * report.added.totalL) return nothingToChange(context);
  const saving = `${litres(best.savedL)} (${format.percent(best.savedL / report.added.totalL)})`;
  return `To save the most, ${ADVICE[best.kind](best, { ...context, saving })}`;
};
