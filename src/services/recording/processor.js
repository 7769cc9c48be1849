import pLimit from "p-limit";
import { analyseTrip } from "../analysis/analyseTrip.js";
import { NEVER_MOVED_S } from "./endRule.js";

/**
 * Takes trips from `processing` to `complete`, `failed` or discarded. It has a queue of its own, so
 * recording never waits for an analysis, and it keeps nothing that a kill could lose.
 */
export const createProcessor = ({ storage, pause, silent, onChange }) => {
  const queue = pLimit(1);
  /** The one run that may still write, for each trip. */
  const runs = new Map();
  /** Trips whose failure could not even be stored. */
  const stuck = new Set();

  const analyse = async (tripId, isCurrent) => {
    const trip = isCurrent() && (await storage.trips.get(tripId));
    if (trip?.state !== "processing") return;
    const toT = trip.endedAt === null ? undefined : Math.round((trip.endedAt - trip.originMs) / 1000);
    const samples = await storage.samples.read(tripId, { toT });
    const faultCodes = await storage.samples.readFaultCodes(tripId);
    const analysis = await analyseTrip({ samples, vehicle: trip, faultCodes }, { pause });

    const outcome = (notice) => ({ tripId, isCurrent, analysis, notice: silent ? null : notice });
    if (!isCurrent()) return;
    if (analysis)
      await storage.recording.complete(outcome(trip.endedBy === "interrupted" ? "interrupted" : "complete"));
    else
      await storage.recording.discard(
        outcome(trip.endedBy === "parked" && toT === NEVER_MOVED_S ? "neverMoved" : "discarded"),
      );
  };

  const process = (tripId) => {
    const run = {};
    const isCurrent = () => runs.get(tripId) === run;
    runs.set(tripId, run);
    stuck.delete(tripId);
    onChange();
    return queue(async () => {
      await analyse(tripId, isCurrent)
        .catch(() => storage.recording.fail({ tripId, isCurrent, notice: silent ? null : "failed" }))
        .catch(() => isCurrent() && stuck.add(tripId));
      if (isCurrent()) runs.delete(tripId);
      onChange();
    });
  };

  return {
    process,
    /** The trip has changed, so whatever is being worked out for it is out of date. */
    cancel: (tripId) => runs.delete(tripId),
    cancelAll: () => [runs, stuck].forEach((trips) => trips.clear()),
    retryStuck: () => [...stuck].forEach(process),
    currentTripId: () => [...runs.keys()].pop() ?? null,
    settled: () => queue(() => {}),
  };
};
