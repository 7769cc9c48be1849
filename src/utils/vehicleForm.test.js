import { FORMATS } from "./format.js";
import { vehicleFormSchema, vehicleFormValues } from "./vehicleForm.js";

const submit = (typed, format = FORMATS.metric) =>
  vehicleFormSchema(format).safeParse({ ...vehicleFormValues(null, format), name: "Golf", ...typed });
const messageFor = (...input) => submit(...input).error?.issues[0].message;

test.each(["1.6", "1,6", " 1,60 ", "1.6L", "1,6 litres"])(
  "reads the engine size %p as 1.6 litres",
  (displacementL) => {
    expect(submit({ displacementL }).data.displacementL).toBe(1.6);
  },
);

test("leaves empty sizes unknown, and accepts both ends of the range", () => {
  expect(submit({}).data).toMatchObject({ displacementL: null, tankL: null });
  expect([".6", "8"].map((displacementL) => submit({ displacementL }).data.displacementL)).toEqual([0.6, 8]);
});

test.each([
  [{ displacementL: "1598" }, "Enter litres, not cc: 1598 cc is 1.6 litres."],
  [{ displacementL: "9.0" }, "Enter a size from 0.6 to 8.0 litres."],
  [{ displacementL: "0" }, "Enter a size from 0.6 to 8.0 litres."],
  [{ displacementL: "1e0" }, "Enter a number, such as 1.6."],
  [{ displacementL: "1.6 gal" }, "Enter the engine size in litres, such as 1.6."],
  [{ displacementL: "1.6 cc" }, "Enter litres, not cc."],
  [{ tankL: "50 cc" }, "Enter the size in L, or change the units in Settings."],
  [{ tankL: "0" }, "Enter a size from 5 to 300 L."],
  [{ tankL: "12 gal" }, "Enter the size in L, or change the units in Settings."],
  [{ name: "   " }, "Give the vehicle a name."],
  [{ name: "x".repeat(41) }, "Use at most 40 characters."],
])("refuses %p and says why", (typed, message) => {
  expect(messageFor(typed)).toBe(message);
});

test("counts an emoji as one character", () => {
  expect(submit({ name: "🚗".repeat(40) }).success).toBe(true);
});

test("stores a tank typed in gallons as litres, and shows it back as typed", () => {
  const { data } = submit({ tankL: "13,2" }, FORMATS.us);
  expect(data.tankL).toBeCloseTo(49.97, 2);
  expect(vehicleFormValues(data, FORMATS.us).tankL).toBe("13.2");
});

test("accepts both ends of the tank's range in gallons", () => {
  expect(["1", "80"].map((tankL) => submit({ tankL }, FORMATS.us).success)).toEqual([true, true]);
});
