import { useCallback } from "react";
import { useCreditStore } from "../stores/creditStore.js";
import { useStored } from "./useStored.js";

/** `stored` loads `{ report }`, which may be null. The rest is the latest request's state. */
export const useAiReport = (tripId) => {
  const stored = useStored(
    useCallback(async ({ aiReports }) => ({ report: await aiReports.get(tripId) }), [tripId]),
  );
  const request = useCreditStore(({ requests }) => requests[tripId]);
  return { stored, ...request };
};
