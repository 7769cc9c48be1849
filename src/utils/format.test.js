import { FORMATS, countOf } from "./format.js";

const { metric, us } = FORMATS;

test("shows metric values in either unit system", () => {
  expect([metric.consumption(5.88), us.consumption(5.88)]).toEqual(["5.9 L/100 km", "40.0 mpg"]);
  expect([metric.fuel(0.276), us.fuel(0.276)]).toEqual(["0.28 L", "0.073 gal"]);
  expect([us.speed(100), us.distance(200), us.height(100), us.temperature(70)]).toEqual([
    "62 mph",
    "124 mi",
    "328 ft",
    "158 °F",
  ]);
});

test("never shows an unknown value as zero, or zero with a sign", () => {
  expect([metric.fuel(null), us.speed.number(undefined), metric.height(-0.2)]).toEqual(["–", "–", "0 m"]);
});

test("rounds durations across their units", () => {
  expect([45, 59.7, 3590, 3900].map(metric.duration)).toEqual(["45 s", "1 min", "1 h", "1 h 5 min"]);
  expect([7, 247, 3847].map(metric.elapsed)).toEqual(["0:07", "4:07", "1:04:07"]);
});

test("counts in the singular and plural", () => {
  expect([countOf(1, "stop"), countOf(0, "stop")]).toEqual(["1 stop", "0 stops"]);
});
