import { useFormat } from "../../hooks/useFormat.js";
import { TypedField } from "../DraftFields.js";

export const PriceField = ({ draft, isOptional = true, ...props }) => {
  const { money, fuel } = useFormat();
  return (
    <TypedField
      draft={draft}
      name="pricePerL"
      label={`Fuel price in ${money.currency.code}/${fuel.unit}${isOptional ? " (optional)" : ""}`}
      hint="Prices your trips until you enter what a fill-up cost."
      inputMode="decimal"
      {...props}
    />
  );
};
