import { FUEL_TYPES } from "../../constants/vehicles.js";
import { SECONDS_PER_HOUR, STANDING_KMH } from "./motion.js";

/** Air in g/s is rpm / 120 × litres × efficiency × kPa × molar mass / (gas constant × kelvin). */
const AIR_PER_INTAKE = (0.85 * 28.97) / (120 * 8.314);
const ZERO_C_IN_KELVIN = 273.15;
const TYPICAL_INTAKE_C = 25;

const RICHEST_PETROL_LAMBDA = 0.6;
export const RICHEST_DIESEL_LAMBDA = 1;
/** A petrol engine's lambda goes to the top of its scale while the injectors are shut. */
const FUEL_CUT_LAMBDA = 1.9;
/** This status means either full load or a fuel cut, so the load must be low as well. */
const OPEN_LOOP_STATUS = 4;
const FUEL_CUT_MAX_LOAD_PCT = 25;
const FUEL_CUT_MIN_RPM = 1100;

export const airToFuelLh = (airGs, fuelType) => {
  const { airFuelRatio, densityGPerL } = FUEL_TYPES[fuelType];
  return (airGs * SECONDS_PER_HOUR) / (airFuelRatio * densityGPerL);
};

const isFuelCut = ({ wheelSpeedKmh, rpm, lambda, fuelStatus, engineLoadPct }) =>
  rpm > FUEL_CUT_MIN_RPM &&
  (wheelSpeedKmh == null || wheelSpeedKmh >= STANDING_KMH) &&
  (lambda >= FUEL_CUT_LAMBDA ||
    (fuelStatus === OPEN_LOOP_STATUS && engineLoadPct != null && engineLoadPct <= FUEL_CUT_MAX_LOAD_PCT));

const burn = (airGs, values, { fuelType }) => {
  const { lambda } = values;
  const exactMixLh = airToFuelLh(airGs, fuelType);
  // A diesel takes in more air than it burns, so air alone says nothing of its fuel.
  if (fuelType === "diesel") return lambda >= RICHEST_DIESEL_LAMBDA ? exactMixLh / lambda : null;
  if (isFuelCut(values)) return 0;
  return lambda >= RICHEST_PETROL_LAMBDA && lambda < FUEL_CUT_LAMBDA ? exactMixLh / lambda : exactMixLh;
};

const fromPressure = (values, vehicle) => {
  const { rpm, mapKpa, intakeC } = values;
  if (rpm == null || !vehicle.displacementL) return null;
  const kelvin = (intakeC ?? TYPICAL_INTAKE_C) + ZERO_C_IN_KELVIN;
  return burn((rpm * vehicle.displacementL * mapKpa * AIR_PER_INTAKE) / kelvin, values, vehicle);
};

/** Best first. Each turns its `field`, which must be present, into L/h or null. */
export const FUEL_SOURCES = [
  { name: "engine", field: "fuelRateLh", toLh: (values) => values.fuelRateLh },
  { name: "airflow", field: "mafGs", toLh: (values, vehicle) => burn(values.mafGs, values, vehicle) },
  { name: "pressure", field: "mapKpa", toLh: fromPressure },
];

/** L/h from the best of the `sources` that one moment's engine values allow, or null. */
export const instantFuelRateLh = (values, vehicle, sources = FUEL_SOURCES) => {
  for (let i = 0; i < sources.length; i++) {
    const rateLh = values[sources[i].field] == null ? null : sources[i].toLh(values, vehicle);
    if (rateLh !== null) return values.rpm === 0 ? 0 : rateLh;
  }
  return null;
};
