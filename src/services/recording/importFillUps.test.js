import { LOOK_ALIKE_LISTS, inventFillUps } from "../../../scripts/lib/lookAlikeLists.js";
import { LOOK_ALIKES, chosenFile } from "../../../scripts/lib/lookAlikeLogs.js";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { FORMATS } from "../../utils/format.js";
import { readList } from "../driveFiles/fillUpLists/readList.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { loadFillUps } from "../trips/loadFillUps.js";
import { loadReport } from "../trips/loadReport.js";
import { importFiles } from "./importFiles.js";
import { previewList, saveList } from "./importFillUps.js";

const at = (day, hour) => new Date(2026, 0, day, hour).getTime();
const NOW_MS = at(20, 9);
const HEADER = "Date,Odometer (km),Litres";

let scratch, storage, vehicle;
beforeEach(async () => {
  scratch = openScratchStorage();
  storage = scratch.storage;
  vehicle = await storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" });
});
afterEach(() => scratch.dispose());

const stored = () => storage.fillUps.ofVehicle(vehicle.id);
const typeIn = (fields) => storage.fillUps.add({ vehicleId: vehicle.id, full: true, ...fields });
const preview = async (lines, answers) =>
  previewList(readList([lines].flat().join("\n")), {
    vehicle,
    format: FORMATS.metric,
    nowMs: NOW_MS,
    here: await stored(),
    answers,
  });
const importList = async (...what) => saveList(storage, vehicle.id, (await preview(...what)).fillUps, NOW_MS);
/** The consumption of each tank that has one, oldest first. */
const tanks = async () =>
  (await loadFillUps(storage, vehicle.id)).rows
    .flatMap(({ tank }) => (tank?.km ? Number(tank.pumpLPer100.toFixed(1)) : []))
    .reverse();

describe.each(Object.entries(LOOK_ALIKE_LISTS))("%s", (_, write) => {
  const truth = inventFillUps(18);

  test("gives the car's consumption in every tank, in two overlapping parts, and nothing a second time", async () => {
    expect((await preview(write(truth))).lPer100).toBeCloseTo(6.5, 2);
    expect(await importList(write(truth.slice(0, 12)))).toBe(12);
    expect(await importList(write(truth.slice(8)))).toBe(6);
    const before = await stored();
    expect(await importList(write(truth))).toBe(0);
    expect(await stored()).toEqual(before);
    expect(await tanks()).toEqual(Array(truth.filter(({ full }) => full).length - 1).fill(6.5));
  });

  test("adds none that was typed by hand, imported from another app, or mended since", async () => {
    const { atMs, litres, odometerKm } = truth[17];
    await typeIn({ atMs: atMs + 5 * 3_600_000, litres: Math.round(litres), odometerKm: odometerKm + 12 });
    await typeIn({ atMs: truth[16].atMs, litres: truth[16].litres });
    expect(await importList(write(truth))).toBe(16);
    const [first] = await stored();
    await storage.fillUps.update(first.id, { odometerKm: 51_000 });
    for (const other of Object.values(LOOK_ALIKE_LISTS)) expect(await importList(other(truth))).toBe(0);
  });
});

test("rows with only a date fall between that day's other fill-ups by the odometer, and before now", async () => {
  await typeIn({ atMs: at(10, 9), litres: 30, odometerKm: 2000 });
  await importList([
    HEADER,
    "2026-01-20,4000,36",
    "2026-01-20,3400,24",
    "2026-01-10,2500,30.6",
    "2026-01-10 22:00,3000,29.4",
    "2026-01-10,1500,33",
    "2026-01-01,950,40",
  ]);
  const fillUps = await stored();
  expect(fillUps.map(({ odometerKm }) => odometerKm)).toEqual([950, 1500, 2000, 2500, 3000, 3400, 4000]);
  expect(fillUps.map(({ atMs }) => new Date(atMs).getDate())).toEqual([1, 10, 10, 10, 10, 20, 20]);
  expect(fillUps.at(-1).atMs).toBeLessThan(NOW_MS);
  expect(await tanks()).toEqual([6, 6, 6.1, 5.9, 6, 6]);
});

test("no tank reaches across a skipped or missed row, with or without an odometer", async () => {
  const rows = [
    "01,1000,500,30,0",
    "02,1500,500,30,0",
    "03,2000,500,?,0",
    "04,2500,500,30,0",
    "05,3000,500,31,0",
    "07,4000,1000,30,1",
    "08,4500,500,32,0",
  ];
  for (const names of ["Odometer (km),Other", "Other,Trip (km)"]) {
    for (const { id } of await stored()) await storage.fillUps.remove(id);
    await importList([`Date,${names},Litres,Missed`, ...rows.map((row) => `2026-01-${row}`)]);
    expect(await tanks()).toEqual([6, 6.2, 6.4]);
  }
});

