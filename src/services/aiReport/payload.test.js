import { sum } from "d3-array";
import * as fc from "fast-check";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { ROADS, addDrive } from "../../../test/diaries.js";
import { DAY_MS, MONDAY_MS, addCar, addTrip } from "../../../test/scratchTrips.js";
import { simulatePayload } from "../../../test/simulatedPayload.js";
import { FORMATS } from "../../utils/format.js";
import { analyseTrip } from "../analysis/analyseTrip.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { loadReport } from "../trips/loadReport.js";
import { describePayload, payloadLines } from "./describePayload.js";
import { buildPayload, loadPayload } from "./payload.js";
import { payloadSchema } from "./payloadSchema.js";

const { storage, dispose } = openScratchStorage();
afterAll(() => dispose());

/** Two drives in a new car, an hour apart. Resolves to the text that would be sent for the second. */
const sentFor = async ({ seed, phone }, { move, originMs, name, title }) => {
  const vehicle = await storage.vehicles.add({
    name,
    fuelType: "petrol",
    massClass: "small",
    adapterId: name,
  });
  let id;
  for (const hour of [0, 1]) {
    ({ id } = await storage.trips.begin({ vehicle, title, originMs: originMs + hour * 3_600_000 }));
    const rows = simulateDrive({ seed: seed + hour, durationS: 400 }).map(move);
    await storage.samples.add(id, samplesFromDrive(rows, { phone }));
    await storage.reports.save(id, await analyseTrip({ samples: await storage.samples.read(id), vehicle }));
  }
  return JSON.stringify(await loadPayload(storage, id));
};

// Turning the globe and mirroring it in the equator move a route without changing any of its distances.
const moving =
  ({ eastDeg, mirrored, upM }) =>
  (row) => ({
    ...row,
    lat: mirrored ? -row.lat : row.lat,
    lon: ((row.lon + eastDeg + 180) % 360) - 180,
    altM: row.altM + upM,
  });

test("moving a trip in place and time, or renaming it or its car, leaves the payload identical", async () => {
  const disguise = fc.record({
    move: fc.record({ eastDeg: fc.nat(359), mirrored: fc.boolean(), upM: fc.nat(2000) }).map(moving),
    originMs: fc.integer({ min: 1.5e12, max: 2e12 }),
    name: fc.string({ minLength: 1 }),
    title: fc.string({ minLength: 1 }),
  });
  const drive = fc.record({ seed: fc.nat(1000), phone: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(drive, disguise, disguise, async (driven, here, there) => {
      const sent = await sentFor(driven, here);
      expect(await sentFor(driven, there)).toBe(sent);
      expect(payloadSchema.parse(JSON.parse(sent)).recentAverage.tripCount).toBe(1);
    }),
    { seed: 11, numRuns: 25 },
  );
});

test("fill-ups and prices leave the payload identical, though they change the Trip Report", async () => {
  const vehicle = await addCar(storage);
  const tripIds = [];
  for (let day = 0; day < 6; day++) tripIds.push(await addTrip(storage, vehicle, day, { durationS: 2400 }));
  const read = async () => ({
    sent: JSON.stringify(await loadPayload(storage, tripIds[5])),
    ...(await loadReport(storage, tripIds[5])).explanation,
  });
  const before = await read();

  const trips = await Promise.all(tripIds.map((id) => storage.trips.get(id)));
  const fillUp = {
    vehicleId: vehicle.id,
    litres: 1.2 * sum(trips, (trip) => trip.fuelUsedL),
    full: true,
    cost: 30,
  };
  await storage.fillUps.add({ ...fillUp, atMs: MONDAY_MS - DAY_MS, odometerKm: 1000 });
  const odometerKm = 1000 + sum(trips, (trip) => trip.distanceKm);
  await storage.fillUps.add({ ...fillUp, atMs: MONDAY_MS + 6 * DAY_MS, odometerKm });
  const after = await read();

  expect(after.usual.usualLPer100).toBeGreaterThan(1.05 * before.usual.usualLPer100);
  expect(after.sent).toBe(before.sent);
  expect(JSON.parse(after.sent).recentAverage.average).toBeCloseTo(before.usual.usualLPer100, 2);
});

test("the average is of the last five trips, whatever the trip's journey and its name", async () => {
  const [vehicle, ids] = [await addCar(storage), []];
  for (const [day, road] of ["toWork", "toWork", "errand", "errand", "errand", "home", "toWork"].entries())
    ids.push(await addDrive(storage, vehicle, ROADS[road], { day }));
  const trips = await Promise.all(ids.map((id) => storage.trips.get(id)));
  const [five, last] = [trips.slice(1, 6), trips[6]];
  await storage.journeys.rename(last.journeyId, "To Dr Weber");
  expect((await loadReport(storage, last.id)).explanation.usual.by).toBe("journey");

  const sent = await loadPayload(storage, last.id);
  const average = (100 * sum(five, (trip) => trip.fuelUsedL)) / sum(five, (trip) => trip.distanceKm);
  expect(sent.recentAverage).toEqual({
    metric: "lPer100",
    average: expect.closeTo(average, 3),
    tripCount: 5,
  });
  await storage.journeys.takeOut(last.id);
  expect(await loadPayload(storage, last.id)).toEqual(sent);
});

test.each(["e85", "lpg"])("a car on %s is sent as petrol", async (fuelType) => {
  const tripId = await addTrip(storage, await addCar(storage, { fuelType }), 0);
  expect(payloadSchema.parse(await loadPayload(storage, tripId)).vehicle.fuelType).toBe("petrol");
});

test("only listed fields are sent, rounded and within the schema's range", () => {
  const unlisted = { lat: [48.1], title: "Home", startedAt: 1, displacementL: 1.6 };
  const payload = buildPayload({
    trip: { ...unlisted, fuelType: "diesel", massClass: "large" },
    phases: [{ ...unlisted, phase: "cruise", seconds: 1, fuelL: 0.123456 }],
    series: {
      ...unlisted,
      speedKmh: [52.52],
      gradePct: [-300],
      fuelRateLh: [1.234],
      rpm: [null],
      coolantC: [88.6],
    },
  });
  expect(payloadSchema.parse(payload)).toEqual({
    vehicle: { fuelType: "diesel", massClass: "large" },
    phases: [{ phase: "cruise", seconds: 1, fuelL: 0.1235 }],
    recentAverage: null,
    perSecond: { speedKmh: [52.5], gradePct: [-99.9], fuelRateLh: [1.23], rpm: [null], coolantC: [89] },
  });
});

test("the full view is the whole payload, in short lines", async () => {
  const { payload } = await simulatePayload({ durationS: 610 });
  const lines = payloadLines(payload);
  expect(JSON.stringify(JSON.parse(lines.join("\n")))).toBe(JSON.stringify(payload));
  expect(Math.max(...lines.map((line) => line.length))).toBeLessThan(1000);
});

test("the words name only what the payload holds", async () => {
  const recent = { metric: "drivingScore", averageAsMeasured: 80, earlier: [{}] };
  const { payload } = await simulatePayload({ durationS: 610, phone: true, recent });
  expect(describePayload(payload, FORMATS.metric)).toEqual([
    expect.stringMatching(/^For each second of \d+ min, counted from the start: speed, slope\.$/),
    "The time spent in each driving phase.",
    "The kind of car: medium, petrol.",
    "The average of 1 earlier trip: a Driving Score of 80.",
  ]);
});
