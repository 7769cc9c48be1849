import { readNumber } from "./csvNumbers.js";
import { monthsOf } from "./months.js";
import {
  createJavaDateReader,
  createStampReader,
  phoneOffsetFor,
  readTimeOfDay,
  zoneOfJavaDate,
} from "./stamps.js";

/**
 * @typedef {object} Format One way in which an app writes its CSV.
 * @property {string} app
 * @property {RegExp} proof What only that app writes at a file's top. Without it the file is read, and no app named.
 * @property {string} key A pattern for the plain name of a column that marks the header.
 * @property {RegExp} [sign] What the text must also show from the header on.
 * @property {Record<string, string[]>} names See columns.js.
 * @property {Record<string, object>} [ownUnits] For a channel, units that only this app means so.
 * @property {string[]} timeColumns Their plain names.
 * @property {(facts: ClockFacts) => Clock} createClock
 * @property {boolean} [hasTimeOfDay] Its seconds count from midnight.
 * @property {boolean} [isLong] A row is one reading, with its own name and unit.
 * @property {boolean} [mayWiden] Columns can be added with no new header.
 * @property {boolean} [startsAtZero] 0 stands for "not known yet".
 *
 * @typedef {{ namedMs: number | null, namedDayMs: number | null, text: string, preamble: string,
 *   onNote: (note: import("../shapes/driveLog.js").ImportNote) => void }} ClockFacts
 * @typedef {(time: string, otherTime: string, firstCell: string) => Stamp | null} Clock It is given the cells of the
 *   `timeColumns`, row by row.
 * @typedef {{ wallMs: number, utcOffsetMin?: number } | { seconds: number }} Stamp `seconds` count from anywhere.
 */

const readSeconds = (cell) => {
  try {
    return readNumber(cell, cell.includes(",") && !cell.includes(".") ? "," : ".");
  } catch {
    return null;
  }
};

/** A clock that gives no date. */
const inSeconds = (read) => () => {
  let [lastCell, stamp] = [null, null];
  return (cell) => {
    if (cell === lastCell) return stamp;
    const seconds = read(cell);
    lastCell = cell;
    return (stamp = seconds === null ? null : { seconds });
  };
};

/** The names that the OBD-II standard gives its values. */
const STANDARD_NAMES = {
  lat: ["Latitude"],
  lon: ["Longitude", "Longtitude"],
  wheelSpeedKmh: ["Vehicle speed", "Vehicle speed sensor"],
  rpm: ["Engine RPM"],
  mafGs: [
    "Mass air flow rate",
    "MAF air flow rate",
    "Air flow rate from mass flow sensor",
    "Mass air flow sensor A",
  ],
  fuelRateLh: ["Engine fuel rate"],
  mapKpa: ["Intake manifold absolute pressure"],
  intakeC: ["Intake air temperature"],
  coolantC: ["Engine coolant temperature", "Engine coolant temperature (A)"],
  engineLoadPct: ["Calculated engine load value", "Calculated load value"],
  commandedLambda: ["Fuel/Air commanded equivalence ratio"],
  ethanolPct: ["Ethanol fuel percent", "Alcohol fuel percentage"],
};

/** Torque's cfm is this many times its g/s, which is not what a cubic foot of air weighs. */
const TORQUE_CFM_PER_GS = 8.0214;

/** Gives the month of the first GPS Time, which is always English, beside a Device Time with a word for its month. */
const gpsMonthsIn = (text) => {
  const byLetters = new Map();
  return (word) => {
    const letters = word.toLowerCase().slice(0, 3).replace(/\W/g, ".");
    if (!byLetters.has(letters)) {
      const beside = new RegExp(` (\\w{3}) \\d\\d? \\d\\d:[^\\n]{0,50}-${letters}`, "i").exec(text);
      byLetters.set(letters, beside && monthsOf(beside[1])[0]);
    }
    return byLetters.get(letters);
  };
};

