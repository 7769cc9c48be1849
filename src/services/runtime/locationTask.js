import { defineLocationTask } from "../device/locationUpdates.js";
import { checkLocation, recorder, starter } from "./recorder.js";

// The system may launch the app for one delivery, with no screens, and end it as soon as the task returns.
// So the task waits for its fixes to be stored, and for nothing else.
defineLocationTask({
  onFixes: (fixes) => Promise.all([recorder.addFixes(fixes), starter.addFixes(fixes)]),
  onFailure: async () => {
    if (await checkLocation()) starter.cancel();
  },
});
