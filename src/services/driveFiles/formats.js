import { secondsInDay } from "date-fns/constants";
import { readNumber } from "./csvNumbers.js";
import { createJavaDateReader, createStampReader, readTimeOfDay } from "./stamps.js";

/**
 * @typedef {object} Format One way in which an app writes its CSV.
 * @property {string} app
 * @property {string} key A pattern for the plain name of a column that marks the header.
 * @property {RegExp} [sign] What the text must also show from the header on.
 * @property {Record<string, string[]>} names See columns.js.
 * @property {string[]} timeColumns Their plain names.
 * @property {(facts: { namedMs: number | null, text: string, preamble: string }) => Clock} createClock
 * @property {boolean} [isLong] A row is one reading, with its own name and unit.
 * @property {boolean} [mayWiden] Columns can be added with no new header.
 * @property {boolean} [startsAtZero] 0 stands for "not known yet".
 *
 * @typedef {(times: string[], firstCell: string) => Stamp | null} Clock It is given the rows in the file's order.
 * @typedef {{ wallMs: number, utcOffsetMin?: number } | { seconds: number }} Stamp `seconds` count from anywhere.
 */

const readSeconds = (cell) => {
  try {
    return readNumber(cell, cell.includes(",") && !cell.includes(".") ? "," : ".");
  } catch {
    return null;
  }
};

/** A clock of seconds that starts again at midnight. */
const countingOn = (read) => () => {
  let [lastCell, stamp, carriedS] = [null, null, 0];
  return ([cell]) => {
    if (cell === lastCell) return stamp;
    const seconds = read(cell);
    if (seconds === null) return null;
    if (stamp && stamp.seconds - carriedS - seconds > secondsInDay / 2) carriedS += secondsInDay;
    lastCell = cell;
    return (stamp = { seconds: seconds + carriedS });
  };
};

/** The names that the OBD-II standard gives its values. */
const STANDARD_NAMES = {
  lat: ["Latitude"],
  lon: ["Longitude", "Longtitude"],
  wheelSpeedKmh: ["Vehicle speed"],
  rpm: ["Engine RPM"],
  mafGs: ["Mass air flow rate", "MAF air flow rate", "Mass air flow sensor A"],
  fuelRateLh: ["Engine fuel rate"],
  mapKpa: ["Intake manifold absolute pressure"],
  intakeC: ["Intake air temperature"],
  coolantC: ["Engine coolant temperature", "Engine coolant temperature (A)"],
  engineLoadPct: ["Calculated engine load value", "Calculated load value"],
  commandedLambda: ["Fuel/Air commanded equivalence ratio"],
  ethanolPct: ["Ethanol fuel percent", "Alcohol fuel percentage"],
};

const TORQUE = {
  app: "Torque",
  key: "device_time|gps_time|g_calibrated",
  timeColumns: ["device_time", "gps_time"],
  mayWiden: true,
  names: {
    lat: ["Latitude", "GPS Latitude"],
    lon: ["Longitude", "GPS Longitude"],
    altM: ["Altitude", "GPS Altitude"],
    gpsSpeedKmh: ["GPS Speed", "Speed (GPS)"],
    accuracyM: ["GPS Accuracy", "Horizontal Dilution of Precision"],
    wheelSpeedKmh: ["Speed (OBD)"],
    rpm: ["Engine RPM"],
    mafGs: ["Mass Air Flow Rate", "Mass air flow sensor A"],
    fuelRateLh: ["Fuel Rate (direct from ECU)"],
    appFuelRate: ["Fuel flow rate/hour", "Fuel flow rate/minute"],
    mapKpa: ["Intake Manifold Pressure"],
    intakeC: ["Intake Air Temperature"],
    coolantC: ["Engine Coolant Temperature"],
    engineLoadPct: ["Engine Load"],
    lambda: ["O2 Sensor1 Wide Range Equivalence Ratio", "O2 Sensor1 Equivalence Ratio"],
    commandedLambda: ["Commanded Equivalence Ratio"],
    voltageV: ["Voltage (Control Module)", "Voltage (OBD Adapter)"],
    ethanolPct: ["Ethanol Fuel %"],
  },
  // Device Time is finer, and runs on without a fix. GPS Time has the zone, and outlives a spreadsheet.
  createClock: () => {
    const [readDevice, readGps] = [createStampReader(), createJavaDateReader()];
    return ([deviceCell, gpsCell]) => {
      const [wallMs, byGps] = [readDevice(deviceCell), readGps(gpsCell)];
      return wallMs === null ? byGps : { wallMs, utcOffsetMin: byGps?.utcOffsetMin };
    };
  },
};

