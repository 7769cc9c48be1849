import { parseJson } from "../../utils/json.js";
import { fromSteadyLessons } from "../analysis/steady/steadyLessons.js";
import { readLessonTotals } from "./lessonTotals.js";

const LATEST_ADAPTER_TRIP = `
  SELECT json FROM trips LEFT JOIN reports ON trip = key
  WHERE vehicleId = ? AND mode = 'adapter' AND state = 'complete' AND NOT failedVersion
  ORDER BY startedAt DESC LIMIT 1`;

export const createSteadyRepository = (connection) => ({
  /** The sums of all of a vehicle's trips, added up, for `vehicleCurve`. */
  readSums: async (vehicleId) =>
    fromSteadyLessons(await connection.run((db) => readLessonTotals(db, vehicleId))),

  /** Why the vehicle's latest adapter trip had no fuel figures: null if it had them, "phone" if there is none. */
  readMissingFuel: async (vehicleId) => {
    const latest = await connection.run((db) => db.getFirstAsync(LATEST_ADAPTER_TRIP, [vehicleId]));
    return latest ? (parseJson(latest.json)?.report.fuel.missing ?? null) : "phone";
  },
});
