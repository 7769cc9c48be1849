import { ENGINE_SERIES } from "../shapes/channels.js";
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

/** A flow grows with the revs at once. Pressure need not, so it may lie flat for longer. */
const FLOW = { risesAfter: { pullingS: 10, revs: 1.2 } };
const RATE = { ...FLOW, flicker: 0.11 };
const ESTIMATE = { isEstimate: true, agreesWithin: 1.6 };
const MOMENT_NAMES = [...ENGINE_SERIES, "speedKmh"];

/** L/h = g/s × 3600 / (air-fuel ratio × g/L), at the exact mix. */
export const airToFuelLh = (airGs, { airFuelRatio, densityGPerL }) =>
  (airGs * SECONDS_PER_HOUR) / (airFuelRatio * densityGPerL);

/** Whether a petrol engine's lambda is that of a mix which it burns: rich, exact or lean. */
export const isBurning = (lambda) =>
  lambda >= RICHEST_SPARK_LAMBDA &&
  (lambda < SHUT_LAMBDA.from || (lambda > SHUT_LAMBDA.scaleTop && lambda < SHUT_LAMBDA.unburnable));

const burn = (airGs, { speedKmh, rpm, lambda, fuelStatus, engineLoadPct }, { fuel }) => {
  const lhPerGs = airToFuelLh(1, fuel);
  // A diesel takes in more air than it burns, so air alone says nothing of its fuel.
  if (fuel.family === "diesel")
    return airGs.map((gs, t) =>
      gs !== null && lambda[t] >= RICHEST_DIESEL_LAMBDA ? (gs * lhPerGs) / lambda[t] : null,
    );
  return airGs.map((gs, t) => {
    if (gs === null) return null;
    const burns = lambda[t] !== null && isBurning(lambda[t]);
    const looksCut =
      (!burns && lambda[t] >= SHUT_LAMBDA.from) ||
      (fuelStatus[t] === OPEN_LOOP_STATUS && (engineLoadPct[t] ?? Infinity) <= FUEL_CUT_MAX_LOAD_PCT);
    if (looksCut && rpm[t] > FUEL_CUT_MIN_RPM && (speedKmh[t] ?? STANDING_KMH) >= STANDING_KMH) return 0;
    return burns ? (gs * lhPerGs) / lambda[t] : gs * lhPerGs;
  });
};

const airFromPressure = ({ rpm, mapKpa, intakeC }, { displacementL }) =>
  mapKpa.map((kpa, t) => {
    if (kpa === null || rpm[t] === null || !displacementL) return null;
    return (
      (rpm[t] * displacementL * kpa * AIR_PER_INTAKE) / ((intakeC[t] ?? TYPICAL_INTAKE_C) + ZERO_C_IN_KELVIN)
    );
  });

const timesEach = (values, factor) =>
  factor === 1 ? values.slice() : values.map((value) => value && value * factor);

/**
 * Best first. Each turns the series of its `channel` into a new one of L/h. A sensor that is stuck can still flicker by
 * `flicker`. A sound one `risesAfter` so many seconds of pulling at so many times the revs, and is within a factor of
 * `agreesWithin` of a sound one above it.
 */
export const FUEL_SOURCES = [
  {
    name: "engine",
    channel: "fuelRateLh",
    ...RATE,
    toLh: ({ fuelRateLh }, { litresPerCounted = 1 }) => timesEach(fuelRateLh, litresPerCounted),
  },
  {
    name: "airflow",
    channel: "mafGs",
    ...FLOW,
    flicker: 0.2,
    agreesWithin: 1.25,
    toLh: (series, burner) => burn(series.mafGs, series, burner),
  },
  {
    name: "pressure",
    channel: "mapKpa",
    risesAfter: { pullingS: 30, revs: 1.3 },
    flicker: 2,
    ...ESTIMATE,
    toLh: (series, burner) => burn(airFromPressure(series, burner), series, burner),
  },
  {
    name: "otherApp",
    channel: "otherAppFuelLh",
    ...RATE,
    ...ESTIMATE,
    toLh: ({ otherAppFuelLh }) => otherAppFuelLh.slice(),
  },
];

/** One source's L/h in each second, from the series of the engine's channels and `speedKmh`. */
export const ratesFrom = (source, series, burner) => {
  const { rpm } = series;
  const rates = source.toLh(series, burner);
  for (let t = rpm.indexOf(0); t >= 0; t = rpm.indexOf(0, t + 1)) rates[t] &&= 0;
  return rates;
};

/** The same from one moment's values. */
export const rateFrom = (source, values, burner) => {
  const series = Object.fromEntries(MOMENT_NAMES.map((name) => [name, [values[name] ?? null]]));
  return ratesFrom(source, series, burner)[0];
};
