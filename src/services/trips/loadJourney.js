import { explainJourney, explainJourneyInBrief, usualWayOf } from "../analysis/choices/explainJourney.js";
import { loadCar } from "./loadCar.js";

/** What both a row and a page rest on. Null if the journey is gone, or has no trip that counts. */
const readJourney = async (storage, journeyId) => {
  const journey = await storage.journeys.get(journeyId);
  if (!journey) return null;
  const [latest, starts, span, car] = await Promise.all([
    storage.journeyTrips.latest(journeyId),
    storage.journeyTrips.starts(journeyId),
    storage.journeyTrips.span(journey.vehicleId),
    loadCar(storage, journey.vehicleId),
  ]);
  return latest.length && span.last && car ? { journey, latest, dates: { starts, ...span }, car } : null;
};

/**
 * All that a journey's page shows, or null for a journey that is gone.
 * @returns {Promise<import("../shapes/journey.js").LoadedJourney | null>}
 */
export const loadJourney = async (storage, journeyId) => {
  const stored = await readJourney(storage, journeyId);
  if (!stored) return null;
  const ways = await storage.journeyTrips.ways(journeyId, {
    usualWayId: usualWayOf(stored),
    beforeMs: stored.latest.at(-1).startedAt,
  });
  return { journey: stored.journey, ...explainJourney({ ...stored, ways }) };
};

/**
 * The journeys that a vehicle repeats, the most driven first.
 * @returns {Promise<import("../shapes/journey.js").JourneyInBrief[]>}
 */
export const loadJourneys = async (storage, vehicleId) => {
  const ids = await storage.journeyTrips.repeated(vehicleId);
  const stored = await Promise.all(ids.map((id) => readJourney(storage, id)));
  return stored.filter(Boolean).map((each) => ({ journey: each.journey, ...explainJourneyInBrief(each) }));
};
