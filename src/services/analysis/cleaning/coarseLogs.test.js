import * as fc from "fast-check";
import { analyse, expectWithin } from "../../../../test/drives.js";
import { samplesFromDrive } from "../../simulation/driveSamples.js";
import { simulateDrive } from "../../simulation/simulateDrive.js";
import { metresBetween } from "./fixes.js";

const DRIVES = [1, 2, 3].map((seed) =>
  samplesFromDrive(simulateDrive({ seed, durationS: 700 }), { phone: true }),
);

/** A logger that writes once both so many seconds and so many metres have passed. */
const thinned = (rows, { seconds, metres, hasSpeeds }) => {
  let last = null;
  return rows.flatMap((row) => {
    if (last && (row.t - last.t < seconds || metresBetween(last, row) < metres)) return [];
    last = row;
    return hasSpeeds ? row : { ...row, gpsSpeedKmh: null };
  });
};

const anyLogger = fc.record({
  seconds: fc.integer({ min: 2, max: 30 }),
  metres: fc.oneof(fc.constant(0), fc.integer({ min: 10, max: 60 })),
  hasSpeeds: fc.boolean(),
});

test("however seldom a drive is logged, it keeps its distance and gains no gap or harsh event", async () => {
  const wholes = await Promise.all(DRIVES.map(async (rows) => (await analyse(rows)).figures));
  await fc.assert(
    fc.asyncProperty(fc.nat(DRIVES.length - 1), anyLogger, async (i, logger) => {
      const { figures, series } = await analyse(thinned(DRIVES[i], logger));
      expect(series.speedKmh.every((kmh) => kmh !== null && kmh >= 0)).toBe(true);
      expect(figures.harshCount).toBeLessThanOrEqual(wholes[i].harshCount);
      expectWithin(figures.distanceKm / wholes[i].distanceKm, 0.93, 1.02);
    }),
    { seed: 19, numRuns: 60 },
  );
});
