import Papa from "papaparse";
import { findDecimalMark, readNumber } from "./csvNumbers.js";
import { LAST_SECOND } from "./sampleRows.js";

/** Twelve hours at ten rows a second fit. */
export const MAX_DRIVE_CSV_MB = 50;

/** The file's columns in order, each with its field in a drive row. The app has no use for three of them. */
const COLUMNS = {
  t_s: "tS",
  lat: "lat",
  lon: "lon",
  alt_m: "altM",
  gps_speed_kmh: "gpsSpeedKmh",
  gps_accuracy_m: "accuracyM",
  obd_speed_kmh: "wheelSpeedKmh",
  rpm: "rpm",
  maf_gs: "mafGs",
  fuel_rate_lh: "fuelRateLh",
  map_kpa: "mapKpa",
  iat_c: "intakeC",
  coolant_c: "coolantC",
  load_pct: "engineLoadPct",
  throttle_pct: null,
  lambda: "lambda",
  stft_pct: null,
  ltft_pct: null,
  voltage_v: "voltageV",
};
const USED_NAMES = Object.keys(COLUMNS).filter((name) => COLUMNS[name]);
const MOVEMENT_NAMES = ["lat", "gps_speed_kmh", "obd_speed_kmh"];
const MAX_MAGNITUDE = { t_s: LAST_SECOND, lat: 90, lon: 180 };
const MAX_OTHER_MAGNITUDE = 1e7;

/** The first line with a cell named t_s, after any title rows, and the delimiter beside that cell. */
const HEADER_LINE = /^(?:[^\n]*?([,;\t|]))? *"? *t[ _-]s *"? *(?:([,;\t|])|$)/im;

/** A spreadsheet's #DIV/0! or #N/A is a broken cell, not a comment. */
const COMMENT = /^\s*(#(?![A-Z/0]+[!?]?\s*$)|```)/;

const lineError = (line, cause) => new Error(`Line ${line}: ${cause}.`);

const plainName = (cell) =>
  cell
    .toLowerCase()
    .match(/[a-z\d]+/g)
    ?.join("_") ?? "";

const readHeader = (cells, line) => {
  const names = cells.map(plainName);
  const strangers = names.filter((name) => !(name in COLUMNS));
  for (const name of USED_NAMES) {
    if (names.indexOf(name) !== names.lastIndexOf(name))
      throw lineError(line, `two columns are named ${name}`);
    // Ignoring gps_speed_mph or latitude would quietly give the report of another drive.
    const stem = name.replace(/_[a-z]+$/, "");
    const lookalike =
      stem.length > 1 && !names.includes(name) && strangers.find((other) => other.startsWith(stem));
    if (lookalike)
      throw lineError(line, `the column ${lookalike} must be named ${name}, and be in that unit`);
  }
  if (names.includes("lat") !== names.includes("lon"))
    throw lineError(line, "lat and lon must come together");
  if (!MOVEMENT_NAMES.some((name) => names.includes(name))) {
    throw lineError(line, `the header needs one of ${MOVEMENT_NAMES.join(", ")}`);
  }
  return USED_NAMES.map((name) => ({ name, index: names.indexOf(name) })).filter(({ index }) => index >= 0);
};

const isFilled = (cell) => cell.trim() !== "";

const countLines = (text) => text.split("\n").length;

/** The rows that hold something, each with the line that it starts on. */
const splitRows = (text, delimiter, firstLine) => {
  const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
  let nextLine = firstLine;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += countLines(cells.join(""));
    return { cells, line };
  });
  if (errors.length) throw lineError(rows[errors[0].row].line, "a quotation mark is not closed");
  return rows.filter(({ cells }) => cells.some(isFilled) && !COMMENT.test(cells[0]));
};

const readRow = ({ cells, line }, columns, decimalMark) => {
  const row = {};
  for (const { name, index } of columns) {
    if (!cells[index]) continue;
    try {
      const value = readNumber(cells[index], decimalMark);
      const limit = MAX_MAGNITUDE[name] ?? MAX_OTHER_MAGNITUDE;
      if (Math.abs(value) > limit) throw new Error(`is outside -${limit} to ${limit}`);
      if (value !== null) row[COLUMNS[name]] = value;
    } catch (error) {
      throw lineError(line, `${name} "${cells[index].slice(0, 40)}" ${error.message}`);
    }
  }
  if (row.tS === undefined) throw lineError(line, "t_s is empty");
  const { lat, lon, ...withoutPosition } = row;
  return lat === undefined || lon === undefined ? withoutPosition : row;
};

/** Drive rows `{ tS, ...sample fields }` in the file's order, without the fields whose cells are empty. */
export const readDriveCsv = (source) => {
  if (source.length > MAX_DRIVE_CSV_MB * 1e6)
    throw new Error(`The file is larger than ${MAX_DRIVE_CSV_MB} MB.`);
  if (source.includes("\0")) throw new Error("The file is not UTF-8 text. Save it as CSV UTF-8.");
  const text = source.replace(/^\ufeff/, "").replace(/\r\n?/g, "\n");
  const found = HEADER_LINE.exec(text);
  if (!found) throw new Error("The file has no header row with a t_s column.");

  const delimiter = found[2] ?? found[1] ?? ",";
  const firstLine = countLines(text.slice(0, found.index));
  const [header, ...rest] = splitRows(text.slice(found.index).replace(/^ *#/, ""), delimiter, firstLine);
  const columns = readHeader(header.cells, header.line);
  const timeIndex = columns[0].index;
  const body = rest.filter(({ cells }) => cells[timeIndex] !== header.cells[timeIndex]);
  if (body.length === 0) throw lineError(header.line, "no rows follow the header");

  const width = header.cells.length;
  const wide = body.find(({ cells }) => cells.slice(width).some(isFilled));
  if (wide)
    throw lineError(wide.line, `the row has ${wide.cells.length} cells, and the header only ${width}`);
  // A file may leave out empty cells at the end of its rows, but one short row among full ones has lost some.
  const short = body.filter(({ cells }) => cells.length < width);
  if (short.length === 1 && body.length > 1) {
    throw lineError(short[0].line, `the row has ${short[0].cells.length} cells, and the header ${width}`);
  }

  const numberCells = body.flatMap(({ cells }) => columns.map(({ index }) => cells[index]).filter(Boolean));
  const hasCommas = numberCells.some((cell) => cell.includes(","));
  const decimalMark = delimiter === "," && !hasCommas ? "." : findDecimalMark(numberCells);
  return body.map((row) => readRow(row, columns, decimalMark));
};

/** The layout that `readDriveCsv` reads. */
export const writeDriveCsv = (rows) => {
  const data = rows.map((row) => Object.values(COLUMNS).map((field) => row[field]));
  return `${Papa.unparse({ fields: Object.keys(COLUMNS), data }, { newline: "\n" })}\n`;
};
