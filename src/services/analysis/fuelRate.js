import { SECONDS_PER_HOUR, STANDING_KMH } from "./motion.js";

/**
 * @typedef {object} Burner How a car turns air into fuel.
 * @property {{ family: string, airFuelRatio: number, densityGPerL: number }} fuel
 * @property {number | null} displacementL
 * @property {number} [litresPerCounted] Litres of its fuel for each that the engine's own rate counts.
 */

/** Air in g/s is rpm / 120 × litres × efficiency × kPa × molar mass / (gas constant × kelvin). */
const AIR_PER_INTAKE = (0.85 * 28.97) / (120 * 8.314);
const ZERO_C_IN_KELVIN = 273.15;
const TYPICAL_INTAKE_C = 25;

const RICHEST_SPARK_LAMBDA = 0.6;
export const RICHEST_DIESEL_LAMBDA = 1;
/** While a petrol engine's injectors are shut, lambda goes to the top of its scale, or past any mix that burns. */
const SHUT_LAMBDA = { from: 1.9, scaleTop: 2, unburnable: 4 };
/** This status means either full load or a fuel cut, so the load must be low as well. */
const OPEN_LOOP_STATUS = 4;
const FUEL_CUT_MAX_LOAD_PCT = 25;
const FUEL_CUT_MIN_RPM = 1100;

/** L/h = g/s × 3600 / (air-fuel ratio × g/L), at the exact mix. */
export const airToFuelLh = (airGs, { airFuelRatio, densityGPerL }) =>
  (airGs * SECONDS_PER_HOUR) / (airFuelRatio * densityGPerL);

/** Whether a petrol engine's lambda is that of a mix which it burns: rich, exact or lean. */
export const isBurning = (lambda) =>
  lambda >= RICHEST_SPARK_LAMBDA &&
  (lambda < SHUT_LAMBDA.from || (lambda > SHUT_LAMBDA.scaleTop && lambda < SHUT_LAMBDA.unburnable));

const isFuelCut = ({ speedKmh, rpm, lambda, fuelStatus, engineLoadPct }) =>
  rpm > FUEL_CUT_MIN_RPM &&
  (speedKmh == null || speedKmh >= STANDING_KMH) &&
  ((lambda >= SHUT_LAMBDA.from && !isBurning(lambda)) ||
    (fuelStatus === OPEN_LOOP_STATUS && engineLoadPct != null && engineLoadPct <= FUEL_CUT_MAX_LOAD_PCT));

const burn = (airGs, values, { fuel }) => {
  const { lambda } = values;
  const exactMixLh = airToFuelLh(airGs, fuel);
  // A diesel takes in more air than it burns, so air alone says nothing of its fuel.
  if (fuel.family === "diesel") return lambda >= RICHEST_DIESEL_LAMBDA ? exactMixLh / lambda : null;
  if (isFuelCut(values)) return 0;
  return lambda != null && isBurning(lambda) ? exactMixLh / lambda : exactMixLh;
};

const fromPressure = (values, burner) => {
  const { rpm, mapKpa, intakeC } = values;
  if (rpm == null || !burner.displacementL) return null;
  const kelvin = (intakeC ?? TYPICAL_INTAKE_C) + ZERO_C_IN_KELVIN;
  return burn((rpm * burner.displacementL * mapKpa * AIR_PER_INTAKE) / kelvin, values, burner);
};

/**
 * Best first. Each turns its `channel`, which must be present, into L/h or null. A sensor that is stuck can still
 * flicker by `flicker`. A sound source is within a factor of `agreesWithin` of a sound one above it.
 */
export const FUEL_SOURCES = [
  {
    name: "engine",
    channel: "fuelRateLh",
    flicker: 0.11,
    toLh: (values, { litresPerCounted = 1 }) => values.fuelRateLh * litresPerCounted,
  },
  {
    name: "airflow",
    channel: "mafGs",
    flicker: 0.2,
    agreesWithin: 1.25,
    toLh: (values, burner) => burn(values.mafGs, values, burner),
  },
  { name: "pressure", channel: "mapKpa", flicker: 2, agreesWithin: 1.6, toLh: fromPressure },
  {
    name: "otherApp",
    channel: "otherAppFuelLh",
    flicker: 0.11,
    agreesWithin: 1.6,
    toLh: (values) => values.otherAppFuelLh,
  },
];

/** One source's L/h from one moment's values, or null. */
export const rateFrom = (source, values, burner) => {
  const lh = values[source.channel] == null ? null : source.toLh(values, burner);
  return lh !== null && values.rpm === 0 ? 0 : lh;
};
