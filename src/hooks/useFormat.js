import { useMemo } from "react";
import { usePreferenceStore } from "../stores/preferenceStore.js";
import { createFormat } from "../utils/format.js";

export const useFormat = () => {
  const units = usePreferenceStore((preferences) => preferences.units);
  const currency = usePreferenceStore((preferences) => preferences.currency);
  return useMemo(() => createFormat(units, currency), [units, currency]);
};
