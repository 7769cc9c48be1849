import { format as dateAsText } from "date-fns/format";
import { DEFAULT_CURRENCY, currencyOf } from "./regions.js";
import { UNIT_SYSTEMS } from "./units.js";

const UNKNOWN = "–";

const DATES = { day: "d MMM", date: "d MMM yyyy", time: "HH:mm" };
const US_DATES = { day: "MMM d", date: "MMM d, yyyy", time: "h:mm a" };

const createQuantity = ({ unit, convert, digits, most }) => {
  const fixed = (value) => value.toFixed(digits(Math.abs(value)));
  const number = (metric) => {
    const value = metric == null ? NaN : convert(metric);
    if (value >= most) return `${most}+`;
    if (!Number.isFinite(value)) return UNKNOWN;
    return fixed(value).replace(/^-(?=[0.]+$)/, "");
  };
  const text = (metric) => (metric == null ? UNKNOWN : `${number(metric)} ${unit}`);
  return Object.assign(text, { unit, convert, number, round: (metric) => Number(fixed(convert(metric))) });
};

/** "45 s", "12 min", "1 h 5 min". */
const duration = (seconds) => {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ""}`;
};

/** "4:07", "1:04:07". */
const elapsed = (seconds) => {
  const pad = (value) => String(Math.floor(value) % 60).padStart(2, "0");
  const lead =
    seconds < 3600 ? Math.floor(seconds / 60) : `${Math.floor(seconds / 3600)}:${pad(seconds / 60)}`;
  return `${lead}:${pad(seconds)}`;
};

const percent = (share) => `${Math.round(share * 100)}%`;

export const countOf = (count, noun, plural = `${noun}s`) => `${count} ${count === 1 ? noun : plural}`;

const grouped = (digits) => digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));

const createMoney = (currency) => {
  const lead =
    currency.symbol.length > 1 && !currency.symbol.endsWith("$") ? `${currency.symbol} ` : currency.symbol;
  const withDecimals = (decimalsFor) => (amount) => {
    if (!Number.isFinite(amount)) return UNKNOWN;
    const digits = Math.abs(amount).toFixed(decimalsFor(Math.abs(amount)));
    return `${amount < 0 && Number(digits) > 0 ? "-" : ""}${lead}${grouped(digits)}`;
  };
  const wholeFrom = (least) => withDecimals((amount) => (amount < least ? currency.decimals : 0));
  return Object.assign(wholeFrom(100), {
    currency,
    round: wholeFrom(1),
    exact: withDecimals(() => currency.decimals),
  });
};

/**
 * Turns metric values into the driver's units. Each quantity is a function with extras: `speed(100)` is "62 mph",
 * `speed.number(100)` "62", `speed.round(100)` 62, `speed.convert(100)` 62.137 and `speed.unit` "mph".
 *
 * Money is labelled, never converted. `money` drops the cents from 100 up ("€0.84", "€1,250"), `money.round`
 * from 1 up ("€38"), and `money.exact` never. `price` takes the price of a litre: "€1.80/L", "$3.46/gal".
 */
export const createFormat = (units, currencyCode = DEFAULT_CURRENCY) => {
  const quantities = Object.fromEntries(
    Object.entries(UNIT_SYSTEMS[units]).map(([name, spec]) => [name, createQuantity(spec)]),
  );
  const { distance, fuel } = quantities;
  const money = createMoney(currencyOf(currencyCode));
  const dates = units === "us" ? US_DATES : DATES;
  return {
    units,
    ...Object.fromEntries(
      Object.entries(dates).map(([name, pattern]) => [name, (ms) => dateAsText(ms, pattern)]),
    ),
    duration,
    elapsed,
    percent,
    count: countOf,
    rpm: (value) => `${Math.round(value)} rpm`,
    money,
    price: (perL) => `${money.exact(perL / fuel.convert(1))}/${fuel.unit}`,
    odometer: (km) => `${grouped(distance.convert(km).toFixed(0))} ${distance.unit}`,
    ...quantities,
  };
};

/** A format for each unit system, in the default currency. */
export const FORMATS = Object.fromEntries(
  Object.keys(UNIT_SYSTEMS).map((units) => [units, createFormat(units)]),
);
