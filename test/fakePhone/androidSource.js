import fs from "node:fs";

// The fake Android phone behaves as the installed native source says, so tests fail if a patch is not applied.

export const PATCHED_FILES = {
  taskService:
    "node_modules/expo-task-manager/android/src/main/java/expo/modules/taskManager/TaskService.java",
  taskConsumer:
    "node_modules/expo-location/android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt",
};

const says = (file, code) => fs.readFileSync(PATCHED_FILES[file], "utf8").includes(code);

export const ANDROID_SOURCE = {
  /** Otherwise a runtime with no screens is destroyed 2 s after each callback. */
  keepsRuntimeForTasks: says("taskService", "getTaskConsumers(appScopeKey).isEmpty()"),
  /** Otherwise no task can be started or stopped once the process's first runtime has gone. */
  outlivesFirstRuntime: says("taskService", "new WeakReference<>(context.getApplicationContext())"),
  /** Otherwise a task that was restored after a kill cannot stop its service. */
  stopsUnboundService: says("taskConsumer", ".stopService("),
};
