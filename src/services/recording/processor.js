import pLimit from "p-limit";
import { analyseStored } from "../trips/reanalyse.js";
import { whyDiscarded } from "./whyDiscarded.js";

/**
 * Takes trips from `processing` to `complete`, `failed` or discarded. It has a queue of its own, so
 * recording never waits for an analysis, and it keeps nothing that a kill could lose.
 */
export const createProcessor = ({ storage, pause, log, onChange }) => {
  const queue = pLimit(1);
  /** The one run that may still write, for each trip. */
  const runs = new Map();

  const analyse = async (tripId, isCurrent) => {
    const trip = isCurrent() && (await storage.trips.get(tripId));
    if (trip?.state !== "processing") return;
    const analysis = await analyseStored(storage, trip, pause);

    if (!isCurrent()) return;
    if (analysis) {
      const notice = trip.endedBy === "interrupted" ? "interrupted" : "complete";
      await storage.recording.complete({ tripId, isCurrent, analysis, revision: trip.revision, notice });
    } else {
      const notice = whyDiscarded(trip, await storage.samples.read(tripId, { toT: trip.endT ?? undefined }));
      await storage.recording.discard({ tripId, isCurrent, notice });
    }
  };

  const markFailed = async (tripId, isCurrent, error) => {
    log.error("Analysis failed", error);
    // If not even this can be stored, the trip stays in `processing` and is taken up at the next wake-up.
    await storage.recording.fail({ tripId, isCurrent, notice: "failed" }).catch(() => {});
  };

  const process = (tripId) => {
    const run = {};
    const isCurrent = () => runs.get(tripId) === run;
    runs.set(tripId, run);
    onChange();
    return queue(async () => {
      await analyse(tripId, isCurrent).catch((error) => markFailed(tripId, isCurrent, error));
      if (isCurrent()) runs.delete(tripId);
      onChange();
    });
  };

  return {
    process,
    /** The trip has changed, so whatever is being worked out for it is out of date. */
    cancel: (tripId) => runs.delete(tripId),
    cancelAll: () => runs.clear(),
    isBusyWith: (tripId) => runs.has(tripId),
    currentTripId: () => [...runs.keys()].pop() ?? null,
    settled: () => queue(() => {}),
  };
};
