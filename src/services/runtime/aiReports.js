import { setRequestState } from "../../stores/creditStore.js";
import { requester } from "./credits.js";

/** Goes on when its screen is left. The outcome is in the credit store, and the report in storage. */
export const requestAiReport = async (trip) => {
  setRequestState(trip.id, { running: true });
  const outcome = await requester.request(trip).then(
    () => undefined,
    (error) => ({ error }),
  );
  setRequestState(trip.id, outcome);
};

export const cancelAiRequests = () => requester.cancelAll();
