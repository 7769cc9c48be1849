/** Nothing was sent or charged, so screens show it as a notice and not as a failure. */
export const offlineError = () => Object.assign(new Error("You're offline"), { offline: true });
