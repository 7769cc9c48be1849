import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { setItems } from "expo-quick-actions";
import { Platform } from "react-native";

/** Its scheme is declared in app.config.js. */
const RECORD_LINK = "fuelanalyzer://record";
const WITH_QUERY = new RegExp(`^${RECORD_LINK}/?(?:\\?([^#]*))?(?:#.*)?$`, "i");

/**
 * @typedef {object} RecordLink What a link to Record carries. Anybody can have written it.
 * @property {string} [secret] That of the link for automations, which comes with a `vehicle`.
 * @property {string} [vehicle] A vehicle's id.
 * @property {string} [menu] The secret of the icon's menu.
 */

export const hasRecordLink = true;

/** @param {RecordLink} fields */
export const recordLinkWith = (fields) => `${RECORD_LINK}?${new URLSearchParams(fields)}`;

/**
 * The link that has opened the app since this was last asked. The library keeps it also when it arrives
 * before JavaScript listens, as at an iOS launch.
 * @returns {RecordLink | null}
 */
export const takeRecordLink = () => {
  const match = getLinkingURL()?.match(WITH_QUERY);
  clearInitialURL();
  if (!match) return null;
  // A pasted link often ends in a space or a line break.
  return Object.fromEntries([...new URLSearchParams(match[1])].map(([name, value]) => [name, value.trim()]));
};

/** For a link that arrives while the app is running. Returns how to stop. */
export const onLink = (listener) => {
  const subscription = addEventListener("url", listener);
  return () => subscription.remove();
};

/**
 * Makes `{ title, link }` the one item of the icon's menu, or with null empties it. The library's own way back loses an
 * item that launches the app and repeats one that did, so withScenes.cjs and withFreshLinks.cjs open its id as a link.
 */
export const setIconMenu = (item) =>
  setItems(
    item ? [{ id: item.link, title: item.title, icon: Platform.OS === "ios" ? "play" : "ic_launcher" }] : [],
  );
