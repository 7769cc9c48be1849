import { CENT_WORDS } from "../../../utils/fillUpForm.js";
import { median } from "../../../utils/median.js";
import { believedPrice } from "../../../utils/regions.js";
import { readTypedNumber } from "../../../utils/typedNumber.js";
import { LITRES_IN } from "./settle.js";

/** The litres that a price for one unit buys. NaN for a gallon beside litres, since nothing says which. */
const litresPerUnit = ({ fuel: named = [] } = {}, amountUnit) => {
  if (!named.length || named.includes(amountUnit)) return LITRES_IN[amountUnit];
  return named.length === 1 ? LITRES_IN[named[0]] : NaN;
};

/**
 * Gives what reads the total of a row of so many litres as `{ cost }`, with a `problem` if it must be left out.
 * `costField` is the form's, which knows the signs of the driver's currency.
 */
export const createCostReader = (rows, { app, columns }, { reading, format, costField }) => {
  const { code } = format.money.currency;
  const perUnitField = columns.unitPrice ? "unitPrice" : reading.priceIs === "perUnit" && "price";
  const perLOf = (row) => (row[perUnitField] ?? 0) / litresPerUnit(columns.unitPrice, reading.fuel);
  // Only a sheet of one's own holds a forecourt's 142.9. In an app's list that is another currency.
  const usualPerL = median(rows, (row) => perLOf(row) || null);
  const isInCents = !app && believedPrice(usualPerL, code) === usualPerL / 100;

  /** The total as text, and the field that it comes from. */
  const totalOf = (row, litres) => {
    if (Number(row.cost) !== 0) return [row.cost, "cost"];
    if (reading.priceIs === "total" && row.price !== null) return [row.price.toFixed(4), "price"];
    return [((perLOf(row) * litres) / (isInCents ? 100 : 1)).toFixed(4), perUnitField];
  };

  return (row, litres) => {
    const [total, field] = totalOf(row, litres);
    const cost = costField.safeParse(total).data;
    if (cost === null) return { cost };
    const sign = row.stated.currency ?? (readTypedNumber(total)?.word || columns[field]?.currency) ?? "";
    if (!(isInCents && CENT_WORDS.includes(sign)) && !costField.safeParse(`1 ${sign}`).success)
      return { cost: null, problem: "currency" };
    return believedPrice(cost / litres, code) === cost / litres ? { cost } : { cost: null, problem: "price" };
  };
};
