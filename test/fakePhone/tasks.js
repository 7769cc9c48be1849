import { ANDROID_SOURCE } from "./androidSource.js";
import { phone } from "./phone.js";

// The system's register of location tasks, after expo-task-manager's and expo-location's native source.

const RUNTIME_GRACE_MS = 2000;

const isAndroid = () => phone.system === "android";

const requireContext = () => {
  if (phone.hasLostRuntime && !ANDROID_SOURCE.outlivesFirstRuntime)
    throw new Error("NullPointerException in SharedPreferences.getAll()");
};

export const registerTask = (name, options) => {
  requireContext();
  // With location off Android registers the task, asks for no fixes, and says nothing.
  phone.tasks.set(name, { options, live: phone.settings.locationOn, isRestored: false });
  phone.hasNotification = isAndroid();
};

export const unregisterTask = async (name) => {
  requireContext();
  const task = phone.tasks.get(name);
  if (!phone.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  if (!task.isRestored || ANDROID_SOURCE.stopsUnboundService) phone.hasNotification = false;
};

const destroyIdleRuntime = () => {
  const isNeeded =
    phone.openCallbacks.size > 0 || (ANDROID_SOURCE.keepsRuntimeForTasks && phone.tasks.size > 0);
  if (isNeeded || !phone.isHeadless) return;
  phone.hasLostRuntime = true;
  phone.endRuntime();
};

export const finishCallback = (eventId) => {
  phone.openCallbacks.delete(eventId);
  if (isAndroid() && phone.isHeadless) phone.clock.schedule(destroyIdleRuntime, RUNTIME_GRACE_MS);
};
