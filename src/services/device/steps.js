import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import { isOnScreen } from "./appState.js";
import { systemClock } from "./clock.js";

const POLL_MS = 10_000;
/** Steps that piled up over a longer silence may be from an earlier stop, so they say nothing about now. */
const MAX_SILENCE_MS = 30_000;

/** Resolves whatever the answer: declining blocks nothing. */
export const askForMotion = async () => {
  if (await Pedometer.isAvailableAsync()) await Pedometer.requestPermissionsAsync();
};

/** Android keeps no history, and counts only while the app is on screen. */
const openLiveCount = () => {
  let total = { steps: 0 };
  const subscription = Pedometer.watchStepCount((counted) => (total = counted));
  return { read: async () => isOnScreen() && total, close: () => subscription.remove() };
};

/** The live count stops when an iPhone is locked, but the history can be read for as long as the app runs. */
const openHistory = () => {
  const since = new Date(systemClock.now());
  return { read: () => Pedometer.getStepCountAsync(since, new Date(Math.max(since, systemClock.now()))) };
};

const followTotal = async (onTotal) => {
  // Reading steps without the permission would put the system's question in front of a driver.
  if (!(await Pedometer.isAvailableAsync()) || !(await Pedometer.getPermissionsAsync()).granted) return null;
  const counter = Platform.OS === "ios" ? openHistory() : openLiveCount();
  let cancel;
  const poll = () => {
    cancel = systemClock.setTimer(poll, POLL_MS);
    // A failed read is made up for by the next, which covers the same time.
    counter.read().then(
      (total) => total && onTotal(total),
      () => {},
    );
  };
  poll();
  return () => {
    cancel();
    counter.close?.();
  };
};

/**
 * Calls `onSteps({ atMs, count })` every few seconds while the phone is counting steps, also when there were
 * none. Returns how to stop.
 */
export const watchSteps = (onSteps) => {
  let last = null;
  const following = followTotal(({ steps }) => {
    const atMs = systemClock.now();
    if (last && atMs - last.atMs <= MAX_SILENCE_MS) onSteps({ atMs, count: Math.max(0, steps - last.steps) });
    last = { atMs, steps };
  }).catch(() => null);
  return async () => (await following)?.();
};
