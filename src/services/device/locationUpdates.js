import {
  Accuracy,
  ActivityType,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from "expo-location";
import { defineTask, unregisterAllTasksAsync } from "expo-task-manager";
import { Platform } from "react-native";
import { isOnScreen } from "./appState.js";
import { toFixes } from "./locationFix.js";

/** The system remembers a registration by this name, across updates of the app. */
const TASK_NAME = "trip-location";

/** Off screen, each of Android's deliveries is a job, and it rations those. Bunches of this length need fewer. */
const ANDROID_DEFERRAL_MS = 5000;

const taskOptions = () => ({
  // The one Android preset that still reports a standing car, should the next two options be lost.
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  deferredUpdatesDistance: 0,
  deferredUpdatesInterval: Platform.OS === "android" ? ANDROID_DEFERRAL_MS : 0,
  // iOS pauses by default, whatever the typings say, and never resumes.
  pausesUpdatesAutomatically: false,
  activityType: ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  // The system stores this text and shows it on the lock screen, so it holds nothing personal.
  foregroundService: {
    notificationTitle: "Trip recording is on",
    notificationBody: "It switches itself off after you park.",
    killServiceOnDestroy: false,
  },
});

/** Call it as the bundle loads: the system drops a task that it finds undefined. */
export const defineLocationTask = ({ onFixes, onFailure }) =>
  defineTask(TASK_NAME, ({ data, error }) => (error ? onFailure(error) : onFixes(toFixes(data.locations))));

/**
 * Android refuses to start its service from the background. A task that is registered delivers there
 * all the same, so the start is left to the next return to the screen.
 */
const isRefused = () => Platform.OS === "android" && !isOnScreen();

export const startLocationUpdates = async () => {
  // With location off, Android would drop the request that resumes by itself, and make no new one.
  if (isRefused() || !(await hasServicesEnabledAsync())) return;
  try {
    await startLocationUpdatesAsync(TASK_NAME, taskOptions());
  } catch (error) {
    if (!isRefused()) throw error;
  }
};

/** Stopping a task that is not registered throws. */
export const stopLocationUpdates = async () => {
  if (await hasStartedLocationUpdatesAsync(TASK_NAME)) await stopLocationUpdatesAsync(TASK_NAME);
};

/** Also removes what the system has stored about the task. */
export const forgetLocationTask = unregisterAllTasksAsync;
