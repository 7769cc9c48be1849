import { explainJourney, explainJourneyInBrief, usualOf } from "../analysis/choices/explainJourney.js";
import { yearOf } from "../analysis/year/yearOf.js";
import { loadCar } from "./loadCar.js";

/** What both a row and a page rest on. Null if the journey is gone, or has no trip that counts. */
const readJourney = async (storage, journeyId) => {
  const journey = await storage.journeys.get(journeyId);
  if (!journey) return null;
  const [latest, car] = await Promise.all([
    storage.journeyTrips.latest(journeyId),
    loadCar(storage, journey.vehicleId),
  ]);
  return latest.length && car ? { journey, latest, car, year: yearOf(car) } : null;
};

/**
 * All that a journey's page shows, or null for a journey that is gone.
 * @returns {Promise<import("../shapes/journey.js").LoadedJourney | null>}
 */
export const loadJourney = async (storage, journeyId) => {
  const stored = await readJourney(storage, journeyId);
  if (!stored) return null;
  const usual = usualOf(stored.latest, stored.car);
  const ways = await storage.journeyTrips.ways(journeyId, {
    usualWayId: usual?.wayId ?? null,
    beforeMs: stored.latest.at(-1).startedAt,
  });
  return { journey: stored.journey, ...explainJourney({ ...stored, usual, ways }) };
};

/**
 * The journeys that a vehicle repeats, the most driven first, and last the one of `alsoId` if it is not among them.
 * @returns {Promise<import("../shapes/journey.js").JourneyInBrief[]>}
 */
export const loadJourneys = async (storage, vehicleId, alsoId) => {
  const ids = await storage.journeyTrips.repeated(vehicleId);
  if (alsoId && !ids.includes(alsoId)) ids.push(alsoId);
  const stored = await Promise.all(ids.map((id) => readJourney(storage, id)));
  return stored.filter(Boolean).map((each) => ({ journey: each.journey, ...explainJourneyInBrief(each) }));
};
