import { FUEL_TYPES, countedDensityGPerL } from "../../constants/vehicles.js";
import { PIDS, isMeasurement } from "./pids.js";

const SCALE_PIDS = ["4F", "50"];
const SCALE_RETRY_MS = 10_000;

/** Turns one car's decoded PID values into sample values, on that car's own scales. */
export const createValueReader = (supportedPids, fuelType) => {
  const unreadScales = new Map(
    SCALE_PIDS.filter((pid) => supportedPids.includes(pid)).map((pid) => [pid, 0]),
  );
  const factors = {};
  const hasFlowed = new Set();
  let engineRuns = false;

  /** A scale PID that should be asked for now, if any. */
  const scaleDue = (nowMs) => {
    for (const [pid, askedMs] of unreadScales) {
      if (askedMs && Math.abs(nowMs - askedMs) < SCALE_RETRY_MS) continue;
      unreadScales.set(pid, nowMs || 1);
      return pid;
    }
    return null;
  };

  const learnScale = (pid, scale) => {
    if (!scale) return;
    Object.assign(factors, scale);
    unreadScales.delete(pid);
  };

  /** Null when the value is no measurement. */
  const read = (pid, value) => {
    const entry = PIDS[pid];
    if (!isMeasurement(entry, value)) return null;
    const { field, scaledBy, inGramsPerS } = entry;
    if (field === "rpm") engineRuns = value > 0;
    // Cars stretch lambda's scale up to 16 times, so it means nothing until that is known.
    if (field === "lambda" && unreadScales.has(scaledBy)) return null;
    if (field === "fuelRateLh" || field === "mafGs") {
      // A car can list a flow and only ever answer 0.
      if (value > 0) hasFlowed.add(pid);
      else if (engineRuns && !hasFlowed.has(pid)) return null;
    }
    if (inGramsPerS) return (value * 3600) / countedDensityGPerL(FUEL_TYPES[fuelType]);
    return scaledBy ? value * (factors[field] ?? 1) : value;
  };

  return { scaleDue, learnScale, read };
};
