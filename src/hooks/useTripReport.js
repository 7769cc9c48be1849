import { useCallback, useState } from "react";
import { yieldToScreen } from "../services/device/appState.js";
import { loadReport } from "../services/trips/loadReport.js";
import { useStored } from "./useStored.js";

/**
 * A trip with its report and route; `data` is null for a trip that is gone. While a report is being made again,
 * `lastKnown` is the trip without it.
 */
export const useTripReport = (tripId) => {
  const [waiting, onWait] = useState(null);
  const stored = useStored(
    useCallback((storage) => loadReport(storage, tripId, { pause: yieldToScreen, onWait }), [tripId]),
  );
  return { ...stored, lastKnown: waiting?.trip.id === tripId ? waiting : undefined };
};
