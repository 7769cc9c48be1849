import { mean } from "d3-array";
import { median } from "../../utils/median.js";
import { modelledFor } from "./accountFor.js";
import { appraisalOf, comparableAmong } from "./findUsual.js";

/** So many trips in a row must each be this far above what the driving explains, against so many before them. */
const LASTING_REST = { trips: 3, share: 0.06, against: 3 };

/**
 * Whether the car has lately burnt more than the driving explains. That is the car's doing, so the `earlier` trips are
 * those just before, whatever their roads. A battery makes a hybrid's trips scatter too far to tell.
 * @returns {import("../shapes/explanation.js").LastingRest | null}
 */
export const findLastingRest = (trip, earlier, car) => {
  if (car.family === "hybrid" || appraisalOf(trip, car).fuel.source === null) return null;
  const ratios = [trip, ...comparableAmong(trip, earlier, car)].map((each) => {
    const { fuel } = appraisalOf(each, car);
    return fuel.totalL / modelledFor(each.sums, car, fuel);
  });
  // Most trips end here, without a median.
  if (Math.min(...ratios.slice(0, LASTING_REST.trips)) < (1 + LASTING_REST.share) * Math.min(...ratios))
    return null;
  for (let count = ratios.length - LASTING_REST.against; count >= LASTING_REST.trips; count--) {
    const [latest, before] = [ratios.slice(0, count), median(ratios.slice(count))];
    if (Math.min(...latest) >= (1 + LASTING_REST.share) * before)
      return { tripCount: count, share: mean(latest) / before - 1 };
  }
  return null;
};
