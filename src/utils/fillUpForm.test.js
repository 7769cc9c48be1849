import { fillUpFormSchema, fillUpFormValues, firstDoubts, priceField, priceText } from "./fillUpForm.js";
import { FORMATS, createFormat } from "./format.js";

const noonOn = (day) => new Date(2026, 2, day, 12).getTime();
const NOW = noonOn(20);
const US = createFormat("us", "USD");

const submit = (typed, { format = FORMATS.metric, tankL = 50 } = {}) =>
  fillUpFormSchema({ format, vehicle: { tankL }, now: () => NOW }).safeParse({
    ...fillUpFormValues(null, format, NOW),
    litres: "10",
    odometerKm: "52340",
    ...typed,
  });
const problemsOf = (...input) =>
  Object.fromEntries(submit(...input).error.issues.map(({ path, message }) => [path[0], message]));

test("takes numbers as people type them, and is full and now unless changed", () => {
  expect(submit({ litres: "41,3", odometerKm: "52 340", cost: "€70" }).data).toEqual({
    litres: 41.3,
    odometerKm: 52_340,
    cost: 70,
    full: true,
    follows: null,
    atMs: NOW,
  });
  expect(["70 euros", "eur 70,00", "", "0"].map((cost) => submit({ cost }).data.cost)).toEqual([
    70,
    70,
    null,
    null,
  ]);
});

test("stores gallons and miles as litres and kilometres, and shows them back as typed", () => {
  const { data } = submit({ litres: "12.345", odometerKm: "62,340", cost: "$42.70" }, { format: US });
  expect(data.litres).toBeCloseTo(46.731, 3);
  expect(data.odometerKm).toBeCloseTo(100_326.5, 1);
  expect(fillUpFormValues(data, US)).toMatchObject({ litres: "12.345", odometerKm: "62340", cost: "42.7" });
});

test("a total in thousands is not taken for decimals, but in a currency that has three", () => {
  const costIn = (code) => submit({ cost: "6.500" }, { format: createFormat("metric", code) }).data.cost;
  expect(["JPY", "HUF", "IQD", "KWD"].map(costIn)).toEqual([6500, 6500, 6500, 6.5]);
});

test.each([
  [{ litres: "" }, /^Enter the amount on the pump/],
  [{ litres: "0" }, /above 0/],
  [{ litres: "55" }, /^The tank holds 50.0 L\./],
  [{ litres: "11 gal" }, /^Enter the amount in L,/],
  [{ odometerKm: "52340000" }, /^Enter at most 5,000,000 km/],
  [{ cost: "$70" }, /^Enter it in EUR,/],
  [{ cost: "-70" }, /^Enter a number, such as 70/],
  [{ atMs: NOW + 1 }, /have passed/],
  [{ atMs: NaN }, /^Choose a date\./],
])("refuses %p beside its field", (typed, message) => {
  expect(problemsOf(typed)).toEqual({ [Object.keys(typed)[0]]: expect.stringMatching(message) });
});

test("every wrong field gets its message at once", () => {
  expect(Object.keys(problemsOf({ litres: "413", odometerKm: "many" }))).toEqual(["litres", "odometerKm"]);
});

test("accepts a brimmed tank, and no odometer reading", () => {
  const { data } = submit({ litres: "52", odometerKm: " " });
  expect(data).toMatchObject({ litres: 52, odometerKm: null });
  expect(fillUpFormValues(data, US).odometerKm).toBe("");
});

test("with no tank size, only an amount that no car holds is refused", () => {
  expect(submit({ litres: "120" }, { tankL: null }).success).toBe(true);
  expect(problemsOf({ litres: "413" }, { tankL: null }).litres).toMatch(/^Enter at most 300/);
});

test("a price is typed for the unit that the pump sells, to a tenth of a cent", () => {
  const prices = ["1,799", "€1.799/L", "1.799 €/l", ""].map((text) => priceField(FORMATS.metric).parse(text));
  expect(prices).toEqual([1.799, 1.799, 1.799, null]);
  expect(priceField(createFormat("kmPerL", "KRW")).parse("1,650")).toBe(1650);
  const perL = priceField(US).parse("$3.459");
  expect(perL).toBeCloseTo(0.9138, 4);
  expect(priceText(perL, US)).toBe("3.459");
});

test.each([
  ["GBP", "142.9", 1.429],
  ["GBP", "142.9p", 1.429],
  ["GBP", "142,9 p/L", 1.429],
  ["GBP", "£1.429", 1.429],
  ["AUD", "189.9¢", 1.899],
  ["EUR", "179.9c", 1.799],
  ["IDR", "12.500", 12_500],
  ["IDR", "Rp 12.500,-", 12_500],
  ["ARS", "1.250", 1250],
  ["INR", "१०४.९५", 104.95],
  ["INR", "Rs. 104/-", 104],
  ["JPY", "１７５", 175],
  ["KWD", "0.105", 0.105],
])("in %s, a forecourt's %p is %p a litre", (currency, text, perL) => {
  expect(priceField(createFormat("metric", currency)).parse(text)).toBeCloseTo(perL, 9);
});

test.each([
  ["EUR", "18", "That would be €18.00/L."],
  ["EUR", "17990", "That would be €17,990.00/L."],
  ["IDR", "12.5", "That would be Rp 12.50/L."],
])("in %s, a price of %p is refused", (currency, text, message) => {
  expect(priceField(createFormat("metric", currency)).safeParse(text).error.issues[0].message).toContain(
    message,
  );
});

test("a first reading like a trip meter's is doubted, and so is a first price that no litre costs", () => {
  const first = { odometerKm: 412, litres: 32, cost: 1799, follows: null };
  expect(firstDoubts(first, [], FORMATS.metric)).toEqual(["tripMeter", "firstPrice"]);
  expect(firstDoubts(first, [{ odometerKm: 12, cost: 50 }], FORMATS.metric)).toEqual([]);
  expect(firstDoubts({ ...first, odometerKm: 52_000 }, [], createFormat("metric", "INR"))).toEqual([]);
});
