import { isStorageFull } from "../../utils/errors.js";

const RETRY_AFTER_S = 10;
const SAMPLES_PER_WRITE = 600;

const tripChangesFor = (change, { end }) => {
  if (!change) return null;
  if (!end) return { state: "recording", endedBy: null, endT: null };
  return { state: "processing", endedBy: end.by, endT: end.t };
};

/** Empties the outbox into storage. What cannot be written stays in it, and is tried again until it can. */
export const createTripWriter = ({ storage, log, trip, session, outbox }) => {
  let problem = null;
  let failedT = null;

  const write = async () => {
    while (outbox.samples.length > SAMPLES_PER_WRITE) {
      await storage.samples.add(trip.id, outbox.samples.slice(0, SAMPLES_PER_WRITE));
      outbox.samples.splice(0, SAMPLES_PER_WRITE);
    }
    for (const { t, codes } of outbox.faultCodes) await storage.samples.addFaultCodes(trip.id, t, codes);
    const { samples, notices, change } = outbox;
    const tripChanges = tripChangesFor(change, session);
    // A car that is heard after the end has nothing to do with the trip, unless that reopens.
    const namedFuelType = samples.length ? outbox.namedFuelType : null;
    const exists = await storage.recording.commit({ session, samples, notices, tripChanges, namedFuelType });
    if (namedFuelType) outbox.namedFuelType = null;
    Object.assign(outbox, { samples: [], notices: [], faultCodes: [], change: null });
    return exists ? "saved" : "gone";
  };

  return {
    getProblem: () => problem,

    /** Resolves to 'saved', 'failed', or 'gone' if the trip has been deleted. `insist` skips the wait after a failure. */
    save: async ({ insist }) => {
      if (problem && !insist && Math.abs(session.time.nowT - failedT) < RETRY_AFTER_S) return "failed";
      try {
        const outcome = await write();
        problem = null;
        return outcome;
      } catch (error) {
        log.error("Samples were not saved", error);
        problem = isStorageFull(error) ? "storageFull" : "storageError";
        failedT = session.time.nowT;
        if (problem === "storageFull" && !outbox.notices.includes(problem)) outbox.notices.push(problem);
        return "failed";
      }
    },
  };
};
