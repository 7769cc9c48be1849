import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

/** Its scheme is declared in app.config.js. */
export const RECORD_LINK = "fuelanalyzer://record";

/**
 * Whether the link has opened the app since this was last asked. The library keeps it also when it arrives
 * before JavaScript listens, as at an iOS launch.
 */
export const takeRecordLink = () => {
  const url = getLinkingURL();
  clearInitialURL();
  return url?.toLowerCase().replace(/\/?([?#].*)?$/, "") === RECORD_LINK;
};

/** For a link that arrives while the app is on screen. Returns how to stop. */
export const onLink = (listener) => {
  const subscription = addEventListener("url", listener);
  return () => subscription.remove();
};
