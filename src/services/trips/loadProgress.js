import { earliestMsOf } from "../../utils/calendar.js";
import { CHARTED_WEEKS, firstDayOf, progressOf } from "../analysis/progress.js";
import { awaitsAnswer } from "../analysis/standing.js";
import { loadCar } from "./loadCar.js";
import { loadJourneys } from "./loadJourney.js";

/** The car holds its recent trips already, so only those before them are read. */
const loadWeeks = async (storage, vehicleId, calendar, weekCount) => {
  const car = await loadCar(storage, vehicleId);
  if (!car) return null;
  const fromMs = earliestMsOf(firstDayOf(weekCount, calendar));
  const older = await storage.trips.between({ vehicleId, fromMs, toMs: car.recent[0]?.startedAt });
  return { car, ...progressOf({ trips: [...older, ...car.recent], car, calendar, weekCount }) };
};

/**
 * What Progress opens with, or null if the vehicle is gone. No read grows with the history.
 * @param {import("../shapes/progress.js").Calendar} calendar
 * @returns {Promise<import("../shapes/progress.js").LoadedProgress | null>}
 */
export const loadProgress = async (storage, vehicleId, calendar) => {
  const [progress, vehicle, journeys] = await Promise.all([
    loadWeeks(storage, vehicleId, calendar, CHARTED_WEEKS),
    storage.vehicles.get(vehicleId),
    loadJourneys(storage, vehicleId),
  ]);
  return progress && vehicle && { ...progress, vehicle, journeys };
};

/** The `year`, and of the `weeks` only this one and the last, for the card above the list of trips. */
export const loadProgressInBrief = async (storage, vehicleId, calendar) => {
  const progress = await loadWeeks(storage, vehicleId, calendar, 2);
  if (!progress) return null;
  const { car, showsLitres, year, weeks } = progress;
  return { showsLitres, year, weeks, isSensorInDoubt: awaitsAnswer(car.largeCorrection) };
};
