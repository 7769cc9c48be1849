import Papa from "papaparse";
import { CHANNELS, RECORDED_CHANNELS } from "../shapes/channels.js";
import { readNumber } from "./csvNumbers.js";
import { lineError, readCsvTable } from "./csvTable.js";
import { LAST_SECOND } from "./sampleRows.js";

/** Twelve hours at ten rows a second fit. */
export const MAX_DRIVE_CSV_MB = 50;

/** Release 1.0.0's columns keep their places, three that the app has no use for among them. Later ones follow. */
const FIRST_NAMES = (
  "t_s,lat,lon,alt_m,gps_speed_kmh,gps_accuracy_m,obd_speed_kmh,rpm,maf_gs,fuel_rate_lh,map_kpa,iat_c," +
  "coolant_c,load_pct,throttle_pct,lambda,stft_pct,ltft_pct,voltage_v"
).split(",");

/** The file's columns in order, each with its field in a drive row. */
const COLUMNS = Object.fromEntries([
  ...FIRST_NAMES.map((name) => [name, null]),
  ["t_s", "tS"],
  ...RECORDED_CHANNELS.map((field) => [CHANNELS[field].column, field]),
]);
const USED_NAMES = Object.keys(COLUMNS).filter((name) => COLUMNS[name]);
const MOVEMENT_NAMES = ["lat", "gps_speed_kmh", "obd_speed_kmh"];
const MAX_MAGNITUDE = { t_s: LAST_SECOND, lat: CHANNELS.lat.max, lon: CHANNELS.lon.max };
const MAX_OTHER_MAGNITUDE = 1e7;

const readHeader = (names, line) => {
  const strangers = names.filter((name) => !(name in COLUMNS));
  for (const name of USED_NAMES.filter((used) => FIRST_NAMES.includes(used))) {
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
