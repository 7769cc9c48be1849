import { VOLTAGE_COMMAND } from "./dialogue.js";

export const FAULT_CODES = "faultCodes";

/** Best first. The names are those of a report's `fuel.source`. */
export const FUEL_SOURCES = { engine: ["5E", "9D"], airflow: ["10", "66"], pressure: ["0B"] };
export const FUEL_PIDS = Object.values(FUEL_SOURCES).flat();
const MEASURED_LAMBDA = ["24", "34"];
export const COOLANT_PIDS = ["05", "67"];

/** A diesel's commanded lambda says nothing about the air that it really has to spare. */
export const lambdaPids = (fuelType) =>
  fuelType === "diesel" ? MEASURED_LAMBDA : ["44", ...MEASURED_LAMBDA];

export const fuelSourceOf = (pids) =>
  Object.keys(FUEL_SOURCES).find((source) => FUEL_SOURCES[source].some((pid) => pids.includes(pid))) ?? null;

/**
 * What to read from a car whose fuel comes from `source`. Each need takes the first of its `keys` that
 * answers. An `essential` one is read in every second before anything else.
 */
export const wantedValues = (source, fuelType) => {
  const fromAir = source === "airflow" || source === "pressure";
  const needsFuelCut = fromAir && fuelType !== "diesel";
  return [
    { keys: FUEL_PIDS, everyS: 1, essential: true },
    { keys: ["0C"], everyS: 1, essential: source === "pressure" },
    fromAir && { keys: lambdaPids(fuelType), everyS: 1 },
    { keys: ["0D"], everyS: 1 },
    needsFuelCut && { keys: ["03"], everyS: 2 },
    needsFuelCut && { keys: ["04"], everyS: 2 },
    { keys: COOLANT_PIDS, everyS: 5 },
    source === "pressure" && { keys: ["0F"], everyS: 5 },
    { keys: ["42", VOLTAGE_COMMAND], everyS: 10 },
    { keys: [FAULT_CODES], everyS: 300 },
  ].filter(Boolean);
};