const TORQUE = {
  app: "Torque",
  proof: /device[ _]time|\bg[ (_]+calibrated/i,
  ownUnits: { mafGs: { cfm: (value) => value / TORQUE_CFM_PER_GS } },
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
    otherAppFuelLh: ["Fuel flow rate/hour", "Fuel flow rate/minute"],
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
  createClock: ({ text, namedMs, namedDayMs, onNote }) => {
    // Some languages have only a number for a month.
    const readDevice = createStampReader({
      dayFirstMarks: ".-",
      nearMs: namedMs ?? namedDayMs,
      monthBeside: gpsMonthsIn(text),
      onGuess: (word, months) => onNote({ kind: "openMonth", word, months }),
    });
    const readGps = createJavaDateReader();
    return (deviceCell, gpsCell) => {
      const wallMs = readDevice(deviceCell);
      return wallMs === null ? readGps(gpsCell) : { wallMs, utcOffsetMin: zoneOfJavaDate(gpsCell) };
    };
  },
};

const CAR_SCANNER = {
  app: "Car Scanner",
  names: {
    ...STANDARD_NAMES,
    altM: ["Altitude (GPS)"],
    gpsSpeedKmh: ["Speed (GPS)"],
    otherAppFuelLh: ["Calculated instant fuel rate"],
    lambda: ["Oxygen sensor 1 Wide Range Equivalence ratio"],
    voltageV: ["Control module voltage", "OBD Module Voltage"],
  },
};

const CAR_SCANNER_LONG = {
  ...CAR_SCANNER,
  proof: /seconds\W+pid\W+value\W+units/i,
  key: "pid",
  sign: /^[^\n]*seconds/i,
  timeColumns: ["seconds"],
  isLong: true,
  createClock: inSeconds(readSeconds),
};

const CAR_SCANNER_WIDE = {
  ...CAR_SCANNER,
  proof: /longtitude|calculated instant fuel/i,
  key: "time",
  // Its own spelling of longitude, or a time of day with no date before it, as OBD Auto Doctor also writes.
  sign: /^[^\n]*(?:longtitude|\n(?:[^\n]*\n){0,3}?(?:[^\n]*[,;\t|])?[ "]*\d\d?:\d\d:\d\d)/i,
  timeColumns: ["time"],
  hasTimeOfDay: true,
  createClock: inSeconds((cell) => {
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
  app: "OBD Fusion or OBDLink",
  proof: /# *StartTime *=|horz accuracy/i,
  startsAtZero: true,
  names: {
    ...STANDARD_NAMES,
    altM: ["Altitude"],
    gpsSpeedKmh: ["GPS Speed"],
    accuracyM: ["Horz Accuracy"],
    otherAppFuelLh: ["Fuel rate"],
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
    // The seconds run on through a change of summer time, so all of them are in the start's zone.
    const startIn = (text) => {
      const wallMs = readStamp(START_TIME.exec(text)?.[1] ?? "");
      return wallMs && { wallMs, utcOffsetMin: phoneOffsetFor(wallMs) };
    };
    let start = startIn(facts.preamble);
    return (cell, _, firstCell) => {
      const seconds = readSeconds(cell);
      if (seconds === null) start &&= startIn(firstCell) ?? start;
      else if (!start) return { seconds };
      else return { wallMs: start.wallMs + seconds * 1000, utcOffsetMin: start.utcOffsetMin };
      return null;
    };
  },
};

const OBD_FUSION_STAMPS = {
  ...OBD_FUSION,
  key: "time",
  sign: /^[^\n]*(?:[([]|speed_|rpm)/i,
  timeColumns: ["time"],
  createClock: (facts) => {
    const readStamp = fusionStampReader(facts);
    return (cell) => {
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
export const TRANSLATED_OBD_FUSION = {
  app: OBD_FUSION.app,
  sign: /# *StartTime *=[^\n]{0,200}\n+([^\n,;]*)/,
};