const CAR_SCANNER = {
  app: "Car Scanner",
  names: {
    ...STANDARD_NAMES,
    altM: ["Altitude (GPS)"],
    gpsSpeedKmh: ["Speed (GPS)"],
    appFuelRate: ["Calculated instant fuel rate"],
    lambda: ["Oxygen sensor 1 Wide Range Equivalence ratio"],
    voltageV: ["Control module voltage", "OBD Module Voltage"],
  },
};

const CAR_SCANNER_LONG = {
  ...CAR_SCANNER,
  key: "pid",
  sign: /^[^\n]*seconds/i,
  timeColumns: ["seconds"],
  isLong: true,
  createClock: countingOn(readSeconds),
};

const CAR_SCANNER_WIDE = {
  ...CAR_SCANNER,
  key: "time",
  // Its own spelling of longitude, or a time of day with no date before it.
  sign: /^[^\n]*(?:longtitude|\n(?:[^\n]*\n){0,3}?(?:[^\n]*[,;\t|])?[ "]*\d\d?:\d\d:\d\d)/i,
  timeColumns: ["time"],
  createClock: countingOn((cell) => {
    const ms = readTimeOfDay(cell);
    return ms === null ? null : ms / 1000;
  }),
};

const START_TIME = /StartTime *= *([^,;\t|"\n]{1,40})/i;

const DAY_FIRST_DATE = /\b(?:1[3-9]|2\d|3[01])[/-]\d\d?[/-]\d{4} /;

/** The month comes first, unless any one of the file's dates cannot be read that way. */
const fusionStampReader = ({ namedMs, text }) =>
  createStampReader({ nearMs: namedMs, order: DAY_FIRST_DATE.test(text) ? "dayFirst" : "monthFirst" });

const OBD_FUSION = {
  app: "OBD Fusion",
  startsAtZero: true,
  names: {
    ...STANDARD_NAMES,
    altM: ["Altitude"],
    gpsSpeedKmh: ["GPS Speed"],
    accuracyM: ["Horz Accuracy"],
    appFuelRate: ["Fuel rate"],
    lambda: ["O2 sensor lambda wide range (Bank 1, Sensor 1)", "O2 sensor lambda (Bank 1, Sensor 1)"],
    voltageV: ["Control module voltage", "Adapter voltage"],
  },
};

const OBD_FUSION_SECONDS = {
  ...OBD_FUSION,
  key: "time_sec",
  timeColumns: ["time_sec"],
  createClock: (facts) => {
    const readStamp = fusionStampReader(facts);
    const startIn = (text) => readStamp(START_TIME.exec(text)?.[1] ?? "");
    let startMs = startIn(facts.preamble);
    return ([cell], firstCell) => {
      const seconds = readSeconds(cell);
      if (seconds !== null) return startMs === null ? { seconds } : { wallMs: startMs + seconds * 1000 };
      if (startMs !== null) startMs = startIn(firstCell) ?? startMs;
      return null;
    };
  },
};

const OBD_FUSION_STAMPS = {
  ...OBD_FUSION,
  key: "time",
  sign: /^[^\n]*(?:\(|speed_|rpm)/i,
  timeColumns: ["time"],
  createClock: (facts) => {
    const readStamp = fusionStampReader(facts);
    return ([cell]) => {
      const wallMs = readStamp(cell);
      return wallMs === null ? null : { wallMs };
    };
  },
};

/** @type {Format[]} The first that fits a file is taken. */
export const CSV_FORMATS = [
  TORQUE,
  CAR_SCANNER_LONG,
  OBD_FUSION_SECONDS,
  CAR_SCANNER_WIDE,
  OBD_FUSION_STAMPS,
];

/** What is left to know OBD Fusion by, once its header is translated. */
export const TRANSLATED_OBD_FUSION = { app: OBD_FUSION.app, sign: /StartTime *=[^\n]{0,200}\n+([^\n,;]*)/ };
