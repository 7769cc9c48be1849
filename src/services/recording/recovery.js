import { takeRestart } from "./session.js";
import { readClock } from "./tripClock.js";

/**
 * Picks up what the last runtime left: trips that were being analysed, and the one being recorded or
 * watched, which is returned as `{ trip, vehicle, session }`. It reads no samples, so it costs the
 * same at hour 10 as at minute 1.
 */
export const recover = async ({ storage, clock, processor }, { headless }) => {
  const session = await storage.recording.load();
  for (const trip of await storage.trips.unfinished()) {
    if (trip.demo || trip.state === "failed") continue;
    if (trip.state === "recording") {
      if (trip.id === session?.tripId) continue;
      await storage.trips.setState(trip.id, { state: "processing", endedBy: "interrupted" });
    }
    processor.process(trip.id);
  }
  const trip = session && (await storage.trips.get(session.tripId));
  if (!trip) return null;
  const vehicle = await storage.vehicles.get(trip.vehicleId);
  readClock(session.time, clock.now());
  takeRestart(session, { headless });
  return { trip, vehicle, session };
};
