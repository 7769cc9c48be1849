import { useRefreshStore } from "../../stores/refreshStore.js";
import { isTransferring, useTransferStore } from "../../stores/transferStore.js";
import { isOnScreen, onReturnToScreen } from "../device/appState.js";
import { refreshReports } from "../trips/refresh.js";
import { log } from "./log.js";
import { recorder } from "./recorder.js";
import { giveWayToScreens } from "./screenReads.js";
import { storage } from "./storage.js";

let isStarted = false;
let isRunning = false;
/** Something may have gone stale since the last run began. */
let isDue = true;

const setProgress = (progress) => useRefreshStore.setState({ progress });

const isRecording = () => ["recording", "processing"].includes(recorder.getStatus().state);

/**
 * Off screen the system allows little work, and may end an app that takes more while it watches a trip. An export or
 * import would wait for one report after each of its trips.
 */
const shouldStop = () => {
  const isInTheWay = !isOnScreen() || isRecording() || isTransferring();
  isDue ||= isInTheWay;
  return isInTheWay;
};

const runIfDue = async () => {
  if (isRunning) return;
  isRunning = true;
  try {
    while (isDue && !shouldStop()) {
      isDue = false;
      await refreshReports(storage, { pause: giveWayToScreens, onProgress: setProgress, shouldStop });
    }
  } catch (error) {
    // The last known figures stay listed, and the next change or launch tries again.
    log.error("Reports could not be updated", error);
  } finally {
    isRunning = false;
    if (useRefreshStore.getState().progress) setProgress(null);
  }
};

const noteChange = () => {
  isDue = true;
  runIfDue();
};

/** From now on, stale reports are made again in the background, whenever that is in nothing's way. */
export const keepReportsCurrent = () => {
  if (!isStarted) {
    isStarted = true;
    storage.connection.subscribe(noteChange);
    onReturnToScreen(noteChange);
    recorder.subscribe(runIfDue);
    useTransferStore.subscribe(runIfDue);
  }
  noteChange();
};
