import { phone } from "./phone.js";

// The library would add its own hooks each time that it is loaded, which Jest refuses inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

let shown = null;

export const removeScreens = () => shown?.cleanupAsync();

/** Closes the app, as `phone.kill` does. */
export const killApp = async (launchInBackground) => {
  await removeScreens();
  phone.kill(launchInBackground);
};

/**
 * The modules of the running process, which the system starts if there is none. Those that a test imports
 * at its top are dead after a kill.
 */
export const runningApp = () => {
  shown = jest.requireActual("@testing-library/react-native");
  jest.requireActual("../setupAfterEnv.js");
  return {
    get screen() {
      return shown.screen;
    },
    ...jest.requireActual("../renderApp.js"),
    ...jest.requireActual("./trip.js"),
  };
};
