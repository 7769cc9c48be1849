import { distanceM, movedBy } from "./geo.js";

test("measures a known distance", () => {
  expect(distanceM(51.5074, -0.1278, 48.8566, 2.3522) / 1000).toBeCloseTo(343.6, 0);
});

test("crosses the date line the short way", () => {
  expect(distanceM(0, 179.9995, 0, -179.9995)).toBeCloseTo(111.2, 1);
});

test("moving by metres and measuring back agree", () => {
  const { lat, lon } = movedBy({ lat: 60, lon: 10 }, 300, 400);
  expect(distanceM(60, 10, lat, lon)).toBeCloseTo(500, 1);
});
