import { explainError } from "../../utils/errors.js";
import { readList } from "../driveFiles/fillUpLists/readList.js";
import { readLog, readText } from "../driveFiles/readLog.js";
import { recordingsIn, storeRecordings } from "./importLog.js";

/** How much of a file's progress is its reading. */
const READING_SHARE = 0.5;

/** @returns {import("../shapes/driveLog.js").FileResult} */
export const newResult = (name) => ({
  name,
  tripIds: [],
  distanceKm: 0,
  extended: 0,
  alreadyHere: 0,
  routesRestored: 0,
  routesNotKept: 0,
  tooShort: 0,
  notes: [],
});

const hasFound = ({ tripIds, extended, alreadyHere }) => tripIds.length + extended + alreadyHere > 0;

const importFile = async (
  storage,
  { name, savedMs, open },
  result,
  { report, autoEndMin, onList, ...options },
) => {
  const whileReading = (share) => report(share * READING_SHARE);
  const pause = (share) => report(READING_SHARE + share * (1 - READING_SHARE));
  const read = async (file) => {
    const text = await readText(file, () => whileReading(0));
    const list = readList(text);
    if (list) return { list };
    const log = await readLog({ name }, { text, onProgress: whileReading });
    return {
      log,
      recordings: await recordingsIn(log, { savedMs, autoEndMin, pause: () => whileReading(1) }),
    };
  };
  const { problem, list, ...found } = await open(read).catch((error) => ({ problem: explainError(error) }));
  // If the reading was stopped, this throws again, and the file is not blamed.
  await whileReading(1);
  if (problem) return void (result.problem = problem);
  if (list) return onList(list);
  result.notes = found.log.notes;
  await storeRecordings(storage, { ...found, result }, { ...options, pause });
};

/**
 * Takes in the drives of each file `{ name, savedMs, open(read) }` as trips of `vehicle`. A file that cannot be read
 * adds nothing, and the others go on. `onProgress(share, results)` is awaited between steps, and stops the import by
 * throwing, as does a failure to store. The trips added by then stay. A list of fill-ups has no result, and is handed to
 * `onList({ name, list })` unsaved.
 *
 * @returns {Promise<import("../shapes/driveLog.js").FileResult[]>}
 */
export const importFiles = async (storage, files, { onProgress, onList, ...options }) => {
  const results = [];
  try {
    for (const [i, file] of files.entries()) {
      const result = newResult(file.name);
      results.push(result);
      const report = (share) => onProgress?.((i + share) / files.length, results);
      const takeList = (list) => onList({ name: results.pop().name, list });
      await importFile(storage, file, result, { ...options, report, onList: takeList }).catch((error) => {
        if (!hasFound(result)) results.pop();
        throw error;
      });
    }
    return results;
  } finally {
    // A trip that was joined leaves its old recording in the database's log. If that cannot be emptied, the next launch does it.
    const { overwrite, announce } = storage.connection;
    if (results.some(hasFound)) await overwrite(() => {}).catch(announce);
  }
};
