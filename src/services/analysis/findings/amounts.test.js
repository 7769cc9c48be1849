import { sum } from "d3-array";
import * as fc from "fast-check";
import { wholePercents } from "./amounts.js";

test("shares are rounded so that they still add up", () =>
  expect(wholePercents([0.034, 0.033, 0.013, -0.004])).toEqual([0.04, 0.03, 0.01, 0]));

test("no share moves by a whole percent, and their sum is kept", () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20_000, max: 20_000 }), { maxLength: 9 }), (parts) => {
      const shares = parts.map((part) => part / 10_007);
      const rounded = wholePercents(shares);
      expect(sum(rounded)).toBeCloseTo(Math.round(100 * sum(shares)) / 100);
      rounded.forEach((share, i) => expect(Math.abs(share - shares[i])).toBeLessThan(0.01));
    }),
    { seed: 1 },
  ));
