import { legsOf, measureLegs } from "../../../test/steadySeries.js";
import { FORMATS } from "../../utils/format.js";
import { easedKmh } from "../analysis/measuring/causeRules.js";
import { dragPair, openingPair, speedChoices } from "../analysis/steady/compareSpeeds.js";
import { correctCurve } from "../analysis/steady/tripCurve.js";
import {
  bestSpeed,
  describeBeaten,
  describeBest,
  describeChart,
  describeComparison,
  describeGear,
  describeReach,
} from "./steady.js";

const { metric, us } = FORMATS;
const curveOf = (legs) => measureLegs(legs).curve;
const motorway = curveOf([
  ...legsOf({ 40: 5.4, 50: 4.6, 90: 5.2, 110: 6 }),
  { kmh: 130, lPer100: 6.9, seconds: 1800 },
]);
const compare = (pair, format, pricePerL = null) =>
  describeComparison({ curve: motorway, pricePerL }, pair, format);

test("two speeds are compared in fuel and in time", () => {
  expect(compare([110, 130], metric)).toBe(
    "110 instead of 130 km/h saves about 0.90 L and adds 8 min per 100 km.",
  );
  expect(compare([40, 50], metric)).toMatch(
    /^40 instead of 50 km\/h uses about 0\.\d\d L more and adds 30 min/,
  );
  expect(compare([50, 55], metric)).toMatch("uses about the same fuel");
});

test("with a price, an hour saved costs the same in every unit system, and nothing where faster uses no more", () => {
  // 0.9 L for 100/110 − 100/130 hours is 6.4 L an hour.
  for (const format of Object.values(FORMATS))
    expect(compare([110, 130], format, 2)).toMatch(/Each hour .* about \D13\.$/);
  expect(compare([40, 50], metric, 2) + compare([50, 55], metric, 2)).not.toMatch("hour");
});

test("US units name the same best speed, compare round mph, and give mpg from low to high", () => {
  expect(bestSpeed(motorway, us)).toEqual({ figure: "31", unit: "mph" });
  expect(describeBest(motorway, us)).toMatch(`31 mph uses the least fuel: ${us.consumption(4.6)}`);
  expect(compare(openingPair(motorway, us), us)).toBe(
    "75 instead of 80 mph saves about 0.15 gal and adds 5 min per 100 mi.",
  );
  const [, from, to] = describeChart(motorway, us).match(/81 mph: ([\d.]+) to (\d+\.\d)/);
  expect(Number(from)).toBeLessThan(34.1);
  expect(Number(to)).toBeGreaterThan(34.1);
});

test("a motorway speed is held against the report's step of easing off, not against the best speed", () => {
  expect(motorway.bestKmh).toBe(50);
  expect(openingPair(motorway, metric)).toEqual([easedKmh(130), 130]);
});

test("a spell of overtaking does not name the cruising speed", () => {
  const curve = curveOf([
    ...legsOf({ 55: 4.6, 95: 5.2 }),
    { kmh: 115, lPer100: 6, seconds: 900 },
    { kmh: 125, lPer100: 6.6, seconds: 300 },
  ]);
  expect(openingPair(curve, metric)).toEqual([105, 115]);
});

test.each([
  [{ 53: 4.6, 85: 5, 103: 6 }, 53, 103],
  [{ 29: 6, 30: 6, 40: 5 }, 29, 40],
])("no speed beyond those driven is offered, in any unit system", (figures, slowestKmh, fastestKmh) => {
  for (const format of Object.values(FORMATS)) {
    const choices = speedChoices(curveOf(legsOf(figures)), format);
    expect(choices.length).toBeGreaterThan(1);
    expect(choices.filter((kmh) => kmh < slowestKmh || kmh > fastestKmh)).toEqual([]);
  }
});

test("a tie is named as a range, and the end of what was tried as such", () => {
  const curve = curveOf(legsOf({ 55: 5, 65: 5.02, 95: 6 }));
  expect(bestSpeed(curve, metric).figure).toBe("55–65");
  expect(describeBest(curve, metric)).toMatch(/too close to call.* No slower speed has a figure yet/);
});

test("the curve says why it goes no faster", () => {
  const legs = legsOf({ 55: 5, 75: 5.2, 103: 6 });
  expect(describeReach(curveOf(legs), metric)).toMatch(
    /^The curve ends at 103 km\/h. You have not yet held a faster speed/,
  );
  expect(describeReach(curveOf([...legs, { kmh: 131, lPer100: 7, seconds: 12 }]), metric)).toMatch(
    "You have held 130–140 km/h for 12 s, and a speed counts from 30 s.",
  );
});

test("a trip that beats its best speed is told why, with both true to the pump", () => {
  expect(describeBeaten(motorway, { lPer100: 3, isHybrid: true })).toMatch("battery");
  expect(describeBeaten(motorway, { lPer100: 3, isHybrid: false })).toMatch("descents");
  expect(describeBeaten(motorway, { lPer100: 5, isHybrid: true })).toBeNull();
  expect(describeBeaten(correctCurve(motorway, 1.15), { lPer100: 5, isHybrid: true })).toMatch("battery");
});

test("the gear's saving names both engine speeds", () => {
  const gear = { kmh: 50, lowRpm: 1570, highRpm: 1880, savedShare: 0.088, highShare: 0.71 };
  expect(describeGear(gear, metric)).toEqual({
    title: "A higher gear saves about 9% at 50 km/h",
    text: expect.stringContaining("both at 1550 rpm and at 1900 rpm, and spent 71% of the time at 1900 rpm."),
  });
});

test("dragging moves the nearer speed, and the two never meet", () => {
  const choices = speedChoices(motorway, metric);
  expect(dragPair([110, 130], 78, choices)).toEqual([80, 130]);
  expect(dragPair([80, 130], 111, choices)).toEqual([80, 110]);
  expect(dragPair([80, 85], 500, choices)).toEqual([80, 130]);
  expect(dragPair([80, 85], 82.4, choices)).toEqual([80, 85]);
});
