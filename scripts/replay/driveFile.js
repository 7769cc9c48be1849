import fs from "node:fs";
import path from "node:path";
import { readDriveCsv } from "../../src/services/driveFiles/driveCsv.js";
import { readLog, readText } from "../../src/services/driveFiles/readLog.js";
import { readFile } from "../lib/nodeFiles.js";
import { problemWith } from "./problemWith.js";

/** What `read` makes of a file. Any error names the file. */
const readNamed = async (file, read) => {
  try {
    const stats = fs.statSync(file);
    if (!stats.isFile()) throw new Error("This is not a file. Name the files themselves.");
    return await readFile(file, (opened) => read({ ...opened, name: path.basename(file) }, stats));
  } catch (error) {
    throw problemWith(file, error);
  }
};

export const readCsvFile = (file, read) => readNamed(file, async (opened) => read(await readText(opened)));

/** Reads any drive file as Import drives does, and gives what `use(log, savedMs)` makes of it. */
export const readLogFile = (file, use) =>
  readNamed(file, async (opened, { mtimeMs }) => use(await readLog(opened), mtimeMs));

/** The rows of a file that is known to hold one drive in the app's own CSV. */
export const readDriveFile = (file) => readDriveCsv(fs.readFileSync(file, "utf8"));
