import { countries } from "countries-list";
import { currencies } from "countries-list/currencies";

export const DEFAULT_CURRENCY = "EUR";

/** Where drivers do not think in L/100 km, by ISO 3166 code. */
const UNIT_REGIONS = {
  us: ["US", "AS", "GU", "MP", "PR", "VI"],
  uk: ["GB", "GG", "IM", "JE"],
  kmPerL: ["BD", "BR", "CL", "DK", "ID", "IN", "JP", "KR", "LK", "MX", "NP", "PH", "PK", "TH", "TW"],
};

/** The `units` and `currency` that a driver in `region` most likely wants. The region may be unknown. */
export const habitsOf = (region) => ({
  units: Object.keys(UNIT_REGIONS).find((units) => UNIT_REGIONS[units].includes(region)) ?? "metric",
  currency: countries[region]?.currency[0] ?? DEFAULT_CURRENCY,
});

/** `{ code, name, symbol, symbolNative, decimals }` for an ISO 4217 code. One that is no longer listed shows as its code. */
export const currencyOf = (code) => ({
  code,
  ...(currencies[code] ?? { name: code, symbol: code, symbolNative: code, decimals: 2 }),
});

/** The currencies that fuel is sold in, by code. The standard also lists funds and metals. */
export const CURRENCY_CODES = [
  ...new Set(Object.values(countries).flatMap(({ currency }) => currency.slice(0, 1))),
].sort();

/** Currencies in which a litre costs a few units, and forecourts often show cents: 142.9 for £1.429. */
const LITRE_IN_UNITS = "AUD CAD CHF EUR FKP GBP GIP NZD SGD USD".split(" ");
/** Those in which it costs a thousand or so, and 12.500 is never twelve and a half. */
const LITRE_IN_THOUSANDS =
  "ARS BIF CDF CLP COP GNF IDR IQD IRR KHR KRW LAK LBP MGA MMK MNT MWK NGN PYG RWF SDG SOS SSP TZS UGX UZS VND".split(
    " ",
  );

/** "units" or "thousands" where the size of a litre's price settles how a typed one is meant, and else null. */
export const litrePriceScale = (code) =>
  LITRE_IN_UNITS.includes(code) ? "units" : LITRE_IN_THOUSANDS.includes(code) ? "thousands" : null;

/** What a litre costs nearly everywhere, by `litrePriceScale`. */
const USUAL_PRICES = { units: [0.3, 3.3], thousands: [100, 200_000] };
/** A price this many times beyond the usual ones cannot be right. */
const IMPOSSIBLE_PRICE = 3;
/** No litre costs so many euros, pounds or dollars, and none so few cents. */
const LEAST_CENTS = 20;

export const isUsualPrice = (perL, code, slack = 1) => {
  const [low, high] = USUAL_PRICES[litrePriceScale(code)] ?? [0, Infinity];
  return perL >= low / slack && perL <= high * slack;
};

/** The price of a litre that was typed as `perL`, perhaps in cents. Null for one that cannot be right. */
export const believedPrice = (perL, code) => {
  const price = litrePriceScale(code) === "units" && perL >= LEAST_CENTS ? perL / 100 : perL;
  return price && isUsualPrice(price, code, IMPOSSIBLE_PRICE) ? price : null;
};
