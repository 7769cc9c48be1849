import { KMH_PER_MS, SECONDS_PER_HOUR } from "../../constants/physics.js";
import { KM_PER_MILE, LITRES_PER_GALLON, METRES_PER_FOOT } from "../../utils/units.js";
import { plainName, quoted } from "./csvRows.js";

// A format's `names` list, for each channel, what its app calls it, the best first.

const GRAMS_PER_POUND = 453.59237;

const times = (factor) => (value) => value * factor;
const same = times(1);
/** Each key lists the spellings of one unit. An empty one is a name that comes without a unit. */
const SPEED = { "km/h|kph|kmh": same, mph: times(KM_PER_MILE), "m/s|meters/second": times(KMH_PER_MS) };
const LENGTH = { "|m|meters": same, "ft|feet": times(METRES_PER_FOOT) };
const ANGLE = { "|deg": same };
const TEMPERATURE = { "c|deg c": same, "f|deg f": (fahrenheit) => ((fahrenheit - 32) * 5) / 9 };
const RATIO = { "|lambda|λ": same };
const FUEL_FLOW = {
  "l/h|l/hr|l/hour": same,
  "l/m|l/min": times(60),
  "cc/min": times(60 / 1000),
  "gal/h|gal/hr|gal/hour": times(LITRES_PER_GALLON),
  "gal/m|gal/min": times(LITRES_PER_GALLON * 60),
};
const FUEL_WEIGHT = { "kg/h|kg/hr|kg/hour": same, "g/s|g/sec": times(SECONDS_PER_HOUR / 1000) };
/** The channel that a name is read into when its unit is a weight. */
const BY_WEIGHT = { fuelRateLh: "fuelRateKgH", otherAppFuelLh: "otherAppFuelKgH" };

/** How a value in each unit becomes one in its channel's. */
const UNITS = {
  ...{ lat: ANGLE, lon: ANGLE, altM: LENGTH, accuracyM: LENGTH, gpsSpeedKmh: SPEED, wheelSpeedKmh: SPEED },
  ...{ intakeC: TEMPERATURE, coolantC: TEMPERATURE, lambda: RATIO, commandedLambda: RATIO },
  ...{
    fuelRateLh: FUEL_FLOW,
    otherAppFuelLh: FUEL_FLOW,
    fuelRateKgH: FUEL_WEIGHT,
    otherAppFuelKgH: FUEL_WEIGHT,
  },
  ...{ engineLoadPct: { "": same }, ethanolPct: { "": same } },
  rpm: { "|rpm": same },
  voltageV: { "|v": same },
  mapKpa: { kpa: same, psi: times(6.894757), bar: times(100), "mb|mbar": times(0.1), inhg: times(3.386389) },
  mafGs: {
    "g/s|g/sec": same,
    "kg/h|kg/hr|kg/hour": times(1000 / SECONDS_PER_HOUR),
    "lb/min": times(GRAMS_PER_POUND / 60),
  },
};

const POSITION = ["lat", "lon"];
const MOVEMENT = ["wheelSpeedKmh", "gpsSpeedKmh", ...POSITION];

/** A name in one of these units, with none of the English words for it, is the channel under a name that is not known. */
const TELLTALES = {
  wheelSpeedKmh: { what: "speed", unit: /[([](km\/h|mph)[)\]]$/i, words: /speed/i },
  rpm: { what: "engine speed", unit: /[([]rpm[)\]]$/i, words: /rpm.|speed/i },
  mafGs: { what: "air flow", unit: /[([](g\/s|g\/sec|cfm|lb\/min)[)\]]$/i, words: /\bair\b|maf|fuel|flow/i },
};

const withoutUnit = (label) =>
  label.slice(0, Math.max(0, label.lastIndexOf("("), label.lastIndexOf("["))).trim();

/** Gives what tells of a label such as "Vehicle speed (mph)" its `{ channel, rank, convert }`, if it has any. */
export const createLabelReader = ({ names, ownUnits }) => {
  const [withUnits, bare] = [new Map(), new Map()];
  const addUnits = (name, channel, rank) => {
    for (const [spellings, convert] of Object.entries({ ...UNITS[channel], ...ownUnits?.[channel] }))
      for (const unit of spellings.split("|"))
        withUnits.set(plainName(`${name} ${unit}`), { channel, rank, convert });
  };
  for (const [channel, list] of Object.entries(names)) {
    for (const [rank, name] of list.entries()) {
      bare.set(plainName(name), { channel, rank, convert: null });
      addUnits(name, channel, rank);
      if (channel in BY_WEIGHT) addUnits(name, BY_WEIGHT[channel], rank);
    }
  }
  return (label) =>
    withUnits.get(plainName(label)) ?? bare.get(plainName(withoutUnit(label))) ?? bare.get(plainName(label));
};

export const unknownNamesError = (what, label) =>
  new Error(
    `It has no ${what} under a name that this app knows, and ${quoted(withoutUnit(label) || label)} is not one. ` +
      "If the app that wrote it is set to another language, switch that to English and export the drive again.",
  );

/**
 * Refuses a file that shows no movement, and one that has a channel only under a foreign name, which would pass for a
 * car that lacks it.
 *
 * @param {import("./appColumns.js").Column[]} columns
 */
export const checkColumns = (columns) => {
  const [known, strange] = [
    columns.filter(({ channel }) => channel),
    columns.filter(({ channel }) => !channel),
  ];
  for (const [channel, { what, unit, words }] of Object.entries(TELLTALES)) {
    if (known.some((column) => column.channel === channel)) continue;
    const foreign = strange.find(({ name }) => unit.test(name) && withoutUnit(name) && !words.test(name));
    if (foreign) throw unknownNamesError(what, foreign.name);
  }
  // Latitude and Longitude stay in English when all else is translated.
  const withUnit = strange.find(({ name }) => withoutUnit(name));
  if (withUnit && known.every(({ channel }) => POSITION.includes(channel)))
    throw unknownNamesError("speed", withUnit.name);
  const movement = known.filter(({ channel, isFilled }) => MOVEMENT.includes(channel) && isFilled);
  if (!movement.length)
    throw new Error("It holds no speed and no position that this app knows, so no drive was found in it.");
  if (!movement.some(({ convert }) => convert))
    throw new Error(`The unit of ${quoted(movement[0].name)} is not one that this app knows.`);
};

/** The one column to read for each channel, from those that hold values. */
export const chooseColumns = (columns) => {
  const best = {};
  for (const column of columns)
    if (!(best[column.channel]?.rank <= column.rank)) best[column.channel] = column;
  return best;
};
