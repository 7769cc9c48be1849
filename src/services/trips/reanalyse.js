import { analyseTrip } from "../analysis/analyseTrip.js";
import { isDamagedRecording } from "../storage/packing/packSamples.js";

const readRecording = async (storage, { id, endT }) => ({
  samples: await storage.samples.read(id, { toT: endT ?? undefined }),
  faultCodes: await storage.samples.readFaultCodes(id),
});

/**
 * Analyses a stored trip's recording, and stores nothing. Null if it is too short to be a trip.
 * @param {import("../shapes/trip.js").Trip} trip
 * @returns {Promise<import("../shapes/analysis.js").Analysis | null>}
 */
export const analyseStored = async (storage, trip, pause) =>
  analyseTrip({ ...(await readRecording(storage, trip)), vehicle: trip }, { pause });

/**
 * Today's analysis of a complete trip, or null if its recording gives none, in which case the trip stays as it was
 * last known. A failure of storage is thrown, since it says nothing about the trip.
 */
export const analyseAgain = async (storage, trip, pause) => {
  const recording = await readRecording(storage, trip).catch((error) => {
    if (!isDamagedRecording(error)) throw error;
  });
  try {
    return recording ? await analyseTrip({ ...recording, vehicle: trip }, { pause }) : null;
  } catch (error) {
    storage.log?.error("A report could not be made again", error);
    return null;
  }
};

/** Makes a complete trip's report again and stores it, unannounced. */
export const remakeReport = async (storage, trip, pause) => {
  // A trip from version 4 is read with the help of its old figures, so it is packed before they are replaced.
  await storage.samples.pack(trip.id);
  await storage.reports.replace(trip, await analyseAgain(storage, trip, pause));
};

/** The same, unless the trip is gone or has been dealt with since it was found stale. */
export const remakeIfStale = async (storage, tripId, pause) => {
  const trip = await storage.trips.get(tripId);
  if (trip?.state === "complete" && !trip.sums && !trip.cannotRemake)
    await remakeReport(storage, trip, pause);
};
