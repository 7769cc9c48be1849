import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import { systemClock } from "./clock.js";

const POLL_MS = 10_000;
/** Steps that piled up over a longer silence may be from an earlier stop, so they say nothing about now. */
const MAX_SILENCE_MS = 30_000;

/** Resolves whatever the answer: declining blocks nothing. */
export const askForMotion = async () => {
  if (await Pedometer.isAvailableAsync()) await Pedometer.requestPermissionsAsync();
};

/** The live count stops when an iPhone is locked, but the history can be read for as long as the app runs. */
const pollTotal = (onTotal) => {
  const since = new Date(systemClock.now());
  let cancel;
  const poll = () => {
    cancel = systemClock.setTimer(poll, POLL_MS);
    // A failed read is made up for by the next, which covers the same time.
    Pedometer.getStepCountAsync(since, new Date(Math.max(since, systemClock.now()))).then(onTotal, () => {});
  };
  poll();
  return { remove: () => cancel() };
};

const followTotal = async (onTotal) => {
  // Reading steps without the permission would put the system's question in front of a driver.
  if (!(await Pedometer.isAvailableAsync()) || !(await Pedometer.getPermissionsAsync()).granted) return null;
  // Android keeps no history, and counts only while the app is on screen.
  return Platform.OS === "ios" ? pollTotal(onTotal) : Pedometer.watchStepCount(onTotal);
};

/** Calls `onSteps({ atMs, count })` with steps just taken, where the phone gives them. Returns how to stop. */
export const watchSteps = (onSteps) => {
  let last = null;
  const following = followTotal(({ steps }) => {
    const atMs = systemClock.now();
    if (last && steps > last.steps && atMs - last.atMs <= MAX_SILENCE_MS)
      onSteps({ atMs, count: steps - last.steps });
    last = { atMs, steps };
  }).catch(() => null);
  return async () => (await following)?.remove();
};
