import { usePreferenceStore } from "../stores/preferenceStore.js";
import { FORMATS } from "../utils/format.js";

export const useFormat = () => FORMATS[usePreferenceStore((preferences) => preferences.units)];
