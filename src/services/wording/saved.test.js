import { dayOf } from "../../utils/calendar.js";
import { FORMATS } from "../../utils/format.js";
import { savedInWords } from "./saved.js";

const amountOf = (fuelL, pricePerL) => ({
  fuelL,
  cost: pricePerL && pricePerL * fuelL,
  share: fuelL / 200,
  estimated: false,
});
const savedOf = (fuelL, pricePerL, fields) => ({
  verdict: fuelL > 0 ? "saved" : "grown",
  amount: amountOf(fuelL, pricePerL),
  range: [fuelL - Math.abs(fuelL) / 2, fuelL + Math.abs(fuelL) / 2].map((end) => amountOf(end, pricePerL)),
  ...{ cause: "speed", tripCount: 120, km: 2400, firstTripCount: 30, fromDay: null },
  ...fields,
});

test("a saving names its money and its cause", () => {
  const { title, text, detail } = savedInWords(savedOf(12, 1.9), FORMATS.metric);
  expect([title, text, detail[0]]).toEqual([
    "About €23 saved",
    "Your own driving has cost less since your first weeks, mostly from easing off on fast roads.",
    "Over 120 trips and 2,400 km, the likely range is €11.40 to €34.20 saved. The best figure is 12.0 L, or 6% of what they would have burnt.",
  ]);
});

test("growth has no minus sign, and its range begins with the smaller end", () => {
  const { title, text, detail } = savedInWords(savedOf(-12, 2, { cause: null }), FORMATS.metric);
  expect([title, text]).toEqual([
    "About €24 extra",
    "Your own driving has cost more since your first weeks.",
  ]);
  expect(detail[0]).toMatch("€12.00 to €36.00 extra");
});

test("with no price it is fuel, and a little is not rounded up to a gallon", () => {
  expect(savedInWords(savedOf(0.76, null), FORMATS.us).title).toBe("About 0.20 gal saved");
});

test("in a long history it says from when it counts", () => {
  const fromDay = dayOf(Date.UTC(2026, 4, 3), 0);
  expect(savedInWords(savedOf(12, 2, { fromDay }), FORMATS.metric).text).toMatch(
    /^Since 3 May 2026 your own driving has cost less than in your first weeks, mostly /,
  );
});
