let kept = "";

/** A browser's log lasts as long as its tab. */
export const logFile = { read: () => kept, write: (text) => (kept = text), remove: () => (kept = "") };

export const systemName = () => "a browser";

export const onUncaughtError = (listener) => {
  window.addEventListener("error", ({ error, message }) => listener(error ?? message));
  window.addEventListener("unhandledrejection", ({ reason }) => listener(reason));
};
