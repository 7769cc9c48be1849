import { KMH_PER_MS, SECONDS_PER_HOUR } from "../../constants/physics.js";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { KM_PER_MILE, LITRES_PER_GALLON, METRES_PER_FOOT } from "../../utils/units.js";
import { plainName, quoted } from "./csvRows.js";

// A format's `names` list, for each channel, what its app calls it, the best first. Two entries are no channels:
// `commandedLambda`, and `appFuelRate`, which is the app's own sum and not the car's word.

const GRAMS_PER_POUND = 453.59237;
/** Torque's cfm is this many times its g/s, which is not what a cubic foot of air weighs. */
const TORQUE_CFM_PER_GS = 8.0214;

const times = (factor) => (value) => value * factor;
const same = times(1);
/** Each key lists the spellings of one unit. An empty one is a name that comes without a unit. */
const SPEED = { "km/h|kph|kmh": same, mph: times(KM_PER_MILE), "m/s|meters/second": times(KMH_PER_MS) };
const LENGTH = { "|m|meters": same, "ft|feet": times(METRES_PER_FOOT) };
const ANGLE = { "|deg": same };
const TEMPERATURE = { "c|deg c": same, "f|deg f": (fahrenheit) => ((fahrenheit - 32) * 5) / 9 };
const RATIO = { "|lambda|λ": same };
const byWeight = (gramsPerHour) => (value, fuel) => (value * gramsPerHour) / fuel.densityGPerL;
const FUEL_FLOW = {
  "l/h|l/hr|l/hour": same,
  "l/m|l/min": times(60),
  "cc/min": times(60 / 1000),
  "gal/h|gal/hr|gal/hour": times(LITRES_PER_GALLON),
  "gal/m|gal/min": times(LITRES_PER_GALLON * 60),
  "kg/h|kg/hr|kg/hour": byWeight(1000),
  "g/s|g/sec": byWeight(SECONDS_PER_HOUR),
};

/** How a value in each unit becomes one in its channel's. */
const UNITS = {
  ...{ lat: ANGLE, lon: ANGLE, altM: LENGTH, accuracyM: LENGTH, gpsSpeedKmh: SPEED, wheelSpeedKmh: SPEED },
  ...{ intakeC: TEMPERATURE, coolantC: TEMPERATURE, lambda: RATIO, commandedLambda: RATIO },
  ...{ fuelRateLh: FUEL_FLOW, appFuelRate: FUEL_FLOW, engineLoadPct: { "": same }, ethanolPct: { "": same } },
  rpm: { "|rpm": same },
  voltageV: { "|v": same },
  mapKpa: { kpa: same, psi: times(6.894757), bar: times(100), "mb|mbar": times(0.1), inhg: times(3.386389) },
  mafGs: {
    "g/s|g/sec": same,
    "kg/h|kg/hr|kg/hour": times(1000 / SECONDS_PER_HOUR),
    "lb/min": times(GRAMS_PER_POUND / 60),
    cfm: times(1 / TORQUE_CFM_PER_GS),
  },
};

/** A name in one of these units, with none of the English words for it, is the channel in another language. */
const TELLTALES = {
  wheelSpeedKmh: { unit: /\((km\/h|mph)\)$/i, words: /speed/i },
  rpm: { unit: /\(rpm\)$/i, words: /rpm.|speed/i },
  mafGs: { unit: /\((g\/s|g\/sec|cfm|lb\/min)\)$/i, words: /\bair\b|maf|fuel|flow/i },
};

const withoutUnit = (label) => label.slice(0, Math.max(0, label.lastIndexOf("(")));

/** Gives what tells of a label such as "Vehicle speed (mph)" its `{ channel, rank, convert }`, if it has any. */
export const createLabelReader = (names) => {
  const [withUnits, bare] = [new Map(), new Map()];
  for (const [channel, list] of Object.entries(names)) {
    for (const [rank, name] of list.entries()) {
      bare.set(plainName(name), { channel, rank, convert: null });
      for (const [spellings, convert] of Object.entries(UNITS[channel]))
        for (const unit of spellings.split("|"))
          withUnits.set(plainName(`${name} ${unit}`), { channel, rank, convert });
    }
  }
  return (label) =>
    withUnits.get(plainName(label)) ?? bare.get(plainName(withoutUnit(label))) ?? bare.get(plainName(label));
};

export const languageError = (label) =>
  new Error(
    `Its names, such as ${quoted(withoutUnit(label) || label)}, are in a language that this app does not know. ` +
      "Switch the app that wrote it to English, and export the drive again.",
  );

/** Refuses a file that has a channel only under a foreign name, which would pass for a car that lacks it. */
export const checkLanguage = (columns) => {
  for (const [channel, { unit, words }] of Object.entries(TELLTALES)) {
    if (columns.some((column) => column.channel === channel)) continue;
    const foreign = columns.find(
      ({ label }) => unit.test(label) && withoutUnit(label).trim() && !words.test(label),
    );
    if (foreign && !foreign.channel) throw languageError(foreign.label);
  }
};

/** The one column to read for each channel, from those that hold values. What the car said comes first. */
export const chooseColumns = (columns, fuelType) => {
  const best = {};
  for (const column of columns)
    if (!(best[column.channel]?.rank <= column.rank)) best[column.channel] = column;
  const { appFuelRate, commandedLambda, ...chosen } = best;
  // As with an adapter: a diesel's commanded lambda says nothing about the air that it has to spare.
  if (commandedLambda && FUEL_TYPES[fuelType].family !== "diesel") chosen.lambda = commandedLambda;
  if (appFuelRate && !chosen.fuelRateLh && !chosen.mafGs) chosen.fuelRateLh = appFuelRate;
  return chosen;
};
