import { max, mean, pairs, sum } from "d3-array";
import * as fc from "fast-check";
import { distanceM } from "../../utils/geo.js";
import { toColumns } from "../shapes/channels.js";
import { samplesFromDrive } from "./driveSamples.js";
import { simulateDrive } from "./simulateDrive.js";

const kmOf = (rows) => sum(rows, (row) => row.wheelSpeedKmh) / 3600;
const lPer100Of = (rows) => (sum(rows, (row) => row.fuelRateLh) / 3600 / kmOf(rows)) * 100;
const forAnyDrive = (check) =>
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 120, max: 4000 }), (seed, durationS) =>
      check(simulateDrive({ seed, durationS }), durationS),
    ),
    { seed: 1, numRuns: 20 },
  );

test("a seed always gives the same drive, and its neighbour another", () => {
  expect(simulateDrive({ seed: 1 })).toEqual(simulateDrive({ seed: 1 }));
  expect(kmOf(simulateDrive({ seed: 2 }))).not.toBeCloseTo(kmOf(simulateDrive({ seed: 1 })), 1);
});

test("a drive of any length starts and ends parked, and holds only numbers", () =>
  forAnyDrive((rows, durationS) => {
    expect(rows).toHaveLength(durationS);
    expect([rows[0].wheelSpeedKmh, rows[durationS - 1].wheelSpeedKmh]).toEqual([0, 0]);
    expect(rows.flatMap(Object.values).every(Number.isFinite)).toBe(true);
  }));

test("the car moves as far as its speed says, within what tyres and an engine can do", () =>
  forAnyDrive((rows) => {
    const trackM = sum(pairs(rows, (a, b) => distanceM(a.lat, a.lon, b.lat, b.lon)));
    expect(trackM / 1000 / kmOf(rows)).toBeCloseTo(1, 1);
    expect(max(pairs(rows, (a, b) => (b.wheelSpeedKmh - a.wheelSpeedKmh) / 3.6))).toBeLessThan(2.6);
    expect(max(pairs(rows, (a, b) => (a.wheelSpeedKmh - b.wheelSpeedKmh) / 3.6))).toBeLessThan(4.7);
  }));

test("a petrol car's air flow gives its fuel rate", () => {
  const burning = simulateDrive({ seed: 3 }).filter((row) => row.fuelRateLh > 0);
  expect(mean(burning, (row) => (row.mafGs * 3600) / (14.7 * 740) / row.fuelRateLh)).toBeCloseTo(1, 2);
});

test("a diesel and a hybrid use less than the petrol car, whose consumption is a saloon's", () => {
  const [petrol, diesel, hybrid] = ["petrol", "diesel", "hybrid"].map((fuelType) =>
    lPer100Of(simulateDrive({ seed: 4, fuelType })),
  );
  expect(petrol).toBeGreaterThan(5);
  expect(petrol).toBeLessThan(8);
  expect(Math.max(diesel, hybrid)).toBeLessThan(petrol);
});

test("the phone alone stores no engine value", () => {
  const columns = toColumns(samplesFromDrive(simulateDrive({ seed: 5, durationS: 120 }), { phone: true }));
  expect(new Set(columns.rpm)).toEqual(new Set([null]));
  expect(columns.lat).not.toContain(null);
});
