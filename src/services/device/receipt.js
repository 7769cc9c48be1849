import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";
import { parseJson } from "../../utils/json.js";

const KEY = "creditReceipt";
// The system can launch the app for a trip while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const receipt = {
  readReceipt: async () => parseJson(await getItemAsync(KEY, OPTIONS)),
  saveReceipt: (value) => setItemAsync(KEY, JSON.stringify(value), OPTIONS),
};
