import { defineLocationTask } from "../device/locationUpdates.js";
import { log } from "./log.js";
import { checkLocation, recorder, starter } from "./recorder.js";

// The system may launch the app for one delivery, with no screens, and end it as soon as the task returns.
// So the task waits for its fixes to be stored, and for nothing else.
defineLocationTask({
  onFixes: (fixes) =>
    Promise.all([recorder.addFixes(fixes), starter.addFixes(fixes)]).catch((error) =>
      log.error("Fixes were not taken", error),
    ),
  onFailure: async (error) => {
    log.error("Location failed", `${error.code} ${error.message}`);
    if (await checkLocation()) starter.cancel();
  },
});
