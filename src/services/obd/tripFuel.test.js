import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { playDrive } from "../simulation/playDrive.js";

const { storage, dispose } = openScratchStorage();
afterAll(dispose);

const recordTenMinutes = async ({ values, fuelType = "petrol", character }) => {
  const [tripId] = await playDrive({
    storage,
    character,
    rows: Array.from({ length: 601 }, (_, tS) => ({ tS, wheelSpeedKmh: 60, gpsSpeedKmh: 60, ...values })),
    vehicle: await storage.vehicles.add({ name: "Test", fuelType, massClass: "medium" }),
    originMs: 1_800_000_000_000,
  });
  return storage.reports.get(tripId);
};

test.each([35, 250, 1200])("fuel follows elapsed time, with a reply every %d ms", async (requestMs) => {
  const { trip } = await recordTenMinutes({ values: { rpm: 1800, fuelRateLh: 6 }, character: { requestMs } });
  expect(trip.fuelUsedL).toBeCloseTo(1, 1);
  expect(trip.lPer100).toBeCloseTo(10, 1);
});

test.each([
  ["with", { lambda: 2.5 }, true],
  ["without", {}, false],
])("a diesel %s lambda has fuel in its total and its chart, or in neither", async (_, lambda, isKnown) => {
  const { trip, report } = await recordTenMinutes({
    values: { rpm: 1800, mafGs: 25, ...lambda },
    fuelType: "diesel",
  });
  expect([trip.fuelUsedL !== null, report.timeline.fuelRateLh !== null]).toEqual([isKnown, isKnown]);
});
