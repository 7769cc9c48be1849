import { CENT_WORDS } from "../../../utils/fillUpForm.js";
import { median } from "../../../utils/median.js";
import { believedPrice } from "../../../utils/regions.js";
import { remember } from "../../../utils/remember.js";
import { LITRES_IN } from "./settle.js";

/** The litres that a price for one unit buys. NaN for a gallon beside litres, since nothing says which. */
const litresPerUnit = ({ fuel: named = [] } = {}, amountUnit) => {
  if (!named.length || named.includes(amountUnit)) return LITRES_IN[amountUnit];
  return named.length === 1 ? LITRES_IN[named[0]] : NaN;
};

/**
 * Gives what reads the total of a row as `{ cost }`, with a `problem` if it must be left out. `costField` is the form's,
 * which knows the signs of the driver's currency.
 */
export const createCostReader = (rows, { app, columns }, { reading, format, costField }) => {
  const { code } = format.money.currency;
  const litresOf = ({ amount }) => amount * LITRES_IN[reading.fuel];
  const totalField = reading.priceIs === "total" ? "price" : "cost";
  const perUnitField = columns.unitPrice ? "unitPrice" : reading.priceIs === "perUnit" && "price";
  const perLOf = (row) => (row[perUnitField] ?? 0) / litresPerUnit(columns.unitPrice, reading.fuel);
  // Only a sheet of one's own holds a forecourt's 142.9. In an app's list that is another currency.
  const usualPerL = median(rows, (row) => perLOf(row) || null);
  const isInCents = !app && believedPrice(usualPerL, code) === usualPerL / 100;

  const hasTotal = (row) => (row[totalField] ?? 0) !== 0;
  const totalOf = (row) =>
    hasTotal(row) ? row[totalField] : (perLOf(row) * litresOf(row)) / (isInCents ? 100 : 1);
  const isOwnSign = remember(
    (sign) => (isInCents && CENT_WORDS.includes(sign)) || costField.safeParse(`1 ${sign}`).success,
  );
  const isOwn = (row) =>
    isOwnSign(row.stated.currency ?? columns[hasTotal(row) ? totalField : perUnitField]?.currency ?? "");
  const isPossible = (perL) => believedPrice(perL, code) === perL;
  // Where most are not what fuel costs, the column holds something else, and the few that could be are chance.
  const prices = rows
    .filter(isOwn)
    .map((row) => totalOf(row) / litresOf(row))
    .filter(Boolean);
  const holdsCosts = 2 * prices.filter(isPossible).length >= prices.length;

  return (row) => {
    const cost = Number(totalOf(row).toFixed(4));
    if (cost === 0) return { cost: null };
    if (!isOwn(row)) return { cost: null, problem: "currency" };
    return holdsCosts && isPossible(cost / litresOf(row)) ? { cost } : { cost: null, problem: "price" };
  };
};
