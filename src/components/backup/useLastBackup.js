import { useFormat } from "../../hooks/useFormat.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";

/** When the last backup was saved, in words. A line never breaks within the date. */
export const useLastBackup = () => {
  const format = useFormat();
  const atMs = usePreferenceStore((preferences) => preferences.lastBackupAt);
  return atMs ? `Last backup: ${format.date(atMs).replace(/ /g, "\u00A0")}` : "No backup yet";
};
