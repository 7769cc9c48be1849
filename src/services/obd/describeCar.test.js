import { fuelOutlook, listReadings } from "./describeCar.js";

test.each([
  ["petrol", ["5E", "10"], null, "engine"],
  ["diesel", ["9D"], null, "engine"],
  ["hybrid", ["66"], null, "airflow"],
  ["diesel", ["10", "34"], null, "dieselAir"],
  ["diesel", ["10", "44"], 2, "needsLambda"],
  ["diesel", ["0B", "0C"], null, "needsLambda"],
  ["petrol", ["0B", "0C"], 1.2, "pressure"],
  ["petrol", ["0B", "0C"], null, "needsDisplacement"],
  ["petrol", ["0B"], 1.2, "noSource"],
  ["petrol", ["0C", "0D"], 1.2, "noSource"],
])("a %s car with %j and a size of %j is told: %s", (fuelType, supportedPids, displacementL, kind) =>
  expect(fuelOutlook({ fuelType, supportedPids, displacementL }).kind).toBe(kind),
);

test("what a car reports comes first, in a driver's words", () => {
  const readings = listReadings({ fuelType: "petrol", supportedPids: ["0C", "67", "1C"] });
  expect(readings.slice(0, 3)).toEqual([
    { label: "Engine speed", isReported: true },
    { label: "Engine temperature", isReported: true },
    { label: "Fuel use", isReported: false },
  ]);
});
