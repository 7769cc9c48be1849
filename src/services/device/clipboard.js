import { setStringAsync } from "expo-clipboard";

/** Only a browser can refuse, and the library then answers false. */
export const copyText = async (text) => {
  if (!(await setStringAsync(text))) throw new Error("The browser did not allow it.");
};
