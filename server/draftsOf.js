import { draftOf } from "../src/services/aiReport/drafts.js";
import { outlineOf } from "../src/services/aiReport/outline.js";
import { mapSections } from "../src/services/aiReport/reply.js";
import { explainTrip } from "../src/services/analysis/explainTrip.js";
import { measureSeries } from "../src/services/analysis/measureSeries.js";
import { learnCar } from "../src/services/car/learnCar.js";

/**
 * A report's sections in plain drafts, by the Trip Report's own code and a car known from this one trip. The payload
 * cannot tell a ferry from a gap, so both are left out here, and the app decides whether too much is missing.
 */
export const draftsOf = async ({ perSecond, vehicle, recentAverage }) => {
  const carriedS = perSecond.speedKmh.filter((kmh) => kmh === null).length;
  const { totals, sums, lessons, signals, ...report } = await measureSeries(perSecond, vehicle, { carriedS });
  const trip = { ...totals, sums, startedAt: 0 };
  const explanation = explainTrip({ trip, car: learnCar({ vehicle, lessons }) });
  return mapSections(outlineOf({ trip, report, signals, explanation }, recentAverage), draftOf);
};
