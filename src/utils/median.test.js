import { median } from "./median.js";

test("the median skips unknowns, also where a typed array cannot be filled from a generator", () => {
  const asOnHermes = jest.spyOn(Float64Array, "from").mockReturnValue(new Float64Array(0));
  const medians = [median([10, null, 2, NaN, 9]), median([{ a: 4 }, { a: 1 }], ({ a }) => a), median([null])];
  asOnHermes.mockRestore();
  expect(medians).toEqual([9, 2.5, undefined]);
});
