import { readPrices } from "./prices.js";

const paying = (prices) => prices.map((cost, atMs) => ({ id: atMs, atMs, cost, litres: 1 }));
const believed = (fillUps, typed) => {
  const { priceAt, hasOddPrice } = readPrices(fillUps, typed);
  return fillUps.filter((fillUp) => !hasOddPrice(fillUp)).map(({ atMs }) => priceAt(atMs));
};

test("a trip is priced at the last fill-up before it, else the first after it, else the vehicle's price", () => {
  const car = readPrices(
    paying([null, 1.7, null, 1.9]).filter(({ cost }) => cost),
    2,
  );
  expect([0, 1, 2, 9].map(car.priceAt)).toEqual([1.7, 1.7, 1.7, 1.9]);
  expect([2, null].map((typed) => readPrices([], typed).priceAt(5))).toEqual([2, null]);
});

test.each([
  ["a slipped decimal point", [1.8, 18, 1.7], null, [1.8, 1.7]],
  ["a dropped digit, in the first", [0.18, 1.8, 1.7], null, [1.8, 1.7]],
  ["two at odds, of which the earlier stands", [1.8, 18], null, [1.8]],
  ["two at odds, and a typed price", [18, 1.8], 1.75, [1.8]],
  ["a lone one, whatever was typed", [1.46], 146, [1.46]],
  ["a dear motorway station", [1.6, 2.1], null, [1.6, 2.1]],
  ["23 L typed for 32", [2.5, 1.8, 1.8], null, [1.8, 1.8]],
  ["two paid abroad", [1.8, 1.8, 38, 39, 1.7, 1.7], null, [1.8, 1.8, 1.7, 1.7]],
  ["two paid abroad, as yet the last", [1.8, 1.7, 38, 39], null, [1.8, 1.7]],
])("a price far from the others prices nothing: %s", (_, paid, typed, expected) => {
  expect(believed(paying(paid), typed)).toEqual(expected);
});

test.each([
  ["a steady rise", Array.from({ length: 40 }, (_, n) => 1.05 ** n)],
  ["a lasting move to another currency", [...Array(6).fill(1.8), ...Array(5).fill(21)]],
])("%s is believed", (_, paid) => expect(believed(paying(paid))).toEqual(paid));

test("the driver's word lets a far price stand, and no other", () => {
  const fillUps = paying([1.8, 1.8, 1.8, 0.8, 0.8]);
  fillUps[3].confirmed = true;
  expect(fillUps.filter(readPrices(fillUps).hasOddPrice)).toEqual([fillUps[4]]);
});

test("an entry in doubt prices nothing, and is still told that its price is odd", () => {
  const fillUps = paying([1.8, 1.9, 38, 38]);
  const { priceAt, hasOddPrice } = readPrices(fillUps, null, ({ id }) => id > 0);
  expect([0, 1, 2, 3].map(priceAt)).toEqual([1.8, 1.8, 1.8, 1.8]);
  expect(fillUps.map(hasOddPrice)).toEqual([false, false, true, true]);
});
