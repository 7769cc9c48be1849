import * as fc from "fast-check";
import { createFormat } from "../../utils/format.js";
import { UNIT_SYSTEMS } from "../../utils/units.js";
import { planDrive } from "../analysis/steady/planDrive.js";
import { openingQuestion, pairAmong, speedChoices } from "../analysis/steady/planSpeeds.js";
import { wordPlan } from "./plan.js";

/** Least at 60 km/h, 6.00 L/100 km at 110 and 7.08 at 130. A saving is known to within `margin` L/100 km. */
const carOf = ({ margin = 0.25, tankL = 50, pricePerL = 1.79, measuredToKmh = 120 } = {}) => {
  const lPer100 = (kmh) => 4.875 + 0.00045 * (kmh - 60) ** 2;
  const at = (kmh) => ({ kmh, lPer100: lPer100(kmh), isMeasured: kmh <= measuredToKmh });
  const saving = (slower, faster) => ({
    range: [-margin, margin].map((off) => lPer100(faster) - lPer100(slower) + off),
  });
  return { vehicle: { tankL }, pricePerL, bySpeed: { reachKmh: [48, 161], at, saving } };
};
const metric = createFormat("metric", "EUR");
const words = (car, pair = [110, 130], km = 400, format = metric) =>
  wordPlan(planDrive(carOf(car), { pair, km }), format);

test("a plan leads with one sentence, and gives each speed's fuel, cost, time and tank", () => {
  expect(words()).toEqual({
    sentence: "110 instead of 130 over 400 km saves about 4.3 L (€7.70), and takes 34 min longer.",
    basis: "An estimate: the saving is likely 3.3 to 5.3 L.",
    speeds: [
      { title: "110 km/h", source: "measured" },
      { title: "130 km/h", source: "estimated" },
    ],
    rows: [
      { label: "Fuel", each: ["24.0 L", "28.3 L"] },
      { label: "Cost", each: ["€42.96", "€50.66"] },
      { label: "Time", each: ["3 h 38 min", "3 h 4 min"] },
      { label: "A full tank", each: ["830 km", "710 km"] },
    ],
    note: expect.stringMatching(/€1.79\/L. Each hour that you save at 130 km\/h costs about €14\.$/),
  });
  expect(words({ measuredToKmh: 130 }).basis).toMatch(/^Measured: /);
});

test.each([
  ["kmPerL", "EUR", "110 instead of 130 over 400 km saves about 4.3 L (€7.70), and takes 34 min longer."],
  ["us", "USD", "65 instead of 75 over 250 mi saves about 0.81 gal ($5.49), and takes 31 min longer."],
  ["uk", "GBP", "60 instead of 70 over 250 mi saves about 2.6 L (£4.65), and takes 36 min longer."],
])("in %s units it opens on the question that drivers ask", (units, currency, sentence) => {
  const format = createFormat(units, currency);
  const { pair, km } = openingQuestion(undefined, format);
  expect(words({}, pairAmong(speedChoices(carOf().bySpeed, format), pair), km, format).sentence).toBe(
    sentence,
  );
});

test("with no price and no tank size, it leaves them out", () => {
  const { sentence, rows, note } = words({ tankL: null, pricePerL: null });
  expect(sentence).toBe("110 instead of 130 over 400 km saves about 4.3 L, and takes 34 min longer.");
  expect(rows.map(({ label }) => label)).toEqual(["Fuel", "Time"]);
  expect(note).not.toMatch(/priced|hour/);
  expect(note).toMatch("add its size to the vehicle");
});

