// A simulated car with all three fuel sources, for testing what is made of a faulty one.
import { sum } from "d3-array";
import { SIMULATED_CAR } from "../src/constants/vehicles.js";
import { cleanRecording } from "../src/services/analysis/cleaning/cleanRecording.js";
import { toColumns } from "../src/services/shapes/channels.js";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";

/** g/s for each rpm and kPa, of a 2-litre engine that fills to 90% with air at 25 °C. */
const BREATHING = (2 * 0.9 * 28.97) / (120 * 8.314 * 298);

/** Twenty minutes of rows. `fault(row)` gives a row's changes. */
export const engineDrive = (fault = () => ({}), { fuelType = "petrol", seed = 3 } = {}) =>
  simulateDrive({ seed, durationS: 1200, fuelType }).map(({ tS, ...row }) => {
    const mapKpa = row.rpm ? Math.round(row.mafGs / (BREATHING * row.rpm)) : 100;
    const sound = { ...row, t: tS, fixOffsetS: 0, mapKpa, intakeC: 25 };
    return { ...sound, ...fault(sound), trueLh: row.fuelRateLh };
  });

export const simulatedVehicle = (fuelType = "petrol") => ({ fuelType, ...SIMULATED_CAR });

export const cleanRows = (rows, fuelType) =>
  cleanRecording({ samples: toColumns(rows), vehicle: simulatedVehicle(fuelType) });

/** The trip's account of its fuel, and its litres as a share of what was really burnt in the same seconds. */
export const judgeRows = async (rows, fuelType) => {
  const { startT, series, fuel } = await cleanRows(rows, fuelType);
  const trueLh = sum(series.fuelRateLh, (lh, t) => (lh === null ? 0 : rows[startT + t].trueLh));
  return { ...fuel, share: sum(series.fuelRateLh) / trueLh };
};
