import { analyseTrip } from "../analysis/analyseTrip.js";
import { packSamples, unpackSamples } from "../storage/packing/packSamples.js";

/** A first report is made from what is stored, as every later one will be. Null if the trip is too short to keep. */
export const analysePacked = ({ packed, faultCodes, vehicle }, pause) =>
  analyseTrip({ samples: unpackSamples(packed), faultCodes, vehicle }, { pause });

/**
 * Stores a whole recording as a complete trip with its report, and gives the trip's id, or null if it is too short to
 * keep. `facts` are `{ vehicle, originMs, title }`, and optionally `utcOffsetMin` and `imported`. It is unannounced, so
 * that many can be taken in: call `storage.connection.announce()` after the last.
 *
 * @param {import("../shapes/channels.js").Recording & object} recording
 */
export const takeIn = async (storage, { samples, faultCodes = [], ...facts }, pause) => {
  const packed = packSamples(samples);
  const analysis = await analysePacked({ packed, faultCodes, vehicle: facts.vehicle }, pause);
  return (
    analysis && storage.reports.add({ facts: { endedBy: "stop", ...facts }, faultCodes, packed, analysis })
  );
};
