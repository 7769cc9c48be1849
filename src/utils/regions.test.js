import { CURRENCY_CODES, currencyOf, habitsOf } from "./regions.js";

test.each([
  ["GB", "uk", "GBP"],
  ["US", "us", "USD"],
  ["IN", "kmPerL", "INR"],
  ["CH", "metric", "CHF"],
  ["CA", "metric", "CAD"],
  ["AQ", "metric", "EUR"],
  ["419", "metric", "EUR"],
  [null, "metric", "EUR"],
])("region %s starts with %s units and %s", (region, units, currency) => {
  expect(habitsOf(region)).toEqual({ units, currency });
  expect(CURRENCY_CODES).toContain(currency);
});

test("a currency that is no longer listed still has a label", () => {
  expect(currencyOf("DEM")).toMatchObject({ symbol: "DEM", decimals: 2 });
});
