import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { keyValues } from "../services/device/keyValues.js";
import { readRegion } from "../services/device/region.js";
import { habitsOf } from "../utils/regions.js";
import { announce } from "./noticeStore.js";

export const AUTO_END_RANGE_MIN = { min: 3, max: 10 };

/** What is stored wins, so settings saved without a currency keep their units and take the region's currency. */
const defaults = () => ({
  ...habitsOf(readRegion()),
  autoEndMin: 5,
  onboarded: false,
  lastVehicleId: null,
  keepRoutes: "always",
  /** When a backup was last read back, and that folder's `{ address, name }`. */
  lastBackupAt: null,
  backupFolder: null,
  hasKeptKey: false,
  remindToExport: true,
  isLinkOn: false,
  // Not in the keychain, whose entries can outlive a reinstall.
  linkSecret: null,
  menuSecret: null,
  lastFiring: null,
});

export const usePreferenceStore = create(
  persist(defaults, {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => keyValues),
    skipHydration: true,
  }),
);

/** A failed read is an error, never a fresh install. */
export const loadPreferences = async () => {
  await usePreferenceStore.persist.rehydrate();
  if (!usePreferenceStore.persist.hasHydrated()) throw new Error("Your settings could not be read.");
};

/** A change that cannot be written still holds until the app is closed, and the next write carries it. */
export const setPreferences = (changes) =>
  usePreferenceStore
    .setState(changes)
    .catch(() => announce("Your settings could not be saved. Free some space and try again.", "danger"));

/** Back to the defaults, with nothing stored. */
export const resetPreferences = async () => {
  await usePreferenceStore.setState(defaults(), true);
  await keyValues.removeItem(usePreferenceStore.persist.getOptions().name);
};
