import { loadPage, loadReport } from "../../src/services/trips/loadReport.js";
import { writeAiReport } from "./aiContradictions.js";

const FIRST_DAY_MS = new Date(2024, 0, 1, 8).getTime();
const DAY_MS = 86_400_000;

/**
 * Makes `drives` a new vehicle's trips, a day apart, and loads each report as the app would show it after the last.
 * `store(drive, { vehicle, originMs })` stores one drive and gives the ids of its trips. Each report has its `drive`,
 * the list's `rows`, and the `aiReport` that was written on its own day, before later drives taught more of the car.
 */
export const loadReportsOf = async (storage, details, drives, store) => {
  const vehicle = await storage.vehicles.add({ name: "Car", ...details });
  const trips = [];
  for (const [day, drive] of drives.entries()) {
    const tripIds = await store(drive, { vehicle, originMs: FIRST_DAY_MS + day * DAY_MS });
    for (const tripId of tripIds)
      trips.push({ tripId, drive, aiReport: await writeAiReport(storage, tripId) });
  }
  storage.connection.announce();
  const rows = await loadPage(storage, { vehicleId: vehicle.id, limit: trips.length });
  return Promise.all(
    trips.map(async ({ tripId, ...rest }) => ({ ...(await loadReport(storage, tripId)), ...rest, rows })),
  );
};
