import { useCallback } from "react";
import { loadEffects } from "../services/trips/loadEffects.js";
import { useStored } from "./useStored.js";

export const useChangeEffects = (vehicleId, latest) =>
  useStored(useCallback((storage) => loadEffects(storage, vehicleId, latest), [vehicleId, latest]));

export const useLatestEffect = (vehicleId) => useChangeEffects(vehicleId, 1);
