import fs from "node:fs";
import path from "node:path";
import { sort } from "d3-array";
import { isLocked } from "../../src/services/storage/locking/header.js";
import { locked } from "../../src/services/storage/locking/locked.js";
import { unlocked } from "../../src/services/storage/locking/unlocked.js";
import { exportData } from "../../src/services/storage/transfer/exportData.js";
import { importData } from "../../src/services/storage/transfer/importData.js";
import { lossInWords } from "../../src/services/storage/transfer/losses.js";
import { refreshReports } from "../../src/services/trips/refresh.js";
import { asText } from "../../src/utils/asText.js";
import { readFile, writeFile } from "../lib/nodeFiles.js";
import { problemWith } from "./problemWith.js";

const SQLITE_OPENING = "SQLite format 3";

/** By its name too, since its first page may be the damaged one. */
const isDatabase = (file) =>
  readFile(file, async ({ readBytes }) => {
    const opening = Buffer.from(await readBytes(0, SQLITE_OPENING.length)).toString();
    return opening === SQLITE_OPENING || /\.db$/i.test(file);
  });

/**
 * Puts a copy of a database, with its log, or of what an export holds, into scratch storage that is still unused.
 * Gives the currency of its prices, if it names one.
 */
export const copyIn = async (scratch, file, key) => {
  const read = async (opened) =>
    importData(scratch.storage, key && (await isLocked(opened)) ? await unlocked(opened, key) : opened);
  try {
    if (!(await isDatabase(file))) return (await readFile(file, read)).currency;
    for (const suffix of ["", "-wal"].filter((each) => fs.existsSync(file + each))) {
      fs.copyFileSync(file + suffix, scratch.file + suffix);
      fs.chmodSync(scratch.file + suffix, 0o600);
    }
  } catch (error) {
    throw problemWith(file, error);
  }
};

/** Brings the reports up to date, and gives the trips' ids, oldest first. */
export const openTrips = async (storage, file) => {
  try {
    await refreshReports(storage);
    return sort((await storage.trips.page({ limit: -1 })).reverse(), (trip) => trip.startedAt).map(
      ({ id }) => id,
    );
  } catch (error) {
    throw problemWith(file, error);
  }
};

/** Names on standard error what could not be read. An export that fails leaves `file` as it was. */
export const exportTo = async ({ storage, folder }, file, { format, currency, key }) => {
  const draft = path.join(folder, "export.jsonl");
  const fill = asText((write) => exportData(storage, { write, currency }));
  try {
    const { losses } = await writeFile(draft, key ? locked(key, fill) : fill);
    fs.copyFileSync(draft, file);
    for (const loss of losses) console.error(lossInWords(loss, format));
  } catch (error) {
    throw problemWith(`${file} was not written`, error);
  }
};
