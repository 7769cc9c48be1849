import fs from "node:fs";
import { extent } from "d3-array";
import { MAX_DRIVE_CSV_MB, readDriveCsv } from "../../src/services/storage/driveCsv.js";
import { problemWith } from "./problemWith.js";

const MAX_DRIVE_H = 48;

const readText = (file) => {
  const stats = fs.statSync(file);
  if (!stats.isFile()) throw new Error("This is not a file. Name the CSV files themselves.");
  if (stats.size > MAX_DRIVE_CSV_MB * 1e6) throw new Error(`The file is larger than ${MAX_DRIVE_CSV_MB} MB.`);
  const text = fs.readFileSync(file, "utf8");
  if (!text.trim()) throw new Error("Line 1: the file is empty.");
  return text;
};

const readRows = (text) => {
  const rows = readDriveCsv(text);
  const [firstS, lastS] = extent(rows, ({ tS }) => tS);
  if (lastS - firstS > MAX_DRIVE_H * 3600) {
    throw new Error(
      `t_s runs from ${firstS} to ${lastS}, which is more than ${MAX_DRIVE_H} hours. It must be in seconds.`,
    );
  }
  return rows;
};

/** What `read` makes of a file's text. Any error names the file. */
export const readCsvFile = (file, read) => {
  try {
    return read(readText(file));
  } catch (error) {
    throw problemWith(file, error);
  }
};

export const readDriveFile = (file) => readCsvFile(file, readRows);
