import { useRecordingStore } from "../../stores/recordingStore.js";
import { isOnScreen, onReturnToScreen, yieldToScreen } from "../device/appState.js";
import { readBackgroundLimits } from "../device/backgroundLimits.js";
import { systemClock } from "../device/clock.js";
import { readLocationBlock } from "../device/locationAccess.js";
import { watchSteps } from "../device/steps.js";
import { createRecorder } from "../recording/recorder.js";
import { demoVehicle } from "../trips/demoVehicle.js";
import { adaptersAreSimulated, openAdapterSession } from "./adapter.js";
import { forgetLocation, holdLocation, releaseLocation } from "./locationUse.js";
import { log } from "./log.js";
import { createStarter } from "./startAttempt.js";
import { storage } from "./storage.js";

let stopSteps = null;
let wasBlocked = false;

const location = {
  start: () => {
    stopSteps ??= watchSteps((steps) => recorder.addSteps(steps));
    return holdLocation("trip");
  },
  stop: () => {
    stopSteps?.();
    stopSteps = null;
    return releaseLocation("trip");
  },
};

export const recorder = createRecorder({
  storage,
  clock: systemClock,
  location,
  openAdapter: openAdapterSession,
  pause: yieldToScreen,
  log,
});

/** A simulated adapter's fuel is made up, so its trip is a demo and stays out of the chosen vehicle's figures. */
const startAsDemo = async (options) => {
  const { adapterId } = options.vehicle;
  const vehicle = adapterId ? { ...(await demoVehicle(storage)), adapterId } : options.vehicle;
  return recorder.start({ ...options, vehicle });
};

export const starter = createStarter(adaptersAreSimulated ? { ...recorder, start: startAsDemo } : recorder);

/** Finds out whether fixes have stopped because location was taken away, and not for poor reception. */
export const checkLocation = async () => {
  const block = await readLocationBlock();
  const isCured = wasBlocked && !block;
  wasBlocked = Boolean(block);
  await recorder.reportLocationProblem(block === "unasked" ? "denied" : block);
  // A task that Android registered while location was off never delivers, until it is started again.
  if (isCured) await recorder.wake();
  return block;
};

const logPermissions = async () => {
  const [block, limits] = await Promise.all([readLocationBlock(), readBackgroundLimits()]);
  log.state("Location", [block ?? "allowed", ...limits].join(", "));
};

export const resumeRecording = async () => {
  logPermissions().catch((error) => log.error("Permissions were not read", error));
  await recorder.wake();
  if (recorder.getStatus().state === "recording") await checkLocation();
};

export const stopEverythingForWipe = async () => {
  starter.cancel();
  await recorder.abandon();
  await location.stop();
  await forgetLocation();
};

/** The status rests while the phone is locked, so that nothing is drawn for nobody. */
const showStatus = () => isOnScreen() && useRecordingStore.setState(recorder.getStatus());

recorder.subscribe(showStatus);
recorder.subscribe(({ state, problem }) => log.state("Recorder", problem ? `${state}, ${problem}` : state));
// Waking shows the status too. Before that it can be stale: Android runs nothing for a car parked underground.
onReturnToScreen(resumeRecording);
