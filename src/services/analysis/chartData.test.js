import { max } from "d3-array";
import { steady } from "../../../test/drives.js";
import { buildTimeline } from "./chartData.js";

const withValueAt = (values, t, value) => values.map((each, index) => (index === t ? value : each));

test("a peak of one second survives the averaging, with what the car was doing then", () => {
  const series = {
    speedKmh: withValueAt(steady(50, 2400), 1203, 103.4),
    fuelRateLh: withValueAt(steady(3, 2400), 604, 10.72),
  };
  const timeline = buildTimeline(series, withValueAt(steady("cruise", 2400), 604, "speedingUp"), true);
  expect(timeline.speedKmh).toEqual(withValueAt(steady(50, 240), 120, 103.4));
  expect(timeline.fuelRateLh).toEqual(withValueAt(steady(3, 240), 60, 10.72));
  expect(timeline.part[60]).toBe("speedingUp");
});

test("rounding never draws the line above the top speed", () => {
  const { speedKmh } = buildTimeline({ speedKmh: steady(49.6, 600) }, steady("cruise", 600), false);
  expect(max(speedKmh)).toBe(49.6);
});
