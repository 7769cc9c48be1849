import { earliestMsOf } from "../../utils/calendar.js";
import { CHARTED_WEEKS, firstDayOf, progressOf } from "../analysis/progress.js";
import { loadCar } from "./loadCar.js";

const loadWeeks = async (storage, vehicleId, today, weekCount) => {
  const fromMs = earliestMsOf(firstDayOf(weekCount, today));
  const [car, trips] = await Promise.all([
    loadCar(storage, vehicleId),
    storage.trips.between({ vehicleId, fromMs }),
  ]);
  return car && progressOf({ trips, car, today, weekCount });
};

/**
 * Null if the vehicle is gone. It reads only the trips of the weeks that are charted.
 * @returns {Promise<import("../shapes/progress.js").Progress | null>}
 */
export const loadProgress = (storage, vehicleId, today) =>
  loadWeeks(storage, vehicleId, today, CHARTED_WEEKS);

/** Just `showsLitres` and `week`, for the card above the list of trips. */
export const loadWeek = async (storage, vehicleId, today) => {
  const progress = await loadWeeks(storage, vehicleId, today, 2);
  return progress && { showsLitres: progress.showsLitres, week: progress.week };
};
