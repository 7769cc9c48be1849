import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

// The system can launch the app for a trip while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** On iOS an entry can outlive the app. Android does not report every failed write, nor iOS any failed removal. */
export const keychain = {
  getItem: (name) => getItemAsync(name, OPTIONS),
  setItem: (name, text) => setItemAsync(name, text, OPTIONS),
  removeItem: (name) => deleteItemAsync(name, OPTIONS),
};
