import { range } from "d3-array";
import { expectWithin } from "../../../test/drives.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { DAY_MS, addCar, newStorage } from "../../../test/scratchTrips.js";
import { scaled } from "../../utils/matrix.js";
import { litresOf } from "../car/estimate.js";
import { steadyTerms } from "../car/terms.js";
import { toColumns } from "../shapes/channels.js";
import { packSamples } from "../storage/packing/packSamples.js";
import { loadCar } from "./loadCar.js";

const START_MS = Date.UTC(2024, 0, 1);
const packed = packSamples(toColumns([{ t: 0, gpsSpeedKmh: 0 }]));

/** 10 km at a steady speed. At 20 km/h that is far thirstier than the typical trip, and at 70 more frugal. */
const termsAt = (kmh) => scaled(steadyTerms(kmh), 10 / kmh);

const addTrip = async (storage, vehicle, day, kmh) => {
  const sums = { km: 10, measured: null, driven: termsAt(kmh), unmeasured: termsAt(kmh) };
  await storage.reports.add({
    facts: { vehicle, originMs: START_MS + day * DAY_MS, title: "Drive" },
    ...{ faultCodes: [], packed },
    analysis: madeAnalysis({ figures: { distanceKm: 10, durationS: 36_000 / kmh }, sums }),
  });
  storage.connection.announce();
};

const addOldTanks = async (storage, { id }) => {
  for (const n of range(6))
    await storage.fillUps.add({
      vehicleId: id,
      atMs: START_MS - (400 - 10 * n) * DAY_MS,
      ...{ litres: 45, odometerKm: 52_000 + 500 * n, full: true },
    });
};

test.each([
  ["a typed average", (storage, { id }) => storage.vehicles.update(id, { averageLPer100: 9 })],
  ["old tanks with no trips", addOldTanks],
])("the stored trips come to what %s says, also after a long pause", async (_, teach) => {
  const storage = newStorage();
  const vehicle = await addCar(storage);
  const crawlingLPer100 = async () => 10 * litresOf(await loadCar(storage, vehicle.id), termsAt(20));
  await teach(storage, vehicle);
  await addTrip(storage, vehicle, 0, 20);
  expect((await loadCar(storage, vehicle.id)).known.level).toBe("learning");

  for (const day of range(1, 30)) await addTrip(storage, vehicle, day, 20);
  expectWithin(await crawlingLPer100(), 8.8, 9.3);
  await addTrip(storage, vehicle, 200, 70);
  expectWithin(await crawlingLPer100(), 8.8, 9.5);
});
