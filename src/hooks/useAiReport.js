import { useCallback } from "react";
import { useCreditStore } from "../stores/creditStore.js";
import { useStored } from "./useStored.js";

/** `stored` loads `{ trip, report }`, either of which may be null. The rest is the latest request's state. */
export const useAiReport = (tripId) => {
  const stored = useStored(
    useCallback(
      async (storage) => ({
        trip: await storage.trips.get(tripId),
        report: await storage.aiReports.get(tripId),
      }),
      [tripId],
    ),
  );
  const request = useCreditStore(({ requests }) => requests[tripId]);
  return { stored, ...request };
};
