import { FUEL_TYPES, countedDensityGPerL, litresPerFamilyLitre } from "../../constants/vehicles.js";
import { PIDS, isMeasurement } from "./pids.js";

const SCALE_PIDS = ["4F", "50"];
const SCALE_RETRY_MS = 10_000;
/** The car's word for its fuel. One that names LPG or propane was built for it, and counts that and not petrol. */
const FUEL_WORD = { pid: "51", lpg: [5, 7, 12, 14] };

/** Turns one car's decoded PID values into sample values, on that car's own scales. */
export const createValueReader = (supportedPids, fuelType) => {
  const fuel = FUEL_TYPES[fuelType];
  const scalePids = fuel === FUEL_TYPES.lpg ? [...SCALE_PIDS, FUEL_WORD.pid] : SCALE_PIDS;
  const unreadScales = new Map(scalePids.filter((pid) => supportedPids.includes(pid)).map((pid) => [pid, 0]));
  const factors = {};
  const hasFlowed = new Set();
  let engineRuns = false;
  let countsLpg = false;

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
    if (pid === FUEL_WORD.pid) countsLpg = FUEL_WORD.lpg.includes(scale);
    else Object.assign(factors, scale);
    unreadScales.delete(pid);
  };

  /** An LPG car's rate is kept as the petrol that does the same work, which is what a converted one counts. */
  const countedLh = (value, inGramsPerS) => {
    const densityGPerL = countsLpg ? fuel.densityGPerL : countedDensityGPerL(fuel);
    const lh = inGramsPerS ? (value * 3600) / densityGPerL : value;
    return countsLpg ? lh / litresPerFamilyLitre(fuel) : lh;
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
    if (field === "fuelRateLh") return countedLh(value, inGramsPerS);
    return scaledBy ? value * (factors[field] ?? 1) : value;
  };

  return { scaleDue, learnScale, read };
};
