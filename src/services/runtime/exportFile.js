import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { asText } from "../../utils/asText.js";
import { locked } from "../storage/locking/locked.js";
import { exportData } from "../storage/transfer/exportData.js";
import { keyToLockWith } from "./backupKey.js";
import { storage } from "./storage.js";

/**
 * The file that holds everything, as an export or a backup. One with routes is locked unless the driver says otherwise.
 * `nameFor(stamp)` is its name, `fillWith(onProgress)` its `Fill`, and `outcomeOf` turns that one's answer into the
 * transfer store's `saved`.
 */
export const prepareExport = async ({ withRoutes = true, isLocked = withRoutes } = {}) => {
  const key = isLocked ? await keyToLockWith() : null;
  return {
    nameFor: (stamp) => `fuel-trips-${stamp}.jsonl${isLocked ? ".age" : ""}`,
    fillWith: (onProgress) => {
      const { currency } = usePreferenceStore.getState();
      const plain = asText((write) => exportData(storage, { write, withRoutes, currency, onProgress }));
      return isLocked ? locked(key, plain) : plain;
    },
    outcomeOf: ({ tripIds, losses }, fileName) => ({ trips: tripIds.length, losses, isLocked, fileName }),
  };
};
