import { compareTrip } from "./compareTrip.js";

const baseline = [
  { distanceKm: 30, lPer100: 5, drivingScore: 90 },
  { distanceKm: 10, lPer100: 9, drivingScore: 70 },
];

test("earlier trips count by their distance", () => {
  expect(compareTrip({ lPer100: 5.5, drivingScore: 50, baseline })).toEqual({
    metric: "lPer100",
    value: 5.5,
    average: 6,
    tripCount: 2,
    trend: "better",
  });
});

test.each([
  [{ lPer100: 6.1 }, "same"],
  [{ lPer100: 6.3 }, "worse"],
  [{ lPer100: null, drivingScore: 87 }, "same"],
  [{ lPer100: null, drivingScore: 88 }, "better"],
  [{ lPer100: null, drivingScore: 80 }, "worse"],
])("%j is %s", (figures, trend) => expect(compareTrip({ ...figures, baseline }).trend).toBe(trend));

test("a first trip, or one without figures yet, has no comparison", () => {
  expect(compareTrip({ lPer100: 6, baseline: [] })).toBeNull();
  expect(compareTrip({ lPer100: null, drivingScore: null, baseline })).toBeNull();
});
