import { legsOf, seriesOf } from "../../../../test/steadySeries.js";
import { FORMATS } from "../../../utils/format.js";
import { dragPair, openingPair, speedChoices } from "./compareSpeeds.js";
import { bestSpeed, describeBest, describeChart, describeComparison } from "./describeSteady.js";
import { measureSteady } from "./tripCurve.js";

const { metric, us } = FORMATS;
const curveOf = (legs) => measureSteady(seriesOf(legs), { fuelType: "petrol", massClass: "medium" }).curve;
const motorway = curveOf([
  ...legsOf({ 40: 5.4, 50: 4.6, 90: 5.2, 110: 6 }),
  { kmh: 130, lPer100: 6.9, seconds: 1800 },
]);

test("two speeds are compared in fuel and in time", () => {
  expect(describeComparison(motorway, 110, 130, metric)).toBe(
    "110 instead of 130 km/h saves about 0.90 L and costs 8 min per 100 km.",
  );
  expect(describeComparison(motorway, 40, 50, metric)).toMatch(
    /^40 instead of 50 km\/h uses about 0\.\d\d L more and costs 30 min/,
  );
  expect(describeComparison(motorway, 50, 55, metric)).toMatch("uses about the same fuel");
});

test("US units get round mph, gallons per 100 miles, and mpg from low to high", () => {
  expect(bestSpeed(motorway, us)).toEqual({ figure: "30", unit: "mph" });
  expect(describeComparison(motorway, ...openingPair(motorway, us), us)).toBe(
    "70 instead of 80 mph saves about 0.31 gal and costs 11 min per 100 mi.",
  );
  const [, from, to] = describeChart(motorway, us).match(/80 mph: ([\d.]+) to (\d+\.\d)/);
  expect(Number(from)).toBeLessThan(34.1);
  expect(Number(to)).toBeGreaterThan(34.1);
});

test("a motorway trip is held against a motorway speed, not against the best one", () => {
  expect(motorway.bestKmh).toBe(50);
  expect(openingPair(motorway, metric)).toEqual([110, 130]);
});

test("a spell of overtaking does not name the cruising speed", () => {
  const curve = curveOf([
    ...legsOf({ 55: 4.6, 95: 5.2 }),
    { kmh: 115, lPer100: 6, seconds: 900 },
    { kmh: 125, lPer100: 6.6, seconds: 300 },
  ]);
  expect(openingPair(curve, metric)).toEqual([95, 115]);
});

test("a tie is named as a range, and the end of what was tried as such", () => {
  const curve = curveOf(legsOf({ 55: 5, 65: 5.02, 95: 6 }));
  expect(bestSpeed(curve, metric).figure).toBe("55–65");
  expect(describeBest(curve, metric)).toMatch(
    /too close to call.* slowest speed measured, so a lower one may do better/,
  );
});

test("dragging moves the nearer speed, and the two never meet", () => {
  const choices = speedChoices(motorway, metric);
  expect(dragPair([110, 130], 78, choices)).toEqual([80, 130]);
  expect(dragPair([80, 130], 111, choices)).toEqual([80, 110]);
  expect(dragPair([80, 85], 500, choices)).toEqual([80, 130]);
  expect(dragPair([80, 85], 82.4, choices)).toEqual([80, 85]);
});
