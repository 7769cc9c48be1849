import { AppState } from "react-native";

/** False while the phone is locked or another app is in front, and after a launch with no screens. */
export const isOnScreen = () => AppState.currentState === "active";

export const onReturnToScreen = (listener) => {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
};

/** Lets the screen draw between the passes of long work. Off screen it never waits, as timers may be frozen. */
export const yieldToScreen = () =>
  new Promise((resolve) => {
    if (!isOnScreen()) return resolve();
    const carryOn = () => {
      subscription.remove();
      resolve();
    };
    const subscription = AppState.addEventListener("change", carryOn);
    setTimeout(carryOn, 0);
  });
