import { loadReport } from "../../src/services/trips/loadReport.js";

const FIRST_DAY_MS = new Date(2024, 0, 1, 8).getTime();
const DAY_MS = 86_400_000;

/**
 * Makes `drives` a new vehicle's trips, a day apart, and loads each report as the app would show it after the last.
 * `store(drive, { vehicle, originMs })` stores one drive and gives the ids of its trips. Each report has its `drive`.
 */
export const loadReportsOf = async (storage, details, drives, store) => {
  const vehicle = await storage.vehicles.add({ name: "Car", ...details });
  const trips = [];
  for (const [day, drive] of drives.entries()) {
    const tripIds = await store(drive, { vehicle, originMs: FIRST_DAY_MS + day * DAY_MS });
    trips.push(...tripIds.map((tripId) => ({ tripId, drive })));
  }
  storage.connection.announce();
  return Promise.all(
    trips.map(async ({ tripId, drive }) => ({ ...(await loadReport(storage, tripId)), drive })),
  );
};
