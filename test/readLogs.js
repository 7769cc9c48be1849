import { memoryFile } from "../scripts/lib/memoryFile.js";
import { readLog } from "../src/services/driveFiles/readLog.js";

/** The `DriveLog` of a text or its bytes, with each drive's rows in an array. */
export const read = async (content, { name = "log.csv", onProgress } = {}) => {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const log = await readLog({ name, ...memoryFile(bytes) }, { onProgress });
  return { ...log, drives: log.drives.map((rows) => [...rows]) };
};
