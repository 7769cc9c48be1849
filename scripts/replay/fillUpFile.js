import { readNumber } from "../../src/services/driveFiles/csvNumbers.js";
import { findHeader, lineError } from "../../src/services/driveFiles/csvRows.js";
import { readCsvTable } from "../../src/services/driveFiles/csvTable.js";
import { readAnswer } from "../../src/services/driveFiles/fillUpLists/cells.js";
import { checkFillUps } from "../../src/services/driveFiles/limits.js";
import { fillUpFormSchema } from "../../src/utils/fillUpForm.js";
import { FORMATS } from "../../src/utils/format.js";

/** The column behind each of the form's fields. Only the cost may be left out. */
const COLUMNS = {
  afterDrive: "after_drive",
  litres: "litres",
  odometerKm: "odometer_km",
  full: "full",
  cost: "cost",
};

/** The file's own decimal mark settles what "70.125" is. What is no plain number, such as "€70", is the form's to read. */
const asTyped = (cell, decimalMark) => {
  try {
    return readNumber(cell, decimalMark)?.toFixed(4) ?? "";
  } catch {
    return cell;
  }
};

const readHeader = (names, line) => {
  const columns = Object.entries(COLUMNS).map(([field, name]) => ({
    field,
    name,
    index: names.indexOf(name),
  }));
  const stranger = names.find((name) => name.startsWith(COLUMNS.cost));
  const missing = columns.find(({ field, index }) => index < 0 && (field !== "cost" || stranger));
  if (missing) throw lineError(line, `the header needs a column named ${missing.name}`);
  return columns.filter(({ index }) => index >= 0);
};

const readRow = ({ cells, line }, { columns, decimalMark }, driveCount) => {
  const text = { cost: "" };
  for (const { field, index } of columns) text[field] = (cells[index] ?? "").trim();
  const [afterDrive, litres, odometerKm, cost] = [
    text.afterDrive,
    text.litres,
    text.odometerKm,
    text.cost,
  ].map((cell) => asTyped(cell, decimalMark));
  const drives = afterDrive === "" ? NaN : Number(afterDrive);
  if (!(Number.isInteger(drives) && drives >= 0 && drives <= driveCount))
    throw lineError(
      line,
      `after_drive must be a whole number from 0 to ${driveCount}, the number of drive files`,
    );
  const full = readAnswer(text.full);
  if (full === undefined) throw lineError(line, "full must be yes or no");
  return { line, afterDrive: drives, typed: { litres, odometerKm, cost, full } };
};

/**
 * The fill-ups in a CSV text, oldest first, each checked by the app's form and none confirmed. `startsMs[n]` is when the drive after
 * `n` others starts, and has one entry more than there are drives.
 */
export const readFillUps = (text, vehicle, startsMs) => {
  const table = readCsvTable(text, COLUMNS.afterDrive, readHeader);
  checkFillUps(table.body.length);
  const rows = table.body.map((row) => readRow(row, table, startsMs.length - 1));
  const fillUps = [];
  const form = fillUpFormSchema({ format: FORMATS.metric, vehicle, now: () => Infinity });
  for (const { line, afterDrive, typed } of rows.sort((a, b) => a.afterDrive - b.afterDrive)) {
    // Each is entered just before its drive, and after those above it in the file.
    const { data, error } = form.safeParse({
      ...typed,
      atMs: startsMs[afterDrive] - rows.length + fillUps.length,
    });
    if (error)
      throw new Error(`Line ${line}, ${COLUMNS[error.issues[0].path[0]]}: ${error.issues[0].message}`);
    fillUps.push(data);
  }
  return fillUps;
};

/** Whether a text is replay's own table, which counts drives in place of dates. */
export const countsDrives = (text) => Boolean(findHeader(text, COLUMNS.afterDrive));
