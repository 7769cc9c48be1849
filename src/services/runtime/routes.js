import pLimit from "p-limit";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { useRouteStore } from "../../stores/routeStore.js";
import { onReturnToScreen, yieldToScreen } from "../device/appState.js";
import { isRouteKept, listAllRoutes, listExpiredRoutes, removeRoutes } from "../trips/removeRoutes.js";
import { recorder } from "./recorder.js";
import { storage } from "./storage.js";

const queue = pLimit(1);
let isStarted = false;

const chosenLifetime = () => usePreferenceStore.getState().keepRoutes;

/** Whether a trip that arrives now may bring its route. */
export const keepsRoute = (startedAt) => isRouteKept(chosenLifetime(), startedAt, Date.now());

const remove = async (listTrips, shouldStop) => {
  try {
    const tripIds = await listTrips();
    if (tripIds.length === 0) return;
    const onProgress = (left) => useRouteStore.setState({ left, error: null });
    await removeRoutes(storage, tripIds, { pause: yieldToScreen, onProgress, shouldStop });
    useRouteStore.setState({ left: 0 });
  } catch (error) {
    useRouteStore.setState({ left: 0, error });
  }
};

const removeExpired = () => {
  const keepRoutes = chosenLifetime();
  const shouldStop = () => chosenLifetime() !== keepRoutes || recorder.getStatus().state === "recording";
  return shouldStop() || remove(() => listExpiredRoutes(storage, keepRoutes, Date.now()), shouldStop);
};

/** A run that is waiting will see whatever has changed by then. */
const noteChange = () => void (queue.pendingCount === 0 && queue(removeExpired));

/** From now on, a route is erased once it is older than the driver keeps them. Call once the settings are read. */
export const keepRoutesAsChosen = () => {
  if (!isStarted) {
    isStarted = true;
    for (const source of [storage.connection, recorder, usePreferenceStore]) source.subscribe(noteChange);
    onReturnToScreen(noteChange);
  }
  noteChange();
};

/** Goes on when its screen is left. Progress and failure are in the route store. */
export const removeAllRoutes = () => void queue(() => remove(() => listAllRoutes(storage)));
