import { useCallback } from "react";
import { loadReport } from "../services/trips/loadReport.js";
import { useStored } from "./useStored.js";

/** A trip with its report and route; `data` is null for a trip that is gone. */
export const useTripReport = (tripId) =>
  useStored(useCallback((storage) => loadReport(storage, tripId), [tripId]));
