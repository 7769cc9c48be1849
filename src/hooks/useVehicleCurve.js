import { useCallback } from "react";
import { loadCurve } from "../services/trips/loadCurve.js";
import { useStored } from "./useStored.js";

/** The vehicle's `LoadedCurve`, or null once the vehicle is gone. */
export const useVehicleCurve = (vehicleId) =>
  useStored(useCallback((storage) => loadCurve(storage, vehicleId), [vehicleId]));
