import { extent } from "d3-array";
import { errorOfKind } from "../../utils/errors.js";
import { readAppCsv } from "./appCsv.js";
import { splitAppended } from "./appendedDrives.js";
import { unknownNamesError } from "./columns.js";
import { HEAD_LENGTH, checkLines, findHeader, withPlainLineEnds } from "./csvRows.js";
import { TIME_COLUMN, readDriveRows } from "./driveCsv.js";
import { CSV_FORMATS, TRANSLATED_OBD_FUSION } from "./formats.js";
import { isGpx, readGpx } from "./gpx.js";
import { MAX_DRIVE_H, checkSize } from "./limits.js";
import { createRowTable } from "./rowTable.js";
import { dayInName, momentOf, wallTimeInName } from "./stamps.js";

/** Files that are often picked by mistake, by how they begin. */
const OTHER_FILES = [
  [
    /^(\s*\{"format":|age-encryption\.org\/)/,
    "This is a backup or an export of all your data. Import it in Settings, under Backup and import.",
  ],
  [/^PK\x03\x04/, "This is a ZIP archive or a workbook. Unpack it, or save it as CSV, and choose that."],
];
/** Decoding and changing line ends need many times the memory of what they are given. */
const PIECE_BYTES = 256 * 1024;
export const LIST_NEEDS = "A list of fill-ups needs a header row with columns such as Date and Litres.";
const UNKNOWN =
  "This is no drive that the app can read. It reads GPX, the CSV of Torque, Car Scanner, OBD Fusion and " +
  `OBD Auto Doctor, and its own, which has a header row with a ${TIME_COLUMN} column. ${LIST_NEEDS}`;

/** The text of a `{ size, readBytes(offset, length) }` file. `pause` is awaited between its pieces. */
export const readText = async ({ size, readBytes }, pause) => {
  const decoder = new TextDecoder();
  const pieces = [];
  let heldBack = "";
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    const bytes = await readBytes(offset, Math.min(PIECE_BYTES, size - offset));
    const stream = offset + PIECE_BYTES < size;
    const piece = heldBack + decoder.decode(bytes, { stream });
    const other = offset === 0 && OTHER_FILES.find(([sign]) => sign.test(piece));
    if (other) throw new Error(other[1]);
    checkSize(size);
    // The other half of a Windows line end may begin the next piece.
    heldBack = stream && piece.endsWith("\r") ? "\r" : "";
    pieces.push(withPlainLineEnds(heldBack ? piece.slice(0, -1) : piece));
    await pause?.();
  }
  const text = pieces.join("");
  if (!/\S/.test(text)) throw new Error("Line 1: the file is empty.");
  return text;
};

const checkSpan = (times) => {
  const [firstS, lastS] = extent(times);
  if (lastS - firstS <= MAX_DRIVE_H * 3600) return;
  throw new Error(
    `${TIME_COLUMN} runs from ${firstS} to ${lastS}, which is more than ${MAX_DRIVE_H} hours. It must be in seconds.`,
  );
};

const readOwn = async (text, { namedMs, onProgress }) => {
  const table = createRowTable();
  for (const share of readDriveRows(text, table)) await onProgress(share);
  const drives = splitAppended(table).map(({ from, to }) => {
    checkSpan(table.times().subarray(from, to));
    return table.inOrder(from, to);
  });
  return { drives, originMs: namedMs === null ? null : momentOf(namedMs), zones: [], notes: [] };
};

/** `{ read(text, options) }` for a file's text, with `isOwn`, or with the `app` if it shows which one wrote it. */
const recognise = (text) => {
  const head = text.slice(0, HEAD_LENGTH);
  if (isGpx(head)) return { app: "GPX", read: readGpx };
  if (findHeader(head, TIME_COLUMN)) return { isOwn: true, read: readOwn };
  for (const format of CSV_FORMATS) {
    const start = findHeader(head, format.key);
    if (start && (format.sign?.test(head.slice(start.index)) ?? true)) {
      const read = (_, options) => readAppCsv(text, format, start, options);
      return { app: format.proof.test(head) && format.app, read };
    }
  }
  const translated = TRANSLATED_OBD_FUSION.sign.exec(head);
  if (translated) {
    const read = () => Promise.reject(unknownNamesError("time", translated[1]));
    return { app: TRANSLATED_OBD_FUSION.app, read };
  }
  checkLines(text);
  throw new Error(UNKNOWN);
};

/**
 * Reads any drive file, whichever app wrote it. An error names the cause, and that app where the file shows it.
 * `onProgress(share)` is awaited between steps, and `text` is the file's if that has been read.
 *
 * @param {{ name: string, size: number, readBytes: Function }} file
 * @returns {Promise<import("../shapes/driveLog.js").DriveLog>}
 */
export const readLog = async (file, { onProgress = () => {}, text: known } = {}) => {
  const text = known ?? (await readText(file, () => onProgress(0)));
  const { app, isOwn = false, read } = recognise(text);
  const named = { namedMs: wallTimeInName(file.name), namedDayMs: dayInName(file.name) };
  try {
    return { isOwn, ...(await read(text, { ...named, onProgress })) };
  } catch (error) {
    throw errorOfKind("badLog", app ? `Read as ${app}. ${error.message}` : error.message);
  }
};
