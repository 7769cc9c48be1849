import { Platform } from "react-native";
import { isOnScreen } from "./appState.js";

/** A timer is only one more wake-up: Android freezes them all while the screen is locked. */
export const systemClock = {
  now: () => Date.now(),
  setTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  /** iOS keeps the timers of an app that is using location. A browser slows those of a hidden page. */
  timersRun: () => Platform.OS === "ios" || isOnScreen(),
};
