// The native halves of the libraries, so that their own JavaScript runs in tests.
import { CHARACTERS } from "./characters.js";
import { phone } from "./phone.js";
import { finishCallback, registerTask, unregisterTask } from "./tasks.js";

const isAndroid = () => phone.system === "android";

const listen = (event, listener) => {
  const entry = { event, listener };
  phone.listeners.add(entry);
  return { remove: () => phone.listeners.delete(entry) };
};

const answer = (granted, unasked) => ({
  status: granted ? "granted" : unasked ? "undetermined" : "denied",
  granted,
  canAskAgain: granted || unasked,
  expires: "never",
});

const foreground = () => {
  const { permission, precise, locationOn } = phone.settings;
  if (!locationOn && !isAndroid()) return answer(false, false);
  return {
    ...answer(["whileUsing", "always"].includes(permission), permission === "unasked"),
    ...CHARACTERS[phone.system].accuracyDetail(precise),
  };
};

const background = () => answer(phone.settings.permission === "always", false);

export const location = {
  addListener: listen,
  hasServicesEnabledAsync: async () => phone.settings.locationOn,
  getForegroundPermissionsAsync: async () => foreground(),
  getBackgroundPermissionsAsync: async () => background(),
  requestForegroundPermissionsAsync: async () => {
    if (phone.settings.permission === "unasked") {
      phone.questions.push("location");
      phone.settings.permission = phone.settings.allows === "denied" ? "denied" : "whileUsing";
    }
    return foreground();
  },
  requestBackgroundPermissionsAsync: async () => {
    if (phone.settings.permission === "whileUsing") {
      phone.questions.push("always");
      phone.settings.permission = phone.settings.allows;
    }
    return background();
  },
  startLocationUpdatesAsync: async (name, options) => {
    if (!foreground().granted) throw new Error("Not authorized to use location services");
    if (isAndroid() && phone.appState !== "active")
      throw new Error("Couldn't start the foreground service from the background");
    registerTask(name, options);
  },
  stopLocationUpdatesAsync: unregisterTask,
  hasStartedLocationUpdatesAsync: async (name) => phone.tasks.has(name),
};

export const taskManager = {
  __expo_module_name__: "ExpoTaskManager",
  EVENT_NAME: "task",
  addListener: listen,
  notifyTaskFinishedAsync: async (_name, { eventId }) => finishCallback(eventId),
  unregisterTaskAsync: unregisterTask,
  unregisterAllTasksAsync: () => Promise.all([...phone.tasks.keys()].map(unregisterTask)),
};

const motion = () => answer(phone.settings.motion === "granted", phone.settings.motion === "unasked");

export const pedometer = {
  addListener: listen,
  isAvailableAsync: async () => phone.settings.motion !== "absent",
  getPermissionsAsync: async () => motion(),
  requestPermissionsAsync: async () => {
    if (phone.settings.motion === "unasked") {
      phone.questions.push("motion");
      phone.settings.motion = phone.settings.allows === "denied" ? "denied" : "granted";
    }
    return motion();
  },
  getStepCountAsync: async (fromMs, toMs) => {
    if (isAndroid() || !motion().granted) throw new Error("The step history cannot be read");
    return { steps: phone.stepTimes.filter((atMs) => atMs >= fromMs && atMs <= toMs).length };
  },
};

export const battery = {
  isLowPowerModeEnabledAsync: async () => phone.settings.batterySaver,
  isBatteryOptimizationEnabledAsync: async () => isAndroid() && phone.settings.batteryOptimised,
};

/** Both systems keep the latest link that opened the app, until it is cleared. */
export const linking = {
  getLinkingURL: () => phone.link,
  clearInitialURL: () => (phone.link = null),
  addEventListener: listen,
};

/** Only the setting of items. The app's own native code opens a chosen one's id as a link. */
export const quickActions = {
  setItems: async (items) => void (phone.menuItems = items),
};

export const appState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: listen,
};

export const clock = {
  now: () => phone.clock.now() + phone.settings.clockAheadS * 1000,
  timersRun: () => phone.clock.timersRun(),
  setTimer: (callback, delayMs) => {
    const { launches } = phone;
    return phone.clock.setTimer(() => launches === phone.launches && callback(), delayMs);
  },
};
