import { useFormat } from "../../hooks/useFormat.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";

/** When the last backup was saved, in words. */
export const useLastBackup = () => {
  const format = useFormat();
  const atMs = usePreferenceStore((preferences) => preferences.lastBackupAt);
  return atMs ? `Last backup: ${format.date(atMs)}` : "No backup yet";
};
