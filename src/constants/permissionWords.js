const IN_THE_BACKGROUND =
  "This app uses your location to record the trips that you start, also in the background, when the app is closed or not in use. It stays on this phone.";

/**
 * What stands before the system's question about location, by `Platform.OS`.
 *
 * Apple allows one neutral button, with no hint at an answer and no way round the question (guideline 5.1.1(iv)).
 * Google wants use in the background disclosed before each request, and a way to decline.
 */
export const PERMISSION_WORDS = {
  ios: {
    reason:
      "A trip is recorded from your phone's GPS, also with the screen locked. It is used only for trips that you start, and stays on this phone.",
    proceed: "Continue",
    mayDecline: false,
  },
  android: {
    reason: `${IN_THE_BACKGROUND} Android calls this “Allow all the time”.`,
    proceed: "Agree and continue",
    mayDecline: true,
  },
  web: {
    reason:
      "A trip is recorded from your device's position. It is used only for trips that you start, and stays in this browser.",
    proceed: "Continue",
    mayDecline: true,
  },
};
