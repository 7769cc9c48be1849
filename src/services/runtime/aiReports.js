import { titleOf } from "../../constants/tripTitles.js";
import { setRequestState } from "../../stores/creditStore.js";
import { announce } from "../../stores/noticeStore.js";
import { requester } from "./credits.js";

let watchedTripId = null;

/** Says that the trip's AI Report screen is in front, until the returned function is called. */
export const watchAiReport = (tripId) => {
  watchedTripId = tripId;
  return () => {
    if (watchedTripId === tripId) watchedTripId = null;
  };
};

/** Goes on when its screen is left, and then announces how it ended. The report itself is in storage. */
export const requestAiReport = async (trip) => {
  setRequestState(trip.id, { running: true });
  const outcome = await requester.request(trip).then(
    (arrived) => ({ arrived }),
    (error) => ({ error }),
  );
  setRequestState(trip.id, outcome);
  if (watchedTripId === trip.id) return;
  if (outcome.arrived) announce(`The AI Report for ${titleOf(trip)} is ready.`);
  if (outcome.error) announce(`The AI Report for ${titleOf(trip)} failed. It cost no credit.`, "danger");
};

export const cancelAiRequests = () => requester.cancelAll();