test("one that is here learns of a missed fill-up between it and the new ones", async () => {
  await typeIn({ atMs: at(9, 8), litres: 31, odometerKm: 2500 });
  await importList([
    HEADER,
    "2026-01-01,1000,40",
    "2026-01-03,1500,30",
    "2026-01-06,2000,",
    "2026-01-09,2500,31",
  ]);
  expect(await tanks()).toEqual([6]);
});

test("distances with no odometer are never held against a real reading", async () => {
  await importList(["Date,Trip (km),Litres", "2026-01-01,480,40", "2026-01-03,500,30", "2026-01-05,500,31"]);
  await typeIn({ atMs: at(9, 8), litres: 30, odometerKm: 1900 });
  await typeIn({ atMs: at(12, 8), litres: 32, odometerKm: 2400 });
  expect(await tanks()).toEqual([6, 6.2, 6.4]);
  expect((await loadFillUps(storage, vehicle.id)).rows.filter(({ doubt }) => doubt)).toEqual([]);
});

test("the gallon that was chosen once is not asked for again", async () => {
  const lines = ["Date,Odometer (mi),Gallons", "2026-01-01,1000,9", "2026-01-09,1400,10"];
  await importList(lines, { fuel: "ukGal" });
  expect(await preview([...lines, "2026-01-15,1800,11"])).toMatchObject({
    questions: [],
    reading: { fuel: "ukGal" },
    newCount: 1,
  });
});

test("a save that fails half way stores nothing, and two at once store one list", async () => {
  const { fillUps } = await preview(LOOK_ALIKE_LISTS.Fuelio(inventFillUps(5)));
  const broken = fillUps.map((fillUp, i) => (i === 3 ? { ...fillUp, litres: null } : fillUp));
  await expect(saveList(storage, vehicle.id, broken, NOW_MS)).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_NOTNULL",
  });
  expect(await stored()).toEqual([]);
  expect(await Promise.all([1, 2].map(() => saveList(storage, vehicle.id, fillUps, NOW_MS)))).toEqual([5, 0]);
});

test.each([5, 9])("old tanks of %d L/100 km give a first trip its litres and its cost", async (lPer100) => {
  const truth = inventFillUps(30, { lPer100 });
  await importList(LOOK_ALIKE_LISTS.Spritmonitor(truth));
  const track = LOOK_ALIKES.gpx(simulateDrive({ seed: 3, durationS: 1500 }), at(5, 8));
  const [{ tripIds }] = await importFiles(storage, [chosenFile(track)], {
    vehicle,
    autoEndMin: 5,
    keepsRoute: () => true,
  });
  const { fuel } = (await loadReport(storage, tripIds[0])).explanation;
  expect(fuel).toMatchObject({ showsLitres: true, isEstimate: true });
  // One trip's roads are not the car's whole mix.
  expect(Math.abs(fuel.lPer100 / lPer100 - 1)).toBeLessThan(0.15);
  expect(fuel.cost).toBeCloseTo((fuel.totalL * truth[29].cost) / truth[29].litres);
});

test("among drive files, a list is told apart and is not saved", async () => {
  const drive = simulateDrive({ seed: 1, durationS: 120 });
  const logs = Object.values(LOOK_ALIKES).map((write, i) => write(drive, Date.UTC(2025, 4, 3 + i, 8)));
  const texts = [
    ...Object.values(LOOK_ALIKE_LISTS).map((write) => write(inventFillUps(3))),
    "Date,Time,Litres\n2025-01-01,08:00:00,40",
  ];
  const files = [...texts.map((text) => ({ name: "list.csv", text })), ...logs].map(chosenFile);
  const apps = [];
  const results = await importFiles(storage, files, {
    vehicle,
    autoEndMin: 5,
    keepsRoute: () => true,
    onList: ({ list }) => apps.push(list.app),
  });
  expect(apps).toEqual(["Fuelio", "Spritmonitor", "Fuelly", null, null]);
  expect(results.map(({ tripIds }) => tripIds.length)).toEqual(logs.map(() => 1));
  expect(await stored()).toEqual([]);
});

test("imports are undone from the last, and what was typed in stays", async () => {
  const typed = await typeIn({ atMs: at(5, 12), litres: 35, odometerKm: 1500 });
  await importList([HEADER, "2026-01-01,1000,40", "2026-01-05,1500,35", "2026-01-10,2000,30"]);
  const afterFirst = await stored();
  await importList([HEADER, "2026-01-10,2000,30", "2026-01-15,2500,33"]);
  for (const [count, left] of [
    [1, afterFirst],
    [2, [typed]],
  ]) {
    const last = await storage.fillUps.lastImport(vehicle.id);
    await storage.fillUps.removeImport(vehicle.id, last);
    expect([last.count, await stored()]).toEqual([count, left]);
  }
  expect(await storage.fillUps.lastImport(vehicle.id)).toBeNull();
});
