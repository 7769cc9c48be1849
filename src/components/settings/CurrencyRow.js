import { useState } from "react";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { CURRENCY_CODES, currencyOf } from "../../utils/regions.js";
import { Button } from "../Button.js";
import { PickerField } from "../Field.js";
import { LinkRow } from "../InfoRow.js";
import { SheetModal } from "../SheetModal.js";

const labelOf = (code) => `${code} · ${currencyOf(code).name}`;
const OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: labelOf(code) }));

/** The picker is in a sheet: on iOS it is a wheel, which scrolling the page would turn. */
export const CurrencyRow = () => {
  const currency = usePreferenceStore((preferences) => preferences.currency);
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  return (
    <>
      <LinkRow
        title="Currency"
        detail={labelOf(currency)}
        label={`Currency: ${labelOf(currency)}`}
        onPress={() => setChoosing(true)}
      />
      <SheetModal visible={choosing} title="What do you pay in?" onClose={close}>
        <PickerField
          label="Currency"
          hint="For fill-ups and costs. Changing it converts no amounts."
          options={OPTIONS}
          value={currency}
          onChange={(chosen) => setPreferences({ currency: chosen })}
        />
        <Button title="Done" onPress={close} />
      </SheetModal>
    </>
  );
};
