import { legsOf, measureLegs } from "../../../test/steadySeries.js";
import { FORMATS } from "../../utils/format.js";
import {
  bestSpeed,
  describeBest,
  describeChart,
  describeCruising,
  describeGear,
  describeTripBest,
} from "./steady.js";

const { metric, us } = FORMATS;
const curveOf = (legs) => measureLegs(legs).curve;
const motorway = curveOf([
  ...legsOf({ 40: 5.4, 50: 4.6, 90: 5.2, 110: 6 }),
  { kmh: 130, lPer100: 6.9, seconds: 1800 },
]);

test("US units name the same best speed, and give mpg from low to high", () => {
  expect(bestSpeed(motorway, us)).toEqual({ figure: "31", unit: "mph" });
  expect(describeBest(motorway, us)).toMatch(`31 mph uses the least fuel: ${us.consumption(4.6)}`);
  const [, from, to] = describeChart({ curve: motorway }, us).match(/81 mph: ([\d.]+) to (\d+\.\d)/);
  expect(Number(from)).toBeLessThan(34.1);
  expect(Number(to)).toBeGreaterThan(34.1);
});

test("a tie is named as a range, and the end of what was tried as such", () => {
  const curve = curveOf(legsOf({ 55: 5, 65: 5.02, 95: 6 }));
  expect(bestSpeed(curve, metric).figure).toBe("55–65");
  expect(describeBest(curve, metric)).toMatch(/too close to call.* No slower speed has a figure yet/);
});

test("a hybrid's slower speeds on the battery are not called untried", () => {
  const legs = [{ kmh: 35, lPer100: 0, rpm: 0 }, ...legsOf({ 55: 4, 75: 4.6 })];
  const { curve } = measureLegs(legs, { fuelType: "hybrid", massClass: "medium" });
  expect(describeBest(curve, metric)).toMatch(
    /55 km\/h .* Slower speeds were driven mostly on the battery.$/,
  );
});

test("the gear's saving names both engine speeds", () => {
  const gear = { kmh: 50, lowRpm: 1570, highRpm: 1880, savedShare: 0.088, highShare: 0.71 };
  expect(describeGear(gear, metric)).toEqual({
    title: "A higher gear saves about 9% at 50 km/h",
    text: expect.stringContaining("both at 1550 rpm and at 1900 rpm, and spent 71% of the time at 1900 rpm."),
  });
});

test.each([
  [{ cruisingLPer100: 3.3, tripLPer100: 6.3, isHybrid: true }, /Cruising did better, at 3.3 .* battery/],
  [
    { cruisingLPer100: 4.2, tripLPer100: 6.3, isHybrid: false },
    /Cruising did better, at 4.2 L\/100 km. Descents/,
  ],
  [{ cruisingLPer100: 5, tripLPer100: 4, isHybrid: true }, /The whole trip did better, at 4.0 .* battery/],
  [{ cruisingLPer100: 4.58, tripLPer100: null, isHybrid: true }, /this trip. Speed limits/],
])("a figure that is shown as better than the best speed's is explained: %j", (driven, words) => {
  const figures = { ...driven, bestLPer100: 4.6 };
  const { detail } = describeTripBest(motorway, figures, metric);
  expect(detail).toMatch(words);
  expect(describeCruising(figures, metric) !== null).toBe(detail.includes("Cruising"));
  expect(describeCruising({ ...figures, bestLPer100: null }, metric)).toBeNull();
});
