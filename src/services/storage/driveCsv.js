import Papa from "papaparse";
import { readNumber } from "./csvNumbers.js";
import { lineError, readCsvTable } from "./csvTable.js";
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

const readHeader = (names, line) => {
  const strangers = names.filter((name) => !(name in COLUMNS));
  for (const name of USED_NAMES) {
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
  const { columns, body, decimalMark } = readCsvTable(source, "t_s", readHeader);
  return body.map((row) => readRow(row, columns, decimalMark));
};

/** The layout that `readDriveCsv` reads. */
export const writeDriveCsv = (rows) => {
  const data = rows.map((row) => Object.values(COLUMNS).map((field) => row[field]));
  return `${Papa.unparse({ fields: Object.keys(COLUMNS), data }, { newline: "\n" })}\n`;
};
