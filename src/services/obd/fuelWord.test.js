import { heedFuelWord } from "./fuelWord.js";

test.each([
  ["petrol", "diesel"],
  ["lpg", "diesel"],
  ["diesel", "petrol"],
  ["diesel", "hybrid"],
])("a vehicle saved as %s whose car says %s is changed, once", (fuelType, said) => {
  const changes = heedFuelWord({ fuelType, saidFuelType: null }, said);
  expect(changes).toEqual({ fuelType: said, saidFuelType: said });
  expect(heedFuelWord({ ...changes, fuelType }, said)).toBeNull();
});

test.each([
  ["diesel", "diesel"],
  ["e85", "petrol"],
  ["lpg", "petrol"],
  ["hybrid", "petrol"],
  ["diesel", null],
])("a vehicle saved as %s whose car says %s is left alone", (fuelType, said) =>
  expect(heedFuelWord({ fuelType, saidFuelType: null }, said)).toBeNull(),
);
