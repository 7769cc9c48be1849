import { VOLTAGE_COMMAND } from "./dialogue.js";

export const FAULT_CODES = "faultCodes";

/** Best first. The names are those of a report's `fuel.source`. */
export const SOURCE_PIDS = { engine: ["5E", "9D"], airflow: ["10", "66"], pressure: ["0B"] };
export const FUEL_PIDS = Object.values(SOURCE_PIDS).flat();
const MEASURED_LAMBDA = ["24", "34"];
export const COOLANT_PIDS = ["05", "67"];

/** A diesel's commanded lambda says nothing about the air that it really has to spare. */
export const lambdaPids = (fuelType) =>
  fuelType === "diesel" ? MEASURED_LAMBDA : ["44", ...MEASURED_LAMBDA];

export const fuelSourcesOf = (pids) =>
  Object.keys(SOURCE_PIDS).filter((source) => SOURCE_PIDS[source].some((pid) => pids.includes(pid)));

/** Often enough to judge the best source by, and to stand in for it if it fails. */
const NEXT_SOURCE_EVERY_S = 4;

/**
 * What to read from a car with these fuel sources, best first. Each need takes the first of its `keys` that
 * answers. An `essential` one is read in every second before anything else.
 */
export const wantedValues = ([source, next], fuelType) => {
  const fromAir = source === "airflow" || source === "pressure";
  const needsFuelCut = fromAir && fuelType !== "diesel";
  return [
    { keys: FUEL_PIDS, everyS: 1, essential: true },
    { keys: ["0C"], everyS: 1, essential: source === "pressure" },
    (fromAir || next) && { keys: lambdaPids(fuelType), everyS: fromAir ? 1 : NEXT_SOURCE_EVERY_S },
    { keys: ["0D"], everyS: 1 },
    needsFuelCut && { keys: ["03"], everyS: 2 },
    needsFuelCut && { keys: ["04"], everyS: 2 },
    { keys: COOLANT_PIDS, everyS: 5 },
    next && { keys: SOURCE_PIDS[next], everyS: NEXT_SOURCE_EVERY_S },
    [source, next].includes("pressure") && { keys: ["0F"], everyS: next ? 30 : 5 },
    fuelType !== "diesel" && { keys: ["52"], everyS: 60 },
    { keys: ["42", VOLTAGE_COMMAND], everyS: 10 },
    { keys: [FAULT_CODES], everyS: 300 },
  ].filter(Boolean);
};
