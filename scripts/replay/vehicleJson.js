import { lightFormat } from "date-fns/lightFormat";
import { loadCar } from "../../src/services/trips/loadCar.js";
import { loadCurve } from "../../src/services/trips/loadCurve.js";
import { steadyBinsOf } from "./printReport.js";

const fillUpJson = ({ atMs, odometerKm, litres, cost, full }) => ({
  date: lightFormat(atMs, "yyyy-MM-dd"),
  odometerKm,
  litres,
  cost,
  full,
});

/** The `vehicle` of `--json`. An opened file with no trip has none. */
export const vehicleJson = async (storage, vehicleId) => {
  const { curve, estimate = [] } = (vehicleId && (await loadCurve(storage, vehicleId))) ?? {};
  const car = vehicleId && (await loadCar(storage, vehicleId));
  return {
    bestSteadyKmh: curve?.bestKmh ?? null,
    steadyBins: steadyBinsOf(curve),
    steadyEstimate: estimate,
    fillUps: car ? (await storage.fillUps.ofVehicle(vehicleId)).map(fillUpJson) : [],
    changes: car ? car.effects.map(({ share, range, verdict }) => ({ share, range, verdict })) : [],
  };
};
