import { cross } from "d3-array";
import { averageField, averageText, isPossibleAverage } from "./averageField.js";
import { FORMATS } from "./format.js";

const read = (text, units = "metric") => averageField(FORMATS[units]).safeParse(text);

test.each([
  ["6.5", "metric", 6.5],
  [" 6,5 ", "metric", 6.5],
  ["6,5 l/100km", "metric", 6.5],
  ["6.5 L / 100 km", "metric", 6.5],
  ["6.500 litres", "metric", 6.5],
  ["35 MPG", "us", 6.72],
  ["35", "uk", 8.07],
  ["12,5 kmpl", "kmPerL", 8],
])("reads %p in %s units as %d L/100 km", (text, units, lPer100) => {
  expect(read(text, units).data).toBeCloseTo(lPer100, 2);
});

test("leaves an empty average unknown", () => {
  expect(Object.keys(FORMATS).map((units) => read(" ", units).data)).toEqual([null, null, null, null]);
});

test.each([
  ["0", "metric", "No car averages 0 L/100 km. Enter a figure from 1 to 50."],
  ["650", "metric", "No car averages 650 L/100 km. Enter a figure from 1 to 50."],
  ["0", "us", "No car averages 0 mpg. Enter a figure from 4.7 to 235.2."],
  ["35 mpg", "metric", "Enter it in L/100 km, or change the units in Settings."],
  ["6.5 l/100 km", "uk", "Enter it in mpg, or change the units in Settings."],
  ["-6", "kmPerL", "Enter a number, such as 15.4."],
])("refuses %p in %s units, and says why", (text, units, message) => {
  expect(read(text, units).error.issues[0].message).toBe(message);
});

test("the furthest average that can be stored can be saved again in any unit", () => {
  for (const [lPer100, units] of cross([1, 50], Object.keys(FORMATS)))
    expect(isPossibleAverage(read(averageText(lPer100, FORMATS[units]), units).data)).toBe(true);
});
