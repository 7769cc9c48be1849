/** A timer is only one more wake-up: Android freezes them all while the screen is locked. */
export const systemClock = {
  now: () => Date.now(),
  setTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
