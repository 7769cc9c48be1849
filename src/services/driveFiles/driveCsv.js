import Papa from "papaparse";
import { CHANNELS, CHANNEL_NAMES } from "../shapes/channels.js";
import { lineError, readCell, withPlainLineEnds } from "./csvRows.js";
import { tableBatches } from "./csvTable.js";
import { checkSize } from "./limits.js";
import { createRowTable } from "./rowTable.js";

export const TIME_COLUMN = "t_s";

/** Release 1.0.0's columns keep their places, three that the app has no use for among them. Later ones follow. */
const FIRST_NAMES = (
  "t_s,lat,lon,alt_m,gps_speed_kmh,gps_accuracy_m,obd_speed_kmh,rpm,maf_gs,fuel_rate_lh,map_kpa,iat_c," +
  "coolant_c,load_pct,throttle_pct,lambda,stft_pct,ltft_pct,voltage_v"
).split(",");

/** The file's columns in order, each with its field in a drive row. */
const COLUMNS = Object.fromEntries([
  ...FIRST_NAMES.map((name) => [name, null]),
  ["t_s", "tS"],
  ...CHANNEL_NAMES.map((field) => [CHANNELS[field].column, field]),
]);
const USED_NAMES = Object.keys(COLUMNS).filter((name) => COLUMNS[name]);
const MOVEMENT_NAMES = ["lat", "gps_speed_kmh", "obd_speed_kmh"];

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

const createRowReader = (table, columns) => {
  const named = columns.map((column) => ({ ...column, channel: COLUMNS[column.name] }));
  const [time, ...others] = named.map((column) => Object.assign(table.addColumn(column.channel), column));
  const [lat, lon] = ["lat", "lon"].map((name) => others.find((column) => column.name === name));
  const plain = others.filter((column) => column !== lat && column !== lon);
  return ({ cells, line }, decimalMark) => {
    const read = (column) =>
      cells[column.index] ? readCell(cells[column.index], column, decimalMark, line) : null;
    const tS = read(time);
    if (tS === null) throw lineError(line, "t_s is empty");
    table.addRow(tS);
    const [latitude, longitude] = lat ? [read(lat), read(lon)] : [null, null];
    if (latitude !== null && longitude !== null) {
      table.addValue(lat, latitude);
      table.addValue(lon, longitude);
    }
    for (let i = 0; i < plain.length; i++) {
      const value = read(plain[i]);
      if (value !== null) table.addValue(plain[i], value);
    }
  };
};

/** Puts the rows of the app's own CSV into a `createRowTable`, and yields the share that is done after each batch. */
export function* readDriveRows(text, table) {
  let readRow;
  const batches = tableBatches(text, TIME_COLUMN, readHeader, { mayBeCut: true });
  for (const { columns, rows, decimalMark, share } of batches) {
    readRow ??= createRowReader(table, columns);
    for (let i = 0; i < rows.length; i++) readRow(rows[i], decimalMark);
    yield share;
  }
}

/** Drive rows `{ tS, ...sample fields }` in the file's order, without the fields whose cells are empty. */
export const readDriveCsv = (source) => {
  checkSize(source.length);
  const table = createRowTable();
  Array.from(readDriveRows(withPlainLineEnds(source), table));
  return Array.from({ length: table.rowCount() }, (_, at) => table.rowAt(at));
};

/** The layout that `readDriveCsv` reads. */
export const writeDriveCsv = (rows) => {
  const data = rows.map((row) => Object.values(COLUMNS).map((field) => row[field]));
  return `${Papa.unparse({ fields: Object.keys(COLUMNS), data }, { newline: "\n" })}\n`;
};
