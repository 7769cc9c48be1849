import { fastPartOf } from "./fastPart.js";

const tripOf = (km) => ({ sums: { measures: { speed: { seconds: 30 * km, kmh: km ? 120 : null } } } });

test.each([
  ["the middle trip's", [20, 31, 19], 20],
  ["not shortened by days with a jam", [0, 20, 0, 0, 21, 19], 20],
  ["not a spell of overtaking", [1, 1.5, 1], null],
  ["not a rare detour", [0, 0, 30, 0, 0], null],
  ["unknown with no trips", [], null],
])("a journey's fast part is %s", (_, distances, km) => {
  expect(fastPartOf(distances.map(tripOf))).toEqual(km && { km, kmh: 120 });
});
