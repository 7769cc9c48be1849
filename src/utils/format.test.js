import { FORMATS, countOf, createFormat } from "./format.js";

const { metric, us, uk, kmPerL } = FORMATS;

test("shows metric values in either unit system", () => {
  expect([metric.consumption(5.88), us.consumption(5.88)]).toEqual(["5.9 L/100 km", "40.0 mpg"]);
  expect([metric.fuel(0.276), us.fuel(0.276)]).toEqual(["0.28 L", "0.073 gal"]);
  expect([us.speed(100), us.distance(200), us.height(100), us.temperature(70)]).toEqual([
    "62 mph",
    "124 mi",
    "328 ft",
    "158 °F",
  ]);
});

test("never shows an unknown value as zero, or zero with a sign", () => {
  expect([metric.fuel(null), us.speed.number(undefined), metric.height(-0.2)]).toEqual(["–", "–", "0 m"]);
});

test("rounds durations across their units", () => {
  expect([45, 59.7, 3590, 3900].map(metric.duration)).toEqual(["45 s", "1 min", "1 h", "1 h 5 min"]);
  expect([7, 247, 3847].map(metric.elapsed)).toEqual(["0:07", "4:07", "1:04:07"]);
});

test("counts in the singular and plural", () => {
  expect([countOf(1, "stop"), countOf(0, "stop")]).toEqual(["1 stop", "0 stops"]);
});

test("a UK driver gets miles, litres and imperial mpg, and km/L is metric but for consumption", () => {
  expect([us.consumption(7.02), uk.consumption(7.02), kmPerL.consumption(7.02)]).toEqual([
    "33.5 mpg",
    "40.2 mpg",
    "14.2 km/L",
  ]);
  expect([uk.distance(16.1), uk.speed(113), uk.fuel(41.3), uk.temperature(70)]).toEqual([
    "10.0 mi",
    "70 mph",
    "41.3 L",
    "70 °C",
  ]);
  expect([kmPerL.distance(16.1), kmPerL.fuel(41.3)]).toEqual(["16.1 km", "41.3 L"]);
});

test("a trip on next to no fuel has a finite figure in every unit system", () => {
  expect([us.consumption(0), uk.consumption(0.1), kmPerL.consumption(0)]).toEqual([
    "999+ mpg",
    "999+ mpg",
    "999+ km/L",
  ]);
  expect(us.consumption.convert(0)).toBe(999);
});

test("money has its currency's sign and decimals, and fewer of them as the amount grows", () => {
  const { money } = metric;
  expect([0.836, 70, 1249.6, -0.2, -0.001, null].map(money)).toEqual([
    "€0.84",
    "€70.00",
    "€1,250",
    "-€0.20",
    "€0.00",
    "–",
  ]);
  expect([money.round(38.4), money.round(0.4), money.exact(102.35)]).toEqual(["€38", "€0.40", "€102.35"]);
  expect(["JPY", "SEK", "BRL", "KWD"].map((code) => createFormat("metric", code).money(12.5))).toEqual([
    "¥13",
    "kr 12.50",
    "R$12.50",
    "KWD 12.500",
  ]);
});

test("a price is for the unit that the pump sells, and an odometer is whole", () => {
  expect([metric.price(1.8), createFormat("us", "USD").price(0.914)]).toEqual(["€1.80/L", "$3.46/gal"]);
  expect([metric.odometer(52340.4), uk.odometer(160934.4)]).toEqual(["52,340 km", "100,000 mi"]);
});
