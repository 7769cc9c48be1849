import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { CURRENCY_CODES, currencyOf } from "../../utils/regions.js";
import { PickerField } from "../Field.js";

const OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${currencyOf(code).name}` }));

export const CurrencyField = () => (
  <PickerField
    label="Currency"
    hint="For fill-ups and costs. Changing it converts no amounts."
    options={OPTIONS}
    value={usePreferenceStore((preferences) => preferences.currency)}
    onChange={(currency) => setPreferences({ currency })}
  />
);
