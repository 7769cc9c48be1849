import { readAppCsv } from "./appCsv.js";
import { splitAppended } from "./appendedDrives.js";
import { languageError } from "./columns.js";
import { HEAD_LENGTH, checkLines, findHeader, withPlainLineEnds } from "./csvRows.js";
import { TIME_COLUMN, readDriveCsv } from "./driveCsv.js";
import { CSV_FORMATS, TRANSLATED_OBD_FUSION } from "./formats.js";
import { isGpx, readGpx } from "./gpx.js";
import { MAX_DRIVE_H, checkSize } from "./limits.js";
import { dropMisscaledSpeeds } from "./speedCheck.js";
import { momentOf, wallTimeInName } from "./stamps.js";

/** Files that are often picked by mistake, by how they begin. */
const OTHER_FILES = [
  [/^\s*\{"format":/, "This is an export of all your data. Import it in Settings, under Privacy."],
  [/^PK\x03\x04/, "This is a ZIP archive or a workbook. Unpack it, or save it as CSV, and choose that."],
];
/** The phone's decoder is written in JavaScript, and needs many times the memory of what it is given. */
const PIECE_BYTES = 256 * 1024;
const UNKNOWN =
  "This is no drive that the app can read. It reads GPX, the CSV of Torque, Car Scanner and OBD Fusion, " +
  `and its own, which has a header row with a ${TIME_COLUMN} column.`;

/** The text of a `{ size, readBytes(offset, length) }` file. `pause` is awaited between its pieces. */
export const readText = async ({ size, readBytes }, pause) => {
  const decoder = new TextDecoder();
  const pieces = [];
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    const bytes = await readBytes(offset, Math.min(PIECE_BYTES, size - offset));
    pieces.push(decoder.decode(bytes, { stream: offset + PIECE_BYTES < size }));
    const other = offset === 0 && OTHER_FILES.find(([sign]) => sign.test(pieces[0]));
    if (other) throw new Error(other[1]);
    checkSize(size);
    await pause?.();
  }
  const text = withPlainLineEnds(pieces.join(""));
  if (!/\S/.test(text)) throw new Error("Line 1: the file is empty.");
  return text;
};

const readOwn = (text, { namedMs }) => ({
  rows: readDriveCsv(text),
  originMs: namedMs === null ? null : momentOf(namedMs),
  zones: [],
  notes: [],
});

/** `{ app, read(text, options) }` for a file's text. `app` is null for the app's own CSV. */
const recognise = (text) => {
  const head = text.slice(0, HEAD_LENGTH);
  if (isGpx(head)) return { app: "GPX", read: readGpx };
  if (findHeader(head, TIME_COLUMN)) return { app: null, read: readOwn };
  for (const format of CSV_FORMATS) {
    const start = findHeader(head, format.key);
    if (start && (format.sign?.test(head.slice(start.index)) ?? true))
      return { app: format.app, read: (_, options) => readAppCsv(text, format, start, options) };
  }
  const translated = TRANSLATED_OBD_FUSION.sign.exec(head);
  if (translated)
    return { app: TRANSLATED_OBD_FUSION.app, read: () => Promise.reject(languageError(translated[1])) };
  checkLines(text);
  throw new Error(UNKNOWN);
};

const checkSpan = (rows) => {
  const [firstS, lastS] = [rows[0].tS, rows[rows.length - 1].tS];
  if (lastS - firstS <= MAX_DRIVE_H * 3600) return;
  throw new Error(
    `${TIME_COLUMN} runs from ${firstS} to ${lastS}, which is more than ${MAX_DRIVE_H} hours. It must be in seconds.`,
  );
};

/**
 * Reads any drive file, whichever app wrote it. An error names that app and the cause. `onProgress(share)` is awaited
 * between steps.
 *
 * @param {{ name: string, size: number, readBytes: Function }} file
 * @returns {Promise<import("../shapes/driveLog.js").DriveLog>}
 */
export const readLog = async (file, { fuelType, onProgress = () => {} }) => {
  const text = await readText(file, () => onProgress(0));
  const { app, read } = recognise(text);
  try {
    const { rows, afterHeader, ...log } = await read(text, {
      namedMs: wallTimeInName(file.name),
      fuelType,
      onProgress,
    });
    const drives = splitAppended(rows, afterHeader);
    drives.forEach(app ? dropMisscaledSpeeds : checkSpan);
    return { app, drives, ...log };
  } catch (error) {
    if (app) error.message = `Read as ${app}. ${error.message}`;
    throw error;
  }
};
