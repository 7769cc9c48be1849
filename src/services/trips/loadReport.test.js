import { range } from "d3-array";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { DAY_MS } from "../../../test/series.js";
import { FORMATS } from "../../utils/format.js";
import { toColumns } from "../shapes/channels.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { storyOf } from "../wording/storyOf.js";
import { loadPage, loadReport } from "./loadReport.js";
import { takeIn } from "./takeIn.js";

let storage, dispose, vehicle;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage());
  vehicle = await storage.vehicles.add({
    name: "Golf",
    fuelType: "petrol",
    massClass: "medium",
    pricePerL: 2,
  });
});
afterEach(() => dispose());

const drive = (day, { alter = (sample) => sample, ...details } = {}) =>
  takeIn(storage, {
    vehicle: { ...vehicle, ...details },
    samples: toColumns(samplesFromDrive(simulateDrive({ seed: day, durationS: 300 })).map(alter)),
    originMs: day * DAY_MS,
    title: `Day ${day}`,
  });

test("a demo trip is in no real trip's usual, even on the same vehicle", async () => {
  const [real, demo, last] = [await drive(1), await drive(2, { demo: true }), await drive(3)];
  const usuals = (await loadPage(storage)).map(({ id, explanation }) => [id, explanation.usual?.tripIds]);
  expect(usuals).toEqual([
    [last, [real]],
    [demo, undefined],
    [real, undefined],
  ]);
});

const byOtherApp = ({ fuelRateLh, mafGs, mapKpa, ...sample }) => ({ ...sample, otherAppFuelLh: fuelRateLh });
const fuelEndsEarly = ({ fuelRateLh, mafGs, mapKpa, ...sample }) =>
  sample.t < 120 ? { ...sample, fuelRateLh, mafGs } : sample;

test.each([
  ["fuelled by another source", byOtherApp, 0],
  ["partly measured", fuelEndsEarly, 13],
])("a trip finds its usual behind 13 that were %s", async (_, alter, skippedCount) => {
  const whole = [];
  for (const day of range(1, 7)) whole.unshift(await drive(day));
  for (const day of range(7, 20)) await drive(day, { alter });
  const { explanation } = await loadReport(storage, await drive(20));
  const [row] = await loadPage(storage, { limit: 3 });
  expect(explanation.usual.tripIds).toEqual(whole.slice(0, 5));
  expect(explanation.usual).toMatchObject(row.explanation.usual);
  expect(explanation.recent).toMatchObject({ earlier: { length: 5 }, skippedCount });
});

test("a report says when its fuel is another app's own sum", async () => {
  const id = await drive(1, { alter: byOtherApp });
  const { total, limit } = storyOf(await loadReport(storage, id), FORMATS.metric);
  expect(total[0].text).toMatch(/^The trip used an estimated/);
  expect(limit).toMatchObject([
    { weight: "caption", text: expect.stringMatching(/the other app's own sum/) },
  ]);
});

test("a trip on which the car named another fuel is not priced or compared as its vehicle's", async () => {
  await drive(1);
  const id = await drive(2);
  await storage.connection.change((db) => db.runAsync("UPDATE trips SET fuelInDoubt = 1 WHERE id = ?", [id]));
  const stored = await loadReport(storage, id);
  expect(stored.explanation).toMatchObject({ fuel: { cost: null }, usual: null });
  expect((await loadPage(storage))[0].explanation.usual).toBeNull();
  expect(storyOf(stored, FORMATS.metric).comparison[0].text).toMatch(/may have been another car/);
});
