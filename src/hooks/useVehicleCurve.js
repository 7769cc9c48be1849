import { useCallback } from "react";
import { vehicleCurve } from "../services/analysis/steady/vehicleCurve.js";
import { useStored } from "./useStored.js";

const loadCurve = async (storage, vehicleId) => {
  const vehicle = await storage.vehicles.get(vehicleId);
  if (!vehicle) return null;
  const sums = await storage.steady.readSums(vehicleId);
  const missingFuel = sums.length ? null : await storage.steady.readMissingFuel(vehicleId);
  return { vehicle, missingFuel, curve: vehicleCurve(sums, vehicle) };
};

/** `{ vehicle, curve, missingFuel }` over all of a vehicle's trips, or null once the vehicle is gone. */
export const useVehicleCurve = (vehicleId) =>
  useStored(useCallback((storage) => loadCurve(storage, vehicleId), [vehicleId]));
