import { loadCurve } from "./loadCurve.js";
import { loadJourneys } from "./loadJourney.js";

/**
 * A vehicle's curve, with what a plan needs. `journeyId` is on offer even if it is not among the most driven.
 * Null if the vehicle is gone.
 * @returns {Promise<(import("../shapes/steady.js").LoadedCurve & import("../shapes/plan.js").PlanSources) | null>}
 */
export const loadPlan = async (storage, vehicleId, journeyId) => {
  const loaded = await loadCurve(storage, vehicleId);
  if (!loaded) return null;
  const journeys = loaded.bySpeed ? await loadJourneys(storage, vehicleId, journeyId) : [];
  return { ...loaded, journeys: journeys.filter(({ fastPart }) => fastPart) };
};
