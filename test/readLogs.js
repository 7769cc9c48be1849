import { readLog } from "../src/services/driveFiles/readLog.js";

/** The `DriveLog` of a text or its bytes, with each drive's rows in an array. */
export const read = async (content, { name = "log.csv", onProgress } = {}) => {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const readBytes = async (offset, length) => bytes.subarray(offset, offset + length);
  const log = await readLog({ name, size: bytes.length, readBytes }, { onProgress });
  return { ...log, drives: log.drives.map((rows) => [...rows]) };
};
