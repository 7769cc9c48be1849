import { engineDrive, judgeRows } from "../../../../test/engines.js";
import { roundTo } from "../series.js";

const NO_OTHER_SOURCE = { fuelRateLh: null, mafGs: null, mapKpa: null };
const shareOf = async (fuelType, readings, options) =>
  (await judgeRows(engineDrive(readings, options), fuelType)).share;

test.each([
  ["fuelRateKgH", "petrol", 1],
  ["fuelRateKgH", "diesel", 740 / 832],
  ["fuelRateKgH", "lpg", 1.296],
  ["otherAppFuelKgH", "diesel", 740 / 832],
  ["otherAppFuelKgH", "lpg", 740 / 535],
])("one recording's %s gives the litres of %s", async (channel, fuelType, share) => {
  const weighed = ({ fuelRateLh }) => ({ ...NO_OTHER_SOURCE, [channel]: fuelRateLh * 0.74 });
  expect(await shareOf(fuelType, weighed)).toBeCloseTo(share);
});

test("a diesel's air is divided by its measured lambda, and a petrol car's by the commanded one", async () => {
  const airOnly = { fuelRateLh: null, mapKpa: null };
  const diesel = () => ({ ...airOnly, commandedLambda: 1 });
  const petrol = () => ({ ...airOnly, commandedLambda: 1, lambda: 1.08 });
  expect(await shareOf("diesel", diesel, { fuelType: "diesel" })).toBeCloseTo(1, 1);
  expect(await shareOf("petrol", petrol)).toBeCloseTo(1);
});

test.each([
  ["PID 9D as release 1.1.0 stored it", (0.02 * 3600) / 535, 1.3],
  ["PID 9D", (0.02 * 3600) / 740, 1],
  ["PID 5E", 0.05, 1],
])("an LPG trip with only %s has its litres of LPG", async (_, stepLh, counted) => {
  const stored = ({ fuelRateLh }) => ({
    ...NO_OTHER_SOURCE,
    fuelRateLh: roundTo(Math.round((counted * fuelRateLh) / stepLh) * stepLh, 100),
  });
  expect(await shareOf("lpg", stored)).toBeCloseTo(1.3, 1);
});
