import { explainError } from "../../utils/errors.js";
import { readLog } from "../driveFiles/readLog.js";
import { recordingsIn, storeRecordings } from "./importLog.js";

/** How much of a file's progress is its reading. */
const READING_SHARE = 0.5;

/** @returns {import("../shapes/driveLog.js").FileResult} */
export const newResult = (name) => ({
  name,
  tripIds: [],
  distanceKm: 0,
  alreadyHere: 0,
  tooShort: 0,
  notes: [],
});

/**
 * Takes in the drives of each file `{ name, savedMs, open(read) }` as trips of `vehicle`. A file that cannot be read
 * adds nothing, and the others go on. `onProgress(share, results)` is awaited between steps, and stops the import by
 * throwing, as does a failure to store. The trips added by then stay.
 *
 * @returns {Promise<import("../shapes/driveLog.js").FileResult[]>}
 */
export const importFiles = async (storage, files, { vehicle, autoEndMin, keepsRoute, onProgress }) => {
  const results = [];
  try {
    for (const [i, { name, savedMs, open }] of files.entries()) {
      const result = newResult(name);
      const report = (share) => onProgress?.((i + share) / files.length, results);
      const read = async (file) => {
        const whileReading = (share) => report(share * READING_SHARE);
        const log = await readLog(
          { ...file, name },
          { fuelType: vehicle.fuelType, onProgress: whileReading },
        );
        return {
          log,
          recordings: await recordingsIn(log, { savedMs, autoEndMin, pause: () => whileReading(1) }),
        };
      };
      const found = await open(read).catch((error) => void (result.problem = explainError(error)));
      // If the reading was stopped, this throws again, and the file is not blamed.
      await report(READING_SHARE);
      results.push(result);
      if (!found) continue;
      result.notes = found.log.notes;
      const pause = (share) => report(READING_SHARE + share * (1 - READING_SHARE));
      await storeRecordings(storage, { ...found, result }, { vehicle, keepsRoute, pause }).catch((error) => {
        if (!result.tripIds.length) results.pop();
        throw error;
      });
    }
    return results;
  } finally {
    if (results.some(({ tripIds }) => tripIds.length)) storage.connection.announce();
  }
};