test.each([
  [1.2, [110, 130], 400, /probably saves about 4.3 L/, "it could save up to 9.1 L, or use up to 0.5 L more."],
  [1.075, [110, 130], 400, /probably saves about 4.3 L/, "it could save up to 8.6 L."],
  [2.5, [110, 130], 400, /makes no clear difference/, "it could save up to 14.3 L, or use up to 5.7 L more."],
  [
    0.05,
    [50, 60],
    400,
    /probably uses about 0.18 L/,
    "it could save up to 0.02 L, or use up to 0.38 L more.",
  ],
  [0.01, [60, 65], 1, /makes no clear difference/, "the gap is too small to show."],
  [0.02, [50, 60], 400, /uses about 0.18 L \(€0.32\) more/, "it is likely 0.10 to 0.26 L more."],
])(
  "within ±%d L/100 km, %j over %d km claims only what its range supports",
  (margin, pair, km, does, range) => {
    const { sentence, basis, note } = words({ margin }, pair, km);
    expect(sentence).toMatch(does);
    expect(basis.split(": ")[1]).toBe(range);
    expect(note).not.toMatch("hour");
  },
);

test("a short way's delay is in seconds, and prices no hour", () => {
  const { sentence, rows, note } = words({}, [110, 120], 8.6);
  expect(sentence).toBe("110 instead of 120 over 8.6 km saves about 0.04 L (€0.07), and takes 23 s longer.");
  expect(rows[2].each).toEqual(["4 min 41 s", "4 min 18 s"]);
  expect(note).not.toMatch("hour");
});

const numberIn = (text) => Number(/\d[\d,.]*/.exec(text)[0].replaceAll(",", ""));
const secondsIn = (text) =>
  [...text.matchAll(/(\d+) (h|min|s)\b/g)].reduce(
    (total, [, count, unit]) => total + count * { h: 3600, min: 60, s: 1 }[unit],
    0,
  );

test("whatever is asked, the sentence is the difference of the figures that are shown, and they are near the truth", () => {
  const asked = fc.record({
    units: fc.constantFrom(...Object.keys(UNIT_SYSTEMS)),
    currency: fc.constantFrom("EUR", "JPY"),
    steps: fc.uniqueArray(fc.integer({ min: 2, max: 14 }), { minLength: 2, maxLength: 2 }),
    size: fc.integer({ min: 0, max: 4300 }),
    cents: fc.integer({ min: 50, max: 20_000 }),
  });
  const holds = ({ units, currency, steps, size, cents }) => {
    const format = createFormat(units, currency);
    const car = carOf({ margin: 0, pricePerL: cents / 100 });
    const pair = steps.sort((a, b) => a - b).map((step) => speedChoices(car.bySpeed, format)[step]);
    const plan = planDrive(car, { pair, km: 10 ** (size / 1000) });
    const { sentence, rows } = wordPlan(plan, format);
    const [fuels, costs] = rows.map(({ each }) => each.map(numberIn));
    const times = rows[2].each.map(secondsIn);
    const delayS = secondsIn(sentence.split("takes")[1]);
    expect(delayS).toBe(times[0] - times[1]);
    expect(Math.abs(delayS - plan.speeds[0].seconds + plan.speeds[1].seconds)).toBeLessThanOrEqual(30);
    const [, fuel, cost] = /saves about (\S+) \S+ \((.*)\)/.exec(sentence) ?? [];
    if (!fuel) return expect(fuels[0]).toBe(fuels[1]);
    expect(Number(fuel)).toBeCloseTo(fuels[1] - fuels[0], 6);
    expect(numberIn(cost)).toBeCloseTo(costs[1] - costs[0], 6);
    const [price, coin] = [plan.pricePerL / format.fuel.convert(1), 10 ** -format.money.currency.decimals];
    expect(Math.abs(numberIn(cost) - fuel * price)).toBeLessThan(0.51 * coin);
    const step = 10 ** -(fuel.split(".")[1]?.length ?? 0);
    fuels.forEach((shown, i) =>
      expect(Math.abs(shown - format.fuel.convert(plan.speeds[i].fuelL))).toBeLessThan(0.76 * step),
    );
  };
  fc.assert(
    fc.property(asked, (each) => void holds(each)),
    { seed: 1, numRuns: 1000 },
  );
});
