import * as fc from "fast-check";
import { toFixes } from "./locationFix.js";

const GOOD = { latitude: 48, longitude: 9, altitude: 300, altitudeAccuracy: 4, accuracy: 5, speed: 10 };
const fixOf = (coords) => toFixes([{ timestamp: 1000.4, coords: { ...GOOD, ...coords } }])[0];

test("a fix keeps its own time, and its speed becomes km/h", () => {
  expect(fixOf()).toEqual({ atMs: 1000, lat: 48, lon: 9, altM: 300, speedKmh: 36, accuracyM: 5 });
});

test.each([
  ["iOS's unknown speed", { speed: -1 }, { speedKmh: null }],
  ["a browser's unknown speed", { speed: null }, { speedKmh: null }],
  ["Android's 0 in a coarse fix", { speed: 0, accuracy: 600 }, { speedKmh: null }],
  ["Android's 0 with no accuracy", { speed: 0, accuracy: 0 }, { speedKmh: null, accuracyM: null }],
  ["a standing car", { speed: 0 }, { speedKmh: 0 }],
  ["a height of exactly 0", { altitude: 0 }, { altM: null }],
  ["iOS's invalid height", { altitudeAccuracy: -1 }, { altM: null }],
  ["Android's unmeasured height", { altitudeAccuracy: 0 }, { altM: null }],
  ["a height with no accuracy", { altitude: -12, altitudeAccuracy: null }, { altM: -12 }],
  ["the equator", { latitude: 0 }, { lat: 0, lon: 9 }],
])("%s", (_name, coords, expected) => {
  expect(fixOf(coords)).toMatchObject(expected);
});

test.each([{ latitude: 0, longitude: 0 }, { accuracy: -1 }, { latitude: NaN }, { longitude: null }])(
  "%j is no position, so it is no fix",
  (coords) => expect(fixOf(coords)).toBeUndefined(),
);

test("whatever a system sends, each value is a number or null, and no speed is negative", () => {
  const value = fc.oneof(fc.constantFrom(null, undefined, NaN, -1, 0), fc.double({ min: -90, max: 90 }));
  const coords = fc.record(Object.fromEntries(Object.keys(GOOD).map((field) => [field, value])));
  fc.assert(
    fc.property(coords, (sent) => {
      const fix = fixOf(sent) ?? {};
      return Object.values(fix).every((v) => v === null || Number.isFinite(v)) && !(fix.speedKmh < 0);
    }),
    { seed: 1 },
  );
});
