import { range } from "d3-array";
import { measureGearSavings } from "../../../../scripts/lib/knownCars.js";
import { legsOf, measureLegs } from "../../../../test/steadySeries.js";

const FOURTH = { kmh: 50, rpm: 1570, lPer100: 5.2, seconds: 100 };
const THIRD = { kmh: 50, rpm: 1880, lPer100: 5.7, seconds: 300 };

const gearOf = (legs, vehicle) => measureLegs([...legs, ...legsOf({ 75: 5, 95: 6 })], vehicle).curve.gear;

test("one speed at two engine speeds gives what the lower saved", () => {
  expect(gearOf([FOURTH, THIRD])).toEqual({
    kmh: 50,
    lowRpm: expect.closeTo(1570),
    highRpm: expect.closeTo(1880),
    savedShare: expect.closeTo(1 - 5.2 / 5.7, 2),
    highShare: 0.75,
  });
});

test("of two such speeds, the one that wasted more is named", () => {
  const at = (kmh, seconds) => [FOURTH, { ...THIRD, seconds }].map((leg) => ({ ...leg, kmh }));
  expect(gearOf([...at(45, 100), ...at(65, 400)]).kmh).toBe(65);
  expect(gearOf([...at(45, 400), ...at(65, 100)]).kmh).toBe(45);
});

test.each([
  ["the higher engine speed used no more", { lPer100: 5.25 }],
  ["it was held for under a minute", { seconds: 59 }],
  ["the two are one gear", { rpm: 1680 }],
  ["the road speeds differ", { kmh: 58, rpm: 2180 }],
  ["the engine speed is unknown", { rpm: null }],
  ["it kept changing", { rpm: (t) => (t % 4 ? 1950 : 1650) }],
  ["a slope explains the fuel", { gradePct: 0.4 }],
  ["the fuel rose by more than the engine speed, as on an unseen hill", { lPer100: 8 }],
])("no saving is named when %s", (_, change) => {
  expect(gearOf([FOURTH, { ...THIRD, ...change }])).toBeNull();
});

test("a hybrid's driver does not choose its engine speed", () => {
  expect(gearOf([FOURTH, THIRD], { fuelType: "hybrid", massClass: "small" })).toBeNull();
});

test("on cars with a known engine, the saving that is named is near the true one", async () => {
  const { found, savingError } = await measureGearSavings(range(700, 710), 6);
  expect(found).toBeGreaterThan(0.5);
  expect(savingError).toBeLessThan(0.05);
});
