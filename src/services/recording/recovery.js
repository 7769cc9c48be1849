import { RESUME_WITHIN_S } from "./endRule.js";
import { isSession, takeRestart } from "./session.js";
import { readClock } from "./tripClock.js";

/** Sends every trip that nothing is working on, apart from those that wait for Retry, to be analysed. */
export const finishLeftovers = async ({ storage, processor }, activeTripId) => {
  for (const { id, state, endedBy } of await storage.trips.unfinished()) {
    if (state === "failed" || processor.isBusyWith(id)) continue;
    if (state === "recording") {
      if (id === activeTripId) continue;
      await storage.trips.setState(id, { state: "processing", endedBy: endedBy ?? "interrupted" });
    }
    processor.process(id);
  }
};

/**
 * The trip that the last runtime was recording or watching, as `{ trip, vehicle, session }`, or null.
 * It reads no samples, so it costs the same at hour 10 as at minute 1.
 */
export const restoreTrip = async ({ storage, clock, log }) => {
  const session = await storage.recording.load(isSession);
  const trip = session && (await storage.trips.get(session.tripId));
  if (!trip) return null;
  const owner = await storage.vehicles.get(trip.vehicleId);
  const vehicle = { ...owner, adapterId: session.adapterId ?? owner.adapterId };
  readClock(session.time, clock.now());
  takeRestart(session);
  // A longer time would tell when the trip was driven.
  const downS = Math.round(session.time.nowT - session.lastStoredT);
  log.add(`Trip picked up ${downS < RESUME_WITHIN_S ? `${downS} s` : "long"} after its last sample`);
  return { trip, vehicle, session };
};
